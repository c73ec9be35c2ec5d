import { similarity, type Findable, type Kit } from '../../compose/kit';
import type { Moment } from '../../lesson/lesson';
import { baseVerb } from '../../lesson/verbs';
import { actorIn } from './actor';
import { excerpt, QUOTE_LIMIT } from './excerpt';

/** How a kind of moment is recognised: its cue must be there, and the words around the cue must mean the same. */
export interface Trigger extends Findable {
  cue: RegExp;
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
  /** Cosine to the trigger's nearest phrase. */
  agreement: number;
}

const LEAST_AGREEMENT = 0.2;
// Embedding is the slow step, so a kind of moment that keeps recurring is sampled across the lesson.
const MOST_PER_TRIGGER = 4;
const LEAST_SETTING_WORDS = 2;
const DENIED = /(?:\b(?:no|not|never|without|avoid|instead of|rather than)|n['’]t) (?:\S+ ){0,3}$/i;
const LATER = /^(?:[\w']+ ){1,3}(?:ne?xt (?:week|wk|lesson|time)|tomorrow)\b(?! we| you)/i;

type Cued<T> = Omit<Hit<T>, 'agreement'> & { sense: string };

type Admits = (trigger: Trigger, moment: Moment, momentCount: number) => boolean;

const happensInClass: Admits = ({ adult, questions }, moment, momentCount) => {
  if (!questions && /\?\W{0,3}$/.test(moment.text)) return false;
  const actor = actorIn(moment, momentCount);
  return actor === 'pupil' || (actor === 'teacher' && adult === true);
};

/** "Begin by reading the poem" says "read the poem". */
const asInstruction = (text: string) =>
  text.replace(
    /^(?:begin|start|finish|end|open|close)(?: \w+){0,2} by (\w+ing)\b/i,
    (all, verb: string) => baseVerb(verb) ?? all,
  );

function cuedAt<T extends Trigger>(trigger: T, moments: readonly Moment[], index: number): Cued<T> | undefined {
  const moment = moments[index]!;
  const { text, heading = '' } = moment;
  if (trigger.unless?.test(text)) return undefined;
  if (trigger.heading?.test(heading) && moments[index - 1]?.heading !== heading) {
    return { trigger, moment, index, quote: excerpt(moment.quote), sense: heading };
  }
  const inQuote = trigger.cue.exec(moment.quote);
  const match = trigger.cue.exec(asInstruction(text)) ?? inQuote;
  if (!match || DENIED.test(match.input.slice(Math.max(0, match.index - 40), match.index))) return undefined;
  if (LATER.test(match.input.slice(match.index))) return undefined;
  const quote = inQuote
    ? excerpt(moment.quote, inQuote.index, inQuote.index + inQuote[0].length)
    : excerpt(moment.quote);
  if (!inQuote && moment.quote.length > QUOTE_LIMIT) return undefined;
  const thing = trigger.thing?.exec(quote)?.[0].toLowerCase();
  return { trigger, moment, index, quote, thing, sense: around(match) };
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

function spread<T>(items: T[], count: number): T[] {
  if (items.length <= count) return items;
  return Array.from({ length: count }, (_, i) => items[Math.round((i * (items.length - 1)) / (count - 1))]!);
}

/** Every moment that each trigger recognises. Only moments that hold a cue are embedded. */
export async function findHits<T extends Trigger>(
  kit: Kit,
  triggers: readonly T[],
  moments: readonly Moment[],
  admits: Admits = happensInClass,
): Promise<Hit<T>[]> {
  const hits: Hit<T>[] = [];
  const wording = moments.map(({ heading = '', text }) => `${heading} ${text}`.toLowerCase()).join('\n');
  for (const trigger of triggers) {
    if (trigger.setting && new Set(wording.match(trigger.setting)).size < LEAST_SETTING_WORDS) continue;
    const cued = moments.flatMap(
      (moment, index) => (admits(trigger, moment, moments.length) && cuedAt(trigger, moments, index)) || [],
    );
    for (const { sense, ...hit } of spread(cued, MOST_PER_TRIGGER)) {
      const vector = await kit.embed(sense);
      const nearest = async (phrases: readonly string[]) =>
        Math.max(0, ...(await kit.embedFixed(phrases)).map((phrase) => similarity(vector, phrase)));
      const agreement = await nearest(trigger.phrases);
      const rival = trigger.lookalikes ? await nearest(trigger.lookalikes) : 0;
      if (agreement >= LEAST_AGREEMENT && agreement > rival) hits.push({ ...hit, agreement });
    }
  }
  return hits;
}
