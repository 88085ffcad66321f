import { safeFileName } from '../files';
import type { Group } from '../groups';
import type { Member } from '../members';
import { countBalances } from '../money/balances';
import { type Kind, KINDS, type RecordOf } from '../records/kinds';
import { ledgerCsv } from './ledger-csv';

/** A group as the server's database or a phone's copy holds it. */
export interface ExportSource {
  group: Group;
  /** Every seat in join order. */
  members: readonly Member[];
  day: string;
  /** The live records of a kind. */
  read<K extends Kind>(kind: K): Promise<readonly RecordOf<K>[]>;
}

export interface ExportFile {
  name: string;
  mime: string;
  text: string;
}

async function asCsv({ group, members, day, read }: ExportSource): Promise<string> {
  const [expenses, repayments] = await Promise.all([read('expenses'), read('repayments')]);
  return ledgerCsv({ currency: group.currency, members, expenses, repayments, day });
}

async function asJson({ group, members, day, read }: ExportSource): Promise<string> {
  const lists = await Promise.all(
    KINDS.map(async (kind) => [
      kind,
      [...(await read(kind))].sort((a, b) => a.createdRevision - b.createdRevision),
    ]),
  );
  const records = Object.fromEntries(lists) as { [K in Kind]: RecordOf<K>[] };
  const { name, type, currency, tools, createdAt, defaultSplit } = group;
  const archive = {
    format: 'tallyfolk-group',
    version: 1,
    exportedOn: day,
    group: { id: group.id, name, type, currency, tools, createdAt, defaultSplit },
    members: members.map(({ id, displayName, role, status, joinedAt, excludeFromRequests }) => ({
      id,
      displayName,
      role,
      status,
      joinedAt,
      excludeFromRequests,
    })),
    balances: countBalances(members, records.expenses, records.repayments),
    records,
  };
  return JSON.stringify(archive);
}

const FORMATS = {
  csv: { mime: 'text/csv', write: asCsv },
  json: { mime: 'application/json', write: asJson },
};
export type ExportFormat = keyof typeof FORMATS;

export async function exportFile(format: ExportFormat, source: ExportSource): Promise<ExportFile> {
  const { mime, write } = FORMATS[format];
  const name = safeFileName(`${source.group.name} ${source.day}.${format}`);
  return { name, mime, text: await write(source) };
}
