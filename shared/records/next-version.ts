import { Refusal } from '../errors';
import { parseOrRefuse } from '../issues';
import type { Member } from '../members';
import { rulesOf } from './kinds';
import type { Envelope, KindRules } from './rules';
import { laterOf } from './stamps';
import type { Write } from './write';

/** A record of any kind, as the code that serves every kind sees it. */
export type AnyRecord = Envelope & Record<string, unknown>;

export interface Author {
  groupId: string;
  actorId: string;
  members: readonly Member[];
}

interface Merge {
  fields: Record<string, unknown>;
  fieldStamps?: Record<string, string>;
}

function mergeWhole(write: Write, previous: AnyRecord): Merge {
  if (write.updatedAt < previous.updatedAt) throw new Refusal('newer_version');
  return { fields: write.action === 'put' ? write.fields : { ...previous, ...write.fields } };
}

function mergeByField(write: Write, previous: AnyRecord, { schema }: KindRules): Merge {
  const sent = write.action === 'put' ? parseOrRefuse(schema, write.fields) : write.fields;
  const names = Object.keys(schema.shape).filter((name) => sent[name] !== undefined);
  const winners = names.filter(
    (name) => write.updatedAt >= (previous.fieldStamps?.[name] ?? previous.createdAt),
  );
  // Losing to an edit that made the same change, as when two people tick Milk, is no loss.
  if (winners.length === 0 && names.some((name) => sent[name] !== previous[name])) {
    throw new Refusal('newer_version');
  }
  const merge = { fields: { ...previous }, fieldStamps: { ...previous.fieldStamps } };
  for (const name of winners) {
    merge.fields[name] = sent[name];
    merge.fieldStamps[name] = write.updatedAt;
  }
  return merge;
}

function newEnvelope(write: Write, { groupId, actorId }: Author): Envelope {
  return {
    id: write.id,
    groupId,
    revision: 0,
    createdRevision: 0,
    createdAt: write.updatedAt,
    createdBy: actorId,
    updatedAt: write.updatedAt,
    updatedBy: actorId,
    deleted: false,
  };
}

function touched(previous: AnyRecord, write: Write, { actorId }: Author): AnyRecord {
  return {
    ...previous,
    updatedAt: laterOf(previous.updatedAt, write.updatedAt),
    updatedBy: actorId,
  };
}

function deleteOrRestore(write: Write, previous: AnyRecord, author: Author): AnyRecord {
  const deleted = write.action === 'delete';
  if (previous.deleted === deleted) return previous;
  if (write.updatedAt < previous.updatedAt) throw new Refusal('newer_version');
  return { ...touched(previous, write, author), deleted };
}

/**
 * The record as a write leaves it, before it is given a revision; `previous` itself if nothing
 * changes. The server stores this and the phone shows it as pending, so the two cannot disagree.
 */
export function nextVersion(
  write: Write,
  previous: AnyRecord | undefined,
  author: Author,
): AnyRecord {
  const rules = rulesOf(write.kind);
  let merge: Merge = { fields: write.fields };
  if (previous) {
    if (write.action === 'delete' || write.action === 'restore')
      return deleteOrRestore(write, previous, author);
    if (previous.deleted) throw new Refusal('record_deleted');
    merge = rules.mergesFields ? mergeByField(write, previous, rules) : mergeWhole(write, previous);
  } else if (write.action !== 'put') {
    throw new Refusal('not_found');
  }

  const fields = parseOrRefuse(rules.schema, merge.fields);
  return {
    ...(previous ? touched(previous, write, author) : newEnvelope(write, author)),
    ...fields,
    ...rules.derive?.(fields, {
      previous,
      actorId: author.actorId,
      members: author.members,
      at: write.updatedAt,
    }),
    ...(rules.mergesFields && { fieldStamps: merge.fieldStamps ?? {} }),
  };
}
