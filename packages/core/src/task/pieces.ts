// The usual steps for a kind of work, fitted to one task's topic.
import { fill } from '../text/template';
import { workNamedIn } from './naming';
import { withoutParts } from './parts';
import { topicOf } from './topic';

export function usualStepsOf(order: string): (step: string) => string {
  const slots = {
    topic: topicOf(order) ?? 'your topic',
    work: workNamedIn(order)?.replace(/^\d+ words$/, 'writing') ?? 'work',
    order: withoutParts(order),
  };
  return (step) => fill(step, slots);
}
