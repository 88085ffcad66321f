import { Refusal } from '@/shared/errors';

import { decimalMarkIn, readFigure, total, writeFigure } from './figures';
import { cellAt, COLUMN, currencyIn, type Table, type TableRow } from './read-table';
import { RowRefusal } from './row-refusal';

/** A table, with where its amounts stand and how they are written. */
export interface Layout extends Table {
  personColumns: number[];
  remarkColumns: number[];
  decimalMark: string | undefined;
}

export interface Figures {
  currency: string;
  /** What each person paid minus what they owe. They sum to zero. */
  figures: bigint[];
}

/** A column that someone added in a spreadsheet: it has text, and not one amount. */
function isRemarks(rows: TableRow[], column: number): boolean {
  const filled = rows.filter((row) => cellAt(row, column) !== '');
  const holdsAmount = (row: TableRow): boolean =>
    readFigure(cellAt(row, column), currencyIn(row) ?? '') !== null;
  return filled.length > 0 && !filled.some(holdsAmount);
}

export function findLayout(table: Table): Layout {
  const named = table.header.flatMap((name, column) => (name ? column : []));
  const further = named.slice(COLUMN.firstPerson);
  const remarkColumns = further.filter((column) => isRemarks(table.rows, column));
  const readColumns = named.filter((column) => !remarkColumns.includes(column));
  const personColumns = readColumns.slice(COLUMN.firstPerson);
  if (personColumns.length === 0) throw new Refusal('import_not_ledger');

  const rows = table.rows.filter((row) => readColumns.some((column) => cellAt(row, column)));
  const markIn = (row: TableRow): string | undefined =>
    [COLUMN.cost, ...personColumns].map((at) => decimalMarkIn(cellAt(row, at))).find(Boolean);
  const tellingRow = rows.find(markIn);
  const decimalMark = tellingRow && markIn(tellingRow);
  return { ...table, rows, personColumns, remarkColumns, decimalMark };
}

function endsFile({ rows, endsMidLine }: Table, row: TableRow, column: number): boolean {
  return endsMidLine && row === rows.at(-1) && column === row.cells.length - 1;
}

function noAmountAt(table: Table, row: TableRow, column: number): Refusal {
  const value = cellAt(row, column);
  if (value === '-' && endsFile(table, row, column))
    return new RowRefusal('import_cut_short', row.number);
  return new RowRefusal(value ? 'import_bad_amount' : 'import_empty_cell', row.number, {
    column: table.header[column] ?? '',
    value,
  });
}

export function figureAt(layout: Layout, row: TableRow, column: number, currency: string): bigint {
  const figure = readFigure(cellAt(row, column), currency, layout.decimalMark);
  if (figure === null) throw noAmountAt(layout, row, column);
  return figure;
}

/** Whether `cell` is the beginning of `whole`, as `-8.3` is of `-8.34`. */
function isCutFrom(cell: string, whole: string): boolean {
  return whole.replace('.', '').startsWith(cell.replace(/[^\d-]/g, ''));
}

/** The row's figures, followed by the one that brings them to zero. */
export function readFigures(layout: Layout, row: TableRow): Figures {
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
    // A cut, emptied or unreadable amount must not pass for someone who has no column.
    for (const [person, column] of layout.personColumns.entries()) {
      const cell = cellAt(row, column);
      const balancing = (figures[person] ?? 0n) + missing;
      if (endsFile(layout, row, column) && isCutFrom(cell, writeFigure(balancing, currency)))
        throw new RowRefusal('import_cut_short', row.number);
      if (cell === '') throw noAmountAt(layout, row, column);
    }
    const unread = layout.remarkColumns.find((column) => /\d/.test(cellAt(row, column)));
    if (unread) throw noAmountAt(layout, row, unread);
  }
  return { currency, figures: [...figures, missing] };
}
