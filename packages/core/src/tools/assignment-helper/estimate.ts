// How long steps take. Only amounts that the assignment states can make it not fit: the rest stretches or shrinks.
import type { AgeBand } from '../../generation/wire';
import { shareOut, sum } from '../../task/minutes';
import type { Step } from '../../task/steps';

export interface TimedStep extends Step {
  /** The fewest minutes it could be done in, and the most that it is worth giving. `minutes` is the usual. */
  least: number;
  most: number;
  /** Its share of a stated word count. */
  words?: number;
  /** Numbered questions, pages or chapters, so that a long run can be split by number. */
  run?: { from: number; to: number };
}

/** Words composed in a minute, thinking included. */
const WRITING_PACE: Record<AgeBand, number> = { '5-7': 3, '7-11': 7, '11-14': 11, '14-18': 14 };
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const COUNT = `(\\d{1,3}(?:,\\d{3})|\\d{1,5}|${NUMBER_WORDS.join('|')})`;
export const RUN = '(?:questions|pages|chapters)';
const SQUEEZE = 0.25;
const QUICK_PACE = 0.6;
const STRETCH = 5;
const MOST_REPEATS = 30;
const MINUTES_A_SOURCE = 7;

const toNumber = (count: string) => NUMBER_WORDS.indexOf(count.toLowerCase()) + 1 || Number(count.replace(',', ''));

/** The lower end of "500-800 words". */
function countOf(text: string, unit: string): number | undefined {
  const count = new RegExp(`\\b${COUNT}(?: ?(?:-|–|to) ?[\\d,]{1,6})?[- ](?:[a-z]+ )?${unit}\\b`, 'i').exec(text)?.[1];
  return count ? toNumber(count) : undefined;
}

function rangeOf(text: string, unit: string) {
  const [, from, to] = new RegExp(`\\b${unit} (\\d{1,3}) ?(?:-|–|to) ?(\\d{1,3})\\b`, 'i').exec(text) ?? [];
  return Number(to) > Number(from) ? { from: Number(from), to: Number(to) } : undefined;
}

const sizeOf = (range?: { from: number; to: number }) => range && range.to - range.from + 1;

function statedMinutes(text: string): number | undefined {
  const daily = /(\d{1,3}) minutes (?:a|each|every|per) (?:day|night)/i.exec(text)?.[1];
  if (daily) return Number(daily) * (countOf(text, '(?:days|nights)') ?? 1);
  const [, count, unit] =
    new RegExp(`(?:\\b(?:for|in|spend|do) (?:at least |about )?|\\()${COUNT} ?(min|hour)`, 'i').exec(text) ?? [];
  return count ? toNumber(count) * (unit!.toLowerCase() === 'hour' ? 60 : 1) : undefined;
}

/** A timed paper's own length, which no pace can shorten: "1hr 30", "90 mins". */
function paperLength(text: string): number | undefined {
  if (!/\b(?:(?:past|practice|exam|mock) paper|timed)\b/i.test(text)) return undefined;
  const [, hours, more, minutes] =
    /\b(\d(?:\.5)?) ?h(?:rs?|ours?)?\b(?: ?(\d\d)(?! marks))?|\b(\d{2,3})[ -]?min/i.exec(text) ?? [];
  return Number(hours ?? 0) * 60 + Number(more ?? minutes ?? 0) || undefined;
}

const exactly = (step: Step, minutes: number): TimedStep => ({ ...step, minutes, least: minutes, most: minutes });

function minutesForAmount({ text, kind }: Pick<Step, 'text' | 'kind'>, age: AgeBand): number | undefined {
  const perWord = 1 / WRITING_PACE[age];
  const amounts: [number | undefined, number][] =
    kind === 'read'
      ? [
          [sizeOf(rangeOf(text, 'pages')) ?? countOf(text, 'pages'), 2],
          [sizeOf(rangeOf(text, 'chapters')) ?? countOf(text, 'chapters'), 15],
        ]
      : [
          [kind === 'write' ? countOf(text, 'words?') : undefined, perWord],
          [kind === 'write' ? countOf(text, '(?:pages?|sides?)') : undefined, 200 * perWord],
          [countOf(text, 'paragraphs?'), 8],
          [countOf(text, 'sentences?'), 2],
          [countOf(text, 'slides?'), 4],
          [countOf(text, '(?:trials|experiments|interviews)'), 15],
          [sizeOf(rangeOf(text, 'questions')) ?? countOf(text, '(?:questions|problems|sums|equations)'), 1.5],
        ];
  const [count, each] = amounts.find(([amount]) => amount) ?? [];
  return count && Math.max(2, Math.round(count * each!));
}

function timed(step: Step, measured?: number): TimedStep {
  const minutes = measured ?? step.minutes;
  const least = Math.min(minutes, Math.max(2, Math.round(minutes * (measured ? QUICK_PACE : SQUEEZE))));
  const isChore = minutes <= 3 || step.kind === 'tidy' || step.kind === 'gather';
  return { ...step, minutes, least, most: isChore ? minutes + 1 : minutes * (measured || minutes < 8 ? 3 : STRETCH) };
}

/** "Summarise each" takes its amount from the step before. */
function minutesForEach({ text }: Step, earlier = ''): number | undefined {
  const count = sizeOf(rangeOf(earlier, '[a-z]+s')) ?? countOf(earlier, '[a-z]+s');
  const each = /\b(?:sentence|label|define|definition|translate|check|mark)\b/i.test(text) ? 1 : 6;
  return count && count <= MOST_REPEATS && /\beach(?: one)?(?:\.| (?:in|into|with)\b)/i.test(text)
    ? count * each
    : undefined;
}

function timeOwnStep(step: Step, age: AgeBand, earlier?: string): TimedStep {
  const words = countOf(step.text, 'words?') ?? 0;
  const stated = statedMinutes(step.text);
  if (stated) return exactly(step, stated);
  return {
    ...timed(step, minutesForEach(step, earlier) ?? minutesForAmount(step, age)),
    run: rangeOf(step.text, RUN),
    words: step.kind === 'write' && words >= 100 && words % 10 === 0 ? words : undefined,
  };
}

/** An amount stated for the whole piece ("800 words") is shared between the steps that write it. */
export function estimate(steps: readonly Step[], assignment: string, age: AgeBand): TimedStep[] {
  const writing = steps.filter((step) => step.piece && step.kind === 'write');
  const weights = writing.map((step) => step.minutes);
  const whole = minutesForAmount({ text: assignment, kind: 'write' }, age);
  const shares = whole && whole > sum(weights) / 2 ? shareOut(whole, weights) : [];
  const words = countOf(assignment, 'words?') ?? 0;
  const wordShares = words >= 100 && words % 10 === 0 && writing.length > 1 ? shareOut(words / 10, weights) : [];
  const paper = paperLength(assignment);
  const sources = countOf(assignment, 'sources');
  return steps.map((step, index) => {
    if (paper && step === steps.find(({ kind }) => kind === 'answer')) return exactly(step, paper);
    if (step.own) return timeOwnStep(step, age, steps[index - 1]?.text);
    const place = writing.indexOf(step);
    const measured = step.kind === 'research' && sources ? sources * MINUTES_A_SOURCE : shares[place];
    return { ...timed(step, measured || undefined), words: (wordShares[place] ?? 0) * 10 };
  });
}
