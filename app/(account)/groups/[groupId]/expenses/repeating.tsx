export { RepeatingScreen as default } from '@/components/expense-editor/RepeatingScreen';
