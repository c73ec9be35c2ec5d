import { defineTool } from '../tool';
import { followDay } from './follow';
import { HEADINGS } from './sums';

export const spoonTheoryPlanner = defineTool({
  id: 'spoon-theory-planner',
  mode: 'student',
  order: 5,
  name: 'Spoon Theory Planner',
  purpose: 'Plan my energy',
  picture: 'spoon',
  tips: [
    'A spoon stands for a bit of your energy. Some days you have more, and some days less.',
    'Add things in the order you will do them. You choose what each one costs you.',
    'Food, drink, toilet, medicine and rest always stay in your plan.',
  ],
  fields: [
    {
      key: 'spoons',
      label: 'Spoons I have today',
      kind: 'number',
      required: true,
      min: 1,
      max: 20,
      default: 10,
      unit: 'spoons',
    },
    {
      key: 'activities',
      label: 'Things in my day',
      kind: 'list',
      required: true,
      min: 0,
      max: 20,
      maxRows: 15,
      unit: 'spoons',
      budgetKey: 'spoons',
      chips: [
        { value: 'Getting ready', picture: 't-shirt', cost: 1 },
        { value: 'Getting to school', picture: 'bus', cost: 1 },
        { value: 'Assembly', picture: 'school', cost: 2 },
        { value: 'Maths', picture: 'abacus', cost: 2 },
        { value: 'Writing', picture: 'writing-hand', cost: 2 },
        { value: 'Group work', picture: 'busts-in-silhouette', cost: 3 },
        { value: 'Lunch', picture: 'sandwich', cost: 1 },
        { value: 'PE', picture: 'running-shoe', cost: 3 },
        { value: 'A test', picture: 'memo', cost: 3 },
        { value: 'A club', picture: 'soccer-ball', cost: 2 },
        { value: 'Homework', picture: 'books', cost: 2 },
        { value: 'Rest', picture: 'couch-and-lamp', cost: 0 },
      ],
    },
  ],
  promptTemplate:
    'Plan a pupil’s energy in spoons. Add up the costs and state any overage exactly. Shrink, move or ask for help ' +
    'before dropping anything. Never cut food, drink, toilet, medicine or rest. Use the headings "My spoons", ' +
    '"My day", "What could change" and "Recharge".\n\nSpoons they have: {spoons}\nActivities, with costs: {activities}',
  outputSections: () => Object.values(HEADINGS),
  followEdit: followDay,
  example: {
    spoons: 8,
    activities: [
      { name: 'Maths test', cost: 3, must: true },
      { name: 'Lunch', cost: 1, must: false },
      { name: 'Group work', cost: 3, must: false },
      { name: 'Homework', cost: 3, must: false },
    ],
  },
});
