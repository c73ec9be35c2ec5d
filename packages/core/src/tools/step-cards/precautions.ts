// A set of cards is short, but it must not send a child into a practical without the lesson's own precautions.
import { CARD_LIMIT } from '../../shapes/doc';
import { sentencesOf } from '../../text/sentences';
import { oneLine } from '../../text/words';

const EYEWEAR = '(?:safety )?goggles|eye protection|safety (?:glasses|specs)|^specs(?= on\\W*$)';
const WEARS_EYEWEAR = new RegExp(
  `\\b(?:wear\\w*|put on|with) (?:\\w+,? ){0,3}?(${EYEWEAR})|(?:^|(?:safety|caution)\\W+|^safety\\b.{1,60}? )(${EYEWEAR})|\\b(${EYEWEAR})(?= on\\b(?! an? )| must| at all times| ?(?:-?>|→))`,
  'i',
);
const NOT_NEEDED = /\b(?:no need|not (?:needed|required)|do(?: not|n['’]t) need)\b/i;
const WARNING =
  /^\W*(?:safety|caution|warning|hazards?|h ?& ?s)\b\W+\w+ \w|\b(?:do not|don['’]t|never|must not) (?:\w+ )?(?:touch|taste|eat|drink|smell|cover|look (?:at|into)|point|run)\b|\boven gloves\b|\ballerg/i;
const SUPERVISED =
  /\b(?:teacher|adult|staff) (?:\w+ ){0,2}(?:present|only|supervis\w+)|\bmust be with you|\bonly with (?:me|an adult)\b|\(not on (?:\w+ )?own\)|\b(?:under|with|close) supervision|\bsupervised\b/i;
const HAZARD =
  /^(?:Heat|Boil|Bake|Fry|Melt|Light|Solder|Iron|Drill|Saw|Chop|Slice)\b|\b(?:knife|oven|hob|flame|heater|glue gun|acid)\b/;
// These need an adult whether or not the lesson says so.
const NEVER_ALONE =
  /(?:^|, |\b(?:and|then) )(?:bake|boil|fry|simmer|roast|grill|preheat|solder|saw)\b|\b(?:(?<!solar )oven|hob|stove|microwave|kettle|saucepan|frying pan|hot ?plate|bunsen|boiling water|glue gun|hot glue|soldering iron|(?<!(?:plastic|butter|palette|table) )kni(?:fe|ves)|scalpel|(?:razor|sharp|craft) blade|chisel|(?:lino|box) cutter|(?:lino|carving|cutting) tool|(?:the |a |tenon |coping |hand ?|hack)saw)s?\b|^light (?:\w+ )?(?:candle|burner|splint|match|fire)|^(?:chew|swallow) .*\btablet|^drill .*\bholes?\b/i;
const KITCHEN_OR_WORKSHOP_JOB = /(?:^|, |\b(?:and|then|\w+ly) )(?:chop|slice|dice|grate|carve|heat|melt|cook) /i;
const KITCHEN_OR_WORKSHOP = /\b(?:ingredients|recipe|kni(?:fe|ves)|oven|hob|(?:sauce)?pan|chopping|bunsen|blades?)\b/i;
const ON_PAPER =
  /^(?:answer|draw|sketch|label|write|explain|describe|list|name|read|talk|discuss|say|watch|listen|look|circle|match|sort|calculate|work out|predict|finish the sentence|mime|pretend|act)\b/i;
const ADULT = ', with an adult';
/** A closing clause that can make way for the adult, as it holds no precaution. */
const SPARE_ENDING =
  /,? (?:until|till|so that|so) (?!.*\b(?:gloves?|goggles|away|not|never|cool|safe\w*|fingers?)\b).*/;
const LONGEST = 160;

export interface Precautions {
  /** The card that comes before all others, and the words that ask for it. */
  first?: { text: string; quote: string };
  warnings: string[];
  needsAnAdult: (card: string) => boolean;
}

/** `elsewhere` holds the sentences of activities that were not picked. */
export function precautionsIn(lesson: string, elsewhere: ReadonlySet<string>): Precautions {
  const sentences = sentencesOf(lesson.replace(/\t/g, '\n'))
    .flatMap((sentence) => (sentence.length > LONGEST ? sentence.split(/[,;] |(?<=[>→]) /) : sentence))
    .map(oneLine)
    .filter((sentence) => sentence.length <= LONGEST && !elsewhere.has(sentence) && !NOT_NEEDED.test(sentence));
  const quote = sentences.find((sentence) => WEARS_EYEWEAR.test(sentence));
  const eyewear = quote && WEARS_EYEWEAR.exec(quote)!.slice(1).find(Boolean)!.toLowerCase();
  const gloves = quote && /(?<!oven )\bgloves\b/i.test(quote) ? ' and gloves' : '';
  const isSupervised = sentences.some((sentence) => SUPERVISED.test(sentence));
  const hasTools = KITCHEN_OR_WORKSHOP.test(lesson);
  return {
    ...(quote && { first: { text: `Put on your ${eyewear}${gloves}`, quote } }),
    warnings: sentences.filter(
      (sentence) => sentence !== quote && (WARNING.test(sentence) || SUPERVISED.test(sentence)),
    ),
    needsAnAdult: (card) =>
      !ON_PAPER.test(card) &&
      !/\b(?:adult|teacher)\b/.test(card) &&
      (NEVER_ALONE.test(card) ||
        (hasTools && KITCHEN_OR_WORKSHOP_JOB.test(card)) ||
        (isSupervised && HAZARD.test(card))),
  };
}

export const isAboutEyewear = (card: string): boolean => WEARS_EYEWEAR.test(card);

/** Unchanged when the card has no room to say so. */
export const withAnAdult = (card: string): string =>
  [card + ADULT, card.replace(SPARE_ENDING, '') + ADULT].find(({ length }) => length < CARD_LIMIT) ?? card;
