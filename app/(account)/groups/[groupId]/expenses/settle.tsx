export { SettleScreen as default } from '@/components/settle/SettleScreen';
