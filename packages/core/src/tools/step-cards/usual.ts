// Steps that a plan takes for granted. They fill cards that would otherwise be doubtful or blank.
import type { Lesson } from '../../lesson/lesson';
import { CARD_LIMIT } from '../../shapes/doc';
import { listOf, uncapitalise } from '../../text/words';
import { openingFor } from './opening';
import type { Step } from './steps';
import { isBesideTheWork } from './value';

export interface UsualStep {
  text: string;
  /** Negative before the lesson's own steps and positive after them. */
  place: number;
}

const PLAIN_THING = /^[\p{L}\d-]+(?: [\p{L}\d-]+){0,3}$/u;
// What is the teacher's, or not safe for a child to fetch.
const NOT_TO_FETCH =
  /\b(?:projector|screen|slides?|slideshow|powerpoint|video|clip|board|poster|speakers?|internet|access|answers?|none|optional|teacher|tips|per|each|for|kni(?:fe|ves)|\w*saws?|blades?|scalpels?|acid|burners?|matches|kettle|oven|hob|hot|boiling|guns?|irons?|solution|cutters?|chisels?|drills?)\b/i;
const PIECE_OF_WORK =
  /^(?:Write|Draft|Draw|Sketch|Paint|Make|Build|Design|Create|Compose|Complete|Fill in) (?:[\w'’-]+ ){0,3}?(sentences?|paragraphs?|story|poem|letter|report|list|summary|poster|leaflet|model|map|graph|chart|table|diagram|picture|drawing|sketch|timeline|program|algorithm|pattern|design|worksheet)\b/;
const ANSWERS = /^(?:Answer|Calculate|Solve|Work out|Finish the sentence)\b/;
const LEAVES_WORK =
  /^(?:Write|Rewrite|Draft|Draw|Sketch|Paint|Colou?r|Make|Build|Design|Create|Complete|Fill in|Work (?:on|through)|Label|Record|Sort|Stick|Glue|Plot|Graph|List|Copy|Underline|Highlight|Circle|Match|Type|Do .*(?:sheet|questions?|page))\b/;

const MAKES_A_MESS = /^(?:Cut|Glue|Stick|Paint|Build|Pour|Mix|Fold|Sort|Roll|Measure|Weigh|Plant|Fill an?)\b/;

function workMadeIn(steps: readonly Step[]): string | undefined {
  const cards = steps.flatMap((step) => (isBesideTheWork(step) ? [] : step.text));
  const last = cards.filter((card) => ANSWERS.test(card) || LEAVES_WORK.test(card)).pop();
  return last && (PIECE_OF_WORK.exec(last)?.[1] ?? (ANSWERS.test(last) ? 'answers' : 'work'));
}

function getting({ materials }: Lesson): string | undefined {
  const things = materials.filter((each) => PLAIN_THING.test(each) && !NOT_TO_FETCH.test(each)).map(uncapitalise);
  return things
    .map((_, fewer) => `Get these ready: ${listOf(things.slice(0, things.length - fewer))}`)
    .find(({ length }) => length < CARD_LIMIT);
}

/** What `steps` leave unsaid, surest first. */
export function usualStepsAround(lesson: Lesson, steps: readonly Step[]): UsualStep[] {
  const cards = steps.map(({ text }) => text);
  const lacks = (verbs: RegExp) => !cards.some((card) => verbs.test(card));
  const isStillOut = lacks(/^(?:Hand in|Turn .*\bin\b|Submit|Upload|Publish|Log off)/);
  const work = isStillOut && workMadeIn(steps);
  const isTaught = lesson.moments.some(({ role, voice }) => role === 'teacher' || (voice === 'pupil' && lesson.title));
  const needsAnOpening = lacks(/^(?:Listen to|Watch) the teacher/) && !/^(?:Read|Listen|Watch)\b/.test(cards[0] ?? '');
  const opening = needsAnOpening && isTaught && steps[0] && openingFor(steps[0].moment, lesson, 'sheet');
  const needsThings = lacks(/^(?:Get|Collect|Pick up) (?!into)/);
  const things = needsThings && getting(lesson);
  const isOnPaper =
    !lacks(/^(?:Write|Draft|Draw|Sketch|Answer|Solve|Label|Copy|Fill in)\b/) &&
    lacks(/whiteboard|\b(?:code|program|algorithm|Log)\b/);
  const usual = [
    { place: -1, text: things },
    { place: -2, text: opening },
    { place: 1, text: work && lacks(/^(?:Check|Edit|Mark|Proofread)\b/) && `Check your ${work}` },
    { place: 2, text: work && lacks(/^(?:Show|Share|Present)\b/) && `Show your ${work} to the teacher` },
    { place: -2, text: needsAnOpening && !opening && 'Listen to the teacher explain the task' },
    { place: -1, text: needsThings && !things && isOnPaper && 'Get something to write with' },
    {
      place: 3,
      text:
        !lacks(MAKES_A_MESS) && lacks(/^(?:Tidy|Clear|Wipe|Pack)|^Put .*\b(?:back|away)\b/) && 'Put your things away',
    },
    { place: 4, text: isStillOut && !work && 'Tell the teacher that you have finished' },
  ];
  return usual.flatMap(({ place, text }) => (text ? { place, text } : []));
}
