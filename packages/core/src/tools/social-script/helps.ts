// What the teacher says helps, as lines for the pupil.
import { withArticle } from '../../account/articles';
import { hasFiniteVerb } from '../../account/grammar';
import { isEasyToRead } from '../../safety/reading';
import { capitalise, listOf, uncapitalise } from '../../text/words';
import { inSentence } from './clause';
import { spelledOut } from './shorthand';
import { withArticles } from './small-words';

const AN_ORDER =
  /^(?:(?:sit|stand|go|leave|bring|wear|hold|take|use|arrive|stay|have|keep) (?:near|by|next|at|in|on|with|to|an?|the|his|her|my|first|last|early|breaks)|(?:text|call|ring) (?:m[uoa]m|dad|home))\b/i;
const SAYS_IT_ALL = /^(?:he|she|they|I|it|we|can)\b|\bhelps?\b/i;
const SOMEONE_ACTS =
  /^(?:(?:M(?:rs?|s|iss|x)\.? )?\p{Lu}\p{L}+|m[uoa]m|dad|(?:an? |the )?(?:adult|teacher|aide)) \w+s /u;
const IS_AGREED =
  / \(?(?:(?:ha(?:s|ve) been|is|are) )?(?:approved|agreed|allowed|permitted|arranged)\)?$| (?:usually |really )?works?(?: (?:really )?well| best)$/i;
const ONE_THING =
  /^(?:[\w-]+(?<![^s]s) ){0,2}?[\w-]+(?<!\b(?:first|down|up|off|out|early|only|open))(?:$| (?:in|at|on|with|by|for|of|to|from|near|over|under) )/;

const asNote = (words: string) => inSentence(withArticles(spelledOut(words)));

function listed(things: string[], isFirst = true): string[] {
  if (things.length === 0) return [];
  const line = (some: string[]) =>
    `${some.length > 1 ? 'These things' : 'This'} can help ${isFirst ? 'me' : 'too'}: ${listOf(some)}.`;
  const fitting = things.filter((_, at) => at === 0 || isEasyToRead(line(things.slice(0, at + 1))));
  return [line(fitting), ...listed(things.slice(fitting.length), false)];
}

export function helpLines(typed: string[], voice: (words: string) => string): string[] {
  const pieces = typed.map((piece) => piece.replace(IS_AGREED, ''));
  const isDoneForMe = (piece: string) => SOMEONE_ACTS.test(piece) && hasFiniteVerb(piece) && !SAYS_IT_ALL.test(piece);
  const isSentence = (piece: string) => SAYS_IT_ALL.test(piece) || AN_ORDER.test(piece) || isDoneForMe(piece);
  const asThing = (piece: string) => {
    const voiced = voice(piece.replace(/^(?:likes|loves) /i, '').replace(/^own /, 'my own '));
    if (/^\p{Lu}/u.test(piece) && pieces[0] !== piece && voiced.startsWith(piece[0]!)) return voiced;
    const thing = asNote(/^\p{Ll}/u.test(piece) && !/^(?:m[uoa]m|dad)/.test(piece) ? uncapitalise(voiced) : voiced);
    return ONE_THING.test(thing) ? withArticle(thing) : thing;
  };
  const asLine = (piece: string) =>
    isDoneForMe(piece)
      ? `It can help when ${voice(piece)
          .replace(/^(?=\p{Lu}{2})/u, 'my ')
          .replace(/^(?:An?|The) /, uncapitalise)}.`
      : `${capitalise(voice(asNote(piece).replace(/^can /i, 'I can ').replace(AN_ORDER, 'I can $&')))}.`;
  return [
    ...listed(pieces.filter((piece) => !isSentence(piece)).map(asThing)),
    ...pieces.filter(isSentence).map(asLine),
  ];
}
