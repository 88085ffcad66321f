import { joinSchema } from '@/shared/invites';
import { parseOrRefuse } from '@/shared/issues';

import { changeAsOwner } from '../lib/groups/access';
import { liveInvite, replaceInvite } from '../lib/groups/invites';
import { joinGroup } from '../lib/groups/join';
import { accessOf, callerOf } from '../middleware/guards';
import type { Feature } from './feature';

export const inviteRoutes: Feature = ({ user, group }, services) => {
  group.get('/invite', async (_request, response) => {
    response.json(await changeAsOwner(services, accessOf(response), liveInvite));
  });

  group.post('/invite', async (_request, response) => {
    response.json(await changeAsOwner(services, accessOf(response), replaceInvite));
  });

  user.post('/join', async (request, response) => {
    const { code } = parseOrRefuse(joinSchema, request.body);
    response.json(await joinGroup(services, callerOf(response).userId, code));
  });
};
