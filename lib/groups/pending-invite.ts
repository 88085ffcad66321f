import { readJson, type Storage } from '../device/storage';

// Stored and not held in memory, since the mailed sign-in link may open in a new tab.
const KEY = 'pending-invite';

export function keepInvite(storage: Storage, code: string): Promise<void> {
  return storage.set(KEY, JSON.stringify(code));
}

/** The code of an invite link that was opened before signing in. */
export function pendingInvite(storage: Storage): Promise<string | null> {
  return readJson(storage, KEY);
}

export function dropInvite(storage: Storage): Promise<void> {
  return storage.remove([KEY]);
}
