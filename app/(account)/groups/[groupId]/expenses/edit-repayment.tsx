import type { ReactNode } from 'react';

import { EditorRoute } from '@/components/form/RecordEditor';
import { RepaymentForm } from '@/components/settle/RepaymentForm';

export default function EditRepaymentRoute(): ReactNode {
  return <EditorRoute kind="repayments" Form={RepaymentForm} />;
}
