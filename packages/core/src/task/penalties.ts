// A task's words become the pupil's steps, so a threat is taken out even when it names no practice that is known.
import { sentencesOf } from '../text/sentences';

const THREATENS = new RegExp(
  [
    String.raw`\b(?:no|can['’]?t (?:have|go|use|play)|doesn['’]?t get|don['’]?t get|not allowed)\b[^.,;]{0,20}\b(?:phone|ipad|screen|games?|xbox|minecraft|(?:free|choice|golden|computer) time|choosing|play|break|recess|lunch|snack|football|club|trip|PE|gym|art|reward|treat|home)\b[^.,;]{0,15} (?:until|till|til|unless)\b`,
    String.raw`\b(?:he|she|they|you)(?:['’]ll| will)? (?:loses?|miss(?:es)?|owes?|stays? (?:in|behind|back)|sits? out)\b(?! (?:a|one|any|the|it|your place|marks?|points?)\b)[^.]{0,40}\b(?:if|unless|until|till|for (?:every|each))\b`,
    String.raw`\b(?:or else|otherwise|or|if not(?: done| finished)?,?) (?:he|she|they|you)(?:['’]ll| will)? (?:loses?|miss(?:es)?|owes?|stays? (?:in|behind|back)|sits? out|gets? no|can['’]?t go)\b(?! (?:marks?|points?|it|the bus|your (?:work|place)))`,
  ].join('|'),
  'i',
);

const TREAT = String.raw`(?:[\w'’-]+ ){0,4}?(?:disco|party|prom|dance|trip|excursion|outing|camp|residential|club|film|movie|treat|rewards?|prize|privileges?|celebration|fair|ipad|tournament|graduation|football|swimming|PE|break|playtime|recess|lunch|(?:golden|free|choice|choosing|play|screen|computer|ipad) time|(?:sports|field|fun|\w+-uniform) (?:day|friday))\b`;
const BARRED = String.raw`(?:not|cannot|\w+n['’]?t) (?:be )?(?:go|going|come|coming|attend\w*|join\w*|get|getting|tak\w+ part|allowed|invited)`;
const A_COST = new RegExp(
  [
    // In "If you miss the trip, use the photos", the loss is the condition and costs nothing.
    String.raw`(?<!\b(?:if \w+|who|that|with)(?: are| is| do| did| will| have| has)? )\b(?:miss(?:es|ing)?|los(?:es?|ing|s of)|forfeits?|gives? up|sits? out|(?:banned|barred|excluded) from|no|${BARRED}) ${TREAT}`,
    String.raw`(?:not|n['’]?t) (?:\w+ )?(?:finish(?:ed)?|done|completed?)(?: \w+){0,3},? (?:miss(?:es)?|loses?)\b(?! (?:a |\d+ ?)?(?:marks?|points?|turn|go\b|%))`,
    String.raw`\b(?:dropped from|taken off|kicked off) the (?:\w+ )?(?:team|squad|trip|list)`,
    String.raw`\bonly (?:\w+ ){1,2}who [^.]{1,40}\b(?:can|may|will|gets?) ${TREAT}`,
    String.raw`\b(?:stay(?:s|ing)?|kept) (?:(?:in|inside|behind|back)(?=\W*$| (?:at|to|and|after|until|if)\b)|after (?:school|class))`,
    String.raw`\bsent (?:out\b|to (?:see )?the (?:head|principal|deputy))|\b(?:gets?|means|=|in) an? (?:phone )?(?:call|letter|note) home`,
    String.raw`\b(?:detentions?|demerits?|(?:extra|double) homework|runs? (?:\w+ )?laps?\b|los(?:es?|ing) (?:\w+ )?(?:house|dojo|class) points?)`,
  ].join('|'),
  'i',
);
const ON_CONDITION =
  /\b(?:any(?:one|body)|whoever|those|who|(?:pupils?|students?|child(?:ren)?) (?:not|with\w*)|if|unless|until|otherwise|or (?:else|you|they|s?he|there|no|miss|lose|stay)|that do(?:es)?(?: not|n['’]?t)|late|unfinished|incomplete|not (?:done|finished)|failure|means)\b|=|^no [^,]{1,30}, no /i;
const OPENS_A_CONDITION = /^\W*(?:any\w*|whoever|those|if|unless|late|unfinished|incomplete|\w+ who)\b/i;
const ASKED_THEN_THREATENED =
  /(?<=^|[.!] )(?:not (?:done|finished)|late|unfinished)[\w ]{0,20}\? [^.!?\n]{1,80}[.!]?/gim;
const AS_A_SUBJECT = /\b(?:about|explain|discuss|debate|imagine|whether|why)\b|\?\W*$/i;
const FOR_SAFETY = /\b(?:allerg\w+|consent|permission|inhaler|injur\w+|unwell|safe\w*|helmet|goggles)\b/i;
const BEFORE_A_THREAT =
  /[;(–—]| - |,? (?:(?:and|but) (?=any|whoever|if|those)|or |otherwise )|, (?=any|whoever|if|those)/gi;

export const PENALTY_NOTE =
  'A penalty is left out, because it adds stress without making the work any clearer. Shrink or move unfinished work instead.';

/** Either half alone is innocent: "If you have no printer, draw it", "Plan a party with no prizes". */
const costsWhoFallsShort = (sentence: string) =>
  A_COST.test(sentence) && ON_CONDITION.test(sentence) && !AS_A_SUBJECT.test(sentence) && !FOR_SAFETY.test(sentence);

function workBeforeTheCost(sentence: string): string {
  const joint = [...sentence.slice(0, sentence.search(A_COST)).matchAll(BEFORE_A_THREAT)].pop();
  const work = sentence.slice(0, joint?.index ?? 0).trim();
  return work && !OPENS_A_CONDITION.test(work) ? `${work}.` : '';
}

function keptOf(sentence: string): string {
  if (costsWhoFallsShort(sentence)) return workBeforeTheCost(sentence);
  const at = sentence.search(THREATENS);
  if (at === -1) return sentence;
  const end = /^(?:or|otherwise)/i.test(sentence.slice(at)) ? at : sentence.lastIndexOf(',', at);
  return end > 0 ? `${sentence.slice(0, end).replace(/,? ?$/, '')}.` : '';
}

export const withoutPenalties = (text: string): string =>
  text
    .replace(ASKED_THEN_THREATENED, (both) => (costsWhoFallsShort(both) ? '' : both))
    .replace(/.+/g, (line) =>
      THREATENS.test(line) || sentencesOf(line).some(costsWhoFallsShort)
        ? sentencesOf(line).map(keptOf).filter(Boolean).join(' ')
        : line,
    );
