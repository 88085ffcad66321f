import { Refusal } from '@/shared/errors';
import { LIMITS } from '@/shared/limits';
import type { DateOrder, DateQuestion } from '@/shared/transfer/import';

import { nearestCategory, type RowCategory } from './categories';
import { dayIn, findDateOrder } from './dates';
import { decimalMarkIn, readFigure, total, writeFigure } from './figures';
import { cellAt, COLUMN, currencyIn, readTable, type Table, type TableRow } from './read-table';
import { RowRefusal } from './row-refusal';
import { cleanText, shortened } from './text';

interface Figures {
  currency: string;
  /** What each person paid minus what they owe. They sum to zero. */
  figures: bigint[];
}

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
  names: string[];
  entries: Entry[];
  /** Each person's sum, by currency. */
  sums: Map<string, bigint[]>;
  hasTotals: boolean;
  dateQuestion: DateQuestion | null;
  ignoredColumns: string[];
}

interface Layout extends Table {
  personColumns: number[];
  decimalMark: string | undefined;
}

/** The guest who takes up what former members, who have no column, paid and owed. */
const ADDED_GUEST = 'Someone else';
const UNTITLED = 'Expense';

function requireRoomFor(peopleCount: number): void {
  if (peopleCount > LIMITS.peoplePerGroup)
    throw new Refusal('import_too_many_people', { limit: LIMITS.peoplePerGroup });
}

/** A column that someone added in a spreadsheet: it has text, and not one amount. */
function isRemarks(rows: TableRow[], column: number): boolean {
  const filled = rows.filter((row) => cellAt(row, column) !== '');
  const holdsAmount = (row: TableRow): boolean =>
    readFigure(cellAt(row, column), currencyIn(row) ?? '') !== null;
  return filled.length > 0 && !filled.some(holdsAmount);
}

function findLayout(table: Table): Layout {
  const { header, rows } = table;
  requireRoomFor(header.length - COLUMN.firstPerson);
  const personColumns = [...header.keys()]
    .slice(COLUMN.firstPerson)
    .filter((column) => header[column] && !isRemarks(rows, column));
  const markIn = (row: TableRow): string | undefined =>
    [COLUMN.cost, ...personColumns].map((at) => decimalMarkIn(cellAt(row, at))).find(Boolean);
  const tellingRow = rows.find(markIn);
  return { ...table, personColumns, decimalMark: tellingRow && markIn(tellingRow) };
}

function figureAt(layout: Layout, row: TableRow, column: number, currency: string): bigint {
  const value = cellAt(row, column);
  const figure = readFigure(value, currency, layout.decimalMark);
  if (figure !== null) return figure;
  if (value === '-' && isLastCell(layout, row, column))
    throw new RowRefusal('import_cut_short', row.number);
  throw new RowRefusal(value ? 'import_bad_amount' : 'import_empty_cell', row.number, {
    column: layout.header[column] ?? '',
    value,
  });
}

function isLastCell({ rows, endsMidLine }: Table, row: TableRow, column: number): boolean {
  return endsMidLine && row === rows.at(-1) && column === row.cells.length - 1;
}

/** Whether `cell` is the beginning of `whole`, as `-8.3` is of `-8.34`. */
function isCutFrom(cell: string, whole: string): boolean {
  return whole.replace('.', '').startsWith(cell.replace(/[^\d-]/g, ''));
}

/** The row's figures, followed by one for the added guest that brings them to zero. */
function readFigures(layout: Layout, row: TableRow): Figures {
  const currency = currencyIn(row);
  if (!currency) {
    const value = cellAt(row, COLUMN.currency);
    throw new RowRefusal('import_bad_currency', row.number, { value });
  }
  const figures = layout.personColumns.map((column) =>
    cellAt(row, column) ? figureAt(layout, row, column, currency) : 0n,
  );
  const missing = -total(figures);
  if (missing !== 0n) {
    // A cut or emptied cell must not pass for someone who has no column.
    for (const [person, column] of layout.personColumns.entries()) {
      const cell = cellAt(row, column);
      const balancing = (): string => writeFigure((figures[person] ?? 0n) + missing, currency);
      if (isLastCell(layout, row, column) && isCutFrom(cell, balancing()))
        throw new RowRefusal('import_cut_short', row.number);
      if (cell === '')
        throw new RowRefusal('import_empty_cell', row.number, {
          column: layout.header[column] ?? '',
        });
    }
  }
  return { currency, figures: [...figures, missing] };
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
  return cellAt(row, COLUMN.category) === '' && cellAt(row, COLUMN.cost) === '';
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
  const layout = findLayout(readTable(bytes));
  const { header, rows, personColumns } = layout;
  if (personColumns.length === 0) throw new Refusal('import_not_ledger');

  const { order = chosenOrder, question = null } = findDateOrder(rows);
  const entries = rows
    .filter((row) => !isTotalRow(row))
    .map((row) => readEntry(layout, row, order));

  const names = personColumns.map((column) =>
    shortened(cleanText(header[column] ?? '') || ADDED_GUEST, LIMITS.personNameLength),
  );
  if (entries.some(({ isUnbalanced }) => isUnbalanced)) requireRoomFor(names.push(ADDED_GUEST));
  else for (const { figures } of entries) figures.pop();

  const sums = sumByCurrency(entries);
  const totalRows = rows.filter(isTotalRow);
  for (const row of totalRows) checkTotalRow(layout, row, sums);
  return {
    names,
    entries,
    sums,
    hasTotals: totalRows.length > 0,
    dateQuestion: question,
    ignoredColumns: header
      .filter((name, at) => name && at >= COLUMN.firstPerson && !personColumns.includes(at))
      .map((name) => shortened(name, LIMITS.personNameLength)),
  };
}
