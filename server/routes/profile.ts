import { getUser } from '../lib/accounts/users';
import { callerOf } from '../middleware/guards';
import type { Feature } from './feature';

export const profileRoutes: Feature = ({ user }, services) => {
  user.get('/me', async (_request, response) => {
    response.json(await getUser(services.db, callerOf(response).userId));
  });
};
