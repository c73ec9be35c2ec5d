// Lines that only look like steps. They matter most in a short plan, which is read as steps throughout.
import type { Moment } from '../../lesson/lesson';

const ADULTS_JOB =
  /^(?:photocopy|laminate|(?:show|cold)[- ]call|drill (?:the )?(?:vocabulary|words|phrases)|(?:take |send )?(?:the )?attendance|revise .* orally|(?:\d|two|three|some) (?:students|pupils|children|kids) (?:leave|go to))\b|^(?!pupils|students|children|they|you|.*\b(?:wash|wear|goggles|gloves|hair|check|warm)\b)[^,]*\b(?:beforehand|ahead of time|before (?:they|pupils|students) (?:arrive|come in))\W*$/i;
const REMARK = /^\([^()]*\)\W*$|^(?:worked )?example ?\d?:/i;
const FORETELLS_ANSWERS =
  /^(?:their|students|pupils|they)\b.*\b(?:will|may|might) (?:probably |likely )?(?:suggest|say|(?:end up )?look(?:ing)? (?:something )?like)\b.*:$/i;
const HOME_MADE_FILTER = /\b(?:foil|smoked glass|sunglasses|(?:exposed|x-ray) film|over your eyes)\b/i;
const LOOKS_AT_AN_ECLIPSE = /\b(?:observ|view|watch|look)\w* .{0,20}eclipse/i;
const FIRST_TIER = /^(?:mild|bronze)(?::|$)/i;
const LATER_TIER = /^(?:medium|spicy|(?:extra )?hot|silver|gold)(?::|$)/i;
const STUDIES_INSTRUCTIONS =
  /\b(?:underline|highlight|circle|find|spot|identify) (?:\w+ ){0,2}(?:bossy|imperatives?|command words|time (?:connectives|conjunctions|words))\b/i;
const ABOUT_A_TEXT =
  /\b(?:read|write|underline|highlight|circle|list|copy|check|share|verbs?|words?|sentences?|text|sheet|books?|partner|instructions)\b/i;

function opensATier(tier: RegExp, moments: readonly Moment[], index: number): boolean {
  const { text, heading = '' } = moments[index]!;
  return tier.test(text) || (heading !== moments[index - 1]?.heading && tier.test(heading));
}

/** In a lesson on how instructions are written, a list of orders is the text to study. */
function isSampleText(moments: readonly Moment[], index: number): boolean {
  const { listed, text } = moments[index]!;
  return !!listed && !ABOUT_A_TEXT.test(text) && moments.some((each) => STUDIES_INSTRUCTIONS.test(each.text));
}

/** A guide lists what it expects pupils to come up with. */
function isAModelAnswer(moments: readonly Moment[], index: number): boolean {
  const { listed } = moments[index]!;
  const isInTheList = (each?: Moment) => listed && each?.listed === listed && !each.text.endsWith(':');
  let start = index;
  while (listed === 'number' && isInTheList(moments[start - 1])) start--;
  const lead = moments[start - 1];
  return lead?.voice === 'teacher' && lead.listed !== 'number' && FORETELLS_ANSWERS.test(lead.text);
}

/** No home-made filter makes an eclipse safe to look at. Foil is safe only in a projector. */
const isUnsafeViewing = (moments: readonly Moment[], text: string) =>
  (HOME_MADE_FILTER.test(text) || LOOKS_AT_AN_ECLIPSE.test(text)) &&
  [HOME_MADE_FILTER, LOOKS_AT_AN_ECLIPSE].every((sign) => moments.some((each) => sign.test(each.text))) &&
  !moments.some((each) => /pin ?hole|eclipse glasses|certified/i.test(each.text));

export function isAnAside(moments: readonly Moment[], index: number, isShort: boolean): boolean {
  const { text } = moments[index]!;
  if (isUnsafeViewing(moments, text)) return true;
  if (!isShort) return ADULTS_JOB.test(text) || isAModelAnswer(moments, index);
  const isAnotherChoice =
    opensATier(LATER_TIER, moments, index) && moments.some((_, each) => opensATier(FIRST_TIER, moments, each));
  return ADULTS_JOB.test(text) || REMARK.test(text) || isAnotherChoice || isSampleText(moments, index);
}
