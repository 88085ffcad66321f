import type { RequestHandler } from 'express';

import { Refusal } from '@/shared/errors';
import type { DefaultSplit } from '@/shared/groups';
import { parseOrRefuse } from '@/shared/issues';
import { isActive, type Member } from '@/shared/members';
import { defaultSplitSchema } from '@/shared/money/default-split';

import { changeAsMember, getMyGroup } from '../lib/groups/access';
import { updateGroup } from '../lib/groups/lifecycle';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';

function checkedSplit(body: unknown, members: readonly Member[]): DefaultSplit {
  const split = parseOrRefuse(defaultSplitSchema, body);
  for (const { memberId } of split.shares) {
    const member = members.find(({ id }) => id === memberId);
    if (!member) throw new Refusal('unknown_member');
    if (!isActive(member)) throw new Refusal('removed_member', { memberId });
  }
  return { ...split, rosterIds: members.filter(isActive).map(({ id }) => id) };
}

export const defaultSplitRoutes: Feature = ({ group }, services) => {
  function setter(
    splitFrom: (body: unknown, members: readonly Member[]) => DefaultSplit | null,
  ): RequestHandler {
    return async (request, response) => {
      const access = accessOf(response);
      await changeAsMember(services, access, (change) =>
        updateGroup(change, { defaultSplit: splitFrom(request.body, change.members) }),
      );
      response.json(await getMyGroup(services, access.userId, access.group.id));
    };
  }

  group
    .route('/default-split')
    .put(setter(checkedSplit))
    .delete(setter(() => null));
};
