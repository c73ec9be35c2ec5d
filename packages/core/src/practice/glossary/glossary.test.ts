import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GLOSSARY, relatedTo } from '.';
import { readingGrade } from '../../safety/reading';
import { wordsOf } from '../../text/words';
import { lookUp } from './look-up';
import { namesOf } from './names';

const termsFor = (typed) => lookUp(typed).concepts.map((concept) => concept.term);
const prose = (each) =>
  [each.definition, each.example, each.withInterest ?? '', ...each.steps, each.watchOut, each.question].join('\n');
const failing = (passes) => GLOSSARY.filter((concept) => !passes(concept)).map((concept) => concept.term);

test('definitions have 20 words or fewer', () => {
  expect(GLOSSARY.length).toBeGreaterThan(500);
  expect(failing(({ definition }) => wordsOf(definition).length <= 20)).toEqual([]);
});

test('no definition is circular', () => {
  const isCircular = ({ term, definition }) =>
    ` ${wordsOf(definition).join(' ')} `.includes(` ${wordsOf(term).join(' ')} `);
  expect(failing((concept) => !isCircular(concept))).toEqual([]);
});

test('a warning names its concept, since “this” or “they” would be read as the thing just mentioned', () => {
  const UNNAMED = /(?:^|\. )(?:This(?! tool)|These) |^(?:They|Its|It(?! is (?:the \w+ that|fine if))) /;
  expect(failing(({ watchOut }) => !UNNAMED.test(watchOut))).toEqual([]);
});

test('every pointer leads to an entry', () => {
  expect(failing((concept) => relatedTo(concept).length === (concept.seeAlso ?? []).length)).toEqual([]);
});

test('every entry has a word to know', () => {
  expect(failing((concept) => concept.words !== undefined || relatedTo(concept).length > 0)).toEqual([]);
});

test('every subject reads at grade 5 or below, apart from the term being taught', () => {
  for (const subject of new Set(GLOSSARY.map((concept) => concept.subject))) {
    const texts = GLOSSARY.filter((each) => each.subject === subject).map((each) =>
      prose(each).replace(new RegExp(each.term, 'gi'), 'it'),
    );
    expect(readingGrade(texts.join('\n')), subject).toBeLessThanOrEqual(5);
  }
});

test('every written sum is right', () => {
  const NUMBER = String.raw`\d+(?:[./]\d+)?`;
  const SUM = new RegExp(String.raw`(?<![\w²] [−+] |[\w/.])(${NUMBER}(?: [+−×÷] ${NUMBER})+) = (${NUMBER})`, 'g');
  const valueOf = (sum) =>
    Function(
      `return ${sum
        .replace(/\d+\/\d+/g, '($&)')
        .replace(/−/g, '-')
        .replace(/×/g, '*')
        .replace(/÷/g, '/')}`,
    )();
  const sums = GLOSSARY.flatMap((concept) => [...prose(concept).matchAll(SUM)]);
  expect(sums.length).toBeGreaterThan(60);
  for (const [sum, left, right] of sums) expect(valueOf(left), sum).toBeCloseTo(valueOf(right));
});

test('every name finds its concept', () => {
  const finds = (concept, name) => [...lookUp(name).concepts, ...lookUp(name).otherMeanings].includes(concept);
  expect(GLOSSARY.flatMap((concept) => namesOf(concept).filter((name) => !finds(concept, name)))).toEqual([]);
});

test.each([
  ['wot is a adjektiv', ['adjective']],
  ['fotosinthasis', ['photosynthesis']],
  ['what does friction mean', ['friction']],
  ['I don’t get relative clauses', ['relative clause']],
  ['area of circles', ['area of a circle']],
  ['difference between mass and weight', ['mass', 'weight']],
  ['mean, median and mode', ['mean', 'median', 'mode']],
])('reads “%s”', (typed, terms) => expect(termsFor(typed)).toEqual(terms));

test.each([
  'faction',
  'rarefaction',
  'illusion',
  'dark energy',
  'cell phone',
  'volume of a torus',
  'prime time',
  'gravity on the moon',
  'power in history',
  'what does it mean',
])('does not pass off a near miss for “%s”', (typed) => expect(termsFor(typed)).toEqual([]));

test('takes any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (typed) => termsFor(typed).length <= 4),
    { seed: 1, numRuns: 30 },
  );
});
