// The moves that could go on the page, and what each is worth.
import { A_LONG_TIME, PARTICULARS, SAFETY_DRILL } from '../../practice/moves/grounds';
import type { Move } from '../../practice/moves/kind';
import { CIRCUMSTANCES } from '../../practice/moves';
import { HAZARD, LOOSENS_A_RULE } from '../../practice/moves/safety';
import type { Lens } from '../../practice/tags';
import { doubtAbout } from './doubt';
import { SURE, type Sighting } from './sightings';

export interface Option {
  lens: Lens;
  text: string;
  /** The place and the words of the lesson that it sits under. */
  index: number;
  from: number;
  quote: string;
  clause: string;
  /** The kind of moment that it is for. */
  source: string;
  need: number;
  merit: number;
  /** It changes something harmful, so one such move is enough. */
  mendsHarm?: boolean;
  /** It changes how the lesson is run, which comes before helping with a task. */
  removesBarrier?: boolean;
}

const WORTH = { need: 0.55, chance: 3, size: 0.3, mainPart: 0.3, recurrence: 0.1, circumstance: 0.4, harm: 0.5 };
/** What it costs to quote from the middle of a sentence, and to speak for a whole family. */
const FRAGMENT = 0.5;
const BROADER = 0.1;
/** A published lesson has so many questions and remarks that they would crowd out its main work. */
const IN_A_LONG_PLAN = 0.3;
const MOST_RECURRENCES = 2;
/** Below this a move for the whole lesson is safer. */
const LEAST_MERIT = 1.9;
const MAIN_PART = /\b(?:main|task|development|independent|you do|activity|lab)\b/i;

/** How much of the lesson it is: a long or main part, or one of several like it. */
function weightOf({ sentence, kind, family }: Sighting, all: readonly Sighting[]): number {
  const { heading = '', quote } = sentence;
  const alike = all.filter((each) => each.sentence !== sentence && (each.family ?? each.kind) === (family ?? kind));
  return (
    WORTH.size * kind.size +
    IN_A_LONG_PLAN * Number(!sentence.isJotted && kind.size === 2) +
    WORTH.mainPart * Number(A_LONG_TIME.test(`${heading} ${quote}`) || MAIN_PART.test(heading)) +
    WORTH.recurrence * Math.min(MOST_RECURRENCES, alike.length) +
    WORTH.circumstance * Number(sentence.isJotted && CIRCUMSTANCES.includes(kind)) +
    WORTH.harm * Number(kind.harmful === true)
  );
}

const holds = ({ text, only, unless, done }: Move, { quote, sentence, kind }: Sighting) =>
  only?.test(quote) !== false &&
  !unless?.test(`${sentence.heading ?? ''} ${sentence.quote}`) &&
  !done?.test(sentence.nearby) &&
  PARTICULARS.every(
    ({ said, needed }) => !said.test(text) || needed.test(`${sentence.heading ?? ''} ${sentence.nearby}`),
  ) &&
  (kind.harmful || kind.cue === SAFETY_DRILL || !(LOOSENS_A_RULE.test(text) && HAZARD.test(sentence.nearby)));

export const optionsFrom = (sightings: readonly Sighting[]): Option[] =>
  sightings.flatMap((sighting) => {
    const { sentence, quote, clause, kind, family, chance, familyChance } = sighting;
    const from = sentence.quote.indexOf(quote);
    const isFragment = !sentence.isJotted && from > 1;
    const standing = weightOf(sighting, sightings) - doubtAbout(sentence, kind.byAdult) - FRAGMENT * Number(isFragment);
    const offered = (moves: readonly Move[], sureness: number, cost = 0) =>
      (sureness < SURE ? [] : moves)
        .filter((move) => holds(move, sighting))
        .map(({ lens, text, need }) => {
          const merit = standing + WORTH.need * need + WORTH.chance * sureness - cost;
          return {
            lens,
            text,
            need,
            merit,
            quote,
            clause,
            from,
            index: sentence.index,
            source: kind.id,
            mendsHarm: kind.harmful,
            removesBarrier: CIRCUMSTANCES.includes(kind),
          };
        });
    return [...offered(kind.moves, chance), ...offered(family?.moves ?? [], familyChance, BROADER)].filter(
      ({ merit }) => merit >= LEAST_MERIT,
    );
  });
