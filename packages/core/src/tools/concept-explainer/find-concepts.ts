// Reads a pupil's question more freely than the glossary's own look-up, and says when it has only part of it.
import { similarity, type Kit } from '../../compose/kit';
import { GLOSSARY } from '../../practice/glossary';
import type { Concept, Subject } from '../../practice/glossary/concept';
import { lookUp, namesUsed, type LookUp, type NameUsed } from '../../practice/glossary/look-up';
import { namesOf } from '../../practice/glossary/names';
import { clausesOf } from '../../practice/pupil-words/clauses';
import { FAMILIAR_WORDS, isRealWord } from '../../practice/pupil-words/dictionary';
import { createGuesser, plainWords } from '../../practice/pupil-words/spelling';
import { tidy } from '../../practice/pupil-words/tidy';
import { contentStems, wordSet } from '../../text/words';
import { nameAsked, QUESTION_FRAME } from './unknown';

export interface Found extends LookUp {
  /** The concepts are key words in the question, and may not be all that it asks. */
  isPartial?: boolean;
}

const ORDINALS: Readonly<Record<string, string>> = { '1st': 'first', '2nd': 'second', '3rd': 'third' };
const AFTER_THE_QUESTION = /(?<=\bmeans?) (?=my|the|miss|sir|we|it|in our)\b.*/i;
const SAME_SUBJECT = 0.45;
const NAMES_TWO = /\b(?:and|or|vs|of|in|with|from)\b/i;
const A_QUESTION = /\b(?:how|why|when|where)\b/i;
const ABOUT_THE_SAME_IDEA = /\b(?:rules?|formula|equation|questions?|problems?|steps|stuff|sums|method|diagram)\b/i;
/** "Kinetic and potential energy". */
const SHARING_A_WORD = /\b(\w+) (?:and|or|vs|v) (\w+) (\w+)\b/i;
const CONTRASTS = /\b(?:and|or|vs|same as|isn’t it)\b/i;
/** A bracket or dash ends a name as surely as "like" does. */
const AN_ASIDE = /[(,:]| [-–] /;
const ENDS_A_NAME = wordSet('like not for and or vs why how which what when is isnt i my we it its from with');
const EVERYDAY_WORDS = new Set(FAMILIAR_WORDS);
const CIVIC_SUBJECTS: readonly Subject[] = ['history', 'society'];

const isAllied = (one: Subject, other: Subject) =>
  one === other || (CIVIC_SUBJECTS.includes(one) && CIVIC_SUBJECTS.includes(other));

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

/** Its own term is there, and not as half of another: "pressure point" is not about pressure. */
function standsAlone({ term }: Concept, told: string): boolean {
  const own = contentStems(term);
  const asked = contentStems(told.replace(QUESTION_FRAME, ''));
  const isCompound = !NAMES_TWO.test(told) && !A_QUESTION.test(told) && asked.length === own.length + 1;
  return own.every((word) => asked.includes(word)) && (!isCompound || ABOUT_THE_SAME_IDEA.test(told));
}

const likenessOf = async (kit: Kit, told: string, concepts: Concept[]) => {
  const asked = await kit.embed(told);
  const scored = await Promise.all(
    concepts.map(async (concept) => ({
      concept,
      likeness: similarity(asked, await kit.embed(`${concept.term}: ${concept.definition}`)),
    })),
  );
  return scored.sort((a, b) => b.likeness - a.likeness);
};

/** An everyday word may be half of some other name, as in "pressure point". A technical one seldom is. */
const isTechnical = ({ name }: NameUsed) => name.length > 1 || !EVERYDAY_WORDS.has(name[0]!);

async function byOpeningName(kit: Kit, told: string): Promise<Concept | undefined> {
  const opening = namesUsed(told).find((each) => each.opens && (isTechnical(each) || ENDS_A_NAME.has(each.next!)));
  const meanings = opening?.meanings ?? [];
  return meanings.length > 1 ? (await likenessOf(kit, told, meanings))[0]!.concept : meanings[0];
}

/** A technical name with something before it: "special right triangles". */
async function byInnerName(kit: Kit, asked: string): Promise<Concept | undefined> {
  const meanings = namesUsed(asked)
    .filter(isTechnical)
    .flatMap((each) => each.meanings);
  const [best] = await likenessOf(kit, asked, meanings);
  return best && best.likeness >= SAME_SUBJECT ? best.concept : undefined;
}

export async function findConcepts(kit: Kit, typed: string): Promise<Found> {
  const words = typed.replace(/\b[123](?:st|nd|rd)\b/gi, (ordinal) => ORDINALS[ordinal.toLowerCase()] ?? ordinal);
  const both = SHARING_A_WORD.test(words) ? lookUp(words.replace(SHARING_A_WORD, '$1 $3 and $2 $3')) : undefined;
  const whole = lookUp(words);
  if (both?.concepts.length === 2 && whole.concepts.length !== 1) return both;
  // A question that uses several terms is about the first of them.
  if (whole.concepts.length > 2 && /\b(?:why|how)\b/i.test(words) && !NAMES_TWO.test(words))
    return { ...whole, concepts: whole.concepts.slice(0, 1), isPartial: true };
  if (whole.concepts.length > 0) return whole;

  const told = tidy(words);
  const clauses = clausesOf(told.replace(AFTER_THE_QUESTION, '')).map((clause) => clause.words);
  const inAClause = [told, ...clauses].map(lookUp).find(({ concepts }) => concepts.length > 0);
  if (inAClause && whole.mentioned.every((each) => each.term === 'mean' || inAClause.concepts.includes(each)))
    return inAClause;
  const bySound = lookUp(soundingAlike(told));
  if (bySound.concepts.length > 0) return { ...bySound, wasRespelt: true };

  // "Volume of a cone" is about volume, but "cell phone" is not about cells.
  const inSubject = namesUsed(words).flatMap(({ meanings }) => meanings);
  const named = whole.mentioned.filter((concept) => inSubject.includes(concept) && standsAlone(concept, told));
  const alike = (await likenessOf(kit, told, named)).filter(({ likeness }) => likeness >= SAME_SUBJECT);
  const near = named.filter((each) => alike.some(({ concept }) => concept === each));
  const opening = await byOpeningName(kit, words.replace(AN_ASIDE, ' like '));
  if (
    !opening &&
    inAClause &&
    whole.mentioned.every(({ subject }) => isAllied(subject, inAClause.concepts[0]!.subject))
  )
    return inAClause;
  const main =
    opening ??
    (near.every(({ subject }) => subject === near[0]!.subject) ? near[0] : undefined) ??
    (await byInnerName(kit, nameAsked(words)));
  if (!main) return whole;
  const second = CONTRASTS.test(told) ? near.filter((each) => each !== main && each.subject === main.subject) : [];
  return { ...whole, concepts: [main, ...second.slice(0, 1)], isPartial: true };
}
