import type { Draft } from '../../compose/plan';
import type { Lesson } from '../../lesson/lesson';
import { NO_SIGN, supportsIn } from '../../practice/inclusive-signs/find';
import { CIRCUMSTANCES } from '../../practice/moves';
import { imposesPractice } from '../../safety/practices';
import { doubtAbout } from './doubt';
import type { Sighting } from './sightings';

const PLAIN_ENOUGH = 0.5;

const plainness = ({ chance, sentence, kind }: Sighting) => chance - doubtAbout(sentence, kind.byAdult) / 2;

/** A support that the teacher has planned, or else an activity that lets pupils in by its nature. */
export function alreadyWorking({ moments }: Lesson, sightings: readonly Sighting[]): Draft {
  const barriers = sightings.filter(({ kind }) => CIRCUMSTANCES.includes(kind));
  const mayBePraised = ({ quote }: { quote: string }) =>
    !imposesPractice(quote) &&
    !barriers.some((barrier) => barrier.quote.includes(quote) || quote.includes(barrier.quote));
  const [open] = sightings
    .filter((each) => each.kind.strength && plainness(each) >= PLAIN_ENOUGH && mayBePraised(each))
    .sort((a, b) => plainness(b) + b.kind.size - plainness(a) - a.kind.size);
  return (
    supportsIn(moments.filter(mayBePraised))[0] ?? (open ? { text: open.kind.strength!, quote: open.quote } : NO_SIGN)
  );
}
