import type { ReactNode } from 'react';

import { EditorRoute } from '@/components/form/RecordEditor';
import { PollForm } from '@/components/polls/PollForm';

export default function EditPollRoute(): ReactNode {
  return <EditorRoute kind="polls" Form={PollForm} />;
}
