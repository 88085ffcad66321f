import { expect, test } from 'vitest';

import { uploadDocument } from '@/dev/documents';
import type { Seat } from '@/dev/person';
import { ownRecordId } from '@/shared/records/own-record-id';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();

/** Ana asks Ben and Cleo. */
async function askForPassports() {
  const [ana, ben, cleo] = await formGroup(server.url, ['Ana', 'Ben', 'Cleo']);
  const { id: requestId } = await ana.put('document-requests', {
    title: 'Passport',
    askedIds: [ben.id, cleo.id],
  });

  async function answer(seat: Seat, id = ownRecordId(requestId, seat.id)) {
    const { id: documentId } = await uploadDocument(seat);
    return seat.put('answers', { requestId, documentId }, id);
  }

  async function progress() {
    const [{ fulfilled, awaitedIds, status }] = await ana.list('document-requests');
    return { fulfilled, awaitedIds, status };
  }
  return { ana, ben, cleo, requestId, answer, progress };
}

test('two people answering at once both count', async () => {
  const { ben, cleo, answer, progress } = await askForPassports();
  const [bens, cleos] = await Promise.all([answer(ben), answer(cleo)]);
  expect(await progress()).toEqual({
    fulfilled: { [ben.id]: bens.documentId, [cleo.id]: cleos.documentId },
    awaitedIds: [],
    status: 'done',
  });
});

test('a request is done once all who are still members have answered', async () => {
  const { ana, ben, cleo, answer, progress } = await askForPassports();
  await answer(ben);
  expect(await progress()).toMatchObject({ awaitedIds: [cleo.id], status: 'open' });
  await ana.removeMember(cleo);
  expect(await progress()).toMatchObject({ awaitedIds: [], status: 'done' });
});

test('a member has one answer, which nobody else can give or take away', async () => {
  const { ana, ben, cleo, requestId, answer } = await askForPassports();
  const bensId = ownRecordId(requestId, ben.id);
  await expect(answer(cleo, bensId)).rejects.toMatchObject({ status: 403 });
  await expect(answer(ben, crypto.randomUUID())).rejects.toMatchObject({ details: { id: bensId } });
  await expect(answer(ana)).rejects.toMatchObject({ code: 'not_asked' });

  await answer(ben);
  const { documentId } = await answer(ben);
  await expect(answer(cleo, bensId)).rejects.toMatchObject({ status: 403 });
  await expect(cleo.delete('answers', bensId)).rejects.toMatchObject({ status: 403 });
  expect(await ana.list('answers')).toMatchObject([{ createdBy: ben.id, documentId }]);
});

test('deleting an answer’s document asks that member again', async () => {
  const { ana, ben, cleo, answer, progress } = await askForPassports();
  await ana.delete('documents', (await answer(ben)).documentId);
  expect((await progress()).awaitedIds).toEqual([ben.id, cleo.id]);
  await answer(ben);
  expect((await progress()).awaitedIds).toEqual([cleo.id]);
});

test('a deleted request takes no answers, and comes back with those it had', async () => {
  const { ana, ben, cleo, requestId, answer, progress } = await askForPassports();
  const { documentId } = await answer(ben);
  await ana.delete('document-requests', requestId);
  await expect(answer(cleo)).rejects.toMatchObject({ code: 'link_deleted' });
  await ana.restore('document-requests', requestId);
  expect((await progress()).fulfilled).toEqual({ [ben.id]: documentId });
});
