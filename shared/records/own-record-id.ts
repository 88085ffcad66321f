import { NIL, v5 } from 'uuid';

/**
 * The id of a record that each member has at most one of, such as their vote in a poll. Every
 * device works out the same id, so two of them writing offline still make one record.
 */
export function ownRecordId(parentId: string, memberId: string): string {
  return v5(`${parentId}/${memberId}`, NIL);
}
