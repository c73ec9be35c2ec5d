// Rows that a kind of task and a skill both have.
import type { Criterion } from './rubric';

export const READING_A_TEXT: readonly Criterion[] = [
  {
    name: 'Reading the words',
    levels: [
      'Joins in with words or sounds they know',
      'Works out new words by their sounds or parts',
      'Reads the text accurately and corrects own slips',
      'Works out unfamiliar words from their roots and context',
    ],
  },
  {
    name: 'Phrasing',
    levels: [
      'Follows the text while listening',
      'Reads in short phrases, stopping at full stops',
      'Uses punctuation to group words so that the meaning is clear',
      'Marks where to pause or stress for meaning, and says why',
    ],
  },
  {
    name: 'Understanding',
    levels: [
      'Names someone or something in the text',
      'Retells the main points',
      'Explains why something happened, using the text',
      'Links a part to the whole text or to another one',
    ],
  },
];

export const OWN_PART: Criterion = {
  name: 'Own part',
  levels: [
    'Chooses a job from a list',
    'Does the job with a checklist',
    'Finishes own part so that it fits the group’s plan',
    'Adjusts own part when the plan changes',
  ],
};
