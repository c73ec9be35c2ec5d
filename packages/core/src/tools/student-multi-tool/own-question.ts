import type { Job } from '../../compose/job';
import type { Kit } from '../../compose/kit';
import { respellTask } from '../../practice/pupil-tasks';
import { nameOfWork } from '../../practice/pupil-words/work-name';
import { contentStems, wordsOf } from '../../text/words';

const ASK_THE_TEACHER: Job = {
  instruction: 'A pupil describes a problem. Write what the pupil can say to the teacher, using the pupil’s own words.',
  examples: [
    { input: 'i want to ask if i can take the class plant home', answer: ['Can I take the class plant home, please?'] },
    { input: 'i dont know where to hand in my form', answer: ['Where do I hand in my form, please?'] },
    { input: 'how do i tell her my chair is broken', answer: ['My chair is broken. Can you help?'] },
    { input: 'i dont want to be in the photo', answer: ['I do not want to be in the photo. Can we talk about it?'] },
    { input: 'he said use the blue one and i dont get it', answer: ['What do you mean by the blue one?'] },
  ],
  minLines: 1,
  maxLines: 1,
  maxLength: 110,
};

const POLITE_WORDS = new Set(
  contentStems('please help talk mean tell show explain need want like know dont understand'),
);
const LONGEST_INPUT = 160;
const ABOUT_THE_TEACHER = /\b(?:he|she|him|her|miss|sir|mrs?|ms|teacher)\b/i;

const WISH =
  /(?:\bask (?:\w+ ){0,2}(?:if i (?:can|could)|to)|^(?:can|could|may) i|^i (?:want|need|would like) to(?! ask)) ([^.,;!?]+)/i;
const AFTER_THE_WISH = / (?:but|because|becos|cos|so|and (?:i|im)|please|pls|how)\b.*/i;
const NOT_A_REQUEST = /^(?:ask|tell|say|know|be|stop|hit|hurt|punch|kick|run away|cheat|lie)\b/i;
const LONGEST_WISH = 12;

/** "I want to sit at the front" as words for the teacher. */
export function ownRequest(details: string): string | undefined {
  const wish = WISH.exec(details)?.[1]?.replace(AFTER_THE_WISH, '').trim();
  if (!wish || wordsOf(wish).length > LONGEST_WISH) return undefined;
  if (NOT_A_REQUEST.test(wish) || ABOUT_THE_TEACHER.test(wish)) return undefined;
  return `Please can I ${wish.replace(/\bi\b/g, 'I').replace(/\b(can|don|won)t\b/g, '$1’t')}?`;
}

/** The pupil's problem as something to say to a teacher. Kept only when it adds no idea of its own. */
export async function ownQuestion(kit: Kit, details: string): Promise<string | undefined> {
  if (details.length > LONGEST_INPUT) return undefined;
  const [line] = await kit.ask(ASK_THE_TEACHER, details);
  if (!line?.endsWith('?')) return undefined;
  const theirs = new Set(contentStems(`${details} ${respellTask(details)}`));
  const used = contentStems(line).filter((word) => !POLITE_WORDS.has(word));
  return used.length > 0 && used.every((word) => theirs.has(word)) && !ABOUT_THE_TEACHER.test(line) ? line : undefined;
}

const STUCK_ON = /\b(?:don['’]?t (?:get|understand)|stuck (?:on|with)|help with) ([^.,;!?]+)/i;

export function stuckOn(details: string): string {
  const words = STUCK_ON.exec(details)?.[1]?.replace(/ (?:and|but|because|cos|so|at all|in class)\b.*/i, '');
  return nameOfWork(words ?? '') ?? 'this part';
}
