import { z } from 'zod';

import { Refusal } from '@/shared/errors';
import { personName } from '@/shared/fields';
import { parseOrRefuse } from '@/shared/issues';

import { listMembers } from '../db/group-sql';
import { changeAsMember, requireOwner } from '../lib/groups/access';
import { addSeat, findSeat, removeSeat } from '../lib/groups/seats';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';
import { idInUrl } from './records';

const guestSchema = z.object({ displayName: personName });

export const memberRoutes: Feature = ({ group }, services) => {
  group.get('/members', async (_request, response) => {
    const { id, heads, epoch } = accessOf(response).group;
    response.json({ items: await listMembers(services.pool, id), revision: heads.members, epoch });
  });

  group.post('/members', async (request, response) => {
    const { displayName } = parseOrRefuse(guestSchema, request.body);
    const guest = await changeAsMember(services, accessOf(response), (change) =>
      addSeat(change, { guestName: displayName }),
    );
    response.status(201).json(guest);
  });

  group.delete('/members/:id', async (request, response) => {
    await changeAsMember(services, accessOf(response), (change, actor) => {
      const seat = findSeat(change, idInUrl(request));
      if (seat.id !== actor.id) requireOwner(actor);
      if (seat.role === 'owner') throw new Refusal('hand_over_first');
      return removeSeat(change, seat);
    });
    response.status(204).end();
  });
};
