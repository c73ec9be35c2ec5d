// Where the library lacks the content, the subject and the teacher's wording still say what kind of lesson it is.
import { says } from '../../triggers/cues';
import { TOPICS } from '..';
import { ANY_SKILL, ANY_TOPIC } from '../any-topic';
import { generalFor } from '../place';
import type { Design, Kind, Subject } from '../topic';
import { ARTS } from './arts';
import { ENGLISH } from './english';
import { KNOWING } from './knowing';
import { MATHS } from './maths';
import { STRANDS } from './strands';
import { THINKING } from './thinking';

/** A topic that is a way of working. Its own cue shows only its subject, so some are given a closer one. */
function wayOfWorking(id: string, closerCue?: string): Kind {
  const topic = TOPICS.find((each) => each.id === id)!;
  return { ...topic, suits: topic.subjects, ...(closerCue && { cue: says(closerCue), unless: undefined }) };
}

const CLOSER_CUES = {
  instructions: 'instructions?|instructional|procedur\\w+|how[- ]to (?:writing|texts?)',
  reports:
    'non-? ?chronological|information(?:al)? (?:texts?|writing|reports?)|fact files?|biograph\\w+|report writing',
  essays: 'paragraphs?|essays?|PEEL?|TEEL',
  poems: 'haikus?|acrostics?|limericks?|kennings?|poems?|poetry|sonnets?',
  stories: 'narratives?|stor(?:y|ies)|creative writing|fairy ?tales?|myths?|fables?|legends?',
  'comparing-texts': 'compar\\w+(?! (?:\\w+ ){0,3}(?:characters|settings))',
  analysing:
    'analy[sz]\\w+|how (?:does|do|is) \\w+(?! change)|(?:is|are) presented|symbolism|foreshadowing|imagery|irony|techniques|devices',
  causes: 'causes?|caused|why (?:did|were)|why (?!was|is|do|they)\\w+|led to|reasons (?:for|why)',
  'daily-life':
    '(?:daily|everyday|village|home) life|life (?:was )?(?:in|like|as|for|on|during)|how (?:did )?(?:\\w+ ){1,2}lived?|homes|childhood',
  change: 'chang(?:e|es|ed)|continuity|then and now',
  ordering: 'ordering|caf[eé]|restaurant|shopping',
  maps: 'locat\\w+|counties|provinces|states and|capitals?|continents|(?:countries|rivers|mountains|cities|regions) of|map (?:skills|symbols)|atlas\\w*',
  government: '(?:levels|branches|systems?) of government|parliament|bill becomes?|laws are made',
  trade: 'fair ?trade|supply chains?|silk roads?|trade routes?|food miles',
  rights: "bill of rights|(?:human|children['’]s) rights|rights of the child|first amendment|charter of rights",
  friendship: 'friend\\w*|fall(?:ing)? out|conflict|relationships?|bullying|kindness',
  'word-problems': 'word(?:ed)? problems?|(?:multi|two)[- ]step problems?|problem solving',
  drawing: 'observational|still life|shading|perspective|sketching|tonal|self[- ]portraits?',
  printing: 'print(?:s|ing|making)?|lino\\w*',
  sewing: 'sew\\w*|stitch\\w*|embroider\\w+',
  structures: 'bridges?(?! and claw)|towers?|structures',
  throwing: 'throw\\w*|catch\\w*|javelin|bowling|fielding',
  playing: '(?<!compos.{0,60})(?:keyboards?|ukuleles?|guitars?|recorders?|glockenspiels?|chords?|piano)',
};

const KINDS: readonly Kind[] = [
  ...ENGLISH,
  ...ARTS,
  ...Object.entries(CLOSER_CUES).map(([id, cue]) => wayOfWorking(id, cue)),
  ...TOPICS.filter(({ id, covers }) => covers === undefined && !(id in CLOSER_CUES))
    .filter((topic) => topic !== generalFor(topic.subjects[0]!))
    .map(({ id }) => wayOfWorking(id)),
  ...KNOWING,
  ...THINKING,
  ...MATHS,
  ...STRANDS,
];
/** These say less about a lesson than the rest, so each row waits until no kind before it is named. */
const LOOSER = [['designing'], STRANDS.map(({ id }) => id), ['explaining'], ['body', 'biomes', 'environment']];
const A_PRACTICAL_SKILL =
  /^(?:how to|learning to|demonstrate|operate|assemble|perform|practi[sc]e|set up|tie|fold|repair) |\b(?:skills|knots?)\b|^(?:mak|build|weav|ty|fold|plant|carv|us|tun|mend|wash)ing /i;

/** The kind of learning that is named first, or else the subject's usual one. */
export function kindOf(statement: string, subject: Subject | undefined): Design {
  const standing = ({ id }: Kind) => LOOSER.findIndex((ids) => ids.includes(id));
  const [named] = KINDS.filter(({ suits }) => suits.includes(subject ?? 'unknown'))
    .filter(({ cue, unless }) => cue.test(statement) && !unless?.test(statement))
    .sort((a, b) => standing(a) - standing(b) || statement.search(a.cue) - statement.search(b.cue));
  const usual = subject ? generalFor(subject) : A_PRACTICAL_SKILL.test(statement) ? ANY_SKILL : ANY_TOPIC;
  return named ? { express: usual.express, ...named } : usual;
}
