import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { RADIUS, SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { ToastOptions } from '@/lib/toast';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

function ToastCard({
  text1,
  isVisible,
  props: { isError, action },
}: ToastConfigParams<ToastOptions>): ReactNode {
  const { colors } = useTheme();
  if (!isVisible) return null;
  const tone = isError ? 'error' : 'secondary';
  return (
    <Row
      role="alert"
      gap="small"
      style={[styles.toast, { backgroundColor: colors.card, borderColor: colors[tone] }]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={tone} />
      <Text variant="meta" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          label={action.label}
          look="plain"
          compact
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const config: ToastConfig = { plain: (params) => <ToastCard {...params} />, success: () => null };

// Clear of the tab bar and of an editor's Save button.
const ABOVE_BOTTOM_BAR = 88;

export function ToastHost(): ReactNode {
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_BOTTOM_BAR}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 520,
    paddingHorizontal: SPACE.between,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
  message: { flex: 1, paddingVertical: SPACE.inside },
});
