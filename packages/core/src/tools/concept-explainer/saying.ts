import type { Plan } from '../../compose/plan';
import type { FoundSaying } from '../../practice/sayings';
import { capitalise } from '../../text/words';
import { HEADINGS } from './form';

/** A word from a task, such as "evaluate", or a saying. It is not a subject's idea, but the pupil still needs it. */
export function sayingExplained({ heard, meaning, action, ask }: FoundSaying): Plan {
  const words = `“${heard}”`;
  return {
    title: capitalise(heard!),
    sections: [
      { heading: HEADINGS.definition, shape: 'paragraph', slots: [{ label: capitalise(heard!), text: meaning }] },
      {
        heading: HEADINGS.example,
        shape: 'paragraph',
        slots: [`Say you see or hear ${words}. Here is what you can do. ${action}`],
      },
      {
        heading: HEADINGS.steps,
        shape: 'steps',
        slots: [
          `Find the sentence that has ${words} in it.`,
          'Read it again, with the meaning above in its place.',
          `If it is still not clear, ask: “${ask}”`,
        ],
      },
      {
        heading: HEADINGS.words,
        shape: 'list',
        slots: [{ label: 'Context', text: 'The words and events around something, which help to show what it means.' }],
      },
      {
        heading: HEADINGS.question,
        shape: 'reveal',
        slots: [
          `Cover the top of this page. What does ${words} mean?`,
          { label: 'Answer', text: meaning, fixed: true },
        ],
      },
    ],
  };
}
