import { createStore, delMany, getMany, promisifyRequest, set, update } from 'idb-keyval';

import { withRoom } from './room';
import type { Storage } from './storage';

export function browserStorage(): Storage {
  const store = createStore('tallyfolk', 'values');
  return {
    keys: async (prefix) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await store('readonly', (values) => promisifyRequest(values.getAllKeys(range)))).map(
        String,
      );
    },
    getMany: (keys) => getMany<string | undefined>(keys, store),
    set: (key, value) => withRoom(() => set(key, value, store)),
    update: (key, rewrite) => update(key, rewrite, store),
    remove: (keys) => delMany(keys, store),
  };
}
