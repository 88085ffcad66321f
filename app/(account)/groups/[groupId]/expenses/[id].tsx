export { ExpenseScreen as default } from '@/components/ledger/ExpenseScreen';
