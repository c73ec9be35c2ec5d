// Labels one fragment. Its grammar says what it can be, and the sorter chooses among those.
import { firstWord } from '../../lesson/verbs';
import { PIECE_KINDS } from '../../practice/assignments/pieces';
import { countOf } from '../../task/amounts';
import { withoutSubject } from '../../task/address';
import { isAnOrder } from '../../task/items/orders';
import { FORBIDS } from '../../task/items/roles';
import { wordCount, wordSet } from '../../text/words';
import { isOneOf, isWork, jobOf, LIKELY, pieceOf, SURE, type Label, type Part } from './part';
import type { Fragment, Sentence } from './sentences';
import type { Sort, Verdict } from './sort';

const NEEDS_STAGES = 350;
const SURE_WITHOUT_ITS_NOUN = 0.55;
const LEAD_IN =
  /^(?:(?:oh|and|also|plus|then) )*(?:(?:(?:it|you|they|s?he|(?:your|the|each|their) \w+(?: \w+)?|[a-z]+) )??(?:(?:must|should|will|needs? to|ha(?:s|ve) to|also|still) )*(?:includ(?:es?|ing)|contains?|(?<=(?:must|should|to) )have|needs?(?! to)):? )?/i;
const ONE_CHILD = /^(?:my|our) (?:son|daughter|child|kid|boy|girl|\w+ grader) (?:has|needs|is supposed|has got) to /i;
export const ABOUT_SOMEONE = /\b(?:I|mine|my|s?he|him|his|her|we|our|they|thanks|sorry|oh)\b/i;
const SETTING =
  /^(?:(?:back )?in (?:class|pairs|groups(?: of \w+)?|your (?:group|book)s?)|at home|underneath|below|on the back|next to (?:it|each)|also|each (?:time|day|night)|for each(?: one)?|with (?:a|your) partner),? /i;
const ALSO_AN_ORDER =
  /^(?:be (?:ready|prepared)|(?:test|cover|fill) with|(?:storyboard|outline) first|state (?!report|project|flag|capital|bird|fair)\w+ \w+)\b/i;
const NEVER_AN_ORDER = /^(?:include|have|need|\w+ (?:must|should|due|(?:off|only)$))\b/i;
const A_STATEMENT =
  /^(?:(?!\b(?:wh\w+|how|that|if)\b).){0,60}\b(?:(?<=. )(?:is|are)|must|should|will|can|may|needs? to|ha(?:s|ve) (?:to|been|done)|allowed|it['’]s)\b|^(?:each|every) \w+ (?:gets|has|goes)\b|^(?:thanks?|sorry)\b(?! you [a-z]+ to)/i;
const SAYS_HOW =
  /^(?:(?:try to )?us(?:e|ing)|make sure)\b(?!.* to (?:find|work|make|create|build|draw|calc|answer|write|measure|complete|solve))/i;
/** Whatever it is of, what is filmed is a video. */
const FILMS = /^(?:film|shoot|video) an? |^record an? \d+[- ](?:minute|second)/i;
const NAMES_A_SECTION = /^(?:(?:slide|paragraph|panel) \d|wh(?:at|o|ere|en|y)\b|how\b)/i;
const MAKES =
  /^(?:write|make|create|design|produce|prepare|build|construct|compose|draft|complete|finish|do|devise|invent|put together|draw|code|program|give|deliver|record|film|develop|get|plan|sew|decorate|retell|argue|persuade|choreograph|review|research and|turn)\b/i;
/** An order with any other verb asks for something to be done, so it is never left as a mere remark. */
const CAN_BE_A_CONDITION = wordSet(`
  aim ask be bring cite discuss do evaluate give hand imagine justify keep leave link make pretend put refer reflect
  remember return round set show simplify spend state stay submit suppose take tie try turn wash wear work write
`);
const NEEDS_ITS_VERB: readonly Label[] = ['wait', 'choose', 'watch', 'record', 'outing', 'annotate', 'heat', 'define'];

function allowedFor(words: string, isOrder: boolean, isIncluded: boolean): (label: Label) => boolean {
  const among =
    (...labels: Label[]) =>
    (label: Label) =>
      labels.includes(label);
  if (/^answers? to \d ?[ds]/i.test(words)) return among('feature');
  if (FORBIDS.test(words)) return among('rule', 'threat', 'chat');
  if (SAYS_HOW.test(words)) return among('rule', 'feature', 'pictures');
  if (isOrder)
    return CAN_BE_A_CONDITION.has(firstWord(words).toLowerCase())
      ? (label) => label !== 'heading'
      : (label) => isWork({ label }) || among('chat', 'threat')(label);
  if (NAMES_A_SECTION.test(words)) return isIncluded ? among('content') : among('content', 'prompt', 'chat');
  if (isIncluded) return (label) => (isWork({ label }) && !NEEDS_ITS_VERB.includes(label)) || label === 'feature';
  return A_STATEMENT.test(words.replace(/\(.*/, ''))
    ? (label) => !jobOf({ label })
    : (label) => !NEEDS_ITS_VERB.includes(label);
}

/** A doubtful verdict gives way to the label that assumes least. */
function safest({ label, sureness }: Verdict, words: string, isOrder: boolean): Label {
  if (FILMS.test(words)) return 'video';
  if (!isOrder && (label === 'content' || !isWork({ label })) && /\bex(?:ercise)? [\dA-Z]/.test(words))
    return 'questions';
  const isLong =
    (countOf(words, 'words?') ?? 0) >= NEEDS_STAGES && isOneOf({ label }, 'paragraph', 'paper', 'content', 'writing');
  if (isLong && !words.includes('('))
    return (['essay', 'report'] as const).find((id) => PIECE_KINDS[id].nouns.test(words)) ?? 'writing';
  const unplaced = isOrder ? 'unknown' : /\b(?:page|unit|ex|exercise) \d/i.test(words) ? 'questions' : 'content';
  const piece = pieceOf({ label });
  if (piece) {
    if (isOrder && !MAKES.test(words)) return unplaced;
    if (piece.nouns.test(words) || sureness >= SURE_WITHOUT_ITS_NOUN) return label;
    return piece.form === 'prose' && /^write (?!out|down)|\d words\b/i.test(words) && sureness >= LIKELY
      ? 'writing'
      : unplaced;
  }
  // Words that are dropped in error may have been a safety rule.
  if (label === 'chat' && !isOrder && sureness < SURE && !ABOUT_SOMEONE.test(words)) return 'rule';
  if (label === 'rule' && /^I(?:['’]m| am)\b/.test(words)) return 'chat';
  if (isWork({ label })) return sureness >= LIKELY ? label : unplaced;
  return isOrder &&
    !SAYS_HOW.test(words) &&
    !FORBIDS.test(words) &&
    sureness < (isOneOf({ label }, 'chat', 'threat') ? SURE : LIKELY)
    ? unplaced
    : label;
}

export async function labelled(
  { text, joint }: Fragment,
  within: Sentence,
  sentence: number,
  sort: Sort,
): Promise<Part> {
  const { words: said, hadSubject } = withoutSubject(text.replace(ONE_CHILD, 'they have to '));
  const addressed =
    NEVER_AN_ORDER.test(text) && / have /.test(text) ? text : hadSubject ? said.replace(/\btheir\b/g, 'your') : said;
  const action = addressed.replace(SETTING, '');
  const isOrder =
    joint !== ' with ' && !NEVER_AN_ORDER.test(action) && (isAnOrder(action) || ALSO_AN_ORDER.test(action));
  const words = (isOrder ? addressed : addressed.replace(LEAD_IN, '')) || addressed;
  const isIncluded = words !== addressed || !!within.isIncluded;
  const core = isOrder ? action : words;
  const opens = !isOrder
    ? A_STATEMENT.test(core)
      ? undefined
      : 'naming'
    : MAKES.test(core) || /^add/i.test(core)
      ? 'making'
      : 'doing';
  const canBe = allowedFor(core, isOrder, isIncluded);
  const verdict = await sort(
    core.replace(/ \(\d+ (?:marks?|points)\)$/, ''),
    (label) =>
      canBe(label) &&
      !(joint.includes('then') && label === 'prompt') &&
      (label !== 'heading' || sentence < 2 || wordCount(text) <= 3),
    opens,
  );
  const label = safest(verdict, core, isOrder);
  return {
    text,
    joint,
    label,
    sureness: verdict.sureness,
    words: label === 'prompt' || (/^be /.test(words) && label !== 'present') ? text : words,
    isOrder,
    isListed: within.isListed || isIncluded,
    isIncluded,
    sentence,
  };
}
