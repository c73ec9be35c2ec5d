import { CUE_BONUS, type Kit } from '../../compose/kit';
import weights from '../../sorters/pupil-situations.json';
import { sorterFrom } from '../../sorters/sorter';
import { contentStems, wordSet } from '../../text/words';
import { createFinder, cueWords } from '../pupil-words/finder';
import type { Particulars } from '../pupil-words/slots';
import { isUrgent, labelOf, SITUATIONS } from '.';
import { FAMILIES, type Family } from './families';
import type { HelpTopic, Situation } from './situation';

const { respell } = createFinder(SITUATIONS);
const sort = sorterFrom(weights);

// Each is added to the sorter's log odds.
const FOR_A_CUE = { usual: 2.6, broad: 1.2, decisive: 4.5 };
const FOR_THE_NEAREST_PHRASE = 4;
const FOR_THE_WISH = 2;
const FOR_ANOTHER_TOPIC = -4;

const SURE = { cued: 0.4, uncued: 0.58, uncuedRemark: 0.85, family: 0.5, urgent: 0.35, overABroadOne: 0.25 };
/** Below these log odds, the likeliest situation is only the least unlike. */
const NONE_OF_THEM = -3.8;
const URGENT_WITHOUT_CUE = 0.62;
const ABOUT_PEOPLE: readonly HelpTopic[] = ['a falling-out', 'what did they mean'];

/** The topics that a pupil may have meant by each chip. A row about spelling is not a spelling check. */
const NEIGHBOURS: Record<HelpTopic, readonly HelpTopic[]> = {
  instructions: ['asking a teacher', 'checking my work'],
  'asking a teacher': ['instructions', 'joining in', 'a falling-out'],
  'checking my work': ['instructions', 'asking a teacher'],
  'joining in': ['a falling-out', 'asking a teacher'],
  'a falling-out': ['joining in', 'what did they mean', 'asking a teacher'],
  'what did they mean': ['a falling-out', 'joining in', 'instructions', 'asking a teacher'],
};

const VOCABULARIES = new Map(
  SITUATIONS.map((each) => [
    each,
    new Set(contentStems([...each.phrases, ...cueWords(each.cue)].join(' ').replace(/’/g, ''))),
  ]),
);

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

// Likeness cannot tell who did what to whom.
const OPENS_WITH_THEIR_DEED =
  /^(?:my (?:best )?|this |an? )?(?!i |we )\w+ (?:keeps |always |just )?(?:took|threw|hid|broke|stole|ripped|ruined|wrecked|smashed|destroyed|blew|killed|deleted|changed|redid|pranked|pulled|knocked|spil\w+|lost|forgot|made|put|posted|sent|played)\b/;
const CASTS_AS_THE_CAUSE = wordSet(
  'my-prank my-joke their-thing changed-their-work i-let-them-down i-left-them-out message-misread hurt-by-accident',
);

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

export interface Recognised {
  situation?: Situation;
  /** Its cue is in the words, as well as its being the likeliest. */
  isCued?: boolean;
  family?: Family;
}

function leastChance({ broad, topic }: Situation, isCued: boolean): number {
  if (isCued || broad) return SURE.cued;
  // One remark is much like another to the sorter.
  return topic === 'what did they mean' ? SURE.uncuedRemark : SURE.uncued;
}

function cueWeight(entry: Situation, topic: HelpTopic): number {
  if (entry.general) return 0;
  if (entry.decisive && decidesUnder(entry, topic)) return FOR_A_CUE.decisive;
  return entry.broad ? FOR_A_CUE.broad : FOR_A_CUE.usual;
}

/**
 * The situation that the words describe, and its family, as far as either is sure. A pupil may tap the wrong topic, so
 * a clear fit nearby counts. What they want to ask for counts above their reasons.
 */
export async function recognise(
  kit: Kit,
  text: string,
  topic: HelpTopic,
  { wish = '', said, mySide, result }: Particulars = {},
): Promise<Recognised> {
  const plain = respell(withSignsInWords(text));
  const matches = await kit.rank(SITUATIONS, plain);
  const urgent = matches.find(
    ({ entry, cued, score }, place) => isUrgent(entry) && (cued || (place === 0 && score >= URGENT_WITHOUT_CUE)),
  );
  if (urgent) return { situation: urgent.entry, isCued: true };

  const wished = respell(wish);
  const isOnlyARequest = topic === 'asking a teacher' && contentStems(plain).length <= contentStems(wished).length;
  const isRuledOut = (entry: Situation) =>
    ![topic, ...NEIGHBOURS[topic]].includes(entry.topic) ||
    (entry.beforeAnyAttempt && result) ||
    (isOnlyARequest && !answersRequest(entry, wished)) ||
    (mySide !== undefined && castsAsWronged(entry)) ||
    (CASTS_AS_THE_CAUSE.has(labelOf(entry)) && OPENS_WITH_THEIR_DEED.test(plain)) ||
    // Words that someone else said are not the pupil's own request or wish to join.
    (said !== undefined && topic === 'what did they mean' && !ABOUT_PEOPLE.includes(entry.topic));
  // A request for answers counts above the subject that they are in.
  const decided = SITUATIONS.filter(
    (entry) => entry.decisive && !isRuledOut(entry) && matches.some((match) => match.cued && match.entry === entry),
  );
  const first = decided.find((entry) => entry.topic === topic) ?? decided[0];
  if (first?.beforeAnyAttempt) return { situation: first, isCued: true };

  const chances = new Map((await sort(kit, plain)).map(({ label, chance }) => [label, chance]));
  const weighed = matches
    .filter(({ entry }) => !isRuledOut(entry))
    .map(({ entry, cued, score }) => {
      const chance = Math.min(chances.get(labelOf(entry)) ?? 0, 1 - Number.EPSILON);
      const more =
        FOR_THE_NEAREST_PHRASE * (score - (cued ? CUE_BONUS : 0)) +
        (cued ? cueWeight(entry, topic) : 0) +
        (topic === 'asking a teacher' && entry.cue?.test(wished) ? FOR_THE_WISH : 0) +
        (entry.topic === topic ? 0 : FOR_ANOTHER_TOPIC);
      return { entry, cued, odds: (chance / (1 - chance)) * Math.exp(more) };
    })
    .sort((a, b) => b.odds - a.odds);
  const oddsOf = (some: typeof weighed) => some.reduce((sum, { odds }) => sum + odds, 0);
  const total = oddsOf(weighed) + Math.exp(NONE_OF_THEM);

  const likeliest = weighed.find(({ entry, cued, odds }) => !entry.general && odds / total >= leastChance(entry, cued));
  const narrower = weighed.find(
    ({ entry, cued, odds }) =>
      likeliest?.entry.broad && cued && !entry.broad && !entry.general && odds / total >= SURE.overABroadOne,
  );
  const sure =
    weighed.find(({ entry, odds }) => isUrgent(entry) && odds / total >= SURE.urgent) ?? narrower ?? likeliest;
  const family = FAMILIES.find(
    ({ members }) => oddsOf(weighed.filter(({ entry }) => members.includes(labelOf(entry)))) / total >= SURE.family,
  );
  return { situation: sure?.entry, isCued: sure?.cued, family };
}
