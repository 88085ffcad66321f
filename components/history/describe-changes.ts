import type { ParseKeys } from 'i18next';

import { shareBasis } from '@/components/ledger/share-basis';
import type { LedgerWords } from '@/components/ledger/useLedgerWords';
import { dateOf, formatDate } from '@/lib/format/dates';
import { shorten } from '@/lib/format/text';
import { i18n } from '@/lib/i18n';
import { isRepayment, type MoneyRecord } from '@/shared/money/timeline';
import type { Expense } from '@/shared/records/kinds/expenses';

type Wording = Pick<LedgerWords, 'money' | 'foreign' | 'whose' | 'shortName'>;

/** A line under a history entry, such as "Amount" and "from €10.00 to €12.00". */
export interface Detail {
  label?: string;
  text: string;
}

/** What a record says about one thing. Without a value, it says nothing about it. */
interface Fact {
  label: string;
  value: string | undefined;
}

type FieldKey = Extract<ParseKeys<'ledger'>, `fields.${string}`>;

const t = i18n.getFixedT(null, 'ledger');

const LONGEST_VALUE = 240;

function shortened(value: string | undefined): string | undefined {
  return value && shorten(value, LONGEST_VALUE);
}

function fieldsOf(record: MoneyRecord, words: Wording): [key: string, Fact][] {
  const field = (key: FieldKey, value: string | undefined): [string, Fact] => [
    key,
    { label: t(key), value },
  ];
  const common = [
    field('fields.amount', words.money(record.amountMinor)),
    field('fields.date', formatDate(dateOf(record.date), 'dayWithYear')),
  ];
  if (isRepayment(record)) {
    return [
      ...common,
      field('fields.payer', words.shortName(record.fromId)),
      field('fields.receiver', words.shortName(record.toId)),
    ];
  }
  const payers = record.payers.map(({ memberId, paidMinor }) =>
    withDetail(
      words.shortName(memberId),
      record.payers.length > 1 ? words.money(paidMinor) : undefined,
    ),
  );
  return [
    field('fields.title', t('changes.quoted', { text: record.title })),
    field('fields.kind', t(`kinds.${record.kind}`)),
    ...common,
    field('fields.foreign', record.foreign ? words.foreign(record.foreign) : undefined),
    field('fields.category', i18n.t(`categories.${record.category}`)),
    field('fields.payer', payers.join(', ')),
    field('fields.note', record.note ? t('changes.quoted', { text: record.note }) : undefined),
    field('fields.split', t(`changes.splitModes.${record.splitMode}`)),
    ...sharesOf(record, words),
  ];
}

function withDetail(value: string, detail: string | undefined): string {
  return detail ? t('changes.withDetail', { value, detail }) : value;
}

function sharesOf(expense: Expense, words: Wording): [key: string, Fact][] {
  return expense.shares.map((share) => [
    share.memberId,
    {
      label: t(`changes.share.${words.whose(share.memberId)}`, {
        name: words.shortName(share.memberId),
      }),
      value: withDetail(words.money(share.owedMinor), shareBasis(expense, share)),
    },
  ]);
}

/** One sentence for each thing that an edit changed, from what to what. */
export function describeChanges(before: MoneyRecord, after: MoneyRecord, words: Wording): Detail[] {
  const was = new Map(fieldsOf(before, words));
  const is = new Map(fieldsOf(after, words));
  return [...new Map([...was, ...is])].flatMap(([key, { label }]) => {
    const from = was.get(key)?.value;
    const to = is.get(key)?.value;
    if (from === to) return [];
    const change = from && to ? 'changed' : to ? 'added' : 'removed';
    return { label, text: t(`changes.${change}`, { from: shortened(from), to: shortened(to) }) };
  });
}
