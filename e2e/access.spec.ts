// With SHOTS=folder, these tests also leave a picture of every screen that they check.
import type { App } from './support/app';
import { audit } from './support/audit';
import { SEEDS } from './support/lessons';
import { expect, test } from './support/test';

type Check = (screen: string) => Promise<void>;

async function pupilsScreens(app: App, check: Check) {
  const pressThenCheck = (name: string) => app.press(name).then(() => check(name));
  await app.page.goto('/student');
  await app.heading('What would help?').waitFor();
  await check('Student');
  await app.openTile('Pathway');
  await pressThenCheck('Try an example');
  await app.press('See what will be sent');
  await app.heading('What will be sent').waitFor();
  await check('What a pupil sends');
  await app.confirm('Close');
  await app.generate();
  await app.saveAs('Photosynthesis');
  await check('Pathway');
  await pressThenCheck('I’m finished');
  await app.confirm('Not yet');
  await pressThenCheck('Help');
  await pressThenCheck('I need a break');
  await app.page.goto('/tool/pathway');
  await app.page.getByRole('radio', { name: 'Not safe', exact: true }).click();
  await check('Help card');
}

async function teachersScreens(app: App, check: Check) {
  const pressThenCheck = (name: string) => app.press(name).then(() => check(name));
  await app.listNames('Priya Shah', 'Tom');
  await app.page.goto('/');
  await app.press('Library');
  await check('Empty Library');
  await app.press('Back');
  await pressThenCheck('Teacher');
  await pressThenCheck('Make cards myself');
  await app.fillStepCards(`${SEEDS}\nPriya Shah and Tom sit with Ari.`, 4, 'Ari');
  await check('Step Cards form');
  await app.press('See what will be sent');
  await app.heading('What will be sent').waitFor();
  await check('What a teacher sends');
  await pressThenCheck('The whole message');
  await app.confirm('Close');
  await app.generate();
  await app.saveAs('Photosynthesis');
  await check('Step Cards');
  await app.press('Do it, step by step');
  await pressThenCheck('Still too big');
  await app.page.goto('/library');
  await app.rows.waitFor();
  await check('Library');
  await app.press('Print several');
  await app.press('Choose all');
  await check('Print several');
}

async function settingUp(app: App, check: Check) {
  const { page } = app;
  await page.goto('/join#a-code-for-these-tests');
  await app.button('Teacher').waitFor();
  await check('Home, after joining');
  await app.listNames('Priya Shah', 'Tom', '王小明', 'علي حسن');
  await app.press('Test connection');
  await expect(app.text(/^Everything works/)).toBeVisible();
  await app.heading('Keep names private').evaluate((heading) => heading.scrollIntoView());
  await check('Settings');
  await app.press('Change pupils’ names');
  await check('Pupils’ names');
  await app.confirm('Cancel');
  await app.setPin('2468');
  await page.reload();
  await app.button('Enter PIN').waitFor();
  await check('Locked Settings');
  await app.press('Enter PIN');
  await check('Enter PIN');

  await page.goto('/tool/pathway');
  await app.press('Try an example');
  // A result shows its date, so this breaks the next screen as a bug in it would.
  await page.evaluate(() => void Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: null }));
  await app.press('Generate');
  await app.heading('The app stopped').waitFor();
  await check('Crash');
}

// A browser doubles text by zooming, which halves the page. That changes no colour, so axe then runs in light alone,
// and only for the widest and narrowest page.
for (const [device, width, height, schemes] of [
  ['a tablet', 1180, 820, ['dark', 'light']],
  ['a phone', 390, 844, ['dark', 'light']],
  ['a tablet on its side at 200%', 590, 410, ['light']],
  ['an upright tablet at 200%', 410, 590, []],
  ['a phone at 200%', 195, 422, ['light']],
] as const) {
  for (const [screens, tour] of [
    ['a pupil’s screens', pupilsScreens],
    ['a teacher’s screens', teachersScreens],
    ['the screens for setting up', settingUp],
  ] as const) {
    test(`${screens} have no word cut or broken${schemes.length > 0 ? ', and pass axe,' : ''} on ${device}`, async ({
      app,
      page,
    }) => {
      test.slow();
      await page.setViewportSize({ width, height });
      await tour(app, (screen) => audit(page, screen, schemes));
    });
  }
}
