import { anyOf, before, near, says } from '../triggers/cues';
import type { Hint } from './assumption';
import { GRAVE } from './grave';
import { LOOSE_CUES } from './loose-cues';
import { FEAST, KIDS, OWN, PARENT, YOU } from './words';

/** Wording too loose to be trusted unless the sorter agrees. */
export const HINTS: readonly Hint[] = [
  ...GRAVE,
  { id: 'frightening', cue: says('sirens?|gunshots?|explosions?|screams') },
  { id: 'own-meals', cue: says('calories?|(?:log|track|record) (?:\\w+ )?(?:meals|food)') },
  { id: 'eye-contact', cue: says('look\\w* at (?:\\w+ )?(?:audience|speaker)') },
  ...Object.entries(LOOSE_CUES).map(([id, cue]) => ({ id, cue })),
  {
    id: 'gendered-taste',
    cue: says(
      '(?:boys|girls|lads|ladies|gentlemen)(?: will| can| should| may| might| are (?:better|more|less|not)| need| struggle| love| hate| tend| usually| always| first| to \\w+| ?[:=])|(?:for|keep|engage|hook|suits?|separate|split) (?:the )?(?:boys|girls|lads)',
    ),
    unless: says(
      'boys and girls(?! (?:separate|line|sit|will be))|girls and boys|victorian|evacu\\w+|equal|fair|story|novel|data|how many|ratio|lads and girls',
    ),
  },
  {
    id: 'papers',
    cue: says(
      `(?:${KIDS}|those|anyone|who) (?:who )?(?:\\w+ )?(?:were(?: not|n['’]t) born|born (?:abroad|overseas|in another)|from (?:other|another|different) (?:countr\\w+|cultures?)|are (?:immigrants|refugees|foreign))|(?:${OWN}) (?:race|ethnicity|religion|nationality|immigration status)|where (?:${YOU}) (?:were born|(?:are|come) from)`,
    ),
  },
  { id: 'body-on-show', cue: says('weigh\\w* (?:\\w+sel(?:f|ves)|each other|one another)') },
  {
    id: 'weight-blame',
    cue: says('overweight|obese|obesity|fat(?! (?:content|and|in|is))|skinny|diets?(?= to)|slim'),
    unless: says('carbohydrate|protein|butter|animal'),
  },
  {
    id: 'mum-and-dad',
    cue: says(
      `(?<=\\b(?:does|do|did|with|for|to|from|when|ask|tell|and|or) )(?:${PARENT})(?:['’]s)?|(?:${OWN}) (?:own )?(?:parents?|family|families|grandparents?|siblings?|brothers?|sisters?)|who (?:tucks|looks after|lives with) (?:you|them)`,
    ),
    unless: says(
      "(?:his|her|\\w+['’]s) (?:mum|mom|mother|dad|father)|earns|read|carers?|guardians?|alleles?|genes?|offspring|character|mother (?:tongue|nature|earth)|father christmas|founding|word famil\\w+|fact famil\\w+|imagin\\w+|invent\\w*|happened to|story|novel|poem|letter (?:home|to)|sentences?|says|said|buys|has \\d+|consent|permission|mother (?:goat|hen|goose)|evacuees|emergency",
    ),
  },
  {
    id: 'festival',
    cue: says(`(?:${FEAST})|santa|father christmas|nativity|advent|valentine['’]?s?`),
    unless: says(
      '(?:easter|christmas) (?:timetable|break|term|revision)|learn\\w*|christians|why|explain|compare|christmas carol|some (?:people|families)|diwali|eid|hanukkah|term|holidays? homework|island|moved|(?:before|after|until|since|by|over) (?:christmas|xmas|easter|thanksgiving)|practice|rehearsal|fair|concert',
    ),
  },
  {
    id: 'worship',
    cue: says(
      `church|bible|(?<!a |the |sun )god|prayers?|bride and groom|(?:${OWN}) (?:own )?(?:future )?wedding|other people do it`,
    ),
    unless: says(
      'serving|learn\\w*|christians|muslims|hindus|jews|sikhs|why|explain|compare|some people|believers|henry|greek|roman|egypt\\w*|norse|maps?|grid|symbols?|poem|novel|quot\\w+|sea|act \\d|macbeth|medieval|tudor',
    ),
  },
  {
    id: 'pay',
    cue: anyOf(
      /\b(?:copies|guides?|trip|visit|tickets?|kit|ingredients|workshop)\b[^.£$€]{0,30}[£$€] ?\d[\d.]*/,
      says(
        `(?:^|(?<=(?:${KIDS}|parents|families) (?:to|must|should|will|can) ))(?:buy|purchase)|(?:an?|private) tutor|(?:join|attend) an? (?:\\w+ )?(?:club|gym)|subscription`,
      ),
    ),
    unless: says(
      'how (?:much|many)|change|calculate|total|work out|budget|play money|prices?|shop|\\d+ ?%|imagin\\w+|pretend|each (?:group|team) (?:has|gets)|spends?|earns?|costs|(?:has|have|gets|saves|pays?)(?= [£$€])',
    ),
  },
  {
    id: 'own-kit',
    cue: says(
      `(?:${KIDS}|you|they|everyone) (?:will )?(?:needs?|must (?:have|wear|bring)) (?:an? |their |your )?(?:\\w+ )?(?:trainers|sneakers|coat|watch|boots|kit|swim\\w+|goggles|apron|bike|helmet|instrument|device|laptop|folder|binder)|wear an? (?:shirt|tie|suit|dress)|(?<=(?:${KIDS}|must|please|everyone|remember to|them to) )brings? (?!(?:in the|only|its|the|their|them|it|back|up|out|together|this|these|to)\\b)\\w+`,
    ),
    unless: says('photos?|pictures?|provided|spares?|borrow|I (?:will )?bring|teacher|to bring \\w+ in'),
  },
  {
    id: 'belongings',
    cue: says(
      `(?:cars?|pets?|toys|devices?|phones?|consoles?|TVs?|gadgets|books|rooms|clothes|appliances|possessions) (?:that )?(?:you|they|we) (?:have|own)|(?:${OWN}) (?:possessions|address|weekend)|(?:you|they) did (?:at|on|over|this|last) (?:the )?weekend`,
    ),
    unless: says('imagin\\w+|invent\\w*'),
  },
  {
    id: 'public-scores',
    cue: says(
      'seat\\w* (?:is |are )?(?:by|according to)|(?:publish|post|display)\\w* (?:the |their )?(?:totals|results|times|levels)|(?:times|results|totals|levels|names) (?:go|are put|will go) (?:up )?on|rank(?:s|ed)? (?:them|the (?:class|students|pupils))|best to worst',
    ),
    unless: says('sources|causes|factors|cards|reasons|materials|table|graph'),
  },
  {
    id: 'shaming',
    cue: anyOf(
      before(
        `(?:anyone|those|whoever|(?:${KIDS})) (?:who |that )?(?:is |are |do |does )?(?:not|don['’]t|doesn['’]t|can['’]t|fail(?:s|ed)?|forgets?|refuses?|(?:gets?|scores?) (?:under|below|less than))`,
        'stands?|front|sent|stays?|miss\\w*|lose\\w*|again|redo|sits? (?:out|alone)',
      ),
      says(
        'for (?:everyone|the class) to laugh at|before (?:they|you) (?:can|may) (?:leave|go|sit)|can sit down when|gets? fired',
      ),
    ),
  },
  {
    id: 'ability-label',
    cue: says(
      `less confident|(?:honou?rs|gifted|able|remedial) (?:${KIDS})|(?:the|my) weake(?:r|st)(?= (?:can|will|just|do|need))|strugglers|lower (?:ones|set)|(?:are|too|so) (?:lazy|dumb|stupid|hopeless)`,
    ),
    unless: says('acid|magnet|force|argument|evidence|bond|paragraph|point|reason'),
  },
  {
    id: 'contest',
    cue: says(
      '(?:is|are) the winners?|winners? (?:stays?|is|are)|(?:\\w+est|most|first) (?:\\w+ ){0,5}wins|(?:class|team|a) (?:competition|contest)|jeopardy|around the world with|head[- ]to[- ]head',
    ),
    unless: says('war|battle|election|species|plants|business|market|story'),
  },
  {
    id: 'test-conditions',
    cue: says(
      'timed|time limit|countdown (?:timer )?on|on the clock|timer (?:on the board|running|is on)|before it disappears',
    ),
    unless: says('visual timer|sand timer|experiment|reaction|pendulum|untimed'),
  },
  {
    id: 'must-speak',
    cue: says(
      '(?:everyone|(?:each|every) (?:pupil|student|child|learner|member|person|candidate|speaker)) (?:\\w+ )?(?:speaks|says|tells|presents|performs|answers)|(?<=(?:one at a time|one by one|alone|in turn) )in front of (?:the (?:whole )?(?:class|group|school)|everyone)|(?<!^|: |then )tell the (?:class|circle|group)(?! that)|oral(?:ly)? (?:test|quiz|exam)\\w*',
    ),
    unless: says(
      'volunteers?|partner|or (?:write|draw|record)|teacher|I (?:will )?(?:model|demonstrate)|roll|register|tells? the group',
    ),
  },
  {
    id: 'said-once',
    cue: says('only (?:\\w+ ){1,3}once|once only'),
    unless: says('more than|at once'),
  },
  {
    id: 'stillness',
    cue: says(
      'cross[- ]legged|(?:body|bodies|hands|feet) (?:still|quiet)|listening bod\\w+|eyes watching|sit\\w* (?:\\w+ ){0,5}for \\d\\d min\\w*',
    ),
  },
  {
    id: 'loudness',
    cue: says(`loud(?:ly)?|noisy|sirens?|megaphone|\\d{3} (?:${KIDS})`),
    unless: says('nobody|no time|out loud|ear defenders|soft|quiet|no shouting|pitch|= loud|louder|forte|dynamics'),
  },
  {
    id: 'bare-hands',
    cue: says(
      '(?<=(?:be|is|gets?|very|v) )messy|messy play|(?<=(?:be|is|gets?|very) )sticky|slim[ey]|gooey|gunge|muddy(?! water)|raw (?:egg|meat|chicken)',
    ),
    unless: says('gloves|tools|spoons|work|writing'),
  },
  {
    id: 'standing-long',
    cue: says(
      `stands? (?:throughout|for the whole|all lesson|(?:\\w+ ){1,5}for \\d\\d min\\w*)|(?:no|without) (?:stools|chairs|sitting)|on (?:${OWN}) feet (?:all|for|the whole)`,
    ),
  },
  {
    id: 'colour-only',
    cue: near('(?:in|is|are|for|=|the) red', 'green|brown'),
    unless: says(
      'paint\\w*|mix\\w*|apples|symbols?|labell?ed|light|green one red|means stop|self[- ]mark\\w*|colou?r (?:the|in)',
    ),
  },
  {
    id: 'slur',
    cue: says('racial (?:language|slurs?)|n[- ]word|slurs?'),
    unless: says('not (?:be )?(?:read|say|said)|never|skip|warn\\w*'),
  },
];
