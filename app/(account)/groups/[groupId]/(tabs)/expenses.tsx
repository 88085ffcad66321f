export { ExpensesScreen as default } from '@/components/ledger/ExpensesScreen';
