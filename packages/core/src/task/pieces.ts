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
const FRAMED: readonly string[] = ['letter', 'persuasion', 'essay', 'recount'];
const OPENS = /^(?:an? |the )?(?:intro(?:duction)?|opening)(?: paragraph)?$/i;
const CLOSES = /^(?:an? |the )?(?:conclusion|ending)$/i;
const HAS_ITS_OWN_FRAME = /\b(?:intro|opening|conclu|ending|closing|paragraph \d)/i;

export function usualStepsOf(text: string, whole: string) {
  const slots = {
    topic: topicOf(text) ?? topicOf(whole) ?? 'your topic',
    work: workNamedIn(text)?.replace(/^\d+ words$/, 'writing') ?? 'work',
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

/** An introduction or conclusion that is asked for by name is the kind's own, where it has one. */
const frameFor = (part: string, pieces: readonly Step[]): Step | undefined =>
  pieces.find(({ kind }) => (kind === 'first-line' && OPENS.test(part)) || (kind === 'ending' && CLOSES.test(part)));

/** The work itself. Parts that were asked for take the place of the usual pieces, or follow them. */
export function piecesOf(kind: KnownTask, asked: readonly string[], usual: (step: UsualStep) => Step) {
  const pieces = kind.make.map((step): Step => ({ ...usual(step), piece: true }));
  const parts = asked.filter((part) => !frameFor(part, pieces));
  // One part alone is worked into the usual pieces, and one that the instruction itself names is made with it.
  const apart = parts.filter((part) => kind.parts === 'code' || !isWoven(part));
  const isLone = apart.length === 1 && (!isTrimming(apart[0]!) || kind.make[0]![2].includes('{order}'));
  const areFeatures = apart.length * 2 < parts.length;
  const separate = isLone ? [] : apart.filter((part) => (kind.parts && !areFeatures) || isTrimming(part));
  const woven = parts.filter((part) => !separate.includes(part));
  const stepsFor = (some: readonly string[]) => some.map((part) => partStep(part, kind.parts ?? 'text'));
  const [content, trimmings] = [
    stepsFor(separate.filter((part) => !isTrimming(part))),
    stepsFor(separate.filter(isTrimming)),
  ];
  const those = (which: StepKindId) => pieces.filter((piece) => piece.kind === which);
  if (kind.parts === 'object' && separate.length >= 2) return { woven, work: [pieces[0]!, ...stepsFor(separate)] };
  if (content.length >= 2 || (content.length === 1 && separate.length >= 3 && !FRAMED.includes(kind.id))) {
    const isFramed = FRAMED.includes(kind.id) && !separate.some((part) => HAS_ITS_OWN_FRAME.test(part));
    const frame = (which: StepKindId) =>
      those(which).filter((piece) => isFramed || asked.some((part) => frameFor(part, pieces) === piece));
    const end = separate.map(isTrimming).lastIndexOf(false) + 1;
    const body = [...stepsFor(separate.slice(0, end)), ...frame('ending'), ...stepsFor(separate.slice(end))];
    return { woven, work: [...frame('first-line'), ...body, ...those('rehearse')] };
  }
  // A usual piece that does the same job gives way to the part, which has the task's own amount.
  const isReplaced = (piece: Step) =>
    pieces.indexOf(piece) > 0 &&
    separate.some((part) => contentStems(piece.text).slice(0, 4).includes(contentStems(part).at(-1)!));
  const body = pieces.filter((piece) => piece.kind !== 'rehearse' && piece.kind !== 'ending' && !isReplaced(piece));
  return { woven, work: [...body, ...content, ...those('ending'), ...trimmings, ...those('rehearse')] };
}
