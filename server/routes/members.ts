import { parseOrRefuse } from '@/shared/issues';
import { handOverSchema, memberEditSchema, newGuestSchema } from '@/shared/members';

import { listMembers } from '../db/group-sql';
import { changeAsMember, changeAsOwner, getMyGroup, requireOwner } from '../lib/groups/access';
import { addGuest, undoClaim } from '../lib/groups/guests';
import { editMember, handOver, leaveGroup, removeMember } from '../lib/groups/members';
import { findSeat } from '../lib/groups/seats';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';
import { idInUrl } from './records';

export const memberRoutes: Feature = ({ group }, services) => {
  group.get('/members', async (_request, response) => {
    const { id, heads, epoch } = accessOf(response).group;
    response.json({ items: await listMembers(services.pool, id), revision: heads.members, epoch });
  });

  group.post('/members', async (request, response) => {
    const fields = parseOrRefuse(newGuestSchema, request.body);
    const guest = await changeAsMember(services, accessOf(response), (change) =>
      addGuest(change, fields),
    );
    response.status(201).json(guest);
  });

  group.patch('/members/:id', async (request, response) => {
    const member = await changeAsOwner(services, accessOf(response), (change) =>
      editMember(
        change,
        findSeat(change, idInUrl(request)),
        parseOrRefuse(memberEditSchema, request.body),
      ),
    );
    response.json(member);
  });

  group.delete('/members/:id', async (request, response) => {
    await changeAsMember(services, accessOf(response), (change, actor) => {
      const seat = findSeat(change, idInUrl(request));
      if (seat.id === actor.id) return leaveGroup(change, seat);
      requireOwner(actor);
      return removeMember(change, seat);
    });
    response.status(204).end();
  });

  group.delete('/members/:id/claim', async (request, response) => {
    const guest = await changeAsOwner(services, accessOf(response), (change, actor) =>
      undoClaim(change, findSeat(change, idInUrl(request)), actor),
    );
    response.json(guest);
  });

  group.put('/owner', async (request, response) => {
    const access = accessOf(response);
    await changeAsOwner(services, access, (change) =>
      handOver(change, parseOrRefuse(handOverSchema, request.body).memberId),
    );
    response.json(await getMyGroup(services, access.userId, access.group.id));
  });
};
