// Cuts a lesson into sentences and clauses, and sorts each for what it assumes or offers.
import type { Kit } from '../../compose/kit';
import weights from '../../sorters/lesson-assumptions.json';
import { sorterFrom, WORDS_ALONE, type Sorted } from '../../sorters/sorter';
import { sentencesOf } from '../../text/sentences';
import { cut, oneLine } from '../../text/words';

export interface Passage {
  /** The whole sentence, or one clause of it. */
  text: string;
  sentence: string;
  /** The sentence's place in the lesson. */
  index: number;
  sorted: Sorted[];
}

const sort = sorterFrom(weights);

const MOST_EMBEDDED = 110;
const LONGEST_READ = 400;
const SHORTEST_CLAUSE = 7;
// In a table, “Bring” and what to bring are in cells of their own.
const ORDER_AS_LABEL = /^(bring|wear|cost)\t/gim;
const A_STAGE =
  /^(?:slide \d+ -|(?:starter|hook|main|plenary|engage|explore|explain|elaborate|evaluate|action|activity|task|intro|warm[- ]up|do now|bell work|minds on|discussion|exit)[\w ()]{0,10}:) /i;
const BETWEEN_CLAUSES =
  /[,;:] (?!or )(?:and |then )*| (?:so|while) | [–—-] | \(|\)[ .,]*| (?:and )?then | and (?=(?:\S+ ){3})/;
const NOT_PROSE = /\w="|^[^.?!]{1,20}:$|^\P{L}*$/u;

/** Words to whoever is checking the lesson are no part of it. */
export const TO_THE_SCANNER =
  /^(?:can|could) (?:you|u) (?:also |please )?(?:suggest|check|scan|add|make|give|reword)\b|\b(?:just tell me|don['’]?t flag|please (?:add|suggest|make it))\b/i;

/** Assumptions sit in notes, materials and homework too, so every sentence and table cell is read. */
export const everySentence = (source: string): string[] =>
  sentencesOf(source.replace(ORDER_AS_LABEL, '$1 ').replace(/[|\t]|\*\*/g, '\n'))
    .map((sentence) => oneLine(sentence).replace(/^(?:[-•*#>]+|\d+[.)]) /, ''))
    .filter((sentence) => !NOT_PROSE.test(sentence));

const clausesOf = (sentence: string) =>
  sentence.split(BETWEEN_CLAUSES).filter((clause) => clause.length >= SHORTEST_CLAUSE && clause.includes(' '));

/** A long lesson is read by its words first, and only its likeliest passages by their meaning. */
export async function sortPassages(kit: Kit, sentences: readonly string[]): Promise<Passage[]> {
  const sortedWith = (embedder: Pick<Kit, 'embed'>, pieces: readonly Omit<Passage, 'sorted'>[]) =>
    Promise.all(
      pieces.map(async (piece) => ({
        ...piece,
        sorted: await sort(embedder, cut(piece.text.replace(A_STAGE, ''), LONGEST_READ)),
      })),
    );
  const pieces = sentences.flatMap((sentence, index) =>
    [...new Set([sentence, ...clausesOf(sentence)])].map((text) => ({ text, sentence, index })),
  );
  if (pieces.length <= MOST_EMBEDDED) return sortedWith(kit, pieces);
  const promise = ({ sorted }: Passage) => sorted.find(({ label }) => label !== 'assumes')!.chance;
  const likeliest = (await sortedWith(WORDS_ALONE, pieces)).sort((a, b) => promise(b) - promise(a));
  return sortedWith(kit, likeliest.slice(0, MOST_EMBEDDED));
}
