// The usual steps for a kind of work, fitted to one task's topic.
import type { UsualStep } from '../practice/task-kinds/kind';
import type { StepKindId } from '../practice/task-kinds/step-kinds';
import { fill } from '../text/template';
import { wordsOf } from '../text/words';
import { workAndTopicIn, workNamedIn } from './naming';
import { withoutParts } from './parts';
import { topicOf } from './topic';

interface Step {
  text: string;
  kind: StepKindId;
  minutes: number;
}

const LONGEST_STEP = 20;

export function usualStepsOf(text: string, whole: string, noun = 'work') {
  const slots = {
    topic: topicOf(text) ?? topicOf(whole) ?? 'your topic',
    work: workNamedIn(text)?.replace(/^\d+ words$/, 'writing') ?? noun,
    order: withoutParts(text),
  };
  return ([kind, minutes, words]: UsualStep): Step => ({ text: fill(words, slots), kind, minutes });
}

/** The library's steps say once what the work is about, so that they belong to this task. */
export function withTopic(steps: Step[], order: string): Step[] {
  const [work, named, topic] = [workNamedIn(order), workAndTopicIn(order), topicOf(order)];
  const full = named === work && topic && order.includes(`about ${topic}`) ? `${work} about ${topic}` : named;
  if (!work || !full || (topic && steps.some(({ text }) => text.includes(topic)))) return steps;
  const place = new RegExp(`(?<=your )${work.replace(/[^\w ]/g, '.')}(?=[.:,])`);
  const at = steps.findIndex(
    ({ text }) => place.test(text) && wordsOf(text + full).length - wordsOf(work).length < LONGEST_STEP,
  );
  return steps.map((step, index) => (index === at ? { ...step, text: step.text.replace(place, () => full) } : step));
}
