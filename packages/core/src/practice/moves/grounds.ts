// Wordings that several moves depend on.
import { anyOf, says } from '../triggers/cues';
import { HAZARD } from './safety';

export const IN_PAIRS = says(
  'in (?:\\w+ )?(?:pairs|twos|2s|partners)|(?:with|w/) (?:\\w+ ){0,2}(?:partner|buddy)|each pair(?! of)|(?<=^|[:,;>] |then |the )(?:pairs|partners)(?! of)|pair(?:ed)? (?:work|practice)',
);
export const IN_GROUPS = says(
  '(?:in|as an?|within|with your|with their) (?:(?:small|your|their|table|mixed|lab|home|expert) )?(?:groups?|teams?)|in (?:threes|fours|fives|sixes|[3-6]s|trios|triads)|(?<!what |how )(?:each|every) (?:group|team)|(?<=^|[:,;>] |then |lab |table |small )(?:groups|teams)',
);
export const IN_COMPANY = anyOf(IN_PAIRS, IN_GROUPS, says('partners?|pairs?|groups?|teams?|together|as a class'));
export const ALONE = says('alone|silen\\w+|independent\\w*|individual\\w*|on (?:your|their) own|test|no talking');
/** The lesson has already said who pupils work with. */
export const COMPANY_SETTLED = anyOf(IN_COMPANY, ALONE);

export const A_LONG_TIME = says(
  '(?:1[5-9]|[2-9]\\d|fifteen|twenty|thirty|forty)[- ]?min\\w*|an hour|(?:whole|entire|rest of the) (?:period|lesson|afternoon|morning|block)|all (?:afternoon|morning|lesson)',
);
export const SEVERAL_QUESTIONS = says(
  'questions|problems|sums|calculations|equations|exercises?|qs|q\\d+ ?(?:-|–|to) ?q?\\d+|worksheet|sheet|workbook|textbook|page|pg|booklet|packet|handout|assignment|lab',
);
export const LOOSE_PIECES = says('cards?|strips|slips|tiles|dominoes|sticky notes|post-its|cut');
/** A picture made for its own sake, unlike a diagram or a quick drawing to count with. */
export const AN_ARTWORK = says(
  'art\\w*|pictures?|portraits?|posters?|paint\\w*|illustrat\\w+|scenes?|landscapes?|comics?|cartoons?|design\\w*|collages?|murals?|shad\\w+|sketch\\w*|drawings?|colou?r\\w*|decorat\\w+|still life|charcoal|pastels?',
);

export const HAS_FRAMES = says('sentence (?:stems?|starters?|frames?|builders?)|stems|writing frames?');
export const HAS_WORD_BANK = says('word (?:banks?|mats?|walls?|box|list)|sentence builders?|list provided');
export const HAS_ROLES = says('roles?|jobs?');
export const HAS_THINKING_TIME = says('(?:think(?:ing)?|wait) time|time to think|think\\W{1,2}pair|TPS');

/** A move never loosens a rule that keeps pupils safe. */
export const FOR_SAFETY = anyOf(HAZARD, says('safe\\w*|goggles|hot|machines?|boat|canoe|road|animals?'));
export const SAFETY_DRILL = says(
  'lock[- ]?down (?:drill|procedure|practice)s?|(?:fire|earthquake|tornado|evacuation|shooter|intruder) (?:drill|practice)s?',
);

/** No move helps along a question about a pupil's home. */
export const ABOUT_HOME = says(
  'your (?:dad|mum|mom|father|mother|parents?|family|house)|who has .{0,30}at home|(?:their|your) (?:\\w+ )?money|pocket money',
);

/** A move that speaks of the first needs one of the second in or beside its moment. */
export const PARTICULARS = (
  [
    ['stations?', 'stations?|cent(?:er|re)s|carousel|rotations?|circuits?|tables|activities'],
    [
      '(?:on|the) screen|computer work',
      'screens?|comput\\w+|laptops?|\\w*pads?|tablets?|chromebooks?|devices?|online|apps?|web\\w*|sites?|log(?:s|ging)? ?(?:in(?:to)?|on)(?! the)|cod\\w+|program\\w*|typ\\w+|slide\\w*|\\w*sheets?|digital\\w*|software|edit\\w*|google|docs?|canva|excel|powerpoint|scratch|python|snap|sprites?|script|blocks?|loops?|debug\\w*|micro:?bits?|html|animat\\w+|\\w*CAD|\\w*craft|\\w*band|\\w*movie|desmos|simulat\\w+|click\\w*|files?|variables?|functions?',
    ],
    ['debate', 'debat\\w+|motion|argu\\w+|rebut\\w*|trial|sides?'],
    ['interview', 'interview\\w*|hot[- ]?seat\\w*'],
    ['dissection', 'dissect\\w*|cut\\w*|scalpels?|pellets?'],
    ['map', 'maps?|mapping|atlas\\w*|globe|grid'],
    ['graph', '\\w*graph\\w*|\\w*grams?|charts?|plot\\w*|axes'],
    ['survey', 'survey\\w*|poll|questionnaires?|classmates|tally'],
    ['dictionary', 'dictionar\\w+|thesaurus\\w*|glossary'],
    ['self-review', 'self\\W?\\w*|themselves|own|RAG|traffic|confiden\\w+|rate|thumbs|went|green|learn\\w*|goals?'],
    [
      'written work',
      'writ\\w+|\\w*sheets?|\\w*books?|questions?|qs|answer\\w*|sentences?|essay|paragraphs?|cop\\w+|notes?|list|jot|draft\\w*',
    ],
  ] as const
).map(([said, needed]) => ({ said: says(said), needed: says(needed) }));
