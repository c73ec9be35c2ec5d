import { anyOf, does, PUPILS, says } from '../triggers/cues';
import type { Sign } from './sign';

/** Help that the teacher has planned, most telling first. */
export const SUPPORTS: readonly Sign[] = [
  {
    id: 'choice',
    udl: '7.1',
    adult: true,
    cue: says(
      `(?:${PUPILS}|you) (?:can|may|could) (?:choose|decide|pick)|(?:choose|pick|decide on) (?:their|your) own (?!partners?|groups?|teams?)\\w+|of (?:their|your) (?:choice|choosing)|(?:a|the) choice of|free choice|choice board|you are free to|or (?:create|make up) (?:their|your) own|(?:pupils|students|children|chn|they|groups|pairs) (?:choose|pick|select) (?:\\S+ ){1,6}or|(?:let|allow) (?:${PUPILS}) (?:to )?(?:choose|pick|decide)|(?:pupils|students|children|chn|they) (?:choose|pick) (?:an?|one|which|how|from)(?! partner| side| card)`,
    ),
    unless: says('^you (?:can|may|could)|(?:teams|groups|partners?) of their'),
    phrases: ['Pupils can choose how to do it', 'Choose your own topic', 'A task of their choice', 'Students pick one'],
    text: 'Pupils have a real choice here, so they can start from what suits them.',
  },
  {
    id: 'formats',
    udl: '5.1',
    adult: true,
    cue: says(
      '(?:record|show|present|answer|respond)s? (?:\\w+ ){0,4}in (?:any|whichever) (?:way|form)|however they (?:like|want|choose)|drawings? or words|(?:draw|drawing|drawn|say|type|typed|record|spoken)s? or (?:write|writing|written|draw)|writ(?:e|es|ing|ten),? (?:\\w+,? )?or (?:draw|say|type|record|dictat|spoken|tell)\\w*|by (?:\\w+ing, )?\\w+ing or (?:talk|writ|draw|point)ing|orally or|in words or pictures|(?:symbols|pictures|drawings) or words|(?:poster|video|podcast|comic),? (?:an? )?(?:\\w+,? )?or (?:an? )?(?:poster|video|podcast|comic|essay|report|model|slides?)',
    ),
    phrases: [
      'Record it in any way',
      'Draw or write your answer',
      'Respond orally or in writing',
      'A poster, video or report',
    ],
    text: 'There is more than one way to respond, so a pupil can show what they know in the way that works for them.',
  },
  {
    id: 'aids',
    udl: '4.2',
    adult: true,
    cue: says(
      "(?:anyone|those) who(?:['’]d| would) rather not|(?:gloves|tongs|tools|ear defenders|headphones|fidgets?|wobble \\w+) (?:are )?(?:available|on offer|if wanted|if needed|for anyone|on (?:every|each) table)|quiet (?:corner|space|table|area)|calm corner",
    ),
    phrases: ['Gloves are available', 'Ear defenders on offer', 'A quiet corner'],
    text: 'Comfort is planned for, so a pupil can take part without having to struggle first.',
  },
  {
    id: 'provided',
    udl: '4.2',
    adult: true,
    cue: says(
      '(?:materials|equipment|calculators|paper|rulers|resources|ingredients|supplies|everything|devices|spares?|kit) (?:\\w+ ){0,2}(?:provided|supplied)|(?:class|school) suppl(?:y|ies)|school provides|no cost',
    ),
    phrases: ['All materials are provided', 'School supplies the ingredients'],
    text: 'The school supplies what is needed, so taking part does not depend on what a home can spare.',
  },
  {
    id: 'captions',
    udl: '1.2',
    adult: true,
    cue: says(
      '(?:captions|subtitles) (?:are )?on|with (?:captions|subtitles)|captioned|audio (?:version|book)|text[- ]to[- ]speech|large[- ]print',
    ),
    phrases: ['Captions are on', 'An audio version is available'],
    text: 'The same words come in more than one form, which helps pupils who find listening or print hard.',
  },
  {
    id: 'in-view',
    udl: '6.3',
    adult: true,
    cue: says(
      '(?:instructions|^words|steps|directions|criteria|schedule|agenda|timetable) (?:\\w+ ){0,3}(?:on (?:the|each|every|a) (?:board|screen|table|slide|desk|(?:picture )?card)|displayed|posted)|visual (?:timetable|schedule|timer|instructions)|now and next|success criteria',
    ),
    phrases: ['The instructions stay on the board', 'A visual timetable', 'Share the success criteria'],
    text: 'Pupils can look up what is expected whenever they need to, and do not have to hold it in mind.',
  },
  {
    id: 'frames',
    udl: '5.3',
    adult: true,
    cue: says(
      'sentence (?:stems?|starters?|frames?|builders?)|formula (?:triangle|sheet)|knowledge organi[sz]er|writing mat|stem sentences?|word (?:banks?|mats?|walls?)|writing frames?|graphic organi[sz]ers?|(?<!with )checklists?|planning (?:frame|sheet|grid)|(?<!^)story ?(?:map|board)|vocab(?:ulary)? mats?',
    ),
    unless: says('^(?:these|this|it) (?:is|are)'),
    phrases: [
      'Give sentence starters',
      'Build a word bank',
      'Use the writing frame or checklist',
      'Plan on a story map',
    ],
    text: 'This gives pupils something to lean on, so their effort can go on ideas and not on holding everything in mind.',
  },
  {
    id: 'help-to-hand',
    udl: '4.2',
    adult: true,
    cue: says(
      '(?:sheets?|templates?|dictionaries|glossar\\w+|stems|prompts|cards|mats?|lists?|examples?|scaffolds?|frames?|counters|cubes) (?:\\w+ ){0,2}(?:available|provided|given|on (?:the )?tables)|(?:provide|give out|hand out) (?:\\w+ ){0,2}(?:stems|templates?|prompts|scaffolds?|dictionaries)',
    ),
    phrases: [
      'Dictionaries are available',
      'A vocabulary sheet is given',
      'I will provide prompts',
      'Templates are provided',
    ],
    text: 'Help is there for anyone to pick up, so a pupil does not have to ask for it or manage from memory.',
  },
  {
    id: 'thinking-time',
    udl: '7.4',
    adult: true,
    cue: says(
      '(?:think(?:ing)?|wait|quiet (?:think|work)) time|time to think|(?:quiet|silent) minute|think[-, /]{1,2}pair[-, /]{1,2}share',
    ),
    phrases: ['Give quiet thinking time', 'Allow wait time', 'Think, pair, share'],
    text: 'Time to think comes before talking, which lets in pupils who need longer to find their words.',
  },
  {
    id: 'private-route',
    udl: '7.4',
    adult: true,
    cue: says(
      'anonymous(?:ly)?|question box|right to pass|(?:may|can) pass|anyone who wants to|secret ballot|volunteers (?:can |may )?(?:share|read|perform|present|show|explain)|if they (?:wish|want to)|sharing is optional',
    ),
    phrases: ['An anonymous question box', 'Volunteers share their work', 'Pupils may pass'],
    text: 'Nobody is put on show here, so a pupil can take part without being exposed.',
  },
  {
    id: 'breaks',
    udl: '4.1',
    adult: true,
    cue: says('(?:movement|brain|stretch|sensory) breaks?'),
    phrases: ['Take a movement break'],
    text: 'A break is planned for everyone, so no pupil has to ask for one or earn it.',
  },
  {
    id: 'languages',
    udl: '2.3',
    adult: true,
    cue: says('(?:in|use) (?:their |your |any )(?:home|first|own) languages?|bilingual (?:dictionar|glossar)\\w+'),
    phrases: ['Discuss it in their home language', 'Bilingual glossaries'],
    text: 'Pupils can use all their languages, so their thinking is not limited to the English that they have so far.',
  },
  {
    id: 'all-answer',
    udl: '8.5',
    adult: true,
    cue: says(
      'mini[- ]?whiteboards?|MWBs?|whiteboard check|on (?:their |your )?whiteboards|hold up (?:their )?(?:fingers|cards)|thumbs up(?:/| or )',
    ),
    phrases: ['Answer on mini whiteboards', 'A quick whiteboard check', 'Everyone holds up a card'],
    text: 'Everyone answers at once and without speaking, so you hear from pupils who would not put a hand up.',
  },
  {
    id: 'modelled',
    udl: '5.3',
    adult: true,
    cue: anyOf(
      /^(?:\w+: |then |now |first,? )?(?:the )?(?:teacher |T |CT |I )?(?:to |will )?(?:models?|demonstrates?|demos?)\b(?! (?:is|are|of|that|understanding|an understanding|knowledge|their|your)\b)/i,
      says(
        '(?:and|then) (?:model|demonstrate) (?:the|how|an?|one|two)|(?:model|demonstrate|show(?: \\w+){0,2}) how to|worked examples?|I do,? we do|teacher demo|shared writ(?:e|ing)|walk (?:\\w+ ){0,2}through an? (?:\\w+ )?(?:example|sample|problem)|watch me|WAGOLL|(?:give|show) (?:\\w+ ){0,3}examples?|copy my|model text',
      ),
    ),
    unless: says('(?:students|pupils|learners|they|groups) (?:\\w+ ){0,2}(?:demonstrate|model|give|show)'),
    phrases: [
      'Model how to do it',
      'Demonstrate the method',
      'Walk through an example',
      'Show them an example',
      'Shared writing',
      'Read the WAGOLL',
      'I do, we do, you do',
    ],
    text: 'Pupils are shown an example, so they do not have to work out what is wanted from words alone.',
  },
  {
    id: 'partner-first',
    udl: '8.3',
    adult: true,
    cue: says(
      'TTYP|talks? to partners|tell (?:a|your|their) partner|turn (?:and|&) talk|talk partners?|partner talk|(?:talk|discuss|share|compare|check|explain)\\w* (?:\\w+ ){0,4}(?:in pairs|(?:with|to) (?:a|your|their) (?:partner|neighbou?r))|(?:in )?pairs,? (?:\\w+ )?(?:discuss|talk|share|compare)',
    ),
    phrases: ['Talk to your partner', 'Discuss it in pairs', 'Share with a partner'],
    text: 'Pupils can try an idea out with one person, which is far less exposing than the whole class.',
  },
  {
    id: 'turn-object',
    udl: '8.3',
    adult: true,
    cue: says('pass(?:es)? the (?:teddy|talking \\w+|toy|conch)|talking (?:stick|piece|object)'),
    phrases: ['Pass the teddy', 'Use a talking stick'],
    text: 'An object shows whose turn it is, so nobody has to judge when to come in.',
  },
  {
    id: 'roles',
    udl: '8.3',
    adult: true,
    cue: says(
      '(?:assign|allocate|give|switch|swap|rotate|change|with) (?:\\w+ ){0,3}roles|roles (?:will )?rotate|role cards|(?:designated?|appoint\\w*) (?:\\w+ ){0,5}(?:leader|recorder|scribe|writing)',
    ),
    phrases: ['Assign roles in the group', 'The roles will rotate', 'Appoint a scribe'],
    text: 'Named roles tell each pupil what their part is, so joining in does not rest on reading the group.',
  },
  {
    id: 'hands-on',
    udl: '3.3',
    adult: true,
    cue: anyOf(
      says(
        '(?:use|uses|using|with|on) (?:\\w+ ){0,2}(?:glockenspiels|instruments|counters|cubes|dienes|numicon|manipulatives|tiles|base[- ]ten|fraction strips|(?:plastic|play|real) (?:coins|money))|card sort',
      ),
      does(
        'sort|build|handle|measure|mix|construct|pour|weigh|roll|scatter|cut|tear|test',
        'cards?|dice|die|pictures|objects|models?|materials|water|circuits?|soil|leaves|shapes|magnets|bridges?|towers?',
      ),
    ),
    unless: says('equations?|extrapolate|prepare|assembled'),
    phrases: [
      'Use counters and cubes',
      'Sort the cards',
      'Build a model',
      'Measure and mix the materials',
      'Play the instruments',
    ],
    text: 'Pupils work with something they can handle, so understanding does not depend on listening or reading alone.',
  },
  {
    id: 'read-to',
    udl: '2.2',
    adult: true,
    cue: says(
      '(?:teacher|I|T) (?:will )?reads? (?:\\w+ ){0,4}(?:aloud|to the class)|read (?:\\w+ ){1,4}(?:to (?:the )?(?:class|children|students|pupils)|together|as a class)|shared read(?:ing)?',
    ),
    unless: says('each|turns?|volunteers?|their|your'),
    phrases: ['Read the story aloud to the class', 'Read the text together'],
    text: 'Pupils hear the text, so slow decoding does not keep anyone from the ideas.',
  },
  {
    id: 'visual',
    udl: '2.5',
    adult: true,
    cue: does(
      'show|display|project|look|watch|use|study|play|screen',
      'pics?|slides|engraving|cartoon|pictures?|photo(?:graph)?s?|images?|diagrams?|video|clip|episode|maps?|atlas(?:es)?|number line|bar model|still life|paintings?|fraction wall|animation|flash ?cards',
    ),
    unless: says('charity|appeal|warning'),
    phrases: ['Show the picture', 'Watch the video', 'Look at the map or diagram'],
    text: 'Pupils have something to look at here, which gives a second way in alongside the words.',
  },
  {
    id: 'prior',
    udl: '3.1',
    adult: true,
    questions: true,
    cue: anyOf(
      does('recap|revisit'),
      says(
        'already know|KWL|(?:review|remind|go(?:ing)? over|retrieval \\w+) (?:\\w+ ){0,4}(?:last (?:lesson|week)|yesterday|previous lesson)',
      ),
    ),
    unless: says('revisits? (?:their|your)|should|^you'),
    phrases: ['Recap last lesson', 'Ask what they already know', "Go over yesterday's work"],
    text: 'The lesson links back to what pupils have met before, which gives everyone a familiar place to start.',
  },
  {
    id: 'words-taught',
    udl: '2.1',
    adult: true,
    cue: anyOf(
      does(
        'introduce|teach|pre-teach|discuss|explain|define|drill|review',
        'vocab(?:ulary)?|terms?|terminology|key ?words|new words',
      ),
      says('key (?:words|vocab(?:ulary)?)(?::| (?:are |is )?(?:displayed|on the|with pictures))'),
    ),
    phrases: ['Introduce the key vocabulary', 'Explain the difficult words', 'Key words'],
    text: 'The lesson’s words are made explicit, so pupils are not left to pick them up by chance.',
  },
  {
    id: 'safe-to-err',
    udl: '9.1',
    adult: true,
    cue: says(
      "no (?:right or )?wrong answers?|mistakes are|no matter how silly|(?:that['’]s|that is|it['’]s|it is) (?:OK|okay|fine)(?= if| to|:)|rough (?:copy|draft)|practice (?:round|go)|own pace",
    ),
    phrases: [
      'There are no wrong answers',
      'It is OK if they do not finish',
      'Mistakes are welcome',
      'Write a rough draft',
      'Work at your own pace',
    ],
    text: 'This takes away the pressure to be perfect, which makes it easier for an anxious pupil to begin.',
  },
];
