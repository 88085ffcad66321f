import { z } from 'zod';

const count = z.coerce.number().int().min(0);
const filled = z.string().min(1);

const settingsSchema = z.object({
  DATABASE_URL: filled.regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
  PORT: count.max(65_535),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: filled,
  UPLOAD_DIR: filled,
  HOST: filled.optional(),
  TRUST_PROXY_HOPS: count.default(0),
  RATE_LIMIT_PER_MINUTE: count.min(1).default(3000),
  FREE_GROUP_LIMIT: count.default(3),
  FREE_STORAGE_MB: count.default(100),
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

/** Reads and checks every setting, and names each one that is missing or wrong. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} is not valid: ${message}` : `${name} is not set.`;
  });
  throw new SettingsError(lines.join('\n'));
}
