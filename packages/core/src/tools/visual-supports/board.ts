// Chooses the board: the teacher's own labels first, then the library's, and last a starter set.
import { likenessTo } from '../../account/likeness';
import { cueIn } from '../../account/match';
import { inLibraryTerms } from '../../account/school-terms';
import { wordsSharedWith } from '../../account/shared-words';
import { findSafetySituation, findSituation, shareExplained, topicOf } from '../../account/situations';
import { findSkill, shareCovered } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { PicturedStep } from '../../practice/skills/skill';
import { FORMATS } from '../../practice/visuals/formats';
import type { Need, Support } from '../../practice/visuals/support';
import { SUPPORTS } from '../../practice/visuals/supports';
import { apartFromPenalties, isLeftOut } from '../../task/left-out';
import { card, fromLines, type Board } from './cards';
import { namedActivities } from './labels';
import { listIn } from './lists';
import { ownBoard } from './own-board';

/** What to offer when the request is for a break to be earned, a way of sitting or a chart of conduct. */
function inPlaceOf(request: string): string {
  if (/\b(?:breaks?|play|recess|work|tasks?|finish\w*)\b/i.test(request)) return 'Work-and-rest strip';
  return /\b(?:eyes?|hands|listen\w*|sit\w*)\b/i.test(request) ? '“How I listen” choice board' : 'Feelings check-in';
}

const boardOf = ({ need, format, name, why, tip, alternatives, cards }: Support): Board => ({
  format: format ?? need,
  name,
  why,
  tip,
  alternatives,
  cards: fromLines(cards),
  origin: 'library',
});

const supportNamed = (name: string) => boardOf(SUPPORTS.find((each) => each.name === name)!);

const MEDICAL = /\b(?:epi-?pen|anaphyla\w+|seizures?|asthma|inhaler|insulin|chok(?:e|es|ing))\b/i;
const CARE_PLAN =
  'These cards only help the student to raise the alarm. Take treatment steps from their care plan, and in an emergency act and call for help before any card.';
const WAITING_FOR = /\b(?:when|before|until|till?|wait\w* for|time for|yet)\b/i;
const WEIGHTS = { words: 0.5, cue: 0.2 };
const SURE_WITHOUT_CUE = 0.42;
const SURE_OF_A_PLACE = 0.58;
const SURE_WITHIN_A_NEED = 0.3;
const LEAST_EXPLAINED = 0.5;
const A_DIFFICULTY = /\b(?:asks?|asking|refus\w+|won['’]?t|runs? (?:out|off|away)|hits?)\b/i;
const CALLED_OFF_CUE =
  /\b(?:cancel\w*|instead of(?! (?:ask|say|tell|us|do|wait|putt|rais|work|listen|go|com|walk|sitt)ing)|postponed|moved (?:to|from)|replaced|swapp\w+|instead\b(?! of))/i;
const NEED_CUES: readonly (readonly [Need, RegExp])[] = [
  ['change', CALLED_OFF_CUE],
  [
    'choice',
    /\b(?:(?:can['’]?t|cannot) (?:choose|pick)|choos\w+ (?:between|from|what|an?)|choice|options|decid\w+)\b/i,
  ],
  ['asking', /\b(?:ask(?:ing)? for|request\w*|tell (?:us|me|staff|teachers?|adults?)|to say|communicat\w+)\b/i],
  [
    'time',
    /\b(?:how (?:long|much (?:time|longer))|timer|countdown|time (?:is )?left|runs? out of time|asking when|asks when|\d+ ?min\w*|(?:if|when) it['’]?s (?:finished|over))\b/i,
  ],
  ['sequence', /\b(?:what to do next|routine|steps|what order)\b/i],
];

function guessNeed(text: string): Need | undefined {
  const need = NEED_CUES.find(([, cue]) => cue.test(text))?.[0];
  // Choosing may be only one step of a routine.
  return need === 'choice' && /\bthen\b/i.test(text) && listIn(text)?.kind === 'sequence' ? 'sequence' : need;
}

const fromSteps = (steps: readonly PicturedStep[]): Draft[] => steps.map(([, text, picture]) => ({ text, picture }));

const sharedWords = wordsSharedWith(SUPPORTS, ({ name, phrases }) => [name, ...phrases]);

/** A choice board names particular things, which are simply wrong for a different choice. */
const suitsAnyRoom = ({ broad, need, id }: Support) => broad && (need !== 'choice' || id === 'narrowing');

/** Those that fit, best first. A chosen need narrows the field, so less likeness is enough. */
async function supportsFor(typed: string, need: Need | undefined, kit: Kit) {
  const text = inLibraryTerms(typed);
  const like = await (await likenessTo(kit, SUPPORTS))(text);
  const shared = sharedWords(text);
  const least = need ? SURE_WITHIN_A_NEED : SURE_WITHOUT_CUE;
  return SUPPORTS.filter((entry) => !need || entry.need === need)
    .map((entry) => {
      const cued = cueIn(entry.cue, text) !== undefined;
      return { entry, cued, score: like(entry) + WEIGHTS.words * shared(entry) + (cued ? WEIGHTS.cue : 0) };
    })
    .filter(({ entry, cued, score }) => score >= (cued || suitsAnyRoom(entry) ? least : SURE_OF_A_PLACE))
    .sort((a, b) => b.score - a.score);
}

/** The opening sentence, without the words for who finds it hard and how. */
const activityIn = (text: string) =>
  topicOf(text).replace(
    /\b(?:\w+n['’]t|cannot|know|forget\w*|miss\w*|skips?|steps?|order|routine|needs?|help|struggl\w+|remind\w*|every|always|keeps?|gets|lost|stuck|before|after|visuals?|child|pupil|student|boy|girl|nursery|reception|kindergarten|year|grade|autistic|\w*\d\w*)\b/gi,
    '',
  );

async function libraryBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board | undefined> {
  const supports = await supportsFor(text, need, kit);
  const support = supports[0]?.entry;
  const ready = support && boardOf(support);
  if (need && need !== 'sequence' && need !== 'change') return ready;
  const skill = need === 'change' ? undefined : await findSkill(kit, text);
  if (skill && shareCovered(skill, activityIn(text)) >= LEAST_EXPLAINED && (need || !supports[0]?.cued))
    return { format: 'sequence', name: skill.name, tip: skill.adapt, cards: fromSteps(skill.steps), origin: 'library' };
  const situation = need === 'change' || A_DIFFICULTY.test(text) ? undefined : await findSituation(kit, text);
  if (ready && (supports[0]?.cued || !situation?.inOrder)) return ready;
  if (!situation?.inOrder || shareExplained(situation, activityIn(text)) < LEAST_EXPLAINED) return ready;
  return { format: 'sequence', name: situation.title, cards: fromSteps(situation.happens), origin: 'library' };
}

/** With no clue to the need, cards for asking are the ones that help anywhere. */
async function starterBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board> {
  const named = namedActivities(text);
  const format = need ?? 'asking';
  const own = await Promise.all(named.slice(0, format === 'choice' ? 3 : 1).map(({ label }) => card(kit, label)));
  if (format === 'choice' && own.length < 2) return { ...supportNamed('“Pick from two” board'), origin: 'starter' };
  const cards = fromLines(FORMATS[format].starter);
  if (format === 'time' && own[0] && WAITING_FOR.test(text))
    return { format, origin: 'starter', cards: [...cards.slice(0, -1), { ...own[0], label: 'Next' }] };
  // The activity takes the place of the starter card that stands for it.
  if (own.length > 0 && format !== 'asking' && format !== 'change')
    cards.splice(format === 'sequence' ? 1 : 0, 1, ...own);
  return { format, origin: 'starter', cards };
}

export async function chooseBoard(text: string, chosen: Need | '', kit: Kit): Promise<Board> {
  const safety = findSafetySituation(text);
  if (safety?.inOrder) {
    const tip =
      'Check it against your school’s emergency plan and rehearse beforehand. In a real alarm, getting safe comes before any card.';
    return { format: 'sequence', name: safety.title, tip, cards: fromSteps(safety.happens) };
  }
  if (MEDICAL.test(text) && !listIn(text)) return { ...supportNamed('“It hurts” cards'), tip: CARE_PLAN };
  const need = chosen || guessNeed(text);
  const own = await ownBoard(text, need, kit);
  if (own) return own;
  if (isLeftOut(text) && !need) {
    // A chart for calling out still says what is hard. Its threats name only what is at stake.
    const [support] = await supportsFor(apartFromPenalties(text).rest || text, undefined, kit);
    return support?.cued ? boardOf(support.entry) : supportNamed(inPlaceOf(text));
  }
  // A guessed need can be wrong.
  const mayDiffer = need && !chosen && need !== 'change';
  return (
    (await libraryBoard(text, need, kit)) ??
    (mayDiffer ? await libraryBoard(text, undefined, kit) : undefined) ??
    (isLeftOut(text) ? supportNamed(inPlaceOf(text)) : await starterBoard(text, need, kit))
  );
}
