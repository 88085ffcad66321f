import type { ReactNode } from 'react';

import { RequestForm } from '@/components/documents/RequestForm';
import { EditorRoute } from '@/components/form/RecordEditor';

export default function EditRequestRoute(): ReactNode {
  return <EditorRoute kind="document-requests" Form={RequestForm} />;
}
