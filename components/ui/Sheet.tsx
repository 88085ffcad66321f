import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, RADIUS, SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface Props {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Full height and not scrolling, for content that brings its own list. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, tall, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top + 40 }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={[styles.content, styles.tall]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  tall: { flex: 1, paddingBottom: 0 },
  header: { paddingStart: SPACE.gutter, paddingEnd: SPACE.small, paddingTop: SPACE.between },
  title: { flex: 1 },
  content: { padding: SPACE.gutter, paddingTop: SPACE.small, gap: SPACE.between },
});
