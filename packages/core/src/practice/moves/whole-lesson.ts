import type { Move } from './situation';

/**
 * For a lens that no moment calls for, best first. Each is skipped when the lesson cannot fill it: `{parts}` is its
 * running order, `{words}` its key words and `{materials}` what it uses. Every lens ends with two that need none of these.
 */
export const WHOLE_LESSON_MOVES: readonly Move[] = [
  [
    'sensory',
    '7.4',
    'Before you begin, set out ear defenders and one quiet spot that anyone may use. Remind pupils of them half-way through, since noise and light wear people down as a lesson goes on.',
  ],
  [
    'sensory',
    '4.2',
    'Show pupils the {materials} before you begin, and let them handle only what is safe to touch. Keep each off the tables until it is needed, so there is less to look at and knock.',
  ],
  [
    'sensory',
    '7.4',
    'Before you begin, close the door, switch off anything that hums and check for glare. Say: “If it gets too loud or bright, move seat or take ear defenders. No need to ask.”',
  ],
  [
    'sensory',
    '9.2',
    'Before you begin, show pupils one calm spot in your sight where they can take the same work. Let them go without giving a reason, and come back when ready.',
  ],

  [
    'executive function',
    '6.4',
    'Before you begin, put the running order on the board, including the {parts}. Tick off each part and give a two-minute warning before the next.',
  ],
  [
    'executive function',
    '6.3',
    'Before you begin, show a picture list of what pupils need: {materials}. Have them tick each off, so nobody starts by hunting.',
  ],
  [
    'executive function',
    '8.1',
    'From the start, keep a “Now” and a “Next” line on the board and update them as you go. Give one instruction at a time and say what finished looks like.',
  ],
  [
    'executive function',
    '6.2',
    'Once the first task is set, go quietly to anyone who finds starting hard and ask: “What is your first step?” Write the answer on a sticky note for their desk.',
  ],

  [
    'communication',
    '2.1',
    'Before you begin, put {words} on cards with a picture each. Pupils can point to a card to answer or ask, and you wait ten seconds after each question.',
  ],
  [
    'communication',
    '5.4',
    'Before you begin, give everyone a card with “Help”, “More time” and “Say it again” to point to. Use it once yourself, so pupils see that it counts as asking.',
  ],
  [
    'communication',
    '2.5',
    'From the start, show each instruction in a few literal words as you say it. Then wait ten seconds before you repeat or add anything.',
  ],

  [
    'social',
    '8.3',
    'Before you begin, say who pupils will be with, and whether talking is welcome, during the {parts}. Name one person each can check with, so nobody has to ask to join.',
  ],
  [
    'social',
    '8.3',
    'Before you begin, give each pupil one named person to check with, and the words: “Can I compare with you?” Say when talking is welcome and that working alone is fine too.',
  ],
  [
    'social',
    '8.4',
    'At the start, say the unwritten rules aloud: when pupils may talk, whether they may share answers and how to get your help. Leave them on the board.',
  ],

  [
    'attention and movement',
    '4.1',
    'At the start, say that pupils may stand, shift or use a fidget while they work. Stop about every ten minutes for a stretch or a job that involves walking.',
  ],
  [
    'attention and movement',
    '8.1',
    'At the start, give one question that the lesson will answer and leave it on show. When attention drifts, point to it quietly instead of calling a name.',
  ],

  [
    'literacy',
    '2.1',
    'Before you begin, show and say {words}, each with a picture or example. Leave them on display, so pupils can use them without having to decode or spell them alone.',
  ],
  [
    'literacy',
    '1.2',
    'From the start, read aloud anything pupils are shown in print, and put a sketch beside each key word. Accept spoken or drawn answers wherever writing is not the goal.',
  ],
  [
    'literacy',
    '1.1',
    'Before you begin, put anything pupils must read into large, well-spaced print with one instruction to a line. Leave copies where anyone can take one.',
  ],

  [
    'anxiety',
    '7.4',
    'Before you begin, tell pupils what is coming, including the {parts}. Say whether anyone will be asked to speak or show work, and agree a silent signal for “I need a break”.',
  ],
  [
    'anxiety',
    '7.4',
    'Before you begin, tell pupils what they will do, how the lesson ends and whether anything is marked. Agree a silent signal for “I need a break”, and honour it at once.',
  ],
  [
    'anxiety',
    '9.1',
    'At the start, say: “Getting stuck is expected today, and here is what to do when it happens.” Check in quietly with a worried pupil in the first five minutes.',
  ],
];

/** Whole-lesson moves for a lesson that is largely made of certain situations. They come before the general ones. */
export const MOVES_BY_CHARACTER: readonly { situations: readonly string[]; moves: readonly Move[] }[] = [
  {
    situations: [
      'running',
      'ball-skills',
      'match',
      'stretching',
      'gymnastics',
      'dance',
      'contact',
      'whistle',
      'breathing',
    ],
    moves: [
      [
        'literacy',
        '2.1',
        'Put the name of each move or rule on a large card with a stick figure, and hold it up as you show it. Pupils link word to action, and nobody has to read to take part.',
      ],
      [
        'social',
        '8.4',
        'Give everyone a marked space and choose any partners or teams yourself. Agree that nobody comments on how another person moves, and ask before any touch.',
      ],
      [
        'communication',
        '1.2',
        'Teach one hand signal each for stop, go and “I need a rest” before anyone moves. Show every action as well as naming it, since words get lost in a big, busy space.',
      ],
      [
        'anxiety',
        '7.1',
        'Show each physical activity before pupils try it, and mark a place where anyone can watch a round first. Where it is safe, have everyone move at once, so no one is on display.',
      ],
      [
        'sensory',
        '9.2',
        'Mark a calm spot at the edge of the space, in your sight and with drinking water, before anyone moves. Heat, echo and fast bodies add up, so let pupils step out and back in without asking.',
      ],
    ],
  },
  {
    situations: ['instruments', 'rhythm', 'singing', 'listening-music'],
    moves: [
      [
        'literacy',
        '2.5',
        'Teach each pattern or line by ear first, then show it as large shapes or pictures beside any words or notation. Nobody has to read in order to join in the music.',
      ],
      [
        'social',
        '8.3',
        'Say who plays or sings when, and bring each pupil in with a clear signal. Put an unsure pupil beside someone with the same part, so fitting in is not guesswork.',
      ],
    ],
  },
  {
    situations: ['calculating', 'word-problems', 'manipulatives', 'graph', 'dice', 'mental-maths', 'notation'],
    moves: [
      [
        'literacy',
        '2.1',
        'Keep a key on the board that pairs each maths symbol or term with plain words and an example. Read every problem aloud, so reading does not stand in front of the maths.',
      ],
      [
        'social',
        '8.3',
        'Give each pupil one named person to compare answers with, and words for a mismatch: “I got something different. Can we look?” Working alone first is fine.',
      ],
      [
        'sensory',
        '1.1',
        'Show one problem at a time on an otherwise clear board, and wipe old working away. Offer a quiet seat and ear defenders, as number work is easily knocked out by noise.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils answer by showing or pointing to their working, and put it into words for them to confirm. Leave each maths question on show and wait ten seconds.',
      ],
    ],
  },
  {
    situations: ['messy', 'painting', 'drawing', 'cutting', 'building', 'experiment', 'measure', 'observing'],
    moves: [
      [
        'literacy',
        '2.5',
        'Label the tools and materials with a word and a picture, and show each step as a photo or sketch. Pupils can then get on with the practical work without reading instructions.',
      ],
      [
        'social',
        '8.3',
        'Say which materials are shared and how to ask for them: “Can I have that after you?” Give each pupil a marked work space, and agree that nobody touches another’s work.',
      ],
      [
        'communication',
        '5.4',
        'Put picture cards of the tools and materials on each table, with one for “Help”. Ask pupils to show you what they did, and accept pointing as an answer.',
      ],
    ],
  },
  {
    situations: ['reading', 'long-writing', 'short-writing', 'answer-questions', 'gap-fill', 'copying', 'worksheet'],
    moves: [
      [
        'social',
        '8.3',
        'Say which of the reading and writing is done alone and when pupils may compare. Give each one named person to check with, and the words: “Can I see how you started?”',
      ],
      [
        'attention and movement',
        '4.1',
        'Break up the reading and writing with a reason to stand about every ten minutes, such as fetching the next part. Offer a clipboard or a standing place to work.',
      ],
      [
        'sensory',
        '1.1',
        'Offer the pages on off-white paper with wide spacing, and a seat away from the door and any glare. Put out ear defenders for the reading and writing.',
      ],
      [
        'anxiety',
        '8.1',
        'Say at the start how much writing is enough, who will see it and whether spelling counts. Tell pupils that nobody will be asked to read out without warning.',
      ],
    ],
  },
];
