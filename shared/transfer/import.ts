import { z } from 'zod';

import { allDistinct, id } from '../fields';
import { LIMITS } from '../limits';
import { RATE_PATTERN } from '../money/convert';
import { currencyCode } from '../money/fields';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Any code, since an old ledger may hold a currency that is no longer issued. */
export const FILE_CURRENCY = /^[A-Z]{3}$/;

/** With those who have left. */
export const MOST_PEOPLE_IN_FILE = 4 * LIMITS.peoplePerGroup;

export const importOptionsSchema = z.object({
  /** The member behind each of the file's people, in its order. Anyone else becomes a guest. */
  people: z
    .array(id.nullable())
    .max(MOST_PEOPLE_IN_FILE)
    .refine((ids) => allDistinct(ids.filter(Boolean)), 'namedTwice')
    .default([]),
  /** Units of the group's currency for one unit of each other. */
  rates: z.record(z.string().regex(FILE_CURRENCY), z.string().regex(RATE_PATTERN)).default({}),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** The group's currency when the rates were typed. */
  currency: currencyCode.optional(),
  /** Lets a retry after a lost reply succeed, instead of being refused as a second import. */
  writeId: id.optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

/** A date from a file in which every date can be read both ways, and the day that each way gives. */
export type DateQuestion = { text: string } & Record<DateOrder, string>;

export const IMPORT_NOTES = [
  'noBalance',
  'unbalanced',
  'severalPayers',
  'rounded',
  'otherCategory',
  'titleShortened',
] as const;
export type ImportNoteCode = (typeof IMPORT_NOTES)[number];

/** One way in which rows could not be carried over as they are. */
export interface ImportNote {
  code: ImportNoteCode;
  count: number;
  firstRows: number[];
}

export interface ImportedPerson {
  name: string;
  hasLeft: boolean;
  /** The file's balance in each of its currencies, as decimal text. */
  totals: Record<string, string>;
  /** In the group's currency. Null until every rate is given. */
  balanceMinor: number | null;
}

export interface ImportSummary {
  expenses: number;
  repayments: number;
  people: ImportedPerson[];
  otherCurrencies: string[];
  dateQuestion: DateQuestion | null;
  /** Whether the file has total rows, which its rows were then checked against. */
  hasTotals: boolean;
  ignoredColumns: string[];
  notes: ImportNote[];
}
