import { z } from 'zod';

import { text } from './fields';

/** Letters and digits with no look-alikes. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 6;
export const INVITE_LIFE_DAYS = 7;

export interface Invite {
  code: string;
  expiresAt: string;
}

export const inviteCode = text(40).transform((code) => code.replace(/[\s-]/g, '').toUpperCase());

export const joinSchema = z.object({ code: inviteCode });
