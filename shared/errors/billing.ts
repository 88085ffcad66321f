import type { ErrorTable } from './table';

export const BILLING_ERRORS = {} as const satisfies ErrorTable;
