import { randomUUID } from 'node:crypto';

import type { Group, NewGroup, Topic } from '@/shared/groups';
import type { Member } from '@/shared/members';
import { countBalances } from '@/shared/money/balances';
import { judgeWrite } from '@/shared/records/judge-write';
import { type Kind, KINDS } from '@/shared/records/kinds';
import type { Write } from '@/shared/records/write';
import type { User } from '@/shared/users';

import type { ScriptedRealtime } from './scripted-realtime';

/** One group's state in the in-memory server. Writes are judged by the real rules. */
export class MemoryGroup {
  readonly group: Group;
  readonly seats: Member[] = [];
  private readonly records = Object.fromEntries(KINDS.map((kind) => [kind, new Map()]));
  private readonly appliedWriteIds = new Set<string>();

  constructor(
    fields: NewGroup,
    owner: User,
    private readonly hub: ScriptedRealtime,
  ) {
    const createdAt = new Date().toISOString();
    this.group = {
      ...fields,
      ownerId: owner.id,
      createdAt,
      defaultSplit: null,
      revision: 0,
      heads: {},
      epoch: randomUUID(),
    };
  }

  advance(topic: Topic, id: string) {
    const revision = (this.group.heads[topic] = ++this.group.revision);
    void Promise.resolve().then(() =>
      this.hub.emit(topic, { groupId: this.group.id, id, revision }),
    );
    return revision;
  }

  addSeat(displayName: string, userId: string | null) {
    const seat: Member = {
      id: randomUUID(),
      userId,
      displayName,
      guestName: userId ? null : displayName,
      avatarUrl: null,
      role: userId === this.group.ownerId ? 'owner' : 'member',
      status: 'active',
      joinOrder: this.seats.length,
      joinedAt: new Date().toISOString(),
      removedAt: null,
      excludeFromRequests: false,
    };
    this.seats.push(seat);
    this.advance('members', seat.id);
    return seat;
  }

  updateSeat(memberId: string, fields: Partial<Member>) {
    this.advance('members', memberId);
    return Object.assign(
      this.seats.find(({ id }) => id === memberId),
      fields,
    );
  }

  balanceOf(id: string) {
    const [balance] = countBalances(
      [{ id }],
      this.since('expenses', 0),
      this.since('repayments', 0),
    );
    return balance.balanceMinor;
  }

  /** The group as this user sees it, if they are in it. */
  seenBy(user: User) {
    const seat = this.seats.find(({ userId, status }) => userId === user.id && status === 'active');
    return seat && { ...this.group, memberId: seat.id, balanceMinor: this.balanceOf(seat.id) };
  }

  since(kind: Kind, revision: number) {
    return [...this.records[kind].values()]
      .filter((record) => record.revision > revision)
      .sort((a, b) => a.revision - b.revision);
  }

  async write(user: User, write: Write, serverFields?: object) {
    const before = this.records[write.kind].get(write.id);
    if (this.appliedWriteIds.has(write.writeId)) return before;
    const state = {
      groupId: this.group.id,
      actorId: this.seenBy(user).memberId,
      members: this.seats,
      currency: this.group.currency,
      now: new Date().toISOString(),
      find: async (kind: Kind, id: string) => this.records[kind].get(id),
      balanceOf: async (id: string) => this.balanceOf(id),
    };
    const after = await judgeWrite(write, before, state, serverFields);
    this.appliedWriteIds.add(write.writeId);
    if (after === before) return before;
    after.revision = this.advance(write.kind, write.id);
    after.createdRevision ||= after.revision;
    this.records[write.kind].set(write.id, after);
    return after;
  }
}
