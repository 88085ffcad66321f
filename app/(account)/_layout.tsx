import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountScope } from '@/components/shell/AccountScope';
import { stackOptions } from '@/components/shell/stack-options';
import { useAccountIfSignedIn } from '@/context/SessionContext';

export default function AccountLayout(): ReactNode {
  const account = useAccountIfSignedIn();
  if (!account) return <Redirect href="/sign-in" />;
  return (
    <AccountScope account={account}>
      <Stack screenOptions={stackOptions} />
    </AccountScope>
  );
}
