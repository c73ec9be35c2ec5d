// How long one job takes: by the time it states, or the amount it asks for, or failing those, its kind.
import type { AgeBand } from '../../generation/wire';
import type { JobKind } from '../../practice/assignments/jobs';
import { A_PIECE_OF_WRITING, countOf, paperLength, runOf, sizeOf, statedMinutes, wordsIn } from '../../task/amounts';
import { sum } from '../../task/minutes';
import { isOneOf, jobOf, pieceOf, SURE, type Part } from './part';
import { about, brief, exactly, unsized, type Step } from './step';
import { asASentence, quoted, withVerb } from './wording';

/** Words composed in a minute, thinking included. */
const WRITING_PACE: Record<AgeBand, number> = { '5-7': 3, '7-11': 7, '11-14': 10, '14-18': 12 };
const IN_A_NEW_LANGUAGE = 0.4;
const A_LANGUAGE =
  /\b(?:French|Spanish|German|Italian|Mandarin|Welsh|Japanese|Gaeilge)\b(?! (?:revolution|armada|empire|civil|army|speaking c))/i;
const HAS_GAPS = /\d\w?, \d|\b(?:odds?|evens?)\b/i;
const A_TIME = /(?: for)? ?\(?\b(?:\d+ ?[-–] ?)?(\d+)([ -])(minute|hour)s?\b\)?(?: of| to| on)? ?/i;
const LONG_WORK: readonly [words: RegExp, minutes: number][] = [
  [/^watch (?:an?|the) (?:whole )?(?:film|movie)\b(?! (?:clip|trailer|extract))/i, 100],
  [/^read (?:an?|the) (?:novel|whole (?:book|novel))\b(?!.*\d)/i, 180],
];
const MINUTES_A_MARK = 1.3;
const AN_UNKNOWN_THING = 20;
const SHORTEST = 4;
export const SURE_OF_THE_VERB = 0.33;

export const writingPace = (age: AgeBand, assignment: string): number =>
  WRITING_PACE[age] * (A_LANGUAGE.test(assignment) ? IN_A_NEW_LANGUAGE : 1);

/** The length of a talk or a recording is not the time that it takes to make. */
function statedTime(part: Part): number | undefined {
  if (part.label === 'paper' || paperLength(part.words)) return paperLength(part.words);
  if (/\d:\d\d/.test(part.words)) return statedMinutes(part.words);
  const [, count, gap, unit] = A_TIME.exec(part.words) ?? [];
  if (!count || pieceOf(part) || isOneOf(part, 'present', 'record', 'wait') || /\bevery \d/.test(part.words)) return;
  const isItsLength =
    gap === '-' || (isOneOf(part, 'memorise', 'rehearse', 'unknown') && /\([^)]*minute/.test(part.words));
  if (isItsLength && part.label !== 'watch') return undefined;
  return Number(count) * (unit!.toLowerCase() === 'hour' ? 60 : 1) || undefined;
}

/** A big piece that is only one entry in a list is planned as one long job. */
function kindOf(part: Part): JobKind {
  const piece = pieceOf(part);
  // Too much time for an unknown thing to make is only spare, but too little hides an overload.
  if (part.label === 'unknown' && /^\w+ an? /.test(part.words)) return { ...jobOf(part)!, minutes: AN_UNKNOWN_THING };
  if (!piece) {
    const job = jobOf(part)!;
    // Advice for the wrong kind of job is worse than none, unless it is about safety.
    const isDoubted = part.sureness < SURE && !['risky', 'brief', 'writing'].includes(job.effort);
    return isDoubted ? { ...job, effort: 'other', how: undefined } : job;
  }
  const minutes = sum(piece.body.map(([, each]) => each));
  return piece.form === 'prose'
    ? { verb: 'Write', effort: 'writing', minutes, per: { 'entries|letters|stories|reviews|articles': minutes } }
    : { verb: 'Make', effort: 'making', minutes };
}

function lineFor(part: Part, { verb, how }: JobKind, stated?: number): string {
  const { words, isOrder, label } = part;
  if (label === 'present' && !/\b(?:in|as|on) (?:an?|one|\d+) (?!\w*day)/.test(words))
    return `Practise for this, alone or with someone you choose: ${quoted(words)}.`;
  const rest = words.replace(A_TIME, ' ').trim();
  const line = isOrder
    ? asASentence(words.includes(' ') ? words : `${words} your work`)
    : stated && rest
      ? `Spend ${stated} minutes on ${quoted(rest)}.`
      : withVerb(part.sureness < SURE_OF_THE_VERB || label === 'content' ? 'Do' : verb, words, part.joint === '');
  const saysHow = label === 'spellings' && /cover|LSCWC|write|print|copy/i.test(words);
  return how && !saysHow ? `${line} ${how}` : line;
}

/** "One paragraph each on food, homes and clothes" is three. */
const timesOver = (words: string) => /\beach (?:on|about|for) (.+)/.exec(words)?.[1]!.split(/,? and |, /).length ?? 1;

export function stepFor(part: Part, pace: number): Step {
  const { words } = part;
  const kind = kindOf(part);
  const stated = statedTime(part);
  const line = lineFor(part, kind, stated);
  if (kind.effort === 'brief') return { ...brief(line, kind.minutes), part };
  if (stated) return { ...exactly(line, kind.effort, stated), part };
  const long = LONG_WORK.find(([pattern]) => pattern.test(words))?.[1];
  if (long) return { ...about(line, kind.effort, long), least: long, part };

  const [counted] = Object.entries(kind.per ?? {}).flatMap(([things, each]) => {
    const run = runOf(words, things);
    return run ? [{ run, minutes: sizeOf(run) * each * (/\b(?:odds?|evens?)\b/i.test(words) ? 0.55 : 1) }] : [];
  });
  const isWritten = kind.effort === 'writing' || isOneOf(part, 'unknown', 'content') || /^write /i.test(words);
  const length = isWritten ? (wordsIn(words) ?? 0) : 0;
  const marks = countOf(words, 'marks?|markers?') ?? Number(/\((\d\d?)\)$/.exec(words)?.[1] ?? 0);
  const minutes =
    length >= A_PIECE_OF_WRITING
      ? (length * ((/\beach\b/.test(words) && countOf(words, '(?!words)[a-z]+s')) || 1)) / pace + SHORTEST
      : marks && isWritten
        ? marks * MINUTES_A_MARK
        : (counted?.minutes ?? kind.minutes * timesOver(words));
  const run = HAS_GAPS.test(words) ? undefined : counted?.run;
  const step = { ...about(line, kind.effort, Math.max(Math.min(SHORTEST, kind.minutes), minutes)), run, part };
  return minutes === kind.minutes && !isOneOf(part, 'unknown', 'paper') ? unsized(step) : step;
}
