import { expect, test } from 'vitest';
import { GLOSSARY } from '../../practice/glossary';
import { resultOf } from '../../practice/pupil-words/test/result';
import { conceptExplainer } from './form';
import { exampleWith } from './interest';

const explain = (concept, more = {}) => resultOf(conceptExplainer, { concept, ...more });

const subjects = [...new Set(GLOSSARY.map(({ subject }) => subject))];

test.each(subjects)('shows every entry in %s whole, with its answer hidden', async (chosen) => {
  for (const concept of GLOSSARY.filter(({ subject }) => subject === chosen)) {
    const { term, subject, definition, example, steps, watchOut, question, answer, withInterest } = concept;
    const { items, texts } = await explain(`${term} in ${subject.replace('the arts', 'art')}`, { likes: 'trains' });
    expect(texts[0]).toBe(definition);
    expect(texts[1]).toBe([example, ...(withInterest ? [exampleWith(concept, 'trains')] : []), watchOut].join('\n'));
    expect(texts[2]).toBe(steps.join('\n'));
    expect(items[4].map(({ label, text }) => [label, text])).toEqual([
      [undefined, question],
      ['Answer', answer],
    ]);
  }
});

test('every chip is in the glossary', async () => {
  for (const { value } of conceptExplainer.fields[0].chips)
    expect((await explain(value)).texts[0]).not.toMatch(/cannot explain/);
});

test('is honest about an unknown concept, with words for asking the teacher', async () => {
  const { texts, items } = await explain('What is nuclear energy?');
  expect(texts[0]).toMatch(/cannot explain “nuclear energy”/);
  expect(texts[1]).toBe('Please can you explain “nuclear energy” and show me one example?');
  expect(items[3][0].label).toBe('Energy (in science)');
});

test('explains the idea behind a sum without working it out', async () => {
  const { doc, all, notes } = await explain('what is 17 x 23');
  expect([doc.title, all.includes('391')]).toEqual(['Multiplication', false]);
  expect(notes).toMatch(/does not do your work/);
});

test('names a second meaning, and says when it has mended a spelling', async () => {
  expect((await explain('variable')).items[3].map((item) => item.label)).toContain('In computing');
  expect((await explain('gravaty')).notes).toMatch(/This is about “gravity”/);
});

test('finds the word inside a longer message, or one spelt as other real words', async () => {
  for (const [typed, title] of [
    ['what does perimeter mean my teacher keeps saying it', 'Perimeter'],
    ['relative claws', 'Relative clause'],
    ['newtons 2nd law', 'Newton’s second law'],
  ])
    expect((await explain(typed)).doc.title).toBe(title);
});

test('gives the meaning of the very word asked for, when it sits under another entry', async () => {
  expect((await explain('divisor')).items[0][0].label).toBe('Divisor');
});

test('never uses the pupil’s own sum as the example', async () => {
  const { example } = GLOSSARY.find(({ term }) => term === 'fraction of an amount');
  expect((await explain(/\d\/\d of \d+/.exec(example)[0])).all).not.toContain(example);
});

test('explains a word that tells the pupil what to do in a task', async () => {
  expect((await explain('what does justify mean')).texts[0]).toMatch(/reason/);
});

test('an interest supplies the things in an example, or is left out', async () => {
  expect((await explain('fractions', { likes: 'sharks' })).texts[1]).toMatch(/8 sharks/);
  expect((await explain('friction', { likes: 'zorbing' })).notes).toMatch(/no extra example made for what you like/);
});

test('two ideas may share their last word', async () => {
  expect((await explain('acute and obtuse angles')).doc.title).toBe('Acute angle and obtuse angle');
});

test.each(['pressure point', 'negative equity', 'why is 0.5 the same as a half'])(
  '“%s” is not explained by one of its words',
  async (typed) => {
    expect((await explain(typed)).texts[0]).toContain('will not guess');
  },
);

test('two fractions that are called the same lead to equivalent fractions', async () => {
  expect((await explain('how is 2/6 the same as a third')).doc.title).toMatch(/^Equivalent fraction/);
});

test('names an unknown word without the question that follows it', async () => {
  expect((await explain('whats a hemiola and why does it feel odd')).texts[1]).toContain('“hemiola”');
});

test.each([
  ['sonnet (the 14 line one)', 'Sonnet'],
  ['continental drift wegener', 'Continental drift'],
  ['what is a net not for fishing', 'Net'],
])('a remark after the name does not hide it: “%s”', async (typed, title) => {
  expect((await explain(typed)).doc.title).toBe(title);
});

test('a word in a remark or a why question is not taken for the thing asked about', async () => {
  expect((await explain('hemiola (it was in the volcano video)')).texts[1]).toContain('“hemiola”');
  expect((await explain('why are crisps salty')).texts[0]).toContain('will not guess');
});

test('a question about a method gets that method, and not each word in it', async () => {
  expect((await explain('why is a negative times a negative a positive')).texts[0]).toMatch(/signs/);
  expect((await explain('working out 30% of an amount')).texts[0]).not.toMatch(/cannot explain/);
});
