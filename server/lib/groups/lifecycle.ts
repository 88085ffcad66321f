import { eq } from 'drizzle-orm';

import { groups, memberships } from '@/server/db/schema/groups';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import { type Group, isCurrencyLocked, type MyGroup, type NewGroup } from '@/shared/groups';

import { removeGroupFiles } from '../documents/document-files';
import { getMyGroup } from './access';
import type { GroupChange } from './group-change';
import { requireRoomForGroup } from './group-limit';

/** Sending the same id again returns the group that it made. */
export async function createGroup(
  services: Services,
  userId: string,
  fields: NewGroup,
): Promise<MyGroup> {
  const createdAt = services.now().toISOString();
  await services.db.transaction(async (transaction) => {
    const made = await transaction
      .insert(groups)
      .values({ ...fields, ownerId: userId, createdAt, revision: 1, heads: { members: 1 } })
      .onConflictDoNothing();
    if (made.rowCount === 0) return;
    await requireRoomForGroup(transaction, services.settings, userId);
    await transaction
      .insert(memberships)
      .values({ groupId: fields.id, userId, joinOrder: 0, joinedAt: createdAt });
  });
  const group = await getMyGroup(services, userId, fields.id);
  const payload = { groupId: group.id, id: group.id, revision: group.revision };
  services.bus.publish({ type: 'event', userIds: [userId], name: 'group.created', payload });
  return group;
}

type GroupEdit = Partial<
  Pick<Group, 'name' | 'type' | 'currency' | 'tools' | 'ownerId' | 'defaultSplit'>
>;

export async function updateGroup(change: GroupChange, edit: GroupEdit): Promise<void> {
  const { group } = change;
  if (edit.currency && edit.currency !== group.currency && isCurrencyLocked(group)) {
    throw new Refusal('currency_locked');
  }
  const revision = change.advance('group', 'updated', group.id);
  await change.db
    .update(groups)
    .set({ ...edit, revision })
    .where(eq(groups.id, group.id));
}

export async function deleteGroup(change: GroupChange): Promise<void> {
  removeGroupFiles(change);
  change.advance('group', 'deleted', change.group.id);
  await change.db.delete(groups).where(eq(groups.id, change.group.id));
}
