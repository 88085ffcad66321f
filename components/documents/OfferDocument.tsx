import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useGroup } from '@/context/GroupContext';
import type { GroupDocument } from '@/shared/records/kinds/documents';

import { describeDocument } from './document-looks';
import { PickSheet } from './PickSheet';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  candidates: readonly GroupDocument[];
  chosenId?: string;
  /** What the editor is opened with, for a new file. */
  editorQuery: Record<string, string>;
  onPick(documentId: string): void;
}

/** A button that leads to a new upload, by way of the documents that might serve already. */
export function OfferDocument({
  candidates,
  chosenId,
  editorQuery,
  onPick,
  ...button
}: Props): ReactNode {
  const { t } = useTranslation('documents');
  const { href } = useGroup();
  const [isPicking, setPicking] = useState(false);

  function upload(): void {
    setPicking(false);
    router.push(href('documents/edit', editorQuery));
  }

  return (
    <>
      <Button {...button} onPress={candidates.length > 0 ? () => setPicking(true) : upload} />
      {isPicking && (
        <PickSheet
          title={t('offer.title')}
          searchLabel={t('offer.search')}
          entries={candidates}
          describe={describeDocument}
          chosenId={chosenId}
          onPick={onPick}
          onClose={() => setPicking(false)}
        >
          <Button label={t('offer.upload')} icon="cloud-upload-outline" onPress={upload} />
        </PickSheet>
      )}
    </>
  );
}
