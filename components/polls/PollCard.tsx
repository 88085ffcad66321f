import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useClock } from '@/hooks/useClock';
import { useOwnRecordWriter } from '@/hooks/useOwnRecordWriter';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { formatInstant } from '@/lib/format/dates';
import { choicesIn, tally, toggleChoice } from '@/lib/polls/tally';
import type { Shown } from '@/lib/sync/overlay';
import { isClosed } from '@/shared/records/kinds/polls';

import { PollOptionRow } from './PollOptionRow';
import { usePollVotes } from './usePollVotes';

export function PollCard({ poll }: { poll: Shown<'polls'> }): ReactNode {
  const { t } = useTranslation(['polls', 'common']);
  const { href, myId } = useGroup();
  const pollWriter = useRecordWriter('polls');
  const vote = useOwnRecordWriter('votes');
  const votes = usePollVotes(poll.id);
  const closed = useClock((now) => isClosed(poll, now.toISOString()));
  const results = tally(poll, votes);
  const voterCount = new Set(choicesIn(results)).size;
  const { id, question, multi, closesAt } = poll;
  const statusLabel = t(closed ? 'reopen' : 'close');
  const aboutPoll = (label: string): string =>
    t('common:labelAndValue', { label, value: question });

  function choose(optionId: string): void {
    const mine = results
      .filter(({ voterIds }) => voterIds.includes(myId))
      .map((option) => option.id);
    void vote(id, { pollId: id, optionIds: toggleChoice(mine, optionId, multi) });
  }

  function reopen(): void {
    const hasExpired = isClosed({ ...poll, status: 'open' }, new Date().toISOString());
    void pollWriter.patch(id, { status: 'open', ...(hasExpired && { closesAt: null }) });
  }

  return (
    <Card style={styles.card}>
      <Row gap="tight" style={styles.outdented}>
        <Text role="heading" variant="section" style={styles.fill}>
          {question}
        </Text>
        <IconButton
          icon="create-outline"
          color="muted"
          label={aboutPoll(t('editTitle'))}
          onPress={() => router.navigate(href('polls/edit', { id }))}
        />
      </Row>
      <Row wrap gap="small">
        {closed ? (
          <Badge icon="lock-closed" label={t('closed')} />
        ) : (
          <Badge tone="secondary" label={t(multi ? 'pickSeveral' : 'pickOne')} />
        )}
        {!closed && closesAt && (
          <Badge icon="hourglass-outline" label={t('closes', { when: formatInstant(closesAt) })} />
        )}
        {[poll, ...votes].some(({ pending }) => pending) && <PendingBadge />}
      </Row>
      <View role={multi ? 'group' : 'radiogroup'} aria-label={question} style={styles.options}>
        {results.map((result) => (
          <PollOptionRow
            key={result.id}
            result={result}
            voterCount={voterCount}
            multi={multi}
            closed={closed}
            onPress={() => choose(result.id)}
          />
        ))}
      </View>
      <Row gap="tight" style={styles.outdented}>
        <Text variant="meta" color="muted" style={styles.fill}>
          {t('turnout', { count: voterCount })}
        </Text>
        <Button
          label={statusLabel}
          spokenLabel={aboutPoll(statusLabel)}
          look="plain"
          compact
          onPress={closed ? reopen : () => void pollWriter.patch(id, { status: 'closed' })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, paddingTop: SPACE.small, paddingBottom: SPACE.tight },
  fill: { flex: 1, paddingVertical: SPACE.tight },
  options: { marginTop: SPACE.tight },
  outdented: { marginEnd: -SPACE.between },
});
