import { readBalances } from '../lib/money/balances';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';

export const balanceRoutes: Feature = ({ group }, { pool }) => {
  group.get('/balances', async (_request, response) => {
    response.json(await readBalances(pool, accessOf(response).group.id));
  });
};
