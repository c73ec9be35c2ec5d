import { stepCards } from '@inclusive/core/tools/step-cards/form';
import { jobsFor } from './jobs';

const cards = (title) => ({
  toolId: stepCards.id,
  title,
  inputs: { childName: 'Zoë' },
  outputMarkdown: '# Ice\n\n## Step 1\nWrap it, {pupil}',
});
const sheets = (title, names) =>
  jobsFor(cards(title), names, 'page').map(({ doc, childName }) => [
    doc.title,
    childName,
    doc.sections[0].items[0].text,
  ]);

test('each child gets their own name, and one copy has none', () => {
  expect(sheets('Monday', ['Bodhi'])).toEqual([
    ['Monday', 'Bodhi', 'Wrap it, Bodhi'],
    ['Monday', '', 'Wrap it, the pupil'],
  ]);
});

test('a title that names one child stays off the others’ sheets', () => {
  expect(JSON.stringify(sheets('Zoë’s ice', ['Bodhi']))).not.toContain('Zoë');
});
