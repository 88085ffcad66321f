import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useDocumentEffects } from '@/components/documents/useDocumentEffects';
import { useNotifications } from '@/components/notifications/useNotifications';
import { AccountContext } from '@/context/SessionContext';
import { useRefusalToasts } from '@/hooks/useRefusalToasts';
import type { Account } from '@/lib/session';

/** What runs for as long as someone is signed in. */
function AccountEffects(): null {
  useDocumentEffects();
  useRefusalToasts();
  useNotifications();
  return null;
}

export function AccountScope({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactNode {
  return (
    <AccountContext key={account.token} value={account}>
      <QueryClientProvider client={account.replica.cache.queries}>
        <AccountEffects />
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}
