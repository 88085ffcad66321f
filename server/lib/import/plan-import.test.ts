import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { type ImportOptions, importOptionsSchema } from '@/shared/transfer/import';
import {
  csv,
  HOUSE,
  HOUSE_BALANCES,
  HOUSE_ROWS,
  longLedger,
  RESAVED_IN_SPANISH,
  TRIP,
  WITH_FORMER_MEMBER,
} from '@/test/fixtures/splitwise';

import { planImport } from './plan-import';

const plan = (file: string | Buffer, options: Partial<ImportOptions> = {}, currency = 'EUR') =>
  planImport(Buffer.from(file), currency, importOptionsSchema.parse(options));
const balancesOf = ({ summary }) => summary.people.map(({ balanceMinor }) => balanceMinor);
const pair = (...rows: string[]) =>
  ['Date,Description,Category,Cost,Currency,Ana,Ben', ...rows, ''].join('\n');

describe('the shapes that exports take', () => {
  test('a clean file ends on its own totals, and says what is not carried over', () => {
    const house = plan(HOUSE);
    expect(balancesOf(house)).toEqual(HOUSE_BALANCES);
    expect(house.summary).toMatchObject({
      expenses: 7,
      repayments: 1,
      hasTotals: true,
      notes: [
        { code: 'noBalance', firstRows: [5] },
        { code: 'severalPayers', firstRows: [4] },
        { code: 'otherCategory', firstRows: [4] },
      ],
    });
    expect(house.openQuestion).toBeNull();
  });

  test('a translated file that a spreadsheet saved again', () => {
    const resaved = plan(RESAVED_IN_SPANISH);
    expect(balancesOf(resaved)).toEqual([3375, -3375]);
    expect(resaved.entries).toMatchObject([
      { date: '2026-06-05', category: 'rent', amountMinor: 148_000 },
      { date: '2026-06-21', category: 'groceries', amountMinor: 1250 },
      { date: '2026-06-29', isRepayment: true, amountMinor: 70_000 },
    ]);
  });

  test('what a former member paid and owed goes to one added guest', () => {
    const { summary } = plan(WITH_FORMER_MEMBER);
    expect(summary.people).toMatchObject([
      { name: 'Ana', balanceMinor: 550 },
      { name: 'Ben', balanceMinor: -1350 },
      { name: 'Someone else', balanceMinor: 800 },
    ]);
    expect(summary.repayments).toBe(1);
    expect(summary.notes).toContainEqual({ code: 'unbalanced', count: 3, firstRows: [2, 3, 4] });
  });

  test('a second currency needs a rate, and dates that fit both orders need an answer', () => {
    const unanswered = plan(TRIP);
    expect(unanswered.openQuestion).toMatchObject({ details: { currency: 'JPY' } });
    expect(unanswered.summary).toMatchObject({
      otherCurrencies: ['JPY'],
      dateQuestion: { text: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
      people: [{ totals: { EUR: '150.00', JPY: '-1437.50' }, balanceMinor: null }, {}],
    });

    const rates = { JPY: '0.0061' };
    expect(plan(TRIP, { rates }).openQuestion.code).toBe('import_date_order');
    const answered = plan(TRIP, { rates, dateOrder: 'monthFirst' });
    expect(answered.openQuestion).toBeNull();
    expect(balancesOf(answered)).toEqual([14_123, -14_123]);
    expect(answered.entries[1]).toMatchObject({
      date: '2026-05-04',
      amountMinor: 1144,
      foreign: { currency: 'JPY', amountMinor: 1875, rate: '0.0061' },
    });
  });

  test('a currency that is no longer issued converts like any other', () => {
    const kuna = plan(pair('2019-07-20,Boat,General,300,HRK,150,-150'), { rates: { HRK: '0.13' } });
    expect(kuna.entries).toMatchObject([
      { amountMinor: 3900, effects: [1950, -1950], foreign: null },
    ]);
  });

  test('a settled ledger stays at exactly zero at any rate', () => {
    const cents = fc.array(fc.integer({ min: 1, max: 99_999 }), { minLength: 1, maxLength: 30 });
    const rate = fc.integer({ min: 1000, max: 9_999_999 }).map((count) => (count / 1e6).toFixed(6));
    fc.assert(
      fc.property(cents, rate, fc.constantFrom('JPY', 'EUR', 'KWD'), (shares, USD, currency) => {
        const row = (category, count, sign) =>
          `2026-01-01,Row,${category},${count / 100},USD,${(sign * count) / 100},${(-sign * count) / 100}`;
        const lent = [100_000, ...shares];
        const file = pair(
          ...lent.map((count) => row('General', count, 1)),
          row(
            'Payment',
            lent.reduce((a, b) => a + b),
            -1,
          ),
        );
        expect(balancesOf(plan(file, { rates: { USD } }, currency))).toEqual([0, 0]);
      }),
      { seed: 11 },
    );
  });

  test('a number with three digits after its mark follows the rest of the file', () => {
    const dinars = pair(
      '2026-01-01,A,Rent,"1,250",KWD,0.5,-0.5',
      '2026-01-01,B,Rent,1.250,KWD,1,-1',
    );
    expect(plan(dinars, {}, 'KWD').entries).toMatchObject([
      { amountMinor: 1_250_000 },
      { amountMinor: 1250 },
    ]);
    expect(() => plan(pair('2026-01-01,A,Rent,9999.99,EUR,3.333,-3.333'))).toThrow(
      /Row 2: An amount/,
    );
  });
});

describe('the same file, saved another way', () => {
  const cells = (pattern, replacement) =>
    HOUSE_ROWS.map((row) => row.map((cell) => cell.replace(pattern, replacement)));
  const dates = (replacement) => csv(cells(/^20(\d\d)-0(\d)-(0?(\d+))$/, replacement));
  const spelled = (locale, month) =>
    dates((day) =>
      new Date(day).toLocaleDateString(locale, {
        day: 'numeric',
        month,
        year: 'numeric',
        timeZone: 'UTC',
      }),
    );
  const amounts = (locale, options = {}) =>
    cells(/^-?\d+\.\d\d$/, (amount) => Number(amount).toLocaleString(locale, options));
  const essence = ({ entries }) =>
    entries.map(({ row, title, ...entry }) => ({ ...entry, title: title.toLowerCase() }));

  test.each(
    Object.entries({
      semicolons: csv(HOUSE_ROWS, ';'),
      tabs: csv(HOUSE_ROWS, '\t'),
      'a space after each comma': csv(HOUSE_ROWS, ', '),
      'decimal commas and thousands points': csv(amounts('de'), ';'),
      'quoted decimal commas and thousands spaces': csv(amounts('fr')),
      'typographic minus signs': csv(amounts('sv'), '\t'),
      'an accounting format': csv(
        amounts('en', { style: 'currency', currency: 'EUR', currencySign: 'accounting' }),
      ),
      CRLF: HOUSE.replaceAll('\n', '\r\n'),
      'mixed line ends': HOUSE.replace('\n', '\r').replace('\n', '\r\n'),
      'no final line end': HOUSE.trimEnd(),
      'a byte-order mark': `\ufeff${HOUSE}`,
      'blank rows': HOUSE.replaceAll('\n', '\n\n,,,,,,,\n  \n'),
      'a title line': `Our house; 2026, all of it\n\n${HOUSE}`,
      'a title line above semicolons': `Our house, March\n${csv(amounts('de'), ';')}`,
      'an empty last column': HOUSE.replaceAll('\n', ',\n'),
      'a column of remarks': `${HOUSE.replaceAll('\n', ',checked\n')},,,,,,,,ask Ben\n`,
      'no total row': csv(HOUSE_ROWS.slice(0, -1)),
      'upper case': HOUSE.toUpperCase(),
      'lower case': HOUSE.toLowerCase(),
      'dates day first': dates('$3/0$2/20$1'),
      'dates month first, with short years': dates('$2/$4/$1'),
      'dotted dates': dates('$4.$2.20$1'),
      'dates year first': dates('20$1/$2/$4'),
      'dates with a time': dates('$&T18:30:00Z'),
      'English month names': spelled('en-US', 'short'),
      'German month names': spelled('de', 'long'),
      'dates as serial numbers': dates((day) => String(Date.parse(day) / 86_400_000 + 25_569)),
    }),
  )('%s', (_name, file) => {
    const variant = plan(file);
    expect(balancesOf(variant)).toEqual(HOUSE_BALANCES);
    expect(essence(variant)).toEqual(essence(plan(HOUSE)));
    expect(variant.openQuestion).toBeNull();
  });
});

describe('a file that cannot be trusted is refused with the cause and the row', () => {
  const upTo = (text) => HOUSE.slice(0, HOUSE.indexOf(text) + text.length);
  const crowd = Array.from({ length: 49 }, (_, index) => `,P${index}`).join('');

  test.each([
    ['Latin-1', Buffer.from(HOUSE, 'latin1'), 'not_utf8', {}],
    ['UTF-16', Buffer.from(`\ufeff${HOUSE}`, 'utf16le'), 'not_utf8', {}],
    ['JSON', '{"expenses": []}', 'not_ledger', {}],
    [
      'a bank statement',
      'Date,Payee,Type,Out,In,Balance\n2026-01-02,Shop,Card,4,0,96\n',
      'not_ledger',
      {},
    ],
    ['no header', csv(HOUSE_ROWS.slice(1)), 'not_ledger', {}],
    ['cut between cells', upTo('Desk,Furniture'), 'cut_short', { row: 4 }],
    ['cut inside quotes', upTo('"Eggs, te'), 'cut_short', { row: 3 }],
    ['cut inside the last amount', upTo('6.67,-3.3'), 'cut_short', { row: 3 }],
    ['cut inside the last total', upTo('-822.3'), 'cut_short', { row: 11 }],
    [
      'a lost row',
      csv(HOUSE_ROWS.toSpliced(2, 1)),
      'totals_differ',
      { row: 10, column: 'Ana Silva', stated: '936.67', counted: '940.00' },
    ],
    ['a stray quote', HOUSE.replace('Desk', '"Desk'), 'bad_quote', { row: 4 }],
    ['a stray comma', HOUSE.replace('Desk', 'Desk, oak'), 'cell_count', { row: 4 }],
    [
      'a day that does not exist',
      HOUSE.replace('03-13', '02-30'),
      'bad_date',
      { row: 4, value: '2026-02-30' },
    ],
    [
      'both date orders',
      pair('13/01/2026,A,Rent,2,EUR,1,-1', '', '01/13/2026,B,Rent,2,EUR,1,-1'),
      'bad_date',
      { row: 4 },
    ],
    [
      'a spreadsheet error',
      HOUSE.replace('6.67', '#REF!'),
      'bad_amount',
      { row: 3, column: 'Ben', value: '#REF!' },
    ],
    [
      'a whole unreadable column',
      pair('2026-01-01,A,Rent,2,EUR,1,-1E+00'),
      'bad_amount',
      { row: 2, column: 'Ben' },
    ],
    ['an emptied cell', HOUSE.replace(',6.67', ','), 'empty_cell', { row: 3, column: 'Ben' }],
    [
      'a currency in words',
      HOUSE.replace('EUR', 'euros'),
      'bad_currency',
      { row: 2, value: 'euros' },
    ],
    ['shares above the cost', HOUSE.replace('240.00', '24.00'), 'cost_too_small', { row: 4 }],
    ['a cost over the limit', HOUSE.replace('240.00', '1000000.00'), 'cost_too_large', { row: 4 }],
    ['only rows of zeros', pair('2026-01-01,A,Rent,2,EUR,0,0'), 'nothing', {}],
    [
      '51 people',
      pair(`2026-01-01,A,Rent,2,EUR,1,-1${',0'.repeat(49)}`).replace('Ben', `Ben${crowd}`),
      'too_many_people',
      { limit: 50 },
    ],
    [
      'one row shared by 51 people, most of whom have left',
      pair(`2026-01-01,A,Rent,51,EUR,50${',-1'.repeat(50)}`).replace(
        'Ben',
        `Ben${crowd.replace(/\d+/g, '$& (left)')}`,
      ),
      'row_too_wide',
      { row: 2 },
    ],
    ['20,001 expenses', longLedger(22_223), 'too_many_rows', { limit: 20_000 }],
    ['endless blank lines', HOUSE + '\n'.repeat(1_000_000), 'too_many_rows', {}],
  ])('%s', (_name, file, code, details) => {
    expect(() => plan(file)).toThrow(
      expect.objectContaining({
        code: `import_${code}`,
        details: expect.objectContaining(details),
      }),
    );
  });
});
