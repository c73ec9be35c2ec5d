import { anyOf, does, says } from '../triggers/cues';
import { MUSIC, SPORT } from './settings';
import type { Situation } from './situation';

export const MOVING: readonly Situation[] = [
  {
    id: 'running',
    setting: SPORT,
    weight: 2,
    cue: anyOf(
      does('run|sprint|jog|chase|dodge'),
      says(
        'relay(?: races?)?|(?:game of|play) (?:tag|tig)|pulse[- ]raiser|stuck in the mud|tr(?:y|ies) to (?:catch|tag) (?:some|the others?|them|as many)',
      ),
    ),
    unless: says(
      'run.through|speed run|runs? (?:\\w+ ){0,2}(?:program|code|simulation|experiment|test|trial|activity|lesson|session|through|out|over|finger|quiz|debate|model|script|game|it)|relay (?:the|a message)',
    ),
    phrases: [
      'Run around the space',
      'Jog and dodge the other players',
      'Sprint to the cone',
      'A relay race',
      'Try to catch the others',
      'Pulse raiser',
      'Warm up with stuck in the mud',
    ],
    lookalikes: ['Run the program', 'Run the activity again', 'The river runs to the sea'],
    moves: [
      [
        'sensory',
        '7.4',
        'Mark a calmer lane at the edge where pupils can do the same moves with more room. Fast bodies coming from all sides can be overwhelming, and anyone may step into it.',
      ],
      [
        'attention and movement',
        '9.2',
        'Follow the running with a minute of slow, heavy movement, such as pushing palms together, before you give instructions. Some pupils cannot go from full speed to listening at once.',
      ],
      [
        'executive function',
        '6.2',
        'Mark where to start, where to go and where to stop with cones or lines, and walk it through once. Spoken rules are hard to recall at speed.',
      ],
    ],
  },
  {
    id: 'contact',
    weight: 3,
    adult: true,
    cue: says(
      "(?:hold|join|holding|link|linking) (?:hands|arms)|hands (?:on|around) (?:the|each other['’]s|their partner['’]s|your partner['’]s) (?:waist|shoulders|back)|piggy-?back|high[- ]fives?|shake hands|tackl(?:e|ing) (?:a|the|their|your) (?:partner|opponent|player)|(?:partner|counter)[- ]?balances?",
    ),
    phrases: ['Hold hands in a circle', 'Place hands on the waist of the person in front', 'Link arms with a partner'],
    moves: [
      [
        'sensory',
        '7.1',
        'Offer a no-touch way to join in, such as a gesture or leaving a gap. Show both ways as equally good, since touch can be painful for some pupils.',
      ],
      [
        'social',
        '9.2',
        'Teach pupils to ask first, “Is this OK?”, and to take no for an answer. Show exactly where and how firmly to touch, so nobody has to guess.',
      ],
    ],
  },
  {
    id: 'whistle',
    weight: 3,
    adult: true,
    cue: says(
      '(?:blows?|on|at|hear) (?:the|a|your) whistle|buzzer|sirens?|(?:ring|rings|sound|sounds) (?:the|a) bell|(?:pop|burst)s? (?:the|a) balloon|starting (?:gun|pistol)',
    ),
    unless: says('means|emergency|nobody collects|lifeguard'),
    phrases: ['The teacher blows the whistle', 'Stop when you hear the buzzer', 'Ring the bell to start'],
    moves: [
      [
        'sensory',
        '1.2',
        'Let pupils hear this sound once beforehand, and count down on your fingers before it comes. A sudden sharp noise can hurt, so offer ear defenders. Emergency signals stay as they are.',
      ],
    ],
  },
  {
    id: 'ball-skills',
    weight: 2,
    setting: SPORT,
    cue: anyOf(
      does(
        'throw|catch|kick|dribble|pass|bounce|roll(?! \\w+ \\w+ in )|bat|hit|shoot|serve|strike',
        'balls?|bean ?bags?|shuttle\\w*|frisbee|quoits?',
      ),
      says('(?:chest|bounce|overhead) pass\\w*|(?:throwing and catching|dribbling|passing drill)'),
    ),
    unless: says('into (?:a |small )?balls?|ramp|clay|dough|plasticine'),
    phrases: ['Throw and catch the ball', 'Dribble the ball through the cones', 'Practise the chest pass'],
    moves: [
      [
        'sensory',
        '4.2',
        'Offer softer, slower or larger equipment to anyone, and have the sender signal before each go. Something flying at you without warning is alarming when distance is hard to judge.',
      ],
      [
        'executive function',
        '5.3',
        'Teach the action as three short cues, such as “look, step, send”, and add one at a time. Floor spots show where to stand, leaving one less thing to remember.',
      ],
      [
        'anxiety',
        '7.1',
        'Let pupils choose their own distance and have everyone practise at once. A miss then goes unnoticed, which makes it safer to keep trying.',
      ],
      [
        'attention and movement',
        '4.1',
        'Put out enough equipment that nobody queues for more than one turn. When you need to talk, have it placed on the floor and keep to one point.',
      ],
    ],
  },
  {
    id: 'match',
    setting: SPORT,
    weight: 2,
    adult: true,
    cue: says('\\d ?(?:v|vs|on) ?\\d|\\w+-a-side|small[- ]sided|scrimmage|mini[- ](?:games?|match\\w*|tournament)'),
    phrases: ['Play a 4 v 4 game', 'Small-sided match', 'Finish with a mini tournament'],
    moves: [
      [
        'social',
        '8.4',
        'Pick the teams yourself and mark them clearly with colours. Give each player a zone or job, so joining in does not depend on reading what teammates expect.',
      ],
      [
        'communication',
        '5.4',
        'Agree hand signals for “pass to me” and “stop”, and show each rule as well as saying it. Shouted words are easily lost in play.',
      ],
      [
        'anxiety',
        '7.1',
        'Offer a practice game with no score alongside the match, and let pupils move between them. Say how long play will last.',
      ],
    ],
  },
  {
    id: 'stretching',
    weight: 2,
    setting: SPORT,
    cue: anyOf(
      does(
        'stretch|bend|lunge|raise|lift|swing|march|balance|jump|hop|twist|shake|circle',
        'arms?|legs?|knees?|body|toes|heels|shoulders?|side to side|spot|foot|feet|hips',
      ),
      says('star jumps|jumping jacks|dynamic stretch\\w*'),
    ),
    unless: says('LEDs?|wires?|paper ?clips?|words?|pictures?|diagram|body parts'),
    phrases: ['Stretch your arms above your head', 'Bend your knees', 'March on the spot', 'Balance on one leg'],
    moves: [
      [
        'communication',
        '2.5',
        'Do each movement alongside pupils, facing the same way, and name it in two or three words. Point to a wall rather than saying left or right.',
      ],
      [
        'executive function',
        '6.3',
        'Put the movements on picture cards in order, and do any counting aloud yourself. Pupils can then attend to their bodies instead of remembering what comes next.',
      ],
      [
        'sensory',
        '9.2',
        'Offer a seated or wall-supported version, and say: “Go only as far as feels comfortable.” Some pupils get dizzy easily, or do not notice strain until it hurts.',
      ],
      [
        'attention and movement',
        '4.1',
        'Show a big, energetic version and a small, slow one, and let pupils pick. Some need strong movement to get focused, while others need less to stay steady.',
      ],
    ],
  },
  {
    id: 'gymnastics',
    weight: 2,
    setting: SPORT,
    cue: does(
      'explore|practi[sc]e|try|hold|link|perform|show',
      'balances|(?:a|forward|log|pencil) rolls?|jumps?|cartwheels?|apparatus|ways of (?:moving|travelling)',
    ),
    unless: says('number line|equation|dice|die|scales?'),
    phrases: [
      'Explore balances on the mats',
      'Practise a forward roll',
      'Link a roll and a jump',
      'Try ways of travelling',
    ],
    moves: [
      [
        'sensory',
        '4.1',
        'Offer a low, upright version of each move, with a wall or bench to hold. Tipping, turning or leaving the ground can be frightening for pupils who are sensitive to movement.',
      ],
      [
        'communication',
        '2.5',
        'Show each move yourself or on a picture card, and name it in two or three words. Let pupils show you their idea rather than describe it.',
      ],
      [
        'anxiety',
        '7.1',
        'Teach three levels of each move and let pupils pick, with everyone working at once in their own clear space. Say that wobbling and stepping out are part of learning it.',
      ],
      [
        'executive function',
        '6.3',
        'Have pupils lay out a picture card for each move, in order, where they can see it. They can then attend to their bodies instead of remembering what comes next.',
      ],
    ],
  },
  {
    id: 'breathing',
    weight: 2,
    adult: true,
    cue: anyOf(
      does('inhale|exhale|breathe (?:in|out|slowly|deeply)'),
      says('close (?:your|their) eyes|eyes closed|deep breaths?|lie (?:down|on the floor)'),
    ),
    phrases: ['Breathe in slowly through your nose', 'Close your eyes and relax', 'Take deep breaths'],
    lookalikes: ['Fish breathe through gills'],
    moves: [
      [
        'anxiety',
        '7.1',
        'Say that eyes can stay open and that pupils can breathe at their own pace. Turning attention inward makes some more anxious, so offer something to watch or hold instead.',
      ],
    ],
  },
  {
    id: 'dance',
    weight: 2,
    cue: does(
      'create|choreograph|combine|make up|compose|learn|practi[sc]e|put|develop|link|devise',
      'dance|routine|movements|motif|(?:movement|gymnastics?|short) sequence|balances',
    ),
    phrases: ['Create a dance sequence', 'Combine the movements into a routine', 'Practise the routine'],
    moves: [
      [
        'executive function',
        '6.3',
        'Build the sequence two moves at a time, with a sketch or word card for each laid out in order. Pupils can rearrange the cards instead of holding it all in mind.',
      ],
      [
        'anxiety',
        '7.4',
        'Have everyone work at the same time, facing the same way, and say now whether anyone will watch later. Offer a few ready-made moves to borrow.',
      ],
      [
        'sensory',
        '7.4',
        'Give each pupil or group a marked space with a clear gap around it. Keep one spot at the edge, away from any speakers, for whoever wants it.',
      ],
    ],
  },
  {
    id: 'role-play',
    weight: 3,
    adult: true,
    heading: /^role[- ]?play(?:s|ing)?$/i,
    cue: anyOf(
      does('role[- ]?play|act out|re-?enact|dramati[sz]e'),
      does('improvise|mime', 'scene|dialogue|conversation|story|emotions?|characters?'),
      says('hot[- ]?seat\\w*|freeze[- ]frames?|tableaux?|conscience alley'),
      does('re-?create|work out|rehearse|devise|prepare', 'scene|skit|that moment'),
    ),
    phrases: [
      'Role-play the situation',
      'Act out the scene',
      'Make a freeze frame',
      'Rehearse a short skit',
      'Hot seat a character',
    ],
    moves: [
      [
        'social',
        '8.3',
        'Settle who plays whom and how it ends before the acting starts, and mark clearly when pretending begins and stops. Some pupils take words said in role to heart.',
      ],
      [
        'anxiety',
        '7.1',
        'Offer parts off stage, such as director or narrator, and let pupils watch a go first. Nobody should have to make something up on the spot while being watched.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils use a written line, a gesture or a prop in place of improvised speech. A silent part can carry as much meaning as a spoken one.',
      ],
    ],
  },
  {
    id: 'perform',
    weight: 3,
    adult: true,
    cue: anyOf(
      does(
        'perform',
        'class|audience|each other|group|dance|piece|poem|song|scene|routine|sequence|composition|rhythms?',
      ),
      does('present|show', '(?:scene|dance|skit|routine|sequence) to'),
      says('(?:have|give|final|class|group) (?:a )?\\W?performances?'),
      /(?:^|\b(?:then|groups|pupils|students|pairs|half) )perform(?= and|[.,]|$)/i,
    ),
    phrases: ['Perform to the class', 'Groups perform their piece', 'Present the scene to the rest of the class'],
    lookalikes: ['Perform the calculation', 'Perform the experiment'],
    moves: [
      [
        'anxiety',
        '7.1',
        'Let pupils choose their audience: the class, one other group, or only you. Show the order in advance, and say that stopping and starting again is fine.',
      ],
      [
        'social',
        '8.5',
        'Tell the audience exactly what to do: watch, then name one thing that worked. Performers then know what response is coming, and nobody has to guess what is kind to say.',
      ],
      [
        'sensory',
        '7.4',
        'Use silent applause, with waving hands, and let pupils choose how near they sit. Bursts of clapping and cheering are painful for some.',
      ],
    ],
  },
  {
    id: 'instruments',
    weight: 3,
    adult: true,
    setting: MUSIC,
    cue: anyOf(
      does(
        'play|use|provide|give|choose|explore|add|hand out',
        '(?:percussion|instruments?|drums?|glockenspiels?|xylophones?|recorders|ukuleles?|keyboards|shakers|boomwhackers|tambourines?|chime bars)',
      ),
      says('on (?:\\w+ ){0,2}(?:instruments?|drums?|glockenspiels?|xylophones?)'),
    ),
    unless: says('I will|rice|measur|scientific'),
    phrases: ['Play the percussion instruments', 'Give each student a drum', 'Play it on the glockenspiel'],
    moves: [
      [
        'sensory',
        '7.4',
        'Bring the sound in a few players at a time, with ear defenders out and a seat far from the loudest. Agree a hand signal for stop, and warn before everyone plays together.',
      ],
      [
        'attention and movement',
        '7.3',
        'Allow half a minute of free playing first, then teach a rest position. While they wait, pupils can tap their part silently on their knees.',
      ],
      [
        'communication',
        '1.2',
        'Use clear hand signs for start, stop, louder and softer, and practise them first. Spoken directions disappear once the playing begins.',
      ],
    ],
  },
  {
    id: 'rhythm',
    weight: 2,
    adult: true,
    setting: MUSIC,
    cue: anyOf(
      does('clap|tap|stomp|stamp|echo|copy|play|imitate|keep', 'rhythms?|beat|pulse|along|ostinatos?|syllables'),
      says('body percussion'),
    ),
    unless: says('attention'),
    phrases: [
      'Clap the rhythm back',
      'Keep a steady beat',
      'Clap along to the music',
      'Copy the rhythm',
      'Body percussion',
    ],
    moves: [
      [
        'executive function',
        '2.5',
        'Show the pattern as large dots and dashes, or give it words to say, and keep it short at first. Pupils then have something to follow besides their memory of the sound.',
      ],
      [
        'sensory',
        '7.1',
        'Offer two-finger taps or knee pats as a quieter way to join in. A whole class sounding together is sharp and loud, so let pupils sit at the edge.',
      ],
      [
        'anxiety',
        '7.4',
        'Have everyone try it together several times before anyone is heard alone. Say that dropping out and joining back in is what musicians do.',
      ],
      [
        'attention and movement',
        '4.1',
        'Let pupils stand and step or sway the beat as well. Feeling it through the whole body helps many keep their place.',
      ],
    ],
  },
  {
    id: 'singing',
    weight: 2,
    adult: true,
    cue: anyOf(does('sing'), says('singing (?:the|a|in)')),
    phrases: ['Sing the song together', 'Have them sing along', 'Sing in a round'],
    moves: [
      [
        'sensory',
        '7.4',
        'Start softly, and let pupils choose a place at the end of a row or wear ear defenders. Being in the middle of many voices can be too much.',
      ],
      [
        'communication',
        '5.4',
        'Count humming, signing or doing actions as taking part. Teach one line at a time, with the words and a picture on show.',
      ],
      [
        'literacy',
        '1.2',
        'Teach any words by echo, a line at a time, before showing them in large print. Nobody then has to read at the speed of the music.',
      ],
    ],
  },
  {
    id: 'listening-music',
    weight: 2,
    adult: true,
    cue: anyOf(
      does('listen|play', 'music|song|recording|track|audio|podcast'),
      says('(?:done|move|moves|dance|dances|perform) to (?:the )?music|background music'),
    ),
    unless: says('play it with|play along'),
    phrases: ['Listen to the song', 'Play the recording', 'The activity is done to music'],
    moves: [
      [
        'sensory',
        '1.1',
        'Start the sound low and raise it slowly, after saying how long it will play. Let pupils pick a spot away from the speaker or wear ear defenders.',
      ],
      [
        'attention and movement',
        '3.2',
        'Give one thing to listen for, and a movement or mark to make each time it comes. Swaying, tapping and doodling can all be part of listening.',
      ],
    ],
  },
];
