import type { ErrorTable } from './table';

export const GROUP_ERRORS = {
  currency_locked: [400, 'The currency is fixed once the group has an expense or a repayment.'],
  group_full: [400, 'The group holds as many people as it can.'],
  hand_over_first: [400, 'The owner hands the group over before leaving.'],
  invite_unknown: [400, 'No group has this invite code.'],
  invite_expired: [400, 'This invite code has expired.'],
} as const satisfies ErrorTable;
