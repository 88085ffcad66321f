import type { ReactNode } from 'react';

import { ExpenseForm } from '@/components/expense-editor/ExpenseForm';
import { EditorRoute } from '@/components/form/RecordEditor';

export default function EditExpenseRoute(): ReactNode {
  return <EditorRoute kind="expenses" Form={ExpenseForm} />;
}
