import {
  type DefaultSplit,
  type GroupSettings,
  groupSettingsSchema,
  type MyGroup,
  type NewGroup,
  type Tool,
  withTool,
} from '@/shared/groups';
import type { JoinRequest } from '@/shared/invites';
import type { MemberEdit, NewGuest } from '@/shared/members';

import { inTurn } from '../async';
import type { Replica } from '../sync/replica';

async function adopt(replica: Replica, reply: Promise<MyGroup>): Promise<MyGroup> {
  const group = await reply;
  await replica.cache.adoptGroup(group);
  void replica.sync();
  return group;
}

export async function createGroup(replica: Replica, fields: NewGroup): Promise<void> {
  const made = await adopt(replica, replica.api.post('/groups', fields));
  // After a lost reply the server holds the first try, and the form may have been edited since.
  const [held, wanted] = [made, fields].map((group) =>
    JSON.stringify(groupSettingsSchema.parse(group)),
  );
  if (held !== wanted) await new GroupRequests(replica, made.id).edit(fields);
}

export function joinGroup(replica: Replica, request: JoinRequest): Promise<MyGroup> {
  return adopt(replica, replica.api.post('/join', request));
}

/** The changes to one group that wait for the server. Each resolves once the cache shows it. */
export class GroupRequests {
  private readonly path: string;
  private readonly takeTurn = inTurn();

  constructor(
    private readonly replica: Replica,
    private readonly groupId: string,
  ) {
    this.path = `/groups/${groupId}`;
  }

  async edit(fields: Partial<GroupSettings>): Promise<void> {
    await adopt(this.replica, this.replica.api.patch(this.path, fields));
  }

  /** The whole list is sent, so switches take turns, or a second one would undo the first. */
  switchTool(tool: Tool, on: boolean): Promise<void> {
    return this.takeTurn(async () => {
      const groups = await this.replica.cache.groups.get();
      const tools = groups?.find(({ id }) => id === this.groupId)?.tools;
      if (tools) await this.edit({ tools: withTool(tools, tool, on) });
    });
  }

  /** Null goes back to equal among everyone. */
  async setDefaultSplit(split: Omit<DefaultSplit, 'rosterIds'> | null): Promise<void> {
    const { api } = this.replica;
    const path = `${this.path}/default-split`;
    await adopt(this.replica, split ? api.put(path, split) : api.delete(path));
  }

  addGuest(guest: NewGuest): Promise<void> {
    return this.showMembersAfter(this.replica.api.post(`${this.path}/members`, guest));
  }

  editMember(memberId: string, edit: MemberEdit): Promise<void> {
    return this.showMembersAfter(this.replica.api.patch(this.seatPath(memberId), edit));
  }

  removeMember(memberId: string): Promise<void> {
    return this.showMembersAfter(this.replica.api.delete(this.seatPath(memberId)));
  }

  undoClaim(memberId: string): Promise<void> {
    return this.showMembersAfter(this.replica.api.delete(`${this.seatPath(memberId)}/claim`));
  }

  handOver(memberId: string): Promise<void> {
    return this.showMembersAfter(
      adopt(this.replica, this.replica.api.put(`${this.path}/owner`, { memberId })),
    );
  }

  /** `onGone` runs before the group leaves the cache, so its screens can close first. */
  leave(myId: string, onGone: () => void): Promise<void> {
    return this.forgetAfterDeleting(this.seatPath(myId), onGone);
  }

  delete(onGone: () => void): Promise<void> {
    return this.forgetAfterDeleting(this.path, onGone);
  }

  private seatPath(memberId: string): string {
    return `${this.path}/members/${memberId}`;
  }

  private async showMembersAfter(reply: Promise<unknown>): Promise<void> {
    await reply;
    const copy = await this.replica.cache.findCopy(this.groupId);
    // The change is saved by now, so a failure to read it back is left to syncing.
    await copy?.pullMembers().catch(() => void this.replica.sync());
  }

  private async forgetAfterDeleting(path: string, onGone: () => void): Promise<void> {
    await this.replica.api.delete(path);
    onGone();
    await this.replica.cache.forgetGroup(this.groupId);
    void this.replica.sync();
  }
}
