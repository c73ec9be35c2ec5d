// "If you do one thing" repeats the opening of a move, so it has to follow that move through edits.
import { changedUnder, followed, writtenUnder } from '../../edit/follow';
import type { Doc, Item, ItemContent } from '../../shapes/doc';
import { withFullStop } from '../../text/sentences';

export const HEADINGS = { working: 'Already working', moves: 'Moves', oneThing: 'If you do one thing' } as const;

// Words to say are kept whole, even when they run to two sentences.
const FIRST_SENTENCE = /^(?:[^.?!“]|“[^”]*”)*?(?:[.?!]|“[^”]*[.?!]”)(?= [A-Z]|$)/;
const BECAUSE = ' Start here because ';

const actionOf = ({ text }: ItemContent) => withFullStop(FIRST_SENTENCE.exec(text)?.[0] ?? text);

export const oneThingText = (move: ItemContent, reason?: string): string =>
  reason ? `${actionOf(move)}${BECAUSE}${withFullStop(reason)}` : actionOf(move);

/** The line for its move as that is now, or nothing when the move has gone. */
function followedLine(line: ItemContent, was: Item[], now: Item[]): ItemContent[] {
  const old =
    was.find((move) => line.text.startsWith(actionOf(move))) ??
    was.find(({ label, quote }) => label && label === line.label && quote === line.quote);
  if (!old) return [line];
  const move = now.find(({ id }) => id === old.id);
  if (!move) return [];
  const reason = line.text.split(BECAUSE)[1];
  const { label } = move.label === old.label ? line : move;
  const { quote } = move.quote === old.quote ? line : move;
  const text = followed(line.text, oneThingText(old, reason), oneThingText(move, reason));
  return [{ text, ...(label && { label }), ...(quote && { quote }) }];
}

/** Its spares are the next most urgent moves, so they follow too, and the first takes over from a removed one. */
export function followMoves(before: Doc, after: Doc): Doc {
  const [was, now] = [writtenUnder(before, HEADINGS.moves), writtenUnder(after, HEADINGS.moves)];
  const follow = ({ id, spares: held = [], ...shown }: Item): Item[] => {
    const [first, ...spares] = [shown, ...held].flatMap((line) => followedLine(line, was, now));
    return first ? [{ id, ...first, ...(spares.length > 0 && { spares }) }] : [];
  };
  return changedUnder(after, [[HEADINGS.oneThing, (items) => items.flatMap(follow)]]);
}
