// A teacher's account of a pupil, cut into exact pieces that can be quoted back.
import { sentencesOf } from '../text/sentences';
import { oneLine, shorten, withoutFullStop } from '../text/words';

const QUOTE_LIMIT = 160;
const SUBJECT = String.raw`(?:I|he|she|they|we|it|(?:the|his|her|my) \w+ (?:was|were|had|is))\b`;
const JOINT = new RegExp(
  String.raw`; | [-–—] |,? (?:and then|and so|and|but|so|then) (?=${SUBJECT})|, (?:but|which) |, (?=I )|,?(?<!said) because (?!of)`,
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

// A note written in a hurry drops its "I".
const DIARY_STYLE =
  /^(?:lost (?:it with|my)|raised my|snapped at|(?:shouted|yelled) at (?!me\b|us\b)|confiscated|took (?:his|her|their) (?:\w+ ){1,2}(?:off (?:him|her|them)|away|as|because)|(?:told|asked|sent|gave|made|kept|moved) (?:him|her|them|a (?:\w+ )?(?:boy|girl|child|pupil|student|kid)|the (?:whole )?class)\b)/i;

/** The adult's own action or feeling, as opposed to something about the pupil. */
export const isAboutWriter = (clause: string): boolean =>
  DIARY_STYLE.test(clause) ||
  /^(?:(?!(?:he|she|they|said|says|shouted|told)\b)[\w,]+ ){0,4}I\b(?!['’]m (?:stupid|dumb))/i.test(clause);
