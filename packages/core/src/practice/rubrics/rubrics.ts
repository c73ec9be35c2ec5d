import { LEVELS_FOR_ANY_VERB } from './by-verb';
import { EARLY_SKILLS } from './early-skills';
import { ENGLISH_SKILLS } from './english-skills';
import { EVERYDAY_GOALS } from './everyday-goals';
import { MAKING_AND_PERFORMING } from './making-and-performing';
import { MATHS_AND_SCIENCE } from './maths-and-science';
import { NUMBER } from './maths-number';
import { MATHS_TOPICS } from './maths-topics';
import { NARROW_SKILLS } from './narrow-skills';
import { PROJECTS } from './projects';
import type { Rubric, SkillRubric, TaskRubric } from './rubric';
import { SINGLE_SKILLS } from './single-skills';
import { STUDY } from './study';
import { SUBJECT_SKILLS } from './subject-skills';
import { WRITING } from './writing';

export const RUBRICS: readonly TaskRubric[] = [...WRITING, ...STUDY, ...MATHS_AND_SCIENCE, ...MAKING_AND_PERFORMING];

/** The first whose cue matches, in a field that suits the goal, is used. */
export const SKILL_RUBRICS: readonly SkillRubric[] = [
  ...PROJECTS,
  ...EARLY_SKILLS,
  ...NARROW_SKILLS,
  ...EVERYDAY_GOALS,
  ...SUBJECT_SKILLS,
  ...ENGLISH_SKILLS,
  ...NUMBER,
  ...MATHS_TOPICS,
  ...SINGLE_SKILLS,
];

/** For a goal of knowing or understanding something, with no product named. */
export const UNDERSTANDING: Rubric = {
  criteria: [
    {
      name: 'Knowledge',
      levels: [
        'Picks out one true fact[ about {topic}]',
        'Describes the main facts, with notes or pictures nearby',
        'Gives the main facts about {topic}, with own examples',
        'Spots and corrects a common mistake about it',
      ],
    },
    {
      name: 'Explaining',
      levels: [
        'Matches two ideas that go together',
        'Links two ideas with “because” or “so”',
        'Explains how the main ideas[ about {topic}] connect, with evidence',
        'Applies the ideas to a new case and justifies the answer',
      ],
    },
    {
      name: 'Subject words',
      levels: [
        'Matches a key word to its picture or meaning',
        'Uses key words from a word bank',
        'Uses key words correctly in own explanation',
        'Tells apart terms that are easily confused',
      ],
    },
  ],
  supports: [
    'Give fact and picture cards[ about {topic}] to sort and link before explaining.',
    'Keep the key words on the desk, each with a picture and an example.',
  ],
};

/** The rows that follow a goal's own actions, when the library does not know it. */
export const ANY_SKILL: Rubric = {
  criteria: [
    {
      name: 'Explaining choices',
      levels: [
        'Points to a part of the work that they chose or did',
        'Describes what they did, using a starter or photos',
        'Gives a reason for each main choice or step, in speech, sign or writing',
        'Compares own way with another, and says when each would be better',
      ],
    },
    {
      name: 'Checking and improving',
      levels: [
        'Ticks off one part on a checklist, with a partner',
        'Compares the result with an example',
        'Checks the result against each part of the task, and puts one thing right',
        'Asks for feedback, makes a change and shows the difference',
      ],
    },
  ],
  supports: LEVELS_FOR_ANY_VERB.map(({ support }) => support),
};
