import { says } from '../triggers/cues';
import { SUPPORTS } from './supports';

/** What a lesson may already do to let more pupils in, most telling first. The sorter `lesson-assumptions` knows each as "sign:ID". */
export const PLANNED_SIGNS: readonly { id: string; text: string; cue?: RegExp }[] = [
  ...SUPPORTS.filter(({ id }) => id !== 'turn-object'),
  {
    id: 'ahead',
    text: 'This comes ahead of time, so anyone who needs to prepare, or to know what to expect, can do so.',
  },
  {
    id: 'many-voices',
    text: 'The examples come from more than one kind of life, so more pupils can find themselves in the lesson.',
  },
  { id: 'agreed', text: 'What is expected is agreed out loud, so pupils do not have to guess at unwritten rules.' },
];

/** Activities that let pupils in by their nature, for a lesson that names no support. */
export const OPEN_ACTIVITIES: typeof PLANNED_SIGNS = [
  {
    id: 'hands-on',
    cue: says('counters|cubes|manipulatives|card sort|sort (?:\\w+ ){0,2}cards|build'),
    text: 'Pupils work with something they can handle, so understanding does not depend on listening or reading alone.',
  },
  {
    id: 'visual',
    cue: says('(?:show|look at) (?:\\w+ ){0,2}(?:pictures?|photo\\w*|diagrams?|maps?)|flash ?cards'),
    text: 'Pupils have something to look at here, which gives a second way in alongside the words.',
  },
  {
    id: 'together',
    cue: says('in (?:small )?(?:pairs|groups|threes)|with a partner'),
    text: 'Pupils share ideas here, so they can see how others start and need not manage alone.',
  },
];
