import { randomInt } from 'node:crypto';

import { and, eq, gt, type SQL } from 'drizzle-orm';

import { mailedCodes } from '@/server/db/schema/accounts';
import type { Services } from '@/server/services';
import { isRefusal, Refusal } from '@/shared/errors';
import { type CodeProof, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@/shared/sign-in';

import { type Allowance, refundAttempt, spendAttempt } from '../attempts';
import { DAY_MS, instantAfter, MINUTE_MS } from '../time';
import type { Mail } from './mailer';
import { hashSecret, newSecret } from './sessions';

const LIFE_MS = SIGN_IN_CODE_MINUTES * MINUTE_MS;

/** Wide enough for a whole trip to sign in from one Wi-Fi. */
export function networkAllowance(purpose: string, network: string): Allowance {
  return { key: `${purpose} from ${network}`, limit: 200, windowMs: LIFE_MS };
}

function signInMail(to: string, code: string, link: string): Mail {
  return {
    to,
    subject: `${code} is your Tallyfolk code`,
    text: [
      `Your Tallyfolk sign-in code is ${code}`,
      `Type it into the app, or open this link:\n${link}`,
      `Either works once, for ${SIGN_IN_CODE_MINUTES} minutes. Share them with no one.`,
      'If you did not ask to sign in, you can ignore this message.',
    ].join('\n\n'),
  };
}

/** Does the same for every address, so it never shows who has an account. */
export async function mailCode(services: Services, email: string, network: string): Promise<void> {
  const { db, mailer, now, settings } = services;
  const mails = { key: `mails to ${email}`, limit: 5, windowMs: LIFE_MS };
  await spendAttempt(services, networkAllowance('mails', network));
  await spendAttempt(services, mails);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const token = newSecret();
  const secrets = {
    codeHash: hashSecret(code + email),
    tokenHash: hashSecret(token),
    expiresAt: instantAfter(now(), LIFE_MS),
  };
  await db
    .insert(mailedCodes)
    .values({ email, ...secrets })
    .onConflictDoUpdate({ target: mailedCodes.email, set: secrets });
  try {
    await mailer.send(signInMail(email, code, `${settings.PUBLIC_URL}/sign-in?token=${token}`));
  } catch (cause) {
    await refundAttempt(services, mails);
    throw Object.assign(new Refusal('mail_not_sent'), { cause });
  }
}

function liveAnd({ now }: Services, ...conditions: SQL[]): SQL | undefined {
  return and(gt(mailedCodes.expiresAt, now().toISOString()), ...conditions);
}

function isLiveLink(services: Services, token: string): SQL | undefined {
  return liveAnd(services, eq(mailedCodes.tokenHash, hashSecret(token)));
}

function addressOfLink([link]: { email: string }[]): string {
  if (!link) throw new Refusal('link_refused');
  return link.email;
}

/** The address that a link would sign in. It spends nothing, since mail scanners open links too. */
export async function readLink(services: Services, token: string): Promise<string> {
  return addressOfLink(
    await services.db.select().from(mailedCodes).where(isLiveLink(services, token)),
  );
}

/** Returns the address that the link proves. */
export async function spendLink(services: Services, token: string): Promise<string> {
  return addressOfLink(
    await services.db.delete(mailedCodes).where(isLiveLink(services, token)).returning(),
  );
}

/**
 * Returns the address that the code proves. Only wrong guesses count against the limits, and
 * they never block the link, so a stranger cannot lock someone out.
 */
export async function spendCode(
  services: Services,
  { email, code }: CodeProof,
  network: string,
): Promise<string> {
  const guesses = [
    networkAllowance('code guesses', network),
    { key: `code guesses for ${email}`, limit: 5, windowMs: LIFE_MS },
    { key: `a day's code guesses for ${email}`, limit: 20, windowMs: DAY_MS },
  ];
  try {
    for (const allowance of guesses) await spendAttempt(services, allowance);
  } catch (error) {
    throw isRefusal(error, 'too_fast') ? new Refusal('too_many_guesses') : error;
  }
  const { rowCount } = await services.db
    .delete(mailedCodes)
    .where(
      liveAnd(
        services,
        eq(mailedCodes.email, email),
        eq(mailedCodes.codeHash, hashSecret(code + email)),
      ),
    );
  if (!rowCount) throw new Refusal('code_refused');
  for (const allowance of guesses) await refundAttempt(services, allowance);
  return email;
}
