import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { TOPIC_OF_EVENT } from '@/shared/events';
import { countBalances } from '@/shared/money/balances';
import { sum } from '@/shared/money/split';

import { formGroup } from '../support/groups';
import { openPhone } from '../support/open-phone';
import { noSignal } from '../support/phone';
import { serverForFile } from '../support/server-for-file';
import { dice, randomEdit, SIMULATED_KINDS } from './random-edits';

// A seed fixes the dice. How requests overlap is left to the machine, so reruns explore further.
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 30) }, (_, seed) => seed);
const STEPS = 70;
const CLOCK_ERRORS_MS = [0, 40, -40, 90_000, -90_000, 86_400_000, -86_400_000];

const server = serverForFile();
let onEvent;
beforeAll(() => server.services.bus.subscribe((message) => onEvent?.(message)));

/** Loses requests and replies, and delivers some requests after the phone has given up on them. */
function badLink(roll, underWay) {
  return async (_call, send) => {
    const fate = roll.below(100);
    if (fate < 8) return noSignal();
    const isLate = fate < 12;
    const reply = pause(isLate ? roll.below(60) : 0).then(send);
    underWay.push(reply);
    if (isLate) return noSignal();
    return fate < 22 ? reply.then(noSignal) : reply.finally(() => pause(roll.below(8)));
  };
}

/** Three people use two groups for a while. Returns every write that a phone accepted. */
async function live(seed, phones, groups) {
  const roll = dice(seed);
  const weather = dice(`${seed} weather`);
  const underWay = [];
  const writes = [];
  for (const phone of phones) {
    phone.link = badLink(weather, underWay);
    phone.beforeDisk = () => (weather.percent(10) ? pause(2) : nextTurn());
  }
  onEvent = ({ name, payload }) => {
    for (const phone of phones)
      if (phone.online && weather.percent(70)) phone.hub.emit(TOPIC_OF_EVENT.get(name), payload);
  };

  async function edit(phone, label) {
    const members = roll.percent(75) ? groups[0] : groups[1];
    const seat = members[phones.indexOf(phone)];
    const kind = roll.percent(40) ? 'expenses' : roll.pick(SIMULATED_KINDS);
    const own = writes.filter((write) => write.seat === seat && write.kind === kind);
    const deletedIds = own.filter(({ action }) => action === 'delete').map(({ id }) => id);
    const shown = (await phone.shown(seat, kind)) ?? [];
    const { action, fields, id } = randomEdit(roll, { kind, members, shown, deletedIds, label });
    await phone.write(seat, action, kind, fields, id ?? randomUUID());
    writes.push({ ...phone.replica.outbox.writes.get().at(-1), seat });
  }

  for (let step = 0; step < STEPS; step++) {
    const phone = roll.pick(phones);
    const turn = roll.below(100);
    if (turn < 60) await edit(phone, `Step ${step}`);
    else if (turn < 72) phone.online = roll.percent(60);
    else if (turn < 82) await phone.launch();
    else if (turn < 90) phone.clockOffsetMs = roll.pick(CLOCK_ERRORS_MS);
    else await phone.sync();
    await pause(roll.below(5));
  }

  onEvent = undefined;
  await Promise.all([...phones.map((phone) => phone.reconnect()), ...underWay]);
  // One round sends what the last lost request held up, and the next one fetches that.
  for (let round = 0; round < 2; round++) await Promise.all(phones.map((phone) => phone.sync()));
  return writes;
}

async function expectEqualCopies(phones, members) {
  for (const kind of SIMULATED_KINDS) {
    const records = await members[0].list(kind);
    for (const [index, phone] of phones.entries())
      expect(await phone.shown(members[index], kind)).toEqual(records);
  }
}

async function expectSoundBalances(members) {
  const [seat] = members;
  const recount = countBalances(
    members,
    await seat.list('expenses'),
    await seat.list('repayments'),
  );
  expect((await seat.standing()).balances).toEqual(recount);
  expect(sum(recount.map(({ balanceMinor }) => balanceMinor))).toBe(0);
}

async function expectEveryWriteAccountedFor(phones, members, writes) {
  const select = async (text) =>
    (await server.services.pool.query(text, [members[0].group.id])).rows.map(({ value }) => value);
  const applied = await select('select write_id as value from applied_writes where group_id = $1');
  const notSaved = phones
    .flatMap((phone) => phone.notSaved.flatMap((entry) => entry.writes))
    .map(({ writeId }) => writeId);

  for (const { writeId, id, seat } of writes) {
    const isContested = writes.some((other) => other.id === id && other.seat !== seat);
    expect(isContested ? [...applied, ...notSaved] : applied).toContain(writeId);
  }

  // The history holds every stored version of an expense, and each write has a title of its own.
  const versions = await select(
    `select after as value from activity where group_id = $1 and topic = 'expenses'
      and action in ('created', 'updated') and after ->> 'title' like 'Step%' order by revision`,
  );
  for (const member of members) {
    const sent = writes.filter(
      ({ seat, kind, action, writeId }) =>
        seat === member && kind === 'expenses' && action === 'put' && applied.includes(writeId),
    );
    const stored = versions.filter(({ updatedBy }) => updatedBy === member.id);
    expect(stored.map(({ title }) => title)).toEqual(sent.map(({ fields }) => fields.title));
  }
}

test.each(SEEDS)('three phones on a bad day end up agreeing, seed %d', async (seed) => {
  onTestFinished(() => void (onEvent = undefined));
  const flat = await formGroup(server.url, ['A', 'B', 'C']);
  const trip = [await flat[0].person.createGroup({ name: 'Trip' })];
  for (const { person } of flat.slice(1)) trip.push(await person.join(trip[0]));
  await flat[0].pay(3000, flat);
  await flat[0].put('shopping', { name: 'Milk' });
  const phones = await Promise.all(flat.map((seat) => openPhone(server.url, seat)));

  const writes = await live(seed, phones, [flat, trip]);

  expect(phones.flatMap((phone) => phone.pending)).toEqual([]);
  for (const members of [flat, trip]) {
    await expectEqualCopies(phones, members);
    await expectSoundBalances(members);
    const made = writes.filter(({ seat }) => members.includes(seat));
    await expectEveryWriteAccountedFor(phones, members, made);
  }
  await Promise.all(phones.map((phone) => phone.relaunchOffline()));
  for (const members of [flat, trip]) await expectEqualCopies(phones, members);
});
