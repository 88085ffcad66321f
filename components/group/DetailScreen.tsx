import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useEditorExit } from '@/hooks/useEditorExit';

import { GroupScreen } from './GroupScreen';

interface Props {
  title: string;
  /** What sort of record it is. It heads the screen in place of a long title. */
  kindName: string;
  parent: string;
  editorHref?: string;
  /** The screen closes if it resolves true. */
  onDelete?(): Promise<boolean>;
  children: ReactNode;
}

// The header would cut a longer title short, so that one goes in the body.
const LONGEST_HEADER_TITLE = 40;

/** One record's own screen, with Edit and Delete in its header. */
export function DetailScreen({
  title,
  kindName,
  parent,
  editorHref,
  onDelete,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const exit = useEditorExit(useGroup().href(parent));
  const remove = useAction(async () => {
    if (await onDelete?.()) exit.finish();
  });
  const fitsHeader = title.length <= LONGEST_HEADER_TITLE;
  return (
    <GroupScreen
      title={fitsHeader ? title : kindName}
      parent={parent}
      actions={
        <>
          {editorHref ? (
            <IconButton
              icon="create-outline"
              label={t('actions.edit')}
              onPress={() => router.navigate(editorHref)}
            />
          ) : null}
          {onDelete && (
            <IconButton
              icon="trash-outline"
              color="error"
              label={t('actions.delete')}
              onPress={remove.run}
            />
          )}
        </>
      }
    >
      <ScreenBody>
        {!fitsHeader && <Text variant="strong">{title}</Text>}
        {children}
      </ScreenBody>
    </GroupScreen>
  );
}
