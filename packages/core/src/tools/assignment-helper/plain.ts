const LONGEST_SENTENCE = 20;
const SHORTEST_PART = 4;

/** Places where a long instruction can become two, and the words that then open the second. */
const BREAKS: readonly [at: RegExp, opening: string][] = [
  [/,? (?:including|that includes|which includes) /, 'Include '],
  [/,? (?:and )?(?:making|make) sure /, 'Make sure '],
  [/,? using /, 'Use '],
  [/,? explaining /, 'Explain '],
  [/,? describing /, 'Describe '],
  [/,? showing /, 'Show '],
  [/,? comparing /, 'Compare '],
  [/,? with (?=(?:an?|at least|\d+) )/, 'Include '],
  [/,? (?:that|which) (?=(?:shows|explains|describes|asks|tells|uses|has|will|can) )/, 'Make one that '],
  [/,? or (?=\w+ (?:an?|the|your) )/, 'Or '],
  [/(?<=^Write [^.]{5,80}) (?:about|on) (?=whether|how|why|what|a time)/, 'Write about '],
  [/; /, ''],
];

const lengthOf = (sentence: string) => sentence.split(' ').length;

/** Splits a sentence that is too long for a pupil, where that can be done without losing a word of its meaning. */
export function inShortSentences(sentence: string): string {
  if (lengthOf(sentence) <= LONGEST_SENTENCE) return sentence;
  for (const [at, opening] of BREAKS) {
    const found = at.exec(sentence);
    if (!found) continue;
    const [head, rest] = [sentence.slice(0, found.index), sentence.slice(found.index + found[0].length)];
    if (lengthOf(head) >= SHORTEST_PART && lengthOf(rest) >= 2 && !/\([^)]*$|“[^”]*$/.test(head))
      return `${inShortSentences(`${head}.`)} ${inShortSentences(opening + rest)}`;
  }
  return sentence;
}
