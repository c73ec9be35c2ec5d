import type { Start } from './nudge';

/** What a worried pupil may be worried about. The keys are labels of the task-worries sorter. */
export const WORRIES: Readonly<Record<string, Start>> = {
  'late-work': {
    tiny: { text: 'Write a note for your teacher: “This is late. Can we make a plan?”', picture: 'memo' },
    smaller: { text: 'Go near an adult you trust, and show this screen.', picture: 'tablet' },
    ask: 'I am worried because my work is late. Can we make a plan?',
  },
  audience: {
    tiny: { text: 'Try only the very first bit, quietly, where no one is watching.', picture: 'speaking-head' },
    smaller: { text: 'Press your feet down and breathe out slowly.', picture: 'wind-face' },
    ask: 'I am worried about {name|being watched}. Can I try it with one person first?',
  },
  test: {
    tiny: { text: 'Write down one thing you already know for it, on scrap paper.', picture: 'light-bulb' },
    smaller: { text: 'Press your feet down and breathe out slowly.', picture: 'wind-face' },
    ask: 'I am worried about {name|my test}. What happens if I get some wrong?',
  },
  people: {
    tiny: { text: 'Write down the first few words you want to say.', picture: 'memo' },
    smaller: { text: 'Go near an adult you trust.', picture: 'teacher' },
    ask: 'I am worried about {name|being with people}. Can you help me with the first bit?',
  },
  tools: {
    tiny: { text: 'Ask to watch an adult do it first. Touch nothing yet.', picture: 'eyes' },
    smaller: { text: 'Stand where you feel safe, and show an adult this screen.', picture: 'tablet' },
    ask: 'I am worried about {name|this}. Can you show me, and stay with me?',
  },
  spoiling: {
    tiny: { text: 'Ask for a spare bit to practise on. Leave the real one for now.', picture: 'open-hands' },
    smaller: { text: 'Point to the part you are least sure about.', picture: 'backhand-index-pointing-right' },
    ask: 'I am worried I will spoil it. Can you stay while I practise first?',
  },
  mistakes: {
    tiny: { text: 'Make one rough try[ at your {work}] on scrap paper. No one has to see it.', picture: 'pencil' },
    smaller: { text: 'Make one small mark on the scrap paper.', picture: 'pencil' },
    ask: 'I am worried it will not be right. Can I show you a rough try?',
  },
  time: {
    tiny: { text: 'Circle the one part[ of your {work}] that matters most.', picture: 'hollow-red-circle' },
    smaller: { text: 'Press your feet down and breathe out slowly.', picture: 'wind-face' },
    ask: 'I am worried about the time[ for my {work}]. Which part matters most?',
  },
  place: {
    tiny: { text: 'Write or draw the one part of it that worries you most.', picture: 'memo' },
    smaller: { text: 'Go near an adult you trust.', picture: 'teacher' },
    ask: 'I am worried about {name|this}. Can you tell me what will happen?',
  },
  'being-picked': {
    tiny: { text: 'Write a note for your teacher: “Please ask me only if my hand is up.”', picture: 'memo' },
    smaller: { text: 'Press your feet down and breathe out slowly.', picture: 'wind-face' },
    ask: 'Being picked worries me. Can we agree a sign for when I am ready?',
  },
};
