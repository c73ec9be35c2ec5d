// A name carries sex and culture into an embedding, and must not change what is made of an account.
import nlp from 'compromise';
import { isRealWord } from '../practice/pupil-words/dictionary';

const OPENS_AS_A_SUBJECT = /^(?!M[uoa]m\b)(\p{Lu}\p{Ll}+) (?:\p{Ll}+s|will|won['’]t|can['’]?t|doesn['’]t)\b/u;

const isName = (word: string) => !isRealWord(word.toLowerCase()) || nlp(word).has('#FirstName');

/** Takes the name that opens the account out of any text about the same pupil. */
export function withoutNameIn(account: string): (text: string) => string {
  const name = OPENS_AS_A_SUBJECT.exec(account)?.[1];
  if (!name || !isName(name)) return (text) => text;
  return (text) => text.replace(new RegExp(String.raw`(?<!\p{L})${name}(?!\p{L})`, 'gu'), 'the student');
}
