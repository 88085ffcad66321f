import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { openGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { messagesFor } from '@/lib/notifications/news';
import type { Notifier } from '@/lib/notifications/notifier';
import type { AccountCache } from '@/lib/sync/account-cache';
import type { Arrival } from '@/lib/sync/kind-copy';

// Catching up fetches each kind by itself, and the user should hear of it once.
const GATHER_MS = 1000;

const PERMISSION_KEY = ['notification-permission'];

/** Whether notifications may be shown. The device is asked once, unless this is refetched. */
export function useNotificationPermission(): UseQueryResult<boolean> {
  const { notifier } = useServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: () => notifier?.register() ?? false });
}

async function announce(
  arrivals: Arrival[],
  cache: AccountCache,
  notifier: Notifier,
): Promise<void> {
  if (!cache.queries.getQueryData(PERMISSION_KEY)) return;
  for (const group of (await cache.groups.get()) ?? []) {
    const copy = cache.copyOf(group);
    const members = (await copy.members.get())?.items ?? [];
    for (const message of messagesFor(arrivals, openGroup(group, members, copy)))
      await notifier.showLocal(message);
  }
}

/** Tells the user what others did that concerns them, and opens it on a tap. */
export function useNotifications(): void {
  const { notifier, crashReporter } = useServices();
  const { cache } = useAccount().replica;
  useNotificationPermission();

  useEffect(() => {
    if (!notifier) return undefined;
    const gathered: Arrival[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    const stopOpening = notifier.onMessage(({ href }) => router.push(href));
    const stopGathering = cache.latestArrival.subscribe(() => {
      const arrival = cache.latestArrival.get();
      if (arrival) gathered.push(arrival);
      timer ??= setTimeout(() => {
        timer = undefined;
        announce(gathered.splice(0), cache, notifier).catch((error: unknown) =>
          crashReporter?.report(error),
        );
      }, GATHER_MS);
    });
    return () => {
      stopOpening();
      stopGathering();
      clearTimeout(timer);
    };
  }, [notifier, cache, crashReporter]);
}
