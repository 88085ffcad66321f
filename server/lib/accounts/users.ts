import { eq } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { users } from '@/server/db/schema/accounts';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import type { User } from '@/shared/users';

function present([user]: User[]): User {
  if (!user) throw new Refusal('signed_out');
  return user;
}

/** With no address, the user is always a new one. */
export async function findOrCreateUser(
  { db, now }: Pick<Services, 'db' | 'now'>,
  email: string | null,
): Promise<User> {
  return present(
    await db
      .insert(users)
      .values({ email, createdAt: now().toISOString() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

export async function getUser(db: Database, userId: string): Promise<User> {
  return present(await db.select().from(users).where(eq(users.id, userId)));
}

/** Makes one user's limit checks take turns. Lock a group before a user, never after. */
export async function lockUser(transaction: Database, userId: string): Promise<User> {
  return present(
    await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}
