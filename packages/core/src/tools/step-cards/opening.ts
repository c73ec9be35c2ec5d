// A long lesson opens with a text to read or a talk to hear, and seldom says so.
import type { Lesson, Moment } from '../../lesson/lesson';
import { isImperative } from '../../lesson/verbs';
import type { Step } from './steps';

const FEWEST_SENTENCES = 5;
const LONGEST_TOPIC = 50;
const SERIES = /^.* (?:\||--) |^Intro(?:duction)? to |: An? (?:\w+ )?(?:Activity|Lesson)$/;
/** Below a plain order of the lesson's own, and above a doubtful one. */
const WORTH = 0.5;
/** Listening is no part of the work, as reading the text is, so it gives way to any likely step. */
const WORTH_OF_LISTENING = 0.3;

const isProse = ({ role, text, voice }: Moment) =>
  role !== 'pupil' && voice !== 'notes' && /\w \w+ \w.*[.!?]["”)]?$/.test(text);

/** The lesson's name in quotation marks, if it reads as a topic. */
export function topicOf({ title, name: fullName }: Pick<Lesson, 'title' | 'name'>): string | undefined {
  const name = fullName.replace(SERIES, '');
  return title && name && name.length <= LONGEST_TOPIC && !/^To |\d/.test(name) && !isImperative(name)
    ? `“${name}”`
    : undefined;
}

export function openingFor({ voice }: Moment, lesson: Lesson, sheet = 'text'): string | undefined {
  const topic = topicOf(lesson);
  return voice !== 'pupil'
    ? topic && `Listen to the teacher introduce ${topic}`
    : `Read the ${sheet} ${topic ?? 'in front of you'}`;
}

/** The steps, led by one for the prose that comes before them, unless the lesson has such a step of its own. */
export function withOpening(lesson: Lesson, steps: readonly Step[]): readonly Step[] {
  const likely = steps.filter(({ worth }) => worth >= WORTH);
  if (!likely[0] || likely.some(({ text }) => /^(?:Read|Listen to)\b/.test(text))) return steps;
  const start = lesson.moments.indexOf(likely[0].moment);
  const prose = lesson.moments.slice(Math.max(0, start - FEWEST_SENTENCES * 2), start).filter(isProse);
  if (prose.length < FEWEST_SENTENCES) return steps;
  const moment = prose[0]!;
  const text = openingFor(moment, lesson);
  if (!text) return steps;
  const sentence = likely[0].sentence - (start - lesson.moments.indexOf(moment));
  const worth = moment.voice === 'pupil' ? WORTH : WORTH_OF_LISTENING;
  const opening = { text, moment, sentence, first: -1, last: -1, worth, isStated: false, isLeadIn: false };
  return [opening, ...steps.filter((step) => step.sentence >= sentence)];
}
