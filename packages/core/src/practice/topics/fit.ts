// A cue shows that a topic is mentioned. It is the lesson only if it also accounts for the words round the cue.
import type { Kit } from '../../compose/kit';
import { contentStems, stem, wordsOf } from '../../text/words';
import { lookUp } from '../glossary/look-up';
import { CONCEPTS_BY_NAME, keyOf, namesOf } from '../glossary/names';
import { COMMON_WORDS } from '../pupil-words/dictionary';
import { cueWords } from '../pupil-words/finder';
import type { Topic } from './topic';

/** These say that something is taught, and nothing about what. */
const OF_ANY_LESSON = new Set(
  contentStems(`
    intro introduction introduce lesson unit topic recap review revise revision reteach practice practise learn teach
    understand know explore investigate identify recognise recognize describe explain compare contrast name label sort
    group order find work solve calculate use make draw write read build create show say tell give get keep look test
    measure convert plan basic simple different difference between type kind part main key first new own more than vs
    two three four step method skill problem question idea fact example thing way many much way happen form apply
    evaluate analyse analyze discuss determine interpret represent including during
  `),
);
const COMMON = new Set(COMMON_WORDS.map(stem));
/** What follows is the lesson's setting or materials, which any topic can take. */
const BETWEEN_PHRASES =
  /[,:;(?]| [–—-] | (?:using|with|from|in|at|on|to|for|as|by|through|after|about|like|round|around|then) /i;

const FOR_A_COMMON_WORD = 0.5;
const FOR_A_TERM = 1.5;
const FOR_THE_SETTING = 0.25;
const UNRELATED = 0.2;
const RELATED = 0.45;
const MOST_WORDS_WEIGHED = 8;
const HARDLY_ANY = 0.2;
const LONG_WORD = 8;
const FOR_A_PLAIN_NAME = 0.2;
const LEAST_MARGIN = 0.125;

export const phrasesOf = (statement: string): string[] => statement.split(BETWEEN_PHRASES);

async function likenessOf(kit: Kit, { name, goal }: Topic, words: string): Promise<number> {
  const [match] = await kit.rank([{ phrases: [name, goal.replace('{topic}', name)] }], words);
  return match!.score;
}

function vocabularyOf({ name, goal, snag, words = [], show, model, practice, check, cue }: Topic): Set<string> {
  return new Set(contentStems([name, goal, snag, ...words, show, model, practice, check, ...cueWords(cue)].join(' ')));
}

export const knowsAll = (topic: Topic, words: string): boolean =>
  contentStems(words).every((each) => vocabularyOf(topic).has(each));

const cuedWords = ({ cue }: Topic, statement: string) => [
  ...new Set(wordsOf((statement.match(new RegExp(cue, 'gi')) ?? []).join(' '))),
];

const weightOf = (word: string) =>
  CONCEPTS_BY_NAME.has(keyOf(word)) ? FOR_A_TERM : COMMON.has(stem(word)) ? FOR_A_COMMON_WORD : 1;

/** The share of a statement that a topic has nothing on. Its opening phrase, and the one with the cue, count most. */
async function unaccountedFor(kit: Kit, topic: Topic, statement: string): Promise<number> {
  const vocabulary = vocabularyOf(topic);
  const cued = cuedWords(topic, statement);
  const isTelling = (word: string) =>
    /^\p{L}{3}/u.test(word) && contentStems(word).some((each) => cued.includes(word) || !OF_ANY_LESSON.has(each));
  // What follows a colon or dash only says how a topic that was named by itself will be taught.
  const [heading = ''] = statement.split(/[:,?]| [–—-] /);
  const named = wordsOf(heading).filter(isTelling);
  if (named.length > 0 && named.every((word) => cued.includes(word))) return 0;
  const weighed = phrasesOf(statement)
    .map((phrase) => wordsOf(phrase).filter(isTelling))
    .filter((words) => words.length > 0)
    .flatMap((words, at) => {
      const isCentral = at === 0 || words.some((word) => cued.includes(word));
      return words.map((word) => ({ word, weight: weightOf(word) * (isCentral ? 1 : FOR_THE_SETTING) }));
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_WORDS_WEIGHED);

  async function strangeness(word: string): Promise<number> {
    if (cued.includes(word) || vocabulary.has(stem(word))) return 0;
    const likeness = await likenessOf(kit, topic, word);
    return Math.min(1, Math.max(0, (RELATED - likeness) / (RELATED - UNRELATED)));
  }
  let [strange, all] = [0, 0];
  for (const { word, weight } of weighed) {
    strange += weight * (await strangeness(word));
    all += weight;
  }
  return strange / (all || 1);
}

/** The more of a statement that is strange to a topic, the closer the two must be in meaning. */
export async function accountsFor(kit: Kit, topic: Topic, statement: string): Promise<boolean> {
  const strange = await unaccountedFor(kit, topic, statement);
  const cued = cuedWords(topic, statement);
  // Several words together, or a long one from the topic's own name, seldom have a second meaning.
  const isPlainlyNamed =
    cued.length > 1 || cued.some((word) => word.length >= LONG_WORD && contentStems(topic.name).includes(stem(word)));
  const likeness = await likenessOf(kit, topic, statement);
  const support = likeness + (isPlainlyNamed && likeness >= UNRELATED ? FOR_A_PLAIN_NAME : 0);
  return strange <= HARDLY_ANY || support - strange >= LEAST_MARGIN;
}

/** All of maths is alike in meaning, so only its terms tell “adding vectors” from adding. */
export function namesOtherMaths(topic: Topic, statement: string): boolean {
  if (topic.subjects[0] !== 'maths') return false;
  const vocabulary = vocabularyOf(topic);
  const { concepts, mentioned } = lookUp(phrasesOf(statement)[0]!);
  return [...concepts, ...mentioned].some(
    (concept) =>
      concept.subject === 'maths' &&
      !namesOf(concept).some(
        (name) => topic.cue.test(name) || contentStems(name).every((each) => vocabulary.has(each)),
      ),
  );
}
