import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { type Unit, writePortion } from '@/lib/expense-draft/portions';
import { formatMoney } from '@/lib/format/money';
import { isActive, type Member } from '@/shared/members';

interface Entry {
  label: string;
  unit: Unit;
  value: string;
  onChangeText(text: string): void;
}

interface Props {
  member: Member;
  ticked: boolean;
  onTick(ticked: boolean): void;
  owedMinor?: number;
  entry?: Entry;
}

const ENTRY_WIDTH = { money: 120, other: 100 };
const WIDEST_FONT_SCALE = 1.4;

function PortionEntry({ unit, ...input }: Entry): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const scale = Math.min(useWindowDimensions().fontScale, WIDEST_FONT_SCALE);
  const isMoney = typeof unit !== 'string';
  return (
    <View style={[styles.entry, { width: ENTRY_WIDTH[isMoney ? 'money' : 'other'] * scale }]}>
      <TextField
        {...input}
        hideLabel
        selectTextOnFocus
        autoComplete="off"
        inputMode={unit === 'shares' ? 'numeric' : 'decimal'}
        placeholder={writePortion(0, unit)}
        trailing={!isMoney && <Text color="muted">{t(`portions.signs.${unit}`)}</Text>}
        style={styles.input}
      />
    </View>
  );
}

export function PortionRow({ member, ticked, onTick, owedMinor, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const { group, nameOrYou } = useGroup();
  const name = nameOrYou(member.id);
  const owed = owedMinor === undefined ? null : formatMoney(owedMinor, group.currency);
  return (
    <Row gap="small">
      <Checkbox
        label={owed ? t('labelAndValue', { label: name, value: owed }) : name}
        checked={ticked}
        onChange={onTick}
        style={styles.fill}
      >
        <MemberAvatar memberId={member.id} size={28} />
        <View style={styles.fill}>
          <Text color={ticked && isActive(member) ? 'text' : 'muted'} numberOfLines={1}>
            {name}
          </Text>
          {entry && owed ? (
            <Text variant="caption" color="muted" figures>
              {owed}
            </Text>
          ) : null}
        </View>
        {!entry && owed ? (
          <Text variant="strong" figures>
            {owed}
          </Text>
        ) : null}
      </Checkbox>
      {entry && <PortionEntry {...entry} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  entry: { paddingVertical: SPACE.tight },
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
