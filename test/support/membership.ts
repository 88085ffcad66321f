import { type Person, Seat } from '@/dev/person';
import type { MyGroup } from '@/shared/groups';
import type { Invite } from '@/shared/invites';
import type { Member } from '@/shared/members';

export const groupsOf = async ({ api }: Person | Seat) =>
  (await api.get<{ items: MyGroup[] }>('/groups')).items;

export const membersOf = async ({ api, path }: Seat) =>
  (await api.get<{ items: Member[] }>(`${path}/members`)).items;

export const codeOf = async ({ api, path }: Seat) => (await api.get<Invite>(`${path}/invite`)).code;

export const joinAsGuest = async (person: Person, owner: Seat, guest: { id: string }) =>
  new Seat(
    person,
    await person.api.post('/join', { code: await codeOf(owner), guestId: guest.id }),
  );

/** `ok`, or the status and code of the refusal. */
export const outcomeOf = (request: Promise<unknown>) =>
  request.then(
    () => 'ok',
    ({ status, code }) => `${status} ${code}`,
  );

export const outcomesOf = async (requests: Promise<unknown>[]) =>
  (await Promise.all(requests.map(outcomeOf))).sort();
