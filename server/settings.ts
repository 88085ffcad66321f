import { z } from 'zod';

const count = z.coerce.number().int().min(0);
const filled = z.string().min(1);
const commaList = filled.transform((list): string[] => list.match(/[^,\s]+/g) ?? []);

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
  APP_ID: filled.default('app.tallyfolk'),
  ANDROID_CERT_FINGERPRINTS: commaList.default([]),
  APPLE_TEAM_ID: filled.optional(),
  APPLE_SIGN_IN_KEY_ID: filled.optional(),
  APPLE_SIGN_IN_KEY_FILE: filled.optional(),
  GOOGLE_IOS_CLIENT_ID: filled.optional(),
  GOOGLE_ANDROID_CLIENT_ID: filled.optional(),
  GOOGLE_WEB_CLIENT_ID: filled.optional(),
  APP_STORE_APP_ID: count.min(1).optional(),
  APP_STORE_ROOT_CERT_FILE: filled.optional(),
  PLAY_SERVICE_ACCOUNT_FILE: filled.optional(),
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Optional settings that are of no use without certain others. */
const COMPANIONS: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  APPLE_SIGN_IN_KEY_ID: ['APPLE_SIGN_IN_KEY_FILE'],
  APPLE_SIGN_IN_KEY_FILE: ['APPLE_SIGN_IN_KEY_ID', 'APPLE_TEAM_ID'],
  APP_STORE_APP_ID: ['APP_STORE_ROOT_CERT_FILE'],
  APP_STORE_ROOT_CERT_FILE: ['APP_STORE_APP_ID'],
};

function missingCompanions(given: Environment): string[] {
  return Object.entries(COMPANIONS).flatMap(([name, companions]) =>
    companions
      .filter((companion) => name in given && !(companion in given))
      .map((companion) => `${companion} is not set, and ${name} needs it.`),
  );
}

export class SettingsError extends Error {}

/** Reads and checks every setting, and names each one that is missing or wrong. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  const missing = missingCompanions(given);
  if (result.success && missing.length === 0) return result.data;
  const lines = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} is not valid: ${message}` : `${name} is not set.`;
  });
  throw new SettingsError([...lines, ...missing].join('\n'));
}
