import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { withQuery } from '@/lib/navigation';

/** Null once the router has moved on, and for Groups, where signing in ends anyway. */
function useWantedHref(): string | null {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const query = Object.entries(useGlobalSearchParams<Record<string, string>>()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  if (segments[0] !== '(account)' || pathname === '/') return null;
  return withQuery(pathname, Object.fromEntries(query));
}

/** Leads to Sign-in, and keeps the address that was asked for. */
export function SignInFirst(): ReactNode {
  const session = useSession();
  const href = useWantedHref();
  useEffect(() => {
    if (href) session.keepLink(href);
  }, [session, href]);
  return <Redirect href="/sign-in" />;
}
