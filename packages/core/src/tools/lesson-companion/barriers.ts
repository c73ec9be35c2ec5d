import type { Moment } from '../../lesson/lesson';
import { ASSUMPTIONS } from '../../practice/assumptions';
import { everySentence, findAll, MOST_SENTENCES_IN_NOTES } from '../../practice/assumptions/find';
import { BARRIERS, type Barrier } from '../../practice/moves/barriers';
import { WARNINGS } from '../../practice/moves/warnings';
import type { Lens } from '../../practice/tags';
import { actorIn } from '../../practice/triggers/actor';
import { excerpt } from '../../practice/triggers/excerpt';
import type { Hit } from '../../practice/triggers/trigger';
import { oneLine } from '../../text/words';

const SOUGHT = ASSUMPTIONS.filter(({ id }) => BARRIERS.has(id));
const UNMENDED = ASSUMPTIONS.filter(({ id, weight }) => weight === 3 && !BARRIERS.has(id));
const TABLE_ROW = /[\t|].*[\t|]/;

/** The wording is unmistakable, so even a fragment counts in full. */
const sureHit = (trigger: Barrier, moment: Moment, index: number, from: number, to: number): Hit<Barrier> => ({
  trigger,
  moment: { ...moment, role: 'pupil', voice: 'notes' },
  index,
  quote: excerpt(moment.quote, from, to),
  agreement: 1,
  isMainAction: true,
  recurrences: 1,
});

const warningsAt = (moment: Moment, index: number) =>
  WARNINGS.flatMap((warning) => {
    const match = moment.quote.endsWith('?') ? null : warning.cue.exec(moment.quote);
    return match ? [sureHit(warning, moment, index, match.index, match.index + match[0].length)] : [];
  });

/** Where the lesson exposes a pupil or shuts one out, or its teacher has noted a snag. */
export function barrierHits(moments: readonly Moment[]): Hit<Barrier>[] {
  const areNotes = moments.length <= MOST_SENTENCES_IN_NOTES;
  const quotes = moments.map(({ quote }) => quote);
  const assumed = findAll(SOUGHT, quotes)
    .filter(({ index }) => areNotes || actorIn(moments[index]!, moments.length))
    .map(({ assumption, index, from, to }) => sureHit(BARRIERS.get(assumption.id)!, moments[index]!, index, from, to));
  return [...assumed, ...(areNotes ? moments.flatMap(warningsAt) : [])];
}

/** The places of moments that shut a pupil out as they stand, so that no ordinary move may help them along. */
export function momentsToChange(moments: readonly Moment[], barriers: readonly Hit<Barrier>[]): Set<number> {
  const quotes = moments.map(({ quote }) => quote);
  const found = [...barriers.filter(({ trigger }) => trigger.replaces), ...findAll(UNMENDED, quotes)];
  return new Set(found.map(({ index }) => index));
}

/** The reader leaves out a table's column of notes. Those that hold a barrier are put back in their places. */
export function withSideNotes(moments: readonly Moment[], source: string): Moment[] {
  const rows = source.split('\n').filter((line) => TABLE_ROW.test(line));
  const cells = [...new Set(rows.flatMap(everySentence))].slice(0, 2 * MOST_SENTENCES_IN_NOTES);
  const notes = cells
    .filter((cell) => !moments.some(({ quote }) => cell.includes(quote) || quote.includes(cell)))
    .map((quote): Moment => ({ quote, text: quote, role: 'teacher', directives: [], voice: 'notes' }))
    .filter((note) => barrierHits([note]).length > 0);
  const whole = oneLine(source);
  const merged = [...moments];
  for (const note of notes) {
    const place = whole.indexOf(note.quote);
    const next = merged.findIndex(({ quote }) => whole.indexOf(quote) > place);
    merged.splice(next < 0 ? merged.length : next, 0, note);
  }
  return merged;
}

/** A moment that harms pupils as it stands is pointed out even when no ticked lens has a move for it. */
export function beyondTheLenses(barriers: readonly Hit<Barrier>[], lenses: readonly Lens[]): string[] {
  const missed = barriers.find(
    ({ trigger }) => trigger.replaces && !trigger.moves.some(([lens]) => lenses.includes(lens)),
  );
  return missed
    ? [`Outside your lenses, look again at “${missed.quote}” (tick ${missed.trigger.moves[0]![0]} to see why).`]
    : [];
}
