import { dayIn, holdPoll } from '@/dev/demo/parts';
import { uploadDocument } from '@/dev/documents';
import { Person } from '@/dev/person';
import { TOOLS } from '@/shared/groups';
import { groupsOf } from '@/test/support/membership';

import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

const toolSwitch = (page, name) => page.getByRole('switch', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance check 1: a new group’s home shows only the tools that were chosen', async ({
  serverUrl,
  openApp,
}) => {
  const ana = await Person.signIn(serverUrl, 'Ana');
  const page = await openApp(ana, '/', { locale: 'en-GB' });
  await expect(text(page, 'No groups yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create your first group').click();

  await button(page, 'Create group').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await field(page, 'Group name').fill('Flat');
  await page.getByRole('radio', { name: 'Trip' }).click();
  await expect(toolSwitch(page, 'Map')).toBeChecked();
  await page.getByRole('radio', { name: 'Home' }).click();
  await toolSwitch(page, 'Tasks').uncheck();
  await toolSwitch(page, 'Notes').uncheck();
  await expectAccessible(page);
  await button(page, 'Create group').click();

  await expect(heading(page, 'Flat')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Expenses$/, /Shopping$/]);
  await expectAccessible(page);
  expect(await groupsOf(ana)).toMatchObject([{ type: 'home', currency: 'GBP' }]);

  await button(page, 'Quick add').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /^(?!Close)/ })).toHaveText([
    /Expense$/,
    /Shopping item$/,
  ]);
  await expectAccessible(page);
  await button(page, 'Expense').click();
  await expect(heading(page, 'New expense')).toBeVisible();
});

test('creating again after a lost reply makes one group, as it was last typed', async ({
  serverUrl,
  openApp,
}) => {
  const ana = await Person.signIn(serverUrl, 'Ana');
  const page = await openApp(ana, '/groups/new');
  await page.route('**/api/groups', (route) => route.fetch().then(() => route.abort()));
  await field(page, 'Group name').fill('Falt');
  await button(page, 'Create group').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Tallyfolk');

  await page.unrouteAll({ behavior: 'wait' });
  await field(page, 'Group name').fill('Flat');
  await button(page, 'Create group').click();
  await expect(heading(page, 'Flat')).toBeVisible();
  expect(await groupsOf(ana)).toMatchObject([{ name: 'Flat' }]);
});

test('acceptance check 8: a tool’s switch locks while saving, and reverts with a toast if that fails', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana'], { tools: ['expenses'] });
  const page = await openApp(ana.person, `${ana.path}/edit`);
  const held = [];
  await page.route(`**/api${ana.path}`, (route) => void held.push(route));
  const nextSave = async () => {
    await expect.poll(() => held.length).toBeGreaterThan(0);
    return held.shift();
  };
  const calendar = toolSwitch(page, 'Calendar');

  await calendar.check();
  await expect(calendar).toBeDisabled();
  await (await nextSave()).abort();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Tallyfolk');
  await expect(calendar).not.toBeChecked();
  await expect(calendar).toBeEnabled();

  // A second switch, flipped while the first is saving, must not undo it.
  await calendar.check();
  await toolSwitch(page, 'Shopping').check();
  await (await nextSave()).continue();
  await (await nextSave()).continue();
  await expect(toolSwitch(page, 'Shopping')).toBeEnabled();
  await expect(calendar).toBeChecked();
  expect(await groupsOf(ana)).toMatchObject([{ tools: ['expenses', 'shopping', 'calendar'] }]);
});

test('each group’s balance stands alone, follows others live and includes pending writes', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const page = await openApp(ana.person);
  await expect(button(page, /^Flat/)).toContainText('settled up');

  const benAway = await ben.person.createGroup({ name: 'Kyoto', type: 'trip', currency: 'JPY' });
  await benAway.pay(6000, [benAway, await ana.person.join(benAway)]);
  await ben.pay(1000, [ana, ben]);
  await expect(button(page, /^Kyoto/)).toContainText('you owe¥3,000');
  await expect(button(page, /^Flat/)).toContainText('you owe€5.00');
  await expectAccessible(page);

  await page.route('**/api/**/expenses/*', (route) => route.abort());
  await button(page, /^Flat/).click();
  await button(page, 'Quick add').click();
  await button(page, 'Expense').click();
  await field(page, 'Title').fill('Paint');
  await field(page, 'Amount').fill('50');
  await button(page, 'Save').click();
  await button(page, 'Back to groups').click();
  await expect(button(page, /^Flat/)).toContainText('you get back€20.00');
  expect(await ana.balances()).toEqual([-500, 500]);
});

test('two taps switch groups, and the last group’s data never shows under the new name', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const trip = await ana.person.createGroup({ name: 'Kyoto', type: 'trip' });
  await ana.pay(7777, [ben], { title: 'Boiler repair' });
  await trip.pay(4242, [await trip.addGuest('Sam')]);
  const page = await openApp(ana.person, `${ana.path}/expenses`);
  await expect(text(page, 'Boiler repair')).toBeVisible();

  await button(page, 'Flat, switch group').click();
  await expectAccessible(page);
  await page.evaluate(() => {
    window.framesOfTrip = [];
    new MutationObserver(() => {
      if (document.querySelector('[aria-label="Kyoto, switch group"]'))
        window.framesOfTrip.push(document.body.innerText);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await button(page, 'Kyoto').click();

  await expect(text(page, 'Sam pays you')).toBeVisible();
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await expect(text(page, 'You paid €42.42')).toBeVisible();
  const shown = await page.evaluate(() => window.framesOfTrip.join('\n'));
  expect(shown).toContain('42.42');
  expect(shown).not.toMatch(/77\.77|Boiler repair|Ben/);
});

test('a tool that is off has no tab and no address, and comes back with its data', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  await ana.pay(500, [ana], { title: 'Kept in expenses' });
  await ana.put('shopping', { name: 'Kept in shopping' });
  await ana.put('events', {
    title: 'Kept in calendar',
    allDay: true,
    start: dayIn(-1),
    end: dayIn(1),
  });
  await ana.put('tasks', { title: 'Kept in tasks' });
  await ana.put('notes', { title: 'Kept in notes' });
  await holdPoll(ana, { question: 'Kept in polls' }, { Yes: [], No: [] });
  await uploadDocument(ana, { title: 'Kept in documents' });
  await ana.put('places', { name: 'Kept in map', lat: 35, lng: 135 });
  const page = await openApp(ana.person, ana.path);

  async function switchAll(on) {
    await button(page, 'Group settings').click();
    for (const tool of TOOLS) await toolSwitch(page, tool).setChecked(on);
    await expect(toolSwitch(page, TOOLS.at(-1))).toBeEnabled();
    await button(page, 'Close').click();
  }

  await switchAll(false);
  await expect(text(page, 'Every tool is turned off in this group.')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(button(page, 'Quick add')).toBeHidden();
  await expect(text(page, /^Kept in/)).toHaveCount(0);
  for (const path of [...TOOLS, 'expenses/settle', 'notes/edit']) {
    await page.goto(`${ana.path}/${path}`);
    await expect(page).toHaveURL(ana.path);
  }

  await switchAll(true);
  for (const [position, tool] of TOOLS.entries()) {
    await page.getByRole('tab', { name: position < 4 ? tool : 'More' }).click();
    if (position >= 4) await page.getByRole('dialog').getByRole('button', { name: tool }).click();
    await expect(page).toHaveURL(`${ana.path}/${tool}`);
    await expect(text(page, `Kept in ${tool}`).last()).toBeVisible();
  }
});
