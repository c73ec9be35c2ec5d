// A teacher's account of a pupil, cut into exact pieces that can be quoted back.
import { sentencesOf } from '../text/sentences';
import { oneLine, shorten, withoutFullStop } from '../text/words';

const QUOTE_LIMIT = 160;
const LONG_QUOTE_LIMIT = 360;
const SUBJECT = String.raw`(?:I|he|she|they|we|it|(?:the|his|her|my) \w+ (?:was|were|had|is)|(?:a|one|another|the) (?:boy|girl|child|pupil|student|kid|class|others)(?= \w))\b`;
const JOINT = new RegExp(
  String.raw`; |(?<=\w I\.) | [-–—] |,? (?:and then|and so|and|but|so|then) (?=${SUBJECT})|, (?:but|which) |, (?=(?:I|s?he) |(?:sent|gave|kept|told|took|made|moved) (?:him|her|them)\b)|,?(?<!said) because (?!of)`,
  'i',
);
const BEFORE_A_NAME =
  /(?<=\p{Ll}{2})(?<!\p{Lu}\p{Ll}{1,12}),? (?:and|but|so|then) (?=\p{Lu}\p{Ll}+ (?:\p{Ll}+ed|was|got|threw|hit|ran|went|said)\b)/u;
const LEAD = /^(?:(?:and|but|so|then|also|honestly|anyway|eventually),? (?=\S+ ))+/i;

/** A guess at why, which can be lifted out of a clause and leave a plain observation behind. */
export const MOTIVE =
  /,? ?\b(?:on purpose|deliberately|for no (?:\w+ )?reason|out of (?:nowhere|the blue)|over nothing|(?:(?:just|purely|only|all) )?(?:for attention|to (?:wind|annoy|provoke|get (?:out(?! of the (?:door|room|way))|attention|his|her|their))\b.*)|as usual|yet again|rudely|in an? (?:\w+ )?(?:rude|cheeky|sarcastic|disrespectful|nasty) (?:tone|way|voice))\b,? ?/i;

/** Each sentence, split where someone new starts to act. */
export const clausesOf = (text: string): string[] =>
  sentencesOf(text)
    .flatMap((sentence) => oneLine(sentence).split(JOINT))
    .flatMap((clause) => clause.split(BEFORE_A_NAME))
    .map((clause) => withoutFullStop(clause.replace(LEAD, '')))
    .filter((clause) => /\p{L}/u.test(clause));

/** The words in quotation marks. The mark of a cut stays outside, so that what is inside is exact. */
function quotedUpTo(limit: number, words: string): string {
  const whole = withoutFullStop(oneLine(words).replace(/^["“‘']([^"“”]*)["”’']\.?$/, '$1'));
  const short = shorten(whole, limit);
  return short === whole ? `“${whole}”` : `“${short.slice(0, -1)}”…`;
}

export const quoted = (words: string): string => quotedUpTo(QUOTE_LIMIT, words);

/** For a sentence whose ending may be its point. */
export const quotedAtLength = (words: string): string => quotedUpTo(LONG_QUOTE_LIMIT, words);

const ONLY_WHO =
  /^(?:(?:an?|my|autistic|adhd|y(?:ear|r)? ?\d+|\d+\w*|grade|grader|class|years?|old|age|boy|girl|pupil|student|child|reception|nursery|kindergarten|post)\b[- ]?){1,6}$/i;

/** Such as "Year 8, autistic." */
export const saysOnlyWho = (sentence: string): boolean =>
  withoutFullStop(sentence)
    .split(', ')
    .every((piece) => ONLY_WHO.test(piece));

/** The opening phrase, after any that says only who the pupil is. */
export const subjectOf = (text: string): string =>
  sentencesOf(text)
    .flatMap((sentence) => sentence.replace(/\.$/, '').split(/[,;:] | [-–] /))
    .find((piece) => !ONLY_WHO.test(piece)) ?? text;
