// The sorter leans on what a job is about. These words say what it is, so each adds a vote of its own.
import type { JobId } from './jobs';

type Words = Partial<Record<JobId, string>>;

/** The noun that a job's name ends in. */
export const NOUNS: Words = {
  questions: 'worksheet sums problems workbook',
  paragraph: 'paragraph evaluation summary abstract',
  sentences: 'sentence fact caption slogan hypothesis prediction tip',
  opening: 'introduction intro hook',
  ending: 'conclusion',
  method: 'method procedure variables glossary',
  poem: 'poem haiku limerick acrostic sonnet',
  budget: 'budget spreadsheet',
  graph: 'graph chart histogram pictogram',
  table: 'table',
  cards: 'flashcard',
  timeline: 'timeline',
  references: 'bibliography references sources',
  spellings: 'spellings',
  drawing: 'drawing illustration sketch',
  diagram: 'diagram',
  map: 'map',
  pictures: 'image photo',
  label: 'labels',
  trim: 'title heading headline border',
};

/** The verb that an order opens with, where it has only one usual sense. */
export const VERBS: Words = {
  choose: 'choose pick select',
  read: 'read reread',
  watch: 'watch',
  research: 'research',
  survey: 'survey interview',
  outing: 'visit volunteer attend',
  annotate: 'annotate highlight underline',
  calculate: 'calculate',
  paragraph: 'explain summarise summarize justify',
  define: 'define translate',
  memorise: 'memorise memorize',
  edit: 'edit proofread redraft',
  rehearse: 'rehearse',
  label: 'label',
  photo: 'screenshot photograph',
  upload: 'upload',
  wait: 'soak',
};
