import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { fieldIssues } from '@/shared/issues';
import { splitAmount } from '@/shared/money/split';
import { peopleInCost } from '@/shared/records/kinds/expenses';
import { anyExpense, SEED } from '@/test/support/money-arbitraries';

import { draftOf, duplicateDraft, newDraft, scheduleDraft } from './draft';
import { draftSchema } from './draft-schema';
import { shareTheRest } from './portions';
import { readDraft } from './read-draft';

const members = ['active', 'active', 'active', 'removed'].map((status) => ({
  id: crypto.randomUUID(),
  status,
}));
const [a, b, c, gone] = members.map(({ id }) => id);
const group = { currency: 'EUR', defaultSplit: null, memberId: a };
const TODAY = '2028-02-07';

const draft = (fields = {}) => ({
  ...newDraft(group, members, TODAY),
  title: 'Dinner',
  amount: '80',
  ...fields,
});
const split = (mode, typed) => ({
  shares: { mode, memberIds: Object.keys(typed), typed: { [mode]: typed } },
});
const paidBy = (typed) => ({ payers: { several: true, memberIds: Object.keys(typed), typed } });
const schemaFor = (setting) => draftSchema({ currency: 'EUR', members, ...setting });
const save = (fields, setting = {}) => schemaFor(setting).parse(draft(fields));
const read = (fields) => readDraft(draft(fields), 'EUR', members);
const issuesOf = (fields, setting = {}) =>
  fieldIssues(schemaFor(setting).safeParse(draft(fields)).error).map(
    ({ path, code }) => `${path} ${code}`,
  );

test.each(['EUR', 'JPY', 'JOD'])(
  'any %s expense previews as stored and saves unchanged',
  (currency) => {
    const property = fc.property(anyExpense([a, b, c, gone], currency), (expense) => {
      const opened = draftOf(expense, expense.date, currency);
      const saved = schemaFor({ currency, keptIds: peopleInCost(expense) }).parse(opened);
      expect(saved).toEqual({ ...expense, repeat: null });
      expect([...readDraft(opened, currency, members).owed]).toEqual(
        splitAmount(expense, members).map(({ memberId, owedMinor }) => [memberId, owedMinor]),
      );
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  },
);

test('whatever is typed, a draft is saved or refused at a field that the editor shows', () => {
  const text = fc.constantFrom('', '0', '1', '40', '80', '100', '0.001', '-1', 'x', '99999999999');
  const typed = fc.dictionary(fc.constantFrom(a, b, gone), text);
  const property = fc.property(
    fc.record({
      amount: text,
      rate: text,
      charged: text,
      currency: fc.constantFrom('EUR', 'JPY'),
      convertBy: fc.constantFrom('rate', 'charged'),
      inGroupCurrency: fc.record({ payers: fc.boolean(), shares: fc.boolean() }),
    }),
    fc.constantFrom('exact', 'percent', 'shares'),
    typed,
    fc.option(typed, { freq: 2 }),
    (fields, mode, shares, paid) => {
      const whole = draft({ ...fields, ...split(mode, shares), ...(paid && paidBy(paid)) });
      for (const { path } of schemaFor({}).safeParse(whole).error?.issues ?? [])
        expect(['amount', fields.convertBy, 'payers', 'shares']).toContain(path.join('.'));
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 3000 });
});

test.each([
  [['title required', 'amount notANumber'], { title: ' ', amount: 'abc' }],
  [['shares exactSum'], split('exact', { [a]: '40', [b]: '40.01' })],
  [['shares percentSum'], split('percent', { [a]: '60', [b]: '30 %' })],
  [['shares tooManyDecimals'], split('percent', { [a]: '33.333' })],
  [['shares tooManyDecimals'], split('shares', { [a]: '1.5' })],
  [['shares noShares'], split('shares', { [a]: '0' })],
  [['shares nobodyShares'], split('equal', {})],
  [['shares hasLeft'], split('shares', { [gone]: '1' })],
  [['payers payersSum'], paidBy({ [a]: '50', [b]: '20' })],
  [['rate required'], { currency: 'JPY' }],
  [['rate rateOutOfRange'], { currency: 'JPY', rate: '0' }],
  [['rate convertsToNothing'], { currency: 'IDR', rate: '0.000056' }],
  [['rate convertsToTooMuch'], { currency: 'USD', rate: '20000' }],
  [['repeat.endDate repeatEndsFirst'], { repeat: { frequency: 'weekly', endDate: '2028-02-06' } }],
])('a draft is refused with %j', (issues, fields) => {
  expect(issuesOf(fields)).toEqual(issues);
});

describe('what is left', () => {
  test('is below zero when the parts come to too much', () => {
    expect(read(split('exact', { [a]: '40.00', [b]: '40,01' })).shares.left).toBe(-1);
    expect(read(split('exact', { [a]: '40.00', [b]: '30.00' })).shares.left).toBe(1000);
  });

  test('can be dealt among those still blank', () => {
    const { shares } = read(split('percent', { [c]: '', [b]: '', [a]: '33.33' }));
    expect(shareTheRest(shares, members)).toEqual({ [b]: '33.34', [c]: '33.33' });
  });

  test('someone left blank takes no part', () => {
    expect(save(split('exact', { [a]: '', [b]: '80' })).shares).toEqual([
      { memberId: b, value: 8000 },
    ]);
  });
});

describe('a foreign amount', () => {
  test('keeps its rate as typed', () => {
    expect(save({ currency: 'IDR', amount: '480,500', rate: '0,000056' })).toMatchObject({
      amountMinor: 2691,
      foreign: { currency: 'IDR', amountMinor: 480_500, rate: '0.000056' },
    });
  });

  test('takes payments and exact parts in its own currency', () => {
    const fields = {
      currency: 'JPY',
      amount: '9000',
      convertBy: 'charged',
      charged: '56.02',
      ...paidBy({ [b]: '3000', [a]: '6000' }),
      ...split('exact', { [b]: '1000', [c]: '8000' }),
    };
    expect(save(fields).payers).toEqual([
      { memberId: b, paidMinor: 1867 },
      { memberId: a, paidMinor: 3735 },
    ]);
    expect([...read(fields).owed.values()]).toEqual([623, 4979]);
  });

  test('is what an amount becomes when the group’s currency has changed under it', () => {
    const reopened = draftOf(save({}), TODAY, 'JPY');
    expect(issuesOf(reopened, { currency: 'JPY' })).toEqual(['rate required']);
    expect(save({ ...reopened, rate: '160' }, { currency: 'JPY' }).amountMinor).toBe(12_800);
  });
});

describe('a new draft', () => {
  const withDefault = (other) => {
    const shares = [
      { memberId: a, value: 6000 },
      { memberId: other, value: 4000 },
    ];
    const defaultSplit = { splitMode: 'percent', shares, rosterIds: [a, other] };
    return { shares: newDraft({ ...group, defaultSplit }, members, TODAY).shares };
  };

  test('starts from the default split, unless someone in it has left', () => {
    expect([...read(withDefault(b)).owed.values()]).toEqual([4800, 3200]);
    expect([...read(withDefault(gone)).owed.values()]).toEqual([2667, 2667, 2666]);
  });

  test('takes what a link fills in, and ignores what it gets wrong', () => {
    const prefill = { title: 'Shopping', category: 'toys', note: ['Milk', 'Eggs'] };
    expect(newDraft(group, members, TODAY, prefill)).toMatchObject({
      title: 'Shopping',
      category: 'other',
      note: '',
    });
  });

  test('copied from an old expense is dated today and leaves out those who have left', () => {
    const fields = {
      date: '2027-01-01',
      ...paidBy({ [gone]: '80' }),
      ...split('shares', { [b]: '2', [gone]: '1' }),
    };
    const old = save(fields, { keptIds: [gone] });
    expect(save(duplicateDraft(old, group, members, TODAY))).toMatchObject({
      date: TODAY,
      payers: [{ memberId: a, paidMinor: 8000 }],
      shares: [{ memberId: b, value: 2 }],
    });
  });
});

describe('a repeating expense from the 31st, edited in February', () => {
  const schedule = {
    ...save({}),
    frequency: 'monthly',
    startDate: '2028-01-31',
    endDate: null,
    postedThrough: '2028-01-31',
  };
  const opened = scheduleDraft(schedule, 'EUR');
  const startAfter = (edit) => save({ ...opened, ...edit }, { schedule }).repeat.startDate;

  test('shows the 29th and stays on the 31st', () => {
    expect(opened.date).toBe('2028-02-29');
    expect(startAfter({ amount: '90' })).toBe('2028-01-31');
  });

  test('starts anew when its date or frequency changes', () => {
    expect(startAfter({ date: '2028-03-01' })).toBe('2028-03-01');
    expect(startAfter({ repeat: { frequency: 'weekly', endDate: null } })).toBe('2028-02-29');
  });

  test('can’t move to a day that is already posted', () => {
    expect(issuesOf({ ...opened, date: '2028-01-31' }, { schedule })).toEqual([
      'date alreadyPosted',
    ]);
  });
});
