import { type ReactNode, useEffect, useState } from 'react';

import { useWatched } from '@/hooks/useWatched';
import { type Account, Session } from '@/lib/session';

import { requiredContext } from './required-context';
import { useServices } from './ServicesContext';

const [SessionContext, useSession] = requiredContext<Session>('session');

/** Provided to the screens that need a signed-in user. */
const [AccountContext, useAccount] = requiredContext<Account>('account');

export { AccountContext, useAccount, useSession };

/** For screens that anyone may open. */
export function useAccountIfSignedIn(): Account | null {
  return useWatched(useSession().account) ?? null;
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [session] = useState(() => new Session(services));
  const [failure, setFailure] = useState<unknown>();
  const account = useWatched(session.account);

  useEffect(() => {
    session.resume().catch(setFailure);
    return () => session.pause();
  }, [session]);

  // A locked keychain is not a sign-out: the crash screen offers a restart.
  if (failure) throw failure;
  return account === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}
