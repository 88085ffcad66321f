import { receiptSchema } from '@/shared/billing';
import { parseOrRefuse } from '@/shared/issues';

import { getUser } from '../lib/accounts/users';
import { redeemReceipt, takeNotification } from '../lib/billing/purchases';
import { usageOf } from '../lib/billing/usage';
import { callerOf } from '../middleware/guards';
import type { Feature } from './feature';

export const purchaseRoutes: Feature = ({ open, user }, services) => {
  user.get('/me/usage', async (_request, response) => {
    response.json(await usageOf(services, callerOf(response).userId));
  });

  user.post('/purchases', async (request, response) => {
    const { userId } = callerOf(response);
    await redeemReceipt(services, userId, parseOrRefuse(receiptSchema, request.body));
    response.json(await getUser(services.db, userId));
  });

  // Open to anyone, since the store's signature is the proof.
  open.post('/stores/:store/notifications', async (request, response) => {
    await takeNotification(services, request.params.store, request.body);
    response.status(204).end();
  });
};
