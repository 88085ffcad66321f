export { LazyExportScreen as default } from '@/components/transfer/LazyScreen';
