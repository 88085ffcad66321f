import type { Group, Topic } from '@/shared/groups';
import type { Member } from '@/shared/members';
import { type Kind, KINDS } from '@/shared/records/kinds';

import { coalesced } from '../async';
import { type CopyScope, KindCopy, OtherEpoch } from './kind-copy';
import { Snapshot } from './snapshot';

interface MemberList {
  items: Member[];
  revision: number;
  epoch: string;
}

/** All that the phone holds of one group, for one account. */
export class GroupCopy {
  readonly kinds: Record<Kind, KindCopy>;
  readonly members: Snapshot<MemberList>;

  constructor(readonly scope: CopyScope) {
    this.kinds = Object.fromEntries(
      KINDS.map((kind) => [kind, new KindCopy(scope, kind)]),
    ) as Record<Kind, KindCopy>;
    this.members = this.snapshot('members');
  }

  /** A value kept with the group, which goes when the group does. */
  snapshot<Value>(name: string): Snapshot<Value> {
    return new Snapshot(this.scope, name);
  }

  readonly pullMembers = coalesced(async () => {
    const list = await this.scope.api.get<MemberList>(`/groups/${this.scope.groupId}/members`);
    if (list.epoch !== this.scope.epoch) throw new OtherEpoch();
    await this.members.update(() => list);
  });

  async reach(topic: Exclude<Topic, 'group'>, head: number): Promise<void> {
    if (topic !== 'members') return this.kinds[topic].reach(head);
    if (((await this.members.get())?.revision ?? -1) < head) await this.pullMembers();
  }

  async catchUp({ heads }: Group): Promise<void> {
    await Promise.all(
      ['members' as const, ...KINDS].map((topic) => this.reach(topic, heads[topic] ?? 0)),
    );
  }
}
