// A wide topic says how to teach. The glossary supplies what is taught, where it has the concept.
import { uncapitalise } from '../../text/words';
import type { Concept } from '../glossary/concept';
import { keyWordsOf } from './particulars';
import type { Placed } from './place';

type Lesson = Placed['topic'] & { teachWords: string };

const KEY_WORDS = 'Teach {keyWords} with a picture or action and an example for each, and keep them on show.';
const CHOOSE_WORDS =
  'Pick the three words that {topic} most depends on, teach each with a picture or action, and keep them on show.';
/** Subjects whose general lesson explains an idea, so that the concept's own facts can stand in for it. */
const EXPLAINED = ['maths', 'science', 'geography', 'society', 'computing'];

function around(topic: Placed['topic'], concept: Concept): Lesson {
  const { term, definition, watchOut, example, steps, question, answer } = concept;
  const asked = `“${question}” Look for: ${answer.replace(/(?<![.!?”])$/, '.')}`;
  const lesson = {
    ...topic,
    teachWords: `Keep “${term}” on show beside a picture, in plain words: ${uncapitalise(definition)}`,
    snag: `${topic.snag} One point about “${term}” is easily missed. ${watchOut}`,
  };
  if (!topic.subjects.some((subject) => EXPLAINED.includes(subject))) return lesson;
  const points = steps.map((step, at) => `(${at + 1}) ${step}`).join(' ');
  return {
    ...lesson,
    goal: `explain “${term}” and apply it to a new example`,
    show: `Put these points on a strip, with a sketch or object for each: ${points}`,
    model: `Talk through this example, pointing to each part of the strip: ${example}`,
    stretch: `Give this warning: “${watchOut}” Pupils create an example that shows why it matters, and judge a partner’s.`,
    check: `Ask this, or one like it at your class’s level: ${asked}`,
    ways: [
      `Give this example of “${term}”: ${example} Ask the student for one like it that involves {interest}, and what is the same.`,
      `Put these points on cards: ${points} The student sets them out as {display} for each, with an example.`,
    ],
  };
}

/** The topic's lesson, with its words to teach and whatever the glossary adds. */
export function lessonFor(placed: Placed): Lesson {
  const { topic, concept } = placed;
  if (concept) return around(topic, concept);
  return { ...topic, teachWords: keyWordsOf(placed).length > 0 ? KEY_WORDS : CHOOSE_WORDS };
}
