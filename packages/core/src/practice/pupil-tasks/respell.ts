import { createSpeller, plainWords, usualSpelling } from '../pupil-words/spelling';
import { PUPIL_TASKS } from '.';

const TASK_WORDS = `assignment assembly brochure chapter comprehension coursework diorama division equations exam
  experiment geography history homework journal label lantern multiplication narrative paragraph piano practice
  questions quiz reader recorder recount revise science sentences sheet sketch slides subtraction sums tables test
  violin hungry toilet headache`;

const mend = createSpeller([TASK_WORDS, ...PUPIL_TASKS.flatMap(({ id, name }) => [id, name])]);

const asTyped = (word: string) =>
  plainWords(word)
    .map((each) => usualSpelling(each) ?? each)
    .join(' ');

/** A guess at a very short word or a name would turn "Leo" into "loo". */
const isLeftAlone = (word: string, place: number) => word.length <= 3 || (place > 0 && /^\p{Lu}\p{Ll}/u.test(word));

/** Plain lower-case words with no apostrophes, mended towards the names of tasks. It is for matching, and never shown. */
export const respellTask = (text: string): string =>
  text
    .split(/\s+/)
    .map((word, place) => (isLeftAlone(word, place) ? asTyped(word) : mend(word)))
    .filter(Boolean)
    .join(' ');
