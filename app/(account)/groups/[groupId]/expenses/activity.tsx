export { ActivityScreen as default } from '@/components/history/ActivityScreen';
