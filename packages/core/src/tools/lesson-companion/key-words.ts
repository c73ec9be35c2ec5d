import nlp from 'compromise';
import type { Lesson } from '../../lesson/lesson';
import { CONCEPTS_BY_NAME, keyOf } from '../../practice/glossary/names';
import { COMMON_WORDS, FAMILIAR_WORDS, isRealWord } from '../../practice/pupil-words/dictionary';
import { contentStems, listOf, stem, wordSet, wordsOf } from '../../text/words';

const LISTED =
  /\b(?:(?:key ?words|key terms|these (?:words|terms)|(?:key )?vocab(?:ulary)?)\W{0,3}[:–\t-][ *]{0,4}|(?:use|using|introduce) the (?:words|terms) (?!in |from |on |to |below|you|they|that))([^\n.]{3,200})/i;
const AFTER_THE_LIST = / in (?:your|their) .*|,? and (?:ask|have|then) .*/;
const SCHOOL_WORDS = wordSet(`
  activity activities lesson lessons student students pupils learner learners children teacher school grade module class
  english maths mathematics science history geography literacy music drama reading writing introduction minutes
  example examples question questions answer answers group groups games world others people things skills ideas words
  learning understanding knowledge information worksheet practice partner number numbers problem problems
`);
const TEACHING_WORDS = wordSet(`
  paragraph sentence diagram heading syllable caption dialogue summary sequence estimate conclusion opinion volume
  balance feedback criteria prediction evaluation worksheet whiteboard handout plenary educator organizer organiser
  brainstorm scaffold rubric facilitator classmate quickwrite storyboard checklist notebook clipboard template
  section portrait misconception stopwatch textbook homework classroom workbook beanbag newsprint cardboard toothpick sketchbook
  triangle rectangle conflict volcano quotation
`);
const NOT_A_TERM = /(?:ing|ed|ly|i[sz]e|ate|er)$/;
const [COMMON, FAMILIAR] = [new Set(COMMON_WORDS), new Set(FAMILIAR_WORDS)];
const SHORTEST = 7;
const MOST = 3;
const MOST_LISTED = 6;

/** Tells the words that a lesson keeps using and that a pupil would not meet every day. */
export function hardWordTest({ title, goal = '', moments }: Lesson): (word: string) => boolean {
  const central = new Set(wordsOf(`${title} ${goal}`).map(keyOf));
  const uses = new Map<string, number>();
  for (const key of moments.flatMap(({ quote }) => wordsOf(quote).map(keyOf))) uses.set(key, (uses.get(key) ?? 0) + 1);
  return (word) => {
    const key = keyOf(word);
    if (key.length < SHORTEST || COMMON.has(key) || TEACHING_WORDS.has(key) || SCHOOL_WORDS.has(word)) return false;
    if (!central.has(key) && (uses.get(key) ?? 0) < 2) return false;
    if (CONCEPTS_BY_NAME.has(key)) return true;
    return central.has(key) && !FAMILIAR.has(key) && isRealWord(key) && !NOT_A_TERM.test(key);
  };
}

/** The words that the lesson lists as key, if it lists at least two. */
export function listedWords(source: string): string[] {
  const listed =
    LISTED.exec(source)?.[1]
      ?.replace(AFTER_THE_LIST, '')
      .split(/,? and | ?[,;/] ?/) ?? [];
  const terms = listed.map((term) => term.trim()).filter((term) => /^\p{L}[\p{L}\d -]{2,24}$/u.test(term));
  return terms.length >= 2 ? terms.slice(0, MOST_LISTED) : [];
}

export const quotedList = (words: readonly string[]): string | undefined =>
  words.length >= 2 ? listOf(words.map((word) => `“${word}”`)) : undefined;

/** The words the lesson lists as key, or else the nouns of its title and goal that its activities go on to use. */
export function keyWords(source: string, { title, goal = '', moments }: Lesson): string[] {
  const listed = listedWords(source);
  if (listed.length > 0) return listed;

  const used = new Set(contentStems(moments.map((moment) => moment.text).join(' ')));
  const nouns: string[] = nlp(`${goal}. ${title}`.toLowerCase()).match('#Noun').not('#Place').terms().out('array');
  const words = nouns
    .map((noun) => noun.replace(/^\P{L}+|\P{L}$/gu, ''))
    .filter((word) => /^\p{L}{5,20}$/u.test(word) && !SCHOOL_WORDS.has(word) && used.has(stem(word)));
  return [...new Map(words.map((word) => [stem(word), word])).values()].slice(0, MOST);
}
