import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { formatMoney } from '@/lib/format/money';
import { isActive, type Member } from '@/shared/members';

interface Props {
  member: Member;
  ticked: boolean;
  owedMinor?: number;
  /** Puts what they owe under the name, to leave room for a field beside it. */
  stacked: boolean;
  onTick(memberId: string, ticked: boolean): void;
}

const Face = memo(MemberAvatar);
// On a narrower screen, or with large text, the name and the amount need the face's room.
const LEAST_WIDTH_WITH_FACE = 350;

/** A person to tick, with what they would owe. */
export const PortionTick = memo(function PortionTick({
  member,
  ticked,
  owedMinor,
  stacked,
  onTick,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { group, nameOrYou } = useGroup();
  const { width, fontScale } = useWindowDimensions();
  const name = nameOrYou(member.id);
  const owed = owedMinor === undefined ? null : formatMoney(owedMinor, group.currency);
  return (
    <Checkbox
      label={owed ? t('labelAndValue', { label: name, value: owed }) : name}
      checked={ticked}
      onChange={(next) => onTick(member.id, next)}
      style={styles.fill}
    >
      {width / fontScale >= LEAST_WIDTH_WITH_FACE && <Face memberId={member.id} size={28} />}
      <View style={[styles.fill, !stacked && styles.oneLine]}>
        <Text
          color={ticked && isActive(member) ? 'text' : 'muted'}
          numberOfLines={1}
          style={!stacked && styles.fill}
        >
          {name}
        </Text>
        {owed ? (
          <Text variant={stacked ? 'caption' : 'strong'} color={stacked ? 'muted' : 'text'} figures>
            {owed}
          </Text>
        ) : null}
      </View>
    </Checkbox>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
});
