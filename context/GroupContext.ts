import { i18n } from '@/lib/i18n';
import { groupHref } from '@/lib/navigation';
import type { GroupCopy } from '@/lib/sync/group-copy';
import type { MyGroup } from '@/shared/groups';
import { isActive, isFormer, type Member } from '@/shared/members';

import { requiredContext } from './required-context';

export interface OpenGroup {
  group: MyGroup;
  copy: GroupCopy;
  /** Every seat in join order, removed ones too. */
  members: Member[];
  activeMembers: Member[];
  myId: string;
  isOwner: boolean;
  memberById(memberId: string | null): Member | undefined;
  nameOf(memberId: string | null): string;
  /** Like `nameOf`, with "You" for the signed-in member. */
  nameOrYou(memberId: string | null): string;
  /** The address of one of this group's screens. */
  href(path?: string, query?: Record<string, string>): string;
}

export const [GroupContext, useGroup] = requiredContext<OpenGroup>('group');

export function openGroup(group: MyGroup, members: Member[], copy: GroupCopy): OpenGroup {
  const byId = new Map<string | null, Member>(members.map((member) => [member.id, member]));
  const nameOf = (memberId: string | null): string => {
    const member = byId.get(memberId);
    if (member && isFormer(member)) return i18n.t('people.former');
    return member?.displayName || i18n.t('people.unknown');
  };
  return {
    group,
    copy,
    members,
    activeMembers: members.filter(isActive),
    myId: group.memberId,
    isOwner: byId.get(group.memberId)?.userId === group.ownerId,
    memberById: (memberId) => byId.get(memberId),
    nameOf,
    nameOrYou: (memberId) =>
      memberId === group.memberId ? i18n.t('people.you') : nameOf(memberId),
    href: (path, query) => groupHref(group.id, path, query),
  };
}
