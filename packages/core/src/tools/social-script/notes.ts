// A teacher's notes, cut into separate facts.
import { hasFiniteVerb } from '../../account/grammar';
import { sentencesOf } from '../../text/sentences';
import { oneLine, withoutFullStop } from '../../text/words';
import { standsAlone } from './sentences';
import { withApostrophes } from './shorthand';

const MOST_SENTENCES = 40;
const MOST_PIECES = 20;
const SETS_A_CONDITION = /^(?:if|when|unless|once|after|before|on|at|in|first|then|afterwards|sometimes)\b/i;

function piecesOf(line: string): string[] {
  const pieces = line.split(/(?:,| [-–](?! \d| \w+ \d)) (?![^(]{0,80}\))/);
  const isOneSentence = line.includes(': ') || (SETS_A_CONDITION.test(line) && hasFiniteVerb(pieces[1] ?? ''));
  return isOneSentence || pieces.length > MOST_PIECES ? [line] : pieces;
}

/** A piece that cannot stand alone keeps the company of the one before, since "small" means nothing by itself. */
function joined(pieces: string[]): string[] {
  const notes: string[] = [];
  for (const piece of pieces) {
    const bare = piece.replace(/^and /, '');
    notes.push(notes.length === 0 || standsAlone(bare) ? bare : `${notes.pop()}, ${piece}`);
  }
  return notes;
}

/** Each separate fact, as typed. `kept` gives what is to stay of each piece between commas. */
export const notesIn = (text: string, kept: (piece: string) => string[] = (piece) => [piece]): string[] =>
  sentencesOf(withApostrophes(text).replace(/(\d) ?mins?\./g, '$1 minutes.'))
    .slice(0, MOST_SENTENCES)
    .flatMap((sentence) => withoutFullStop(oneLine(sentence).replace(/^(?:[-*•]|\d{1,2}[.)] ) ?/, '')).split('; '))
    .filter((line) => /[\p{L}\d]/u.test(line))
    .flatMap((line) => joined(piecesOf(line).flatMap(kept)));
