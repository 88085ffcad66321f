import { day } from '@/shared/fields';
import { fold } from '@/shared/search';
import type { DateOrder, DateQuestion } from '@/shared/transfer/import';

import { cellAt, COLUMN, type TableRow } from './read-table';
import { RowRefusal } from './row-refusal';

const LONGEST_DATE = 50;
const TIME_OF_DAY = /[t ,]+\d{1,2}:\d{2}.*$/;
/** A spreadsheet's count of days, from 1982 to 2091. */
const SERIAL_NUMBER = /^[3-6]\d{4}$/;

const MONTH_LANGUAGES = ['en-US', 'en-GB', 'de', 'es', 'fr', 'it', 'nl', 'pt', 'sv', 'id'];

const MONTH_NUMBERS = new Map(
  MONTH_LANGUAGES.flatMap((language) =>
    (['short', 'long'] as const).flatMap((month) => {
      const names = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, index): [string, string] => [
        fold(names.format(Date.UTC(2000, index))).replace('.', ''),
        String(index + 1),
      ]);
    }),
  ),
);

function calendarDay(year: string, month: string, date: string): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return day.safeParse(`${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`).data;
}

function readDay(cell: string, order: DateOrder): string | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = fold(cell).replace(TIME_OF_DAY, '');
  if (SERIAL_NUMBER.test(text))
    return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString().slice(0, 10);

  const [first = '', second = '', third, extra] = text.match(/\d+/g) ?? [];
  if (extra) return undefined;
  if (!third) {
    const [month = ''] = text.split(/[^a-z]+/).flatMap((word) => MONTH_NUMBERS.get(word) ?? []);
    return first.length === 4
      ? calendarDay(first, month, second)
      : calendarDay(second, month, first);
  }
  if (first.length === 4) return calendarDay(first, second, third);
  return order === 'dayFirst'
    ? calendarDay(third, second, first)
    : calendarDay(third, first, second);
}

export function dayIn(row: TableRow, order: DateOrder): string {
  const value = cellAt(row, COLUMN.date);
  const found = readDay(value, order);
  if (!found) throw new RowRefusal('import_bad_date', row.number, { value });
  return found;
}

/** One date that fits a single order settles the whole file. With none, the user has to say. */
export function findDateOrder(rows: readonly TableRow[]): {
  order?: DateOrder;
  question?: DateQuestion;
} {
  let question: DateQuestion | undefined;
  for (const text of new Set(rows.map((row) => cellAt(row, COLUMN.date)))) {
    const dayFirst = readDay(text, 'dayFirst');
    const monthFirst = readDay(text, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    if (!dayFirst || !monthFirst) return { order: dayFirst ? 'dayFirst' : 'monthFirst' };
    question ??= { text, dayFirst, monthFirst };
  }
  return { question };
}
