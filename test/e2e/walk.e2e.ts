// Walks the dev entry in Chromium, and leaves pictures in screenshots/.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launchChromium } from '../../dev/chromium';
import { startDevServer } from './dev-server';
import { createVisitor } from './visitor';

const FIRST_BUNDLE = { timeout: 600_000 };
const PHONES = [
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'dark' },
];

let server, browser;

before(async () => {
  browser = await launchChromium();
  server = await startDevServer();
});

after(async () => {
  server?.stop();
  await browser?.close();
});

async function getStarted({ page, press, doubleTap, type, see, photograph }) {
  await page.goto(server.url, FIRST_BUNDLE);
  await see('Charge your sensor', FIRST_BUNDLE);
  for (const lesson of [1, 2, 3]) {
    await photograph(`onboarding-${lesson}`);
    await doubleTap('Continue');
    await see(`${lesson + 1} of 4`);
  }
  await type('Name', 'Mia');
  await photograph('onboarding-4');
  await press('Save profile');
  await see('Chew sensor 4F2A');
  await photograph('pairing');
  await press(/Chew sensor 4F2A/);
  await see('Ready when you are');
  await photograph('measure');
}

async function eatAMeal({
  press,
  type,
  see,
  seeFigure,
  flip,
  sendChews,
  letPass,
  photograph,
}) {
  await flip('Automatic chewing');
  await press('Measure');
  await see('End meal');
  for (const strength of [38, 46, 41, 57, 35, 44]) {
    await sendChews(5, strength);
    await letPass(1);
  }
  await letPass(10);
  await sendChews(1, 75);
  await see('That chew was too strong');
  await seeFigure('31 chews, 1 warning');
  await photograph('live');

  await press('End meal');
  await seeFigure('Peak strength: 75');
  await press(/^Meal type/);
  await press('Lunch', 'radio');
  await type('Note', 'Apple slices were crunchy');
  await photograph('summary');
  await press('Save');
  await see('Last meal: Lunch');
}

async function reopenASheet({ page, press }) {
  for (let round = 0; round < 3; round += 1) {
    await press(/Switch profile/);
    await press('Close');
    await page.getByText('Who is eating?').waitFor({ state: 'hidden' });
  }
}

async function reloadMidMeal({
  page,
  press,
  see,
  seeFigure,
  sendChews,
  openTab,
  photograph,
}) {
  await press('Measure');
  await see('End meal');
  await sendChews(1, 50);
  // History's read waits its turn behind the chew's insert.
  await openTab('History');
  await see('Lunch');
  await page.reload();

  await openTab('Measure');
  await see('Your meal was interrupted');
  await photograph('interrupted');
  await press('View meal');
  await seeFigure('Chews: 1');
  await press('Back');
}

async function lookBack({
  byRole,
  press,
  see,
  seeFigure,
  openTab,
  photograph,
}) {
  await openTab('History');
  await see('Interrupted');
  await photograph('history');
  await press(/^Lunch.*31 chews/);
  await see('Apple slices were crunchy');
  await photograph('meal-detail');
  await press('Back');

  await openTab('Stats');
  await seeFigure('Total chews: 32');
  await byRole('slider', /^Chews a day/).click();
  await see('Thu 7 Jan: 32');
  await photograph('stats');
}

async function deleteEverything({
  press,
  doubleTap,
  see,
  openTab,
  photograph,
}) {
  await openTab('Settings');
  await see('Firmware 1.4.0');
  await photograph('settings');
  await doubleTap(/^Delete all data/);
  await press('Delete everything');
  await see('Charge your sensor');
}

for (const phone of PHONES) {
  test(`a new user's first day at ${phone.width} × ${phone.height}, ${phone.colorScheme}`, async () => {
    const visitor = await createVisitor(browser, phone);

    await getStarted(visitor);
    await eatAMeal(visitor);
    await reopenASheet(visitor);
    await reloadMidMeal(visitor);
    await lookBack(visitor);
    await deleteEverything(visitor);

    assert.deepEqual(visitor.errors, []);
  });
}
