/** Something that a pupil must have to hand, and the words in an assignment that show it. */
interface Need {
  /** Only the first entry of each sort is listed. */
  sort: string;
  cue: RegExp;
  /** `{it}` is the cue's first group. */
  need: string;
  /** A task kind's usual needs that this one stands in for. */
  covers?: RegExp;
  unless?: RegExp;
  /** A step that the library supplied shows the need as well. */
  inAnyStep?: boolean;
}

export const PLATFORM =
  /\b([Gg]oogle (?:[Cc]lassroom|Docs|Slides|Sheets|Forms)|Teams|[Ss]eneca|[Ss]parx(?: [Mm]aths| Reader)?|TTRS|ttrs|TT ?Rock ?[Ss]tars|NumBots|Reading Eggs|i-?Ready|Zearn|Times Tables? Rock ?Stars|MyMaths|Mathletics|Hegarty\w*|Quizlet|Kahoot|Duolingo|Khan Academy|IXL|Canvas|Schoology|Seesaw|Padlet|Showbie|Satchel(?: One)?|Educake|Tassomai|Bedrock|Lexia|Edpuzzle|Spelling Shed|Purple Mash|Language ?nut|Desmos|Newsela|Turnitin)\b/;

export const PAPER_AND_PEN = 'paper and a pen, or a device to write on';

export const NEEDS: readonly Need[] = [
  {
    sort: 'device',
    cue: PLATFORM,
    need: 'a charged device and your login for {it}',
    covers: /device|computer|login/,
  },
  {
    sort: 'device',
    cue: /\b(PowerPoint|Scratch|Python|GarageBand|BandLab|Excel|Canva|Tinkercad|Minecraft|iMovie|Audacity|Photoshop|Bitesize)\b/i,
    need: 'a charged device with {it}',
    covers: /device|computer|login|slides|music app/,
  },
  {
    sort: 'device',
    cue: /\b(?:online|upload|e-?mail|website|slides?|slideshow|spreadsheet|typed?|font|log ?in|app|program|(?:the|this) link|double[- ]spaced)\b|^watch\b/i,
    need: 'a charged device, and any login you need',
    unless: /\bhand-?written or\b|\bor (?:hand-?written|by hand)/i,
    covers: /device|computer|login|slides/,
  },
  {
    sort: 'camera',
    cue: /^(?:film|video|take a video|make a recording|photograph|record (?:yourself|it\b|an? ))|\b(?:take|include|send|upload)\b.*\b(?:photos?|photographs?|recording)\b/i,
    need: 'a phone, tablet or camera',
    covers: /records/,
  },
  {
    sort: 'text',
    cue: /^(?:Re-?r|R)ead .*\b(?:chapters?|pages?|act|scene)\b.* (?:of|in|from) (["“'‘]?\p{Lu}[^,.(]{1,40}?)(?: (?:and|for|by|before) [a-z].*)?$/u,
    need: 'your copy of {it}',
    covers: /\btext\b|\bbook\b/,
  },
  {
    sort: 'text',
    cue: /^(?:re-?read|read|annotate|analy[sz]e|study|summari[sz]e|translate|highlight)\b.*?\bthe ((?:\w+ )?(?:article|passage|extract|poem|story|text|sources?|paragraph|case study|leaflet|speech))\b/i,
    need: 'the {it}',
    covers: /\btext\b|sources/,
  },
  {
    sort: 'text',
    cue: /^read\b(?!.*\b(?:handout|booklet|packet|textbook|sheet|article)).*\b(?:chapters?|pages?|book|minutes|every|each)\b/i,
    need: 'the book you are reading, in print or as audio',
    covers: /\btext\b|\bbook\b/,
  },
  {
    sort: 'text',
    cue: /\b(?<!(?:eyewitness|witness|interview|made-up) )(?:quot(?:es|ations?)|text(?:ual)? evidence)\b/i,
    need: 'the text you are quoting from',
    covers: /\btext\b/,
  },
  {
    sort: 'text',
    cue: /^(?:Annotate|Read|Re-?read|Analy[sz]e) (["“'‘]?\p{Lu}[\p{L}’'"”]+(?: (?:of|the|and)? ?\p{Lu}[\p{L}’'"”]+)*)(?![\p{L}’'"”]| \d)/u,
    need: 'your copy of {it}',
    covers: /\btext\b|\bbook\b/,
  },
  {
    sort: 'text',
    cue: /\b(?:from|of|use|using) the ((?:articles?|texts?|extracts?|sources|novel|poems?)) (?:we|you|read|provided|in)\b/i,
    need: 'the {it}',
    covers: /\btext\b|sources/,
  },
  {
    sort: 'dictionary',
    cue: /^(?:look up|define)\b.*\b(?:words?|definitions?|meanings?)\b/i,
    need: 'a dictionary, in print or online',
  },
  {
    sort: 'materials',
    cue: /^(?:build|make|create|construct)\b.* (?:out of|(?:from|using) (?=recycled|materials|junk|card|paper|lego|straws|household))\s?([\w ,]{3,50}?)(?: (?:(?:that|which|to)\b|\().*)?$/i,
    need: '{it}',
    covers: /materials/,
  },
  { sort: 'materials', cue: /\bcereal box\b/i, need: 'an empty cereal box' },
  { sort: 'materials', cue: /(?<!(?:than|of) a )\bshoe ?box\b/i, need: 'a shoebox' },
  { sort: 'materials', cue: /^(?:choose|pick) one\b.*:/i, need: 'the things for the option that you choose' },
  {
    sort: 'sheet',
    cue: /\b((?:work ?sheet|packet|workbook|textbook|booklet|handout|past paper|practice paper|paper \d|graphic organi[sz]er|template)s?|(?:(?!the |an? |your |both |this |\d)[a-z]+ (?<=(?:the|your) \w+ ))?(?<!in |google )sheets?(?! of))\b/i,
    need: 'the {it}',
    covers: /questions|the paper/,
  },
  {
    sort: 'sheet',
    cue: /^(?:answer|complete|do|solve|finish)\b.*\b(pages? \d+(?: ?(?:[-–]|and|to) ?\d+)?)/i,
    need: 'the book with {it} in it',
    covers: /questions/,
  },
  {
    sort: 'sheet',
    cue: /^(?:answer|solve|complete)\b.*\b(questions|problems|equations|sums)\b/i,
    need: 'the {it}',
    covers: /questions|problems/,
    unless: /\?/i,
  },
  {
    sort: 'guide',
    cue: /\b(?:using|use|with|against|from) (?:the|your) ((?:\w+ ){0,2}(?:guide|checklist|mark scheme|rubric|word bank|word mat|knowledge organi[sz]er|notes|feedback|success criteria|plan|sentence builder))\b/i,
    need: 'your {it}',
    covers: /notes|checklist/,
  },
  {
    sort: 'log',
    cue: /\b(?:your|the|in|complete) (reading (?:log|record|diary|journal)|sketchbook|planner|practice (?:diary|log))\b|\bsign (?:your|the) (diary|log|record)|\byour (log|diary|record) signed/i,
    need: 'your {it}',
  },
  {
    sort: 'marked',
    cue: /\b(?:mistakes|corrections|errors)\b.*\b(test|essay|quiz|exam|homework|work)\b/i,
    need: 'your marked {it}',
  },
  {
    sort: 'words',
    cue: /^(?:learn|practi[sc]e|revise|study|memori[sz]e)\b.*\b(?:spellings?|vocabulary|words|key terms)\b/i,
    need: 'your list of words',
    covers: /word list|notes/,
  },
  {
    sort: 'instrument',
    cue: /\b(recorder|violin|guitar|ukulele|flute|clarinet|trumpet|keyboard|piano|cello|saxophone|drums)\b/i,
    need: 'your {it}, and the music',
    covers: /instrument|music/,
    unless: /\b(?:research|essay|poster|history|shortcuts?|arrow|computer)\b/i,
  },
  {
    sort: 'results',
    cue: /\b(?:write-?up|lab report)\b/i,
    need: 'your results and notes from the practical',
    covers: /results|method/,
  },
  {
    sort: 'sources',
    cue: /^(?:research|find out)\b|\b(?:\d+|two|three) (?:\w+ )?sources\b(?! of error)/i,
    need: 'books or websites to find facts in',
    covers: /books or websites|sources|facts/,
  },
  {
    sort: 'person',
    cue: /^(?:interview|survey)\b|^ask\b.*\bquestions/i,
    need: 'someone who is happy to answer your questions',
    covers: /someone/,
    unless: /\bsurvey\b/i,
  },
  {
    sort: 'helper',
    cue: /^(?:get|ask|have) (an adult|someone|a parent|a partner|a friend) to\b|\b(?:with|to) (an adult|a grown-up)\b/i,
    need: '{it} who can help',
    covers: /adult/,
  },
  {
    sort: 'food',
    cue: /^(?:cook|bake)\b/i,
    need: 'a recipe and ingredients, checked for allergies',
    covers: /recipe|ingredients/,
    unless: /^choose one/i,
  },
  {
    sort: 'equipment',
    cue: /^(?:run|do|carry out|conduct)\b.*\b(?:trials|experiment|investigation)\b/i,
    need: 'the equipment for your test',
    covers: /equipment/,
  },
  { sort: 'slides', cue: /^(?:practi[sc]e|rehearse) your (presentation|speech|talk)\b/i, need: 'your {it}' },
  {
    sort: 'cards',
    cue: /\b(?:make|create|write)\b.*\b(?:flash ?cards|cue cards|index cards)\b/i,
    need: 'blank cards',
    covers: /cards/,
  },
  { sort: 'board', cue: /\b(tri-?fold board|display board|poster board)\b/i, need: 'a {it}' },
  { sort: 'paper', cue: /\b(A[2-5])\b/i, need: '{it} paper', covers: /paper/ },
  {
    sort: 'graph',
    cue: /^(?:graph|plot)\b|^(?:draw|make|create)\b.*\b(?:graph|bar chart)\b|^line graph/i,
    need: 'squared paper, a pencil and a ruler',
    covers: /squared|ruler/,
    unless: /\b(?:spreadsheet|excel|desmos|sheets)\b/i,
    inAnyStep: true,
  },
  {
    sort: 'tool',
    cue: /\b(protractor|pair of compasses|atlas|dictionary|thermometer|stopwatch|mirror|calculator|(?:green|red|purple) pen)\b/i,
    need: 'your {it}',
    covers: /atlas/,
    unless: /\b(?:non-?|no |without (?:an? |using an? )?|not use an? )(?:calculator|dictionary)/i,
  },
  {
    sort: 'ruler',
    cue: /^measure\b.*\b(?:cm|mm|length|height|inches|metres|perimeter)\b/i,
    need: 'a ruler or tape measure',
    covers: /ruler/,
  },
  {
    sort: 'paint',
    cue: /^paint\b|\b(?:acrylics?|watercolou?rs?)\b/i,
    need: 'paints and brushes',
    covers: /paint|art materials/,
  },
  { sort: 'highlighter', cue: /^highlight\b/i, need: 'a highlighter', covers: /highlighter/, inAnyStep: true },
  {
    sort: 'glue',
    cue: /^(?:cut out|stick|glue)\b(?! to)|\b(?:junk(?! food)|cereal box)\b/i,
    need: 'scissors and glue',
    covers: /glue/,
  },
  {
    sort: 'drawing',
    cue: /^(?:draw|sketch|illustrate|colou?r|decorate|finish .*(?:portrait|drawing))\b(?!.*\b(?:graph|table|chart|conclusions?)\b)|\bcolou?red in\b|\b(?:poster|leaflet|comic|drawings?)\b/i,
    need: 'paper and things to draw with',
    covers: /pencil|pens|art materials|^paper/,
    unless: /\b(?:paint|canva|digital)/i,
  },
  {
    sort: 'writing',
    cue: /^(?:write|answer|solve|complete|list|describe|explain|summari[sz]e|note|take .*notes|record (?:them|your|the)|translate|label|copy|jot|convert|calculate|tally|suggest|show your|keep an?|plan)\b(?!.*\b(?:program|code|quiz on|online|on (?:google|sparx|seneca|teams|ixl|desmos)|desmos|sparx))/i,
    need: PAPER_AND_PEN,
    covers: /^paper(?! and things)|to write on|pens? or pencil|^a pencil$|page for notes/,
    unless: /\b(?:font|typed?|python|scratch)\b/i,
    inAnyStep: true,
  },
];
