import type { ErrorTable } from './table';

export const ACCOUNT_ERRORS = {} as const satisfies ErrorTable;
