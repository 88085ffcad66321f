import type { ErrorTable } from './table';

export const DOCUMENT_ERRORS = {
  file_missing: [400, 'Send multipart form data, with one file in the part named "file".'],
  file_empty: [400, 'The file is empty.'],
  upload_unreadable: [400, 'The multipart body is cut short, malformed or has too many parts.'],
  upload_needed: [400, 'A document is made by uploading its file, with a POST to documents.'],
  not_asked: [400, 'Only those who are asked can answer a document request.'],
  not_your_answer: [403, "An answer is the member's own. The id of yours is details.id."],
  file_fixed: [409, 'A document with this id exists, and its file cannot be replaced.'],
  file_too_large: [413, 'The file is too large. See details.limitMb.'],
  file_type_refused: [415, 'Files of this type are not accepted. See details.accepted.'],
} as const satisfies ErrorTable;
