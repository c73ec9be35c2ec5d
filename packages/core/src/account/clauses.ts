// A teacher's account of a pupil, cut into exact pieces that can be quoted back.
import { sentencesOf } from '../text/sentences';
import { oneLine, shorten, withoutFullStop } from '../text/words';

const QUOTE_LIMIT = 160;
const SUBJECT = String.raw`(?:I|he|she|they|we|it|(?:the|his|her|my) \w+ (?:was|were|had|is)|(?:a|one|another|the) (?:boy|girl|child|pupil|student|kid|class|others)(?= \w))\b`;
const JOINT = new RegExp(
  String.raw`; | [-–—] |,? (?:and then|and so|and|but|so|then) (?=${SUBJECT})|, (?:but|which) |, (?=(?:I|s?he) |(?:sent|gave|kept|told|took|made|moved) (?:him|her|them)\b)|,?(?<!said) because (?!of)`,
  'i',
);
const BEFORE_A_NAME =
  /(?<=\p{Ll}{2})(?<!\p{Lu}\p{Ll}{1,12}),? (?:and|but|so|then) (?=\p{Lu}\p{Ll}+ (?:\p{Ll}+ed|was|got|threw|hit|ran|went|said)\b)/u;
const LEAD = /^(?:(?:and|but|so|then|also|honestly|anyway|eventually),? (?=\S+ ))+/i;

/** Each sentence, split where someone new starts to act. */
export const clausesOf = (text: string): string[] =>
  sentencesOf(text)
    .flatMap((sentence) => oneLine(sentence).split(JOINT))
    .flatMap((clause) => clause.split(BEFORE_A_NAME))
    .map((clause) => withoutFullStop(clause.replace(LEAD, '')))
    .filter((clause) => /\p{L}/u.test(clause));

/** The words in quotation marks. The mark of a cut stays outside, so that what is inside is exact. */
export function quoted(words: string): string {
  const whole = withoutFullStop(oneLine(words).replace(/^["“‘']([^"“”]*)["”’']\.?$/, '$1'));
  const short = shorten(whole, QUOTE_LIMIT);
  return short === whole ? `“${whole}”` : `“${short.slice(0, -1)}”…`;
}
