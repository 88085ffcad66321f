export { DefaultSplitForm as default } from '@/components/expense-editor/DefaultSplitForm';
