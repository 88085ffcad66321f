import type { ErrorTable } from './table';

export const PLAN_ERRORS = {
  wrong_vote_id: [400, 'A member has one vote in a poll. Its id is in details.id.'],
  unknown_option: [400, 'The vote names an option that is not in this poll.'],
  one_choice_only: [400, 'This poll takes one choice.'],
  option_changed: [
    400,
    'An option needs a new id when it is reworded, or when its poll becomes single choice.',
  ],
  not_your_vote: [403, 'Only the voter can change a vote.'],
  poll_closed: [409, 'The poll is closed.'],
} as const satisfies ErrorTable;
