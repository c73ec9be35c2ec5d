const ASKS_FOR_THE_WORK =
  /\b(?:(?:do|write|finish|answer|solve) (?:my|this|these|question)|for me|of \d+|the answers?|write (?:me )?an? (?:essay|story|poem|paragraph))\b/i;
const FRACTION = String.raw`\d+\s?/\s?\d+`;
const ANY_FRACTION = String.raw`(?:\d{1,3}/\d{1,3}|\b(?:half|halves|thirds?|quarters?|fifths?|sixths?|eighths?|tenths?)\b)`;

/** A sum that a pupil typed, and the idea that it practises. The first that fits is taken. */
const SUMS: readonly (readonly [RegExp, string])[] = [
  [/[a-z](?:²|\^2).*=/i, 'quadratic'],
  [/\d[a-z] ?[-+−] ?\d+ ?= ?-?\d+(?!\w)/i, 'two step equation'],
  [/\d[a-z]\b.*=|\b[a-z] ?[-+−] ?\d+ ?=/i, 'equation'],
  [/\d\([^)]*[a-z]/i, 'expanding brackets'],
  [/\d ?(?:%|percent) of \W?\d/i, 'percentage of an amount'],
  [/\bround \d/i, 'rounding'],
  [new RegExp(`${FRACTION} of \\d`), 'fraction of an amount'],
  [new RegExp(`${FRACTION} ?(?:\\+|plus|add) ?${FRACTION}`), 'adding fractions'],
  [new RegExp(`${FRACTION} ?(?:[-−]|minus|take away) ?${FRACTION}`), 'subtracting fractions'],
  [new RegExp(`${FRACTION} ?(?:[x×*]|times) ?${FRACTION}`), 'multiplying fractions'],
  [new RegExp(`${FRACTION} ?(?:÷|divided by) ?${FRACTION}`), 'dividing fractions'],
  [new RegExp(`simplify ${FRACTION}`, 'i'), 'simplifying fractions'],
  [/\d ?[-+−] ?\d+ ?[x×*÷] ?\d/, 'order of operations'],
  [/\d ?(?:[x×*]|times) ?\d/i, 'multiplication'],
  [/\d ?(?:÷|divided by|shared by) ?\d/i, 'division'],
  [/\d ?(?:\+|plus|add) ?\d/i, 'addition'],
  [/\d(?: - | ?(?:−|minus|take away) ?)\d/i, 'subtraction'],
];

/** A question about two fractions that names no idea. */
const COMPARISONS: readonly (readonly [RegExp, string])[] = [
  [/\b(?:same|equals?|equivalent)\b|=/i, 'equivalent fractions'],
  [/\b(?:bigger|smaller|larger|greater|more|less)\b/i, 'comparing fractions'],
];

const ideaBehindComparison = (typed: string): string | undefined =>
  typed.match(new RegExp(ANY_FRACTION, 'gi'))?.length === 2
    ? COMPARISONS.find(([words]) => words.test(typed))?.[1]
    : undefined;

const NEGATIVE = String.raw`(?:minus|negative)(?:e?s)?`;

/** A question about a method that does not use its name. The first that fits is taken. */
const METHODS: readonly (readonly [RegExp, string])[] = [
  [/\d ?(?:%|percent) of (?:something|a number|an amount|things|stuff)\b/i, 'percentage of an amount'],
  [new RegExp(`${ANY_FRACTION} of (?:something|a number|an amount)`, 'i'), 'fraction of an amount'],
  [new RegExp(`(?:minus\\w*|subtract\\w*|tak\\w+ away) (?:an? )?${NEGATIVE}`, 'i'), 'subtracting negative numbers'],
  [
    new RegExp(`${NEGATIVE} (?:times|x|multiplied by) (?:an? )?${NEGATIVE}|(?:negatives|minuses) make`, 'i'),
    'multiplying negative numbers',
  ],
  [/\bdivid\w+ by (?:zero|0)(?![\d.])/i, 'dividing by zero'],
  [/\bproduct of (?:its )?prime/i, 'prime factorisation'],
];

export const ideaBehindQuestion = (typed: string): string | undefined =>
  METHODS.find(([words]) => words.test(typed))?.[1] ?? ideaBehindComparison(typed);

export const ideaBehindSum = (typed: string): string | undefined => SUMS.find(([sum]) => sum.test(typed))?.[1];

export const asksForTheWork = (typed: string): boolean => ASKS_FOR_THE_WORK.test(typed);
