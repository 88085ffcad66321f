import type { SignIn, User } from '@/shared/users';

import { forgetFiles } from './documents/prune-files';
import type { Services } from './services';
import { Replica } from './sync/replica';
import { Watched } from './watched';

export interface Account extends SignIn {
  replica: Replica;
}

/** Who is signed in on this device. */
export class Session {
  /** Undefined until the stored sign-in has been read. */
  readonly account = new Watched<Account | null | undefined>(undefined);
  private keptLink: string | undefined;
  private hasSignedOut = false;

  constructor(private readonly services: Services) {}

  /** Opens the stored account without waiting for the server, so the app starts with no signal. */
  async resume(): Promise<void> {
    const stored = await this.services.signInStore.load();
    if (!stored) return this.account.set(null);
    await this.open(stored);
    void this.refresh();
  }

  /** Keeps the sign-in alive and picks up changes made elsewhere. With no signal, it does nothing. */
  async refresh(): Promise<void> {
    const account = this.account.get();
    const reply = await account?.replica.api.post<SignIn>('/auth/refresh').catch(() => null);
    // A change made here meanwhile is newer than the reply.
    if (reply && this.account.get() === account) await this.updateUser(reply.user);
  }

  async signIn(signIn: SignIn): Promise<void> {
    const previous = this.account.get();
    if (previous && previous.user.id !== signIn.user.id) await this.forget();
    await this.services.signInStore.save(signIn);
    await this.open(signIn);
  }

  async updateUser(user: User): Promise<void> {
    const account = this.account.get();
    if (account?.user.id !== user.id) return;
    this.account.set({ ...account, user });
    if (await this.isStored(account))
      await this.services.signInStore.save({ token: account.token, user });
  }

  /** Works with no signal too. The server's side of the sign-in then lapses by itself. */
  async signOut(): Promise<void> {
    const api = this.account.get()?.replica.api;
    api?.post('/auth/sign-out').catch(() => undefined);
    await this.forget();
  }

  /** Pending writes and their files go too, since no sign-in can send them now. */
  async deleteAccount(): Promise<void> {
    const account = this.account.get();
    if (!account) return;
    const { api, outbox } = account.replica;
    await api.delete('/me');
    await this.forget();
    await outbox.remove(outbox.writes.get());
    await forgetFiles(this.services.files, account);
  }

  /** Clears the token and the cached groups. Pending writes wait for this account's next sign-in. */
  async forget(): Promise<void> {
    const account = this.account.get();
    if (!account) return;
    this.hasSignedOut = true;
    this.pause();
    this.account.set(null);
    if (await this.isStored(account)) await this.services.signInStore.save(null);
    await account.replica.cache.erase();
    await forgetFiles(this.services.files, account);
  }

  /** Holds an address that was opened before signing in. */
  keepLink(href: string): void {
    this.keptLink = href;
  }

  /** Gives it out once, and never after a sign-out, when it may be the last account's screen. */
  takeLink(): string | undefined {
    const href = this.keptLink;
    this.keptLink = undefined;
    return this.hasSignedOut ? undefined : href;
  }

  pause(): void {
    this.account.get()?.replica.stop();
  }

  /** Another browser tab may have signed in anew since this one started. */
  private async isStored({ token }: SignIn): Promise<boolean> {
    return (await this.services.signInStore.load())?.token === token;
  }

  private async open({ token, user }: SignIn): Promise<void> {
    const replica = new Replica(this.services, {
      id: user.id,
      token,
      onSignedOut: () => void this.forget(),
    });
    await Promise.all([replica.outbox.load(), replica.cache.load()]);
    this.pause();
    this.account.set({ token, user, replica });
    replica.start();
  }
}
