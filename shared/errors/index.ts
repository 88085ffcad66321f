import { ACCOUNT_ERRORS } from './accounts';
import { BILLING_ERRORS } from './billing';
import { CORE_ERRORS } from './core';
import { DOCUMENT_ERRORS } from './documents';
import { GROUP_ERRORS } from './groups';
import { IMPORT_ERRORS } from './import';
import { PLAN_ERRORS } from './plans';

export const ERRORS = {
  ...CORE_ERRORS,
  ...ACCOUNT_ERRORS,
  ...BILLING_ERRORS,
  ...GROUP_ERRORS,
  ...PLAN_ERRORS,
  ...DOCUMENT_ERRORS,
  ...IMPORT_ERRORS,
};

export type ErrorCode = keyof typeof ERRORS;
export type ErrorDetails = Record<string, unknown>;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; details: ErrorDetails };
}

/** A request that breaks a rule. The server answers with it, and the app rebuilds it. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    const [status, message] = ERRORS[code];
    super(message);
    this.status = status;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}

export function isRefusal(error: unknown, code?: ErrorCode): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}
