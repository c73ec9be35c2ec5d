// Builders for word cues. Each argument is a list of alternatives in regular-expression syntax.

export const PUPILS =
  'students?|pupils?|children|child|chn|learners?|kids|class|everyone|they|them|pairs?|groups?|teams?|partners?';

// A verb counts only where an instruction would put it, so "a quick read" and "how to write" are not actions.
const BEFORE_A_VERB = `(?<=^|^\\W{1,3}|[:;,.?(“"–—] ?|- |\\b(?:${PUPILS}|and|then|or|(?<!how |used |able |is |going )to|(?<=(?:we|you) are (?:now )?going )to|will|must|should|can|could|may|you|we|now|next|first|half|also|each|all|please|let['’]s|\\w{3,12}ly) )`;
const FEW_WORDS = '(?: [^\\s.?!;]{1,20}){0,5}?';

/** Any of these words or phrases, whole. */
export const says = (words: string): RegExp => new RegExp(`\\b(?:${words})(?!\\w)`, 'i');

/** One of these verbs as an instruction or a present action, with one of the objects soon after if any are given. */
export const does = (verbs: string, objects?: string): RegExp =>
  new RegExp(`\\b${BEFORE_A_VERB}(?:${verbs})(?:e?s)?${objects ? `${FEW_WORDS} (?:${objects})` : ''}(?![\\w-])`, 'i');

/** Any of these words or phrases, whole, at the very start. */
export const opens = (words: string): RegExp => new RegExp(`^(?:${words})(?![\\w-])`, 'i');

export const anyOf = (...cues: RegExp[]): RegExp => new RegExp(cues.map((cue) => cue.source).join('|'), 'i');

/** One of the first words, and one of the second later in the same sentence. */
export const before = (first: string, second: string): RegExp =>
  new RegExp(`\\b(?:${first})(?!\\w)[^.]{0,70}?\\b(?:${second})(?!\\w)`, 'i');

/** One of each, in either order. */
export const near = (some: string, others: string): RegExp => anyOf(before(some, others), before(others, some));
