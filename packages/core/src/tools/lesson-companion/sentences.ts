// The sentences of a lesson that a move could sit on.
import type { Moment } from '../../lesson/lesson';
import { sentencesOf } from '../../text/sentences';
import { oneLine } from '../../text/words';

export interface Sentence extends Moment {
  /** Its place in the lesson. */
  index: number;
  /** It is in a short plan, where nearly every line is something that happens, with or without a verb. */
  isJotted: boolean;
  /** It stands beside the lesson's steps, as a note or a column of tips. */
  isAside: boolean;
  /** It and the sentences on either side. */
  nearby: string;
}

const LONGEST_JOTTED_PLAN = 1700;
const MOST_SENTENCES = 400;
const BESIDE_THE_STEPS =
  /overview|rationale|background|objectives?|outcomes?|goals|able to|prerequisite|preparation|differentiat|accommodat|checklist|advanced|at home|homework|prayer|scripture|pacing/i;
const NOT_FOR_ALL_TODAY =
  /^(?:HWK?|homework|ext(?:ension)?|LA|MA|HA|SEND?|EAL|support|(?:early|fast) finishers)\b|\bif time\b|^remind\b.*\b(?:due|next week|(?:mon|tues?|wed(?:nes)?|thur?s?|fri)(?:day)?)\b|^(?:\w+ ){1,3}(?:tomorrow|next (?:week|lesson))\W?$/i;
const REMARK =
  /^(?:before the lesson|thanks|thank you|sorry|(?:each|every) \w+ (?:will )?needs? (?!to)|some(?:one|body) will)|^today,? (?:you|we)(?:['’]ll| will) (?:use|learn|be)\b/i;
const EQUIPMENT = /^\W{0,3}(?:materials?|res(?:ources)?|equipment|kit|gear|(?:you (?:will )?)?need)\W{0,3}[:\t|].*/gim;
const ANY_PHASE = /^(?:summari[sz]e|discuss|explain|evaluate|demonstrate|review|share|reflect|connect|apply)\b/i;
const MARKUP = /\w="|https?:|<\/\w+>|\w\(["']|^[,;]|\*\*|^\[/;

const asNote = (quote: string): Moment => ({ quote, text: quote, role: 'content', directives: [], voice: 'notes' });

const everySentence = (source: string) =>
  sentencesOf(source.replace(/[|\t]|\*\*/g, '\n')).map((each) => oneLine(each).replace(/^(?:[-•*#>]+|\d+[.)]) /, ''));

/** "Jigsaw (15): five biomes" names its activity only in the lead-in. */
function withLeadIn(moment: Moment, whole: string): Moment {
  const quote = `${moment.heading}: ${moment.quote}`;
  return whole.includes(quote) && !ANY_PHASE.test(quote) ? { ...moment, quote } : moment;
}

export function sentencesIn(moments: readonly Moment[], source: string): Sentence[] {
  const whole = oneLine(source);
  const isJotted = whole.length <= LONGEST_JOTTED_PLAN;
  const equipment = oneLine(source.match(EQUIPMENT)?.join(' ') ?? '');
  const steps = moments
    .slice(0, MOST_SENTENCES)
    .filter(
      ({ heading = '', quote }) =>
        !BESIDE_THE_STEPS.test(heading) && !NOT_FOR_ALL_TODAY.test(quote) && !REMARK.test(quote),
    )
    .filter(({ role, quote }) => role === 'pupil' || !equipment.includes(quote))
    .map((moment) => (isJotted ? withLeadIn(moment, whole) : moment));
  const asides = (isJotted ? everySentence(source) : [])
    .filter(
      (each) => !equipment.includes(each) && !steps.some(({ quote }) => each.includes(quote) || quote.includes(each)),
    )
    .map(asNote);
  const all = [...steps];
  for (const aside of asides) {
    const next = all.findIndex(({ quote }) => whole.indexOf(quote) > whole.indexOf(aside.quote));
    all.splice(next < 0 ? all.length : next, 0, aside);
  }
  return all
    .filter(({ quote }) => !MARKUP.test(quote) && /\p{L}{3}/u.test(quote))
    .map((moment, index, kept) => {
      const nearby = kept
        .slice(Math.max(0, index - 1), index + 2)
        .map(({ quote }) => quote)
        .join(' ');
      return { ...moment, index, isJotted, isAside: asides.includes(moment), nearby };
    });
}

/** Every sentence as a step, for a lesson in which the reader set all the work aside. */
export const unreadSentencesIn = (source: string): Sentence[] => sentencesIn(everySentence(source).map(asNote), source);
