import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ToastHost } from '@/components/ui/ToastHost';
import { PALETTES } from '@/constants/colors';
import { SessionProvider } from '@/context/SessionContext';

import { PAPER_THEMES } from './paper-theme';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

/** What every screen stands on: fonts, theme, the session, and the hosts of toasts and questions. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <KeyboardProvider>
      <PaperProvider theme={PAPER_THEMES[scheme]}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <StatusBar style="auto" />
          <SessionProvider>{ready && children}</SessionProvider>
          <ConfirmHost />
          <ToastHost />
        </ThemeProvider>
      </PaperProvider>
    </KeyboardProvider>
  );
}
