export { SpendingScreen as default } from '@/components/spending/SpendingScreen';
