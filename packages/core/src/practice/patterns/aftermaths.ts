/** What the way that a hard moment ends can tell staff. */
export const AFTERMATHS: readonly { id: string; meaning: string }[] = [
  {
    id: 'after-sorry',
    meaning:
      'The student seems to mind already. What is missing is a way through the moment, and more reasons to care will not supply it.',
  },
  { id: 'after-tired', meaning: 'This suggests how much it costs. Allow recovery before any talk or work.' },
  {
    id: 'after-removed',
    meaning: 'That response leaves the need behind it unmet, so the same thing is likely to happen again.',
  },
  {
    id: 'after-recovers',
    meaning: 'The difficulty is real even though it passes. Notice what helps it to pass, and offer that sooner.',
  },
];
