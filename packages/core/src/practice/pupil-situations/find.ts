import { similarity, type Kit } from '../../compose/kit';
import { contentStems } from '../../text/words';
import { createFinder, cueWords } from '../pupil-words/finder';
import type { Particulars } from '../pupil-words/slots';
import { isUrgent, SITUATIONS } from '.';
import type { HelpTopic, Situation } from './situation';

const { respell } = createFinder(SITUATIONS);

// Each is added to the cosine between the pupil's words and a situation's phrases.
const FOR_A_CUE = 0.17;
const FOR_THE_WISH = 0.2;
const FOR_SHARED_WORDS = 0.2;
const FOR_BEING_BROAD = -0.08;
const FOR_ANOTHER_TOPIC = -0.2;

const SURE_WITH_A_CUE = 0.41;
const SURE_OF_ANOTHER_TOPIC = 0.52;
// Likeness cannot tell who did what to whom, or one remark or sum from another.
const SURE_WITHOUT_A_CUE = 0.7;
const ABOUT_PEOPLE: readonly HelpTopic[] = ['a falling-out', 'what did they mean'];
const CLEAR_LEAD = 0.03;
const URGENT_WITHOUT_CUE = 0.62;

/** The topics that a pupil may have meant by each chip. A row about spelling is not a spelling check. */
const NEIGHBOURS: Record<HelpTopic, readonly HelpTopic[]> = {
  instructions: ['asking a teacher', 'checking my work'],
  'asking a teacher': ['instructions', 'joining in', 'a falling-out'],
  'checking my work': ['instructions', 'asking a teacher'],
  'joining in': ['a falling-out', 'asking a teacher'],
  'a falling-out': ['joining in', 'what did they mean', 'asking a teacher'],
  'what did they mean': ['a falling-out', 'joining in', 'instructions', 'asking a teacher'],
};

/** Cosine to the middle of an entry's phrases. */
async function likenessTo(kit: Kit, { phrases }: Situation, words: Float32Array): Promise<number> {
  const vectors = await kit.embedFixed(phrases);
  const middle = words.map((_, at) => vectors.reduce((sum, vector) => sum + vector[at]!, 0));
  return similarity(words, middle) / (Math.sqrt(similarity(middle, middle)) || 1);
}

const VOCABULARIES = new Map(
  SITUATIONS.map((each) => [
    each,
    new Set(contentStems([...each.phrases, ...cueWords(each.cue)].join(' ').replace(/’/g, ''))),
  ]),
);
const USES = new Map<string, number>();
for (const stems of VOCABULARIES.values()) for (const stem of stems) USES.set(stem, (USES.get(stem) ?? 0) + 1);

/** The share of the pupil's words that a situation also uses, with rare words counting for more. */
function sharedWords(situation: Situation, stems: string[]): number {
  const rarity = (some: string[]) => some.reduce((sum, stem) => sum + Math.log(SITUATIONS.length / USES.get(stem)!), 0);
  return rarity(stems.filter((stem) => VOCABULARIES.get(situation)!.has(stem))) / (rarity(stems) || 1);
}

const BESIDE_THE_REQUEST = /^please can i | (?:for|in|at|on|during|when|because|so|today|please)\b.*/g;
const LIGHT_VERB = /\b(?:get|use|have|go|eat|take|change|fill|bring|fetch|keep|wear)\b/g;
const MOST_OF_A_REQUEST = 0.6;

/** "Can I pray at lunch" holds a word for food, but asks for something else. */
function answersRequest(situation: Situation, request: string): boolean {
  const asked = request.replace(BESIDE_THE_REQUEST, '');
  const stems = contentStems(asked.replace(LIGHT_VERB, ''));
  const cued = contentStems(situation.cue?.exec(request)?.[0] ?? '');
  const known = stems.filter((stem) => cued.includes(stem) || VOCABULARIES.get(situation)!.has(stem));
  const isCovered = cued.includes(stems[0]!) || known.length >= stems.length * MOST_OF_A_REQUEST;
  return situation.topic === 'asking a teacher' && isCovered;
}

/** A pupil who wants to ask about algebra does not want an equation checked. */
const decidesUnder = (entry: Situation, topic: HelpTopic) =>
  entry.topic === topic ||
  entry.beforeAnyAttempt === true ||
  ['asking a teacher', 'what did they mean'].includes(entry.topic);

const castsAsWronged = ({ words }: Situation) => words.includes('when you {theirDeed');

/** Respelling drops the marks that say what kind of sum it is. */
const withSignsInWords = (text: string) =>
  /\d\/\d+ ?[-+x×÷] ?\d/.test(text)
    ? `${text} fractions`
    : text
        .replace(/\+(?= ?\d)/g, ' plus ')
        .replace(/÷/g, ' divided by ')
        .replace(/%/g, ' percent ');

/** Whether the words hold what this situation is about. One with no cue takes any. */
export const bearsOn = ({ cue }: Pick<Situation, 'cue'>, words: string): boolean => cue?.test(respell(words)) ?? true;

/**
 * The situation that the words describe, or nothing. A pupil may tap the wrong topic, so a clear fit nearby counts.
 * What they want to ask for counts above their reasons.
 */
export async function findSituation(
  kit: Kit,
  text: string,
  topic: HelpTopic,
  { wish = '', said, mySide, result }: Particulars = {},
): Promise<Situation | undefined> {
  const plain = respell(withSignsInWords(text));
  const matches = await kit.rank(SITUATIONS, plain);
  const urgent = matches.find(
    ({ entry, cued, score }, place) => isUrgent(entry) && (cued || (place === 0 && score >= URGENT_WITHOUT_CUE)),
  );
  if (urgent) return urgent.entry;

  const near = matches.filter(
    ({ entry }) =>
      !isUrgent(entry) &&
      !entry.general &&
      !(entry.beforeAnyAttempt && result) &&
      [topic, ...NEIGHBOURS[topic]].includes(entry.topic),
  );
  // The library puts a request for answers before the checks of any one subject.
  const decided = SITUATIONS.filter(
    (entry) =>
      entry.decisive && decidesUnder(entry, topic) && near.some((match) => match.cued && match.entry === entry),
  );
  if (decided.length > 0) return decided.find((entry) => entry.topic === topic) ?? decided[0];

  const [words, wished] = [await kit.embed(plain), respell(wish)];
  const stems = [...new Set(contentStems(plain))].filter((stem) => USES.has(stem));
  const isOnlyARequest = topic === 'asking a teacher' && contentStems(plain).length <= contentStems(wished).length;
  const isRuledOut = (entry: Situation) =>
    (isOnlyARequest && !answersRequest(entry, wished)) ||
    (mySide !== undefined && castsAsWronged(entry)) ||
    // Words that someone else said are not the pupil's own request or wish to join.
    (said !== undefined && topic === 'what did they mean' && !ABOUT_PEOPLE.includes(entry.topic));
  const weighed = await Promise.all(
    near
      .filter(({ entry }) => !isRuledOut(entry))
      .map(async ({ entry, cued }) => ({
        entry,
        cued,
        weight:
          (await likenessTo(kit, entry, words)) +
          FOR_SHARED_WORDS * sharedWords(entry, stems) +
          (cued ? FOR_A_CUE : 0) +
          (topic === 'asking a teacher' && entry.cue?.test(wished) ? FOR_THE_WISH : 0) +
          (entry.broad ? FOR_BEING_BROAD : 0) +
          (entry.topic === topic ? 0 : FOR_ANOTHER_TOPIC),
      })),
  );
  const [first, second] = weighed.sort((a, b) => b.weight - a.weight);
  if (!first) return undefined;
  const isClear = first.weight >= SURE_WITHOUT_A_CUE && first.weight - (second?.weight ?? 0) >= CLEAR_LEAD;
  const isCuedAndClose = ({ entry, cued, weight }: (typeof weighed)[number]) =>
    cued &&
    weight >= Math.max(entry.topic === topic ? SURE_WITH_A_CUE : SURE_OF_ANOTHER_TOPIC, first.weight - FOR_A_CUE);
  return (isClear ? first : weighed.find(isCuedAndClose))?.entry;
}
