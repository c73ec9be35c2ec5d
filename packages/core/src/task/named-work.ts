// Finds the work that some words name, by the noun at their head. A verb is supplied only for a noun that is known.
import nlp from 'compromise';
import { PLATFORM } from '../practice/task-kinds/platforms';
import { PIECES, type Piece } from '../practice/task-kinds/pieces';
import { FEATURES, PRODUCTS, type Product } from '../practice/task-kinds/products';
import { uncapitalise } from '../text/words';
import { A_PIECE_OF_WRITING, COUNT, countOf, toNumber } from './amounts';
import { withoutAsides } from './items/item';

export interface Named<T> {
  entry: T;
  /** As it was typed, in lower case. */
  noun: string;
  count?: number;
  isPlural: boolean;
}

const A_FEW = 6;
const LONGEST_HEAD = 120;
const HEAD_ENDS =
  /[,:;]| [-–=] | \d+\/\d+|(?<=\S) (?:on|about|of(?! error| action| contents)|for|with|without|to(?! action)|in|into|onto|back|from|(?<!day |step )by|at|as|that|which|wh\w+|how|(?<!thank )you|they|using|showing|explaining|describing|comparing|analy[sz]ing|including|citing|saying|covering|retelling|persuading|arguing|made|(?<!\d )(?:annotated|drawn|marked)|inside|based|set|inspired|called|out|under|per|each|every|due)\b| (?:x ?)?\d[\d,–.%+-]*(?:$| (?:words|pages?|paragraphs?|sides?)(?:$| (?=on|about|each))|x)/i;
const MEASURE = String.raw`[- ](?:word|page|slide|minute|paragraph|sentence|hr|hour|mark|line|panel|week|day|bar|times)\b`;
const COUNTED = new RegExp(
  `^(?:(?:at least|about|the|all|your|these|up to) )?(?!\\d{4})${COUNT}\\+?(?: ?(?:[-–]|or|to) ?\\d+)?(?!${MEASURE} \\w) `,
  'i',
);
const HAS_ITS_ARTICLE = /^(?:an?|the|your|their|his|her|its|some|any|all|each|half|at least)\b/i;
export const A_CLAUSE =
  /^(?:what|how|why|where|when|who|whether|which) (?!(?:is|are|was|were|do|does|did) (?:it|they|he|she|you)\b)\S+ \S/i;
const VERBS = /^(?:\w+(?:, \w+)* (?:and|or) )?[\w-]+(?: (?:up|out|in|down|together|off))? /;

const headOf = (words: string) => withoutAsides(words.slice(0, LONGEST_HEAD)).split(HEAD_ENDS)[0]!.trim();

function finder<T extends { nouns: string }>(entries: readonly T[]) {
  const patterns = entries.map((entry) => ({ entry, ends: new RegExp(`(?<![\\w-])(?:${entry.nouns})(s?)$`, 'i') }));
  return (words: string): Named<T> | undefined => {
    const head = headOf(words);
    const [found] = patterns
      .flatMap(({ entry, ends }) => {
        const match = ends.exec(head);
        return match
          ? [
              {
                entry,
                noun: match[0].replace(/(?!Python|Scratch|Google|Power|Point|Venn)\p{Lu}(?=\p{Ll})/gu, (letter) =>
                  letter.toLowerCase(),
                ),
                isPlural: match[1] !== '',
              },
            ]
          : [];
      })
      .sort((a, b) => b.noun.length - a.noun.length);
    const count = COUNTED.exec(head)?.[1];
    return found && { ...found, count: count && !/^\d/.test(found.noun) ? toNumber(count) : undefined };
  };
}

const [productIn, anyPieceIn] = [finder(PRODUCTS), finder(PIECES)];

/** The longer name decides: a "mind map" is no map. */
export function namedIn(words: string): Named<Piece | Product> | undefined {
  const [piece, product] = [anyPieceIn(words), productIn(words)];
  if (/^(?:an? |the )?question$/i.test(words)) return undefined;
  return piece && piece.noun.length >= (product?.noun.length ?? 0) ? piece : product;
}

export const isPiece = (named?: Named<Piece | Product>): named is Named<Piece> =>
  named !== undefined && 'form' in named.entry;

export const standingOf = (named?: Named<Piece | Product>): Product['standing'] | undefined =>
  named && ('standing' in named.entry ? named.entry.standing : named.isPlural ? 'section' : 'apart');

export const isFeature = (words: string): boolean =>
  !isPiece(namedIn(words.replace(/(?:direct|reported) speech/i, ''))) &&
  !/^(?:your )?favou?rite |^\S+ (?:paragraph|page)s? |^\d\d+ (?!lines)/i.test(words) &&
  (FEATURES.test(headOf(words.replace(/^.{0,15} (?:types?|kinds?|examples?|pieces?) of /i, ''))) ||
    /^paragraphs$/i.test(words));

/** What an order's verb is done to. */
export const objectOf = (action: string): string => (VERBS.test(action) ? action.replace(VERBS, '') : '');

/** A capital that only opens the sentence is lowered. One that may be a name stays. */
export function inASentence(words: string, noun = ''): string {
  const first = /^\p{Lu}\p{Ll}*(?= |$)/u.exec(words)?.[0].toLowerCase();
  const isPlain =
    first &&
    (noun.startsWith(first) ||
      HAS_ITS_ARTICLE.test(first) ||
      nlp(first).has('(#Adjective|#Verb|#Value|#QuestionWord|#Preposition)'));
  return isPlain && !/^\S+ \p{Lu}\p{Ll}/u.test(words) ? uncapitalise(words) : words;
}

function withArticle(words: string, { noun, count }: Named<unknown>): string {
  const plain = inASentence(words, noun);
  return count || HAS_ITS_ARTICLE.test(plain) ? plain : `the ${plain}`;
}

/** The order for work that was only named. Words that name nothing known are quoted whole. */
export function orderFor(words: string): string {
  const named = namedIn(words);
  const [, minutes, activity] =
    /^(\d+ (?:minutes|hours)) (?:of |on )?([a-z]\S+(?: \S+){0,2})$/i.exec(
      words.replace(/^(\D{3,25}) (\d+ minutes)$/, '$2 $1'),
    ) ?? [];
  if (minutes)
    return /^read(?:ing(?: book)?|er)$/i.test(activity!) ? `Read for ${minutes}` : `Do ${minutes} of ${activity}`;
  if (/^(?:\w+ ){0,2}signed (?:\w+ ){0,2}(?:form|slip|sheet|log|diary)$/i.test(words))
    return `Get the ${words.replace(/^.*?signed /i, '')} signed`;
  if (/^(?:pages?|questions?|exercises?) \d/i.test(words)) return `Do ${uncapitalise(words)}`;
  if (/^\d[\d,–-]{1,10} words\b/.test(words) && countOf(words, 'words')! >= A_PIECE_OF_WRITING) return `Write ${words}`;
  if ((named?.count ?? 0) > A_FEW && /^photo/.test(named!.noun)) return `Take ${inASentence(words)}`;
  if (named && !/\b(?:pages?|chapters?|ex|exercise|lab|lesson) \d/i.test(headOf(words)))
    return `${named.entry.verb} ${withArticle(words, named)}`;
  return PLATFORM.exec(words)?.[0] === words ? `Do your ${words} work` : `Complete “${words}”`;
}
