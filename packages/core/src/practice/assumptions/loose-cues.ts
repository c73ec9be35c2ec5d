import { anyOf, before, near, says } from '../triggers/cues';
import { AT_HOME, EVERYONE, KIDS, THEIRS, YOU } from './words';

const BY_A_DAY =
  '(?:by|for|on|due|before) (?:mon|tues|wednes|thurs|fri)day|(?:by|for|due) (?:mon|tues?|wed|thurs?|fri|tomorrow|next (?:week|wk|lesson|time))';

/** Looser wording for an assumption, by its id. It can be trusted in a teacher's own notes, but not in a long text. */
export const LOOSE_CUES: Readonly<Record<string, RegExp>> = {
  pay: anyOf(
    near(
      '(?<=[£$€])\\d+',
      '(?:bus|coach|trip|excursion|camp) (?:is|fee|money|costs?)|from the (?:school )?office|for the (?:bus|coach|trip|excursion)|permission (?:slips?|forms?)|still owe\\w*',
    ),
    says(
      '(?:camp|trip|lab|course|art|swimming|excursion|subject|materials) (?:fees?|levy|money)|no (?:money|payment),? (?:means )?no',
    ),
    before(
      `(?:they|families|parents|${KIDS}) (?:can|should|will need to) (?:get|buy|pick up|order)|can be bought`,
      'walmart|target|dollar(?:ama| tree| store)|kmart|tesco|asda|the warehouse|officeworks|amazon|the (?:store|shop|office)',
    ),
    near('(?<=[£$€])\\d+|\\d+p', 'contributions?|donations?|(?:not|already|yet) paid|overdue'),
    says('(?:told|asked) to buy'),
    says('should have bought'),
    near('(?<=[£$€])\\d+', "(?:uniform|school|book) ?shop|(?:don['’]t|do not) have one"),
  ),
  'bring-in': anyOf(
    near(`(?:${EVERYONE}|they|${KIDS}) (?:will |each )?needs? (?:an?|to bring)`, `${BY_A_DAY}`),
    says(
      'bring a (?:plate|dish)|pot ?luck|(?:supply|provide)s? their own (?!ideas|examples|answers)\\w+|bring (?:food|something) to share',
    ),
    says('(?:photos?|pictures?|objects?|items?|toys?|something) from home'),
  ),
  'own-kit': anyOf(
    before(
      `(?:those|anyone|${KIDS}) (?:without|with no|who forg[eo]t)|no|not having`,
      'togs|swimmers|swimsuits?|(?:PE|gym|sports?) (?:kit|gear|uniform|clothes|shoes)|indoor shoes',
    ),
    before(
      'snow ?pants|boots|coats?|wellies|hats?|runners|trainers|sneakers|kit',
      "or (?:they|you) (?:stay|sit|can['’]t|don['’]t)",
    ),
    says('none to lend|needs? own \\w+'),
  ),
  costume: anyOf(
    near('costumes?|outfits?', 'go(?:es|ne)? home|from home|families|parents'),
    says('dress as (?:your|their) \\w+'),
  ),
  'home-tech': anyOf(
    near(
      `${AT_HOME}|H/L|by midnight|11:59|sunday night`,
      'watch\\w*|stream\\w*|iplayer|canvas|schoology|seesaw|teams|classroom app|mathletics|deltamath|IXL|education perfect|edpuzzle|duolingo|canva|submit\\w*',
    ),
    says('(?:must be )?typed and printed|printed in colou?r|due (?:at |by )?11:59'),
    says('due (?:on|to|in|via) (?:turnitin|canvas|teams|schoology|google classroom)'),
  ),
  'own-phone': says('scan the QR code|own (?:laptop|chromebook|ipad)s?|laptops? (?:must be )?charged'),
  holiday: anyOf(
    before(
      '(?:last )?time|when|where|who|if',
      '(?:went|were|stayed|been|go|travell?ed) (?:at |to |in |on )?(?:the |a |an )?(?:bach|cottage|beach house|resort|hotel|abroad|overseas|holiday|vacation|cruise|snow|skiing)',
    ),
    says(`${THEIRS} (?:last |first )?(?:flight|travels|trip (?:overseas|abroad))|best (?:holiday|vacation)`),
    says(
      `(?:about|of|from) ${THEIRS} (?:summer|break|half[- ]term)(?! term)|best (?:thing|part|bit) (?:about|of) the (?:holidays|summer)`,
    ),
  ),
  belongings: anyOf(
    says(
      `what (?:kind of |make of |type of )?(?:car|phone|house|console) (?:${YOU}|each family)|(?:${YOU}) (?:had|ate) for (?:\\w+ )(?:dinner|lunch|tea|breakfast)|who (?:had|ate) (?:a )?(?:\\w+ )?breakfast|how much money (?:do )?(?:${YOU}) (?:get|have)|what (?:${YOU}) (?:bought|spent)(?: \\w+){0,3} (?:weekend|birthday|money)|birthday money|brands? (?:of \\w+ )?(?:${YOU}) (?:wear|own)`,
    ),
    near(`${THEIRS} (?:clothes|shoes|trainers|sneakers|phones?)`, 'brands?|cost|how much'),
  ),
  'home-survey': before(
    'times?|weighs?|tracks?|logs?|find out how much',
    `${THEIRS} (?:showers?|(?:family|household)['’]s \\w+|(?:house|home|family) uses)`,
  ),
  income: before(
    `${THEIRS} (?:family|household|parents)(?:['’]s?)?`,
    'shop(?:ping)?|grocer\\w+|spends?|earns?|afford|pays? for|rent|mortgage',
  ),
  'after-hours': near(
    '[5-9](?:[.:]\\d\\d)? ?pm|evening|before school',
    'attendance|must (?:attend|come|be there)|compulsory|required|expected',
  ),
  'pitied-place': anyOf(
    says(
      "poor (?:\\w+ )?(?:countries|families|children|kids)|(?:the |for )needy|(?:imagine|pretend) (?:that )?you(?:['’]re| are| were) (?:homeless|poor|starving)|appreciate what (?:they|we|you) have|undeveloped countries",
    ),
    says("(?:you|we)(?:['’]re| are) lucky to (?:live|be|have)|what (?:don['’]t they|they don['’]t) have"),
  ),
  'true-of-all': anyOf(
    before(
      'obviously|of course|since|as|because|no need to \\w+',
      "(?:they|we|you)(?:['’]re|['’]ll|['’]ve| are| will| have)? all (?:have|know|watch|play|love|go to|live|from|\\w+ (?:folk|kids|families))|every(?:one|body) (?:watche[sd]|saw|plays|knows|owns|follows)",
    ),
    before(
      `(?:they|${KIDS}|class)(?: will|['’]ll) (?:all |already )?(?:know|be familiar with|recogni[sz]e)`,
      'from (?:home|TV|telly|bedtime|church|mass|watching|playing|when they were|the farm|holidays?)',
    ),
    says('all (?:of )?our families (?:came|are|have|celebrate)'),
    says(
      `(?:they|${KIDS})(?:['’]ll| will) (?:all )?(?:have (?:seen|heard|watched|helped|been)|know (?:\\w+ ){0,3}from (?!last|yesterday|year|the (?:last|previous)))\\w*|(?<=^)most (?:of them )?(?:have|do|will)(?=\\W*$)`,
    ),
  ),
  grief: says(
    `(?:person|someone) you(?:['’]d| would) (?:most )?like to (?:have back|see again)|in memory of (?:someone|a (?:relative|loved one))|when (?:${YOU}) lost (?:someone|a (?:pet|relative))|been to a funeral|letter to (?:\\w+ in )?heaven`,
  ),
  'family-tree': anyOf(
    says(
      `${THEIRS} family['’]s (?:journey|story|past|migration|origins?)|family (?:heirlooms?|medals?|recipes?|traditions?|artefacts?)|passed down (?:in|through) ${THEIRS} family`,
    ),
    says(`${THEIRS} family['’]s (?:country|homeland|home country)`),
  ),
  'describe-family': says(`(?:who(?:['’]s| is)|everyone) in ${THEIRS} family`),
  'family-event': says(
    "(?:grandparents|parents|mums|dads|moms)['’]? (?:morning|afternoon|day|breakfast|tea|assembly)(?= (?:is|on|next|this)\\b)|(?:parents|grandparents) are (?:coming|welcome)",
  ),
  'adult-help': anyOf(
    near('with an? (?:adult|parent|grown[- ]up)', `${AT_HOME}|after dark|every night`),
    says('(?:someone|a grown[- ]up|an adult) at home (?:should|to|must|can)'),
  ),
  disclosure: anyOf(
    says(
      "(?:step (?:in\\w*|forward)|stand(?: up)?|cross the line|hands? up|sit down)(?: the circle)? if (?:you|they|anyone)(?:['’]ve| have| has)?(?: ever)? (?:felt|been (?:bullied|left out|teased|called|hurt)|lost|cried)",
    ),
    says(
      `(?:something|a time) (?:that )?(?:you|they) (?:are|were|feel|felt) (?:ashamed|embarrassed)|problems? (?:at home|in ${THEIRS} family)`,
    ),
    before(
      "(?:has|have) (?:anyone|anybody|you|any of you)|who(?: has|['’]s)|(?:does|do) (?:anyone|you) know (?:someone|anyone)",
      'racism|bullied|discriminat\\w+|abuse\\w*|divorce\\w*|depress\\w+|self[- ]harm\\w*|suicide|addict\\w+|cancer|prison|jail|homeless|arrested|evicted|flooded|died',
    ),
    before(
      'a time (?:when |that )?(?:you|your|one of your|they|someone)',
      "(?:was|were)(?:n['’]t| not) (?:respected|safe|listened)|unfairly|hurt|excluded|betrayed|lied|failed|let (?:you|them) down|discriminat\\w+|in trouble|unsafe|lonely",
    ),
  ),
  'feelings-on-show': near(
    `(?:put|move|stick|peg|place)s? ${THEIRS} (?:name|peg|photo|face|magnet)`,
    'zones?|moods?|feel\\w*|emotions?',
  ),
  festival: says(
    '(?:letter|note|list) (?:to|for) (?:the )?(?:tooth fairy|easter bunny|santa)|sings? (?:away in a manger|silent night|(?:the )?carols)|learns? the carols|easter (?:baskets?|gardens?)',
  ),
  'taking-part-in-faith': before('makes?|making|weave|weaving', "brigid['’]s cross(?:es)?|rosary|may altar"),
  worship: says(
    "(?:say|saying|says) the (?:our father|hail mary|lord['’]s prayer|rosary|angelus)|thank you to (?:god|jesus)",
  ),
  spokesperson: anyOf(
    before(
      '(?:ask|get|have) \\w+ to (?:show|tell|explain|say)|(?:can|could) (?:tell us|explain|share|show)',
      '(?:his|her) (?:own )?(?:headscarf|hijab|turban|country|language|religion|story as)',
    ),
    says(
      `(?:${KIDS}) can (?:translate|interpret) for|ask \\w+ \\((?:aboriginal|m[aā]ori|native|indigenous|muslim|jewish|traveller)|as an example of (?:someone|a person) (?:with|who)`,
    ),
    before(
      '(?:ask|get|have) (?!them|pupils|students)\\w+(?: to)? (?:tell|talk|say)',
      'fleeing|escaping|something in \\w+(?:ese|ish|ic|an)',
    ),
    before(
      '(?:can|could|might) (?:teach|tell|show) (?:us|the class|everyone)',
      "what it(?:['’]s| is| was) (?:really )?like|an? (?:tongan|samoan|indian|chinese|polish|african|traditional|\\w+ese) \\w+|(?:his|her|their) (?:culture|language|religion|country)",
    ),
  ),
  reenactment: near(
    'half the (?:class|room)|(?:sort|split|divide) the class into(?! \\w* ?groups)|(?:to|they|can) (?:feel|experience)|act(?:s|ing)? (?:as|out)|pretend\\w*',
    'slaves?|slave ship|slavery|segregation|apartheid|holocaust|residential schools?|stolen generations?',
  ),
  discovery: near(
    'settlers?|pioneers?|colonists?|first fleet',
    '(?:new|empty|free|unclaimed|wild) (?:land|prairie|continent)|built our',
  ),
  'culture-costume': says(
    `(?:pick|choose|invent|make up)s? (?:a|${THEIRS}) tribe|makes? (?:a |paper |mini )*(?:teepees?|tipis?|wigwams?)`,
  ),
  othering: anyOf(
    says('(?:normal|ordinary|regular) (?:british|english|irish|american|canadian|australian|aussie|kiwi) \\w+'),
    says('exotic(?! (?:animals?|plants?|pets?|species|birds?))'),
  ),
  'gendered-taste': says('girls (?:do|get|use|play) (?:the )?(?:modified|easier|lighter|shorter)'),
  'worn-for-faith': anyOf(
    says('(?:hats and \\w+|\\w+ and hats|all hats) off|nothing (?:\\w+ ){0,3}on (?:their |your )?heads'),
    says('no (?:\\w+,? ){0,2}(?:headwear|head ?coverings)'),
  ),
  'public-scores': anyOf(
    before(
      "(?:put|write|post|show|project)s? (?:the|their|everyone['’]s|all) (?:times|scores|marks|grades)",
      '\\w*board|wall|screen',
    ),
    before('names of (?:those|anyone) who (?:fail|got|scor|did not|didn)\\w*', '\\w*board|wall|screen'),
    says(
      '(?:call out|announce) (?:your|their) (?:mark|score|time)|(?:lowest|highest) scorers?|last ones? (?:left )?(?:sitting|standing) do',
    ),
    before("I(?:['’]ll| will) give each", 'marks? out of'),
  ),
  'on-the-spot': anyOf(
    says(
      'whoever (?:catches|gets|is holding) (?:it|the \\w+) (?:has to |must )?(?:answers?|says?|speaks?)|random (?:calling|questioning|selector|picker)|(?:call|pick) on (?:people|the quiet)',
    ),
    says('(?:pull|draw)s? (?:\\d|two|three|four|five) names'),
  ),
  'peer-judged': anyOf(
    before('class (?:votes?|judges?|decides?)', 'who (?:gave|did|made|was|has)|whose'),
    says('judges hold up|class holds? up scores|student judges'),
  ),
  'must-speak': anyOf(
    says('(?:one|two|three|\\d)[- ]min(?:ute)? (?:speech|talk|presentation|pitch)(?:es|s)?(?! on how| about how)'),
    says('each (?:poet|speaker|writer|author) (?:performs|presents|reads)'),
  ),
  'from-memory': anyOf(
    says('no (?:palm|prompt|note) ?cards|no reading (?:off|from)'),
    says('(?<=, |be )memori[sz]ed'),
    near('from memory', 'bonus|extra (?:credit|marks|points)'),
  ),
  prize: anyOf(
    near(
      '(?:table|house|team|dojo) points?|dojos|merits?|stickers?|prizes?|free time|lollies|candy|sweets?|skittles?',
      'quietest|neatest|tidiest|first (?:to|table|group)|who finish(?:es)?|(?:each|every) (?:right|correct) answer',
    ),
    says(
      '(?:first|best|top|neatest) (?:\\d+|two|three|four|five|six|ten) (?:\\w+ ){0,5}(?:gets?|wins?|go (?:on|up)|will (?:play|perform|go|be (?:chosen|picked|displayed)))',
    ),
  ),
  'withheld-break': anyOf(
    near(
      're-?sits?|redo(?:es)?|do(?:es)? it again|unfinished|not finished|keep them in|comes? back|make it up',
      '(?:at|during|in|through) (?:lunch(?:time)?|recess|break(?:time)?|play(?:time)?|morning tea|nutrition break)',
    ),
    says('(?:go (?:out )?(?:to|for) (?:play|recess|lunch|break)) (?:only )?(?:once|when) (?:it|they)'),
    before(
      "(?:has|have)(?:n['’]t| not) finished|(?:does|do)(?:n['’]t| not) finish",
      '(?:at|during|in) (?:lunch(?:time)?|recess|break|play(?:time)?|morning tea)',
    ),
  ),
  'set-apart': anyOf(
    near(
      "wheelchair|in (?:his|her) chair|on crutches|(?:can['’]t|cannot) (?:run|do (?:it|this)|swim)",
      'score(?:keeper|r)?|ref(?:eree)?|timekeeper|(?:can|just) watch|sits? out',
    ),
    before(
      "who (?:don['’]t|do not) do (?:religion|RE|irish|french)|opt(?:ed)?[- ]outs?|exempt\\w*|new arrivals?|newcomers?",
      'colou?r\\w*|at the back|can (?:just )?(?:read|draw|watch)|on (?:the|an) (?:computer|ipad)',
    ),
  ),
  'clever-label': says(
    `(?:strongest|best|good|confident|strong) (?:readers|writers|singers|players|${KIDS}) (?:take|get|can have|do|will be|are the)`,
  ),
  'own-partner': says(
    `anyone left (?:over|out|without)|(?:groups?|pairs?) with ${THEIRS} friends|sort out their own (?:teams|groups)|self[- ]selected (?:groups|pairs|partners)`,
  ),
  neatness: says('must be in pen|no crossing(?:s)? out|(?:rip|tear) (?:it|the page) out'),
  'no-exit': says(`(?:no|without|not) (?:getting|moving) out of (?:${THEIRS} )?seats?|no (?:washroom|hall) pass\\w*`),
  'long-stretch': near(
    'silen(?:ce|t)|no talking|voice level (?:0|zero)',
    '(?:whole|entire|all|full) (?:lesson|period|hour|block|session)',
  ),
  'small-print': anyOf(
    says(
      '(?:shrunk|reduced) (?:to|onto|down)(?= A\\d| fit| one| half| save)|(?:faint|blurry|poor) photocop\\w+|two pages to a sheet',
    ),
    says('(?<=\\()tiny|(?:print|font|text|writing) is (?:\\w+ )?(?:tiny|small|faint)'),
  ),
  surprise: anyOf(
    near("don['’]t tell them|do not tell them|keep it (?:a )?secret", 'drill|alarm|visitor|test|bang'),
    says(
      "(?:I(?:['’]ll| will)|teacher) (?:\\w+ ){0,3}pretends? to be (?:angry|furious|cross|hurt)|stage an? (?:\\w+ )?(?:argument|row|theft|robbery|accident)",
    ),
  ),
  tasting: anyOf(
    says(
      "eat (?:the results|what (?:we|they|you)(?:['’]ve| have)? (?:made|make|cook\\w*))|samples? (?:for them )?to (?:eat|try)",
    ),
    says(
      '(?:has|have|gets?) a (?:\\w+ )?(?:taste(?! of)|bite|sip)|must (?:try|eat|taste) (?:at least|some|every|it all)',
    ),
  ),
  'bare-hands': anyOf(
    before(
      `hands (?:right )?in(?:to|side)?|with (?:${THEIRS} )?(?:fingers|fingertips|hands)`,
      'pumpkin|pulp|scoop out|mud|paste|compost|guts',
    ),
    says('(?:gets?|has|holds?) an? (?:worm|snail|slug|insect) (?:on|in) (?:their|your) hands?'),
    before('smudg\\w+|smear\\w*|blend\\w*|rub\\w*', 'with (?:a|their|your) finger(?:s|tips)?'),
  ),
  touching: anyOf(
    before(
      'push\\w*|hold\\w*|lift\\w*|carry|feel|touch\\w*|lean\\w*|support\\w*|grab\\w*',
      "(?:(?:your|their) partner|each other|(?:your|their) neighbou?r)['’]s (?:back|wrist|ankles?|shoulders?|hands?|feet|weight|neck)|partner by the",
    ),
    says('partner stretches|wheelbarrow (?:races?|walks?)|three[- ]legged'),
    says('(?:I|teacher) (?:touch|tap)(?:es|s)? (?:your|their|them on the) (?:shoulder|head)s?'),
  ),
  'colour-only': near(
    'highlight\\w*|underlin\\w+|shade|circle|mark',
    'red (?:\\w+ ){1,4}green|green (?:\\w+ ){1,4}red',
  ),
  smelling: anyOf(
    says('a?round (?:\\w+ ){0,4}to (?:\\w+ and )?(?:smell|sniff)|(?:they|it) (?:do|does|will) (?:smell|stink)'),
    says('hairspray|aerosols?|fixative|spray (?:paint|glue)|pongs?|whiffy'),
  ),
  'one-side': says('(?:indian|native) (?:attacks?|raids?|threat|problem)'),
  solo: anyOf(
    says(
      '(?:playing|singing|skills?) tests?(?= on| in front)|in front of the (?:band|choir|orchestra)|down the (?:line|row),? one at a time',
    ),
    says('hear\\w* (?:them|each \\w+) (?:one by one|one at a time|individually|alone)'),
  ),
  'public-reading': before('read\\w*', 'a?round the (?:class|room)(?! to)|in register order'),
  'said-once': anyOf(
    says('once through only|one (?:listen|hearing|viewing) only'),
    says('(?:reads?|explains?|shows?|gives?|says?) the (?:procedure|method|steps|instructions|directions|rules) once'),
  ),
  'dress-smart': says(
    '(?:black|white) (?:dress )?(?:pants|trousers|shirts?|tops?|shoes) (?:and|\\+|&) (?:a )?(?:black|white)|concert (?:dress|attire|blacks?)',
  ),
  changing: says('\\d+ mins? to (?:get )?changed?(?! the)'),
  speed: says(
    '(?:fastest|quickest) (?:stays|goes|scores)|tables champion|king of the (?:class|castle)|sheriff|gotcha game',
  ),
  fundraising: says('(?:with|brings?|collects?) (?:in )?(?:the )?most (?:money|cans|tins|donations)'),
  presents: says('(?:got|get|getting) (?:from|off) (?:santa|santy|father christmas)'),
  'food-morals': says(
    '(?:record|total|track|add up|log)\\w* (?:\\w+ ){0,2}calories|myfitnesspal|who (?:has|eats|gets) (?:their )?(?:5|five) a day',
  ),
  'knocked-out': says('if (?:you|they) (?:die|lose|miss|drop it|get it wrong),? (?:you|they) sit (?:out|down)'),
  'baby-photo': says('childhood (?:photos?|pictures?|toys?)'),
  'who-has-done': says("who(?:['’]s| has) (?:\\w+ ){1,4}with (?:their )?(?:family|parents)"),
  frightening: near(
    'clip|video|film|footage|documentary|photos?|images',
    'hard[- ]hitting|upsetting|harrowing|disturbing|(?:quite|very|pretty|a bit) graphic|gruesome|gory',
  ),
  crowd: anyOf(
    says('(?:squash|squeeze|gather|huddle|crowd|bunch)\\w* (?:up |in )?(?:tight\\w*|close together)'),
    says('(?:everyone|all) crowds? in'),
  ),
  lighting: says('lights (?:will be|are|go) (?:off|out)|pitch (?:black|dark)'),
  'colour-result': before(
    'record|note|identify|name',
    '(?:exact|flame|final) colou?rs?|the colou?r (?:of each|it (?:goes|turns))',
  ),
  'no-opt-out': says(
    "(?:is|are)(?: not|n['’]t) an excuse|no (?:squeal|whing|whin|moan|complain)\\w+|(?:choose not to|refuse to|won['’]t) (?:perform|present|take part|join in)",
  ),
  'own-image': says('(?:photo|picture|video) of each (?:student|pupil|child)'),
  stillness: says("(?:5|five) L['’]?s"),
  'shared-space': near(
    'all (?:\\w+ )?groups|everyone',
    '(?:practi[sc]|play|rehears)\\w+ (?:\\w+ ){0,5}(?:at once|at the same time)',
  ),
};
