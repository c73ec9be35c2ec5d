import { wordSet, wordsOf } from '../text/words';

const ENGLISH = wordSet('the and to of in is are with for their your you that this what how each then they it');
// Common words of the Latin-script languages that schools here meet most, none of them also English.
const OTHER = wordSet(`
  le la les des du et une dans pour avec est sont vous que qui sur el los las y una con para por del
  der das und ist mit ein eine nicht zu den het een en van voor il di che della os uma em nao sie jest oraz yr mae gyda
`);

/** Says so when a lesson is not in English. An English lesson that teaches another language passes. */
export function languageProblem(text: string): string | undefined {
  const words = wordsOf(text);
  const count = (list: ReadonlySet<string>) => words.filter((word) => list.has(word)).length;
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  const latin = text.match(/[a-zÀ-ɏ]/gi)?.length ?? 0;
  const otherScript = letters >= 12 && latin < letters / 2;
  const otherWords = count(OTHER) >= 4 && count(OTHER) > 3 * count(ENGLISH);
  return otherScript || otherWords
    ? 'This does not look like English. The tools only work in English, so paste an English version.'
    : undefined;
}
