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
export const ACTIVITY_KINDS = [
  'answering-aloud',
  'body-contact',
  'competition',
  'groups',
  'long-reading',
  'movement',
  'noise',
  'performing',
  'sensitive',
  'several-steps',
  'touch-mess',
  'vocabulary',
  'waiting-listening',
  'writing',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];
