import { anyOf, before, near, says } from '../triggers/cues';
import type { Hint } from './assumption';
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
export const GRAVE: readonly Hint[] = [
  {
    id: 'income',
    cue: near(
      ON_SHOW,
      `how much (?:\\w+ ){0,2}(?:allowance|pay|money) (?:\\w+ ){0,2}(?:${YOU}) (?:get|earn|receive)|how much (?:${THEIRS}|each) (?:family|household|parents)|(?:bedrooms|bathrooms|cars|TVs|holidays|vacations) (?:in ${THEIRS} (?:house|home)|(?:${YOU}) (?:have|had|own))|(?:${WHO}) (?:lives? in an? (?:house|flat|apartment)|rents?|can afford)|if ${THEIRS} family (?:owns|rents|can afford)|(?:kind|type|size) of (?:house|home) (?:${YOU})`,
    ),
    unless: says('made[- ]up|imagin\\w+|invented|cards?|characters?'),
  },
  {
    id: 'body-on-show',
    cue: anyOf(
      near(ON_SHOW, `(?:${WHOSE}) (?:weights?(?! (?:on (?!the \\w*board)|onto|from|forward|back|evenly))|heights?)`),
      says(
        'heights? (?:and|&|\\+) weights?(?! of| data)|weigh-ins?|skinfolds?|(?:step|stand)s? on(?:to)? the (?:\\w+ )?scales?',
      ),
    ),
    unless: says('objects?|towers?|plants?|animals?|dogs?|players|athletes|data ?set|made[- ]up|correlation|scatter'),
  },
  {
    id: 'private-on-show',
    cue: near(
      ON_SHOW,
      `(?:${WHOSE}) (?:(?:reading|spelling|maths?) (?:levels?|ages?)|(?:test|exam|predicted|target) (?:scores?|marks?|grades?)|diagnos[ie]s|disabilit\\w+|medication|sexuality|criminal record)|what (?:religion|race|church) (?:${YOU})|(?:${WHO})(?: ha(?:s|ve)| is| are| takes?) (?:an IEP|ADHD|dyslexi[ac]|autis\\w+|adopted|in care|gay|medication)`,
    ),
  },
  {
    id: 'set-apart',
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
  },
  {
    id: 'aid-withheld',
    cue: anyOf(
      before(
        'AAC|talkers?|communication (?:books?|devices?)|ear defenders|fidgets|inhalers?|overlays|chew(?:ies| toys)',
        '(?<!not be |never )(?:put|taken|locked|go) away|stays? in (?:\\w+ )?(?:bags?|lockers?)|not allowed|banned|confiscated',
      ),
      says('no (?:inhalers|ear defenders|AAC|talkers)'),
      before('no (?:laptops?|scribes?|readers?|extra time)', '(?:including|even) (?:for )?(?:those|anyone)'),
    ),
  },
  {
    id: 'discovery',
    cue: says(
      `discovered (?:${A_LAND})(?! (?:was|is|had|has)\\b)|(?:land|country|continent|prairies?) (?:was|were) (?:\\w+ )?(?:empty|unused|useless|unowned|wasted)`,
    ),
    unless: says('why|whether|claim\\w*|term|believed|polynesian\\w*|kupe|story'),
  },
  {
    id: 'people-demeaned',
    cue: before(
      '(?:dangers|hazards|threats|perils|obstacles|problems|risks|hardships)(?! (?:to|for|that|facing|faced by) (?!(?:the )?(?:colon|settle|pioneer|explorer)))',
      `(?<=, |and |or )(?:hostile )?(?:${A_PEOPLE}|immigrants)(?=[,.)]| and|$)`,
    ),
  },
  {
    id: 'people-demeaned',
    cue: before(
      A_PEOPLE,
      '(?:were|was|are) (?:\\w+ly )?(?:primitive|backward|uncivili[sz]ed|savages?|well treated|better off|less advanced)|had no (?:real )?(?:culture|history|laws|religion|civili[sz]ation)',
    ),
    unless: says('why|whether|claim\\w*|believed|thought|source|false|wrong\\w*'),
  },
];
