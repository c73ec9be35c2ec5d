// How long steps take. A stated amount sets a floor, and the rest stretches or shrinks within what is believable.
import type { AgeBand } from '../../generation/wire';
import type { StepKindId } from '../../practice/task-kinds/step-kinds';
import type { Brief } from '../../task/brief';
import { shareOut, sum } from '../../task/minutes';
import type { Step } from '../../task/steps';
import { countOf, DAILY, daysOf, lengthOf, paperLength, runOf, sizeOf, statedMinutes, type Run } from './amounts';

export interface TimedStep extends Step {
  /** The fewest minutes it could be done in, and the most that it is worth giving. `minutes` is the usual. */
  least: number;
  most: number;
  /** Its share of a stated word count. */
  words?: number;
  run?: Run;
  /** Done on this many days. Its minutes are for one of them. */
  days?: number;
}

/** Words composed in a minute, thinking included. */
const WRITING_PACE: Record<AgeBand, number> = { '5-7': 3, '7-11': 7, '11-14': 11, '14-18': 14 };
const WORDS_A_PAGE = 220;
const LONG_PIECE = 700;
const WORTH_SHARING = 150;
const IN_A_NEW_LANGUAGE = 0.35;
const GOES_WITH_THE_DAY = /^(?:record|log|draw|measure|observe|photo|count)$/;
const HAS_GAPS = /\d, \d|\b(?:odds?|evens?)\b/i;
const QUICK_PACE = 0.6;
const SQUEEZE = 0.4;
const STRETCH = 2.5;
const MOST_REPEATS = 30;
const MINUTES_A_SOURCE = 7;

/** Minutes for one of each counted thing, in any step or only in the sorts of step listed. */
const EACH: readonly [things: string, minutes: number, kinds?: readonly StepKindId[]][] = [
  ['marks?(?=\\)|$)|marks', 1.2],
  ['pages', 1.5, ['read', 'quiet-read', 'read-aloud']],
  ['chapters?', 13],
  ['books?', 35, ['read']],
  ['pages|sheets|worksheets', 10, ['answer', 'calculate']],
  ['paragraphs?', 9, ['write']],
  ['sentences?|bullet points|facts|definitions|captions|tips|reasons|targets|conclusions', 2],
  ['slides', 6],
  ['trials|experiments|interviews', 12],
  ['sketches|drawings|studies', 10],
  ['panels|frames', 4],
  ['flash ?cards|cards|objects|items|photos|examples|people|landmarks|events', 1.5],
  ['spellings|words|terms', 0.8, ['recall']],
  ['words|terms', 1.5, ['define']],
  ['questions', 3, ['interview', 'sentence']],
  ['questions?|problems|sums|equations|calculations', 1.4],
  ['times', 1.2, ['rehearse']],
  ['sources|articles', MINUTES_A_SOURCE, ['research', 'read']],
];

const exactly = (step: Step, minutes: number): TimedStep => ({ ...step, minutes, least: minutes, most: minutes });

function timed(step: Step, measured?: number): TimedStep {
  const minutes = Math.max(1, Math.round(measured ?? step.minutes));
  const least = Math.min(minutes, Math.max(2, Math.round(minutes * (measured || step.own ? QUICK_PACE : SQUEEZE))));
  const isChore =
    (minutes <= 3 && !measured) || ['tidy', 'gather', 'check', 'present', 'hand-in'].includes(step.kind ?? '');
  // Spare time goes to the work itself, before the steps that lead up to it.
  const isSlight = step.own
    ? (!step.kind || step.kind === 'mark') && minutes < 10
    : step.kind === 'rehearse' || (!step.piece && !/research|evidence/.test(step.kind ?? ''));
  return {
    ...step,
    minutes,
    least,
    most: isChore ? minutes + 1 : Math.round(minutes * (isSlight ? 1.5 : measured ? 2 : STRETCH)),
  };
}

function wordsIn(text: string): number | undefined {
  const pages = /\bhalf a (?:page|side)/i.test(text)
    ? 0.5
    : /\b(?:least|write) a (?:page|side)/i.test(text)
      ? 1
      : countOf(text, 'pages?|sides?');
  return countOf(text, 'words?') ?? (pages && pages * WORDS_A_PAGE);
}

function counted({ text, kind }: Step): { minutes: number; run: Run } | undefined {
  for (const [things, each, kinds] of EACH) {
    const run = !kinds || (kind && kinds.includes(kind)) ? runOf(text, things) : undefined;
    const effort =
      /\b(?:presentation|speech|talk)\b/i.test(text) && things === 'times'
        ? 3
        : kind === 'answer' && /\b(?:full sentences|comprehension|detail)\b/i.test(text)
          ? 2
          : 1;
    const share = /\b(?:odds?|evens?)\b/i.test(text) ? 0.5 : 1;
    if (run)
      return {
        run,
        minutes: Math.max(kind === 'read' || kind === 'research' ? 6 : 2, sizeOf(run) * each * effort * share),
      };
  }
  return undefined;
}

/** "Summarise each" takes its amount from the step before. */
function minutesForEach({ text }: Step, earlier = ''): number | undefined {
  const run = runOf(earlier, '(?!minutes)[a-z]+s');
  const each = /\b(?:sentence|card|label|define|definition|translate|check|mark|annotate|explain)\b/i.test(text)
    ? 1.5
    : 6;
  return run && sizeOf(run) <= MOST_REPEATS && /\beach\b(?! (?:day|night|other))/i.test(text)
    ? sizeOf(run) * each
    : undefined;
}

function timeOwnStep(step: Step, earlier: Step | undefined, rules: string, pace: number): TimedStep {
  const amount = counted(step);
  const apiece = /(\d+) minutes (?:on|for|per) (?:each|\w+$)/i.exec(`${step.text} ${rules}`)?.[1];
  if (amount && apiece) return { ...exactly(step, Number(apiece) * sizeOf(amount.run)), run: amount.run };
  const lasts = /^(?:try|do|perform|present|deliver) it\b/i.test(step.text) ? lengthOf(earlier?.text ?? '') : undefined;
  const isPlayed = step.kind === 'listen' || step.kind === 'present' || /^(?:do|go|take)\b/i.test(step.text);
  const stated = statedMinutes(step.text) ?? lasts ?? (isPlayed ? lengthOf(step.text) : undefined);
  if (stated) return exactly(step, stated);
  const words = step.kind === 'write' || step.kind === 'summarise' ? wordsIn(`${step.text} ${rules}`) : undefined;
  const listed = step.kind === 'recall' ? /: (.+, .+)/.exec(step.text)?.[1]?.split(',').length : undefined;
  if (listed) return timed(step, Math.max(4, listed));
  const marking = step.kind === 'mark-own' && paperLength(earlier?.text ?? '');
  if (marking) return timed(step, marking / 6);
  const measured = minutesForEach(step, earlier?.text) ?? (words ? words / pace : amount?.minutes);
  return { ...timed(step, measured), run: words || HAS_GAPS.test(step.text) ? undefined : amount?.run };
}

/** An amount stated for a whole piece ("800 words") is shared between the steps that write it. */
function timePiece(step: Step, all: readonly Step[], typed: string, pace: number): TimedStep {
  const ownWords = step.isPart ? wordsIn(step.text) : undefined;
  if (ownWords) return timed(step, ownWords / pace);
  // A count that belongs to one part says nothing about the whole.
  const said = typed.replace(/\b\d+ words\b/g, (count) =>
    all.some(({ isPart, text }) => isPart && text.includes(count)) ? '' : count,
  );
  const writing = all.filter(
    (each) =>
      each.piece && each.order === step.order && /write|summarise|first-line|develop|ending/.test(each.kind ?? ''),
  );
  const [stated, words] = [countOf(said, 'words?') ?? 0, wordsIn(said)];
  // The longer the piece, the more of it is the middle.
  const weightOf = ({ kind, minutes }: Step) =>
    kind === 'develop' && (words ?? 0) >= LONG_PIECE ? minutes * 1.6 : minutes;
  const [place, weights] = [writing.indexOf(step), writing.map(weightOf)];
  const whole = words ? words / pace : step.isPart ? 0 : (countOf(said, 'paragraphs?') ?? 0) * 8;
  if (place !== -1 && whole > 0) {
    const shares =
      stated >= WORTH_SHARING && stated % 10 === 0 && writing.length > 1 ? shareOut(stated / 10, weights) : [];
    return { ...timed(step, Math.max(2, (whole * weightOf(step)) / sum(weights))), words: (shares[place] ?? 0) * 10 };
  }
  const sources = step.kind === 'research' ? countOf(said, 'sources') : undefined;
  const amount = step.piece ? counted(step.isPart ? { ...step, text: step.text.split(' (')[0]! } : step) : undefined;
  const isSmaller = step.kind === 'slides' && amount && amount.minutes < step.minutes;
  return {
    ...timed(step, sources ? sources * MINUTES_A_SOURCE : isSmaller ? undefined : amount?.minutes),
    run: HAS_GAPS.test(step.text) ? undefined : amount?.run,
  };
}

export function estimate(steps: readonly Step[], { text, asks }: Brief, age: AgeBand, total: number): TimedStep[] {
  const pace =
    WRITING_PACE[age] *
    (/\b(?:French|Spanish|German|Italian|Mandarin|Welsh)\b(?! (?:revolution|armada|empire|civil|army))/i.test(text)
      ? IN_A_NEW_LANGUAGE
      : 1);
  const rules = asks
    .filter(({ role }) => role === 'rule' || role === 'part')
    .map((ask) => ask.text)
    .join('. ');
  const paper = paperLength(text);
  // "20 minutes every night" is for as many nights as the time allowed holds.
  const eachDay = steps.map((step) => DAILY.test(step.text) && statedMinutes(step.text)).find(Boolean);
  const days = daysOf(text) ?? (eachDay ? Math.min(7, Math.floor(total / eachDay)) : undefined);
  const sat = steps.find(({ kind }) => kind === 'answer');
  let wasDaily = false;
  return steps.map((step, index) => {
    if (paper && step === sat) return exactly(step, paper);
    const isDaily =
      days !== undefined &&
      days > 1 &&
      (DAILY.test(step.text) || (wasDaily && step.own && GOES_WITH_THE_DAY.test(step.kind ?? '')));
    wasDaily = Boolean(isDaily);
    if (isDaily) {
      const stated = statedMinutes(step.text);
      return { ...(stated ? exactly(step, stated) : { ...step, minutes: 4, least: 2, most: 8 }), days };
    }
    return step.own
      ? timeOwnStep(step, steps[index - 1], rules, pace)
      : timePiece(step, steps, `${step.order && asks.includes(step.order) ? step.order.text : text}. ${rules}`, pace);
  });
}
