import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupScreen } from '@/components/group/GroupScreen';
import { MemberAvatar } from '@/components/group/MemberAvatar';
import { balanceTone } from '@/components/money/BalanceWords';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/LoadState';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { type ShownMoney, useLedger } from '@/hooks/useLedger';
import {
  BALANCE_PARTS,
  type Statement,
  type StatementLine,
  statementOf,
} from '@/shared/money/statement';

import { FigureLine } from './FigureLine';
import { MonthList } from './MonthList';
import { RecordCard } from './RecordCard';
import { useLedgerWords } from './useLedgerWords';

function Totals({ memberId, statement }: { memberId: string; statement: Statement }): ReactNode {
  const { t } = useTranslation('ledger');
  const words = useLedgerWords();
  const { totals, balanceMinor } = statement;
  return (
    <Column>
      <Card>
        <Row>
          <MemberAvatar memberId={memberId} />
          <Text variant="section" color={balanceTone(balanceMinor)} style={styles.balance}>
            {words.balance(memberId, balanceMinor)}
          </Text>
        </Row>
        {BALANCE_PARTS.map((part) =>
          totals[part] ? (
            <FigureLine
              key={part}
              label={t(`statement.totals.${part}`)}
              figure={words.signedMoney(totals[part])}
            />
          ) : null,
        )}
      </Card>
      <Text variant="meta" color="muted">
        {t('statement.hint')}
      </Text>
    </Column>
  );
}

function Line({ line }: { line: StatementLine<ShownMoney> }): ReactNode {
  const { t } = useTranslation('ledger');
  const words = useLedgerWords();
  const { record, parts, changeMinor, runningMinor } = line;
  const reasons = BALANCE_PARTS.flatMap((part) =>
    parts[part] ? t(`statement.parts.${part}`, { amount: words.money(Math.abs(parts[part])) }) : [],
  );
  return (
    <RecordCard record={record} subtitle={reasons.join('\n')}>
      <Text variant="strong" figures>
        {words.signedMoney(changeMinor)}
      </Text>
      <Text variant="caption" color="muted" figures>
        {t('statement.running', { amount: words.signedMoney(runningMinor) })}
      </Text>
    </RecordCard>
  );
}

export function StatementScreen(): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId, memberById } = useGroup();
  const { memberId = myId } = useLocalSearchParams<{ memberId?: string }>();
  const { timeline, load } = useLedger();
  const statement = useMemo(() => statementOf(memberId, timeline()), [memberId, timeline]);
  const { lines } = statement;
  return (
    <GroupScreen title={t('statement.title')} parent="expenses">
      {memberById(memberId) ? (
        <MonthList
          load={load}
          entries={lines}
          renderEntry={(line) => <Line line={line} />}
          header={lines.length > 0 ? <Totals memberId={memberId} statement={statement} /> : null}
          empty={{
            icon: 'receipt-outline',
            title: t('statement.emptyTitle'),
            hint: t('statement.emptyHint'),
          }}
        />
      ) : (
        <LoadState load={load} />
      )}
    </GroupScreen>
  );
}

const styles = StyleSheet.create({
  balance: { flex: 1 },
});
