import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useTheme } from '@/hooks/useTheme';
import type { OptionResult } from '@/lib/polls/tally';

interface Props {
  result: OptionResult;
  voterCount: number;
  multi: boolean;
  closed: boolean;
  onPress(): void;
}

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

export function PollOptionRow({
  result: { label, voterIds },
  voterCount,
  multi,
  closed,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('polls');
  const { colors } = useTheme();
  const { myId, nameOrYou } = useGroup();
  const count = voterIds.length;
  const voters = voterIds.map(nameOrYou).join(', ');
  const isMine = voterIds.includes(myId);
  const role = multi ? 'checkbox' : 'radio';
  const spoken = t('result', { label, count, voters });

  const content = (
    <Row style={styles.option}>
      {!closed && (
        <Icon name={MARKS[role][isMine ? 'on' : 'off']} color={isMine ? 'secondary' : 'edge'} />
      )}
      <Column fill gap="tight">
        <Row style={styles.words}>
          <Text variant={isMine ? 'strong' : 'body'} style={styles.label}>
            {label}
          </Text>
          <Text variant="strong" color={count > 0 ? 'text' : 'muted'} figures>
            {count}
          </Text>
        </Row>
        <View style={[styles.bar, { backgroundColor: colors.inset }]}>
          <View
            style={[
              styles.bar,
              { backgroundColor: colors.secondary, width: `${(100 * count) / (voterCount || 1)}%` },
            ]}
          />
        </View>
        {count > 0 && (
          <Text variant="caption" color="muted">
            {voters}
          </Text>
        )}
      </Column>
    </Row>
  );

  // A closed poll is there to be read, so it is not faded as other disabled controls are.
  return closed ? (
    <View accessible role={role} aria-label={spoken} aria-checked={isMine} aria-disabled>
      {content}
    </View>
  ) : (
    <Touchable role={role} label={spoken} aria-checked={isMine} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: TOUCH_SIZE, alignItems: 'flex-start', paddingVertical: SPACE.small },
  words: { alignItems: 'flex-start' },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: RADIUS.round },
});
