// What one clause of a task is, by its own words alone.
import { withoutFullStop, wordCount } from '../../text/words';
import { afterRunUp, withoutSubject } from '../address';
import { withoutAsides, type Item } from './item';
import { isAnOrder } from './orders';

const LONGEST_RUN_UP = 5;
const MOST_LEAD_COMMAS = 3;
const LONGEST_THING = 16;
const DAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|week \d+|next \w+)`;
export const DUE = new RegExp(
  String.raw`^(?:\S+ ){0,6}(?:due(?! to)|deadline)\b|^(?:in )?(?:by|for) ${DAY}|^(?:\w+ )?(?:test|quiz|exam|presenting|presentations?|final|draft|turnitin)(?: is)? (?:on |by |in )?${DAY}`,
  'i',
);
export const EXTRA =
  /^(?:extension|ext|challenge|optional|bonus|extra credit|stretch|(?:early|fast) finishers?)\b[^:]{0,12}[:–-] ?|^if (?:you (?:finish|have time|want|like|can)|there(?: is|['’]?s) time|time|finished)[^,]*, | ?\(optional\)| if (?:you (?:want|like|wish|have time)|there(?: is|['’]?s) time)$/i;
export const FORBIDS =
  /^(?:no(?! more than)|not|nobody|no one|never|do not|don['’]?t|avoid|(?:you |they )?(?:can['’]?t|cannot|must not|mustn['’]t))\b/i;
const RULE =
  /^(?:make sure|ensure|remember|show (?:all )?(?:of )?(?:your |the |their )?(?:work|method|steps)|stick to|keep (?:it|to|them)\b|aim (?:for|to)|be (?!ready|prepared|on |in |at |back)|skip |late\b|leave out |try to(?! use)|refer to|spend .*\beach\b|write (?:in (?:full|complete|(?:the )?(?:first|third|past|present)|pen|paragraphs|your own|role|black|blue)|neatly)|answer in (?:full|complete)|work (?:on your own|alone|quietly|independently|in silence|in pairs|in groups(?: of \w+)?|with a partner)$|only |must |should |can |may |worth |marks? (?:for|will)|graded |marked )/i;
const AMOUNT = String.raw`(?:\d[\d,.]*(?: ?(?:[-–]|to) ?\d[\d,]*)?\+?|an?|one|two|three|half an?)`;
const LIMIT = String.raw`(?:about|around|approx\w*|at least|no more than|up to|max\w*|min\w*)\.? `;
/** A size, a mark or a way of setting out, which names no work. */
export const FORMAT = new RegExp(
  [
    String.raw`^(?:${LIMIT})?${AMOUNT} ?(?:words|pages?|sides?|marks|(?<=\d\d )points|minutes|hours?|weeks?|lessons|periods|lines|%)(?: (?:max\w*|min\w*|long|each|total|limit|timed|of A\d|or so|\/ .*))?$`,
    String.raw`^(?:typed|hand-?written|double[- ]spaced|\d\d[ -]?(?:pt|point)\b|size \d\d|(?:in )?(?:full|complete) sentences|(?:MLA|APA|Harvard|Chicago)\b|A[2-5](?: (?:paper|size|folded|sheet|sketchbook|portrait|landscape).*)?$)`,
    String.raw`^(?:(?:in )?(?:pairs|groups(?: of \S+)?|pen|pencil|colou?r)|individual(?:ly)?|tri-?fold|any format|(?:exam|test|timed) conditions|\d?[HB]+ pencil|solo|neat(?:ly)?|(?:in )?(?:your )?own words)$`,
    String.raw` (?:only|please|attached|provided|allowed|max|maximum|ok|fine|optional|welcome)$`,
  ].join('|'),
  'i',
);
const OBLIGES = /\b(?:must|should|ha(?:s|ve) to|needs? to|can(?:not|['’]t)?|may(?! \d|-))\b/i;
const STATES = /^(?:I|we|he|she|it|they|you|there|this)\b(?! \w+day)|\b(?:is|are|was|were|will|has|loses?|counts)\b/i;
const INNER_CLAUSE = / (?:wh(?:at|y|en|ere|ich|o|ether|ile)|how|that|if|until|till|you|they)\b.*/i;
/** Words that say when, where or how, ahead of the order that they belong to. */
export const LEAD_IN =
  /^(?:when|once|after|before|while|as|if|using|based on|referring to|drawing on|in|on|at(?! least)|for|with|without|from|during|back at|under|underneath|inside|over|below)\b/i;
const BARE_LEAD_IN =
  /^(?:in (?:pairs|groups(?: of \w+)?|teams|\ds|threes|fours|your \w+|class)|with (?:a|your) partner|at home|each (?:day|night|week)|for each(?: one)?|underneath|inside|over this|on the back|(?:when|once|after) (?:\S+ ){1,3}?(?:goes|rings|sounds|dry|done|finished|called|ready)) /i;

/** The order in a clause, from its verb on. */
export function actionIn(words: string): string | undefined {
  if (isAnOrder(words)) return words;
  const commas = LEAD_IN.test(words) ? [...words.matchAll(/, /g)].slice(0, MOST_LEAD_COMMAS) : [];
  const runUp = afterRunUp(words);
  return [
    words.replace(BARE_LEAD_IN, ''),
    ...commas.map(({ index }) => words.slice(index + 2)),
    runUp &&
    wordCount(runUp.runUp) <= LONGEST_RUN_UP &&
    /^(?:in|on|at|each|every|after|\w+day)\b(?!.* you )/i.test(words)
      ? runUp.rest
      : words,
  ]
    .filter((rest) => rest !== words)
    .map((rest) => withoutSubject(rest).words)
    .find(isAnOrder);
}

export function itemOf(typed: string): Item {
  const text = withoutFullStop(typed).replace(/^(?:plus|[-–]) /i, '');
  const outer = withoutAsides(text);
  const action = actionIn(text);
  if (EXTRA.test(text)) return { role: 'extra', text: text.replace(EXTRA, '') };
  if (/^(?:WALT|WILF|SWBAT|LO|LI) /.test(text)) return { role: 'aside', text };
  if (!outer) return { role: 'aside', text };
  if (DUE.test(outer) && !(action && / (?:an?|the|your) /.test(outer))) return { role: 'due', text };
  if (FORBIDS.test(text) || RULE.test(text)) return { role: 'rule', text };
  if (FORMAT.test(outer) && !(action && wordCount(outer) > 2)) return { role: 'rule', text };
  if (action) return { role: 'job', text, action };
  const main = outer.replace(INNER_CLAUSE, '');
  if (/^(?:wh\w+|how|is|are|was|were|does|did)\b/i.test(text) && !/^when\b/i.test(text)) return { role: 'thing', text };
  if (OBLIGES.test(main) || /^if /i.test(text)) return { role: 'rule', text };
  return { role: STATES.test(main) || wordCount(outer) > LONGEST_THING ? 'aside' : 'thing', text };
}
