// The glossary gives true facts about the terms that a teacher names, where the library has no lesson on them.
import type { Kit } from '../../compose/kit';
import { fold, wordCount } from '../../text/words';
import { GLOSSARY } from '../glossary';
import type { Concept } from '../glossary/concept';
import { lookUp } from '../glossary/look-up';
import { namesOf } from '../glossary/names';
import { TOPICS } from '.';
import { LESSONS } from './lessons';
import type { Subject } from './topic';
import { partsOf, piecesOf, stemsOf, subjectWordsOf } from './wording';

const MOST_TERMS = 3;
const SHORTEST_KEY_WORD = 5;
const RELATED = 0.3;
const SAME_MEANING = 0.5;
const TAUGHT_IN: Record<Concept['subject'], readonly Subject[]> = {
  maths: ['maths'],
  English: ['reading', 'writing'],
  science: ['science', 'geography'],
  geography: ['geography', 'science', 'society'],
  history: ['history', 'society'],
  society: ['society', 'belief', 'wellbeing'],
  computing: ['computing'],
  'the arts': ['art', 'music', 'drama'],
};

/** The terms that are named, in order, and in this subject's sense: “volume” in maths is not “volume” in music. */
export async function termsIn(kit: Kit, statement: string, subject: Subject): Promise<Concept[]> {
  const named = partsOf(statement)
    .map(lookUp)
    .flatMap(({ concepts, mentioned, wasRespelt }) => (wasRespelt ? [] : [...concepts, ...mentioned]));
  const meanings = [...new Set(named.map(({ term }) => term))].flatMap(
    (term) => GLOSSARY.find((each) => each.term === term && TAUGHT_IN[each.subject].includes(subject)) ?? [],
  );
  const ranked = await kit.rank(
    meanings.map((concept) => ({ concept, phrases: [`${concept.term}: ${concept.definition}`] })),
    statement,
  );
  const isMeant = (concept: Concept) => {
    const { score } = ranked.find(({ entry }) => entry.concept === concept)!;
    if (!fold(statement).includes(fold(concept.term))) return false;
    const isPlain = concept.term.includes(' ') || isCentral(statement, concept);
    return isAllOf(statement, [concept]) || score >= (isPlain ? RELATED : SAME_MEANING);
  };
  return meanings.filter(isMeant).slice(0, MOST_TERMS);
}

/** Whether the terms' own names account for every subject word. */
function isAllOf(text: string, concepts: readonly Concept[]): boolean {
  const [names, words] = [stemsOf(concepts.flatMap(namesOf).join(' ')), subjectWordsOf(text)];
  return words.length > 0 && words.every((word) => names.includes(word));
}

/** Whether the term is a whole part of the goal, and not only mentioned along the way. */
const isCentral = (statement: string, concept: Concept): boolean =>
  piecesOf(statement).some((piece) => isAllOf(piece, [concept]));

/** Whether the lesson is on this very term, and nothing else. */
export const isTaught = (statement: string, concept: Concept): boolean => isAllOf(statement, [concept]);

/** The subject of a goal that is just one of the glossary's terms. */
export function subjectOfTerm(statement: string): Subject | undefined {
  const { concepts, wasRespelt } = lookUp(statement);
  const term = concepts.find((each) => isTaught(statement, each));
  return term && !wasRespelt ? TAUGHT_IN[term.subject][0] : undefined;
}

/** The words of a goal that the library teaches as key words in its subject. */
export function keyWordsIn(statement: string, subject: Subject): string[] {
  const phrase = (text: string) => ` ${stemsOf(text).join(' ')} `;
  const known = [...TOPICS, ...LESSONS]
    .filter(({ subjects }) => subjects.includes(subject))
    .flatMap(({ words = [] }) => words);
  const said = phrase(statement);
  const found = [...new Set(known)].filter(
    (word) =>
      word.length >= SHORTEST_KEY_WORD &&
      !/\d/.test(word) &&
      subjectWordsOf(word).length === wordCount(word) &&
      said.includes(phrase(word)),
  );
  return found.filter(
    (word, at) =>
      found.findIndex((other) => phrase(other) === phrase(word)) === at &&
      !found.some(
        (other) => other.length > word.length && phrase(other) !== phrase(word) && phrase(other).includes(phrase(word)),
      ),
  );
}
