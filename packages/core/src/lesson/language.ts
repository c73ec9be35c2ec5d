import { wordSet, wordsOf } from '../text/words';
import { baseVerb } from './verbs';

const ENGLISH = wordSet('the and to of in is are with for their your you that this what how each then they it');
// Common words of the Latin-script languages that schools here meet most, none of them also English.
const OTHER = wordSet(`
  le la les des du et une dans pour avec est sont vous que qui sur el los las y una con para por del
  der das und ist mit ein eine nicht zu den het een en van voor il di che della os uma em nao sie jest oraz yr mae gyda
  agus na ar sa siad ansin ag leis faoin ina iad gach ngach yn ac eu wedyn bydd mewn sydd gan yna te nga ki ka kia ko
  nei ratou koutou ia hei mai atu ang ng mga dan yang untuk dengan och att og til ve bir ile
`);

const FEWEST_WORDS = 8;
/** Even the tersest English plan has a verb or a small word of English more often than once in this many words. */
const SPARSEST = 20;

const isPlainlyEnglish = (word: string) =>
  (ENGLISH.has(word) && word.length > 2) || (word.length > 3 && baseVerb(word) !== undefined);

/** Says so when a lesson is not in English. An English lesson that teaches another language passes. */
export function languageProblem(text: string): string | undefined {
  const words = wordsOf(text);
  const count = (list: ReadonlySet<string>) => words.filter((word) => list.has(word)).length;
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  const latin = text.match(/[a-zÀ-ɏ]/gi)?.length ?? 0;
  const otherScript = letters >= 12 && latin < letters / 2;
  const otherWords = count(OTHER) >= 4 && count(OTHER) > 3 * count(ENGLISH);
  const signs = count(OTHER) + (text.match(/[À-ÖØ-öø-ɏ]/g)?.length ?? 0);
  const lacksEnglish =
    words.length >= FEWEST_WORDS && signs >= 3 && words.filter(isPlainlyEnglish).length * SPARSEST < words.length;
  return otherScript || otherWords || lacksEnglish
    ? 'This does not look like English. The tools only work in English, so paste an English version.'
    : undefined;
}
