// Ways in which a move whose cue is there can still be no use: the lesson does it already, the move speaks of
// something that the lesson does not have, or another move has said it.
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
    'assign\\w*|pre-?(?:set|planned|arranged)|mixed[- ]ability',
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
    ['device sounds', 'scratch|python|sprites?|laptops?|computers?|screens?|tablets?|ipads?|files?|blocks?'],
    [
      'point to as they read|by you or a willing partner',
      'text|passage|article|chapter|story|book|pages?|extract|poem|sources?|information|letter|instructions|questions?|paragraphs?|whole',
    ],
    ['hold it up together', 'answers?|who|what|which|suggestions|ideas|responses|if'],
    ['the rules', 'rules?|play\\w*|game'],
    ['stopping points?', 'text|passage|article|chapter|story|book|pages?|extract|excerpt|sources?|information|reading'],
    ['order of turns|between turns|first turn', 'turns?|a?round the'],
    [
      'Show one part that worked|give this judgement',
      'own work|self\\W?\\w+|thumbs|traffic|fist|reflect\\w*|evaluat\\w+|assess\\w*',
    ],
    ['stretches of about ten minutes', 'work\\w*|practi[sc]e|task|questions|complete'],
    ['visual timer|is not finished in the', '(?:[5-9]|\\d\\d|five|ten|fifteen|twenty)(?:-\\d+)? min\\w*'],
    [
      'Rough lines|these drawings|each other’s pictures',
      'sketch\\w*|pictures?|illustrat\\w+|design\\w*|portraits?|draws? (?:what|the|their|your)',
    ],
    ['Both…|Same” and', 'differen\\w+|similar\\w*|contrast|same|two|compar\\w+ (?!with|yours|their|it|them)\\w+'],
    [
      'shake out their hands|into three boxes',
      'paragraphs?|stor(?:y|ies)|letter|essay|report|diary|poem|description|recount|article|speech|narrative|review|account|script|summary|instructions|explanation|reflection|journal|draft\\w*|page|response|argument|leaflet|biography',
    ],
    [
      'type or dictate|write, type|their idea before writing|this writing|who will read',
      '(?:writ\\w+|draft\\w*|note|jot|list|finish\\w*)(?! (?:down )?(?:the |an? )?(?:numbers?|equations?|max|\\w+ in (?:pencil|the)))|para\\w*|sentences?|journals?|essay|diary|quickwrite',
    ],
    ['not sure” (?:pile|place)', '(?:re-)?sort\\w*|classif\\w+|categori[sz]\\w+'],
    ['part-filled page', 'notes|note-?taking|table|grid|definitions'],
    ['stop for recording', 'results?|measur\\w+|data|observ\\w+|readings?|record\\w*|tally|trials?'],
    ['Good game|how to play', 'games?|play\\w*|match|rounds?|bingo'],
    [
      'Read each problem aloud|one calculation at a time',
      'each|both|problems?|questions|equations?|sums|calculations|exercises',
    ],
    ['freeze signal before', 'mingle|a?round|walk\\w*|mov\\w+|hunt'],
    ['Starting from nothing', 'own|design\\w*|invent\\w*|compos\\w+|story|poem'],
  ] as const
).map(([advice, ground]) => [says(advice), says(ground)] as const);

/** Whether the move speaks of something that its moment gives no sign of. */
export const isUnfounded = (move: string, moments: readonly Moment[], index: number): boolean =>
  GROUNDS.some(([advice, ground]) => advice.test(move) && !ground.test(moments[index]!.text));

/** Pieces of advice that the library words in several ways. */
const GISTS = [
  'who works with whom|(?:pairs|teams|together) yourself|who is in each group|who (?:they )?will be (?:with|in their group)',
  'Spread (?:pupils|the groups) out|gap between groups|(?:quietest|calmest) (?:corner|spot)|one calmer place',
  '(?:this|writing|maths|draw|work|it) standing|standing (?:place|up)|sit or stand',
  'type,? (?:or )?dictate|keyboard or a scribe',
  'gloves',
  'tick list|picture checklist',
  'way back in|anyone who is out',
  'desk card|bank of the words|decode or spell|each with a plain meaning',
  'choose a name|names will be picked|picked without warning',
  'before you choose anyone|before any name is picked',
  'Make speed optional|Take the race out',
  'before the light changes|it will be dark',
  'Leave any marks|classmates’ marks',
].map(says);

export const isSameAdvice = (move: string, other: string): boolean =>
  GISTS.some((gist) => gist.test(move) && gist.test(other));
