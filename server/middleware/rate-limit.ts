import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { Refusal } from '@/shared/errors';

import { MINUTE_MS } from '../lib/time';
import { callerOf } from './guards';

/** The caller's IPv4 address or IPv6 block, which guesses are counted against. */
export function networkOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

export function perUserLimit(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    legacyHeaders: false,
    keyGenerator: (_request, response) => callerOf(response).userId,
    handler: (_request, _response, next) => next(new Refusal('too_fast')),
  });
}
