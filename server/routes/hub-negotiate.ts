import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import { HUB_PATH } from '../lib/realtime/hub';
import { signedInGuard } from '../middleware/guards';
import type { Services } from '../services';

/** For SignalR clients that negotiate first. The upgrade checks the token itself, so no state is kept. */
export function hubNegotiateRouter(services: Services): Router {
  return Router().post(`${HUB_PATH}/negotiate`, signedInGuard(services), (_request, response) => {
    response.json({
      negotiateVersion: 1,
      connectionId: randomUUID(),
      connectionToken: randomUUID(),
      availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
    });
  });
}
