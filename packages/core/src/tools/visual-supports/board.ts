// Chooses the board: the teacher's own labels first, then the library's, and last a starter set.
import { fitting } from '../../account/match';
import { findSafetySituation, findSituation } from '../../account/situations';
import { findSkill } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { choosePicture } from '../../pictures/choose';
import type { PicturedLine } from '../../practice/situations/situation';
import type { PicturedStep } from '../../practice/skills/skill';
import { NAMED_ACTIVITIES } from '../../practice/visuals/activities';
import { FORMATS } from '../../practice/visuals/formats';
import type { Need } from '../../practice/visuals/support';
import { SUPPORTS } from '../../practice/visuals/supports';
import { isLeftOut } from '../../task/left-out';
import { firstAndThen, listedLabels, namedActivities, swapped } from './labels';

export interface Board {
  format: keyof typeof FORMATS;
  cards: Draft[];
  name?: string;
  why?: string;
  tip?: string;
  general?: boolean;
}

/** What to offer when the request is for a break to be earned, a way of sitting or a chart of conduct. */
function inPlaceOf(request: string): string {
  if (/\b(?:breaks?|play)\b/i.test(request)) return 'Work-and-rest strip';
  return /\b(?:eyes?|hands|listen\w*|sit\w*)\b/i.test(request) ? '“How I listen” choice board' : 'Feelings check-in';
}

function supportNamed(name: string): Board {
  const support = SUPPORTS.find((each) => each.name === name)!;
  return { ...support, format: support.need, cards: fromLines(support.cards) };
}

const MEDICAL = /\b(?:epi-?pen|anaphyla\w+|seizures?|asthma|inhaler|insulin|chok(?:e|es|ing))\b/i;
const CARE_PLAN =
  'These cards only help the student to raise the alarm. Take treatment steps from their care plan, and in an emergency act and call for help before any card.';
const CANNOT_WAIT = /^(?:go to )?(?:toilet|bathroom|loo|drink|water|medicine)$/i;
const WAITING_FOR = /\b(?:when|until|till?|wait\w* for|time for|yet)\b/i;
const BAR = { cued: 0.48, uncued: 0.66 };
const CALLED_OFF_CUE = /\b(?:cancel\w*|instead of|postponed|moved to|replaced|instead[.,]?$)/i;
const NEED_CUES: readonly (readonly [Need, RegExp])[] = [
  ['change', CALLED_OFF_CUE],
  ['choice', /\b(?:choos\w+ (?:between|from|what|an?)|choice|options|decid\w+)\b/i],
  ['asking', /\b(?:ask(?:ing)? for|request\w*|tell (?:us|me|staff|teachers?|adults?)|to say|communicat\w+)\b/i],
  ['time', /\b(?:how long|timer|countdown)\b/i],
  ['sequence', /\b(?:what to do next|routine|steps|what order)\b/i],
];

const fromLines = (lines: readonly PicturedLine[]): Draft[] => lines.map(([text, picture]) => ({ text, picture }));
const fromSteps = (steps: readonly PicturedStep[]): Draft[] => steps.map(([, text, picture]) => ({ text, picture }));

async function card(kit: Kit, text: string, label?: string): Promise<Draft> {
  const named = NAMED_ACTIVITIES.find(([words]) => words.test(text))?.[1];
  const picture = text.includes(' ')
    ? ((await choosePicture(kit, text)) ?? named)
    : (named ?? (await choosePicture(kit, text)));
  return { text, label, picture };
}

async function ownBoard(text: string, need: Need, kit: Kit): Promise<Board | undefined> {
  const cards = (labels: string[]) => Promise.all(labels.map((label) => card(kit, label)));
  if (need === 'change') {
    const change = swapped(text);
    if (!change) return undefined;
    const [, newPlan, ...steady] = fromLines(FORMATS.change.starter);
    const instead = change.instead ? await card(kit, change.instead, 'Instead') : newPlan!;
    return { format: need, cards: [await card(kit, change.off, 'Not this time'), instead, ...steady] };
  }
  const labels = listedLabels(text, need === 'sequence' || need === 'time');
  if (need === 'choice' || need === 'asking') {
    const wayOut = fromLines(FORMATS[need].starter).filter(
      ({ text: words }) => /else|break/.test(words) && !labels.some((label) => /break/i.test(label)),
    );
    return labels.length >= 2 ? { format: need, cards: [...(await cards(labels)), ...wayOut] } : undefined;
  }
  if (labels.length >= 3) return { format: 'sequence', cards: await cards(labels) };
  const [first, then] = labels.length === 2 ? labels : firstAndThen(text);
  if (!first || !then) return undefined;
  if (CANNOT_WAIT.test(then)) {
    const tip = `“${then}” has been put first, because a need of the body never waits for anything else.`;
    return { format: 'first-then', tip, cards: [await card(kit, then, 'First'), await card(kit, first, 'Then')] };
  }
  if (need === 'sequence')
    return { format: 'first-then', cards: [await card(kit, first, 'First'), await card(kit, then, 'Then')] };
  return {
    format: need,
    cards: [await card(kit, first, 'Now'), ...fromLines(FORMATS.time.starter).slice(2), await card(kit, then, 'Next')],
  };
}

async function libraryBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board | undefined> {
  const supports = await fitting(kit, SUPPORTS, text, BAR);
  const support = supports.find(({ entry }) => !need || entry.need === need)?.entry;
  const ready = support && { ...support, format: support.need, cards: fromLines(support.cards) };
  if (need && need !== 'sequence' && need !== 'change') return ready;
  const skill = need === 'change' ? undefined : await findSkill(kit, text);
  if (skill && (need || !supports[0]?.cued))
    return { format: 'sequence', name: skill.name, tip: skill.adapt, cards: fromSteps(skill.steps) };
  if (ready) return ready;
  // The usual run of something is the last thing to show when it has been called off.
  const situation = CALLED_OFF_CUE.test(text) ? undefined : await findSituation(kit, text);
  if (!situation || !(situation.inOrder || situation.lenses.includes('anxiety'))) return undefined;
  return { format: 'sequence', name: situation.title, cards: fromSteps(situation.happens) };
}

/** With no clue to the need, cards for asking are the ones that help anywhere. */
async function starterBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board> {
  const named = namedActivities(text);
  const format = need ?? (named.length > 0 ? 'sequence' : 'asking');
  const own = await Promise.all(named.slice(0, format === 'choice' ? 3 : 1).map(({ label }) => card(kit, label)));
  const cards = fromLines(FORMATS[format].starter);
  if (format === 'time' && own[0] && WAITING_FOR.test(text))
    return { format, general: true, cards: [...cards.slice(0, -1), { ...own[0], label: 'Next' }] };
  // The activity takes the place of the starter card that stands for it.
  if (own.length > 0)
    cards.splice(format === 'sequence' ? 1 : 0, format === 'asking' || format === 'change' ? 0 : 1, ...own);
  return { format, general: true, cards };
}

export async function chooseBoard(text: string, chosen: Need | '', kit: Kit): Promise<Board> {
  const safety = findSafetySituation(text);
  if (safety?.inOrder) {
    const tip =
      'Check it against your school’s emergency plan and rehearse beforehand. In a real alarm, getting safe comes before any card.';
    return { format: 'sequence', name: safety.title, tip, cards: fromSteps(safety.happens) };
  }
  if (MEDICAL.test(text) && listedLabels(text, true).length === 0)
    return { ...supportNamed('“It hurts” cards'), tip: CARE_PLAN };
  const need = chosen || NEED_CUES.find(([, cue]) => cue.test(text))?.[0];
  const board =
    (await ownBoard(text, need ?? 'sequence', kit)) ??
    (await libraryBoard(text, need, kit)) ??
    (need && !chosen ? await libraryBoard(text, undefined, kit) : undefined);
  if (board) return board;
  if (isLeftOut(text)) return supportNamed(inPlaceOf(text));
  return starterBoard(text, need, kit);
}
