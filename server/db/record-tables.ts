import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Kind } from '@/shared/records/kinds';

import { answers, askedMembers, documentRequests, documents } from './schema/documents';
import {
  expensePayers,
  expenses,
  expenseShares,
  repayments,
  schedulePayers,
  schedules,
  scheduleShares,
} from './schema/money';
import { places } from './schema/places';
import { events, notes, polls, shoppingItems, stops, tasks, votes } from './schema/plans';

type TableWith<Name extends string> = PgTable & Record<Name, AnyPgColumn>;

export interface ListTable {
  table: TableWith<'groupId' | 'parentId' | 'position'>;
  /** Set when the list holds bare values of this column, and not objects. */
  valuesOf?: AnyPgColumn;
}

/** Where a kind is stored. Column keys are the record's field names. */
export interface RecordTables {
  table: TableWith<'groupId' | 'id' | 'revision' | 'deleted'>;
  lists?: Record<string, ListTable>;
}

export const RECORD_TABLES: Record<Kind, RecordTables> = {
  expenses: {
    table: expenses,
    lists: { payers: { table: expensePayers }, shares: { table: expenseShares } },
  },
  repayments: { table: repayments },
  schedules: {
    table: schedules,
    lists: { payers: { table: schedulePayers }, shares: { table: scheduleShares } },
  },
  shopping: { table: shoppingItems },
  events: { table: events },
  tasks: { table: tasks },
  notes: { table: notes },
  polls: { table: polls },
  votes: { table: votes },
  documents: { table: documents },
  'document-requests': {
    table: documentRequests,
    lists: { askedIds: { table: askedMembers, valuesOf: askedMembers.memberId } },
  },
  answers: { table: answers },
  places: { table: places },
  stops: { table: stops },
};
