import type { ErrorTable } from './table';

export const IMPORT_ERRORS = {} as const satisfies ErrorTable;
