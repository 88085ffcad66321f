import type { ReactNode } from 'react';

import { EditorRoute } from '@/components/form/RecordEditor';
import { TaskForm } from '@/components/tasks/TaskForm';

export default function EditTaskRoute(): ReactNode {
  return <EditorRoute kind="tasks" Form={TaskForm} />;
}
