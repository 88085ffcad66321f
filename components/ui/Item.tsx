import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '@/constants/layout';

import { PendingBadge } from './Badge';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WithFigures } from './WithFigures';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** An amount, which unlike `trailing` moves below the words when it is long. */
  figures?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  pending?: boolean;
  muted?: boolean;
  onPress?(): void;
}

/** One line of a list, for use inside a card or a sheet. */
export function Item({
  title,
  subtitle,
  leading,
  trailing,
  figures,
  children,
  pending,
  muted,
  onPress,
}: Props): ReactNode {
  const words = (
    <>
      <Text variant="strong" color={muted ? 'muted' : 'text'} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="meta" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
      {children}
      {pending && <PendingBadge />}
    </>
  );
  const content = (
    <Row style={styles.item}>
      {leading}
      {figures ? (
        <WithFigures figures={figures}>{words}</WithFigures>
      ) : (
        <Column fill gap="hair">
          {words}
        </Column>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
  return onPress ? (
    <Touchable label={null} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  item: { minHeight: TOUCH_SIZE },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
});
