import { anyOf, does, says } from '../triggers/cues';
import type { Sign } from './sign';

/** Sorts of activity that let pupils in by their nature, most telling first. */
export const ACTIVITIES: readonly Sign[] = [
  {
    id: 'hands-on',
    udl: '3.3',
    adult: true,
    cue: anyOf(
      says(
        '(?:use|uses|using|with|on) (?:\\w+ ){0,2}(?:glockenspiels|instruments|counters|cubes|dienes|numicon|manipulatives|tiles|base[- ]ten|fraction strips|(?:plastic|play|real) (?:coins|money))|card sort',
      ),
      does(
        'sort|build|handle|mix|construct|test',
        'cards?|dice|die|pictures|objects|models?|materials|water|circuits?|soil|leaves|shapes|magnets|bridges?|towers?',
      ),
    ),
    unless: says('equations?|extrapolate|prepare|assembled|as a class|objective|SWBAT|teacher|my turn|load'),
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
    cue: anyOf(
      does(
        'show|display|project|look|watch|study|analy[sz]e|play|screen',
        'pics?|engraving|cartoon|pictures?|photo(?:graph)?s?|images?|diagrams?|video|clip|episode|maps?|atlas(?:es)?|number line|bar model|still life|paintings?|fraction wall|animation|flash ?cards',
      ),
      says('^(?:\\w+: )?(?:\\w+ )?(?:photos?|pics?|clip|images?) of'),
    ),
    unless: says('charity|appeal|warning|surnames|upload\\w*|take|your|their|own|show the model|watch what'),
    phrases: [
      'Photos of the place',
      'A clip of it',
      'Show the picture',
      'Watch the video',
      'Look at the map or diagram',
    ],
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
    unless: says('revisits? (?:their|your)|should|^you|ground rules'),
    phrases: ['Recap last lesson', 'Ask what they already know', "Go over yesterday's work"],
    text: 'The lesson links back to what pupils have met before, which gives everyone a familiar place to start.',
  },
  {
    id: 'own-ideas',
    udl: '7.2',
    adult: true,
    cue: does('make up|invent|create|design|come up with|think of|compose|write', '(?:your|their) own(?! words)'),
    unless: says('about|sentences'),
    phrases: ['Make up your own example', 'Design their own version', 'Create your own'],
    text: 'Pupils make something of their own here, which leaves room for their interests and ways of thinking.',
  },
  {
    id: 'checking-in',
    udl: '8.5',
    adult: true,
    cue: says(
      'circulates?(?! (?:some|the|an?)\\b)|(?:wander|circle|walk) around(?=[,;.]| and (?:help|check|support))|giv(?:e|ing) hints|check in with',
    ),
    unless: says('blood|air|^look'),
    phrases: ['Circulate and support', 'Help students who are stuck by giving hints', 'Check in with each group'],
    text: 'You come to pupils while they work, so help does not depend on asking in front of the class.',
  },
  {
    id: 'pairs',
    udl: '8.3',
    adult: true,
    cue: anyOf(
      says(
        'in pairs|with (?:a|your|their) partner|^pairs (?!of)\\w+|partners (?:alternate|take turns)|pair (?:work|up)',
      ),
      says('(?:shoulder|elbow) partner|^each pair'),
    ),
    unless: says('pair up the'),
    phrases: ['Work in pairs', 'Do it with a partner', 'Pairs complete the task'],
    text: 'Pupils work with one other person here, so there is someone to check with before asking the teacher.',
  },
  {
    id: 'small-groups',
    udl: '8.3',
    adult: true,
    cue: anyOf(
      says(
        'in (?:small |your |their |mixed |table )?(?:groups?|teams|threes|fours)|^groups (?!of)\\w+|into (?:\\w+ )?(?:groups|teams|pairs)',
      ),
      says('(?:^|in )(?:groups|teams) of (?:[3-5]|three|four|five)|in (?:trios|triads)'),
    ),
    unless: says('count\\w*|\\w+ed \\w+(?: \\w+)? into|^groups (?:should|rotate|move)|activities'),
    phrases: ['Groups of 4', 'In trios', 'Work in small groups', 'Divide the class into groups', 'In teams of four'],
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
    id: 'ideas-pooled',
    udl: '8.3',
    adult: true,
    cue: says('brainstorm\\w*|mind[- ]?map|(?:collect|gather|pool|share) ideas'),
    unless: says('own'),
    phrases: ['Brainstorm as a class', 'Collect ideas on the board'],
    text: 'Ideas are pooled before anyone has to work alone, so no pupil starts from nothing.',
  },
  {
    id: 'acted',
    udl: '5.1',
    adult: true,
    cue: says('freeze[- ]frames?|role[- ]?plays?|act(?:s)? (?:it )?out|mimes?|tableaux?'),
    phrases: ['Make a freeze frame', 'Role play it', 'Act it out', 'Mime the action'],
    text: 'Pupils can show what they understand by acting it, which gives a way in besides writing.',
  },
  {
    id: 'moving-about',
    udl: '4.1',
    adult: true,
    cue: says(
      'gallery walk|carousel|rotate (?:a?round|through) (?:the )?(?:\\w+ )?stations|(?:posters|sources|clues|questions) a?round the room',
    ),
    phrases: ['Gallery walk', 'A carousel of stations', 'Posters round the room'],
    text: 'Moving about is part of the task, which suits pupils who focus best when they are not at a desk for long.',
  },
  {
    id: 'picture-backed',
    udl: '2.5',
    adult: true,
    cue: says('match\\w* (?:\\S+ ){0,3}to (?:the )?(?:pics?|pictures)|flash ?cards|with (?:actions|gestures|motions)'),
    phrases: ['Match the words to the pictures', 'Use flashcards', 'Say it with actions'],
    text: 'The words come with a picture or an action, so pupils have more than one way to hold on to them.',
  },
];
