import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import type { Seat } from '@/dev/person';
import { MemoryServer } from '@/test/stand-ins/memory-server';

import { messagesFor } from './news';

let ana: Seat, ben: Seat, cy: Seat;

beforeEach(async () => {
  [ana, ben, cy] = await new MemoryServer().formGroup(['Ana', 'Ben', 'Cy']);
});

const arrival = (kind, records, held = []) => ({
  groupId: records[0].groupId,
  kind,
  records,
  before: new Map(held.map((record) => [record.id, record])),
});

const toldToAna = (arrivals, tools = ana.group.tools) =>
  messagesFor(arrivals, {
    group: { ...ana.group, tools },
    myId: ana.id,
    nameOf: (id) => [ana, ben, cy].find((seat) => seat.id === id).person.user.displayName,
    href: (path = '', query) => `/${path}${query ? `?id=${query.id}` : ''}`,
  });

const told = (kind, record, held?) =>
  toldToAna([arrival(kind, [record], held && [held])]).map(({ body }) => body);

test('an expense that involves me says what it costs me, and opens on a tap', async () => {
  const expense = await ben.pay(3000, [ana, ben, cy]);
  expect(toldToAna([arrival('expenses', [expense])])).toEqual([
    {
      id: expense.id,
      title: 'Flat',
      body: 'Ben added “Groceries”. You owe €10.00 for it.',
      href: `/expenses/${expense.id}`,
    },
  ]);
});

test('an edit or a delete is told only when it moves my balance', async () => {
  const mine = await ana.pay(3000, [ana, ben]);
  const retitled = await ben.patch('expenses', mine.id, { title: 'Market' });
  expect(told('expenses', retitled, mine)).toEqual([]);
  const raised = await ben.put('expenses', ana.expense(5000, [ana, ben]), mine.id);
  expect(told('expenses', raised, retitled)).toEqual([
    'Ben changed “Groceries”. You get back €25.00 for it.',
  ]);
  const deleted = await cy.delete('expenses', mine.id);
  expect(told('expenses', deleted, raised)).toEqual(['Cy deleted “Groceries”.']);
  expect(told('expenses', deleted)).toEqual([]);
});

test('a repayment is told to the two it is between', async () => {
  expect(told('repayments', await ben.repay(ana, 500))).toEqual([
    'Ben recorded a repayment of €5.00 from Ben to you.',
  ]);
  expect(told('repayments', await ben.repay(cy, 500))).toEqual([]);
});

test.each([
  ['tasks', () => ({ title: 'Bins', assigneeId: ana.id }), 'Ben gave you a task: Bins'],
  [
    'polls',
    () => ({
      question: 'Pizza?',
      options: ['Yes', 'No'].map((label) => ({ id: randomUUID(), label })),
    }),
    'Ben started a poll: Pizza?',
  ],
  [
    'document-requests',
    () => ({ title: 'Passport', askedIds: [ana.id] }),
    'Ben asked you for a document: Passport',
  ],
])('%s are told once, and not again when edited', async (kind, fields, body) => {
  const record = await ben.put(kind, fields());
  expect(told(kind, record)).toEqual([body]);
  const edited = await cy.patch(kind, record.id, { title: 'Other', question: 'Other?' });
  expect(told(kind, edited, record)).toEqual([]);
  expect(told(kind, await ana.put(kind, fields()))).toEqual([]);
});

test('my own act, others’ business, another group and a tool that is off stay silent', async () => {
  expect(told('expenses', await ana.pay(3000, [ana, ben]))).toEqual([]);
  expect(told('expenses', await ben.pay(3000, [ben, cy]))).toEqual([]);
  expect(told('tasks', await ben.put('tasks', { title: 'Bins', assigneeId: cy.id }))).toEqual([]);
  const shared = arrival('expenses', [await ben.pay(3000, [ana, ben])]);
  expect(toldToAna([{ ...shared, groupId: randomUUID() }])).toEqual([]);
  expect(toldToAna([shared], ['tasks'])).toEqual([]);
});

test('more than three pieces of news become one message', async () => {
  const expenses = arrival('expenses', await Promise.all([1, 2, 3].map(() => ben.pay(300, [ana]))));
  expect(toldToAna([expenses])).toHaveLength(3);
  expect(toldToAna([expenses, arrival('repayments', [await ben.repay(ana, 500)])])).toMatchObject([
    { id: ana.group.id, href: '/' },
  ]);
});
