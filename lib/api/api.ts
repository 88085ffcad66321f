import { type ErrorBody, ERRORS, isRefusal, Refusal } from '@/shared/errors';

import type { Call, Reply, Transport } from './transport';

/** No answer came from our server. It keeps no cause, since axios's errors hold the token. */
export class Unreachable extends Error {}

/** Whether the server has turned a request down for good, so that trying again cannot help. */
export function isFinal(error: unknown): error is Refusal {
  return isRefusal(error) && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** A proxy or a Wi-Fi sign-in page can answer too, so only our own JSON counts as a reply. */
function failureIn({ status, body }: Reply): Error | null {
  const isJson = typeof body === 'object' && body !== null;
  if (status < 300) return isJson || status === 204 ? null : new Unreachable();
  const error = isJson ? (body as Partial<ErrorBody>).error : undefined;
  if (!error?.code) return status === 413 ? new Refusal('body_too_large') : new Unreachable();
  if (error.code in ERRORS) return new Refusal(error.code, error.details);
  return new Refusal(status < 500 ? 'invalid' : 'internal');
}

interface ApiOptions {
  token?: string;
  onSignedOut?: () => void;
  onReachable?: (reachable: boolean) => void;
}

/** The REST API. Paths are under `/api`. A call that fails throws a `Refusal` or `Unreachable`. */
export class Api {
  constructor(
    private readonly transport: Transport,
    private readonly options: ApiOptions = {},
  ) {}

  async call<Body>(call: Omit<Call, 'token'>): Promise<Body> {
    const { token, onSignedOut, onReachable } = this.options;
    const reply = await this.transport({ ...call, path: `/api${call.path}`, token }).catch(
      () => null,
    );
    const failure = reply ? failureIn(reply) : new Unreachable();
    onReachable?.(!(failure instanceof Unreachable || isRefusal(failure, 'unavailable')));
    if (isRefusal(failure, 'signed_out')) onSignedOut?.();
    if (failure) throw failure;
    return reply?.body as Body;
  }

  get<Body>(path: string, query?: Call['query']): Promise<Body> {
    return this.call({ method: 'GET', path, query });
  }

  post<Body>(path: string, body: unknown = {}): Promise<Body> {
    return this.call({ method: 'POST', path, body });
  }

  put<Body>(path: string, body: unknown): Promise<Body> {
    return this.call({ method: 'PUT', path, body });
  }

  patch<Body>(path: string, body: unknown): Promise<Body> {
    return this.call({ method: 'PATCH', path, body });
  }

  delete<Body>(path: string, query?: Call['query']): Promise<Body> {
    return this.call({ method: 'DELETE', path, query });
  }
}
