import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolScreen } from '@/components/group/GroupScreen';
import { Card } from '@/components/ui/Card';
import { Item } from '@/components/ui/Item';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { formatInstant } from '@/lib/format/dates';
import type { Shown } from '@/lib/sync/overlay';
import { descending } from '@/shared/order';

const PREVIEW_LENGTH = 200;

function NoteCard({ note }: { note: Shown<'notes'> }): ReactNode {
  const { t } = useTranslation('notes');
  const { href, nameOrYou } = useGroup();
  return (
    <Card onPress={() => router.navigate(href('notes/edit', { id: note.id }))}>
      <Item title={note.title} subtitle={note.body.slice(0, PREVIEW_LENGTH)} pending={note.pending}>
        <Text variant="caption" color="muted">
          {t('edited', { name: nameOrYou(note.updatedBy), when: formatInstant(note.updatedAt) })}
        </Text>
      </Item>
    </Card>
  );
}

export function NotesScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const { href } = useGroup();
  const { records, load } = useRecords('notes');
  const notes = useMemo(
    () => [...records].sort((a, b) => descending(a.updatedAt, b.updatedAt)),
    [records],
  );
  const add = (): void => router.navigate(href('notes/edit'));
  return (
    <ToolScreen tool="notes" add={{ label: t('add'), onPress: add }}>
      <List
        load={load}
        items={notes}
        renderItem={(note) => <NoteCard note={note} />}
        empty={{
          icon: 'reader-outline',
          title: t('emptyTitle'),
          hint: t('emptyHint'),
          action: { label: t('emptyAction'), onPress: add },
        }}
      />
    </ToolScreen>
  );
}
