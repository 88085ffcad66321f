import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/lib/navigation';

interface Props {
  editorHref: string;
  /** The screen closes if it resolves true. */
  onDelete(): Promise<boolean>;
}

/** The header buttons of a document's or a request's screen. */
export function EditAndDelete({ editorHref, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const { href } = useGroup();
  const remove = useAction(async () => {
    if (await onDelete()) goBack(href('documents'));
  });
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('actions.edit')}
        onPress={() => router.push(editorHref)}
      />
      <IconButton
        icon="trash-outline"
        color="error"
        label={t('actions.delete')}
        onPress={remove.run}
      />
    </>
  );
}
