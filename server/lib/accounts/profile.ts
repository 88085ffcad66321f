import { eq } from 'drizzle-orm';

import { users } from '@/server/db/schema/accounts';
import type { Services } from '@/server/services';
import type { User } from '@/shared/users';

import { removeAvatar } from './avatars';
import { changeEachSeat } from './own-seats';
import { lockUser } from './users';

/** Changes how someone appears, and tells each of their groups. */
export async function updateProfile(
  services: Services,
  userId: string,
  edit: Pick<User, 'displayName'> | Pick<User, 'avatarUrl'>,
): Promise<User> {
  const before = await services.db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    await transaction.update(users).set(edit).where(eq(users.id, userId));
    return user;
  });
  await changeEachSeat(services, userId, (change, seat) =>
    change.advance('members', 'updated', seat.id),
  );
  if ('avatarUrl' in edit) await removeAvatar(services.settings, before.avatarUrl);
  return { ...before, ...edit };
}
