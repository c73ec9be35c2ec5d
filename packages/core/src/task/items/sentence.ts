// The items in one sentence, on both sides of a colon or a dash.
import { withoutFullStop, wordCount } from '../../text/words';
import { withoutSubject } from '../address';
import { isJob, type Item } from './item';
import { clausesIn, ENCLOSED } from './joints';
import { hasAnObject, isAnOrder } from './orders';
import { EXTRA, itemOf } from './roles';

const MOST_LEADS = 3;
const LONGEST_ENTRY = 10;
const LONGEST_LEAD = 120;
const LEAD_ENDS = new RegExp(`(${ENCLOSED})|: | [-–—] `, 'g');
const ASKS = /^(?:wh\w+|how|is|are|was|were|do(?:es)?|did|can|should|would|to what)\b[^:]*\?(?: ?[([].{0,15})?$/i;
const QUOTED = /^["“'‘][^"“”]{12,200}["”'’]$/;
export const OPENS_A_CHOICE =
  /^(?:choose|pick|select|do|complete) (?:any )?(?:one|two|three|\d|from|either)\b[^:]{0,50}(?::|$)/i;
/** Its first group is whatever is said to need the parts. */
const NEEDS_PARTS =
  /^((?:[\w'’-]+ ){0,4}?)(?:(?:must|should|needs? to|has to|to) (?:also )?(?:have|include|contain|cover|show|use)|includ(?:e|es|ing)|needs?(?! to)|contains?|uses|^cover(?! (?:page|sheet|letter|work|lesson|and|it|them|the \w+ (?:with|in)))(?=.*,)|^mention)(?: the following)?:? (.+)/i;
const ONLY_OPTIONS = /^(?:(?:an? )?\w+(?: \w+)?, ){1,4}(?:an? )?\w+(?: \w+)?,? or (?:an? )?\w+(?: \w+)?$/i;
// "She tends to rush" describes a pupil, and sets nothing. "He takes a tray, pays, sits down" lists steps.
const ABOUT_A_PUPIL =
  /^\(?(?:he|she)\b(?! (?:has to|needs to|must|should|is (?:meant|supposed|expected) to))(?!.*,.*,)/i;
const READS_OUT = /^(?:I|(?:the )?teacher) (?:read|say|call|dictate|explain|show|model|demo)\w*\b/i;
/** What goes on one face of the work. Its groups are the place and the things. */
export const IN_A_PLACE =
  /^((?:front|back|top|bottom|inside|outside|lid|left|right)(?: (?:side|cover|panel|flap))?|side \d): (.+)/i;
const USES = /^(?:try to )?use (?!.*\bto (?!support|back)\w+ )(.+)/i;

function cutAtLead(sentence: string): [lead: string, rest: string] | undefined {
  const cut = [...sentence.slice(0, LONGEST_LEAD).matchAll(LEAD_ENDS)].find((match) => !match[1]);
  const lead = sentence.slice(0, cut?.index);
  // A dash late in a list belongs to one item.
  if (!cut || !lead || (cut[0] !== ': ' && lead.split(', ').length > 2)) return undefined;
  return [lead, sentence.slice(cut.index + cut[0].length)];
}

/** In a list of contents, "design" and "sketch of the site" are things. */
export const asPart = (item: Item): Item =>
  item.role === 'thing' ||
  item.role === 'aside' ||
  (isJob(item) && !hasAnObject(item.action!) && (wordCount(item.text) <= 2 || / sections?$/.test(item.text)))
    ? { role: 'thing', text: item.text, isPart: true }
    : item;

function inClauses(words: string): Item[] {
  const clauses = clausesIn(words);
  const items: Item[] = [];
  for (const { words: clause, joint } of clauses) {
    const [, owner, parts] = NEEDS_PARTS.exec(clause) ?? [];
    const used = USES.exec(clause)?.[1];
    if (parts && !isAnOrder(owner!) && !/^(?:some|most)\b/i.test(owner!))
      items.push(...clausesIn(parts).map((part) => asPart(itemOf(part.words))));
    else if (used) items.push({ role: 'thing', text: used, isPart: true, isUsed: true });
    else items.push(items.at(-1)?.isPart ? asPart(itemOf(clause)) : { ...itemOf(clause), joint });
  }
  const areThings = items.filter(({ role }) => role === 'thing').length >= Math.max(3, items.length * 0.7);
  return areThings ? items.map((item) => (isJob(item) && wordCount(item.text) === 1 ? asPart(item) : item)) : items;
}

function aroundLead(sentence: string, lead: string, rest: string, depth: number): Item[] {
  const before = inClauses(lead);
  const head = before.pop();
  if (!head) return inSentence(rest, depth + 1);
  const joined = [
    ...before,
    { ...head, text: `${head.text}: ${rest}`, action: head.action && `${head.action}: ${rest}` },
  ];
  if (head.role === 'due' || OPENS_A_CHOICE.test(head.text)) return joined;
  const after = inSentence(rest, depth + 1).map((item) => ({ ...item, isAlone: false }));
  const jobs = after.some(({ action }) => action?.includes(' ')) ? after.filter(isJob).length : 0;
  const name: Item = { role: 'name', text: before.length > 0 && isJob(before[0]!) ? head.text : lead };
  const named = [...(name.text === lead ? [] : before), name, ...after];
  if (!isJob(head) || /\b(?:he|she)\b/i.test(lead))
    return after.length === 1 && after[0]!.role === 'aside' ? [{ role: 'aside', text: sentence }] : named;
  if (jobs >= 2 && jobs * 3 >= after.length) return named;
  if (jobs > 0 && isJob(after[0]!))
    return wordCount(head.text) === 1 ? [...before, ...after] : [...before, head, ...after];
  const isMade = /^(?:write|make|create|design|produce|build|prepare|complete|do) (?:an?|your|the) /i.test(head.text);
  return isMade && after.length >= 2 ? [...before, head, ...after.map(asPart)] : joined;
}

function inSentence(typed: string, depth: number): Item[] {
  const sentence = withoutFullStop(typed);
  if (ABOUT_A_PUPIL.test(sentence)) return [{ role: 'aside', text: sentence }];
  if (QUOTED.test(sentence)) return [{ role: 'question', text: sentence }];
  if (EXTRA.exec(sentence)?.index === 0) return [itemOf(sentence)];
  const placed = IN_A_PLACE.exec(sentence)?.[2];
  if (placed && !isAnOrder(placed))
    return sentence.split(/[,;] (?=\w+(?: \w+)?: )/).map((text) => ({ role: 'thing', text }));
  if (ASKS.test(sentence)) return [{ role: 'question', text: sentence }];
  const [, owner, parts] = NEEDS_PARTS.exec(withoutSubject(sentence).words) ?? [];
  if (parts && !isAnOrder(owner!)) {
    if (/^(?:each|every|he|she|I|we|some)\b|\bwill\b/i.test(owner!)) return [{ role: 'rule', text: sentence }];
    const name = owner!.replace(/^(?:your|the|it|this|they|you|all) /i, '').trim();
    return [...(name ? [{ role: 'name', text: name } as const] : []), ...inClauses(parts).map(asPart)];
  }
  const cut = depth < MOST_LEADS ? cutAtLead(sentence) : undefined;
  if (cut) return aroundLead(sentence, ...cut, depth);
  const items = inClauses(sentence);
  const [first] = items;
  // What follows a statement or a date only finishes it.
  const isProse =
    first &&
    !items.some(isJob) &&
    (first.role === 'aside' || first.role === 'due' || /^(?:graded|marked|marks? for)\b/i.test(first.text));
  if (items.length > 1 && ONLY_OPTIONS.test(sentence) && !items.some(isJob)) return [{ role: 'rule', text: sentence }];
  if (first && READS_OUT.test(first.text)) return [{ role: 'shown', text: first.text }, ...items.slice(1)];
  if (isProse) return [{ ...first, text: sentence }];
  const isNarrative =
    items.every(({ role }) => role === 'thing' || role === 'aside') &&
    items.length < 4 &&
    !/\d/.test(sentence) &&
    items.some(({ text }) => wordCount(text) > LONGEST_ENTRY);
  if (isNarrative && depth === 0) return [{ role: 'thing', text: sentence, isAlone: true }];
  return items.length === 1 ? [{ ...first!, isAlone: true }] : items;
}

export const itemsIn = (sentence: string): Item[] =>
  inSentence(sentence, 0).map((item, at) => ({ ...item, opens: at === 0 }));
