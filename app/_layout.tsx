import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { stackOptions } from '@/components/shell/stack-options';

export { CrashScreen as ErrorBoundary } from '@/components/crash/CrashScreen';

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <Stack screenOptions={stackOptions} />
    </AppShell>
  );
}
