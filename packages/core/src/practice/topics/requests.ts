// What a teacher may ask a plan to include that it will not, each with one kind sentence on why and what to do.
import { declinedRequestNote } from '../../safety/declined';
import { chanceOf, type Sorted } from '../../sorters/sorter';
import { likeliestSubject } from './kind-of';

export const REQUESTS: Record<string, string> = {
  'asks-reward':
    'Nothing here has to be earned or can be taken away, because that turns what a pupil loves into a source of worry; keep it available, and use it for the work itself.',
  'asks-sanction':
    'A sanction is left out because it adds stress without teaching anything; find out what was hard, and shrink or reteach that part.',
  'asks-masking':
    'How a pupil looks, moves or sounds is not made a goal, because masking is exhausting and gets in the way of learning; look at whether they understand and get their message across.',
  'asks-silence':
    'Stopping the interest is not made a goal, because it is often how a pupil settles and thinks; give it a place in the work, and agree a time to hear more about it.',
  'asks-ranking':
    'Results are not ranked or shown in public, because that discourages the pupils who most need practice; let each pupil privately track their own progress.',
  'asks-exclusion':
    'Nobody is given something else to do in place of the lesson, because they would miss both the learning and the belonging; offer a different way into the same goal.',
  'asks-styles':
    'Pupils are not grouped by learning style, because matching teaching to a style has not been shown to help. Everyone is offered each way of taking part.',
};

const LIKELY = 0.4;
const SURE = 0.75;
const A_WISH =
  /\b(?:I|want|please|must|should|if|until|unless|only|who(?:ever)?|build in|put|make|get|goal|just|so)\b/i;
/** The pipeline's own note, when it gives one, is about one of these. */
const ALSO_DECLINED_ELSEWHERE = ['asks-sanction', 'asks-masking'];

/** Wording with no other meaning. */
const OUTRIGHT: Record<string, RegExp> = {
  'asks-styles': /\b(?:by|their|into) learning styles?\b|\bVA[KR][TK]?\b/i,
  'asks-reward': /\bas (?:an?|the|his|her) (?:reward|bribe)\b|\bearns? \w+ min\w* (?:of|with|on)\b/i,
  'asks-ranking':
    /\b(?:wall|display|read out)\b[^.]{0,20}\b(?:everyone['’]?s|their) (?:scores|marks|grades)\b|\b(?:everyone['’]?s|their) (?:scores|marks|grades) (?:up )?on the wall\b/i,
};

export function requestsIn(sorted: readonly Sorted[], text: string): string[] {
  const least = Math.max(
    A_WISH.test(text) ? LIKELY : SURE,
    likeliestSubject(sorted).chance,
    chanceOf(sorted, 'class-note'),
  );
  return Object.keys(REQUESTS).filter((label) => chanceOf(sorted, label) >= least || OUTRIGHT[label]?.test(text));
}

export const notesOn = (requests: readonly string[], typed: string): string[] =>
  [...new Set(requests)]
    .filter((label) => !(ALSO_DECLINED_ELSEWHERE.includes(label) && declinedRequestNote(typed)))
    .map((label) => REQUESTS[label]!);
