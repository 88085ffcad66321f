export { SearchScreen as default } from '@/components/ledger/SearchScreen';
