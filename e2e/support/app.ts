import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page, type Request } from '@playwright/test';
import { readPdf } from './pdf';

export const GENERATE = '**/api/generate';
export const OFFLINE = "You're offline — saved items are still available.";
export const EMPTY_LIBRARY = 'Nothing saved yet — try a tool.';

/** What a person does with the app, by the names that a screen reader would say. */
export class App {
  readonly requests: Request[] = [];
  readonly cards: Locator;
  readonly rows: Locator;
  readonly dialog: Locator;

  constructor(readonly page: Page) {
    page.on('request', (request) => request.url().endsWith('/api/generate') && this.requests.push(request));
    this.cards = page.getByRole('checkbox', { name: /^Step \d+:/ });
    this.rows = page.getByRole('list', { name: 'Saved items' }).getByRole('listitem');
    this.dialog = page.getByRole('dialog').last();
  }

  button = (name: string) => this.page.getByRole('button', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  heading = (name: string) => this.page.getByRole('heading', { name, exact: true });
  /** Screens further back stay in the page, hidden. */
  text = (words: string | RegExp) => this.page.getByText(words).filter({ visible: true });
  press = (name: string) => this.button(name).click();
  confirm = (name: string) => this.dialog.getByRole('button', { name, exact: true }).click();
  setNumber = (name: string, value: number) => this.page.getByRole('spinbutton', { name }).fill(String(value));
  search = (words: string) => this.page.getByRole('searchbox').fill(words);
  openTile = (name: string) => this.page.getByRole('button', { name: `${name}:` }).click();
  openRow = (title: string) => this.page.getByRole('button', { name: `${title},` }).click();
  enterPin = (pin: string) => this.field('Teacher PIN').fill(pin);

  async fillStepCards(lesson: string, count: number, name = '') {
    await this.page.goto('/tool/step-cards');
    await this.field('Lesson').fill(lesson);
    await this.setNumber('Number of steps', count);
    await this.field('Child’s name').fill(name);
  }

  async upload(name: string, buffer: Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press('Upload document');
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  async generate(label = 'Generate') {
    await this.press(label);
    await expect(this.button('Export PDF')).toBeEnabled();
  }

  async tryExample(toolId: string) {
    await this.page.goto(`/tool/${toolId}`);
    await this.press('Try an example');
    await this.generate();
  }

  async saveAs(title: string) {
    await this.press('Save');
    // A pupil on a shared tablet is warned first.
    await expect(this.button('Saved').or(this.button('Save it'))).toBeVisible();
    if (await this.button('Save it').isVisible()) await this.confirm('Save it');
    await expect(this.button('Saved')).toBeVisible();
    await this.press('Edit title');
    await this.field('Title').fill(title);
    await this.confirm('Rename');
    await expect(this.heading(title)).toBeVisible();
  }

  /** A teacher's unsaved result would otherwise be there when its tool is next opened. */
  async discard() {
    await this.press('Back');
    await this.confirm('Discard');
    await expect(this.button('Generate')).toBeVisible();
    // The row is deleted in the background, and nothing on screen says when.
    await this.page.waitForTimeout(500);
  }

  async saveExample(toolId: string, title: string) {
    await this.tryExample(toolId);
    await this.saveAs(title);
  }

  async setPin(pin: string, action = 'Set PIN') {
    await this.press(action);
    await this.field('New PIN').fill(pin);
    await this.field('Type it again').fill(pin);
    await this.confirm('Save PIN');
    await expect(this.dialog).toBeHidden();
  }

  async listNames(...names: string[]) {
    await this.page.goto('/settings');
    await this.press('Add pupils’ names');
    await this.field('Names').fill(names.join('\n'));
    await this.confirm('Save');
    await expect(this.text(`${names.length} names`)).toBeVisible();
  }

  async downloadPdf() {
    const started = this.page.waitForEvent('download');
    await this.press('Export PDF');
    const download = await started;
    return { name: download.suggestedFilename(), ...(await readPdf(await readFile(await download.path()))) };
  }

  /** The words on each card, without its number. */
  async cardTexts() {
    const labels = await this.cards.evaluateAll((cards) => cards.map((card) => card.ariaLabel ?? ''));
    return labels.map((label) => label.replace(/^Step \d+: /, ''));
  }
}
