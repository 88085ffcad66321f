import { useAccount } from '@/context/SessionContext';

import { useWatched } from './useWatched';

/** Whether data can be shown, and if not, why. */
export interface Load {
  status: 'ready' | 'loading' | 'offline' | 'error';
  /** From 0 to 1, during a download of several pages. */
  progress?: number;
}

/** The state of something that syncing puts on the device. */
export function useLoad(isRead: boolean, isDownloaded: boolean, progress?: number): Load {
  const { replica } = useAccount();
  const online = useWatched(replica.online);
  const behind = useWatched(replica.behind);
  if (!isRead) return { status: 'loading' };
  if (isDownloaded) return { status: 'ready' };
  if (!online) return { status: 'offline' };
  return { status: behind ? 'error' : 'loading', progress };
}

/** Ready once all of them are. */
export function allLoaded(...loads: Load[]): Load {
  return loads.find(({ status }) => status !== 'ready') ?? { status: 'ready' };
}
