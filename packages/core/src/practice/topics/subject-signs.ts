import { anyOf, says } from '../triggers/cues';
import type { Subject } from './topic';

const LANGUAGE =
  '(?:french|spanish|german|italian|mandarin|japanese|indonesian|welsh|irish|gaeilge|te reo(?: m[aā]ori)?)';

/** Work that is this subject's whatever it is about: a haiku on volcanoes is a writing lesson. */
export const FORMS_OF_WORK: readonly (readonly [Subject, RegExp])[] = [
  [
    'languages',
    new RegExp(
      String.raw`\b(?:pepeha|mihi)\b|\bin ${LANGUAGE}(?! \w)|^(?:core )?${LANGUAGE}(?: ?[:,–—-]| \d| (?:\S+ ){0,2}(?:vocab|verb|phrase|greeting|number|tense|colou?r|preterite|pass[eé]|ser\b|adjective))`,
      'i',
    ),
  ],
  [
    'writing',
    anyOf(
      /(?:^|: |[–—-] )(?:plan\w* and )?(?:write|writing|draft\w*) (?!.{0,40}(?:equation|expression|number|fraction|ratio\b|formula|program|code|algorithm|decimal|inequalit|hypothes|method|melod|song|name))/,
      /^(?:an? )?(?:instructions|diary|letter|newspaper|poem|narrative|recount|biography|balanced argument|book review) /,
      says(
        'diary entry|haikus?|acrostics?|kennings?|limericks?|(?:how[- ]to|persuasive|opinion|argumentative|procedural|descriptive|narrative|creative|explanation|information|informational|instruction|report|story|letter|recount|poetry|suspense) (?:writing|letter|speech|essay|text|piece|paragraph|report)s?|non-? ?chronological|(?:setting|character) descriptions?',
      ),
    ),
  ],
];

/** Words that seldom belong to any other subject. */
export const SUBJECT_SIGNS: Record<Subject, RegExp> = {
  maths: says(
    'fractions?|decimals?|percent\\w*|ratios?|algebra\\w*|theorems?|polygons?|[23]-?D shapes|quadratics?|polynomials?|integers?|\\d-digit|vectors?|surds?|logarithms?|matri(?:x|ces)|congruen\\w+|histograms?|box (?:and whisker )?plots?|\\d{1,3} ?% (?:off|of [£$€]?\\d+)|units of time|(?:seconds|minutes|hours|days|weeks|months) (?:in|to) an? (?:minute|hour|day|week|month|year)|problems (?:using|with|involving) (?:an? )?(?:calendars?|timetables?|clocks?|money|time)|read\\w* (?:an? )?(?:calendars?|timetables?)',
  ),
  science: says(
    'experiments?|chemical|atoms?|molecul\\w+|organisms?|species|plants?|animals?|orbits?|stars|constellations?|enzymes?|reactions?|forces|electr\\w+|alk[ae]nes|hormones?|kidneys?|insects?|birds?|bees?|the (?:ear|eye|brain)|stoichiometry|moles?|corals?|levers|pulleys|simple machines?',
  ),
  writing: says(
    'grammar|punctuat\\w+|spellings?|adverb\\w*|adjectives?|nouns?|verbs?|pronouns?|determiners?|(?:past|present|future|perfect) tense|(?:direct|reported) speech|clauses?|commas?|apostrophes?|conjunctions?|sentences|paragraphs?|persuasive|narrative|editing|(?:give|deliver\\w*) (?:\\S+ ){1,3}speech|public speaking',
  ),
  reading: says(
    'macbeth|romeo|hamlet|othello|tempest|midsummer|inspector calls|christmas carol|scrooge|mice and men|steinbeck|dickens|priestley|jekyll|animal farm|mockingbird|outsiders|gatsby|lord of the flies|blood brothers|crucible|the giver|ozymandias|novel|poems?|poetry|poets?|stanzas?|staves?|act \\d|characters?|themes?|infer\\w*|comprehension|quot(?:es|ations?)|text(?:ual)? evidence|author|the writer|symbolism|foreshadowing|irony|(?:is|are) presented|syllables?|structure and language|language and structure|storm on the island|bayonet charge|last duchess|light brigade|dulce et|imagery|language paper|(?:analy[sz]ing|analysis of) language|phonics|digraphs?|context clues|synonyms?|retell\\w*|summari[sz]ing',
  ),
  languages: says('conjugat\\w+|preterite|pass[eé] compos[eé]|aimsir'),
  history: says(
    'ancient|empire|medieval|centur(?:y|ies)|revolution(?!s)|civili[sz]ations?|primary sources?|dynasty|(?<!just |to )wars?|battle|kings?|queens?|treaty|rebellion|stonehenge|1[0-9]{3}s?(?<!000s?)',
  ),
  geography: says(
    'counties|provinces|territories|continents?|capitals|maps?|typhoons?|hurricanes?|cyclones?|bushfires?|floods?|flooding|rivers?|coast\\w*|rainforests?|tourism|population|urban\\w*|settlements?|land use|biomes?|climate|bogs?',
  ),
  society: says(
    'government|parliament|congress|elections?|voting|democracy|constitution\\w*|amendments?|bill becomes|federalism|rights|budget\\w*|payslips?|tax(?:es)?|marketing|business\\w*',
  ),
  belief: says(
    'religio\\w+|worship|pray\\w*|pilgrimage|god|bible|sacraments?|communion|just war|ethic\\w+|euthanasia|(?:important|special|matters?|means?|symboli[sz]es?|used|lit) (?:at|to|for|in|during) (?:diwali|hanukkah|easter|advent|eid|ramadan|passover|hindus|muslims|christians|sikhs|buddhists)',
  ),
  wellbeing: says(
    'puberty|vaping|drugs|alcohol|smoking|consent|peer pressure|\\w*bullying|friendships?|(?:online|road|water|fire|sun|farm|internet|e)[- ]safety|safe online|digital footprint|mental health|emotions|feelings|zones of regulation|first aid|hygiene|careers?|healthy relationships|mindset|goal[- ]setting|helps them to listen|(?:active|good) listening|fake news|social media',
  ),
  art: says(
    'art|artists?|painting|watercolou?rs?|portraits?|still life|sculptures?|collage|clay|lino\\w*|print-?making|colou?r (?:mixing|wheel)|(?:perspective|observational) drawing|point perspective|shading|charcoal|mosaics?|van gogh|picasso|monet|kandinsky|matisse|hokusai',
  ),
  making: says(
    'cooking|baking|(?:make|making) (?:\\w+ ){0,2}(?:salad|soup|bread|scones|pizzas?|sandwich\\w*|smoothies?)|knife skills|oven|bannock|damper|sewing|stitch\\w*|woodwork|soldering|prototypes?|cams?|(?:build|design)\\w* (?:\\w+ ){0,3}(?:bridges?|towers?)|(?:mak|build)\\w* and (?:play|fly|launch|rac|sail|decorat)\\w*|design\\w* and (?:mak|build)\\w*|(?:mak|build)\\w* (?:\\w+ ){0,2}(?:kites?|puppets?|instruments?|bird ?(?:box|house|feeder)\\w*|toys?)',
  ),
  music: says(
    'ukuleles?|guitars?|recorders?|glockenspiels?|keyboards|crotchets?|quavers?|melod(?:y|ies)|singing|ostinatos?|rhythms?|drumming|orchestra|treble clef|pentatonic|dynamics|tempo|bar blues',
  ),
  drama: says('drama|freeze[- ]?frames?|tableaux?|mime|hot[- ]?seating|physical theatre|devising'),
  sport: says(
    'netball|basketball|football|soccer|hockey|rugby|volleyball|tennis|badminton|cricket|rounders|hurling|softball|dodgeball|gymnastics|athletics|dance|swimming|dribbling|orienteering|(?:long|high) jump|javelin|sprint\\w*|relay (?:race|baton|changeover)s?|throwing and catching|(?:over|under)arm|circuit training',
  ),
  computing: says(
    'scratch|python|coding|programming|algorithms?|debug\\w*|micro:?bits?|bee-?bots?|html|spreadsheets?|databases?|CPU|internet|logic gates?|networks?',
  ),
};
