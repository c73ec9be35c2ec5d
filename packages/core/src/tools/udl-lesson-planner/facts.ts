// A wide topic says how to teach. The glossary supplies what is taught, where it has the concept.
import type { Placed } from '../../practice/topics/place';
import { keyWordsOf } from '../../practice/topics/particulars';
import { uncapitalise } from '../../text/words';

const KEY_WORDS = 'Teach {keyWords} with a picture or action and an example for each, and keep them on show.';
const CHOOSE_WORDS =
  'Pick the three words that {topic} most depends on, teach each with a picture or action, and keep them on show.';

/** The topic's lesson, with its words to teach and whatever the glossary adds. */
export function lessonFor(placed: Placed): Placed['topic'] & { teachWords: string } {
  const { topic, concept } = placed;
  if (keyWordsOf(placed).length > 0) return { ...topic, teachWords: KEY_WORDS };
  if (!concept) return { ...topic, teachWords: CHOOSE_WORDS };
  const { term, definition, watchOut, example, question, answer } = concept;
  return {
    ...topic,
    teachWords: `Keep “${term}” on show beside a picture, in plain words: ${uncapitalise(definition)}`,
    snag: `${topic.snag} One point about “${term}” is easily missed. ${watchOut}`,
    model: `${topic.model} An example to start from: ${example}`,
    check: `${topic.check} You could also ask: “${question}” Answer: ${answer.replace(/(?<![.!?”])$/, '.')}`,
  };
}
