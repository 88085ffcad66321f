import type { ReactNode } from 'react';

import { DocumentForm } from '@/components/documents/DocumentForm';
import { EditorRoute } from '@/components/form/RecordEditor';

export default function EditDocumentRoute(): ReactNode {
  return <EditorRoute kind="documents" Form={DocumentForm} />;
}
