import type { ErrorTable } from './table';

export const GROUP_ERRORS = {
  currency_locked: [400, 'The currency is fixed once the group has an expense or a repayment.'],
  group_full: [400, 'The group holds as many people as it can.'],
  already_seated: [400, 'Only someone who has never been in the group can take over a guest.'],
  guest_taken: [400, 'This guest is no longer there to take over.'],
  not_a_guest: [400, 'This member is not a guest.'],
  owner_needs_account: [400, 'A group can only pass to a current member who has an account.'],
  hand_over_first: [400, 'The owner hands the group over before leaving.'],
  invite_unknown: [400, 'No group has this invite code.'],
  invite_expired: [400, 'This invite code has expired.'],
} as const satisfies ErrorTable;
