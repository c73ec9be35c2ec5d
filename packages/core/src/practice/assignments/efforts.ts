/** What holds for every job that takes the same sort of effort. All its wording is for the pupil. */
export interface Effort {
  /** What to show or ask after such a step. */
  checkIn?: string;
  /** How to get the most from it when time is short. It never drops something that was asked for. */
  shortCut?: string;
  cannotBeHurried?: boolean;
  /** It is no better for being drawn out. */
  isBrief?: boolean;
}

export const EFFORTS = {
  writing: {
    checkIn: 'Show someone what you have written so far. Ask: “Is this what the task asks for?”',
    shortCut: 'Get your main points down as short notes first. Turn them into sentences if there is time.',
  },
  answering: {
    checkIn: 'Check one answer with someone. Ask about any question that has you stuck.',
    shortCut: 'Do the questions you can first, and put a dot by the rest.',
  },
  reading: {
    checkIn: 'Tell or show someone one thing you have read. Ask about any word that you do not know.',
    shortCut: 'Read at your usual speed, and mark the place where you stop.',
  },
  noticing: { checkIn: 'Tell or show someone one thing you found out.', cannotBeHurried: true },
  finding: {
    checkIn: 'Show someone what you have found. Ask: “Is this enough?”',
    shortCut: 'Stop searching when the time for it is up, and use what you have found.',
  },
  noting: {
    checkIn: 'Show someone what you have put down so far. Ask: “Have I got the main things?”',
    shortCut: 'Get the key words down first. Add detail if there is time.',
  },
  planning: { checkIn: 'Show someone your plan. Ask: “Is anything missing?”' },
  drawing: {
    checkIn: 'Show someone what you have drawn so far. Ask: “Does it show what the task asks for?”',
    shortCut: 'Get the outlines down first. Add detail if there is time.',
  },
  figuring: {
    checkIn: 'Check one of your numbers with someone before you go on.',
    shortCut: 'Get the numbers right first. Leave making it neat until last.',
  },
  learning: {
    checkIn: 'Ask someone to test you, or test yourself. Mark what needs another go.',
    shortCut: 'Start with the parts that you do not know yet.',
  },
  practising: {
    checkIn: 'Pick the one part that needs another go. Try it with someone if you like.',
    shortCut: 'Practise the hardest part first.',
  },
  making: {
    checkIn: 'Show someone what you have made so far. Say or point to what comes next.',
    shortCut: 'Get every part in place in a simple way first. Leave making it look good until last.',
  },
  testing: { checkIn: 'Show an adult what has happened so far. Ask about anything that looks odd.' },
  cooking: {
    checkIn: 'Ask an adult to check the food with you before you go on.',
    shortCut: 'Ask an adult to help you finish. Never shorten the cooking time.',
  },
  risky: {
    checkIn: 'Ask an adult to check that everything is safe before you go on.',
    shortCut: 'Ask an adult to help you finish. Never rush with heat or sharp tools.',
    cannotBeHurried: true,
  },
  coding: {
    checkIn: 'Run what you have and save it. Ask about any error that has lasted five minutes.',
    shortCut: 'Save a version that runs, and list what is still to add.',
  },
  recording: { shortCut: 'Keep your first clear take, even if it has small slips.' },
  improving: { checkIn: 'Show someone one change you made. Ask: “Is this better?”' },
  other: {},
  brief: { isBrief: true },
} satisfies Record<string, Effort>;

export type EffortId = keyof typeof EFFORTS;

export const effortOf = (id: EffortId): Effort => EFFORTS[id];
