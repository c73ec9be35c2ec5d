// Moves that are built from a moment's own words, so they cannot belong to another activity.

export const CHECKLIST_MOVE =
  'Split this into a tick list that stays in front of pupils: {steps}. They then need not hold the order in mind.';

export const LISTED_WORDS_MOVE =
  'Before this, say {words} aloud and put each up with a picture or plain meaning. Nobody then has to decode or spell them alone.';

export const HARD_WORD_MOVES = {
  one: 'Before this, put up the word {words}, say it in parts and show an example beside it. Leave it in view, so nobody has to decode or spell it alone.',
  several:
    'Before this, put up {words}, say each in parts and show an example beside it. Leave them in view, so nobody has to decode or spell them alone.',
};

export const OPENING_MOVE =
  'Put this question on the board with the opening “{opening}”, then wait ten seconds. Take answers that are written, drawn or pointed to as well as spoken.';

/** How an answer to each form of question can start. */
export const OPENINGS: readonly (readonly [question: RegExp, opening: string])[] = [
  [/\bwhat (?:do|did) (?:you|they) notice\b|\bwhat they notice\b/i, 'I notice…'],
  [/\bwhat (?:can|do|did) (?:you|they) see\b/i, 'I can see…'],
  [/\bwhat (?:do you think )?(?:will|would|might) happen\b/i, 'I think that… because…'],
  [/\bhow (?:do|did|can) (?:you|we|they) (?:know|tell)\b/i, 'I can tell because…'],
  [/\b(?:how|what) (?:could|can|might) (?:we|you)\b/i, 'We could…'],
  [/\bwhat(?: is|['’]s) (?:the same|different)\b/i, 'Both… but only…'],
  [/(?:^|[:"“] ?)why\b/i, 'It might be because…'],
  [/(?:^|[:"“] ?)which\b.*\b(?:best|better|most|would you|do you (?:think|prefer))\b/i, 'I choose… because…'],
];
