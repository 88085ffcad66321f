import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { PersonLine } from '@/components/ledger/PersonLine';
import { useLedgerWords } from '@/components/ledger/useLedgerWords';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useTheme } from '@/hooks/useTheme';
import { isActive, type Member } from '@/shared/members';

const BAR = { height: 8, rx: 4 };

interface Props {
  /** Each person's share, by member id. */
  totals: ReadonlyMap<string, number>;
  onPick(memberId: string): void;
}

export function PeopleChart({ totals, onPick }: Props): ReactNode {
  const { colors, seriesColor } = useTheme();
  const { memberById } = useGroup();
  const words = useLedgerWords();
  const colorOf = (member?: Member): string =>
    member && isActive(member) ? seriesColor(member.joinOrder) : colors.muted;
  const largestMinor = Math.max(1, ...totals.values());
  return (
    <Card>
      {[...totals]
        .sort((a, b) => b[1] - a[1])
        .map(([memberId, amountMinor]) => (
          <Touchable
            key={memberId}
            label={null}
            onPress={() => onPick(memberId)}
            style={styles.row}
          >
            <PersonLine memberId={memberId}>
              <Text variant="strong" figures>
                {words.money(amountMinor)}
              </Text>
            </PersonLine>
            <Svg width="100%" height={BAR.height} aria-hidden>
              <Rect {...BAR} width="100%" fill={colors.inset} />
              <Rect
                {...BAR}
                width={`${((Math.max(0, amountMinor) / largestMinor) * 100).toFixed(1)}%`}
                fill={colorOf(memberById(memberId))}
              />
            </Svg>
          </Touchable>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, gap: SPACE.small },
});
