import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PickSheet, searchByTitle } from '@/components/ui/PickSheet';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import type { GroupDocument } from '@/shared/records/kinds/documents';

import { describeDocument, iconOfDocument } from './document-looks';
import { latestFirst } from './useDocuments';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  mightServe(document: GroupDocument): boolean;
  chosenId?: string;
  /** What the editor is opened with, for a new file. */
  editorQuery: Record<string, string>;
  onPick(documentId: string): void;
}

/** A button that leads to a new upload, by way of the documents that might serve already. */
export function OfferDocument({
  mightServe,
  chosenId,
  editorQuery,
  onPick,
  ...button
}: Props): ReactNode {
  const { t } = useTranslation('documents');
  const { href } = useGroup();
  const { records } = useRecords('documents');
  const [isPicking, setPicking] = useState(false);
  const upload = (): void => router.navigate(href('documents/edit', editorQuery));

  return (
    <>
      <Button {...button} onPress={records.some(mightServe) ? () => setPicking(true) : upload} />
      {isPicking && (
        <PickSheet
          title={t('offer.title')}
          searchLabel={t('offer.search')}
          create={{ label: t('offer.upload'), icon: 'cloud-upload-outline', onPress: upload }}
          search={searchByTitle(records.filter(mightServe).sort(latestFirst))}
          describe={describeDocument}
          iconOf={iconOfDocument}
          chosenId={chosenId}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
