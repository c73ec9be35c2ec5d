import { uncapitalise, wordCount } from '../../text/words';
import { isOneOf, jobOf, pieceOf, standsAlone, type Part } from './part';
import { inShortSentences } from './plain';
import { asASentence, quoted } from './wording';

const LONGEST_LINE = 18;
const AN_OPTION = /^[^:]{0,24}: /;

function openingOf(part: Part, last?: Part): string {
  const { label, words, text, isOrder, sentence } = part;
  if (label === 'optional') return `Only if you want to or have time: ${uncapitalise(text.replace(AN_OPTION, ''))}`;
  if (isOrder) return words;
  if (last?.sentence === sentence) return part.isListed ? `Also include: ${words}` : words;
  return part.isIncluded ? `Include: ${words}` : words;
}

/** A line to tick for everything that an assignment asks, in its own words. */
export function requirementsOf(parts: readonly Part[]): string[] {
  const isAlone = (part: Part) => parts.every((other) => other.sentence !== part.sentence || other.label === 'heading');
  const isOnlyAHeading = (part: Part) =>
    part.label === 'heading' &&
    (part.sentence === 0 || (isAlone(part) ? wordCount(part.words) <= 3 : /^[A-Z]+$/.test(part.words)));
  const asked = parts.filter((part) => !isOneOf(part, 'chat', 'threat') && !isOnlyAHeading(part));
  const lines: string[] = [];
  for (const [at, part] of asked.entries()) {
    const [last, next] = [asked[at - 1], asked[at + 1]];
    const isOwnLine =
      standsAlone(part) && last?.label !== 'heading' && (part.isOrder || (!part.isListed && !jobOf(part)?.isAPart));
    const longer = lines.at(-1) + part.joint + part.text;
    if (last?.sentence === part.sentence && !isOwnLine && wordCount(longer) <= LONGEST_LINE)
      lines.splice(-1, 1, longer);
    else if (pieceOf(part) && !part.isOrder && at === 0 && next?.sentence !== part.sentence)
      lines.push(`Your task: ${quoted(part.words)}.`);
    else lines.push(openingOf(part, last));
  }
  return [...new Set(lines.map((line) => inShortSentences(asASentence(line))))];
}
