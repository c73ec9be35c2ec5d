// Ways in which a move whose cue is there can still be no use: the lesson does it already, or the move speaks of
// something that the lesson does not have.
import type { Moment } from '../../lesson/lesson';
import { says } from '../../practice/triggers/cues';

/** What a move advises, and the words of a lesson that already does it. */
const SUPPORTS: readonly (readonly [advice: string, done: string])[] = [
  [
    '(?:silent|quiet) (?:seconds|minute)|half a minute to|time to prepare|thinking time',
    '(?:think(?:ing)?|wait|quiet (?:think|work)) time|time to think|think[-, /]{1,2}pair',
  ],
  ['signal privately', '(?:quiet|silent|private) signal|thumbs?'],
  ['named job|who does what', 'roles|jobs'],
  [
    'who works with whom|(?:set|choose|pick) the (?:pairs|teams) yourself|who is in each group',
    'assign\\w*|pre-?(?:set|planned|arranged)|seating plan|mixed[- ]ability',
  ],
  [
    'sentence opening|the frame|two frames|first few words|a starter|first line to borrow',
    'sentence (?:stems?|starters?|frames?|builders?)',
  ],
  [
    'bank of the words|words (?:they|pupils) (?:are likely to|will) need',
    'word (?:banks?|mats?|walls?)|sentence builders?',
  ],
  ['not sure” (?:place|pile)', 'not sure|unsure'],
  ['visual timer', 'timer'],
  ['(?:worked|finished|started) example', '(?:worked|finished|completed) examples?|WAGOLL|exemplar'],
  ['read (?:\\w+ ){0,3}aloud', 'aloud|out loud'],
  ['ready-(?:made|drawn)', 'templates?|pre-?(?:drawn|printed)|provided'],
  ['practice round', 'practice (?:round|go)'],
  ['whiteboards?', 'whiteboards?|MWBs?'],
  ['gloves', 'gloves|forceps|tongs'],
  ['visual timer', 'warning'],
  ['in a whisper', 'whisper'],
  ['ear defenders', 'ear defenders'],
  ['captions on', 'captions|subtitles'],
  ['press play|captions on', 'sound off|no sound|muted'],
  ['answers to point to', 'point to'],
  ['scrap paper', 'scrap|whiteboards?|MWBs?'],
  ['quiet(?:est)? (?:corner|spot|seat|place)', 'quiet (?:corner|table|room|space|area)'],
];
const PATTERNS = SUPPORTS.map(([advice, done]) => [says(advice), says(done)] as const);

/** Whether the moment, or one of the two on either side of it, already does what the move advises. */
export function isAlreadyDone(move: string, moments: readonly Moment[], index: number): boolean {
  const nearby = moments.slice(Math.max(0, index - 2), index + 3);
  return PATTERNS.some(([advice, done]) => advice.test(move) && nearby.some(({ text }) => done.test(text)));
}

/** What a move takes to be there, and the words that would show it. */
const GROUNDS = (
  [
    [
      'is out|be out|sitting out',
      'game|tag\\w*|players?|round|out|eliminat\\w+|knock\\w*|standing|dodge ?ball|sits? (?:down|out)|team|winner',
    ],
    ['device sounds', 'scratch|sprites?|sounds?|music|games?'],
    [
      'stopping points?',
      'text|passage|article|chapter|story|book|pages?|pp?|extract|excerpt|poem|sources?|information|letter|documents?|accounts?',
    ],
    ['hold it up together', 'answers?|who|what|which|suggestions|ideas|responses|if'],
    [
      'large enough to move|finished arrangement',
      'cards?|pictures?|pics|photos?|objects|strips|slips|diagrams|shapes|hoops|piles?|heaps|diamond|sorts? \\d+',
    ],
    ['Print any headings', 'table|chart|grid|sheet|organi[sz]er|tally\\w*|results'],
    ['the rules', 'rules?|play\\w*|game'],
    ['order of turns|between turns|first turn', 'turns?|a?round the|queue|wait\\w*|solos?|individuals'],
    ['stretches of about ten minutes', 'work\\w*|practi[sc]e|task|questions|complete'],
    ['visual timer|is not finished in the', '(?:[5-9]|\\d\\d|five|ten|fifteen|twenty)(?:-\\d+)? min\\w*'],
    ['beside their drawing', 'label\\w*|annotat\\w+|captions?|words?|writ\\w+|sentences?|title'],
    ['Both…|Same” and', 'differen\\w+|similar\\w*|contrast|same|two|compar\\w+ (?!with|yours?|their|it|them|to)\\w+'],
    ['part-filled page', 'notes|note-?taking|table|grid|definitions'],
    ['stop for recording', 'results?|measur\\w+|data|observ\\w+|readings?|record\\w*|tally|trials?'],
    [
      'Read each problem aloud|one calculation at a time',
      'each|both|problems?|questions|equations?|sums|calculations|exercises',
    ],
    ['freeze signal before', 'mingle|a?round|walk\\w*|mov\\w+|hunt'],
    ['Starting from nothing', 'own|design\\w*|invent\\w*|compos\\w+|story|poem'],
    [
      'before any marking starts',
      'words?|phrases?|sentences?|text|lines?|verbs?|nouns?|adjectives?|adverb\\w*|quot\\w+|evidence|details?|reasons?|poem|passage|facts?',
    ],
  ] as const
).map(([advice, ground]) => [says(advice), says(ground)] as const);

/** A move, and the words that show its cue had another sense. */
const OTHER_SENSES = (
  [
    [
      'made-up set of figures|own measurements for number cards',
      'weight\\b.{0,40}\\b(?:balanced?|feet|foot|legs?|toes|heels)|lines? up\\b.{0,40}\\b(?:walk|file|go)s?',
    ],
    ['neatest writing', 'decipher\\w*|decod\\w+'],
  ] as const
).map(([advice, sense]) => [says(advice), says(sense)] as const);

/** Whether the move speaks of something that its moment gives no sign of. */
export const isUnfounded = (move: string, { text }: Moment): boolean =>
  GROUNDS.some(([advice, ground]) => advice.test(move) && !ground.test(text)) ||
  OTHER_SENSES.some(([advice, sense]) => advice.test(move) && sense.test(text));
