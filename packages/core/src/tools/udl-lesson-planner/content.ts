// What the plan says about the subject itself: its hard part and its words.
import type { Draft } from '../../compose/plan';
import { hasNoNumbers, type Lesson } from '../../practice/topics/lesson';
import { isTaught } from '../../practice/topics/terms';
import type { UdlOption } from '../../practice/udl-options/option';
import { uncapitalise } from '../../text/words';

const KEY_WORDS = 'Teach {keyWords} with a picture or action and an example for each, and keep them on show.';
const CHOOSE_WORDS =
  'Before the main task, teach the three words that it most depends on, each with a picture and an example, and keep them on show.';

export function topicBarrier({ snag, near, terms }: Lesson, statement: string): Draft {
  const term = near ? undefined : terms.find((each) => isTaught(statement, each));
  const missed = term ? ` One point about “${term.term}” is easily missed. ${term.watchOut}` : '';
  return { label: 'In this topic', text: `${snag}${missed} See UDL 2.5 below.` };
}

function wordsToTeach({ terms, words = [] }: Lesson): string {
  if (terms.length === 0) return words.length > 1 ? KEY_WORDS : CHOOSE_WORDS;
  const meanings = terms.map(({ term, definition }) => `“${term}”: ${uncapitalise(definition)}`);
  return `Keep the key words on show, each with a picture and its plain meaning. Start with ${meanings.join(' Add ')}`;
}

export const waysToShow = (lesson: Lesson): UdlOption[] => [
  { udl: '2.5', text: lesson.show },
  ...(lesson.near && hasNoNumbers(lesson.near.show) ? [{ udl: '3.3', text: lesson.near.show } as const] : []),
  { udl: '2.1', text: wordsToTeach(lesson) },
];
