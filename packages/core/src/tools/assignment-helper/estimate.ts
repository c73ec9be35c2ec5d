// How long one order takes: by the time it states, or the amount it asks for, or failing those, its verb.
import type { AgeBand } from '../../generation/wire';
import { PLATFORM } from '../../practice/task-kinds/needs';
import { stepKindByVerb, usualMinutes } from '../../practice/task-kinds/step-kinds';
import {
  A_PIECE_OF_WRITING,
  countOf,
  lengthOf,
  paperLength,
  runOf,
  sizeOf,
  statedMinutes,
  wordsIn,
  type Run,
} from '../../task/amounts';
import { sum } from '../../task/minutes';
import { namedIn, objectOf } from '../../task/named-work';
import { withFullStop } from '../../text/sentences';
import { about, exactly, type Step } from './step';
import { PRODUCES } from './work';

/** Words composed in a minute, thinking included. */
const WRITING_PACE: Record<AgeBand, number> = { '5-7': 3, '7-11': 7, '11-14': 11, '14-18': 14 };
const IN_A_NEW_LANGUAGE = 0.4;
const A_LANGUAGE =
  /\b(?:French|Spanish|German|Italian|Mandarin|Welsh|Japanese|Gaeilge)\b(?! (?:revolution|armada|empire|civil|army))/i;
const HAS_GAPS = /\d, \d|\b(?:odds?|evens?)\b/i;
const MOST_REPEATS = 30;
const UNCOUNTED = 3;
const UNCOUNTED_SMALL_THINGS = 8;
const AN_UNKNOWN_THING = 18;
const UNKNOWN_HOMEWORK = 8;
const AN_ADDITION = 7;
const ON_A_PLATFORM = 15;
const WRITES =
  /^(?:write|type|draft|evaluate|justify|explain|describe|summari[sz]e|reflect|answer|compare|analy[sz]e|discuss)\b/i;

const A_SMALL_JOB =
  /^(?:attach|staple|e-?mail|send|get|bring|put|take|print|sign|cite|link|number|date|name|ask|tell|say|leave|let|keep|use|give|state|screenshot|self|start|end|begin|open|set|wear|look)\b/i;
export const A_WAIT =
  /^(?:leave|let|soak|wait)\b.*\b(?:overnight|(?:an?|\d+|one|two|three) (?:days?|weeks?))\b|^(?:collect|check|measure|observe|weigh|look)\b.* the (?:next|following) (?:morning|day)\b/i;

/** Work that takes this long however little the order says, and however short the time is. */
const SLOW_WORK: readonly [order: RegExp, minutes: number][] = [
  [
    /^(?:conduct|carry out|do|complete|run) (?:\S+ ){0,2}(?:field ?(?:survey|work|study)|(?:traffic|pedestrian|litter) (?:count|survey))/i,
    40,
  ],
  [
    /^(?:visit|go to) (?:an?|the|your|\w+) (?:\w+ )?(?:librar|museum|galler|park|shop|supermarket|farm|beach)\w*\b(?! web)/i,
    45,
  ],
  [/^(?:volunteer|attend|(?:organi[sz]e|host|hold) an?)\b/i, 60],
  [/^watch (?:an?|the) (?:whole )?(?:film|movie)\b(?! (?:clip|trailer|extract))/i, 100],
  [/^(?:watch (?:an?|the) (?:documentary|episode)|(?:sew|knit|crochet|weave|carve|bake|cook) an?)\b/i, 45],
  [/^read (?:an?|the) (?:novel|whole (?:book|novel))\b(?!.*\d)/i, 180],
  [/^(?:measure|sample|count|survey|observe|record)\b.* at \w+ (?:sites|locations)\b/i, 20],
  [/^paint (?:an?|your) /i, 25],
];

/** Minutes for one of each counted thing, when it is what such a verb is done to. */
const EACH: readonly [verbs: RegExp, things: string, minutes: number][] = [
  [/^(?:re-?)?read|^annotate/i, 'pages?', 2.5],
  [/^(?:re-?)?read|^summari/i, 'chapters?|scenes?', 12],
  [/^read/i, 'books?', 40],
  [/^(?:read|research|analy|annotate)/i, 'sources|articles|documents|docs|poems', 8],
  [/^(?:learn|practi|memori|revise|study|copy|write)/i, 'spellings|words|terms', 0.9],
  [/^(?:look up|define|translate)/i, 'words|terms|sentences', 1.6],
  [/^(?:survey|ask)/i, 'people|classmates|pupils|students', 1],
  [/^(?:write|ask|interview|prepare|make|think)/i, 'questions', 2],
  [/^(?:answer|do|complete|solve|finish|work|try)/i, 'questions?|problems|sums|equations|calculations', 1.6],
  [/^(?:do|complete|finish)/i, 'pages?', 10],
  [/^(?:practi|rehearse|play|sing|say)/i, 'times(?! table)', 3],
];

/** Minutes for each thing that a verb is done to, whatever the things are. */
const APIECE: readonly [verbs: RegExp, minutes: number][] = [
  [/^(?:screenshot|underline|highlight|circle|tick|name|list\b|choose|pick|print|number|colou?r|put|check)/i, 0.8],
  [/^(?:label|mark|plot|locate|collect|photograph|take)/i, 1.2],
  [/^(?:measure|weigh|define|work out|calculate|record|annotate|identify|show|give|say|note|convert|add|find)/i, 2.5],
  [/^(?:explain|describe|justify|set|suggest|write|test|solve)/i, 3.5],
  [/^(?:summari|draw|sketch|illustrate|design|analy|compare|evaluate|complete|do|make)/i, 6],
  [/^(?:listen|watch)/i, 4],
  [/^(?:research|interview|log)/i, 12],
];

export const writingPace = (age: AgeBand, assignment: string): number =>
  WRITING_PACE[age] * (A_LANGUAGE.test(assignment) ? IN_A_NEW_LANGUAGE : 1);

function byItsRun(action: string): { minutes: number; run: Run } | undefined {
  const found = EACH.flatMap(([verbs, things, each]) => {
    const run = verbs.test(action) ? runOf(action, things) : undefined;
    const effort = /\b(?:full sentences|comprehension|detail)\b/i.test(action) ? 1.7 : 1;
    return run
      ? [{ run, minutes: sizeOf(run) * each * effort * (/\b(?:odds?|evens?)\b/i.test(action) ? 0.6 : 1) }]
      : [];
  });
  return (
    found[0] && {
      run: found[0].run,
      minutes: Math.max(4, /^read/i.test(action) ? sum(found.map(({ minutes }) => minutes)) : found[0].minutes),
    }
  );
}

/** "Make 8 flashcards and a timeline" asks for both. */
function byWhatItMakes(action: string): number | undefined {
  if (!PRODUCES.test(action) && !/^(?:add|fill|find|answer|list|sketch|finish|practi[sc]e)\b/i.test(action))
    return undefined;
  const things = objectOf(action)
    .split(/,? and (?=an? |\d)/)
    .flatMap((thing) => namedIn(thing) ?? []);
  const isFound = /^find/i.test(action);
  const minutes = things
    .filter(
      ({ entry }) =>
        (entry.verb === 'Find') === isFound &&
        (entry.verb === 'Practise' || !/^practi/i.test(action)) &&
        (entry.verb === 'Do' || !action.startsWith('Complete “')),
    )
    .map(({ entry, count, isPlural, noun }) => {
      const several = count ?? (isPlural ? (entry.minutes < 2 ? UNCOUNTED_SMALL_THINGS : UNCOUNTED) : 1);
      if (several === 1)
        return Math.max(
          entry.minutes,
          /^(?:design|build)/i.test(action) ? AN_UNKNOWN_THING : / with /.test(action) ? AN_ADDITION : 0,
        );
      // Several of one thing are each shorter than one alone would be.
      return entry.minutes * (entry.minutes > 6 && !/paragraph|session/.test(noun) ? several * 0.75 : several);
    });
  return sum(minutes) || undefined;
}

/** "Summarise each" takes its amount from the order before. */
function byItsCount(action: string, earlier: string): number | undefined {
  if (action.startsWith('Complete “')) return undefined;
  const isForEach = /\beach\b(?! (?:day|night|other))/i.test(action);
  const run =
    runOf(action, '(?!minutes|days)[a-z]+s') ?? (isForEach ? runOf(earlier, '(?!minutes|days)[a-z]+s') : undefined);
  const each = APIECE.find(([verbs]) => verbs.test(action))?.[1];
  return run && each && sizeOf(run) <= MOST_REPEATS ? Math.max(3, sizeOf(run) * each) : undefined;
}

function usualFor(action: string): number {
  const kind = stepKindByVerb(action);
  if (/^(?:complete|do)\b/i.test(action) && PLATFORM.test(action)) return ON_A_PLATFORM;
  if (action.startsWith('Complete “')) return UNKNOWN_HOMEWORK;
  if (
    /^(?:make|create|produce|design|build|decorate|complete|finish|carry (?:it )?out|film|edit|help (?:cook|make)|put (?:it |them )?in(?:to)? (?:slides|a powerpoint))\b/i.test(
      action,
    )
  )
    return Math.max(AN_UNKNOWN_THING, usualMinutes(kind));
  if (/^(?:add|find|include)\b/i.test(action)) return Math.max(AN_ADDITION, usualMinutes(kind));
  if (/^write (?:an?|your) /i.test(action)) return usualMinutes(kind ?? 'write');
  if (A_SMALL_JOB.test(action)) return usualMinutes(kind);
  if (A_WAIT.test(action)) return AN_UNKNOWN_THING;
  // Too much time for unknown work is only spare, but too little hides an overload.
  return kind ? usualMinutes(kind) : /^\w+ an? /.test(action) ? AN_UNKNOWN_THING : AN_ADDITION;
}

interface Order {
  text: string;
  action: string;
  words?: number;
}

export function stepFor({ text, action, words }: Order, pace: number, earlier = ''): Step {
  const made = PRODUCES.test(action) ? namedIn(objectOf(action))?.entry : undefined;
  const kind = stepKindByVerb(action) ?? (made && 'kind' in made ? made.kind : undefined);
  const how =
    /^(?:learn|practi[sc]e) [^:(]*\bspellings?\b[^:(]*$/i.test(text) && !/cover|LSCWC/i.test(text)
      ? ' Copy each word, then write it from memory.'
      : '';
  const line = withFullStop(text) + how;
  const isPlayed = kind === 'listen' || (kind === 'present' && !made) || /^(?:go|take)\b/i.test(action);
  const stated = statedMinutes(action) ?? paperLength(action) ?? (isPlayed ? lengthOf(action) : undefined);
  if (stated) return exactly(line, kind, stated);
  const slow = SLOW_WORK.find(([order]) => order.test(action))?.[1];
  if (slow) {
    const least = slow * (countOf(action, 'sites|places|locations|streets|areas|neighbou?rhoods') ?? 1);
    return { ...about(line, kind, least), least };
  }

  const length = words ?? (WRITES.test(action) && !/spelling/i.test(action) ? wordsIn(action) : undefined);
  if (length && length >= A_PIECE_OF_WRITING)
    return about(line, kind, (length * (/\beach\b/.test(action) ? (namedIn(objectOf(action))?.count ?? 1) : 1)) / pace);
  const marks = countOf(text, 'marks?|markers?') ?? 0;
  const counted = byItsRun(action);
  const [whole, apiece] = [byWhatItMakes(action), byItsCount(action, earlier)];
  const isForEach = whole && apiece && /\beach\b/i.test(action);
  const isOneThing = /^(?:make|create|design|build|draw|write|complete|do|research) (?:an?|the|your) (?!\d)/i.test(
    action,
  );
  const minutes =
    counted && !isOneThing
      ? counted.minutes
      : isForEach
        ? Math.min(whole * 3, Math.max(whole, apiece))
        : (whole ?? (isOneThing ? undefined : apiece) ?? usualFor(action));
  const step = about(line, kind, Math.max(minutes, marks * 1.4));
  return {
    ...step,
    run:
      HAS_GAPS.test(action) || isOneThing || / and \d+ [a-z]/.test(action)
        ? undefined
        : (counted?.run ??
          runOf(action.split(/ \(| with /)[0]!, 'paragraphs|slides|sessions|arguments|drawings|graphs')),
  };
}
