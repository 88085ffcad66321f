import { randomUUID } from 'node:crypto';

import { Person, type Seat } from '@/dev/person';
import { Api } from '@/lib/api/api';
import type { Method, Transport } from '@/lib/api/transport';
import { isRefusal, Refusal } from '@/shared/errors';
import { groupEditSchema, type NewGroup, newGroupSchema } from '@/shared/groups';
import { INVITE_ALPHABET, joinSchema, previewFor } from '@/shared/invites';
import { parseOrRefuse } from '@/shared/issues';
import { KINDS } from '@/shared/records/kinds';
import { writeStampSchema } from '@/shared/records/write';
import type { User } from '@/shared/users';

import { MemoryGroup } from './memory-group';
import { ScriptedRealtime } from './scripted-realtime';

/** `user` is set for a known token, and `held` under `/groups/:groupId` for a member. */
type Handler = (request: { user: User; held: MemoryGroup; params; query; body }) => unknown;

const GROUP = '/groups/:groupId';

/** The API's routes over an in-memory store, for screen tests. */
export class MemoryServer {
  readonly hub = new ScriptedRealtime();
  readonly groups = new Map<string, MemoryGroup>();
  readonly usersByToken = new Map<string, User>();
  private readonly routes: { method: Method; pattern: RegExp; handle: Handler }[] = [];

  constructor() {
    this.route('GET', '/me', ({ user }) => user);
    this.route('POST', '/auth/refresh', ({ user }) => ({ token: `token-${user.id}`, user }));
    this.addGroupRoutes();
    this.addRecordRoutes();
  }

  /** Adds a route under `/api`, or replaces one. A handler may throw a `Refusal`. */
  route(method: Method, path: string, handle: Handler) {
    this.routes.unshift({
      method,
      handle,
      pattern: new RegExp(`^/api${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    });
  }

  readonly transport: Transport = async ({ method, path, query = {}, body, token }) => {
    try {
      const route = this.routes.find(
        (entry) => entry.method === method && entry.pattern.test(path),
      );
      const params = route?.pattern.exec(path).groups ?? {};
      const user = this.usersByToken.get(token);
      if (token && !user) throw new Refusal('signed_out');
      const held = this.groups.get(params.groupId);
      if (!route || (params.groupId && !held?.seenBy(user))) throw new Refusal('not_found');
      const reply = await route.handle({ user, held, params, query, body });
      return reply === undefined
        ? { status: 204, body: '' }
        : { status: 200, body: JSON.parse(JSON.stringify(reply)) };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return { status: error.status, body: error.toBody() };
    }
  };

  addPerson(displayName: string) {
    const id = randomUUID();
    const user = {
      id,
      displayName,
      email: `${displayName.toLowerCase()}@example.test`,
      avatarUrl: null,
      premium: false,
      createdAt: new Date().toISOString(),
    };
    const token = `token-${id}`;
    this.usersByToken.set(token, user);
    return new Person(new Api(this.transport, { token }), token, user);
  }

  /** New people in a new group, who joined in the order named. The first owns it. */
  async formGroup([ownerName, ...names]: string[], fields?: Partial<NewGroup>): Promise<Seat[]> {
    const seats = [await this.addPerson(ownerName).createGroup(fields)];
    for (const name of names) seats.push(await this.addPerson(name).join(seats[0]));
    return seats;
  }

  private codeOf(held: MemoryGroup) {
    return `K7MPQ${INVITE_ALPHABET[[...this.groups.values()].indexOf(held)]}`;
  }

  private groupOfCode(code: string) {
    const held = [...this.groups.values()].find((group) => this.codeOf(group) === code);
    if (!held) throw new Refusal('invite_unknown');
    return held;
  }

  private addGroupRoutes() {
    const seat = (held: MemoryGroup, user: User) => {
      if (!held.seenBy(user)) held.addSeat(user.displayName, user.id);
      return held.seenBy(user);
    };
    this.route('GET', '/groups', ({ user }) => ({
      items: [...this.groups.values()].flatMap((held) => held.seenBy(user) ?? []),
    }));
    this.route('POST', '/groups', ({ user, body }) => {
      const held = new MemoryGroup(parseOrRefuse(newGroupSchema, body), user, this.hub);
      this.groups.set(held.group.id, held);
      return seat(held, user);
    });
    this.route('PATCH', GROUP, ({ user, held, body }) => {
      Object.assign(held.group, parseOrRefuse(groupEditSchema, body));
      held.advance('group', held.group.id);
      return held.seenBy(user);
    });
    this.route('DELETE', GROUP, ({ held }) => void this.groups.delete(held.group.id));
    this.route('GET', `${GROUP}/invite`, ({ held }) => ({
      code: this.codeOf(held),
      expiresAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
    }));
    this.route('POST', '/join/preview', ({ user, body }) => {
      const held = this.groupOfCode(parseOrRefuse(joinSchema, body).code);
      return previewFor(user.id, held.group, held.seats);
    });
    this.route('POST', '/join', ({ user, body }) => {
      const { code, guestId } = parseOrRefuse(joinSchema, body);
      const held = this.groupOfCode(code);
      if (guestId) held.updateSeat(guestId, { userId: user.id, displayName: user.displayName });
      return seat(held, user);
    });
    this.route('GET', `${GROUP}/members`, ({ held }) => ({
      items: held.seats.map((seat) => ({ ...seat })),
      revision: held.group.heads.members,
      epoch: held.group.epoch,
    }));
    this.route('POST', `${GROUP}/members`, ({ held, body }) =>
      held.addSeat(body.displayName, null),
    );
    this.route('PATCH', `${GROUP}/members/:id`, ({ held, params, body }) =>
      held.updateSeat(params.id, body),
    );
    this.route(
      'DELETE',
      `${GROUP}/members/:id`,
      ({ held, params }) =>
        void held.updateSeat(params.id, { status: 'removed', removedAt: new Date().toISOString() }),
    );
  }

  private addRecordRoutes() {
    for (const kind of KINDS) {
      const writer =
        (action): Handler =>
        ({ user, held, params, query, body }) => {
          const { writeId, updatedAt, ...fields } = body ?? query;
          return held.write(user, {
            ...parseOrRefuse(writeStampSchema, { writeId, updatedAt }),
            kind,
            id: params.id,
            action,
            fields,
          });
        };
      this.route('GET', `${GROUP}/${kind}`, ({ held, query: { since = 0 } }) => {
        const items = held.since(kind, since);
        return {
          items,
          revision: items.at(-1)?.revision ?? since,
          more: false,
          epoch: held.group.epoch,
        };
      });
      this.route('PUT', `${GROUP}/${kind}/:id`, writer('put'));
      this.route('PATCH', `${GROUP}/${kind}/:id`, writer('patch'));
      this.route('DELETE', `${GROUP}/${kind}/:id`, writer('delete'));
      this.route('POST', `${GROUP}/${kind}/:id/restore`, writer('restore'));
    }
  }
}
