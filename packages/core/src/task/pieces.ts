// The usual steps for a kind of work, fitted to one task's topic and parts.
import type { UsualStep } from '../practice/task-kinds/kind';
import type { KnownTask } from '../practice/task-kinds/kinds';
import type { StepKindId } from '../practice/task-kinds/step-kinds';
import { fill } from '../text/template';
import { contentStems, wordsOf } from '../text/words';
import { workAndTopicIn, workNamedIn } from './naming';
import { isTrimming, isWoven, partStep } from './part-steps';
import { withoutParts } from './parts';
import type { Step } from './steps';
import { topicOf } from './topic';

const LONGEST_STEP = 20;
/** Writing that needs its opening and ending whatever parts are listed. */
const FRAMED: readonly string[] = ['letter', 'persuasion'];

export function usualStepsOf(text: string, whole: string) {
  const slots = {
    topic: topicOf(text) ?? topicOf(whole) ?? 'your topic',
    work: workNamedIn(text) ?? 'work',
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

/** The work itself. Parts that were asked for take the place of the usual pieces, or follow them. */
export function piecesOf(kind: KnownTask, parts: readonly string[], usual: (step: UsualStep) => Step) {
  const pieces = kind.make.map((step): Step => ({ ...usual(step), piece: true }));
  // One part alone is worked into the usual pieces, and one that the instruction itself names is made with it.
  const apart = parts.filter((part) => !isWoven(part));
  const isLone = apart.length === 1 && (!isTrimming(apart[0]!) || kind.make[0]![2].includes('{order}'));
  const separate = isLone ? [] : apart.filter((part) => kind.parts || isTrimming(part));
  const inOrder =
    kind.parts === 'object' ? [...separate].sort((a, b) => Number(isTrimming(a)) - Number(isTrimming(b))) : separate;
  const steps = inOrder.map((part) => partStep(part, kind.parts ?? 'text'));
  const woven = parts.filter((part) => !separate.includes(part));
  if (kind.parts === 'object' && steps.length >= 2) return { woven, work: [pieces[0]!, ...steps] };
  const practice = pieces.filter((piece) => piece.kind === 'rehearse');
  const content = separate.filter((part) => !isTrimming(part));
  if (content.length >= 2 || (content.length === 1 && separate.length >= 3)) {
    const isFramed =
      FRAMED.includes(kind.id) &&
      !separate.some((part) => /\b(?:intro|opening|greeting|conclu|ending|closing|sign)/i.test(part));
    const frame = (which: StepKindId) => pieces.filter((piece) => isFramed && piece.kind === which);
    return { woven, work: [...frame('first-line'), ...steps, ...frame('ending'), ...practice] };
  }
  // A usual piece that does the same job gives way to the part, which has the task's own amount.
  const isReplaced = (piece: Step) =>
    pieces.indexOf(piece) > 0 &&
    separate.some((part) => contentStems(piece.text).slice(0, 4).includes(contentStems(part).at(-1)!));
  return {
    woven,
    work: [...pieces.filter((piece) => !practice.includes(piece) && !isReplaced(piece)), ...steps, ...practice],
  };
}
