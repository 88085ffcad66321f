import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { PAPER_THEMES } from '@/components/shell/paper-theme';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesContext';

/** Takes the place of the whole `AppShell`, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation('crash');
  const { crashReporter } = useServices();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    crashReporter?.report(error);
  }, [crashReporter, error]);

  function restart(): void {
    // A browser's reload would open the screen that just failed.
    if (Platform.OS === 'web') window.location.assign('/');
    else reloadAppAsync().catch(retry);
  }

  return (
    <ThemeProvider theme={PAPER_THEMES[scheme]}>
      <Page>
        <ScrollView contentContainerStyle={styles.centered}>
          <EmptyState
            icon="bandage-outline"
            title={t('title')}
            hint={t('hint')}
            action={{ label: t('restart'), onPress: restart }}
          />
        </ScrollView>
      </Page>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
