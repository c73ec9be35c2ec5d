// What gets in the way of a task. Each line is true whatever the task is. The keys are labels of the task-remarks sorter.
import type { Chunk } from './task';

export interface HoldUp {
  /** Something to do before the work can go on, small enough to come first. */
  step?: Chunk;
  /** Writing and revising can often go on without it, so there its step comes last. */
  mayWait?: boolean;
  /** Something to bear in mind, which takes no time of its own. */
  tip?: string;
}

const step = (text: string, picture: Chunk['picture'], minutes = 3): HoldUp => ({ step: { text, picture, minutes } });

export const HOLD_UPS = {
  'no-ideas': step('Write down any three words that the task makes you think of. Circle one.', 'light-bulb'),
  'too-many-ideas': step('Jot down your choices, and circle what you like best. Keep the list.', 'light-bulb'),
  jumbled: step('Write each idea on its own line, in any order.', 'memo'),
  'no-instructions': step('Ask a teacher or classmate to write down what you have to do.', 'speech-balloon'),
  'what-did-i-do': step('Ask an adult: “What is this for? Can I tell you my side?”', 'speech-balloon'),
  'no-login': step('Take a photo or note of what the screen says, and show an adult.', 'laptop'),
  'left-behind': step('Ask an adult how to get it back, or what to use for now.', 'speech-balloon'),
  'no-supplies': step('List the things that you still need, and show the list to an adult.', 'memo'),
  'flat-battery': step('Plug it in, and check that it is charging.', 'electric-plug', 1),
  'wet-kit': step('Once any wash has ended, put the wet things where they can dry.', 't-shirt'),
  'dirty-kit': step('Put it by the washing machine, and tell an adult when you need it.', 't-shirt'),
  'not-dressed': step('Get dressed, one thing at a time.', 't-shirt', 6),
  'many-tabs': step('Pick the three most useful tabs. Bookmark the rest, and close them.', 'laptop'),
  hunger: step('Get something to eat or drink. Ask an adult if you need to.', 'red-apple', 6),
  screen: step('Close the game or app that pulls you away.', 'mobile-phone', 1),
  lost: {
    ...step(
      'Look where you last had it, if that is nearby. If you cannot find it, ask for help.',
      'magnifying-glass-tilted-left',
    ),
    mayWait: true,
  },
  buried: { tip: 'When you come across it, put it in a safe place.' },
  'not-started': { tip: 'Starting is often the hardest part. Only the first step matters for now.' },
  'first-line': { tip: 'You can leave a gap for the opening, and write it last.' },
  'was-away': { tip: 'You can ask your teacher to go over what you missed. Put a star by each part to ask about.' },
  'not-understood': { tip: 'You can show that to an adult at any step, and ask for an example.' },
  'asked-already': { tip: 'You can ask in a note, and ask to be shown in a different way.' },
  'keeps-wrong': { tip: 'Write down each line of your working. Show one that went wrong to an adult.' },
  'tricky-part': { tip: 'When you get to that part, take it slowly and give it extra time.' },
  error: { tip: 'Read the message, and check the line that it names. Change one thing at a time.' },
  redoing: { tip: 'A first go does not have to be right. Keep this one, and change it at the end.' },
  'not-going-in': { tip: 'Try listening to it, or cover all but a few lines. Stop often to say what happened.' },
  'how-to-study': {
    tip: 'Testing yourself usually helps more than reading or copying. Getting some wrong is part of it.',
  },
  'many-words': { tip: 'Cover the page so that only one line shows. You can ask to have it read to you.' },
  'too-much': { tip: 'The steps below are in order, so you only need to look at one.' },
  'no-notes': { tip: 'Where you have no clear notes, use the class book or slides. You can ask for a copy.' },
  'falls-apart': { tip: 'Try tape to hold that part while any glue dries.' },
  'group-not-helping': { tip: 'Only your own part is your job. Tell your teacher which parts are still missing.' },
  comparing: { tip: 'People work at different speeds. You only need your own next step.' },
  'cant-keep-up': { tip: 'You can ask for a copy or a photo, and go at your own speed.' },
  late: { tip: 'You can tell your teacher that you have started, and ask for more time.' },
  boring: { tip: 'Set a timer for one step. You can move about, or ask to play music, as you go.' },
  restless: { tip: 'You can stand, move or fidget while you work.' },
  'sore-hand': { tip: 'Rest your hand, and tell an adult. You can ask to type or say your work.' },
  texture: { tip: 'You can ask for gloves, a tool or something else to use.' },
  'too-hot': { tip: 'You can ask to move, or to change a layer of clothes.' },
  noise: { tip: 'You can ask for a calmer place to work, or use ear defenders.' },
  'no-sleep': { tip: 'You can rest first, and stop after any step.' },
} satisfies Record<string, HoldUp>;

export type HoldUpId = keyof typeof HOLD_UPS;

export const holdUpOf = ({ sense }: { sense?: string }): HoldUp | undefined => HOLD_UPS[sense as HoldUpId];
