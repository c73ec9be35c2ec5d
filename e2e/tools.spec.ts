import { tools } from '@inclusive/core/tools';
import { initialInputs } from '@inclusive/core/tools/inputs';
import { CARDS_HEADING } from '@inclusive/core/shapes/doc';
import { SEEDS } from './support/lessons';
import { makePdf, squeezed } from './support/pdf';
import { expect, test } from './support/test';

const [A4, LETTER] = [595, 612];

test('a pasted lesson becomes step cards in a downloaded PDF', async ({ app }) => {
  await app.fillStepCards(SEEDS, 6, 'Maya');
  await app.generate();
  const cards = await app.cardTexts();
  expect(cards.join()).toMatch(/pot/);

  const pdf = await app.downloadPdf();
  expect(pdf).toMatchObject({ width: A4, name: expect.stringMatching(/\.pdf$/) });
  expect(pdf.name).not.toContain('Maya');
  const today = new Date().toLocaleDateString('en-GB', { dateStyle: 'long' });
  for (const words of ['Maya', 'Step Cards', today, 'Demo result', ...cards]) {
    expect(squeezed(pdf.text)).toContain(squeezed(words));
  }
});

test.describe(() => {
  test.use({ locale: 'en-US' });

  test('an uploaded PDF becomes a one-page guide that quotes it', async ({ app, page }) => {
    const lenses = ['Sensory', 'Social', 'Literacy'];
    await page.goto('/tool/lesson-companion');
    await app.upload('Plan for Maya.pdf', await makePdf(page, `<p>${SEEDS.replaceAll('\n', '<p>')}`));
    await expect(app.field('Lesson')).toHaveValue(/fill each pot with compost/);
    for (const name of lenses) await page.getByRole('checkbox', { name }).click();
    await app.generate();
    expect(app.requests[0]!.postData()).not.toContain('Maya');

    const pdf = await app.downloadPdf();
    expect(pdf).toMatchObject({ pages: 1, width: LETTER });
    for (const words of ['Lesson Companion', ...lenses]) expect(pdf.text.toLowerCase()).toContain(words.toLowerCase());
    const quoted = SEEDS.split('\n').filter((line) => squeezed(pdf.text).includes(squeezed(line).slice(-25, -1)));
    expect(quoted.length).toBeGreaterThanOrEqual(lenses.length);
  });
});

test('a scanned PDF says that it has no text', async ({ app, page }) => {
  await page.goto('/tool/lesson-companion');
  await app.upload('scan.pdf', await makePdf(page, '<div style="height: 300px; border: 9px solid"></div>'));
  await expect(app.text('No readable text found — paste the lesson instead.')).toBeVisible();
});

test('a long text file is cut to 12,000 characters, with a notice', async ({ app, page }) => {
  await page.goto('/tool/lesson-companion');
  await app.upload('long.txt', Buffer.from(`${SEEDS}\n`.repeat(40)));
  await expect(app.text('first 12,000 characters')).toBeVisible();
  const { length } = await app.field('Lesson').inputValue();
  expect(length).toBeGreaterThan(11_900);
  expect(length).toBeLessThanOrEqual(12_000);
});

for (const tool of tools) {
  test(`${tool.name}: the example gives every section, on screen and on paper`, async ({ app }) => {
    await app.tryExample(tool.id);
    const sections = tool.outputSections({ ...initialInputs(tool.fields), ...tool.example });
    const { text } = await app.downloadPdf();
    expect(text).toContain(tool.name);
    for (const heading of sections.filter((each) => each !== CARDS_HEADING)) {
      await expect(app.heading(heading).first()).toBeVisible();
      expect(squeezed(text).toLowerCase()).toContain(squeezed(heading).toLowerCase());
    }
    expect(app.requests).toHaveLength(1);
  });
}
