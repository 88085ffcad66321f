import type { ReactNode } from 'react';

import { EventForm } from '@/components/calendar/EventForm';
import { EditorRoute } from '@/components/form/RecordEditor';

export default function EditEventRoute(): ReactNode {
  return <EditorRoute kind="events" Form={EventForm} />;
}
