import { json, Router } from 'express';

import { LIMITS } from '@/shared/limits';

import { notFound } from '../middleware/errors';
import { memberGuard, signedInGuard } from '../middleware/guards';
import { perUserLimit } from '../middleware/rate-limit';
import type { Services } from '../services';
import { activityRoutes } from './activity';
import { balanceRoutes } from './balances';
import { defaultSplitRoutes } from './default-split';
import { documentRoutes } from './documents';
import { exportRoutes } from './export';
import type { Feature, Routers } from './feature';
import { groupRoutes } from './groups';
import { healthRoutes } from './health';
import { importRoutes } from './import';
import { inviteRoutes } from './invites';
import { memberRoutes } from './members';
import { placeSearchRoutes } from './place-search';
import { profileRoutes } from './profile';
import { purchaseRoutes } from './purchases';
import { recordRoutes } from './records';
import { signInRoutes } from './sign-in';

const FEATURES: Feature[] = [
  healthRoutes,
  groupRoutes,
  balanceRoutes,
  recordRoutes,
  memberRoutes,
  inviteRoutes,
  activityRoutes,
  defaultSplitRoutes,
  documentRoutes,
  placeSearchRoutes,
  importRoutes,
  exportRoutes,
  signInRoutes,
  profileRoutes,
  purchaseRoutes,
];

export function featureRouters(services: Services): Routers {
  const routers = { open: Router(), user: Router(), group: Router() };
  for (const addRoutes of FEATURES) addRoutes(routers, services);
  return routers;
}

/** Every router, behind its guards. */
export function apiRouter(services: Services): Router {
  const { open, user, group } = featureRouters(services);
  const limit = perUserLimit(services.settings.RATE_LIMIT_PER_MINUTE);
  const body = json({ limit: LIMITS.jsonBodyBytes });
  return Router()
    .use((_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use('/groups/:groupId', memberGuard(services), limit, body, group, notFound)
    .use(body, open)
    .use(signedInGuard(services), limit, user, notFound);
}
