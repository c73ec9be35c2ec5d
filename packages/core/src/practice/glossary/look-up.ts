import { stem, wordSet } from '../../text/words';
import { plainWords } from '../pupil-words/spelling';
import type { Concept, Subject } from './concept';
import { CONCEPTS_BY_NAME, glossarySpelling, keyOf, namesOf, withoutArticles } from './names';

const keys = (words: string) => new Set([...wordSet(words)].map(keyOf));

/** Words that ask about a concept without changing which concept it is. */
const ASKING = keys(`
  a about again all am an and any are at be between both by calculate called can cant compare confused confusing could
  define definition did difference different do does doing dont example exactly explain find finding for from get got happen
  hard have help homework how i im in is it its just know learn learning lesson like make me mean meaning meant miss
  my need not of on or out please pls plz really said say school simple sir so spot stuck teacher tell term test thank
  that the them there these they thing this to today topic understand use used versus vs want was we were what whats
  when where which who why with word work working would write year you your cause caused important formed made
  isnt arent doesnt same one mixing mix up keep tomorrow away quiz exam never always
`);
const SUBJECT_WORDS = new Map<string, Subject>(
  Object.entries({
    maths: 'maths math geometry',
    English: 'english grammar poetry poem writing reading literacy literature story',
    science: 'science biology chemistry physics experiment',
    geography: 'geography map',
    history: 'history',
    society: 'society civics economics business pshe',
    computing: 'computing computer python scratch coding programming ict',
    'the arts': 'art music drama drawing',
  } satisfies Record<Subject, string>).flatMap(([subject, words]) =>
    [...keys(words)].map((word) => [word, subject as Subject]),
  ),
);
const BEFORE_A_NAME = keys('a the and between vs');
const MOST_CONCEPTS = 4;
const LONGEST_NAME = 5;
const MOST_WORDS = 40;

interface Mention {
  from: number;
  to: number;
  meanings: Concept[];
}

export interface LookUp {
  /** What was asked for: one concept, or a few to tell apart. Empty when the glossary does not have it. */
  concepts: Concept[];
  /** The same name in other subjects. */
  otherMeanings: Concept[];
  /** Concepts named inside a question that is about something else. */
  mentioned: Concept[];
  /** The name was reached by mending its spelling. */
  wasRespelt: boolean;
}

const isNumber = (word = '') => /^\d+$/.test(word);
const isFiller = (word: string) => ASKING.has(word) || SUBJECT_WORDS.has(word) || isNumber(word);

function mentionsIn(words: string[]): Mention[] {
  const mentions: Mention[] = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = Math.min(words.length, from + LONGEST_NAME); to > from; to--) {
      const meanings = CONCEPTS_BY_NAME.get(words.slice(from, to).join(' '));
      if (!meanings) continue;
      mentions.push({ from, to, meanings });
      from = to - 1;
      break;
    }
  }
  // In "what does gravity mean" and "a loop in coding", the second name is only part of the asking.
  const isAsking = ({ from, to }: Mention) =>
    to - from === 1 && from > 0 && !BEFORE_A_NAME.has(words[from - 1]!) && isFiller(words[from]!);
  const plain = mentions.filter((mention) => !isAsking(mention));
  if (plain.length > 0) return plain;
  return words.every(isFiller) && !asksAboutNothing(words) ? mentions.slice(0, 1) : [];
}

const asksAboutNothing = (words: string[]) => / (?:it|this|that|they|you) mean$/.test(words.join(' '));

const wordsAbout = (concept: Concept) =>
  new Set(plainWords([...namesOf(concept), concept.definition, concept.example, ...concept.steps].join(' ')).map(stem));

function read(typed: string) {
  const asTyped = plainWords(typed).slice(0, MOST_WORDS);
  const words = withoutArticles(
    asTyped.flatMap((word) => (isFiller(keyOf(word)) ? word : glossarySpelling(word).split(' '))),
  ).map(keyOf);
  const mentions = mentionsIn(words);
  const isInName = (at: number) => mentions.some(({ from, to }) => at >= from && at < to);
  const subject = words.map((word, at) => !isInName(at) && SUBJECT_WORDS.get(word)).find(Boolean);
  return { asTyped, words, mentions, isInName, subject };
}

export interface NameUsed {
  name: string[];
  /** Nothing but the asking comes before it. */
  opens: boolean;
  /** The word after it, respelt. */
  next?: string;
  /** Its meanings, in the subject that the pupil named if they named one. */
  meanings: Concept[];
}

/** Every name in a question, whatever is round it: "natural selection" in "what is natural selection Darwin". */
export function namesUsed(typed: string): NameUsed[] {
  const { words, mentions, subject } = read(typed);
  return mentions.map(({ from, to, meanings }) => ({
    name: words.slice(from, to),
    opens: words.slice(0, from).every(isFiller),
    next: words[to],
    meanings: meanings.filter((each) => !subject || each.subject === subject),
  }));
}

/**
 * Finds what a pupil asked for. A name with any other word attached ("cell division", "area of a kite")
 * is a different concept, so it is only `mentioned`.
 */
export function lookUp(typed: string): LookUp {
  const { asTyped, words, mentions, isInName, subject } = read(typed);
  const meant = mentions.map(({ meanings }) => meanings.find((each) => each.subject === subject) ?? meanings[0]!);
  const concepts = [...new Set(meant)];

  const isMeaningful = (at: number) => at in words && !isFiller(words[at]!);
  // In a list ("mean median mode") or a question ("how do volcanoes erupt"), a neighbour narrows nothing.
  const isList = mentions.length > 2;
  const isQuestion = /^(?:how|why) do/.test(words.join(' '));
  const narrows = (at: number) => isMeaningful(at) && (isInName(at) ? !isList : !isQuestion);
  // "Gravity on the Moon" is one idea, not two.
  const isPlacedInAnother = (at: number) => ['in', 'on'].includes(words[at]!) && (isInName(at + 1) || isInName(at + 2));
  const isNarrowed = ({ from, to }: Mention) =>
    narrows(from - 1) ||
    narrows(to) ||
    isPlacedInAnother(to) ||
    (words[to] === 'of' && !isNumber(words[to + 1])) ||
    (words[from - 1] === 'of' && isMeaningful(from - 2));
  const covered = concepts.map(wordsAbout);
  const isCovered = (word: string, at: number) =>
    isInName(at) || !isMeaningful(at) || covered.some((own) => own.has(stem(word)));
  const isWrongSubject = subject && words.includes('in') && concepts.some((each) => each.subject !== subject);
  const isAnswered =
    concepts.length <= MOST_CONCEPTS && !mentions.some(isNarrowed) && words.every(isCovered) && !isWrongSubject;
  if (!isAnswered) return { concepts: [], otherMeanings: [], mentioned: concepts, wasRespelt: false };

  const typedKeys = new Set(asTyped.map(keyOf));
  return {
    concepts,
    otherMeanings: subject
      ? []
      : mentions.flatMap(({ meanings }) => meanings).filter((each) => !concepts.includes(each)),
    mentioned: [],
    wasRespelt: words.some((word, at) => isInName(at) && !typedKeys.has(word)),
  };
}
