import { similarity, type Findable, type Kit } from '../../compose/kit';
import type { Moment } from '../../lesson/lesson';
import { baseVerb, firstWord } from '../../lesson/verbs';
import { fold, stem } from '../../text/words';
import { actorIn, MOST_MOMENTS_IN_NOTES } from './actor';
import { excerpt, QUOTE_LIMIT } from './excerpt';

/** How a kind of moment is recognised: its cue must be there, and the words around the cue must mean the same. */
export interface Trigger extends Findable {
  cue: RegExp;
  /** Stands in for the cue in a line of a teacher's own notes. */
  noteName?: RegExp;
  /** Rules the moment out. */
  unless?: Pick<RegExp, 'test'>;
  /** Words of a field, with the `g` flag. The lesson must use several for the cue to have that field's sense. */
  setting?: RegExp;
  /** Other senses of the cue. A moment nearer to one of these than to `phrases` is not a match. */
  lookalikes?: readonly string[];
  /** Finds the moment's own word for `{thing}`. */
  thing?: RegExp;
  /** Also matches what only the adult does. */
  adult?: boolean;
  /** Also matches a question. Most cues inside one are its subject, not something that happens. */
  questions?: boolean;
  /** Also matches the first moment under a heading that fits this. */
  heading?: RegExp;
}

export interface Hit<T> {
  trigger: T;
  moment: Moment;
  /** The moment's place in the lesson. */
  index: number;
  /** The part of the moment that holds the cue. */
  quote: string;
  thing?: string;
  /** The cue with the words around it, which must mean what the trigger's phrases do. */
  sense: string;
  /** The cue opens one of the things that the moment asks for, and is not just mentioned along the way. */
  isMainAction: boolean;
  /** How many moments of the lesson hold the cue. */
  recurrences: number;
}

const LEAST_AGREEMENT = 0.2;
const MOST_PER_TRIGGER = 3;
const LONGEST_JOTTING = 80;
const LEAST_SETTING_WORDS = 2;
const FEW_MOMENTS = 6;
const DENIED = /(?:\b(?:no|not|never|without|avoid|instead of|rather than|resist)|n['’]t) (?:\S+ ){0,3}$/i;
// What follows is something that the teacher says, and not something that happens.
const TOLD =
  /\b(?:explains?|says?|points? out|(?:tells?|reminds?) (?:the )?\w+) that (?!(?:they|we|you|today|each|together)\b)/i;
// In “After they measure it, gather the class”, the moment is the gathering.
const ONLY_WHEN = /^(?:after|once|before|while) (?:the )?(?:students|pupils|children|learners|they|you|we)\b[^,]*$/i;
const LATER = /^(?:[\w']+ ){1,3}(?:ne?xt (?:week|wk|lesson|time)|tomorrow)\b(?! we| you)/i;

type Cued<T> = Omit<Hit<T>, 'recurrences'>;

const isQuestion = ({ text }: Moment) => /\?\W{0,3}$/.test(text);

/** "Begin by reading the poem" says "read the poem". */
const asInstruction = (text: string) =>
  text.replace(
    /^(?:begin|start|finish|end|open|close)(?: \w+){0,2} by (\w+ing)\b/i,
    (all, verb: string) => baseVerb(verb) ?? all,
  );

const opensAnAction = (cue: string, { text, directives }: Moment) =>
  text.startsWith(cue) || directives.some(({ words }) => stem(fold(firstWord(words))) === stem(fold(firstWord(cue))));

function cuedAt<T extends Trigger>(trigger: T, moments: readonly Moment[], index: number): Cued<T> | undefined {
  const moment = moments[index]!;
  const { text, heading = '' } = moment;
  const isRuledOut = () => trigger.unless?.test(text) || trigger.unless?.test(moment.quote);
  if (trigger.heading?.test(heading) && moments[index - 1]?.heading !== heading && !isRuledOut()) {
    return { trigger, moment, index, quote: excerpt(moment.quote), sense: heading, isMainAction: false };
  }
  const isNote = moment.voice === 'notes' || (moment.role === 'content' && moments.length <= MOST_MOMENTS_IN_NOTES);
  const isJotting = isNote && moment.quote.length <= LONGEST_JOTTING;
  const inQuote = trigger.cue.exec(moment.quote) ?? (isJotting ? trigger.noteName?.exec(moment.quote) : undefined);
  const plain = asInstruction(text);
  const match = (plain === moment.quote ? undefined : trigger.cue.exec(plain)) ?? inQuote;
  if (!match || isRuledOut()) return undefined;
  if (DENIED.test(match.input.slice(Math.max(0, match.index - 40), match.index))) return undefined;
  const leadUp = match.input.slice(0, match.index);
  if (TOLD.test(leadUp) || (ONLY_WHEN.test(leadUp) && match.input.includes(','))) return undefined;
  if (LATER.test(match.input.slice(match.index))) return undefined;
  const quote = inQuote
    ? excerpt(moment.quote, inQuote.index, inQuote.index + inQuote[0].length)
    : excerpt(moment.quote);
  if (!inQuote && moment.quote.length > QUOTE_LIMIT) return undefined;
  const thing = trigger.thing?.exec(quote)?.[0].toLowerCase();
  return { trigger, moment, index, quote, thing, sense: around(match), isMainAction: opensAnAction(match[0], moment) };
}

/** The cue with a few words either side: a whole sentence would be scored on its topic instead. */
function around({ 0: cue, input, index }: RegExpExecArray): string {
  const before = input.slice(0, index).split(' ').slice(-4).join(' ');
  const after = input
    .slice(index + cue.length)
    .split(' ')
    .slice(0, 5)
    .join(' ');
  return before + cue + after;
}

/** The few that read best, in lesson order. Of equals, early and late ones are taken by turns. */
function best<T>(cued: Cued<T>[], merit: (moment: Moment) => number, count: number): Cued<T>[] {
  const fromEnds = (at: number) => Math.min(2 * at, 2 * (cued.length - at) - 1);
  return cued
    .map((hit, at) => ({ hit, rank: merit(hit.moment) - fromEnds(at) / 1000 }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, count)
    .map(({ hit }) => hit)
    .sort((a, b) => a.index - b.index);
}

/** Tells whether the lesson uses enough of the words of a trigger's field. */
export function settingTest(moments: readonly Moment[]): (trigger: Trigger) => boolean {
  const wording = moments.map(({ heading = '', text }) => `${heading} ${text}`.toLowerCase()).join('\n');
  const least = moments.length > FEW_MOMENTS ? LEAST_SETTING_WORDS + 1 : LEAST_SETTING_WORDS;
  return ({ setting }) => !setting || new Set(wording.match(setting)).size >= least;
}

/** The best few moments that hold each trigger's cue. None can be trusted until `agreementOf` has weighed it. */
export function findHits<T extends Trigger>(
  triggers: readonly T[],
  moments: readonly Moment[],
  merit: (moment: Moment) => number = () => 0,
): Hit<T>[] {
  const actors = moments.map((moment) => actorIn(moment, moments.length));
  const asked = moments.map(isQuestion);
  const admits = ({ adult, questions }: T, index: number) =>
    (actors[index] === 'pupil' || (actors[index] === 'teacher' && adult)) && (questions || !asked[index]);
  return triggers.filter(settingTest(moments)).flatMap((trigger) => {
    const cued = moments.flatMap((_, index) => (admits(trigger, index) && cuedAt(trigger, moments, index)) || []);
    return best(cued, merit, MOST_PER_TRIGGER).map((hit) => ({ ...hit, recurrences: cued.length }));
  });
}

/** Cosine to the trigger's nearest phrase, or zero when the cue is used in another sense. This is the slow step. */
export async function agreementOf(kit: Kit, { trigger, sense }: Hit<Trigger>): Promise<number> {
  const vector = await kit.embed(sense);
  const nearest = async (phrases: readonly string[]) =>
    Math.max(0, ...(await kit.embedFixed(phrases)).map((phrase) => similarity(vector, phrase)));
  const agreement = await nearest(trigger.phrases);
  const rival = trigger.lookalikes ? await nearest(trigger.lookalikes) : 0;
  return agreement >= LEAST_AGREEMENT && agreement > rival ? agreement : 0;
}
