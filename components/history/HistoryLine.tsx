import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLedgerWords } from '@/components/ledger/useLedgerWords';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useGroup } from '@/context/GroupContext';
import { formatInstant } from '@/lib/format/dates';
import { shorten } from '@/lib/format/text';
import type { ActivityEntry, MoneyAction } from '@/shared/activity';
import { isRepayment, type MoneyRecord } from '@/shared/money/timeline';

import { describeChanges, type Detail } from './describe-changes';

const MARKS: Record<ActivityEntry['action'], { name: IconName; tone: Tone }> = {
  created: { name: 'add', tone: 'secondary' },
  updated: { name: 'create-outline', tone: 'pending' },
  deleted: { name: 'trash-outline', tone: 'error' },
  restored: { name: 'refresh', tone: 'secondary' },
  claimed: { name: 'person-add-outline', tone: 'secondary' },
  released: { name: 'person-remove-outline', tone: 'muted' },
};

interface Props extends Pick<ActivityEntry, 'action' | 'at'> {
  headline: string;
  details?: Detail[];
}

export function HistoryLine({ action, at, headline, details = [] }: Props): ReactNode {
  return (
    <Row style={styles.line}>
      <IconDisc {...MARKS[action]} size={36} />
      <Column fill gap="tight">
        <Text variant="label">{headline}</Text>
        {details.map(({ label, text }, index) => (
          <Text key={index} variant="meta" color="muted">
            {label ? <Text variant="meta">{label} </Text> : null}
            {text}
          </Text>
        ))}
        <Text variant="caption" color="muted">
          {formatInstant(at)}
        </Text>
      </Column>
    </Row>
  );
}

export interface MoneyChange extends Pick<ActivityEntry, 'actorId' | 'at'> {
  action: MoneyAction;
  before: MoneyRecord | null;
  after: MoneyRecord | null;
}

const MOST_DETAILS_IN_A_LIST = 4;

/** Who did what to an expense or a repayment. Among other records it is named, and kept short. */
export function MoneyLine({
  change: { action, actorId, at, before, after },
  amongOthers,
}: {
  change: MoneyChange;
  amongOthers?: boolean;
}): ReactNode {
  const { t } = useTranslation('ledger');
  const { nameOrYou } = useGroup();
  const words = useLedgerWords();
  if (!after) return null;

  const amount = words.money(after.amountMinor);
  const { subject, summary, isAutomatic } = isRepayment(after)
    ? {
        subject: t('history.aRepayment'),
        summary: t('pair', { first: words.title(after), second: amount }),
        isAutomatic: false,
      }
    : {
        subject: t('changes.quoted', { text: shorten(after.title) }),
        summary: t('pair', { first: t(`kinds.${after.kind}`), second: amount }),
        isAutomatic: action === 'created' && after.scheduleId !== null,
      };
  const headline = t(`history.actions.${isAutomatic ? 'posted' : action}`, {
    name: nameOrYou(actorId),
    subject: amongOthers ? subject : t('history.thisRecord'),
  });

  const details =
    action === 'updated' && before ? describeChanges(before, after, words) : [{ text: summary }];
  if (details.length === 0) details.push({ text: t('changes.none') });
  if (amongOthers && details.length > MOST_DETAILS_IN_A_LIST) {
    const leftOut = details.splice(MOST_DETAILS_IN_A_LIST - 1);
    details.push({ text: t('andMore', { count: leftOut.length }) });
  }

  return <HistoryLine action={action} at={at} headline={headline} details={details} />;
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
});
