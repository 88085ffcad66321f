import { Refusal } from '@/shared/errors';
import { LIMITS } from '@/shared/limits';
import {
  type DateOrder,
  type DateQuestion,
  type ImportedPerson,
  MOST_PEOPLE_IN_FILE,
} from '@/shared/transfer/import';
import { readHeading } from '@/shared/transfer/leaver-heading';

import { nearestCategory, type RowCategory } from './categories';
import { dayIn, findDateOrder } from './dates';
import { total, writeFigure } from './figures';
import { figureAt, type Figures, findLayout, type Layout, readFigures } from './layout';
import { cellAt, COLUMN, currencyIn, readTable, type TableRow } from './read-table';
import { RowRefusal } from './row-refusal';
import { cleanText, shortened } from './text';

export interface Entry extends Figures {
  row: number;
  date: string;
  title: string;
  category: RowCategory | undefined;
  /** Below zero for a refund. */
  cost: bigint;
  isRepayment: boolean;
  /** Whether part of it falls on someone who has no column. */
  isUnbalanced: boolean;
}

export interface FileLedger {
  people: Pick<ImportedPerson, 'name' | 'hasLeft'>[];
  entries: Entry[];
  /** Each person's sum, by currency. */
  sums: Map<string, bigint[]>;
  hasTotals: boolean;
  dateQuestion: DateQuestion | null;
  ignoredColumns: string[];
}

/** The guest who takes up what former members, who have no column, paid and owed. */
const ADDED_GUEST = 'Someone else';
const UNTITLED = 'Expense';

function requireRoomFor(peopleCount: number, limit: number = LIMITS.peoplePerGroup): void {
  if (peopleCount > limit) throw new Refusal('import_too_many_people', { limit });
}

function personIn(heading = ''): FileLedger['people'][number] {
  const { name, hasLeft } = readHeading(cleanText(heading));
  return { name: shortened(name || ADDED_GUEST, LIMITS.personNameLength), hasLeft };
}

function readEntry(layout: Layout, row: TableRow, dateOrder: DateOrder): Entry {
  const date = dayIn(row, dateOrder);
  const { currency, figures } = readFigures(layout, row);
  const cost = figureAt(layout, row, COLUMN.cost, currency);
  const label = shortened(cleanText(cellAt(row, COLUMN.category)), LIMITS.titleLength);
  const category = nearestCategory(label);
  if (total(figures.filter((figure) => figure > 0n)) > (cost < 0n ? -cost : cost))
    throw new RowRefusal('import_cost_too_small', row.number);
  return {
    row: row.number,
    date,
    title: cleanText(cellAt(row, COLUMN.title)) || label || UNTITLED,
    category,
    cost,
    currency,
    figures,
    isRepayment: category === 'payment' && figures.filter(Boolean).length === 2,
    isUnbalanced: figures.at(-1) !== 0n,
  };
}

/** Its label is translated, so it is known by what it lacks. */
function isTotalRow(row: TableRow): boolean {
  return (
    !cellAt(row, COLUMN.category) && !cellAt(row, COLUMN.cost) && currencyIn(row) !== undefined
  );
}

function sumByCurrency(entries: readonly Entry[]): FileLedger['sums'] {
  const sums: FileLedger['sums'] = new Map();
  for (const { currency, figures } of entries) {
    const sum = sums.get(currency);
    sums.set(
      currency,
      figures.map((figure, person) => figure + (sum?.[person] ?? 0n)),
    );
  }
  return sums;
}

function checkTotalRow(layout: Layout, row: TableRow, sums: FileLedger['sums']): void {
  const { currency, figures } = readFigures(layout, row);
  for (const [person, column] of layout.personColumns.entries()) {
    const stated = figures[person] ?? 0n;
    const counted = sums.get(currency)?.[person] ?? 0n;
    if (stated === counted) continue;
    throw new RowRefusal('import_totals_differ', row.number, {
      column: layout.header[column] ?? '',
      currency,
      stated: writeFigure(stated, currency),
      counted: writeFigure(counted, currency),
    });
  }
}

/** Reads a Splitwise CSV and checks it against its own totals, or throws a `Refusal`. */
export function readLedger(bytes: Uint8Array, chosenOrder: DateOrder = 'dayFirst'): FileLedger {
  const table = readTable(bytes);
  requireRoomFor(table.header.length - COLUMN.firstPerson, MOST_PEOPLE_IN_FILE);
  const layout = findLayout(table);
  const { header, rows } = layout;
  const people = layout.personColumns.map((column) => personIn(header[column]));
  const presentCount = people.filter(({ hasLeft }) => !hasLeft).length;
  requireRoomFor(presentCount);

  const { order = chosenOrder, question = null } = findDateOrder(rows);
  const entries = rows
    .filter((row) => !isTotalRow(row))
    .map((row) => readEntry(layout, row, order));

  if (entries.some(({ isUnbalanced }) => isUnbalanced)) {
    requireRoomFor(presentCount + 1);
    requireRoomFor(people.push(personIn(ADDED_GUEST)), MOST_PEOPLE_IN_FILE);
  } else for (const { figures } of entries) figures.pop();

  const sums = sumByCurrency(entries);
  const totalRows = rows.filter(isTotalRow);
  for (const row of totalRows) checkTotalRow(layout, row, sums);
  return {
    people,
    entries,
    sums,
    hasTotals: totalRows.length > 0,
    dateQuestion: question,
    ignoredColumns: layout.remarkColumns.map((column) => personIn(header[column]).name),
  };
}
