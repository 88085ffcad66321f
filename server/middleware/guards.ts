import type { RequestHandler, Response } from 'express';

import { Refusal } from '@/shared/errors';
import { id } from '@/shared/fields';

import { bearerToken, type Caller, findCaller } from '../lib/accounts/sessions';
import { type Access, grantAccess } from '../lib/groups/access';
import type { Services } from '../services';

export function signedInGuard(services: Services): RequestHandler {
  return async (request, response, next) => {
    response.locals.caller = await findCaller(services, bearerToken(request.headers.authorization));
    if (!response.locals.caller) throw new Refusal('signed_out');
    next();
  };
}

/** The one guard in front of every group route. */
export function memberGuard(services: Services): RequestHandler {
  return async (request, response, next) => {
    const groupId = id.safeParse(request.params.groupId).data ?? null;
    const access = await grantAccess(services, bearerToken(request.headers.authorization), groupId);
    response.locals.caller = response.locals.access = access;
    next();
  };
}

export function callerOf(response: Response): Caller {
  return response.locals.caller as Caller;
}

export function accessOf(response: Response): Access {
  return response.locals.access as Access;
}
