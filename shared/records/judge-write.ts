import { Refusal } from '../errors';
import type { Member } from '../members';
import { type Kind, linkTargets, rulesOf } from './kinds';
import { type AnyRecord, type Author, nextVersion } from './next-version';
import { capStamp } from './stamps';
import type { Write } from './write';

/** The group as it stands while a write is judged. */
export interface GroupState extends Author {
  members: readonly Member[];
  currency: string;
  now: string;
  find(kind: Kind, id: string): Promise<AnyRecord | undefined>;
  balanceOf(memberId: string): Promise<number>;
}

async function checkMembers(
  write: Write,
  record: AnyRecord,
  previous: AnyRecord | undefined,
  group: GroupState,
): Promise<void> {
  const rules = rulesOf(write.kind);
  const alreadyNamed = new Set(previous && rules.memberIds?.(previous));
  for (const memberId of rules.memberIds?.(record) ?? []) {
    if (memberId === null || alreadyNamed.has(memberId)) continue;
    const member = group.members.find(({ id }) => id === memberId);
    if (!member) throw new Refusal('unknown_member');
    const writtenBeforeRemoval = member.removedAt === null || write.updatedAt < member.removedAt;
    if (writtenBeforeRemoval) continue;
    const isAdmitted = rules.admitsRemoved?.(record, {
      memberId,
      balanceMinor: await group.balanceOf(memberId),
    });
    if (!isAdmitted) throw new Refusal('removed_member', { memberId });
  }
}

/** Finds what the record points at, and clears optional links whose target has gone meanwhile. */
async function resolveLinks(
  kind: Kind,
  record: AnyRecord,
  group: GroupState,
): Promise<Record<string, AnyRecord>> {
  const linked: Record<string, AnyRecord> = {};
  for (const link of linkTargets(kind, record)) {
    const target = await group.find(link.kind, link.id);
    if (!target) throw new Refusal('unknown_link', { field: link.field });
    if (target.deleted && link.onDelete === 'delete') throw new Refusal('link_deleted');
    if (target.deleted && link.onDelete === 'unlink') record[link.field] = null;
    else linked[link.field] = target;
  }
  return linked;
}

/**
 * The server's verdict on a write: the version to store, `previous` itself if nothing changes,
 * or a `Refusal`. `serverFields` are derived fields that no client may set.
 */
export async function judgeWrite(
  write: Write,
  previous: AnyRecord | undefined,
  group: GroupState,
  serverFields: object = {},
): Promise<AnyRecord> {
  const capped = { ...write, updatedAt: capStamp(write.updatedAt, group.now, previous) };
  const record = nextVersion(capped, previous, group);
  if (record === previous) return previous;

  Object.assign(record, serverFields);
  await checkMembers(capped, record, previous, group);
  const linked = await resolveLinks(write.kind, record, group);
  rulesOf(write.kind).check?.(record, { ...group, previous, linked });
  return record;
}
