// A name carries sex and culture into an embedding, and must not change what is made of an account.
import nlp from 'compromise';
import { isRealWord } from '../practice/pupil-words/dictionary';

const NAME = String.raw`(?!M[uoa]m\b)\p{Lu}\p{Ll}+(?:\p{Lu}\p{Ll}+)?`;
const DOES = String.raw`(?:\p{Ll}+(?:s|ed)|will|had|hid|came|got|lost|kept|said|went|took|threw|ran|hit|(?:wo|ca|does|did|would)n['’]?t)`;
const WHERE_A_PUPIL_STANDS = new RegExp(
  String.raw`(?<=^|[.!?,] |\b(?:and|but|when|then) )${NAME}(?= ${DOES}\b)|(?<=\b(?:told|asked|sent|gave|kept|made|moved) )${NAME}`,
  'gu',
);
const MOST_NAMES = 12;

const isName = (word: string) => !isRealWord(word.toLowerCase()) || nlp(word).has('#FirstName');

/** Takes the names in an account out of any text about the same pupils. */
export function withoutNames(account: string): (text: string) => string {
  const names = [...new Set(account.match(WHERE_A_PUPIL_STANDS))].slice(0, MOST_NAMES).filter(isName);
  if (names.length === 0) return (text) => text;
  const anyName = new RegExp(String.raw`(?<!\p{L})(?:${names.join('|')})(?!\p{L})`, 'gu');
  return (text) => text.replace(anyName, 'the student');
}
