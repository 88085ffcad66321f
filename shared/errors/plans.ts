import type { ErrorTable } from './table';

export const PLAN_ERRORS = {} as const satisfies ErrorTable;
