// Ways in which a move whose cue is there can still be no use: nothing happens there, the lesson does it already, or
// the move speaks of something that the lesson does not have.
import type { Moment } from '../../lesson/lesson';
import { anyOf, says } from '../../practice/triggers/cues';

const ABOUT_THE_LESSON = anyOf(
  /^\W?(?:in )?(?:this|these|the) (?:\w+ )?(?:lessons?|units?|modules?|activities|course)\b|\bduring the year\b|\bre-?teach/,
  /^\W?this (?:activity|task|game|exercise) (?:can|may|is|takes|works|helps|allows|gives|provides|requires)\b/,
  says('will (?:also )?be (?:researched|explored|covered|studied|introduced|assessed|developed|taught|able to)'),
  says(
    'are (?:going )?to learn|if (?:we|you) (?:get|have) time|if there is time|(?:physical|cognitive|social|affective|thinking)(?=:)',
  ),
  says('(?:when|if) you have (?:\\S+ ){1,2}minutes|by the end of|(?:previous|next|later|future) (?:lessons|units?)'),
);
const OVERVIEW = /overview|rationale|background|objectives?|outcomes?|prerequisite|preparation/i;
const PHASE_LABEL =
  /^\W*(?:demonstrate|model|explain|explore|practi[sc]e|apply|discuss|share|review|reflect|create)\W*$/i;
const TIMED_HEADING = /^[^.?!:]{1,30}\(\d+[^()]{0,12}\)$/;
const ADMIN = /^[\w ]{0,20}\b(?:cost|group size|time required|grade level|duration)\b[\w ]{0,15}:/i;
const MARKUP = /\w="|https?:/;

/** False for an overview, a planning note, a bare phase label or stray markup. */
export const isActivity = ({ quote, heading = '' }: Moment): boolean =>
  ![ABOUT_THE_LESSON, PHASE_LABEL, TIMED_HEADING, ADMIN, MARKUP].some((pattern) => pattern.test(quote)) &&
  !OVERVIEW.test(heading);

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
  ['sentence opening|the frame|two frames|first few words|a starter', 'sentence (?:stems?|starters?|frames?)'],
  ['bank of the words|words (?:they|pupils) (?:are likely to|will) need', 'word (?:banks?|mats?|walls?)'],
  ['not sure” (?:place|pile)', 'not sure|unsure'],
  ['visual timer', 'timer'],
  ['(?:worked|finished|started) example', '(?:worked|finished|completed) examples?|WAGOLL|exemplar'],
  ['read (?:\\w+ ){0,3}aloud', 'aloud|out loud'],
  ['ready-(?:made|drawn)', 'templates?|pre-?(?:drawn|printed)|provided'],
  ['practice round', 'practice (?:round|go)'],
  ['whiteboards?', 'whiteboards?|MWBs?'],
  ['gloves', 'gloves'],
  ['visual timer', 'warning'],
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
    ['is out|be out|sitting out', 'game|tag\\w*|players?|round|is out|are out|sits? (?:down|out)|team|winner'],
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
    ['Starting from nothing', 'own|design\\w*|invent\\w*|compos\\w+|story|poem'],
  ] as const
).map(([advice, ground]) => [says(advice), says(ground)] as const);

/** Whether the move speaks of something that its moment gives no sign of. */
export const isUnfounded = (move: string, moments: readonly Moment[], index: number): boolean =>
  GROUNDS.some(([advice, ground]) => advice.test(move) && !ground.test(moments[index]!.text));
