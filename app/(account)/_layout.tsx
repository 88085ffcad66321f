import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountScope } from '@/components/shell/AccountScope';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { stackOptions } from '@/components/shell/stack-options';
import { useAccountIfSignedIn } from '@/context/SessionContext';

export default function AccountLayout(): ReactNode {
  const account = useAccountIfSignedIn();
  // Sign-in also asks a new user their name.
  if (!account?.user.displayName) return <SignInFirst />;
  return (
    <AccountScope account={account}>
      <Stack screenOptions={stackOptions} />
    </AccountScope>
  );
}
