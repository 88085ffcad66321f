import type { Services } from '@/server/services';
import type { SignIn, User } from '@/shared/users';

import { updateProfile } from './profile';
import { openSession } from './sessions';

/** Opens a session. `offeredName` is taken only by a user who has none yet. */
export async function signInAs(
  services: Services,
  user: User,
  offeredName?: string,
): Promise<SignIn> {
  const token = await openSession(services, user.id);
  if (user.displayName || !offeredName) return { token, user };
  return { token, user: await updateProfile(services, user.id, { displayName: offeredName }) };
}
