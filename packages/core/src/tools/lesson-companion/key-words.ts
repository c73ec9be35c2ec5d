import nlp from 'compromise';
import type { Lesson } from '../../lesson/lesson';
import { contentStems, stem, wordSet } from '../../text/words';

const LISTED = /\b(?:key ?words|key terms|(?:key )?vocab(?:ulary)?)\W{0,3}[:–-][ *]{0,4}([^\n.]{3,200})/i;
const SCHOOL_WORDS = wordSet(`
  activity activities lesson lessons student students pupils learners children teacher school grade module class
  english maths mathematics science history geography literacy music drama reading writing introduction minutes
  example examples question questions answer answers group groups games world others people things skills ideas words
  learning understanding knowledge information worksheet practice partner number numbers problem problems
`);
const MOST = 3;

/** The words the lesson lists as key, or else the nouns of its title and goal that its activities go on to use. */
export function keyWords(source: string, { title, goal = '', moments }: Lesson): string[] {
  const listed = LISTED.exec(source)?.[1]?.split(/ ?[,;/] ?| and /) ?? [];
  const terms = listed.map((term) => term.trim()).filter((term) => /^\p{L}[\p{L} -]{2,24}$/u.test(term));
  if (terms.length >= 2) return terms.slice(0, MOST);

  const used = new Set(contentStems(moments.map((moment) => moment.text).join(' ')));
  const nouns: string[] = nlp(`${goal}. ${title}`.toLowerCase()).match('#Noun').terms().out('array');
  const words = nouns
    .map((noun) => noun.replace(/^\P{L}+|\P{L}$/gu, ''))
    .filter((word) => /^\p{L}{5,20}$/u.test(word) && !SCHOOL_WORDS.has(word) && used.has(stem(word)));
  return [...new Map(words.map((word) => [stem(word), word])).values()].slice(0, MOST);
}
