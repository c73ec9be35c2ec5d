import { anyOf, does, says } from '../triggers/cues';
import type { Sign } from './sign';

export const SIGNS: readonly Sign[] = [
  {
    id: 'choice',
    udl: '7.1',
    adult: true,
    cue: anyOf(
      says(
        '(?:can|may|could) (?:choose|decide|pick)|(?:choose|pick|decide on) (?:their|your) own|of (?:their|your) choice|(?:a|the) choice of|you are free to|or (?:create|make up) (?:their|your) own',
      ),
      says('(?:pupils|students|children) choose (?:\\S+ ){1,5}or'),
      does('choose', '(?:\\w+ )?(?:you|they) (?:like|prefer)'),
    ),
    unless: says('^you (?:can|may|could)'),
    phrases: ['Pupils can choose how to do it', 'Choose your own topic', 'A task of their choice'],
    text: 'Pupils have a real choice here, so they can start from what they know and like.',
  },
  {
    id: 'formats',
    udl: '5.1',
    adult: true,
    cue: says(
      '(?:record|show|present|answer|respond)s? (?:\\w+ ){0,4}in (?:any|whichever) (?:way|form)|(?:draw|drawing|say|type|record)s? or (?:write|writing|draw)|writ(?:e|es|ing) or (?:draw|say|type|record|dictat)\\w*|by (?:\\w+ing, )?\\w+ing or (?:talk|writ|draw|point)ing|orally or|in words or pictures',
    ),
    phrases: [
      'Record it in any way',
      'Share by pointing, writing or talking',
      'Draw or write your answer',
      'Respond orally or in writing',
      'Write or record it',
    ],
    text: 'There is more than one way to respond, so a pupil can show what they know in the way that works for them.',
  },
  {
    id: 'touch-optional',
    udl: '4.2',
    adult: true,
    cue: says('(?:gloves|tongs|tools|ear defenders) (?:are )?(?:available|on offer|if wanted)'),
    phrases: ['Gloves are available', 'Ear defenders on offer', 'Tools available for anyone who wants them'],
    text: 'Sensory aids are there for anyone, so a pupil can take part in comfort without having to ask.',
  },
  {
    id: 'frames',
    udl: '5.3',
    adult: true,
    cue: says(
      'sentence (?:stems?|starters?|frames?)|stem sentences?|word (?:banks?|mats?|walls?)|writing frames?|graphic organi[sz]ers?|checklists?',
    ),
    unless: says('^(?:these|this|it) (?:is|are)'),
    phrases: ['Give sentence starters', 'Build a word bank', 'Use the writing frame or checklist'],
    text: 'This support stays in view, so pupils can spend their effort on ideas instead of holding everything in mind.',
  },
  {
    id: 'thinking-time',
    udl: '7.4',
    adult: true,
    cue: says('(?:think(?:ing)?|wait|quiet (?:think|work)) time|time to think|think[-, /]{1,2}pair[-, /]{1,2}share'),
    phrases: ['Give quiet thinking time', 'Allow wait time', 'Think, pair, share'],
    text: 'Time to think comes before talking, which lets in pupils who need longer to find their words.',
  },
  {
    id: 'modelled',
    udl: '5.3',
    adult: true,
    cue: anyOf(
      /^(?:then |now |first,? )?(?:the )?(?:teacher |T |CT )?(?:to |will )?(?:models?|demonstrates?|demos?)\b(?! (?:is|are|of|that|understanding)\b)/i,
      /[,;] (?:then )?(?:model|demonstrate) (?:that|the|how|an?)\b/i,
      says(
        '(?:model|demonstrate|show (?:\\w+ ){0,2})\\s?how to|worked examples?|I do,? we do|demo:|shared writ(?:e|ing)|walk (?:\\w+ ){0,2}through (?:a|an)|watch me|WAGOLL|give (?:\\w+ ){1,3}examples',
      ),
    ),
    phrases: [
      'Model how to do it',
      'Demonstrate the method',
      'Walk through an example',
      'Give them a few examples',
      'Watch me do it',
      'Shared writing',
      'I do, we do, you do',
    ],
    text: 'Pupils are shown an example, so they do not have to work out what is wanted from words alone.',
  },
  {
    id: 'partner-first',
    udl: '8.3',
    adult: true,
    cue: says(
      'TTYP|tell (?:a|your|their) partner|turn (?:and|&) talk|talk partners?|in pairs|(?:with|to) (?:a|your|their) partner|partners (?:alternate|take turns)',
    ),
    phrases: ['Talk to your partner', 'Work in pairs', 'Share with a partner'],
    text: 'Pupils can try an idea out with one person, which is far less exposing than the whole class.',
  },
  {
    id: 'roles',
    udl: '8.3',
    adult: true,
    cue: says(
      '(?:assign|allocate|give|switch|swap|rotate|change) (?:\\w+ ){0,3}roles|roles (?:will )?rotate|(?:designated?|appoint\\w*) (?:\\w+ ){0,5}(?:leader|recorder|scribe|writing)',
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
        '(?:use|uses|using|with|on) (?:\\w+ ){0,2}(?:glockenspiels|instruments|counters|cubes|dienes|numicon|manipulatives|tiles|base[- ]ten|fraction strips)',
      ),
      does(
        'sort|match|build|handle|measure|mix|construct|pour|weigh|collect|roll|try|load|scatter|cut|tear',
        'cards?|dice|dots|pictures|objects|models?|materials|water|circuits?|soil|leaves|shapes|colou?rs',
      ),
    ),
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
    id: 'visual',
    udl: '2.5',
    adult: true,
    cue: does(
      'show|display|project|look|watch|use|study',
      'pics?|pictures?|photo(?:graph)?s?|images?|diagrams?|video|clip|episode|maps?|number line|bar model|still life',
    ),
    unless: says('charity|appeal'),
    phrases: ['Show the picture', 'Watch the video', 'Look at the map or diagram'],
    text: 'Pupils have something to look at here, which gives a second way in alongside the words.',
  },
  {
    id: 'active',
    udl: '4.1',
    adult: true,
    cue: anyOf(
      does('act out|dramati[sz]e|role[- ]?play|mime|dance|clap|stretch|jog|march|throw|dribble'),
      does('stand|step', 'line|lines|corners?'),
      says(
        'jumping jacks|get them (?:walking|moving)|continuum line|rotate through|gallery walk|carousel|mingle|freeze[- ]frames?|(?:move|run)s? around',
      ),
    ),
    phrases: [
      'Act it out',
      'Get them walking',
      'Make freeze frames',
      'Move around the room',
      'Clap the rhythm',
      'Stretch and jog',
      'Rotate through the stations',
      'Stand on the line',
    ],
    text: 'Movement is part of the task itself, which suits pupils who think and focus best when their bodies are busy.',
  },
  {
    id: 'prior',
    udl: '3.1',
    adult: true,
    questions: true,
    cue: anyOf(
      does('recap|revisit'),
      says(
        'already know|(?:review|remind|go(?:ing)? over) (?:\\w+ ){0,4}(?:last lesson|yesterday|previous lesson|the homework)',
      ),
    ),
    unless: says('revisits? (?:their|your)'),
    phrases: ['Recap last lesson', 'Ask what they already know', "Go over yesterday's work"],
    text: 'The lesson links back to what pupils have met before, which gives everyone a familiar place to start.',
  },
  {
    id: 'words-taught',
    udl: '2.1',
    adult: true,
    cue: anyOf(
      does(
        'introduce|teach|pre-teach|discuss|explain|define',
        'vocab(?:ulary)?|terms?|terminology|key ?words|new words',
      ),
      says('key (?:words|vocab(?:ulary)?):'),
    ),
    phrases: ['Introduce the key vocabulary', 'Explain the difficult words', 'Key words'],
    text: 'The lesson’s words are made explicit, so pupils are not left to pick them up by chance.',
  },
  {
    id: 'safe-to-err',
    udl: '9.1',
    adult: true,
    cue: says(
      "no (?:right or )?wrong answers?|mistakes are|no matter how silly|(?:that['’]s|that is|it['’]s|it is) (?:OK|okay|fine)(?= if| to|:)|right to pass|rough (?:copy|draft)",
    ),
    phrases: [
      'There are no wrong answers',
      'It is OK if they do not finish',
      'Mistakes are welcome',
      'Write a rough draft',
    ],
    text: 'This takes away the pressure to be perfect, which makes it easier for an anxious pupil to begin.',
  },
  {
    id: 'own-ideas',
    udl: '7.2',
    adult: true,
    cue: does('make up|invent|create|design|come up with|think of|supply', '(?:your|their) own|favou?rite'),
    phrases: ['Make up your own example', 'Design their own version', 'Create your own'],
    text: 'Pupils make something of their own here, which leaves room for their interests and ways of thinking.',
  },
  {
    id: 'senses',
    udl: '1.2',
    adult: true,
    cue: anyOf(
      does(
        'smell|taste|touch|feel|handle|hunt|observe',
        'fruit|objects?|materials|samples?|minibeasts|plants|leaves|rocks',
      ),
      says('real (?:objects|fruit|coins|artefacts)'),
      does('sing'),
    ),
    phrases: ['Handle real objects', 'Smell the fruit', 'Observe the plants', 'Sing the song together'],
    text: 'The learning comes through more than talk and print here, which gives more pupils something to hold on to.',
  },
  {
    id: 'all-answer',
    udl: '8.5',
    adult: true,
    cue: says(
      'mini[- ]?whiteboards?|MWBs?|whiteboard check|on (?:their |your )?whiteboards|hold up (?:their )?(?:fingers|cards)',
    ),
    phrases: ['Answer on mini whiteboards', 'A quick whiteboard check', 'Everyone holds up a card'],
    text: 'Everyone answers at once and without speaking, so you hear from pupils who would not put a hand up.',
  },
  {
    id: 'checking-in',
    udl: '8.5',
    adult: true,
    cue: says('circulates?|(?:wander|circle|walk) around(?=[,;.]| and)|giv(?:e|ing) hints|check in with'),
    phrases: ['Circulate and support', 'Help students who are stuck by giving hints', 'Check in with each group'],
    text: 'You come to pupils while they work, so help does not depend on asking in front of the class.',
  },
  {
    id: 'small-groups',
    udl: '8.3',
    adult: true,
    cue: says(
      'in (?:small |your |their )?(?:groups?|teams|threes|fours)|^groups (?:read|discuss|decide|work)|into (?:\\w+ )?(?:groups|teams|pairs)',
    ),
    phrases: ['Work in small groups', 'Divide the class into groups', 'In teams of four'],
    text: 'Pupils work with a few classmates here, so they can see how others start and need not manage alone.',
  },
  {
    id: 'open-question',
    udl: '3.3',
    adult: true,
    questions: true,
    cue: says(
      'what (?:do|did) (?:you|they) (?:notice|wonder|think)|what can you see|notice and wonder|what surprised you|in your own words',
    ),
    phrases: ['What do you notice?', 'What do you think?', 'What can you see?', 'What surprised you?'],
    text: 'This has more than one good answer, so every pupil has something to offer.',
  },
  {
    id: 'drawn',
    udl: '5.1',
    adult: true,
    cue: does('draw|sketch|paint', 'pictures?|diagrams?|what (?:you|they)|objects|posters?'),
    phrases: ['Draw a picture', 'Sketch a diagram', 'Paint what you see'],
    text: 'Pupils can show their thinking in a picture, a route that does not depend on speech or spelling.',
  },
];
