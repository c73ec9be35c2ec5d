// Every child is handed the cards, so what happens only to one who falls short is never a step.
import type { Moment } from '../../lesson/lesson';

const WHOEVER =
  /(?<=^\W{0,2}|[,;:–—-] |\b(?:and|but|give|send|keep|have|make) )(?:(?:any |the )?(?:pupils?|students?|child(?:ren)?|kids?|learners?|players?|teams?|groups?|pairs?|people|those) (?:who|caught|not|that (?:fails?|loses?|do(?:es)?(?: not|n['’]t)))|any(?:one|body) (?:who|caught|not|with(?:out)?|still|\w+ing|that|late)|whoever|(?:the )?(?:losers?|losing team|latecomers|late arrivals)|(?:the )?last (?:one|person|team|group) (?:back|to|in)|failure to)\b/i;
const FOR_WHOEVER =
  /(?<!^(?:write|design|make|create|draw) an? .{0,80})\bfor (?:any(?:one|body)|those) (?:who|not|caught)\b/i;
const PERSON =
  '(?:you|they|s?he|(?:any|some)(?:one|body)|(?:\\w+ )?(?:pupil|student|child|children|team|group|\\w*work)s?)';
const FALLS_SHORT = new RegExp(
  [
    `(?<!even )\\bif ${PERSON}(?:['’]\\w+)? (?:\\w+ ){0,2}?(?:not|\\w+n['’]t|cannot)\\b(?!\\W*$| (?:agree|like))`,
    `\\bif ${PERSON}(?:['’]\\w+)? (?:\\w+ )?(?:(?:call|shout)\\w* out|late|caught|off task|unfinished|(?:fail|forg[eo]t|refus|misbehav|talk|chat|mess|argu|interrupt|los[et])\\w*)\\b`,
    `\\bif (?:not\\b|.{1,30}(?:not|n['’]t) (?:finished|done|complete|handed in))|\\bunless ${PERSON}\\b|^no [\\w ]{1,30}=`,
  ].join('|'),
  'i',
);
const OR_ELSE =
  /\botherwise\b(?<!\bif .{1,80})|\bor (?:else|(?:you|they)(?:['’](?:ll|re)| will| \w+ (?:in|your|their|an?))|lose|miss|stay (?:in|behind))\b/i;
const ASKS_FOR_HELP = /(?:^|, )(?:tell|ask) (?:your |the |an )(?:teacher|adult)\b/i;
const ASKS_WHO_FELL_SHORT = /^(?:no|not|forgot\w*|late|\w+n['’]t)(?: (?!sure|it\b)\w+){0,3}\?$/i;
const QUOTED = /["“][^"“”]*["”]|(?<= )\([^()]*\)/g;
const NEW_CLAUSE = /[;–—] | - |, (?:and|but) /g;
const NEW_NOTE = /[,;–—] | - /g;
const COMMAS_IN_A_RUN = 3;

/** Where in a sentence its penalty starts, or Infinity. */
function startIn(sentence: string): number {
  const text = sentence.replace(QUOTED, (quoted) => '_'.repeat(quoted.length));
  if (text.endsWith('?') || ASKS_FOR_HELP.test(text)) return Infinity;
  const at = (pattern: RegExp) => pattern.exec(text)?.index ?? Infinity;
  const condition = Math.min(at(WHOEVER), at(FOR_WHOEVER), at(FALLS_SHORT));
  if (condition >= at(OR_ELSE)) return at(OR_ELSE);
  // The consequence may come first, as in "Run a lap if you forget".
  const before = text.slice(0, condition);
  const joints = before.matchAll(before.split(',').length > COMMAS_IN_A_RUN ? NEW_NOTE : NEW_CLAUSE);
  return [...joints].pop()?.index ?? 0;
}

/** The place in a moment's text from which no card may be taken. A penalty runs on into its list, or a "They…". */
export function penaltyStart(moments: readonly Moment[], index: number): number {
  const { text, opensPassage } = moments[index]!;
  if (!opensPassage && ASKS_WHO_FELL_SHORT.test(moments[index - 1]?.text ?? '')) return 0;
  let lead = index - 1;
  while (moments[lead]?.listed && moments[lead + 1]!.listed && !moments[lead]!.text.endsWith(':')) lead--;
  const carriesOn = !opensPassage && /^(?:(?:they|he|she)\b|you(?: will|['’]ll))/i.test(text);
  const opening = carriesOn ? moments[index - 1] : moments[lead]?.text.endsWith(':') ? moments[lead] : undefined;
  return opening && startIn(opening.text) === 0 ? 0 : startIn(text);
}
