import type { z } from 'zod';

import type { Envelope, KindRules, Link, Stored } from '../rules';
import { answers } from './answers';
import { documentRequests } from './document-requests';
import { documents } from './documents';
import { events } from './events';
import { expenses } from './expenses';
import type { Kind } from './names';
import { notes } from './notes';
import { places } from './places';
import { polls } from './polls';
import { repayments } from './repayments';
import { schedules } from './schedules';
import { shopping } from './shopping';
import { stops } from './stops';
import { tasks } from './tasks';
import { votes } from './votes';

export { type Kind, KINDS } from './names';

const RULES = {
  expenses,
  repayments,
  schedules,
  shopping,
  events,
  tasks,
  notes,
  polls,
  votes,
  documents,
  'document-requests': documentRequests,
  answers,
  places,
  stops,
} satisfies Record<Kind, unknown>;

type Records = {
  [K in Kind]: (typeof RULES)[K] extends KindRules<infer Schema, infer Derived>
    ? Stored<Schema, Derived>
    : never;
};

export type RecordOf<K extends Kind> = Records[K] & Envelope;

/** The fields that a client writes for a kind. */
export type InputOf<K extends Kind> = z.input<(typeof RULES)[K]['schema']>;

/** The same fields once checked, with defaults filled in. */
export type FieldsOf<K extends Kind> = z.output<(typeof RULES)[K]['schema']>;

/** A kind's rules with its field types erased, for the code that serves every kind alike. */
export function rulesOf(kind: Kind): KindRules {
  return RULES[kind] as unknown as KindRules;
}

export interface LinkTarget extends Link {
  field: string;
  id: string;
}

/** The records that these fields point at. */
export function linkTargets(kind: Kind, fields: object): LinkTarget[] {
  return Object.entries(rulesOf(kind).links ?? {}).flatMap(([field, link]) => {
    const id: unknown = Reflect.get(fields, field);
    return typeof id === 'string' ? [{ ...link, field, id }] : [];
  });
}
