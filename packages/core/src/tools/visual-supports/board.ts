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
import { messagesIn } from './messages';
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

const MEDICAL = /\b(?:epi-?pen|anaphyla\w+|seizures?|asthma|inhaler|insulin|diabet\w+|epilep\w+|chok(?:e|es|ing))\b/i;
const CARE_PLAN =
  'These cards only help the student to raise the alarm. Take treatment steps from their care plan, and in an emergency act and call for help before any card.';
const A_DRILL = /\b(?:drills?|evacuat\w+|lock[- ]?down)\b|\b(?:when|if) the (?:fire )?alarm\b/i;
const ONLY_A_TEST = /\balarms? (?:\w+ ){0,3}test(?:ed|s|ing)?\b|\btest\w* (?:of )?the (?:fire )?alarm/i;
const GETS_SAFE =
  /\b(?:walk|out(?:side)?|exit|assembly|line up|corner|lock\w*|hide|drop|cover|under|shelter|hallway)\b/i;
const A_DELAY = /\b(?:finish|tidy|pack|save|coats?|bags?|shoes|toilet|collect|fetch|get (?:my|the)|grab)\b/i;
const DRILL_TIP =
  'Check it against your school’s emergency plan and rehearse beforehand. In a real alarm, getting safe comes before any card.';
const A_CHART = /\b(?:chart|token|stickers?|points|dojo|leaderboard|traffic light|sad face|names? on the board)/i;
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
];
const STEPS_FOR = /\b(?:steps|sequence|visual|routine|strip|checklist|pictures) (?:for|of|to) ([^.,;]{3,60})/i;
const WAITING_FOR = /\b(?:before|until|till?|wait\w* for|time for) [^.,]{2,20}/i;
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
  [
    'asking',
    /\b(?:ask(?:ing)? for|request\w*|tell (?:us|me|staff|teachers?|adults?)|let \w+ know|(?:to|won['’]t|can['’]t|doesn['’]t) (?:say|ask)|rather than ask|communicat\w+)\b/i,
  ],
  [
    'time',
    /\b(?:how (?:long|much (?:time|longer))|timer|countdown|time (?:is )?left|runs? out of time|asking when|asks when|(?<!takes |takes h\w\w |after )\d+ ?min\w*(?! before| late| early)|(?:if|when) it['’]?s (?:finished|over))\b/i,
  ],
  ['sequence', /\b(?:what to do next|routine|steps|what order)\b/i],
];

function guessNeed(text: string): Need | undefined {
  const listed = listIn(text);
  // Choosing, asking or waiting may be only one step of a routine.
  const isRoutine = listed && listed.kind !== 'choice' && listed.items.length > 3;
  const around = isRoutine ? text.replace(/, [^.]*/g, '') : text;
  return NEED_CUES.find(([, cue]) => cue.test(around))?.[0];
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
  const wanted = STEPS_FOR.exec(text)?.[1];
  const skill = need === 'change' ? undefined : await findSkill(kit, wanted ?? text);
  if (skill && shareCovered(skill, wanted ?? activityIn(text)) >= LEAST_EXPLAINED && (need || !supports[0]?.cued))
    return { format: 'sequence', name: skill.name, tip: skill.adapt, cards: fromSteps(skill.steps), origin: 'library' };
  const situation = need === 'change' || A_DIFFICULTY.test(text) ? undefined : await findSituation(kit, text);
  if (ready && (supports[0]?.cued || !situation?.inOrder)) return ready;
  if (!situation?.inOrder || shareExplained(situation, activityIn(text)) < LEAST_EXPLAINED) return ready;
  return { format: 'sequence', name: situation.title, cards: fromSteps(situation.happens), origin: 'library' };
}

/** With no clue to the need, cards for asking are the ones that help anywhere. */
async function starterBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board> {
  const [awaited] = namedActivities(WAITING_FOR.exec(text)?.[0] ?? '');
  const format = need ?? 'asking';
  if (format === 'choice') return { ...supportNamed('“Pick from two” board'), origin: 'starter' };
  const cards = fromLines(FORMATS[format].starter);
  if (format === 'time' && awaited)
    return { format, origin: 'starter', cards: [...cards.slice(0, -1), await card(kit, awaited.label, 'Next')] };
  const own = format === 'asking' ? await messagesIn(text, kit) : [];
  const others = cards.filter(({ picture }) => !own.some((each) => each.picture === picture));
  return { format, origin: 'starter', cards: [...own, ...others] };
}

/** The teacher's own steps for a drill are used, unless one of them would hold up getting safe. */
async function drillBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const safety = findSafetySituation(text);
  const isAnAside = !safety?.cue.test(topicOf(text)) && listIn(text) !== undefined;
  if (!safety?.inOrder || (isAnAside && !A_DRILL.test(text))) return undefined;
  if (ONLY_A_TEST.test(text)) return supportNamed('Alarm test strip');
  const own = listIn(text, 'sequence') && (await ownBoard(text, 'sequence', kit));
  const steps = own?.cards.map((each) => each.text).join(', ') ?? '';
  const cards = own && GETS_SAFE.test(steps) && !A_DELAY.test(steps) ? own.cards : fromSteps(safety.happens);
  return { format: 'sequence', name: safety.title, tip: DRILL_TIP, cards };
}

/** A chart for calling out still says what is hard. Its threats name only what is at stake. */
async function inPlaceOfChart(text: string, kit: Kit): Promise<Board> {
  const supports = await supportsFor(apartFromPenalties(text).rest || text, undefined, kit);
  const support = supports.find(({ entry, cued }) => cued && MEETS_A_NEED.includes(entry.id));
  return support ? boardOf(support.entry) : supportNamed(inPlaceOf(text));
}

export async function chooseBoard(text: string, chosen: Need | '', kit: Kit): Promise<Board> {
  const drill = await drillBoard(text, kit);
  if (drill) return drill;
  if (isLeftOut(text) && A_CHART.test(text)) return inPlaceOfChart(text, kit);
  const need = chosen || guessNeed(text);
  const own = (await ownBoard(text, need, kit)) ?? (need && !chosen ? await ownBoard(text, undefined, kit) : undefined);
  if (MEDICAL.test(text) && (!own || own.format === 'asking'))
    return { ...(own ?? supportNamed('“It hurts” cards')), tip: CARE_PLAN };
  if (own) return own;
  if (isLeftOut(text) && !need) return inPlaceOfChart(text, kit);
  // A guessed need can be wrong.
  const mayDiffer = need && !chosen && need !== 'change';
  return (
    (await libraryBoard(text, need, kit)) ??
    (mayDiffer ? await libraryBoard(text, undefined, kit) : undefined) ??
    (isLeftOut(text) ? supportNamed(inPlaceOf(text)) : await starterBoard(text, need, kit))
  );
}
