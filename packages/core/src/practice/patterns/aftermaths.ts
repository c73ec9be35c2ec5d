/** What the way that a hard moment ends can tell staff. */
export const AFTERMATHS: readonly { cue: RegExp; meaning: string }[] = [
  {
    cue: /\b(?:(?:says?|saying|is|feels?|very) (?:\w+ )?(?:sorry|ashamed|embarrassed|remorseful)|apologi[sz]es|in trouble)/i,
    meaning:
      'The student seems to mind already. What is missing is a way through the moment, and more reasons to care will not supply it.',
  },
  {
    cue: /\b(?:exhausted|sleeps|wiped out|drained)/i,
    meaning: 'Tiredness afterwards suggests how much it costs. Allow recovery before any talk or work.',
  },
  {
    cue: /\b(?:sent (?:out|to|home)|gets? (?:sent|taken|removed|out of)|taken out|removed|goes home|(?:does|did)n['’]?t have to)/i,
    meaning:
      'This deals with the moment and leaves the need behind it unmet, so the same thing is likely to happen again.',
  },
  {
    cue: /\b(?:(?<!(?:can|won)['’]?t |cannot )(?:calms?|settles?|recovers?)(?: down)? (?:\w+ )?(?:in|after|within|once|when|quickly)|by (?:him|her|them)sel)/i,
    meaning: 'The student already has a way of recovering. Protect it, and offer it sooner.',
  },
];
