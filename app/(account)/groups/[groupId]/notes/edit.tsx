import type { ReactNode } from 'react';

import { EditorRoute } from '@/components/form/RecordEditor';
import { NoteForm } from '@/components/notes/NoteForm';

export default function EditNoteRoute(): ReactNode {
  return <EditorRoute kind="notes" Form={NoteForm} />;
}
