import type { Draft } from '../../compose/plan';
import { sizeOf, type Run } from '../../task/amounts';
import { inMinutes, shareOut, sum } from '../../task/minutes';
import { shortName } from '../../task/naming';
import { sentencesOf } from '../../text/sentences';
import { shorten } from '../../text/words';
import { inShortSentences } from './plain';
import type { Block, Sitting } from './schedule';
import type { Step } from './step';
import { quoted } from './wording';

const BREAKS = [
  'Take a break: stand, stretch or move.',
  'Take a break: have a drink and look away from the work.',
  'Take a break: walk about, fidget or rest somewhere quiet.',
];
const SPARE = 'Use this spare time for any step that ran over.';
const LONGEST_NAME = 80;
/** "The last 6 pages" are not pages 1 to 6. */
const STARTS_PART_WAY =
  /\b(?:last|next|final|remaining|other|another) (?:\d+|two|three|four|five|six|seven|eight|nine|ten)\b/i;
const DONE_IN_TURN = /^(?:questions|pages|chapters|paragraphs|sentences|entries|diagrams|\w*cards|facts)$/;

const singular = (things: string) => things.replace(/ies$/, 'y').replace(/(ch)es$|s$/, '$1');

/** "Chapter 5" or "questions 7 to 12": this sitting's share of a run. */
function shareOf(run: Run, part: number, parts: number): string {
  const counts = shareOut(sizeOf(run), Array(parts).fill(1));
  const first = run.from + sum(counts.slice(0, part));
  const last = first + counts[part]! - 1;
  return first === last
    ? `${singular(run.things)} ${first}`
    : `${run.things} ${first} ${last === first + 1 ? 'and' : 'to'} ${last}`;
}

/** The teacher's words where a step quotes them, and otherwise the start of the step. */
function shortly({ text }: Step): string {
  const own = /^[^“]+ “([^”]+)”\.$/.exec(sentencesOf(text)[0]!)?.[1];
  const name = own ?? sentencesOf(text)[0]!;
  return quoted(name.length <= LONGEST_NAME ? name : shorten(shortName(name), LONGEST_NAME));
}

function workText({ step, part, parts, minutes }: Sitting): string {
  const { run } = step;
  const text = inShortSentences(step.text);
  const words = step.words && `about ${shareOut(step.words / 10, Array(parts).fill(1))[part]! * 10} words`;
  const isLast = part === parts - 1;
  if (step.days && part === 0) return `${text} This time is for day 1 of ${step.days}.`;
  if (parts === 1) return words ? `${text} Aim for ${words}.` : text;
  if (
    run &&
    sizeOf(run) >= parts &&
    (step.effort === 'answering' ? run.things !== 'marks' : DONE_IN_TURN.test(run.things)) &&
    (run.range || !STARTS_PART_WAY.test(text))
  ) {
    const share = shareOf(run, part, parts);
    if (run.range && !text.includes('“')) return text.replace(new RegExp(`${run.things} ${run.range}`, 'i'), share);
    return part === 0
      ? `${text} Start with ${share}.`
      : `${/^(?:Read|Write|Answer|Draw|Make|Solve)\b/.exec(text)?.[0] ?? 'Do'} ${share}${run.range ? '' : ` of ${run.to}`}.`;
  }
  if (step.isTimed)
    return part === 0
      ? `${text} Do the first ${inMinutes(minutes)} now.`
      : `Go back to ${shortly(step)} for the ${isLast ? 'last' : 'next'} ${inMinutes(minutes)}.`;
  if (part === 0) return `${text} Do ${words || (parts === 2 ? 'about half' : `part 1 of ${parts}`)} for now.`;
  if (words) return `Write ${words.replace(' words', '')} more words for this step: ${shortly(step)}.`;
  return isLast
    ? `Finish this step: ${shortly(step)}.`
    : `Do part ${part + 1} of ${parts} of this step: ${shortly(step)}.`;
}

/** Every line is fixed: dropping one would break the sum. */
export function timeline(blocks: readonly Block[], hasAnExtra: boolean): Draft[] {
  const spare = `${SPARE} If none did, you ${hasAnExtra ? 'can try the optional part' : 'have finished early'}.`;
  let breaks = 0;
  const textOf = (block: Block) => {
    if (block.type === 'work') return workText(block);
    if (block.type !== 'again') return block.type === 'spare' ? spare : BREAKS[breaks++ % BREAKS.length]!;
    const [what, when] = [
      block.steps > 1 ? 'the steps for day 1' : 'the step for day 1',
      block.days > 1 ? `each of the other ${block.days} days` : 'the second day',
    ];
    return `Do ${what} again on ${when}, for ${inMinutes(block.minutes / block.days)} a day.`;
  };
  return blocks.map((block) => ({ text: textOf(block), minutes: block.minutes, fixed: true }));
}

/** A sitting's name, as the timeline shows it. */
export const nameOf = (work: Sitting): string =>
  shortly(work.step.run?.range && work.parts > 1 ? { ...work.step, text: workText(work) } : work.step);
