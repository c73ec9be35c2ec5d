import type { StepKindId } from './step-kinds';

const PEN = 'paper and a pen, or a device to write on';
const TEXT = 'the text, in print or as audio';
const EQUIPMENT = 'the equipment, and any safety gear';

/** What a pupil needs in order to do each sort of step. */
export const STEP_NEEDS: Partial<Record<StepKindId, string>> = {
  device: 'a charged device and your login',
  listen: 'the thing to watch or listen to',
  copy: PEN,
  read: TEXT,
  mark: 'a highlighter',
  plan: 'scrap paper or sticky notes',
  ideas: 'scrap paper or sticky notes',
  calculate: 'paper for your working',
  research: 'your sources, and a page for notes',
  notes: PEN,
  recall: 'the list or notes to learn from',
  reason: PEN,
  measure: 'your measuring tools',
  graph: 'squared paper and a ruler',
  record: 'a table or log to fill in',
  answer: 'the questions',
  write: PEN,
  slides: 'a charged device and your login',
  handle: 'your tools and materials',
  label: 'a pencil and ruler',
  draw: 'paper and things to draw with',
  cut: 'scissors and glue',
  cook: 'the ingredients, and an adult for heat and knives',
  code: 'a charged device and your login',
  experiment: EQUIPMENT,
  build: 'your materials',
  move: 'a clear space',
};

/** What to show or ask after each sort of step, said to the pupil. */
export const STEP_CHECK_INS: Partial<Record<StepKindId, string>> = {
  read: 'Tell or show someone one thing you have read. Ask about any word that is in the way.',
  listen: 'Tell or show someone one thing you noticed. Ask for any part that you missed.',
  mark: 'Show someone what you marked. Ask: “Have I found the right parts?”',
  choose: 'Show someone your choice. If you are torn, take the first one.',
  ideas: 'Show someone your ideas, and circle the one you will use.',
  plan: 'Show someone your plan. Ask: “Is anything missing?”',
  calculate: 'Check one answer with someone. If it differs, compare your steps with the example.',
  research: 'Show someone what you have found. Ask: “Is this enough to start?”',
  notes: 'Show someone your notes. Ask: “Have I got the main things?”',
  recall: 'Ask someone to test you on three, or test yourself. Put aside the ones you know.',
  reason: 'Show someone your reason. Ask: “Can you follow my thinking?”',
  measure: 'Show someone one measurement, with its unit, before you go on.',
  graph: 'Show someone your scale and your first few values.',
  record: 'Look over your results. Ask about any that look odd.',
  answer: 'Count the questions you have done. Ask about one that has you stuck.',
  write: 'Show someone what you have written so far. Ask: “Am I on track?”',
  draw: 'Show someone your drawing so far. Ask: “Is this enough detail?”',
  slides: 'Show someone your slide headings. Ask: “Is anything missing?”',
  label: 'Show someone your labels. Ask: “Is any missing?”',
  code: 'Run what you have and save it. Ask about any error that has lasted five minutes.',
  experiment: 'Show an adult your set-up and your results so far.',
  build: 'Show someone what you have made so far. Say or point to what comes next.',
  rehearse: 'Pick the one part that needs another go. Try it with someone if you like.',
  team: 'Check that everyone in your group knows their next job.',
};
