import { isRefusal } from '@/shared/errors';
import type { FieldIssue } from '@/shared/issues';
import { LIMITS } from '@/shared/limits';
import { digitsOf } from '@/shared/money/currencies';

import { Unreachable } from '../api/api';
import { i18n, NAMESPACES } from '../i18n';
import { NotStored } from '../sync/outbox';
import { formatMoney } from './money';

/** Each feature words its own codes, under `errors` and `issues` in its locale file. */
function wordsFor(key: string, replace: object, defaultValue: string): string {
  return i18n.t(key, { ns: NAMESPACES, replace, defaultValue });
}

export function describeIssue({
  code,
  params = {},
}: {
  code: string;
  params?: FieldIssue['params'];
}): string {
  const key = code === 'tooManyDecimals' && params.decimals === 0 ? 'noDecimals' : code;
  return wordsFor(`issues.${key}`, params, i18n.t('issues.invalid'));
}

/** The params that the problems of `readAmount` are worded with. */
export function amountIssueParams(currency: string): FieldIssue['params'] {
  return { currency, decimals: digitsOf(currency), max: formatMoney(LIMITS.amountMinor, currency) };
}

export function describeError(error: unknown): string {
  if (error instanceof Unreachable) return i18n.t('errors.unreachable');
  if (error instanceof NotStored) return i18n.t('errors.notStored');
  if (!isRefusal(error)) return i18n.t('errors.unexpected');
  const [issue] = (error.details.issues ?? []) as FieldIssue[];
  return issue
    ? describeIssue(issue)
    : wordsFor(`errors.${error.code}`, error.details, error.message);
}
