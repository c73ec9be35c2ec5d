// Ranks a lesson's proposed cards, with weights that `npm run train:cards` learns from labelled lessons.
import type { Lesson, Moment } from '../../lesson/lesson';
import { isImperative } from '../../lesson/verbs';
import weights from './card-weights.json';
import { cuesFor } from './cues';
import { hasActionsApart, isDoneAtOnce } from './jobs';
import { saysNothing } from './leaning';
import { opensAClause, stretch } from './phrases';
import { isShortPlan, proposalsOf, type Proposal } from './proposals';
import { secondOpinion } from './second-opinion';
import { aheadOfTheProcedure, beforeTheWork } from './starter';

export interface Step extends Pick<Proposal, 'text' | 'moment' | 'first' | 'last' | 'isOneAction'> {
  /** Its sentence's place in the lesson. */
  sentence: number;
  /** Roughly the chance that it is a right card and a central one. */
  worth: number;
  /** The lesson's reader is sure that pupils do it, so only its wording is in doubt. */
  isStated: boolean;
  /** It is stated in a plan so short that the teacher would miss it. */
  isExpected?: boolean;
  isBeforeTheWork?: boolean;
  isOverview?: boolean;
  /** It comes from the few words that introduce the rest of its sentence, as "Exit ticket:" does. */
  isLeadIn: boolean;
}

/** Two wordings of the same words of the lesson. */
export const isSameStep = (a: Step, b: Step): boolean =>
  a.moment === b.moment && a.first <= b.last && b.first <= a.last;

const STATED = 0.7;
// Only a verb can stand before these, and the ranker undervalues a card that leans on the one before.
const ACTS_ON_IT = /^(?!(?:ask|tell|get|give|show|let|have|help|put them in)\b)\w+ (?:it|them)\b/i;
const cueWeights = new Map<string, number>(Object.entries(weights.cues));

/** In log-odds: where a lesson's best few cards usually score, and how far a lesson in an unfamiliar style is raised to it. */
const USUAL_BEST = 1.2;
const MOST_RAISED = 1;

/** Most of a long lesson is explanation, which is full of verbs that are nobody's to do. */
const GUESS_IN_A_LONG_LESSON = 0.6;
const LONG_LESSON = 1200;

/** A teacher's own plan has its actions plainly apart, and the work matters more than the packing up. */
const TYPED_PLAN = 1600;
const SECOND_BEST = 0.6;
const PACKING_UP = /^(?:Log (?:off|out)|Shut down|(?:Take|Write|Copy) down (?:the )?homework|Put .* on charge)\b/;

// Without one of these the work is left unfinished, however plain its wording.
const COMPLETES_THE_WORK =
  /^(?:Bake|Cook|Solder|Hand in|Turn in|Submit)\b|^(?:Put|Place|File|Leave|Hand|Turn) (?:it|them|your \w+) (?:in$|.*\b(?:tray|folder|basket|pile|to dry)$)/;
const KEEPS_IT_SAFE =
  /^(?:Put on your (?:apron|gloves)|Put the (?:iron|glue gun|knife) back|Bring (?:it )?to the teacher for)\b/;
const NEEDED = 0.8;

const isNeeded = ({ text, moment, isOneAction }: Proposal) =>
  moment.role === 'pupil' &&
  ((isOneAction && COMPLETES_THE_WORK.test(text)) || (KEEPS_IT_SAFE.test(text) && isDoneAtOnce(text)));

const isSecondBest = ({ text, isOneAction }: Proposal) =>
  PACKING_UP.test(text) || !(isOneAction || isDoneAtOnce(text) || /^(?:Pick|Choose) /.test(text));

const isAGuess = ({ origin, directive, first, moment }: Proposal) =>
  /verb|passive/.test(origin) && directive.certainty === 0 && (first > 1 || moment.role !== 'pupil');

export async function stepsOf(lesson: Lesson, moments: readonly Moment[]): Promise<Step[]> {
  const cuesOf = cuesFor(lesson);
  const proposals = proposalsOf(moments, isShortPlan(lesson.moments));
  const size = lesson.moments.reduce((sum, { text }) => sum + text.length, 0);
  const isShort = size < LONG_LESSON;
  const shares = proposals.map((each) =>
    (size < TYPED_PLAN ? isSecondBest(each) : hasActionsApart(each.text)) ? SECOND_BEST : 1,
  );
  const opinions = await Promise.all(proposals.map(secondOpinion));
  const scores = proposals.map(
    (each, place) =>
      cuesOf(each).reduce((sum, cue) => sum + (cueWeights.get(cue) ?? 0), weights.bias + opinions[place]!) -
      (!isShort && isAGuess(each) ? GUESS_IN_A_LONG_LESSON : 0),
  );
  const [, , third = USUAL_BEST] = [...scores].sort((a, b) => b - a);
  const raised = Math.min(MOST_RAISED, Math.max(0, USUAL_BEST - third));
  const leadUp = beforeTheWork(lesson.moments);
  const overview = aheadOfTheProcedure(moments);
  return proposals.map(({ text, moment, first, last, origin, directive, words, isOneAction }, place) => ({
    isOneAction,
    text,
    moment,
    first,
    last,
    sentence: moments.indexOf(moment),
    worth: Math.max(
      shares[place]! / (1 + Math.exp(-scores[place]! - (moment.role === 'pupil' ? raised : 0))),
      isNeeded(proposals[place]!) ? NEEDED : 0,
    ),
    isStated:
      (origin === 'rule' && directive.certainty >= STATED) ||
      (moment.role === 'pupil' && opensAClause(words, first) && ACTS_ON_IT.test(stretch(words, first, first + 2))),
    isExpected: isShort && directive.certainty >= STATED && !saysNothing(text),
    isBeforeTheWork: leadUp.has(moment),
    isOverview: !isShort && overview.has(moment),
    isLeadIn:
      (last < 3 || (first === 0 && !isImperative(moment.text))) &&
      /^\S*(?::| [-–—]) /.test(stretch(words, last, last + 2)),
  }));
}
