import { expect, onTestFinished, test } from 'vitest';

import { formGroup } from '../support/groups';
import { askPoll, optionsNamed, vote } from '../support/polls';
import { serverForFile } from '../support/server-for-file';

const MINUTE = 60_000;
let clockAhead = 0;
const server = serverForFile({ now: () => new Date(Date.now() + clockAhead) });
const expectRefusal = (call, code) => expect(call).rejects.toMatchObject({ code });

test('a poll has 2 to 10 different options', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const [tea] = optionsNamed('Tea');
  const refused = [
    [tea],
    optionsNamed(...'ABCDEFGHIJK'),
    optionsNamed('Tea', ' tea '),
    optionsNamed('Tea', ' '),
    [tea, { ...tea, label: 'Coffee' }],
    [tea, null],
  ];
  for (const options of refused) await expectRefusal(askPoll(ana, { options }), 'invalid');
  expect((await askPoll(ana, { options: optionsNamed(...'ABCDEFGHIJ') })).options).toHaveLength(10);
});

test('options sent without ids keep theirs until they are reworded', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const unnamed = (...labels) => ({ options: labels.map((label) => ({ label })) });
  const poll = await askPoll(ana, unnamed('Tea', 'Coffee'));
  await vote(ana, poll, [0]);
  const { options } = await ana.patch('polls', poll.id, unnamed('Cocoa', 'Tea'));
  expect(options[1]).toEqual(poll.options[0]);
  expect(poll.options.map(({ id }) => id)).not.toContain(options[0].id);
  await expectRefusal(askPoll(ana, unnamed('Tea', '\ud800')), 'invalid');
});

test('people who vote at once are all counted, and each of them once', async () => {
  const seats = await formGroup(server.url, ['Ana', 'Ben', 'Cy']);
  const [ana] = seats;
  const poll = await askPoll(ana);
  const [first] = await Promise.all(seats.map((seat) => vote(seat, poll, [0])));
  await vote(ana, poll, [1]);
  await expect(
    ana.put('votes', { pollId: poll.id, optionIds: first.optionIds }),
  ).rejects.toMatchObject({ code: 'wrong_vote_id', details: { id: first.id } });

  const [pizza, sushi] = poll.options.map(({ id }) => [id]);
  const votes = await ana.list('votes');
  expect(votes).toHaveLength(3);
  expect(
    seats.map((seat) => votes.find(({ createdBy }) => createdBy === seat.id).optionIds),
  ).toEqual([sushi, pizza, pizza]);
});

test('only the voter can cast, edit, delete or restore a vote', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const poll = await askPoll(ana);
  const anaAsBen = Object.assign(Object.create(ana), { id: ben.id });
  await expectRefusal(vote(anaAsBen, poll, [1], { createdBy: ben.id }), 'wrong_vote_id');

  const { id } = await vote(ben, poll, [0]);
  await expectRefusal(vote(anaAsBen, poll, [1]), 'not_your_vote');
  await expectRefusal(ana.patch('votes', id, { optionIds: [] }), 'not_your_vote');
  await expectRefusal(ana.delete('votes', id), 'not_your_vote');
  await ben.delete('votes', id);
  await expectRefusal(ana.restore('votes', id), 'not_your_vote');
  expect(await ben.restore('votes', id)).toMatchObject({ deleted: false });
});

test('a vote names its own poll’s options, and several only where that is allowed', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const [single, multi] = [await askPoll(ana), await askPoll(ana, { multi: true })];
  await expectRefusal(vote(ana, single, [0, 1]), 'one_choice_only');
  await expectRefusal(vote(ana, { ...single, options: multi.options }, [0]), 'unknown_option');
  await expectRefusal(vote(ana, multi, [0, 0]), 'invalid');
  const { id, optionIds } = await vote(ana, multi, [0, 2]);
  expect(optionIds).toHaveLength(2);
  await expectRefusal(
    ana.patch('votes', id, { pollId: single.id, optionIds: [] }),
    'wrong_vote_id',
  );
});

test('a poll closed by hand takes no change to its votes until it is reopened', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const poll = await askPoll(ana);
  const { id } = await vote(ana, poll, [0]);
  await ben.patch('polls', poll.id, { status: 'closed' });
  await expectRefusal(vote(ben, poll, [0]), 'poll_closed');
  await expectRefusal(vote(ana, poll, [1]), 'poll_closed');
  await expectRefusal(ana.delete('votes', id), 'poll_closed');
  await ben.patch('polls', poll.id, { status: 'open' });
  expect(await vote(ben, poll, [0])).toMatchObject({ createdBy: ben.id });
});

test('the close date goes by the server’s clock, whatever the vote is stamped', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const poll = await askPoll(ana, { closesAt: new Date(Date.now() + 10 * MINUTE).toISOString() });
  await vote(ana, poll, [0]);
  clockAhead = 11 * MINUTE;
  onTestFinished(() => void (clockAhead = 0));
  await expectRefusal(vote(ben, poll, [0], { updatedAt: poll.createdAt }), 'poll_closed');
});

test('an edit cannot turn votes into something that no one chose', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const poll = await askPoll(ana, { multi: true });
  const [pizza, sushi] = poll.options;
  const edit = (fields) => ana.patch('polls', poll.id, fields);
  await expectRefusal(edit({ options: [{ ...pizza, label: 'Liver' }, sushi] }), 'option_changed');
  await expectRefusal(edit({ multi: false }), 'option_changed');

  const options = [sushi, ...optionsNamed('Liver'), pizza];
  expect(await edit({ question: 'Lunch?', options })).toMatchObject({ options });
  expect(await edit({ multi: false, options: optionsNamed('Pizza', 'Sushi') })).toMatchObject({
    multi: false,
  });
});

test('a deleted poll takes no votes, and comes back with those it had', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const poll = await askPoll(ana);
  const cast = await vote(ana, poll, [0]);
  await ben.delete('polls', poll.id);
  await expectRefusal(vote(ben, poll, [0]), 'link_deleted');
  await ben.restore('polls', poll.id);
  expect(await ben.list('votes')).toEqual([cast]);
});
