// A set of cards is short, but it must not send a child into a practical without the lesson's own precautions.
import { CARD_LIMIT } from '../../shapes/doc';
import { sentencesOf } from '../../text/sentences';
import { oneLine } from '../../text/words';

const EYEWEAR = '(?:safety )?goggles|eye protection|safety (?:glasses|specs)';
const WEARS_EYEWEAR = new RegExp(
  `\\b(?:wear\\w*|put on|with) (?:\\w+,? ){0,3}?(${EYEWEAR})|(?:^|(?:safety|caution)\\W+)(${EYEWEAR})|\\b(${EYEWEAR})(?= on\\b| must| at all times)`,
  'i',
);
const NOT_NEEDED = /\b(?:no need|not (?:needed|required)|do(?: not|n['’]t) need)\b/i;
const WARNING =
  /^\W*(?:safety|caution|warning|hazards?|h ?& ?s)\b\W+\w+ \w|\b(?:do not|don['’]t|never|must not) (?:\w+ )?(?:touch|taste|eat|drink|smell|cover|look (?:at|into)|point|run)\b|\boven gloves\b|\ballerg/i;
const SUPERVISED =
  /\b(?:teacher|adult|staff) (?:\w+ ){0,2}(?:present|only|supervis\w+)|\bmust be with you|\b(?:under|with|close) supervision|\bsupervised\b/i;
const HAZARD =
  /^(?:Heat|Boil|Bake|Fry|Melt|Light|Solder|Iron|Drill|Saw|Chop|Slice)\b|\b(?:knife|oven|hob|flame|heater|glue gun|acid)\b/;
const LONGEST = 160;

export interface Precautions {
  /** The card that comes before all others, and the words that ask for it. */
  first?: { text: string; quote: string };
  warnings: string[];
  isSupervised: boolean;
}

/** `elsewhere` holds the sentences of activities that were not picked. */
export function precautionsIn(lesson: string, elsewhere: ReadonlySet<string>): Precautions {
  const sentences = sentencesOf(lesson.replace(/\t/g, '\n'))
    .flatMap((sentence) => (sentence.length > LONGEST ? sentence.split(/[,;] /) : sentence))
    .map(oneLine)
    .filter((sentence) => sentence.length <= LONGEST && !elsewhere.has(sentence) && !NOT_NEEDED.test(sentence));
  const quote = sentences.find((sentence) => WEARS_EYEWEAR.test(sentence));
  const eyewear = quote && WEARS_EYEWEAR.exec(quote)!.slice(1).find(Boolean)!.toLowerCase();
  const gloves = quote && /(?<!oven )\bgloves\b/i.test(quote) ? ' and gloves' : '';
  return {
    ...(quote && { first: { text: `Put on your ${eyewear}${gloves}`, quote } }),
    warnings: sentences.filter(
      (sentence) => sentence !== quote && (WARNING.test(sentence) || SUPERVISED.test(sentence)),
    ),
    isSupervised: sentences.some((sentence) => SUPERVISED.test(sentence)),
  };
}

export const isAboutEyewear = (card: string): boolean => WEARS_EYEWEAR.test(card);

/** For a lesson that asks for supervision: a hot or sharp step says so, if the card has room. */
export function withAnAdult(card: string): string {
  const supervised = `${card}, with an adult`;
  return HAZARD.test(card) && !/\b(?:adult|teacher)\b/.test(card) && supervised.length < CARD_LIMIT ? supervised : card;
}
