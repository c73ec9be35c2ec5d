// What the cards before a step must have set up, for a child who sees only the cards to follow it.
import { contentStems } from '../../text/words';
import { dangles, isVague, leansBack, pointsAway, saysNothing } from './leaning';
import type { Step } from './steps';

export interface Need {
  /** Places among the lesson's steps. Any one on a card meets the need, and with none it cannot be met. */
  metBy: number[];
  /** The share of its worth that the step keeps when the need is not met. */
  otherwise: number;
}

/** How many steps back a thing can have been set up. */
const REACH = 12;
const LIKELY_STEP = 0.5;
const MAKES =
  /(?:^|\b(?:to|and) )(?:make|draw|sketch|write|draft|build|create|design|cut out|choose|pick|select|list|rule|plan|compose|invent|brainstorm|collect|mix|find|prepare|set up)\b/i;
const TAKEN_AS_KNOWN =
  /\b(the|your|each|both|this|these|those|such(?! as)|(?<=\b(?:of|as|in|to|for|about|on|with|does|is|^\w+) )that) ((?:[\p{L}-]+ )?[\p{L}-]+)/giu;
const SAYS_WHICH = /^the \S+ (?:that )?you (?:can )?(?:see|hear|want|like|need|think)\b/;
const ALWAYS_THERE = new Set(
  contentStems(
    'book partner group team class teacher name hand board own top bottom back end page sheet lesson question',
  ),
);
const QUESTION = /^Answer(?: the question)?:/;
const OWN_WORK = /^(?!look|listen|watch|get|read|find|talk|discuss|choose|pick|answer(?: the question)?:)/i;
const A_CHORE = /^(?:Wash up|Wipe (?:down )?(?:your|the) (?:unit|table|bench|desk)|Tidy|Clear away)/;
const BACKS_UP = /^(?:Cite|Give|Quote|Justify|Explain|Support)\b.*\b(?:evidence|your (?:answer|choice))$/;
const LOOKS_BACK = /\b(?:did|have|could) you (\w+)|\byou (?:have )?(\w{3,}ed|got|made|found|saw)\b|\bwhat happened\b/i;
/** Work that has nothing to go on until an earlier kind of work is done. */
const FOLLOWS: readonly [later: RegExp, earlier: RegExp][] = [
  [
    /^(?:record|enter|tally|graph|plot|average|convert|(?:calculate|find|work out) the (?:mean|average|difference))\b|\b(?:results?|graph|conclusion|observations|data)\b/i,
    /^(?:measure|weigh|count|time|test|ask|survey|interview|roll|observe|catch|drop|examine|explore)\b/i,
  ],
  [
    /^(?:highlight|underline|annotate|answer|summari[sz]e|retell)\b/i,
    /^(?:read|reread|watch (?!the teacher)|listen to|study)/i,
  ],
  [
    /\byour work\b|^(?:perform|rehearse|present|edit|swap|add|adjust|label|stir|(?:drop|pour) (?:in|over))\b/i,
    OWN_WORK,
  ],
];

const placesOf = (steps: readonly Step[], place: number, applies: (step: Step) => boolean) =>
  steps.slice(0, place).flatMap((step, at) => (place - at <= REACH && applies(step) ? at : []));

/** "Glue the treeline" needs the step that made one. */
function thingsNeeded(text: string, place: number, steps: readonly Step[]): Need[] {
  const carriesOnAPassage = place > 0 && !steps[place]!.moment.opensPassage;
  return [...text.matchAll(TAKEN_AS_KNOWN)].flatMap(({ 1: determiner, 2: name, index }) => {
    if (SAYS_WHICH.test(text.slice(index))) return [];
    const own = contentStems(text.slice(0, index));
    const stems = contentStems(name!).filter((stem) => !ALWAYS_THERE.has(stem));
    if (stems.length === 0 || stems.some((stem) => own.includes(stem))) return [];
    const metBy = placesOf(steps, place, (step) => contentStems(step.text).some((stem) => stems.includes(stem)));
    if (/^(?:this|that|these|those|such)$/i.test(determiner!))
      return { metBy: metBy.length > 0 ? metBy : [place - 1], otherwise: 0.3 };
    if (metBy.every((at) => steps[at]!.isBeforeTheWork))
      return /each|both/i.test(determiner!) && carriesOnAPassage ? { metBy: [place - 1], otherwise: 0.7 } : [];
    return { metBy, otherwise: metBy.some((at) => MAKES.test(steps[at]!.text)) ? 0.55 : 0.8 };
  });
}

/** The step that a leaning card leans on. A question or a chore in between hands nothing on. */
function stepBefore({ moment, sentence }: Step, place: number, steps: readonly Step[]): number[] {
  const isNear = (step: Step) =>
    sentence - step.sentence <= 3 && (step.moment.heading === moment.heading || moment.opensNumberedItem === true);
  return placesOf(
    steps,
    place,
    (step) => !QUESTION.test(step.text) && !(step.moment !== moment && A_CHORE.test(step.text)),
  )
    .slice(-1)
    .filter((at) => isNear(steps[at]!));
}

function questionBefore({ sentence }: Step, place: number, steps: readonly Step[]): number[] {
  const before = steps[place - 1];
  return before && QUESTION.test(before.text) && sentence - before.sentence <= 1 ? [place - 1] : [];
}

/** Evidence is for the answer to the question before it. */
function answerBackedUp(card: Step, place: number, steps: readonly Step[]): Need[] {
  const metBy = BACKS_UP.test(card.text) ? questionBefore(card, place, steps) : [];
  return metBy.length > 0 ? [{ metBy, otherwise: 0.3 }] : [];
}

/** "How many did you circle?" needs the step that circles them, or failing that, some work to look back on. */
function workLookedBackOn(text: string, place: number, steps: readonly Step[]): Need[] {
  const match = LOOKS_BACK.exec(text);
  if (!match) return [];
  const [verb] = contentStems(match[1] ?? match[2] ?? '');
  const same = placesOf(steps, place, (step) => contentStems(step.text)[0] === verb);
  const metBy = same.length > 0 ? same : placesOf(steps, place, (step) => OWN_WORK.test(step.text));
  return metBy.length > 0 ? [{ metBy, otherwise: same.length > 0 ? 0.35 : 0.6 }] : [];
}

/** A card from the middle of an exercise is a fragment, unless an earlier card has begun that exercise. */
function startOfItsStage(card: Step, place: number, steps: readonly Step[]): Need[] {
  const { text, moment } = card;
  const isInStage = (step: Step) =>
    step.moment.heading === moment.heading &&
    step.worth >= LIKELY_STEP &&
    !step.isBeforeTheWork &&
    OWN_WORK.test(step.text);
  const metBy = moment.heading && !card.isBeforeTheWork && OWN_WORK.test(text) ? placesOf(steps, place, isInStage) : [];
  return metBy.length > 0 ? [{ metBy, otherwise: 0.8 }] : [];
}

/** The needs of `card`, which stands at `place` among the lesson's steps. */
export function needsOf(card: Step, place: number, steps: readonly Step[]): Need[] {
  const { text, moment } = card;
  const groundwork = FOLLOWS.filter(
    ([later, earlier]) => later.test(text) && (earlier === OWN_WORK || !earlier.test(text)),
  )
    .map(([, earlier]) => ({ metBy: placesOf(steps, place, (step) => earlier.test(step.text)), otherwise: 0.6 }))
    .filter(({ metBy }) => metBy.length > 0);
  const onItsOwn = dangles(text) ? 0.25 : leansBack(text) ? 0.35 : steps[place - 1]?.moment === moment ? 0.85 : 1;
  return [
    { metBy: [], otherwise: pointsAway(text) || saysNothing(text) ? 0.35 : 1 },
    { metBy: questionBefore(card, place, steps), otherwise: isVague(text) && !card.isExpected ? 0.35 : 1 },
    ...answerBackedUp(card, place, steps),
    { metBy: stepBefore(card, place, steps), otherwise: onItsOwn },
    ...thingsNeeded(text, place, steps),
    ...workLookedBackOn(text, place, steps),
    ...startOfItsStage(card, place, steps),
    ...groundwork,
  ].filter(({ otherwise }) => otherwise < 1);
}
