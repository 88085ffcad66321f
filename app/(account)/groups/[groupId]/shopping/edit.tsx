import type { ReactNode } from 'react';

import { EditorRoute } from '@/components/form/RecordEditor';
import { ItemForm } from '@/components/shopping/ItemForm';

export default function EditItemRoute(): ReactNode {
  return <EditorRoute kind="shopping" Form={ItemForm} />;
}
