import { createHash } from 'node:crypto';

import { Refusal } from '@/shared/errors';
import { LIMITS } from '@/shared/limits';
import { sum } from '@/shared/money/split';
import {
  IMPORT_NOTES,
  type ImportNote,
  type ImportNoteCode,
  type ImportOptions,
  type ImportSummary,
} from '@/shared/transfer/import';

import { type ConvertedEntry, convertEntries } from './convert-entries';
import { netPaid } from './entry-fields';
import { writeFigure } from './figures';
import { readLedger } from './read-ledger';

export interface ImportPlan {
  summary: ImportSummary;
  currency: string;
  /** The rows to store, in the file's order. */
  entries: ConvertedEntry[];
  /** What the options leave open. A preview asks it, and an import is refused with it. */
  openQuestion: Refusal | null;
  /** The same only for the same file and options. 128 bits, in hex. */
  fingerprint: string;
}

const ROWS_NAMED_IN_NOTE = 5;

function movesBalances({ effects }: ConvertedEntry): boolean {
  return effects.some(Boolean);
}

const NOTE_APPLIES: Record<ImportNoteCode, (entry: ConvertedEntry) => boolean> = {
  noBalance: (entry) => !movesBalances(entry),
  unbalanced: ({ isUnbalanced }) => isUnbalanced,
  severalPayers: (entry) => netPaid(entry).filter((net) => net > 0).length > 1,
  rounded: ({ isRounded }) => isRounded,
  otherCategory: (entry) => entry.category === undefined && movesBalances(entry),
  titleShortened: ({ title, isRepayment }) => title.length > LIMITS.titleLength && !isRepayment,
};

function notesOn(entries: readonly ConvertedEntry[]): ImportNote[] {
  return IMPORT_NOTES.map((code) => {
    const rows = entries.filter(NOTE_APPLIES[code]).map(({ row }) => row);
    return { code, count: rows.length, firstRows: rows.slice(0, ROWS_NAMED_IN_NOTE) };
  }).filter(({ count }) => count > 0);
}

function countRecords(
  entries: readonly { isRepayment: boolean }[],
): Pick<ImportSummary, 'expenses' | 'repayments'> {
  const repayments = entries.filter(({ isRepayment }) => isRepayment).length;
  const expenses = entries.length - repayments;
  if (entries.length === 0) throw new Refusal('import_nothing');
  if (Math.max(expenses, repayments) > LIMITS.recordsPerKind)
    throw new Refusal('import_too_many_rows', { limit: LIMITS.recordsPerKind });
  return { expenses, repayments };
}

/** Works out all that importing a file would do, without touching the group. */
export function planImport(
  bytes: Uint8Array,
  currency: string,
  options: ImportOptions,
): ImportPlan {
  const { rates, dateOrder } = options;
  const { people: named, entries, sums, ...findings } = readLedger(bytes, dateOrder);
  const countsInFile = countRecords(entries.filter(({ figures }) => figures.some(Boolean)));
  const otherCurrencies = [...sums.keys()].filter((code) => code !== currency);
  const unrated = otherCurrencies.find((code) => !rates[code]);
  const converted = unrated ? [] : convertEntries(entries, currency, rates);
  const kept = converted.filter(movesBalances);

  function openQuestion(): Refusal | null {
    if (unrated) return new Refusal('import_rate_missing', { currency: unrated });
    const question = dateOrder ? null : findings.dateQuestion;
    return question && new Refusal('import_date_order', { value: question.text });
  }

  const people = named.map((heading, person) => ({
    ...heading,
    totals: Object.fromEntries(
      [...sums].map(([code, figures]) => [code, writeFigure(figures[person] ?? 0n, code)]),
    ),
    balanceMinor: unrated ? null : sum(kept.map(({ effects }) => effects[person] ?? 0)),
  }));
  return {
    summary: {
      ...(unrated ? countsInFile : countRecords(kept)),
      ...findings,
      people,
      otherCurrencies,
      notes: notesOn(converted),
    },
    currency,
    entries: kept,
    openQuestion: openQuestion(),
    fingerprint: createHash('sha256')
      .update(bytes)
      .update(JSON.stringify(options))
      .digest('hex')
      .slice(0, 32),
  };
}
