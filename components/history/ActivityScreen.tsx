import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { openRecord } from '@/components/ledger/RecordCard';
import { useLedgerWords } from '@/components/ledger/useLedgerWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Touchable } from '@/components/ui/Touchable';
import { useGroup } from '@/context/GroupContext';
import { useHistory } from '@/hooks/useHistory';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { showToast } from '@/lib/toast';
import type { ActivityEntry } from '@/shared/activity';

import { HistoryEnd } from './HistoryEnd';
import { HistoryLine, MoneyLine } from './HistoryLine';

type SeatEntry = Extract<ActivityEntry, { topic: 'members' }>;

function MoneyCard({ entry }: { entry: Exclude<ActivityEntry, SeatEntry> }): ReactNode {
  const { t } = useTranslation('ledger');
  const { href } = useGroup();
  const words = useLedgerWords();
  const writer = useRecordWriter(entry.topic);
  const record = useRecords(entry.topic).byId.get(entry.subjectId);
  const line = <MoneyLine change={entry} amongOthers />;
  // A deleted expense can still be read. A repayment has only its editor.
  const canOpen = record && (entry.topic === 'expenses' || !record.deleted);

  async function restore(): Promise<void> {
    if (await writer.restore(entry.subjectId)) showToast(t('history.restored'));
  }

  return (
    <Card>
      {canOpen ? (
        <Touchable label={null} onPress={() => openRecord(record, href)}>
          {line}
        </Touchable>
      ) : (
        line
      )}
      {record?.deleted && record.revision === entry.revision && (
        <Button
          label={t('history.restore')}
          spokenLabel={t('history.restoreThis', { title: words.title(record) })}
          look="tinted"
          tone="secondary"
          icon="refresh"
          compact
          onPress={restore}
        />
      )}
    </Card>
  );
}

function SeatCard({ entry, entries }: { entry: SeatEntry; entries: ActivityEntry[] }): ReactNode {
  const { t } = useTranslation('ledger');
  const { memberById, nameOf, nameOrYou } = useGroup();
  const { action, at, actorId, subjectId, revision } = entry;
  // Once a claim is undone, the seat no longer says who had made it.
  const wasUndone =
    action === 'claimed' &&
    entries.some((later) => later.subjectId === subjectId && later.revision > revision);
  const headline = t(`history.actions.${action}`, {
    name: nameOrYou(wasUndone ? null : actorId),
    guest: memberById(subjectId)?.guestName ?? nameOf(subjectId),
  });
  return (
    <Card>
      <HistoryLine action={action} at={at} headline={headline} />
    </Card>
  );
}

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('ledger');
  const version = [
    useRecords('expenses').lastRevision,
    useRecords('repayments').lastRevision,
    ...useGroup().members.map(({ userId }) => userId),
  ].join();
  const history = useHistory(version);
  const { items, isHeld, status } = history;
  return (
    <GroupScreen title={t('menu.activity')} parent="expenses">
      <List
        load={{ status: isHeld ? 'ready' : status }}
        onRetry={history.retry}
        items={items.map((entry) => ({ id: String(entry.revision), entry }))}
        typeOf={({ entry }) => entry.topic}
        renderItem={({ entry }) =>
          entry.topic === 'members' ? (
            <SeatCard entry={entry} entries={items} />
          ) : (
            <MoneyCard entry={entry} />
          )
        }
        onEndReached={history.fetchOlder}
        footer={<HistoryEnd history={history} />}
        empty={{
          icon: 'time-outline',
          title: t('history.emptyTitle'),
          hint: t('history.emptyHint'),
        }}
      />
    </GroupScreen>
  );
}
