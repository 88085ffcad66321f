import type { ErrorTable } from './table';

export const DOCUMENT_ERRORS = {} as const satisfies ErrorTable;
