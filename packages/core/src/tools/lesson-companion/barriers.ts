import type { Moment } from '../../lesson/lesson';
import { ASSUMPTIONS } from '../../practice/assumptions';
import type { Assumption, Focus } from '../../practice/assumptions/assumption';
import { BROAD } from '../../practice/assumptions/broad';
import { everySentence, findAll, MOST_SENTENCES_IN_NOTES } from '../../practice/assumptions/find';
import { BARRIERS, type Barrier } from '../../practice/moves/barriers';
import { WARNINGS } from '../../practice/moves/warnings';
import type { Lens } from '../../practice/tags';
import { actorIn } from '../../practice/triggers/actor';
import { excerpt } from '../../practice/triggers/excerpt';
import { oneLine } from '../../text/words';
import { clarity, UNCLEAR } from './clarity';
import { adviceOptions, type Option, type Place } from './options';

const WEIGHTY = [...ASSUMPTIONS, ...BROAD].filter(({ weight }) => weight > 1);
const SOUGHT = ASSUMPTIONS.filter(({ id }) => BARRIERS.has(id));
const OWN_LIFE: readonly Focus[] = ['family', 'money'];
const asksAboutHome = ({ risk, focus }: Assumption) => risk === 'exposes' && OWN_LIFE.includes(focus[0]!);
const UNMENDED = ASSUMPTIONS.filter((each) => asksAboutHome(each) || (each.weight === 3 && !BARRIERS.has(each.id)));
const TABLE_ROW = /[\t|].*[\t|]/;

/** The wording is unmistakable, so even a fragment counts in full. */
const TRUST = 1.6;

interface BarrierPlace extends Place {
  barrier: Barrier;
}

const warningsAt = ({ quote }: Moment, index: number) =>
  WARNINGS.flatMap((barrier) => {
    const match = quote.endsWith('?') ? null : barrier.cue.exec(quote);
    return match ? [{ barrier, index, quote: excerpt(quote, match.index, match.index + match[0].length) }] : [];
  });

/** Where the lesson exposes a pupil or shuts one out, or its teacher has noted a snag. */
export function barriersIn(moments: readonly Moment[]): BarrierPlace[] {
  const areNotes = moments.length <= MOST_SENTENCES_IN_NOTES;
  const quotes = moments.map(({ quote }) => quote);
  const isPlainActivity = (moment: Moment) =>
    actorIn(moment, moments.length) && clarity(moment, moment.quote) > UNCLEAR;
  const assumed = findAll(SOUGHT, quotes)
    .filter(({ index }) => areNotes || isPlainActivity(moments[index]!))
    .map(({ assumption, sentence, index, from, to }) => ({
      barrier: BARRIERS.get(assumption.id)!,
      index,
      quote: excerpt(sentence, from, to),
    }));
  return [...assumed, ...(areNotes ? moments.flatMap(warningsAt) : [])];
}

export const barrierOptions = (barriers: readonly BarrierPlace[]): Option[] =>
  barriers.flatMap(({ barrier, ...place }) =>
    adviceOptions(barrier, place, TRUST).map((option) => ({ ...option, alone: barrier.replaces })),
  );

/** A move that repeats or praises an instruction must not pick one that leaves a pupil out. */
export const mayBeRepeated = ({ text }: Moment): boolean => !WEIGHTY.some(({ cue }) => cue.test(text));

/** The places of moments that shut a pupil out as they stand, so that no ordinary move may help them along. */
export function momentsToChange(moments: readonly Moment[], barriers: readonly BarrierPlace[]): Set<number> {
  const quotes = moments.map(({ quote }) => quote);
  const found = [...barriers.filter(({ barrier }) => barrier.replaces), ...findAll(UNMENDED, quotes)];
  return new Set(found.map(({ index }) => index));
}

/** The reader leaves out a table's column of notes. Those that hold a barrier are put back in their places. */
export function withSideNotes(moments: readonly Moment[], source: string): Moment[] {
  const rows = source.split('\n').filter((line) => TABLE_ROW.test(line));
  const cells = [...new Set(rows.flatMap(everySentence))].slice(0, 2 * MOST_SENTENCES_IN_NOTES);
  const notes = cells
    .filter((cell) => !moments.some(({ quote }) => cell.includes(quote) || quote.includes(cell)))
    .map((quote): Moment => ({ quote, text: quote, role: 'teacher', directives: [], voice: 'notes' }))
    .filter((note) => barriersIn([note]).length > 0);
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
export function beyondTheLenses(barriers: readonly BarrierPlace[], lenses: readonly Lens[]): string[] {
  const missed = barriers.find(
    ({ barrier }) => barrier.replaces && !barrier.moves.some(([lens]) => lenses.includes(lens)),
  );
  return missed
    ? [`Outside your lenses, look again at “${missed.quote}” (tick ${missed.barrier.moves[0]![0]} to see why).`]
    : [];
}
