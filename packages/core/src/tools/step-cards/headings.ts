// A heading such as "Interview Your Partner (5 min)" may be the only place where a step is stated.
import type { Moment } from '../../lesson/lesson';
import { firstWord, isDoingVerb, isTeachingVerb } from '../../lesson/verbs';
import { capitalise } from '../../text/words';
import { isForPupil } from './faults';
import type { Step } from './steps';

const AN_ORDER = /^(?:[^:]{1,25}: )?(\p{Lu}\p{Ll}+ (?:[Yy]our|an?|the) \p{L}+(?: \p{L}+)?)(?: \(.*\))?$/u;
/** Below the fuller orders that usually stand under it. */
const WORTH = 0.45;

export function withHeadings(steps: readonly Step[], moments: readonly Moment[]): Step[] {
  const headed = moments.flatMap((moment, sentence): Step[] => {
    const [, quote] = (moment.heading !== moments[sentence - 1]?.heading && AN_ORDER.exec(moment.heading ?? '')) || [];
    if (!quote || !isDoingVerb(firstWord(quote)) || isTeachingVerb(firstWord(quote))) return [];
    const text = capitalise(quote.toLowerCase());
    const step = { text, sentence, first: -1, last: -1, worth: WORTH, isStated: false, isLeadIn: false };
    return isForPupil(text) && moment.label !== 'preparation' ? [{ ...step, moment: { ...moment, text, quote } }] : [];
  });
  return [...headed, ...steps].sort((a, b) => a.sentence - b.sentence);
}
