import type { Findable } from '../../compose/kit';
import type { Moment } from '../../lesson/lesson';
import { baseVerb } from '../../lesson/verbs';
import { actorIn } from './actor';
import { excerpt, QUOTE_LIMIT } from './excerpt';

/** How a kind of moment is recognised by its words. */
export interface Trigger extends Findable {
  cue: RegExp;
  /** Rules the moment out. */
  unless?: Pick<RegExp, 'test'>;
  /** Also matches what only the adult does. */
  adult?: boolean;
}

interface Hit<T> {
  trigger: T;
  moment: Moment;
  /** The part of the moment that holds the cue. */
  quote: string;
}

const DENIED = /(?:\b(?:no|not|never|without|avoid|instead of|rather than|resist)|n['’]t) (?:\S+ ){0,3}$/i;
// What follows is something that the teacher says, and not something that happens.
const TOLD =
  /\b(?:explains?|says?|points? out|(?:tells?|reminds?) (?:the )?\w+) that (?!(?:they|we|you|today|each|together)\b)/i;
// In “After they measure it, gather the class”, the moment is the gathering.
const ONLY_WHEN = /^(?:after|once|before|while) (?:the )?(?:students|pupils|children|learners|they|you|we)\b[^,]*$/i;
const LATER = /^(?:[\w']+ ){1,3}(?:ne?xt (?:week|wk|lesson|time)|tomorrow)\b(?! we| you)/i;

const isQuestion = ({ text }: Moment) => /\?\W{0,3}$/.test(text);

/** "Begin by reading the poem" says "read the poem". */
const asInstruction = (text: string) =>
  text.replace(
    /^(?:begin|start|finish|end|open|close)(?: \w+){0,2} by (\w+ing)\b/i,
    (all, verb: string) => baseVerb(verb) ?? all,
  );

function hitAt<T extends Trigger>(trigger: T, moment: Moment): Hit<T> | undefined {
  const inQuote = trigger.cue.exec(moment.quote);
  const plain = asInstruction(moment.text);
  const match = (plain === moment.quote ? undefined : trigger.cue.exec(plain)) ?? inQuote;
  if (!match || trigger.unless?.test(moment.text) || trigger.unless?.test(moment.quote)) return undefined;
  if (DENIED.test(match.input.slice(Math.max(0, match.index - 40), match.index))) return undefined;
  const leadUp = match.input.slice(0, match.index);
  if (TOLD.test(leadUp) || (ONLY_WHEN.test(leadUp) && match.input.includes(','))) return undefined;
  if (LATER.test(match.input.slice(match.index))) return undefined;
  const quote = inQuote
    ? excerpt(moment.quote, inQuote.index, inQuote.index + inQuote[0].length)
    : excerpt(moment.quote);
  if (!inQuote && moment.quote.length > QUOTE_LIMIT) return undefined;
  return { trigger, moment, quote };
}

/** The moments that hold each trigger's cue. A cue inside a question is its subject, and not something that happens. */
export function findHits<T extends Trigger>(triggers: readonly T[], moments: readonly Moment[]): Hit<T>[] {
  const actors = moments.map((moment) => (isQuestion(moment) ? undefined : actorIn(moment, moments.length)));
  const admits = ({ adult }: T, index: number) => actors[index] === 'pupil' || (actors[index] === 'teacher' && adult);
  return triggers.flatMap((trigger) =>
    moments.flatMap((moment, index) => (admits(trigger, index) && hitAt(trigger, moment)) || []),
  );
}
