import type { Page } from '@playwright/test';

import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

const SEARCH = 'Place, town or coordinates';
const PLACES = [
  { name: 'Hotel', lat: 38.712, lng: -9.133 },
  { name: 'Palace', lat: 38.788, lng: -9.391 },
  { name: 'Beach', lat: 38.692, lng: -9.42 },
];

const map = (page: Page) => page.locator('iframe[title="Map of places"]').filter({ visible: true });
const pin = (page: Page, name: string) =>
  map(page).contentFrame().getByTitle(name, { exact: true });

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function expectNear(a, b) {
  expect(Math.hypot(a.x - b.x, a.y - b.y)).toBeLessThan(3);
}

/** The app draws the line and the map page draws the pins, so each checks the other. */
async function expectLineThrough(page: Page, names: string[]) {
  const overlay = page.getByRole('img', { name: `Line through ${names.length} stops` });
  await expect(async () => {
    const corner = await overlay.boundingBox();
    const points = await overlay
      .locator('polyline')
      .evaluate((line) => [...line.points].map(({ x, y }) => ({ x, y })));
    expect(points).toHaveLength(names.length);
    for (const [index, { x, y }] of points.entries())
      expectNear({ x: corner.x + x, y: corner.y + y }, await centreOf(pin(page, names[index])));
  }).toPass({ timeout: 30_000 });
}

test('acceptance check 10: one line joins an itinerary’s three stops in order', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  for (const place of PLACES) await ana.put('places', place);
  const page = await openApp(ana.person, `${ana.path}/map/itinerary`);
  for (const { name } of PLACES) {
    await button(page, 'Add stop').click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
  }
  await expectLineThrough(page, ['Hotel', 'Palace', 'Beach']);
  await expect(page.locator('svg text')).toHaveText(['1', '2', '3']);
  await expectAccessible(page);

  const hotelAt = () => centreOf(pin(page, 'Hotel'));
  const framed = await hotelAt();
  await button(page, 'Zoom out').click();
  await expect.poll(hotelAt).not.toEqual(framed);
  const zoomed = await hotelAt();
  const { x, y } = await centreOf(map(page));
  await page.mouse.move(x, y + 80);
  await page.mouse.down();
  await page.mouse.move(x - 40, y + 50, { steps: 2 });
  await expect.poll(hotelAt).not.toEqual(zoomed);
  await expectLineThrough(page, ['Hotel', 'Palace', 'Beach']);
  await page.mouse.up();

  const benPage = await openApp(ben.person, `${ben.path}/map/itinerary`);
  await expectLineThrough(benPage, ['Hotel', 'Palace', 'Beach']);
  await button(page, 'Reorder Beach').click();
  await button(page, 'Move to top').click();
  await expectLineThrough(benPage, ['Beach', 'Hotel', 'Palace']);
  await button(page, 'Remove stop Hotel').click();
  await expectLineThrough(benPage, ['Beach', 'Palace']);
});

test('a long press adds a place with no signal, and its name stays text on another member’s map', async ({
  formGroup,
  openApp,
}) => {
  const name = '<img src=x onerror=alert(1)><b>Hut</b>';
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  await ana.put('places', PLACES[0]);
  const anaPage = await openApp(ana.person, `${ana.path}/map`);
  const benPage = await openApp(ben.person, `${ben.path}/map`);
  await expect(pin(anaPage, 'Hotel')).toBeVisible();

  await anaPage.context().setOffline(true);
  const { x, y } = await centreOf(pin(anaPage, 'Hotel'));
  await anaPage.mouse.move(x, y - 70);
  await anaPage.mouse.down();
  await expect(field(anaPage, 'Name')).toBeVisible();
  await anaPage.mouse.up();
  await field(anaPage, 'Name').fill(name);
  await anaPage.getByRole('radio', { name: 'Lodging' }).click();
  await field(anaPage, 'Note').fill('Key under the mat');
  await expectAccessible(anaPage);
  await button(anaPage, 'Save').click();
  await expect(pin(anaPage, name)).toBeVisible();
  await expect(text(anaPage, 'Pending')).toBeVisible();
  await anaPage.context().setOffline(false);

  await pin(benPage, name).click();
  await expect(text(benPage, 'Key under the mat')).toBeVisible();
  await expect(pin(benPage, name)).toHaveText(name);
  await expect(map(benPage).contentFrame().locator('img, b')).toHaveCount(0);
  await expectAccessible(benPage);
  expect((await ben.list('places')).at(-1)).toMatchObject({
    category: 'lodging',
    lat: expect.closeTo(38.86, 1),
    lng: expect.closeTo(-9.13, 1),
  });
});

test('with location denied, a search still finds a town, coordinates and saved places', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana'], { tools: ['map'] });
  const page = await openApp(ana.person, ana.path, { permissions: [] });
  const mapDownloads = () =>
    page.evaluate(
      () =>
        performance.getEntriesByType('resource').filter(({ name }) => /\/(page|towns)-/.test(name))
          .length,
    );
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  expect(await mapDownloads()).toBe(0);
  await page.getByRole('tab', { name: 'Map' }).click();
  await button(page, 'Show where I am').click();
  await expect(text(page, /isn’t allowed to use your location/)).toBeVisible();
  expect(await mapDownloads()).toBe(2);

  await field(page, SEARCH).fill('evora');
  await expect(button(page, /^Évora/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Évora/).click();
  await button(page, 'Save place').click();
  await button(page, 'Save').click();
  await expect(pin(page, 'Évora')).toBeVisible();

  await button(page, 'Add place').click();
  await field(page, 'Name').fill('Chapel of Bones');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose where it is.')).toBeVisible();
  await button(page, /^Position/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await field(page, SEARCH).fill('38.5687° N, 7.9089° W');
  await button(page, /^38.56870, -7.90890/).click();
  await button(page, 'Save').click();
  await expect(pin(page, 'Chapel of Bones').locator('.selected')).toBeInViewport();
  await button(page, 'Back to the list').click();

  await field(page, SEARCH).fill('bones chapel');
  await button(page, /^Chapel of Bones/).click();
  await expect(pin(page, 'Chapel of Bones')).toBeVisible();
  await expect(map(page).contentFrame().locator('.me')).toHaveCount(0);
});

test('with location allowed, the map centres on me and sends my position nowhere', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  await ana.put('places', PLACES[0]);
  const page = await openApp(ana.person, `${ana.path}/map`, {
    permissions: ['geolocation'],
    geolocation: { latitude: 41.14961, longitude: -8.61099 },
  });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));

  const me = map(page).contentFrame().locator('.me');
  await expect(me).toBeVisible();
  await expect(async () => expectNear(await centreOf(me), await centreOf(map(page)))).toPass({
    timeout: 15_000,
  });
  await expect(pin(page, 'Hotel')).toBeInViewport();

  await field(page, SEARCH).fill('hotel');
  await expect.poll(() => sent.join()).toContain('/places/search?q=hotel');
  expect(sent.join()).not.toMatch(/41\.1|8\.61/);
});
