import { randomUUID } from 'node:crypto';

import { Api } from '@/lib/api/api';
import { axiosTransport } from '@/lib/api/transport';
import { type MyGroup, type NewGroup, TOOLS } from '@/shared/groups';
import type { Invite } from '@/shared/invites';
import type { Member } from '@/shared/members';
import type { Balance, Transfer } from '@/shared/money/balances';
import type { InputOf, Kind, RecordOf } from '@/shared/records/kinds';
import type { RecordPage } from '@/shared/records/write';
import type { SignIn, User } from '@/shared/users';

type Stamp = Record<'writeId' | 'updatedAt', string>;

export function stamp(): Stamp {
  return { writeId: randomUUID(), updatedAt: new Date().toISOString() };
}

/** Someone using the API, for demo data, tests and benchmarks. */
export class Person {
  constructor(
    readonly api: Api,
    readonly token: string,
    readonly user: User,
  ) {}

  static async signIn(
    serverUrl: string,
    displayName: string,
    email = `${randomUUID()}@example.test`,
  ): Promise<Person> {
    const transport = axiosTransport(serverUrl);
    const { token, user } = (
      await transport({ method: 'POST', path: '/dev/sign-in', body: { email, displayName } })
    ).body as SignIn;
    return new Person(new Api(transport, { token }), token, user);
  }

  async createGroup(fields: Partial<NewGroup> = {}): Promise<Seat> {
    const group = {
      id: randomUUID(),
      name: 'Flat',
      type: 'home',
      currency: 'EUR',
      tools: TOOLS,
      ...fields,
    };
    return new Seat(this, await this.api.post('/groups', group));
  }

  async join(owner: Seat): Promise<Seat> {
    const { code } = await owner.api.get<Invite>(`${owner.path}/invite`);
    return new Seat(this, await this.api.post('/join', { code }));
  }
}

/** A person in one group. */
export class Seat {
  readonly api: Api;
  /** The member id. */
  readonly id: string;
  /** The group's path, in the API and in the app alike. */
  readonly path: string;

  constructor(
    readonly person: Person,
    readonly group: MyGroup,
  ) {
    this.api = person.api;
    this.id = group.memberId;
    this.path = `/groups/${group.id}`;
  }

  put<K extends Kind>(
    kind: K,
    fields: InputOf<K> & Partial<Stamp>,
    id: string = randomUUID(),
  ): Promise<RecordOf<K>> {
    return this.api.put(`${this.path}/${kind}/${id}`, { ...stamp(), ...fields });
  }

  patch<K extends Kind>(
    kind: K,
    id: string,
    fields: Partial<InputOf<K> & Stamp>,
  ): Promise<RecordOf<K>> {
    return this.api.patch(`${this.path}/${kind}/${id}`, { ...stamp(), ...fields });
  }

  delete<K extends Kind>(kind: K, id: string): Promise<RecordOf<K>> {
    return this.api.delete(`${this.path}/${kind}/${id}`, stamp());
  }

  restore<K extends Kind>(kind: K, id: string): Promise<RecordOf<K>> {
    return this.api.post(`${this.path}/${kind}/${id}/restore`, stamp());
  }

  /** The live records, in revision order. */
  async list<K extends Kind>(kind: K, since = 0): Promise<RecordOf<K>[]> {
    const page = await this.api.get<RecordPage<K>>(`${this.path}/${kind}`, { since });
    return [
      ...page.items.filter(({ deleted }) => !deleted),
      ...(page.more ? await this.list(kind, page.revision) : []),
    ];
  }

  /** The fields of an expense that this member paid, split equally unless `fields` say otherwise. */
  expense(
    amountMinor: number,
    among: readonly { id: string }[],
    fields: Partial<InputOf<'expenses'>> = {},
  ): InputOf<'expenses'> {
    return {
      title: 'Groceries',
      amountMinor,
      currency: this.group.currency,
      date: '2027-01-07',
      category: 'groceries',
      splitMode: 'equal',
      payers: [{ memberId: this.id, paidMinor: amountMinor }],
      shares: among.map(({ id }) => ({ memberId: id, value: 1 })),
      ...fields,
    };
  }

  pay(...expense: Parameters<Seat['expense']>): Promise<RecordOf<'expenses'>> {
    return this.put('expenses', this.expense(...expense));
  }

  repay(
    to: { id: string },
    amountMinor: number,
    date = '2027-01-07',
  ): Promise<RecordOf<'repayments'>> {
    return this.put('repayments', {
      fromId: this.id,
      toId: to.id,
      amountMinor,
      currency: this.group.currency,
      date,
    });
  }

  addGuest(displayName: string): Promise<Member> {
    return this.api.post(`${this.path}/members`, { displayName });
  }

  async removeMember(member: { id: string }): Promise<void> {
    await this.api.delete(`${this.path}/members/${member.id}`);
  }

  standing(): Promise<{ balances: Balance[]; suggestions: Transfer[] }> {
    return this.api.get(`${this.path}/balances`);
  }

  /** In join order. */
  async balances(): Promise<number[]> {
    return (await this.standing()).balances.map(({ balanceMinor }) => balanceMinor);
  }
}
