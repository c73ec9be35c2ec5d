// Every stretch of a sentence that starts at a verb and could be a pupil's step. Most are not: the ranker decides.
import { baseVerb, isDoingVerb, opensWithAction } from '../../lesson/verbs';
import { isRealWord } from '../../practice/pupil-words/dictionary';
import { wordSet } from '../../text/words';
import type { Word } from './tagged';

export interface Phrase {
  /** Places in the sentence's words, both inside the phrase. */
  first: number;
  last: number;
  /** With its verb in the base form. */
  words: string;
}

interface Style {
  isNotes: boolean;
  /** Its place in the lesson shows that the sentence is an order, so any verb may open it. */
  isAnOrder: boolean;
}

/** A little over a card, since rewording can shorten it. */
const LONGEST = 95;
const ENDS_TRIED = 2;
const NEGATION = /\b(?:not|never|no|nobody|avoid|without|instead of|rather than|stop)\b[^,;:]*$|n['’]t\b[^,;:]*$/i;
const BEFORE_A_VERB = wordSet(`
  all also and both but can could each everybody everyone first may must next now or others please should then they to
  we who will you them class children child pupil pupils student students learner learners kids group groups pair pairs
  partner partners team teams player players member members other one {pupil} they'll they’ll we'll we’ll by
`);
const BEFORE_A_GERUND = / (?:by|and|minutes|time|begin|start|practi[sc]e|turns|pairs)$|^(?:thing|task|job|step) is$/;
const BEFORE_A_NOUN = wordSet(
  'a an the their your his her my our its this these those of in on at for with from some any no',
);
const NOT_A_STEP = wordSet(`
  allow assume be become believe end enjoy ensure expect feel finish have help include keep know learn let like love mean
  need note realise realize receive remember require see seem start struggle think try understand want
  attack back die fight group happen hurt kill live murder page rubbish shoot stab steal time
`);
const PLAIN_AFTER_ALL =
  /^(?:finish (?:the|their|your|\w+ing)|note (?!that|to\b|for\b|how\b)\w|think of|keep a|try (?:the|an?|\d)|feel the|time (?:the|how|each|your)|include)/i;
const OPENS_A_CLAUSE = wordSet(
  'after although and as because before but if once so then until using when whenever where which while whilst who making',
);

/** The dictionary knows a regular verb by its endings. */
export const takesEndings = (verb: string) =>
  [verb.replace(/e$/, ''), verb + verb.slice(-1)].some((root) => isRealWord(`${root}ing`) && isRealWord(`${root}ed`));

function verbOf({ bare, tag }: Word): string | undefined {
  const known = baseVerb(bare);
  if (known) return isDoingVerb(known) ? known : undefined;
  if (!/Infinitive|Verb|Noun/.test(tag) || bare.length < 4) return undefined;
  return [bare, bare.replace(/s$/, '')].find(takesEndings);
}

const endsAPiece = (word: Word) => word.tag === 'Mark' || /[,;:.!?)]["”'’]?$/.test(word.typed);

/** The word comes first in its sentence, or straight after a joint or the people who act. */
export const opensAClause = (words: readonly Word[], place: number): boolean =>
  place === 0 ||
  endsAPiece(words[place - 1]!) ||
  (BEFORE_A_VERB.has(words[place - 1]!.bare) && !/^(?:to|by|each|one|other|all|both)$/.test(words[place - 1]!.bare));

const standsAlone = (word: Word, after?: Word) => !after || (endsAPiece(word) && !word.typed.endsWith(','));

function couldStart(words: readonly Word[], place: number, verb: string, { isNotes, isAnOrder }: Style): boolean {
  const [before, word, after] = [words[place - 1], words[place]!, words[place + 1]];
  if (/^(?:pair|partner|team)$/.test(verb) && after?.bare !== 'up') return false;
  if (
    after?.tag === 'Modal' ||
    after?.tag === 'Copula' ||
    (verb === 'ask' && /^(?:them|each|the class)/.test(stretch(words, place + 1, place + 2)))
  )
    return false;
  if (standsAlone(word, after)) return false;
  const isKnown = isDoingVerb(verb);
  if (!before || endsAPiece(before))
    return (
      isKnown ||
      (verb === word.bare &&
        (/Determiner|Possessive|Value/.test(after?.tag ?? '') ||
          (isNotes && /^(?:out|off|apart|away)$/.test(after?.bare ?? '') && !endsAPiece(after!)) ||
          (!before && isAnOrder && after?.tag !== 'Verb' && !BEFORE_A_VERB.has(verb))))
    );
  if (BEFORE_A_NOUN.has(before.bare) || (endsAPiece(word) && !BEFORE_A_VERB.has(before.bare))) return false;
  if (word.bare.endsWith('ing') && verb !== word.bare)
    return BEFORE_A_GERUND.test(`${words[place - 2]?.bare} ${before.bare}`);
  const followsSubject = BEFORE_A_VERB.has(before.bare) || before.bare.endsWith('ly');
  const takesAThing = /^(?:the|an?|their|your|each|\d+|one|two|three)$/.test(after?.bare ?? '');
  if (isKnown && takesAThing && /Noun|Plural/.test(before.tag)) return true;
  return followsSubject
    ? isKnown || (/Infinitive|Verb/.test(word.tag) && (before.bare !== 'and' || after?.tag !== 'Plural'))
    : isKnown && (isNotes ? verb === word.bare : word.tag === 'Verb');
}

/** 2 where a clause surely ends, 1 where one may, and 0 inside a phrase. */
function breakAfter(words: readonly Word[], place: number): number {
  const [word, next, afterNext] = [words[place]!, words[place + 1], words[place + 2]];
  if (!next) return 2;
  if (next.isEnclosed || word.tag === 'Mark') return 0;
  const isVerb = (each?: Word) => each !== undefined && isDoingVerb(baseVerb(each.bare) ?? '');
  if (/[;:]$/.test(word.typed) || /^(?:[-–—>→]|->|=>)$/.test(next.typed)) return 2;
  if (next.bare === 'otherwise' || (next.bare === 'or' && /^(?:else|you|they)\b/.test(afterNext?.bare ?? ''))) return 2;
  if (next.bare === 'and')
    return ((isVerb(afterNext) || opensWithAction(stretch(words, place + 2, place + 4))) &&
      afterNext !== words[words.length - 1]) ||
      /^(?:then|they|the (?:other|teacher))$/.test(afterNext?.bare ?? '')
      ? 2
      : 0;
  if (OPENS_A_CLAUSE.has(next.bare))
    return word.typed.endsWith(',') || /then|while|before|so|because/.test(next.bare)
      ? 2
      : Number(!/^wh(?:ich|o)$/.test(next.bare));
  if (word.typed.endsWith(',')) return isVerb(next) && next.tag !== 'Plural' && !endsAPiece(next) ? 2 : 1;
  const startsADetail =
    /^(?:with|without|for|in|from|such)$/.test(next.bare) &&
    /Noun|Plural/.test(word.tag) &&
    words.length - place > 6 &&
    place > 3;
  return (next.bare === 'to' && isVerb(afterNext) && afterNext!.tag === 'Infinitive') || startsADetail ? 1 : 0;
}

/** Where a phrase from `first` could end: at its first two sure breaks, or failing those at its last likely ones. */
export function endsFrom(words: readonly Word[], first: number): number[] {
  const ends: { last: number; strength: number }[] = [];
  for (let last = first + 1; last < words.length && words[last]!.to - words[first]!.from <= LONGEST; last++) {
    const strength = breakAfter(words, last);
    if (strength > 0) ends.push({ last, strength });
  }
  const sure = ends.filter(({ strength }) => strength === 2).slice(0, ENDS_TRIED);
  const likely = ends.filter(({ strength, last }) => strength === 1 && last < (sure[0]?.last ?? Infinity));
  const atComma = likely.filter(({ last }) => words[last]!.typed.endsWith(',')).slice(0, 1);
  return [...(sure.length > 0 ? atComma : likely.slice(-ENDS_TRIED)), ...sure].map(({ last }) => last);
}

export const stretch = (words: readonly Word[], first: number, last: number): string =>
  words
    .slice(first, last + 1)
    .map(({ typed }) => typed)
    .join(' ');

export function verbPhrases(words: readonly Word[], style: Style): Phrase[] {
  return words.flatMap((word, first) => {
    const verb = verbOf(word);
    if (!verb || word.isEnclosed || !couldStart(words, first, verb, style)) return [];
    if (NEGATION.test(stretch(words, Math.max(0, first - 8), first - 1)) || words[first + 1]?.bare === 'not') return [];
    if (NOT_A_STEP.has(verb) && !PLAIN_AFTER_ALL.test(`${verb} ${stretch(words, first + 1, first + 2)}`)) return [];
    const opening = baseVerb(word.bare) ? word.typed.replace(/^\W+/, '') : verb;
    return endsFrom(words, first).map((last) => ({
      first,
      last,
      words: `${opening} ${stretch(words, first + 1, last)}`,
    }));
  });
}
