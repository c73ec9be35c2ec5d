// Advice that is built round the pupil's own words, for when those say more than a library situation would.
import { lookUp } from '../../practice/glossary/look-up';
import { generalSituation } from '../../practice/pupil-situations';
import type { Advice } from '../../practice/pupil-situations/situation';
import { taskWordsIn, type FoundSaying } from '../../practice/sayings';
import { capitalise, listOf, shorten, uncapitalise } from '../../text/words';

const LONGEST_PART = 100;
const quoted = (words: string) => `“${shorten(words, LONGEST_PART)}”`;
const SET_THE_WORK = '{Teacher|The teacher who set it}, or a classmate who has started.';

const meaningOf = ({ heard, meaning }: FoundSaying) =>
  `Here is what ${heard ? `“${heard}”` : '{said|that}'} usually means. ${meaning}`;

/** Something that a person said. */
export const explainingSaying = (saying: FoundSaying): Advice => ({
  why: meaningOf(saying),
  options: [saying.action, 'If you are not sure, ask {speaker|the person who said it} to put it in plain words.'],
  silent: 'Put the words below in a note or a message.',
  words: `[{youSaid} ]${saying.ask}`,
  who: '{Speaker|The person who said it}, or an adult you trust if you are still not sure.',
});

/** A saying that the pupil acted on as it was said, which went badly. */
export const afterTakingItLiterally = (saying: FoundSaying): Advice => ({
  why: `${meaningOf(saying)} You went by the words, and that mix-up is not your fault.`,
  options: [
    'At a calm time, tell {speaker|them} that you took the words as they were said.',
    'Ask them to say exactly what they want next time.',
  ],
  silent: 'Put the words below in a note or a message.',
  words: 'I thought you meant exactly what you said. Please tell me in plain words next time.',
  who: '{Speaker|The person who said it}, or another adult who can help you explain.',
});

/** The words in a task that say what to do. */
export function explainingCommands(commands: readonly FoundSaying[]): Advice {
  const [first, ...others] = commands as [FoundSaying, ...FoundSaying[]];
  const names = first.heard && listOf(commands.map(({ heard }) => `“${heard}”`));
  const meanings = commands.map(({ heard = '', meaning }) => `“${capitalise(heard)}”: ${uncapitalise(meaning)}`);
  return {
    why:
      others.length > 0
        ? 'The task uses words with special meanings. You can take them one at a time.'
        : meaningOf(first),
    details: others.length > 0 ? meanings : [],
    options: [
      first.action,
      others.map(({ action }) => action).join(' ') || 'Ask to see a short example. Use it as a pattern for yours.',
    ],
    silent: `Write ${names ?? 'those words'} with a question mark. Show it to {teacher|your teacher}.`,
    words: `${names ? `I am not sure about ${names}. ` : ''}${others.length > 0 ? 'Can you show me an example?' : first.ask}`,
    who: SET_THE_WORK,
  };
}

/** A subject word that the pupil asked about by name, if the glossary has it. */
export function explainingTerm(asked: string): Advice | undefined {
  const [concept, another] = lookUp(asked).concepts;
  if (!concept || another) return undefined;
  const term = `“${concept.term}”`;
  return {
    why: `One word may be hiding what to do. Here is what ${term} means. ${concept.definition}`,
    options: [
      `Look at an example first. ${concept.example}`,
      'Read the task again with that meaning in mind. Try the first part.',
    ],
    silent: `Circle ${term} and point to it when an adult is near.`,
    words: `I am not sure about ${term}. Can you show me one in this task?`,
    who: SET_THE_WORK,
  };
}

/** Something that the pupil wants to ask for, kept as their goal. */
export const REQUESTING: Advice = {
  why: 'You are allowed to ask[ to {yourWish}]. {Teacher|Your teacher} may not know that you want this.',
  options: [
    'Ask at a quiet time, and give one reason. If it cannot wait, ask now.',
    'If the answer is no, ask what you could do instead.',
  ],
  silent: 'Copy the words below onto a note, and hand it over.',
  words: '[{own} ]{wish}',
  who: '{Teacher|Your teacher}, or another adult you trust who can ask with you.',
};

/** The pupil has said just what they are missing, so that is what they ask. */
export const ONE_GAP: Advice = {
  why: 'The instruction may have left out one thing that you need. You have spotted what it is, and it is fair to ask.',
  options: [
    'Ask {teacher|your teacher} or someone near you about only that part.',
    'Do any part that you are sure of while you wait.',
  ],
  silent: 'Copy the words below onto a note, and show it.',
  words: '[{gap}. ]Can you help me with that part?',
  who: SET_THE_WORK,
};

/** One instruction that the pupil copied in. */
export const oneInstruction = (task: string): Advice => ({
  why: `Your task is ${quoted(task)}. It may not say how to start, or it may use a word in a new way.`,
  options: [
    'Look at what others have started with, or find one like it in your book.',
    'Ask to see a finished example, or to watch the first step.',
  ],
  silent: 'Write down the words that are not clear, with a question mark. Show them.',
  words: `The task says ${quoted(task)}. Can you show me the first step?`,
  who: SET_THE_WORK,
});

/** Several instructions, set out one part at a time. `hasGap` is for a pupil who knows that they have lost some. */
export function inOrder(steps: string[], hasGap: boolean): Advice {
  const parts = steps.map((words, index) => `Part ${index + 1} is ${quoted(words)}.`);
  const [saying] = steps.flatMap(taskWordsIn);
  return {
    ...generalSituation('instructions'),
    why: hasGap ? `You have remembered ${steps.length} parts.` : `This has ${steps.length} parts, one after another.`,
    details: parts,
    options: [
      `Start with part 1 only: ${quoted(steps[0]!)}. Leave the rest until that is done.`,
      saying
        ? `Check what “${saying.heard}” means. ${saying.meaning}`
        : hasGap
          ? 'Ask someone near you what comes next, and write it down.'
          : 'Ask to see an example of any part that is not clear.',
    ],
    silent: `Write the numbers 1 ${steps.length > 2 ? 'to' : 'and'} ${steps.length} on your page. Tick each one when that part is done.`,
    words: hasGap
      ? `I remember up to ${quoted(steps[steps.length - 1]!)}. Can you write down the rest?`
      : `I am starting with ${quoted(steps[0]!)}. Can you check it before I go on?`,
    who: SET_THE_WORK,
  };
}

/** A question that the pupil copied in. It gets a way in, and never its answer. */
export const answering = (question: string, hasNumbers: boolean): Advice => ({
  why: `The part you need to answer is ${quoted(question)} ${hasNumbers ? 'The numbers are facts to use.' : 'Its first word tells you what kind of answer to give.'}`,
  options: hasNumbers
    ? [
        'Circle each number, and write what it stands for.',
        'Draw what is happening, with a line or boxes. Mark the part you need to find.',
      ]
    : [
        'Underline its key words. Look for them in your book or notes.',
        'Turn the question into the start of your answer. Then add what you found.',
      ],
  silent: 'Write down what you know so far. Put a question mark after it, and show it.',
  words: `I am stuck on ${quoted(question)} Can you give me a hint?`,
  who: SET_THE_WORK,
});

/** One word of the task that the pupil does not know, and nor do we. */
export const unknownWord = (word: string): Advice => ({
  why: `One word, “${word}”, may be hiding what to do. You may be able to do the rest once you know it.`,
  options: [
    `Look for “${word}” on the board, on the sheet or in your book.`,
    'Ask someone who has started to show you what it is. Then try the first part.',
  ],
  silent: `Write “${word}” with a question mark, and show it to {teacher|your teacher}.`,
  words: `What does “${word}” mean here? Can you give me an example?`,
  who: SET_THE_WORK,
});
