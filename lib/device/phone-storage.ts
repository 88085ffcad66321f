import AsyncStorage from '@react-native-async-storage/async-storage';

import { inTurn } from '../async';
import { withRoom } from './room';
import type { Storage } from './storage';

export function phoneStorage(): Storage {
  const takeTurn = inTurn();
  return {
    keys: async (prefix) =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    getMany: async (keys) =>
      (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? undefined),
    set: (key, value) => withRoom(() => AsyncStorage.setItem(key, value)),
    update: (key, rewrite) =>
      takeTurn(async () =>
        AsyncStorage.setItem(key, rewrite((await AsyncStorage.getItem(key)) ?? undefined)),
      ),
    remove: (keys) => takeTurn(() => AsyncStorage.multiRemove(keys)),
  };
}
