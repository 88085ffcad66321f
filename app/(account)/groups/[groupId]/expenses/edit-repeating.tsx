import type { ReactNode } from 'react';

import { ScheduleForm } from '@/components/expense-editor/ScheduleForm';
import { EditorRoute } from '@/components/form/RecordEditor';

export default function EditRepeatingRoute(): ReactNode {
  return <EditorRoute kind="schedules" Form={ScheduleForm} />;
}
