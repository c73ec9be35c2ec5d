// Chooses the board: the teacher's own labels first, then the library's, and last a starter set.
import { subjectOf } from '../../account/clauses';
import { findSureSituation } from '../../account/situations';
import { findSkill } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { SAFETY_SITUATIONS } from '../../practice/situations/safety';
import type { Situation } from '../../practice/situations/situation';
import { KEEPING_A_VOICE, WITHHOLDS_AN_AID } from '../../practice/visuals/communication-aid';
import { FORMATS } from '../../practice/visuals/formats';
import type { Need, Support } from '../../practice/visuals/support';
import { SUPPORTS } from '../../practice/visuals/supports';
import { apartFromPenalties, isLeftOut } from '../../task/left-out';
import { card, fromLines, type Board } from './cards';
import { ASKS_FOR_A_PAIR } from './first-then';
import { namedActivities } from './labels';
import { listIn } from './lists';
import { messagesIn } from './messages';
import { ownBoard } from './own-board';
import { purposeOf, type Purpose } from './purpose';

/** A chosen need narrows the field, so less certainty is enough. */
const LEAST = { chosenNeed: 0.04, withinANeed: 0.1, anyNeed: 0.08, declined: 0.3, sure: 0.5 };
const MEDICAL = /\b(?:epi-?pen|anaphyla\w+|seizures?|asthma|inhaler|insulin|diabet\w+|epilep\w+|chok(?:e|es|ing))\b/i;
const CARE_PLAN =
  'Check every card against the student’s care plan, which an adult stays responsible for. In an emergency, act and call for help before any card.';
const A_DRILL = /\b(?:drills?|evacuat\w+|lock[- ]?down)\b|\b(?:when|if) the (?:fire )?alarm\b/i;
const ONLY_A_TEST = /\balarms? (?:\w+ ){0,3}test(?:ed|s|ing)?\b|\btest\w* (?:of )?the (?:fire )?alarm/i;
const GETS_SAFE =
  /\b(?:walk|out(?:side)?|exit|assembly|line up|corner|lock\w*|hide|drop|cover|under|shelter|hallway)\b/i;
const A_DELAY =
  /(?<!\b(?:leave|no) (?:my )?)\b(?:finish|tidy|pack|save|coats?|bags?|shoes|toilet|collect|fetch|get (?:my|the)|grab)\b/i;
const DRILL_TIP =
  'Check it against your school’s emergency plan and rehearse beforehand. In a real alarm, getting safe comes before any card.';
const A_CHART = /\b(?:chart|token|stickers?|points|dojo|leaderboard|traffic light|sad face|names? on the board)/i;
const IN_PLACE_OF_MASKING = ['listening', 'movement'];
const EARNS_A_BREAK = /\b(?:earn\w*|token|working for)\b/i;
const SHOWS_UP_A_PUPIL =
  /\b(?:everyone|class|others|they all) (?:can )?sees?\b[^.]{0,40}\b(?:bad|naughty|(?:mis)?behav\w+|good|in trouble)\b/i;
const NO_PUBLIC_DISPLAY =
  'A public display of behaviour is left out because it shames a pupil and leaves the difficulty where it was; give them a private way to show what they need.';
/** Boards that meet a need which a chart of conduct is often asked to deal with. */
const MEETS_A_NEED = [
  'ideas',
  'movement',
  'listening',
  'voice',
  'space',
  'things',
  'break',
  'help',
  'starting',
  'lining-up',
  'equipment',
  'turns',
  'toilet',
  'angry',
  'work-time',
];

const boardOf = ({ need, format, name, why, tip, declines, alternatives, cards }: Support): Board => ({
  format: format ?? need,
  name,
  why,
  tip,
  declines,
  alternatives,
  cards: fromLines(cards),
  origin: 'library',
});

const supportWithId = (id: string) => SUPPORTS.find((each) => each.id === id)!;
const supportNamed = (id: string) => boardOf(supportWithId(id));

const fromSteps = (steps: Situation['happens']): Draft[] => steps.map(([, text, picture]) => ({ text, picture }));

/** The usual steps of a skill or an event. */
async function stepsBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const skill = await findSkill(kit, text);
  if (skill)
    return { format: 'sequence', name: skill.name, tip: skill.adapt, cards: fromSteps(skill.steps), origin: 'library' };
  const event = await findSureSituation(kit, text);
  return event?.inOrder
    ? { format: 'sequence', name: event.title, cards: fromSteps(event.happens), origin: 'library' }
    : undefined;
}

/** The ready-made board, with the activity that the teacher names on the card that stands for it. */
async function withItsActivity(support: Support, text: string, kit: Kit): Promise<Board> {
  const board = boardOf(support);
  const [named] = namedActivities(text);
  if (!named || support.activityCard === undefined) return board;
  const own = await card(kit, named.label);
  return { ...board, cards: board.cards.map((each, at) => (at === support.activityCard ? own : each)) };
}

async function libraryBoard(text: string, chosen: Need | '', purpose: Purpose, kit: Kit): Promise<Board | undefined> {
  if (ASKS_FOR_A_PAIR.test(text)) {
    const board = await withItsActivity(supportWithId('now-next'), text, kit);
    return { ...board, cards: board.cards.map((each, at) => ({ ...each, label: at === 0 ? 'Now' : 'Next' })) };
  }
  const need = chosen || purpose.need;
  const [best] = purpose.supports;
  const fitting =
    purpose.supports.find(
      ({ support, chance }) =>
        support.need === need &&
        chance >= Math.max(chosen ? LEAST.chosenNeed : LEAST.withinANeed, best!.chance / (chosen ? 8 : 4)),
    ) ?? (best!.chance >= (chosen ? LEAST.sure : LEAST.anyNeed) ? best : undefined);
  const mayBeSteps =
    (need ?? 'sequence') === 'sequence' &&
    !(fitting && fitting.chance >= LEAST.sure && (!need || fitting.support.need === need));
  const routine = need === 'sequence' ? fitting?.support.routine : undefined;
  return (
    (mayBeSteps ? await stepsBoard(text, kit) : undefined) ??
    (routine ? await stepsBoard(routine, kit) : undefined) ??
    (fitting && withItsActivity(fitting.support, text, kit))
  );
}

const FIND_THE_STEPS =
  'Do the job once with the student and photograph each step. Those photos then take the place of “Do one part”.';
const WAITING_FOR = /\b(?:before|until|till?|wait\w* for|time for) [^.,]{2,20}/i;

/** With no clue to the need, cards for asking are the ones that help anywhere. */
async function starterBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board> {
  const [awaited] = namedActivities(WAITING_FOR.exec(text)?.[0] ?? '');
  const format = need ?? 'asking';
  if (format === 'choice') return { ...supportNamed('narrowing'), origin: 'starter' };
  const cards = fromLines(FORMATS[format].starter);
  if (format === 'time' && awaited)
    return { format, origin: 'starter', cards: [...cards.slice(0, -1), await card(kit, awaited.label, 'Next')] };
  return {
    format,
    origin: 'starter',
    tip: format === 'sequence' ? FIND_THE_STEPS : undefined,
    cards,
  };
}

/** A message that the teacher names is never lost to a ready-made set. */
async function withNamedMessages(board: Board, text: string, kit: Kit): Promise<Board> {
  const named = board.format === 'asking' ? await messagesIn(text, kit) : [];
  const subject = ({ text: words }: Draft) => /(\w+)(?:, please)?\W*$/.exec(words.toLowerCase())?.[1] ?? words;
  const isNew = (each: Draft) =>
    !board.cards.some((other) => other.picture === each.picture || other.text.toLowerCase().includes(subject(each)));
  return { ...board, cards: [...named.filter(isNew), ...board.cards] };
}

/** The teacher's own steps for a drill are used, unless one of them would hold up getting safe. */
async function drillBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const safety = SAFETY_SITUATIONS.find(({ inOrder, cue }) => inOrder && cue.test(text));
  const isAnAside = !safety?.cue.test(subjectOf(text)) && listIn(text) !== undefined;
  if (!safety || (isAnAside && !A_DRILL.test(text))) return undefined;
  if (ONLY_A_TEST.test(text)) return supportNamed('alarm-test');
  const own = listIn(text, 'sequence') && (await ownBoard(text, 'sequence', kit));
  const steps = own?.cards.map((each) => each.text).join(', ') ?? '';
  const cards = own && GETS_SAFE.test(steps) && !A_DELAY.test(steps) ? own.cards : fromSteps(safety.happens);
  return { format: 'drill', name: safety.title, tip: DRILL_TIP, cards };
}

/** A chart for calling out still says what is hard. Its threats name only what is at stake. */
async function inPlaceOfChart(text: string, kit: Kit): Promise<Board> {
  const { supports } = await purposeOf(apartFromPenalties(text).rest || text, kit);
  const fitting = supports.find(
    ({ support, chance }) => chance >= LEAST.withinANeed && MEETS_A_NEED.includes(support.id),
  );
  return fitting ? boardOf(fitting.support) : supportNamed(EARNS_A_BREAK.test(text) ? 'work-time' : 'what-i-need');
}

export async function chooseBoard(text: string, chosen: Need | '', kit: Kit): Promise<Board> {
  const drill = await drillBoard(text, kit);
  if (drill) return drill;
  if (WITHHOLDS_AN_AID.test(text)) return boardOf(KEEPING_A_VOICE);
  const purpose = await purposeOf(text, kit);
  const need = chosen || purpose.need;
  const [{ support, chance }] = purpose.supports as [Purpose['supports'][number]];
  if (support.declines && chance >= LEAST.declined) return boardOf(support);
  if (isLeftOut(text) && A_CHART.test(text)) return inPlaceOfChart(text, kit);
  if (SHOWS_UP_A_PUPIL.test(text) && !isLeftOut(text))
    return { ...(await inPlaceOfChart(text, kit)), declines: NO_PUBLIC_DISPLAY };
  // The rest of a list that asks for masking is more of the same.
  if (isLeftOut(text) && IN_PLACE_OF_MASKING.includes(support.id) && chance >= LEAST.declined) return boardOf(support);
  const own = await ownBoard(text, chosen || undefined, kit, purpose.need);
  if (MEDICAL.test(text) && (own || (need ?? 'asking') === 'asking'))
    return own ? { ...own, tip: CARE_PLAN } : supportNamed('medical');
  if (own)
    return {
      ...own,
      tip:
        own.tip ??
        (chance >= LEAST.sure && support.tipSuitsAnyCards && support.need === FORMATS[own.format].need
          ? support.tip
          : undefined),
    };
  if (isLeftOut(text) && (!chosen || MEETS_A_NEED.includes(support.id))) return inPlaceOfChart(text, kit);
  const board = (await libraryBoard(text, chosen, purpose, kit)) ?? (await starterBoard(text, need, kit));
  return withNamedMessages(board, text, kit);
}
