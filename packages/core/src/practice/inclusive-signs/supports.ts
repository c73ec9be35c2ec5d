import { anyOf, does, PUPILS, says } from '../triggers/cues';
import type { Sign } from './sign';

/** Help that the teacher has planned, most telling first. */
export const SUPPORTS: readonly Sign[] = [
  {
    id: 'formats',
    udl: '5.1',
    adult: true,
    cue: anyOf(
      says(
        '(?:record|show|present|answer|respond)s? (?:\\w+ ){0,4}in (?:any|whichever) (?:way|form)|however they (?:like|want|choose)|drawings? or words|(?:draw|drawing|drawn|say|type|typed|record|spoken)s? or (?:write|writing|written|draw)|writ(?:e|es|ing|ten),? (?:\\w+,? )?or (?:draw|say|type|record|dictat|spoken|tell)\\w*|by (?:\\w+ing, )?\\w+ing or (?:talk|writ|draw|point)ing|orally or|in words or pictures|(?:symbols|pictures|drawings) or words|(?:poster|video|podcast|comic),? (?:an? )?(?:\\w+,? )?or (?:an? )?(?:poster|video|podcast|comic|essay|report|model|slides?)',
      ),
      says(
        '(?:can|may|by|either) (?:writ(?:e|ing|ten)|draw(?:ing|n)?|sketch|jot|say|tell(?:ing)?|typ(?:e|ing|ed)|point(?:ing)?|record(?:ing)?|dictat\\w+|sign(?:ing)?)(?: \\S+){0,6} or (?:writ(?:e|ing|ten)|draw(?:ing|n)?|sketch|jot|say|tell(?:ing)?|typ(?:e|ing|ed)|point(?:ing)?|record(?:ing)?|dictat\\w+|sign(?:ing)?)|words (?:and/)?or (?:pictures|drawings)|jot or sketch|(?:written|typed|oral|audio|video|drawn),? (?:\\w+,? )?or (?:an? )?(?:written|typed|oral|audio|video|recorded)|or (?:as )?an? (?:voice (?:note|memo|recording)|audio recording)|(?:or|can|may) (?:use )?(?:speech|voice)[- ]to[- ]text',
      ),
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
    id: 'private-route',
    udl: '7.4',
    adult: true,
    cue: anyOf(
      says(
        'anonymous(?:ly)?|question box|right to pass|(?:may|can) pass(?! the| it| to| through)|anyone who wants to|secret ballot|volunteers (?:can |may )?(?:share|read|perform|present|show|explain)|if they (?:wish|want to)|sharing is optional',
      ),
      says(
        "(?:ok|okay|fine|free|allowed) to pass|passing is (?:ok|okay|fine|allowed)|(?:those|anyone) who wants? to|(?:won['’]t|do not|don['’]t|will not) have to (?:share|show|read|speak)|(?:nobody|no[- ]one) has to (?:share|speak|read|perform)|volunteers only|(?<=(?:slips?|notes?|tickets?),? )no names|opt[- ]in",
      ),
    ),
    unless: says('ground rules|sticky note'),
    phrases: ['An anonymous question box', 'Volunteers share their work', 'Pupils may pass'],
    text: 'Nobody is put on show here, so a pupil can take part without being exposed.',
  },
  {
    id: 'languages',
    udl: '2.3',
    adult: true,
    cue: anyOf(
      says('(?:in|use) (?:their |your |any )(?:home|first|own) languages?|bilingual (?:dictionar|glossar)\\w+'),
      says(
        '(?:in |, )any language|(?:home|first) languages? (?:is |are )?(?:welcome|fine|ok)|cognates|in english or \\w+',
      ),
    ),
    phrases: ['Discuss it in their home language', 'Bilingual glossaries'],
    text: 'Pupils can use all their languages, so their thinking is not limited to the English that they have so far.',
  },
  {
    id: 'own-way',
    udl: '7.1',
    adult: true,
    cue: anyOf(
      says(
        '(?:may|can|choose to|free to|welcome to) (?:also )?(?:work|sit|stand|read|write)(?: \\S+){0,6} or(?: \\S+){0,4} (?:alone|pairs?|partner|stand\\w*|sit\\w*|room|table|floor|desks?|outside|\\d)|(?:alone|solo|on their own) or (?:with|in)|(?:sitting|seated) or standing|(?:may|can) (?:step out|take a break|move about)|flexible seating|anywhere in the room',
      ),
      says('(?:partner|pairs?) or alone'),
    ),
    phrases: ['They can work alone or with a partner'],
    text: 'Pupils have a say in where or with whom they work, so they can settle in the way that suits them.',
  },
  {
    id: 'made-up-allowed',
    udl: '7.1',
    adult: true,
    cue: says(
      'real or (?:an? )?(?:made[- ]up|imagin\\w+|invented|fictional)|or (?:an? )?(?:made[- ]up|imaginary|invented|fictional) (?:one|family|person|place|character)',
    ),
    phrases: ['It can be real or made up'],
    text: 'A made-up example is allowed, so no pupil has to show their own life to take part.',
  },
  {
    id: 'own-level',
    udl: '8.2',
    adult: true,
    cue: says(
      '(?:choose|pick|set)s? (?:your |their )?(?:own )?(?:level|distance|challenge|target|pace|starting point)|mild,? (?:medium,? )?(?:or |/ )?(?:spicy|hot)|(?:walk|run|jog),? (?:\\w+,? )?or wheel|seated (?:version|option)',
    ),
    phrases: ['Pupils choose their own level'],
    text: 'Pupils set their own level here, so everyone can take part without being sorted by someone else.',
  },
  {
    id: 'choice',
    udl: '7.1',
    adult: true,
    cue: says(
      `(?:${PUPILS}|you) (?:can|may|could) (?:choose|decide|pick)|(?:choose|pick|decide on) (?:their|your) own (?!partners?|groups?|teams?)\\w+|of (?:their|your) (?:choice|choosing)|(?:a|the) choice of|free choice|choice board|you are free to|or (?:create|make up) (?:their|your) own|(?:pupils|students|children|chn|they|groups|pairs) (?:choose|pick|select) (?:\\S+ ){1,6}or|(?:let|allow) (?:${PUPILS}) (?:to )?(?:choose|pick|decide)|(?:pupils|students|children|chn|they) (?:choose|pick) (?:which|how|from|(?:a|one) (?:topic|thing|issue|favou?rite))`,
    ),
    unless: says('^you (?:can|may|could)|(?:teams|groups|partners?) of their'),
    phrases: ['Pupils can choose how to do it', 'Choose your own topic', 'A task of their choice', 'Students pick one'],
    text: 'Pupils have a real choice here, so they can start from what suits them.',
  },
  {
    id: 'aids',
    udl: '4.2',
    adult: true,
    cue: anyOf(
      says(
        "(?:anyone|those) who(?:['’]d| would) rather not|(?:gloves|tongs|tools|ear defenders|headphones|fidgets?|wobble \\w+) (?:are )?(?:available|on offer|if wanted|if needed|for anyone|on (?:every|each) table)|quiet (?:corner|space|table|area)|calm corner",
      ),
      says('quiet room|ear defenders|noise[- ]cancell?ing|fidgets (?:are )?(?:ok|fine|welcome|allowed)'),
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
    cue: anyOf(
      says(
        '(?:captions|subtitles) (?:are )?on|with (?:captions|subtitles)|captioned|audio (?:version|book)|text[- ]to[- ]speech|large[- ]print',
      ),
      says('printed large|(?:also )?(?:as|on) audio|play (?:the )?audio[^.]{0,20}follow along'),
    ),
    phrases: ['Captions are on', 'An audio version is available'],
    text: 'The same words come in more than one form, which helps pupils who find listening or print hard.',
  },
  {
    id: 'in-view',
    udl: '6.3',
    adult: true,
    cue: anyOf(
      says(
        '(?:instructions|^words|steps|directions|criteria|schedule|agenda|timetable) (?:\\w+ ){0,3}(?:on (?:the|each|every|a) (?:board|screen|table|slide|desk|(?:picture )?card)|displayed|posted)|visual (?:timetable|schedule|timer|instructions)|now and next|success criteria (?:on|displayed)',
      ),
      says('plan (?:for the \\w+ )?is on the board|(?:stays?|left|kept) (?:on (?:the board|display|show))'),
    ),
    unless: says('write|^let'),
    phrases: ['The instructions stay on the board', 'A visual timetable', 'Share the success criteria'],
    text: 'Pupils can look up what is expected whenever they need to, and do not have to hold it in mind.',
  },
  {
    id: 'frames',
    udl: '5.3',
    adult: true,
    cue: anyOf(
      says(
        'sentence (?:stems?|starters?|frames?|builders?)|formula (?:triangle|sheet)|writing mat|stem sentences?|word (?:banks?|mats?|walls?)|writing frames?|graphic organi[sz]ers?|(?:picture|step|editing) checklists?|script frames?|keyword sheet|planning (?:frame|sheet|grid)|vocab(?:ulary)? mats?',
      ),
      says('guided notes'),
    ),
    unless: says('^(?:these|this|it) (?:is|are)|HW|homework|LAPs?|LA ?[-:]'),
    phrases: [
      'Give sentence starters',
      'Build a word bank',
      'Use the writing frame or checklist',
      'Plan on a story map',
    ],
    text: 'Pupils have words or a structure to lean on, so their effort can go on ideas and not on holding everything in mind.',
  },
  {
    id: 'help-to-hand',
    udl: '4.2',
    adult: true,
    cue: anyOf(
      says(
        '(?:help sheets?|templates?|dictionaries|glossar\\w+|stems|prompts|(?:prompt|hint|help) cards|number lines|scaffolds?|frames?|counters|cubes|axes) (?:\\w+ ){0,2}(?:available|provided|on (?:the )?tables)|(?:provide|give out|hand out) (?:\\w+ ){0,2}(?:stems|templates?|prompts|scaffolds?|dictionaries)',
      ),
      says('(?:out|there|available) for anyone'),
    ),
    phrases: [
      'Dictionaries are available',
      'A vocabulary sheet is given',
      'I will provide prompts',
      'Templates are provided',
    ],
    text: 'There is something to work from, so a pupil does not have to ask for help or manage from memory.',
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
    id: 'breaks',
    udl: '4.1',
    adult: true,
    cue: anyOf(says('(?:movement|brain|stretch|sensory) breaks?'), says('breaks (?:whenever|as|when) (?:needed|they)')),
    unless: says('takes a'),
    phrases: ['Take a movement break'],
    text: 'A break is planned for everyone, so no pupil has to ask for one or earn it.',
  },
  {
    id: 'all-answer',
    udl: '8.5',
    adult: true,
    cue: anyOf(
      says(
        'mini[- ]?whiteboards?|MWBs?|whiteboard check|on (?:their |your )?whiteboards|hold up (?:their )?(?:fingers|cards)|thumbs up(?:/| or )',
      ),
      says('on (?:mini )?(?:wbs|w/bs)'),
    ),
    unless: says('healthiest|best|average|teacher|(?:the|a) whiteboard'),
    phrases: ['Answer on mini whiteboards', 'A quick whiteboard check', 'Everyone holds up a card'],
    text: 'Everyone can answer without speaking, so you hear from pupils who would not put a hand up.',
  },
  {
    id: 'modelled',
    udl: '5.3',
    adult: true,
    cue: anyOf(
      /^(?:[\w ]{1,12}: |then |now |first,? )?(?:the )?(?:teacher |T |CT |I )?(?:to |will )?(?:models?|demonstrates?|demos?)\b(?! (?:is|are|of|that|understanding|an understanding|knowledge|their|your)\b)/i,
      says(
        '(?:and|then) (?:model|demonstrate) (?:the|how|an?|one|two)|(?:model|demonstrate|show(?: \\w+){0,2}) how to|worked examples?|I do,? we do|teacher demo|shared writ(?:e|ing)|walk (?:\\w+ ){0,2}through an? (?:\\w+ )?(?:example|sample|problem)|watch me|WAGOLL|(?:give|show) (?:\\w+ ){0,3}examples?|copy my|model text',
      ),
      says(
        '(?:quick|my|live) (?:demo|model)|think[- ]aloud|my turn,? your turn|(?:annotate|do|write|work through) (?:\\S+ ){1,5}together',
      ),
      says('^demo (?:at|on|of)|^show how'),
    ),
    unless: says(
      '(?:students|pupils|learners|they|groups) (?:\\w+ ){0,2}(?:demonstrate|model|give|show)|model (?:answer|of)|family|give (?:\\w+ )?examples? of|(?:^|and )give|(?:build|make) an? (?:\\w+ )?model',
    ),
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
    cue: anyOf(
      says(
        'TTYP|talks? to partners|tell (?:a|your|their) partner|turn (?:and|&) talk|talk partners?|partner talk|(?:talk|discuss|share|compare|check|explain)\\w* (?:\\w+ ){0,4}(?:in pairs|(?:with|to) (?:a|your|their) (?:partner|neighbou?r))|(?:in )?pairs,? (?:\\w+ )?(?:discuss|talk|share|compare)',
      ),
      says('tell (?:an?|your|their) (?:\\w+ )?(?:partner|buddy)'),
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
      '(?:assign|allocate|give|rotate) (?:\\w+ ){0,3}roles|roles (?:will )?rotate|(?:designated?|appoint\\w*) (?:\\w+ ){0,5}(?:leader|recorder|scribe|writing)',
    ),
    phrases: ['Assign roles in the group', 'The roles will rotate', 'Appoint a scribe'],
    text: 'Named roles tell each pupil what their part is, so joining in does not rest on reading the group.',
  },
  {
    id: 'read-to',
    udl: '2.2',
    adult: true,
    cue: anyOf(
      says(
        '(?:teacher|I|T) (?:will )?reads? (?:\\w+ ){0,4}(?:aloud|to the class)|read (?:\\w+ ){1,4}(?:to (?:the )?(?:class|children|students|pupils)|together|as a class)|shared read(?:ing)?',
      ),
      says('^read[- ]aloud'),
    ),
    unless: says('each|turns?|volunteers?|their|your'),
    phrases: ['Read the story aloud to the class', 'Read the text together'],
    text: 'Pupils hear the text, so slow decoding does not keep anyone from the ideas.',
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
      says('^(?:key )?vocab(?:ulary)?(?=: \\w)'),
    ),
    unless: says('in terms of'),
    phrases: ['Introduce the key vocabulary', 'Explain the difficult words', 'Key words'],
    text: 'The lesson’s words are made explicit, so pupils are not left to pick them up by chance.',
  },
  {
    id: 'safe-to-err',
    udl: '9.1',
    adult: true,
    cue: says(
      "no (?:right or )?wrong answers?|mistakes are (?:ok|okay|fine|welcome|expected)|no matter how silly|(?:that['’]s|that is|it['’]s|it is) (?:OK|okay|fine)(?= if| to|:)|practice (?:round|go)|own pace",
    ),
    phrases: [
      'There are no wrong answers',
      'It is OK if they do not finish',
      'Mistakes are welcome',
      'Write a rough draft',
      'Work at your own pace',
    ],
    text: 'This takes away the pressure to be perfect, which makes it easier to begin.',
  },
  {
    id: 'warned',
    udl: '7.4',
    adult: true,
    cue: anyOf(
      says('(?:\\w+[- ]minute|advance) (?:warning|notice)|warn (?:them|pupils|students|the class) before'),
      says('\\d+ min\\w* (?:warning|heads[- ]up)|minute heads[- ]up|content warning'),
    ),
    phrases: ['A five minute warning before tidying up', 'Warn them before the noise'],
    text: 'Pupils hear what is coming before it comes, which helps anyone who finds surprises or switching hard.',
  },
  {
    id: 'set-partners',
    udl: '8.3',
    adult: true,
    cue: says(
      '(?:partners|pairs|groups|teams) (?:are )?(?:posted|pre-?(?:set|assigned|arranged)|assigned|on the (?:board|slide|seating plan))|(?:assigned|teacher[- ]chosen|pre-?set) (?:partners|pairs|groups|teams)',
    ),
    phrases: ['Partners are posted by the door'],
    text: 'Who works with whom is settled beforehand, so nobody has to ask to join or wait to be picked.',
  },
];
