import type { Request, Response } from 'express';

import { joinSchema } from '@/shared/invites';
import { parseOrRefuse } from '@/shared/issues';

import { changeAsOwner } from '../lib/groups/access';
import { liveInvite, replaceInvite } from '../lib/groups/invites';
import { type Invitee, joinGroup, previewInvite } from '../lib/groups/join';
import { accessOf, callerOf } from '../middleware/guards';
import { networkOf } from '../middleware/rate-limit';
import type { Feature } from './feature';

function inviteeOf(request: Request, response: Response): Invitee {
  return { userId: callerOf(response).userId, address: networkOf(request) };
}

export const inviteRoutes: Feature = ({ user, group }, services) => {
  group.get('/invite', async (_request, response) => {
    response.json(await changeAsOwner(services, accessOf(response), liveInvite));
  });

  group.post('/invite', async (_request, response) => {
    response.json(await changeAsOwner(services, accessOf(response), replaceInvite));
  });

  // A POST keeps the code out of URLs, and so out of a proxy's logs.
  user.post('/join/preview', async (request, response) => {
    const { code } = parseOrRefuse(joinSchema, request.body);
    response.json(await previewInvite(services, inviteeOf(request, response), code));
  });

  user.post('/join', async (request, response) => {
    const fields = parseOrRefuse(joinSchema, request.body);
    response.json(await joinGroup(services, inviteeOf(request, response), fields));
  });
};
