import Papa from 'papaparse';

import { Refusal } from '@/shared/errors';
import { LIMITS } from '@/shared/limits';
import { FILE_CURRENCY } from '@/shared/transfer/import';

import { RowRefusal } from './row-refusal';

/** Columns go by position, since Splitwise translates their names. */
export const COLUMN = { date: 0, title: 1, category: 2, cost: 3, currency: 4, firstPerson: 5 };

export interface TableRow {
  number: number;
  cells: string[];
}

export interface Table {
  header: string[];
  /** The rows below the header that hold anything. */
  rows: TableRow[];
  endsMidLine: boolean;
}

const DELIMITERS = [', ', ',', ';', '\t'];
const OPENING_LENGTH = 64 * 1024;
// Expenses and repayments both at their limit, with room for notes, the header and totals.
const MOST_ROWS = 2 * LIMITS.recordsPerKind + 500;
const MOST_LINES = 3 * MOST_ROWS;

export function cellAt({ cells }: TableRow, column: number): string {
  return cells[column] ?? '';
}

export function currencyIn(row: TableRow): string | undefined {
  const code = cellAt(row, COLUMN.currency).toUpperCase();
  return FILE_CURRENCY.test(code) ? code : undefined;
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('import_not_utf8');
  }
}

/** The rows as far as the first fault. */
function splitRows(text: string, delimiter: string): { rows: TableRow[]; fault?: Refusal } {
  const rows: TableRow[] = [];
  let fault: Refusal | undefined;
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors: [error] }, parser) {
      const cells = data.map((cell) => cell.trim());
      number++;
      if (cells.some(Boolean)) rows.push({ number, cells });
      if (error) {
        const isCut = error.code === 'MissingQuotes' && !cells.at(-1)?.includes('\n');
        fault = new RowRefusal(isCut ? 'import_cut_short' : 'import_bad_quote', number);
      }
      if (rows.length > MOST_ROWS || number > MOST_LINES)
        fault = new Refusal('import_too_many_rows', { limit: LIMITS.recordsPerKind });
      if (fault) parser.abort();
    },
  });
  return { rows, fault };
}

function looksLikeHeader(row: TableRow | undefined): boolean {
  if (!row?.cells.slice(COLUMN.firstPerson).some(Boolean)) return false;
  return row.cells.slice(0, COLUMN.firstPerson).every((cell) => cell !== '' && !/\d/.test(cell));
}

/** Notes may stand above the header, and one of them may look like it. */
function headerIndex(rows: TableRow[]): number {
  return rows.findIndex((row, index) => looksLikeHeader(row) && !looksLikeHeader(rows[index + 1]));
}

/** Counting separators goes wrong with a title line or decimal commas, so each is tried for a ledger. */
function findDelimiter(text: string): string {
  const delimiter = DELIMITERS.find((candidate) => {
    const { rows } = splitRows(text.slice(0, OPENING_LENGTH), candidate);
    const header = headerIndex(rows);
    return header >= 0 && rows.slice(header + 1).some(currencyIn);
  });
  if (!delimiter) throw new Refusal('import_not_ledger');
  return delimiter;
}

export function readTable(bytes: Uint8Array): Table {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const { rows: allRows, fault } = splitRows(text, findDelimiter(text));
  if (fault) throw fault;

  const [headerRow, ...rows] = allRows.slice(headerIndex(allRows));
  const header = headerRow?.cells.slice(0, headerRow.cells.findLastIndex(Boolean) + 1) ?? [];
  for (const row of rows) {
    const isShort = row.cells.length < header.length;
    if (isShort && row === rows.at(-1)) throw new RowRefusal('import_cut_short', row.number);
    if (isShort || row.cells.some((cell, column) => cell && !header[column]))
      throw new RowRefusal('import_cell_count', row.number);
  }
  return { header, rows, endsMidLine: !text.endsWith('\n') };
}
