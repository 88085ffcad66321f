import type { ReactNode } from 'react';

import { EditorRoute } from '@/components/form/RecordEditor';
import { PlaceForm } from '@/components/map/PlaceForm';

export default function EditPlaceRoute(): ReactNode {
  return <EditorRoute kind="places" Form={PlaceForm} />;
}
