import type { Lens } from '../tags';

/**
 * For a lens that no moment calls for, best first. Each is skipped when the lesson cannot fill it: `{words}` are its
 * key words and `{materials}` what it uses. Every lens ends with two that need none of these.
 */
export const WHOLE_LESSON_MOVES: readonly (readonly [lens: Lens, text: string])[] = [
  [
    'sensory',
    'Before you begin, set out ear defenders and one quiet spot that anyone may use. Remind pupils of them half-way through, since noise and light wear people down as a lesson goes on.',
  ],
  [
    'sensory',
    'Show pupils the {materials} before you begin, and let them handle only what is safe to touch. Keep each off the tables until it is needed, so there is less to look at and knock.',
  ],
  [
    'sensory',
    'Before you begin, close the door, switch off anything that hums and check for glare. Say: “If it gets too loud or bright, move seat or take ear defenders. No need to ask.”',
  ],
  [
    'sensory',
    'Before you begin, show pupils one calm spot in your sight where they can take the same work. Let them go without giving a reason, and come back when ready.',
  ],

  [
    'executive function',
    'Before you begin, show a picture list of what pupils need: {materials}. Have them tick each off, so nobody starts by hunting.',
  ],
  [
    'executive function',
    'From the start, keep a “Now” and a “Next” line on the board and update them as you go. Give one instruction at a time and say what finished looks like.',
  ],
  [
    'executive function',
    'Once the first task is set, go quietly to anyone who finds starting hard and ask: “What is your first step?” Write the answer on a sticky note for their desk.',
  ],

  [
    'communication',
    'Before you begin, put {words} on cards with a picture each. Pupils can point to a card to answer or ask, and you wait ten seconds after each question.',
  ],
  [
    'communication',
    'Before you begin, give everyone a card with “Help”, “More time” and “Say it again” to point to. Use it once yourself, so pupils see that it counts as asking.',
  ],
  [
    'communication',
    'From the start, show each instruction in a few literal words as you say it. Then wait ten seconds before you repeat or add anything.',
  ],

  [
    'social',
    'Before you begin, give each pupil one named person to check with, and the words: “Can I compare with you?” Say when talking is welcome and that working alone is fine too.',
  ],
  [
    'social',
    'At the start, say the unwritten rules aloud: when pupils may talk, whether they may share answers and how to get your help. Leave them on the board.',
  ],

  [
    'attention and movement',
    'At the start, say that pupils may stand, shift or use a fidget while they work. Stop about every ten minutes for a stretch or a job that involves walking.',
  ],
  [
    'attention and movement',
    'At the start, give one question that the lesson will answer and leave it on show. When attention drifts, point to it quietly instead of calling a name.',
  ],

  [
    'literacy',
    'Before you begin, show and say {words}, each with a picture or example. Leave them on display, so pupils can use them without having to decode or spell them alone.',
  ],
  [
    'literacy',
    'From the start, read aloud anything pupils are shown in print, and put a sketch beside each key word. Accept spoken or drawn answers wherever writing is not the goal.',
  ],
  [
    'literacy',
    'Before you begin, put anything pupils must read into large, well-spaced print with one instruction to a line. Leave copies where anyone can take one.',
  ],

  [
    'anxiety',
    'Before you begin, tell pupils what they will do, how the lesson ends and whether anything is marked. Agree a silent signal for “I need a break”, and honour it at once.',
  ],
  [
    'anxiety',
    'At the start, say: “Getting stuck is expected today, and here is what to do when it happens.” Check in quietly with a worried pupil in the first five minutes.',
  ],
];
