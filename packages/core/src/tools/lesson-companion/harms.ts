// A moment that harms pupils as it stands is changed or pointed out, and never helped along.
import { imposesPractice } from '../../safety/practices';
import { splitSentences, withFullStop } from '../../text/sentences';
import type { Option } from './options';
import type { Sighting } from './sightings';

const MOST_NOTES = 2;

const overlap = (a: Sighting, b: Sighting) => a.quote.includes(b.quote) || b.quote.includes(a.quote);

export const withoutHarms = (sightings: readonly Sighting[], harms: readonly Sighting[]): Sighting[] =>
  sightings.filter((each) => !imposesPractice(each.quote) && !harms.some((harm) => overlap(harm, each)));

/** Notes for the harms that no move on the page deals with. */
export const harmsLeft = (harms: readonly Sighting[], chosen: readonly Option[]): string[] =>
  harms
    .filter((harm) => harm === harms.find(({ kind }) => kind === harm.kind))
    .filter(({ kind }) => !chosen.some(({ source }) => source === kind.id))
    .slice(0, MOST_NOTES)
    .map(({ quote, kind }) => `Also look again at “${withFullStop(quote)}” ${splitSentences(kind.moves[0]!.text)[0]}`);
