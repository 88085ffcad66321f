import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountScope } from '@/components/shell/AccountScope';
import { stackOptions } from '@/components/shell/stack-options';
import { useAccountIfSignedIn } from '@/context/SessionContext';

export default function AccountLayout(): ReactNode {
  const account = useAccountIfSignedIn();
  // Sign-in also asks a new user their name.
  if (!account?.user.displayName) return <Redirect href="/sign-in" />;
  return (
    <AccountScope account={account}>
      <Stack screenOptions={stackOptions} />
    </AccountScope>
  );
}
