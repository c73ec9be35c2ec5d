import { SEEDS } from './support/lessons';
import { expect, test } from './support/test';

test('a result says what was checked until it is edited, in words for its reader', async ({ app, page }) => {
  await app.fillStepCards(SEEDS, 4);
  await app.generate();
  await expect(app.text(/^This is a draft.*Rules checked it for affirming wording/)).toBeVisible();
  await app.press('Edit');
  await page
    .getByRole('button', { name: /^Change:/ })
    .first()
    .click();
  await app.field('Words').fill('Get a blue pot.');
  await app.press('Done');
  await expect(app.cards.first()).toHaveAccessibleName(/blue pot/);
  await expect(app.text(/^This is a draft/)).toHaveCount(0);

  await app.tryExample('first-strings');
  await expect(app.text(/^This is a draft.*kind words and short sentences/)).toBeVisible();
});
