// What the plan says about the subject itself: its hard part and its words.
import type { Draft } from '../../compose/plan';
import type { Lesson } from '../../practice/topics/lesson';
import { isTaught } from '../../practice/topics/terms';
import { quoted } from '../../practice/topics/wording';
import type { UdlOption } from '../../practice/udl-options/option';
import { listOf, uncapitalise } from '../../text/words';

const CHOOSE_WORDS =
  'Before the main task, teach the few words that it most depends on, each said aloud and shown with its meaning and an example, and keep them on show.';
const PHRASE_MAT =
  'Give everyone a mat of today’s words and phrases, each with its English meaning and a hint for saying it, and underline any part that changes.';

export function topicBarrier({ snag, terms, subject }: Lesson, statement: string): Draft {
  const term = subject === 'writing' ? undefined : terms.find((each) => isTaught(statement, each));
  const missed = term ? ` One point about “${term.term}” is easily missed. ${term.watchOut}` : '';
  return { label: 'In this topic', text: `${snag}${missed} See UDL 2.5 below.` };
}

function wordsToTeach({ terms, subject, words = [] }: Lesson): string {
  if (subject === 'languages') return PHRASE_MAT;
  const meanings = terms.map(({ term, definition }) => ` Explain “${term}” as: ${uncapitalise(definition)}`).join('');
  const teach = `Teach ${listOf(words.map(quoted))} with a picture or an example for each, and keep them on show.`;
  return (words.length > 1 ? teach : CHOOSE_WORDS) + meanings;
}

export const waysToShow = (lesson: Lesson): UdlOption[] => [
  { udl: '2.5', text: lesson.show },
  { udl: '2.1', text: wordsToTeach(lesson) },
];
