import type { Draft } from '../../compose/plan';
import { firstWord } from '../../lesson/verbs';
import { DAILY, sizeOf, statedMinutes, type Run } from '../../task/amounts';
import { gerund } from '../../task/goal';
import { inMinutes, shareOut, sum } from '../../task/minutes';
import { shortName } from '../../task/naming';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop } from '../../text/words';
import { inShortSentences } from './plain';
import type { Block, Sitting } from './schedule';

const BREAKS = [
  'Take a break: stand, stretch or move.',
  'Take a break: have a drink and look away from the work.',
  'Take a break: walk about, fidget or rest somewhere quiet.',
];
const SPARE = 'Use this spare time for any step that ran over.';
/** "The last 6 pages" are not pages 1 to 6. */
const STARTS_PART_WAY =
  /\b(?:last|next|final|remaining|other|another) (?:\d+|two|three|four|five|six|seven|eight|nine|ten)\b/i;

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

function workText({ step, part, parts, minutes }: Sitting): string {
  const { run, text } = step;
  const words = step.words && `about ${shareOut(step.words / 10, Array(parts).fill(1))[part]! * 10} words`;
  if (step.days)
    return DAILY.test(text)
      ? `${inShortSentences(text)} Start with the first ${/night|evening/.test(text) ? 'night' : 'day'}.`
      : inShortSentences(text);
  if (parts === 1) return words ? `${withoutFullStop(text)} (${words}).` : inShortSentences(text);
  if (
    run &&
    sizeOf(run) >= parts &&
    (run.range || !STARTS_PART_WAY.test(text)) &&
    !/times|marks|people|students|pupils|classmates/.test(run.things)
  ) {
    const share = shareOf(run, part, parts);
    if (run.range) return inShortSentences(text.replace(new RegExp(`${run.things} ${run.range}`, 'i'), share));
    return part === 0 ? `${inShortSentences(text)} Start with ${share}.` : `Go on to ${share}.`;
  }
  if (words)
    return part === 0
      ? `${text} Do ${words} for now.`
      : `Write the ${part < parts - 1 ? `next section (${part + 1} of ${parts})` : 'last section of this part'}, ${words}.`;
  if (statedMinutes(text))
    return part === 0
      ? `${inShortSentences(text)} Do the first ${inMinutes(minutes)} now.`
      : `Do the ${part < parts - 1 ? 'next' : 'last'} ${inMinutes(minutes)} of “${shortName(sentencesOf(text)[0]!)}”.`;
  if (part === 0) return `${inShortSentences(text)} Do ${parts === 2 ? 'the first half' : `part 1 of ${parts}`} now.`;
  if (text.endsWith('?')) return `Write ${part < parts - 1 ? `part ${part + 1}` : 'the rest'} of your answer.`;
  const quoted = /^Complete (“.+”)\.$/.exec(text.replace(/^Add to your [^:]+: (.+)\.$/, 'Complete “$1”.'))?.[1];
  if (quoted)
    return part === parts - 1 ? `Finish ${quoted}.` : `Carry on with ${quoted} (part ${part + 1} of ${parts}).`;
  const name = shortName(sentencesOf(text)[0]!);
  const rest = name
    .slice(firstWord(name).length)
    .replace(/^ off /, ' ')
    .replace(/^ an? /, ' the ')
    .replace(/^ (?=\d+ minutes)/, ' the ');
  const doing = /^(?:do|complete|finish)\b/i.test(name)
    ? rest.trim()
    : (gerund(firstWord(name)) ?? 'working on') + rest;
  if (/^finish/i.test(name)) return `Do ${part < parts - 1 ? `part ${part + 1}` : 'the rest'} of ${doing}.`;
  return part === parts - 1 ? `Finish ${doing}.` : `Continue ${doing} (part ${part + 1} of ${parts}).`;
}

/** Every line is fixed: dropping one would break the sum. */
export function timeline(blocks: readonly Block[], extra?: string): Draft[] {
  const spare = `${SPARE} ${extra ? `If none did, you can try “${shortName(extra)}”` : 'If none did, you have finished early'}.`;
  let breaks = 0;
  const textOf = (block: Block) => {
    if (block.type === 'work') return workText(block);
    if (block.type !== 'again') return block.type === 'spare' ? spare : BREAKS[breaks++ % BREAKS.length]!;
    const [what, when] = [
      block.steps > 1 ? 'those steps' : 'that step',
      block.days > 1 ? `each of the other ${block.days} days` : 'the second day',
    ];
    return `Do ${what} again on ${when}, for ${inMinutes(block.minutes / block.days)} a day.`;
  };
  return blocks.map((block) => ({ text: textOf(block), minutes: block.minutes, fixed: true }));
}

/** A sitting's name, as the timeline shows it. */
export const nameOf = (work: Sitting): string =>
  `“${shortName(work.step.run?.range && work.parts > 1 ? sentencesOf(workText(work))[0]! : sentencesOf(work.step.text)[0]!)}”`;
