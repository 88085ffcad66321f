import { randomUUID } from 'node:crypto';

import { Person, stamp } from '@/dev/person';
import { KINDS } from '@/shared/records/kinds';
import { ownRecordId } from '@/shared/records/own-record-id';

import { PNG } from '../support/sample-files';
import { send } from './routes';

const DAY = '2099-01-07';
const INSTANT = `${DAY}T10:00:00Z`;
const LEDGER = 'Date,Description,Category,Cost,Currency,A,B\n2026-01-07,Tea,General,2,EUR,1,-1\n';

/** One record of each kind with every field filled in, after the records that it points at. */
export function sampleRecords({ ids, word }) {
  const cost = {
    kind: 'expense',
    title: word,
    amountMinor: 900,
    currency: 'EUR',
    category: 'other',
    splitMode: 'equal',
    payers: [{ memberId: ids.owner, paidMinor: 900 }],
    shares: [{ memberId: ids.member, value: 1 }],
    foreign: { currency: 'USD', amountMinor: 1000, rate: '0.9', exactShares: false },
    note: word,
  };
  return {
    expenses: { ...cost, date: DAY },
    repayments: { fromId: ids.member, toId: ids.owner, amountMinor: 5, currency: 'EUR', date: DAY },
    schedules: {
      ...cost,
      frequency: 'monthly',
      startDate: DAY,
      endDate: '2099-12-31',
      postedThrough: DAY,
      timeZone: 'Europe/Rome',
    },
    shopping: { name: word, quantity: 1.5, unit: 'kg', position: 1, checked: true },
    places: { name: word, lat: 46.5, lng: 11.35, address: word, category: 'food', note: word },
    events: {
      title: word,
      start: INSTANT,
      end: INSTANT,
      allDay: false,
      placeId: ids.places,
      notes: word,
    },
    stops: { eventId: ids.events, placeId: ids.places, order: 1 },
    tasks: { title: word, assigneeId: ids.member, due: DAY, done: false },
    notes: { title: word, body: word },
    polls: {
      question: word,
      options: [
        { id: ids.option, label: word },
        { id: randomUUID(), label: 'No' },
      ],
      multi: false,
      closesAt: INSTANT,
      status: 'open',
    },
    votes: { pollId: ids.polls, optionIds: [ids.option] },
    documents: { title: word, kind: 'ticket', eventId: ids.events, expenseId: ids.expenses },
    'document-requests': { title: word, askedIds: [ids.owner] },
    answers: { requestId: ids['document-requests'], documentId: ids.documents },
  };
}

function recordRequests(group) {
  return Object.entries(sampleRecords(group)).flatMap(([kind, fields]) => {
    const id = group.ids[kind];
    const write = { id, json: { ...fields, ...stamp() } };
    return [
      [`GET G/${kind}`, { query: { since: 0 } }],
      [`PUT G/${kind}/:id`, write],
      [`PATCH G/${kind}/:id`, write],
      [`DELETE G/${kind}/:id`, { id, query: stamp() }],
      [`POST G/${kind}/:id/restore`, { id, json: stamp() }],
    ];
  });
}

/** Requests that succeed for a group's owner, but for those with a `madeUp` secret. */
function sampleRequests(group) {
  const { ids, word, code } = group;
  const settings = { name: word, type: 'trip', currency: 'EUR', tools: ['notes'] };
  const email = `${randomUUID()}@example.test`;
  const identity = { json: { identityToken: 'a.b.c', authorizationCode: 'd' }, madeUp: true };
  return {
    ...Object.fromEntries(recordRequests(group)),
    'PATCH G/': { json: settings },
    'PUT G/owner': { json: { memberId: ids.member } },
    'POST G/members': { json: { id: randomUUID(), displayName: 'Guest' } },
    'PATCH G/members/:id': { id: ids.guest, json: { displayName: 'G', excludeFromRequests: true } },
    'DELETE G/members/:id': { id: ids.member },
    'GET G/activity': { query: { before: 1000, subjectId: ids.expenses } },
    'PUT G/default-split': {
      json: { splitMode: 'shares', shares: [{ memberId: ids.member, value: 2 }] },
    },
    'GET G/places/search': { query: { q: 'e' } },
    'GET G/documents/:id/file': { id: ids.documents },
    'POST G/documents': {
      form: { ...sampleRecords(group).documents, ...stamp(), id: randomUUID() },
      file: PNG,
    },
    'POST G/import': {
      query: { dryRun: false },
      form: { options: { people: [ids.member], rates: { USD: '0.9' }, writeId: randomUUID() } },
      file: LEDGER,
      needsEmptyLedger: true,
    },
    'POST /groups': { json: { ...settings, id: randomUUID() } },
    'POST /join': { json: { code } },
    'POST /join/preview': { json: { code } },
    'PATCH /me': { json: { displayName: 'Owner' } },
    'PUT /me/avatar': { form: {}, file: PNG },
    'POST /purchases': { json: { store: 'play', proof: 'a' }, madeUp: true },
    'POST /auth/request-link': { json: { email } },
    'POST /auth/read-link': { json: { token: 'a' }, madeUp: true },
    'POST /auth/verify': { json: { email, code: '123456' }, madeUp: true },
    'POST /auth/apple': identity,
    'POST /auth/google': identity,
  };
}

/** A route with no sample is sent a `guess`: the fields that most routes take. */
export function requestFor(route, group) {
  const { ids, word } = group;
  const fields = { ...stamp(), id: ids.expenses, memberId: ids.member, title: word, name: word };
  const guess = { guess: true, [route.method === 'GET' ? 'query' : 'json']: fields };
  return { id: ids.member, ...(sampleRequests(group)[route.name] ?? guess) };
}

/** A group with an owner, a member, a guest and every sample record. All its text is `word`. */
export async function furnishGroup(serverUrl: string, word: string, ownedBy?: Person) {
  const person = ownedBy ?? (await Person.signIn(serverUrl, 'Owner'));
  const owner = await person.createGroup({ name: word });
  const member = await (await Person.signIn(serverUrl, word)).join(owner);
  const guest = await owner.addGuest(`${word} guest`);
  const { code } = await owner.api.get(`${owner.path}/invite`);

  const ids = Object.fromEntries([...KINDS, 'option'].map((name) => [name, randomUUID()]));
  Object.assign(ids, {
    owner: owner.id,
    member: member.id,
    guest: guest.id,
    votes: ownRecordId(ids.polls, owner.id),
    answers: ownRecordId(ids['document-requests'], owner.id),
  });
  const group = { groupId: owner.group.id, token: person.token, owner, member, ids, word, code };

  for (const [kind, fields] of Object.entries(sampleRecords(group))) {
    const upload = { form: { ...fields, ...stamp(), id: ids[kind] }, file: PNG };
    await (kind === 'documents'
      ? send(serverUrl, { method: 'POST', path: 'G/documents' }, group, upload)
      : owner.put(kind, fields, ids[kind]));
  }
  return group;
}

export async function emptyLedger({ owner, ids }) {
  for (const kind of ['expenses', 'repayments']) await owner.delete(kind, ids[kind]);
}
