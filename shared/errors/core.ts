import type { ErrorTable } from './table';

export const CORE_ERRORS = {
  invalid: [400, 'The request is not valid. See details.issues.'],
  unknown_member: [400, 'The request names someone who is not in this group.'],
  removed_member: [400, 'The request names someone who has left this group.'],
  unknown_link: [400, 'The request points at a record that is not in this group.'],
  too_many_records: [400, 'The group holds as many records of this kind as it can.'],
  write_id_reused: [400, 'This writeId was already used for another record.'],
  currency_changed: [400, "The write names a currency other than the group's."],
  signed_out: [401, 'Sign in first.'],
  group_limit: [402, 'The free tier allows no more groups.'],
  storage_limit: [402, 'The free tier has no room for this file.'],
  owner_only: [403, "Only the group's owner can do this."],
  not_found: [404, 'There is nothing here.'],
  newer_version: [409, 'A newer version of this record exists.'],
  record_deleted: [409, 'The record was deleted.'],
  link_deleted: [409, 'The record that this belongs to was deleted.'],
  body_too_large: [413, 'The request body is too large.'],
  too_fast: [429, 'Too many requests. Try again shortly.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot reach its database.'],
} as const satisfies ErrorTable;
