// Short names, cut from an instruction's own words at a place where they still make sense.
import { shorten, withoutFullStop } from '../text/words';

const LONGEST_NAME = 10;
const LONGEST_READ = 300;
const SHORTEST_NAME = 3;
const A_TAIL =
  /: |[,;] (?=(?:\w+ing|each|with|one|live|alone|then)\b)| \(| (?=(?:about|on|in|into|for|from|with|using|to(?! \d)|at(?! a time)|by|that|which|until|before|after|explaining|describing|evaluating|showing|comparing|including|of(?= (?:an?|the|your) ))\b \S)/g;
const DANGLES =
  /\b(?:go|move|put|log|fill|hand|turn|an?|the|your|what|how|out|on|to|of|it|one|and|or|each|someone|is|are|up|down)$/i;
const countOf = (words: string) => words.split(' ').length;

/** "Write a paragraph" for "Write a paragraph evaluating how balanced your diet is". */
export function shortName(step: string): string {
  const whole = withoutFullStop(shorten(step, LONGEST_READ)).replace(/[“"]([^”"]*)[”"]/g, '‘$1’');
  if (countOf(whole) <= LONGEST_NAME || (whole.endsWith('?') && !/^\w+ \w+ [^:]+:/.test(whole))) return whole;
  const cuts = [...whole.matchAll(A_TAIL)]
    .map(({ index }) => withoutFullStop(whole.slice(0, index)))
    .filter((cut) => countOf(cut) >= 2 && !DANGLES.test(cut) && !/\([^)]*$|‘[^’]*$|\b(?:wh\w+|how)\b/.test(cut));
  const atOf = whole.split(/ of (?=\p{Lu})/u)[0]!;
  return cuts.find((cut) => countOf(cut) >= SHORTEST_NAME) ?? (countOf(atOf) >= SHORTEST_NAME ? atOf : whole);
}

/** What an order makes, in words that fit after "your": "6-slide presentation". */
export function workNamedIn(order: string): string | undefined {
  const [, name] =
    /^\w+(?:, \w+)*(?: and \w+)? (?:(?:an?|the|your(?: own)?) |(?=(?:two|three|four|five|\d+) [a-z]+s\b))([^.]+)/i.exec(
      order,
    ) ?? [];
  const work = name
    ?.split(A_TAIL)[0]
    ?.split(
      / (?:of|as|where|(?<!thank )you|possible|and|set|out|based|inspired|called|made|(?<=\S+ \S+ )(?<!(?:week|day|page|word|minute) )\w+ing)(?: |$)/,
    )[0];
  return work && countOf(work) <= 5 && !/\b(?:an?|the|your|their|my)\b/i.test(work) ? work : undefined;
}
