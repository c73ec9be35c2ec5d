import type { Job } from '../../compose/job';
import type { Kit } from '../../compose/kit';
import { respellTask } from '../../practice/pupil-tasks';
import { contentStems } from '../../text/words';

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

/** The pupil's problem as something to say to a teacher. Kept only when it adds no idea of its own. */
export async function ownQuestion(kit: Kit, details: string): Promise<string | undefined> {
  if (details.length > LONGEST_INPUT) return undefined;
  const [line] = await kit.ask(ASK_THE_TEACHER, details);
  if (!line?.endsWith('?')) return undefined;
  const theirs = new Set(contentStems(`${details} ${respellTask(details)}`));
  const used = contentStems(line).filter((word) => !POLITE_WORDS.has(word));
  const isAboutTheTeacher = /\b(?:he|she|him|her|miss|sir|mrs?|ms)\b/i.test(line);
  return used.length > 0 && used.every((word) => theirs.has(word)) && !isAboutTheTeacher ? line : undefined;
}
