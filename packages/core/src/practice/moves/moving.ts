import { anyOf, does, says } from '../triggers/cues';
import {
  anxiety,
  attention,
  communication,
  executive,
  literacy,
  sensory,
  social,
  type Family,
  type Kind,
} from './kind';
import { DANCE, SPORT } from './settings';

const PHYSICAL = 'The learning is physical, so pupils can show real skill without reading or writing.';

export const MOVING: Family = {
  id: 'moving',
  moves: [
    communication(
      2,
      'Show each movement as you name it, with one short cue that stays the same. Agree a hand sign for “Show me again”, as speech is hard to follow on the move.',
    ),
    executive(
      2,
      'Teach this one movement at a time, and leave the order on show as simple pictures. Pupils then need not remember a sequence while they control their bodies.',
    ),
    anxiety(
      2,
      'Show an easier and a harder way to do this, and have everyone move at the same time. Pupils can then pick their level without being watched.',
    ),
    sensory(
      2,
      'Give each pupil plenty of space for this, with a place at the edge for anyone who wants it. Agree a spot in your sight where they can pause and rejoin without asking.',
    ),
    attention(
      1,
      'Get pupils moving straight after the safety points, and add coaching points one at a time between goes. Standing to listen is where attention is lost.',
    ),
    social(
      1,
      'Give each pupil a set place for this, and agree that nobody comments on how another person moves. They then need not find a spot or fear being compared.',
    ),
    literacy(
      1,
      'Say the name of each movement as you do it, and put a stick figure beside it on any card or list. Joining in then does not depend on reading.',
    ),
  ],
  kinds: [
    {
      id: 'exercising',
      names: anyOf(
        does('jog|sprint'),
        says(
          'laps|star jumps|jumping jacks|(?:push|sit|press)[- ]ups|burpees|(?:beep|bleep|pacer) test|shuttle runs?|relays|relay races?|stretches|cool(?:ing)?[- ]down|warm(?:ing)?[- ]up exercises|pulse raiser',
        ),
      ),
      hints: says(
        'run|running|jog\\w*|jump\\w*|hop|skip\\w*|stretch\\w*|fitness|exercises|bend|arms|legs|hurdles|walk|feet|knees|reach|spine|shoulders',
      ),
      setting: SPORT,
      size: 2,
      strength: PHYSICAL,
      moves: [
        sensory(
          2,
          'Say that this exercise may bring heat, a fast heartbeat or tired muscles, and let pupils ease off or drink at any time. Some feel these very strongly, and others miss them.',
        ),
        anxiety(
          2,
          'Let pupils set their own pace in this exercise, and arrange it so that nobody is seen to finish last. Compare them only with their own earlier go.',
        ),
        attention(
          2,
          'Run this exercise in short bursts, counting down aloud so that pupils can tell when each will end. Let them choose between two movements now and then.',
        ),
      ],
    },
    {
      id: 'ball-skills',
      names: says(
        'dribbl\\w+|(?:chest|bounce|push|shoulder) pass\\w*|lay[- ]?ups?|(?:passing|shooting|batting|serving) (?:drills?|practice)|throw\\w* (?:and|&) catch\\w*|forehand|backhand',
      ),
      hints: says('balls?|bean ?bags?|pass(?:es|ing)|serve|rally|shuttle|bowl\\w*|javelin|drills?|target'),
      setting: SPORT,
      size: 2,
      strength: PHYSICAL,
      moves: [
        sensory(
          2,
          'Offer softer, slower equipment for this practice, and a space at the edge where nothing comes from behind. Fast objects and echoing thuds make some pupils flinch.',
        ),
        anxiety(
          2,
          'Let pupils choose their distance and equipment for this practice, and have everyone go at once. A miss is then nobody else’s business.',
        ),
        attention(
          2,
          'Set up enough equipment for this practice that nobody queues for more than a turn or two. Give a small target to beat, and change it often.',
        ),
        executive(
          2,
          'Give one cue at a time for this skill, and mark on the floor where to stand and where to go next. Pupils can then attend to the movement itself.',
        ),
      ],
    },
    {
      id: 'team-game',
      names: says(
        '\\d ?v ?\\d|\\d-a-side|dodge ?ball|rounders|bench ?ball|kick ?ball|scrimmage|capture the flag|stuck in the mud|small[- ]sided|(?:game of|play|freeze|octopus) tag|tag game',
      ),
      hints: says('games?|match\\w*|tag|tournament|chases?|goals|tries to|opponents'),
      setting: SPORT,
      size: 2,
      overrules: ['game', 'group-work'],
      strength: PHYSICAL,
      moves: [
        social(
          3,
          'Keep sides small for this game, give each pupil a clear job or zone, and say how disputes are settled. Being included then does not depend on friends or shouting.',
        ),
        sensory(
          3,
          'Mark a calm place beside this game, and let pupils step out to it and rejoin at will. Shouting and fast movement close by overwhelm some.',
        ),
        executive(
          2,
          'Walk through this game slowly once, with sides and boundaries clearly marked, and add rules one at a time. They are hard to recall at full speed.',
        ),
        anxiety(
          2,
          'Offer a version of this game with no score alongside, and let pupils choose or watch a round first. Fear of letting others down keeps some from joining.',
        ),
        communication(
          2,
          'Agree hand signals for this game, such as “Stop” and “I need a break”, and use them yourself. Calls are hard to make and to catch in the middle of play.',
        ),
      ],
    },
    {
      id: 'gymnastics',
      names: says(
        '(?:forward|backward|log|teddy bear) rolls?|cartwheels?|handstands?|vault\\w*|wall bars|yoga|gymnastics? (?:movements|sequence|routine)',
      ),
      hints: says('balanc\\w+|rolls?|bench|beam|apparatus|climb|mats?'),
      setting: SPORT,
      size: 2,
      strength: PHYSICAL,
      moves: [
        sensory(
          3,
          'Offer a low, upright version of each movement, and let pupils stop when they feel dizzy or unsteady. Height, tipping and turning feel far stronger to some.',
        ),
        anxiety(
          2,
          'Let pupils choose their level for each movement and watch before they try, and ask before you support anyone by touch. Fear of falling is not overcome by urging.',
        ),
      ],
    },
    {
      id: 'dancing',
      names: anyOf(
        does('dance|choreograph'),
        says(
          '(?:learn|create|practi[sc]e|rehearse|teach)s? (?:\\S+ ){0,4}(?:dance|routine|choreography)|motif|haka|poi',
        ),
      ),
      hints: says('danc\\w+|steps?|movements|moves?|counts|position|routine|actions|c[eé]il[ií]|with the music'),
      setting: DANCE,
      size: 2,
      strength: PHYSICAL,
      moves: [
        executive(
          3,
          'Build the dance two or three moves at a time, each with a short name, and keep the order on show as pictures. Pupils can then dance without straining to remember.',
        ),
        anxiety(
          2,
          'Have everyone try the moves at once, and let pupils take a place at the back or keep them small. Feeling watched is what stops many from dancing.',
        ),
        sensory(
          2,
          'Keep any music at a level that you can talk over, and give dancers an arm’s length of space. Keep a place away from the speaker for whoever wants it.',
        ),
        communication(
          2,
          'Show each move facing the same way as pupils, with one cue word for it. “Left” and “right” in a stream of speech are hard to turn into movement.',
        ),
      ],
    },
  ],
};

export const BODY_AND_BREATH: readonly Kind[] = [
  {
    id: 'swimming',
    names: says('front crawl|backstroke|breaststroke|tread\\w* water|(?:deep|shallow) end'),
    hints: says('swim\\w*|pool|float\\w*|widths|lengths|dive|glide'),
    setting: SPORT,
    size: 2,
    overrules: ['exercising'],
    strength: PHYSICAL,
    moves: [
      sensory(
        3,
        'Let pupils get used to the water at their own pace, in goggles if they like, at the end with least splashing. Echo, cold and water on the face can overwhelm.',
      ),
      anxiety(
        3,
        'Say exactly what comes next in the water and how deep it is, and let pupils keep a float or stay where they can stand. Never make anyone go under.',
      ),
      communication(
        2,
        'Show each swimming task from the side, and agree hand signals for “Stop” and “Help” first. Speech is mostly lost in a pool.',
      ),
      executive(
        2,
        'Give one swimming instruction at a time, with a picture card at the poolside. A string of them is gone by the far end.',
      ),
      attention(
        2,
        'Send swimmers off in quick waves, and give those waiting something to practise at the wall, in your sight. Cold waiting is when attention goes.',
      ),
    ],
  },
  {
    id: 'calming',
    names: says('mindful(?:ness| breath\\w*)|meditat\\w+|body scan|breathing exercises?|(?:deep|belly|box) breath\\w*'),
    hints: says('breath\\w*|relax\\w*|calm|silent|visuali[sz]\\w+'),
    size: 1,
    strength: 'A calm moment is planned for everyone, so no pupil has to ask for one.',
    moves: [
      anxiety(
        2,
        'Say how long this quiet time lasts, and that eyes can stay open. Offer something to look at or hold, as turning inwards makes some pupils more anxious.',
      ),
      sensory(
        2,
        'Let pupils choose their position for this quiet time, and breathe at their own pace. Attending to the body is uncomfortable for some, so offer an object to focus on.',
      ),
      attention(
        3,
        'Keep this quiet time short, and offer a moving way to do it, such as tracing a hand or rocking. Stillness is hard work for some pupils, and not restful.',
      ),
    ],
  },
  {
    id: 'changing',
    names: says('get changed|changing rooms?|mins? to change'),
    hints: says('chang(?:e|ed|ing)(?! the| it| over| partners| places| roles)|dress out'),
    setting: SPORT,
    size: 0,
    moves: [
      anxiety(
        2,
        'Offer a private place to change and a head start to anyone who wants them, and make nothing of who is last. Changing can be the most dreaded part of the lesson.',
      ),
      sensory(
        2,
        'Let pupils change a little early or somewhere quieter, and ask for no sprays. The noise, smell and crush can overload a pupil before the lesson starts.',
      ),
      executive(
        2,
        'Put up a picture list of the order for changing, and give each pupil one spot for their things. Let anyone who needs longer start first.',
      ),
    ],
  },
];
