export const LENSES = [
  'sensory',
  'executive function',
  'communication',
  'social',
  'attention and movement',
  'literacy',
  'anxiety',
] as const;
export type Lens = (typeof LENSES)[number];

/** The kinds of thing that pupils are asked to do. */
export type ActivityKind =
  | 'answering-aloud'
  | 'body-contact'
  | 'competition'
  | 'drawing-making'
  | 'groups'
  | 'long-reading'
  | 'movement'
  | 'noise'
  | 'number-work'
  | 'open-choice'
  | 'performing'
  | 'screens'
  | 'sensitive'
  | 'several-steps'
  | 'timed'
  | 'touch-mess'
  | 'transitions'
  | 'vocabulary'
  | 'waiting-listening'
  | 'writing';
