import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useClock } from '@/hooks/useClock';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { dayOf, formatDay } from '@/lib/format/dates';
import type { Shown } from '@/lib/sync/overlay';
import { showToast } from '@/lib/toast';

function DueBadge({ due, done }: { due: string; done: boolean }): ReactNode {
  const { t } = useTranslation('tasks');
  const isOverdue = useClock(dayOf) > due && !done;
  const day = formatDay(due);
  return (
    <Badge
      icon="calendar-outline"
      label={isOverdue ? t('overdue', { day }) : day}
      tone={isOverdue ? 'owing' : 'muted'}
    />
  );
}

/** A task has no screen of its own, so its title is never cut short. */
export function TaskCard({ task }: { task: Shown<'tasks'> }): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { href, nameOrYou } = useGroup();
  const writer = useRecordWriter('tasks');
  const { id, title, assigneeId, due } = task;

  // The card leaves the list that it was in, so a slip of the thumb needs a way back.
  async function setDone(done: boolean): Promise<void> {
    if (!(await writer.patch(id, { done }))) return;
    const undo = (): void => void writer.patch(id, { done: !done });
    showToast(t(done ? 'finished' : 'reopened', { title }), {
      action: { label: t('common:actions.undo'), onPress: undo },
    });
  }

  return (
    <Card style={styles.card}>
      <Checkbox label={title} checked={task.done} movesRow onChange={setDone} />
      <Touchable
        label={null}
        onPress={() => router.navigate(href('tasks/edit', { id }))}
        style={styles.body}
      >
        <Text variant="strong" color={task.done ? 'muted' : 'text'}>
          {title}
        </Text>
        {(assigneeId ?? due) && (
          <Row wrap gap="small" style={styles.details}>
            {assigneeId && (
              <Row gap="tight" style={styles.shrink}>
                <MemberAvatar memberId={assigneeId} size={20} />
                <Text variant="meta" color="muted" numberOfLines={1} style={styles.shrink}>
                  {nameOrYou(assigneeId)}
                </Text>
              </Row>
            )}
            {due && <DueBadge due={due} done={task.done} />}
          </Row>
        )}
        {task.pending && <PendingBadge />}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingVertical: SPACE.between },
  body: { flex: 1, justifyContent: 'center', gap: SPACE.hair },
  details: { paddingVertical: SPACE.hair },
  shrink: { flexShrink: 1 },
});
