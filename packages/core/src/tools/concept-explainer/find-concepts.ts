// Reads a pupil's question more freely than the glossary's own look-up, and says when it has only part of it.
import { similarity, type Kit } from '../../compose/kit';
import { GLOSSARY } from '../../practice/glossary';
import type { Concept } from '../../practice/glossary/concept';
import { lookUp, type LookUp } from '../../practice/glossary/look-up';
import { namesOf } from '../../practice/glossary/names';
import { clausesOf } from '../../practice/pupil-words/clauses';
import { isRealWord } from '../../practice/pupil-words/dictionary';
import { createGuesser, plainWords } from '../../practice/pupil-words/spelling';
import { tidy } from '../../practice/pupil-words/tidy';
import { QUESTION_FRAME } from './unknown';

export interface Found extends LookUp {
  /** The concepts are key words in the question, and may not be all that it asks. */
  isPartial?: boolean;
}

const ORDINALS: Readonly<Record<string, string>> = { '1st': 'first', '2nd': 'second', '3rd': 'third' };
const AFTER_THE_QUESTION = /(?<=\bmeans?) (?=my|the|miss|sir|we|it|in our)\b.*/i;
const SAME_SUBJECT = 0.45;
const MOST_PARTS = 2;

const LONG_NAMES = new Map(
  GLOSSARY.flatMap(namesOf)
    .filter((name) => name.includes(' '))
    .map((name) => [plainWords(name).join(''), name]),
);
const guessLongName = createGuesser(LONG_NAMES.keys());

/** "Subordinate claws" is all real words, but as a whole it sounds like one name only. */
function soundingAlike(words: string): string {
  const typed = plainWords(words.replace(QUESTION_FRAME, ''));
  const { word, cost } = guessLongName(typed.join(''));
  return typed.length > 1 && typed.length < 5 && cost <= (typed.every(isRealWord) ? 1.5 : 2)
    ? LONG_NAMES.get(word)!
    : words;
}

export async function findConcepts(kit: Kit, typed: string): Promise<Found> {
  const words = typed.replace(/\b[123](?:st|nd|rd)\b/gi, (ordinal) => ORDINALS[ordinal.toLowerCase()] ?? ordinal);
  const whole = lookUp(words);
  if (whole.concepts.length > 0) return whole;

  const told = tidy(words);
  const clauses = clausesOf(told.replace(AFTER_THE_QUESTION, '')).map((clause) => clause.words);
  const inAClause = [told, ...clauses].map(lookUp).find(({ concepts }) => concepts.length > 0);
  if (inAClause && whole.mentioned.every((each) => each.term === 'mean' || inAClause.concepts.includes(each)))
    return inAClause;
  const bySound = lookUp(soundingAlike(told));
  if (bySound.concepts.length > 0) return { ...bySound, wasRespelt: true };

  // "Volume of a cone" is about volume, but "cell phone" is not about cells.
  const asked = await kit.embed(told);
  const isOnTheSubject = async ({ term, definition }: Concept) =>
    similarity(asked, await kit.embed(`${term}: ${definition}`)) >= SAME_SUBJECT;
  const verdicts = await Promise.all(whole.mentioned.map(isOnTheSubject));
  const near = whole.mentioned.filter((_, at) => verdicts[at]);
  const concepts = near.every(({ subject }) => subject === near[0]!.subject) ? near.slice(0, MOST_PARTS) : [];
  return concepts.length > 0 ? { ...whole, concepts, isPartial: true } : whole;
}
