import type { z } from 'zod';

import type { Member } from '../members';
import type { Balance } from '../money/balances';
import type { Kind } from './kinds/names';

/** What every record has, whatever its kind. `createdBy` and `updatedBy` are member ids. */
export interface Envelope {
  id: string;
  groupId: string;
  revision: number;
  createdRevision: number;
  createdAt: string;
  createdBy: string;
  updatedAt: string;
  updatedBy: string;
  deleted: boolean;
  /** When each field was last edited, on kinds that merge field by field. */
  fieldStamps?: Record<string, string>;
}

export type Stored<Schema extends z.ZodObject, Derived = object> = Envelope &
  Omit<z.output<Schema>, keyof Derived> &
  Derived;

export interface Link {
  kind: Kind;
  /** What happens to the pointing record when its target is deleted. */
  onDelete: 'unlink' | 'delete' | 'keep';
}

export interface DeriveContext<Previous> {
  previous: Previous | undefined;
  actorId: string;
  /** The write's stamp. */
  at: string;
  /** The whole group, in join order. */
  members: readonly Member[];
}

export interface CheckContext<Previous> {
  previous: Previous | undefined;
  actorId: string;
  /** The server's time. */
  now: string;
  currency: string;
  members: readonly Member[];
  /** The records that this one points at, by field name. */
  linked: Record<string, Envelope | undefined>;
}

/** All that the record path needs to know about one kind. */
export interface KindRules<Schema extends z.ZodObject = z.ZodObject, Derived = object> {
  /** The first half of its hub events' names. */
  event: string;
  /** The fields that clients write. A stored record must pass it too. */
  schema: Schema;
  /** Judge "last write wins" for each field, instead of for the whole record. */
  mergesFields?: boolean;
  /** The fields that hold another record's id. */
  links?: Record<string, Link>;
  /** Every member id among the written fields. */
  memberIds?(record: Stored<Schema, Derived>): (string | null)[];
  /** Fields that follow from the written ones. Runs on the phone too, for pending writes. */
  derive?(fields: z.output<Schema>, context: DeriveContext<Stored<Schema, Derived>>): Derived;
  /** Throws a `Refusal` if the server must not store this version. Also sees deletes. */
  check?(record: Stored<Schema, Derived>, context: CheckContext<Stored<Schema, Derived>>): void;
  /** Whether this version may newly name someone who has left. */
  admitsRemoved?(record: Stored<Schema, Derived>, theirBalance: Balance): boolean;
}
