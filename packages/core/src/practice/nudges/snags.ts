import type { Sense } from '../pupil-tasks/remarks';
import type { Start } from './nudge';

/** For a pupil who says what has them stuck. `{name}` is their name for the task, and always ends its sentence. */
export const SNAGS: Partial<Record<Sense, Start>> = {
  'first-line': {
    tiny: { text: 'Leave the first line empty. Put any bit that you do know below it.', picture: 'pencil' },
    smaller: { text: 'Put down one word about the topic.', picture: 'pencil' },
    ask: 'I am stuck starting {name}. Can I tell you my idea first?',
  },
  jumbled: {
    tiny: { text: 'Write three of your ideas as single words, in any order.', picture: 'memo' },
    smaller: { text: 'Say one idea out loud, or draw it.', picture: 'speaking-head' },
    ask: 'I have ideas for {name}. Can you help me get them down?',
  },
  'too-many-ideas': {
    tiny: { text: 'Write down two of your choices. Circle one to try first.', picture: 'hollow-red-circle' },
    smaller: { text: 'Write one word for one choice.', picture: 'pencil' },
    ask: 'It is hard to choose for {name}. Can you help me pick?',
  },
  'no-ideas': {
    tiny: { text: 'Write down any one word that the task makes you think of.', picture: 'light-bulb' },
    smaller: { text: 'Look at one example or picture for an idea.', picture: 'eyes' },
    ask: 'I need an idea for {name}. Can you give me two to pick from?',
  },
  'was-away': {
    tiny: { text: 'Ask to see one finished example from the lesson you missed.', picture: 'open-book' },
    smaller: { text: 'Write “I missed this” and show an adult.', picture: 'memo' },
    ask: 'I missed the lesson on {name}. Can you show me the first step?',
  },
  'no-instructions': {
    tiny: { text: 'Write down any one word of the task that you remember.', picture: 'pencil' },
    smaller: { text: 'Write “What do I do?” and show an adult.', picture: 'memo' },
    ask: 'I missed what to do. Can you write down the first step for me?',
  },
  'asked-already': {
    tiny: { text: 'Find one worked example. Circle the first line that is not clear.', picture: 'hollow-red-circle' },
    smaller: { text: 'Put a question mark on your page for an adult to see.', picture: 'red-question-mark' },
    ask: 'I am still stuck on {name}. Can you show me a different way?',
  },
  'what-did-i-do': {
    tiny: { text: 'Write “What is this for?” on a note, and show an adult.', picture: 'memo' },
    smaller: { text: 'Show an adult you trust this screen.', picture: 'tablet' },
    ask: 'I do not know what I did. Can you tell me, and hear my side?',
  },
  'keeps-wrong': {
    tiny: {
      text: 'Put one of your tries next to a worked example. Circle where they differ.',
      picture: 'hollow-red-circle',
    },
    smaller: { text: 'Put a star by one that went wrong.', picture: 'star' },
    ask: 'I keep going wrong on {name}. Can you watch me try one?',
  },
  'tricky-part': {
    tiny: { text: 'Try only the tricky bit, once, as slowly as you like.', picture: 'turtle' },
    smaller: { text: 'Point to where the tricky bit starts.', picture: 'backhand-index-pointing-right' },
    ask: 'There is one tricky bit in {name}. Can you go through it slowly?',
  },
  error: {
    tiny: { text: 'Run it once. Put your finger on the line where it goes wrong.', picture: 'laptop' },
    smaller: { text: 'Leave it on the screen, and show an adult.', picture: 'teacher' },
    ask: 'Something goes wrong in {name}. Can you look at it with me?',
  },
  'no-login': {
    tiny: { text: 'Write down or take a photo of what the screen says.', picture: 'laptop' },
    smaller: { text: 'Leave it on the screen, and show an adult.', picture: 'teacher' },
    ask: 'I cannot get into my work. Can you help, or give me a paper copy?',
  },
  'part-done': {
    tiny: { text: 'Find where you stopped. Write down the one part that comes next.', picture: 'memo' },
    smaller: { text: 'Put what you have done in front of you.', picture: 'open-hands' },
    ask: 'I have started {name}. Can you help me pick the next part?',
  },
  redoing: {
    tiny: { text: 'Write “rough try” on scrap paper. Do one small bit there, and keep it.', picture: 'pencil' },
    smaller: { text: 'Make one small mark on the scrap paper.', picture: 'pencil' },
    ask: 'It is hard to be happy with {name}. Can I show you a rough try?',
  },
  'not-going-in': {
    tiny: { text: 'Cover all but three lines. Read them, then say one thing from them.', picture: 'bookmark' },
    smaller: { text: 'Read or listen to one sentence.', picture: 'open-book' },
    ask: 'It is not going in. Can I hear it, or talk about it with you?',
  },
  'how-to-study': {
    tiny: { text: 'Read three lines of your notes. Cover them, and say what you remember.', picture: 'brain' },
    smaller: { text: 'Open your notes at any one topic.', picture: 'notebook' },
    ask: 'I am not sure how to study. Can you show me one way?',
  },
  'many-words': {
    tiny: { text: 'Cover the page so that only one line shows. Read that line.', picture: 'page-facing-up' },
    smaller: { text: 'Point to the first word.', picture: 'backhand-index-pointing-right' },
    ask: 'There is a lot to read here. Can you read the first bit with me?',
  },
  lost: {
    tiny: { text: 'Look in the last place you had it, if that is nearby.', picture: 'magnifying-glass-tilted-left' },
    smaller: { text: 'Write down what is missing, and show an adult.', picture: 'memo' },
    ask: 'I have lost something I need. Can you help me find it, or get another?',
  },
  'left-behind': {
    tiny: { text: 'Write down what is missing, and show an adult.', picture: 'memo' },
    smaller: { text: 'Show an adult this screen.', picture: 'tablet' },
    ask: 'I left something I need somewhere else. What can I use for now?',
  },
  'no-supplies': {
    tiny: { text: 'Write down one thing you need, and show an adult.', picture: 'memo' },
    smaller: { text: 'Show an adult this screen.', picture: 'tablet' },
    ask: 'I do not have what I need for {name}. Can you help?',
  },
  'flat-battery': {
    tiny: { text: 'Plug it in, and check that it is charging.', picture: 'electric-plug' },
    smaller: { text: 'Show an adult the battery.', picture: 'battery' },
    ask: 'My battery is flat. Can I charge it, or work on paper?',
  },
  'falls-apart': {
    tiny: { text: 'Hold the loose part in place with one piece of tape.', picture: 'link' },
    smaller: { text: 'Put it down, and point to the loose part.', picture: 'backhand-index-pointing-right' },
    ask: 'It will not stay together. Can you hold it while I fix it?',
  },
  'group-not-helping': {
    tiny: { text: 'Write down the one part that is yours. Only that part is your job.', picture: 'memo' },
    smaller: { text: 'Write your name next to one part.', picture: 'pencil' },
    ask: 'Our group work is not shared out. Can you help us split it up?',
  },
  'cant-keep-up': {
    tiny: { text: 'Leave a gap. Write only the heading that is showing now.', picture: 'pencil' },
    smaller: { text: 'Put your pen down, and rest your hand.', picture: 'couch-and-lamp' },
    ask: 'It is going too fast for me. Can I have a copy or a photo?',
  },
  late: {
    tiny: { text: 'Write a note for your teacher: “This is late. Can we make a plan?”', picture: 'memo' },
    smaller: { text: 'Put the work in front of you. You do not have to start it yet.', picture: 'open-hands' },
    ask: 'I am late with {name}. Can we agree a new day?',
  },
  screen: {
    tiny: { text: 'Close that game or app. Put your work in its place.', picture: 'mobile-phone' },
    smaller: { text: 'Pause it, or turn the screen face down.', picture: 'pause-button' },
    ask: 'My screen keeps pulling me away from {name}. Can you sit near me?',
  },
  restless: {
    tiny: { text: 'Move about for one minute. Then look at the first part standing up.', picture: 'person-walking' },
    smaller: { text: 'Press your hands together, hard, and let go.', picture: 'open-hands' },
    ask: 'I need to move. Can I stand or walk while I work on {name}?',
  },
  'sore-hand': {
    tiny: { text: 'Put the pencil down. Gently open and close your hand five times.', picture: 'open-hands' },
    smaller: { text: 'Rest your hand on the table.', picture: 'couch-and-lamp' },
    ask: 'My hand aches. Can I rest it, or do this another way?',
  },
  texture: {
    tiny: { text: 'Put it down. Ask for gloves, a tool or something else to use.', picture: 'gloves' },
    smaller: { text: 'Move back from it, and show an adult this screen.', picture: 'tablet' },
    ask: 'This does not feel okay for me. Can I use something else?',
  },
  'too-hot': {
    tiny: { text: 'Have a drink, and take off or put on one layer.', picture: 'cup-with-straw' },
    smaller: { text: 'Show an adult this screen.', picture: 'tablet' },
    ask: 'I cannot work at this temperature. Can I move, or have a short break?',
  },
  noise: {
    tiny: { text: 'Ask to move somewhere calmer, or use ear defenders.', picture: 'headphone' },
    smaller: { text: 'Cover your ears or shade your eyes for a moment.', picture: 'muted-speaker' },
    ask: 'It is too much in here. Can I work somewhere quiet?',
  },
};

const OWN_WAYS: readonly [demand: RegExp, ask: string][] = [
  [/\beyes?\b|\blook(?:ing)? at\b/i, 'Eye contact is hard for me. Can I look away while I listen?'],
  [/\b(?:still|fidget|stim|rock|flap|mov[ei]|hands)/i, 'Keeping still is hard for me. Can I move while I work?'],
];

/** For a pupil who has been told to hide how they listen or move. */
export const insteadOfMasking = (told: string): Start => ({
  tiny: { text: 'Write a note for the adult: “I listen best when I can look away or move.”', picture: 'memo' },
  smaller: { text: 'Show an adult you trust this screen.', picture: 'tablet' },
  ask: OWN_WAYS.find(([demand]) => demand.test(told))?.[1] ?? 'That way is hard for me. Can I show you what helps?',
});
