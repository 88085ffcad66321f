export { LazyImportScreen as default } from '@/components/transfer/LazyScreen';
