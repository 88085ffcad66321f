import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { LIMITS } from '@/shared/limits';

/** Removes something that can be fetched again, and resolves with whether there was any. */
type FreeSome = () => Promise<boolean>;

let freeSome: FreeSome | undefined;

/** Names what gives way when the device is full. Returns how to take the offer back. */
export function offerRoom(offer: FreeSome): () => void {
  freeSome = offer;
  return () => {
    if (freeSome === offer) freeSome = undefined;
  };
}

function isForLackOfRoom(failure: unknown): boolean {
  // A phone's errors carry no code for a full disk.
  if (Platform.OS !== 'web') return Paths.availableDiskSpace < LIMITS.fileBytes;
  return failure instanceof Error && failure.name === 'QuotaExceededError';
}

/** On a full device, frees room until the save fits, since it may be of the only copy. */
export async function withRoom(save: () => Promise<void>): Promise<void> {
  try {
    await save();
  } catch (failure) {
    if (!isForLackOfRoom(failure) || !(await freeSome?.())) throw failure;
    await withRoom(save);
  }
}
