// The glossary gives true facts about the terms that a teacher names, where the library has no lesson on them.
import type { Kit } from '../../compose/kit';
import { fold } from '../../text/words';
import { GLOSSARY } from '../glossary';
import type { Concept } from '../glossary/concept';
import { lookUp } from '../glossary/look-up';
import { namesOf } from '../glossary/names';
import { TOPICS } from '.';
import { TAUGHT_IN } from './place';
import type { Subject } from './topic';
import { partsOf, piecesOf, stemsOf, subjectWordsOf } from './wording';

const MOST_TERMS = 3;
const RELATED = 0.3;
const SAME_MEANING = 0.5;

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
    const isSpeltOut = fold(statement).includes(fold(concept.term));
    const isInSubject = TAUGHT_IN[concept.subject][0] === subject;
    const isPlain =
      (isSpeltOut && concept.term.includes(' ')) || (isCentral(statement, concept) && (isSpeltOut || isInSubject));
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

/** Whether the lesson is on this very term. One word that names a whole topic, such as “light”, is only its unit. */
export function isTaught(statement: string, concept: Concept): boolean {
  const { term } = concept;
  const isAUnit = !term.includes(' ') && TOPICS.some(({ cue, covers }) => covers && cue.test(term));
  return (
    isAllOf(statement, [concept]) || (fold(statement).includes(fold(term)) && isCentral(statement, concept) && !isAUnit)
  );
}
