const w = (most: number) => String.raw`(?:\S+ ){0,${most}}`;
const opening = (pattern: string) => new RegExp(`^(?:${pattern})\\b`, 'i');
// A verb with several senses has its classroom one only when it stands alone or is done to one of these.
const OWN_WORK = String.raw`(?:$| (?:it|them|for|that|you|through|over|against|with|using|by)\b| ${w(3)}(?:work|working|answers?|spellings?|punctuation|grammar|writing|draft|essay|story|sentences?|paragraphs?|calculations?|results|code)\b)`;
const NOT_PROSE = `${w(2)}(?:level|scale|thermometer|temperature|meniscus|dial|gauge|\\w*meter|clock|time|volume|map|compass|music|labels?)\\b`;
const TALK = '(?:talk|speech|presentation|pitch)';

/**
 * The sorts of step that school tasks are made of: an id, its usual minutes and the words that it opens with.
 * The first match wins, so a verb with a telling object comes before the verb alone. A step that matches none has no
 * kind, because advice for a neighbouring kind is worse than general advice.
 */
// prettier-ignore
const STEP_KINDS = [
  // Routines
  ['message', 10, `(?:e-?mail|write to|phone|ring|contact) (?:your|an?|the) (?!(?:\\w+ )?(?:work(?! experience)|essay|file|answers|homework|report|draft|slides|photo)\\b)\\w+`],
  ['hand-in', 2, `(?:hit|press|click) (?:on )?.?(?:turn in|hand in|submit|send)|hand ${w(3)}in|submit|upload(?! an? (?:recording|video))|turn ${w(2)}in|e-?mail|send|post (?:it|your)|bring(?! from)|set (?:it )?up .*\\b\\w{3,6}day \\d\\w*|attach ${w(3)}(?:sheet|rubric|file)|put .*\\b(?:tray|pile)|return ${w(3)}to (?:me|school|class)`],
  ['save', 2, `save|(?:drop|drag|move) ${w(2)}file|export|download|print(?: (?:it|out|your|the)|$)|screenshot|rename`],
  ['device', 2, `log ?(?:in|on|off|out)\\w*|sign in\\w*|click|turn on|make a copy|(?:open|go (?:on ?)?to) ${w(3)}(?:apps?|files?|laptop|chromebook|browser|doc|document|website|link|project|teams|classroom|scratch|assignment|template|seesaw|canvas|word$|powerpoint|excel)|find \\S+ (?:file|assignment|link|folder)`],
  ['gear', 1, `(?:put on|wear) ${w(2)}(?:goggles|glasses|aprons?|lab coat|gloves|bibs?|helmet|coats?|headphones)|put ${w(1)}(?:goggles|aprons?|coats?|gloves) on$|take ${w(1)}(?:blazer|coat|jacket) off|tie ${w(2)}hair|wash ${w(1)}hands`],
  ['dress', 4, `get (?:changed|dressed|dry|undressed)|change (?:for|back)|(?:change|put on|take off) ${w(3)}(?:clothes|kit|uniform|costume|togs)|(?:put|take) ${w(2)}kit (?:on|off)$`],
  ['planner', 2, `(?:write|copy|record|note|put) .*\\b(?:planners?|agenda|homework diary)|(?:write|copy|record) (?:down )?(?:the )?homework`],
  ['look-up', 1, `(?:check|read|look at) ${w(2)}(?:timetable|schedule|planner|board|rota|satchel|teams|classroom|canvas|portal)`],
  ['pack', 2, `pack(?! (?:up|away))|swap ${w(1)}(?:books|binders|folders)$|put .*\\bin ${w(2)}(?:bag|backpack)`],
  ['clean', 6, `wash|clean|wipe|rinse|sweep|dry (?:up|the|and)`],
  ['tidy', 3, `tidy|fold ${w(2)}(?:clothes|uniform|kit|jumper|towels?)|clear (?:up|away|${w(1)}(?:desk|table|space))|pack (?:up|away)|put ${w(2)}(?:everything|things|equipment|tools) (?:away|back)`],
  ['stow', 1, `hang|unpack|stack ${w(1)}chairs?|return|put .*\\b(?:box|bin|pegs?|hooks?|drawer|chairs?|locker|cubby|away|back|bench|sink|basket|shelf|trolley|on (?:the )?side)|push ${w(2)}in|throw (?:out|away)`],
  ['coordinates', 8, `plot ${w(2)}(?:coordinates|points)|(?:reflect|rotate|translate|enlarge) (?:it|the (?:shape|triangle))`],
  ['circulate', 15, `(?:complete|do|go on) an? ${w(1)}(?:gallery walk|scavenger hunt|carousel)`],
  ['wait', 3, `line up(?! (?:the|zero|your|each|\\w+s\\b))|queue|wait|(?:re)?join (?:the )?line|join the (?:line|queue)`],
  ['go-on', 10, `(?:go|move) (?:on ?to|onto)|stop (?:work|what)|rotate(?:$| (?:to|round|around|every|when|after|stations))|switch to|(?:move|swap|change) (?:\\w+ )?(?:when|at the|every)|(?:start|begin) (?:on )?(?:the |your )?(?:early |silent |morning|handwriting|work|next|first|starter|do now|bell)`],
  ['travel', 2, `(?:go|get(?! out \\w)|walk|move|come) (?:back )?(?:to|in|into|out|outside|a?round)|find somewhere to sit|sit (?:down|at|on|in(?! assembly))|find (?:a |your )?(?:seat|place|space)|enter the (?:class)?room|(?:take|carry) ${w(2)}to the|come (?:straight )?back|leave(?:$| (?:the \\w*(?:room|building)|by|when|quietly))`],
  ['ask', 4, `(?:get|ask for) ${w(1)}(?:feedback|help|permission)|ask (?:an?|your|the|someone)(?! adult to)|get some ?one`],
  ['show', 2, `show (?:me|(?:it |them |your \\w+ )?(?:to )?(?:me|the teacher|an adult|your teacher))|(?:get|have|ask) .*\\b(?:to sign|signed|checked|approved)|hold (?:it )?up`],
  ['set-up', 4, `set up|set out (?!the (?:question|page|numbers))\\w+|connect|plug|lay out (?:the |your )?(?:equipment|apparatus)`],
  ['gather', 2, `get(?! (?:ready|into|some ?one|an? (?:adult|parent|friend|partner)|feedback|\\d+%))|bring|fetch|gather(?! ${w(2)}(?:evidence|facts|information|data))|take out|grab|open|collect(?! ${w(2)}(?:data|facts|information|evidence|results))|find your`],
  ['photo', 2, `take ${w(2)}(?:photos?|photographs?|pictures?|video)|photograph`],
  ['care', 4, `water (?:it|the|your|them)|feed (?:the|it|them)`],
  ['pay', 2, `pay|buy|top up ${w(2)}card`],
  // With other people
  ['roles', 5, `(?:agree|divide|assign|decide|share|split|choose|allocate|pick) ${w(2)}(?:roles|jobs|tasks|who|the work)|cast`],
  ['pair-up', 2, `(?:find|choose|pick) (?:a|your) (?:partner|group|team)|get into|pair up|form (?:a )?(?:groups?|teams?)`],
  ['peer-check', 5, `(?:swap|trade|exchange)(?: \\w+)? (?:with|and|to)|peer[- ]\\w+|(?:check|mark|edit|read) (?:a|your) partner\\S*|give ${w(2)}feedback`],
  ['game', 15, `play ${w(4)}(?:game|rounds?|match|netball|football|soccer|basketball|dodgeball|rounders|hockey|tag|bingo|chess|cricket)`],
  ['turns', 8, `take (?:it in )?turns`],
  ['team', 8, `work (?:with|in|together|as)(?!.* to \\w+ )|switch roles`],
  ['interview', 15, `interview|survey|ask ${w(3)}(?:people|classmates)`],
  ['read-aloud', 5, `read (?!.* to (?:your|them)sel)${w(4)}(?:aloud|out loud|out|to (?:an?|the|your|partner))`],
  ['record-self', 10, `film|video|record (?:yourself|it$|your (?:voice|performance)|${w(4)}(?:video|podcast|advert|audio|voice|narration|voiceover))|(?:upload|make) an? (?:recording|video) of`],
  ['present', 5, `present|perform|recite|feed back|act (?:it |them )?out|deliver ${w(2)}${TALK}|speak (?:for|to the|about)|give ${w(3)}(?:${TALK}|statement)|(?:share|show|report|explain|tell|talk) .*\\b(?:the class|everyone|audience)|say .*\\bon cue|(?:call|read) out ${w(1)}(?:scores?|marks?)`],
  ['discuss', 5, `(?:take part|join|participate) in ${w(2)}(?:discussion|seminar|debate)|discuss|talk|debate|contribute|respond to (?:an?|another|your|the) (?:peer|classmate|partner|other)|(?:share|tell|explain) .*\\b(?:partner|group|table|neighbou?r)|share (?:your|an?|one) (?:ideas?|answers?|opinions?|thing)`],
  // Checking and changing
  ['type', 15, `type(?! (?:in|the answer|your name))`],
  ['neat-copy', 15, `(?:copy|write|type) ${w(2)}(?:up|out) .*\\b(?:best|neat\\w*)|copy (?:it )?up|type (?:it )?up|publish|(?:write|make|produce) ${w(2)}(?:final|neat|best) (?:copy|draft|version)`],
  ['debug', 10, `(?:test and )?debug|test (?:your|the) (?:code|program|game)|fix ${w(2)}(?:bugs|code)`],
  ['correct', 8, `(?:correct|fix|redo) ${w(3)}(?:mistakes|errors|answers|questions|spellings|wrong)|(?:read|respond to) ${w(1)}(?:marking|feedback)|(?:do|make|complete) ${w(2)}corrections`],
  ['redraft', 10, `edit(?! ${w(2)}(?:video|film|photo|clips?|footage))|up-?level|redraft|improve your|rewrite (?:it|your)|fix (?:the |your )?(?:punctuation|spelling)|revise (?:it|and edit|your (?:draft|essay|story|writing))`],
  ['mark-own', 6, `mark (?:(?:it|them)(?! with (?:an? )?(?:pencil|pen|chalk|cross|dot|tape))|as a class|your|own|with|using|the (?:answers|paper|test|work))(?! on)|self-(?:assess|mark)|check ${w(2)}(?:answers|own work)`],
  ['check', 4, `test it|check(?! (?:it|them) out)(?=${OWN_WORK})|proof-?read|re-?read (?:it|your)|read (?:it|your \\w+) (?:through|back)`],
  ['reflect', 5, `reflect(?= on| about|$)|evaluate (?:your|it|how (?:well|it))|(?:write|set|list) ${w(2)}(?:targets?|goals?|improvements?|topics to)|write (?:an|your|the) evaluation`],
  // Taking in
  ['copy', 4, `copy|write out|write (?:down )?(?:the )?(?:date|title(?! in)|learning objective)|write .*\\bfrom the board`],
  ['example', 4, `(?:follow|study|look at) ${w(2)}(?:example|model)`],
  ['listen', 6, `listen|watch(?! (?:out )?for| (?:it )?back)|sit (?:for|through|in) assembly`],
  ['observe', 5, `observe|look (?:at|closely|through)|examine`],
  ['quiet-read', 20, `read (?:silently|quietly|independently|for \\d|your (?:own |reading |library )?book)`],
  ['skim', 2, `read ${w(2)}(?:instructions|directions|questions?|problems?|prompt|recipe|method|card|title,?)|follow ${w(2)}(?:instructions|card|directions)`],
  ['read', 10, `(?:re-?)?read(?! (?:along|up|off|across)\\b| ${w(2)}(?:scale|burette|message|words?|sounds?|numbers?)\\b)(?! ${NOT_PROSE}(?: (?:on|at|from|to)\\b|$))|sit and read|study ${w(1)}(?:text|sources?|passage)|skim|scan(?! it| the (?:QR|bar))`],
  ['define', 5, `look up ${w(3)}(?:definitions?|meanings?|words)|define|find the meanings?`],
  ['evidence', 8, `(?:support|back) ${w(3)}with|(?:pick|choose|find|select) ${w(2)}quot\\w+|(?:add|include|give) ${w(2)}(?:evidence|quot\\w+)`],
  ['extended', 30, `answer\\b.*\\b(?:DBQ|essay|to what extent|how far do|\\d\\d marks?)`],
  ['gaps', 10, `(?:complete|fill in|do) ${w(2)}(?:cloze|gaps|blanks|missing words|gap[- ]fill)`],
  ['at-speed', 5, `(?:complete|do|answer|take) .*\\b[1-9]\\d+ (?:questions|facts|problems) in \\d minutes?`],
  ['identify', 6, `identify|spot|name (?:the|each|all)`],
  ['locate', 8, `(?:find|locate|mark|plot|label) .*\\b(?:map|atlas|grid references?|capital cities|countries)`],
  ['retrieve', 4, `find ${w(3)}(?:words?|phrases?|quot\\w+|evidence|examples?|sentences?|lines?)|answer: (?:who|where|when|what (?:is|was|were|did|colou?r)|which|how many)`],
  ['infer', 4, `answer: .*\\b(?:you think|infer|you know|you tell|feel\\w*|suggests?|might)|infer`],
  ['mark', 6, `highlight|underline(?! (?:with|it|the (?:date|title)))|circle|annotate(?! (?:them|it|each|${w(2)}(?:diagram|sketch|drawing|design|map|photo)))`],
  ['keep-up', 6, `write .*\\b(?:you hear|dictated|read out|read aloud)`],
  ['summarise', 10, `summari[sz]e|write ${w(3)}summary|paraphrase`],
  ['notes', 8, `note ${w(2)}(?:points|facts|ideas)|(?:take|make) ${w(1)}(?:notes|(?:flash|note) ?cards)|jot ${w(2)}(?:notes|key)`],
  // Deciding
  ['method', 3, `(?:choose|pick|select|decide(?: on)?) ${w(2)}(?:operation|method|strategy|calculation)|write (?:a|the) (?:number sentence|equation)|draw a bar model`],
  ['choose', 3, `choose(?! (?:which|the (?:right|correct)))|change ${w(2)}book|pick(?! up| out| the right| a card| \\d \\w+$)|select (?:an?|one|two)|decide on`],
  ['ideas', 5, `brainstorm|think (?:of|up)|imagine|invent(?! ${w(2)}game)|come up|(?:prepare|come with) ${w(1)}questions|list ${w(2)}ideas|jot ${w(3)}ideas?|suggest`],
  ['design', 15, `design (?:an?|your)`],
  ['plan', 8, `plan(?! and)|prepare ${w(1)}(?:arguments|points)|outline(?:$| (?:your|the) (?:essay|story|argument|ideas))|complete ${w(1)}(?:outline|plan)|storyboard|design(?! and)|(?:make|write|create) (?:a|an|your) ${w(1)}(?:plan|outline|timetable|schedule)`],
  ['predict', 3, `predict|estimate(?: first)?$|(?:make|write) (?:a|your|the) (?:prediction|hypothesis)`],
  // Number and science
  ['working', 4, `show ${w(2)}(?:work|working|calculations)`],
  ['balance', 12, `balance ${w(3)}equations?`],
  ['count', 5, `count(?! (?:in|down))|tally|(?:measure|take) your (?:heart rate|pulse)|(?:roll|flip|toss) ${w(2)}(?:dic?e|coins?)`],
  ['calculate', 12, `calculate|solve|(?:complete|do|answer|finish) ${w(4)}(?:problems|sums|calculations|equations)|work (?:it |them )?out(?! (?:wh|how (?!m)))|(?:double|halve) the|subtract|multiply|divide(?! (?:up|into groups|your page|the page))|simplify|convert|estimate|round (?:to|it|each)|expand(?! (?:on|your))|factor\\w*|add (?:up|and subtract|${w(3)}(?:numbers|fractions|decimals))|find the (?:area|perimeter|mean|median|average|total|value|cost|difference|volume|gradient|slope|missing)`],
  ['measure', 6, `measure|weigh|mass|time|mark out|(?:take|find|read) ${w(2)}(?:temperature|mass|level|scale|meniscus|dial|gauge|volume|\\w*meter)`],
  ['graph', 12, `plot(?! each)|graph|(?:draw|make|create|finish|complete) ${w(3)}(?:graph|bar chart|pie chart|pictogram|histogram)`],
  ['log', 3, `(?:fill (?:in|out)|complete|update|write in|record \\w+ in) ${w(2)}(?:log|reading record|diary|journal)|keep ${w(2)}(?:diary|log|journal|record)`],
  ['organiser', 10, `(?:fill (?:in|out)|complete) ${w(3)}(?:organi[sz]er|venn|grid|frame|template|booklet|chart)`],
  ['record', 4, `note|record(?:$| (?:it|them|this|each|what|how|in|on|every)| ${w(3)}(?:results?|data|observations?|findings|answers?|readings?|measurements?|temperatures?|times?|mass|volume|height|length|distance|scores?|numbers?|changes?|table|chart|sheet))|write the results|write ${w(3)}[io]n (?:the|a|your) (?:table|chart|book|log)|write down(?! ${w(2)}(?:words|ideas|questions|things))|(?:fill (?:in|out)|complete) ${w(2)}(?:table|recording sheet)`],
  ['pour', 3, `pour|pipette|run in|add .*\\b(?:drops?|slowly|until|ml|cm3)|add ${w(2)}(?:water|milk|oil|acid)$|fill ${w(2)}(?:beaker|burette|tube|cup|jug|cylinder)`],
  ['heat', 5, `heat|light ${w(1)}bunsen|boil`],
  ['repeat', 10, `repeat`],
  ['experiment', 15, `test (?!yourself|it\\b|with|one another|each other|your)\\w+|(?:do|complete|run) ${w(2)}(?:experiment|practical|investigation|trial|titr)\\w*|investigate|(?:plan and )?carry out|conduct(?! ${w(2)}survey)`],
  // Answering and writing
  ['research', 15, `research|find (?:out|${w(2)}(?:facts|information|sources|articles?))|search (?:for|online|the (?:web|internet))|(?:collect|gather) ${w(2)}(?:facts|information|evidence)`],
  ['recall', 12, `learn(?! ${w(2)}(?:dance|routine|moves|song|piece|scale|to |how))|memori[sz]e|revise(?! the (?!key|topic))|study for|test yourself|practi[sc]e ${w(3)}(?:spellings?|words|vocabulary|tables)`],
  ['sort', 5, `sort|match|order(?! (?:food|a|your))|group (?:the|them)|classify|categori[sz]e|sequence|put .*\\border`],
  ['rank', 5, `rank|prioriti[sz]e`],
  ['conclude', 7, `(?:write|draw) ${w(1)}conclusions?|conclude|interpret|describe the (?:trend|pattern|graph|results)`],
  ['reason', 8, `explain|compare(?! (?:yours |it )?(?:with|to)\\b)|justify|evaluate|analy[sz]e|prove|answer: (?:why|how (?!many|much)|to what)`],
  ['translate', 15, `translate`],
  ['question', 4, `answer:|(?:give|name|state|list) (?:one|two|three|four|\\d|an?) (?:\\w+ )?(?:ways?|reasons?|examples?|things?|differences?|uses?|advantages?|factors?|sources? of)|answer (?:the )?(?:[1-3]|one|two|three)|answer (?:the ${w(2)}question|the starter|question \\w+$|the question$)|(?:answer|complete|do) ${w(1)}exit (?:ticket|slip)`],
  ['answer', 15, `answer(?! in | the (?:phone|door|register))|fill (?:it )?(?:in|out)(?! ${w(3)}(?:timeline|map|form|diagram))|(?:complete|finish|do|take|sit|try) ${w(6)}\\(?(?:questions?|worksheets?|(?<=the )sheets?|pages?|exercises?|quiz|test|papers?|packet|workbook|assessment)`],
  ['label', 5, `(?:write (?:a |the )?|add )?labels?|annotate`],
  ['code', 20, `add ${w(2)}blocks|code|program|make ${w(3)}(?:counter|timer|app)|(?:write|make|create|build) ${w(3)}(?:program|code|algorithm|scratch \\w+)`],
  ['compose', 20, `compose ${w(4)}(?:piece|song|music)|(?:compose|add|create|improvise) ${w(4)}(?:melody|rhythm|tune|ostinato|bass ?line|riff)`],
  ['sentence', 5, `write ${w(3)}(?:sentences?|captions?|facts|questions|definitions?|predictions|equation|formula)|write (?:\\d|1\\d|20) words|put ${w(2)}in(?:to)? sentences|write (?:each|them|it) in (?:a )?sentences?`],
  ['write', 15, `(?:plan and )?write(?:$| about| up| ${w(5)}(?:story|essay|paragraphs?|letter|report|poem|description|response|words|sides?|pages?|entry|recount|explanation|account|review|script|speech|article|draft|intro\\w*|opening|ending|narrative|reflection|piece|text|method|instructions|analysis|biography)(?<!in words))|draft|describe(?! the (?:trend|pattern|graph|results))|compose|retell`],
  // Making and moving
  ['slides', 25, `(?:make|create|add|build|prepare) ${w(3)}(?:slides?|slideshow|powerpoint)`],
  ['colour', 5, `colou?r|shade in|paint (?:each|it|them|in)`],
  ['draw', 10, `draw(?! ${w(2)}(?:table|lines?|margin|file|hands|axes|arrows?|box|grid|cards?|net|up|model|array|it\\b))|(?:do|make) ${w(2)}(?:drawing|sketch)|sketch|paint(?! (?:your hand|each|it|them))|illustrate|decorate|finish ${w(1)}\\S*(?:portrait|drawing|painting|sketch)|shade|add (?:tone|shading|detail)`],
  ['stick', 3, `stick(?! (?:to|with|at) )|tape|glue|paste|attach (?:it|them)`],
  ['cut', 5, `cut (?:out|them|it|along|the (?:cards|pictures|shapes|paper|net))|fold(?! .*\\b(?:diagram|instructions|origami))`],
  ['chop', 8, `chop|slice|grate|dice|peel,? ${w(4)}(?:potato|carrot|apple|veg|fruit)\\w*`],
  ['cook', 30, `cook|bake(?! (?:for|at|\\d))|fry`],
  ['mix', 3, `mix|stir|whisk|knead|rub ${w(2)}(?:in|into|together)|spread|sieve`],
  ['tool', 6, `cut .*\\b(?:saw|knife)|sand|saw|drill|screw|solder|hammer|file|carve|clamp|chisel`],
  ['handle', 6, `focus (?:the|using|on ${w(3)}power)|(?:prepare|make) ${w(4)}(?:wet mount|(?:microscope|cell|onion) slide)|fold|thread|tie|weave|knit|stitch|sew|pin|fasten|trace|dissect`],
  ['build', 25, `(?:design and )?(?:build(?! (?:on|up)| ${w(2)}(?:numbers?|words?|sentences?|budget|array|checklist))|construct(?! ${w(2)}(?:graph|bisector|triangle|angle))|assemble (?:the|your)|invent|(?:make|create) ${w(3)}(?:model|board|bridge|tower|box|puppet|diorama|prototype|circuit|shield|mask|poster|leaflet|brochure|fact ?file|timeline|comic|collage|booklet|mind ?map))`],
  ['rehearse', 10, `rehearse|practi[sc]e|learn ${w(2)}(?:dance|routine|moves|song|piece|scales?)|(?:get|be) (?:ready|prepared) to (?:talk|tell|share|feed back|present|discuss|explain|read|perform)|prepare ${w(3)}${TALK}|play ${w(2)}(?:piece|song|scales?|tune|chords)`],
  ['move', 6, `run(?! (?:it|the|your))|jump|throw|catch(?! up| the bus)|kick|dribble|pass the ball|warm up|exercise|stretch|dance|swim|jog`],
  // What a verb asks whatever it is done to
  ['look-for', 3, `check(?! (?:it |them )?(?:out|in)\\b)|inspect|test with|(?:look|watch|listen) (?:out )?for|find|browse`],
  ['close-up', 1, `latch|lock|shut|close|unplug|(?:turn|switch) ${w(2)}off|(?:clock|sign|tag) (?:out|off)`],
] as const;

/** Parts of a method or of a craft, which the library's own steps name and no opening word shows. */
type UnnamedKind = 'place-value' | 'carry' | 'first-line' | 'develop' | 'ending' | 'shape' | 'look-and-draw';

export type StepKindId = (typeof STEP_KINDS)[number][0] | UnnamedKind;

const OPENINGS = STEP_KINDS.map(([id, minutes, pattern]) => ({ id, minutes, opens: opening(pattern) }));
const UNKNOWN_STEP_MINUTES = 4;

export function stepKindByVerb(step: string): StepKindId | undefined {
  const words = step
    .replace(/^(?:use|work (?:in|with)) .{1,60}? to (?=\w+ )/i, '')
    .replace(/\.$/, '')
    .slice(0, 200);
  return OPENINGS.find(({ opens }) => opens.test(words))?.id;
}

export const usualMinutes = (id?: StepKindId): number =>
  OPENINGS.find((kind) => kind.id === id)?.minutes ?? UNKNOWN_STEP_MINUTES;
