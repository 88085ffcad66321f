import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { KeyboardAwareScrollView } from '@/components/ui/keyboard';
import { Logo } from '@/components/ui/Logo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { BRAND } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';

/** Keeps a field's error and the button under it above the keyboard. */
const KEYBOARD_CLEARANCE = 130;
const USUAL_HEIGHT = 640;

export function SignInFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  // Not centred, or the field would move whenever an error or a button appears below it.
  const paddingTop = Math.max(SPACE.gutter, (useWindowDimensions().height - USUAL_HEIGHT) / 3);
  return (
    <LinearGradient colors={BRAND.gradient} style={[styles.page, { paddingTop: top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={[
          styles.content,
          { paddingTop, paddingBottom: bottom + SPACE.section },
        ]}
      >
        <Column gap="tight" style={styles.brand}>
          <Logo size={80} />
          <Text role="heading" variant="title" style={styles.onCoral}>
            {t('common:appName')}
          </Text>
          <Text centered style={styles.onCoral}>
            {t('tagline')}
          </Text>
        </Column>
        <Card style={styles.card}>{children}</Card>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

export function StepHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Column gap="tight">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="muted">{hint}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingHorizontal: SPACE.gutter, gap: SPACE.section },
  brand: { alignItems: 'center' },
  onCoral: { color: BRAND.white },
  card: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: SPACE.gutter,
    gap: SPACE.inside,
    borderRadius: RADIUS.sheet,
    borderWidth: 0,
  },
});
