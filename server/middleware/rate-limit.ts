import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { Refusal } from '@/shared/errors';

import { MINUTE_MS } from '../lib/time';
import { callerOf } from './guards';

export function perUserLimit(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    legacyHeaders: false,
    keyGenerator: (_request, response) => callerOf(response).userId,
    handler: (_request, _response, next) => next(new Refusal('too_fast')),
  });
}
