import { groupEditSchema, newGroupSchema } from '@/shared/groups';
import { parseOrRefuse } from '@/shared/issues';

import { changeAsOwner, getMyGroup, listMyGroups } from '../lib/groups/access';
import { createGroup, deleteGroup, updateGroup } from '../lib/groups/lifecycle';
import { accessOf, callerOf } from '../middleware/guards';
import type { Feature } from './feature';

export const groupRoutes: Feature = ({ user, group }, services) => {
  user.get('/groups', async (_request, response) => {
    response.json({ items: await listMyGroups(services, callerOf(response).userId) });
  });

  user.post('/groups', async (request, response) => {
    const fields = parseOrRefuse(newGroupSchema, request.body);
    response.status(201).json(await createGroup(services, callerOf(response).userId, fields));
  });

  group.get('/', (_request, response) => {
    response.json(accessOf(response).group);
  });

  group.patch('/', async (request, response) => {
    const access = accessOf(response);
    await changeAsOwner(services, access, (change) =>
      updateGroup(change, parseOrRefuse(groupEditSchema, request.body)),
    );
    response.json(await getMyGroup(services, access.userId, access.group.id));
  });

  group.delete('/', async (_request, response) => {
    await changeAsOwner(services, accessOf(response), deleteGroup);
    response.status(204).end();
  });
};
