import * as SecureStore from 'expo-secure-store';

import type { SignIn } from '@/shared/users';

import { readJson, type Storage } from './storage';

/** Keeps the token together with its user, so one account's writes never go out as another's. */
export interface SignInStore {
  load(): Promise<SignIn | null>;
  save(signIn: SignIn | null): Promise<void>;
}

const KEY = 'tallyfolk.sign-in';
const INSTALLED_KEY = 'installed';

export function phoneSignInStore(storage: Storage): SignInStore {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    async load() {
      // The iOS keychain outlives an uninstall, and a fresh install must not come up signed in.
      if (!(await readJson(storage, INSTALLED_KEY))) return null;
      return JSON.parse((await SecureStore.getItemAsync(KEY, options)) ?? 'null') as SignIn | null;
    },
    async save(signIn) {
      if (!signIn) return SecureStore.deleteItemAsync(KEY, options);
      await SecureStore.setItemAsync(KEY, JSON.stringify(signIn), options);
      await storage.set(INSTALLED_KEY, 'true');
    },
  };
}

export function browserSignInStore(): SignInStore {
  return {
    load: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null') as SignIn | null,
    save: async (signIn) =>
      signIn ? localStorage.setItem(KEY, JSON.stringify(signIn)) : localStorage.removeItem(KEY),
  };
}
