import type { EffortId } from './efforts';

/** A kind of job that an assignment sets, small enough to be one step. Its key is a label of the assignment-parts sorter. */
export interface JobKind {
  /** Goes before the teacher's words when they have no verb. */
  verb: string;
  effort: EffortId;
  /** How long it takes when no amount is given. */
  minutes: number;
  /** Minutes for one of each counted thing, by a pattern for its name. The first that is counted applies. */
  per?: Readonly<Record<string, number>>;
  /** How to go about it, true of every job of the kind. */
  how?: string;
  /** Listed after a big piece, it goes into that piece. */
  isAPart?: boolean;
  /** It is done before the piece that it was typed after. */
  leadsUp?: boolean;
}

const THINGS = '(?!minutes|days|marks|weeks|words|points\\))[a-z]+s';
const QUESTIONS = 'questions?|problems|sums|equations|calculations';

export const JOB_KINDS = {
  questions: {
    verb: 'Do',
    effort: 'answering',
    minutes: 12,
    per: { [QUESTIONS]: 1.8, pages: 10, '(?:work)?sheets': 12, [THINGS]: 1.5 },
  },
  comprehension: { verb: 'Do', effort: 'answering', minutes: 14, per: { 'questions?': 2.5 } },
  paper: { verb: 'Do', effort: 'answering', minutes: 60, per: { 'questions?': 10, marks: 1.1 } },
  online: { verb: 'Do', effort: 'answering', minutes: 15, per: { 'questions?': 1.2, 'tasks|lessons': 8 } },
  paragraph: { verb: 'Write', effort: 'writing', minutes: 12, per: { paragraphs: 12 }, isAPart: true },
  sentences: {
    verb: 'Write',
    effort: 'writing',
    minutes: 6,
    per: { 'sentences?|questions?|facts': 2.2, [THINGS]: 3.5 },
    isAPart: true,
  },
  opening: { verb: 'Write', effort: 'writing', minutes: 7, per: { paragraphs: 9 }, isAPart: true },
  ending: { verb: 'Write', effort: 'writing', minutes: 9, isAPart: true },
  method: { verb: 'Write', effort: 'writing', minutes: 8, per: { 'subheadings|sections': 10 }, isAPart: true },
  poem: { verb: 'Write', effort: 'writing', minutes: 16, per: { 'lines?': 1.8, 'poems|haikus?': 9 }, isAPart: true },
  draft: { verb: 'Write', effort: 'writing', minutes: 30 },
  calculate: { verb: 'Work out', effort: 'figuring', minutes: 10, isAPart: true },
  budget: { verb: 'Make', effort: 'figuring', minutes: 25, isAPart: true },
  graph: { verb: 'Make', effort: 'figuring', minutes: 14, per: { 'graphs|charts': 12 }, isAPart: true },
  table: { verb: 'Make', effort: 'figuring', minutes: 8, isAPart: true },
  notes: { verb: 'Make', effort: 'noting', minutes: 11, leadsUp: true },
  define: { verb: 'Write', effort: 'noting', minutes: 12, per: { 'words|terms|sentences|verbs': 1.5 } },
  list: { verb: 'Write', effort: 'noting', minutes: 5, isAPart: true },
  cards: { verb: 'Make', effort: 'noting', minutes: 12, per: { '[a-z]*cards': 2 }, isAPart: true },
  timeline: { verb: 'Make', effort: 'noting', minutes: 18, per: { 'events|dates': 2.5 }, isAPart: true },
  plan: { verb: 'Make', effort: 'planning', minutes: 10, leadsUp: true },
  choose: { verb: 'Choose', effort: 'brief', minutes: 3, leadsUp: true },
  edit: { verb: 'Do', effort: 'improving', minutes: 7 },
  mark: { verb: 'Do', effort: 'improving', minutes: 6 },
  publish: { verb: 'Make', effort: 'other', minutes: 20, per: { pages: 12 } },
  references: { verb: 'Write', effort: 'other', minutes: 7, isAPart: true },
  log: { verb: 'Complete', effort: 'other', minutes: 5 },
  read: {
    verb: 'Read',
    effort: 'reading',
    minutes: 13,
    per: { 'pages?': 2.3, 'chapters|scenes': 13, 'sources|articles|documents|poems': 7, 'books?': 30 },
    leadsUp: true,
  },
  annotate: { verb: 'Mark', effort: 'noting', minutes: 7 },
  watch: { verb: 'Play', effort: 'noticing', minutes: 8, leadsUp: true },
  research: {
    verb: 'Find',
    effort: 'finding',
    minutes: 16,
    per: { sources: 10, facts: 3 },
    leadsUp: true,
  },
  survey: { verb: 'Do', effort: 'finding', minutes: 15, per: { 'people|classmates': 1 }, leadsUp: true },
  observe: { verb: 'Do', effort: 'testing', minutes: 9, leadsUp: true },
  experiment: {
    verb: 'Do',
    effort: 'testing',
    minutes: 12,
    per: { 'trials|repeats': 10 },
    how: 'Ask an adult to check that it is safe before you start.',
  },
  outing: { verb: 'Do', effort: 'noticing', minutes: 50, leadsUp: true },
  discuss: { verb: 'Have', effort: 'other', minutes: 7 },
  spellings: {
    verb: 'Practise',
    effort: 'learning',
    minutes: 9,
    per: { 'words|spellings': 0.9 },
    how: 'Look at each word, cover it, write it and check it.',
  },
  facts: { verb: 'Practise', effort: 'learning', minutes: 7 },
  memorise: {
    verb: 'Learn',
    effort: 'learning',
    minutes: 15,
    how: 'Take a small part at a time: read it, cover it and try it.',
  },
  revise: {
    verb: 'Do',
    effort: 'learning',
    minutes: 22,
    how: 'Take a small part at a time: read it, cover it and test yourself.',
  },
  instrument: { verb: 'Practise', effort: 'practising', minutes: 8 },
  rehearse: { verb: 'Do', effort: 'practising', minutes: 8 },
  present: { verb: 'Give', effort: 'practising', minutes: 7 },
  record: { verb: 'Record', effort: 'recording', minutes: 10 },
  sort: { verb: 'Do', effort: 'making', minutes: 10 },
  kitchen: { verb: 'Do', effort: 'cooking', minutes: 5 },
  cook: { verb: 'Make', effort: 'risky', minutes: 45, how: 'Have an adult with you for anything hot or sharp.' },
  heat: { verb: 'Do', effort: 'risky', minutes: 8, how: 'Have an adult with you for this.' },
  drawing: { verb: 'Draw', effort: 'drawing', minutes: 13, per: { [THINGS]: 7 }, isAPart: true },
  artwork: { verb: 'Make', effort: 'drawing', minutes: 35, per: { 'studies|drawings|copies': 25 }, isAPart: true },
  diagram: { verb: 'Draw', effort: 'drawing', minutes: 12, per: { diagrams: 5 }, isAPart: true },
  map: { verb: 'Make', effort: 'drawing', minutes: 16, per: { maps: 16 }, isAPart: true },
  cover: { verb: 'Make', effort: 'making', minutes: 10, isAPart: true },
  pictures: { verb: 'Add', effort: 'other', minutes: 7, isAPart: true },
  photo: { verb: 'Take', effort: 'other', minutes: 3, per: { 'photos|photographs|shots': 4 }, isAPart: true },
  label: { verb: 'Add', effort: 'other', minutes: 6, isAPart: true },
  trim: { verb: 'Add', effort: 'other', minutes: 4, isAPart: true },
  content: { verb: 'Add', effort: 'other', minutes: 7, isAPart: true },
  chore: { verb: 'Do', effort: 'brief', minutes: 2 },
  wait: { verb: 'Do', effort: 'brief', minutes: 2 },
  upload: { verb: 'Send', effort: 'brief', minutes: 2 },
} satisfies Record<string, JobKind>;

export type JobId = keyof typeof JOB_KINDS;
