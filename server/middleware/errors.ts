import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';

import { Refusal } from '@/shared/errors';
import { LIMITS } from '@/shared/limits';

// Connection faults, shutdowns and "too many connections", from PostgreSQL, the socket or pg.
const OUTAGE_CODE = /^(08|53300|57P|ECONN|EPIPE|ETIMEDOUT)/;
const OUTAGE_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|not queryable$/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && OUTAGE_CODE.test(String(error.code))) ||
    OUTAGE_MESSAGE.test(error.message) ||
    isOutage(error.cause)
  );
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express marks what it cannot read, such as broken JSON or a bad escape in a URL, with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('body_too_large', { limitBytes: LIMITS.jsonBodyBytes });
  if (status === 404) return new Refusal('not_found');
  if (status < 500)
    return new Refusal('invalid', { issues: [{ path: '', code: 'unreadable', params: {} }] });
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}

export const notFound: RequestHandler = () => {
  throw new Refusal('not_found');
};

/** The one place where an error becomes a response. */
export function errorResponder(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = asRefusal(error);
    if (refusal.status >= 500) {
      // The route's pattern and not its URL, which may hold a token or a search.
      const route = (request.route as { path?: string } | undefined)?.path;
      logger.error({ error, method: request.method, route }, 'request failed');
    }
    if (response.headersSent) response.destroy();
    else response.status(refusal.status).json(refusal.toBody());
  };
}
