import type { ErrorTable } from './table';

export const DOCUMENT_ERRORS = {
  file_missing: [400, 'Send multipart form data, with one file in the part named "file".'],
  file_empty: [400, 'The file is empty.'],
  upload_unreadable: [400, 'The multipart body is cut short, malformed or has too many parts.'],
  file_too_large: [413, 'The file is too large. See details.limitMb.'],
  file_type_refused: [415, 'Files of this type are not accepted. See details.accepted.'],
} as const satisfies ErrorTable;
