import { afterAll, expect, test } from 'vitest';

import { ERRORS } from '@/shared/errors';
import { LIMITS } from '@/shared/limits';

import { startTestServer } from '../support/server';
import { everyRoute, fieldsOf, send, withField } from './routes';
import { emptyLedger, furnishGroup, requestFor } from './samples';

const server = await startTestServer();
afterAll(server.stop);

const ofType = (type, content) => new Blob([content], { type });
const asJson = (text) => ofType('application/json', text);

const BAD_BODIES = {
  'no body': undefined,
  'a list': asJson('[]'),
  null: asJson('null'),
  'broken JSON': asJson('{"title":'),
  'deep nesting': asJson('['.repeat(50_000) + ']'.repeat(50_000)),
  'an oversized body': asJson(JSON.stringify({ title: 'x'.repeat(LIMITS.jsonBodyBytes) })),
  'an unknown charset': ofType('application/json; charset=klingon', '{}'),
  'plain text': ofType('text/plain', 'hello'),
  'a broken form': ofType('multipart/form-data; boundary=x', '--x\r\nbroken'),
};

const BAD_IDS = ['nothing', '%00', '%E0%A4%A', '..%2F..%2Fnothing', 'x'.repeat(3000)];

/** Values that no field takes. A query or a form carries only text, so it has fewer ways to be wrong. */
function wrongValues(path, good) {
  const text = { NUL: `${good}\0`, 'over-long': 'x'.repeat(path[0] === 'query' ? 3000 : 30_000) };
  if (path[0] !== 'json' && path.length === 2) return { ...text, repeated: [good, good] };
  return {
    ...text,
    'half a character': `${good}\ud800`,
    huge: 1e300,
    'hugely negative': -(2 ** 63),
    'wrong type': typeof good === 'boolean' ? 'true' : true,
    nested: [{ toString: null }],
  };
}

/** Values that some fields take. */
function oddValues(good) {
  const forNumbers = { fraction: 0.1 + 0.2, 'past 32 bits': Number.MAX_SAFE_INTEGER };
  const forDates = {
    'year 0': `${good}`.replace(/^\d{4}/, '0000'),
    '30 February': `${good}`.replace(/-\d\d-\d\d/, '-02-30'),
  };
  return {
    missing: undefined,
    null: null,
    ...(typeof good === 'string' && { empty: '', 'a built-in name': 'constructor' }),
    ...(typeof good === 'number' && forNumbers),
    ...(/^\d{4}-\d\d-/.test(good) && forDates),
  };
}

/** Yields what is wrong, the request, and whether the route must refuse it. */
function* badRequests(route, freshSample) {
  const { guess, json, form, file } = freshSample();
  if (route.path.includes(':'))
    for (const id of BAD_IDS) yield [`id ${id.slice(0, 20)}`, { ...freshSample(), id }, true];

  for (const [path, good] of fieldsOf(freshSample())) {
    const wrong = wrongValues(path, good);
    for (const [name, value] of Object.entries({ ...wrong, ...oddValues(good) }))
      yield [
        `${path.join('.')}: ${name}`,
        withField(freshSample(), path, value),
        !guess && name in wrong,
      ];
  }
  if (route.method === 'GET') return;

  const readsBody = !guess && Boolean(json ?? form);
  for (const [name, raw] of Object.entries(BAD_BODIES))
    yield [name, { ...freshSample(), json: undefined, form: undefined, raw }, readsBody];
  yield ['no fields', { ...freshSample(), json: {} }, readsBody && route.method !== 'PATCH'];
  if (!file) return;

  yield ['no file', { ...freshSample(), file: undefined }, true];
  for (const size of [0, 5000, LIMITS.fileBytes + 1])
    yield [`a file of ${size} NULs`, { ...freshSample(), file: Buffer.alloc(size) }, true];
}

function faultIn({ status, text }, mustRefuse) {
  if (status >= 500) return 'the server failed';
  if (status < 400) return mustRefuse && 'was accepted';
  const { code, message } = JSON.parse(text).error;
  return (ERRORS[code]?.[0] !== status || !message) && 'the error is unclear';
}

const readOnlyGroup = await furnishGroup(server.url, 'Tea');

test.each(everyRoute(server.services))('$name answers bad input clearly', async (route) => {
  const group = route.method === 'GET' ? readOnlyGroup : await furnishGroup(server.url, 'Tea');
  const freshSample = () => requestFor(route, group);
  if (freshSample().needsEmptyLedger) await emptyLedger(group);
  // Otherwise the limit on wrong guesses would answer in the route's place.
  await server.services.pool.query('delete from attempts');

  const faults = [];
  let hasSucceeded = false;
  for (const [name, request, mustRefuse] of [
    ...badRequests(route, freshSample),
    ['the sample', freshSample()],
  ]) {
    const reply = await send(server.url, route, group, request);
    const fault = faultIn(reply, mustRefuse);
    if (fault) faults.push(`${name}: ${fault} (${reply.status})`);
    hasSucceeded ||= reply.status < 300;
  }

  const { guess, madeUp } = freshSample();
  if (!hasSucceeded && !guess && !madeUp) faults.push('even the sample was refused');
  expect(faults).toEqual([]);
});
