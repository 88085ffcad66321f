import { z } from 'zod';

import { LIMITS } from './limits';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'badCharacter');
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).trim().min(1);
}

/** A field that may be left out, and is then stored as null. */
export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

function inSupportedYears(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

export function allDistinct(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export const id = z.guid().toLowerCase();
export const title = requiredText(LIMITS.titleLength);
export const noteText = text(LIMITS.noteLength);
export const personName = requiredText(LIMITS.personNameLength);

/** A calendar day as `YYYY-MM-DD`, the same in every time zone. */
export const day = z.iso.date().refine(inSupportedYears, 'yearOutOfRange');

/** Always stored in UTC with milliseconds, so instants compare as plain strings. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine(inSupportedYears, 'yearOutOfRange')
  .transform((value) => new Date(value).toISOString());

/** A place in a list that people reorder. Gaps let one move rewrite one record. */
export const listPosition = z.int();
