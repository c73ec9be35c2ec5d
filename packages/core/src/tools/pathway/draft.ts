import { UnusableInput, type Draft, type Drafter } from '../../compose/plan';
import { FEELINGS } from '../../practice/regulation/feelings';
import { MOVEMENT_OPTIONS } from '../../practice/regulation/movement';
import type { Feeling, Goal, Place, RegulationOption } from '../../practice/regulation/option';
import { PEOPLE_OPTIONS } from '../../practice/regulation/people';
import { SENSORY_OPTIONS } from '../../practice/regulation/sensory';
import { fill } from '../../text/template';
import { HEADINGS, type pathway } from './form';

const GOALS: Record<Goal, { title: string; otherwise: string }> = {
  calmer: {
    title: 'I want to feel calmer.',
    otherwise: 'Feelings can take a while to change. You have done nothing wrong.',
  },
  ready: { title: 'I want to be ready.', otherwise: 'You may need more time before you work. That is okay.' },
  'more awake': {
    title: 'I want to feel more awake.',
    otherwise: 'You may need rest, food or more time. That is okay.',
  },
  alone: {
    title: 'I want time on my own.',
    otherwise: 'If there is no space to be alone, ask for no talking for a while.',
  },
  help: {
    title: 'I want help.',
    otherwise: 'If the first person is busy, ask someone else. You are allowed to keep asking.',
  },
  'stay as I am': {
    title: 'I want to stay as I am.',
    otherwise: 'You can skip these steps. You can also change your mind.',
  },
};

const ADULTS: Record<Place | '', string> = {
  '': 'Go to an adult you trust.',
  'in class': 'Go to any adult you trust in school.',
  outside: 'Find an adult you know, or the one on duty.',
  'hall or corridor': 'Go to the nearest school adult, or the office.',
  'bus or car': 'Stay in your seat. Tell an adult with you, or the driver when you stop.',
  'at home': 'Find or call an adult you trust. They do not have to live with you.',
};

/** The options that suit the feeling and can be done in the place. Those for the goal lead. */
function ranked(options: readonly RegulationOption[], feeling: Feeling, goal: Goal, place: Place | '') {
  const fit = ({ feelings, goals, places }: RegulationOption) =>
    (goals.includes(goal) ? 10 - goals.indexOf(goal) / 2 : 0) - feelings.indexOf(feeling) / 2 + (places ? 1.5 : 0);
  return options
    .filter(({ feelings, places }) => feelings.includes(feeling) && (!places || places.some((each) => each === place)))
    .sort((a, b) => fit(b) - fit(a));
}

export const draft: Drafter<typeof pathway> = async ({ feeling, goal, place }) => {
  // The pipeline answers these with the help card before any drafting.
  if (feeling === 'pain' || feeling === 'not safe') throw new UnusableInput('This needs an adult now.');

  const { said, accepted, first, indoors } = FEELINGS[feeling];
  const step = (label: string, options: readonly RegulationOption[]): Draft[] =>
    ranked(options, feeling, goal, place).map(({ text, picture }) => ({
      label,
      picture,
      text: fill(text, { feeling: said }),
    }));
  const body = [step('Move', MOVEMENT_OPTIONS), step('Senses', SENSORY_OPTIONS)];
  const people = step('People', PEOPLE_OPTIONS);
  const isIndoors = place !== 'outside' && place !== 'bus or car';
  const needsSomeoneFirst = goal === 'help' || goal === 'alone' || feeling === 'hungry';
  const toAnAdult =
    goal === 'stay as I am'
      ? `Help is there if you want it. ${ADULTS[place]} Say or show: “${said} Please check on me.”`
      : `${ADULTS[place]} Say or show: “${said} I still need help.”`;
  return {
    title: `${said} ${GOALS[goal].title}`,
    sections: [
      {
        heading: HEADINGS.now,
        shape: 'list',
        slots: [
          accepted,
          { text: indoors && isIndoors ? `${first} ${indoors}` : first, picture: 'pause-button', fixed: true },
        ],
      },
      { heading: HEADINGS.steps, shape: 'steps', slots: needsSomeoneFirst ? [people, ...body] : [...body, people] },
      {
        heading: HEADINGS.after,
        shape: 'list',
        slots: [
          { text: GOALS[goal].otherwise, picture: 'hourglass-not-done' },
          { text: toAnAdult, picture: 'teacher', fixed: true },
        ],
      },
    ],
  };
};
