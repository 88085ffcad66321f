import { z } from 'zod';

import { personName } from './fields';

export interface User {
  id: string;
  email: string | null;
  /** Empty until a new user has given their name. */
  displayName: string;
  avatarUrl: string | null;
  premium: boolean;
  createdAt: string;
}

export interface SignIn {
  token: string;
  user: User;
}

export const profileSchema = z.object({ displayName: personName });
