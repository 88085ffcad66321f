import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useGroup } from '@/context/GroupContext';
import { useHistory } from '@/hooks/useHistory';
import type { MoneyRecord } from '@/shared/money/timeline';

import { HistoryEnd } from './HistoryEnd';
import { HistoryLine, MoneyLine } from './HistoryLine';

function FetchedLines({ record }: { record: MoneyRecord }): ReactNode {
  const { t } = useTranslation('ledger');
  const { nameOrYou } = useGroup();
  const history = useHistory(record.revision, record.id);
  const added = { name: nameOrYou(record.createdBy), subject: t('history.thisRecord') };
  return (
    <>
      {history.items.length === 0 && (
        <HistoryLine
          action="created"
          at={record.createdAt}
          headline={t('history.actions.created', added)}
        />
      )}
      {history.items.map(
        (entry) => entry.topic !== 'members' && <MoneyLine key={entry.revision} change={entry} />,
      )}
      <HistoryEnd history={history} />
    </>
  );
}

/** A record that was never changed is its own history, so only a changed one needs the server. */
export function RecordHistory({ record }: { record: MoneyRecord }): ReactNode {
  const { t } = useTranslation('ledger');
  const { createdBy: actorId, createdAt: at } = record;
  return (
    <Section title={t('history.title')}>
      <Card>
        {record.revision === record.createdRevision ? (
          <MoneyLine change={{ action: 'created', actorId, at, before: null, after: record }} />
        ) : (
          <FetchedLines record={record} />
        )}
      </Card>
    </Section>
  );
}
