export { DeleteGroupScreen as default } from '@/components/groups/DeleteGroupScreen';
