import { Refusal } from '@/shared/errors';

const TIMEOUT_MS = 5000;

/** The log shows the cause's `code`, so a status goes there. */
export function vendorFailure(cause: unknown): Refusal {
  return Object.assign(new Refusal('vendor_unreachable'), {
    cause: cause instanceof Response ? Object.assign(new Error(), { code: cause.status }) : cause,
  });
}

/** Calls Apple or Google. Any status but a success or one of `expected` is a failure. */
export async function callVendor(
  url: string,
  request: RequestInit,
  expected: number[] = [],
): Promise<Response> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (error: unknown) => {
      throw vendorFailure(error);
    },
  );
  if (!response.ok && !expected.includes(response.status)) throw vendorFailure(response);
  return response;
}

export function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  return callVendor(url, { method: 'POST', body: new URLSearchParams(fields) });
}
