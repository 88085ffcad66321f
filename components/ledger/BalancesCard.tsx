import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { balanceTone } from '@/components/money/BalanceWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';
import type { Balance } from '@/shared/money/balances';

import { BalanceBar } from './BalanceBar';
import { BalanceHeadline } from './BalanceHeadline';
import { PersonLine } from './PersonLine';
import { useLedgerWords } from './useLedgerWords';

// Past this many other people the card shows the largest balances, to leave room for the list.
const MOST_SHOWN_WHOLE = 5;
const SHOWN_WHEN_FOLDED = 4;

function BalanceRow({
  memberId,
  balanceMinor,
  largestMinor,
}: Balance & { largestMinor: number }): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const { href } = useGroup();
  const words = useLedgerWords();
  const tone = balanceTone(balanceMinor);
  return (
    <Touchable
      label={words.balance(memberId, balanceMinor)}
      accessibilityHint={t('balances.opensStatement')}
      onPress={() => router.navigate(href('expenses/statement', { memberId }))}
      style={styles.row}
    >
      <PersonLine memberId={memberId}>
        <Text variant="caption" color={tone}>
          {t(tone === 'muted' ? 'common:balance.settled' : `common:balance.theirs.${tone}`)}
        </Text>
        {balanceMinor !== 0 && (
          <Text variant="label" color={tone} figures>
            {words.money(Math.abs(balanceMinor))}
          </Text>
        )}
      </PersonLine>
      {largestMinor > 0 && <BalanceBar balanceMinor={balanceMinor} largestMinor={largestMinor} />}
    </Touchable>
  );
}

export function BalancesCard(): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId, memberById } = useGroup();
  const { balances, balanceOf } = useLedger();
  const [unfolded, setUnfolded] = useState(false);

  const largestMinor = Math.max(...balances.map(({ balanceMinor }) => Math.abs(balanceMinor)));
  const isCurrent = ({ memberId, balanceMinor }: Balance): boolean =>
    balanceMinor !== 0 || memberById(memberId)?.status === 'active';
  const others = balances
    .filter(({ memberId }) => memberId !== myId)
    .sort(
      (a, b) =>
        Math.abs(b.balanceMinor) - Math.abs(a.balanceMinor) ||
        Number(isCurrent(b)) - Number(isCurrent(a)),
    );
  const currentCount = others.filter(isCurrent).length;
  const isLarge = currentCount > MOST_SHOWN_WHOLE;
  const folded =
    others.length > MOST_SHOWN_WHOLE
      ? others.slice(0, isLarge ? SHOWN_WHEN_FOLDED : currentCount)
      : others;
  const unfoldLabel = isLarge
    ? t('balances.all', { count: balances.length })
    : t('balances.leavers', { count: others.length - currentCount });

  return (
    <Card style={styles.card}>
      <BalanceHeadline />
      <View>
        {largestMinor > 0 && (
          <BalanceBar balanceMinor={balanceOf(myId)} largestMinor={largestMinor} />
        )}
        {(unfolded ? others : folded).map((balance) => (
          <BalanceRow key={balance.memberId} {...balance} largestMinor={largestMinor} />
        ))}
      </View>
      {folded.length < others.length && (
        <Button
          label={unfolded ? t('balances.fewer') : unfoldLabel}
          look="plain"
          tone="muted"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          compact
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small },
  row: { minHeight: TOUCH_SIZE, paddingTop: SPACE.between, gap: 6, justifyContent: 'center' },
  fold: { marginBottom: -SPACE.between },
});
