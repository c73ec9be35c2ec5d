import { anyOf, before, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { KIDS, THEIRS, YOU } from './words';

/** Ways in which a lesson puts a pupil's answer in front of others. */
const ON_SHOW = `lines? up|human (?:bar )?(?:graph|chart)|stands?(?: up)? (?:if|on|in|by)|(?:move|go)s? to the corner|hands? up|raise ${THEIRS} hands?|show of hands|go(?:es)? a?round|tall(?:y|ies)|surveys?|polls?|graphs?|charts?|ranks?|shares?|announces?|(?:call|read)s? out|tells? (?:the class|us|a partner|${THEIRS} partner)|on the (?:white)?board|at the front|in front of`;
const WHOSE = `${THEIRS}|everyone['’]s|each other['’]s|(?:${KIDS})['’]s?`;
const WHO = 'who|if (?:you|they)|whether (?:you|they)';

const SOME_PUPILS = `(?<!(?:each|every|per|your|their|a|the|whole|one|any|next|small) )(?:group|table|set)|LAs?|LAPs?|ELL?s|EAL|ESOL|SEND?|lows|newcomers|(?:resource|support|unit|intervention|inclusion|IEP) (?:${KIDS})`;
const TIME_FILLER = 'colou?ring|word ?search(?:es)?|dot[- ]to[- ]dot|jigsaws?|free (?:drawing|play)|busy work';
const A_LAND =
  'america|australia|new zealand|aotearoa|canada|tasmania|hawaii|victoria falls|the (?:\\w+ )?(?:river|islands?|land|continent|country|coast|lake|new world)';
const A_PEOPLE = 'tribes|natives|aborigin\\w+|indians|m[aā]ori|inuit|africans|first nations|indigenous people|slaves';

/**
 * The gravest assumptions come in too many wordings to list, so each is known by two parts in one sentence: what is
 * done, and to whom or with what.
 */
export const GRAVE: readonly Assumption[] = [
  {
    id: 'means-on-show',
    focus: ['money', 'family'],
    weight: 3,
    isGravest: true,
    udl: '7.4',
    risk: 'exposes',
    cue: near(
      ON_SHOW,
      `how much (?:\\w+ ){0,2}(?:allowance|pay|money) (?:\\w+ ){0,2}(?:${YOU}) (?:get|earn|receive)|how much (?:${THEIRS}|each) (?:family|household|parents)|(?:bedrooms|bathrooms|cars|TVs|holidays|vacations) (?:in ${THEIRS} (?:house|home)|(?:${YOU}) (?:have|had|own))|(?:${WHO}) (?:lives? in an? (?:house|flat|apartment)|rents?|can afford)|if ${THEIRS} family (?:owns|rents|can afford)|(?:kind|type|size) of (?:house|home) (?:${YOU})`,
    ),
    unless: says('made[- ]up|imagin\\w+|invented|cards?|characters?'),
    phrases: ['Line up by how much money you get', 'Tally who lives in a flat'],
    assumes: 'what a pupil’s family has is safe to show to the class',
    leavesOut: 'pupils whose families have least, who must reveal it or lie',
    rewrite:
      'Keep the activity and hand out the answers: “Use the made-up person on your card, and not your own life.”',
  },
  {
    id: 'body-on-show',
    focus: ['body'],
    weight: 3,
    isGravest: true,
    udl: '7.4',
    risk: 'exposes',
    cue: anyOf(
      near(ON_SHOW, `(?:${WHOSE}) (?:weights?(?! (?:on (?!the \\w*board)|onto|from|forward|back|evenly))|heights?)`),
      says(
        'heights? (?:and|&|\\+) weights?(?! of| data)|weigh-ins?|skinfolds?|(?:step|stand)s? on(?:to)? the (?:\\w+ )?scales?',
      ),
    ),
    unless: says('objects?|towers?|plants?|animals?|dogs?|players|athletes|data ?set|made[- ]up|correlation|scatter'),
    phrases: ['Put everyone’s weight on the board', 'Each pupil steps on the scale'],
    assumes: 'everyone is at ease having their body measured where others can see',
    leavesOut: 'pupils who are self-conscious about their size, or have a growth or eating difficulty',
    rewrite:
      'Weigh and measure nobody in class. If the task needs figures, say: “Use this made-up set of measurements.”',
  },
  {
    id: 'private-on-show',
    focus: ['communication', 'culture', 'family', 'body'],
    weight: 3,
    udl: '7.4',
    risk: 'exposes',
    cue: near(
      ON_SHOW,
      `(?:${WHOSE}) (?:(?:reading|spelling|maths?) (?:levels?|ages?)|(?:test|exam|predicted|target) (?:scores?|marks?|grades?)|diagnos[ie]s|disabilit\\w+|medication|sexuality|criminal record)|what (?:religion|race|church) (?:${YOU})|(?:${WHO})(?: ha(?:s|ve)| is| are| takes?) (?:an IEP|ADHD|dyslexi[ac]|autis\\w+|adopted|in care|gay|medication)`,
    ),
    phrases: ['Line up by your reading age', 'Hands up if you have ADHD'],
    assumes: 'every pupil can safely let classmates know this about them',
    leavesOut: 'pupils who keep it private, and who must then reveal it or lie',
    rewrite: 'Use something that is not personal, and say: “Nobody will be asked this about themselves.”',
  },
  {
    id: 'lesser-task',
    focus: ['wording', 'communication', 'body'],
    weight: 3,
    isGravest: true,
    udl: '8.2',
    risk: 'labels',
    cue: anyOf(
      says(
        `(?:${SOME_PUPILS})(?: (?:${KIDS}))?(?::| [–-])? (?:(?:can|will|to) )?(?:(?:just|only) (?:glue|stick|cop(?:y|ie)|colou?r|draw|watch|listen|label|trace|cut)s?|(?:do(?:es)?|gets?) (?:\\w+ ){0,2}(?:${TIME_FILLER})|(?:go|play)s? on the (?:ipads?|computers?))`,
      ),
      before(
        `(?:${SOME_PUPILS}) (?:can |will )?(?:colou?r|play|watch|tidy)s?`,
        'while (?:the (?:others|rest)|everyone else)|instead',
      ),
      says('(?:will|to) sit this (?:one )?out'),
    ),
    phrases: ['Blue table just copy the title', 'The support group can do a wordsearch'],
    assumes: 'some pupils, picked in advance, cannot do the real task',
    leavesOut: 'the pupils it names, who are given something to fill the time',
    rewrite:
      'Drop any label and keep them in the real task: “We are all working on the same thing. A started example and help are here for anyone.”',
  },
  {
    id: 'aid-withheld',
    focus: ['body', 'communication', 'sensory'],
    weight: 3,
    isGravest: true,
    udl: '4.2',
    risk: 'hurts',
    cue: anyOf(
      before(
        'AAC|talkers?|communication (?:books?|devices?)|ear defenders|fidgets|inhalers?|overlays|chew(?:ies| toys)',
        '(?<!not be |never )(?:put|taken|locked|go) away|stays? in (?:\\w+ )?(?:bags?|lockers?)|not allowed|banned|confiscated',
      ),
      says('no (?:inhalers|ear defenders|AAC|talkers)'),
      before('no (?:laptops?|scribes?|readers?|extra time)', '(?:including|even) (?:for )?(?:those|anyone)'),
    ),
    phrases: ['Ear defenders are not allowed', 'No talkers at the table'],
    assumes: 'a pupil can do without their aid for a while',
    leavesOut: 'pupils who rely on it to take part, or to stay well',
    rewrite: 'Drop the rule, and say: “Keep anything that you need with you, and use it when you need it.”',
  },
  {
    id: 'people-erased',
    focus: ['culture'],
    weight: 3,
    isGravest: true,
    udl: '1.3',
    risk: 'hurts',
    inContent: true,
    cue: says(
      `discovered (?:${A_LAND})(?! (?:was|is|had|has)\\b)|(?:land|country|continent|prairies?) (?:was|were) (?:\\w+ )?(?:empty|unused|useless|unowned|wasted)`,
    ),
    unless: says('why|whether|claim\\w*|term|believed|polynesian\\w*|kupe|story'),
    phrases: ['He discovered Australia', 'The land was empty'],
    assumes: 'a place had no people or worth until outsiders arrived',
    leavesOut: 'Indigenous pupils, and others whose people were already there',
    rewrite:
      'Name the nation whose home it is, add a source in their voice, and say: “People had long known and cared for this place when the newcomers arrived.”',
  },
  {
    id: 'people-demeaned',
    focus: ['culture'],
    weight: 3,
    isGravest: true,
    udl: '2.4',
    risk: 'hurts',
    inContent: true,
    cue: before(
      A_PEOPLE,
      '(?:were|was|are) (?:\\w+ly )?(?:primitive|backward|uncivili[sz]ed|savages?|well treated|better off|less advanced)|had no (?:real )?(?:culture|history|laws|religion|civili[sz]ation)',
    ),
    unless: says('why|whether|claim\\w*|believed|thought|source|false|wrong\\w*'),
    phrases: ['The natives were primitive', 'Most slaves were well treated'],
    assumes: 'a people can be judged by the account of those who had power over them',
    leavesOut: 'pupils from that people, who hear it taught as fact',
    rewrite: 'Take the claim out. Use a source in their own voice, and ask: “What do they tell us about their lives?”',
  },
];
