export { NotSavedScreen as default } from '@/components/not-saved/NotSavedScreen';
