export { RequestScreen as default } from '@/components/documents/RequestScreen';
