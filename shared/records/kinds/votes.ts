import { z } from 'zod';

import { Refusal } from '../../errors';
import { allDistinct, id } from '../../fields';
import { ownRecordId } from '../own-record-id';
import type { KindRules, Stored } from '../rules';
import { isClosed, MOST_OPTIONS, type Poll } from './polls';

/** One member's choice in one poll. The voter is `createdBy`, and an empty list withdraws it. */
export const voteSchema = z.object({
  pollId: id,
  optionIds: z.array(id).max(MOST_OPTIONS).refine(allDistinct, 'optionTwice'),
});

export type Vote = Stored<typeof voteSchema>;

function checkChoice({ optionIds }: Vote, poll: Poll): void {
  const offered = new Set(poll.options.map((option) => option.id));
  if (!optionIds.every((optionId) => offered.has(optionId))) throw new Refusal('unknown_option');
  if (!poll.multi && optionIds.length > 1) throw new Refusal('one_choice_only');
}

export const votes: KindRules<typeof voteSchema> = {
  event: 'vote',
  schema: voteSchema,
  // Undoing a poll's deletion brings its counts back.
  links: { pollId: { kind: 'polls', onDelete: 'keep' } },
  check(vote, { previous, actorId, now, linked }) {
    if (vote.createdBy !== actorId) throw new Refusal('not_your_vote');
    const ownId = ownRecordId(vote.pollId, actorId);
    if (vote.id !== ownId) throw new Refusal('wrong_vote_id', { id: ownId });

    const poll = linked.pollId as Poll;
    if (poll.deleted) throw new Refusal('link_deleted');
    if (isClosed(poll, now)) throw new Refusal('poll_closed');
    // A delete or a restore chooses nothing, and its options may have left the poll since.
    if (!vote.deleted && !previous?.deleted) checkChoice(vote, poll);
  },
};
