// What one clause of a task asks of the pupil.
import { firstWord } from '../lesson/verbs';
import { capitalise, uncapitalise, withoutFullStop } from '../text/words';
import { isTaskVerb } from './address';
import { opensAnOrder } from './clauses';
import { A_FORMAT, impliedOrder } from './implied';

export interface Ask {
  /**
   * order: a thing to do. extra: one that is optional. rule: how the work must be. part: an item in a list of what it
   * must contain. due: when it is wanted. name: what the task is called. aside: anything else.
   */
  role: 'order' | 'extra' | 'rule' | 'part' | 'due' | 'name' | 'aside';
  /** To the pupil, with no full stop. */
  text: string;
  /** Joined to the one before by "and". */
  alongside?: boolean;
  /** Its verb was not typed. */
  implied?: boolean;
  /** A date typed straight after the words before it: "poster due Friday". */
  datesLast?: boolean;
}

export const DUE = new RegExp(
  String.raw`^(?:(?:it|this|\w+ \w+) is |it['’]s |all |(?:\w+ )?(?:draft|final|copy|version|plan|outline) )?(?:due\b|deadline\b)|^(?:by|for|in by) (?:next |tomorrow|\w+day\b)|^present(?:ing)? (?:on )?\w+day$`,
  'i',
);
const RULE =
  /^(?:include|mention|cover (?!page|sheet|the \w+ (?:with|in))|show (?:all )?(?:of )?(?:your |the )?(?:work|method|steps)|make sure|ensure|remember|stick (?:to|with)|keep (?:it|to|your|the|each)|aim (?:for|to)|be |try to|have (?!a go)|go with |for each |spend .*\beach\b|refer to|look,? (?:say,? )?cover|ask (?:at least )?\w+ questions$|use (?!.*\bto (?!support|back)\w+ )|write (?:in (?:full|complete|(?:the )?(?:first|third|past|present)|pen|paragraphs|your own|role|black|blue|(?:the |your )?(?:back|book))|neatly)|answer in|work (?:on your own|alone|quietly|independently|in silence|silently)$|do not|don['’]t|never|avoid|no |only |at least|max|min(?:imum)?\b|needs? |must |should |you (?:need|have|will be|must|should|may|can|do not|don['’]t)\b|(?:it|this|they|each \w+|(?:your|the) (?:\w+ ){0,2}\w+) (?:must|should|needs?|has to|have to|can|may)\b)/i;
const REQUIRED = / (?:is |are )?(?:required|needed|essential)$/i;
const HOW_IT_IS_SET_OUT =
  /^(?:typed|hand-?written|double[- ]spaced|\d\d[ -]?(?:pt|point)\b|size \d\d|A[2-5] \w+$|(?:in )?(?:full|complete) sentences|(?:MLA|APA|Harvard)\b)/i;
const A_NOTE = /^(?=[^.!]{3,50}$)(?!.*\b(?:I|we|it|they|is|are|will|can|may|if|etc)\b)/i;
const READ_OUT = /^(?:I|(?:the )?teacher) (read|say|call|dictate|explain)s? /i;
const IN_COMPANY =
  /^(?:work(?:ing)? )?(?:in (?:(?:a |small |your )?(?:groups?|teams?)(?: of \w+)?|pairs|threes|fours)|with (?:a|your) (?:partner|group))$/i;
export const TO_THE_TOOL =
  /^(?:I|we)(?:['’]\w+)? |^(?:my|mixed|some(?: of)?|most|thanks|can you|please (?:help|give me))\b/i;

export const ask = (role: Ask['role'], text: string): Ask => ({ role, text: capitalise(withoutFullStop(text.trim())) });

export const isOrder = ({ role }: Ask) => role === 'order';

const BEFORE_A_JOB = 'Do this part: ';

/** In a list of jobs, a short item with no verb is still one of them. */
export const asAJob = (each: Ask): Ask =>
  each.role === 'aside' && A_NOTE.test(each.text)
    ? ask('order', BEFORE_A_JOB + (/ \p{Lu}/u.test(each.text) ? each.text : uncapitalise(each.text)))
    : each;

export function askOf(words: string): Ask {
  if (DUE.test(words)) return ask('due', words.replace(/^(?:in )?(?=by|for)/i, 'Due '));
  if (IN_COMPANY.test(words)) return ask('rule', `Work ${uncapitalise(words.replace(/^work(?:ing)? /i, ''))}`);
  if (/^be (?:ready|prepared) to /i.test(words)) return ask('order', words.replace(/^be \w+/i, 'Get ready'));
  if (READ_OUT.test(words)) return ask('order', words.replace(READ_OUT, 'Listen as the teacher $1s '));
  if (REQUIRED.test(words)) return ask('rule', `Include ${uncapitalise(words.replace(REQUIRED, ''))}`);
  if (/^either /i.test(words)) return ask('order', `Choose one: ${words.slice('either '.length)}`);
  if (/^(?:worth |out of )?\d+ (?:marks|points|pts)$/i.test(words))
    return ask('aside', `It is worth ${words.replace(/^\D+/, '').replace('pts', 'points')}`);
  if (/^can (?!you|we|I\b)/i.test(words))
    return ask('rule', `${/^can be /i.test(words) ? 'It' : 'You'} ${uncapitalise(words)}`);
  if (
    /^(?:at least|no more than|about|around) (?:\S+ ){1,2}(?:words|pages?|sides?|paragraphs|lines|slides)(?: long)?$/i.test(
      words,
    )
  )
    return ask('rule', `Make it ${uncapitalise(words)}`);
  if (A_FORMAT.test(words) && !/^\d+ (?:minutes|hours?) \w/.test(words)) return ask('rule', `Keep to this: ${words}`);
  if (RULE.test(words))
    return ask(
      'rule',
      words.replace(/^(?:needs|must|should) /i, (verb) => `It ${verb.toLowerCase()}`).replace(/^need /i, 'You need '),
    );
  const order =
    opensAnOrder(words) && (isTaskVerb(firstWord(words)) || !impliedOrder(words))
      ? words
      : TO_THE_TOOL.test(words)
        ? undefined
        : impliedOrder(words);
  if (!order && HOW_IT_IS_SET_OUT.test(words))
    return ask('rule', `Keep to this: ${/^A\d/.test(words) ? words : uncapitalise(words)}`);
  return order ? { ...ask('order', order), implied: order !== words } : ask('aside', words);
}
