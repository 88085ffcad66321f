import { z } from 'zod';

import { id, instant } from '../fields';
import type { Kind, RecordOf } from './kinds';

export type WriteAction = 'put' | 'patch' | 'delete' | 'restore';

export const writeStampSchema = z.object({ writeId: id, updatedAt: instant });

/** One change to one record. The server applies each `writeId` once, however often it is sent. */
export interface Write extends z.output<typeof writeStampSchema> {
  kind: Kind;
  id: string;
  action: WriteAction;
  fields: Record<string, unknown>;
}

/** What changed in a kind since a revision. */
export interface RecordPage<K extends Kind = Kind> {
  items: RecordOf<K>[];
  /** The next `since`. */
  revision: number;
  more: boolean;
  epoch: string;
}
