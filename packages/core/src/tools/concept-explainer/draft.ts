import type { Draft, Drafter } from '../../compose/plan';
import { relatedTo } from '../../practice/glossary';
import type { Concept } from '../../practice/glossary/concept';
import { glossarySpelling, keyOf } from '../../practice/glossary/names';
import { plainWords } from '../../practice/pupil-words/spelling';
import { tidy } from '../../practice/pupil-words/tidy';
import { findSaying } from '../../practice/sayings';
import { capitalise, listOf, overlap } from '../../text/words';
import { findConcepts } from './find-concepts';
import { HEADINGS, type conceptExplainer } from './form';
import { asksForTheWork, ideaBehindQuestion, ideaBehindSum } from './homework';
import { exampleWith } from './interest';
import { sayingExplained } from './saying';
import { nameAsked, unknownConcept } from './unknown';

const NO_HOMEWORK = 'This tool does not do your work for you. It explains the idea, so you can try it.';
const ANYONES_INTEREST = 'animals';

const defined = ({ term, definition }: Concept): Draft => ({ label: capitalise(term), text: definition });

/** The usual example, unless it happens to be the very sum that the pupil typed. */
function exampleFor(concept: Concept, typed: string): string {
  const numbersIn = (text: string): string[] => text.match(/\d+/g) ?? [];
  const theirs = numbersIn(typed);
  const givesItAway = theirs.length > 1 && theirs.every((number) => numbersIn(concept.example).includes(number));
  return (givesItAway && ideaBehindSum(typed) && exampleWith(concept, ANYONES_INTEREST)) || concept.example;
}

/** "Divisor" is explained under "quotient", so its own meaning comes first. */
function askedWords(concepts: Concept[], typed: string): Draft[] {
  const keysOf = (text: string) => ` ${plainWords(text).map(glossarySpelling).map(keyOf).join(' ')} `;
  const asked = keysOf(typed);
  return concepts
    .flatMap(({ words = [] }) => words)
    .filter(({ word }) => asked.includes(keysOf(word)))
    .filter(({ word }) => !concepts.some(({ term }) => keysOf(term).includes(keysOf(word))))
    .map(({ word, meaning }) => ({ label: capitalise(word), text: meaning }));
}

function examplesOf(concept: Concept, typed: string, how: string, own?: string): Draft[] {
  const second = own ?? (how === 'example' && exampleWith(concept, ANYONES_INTEREST));
  return [
    { text: exampleFor(concept, typed) },
    ...(second ? [{ label: own ? 'With something you like' : 'One more', text: second }] : []),
    ...(how === 'short' ? [] : [{ label: 'Watch out', text: concept.watchOut }]),
  ];
}

export const draft: Drafter<typeof conceptExplainer> = async ({ concept: typed, how, likes }, kit) => {
  const idea = ideaBehindSum(typed);
  const notes = idea || asksForTheWork(typed) ? [NO_HOMEWORK] : [];
  const { concepts, otherMeanings, mentioned, wasRespelt, isPartial } = await findConcepts(
    kit,
    idea ?? ideaBehindQuestion(typed) ?? typed,
  );
  const [main, second] = concepts;
  const saying = main ? undefined : findSaying(`what does ${nameAsked(typed)} mean`);
  // "Why is the sea salty" holds a bit of slang, and a name may sound like some, but neither asks about it.
  if (saying?.heard && overlap(saying.heard, tidy(typed)) > 0 && !/^(?:why|how)\b/i.test(typed))
    return sayingExplained(saying);
  if (!main) return unknownConcept(typed, mentioned, notes);

  const terms = listOf(concepts.map(({ term }) => term));
  const ownExamples = concepts.map((each) => exampleWith(each, likes));
  if (isPartial)
    notes.push(
      `This explains “${terms}”, which may be only part of what you asked. Show your teacher your question for the rest.`,
    );
  if (wasRespelt) notes.push(`This is about “${terms}”. If you meant another word, you can copy it from your book.`);
  if (otherMeanings.length > 0)
    notes.push(`This is the meaning in ${main.subject}. Other meanings are in “${HEADINGS.words}”.`);
  if (likes && !ownExamples.some(Boolean))
    notes.push('This idea has no extra example made for what you like, so here is the usual one.');

  const labelled = (concept: Concept, text: string): Draft => ({
    text,
    ...(second && { label: capitalise(concept.term) }),
  });
  const asked = askedWords(concepts, typed);
  const helpful = [
    ...concepts
      .flatMap(({ words = [] }) => words)
      .map(({ word, meaning }) => ({ label: capitalise(word), text: meaning })),
    ...concepts
      .flatMap(relatedTo)
      .filter((each) => !concepts.includes(each))
      .map(defined),
  ].filter(({ text }) => !asked.some((word) => word.text === text));
  const words = [
    ...otherMeanings.map(({ subject, definition }) => ({ label: `In ${subject}`, text: definition })),
    ...(helpful.length > 0 ? helpful : concepts.slice(-1).map((each) => labelled(each, each.watchOut))).slice(
      0,
      how === 'short' ? 1 : 3,
    ),
  ];
  return {
    title: capitalise(terms),
    notes,
    sections: [
      {
        heading: HEADINGS.definition,
        shape: 'paragraph',
        slots: [...asked, ...concepts.map(defined)],
      },
      {
        heading: HEADINGS.example,
        shape: 'paragraph',
        slots: second
          ? [
              ...concepts.map((each, at) => labelled(each, ownExamples[at] ?? each.example)),
              ...(how === 'short' ? [] : [{ label: `Watch out: ${main.term}`, text: main.watchOut }]),
            ]
          : examplesOf(main, typed, how, ownExamples[0]),
      },
      {
        heading: HEADINGS.steps,
        shape: how === 'steps' ? 'steps' : 'list',
        slots: concepts.flatMap((each) => each.steps.map((step) => ({ ...labelled(each, step), fixed: true }))),
      },
      { heading: HEADINGS.words, shape: 'list', slots: words },
      {
        heading: HEADINGS.question,
        shape: 'reveal',
        slots: [main.question, { label: 'Answer', text: main.answer, fixed: true }],
      },
    ],
  };
};
