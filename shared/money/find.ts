import { readDecimal } from '../decimal';
import type { Category } from '../records/kinds/expenses';
import { fold, searchWords } from '../search';
import { writeAmount } from './amount-text';
import { partsIn } from './statement';
import { isRepayment, type MoneyRecord } from './timeline';

export interface LedgerFilter {
  memberId?: string;
  category?: Category;
  /** `YYYY-MM`. */
  month?: string;
}

function ownText(record: MoneyRecord): string {
  const amount = writeAmount(record.amountMinor, record.currency);
  if (isRepayment(record)) return amount;
  const { title, note, foreign } = record;
  const abroad = foreign && writeAmount(foreign.amountMinor, foreign.currency);
  return [title, note, amount, abroad, foreign?.currency].join('\n');
}

// A record is replaced and never changed, so its text is folded once and not on every key.
const foldedTexts = new WeakMap<MoneyRecord, string>();

function foldedText(record: MoneyRecord): string {
  let text = foldedTexts.get(record);
  if (text === undefined) foldedTexts.set(record, (text = fold(ownText(record))));
  return text;
}

/** The people that a record's row names: its payers, or both sides of a repayment. */
function namedIn(record: MoneyRecord): string[] {
  return isRepayment(record)
    ? [record.fromId, record.toId]
    : record.payers.map(({ memberId }) => memberId);
}

const CURRENCY_SIGNS = /[$£¥\u20a0-\u20c0]/g;

/** A word as typed and, if it reads as an amount such as `1,250.00` or `12,50`, as plain digits. */
function spellingsOf(word: string): string[] {
  const { value } = readDecimal(word, 2);
  return value && value !== word ? [word, value] : [word];
}

/**
 * The records that pass every filter and hold every word of `query` in their title, note, amount
 * or payer's name, ignoring case and accents.
 */
export function findRecords<Entry extends MoneyRecord>(
  records: readonly Entry[],
  { query = '', memberId, category, month }: LedgerFilter & { query?: string },
  nameOf: (memberId: string) => string,
): Entry[] {
  const words = searchWords(query.replace(CURRENCY_SIGNS, ' ')).map(spellingsOf);
  const foldedNames: Record<string, string> = {};
  const holds = (record: Entry, word: string): boolean =>
    foldedText(record).includes(word) ||
    namedIn(record).some((id) => (foldedNames[id] ??= fold(nameOf(id))).includes(word));

  return records.filter(
    (record) =>
      (!month || record.date.startsWith(month)) &&
      (!category || ('category' in record && record.category === category)) &&
      (!memberId || partsIn(record, memberId) !== null) &&
      words.every((spellings) => spellings.some((word) => holds(record, word))),
  );
}
