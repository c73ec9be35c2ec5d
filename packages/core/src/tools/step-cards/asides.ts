// Lines that only look like steps. They matter most in a short plan, which is read as steps throughout.
import type { Moment } from '../../lesson/lesson';

const ADULTS_JOB =
  /^(?:photocopy|laminate|(?:show|cold)[- ]call|drill (?:the )?(?:vocabulary|words|phrases)|(?:take |send )?(?:the )?attendance|revise .* orally|(?:\d|two|three|some) (?:students|pupils|children|kids) (?:leave|go to))\b|^(?!pupils|students|children|they|you|.*\b(?:wash|wear|goggles|gloves|hair|check|warm)\b)[^,]*\b(?:beforehand|ahead of time|before (?:they|pupils|students) (?:arrive|come in))\W*$/i;
const REMARK = /^\([^()]*\)\W*$|^(?:worked )?example ?\d?:/i;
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

export function isAnAside(moments: readonly Moment[], index: number, isShort: boolean): boolean {
  const { text } = moments[index]!;
  if (!isShort) return ADULTS_JOB.test(text);
  const isAnotherChoice =
    opensATier(LATER_TIER, moments, index) && moments.some((_, each) => opensATier(FIRST_TIER, moments, each));
  return ADULTS_JOB.test(text) || REMARK.test(text) || isAnotherChoice || isSampleText(moments, index);
}
