// Finds the step that a sign is about, from its words, its meaning and the kinds of step where such a stall is seen.
import { similarity, type Kit } from '../../compose/kit';
import { chanceOf } from '../../sorters/sorter';
import { sum } from '../../task/minutes';
import { contentStems, wordSet } from '../../text/words';
import type { Sign } from './account';
import { weightOf, type RatedStep } from './loads';
import { sortStep } from '../../task/step-sorter';

const WORTH = {
  word: 0.22,
  likeness: 0.7,
  sameKind: 0.35,
  usualKind: 0.9,
  snag: 0.4,
  position: 0.3,
  filler: -0.15,
  onlyFetches: -0.4,
  weight: 0.04,
  earlier: 0.01,
  sameAsLast: 0.12,
};
const MOST_FOR_WORDS = 0.7;
const EACH_LESS_USUAL = 0.92;
/** The evidence, apart from the step's weight, that makes a placing more than a guess. */
const PLACED = 0.4;
/** Enough letters for "description" to meet "describe". */
const ROOT_LENGTH = 6;
const SAYS_LITTLE = wordSet(
  'get work tim start go mak put tak just first next last end day every whil thing say keep back off other own whol until after befor minut min sit lesson class over whil giv know wrong right anything everything some two word number down',
);
const THEN_NOTHING =
  /\b(?:then|and) (?:just )?(?:stops?|nothing|sits|stalls|that['’]?s it)$|^(?:(?:stops?|stalls?|stuck|straight|right) )?after\b/i;
const AFTER_WHAT_GOES_WELL = /\bbut (?=\S+ \S+ \S)/i;
const FETCHES = /^(?:collect|fetch|grab|get (?:an?|the|your)) /i;
const NEVER_REACHED = /\b(?:never|doesn['’]?t|don['’]?t) (?:gets? (?:to|as far as|on ?to)|reach)/i;

const TAKES_IN_HAND = /^(?:collect|fetch|grab|get|take|pick up) /i;
const IN_HAND = /\b(?:holding|stands (?:there )?with) ((?:an?|the|his|her|their) \w+)/i;
const EQUIPMENT = { word: /\b(?:equipment|stationery|supplies)\b/i, covers: 'pen pencil ruler calculator' };
/** Words that leave no more steps than this have placed the sign. */
const NARROWED_TO = 2;

const rootOf = (word: string) => word.slice(0, ROOT_LENGTH);

/** A word counts for less the more steps have it, and a step's verb half as much again. */
function sharedWords(clause: string, steps: readonly RatedStep[]): number[] {
  const spelledOut = clause.replace(EQUIPMENT.word, `$& ${EQUIPMENT.covers}`);
  const said = new Set(contentStems(spelledOut).filter((word) => !SAYS_LITTLE.has(word) && !/\d/.test(word)));
  // A thing is often named for what is done with it: "the sharpener", "nothing drawn".
  for (const word of [...said]) said.add(rootOf(word)).add(word.replace(/(?<=\w{4})er$|(?<=w)n$|(?<=writ)ten$/, ''));
  const words = steps.map((step) => [...new Set(contentStems(step.text).map(rootOf))]);
  const worth = (word: string, place: number) =>
    said.has(word) ? (place === 0 ? 1.5 : 1) / words.filter((each) => each.includes(word)).length : 0;
  return words.map((each) => sum(each.map(worth)));
}

/** The step that has most of the clause's words, if it has any. */
export function stepNamedIn(clause: string, steps: readonly RatedStep[]): RatedStep | undefined {
  const shared = sharedWords(clause, steps);
  return steps[shared.indexOf(Math.max(1, ...shared))];
}

/** "Copies the title then stops" is about a later step, and "never gets to the graph" about an earlier one. */
function stepsInQuestion({ words }: Sign, steps: readonly RatedStep[]): readonly RatedStep[] {
  const number = /\bstep (\d+)\b/i.exec(words)?.[1];
  const numbered = number && (steps.find(({ listedAs }) => listedAs === number) ?? steps[Number(number) - 1]);
  if (numbered && !THEN_NOTHING.test(words)) return [numbered];
  // A pupil who is holding a thing has got past fetching it.
  const fetched = stepNamedIn(IN_HAND.exec(words)?.[1] ?? '', steps);
  if (fetched && fetched !== steps.at(-1) && TAKES_IN_HAND.test(fetched.text))
    return steps.slice(steps.indexOf(fetched) + 1);
  const unreached = stepNamedIn(words.split(NEVER_REACHED)[1] ?? '', steps);
  const done = THEN_NOTHING.test(words) ? numbered || stepNamedIn(words, steps) : undefined;
  const left = unreached
    ? steps.slice(0, unreached.number - 1).slice(-2)
    : done
      ? steps.slice(done.number, done.number + 1)
      : [];
  return left.length > 0 ? left : steps;
}

export async function place(
  kit: Kit,
  sign: Sign,
  all: readonly RatedStep[],
  ofTheLastSign?: RatedStep,
): Promise<{ step: RatedStep; isPlaced: boolean }> {
  const steps = stepsInQuestion(sign, all);
  const { stall } = sign;
  const [words, focus] = [sign.words, sign.focus].map((said) => said.split(AFTER_WHAT_GOES_WELL).at(-1)!) as [
    string,
    string,
  ];
  const [inWords, inFocus] = [sharedWords(words, steps), sharedWords(focus, steps)];
  const [said, about] = [await kit.embed(words.toLowerCase()), await sortStep(kit, words)];
  const usualPlace = stall?.falls === 'first' ? all[0] : stall?.falls === 'last' ? all.at(-1) : undefined;
  const evidence = await Promise.all(
    steps.map(async (step, at) =>
      sum([
        Math.min(MOST_FOR_WORDS, WORTH.word * (inWords[at]! / 2 + inFocus[at]!)),
        WORTH.likeness * similarity(said, await kit.embed(step.text.toLowerCase())),
        WORTH.sameKind * sum(about.map(({ label, chance }) => chance * chanceOf(step.kinds, label))),
        (stall?.isGeneral ? WORTH.usualKind / 2 : WORTH.usualKind) *
          sum(stall?.at.map((kind, rank) => chanceOf(step.kinds, kind) * EACH_LESS_USUAL ** rank) ?? []),
        sign.snags.some((snag) => snag.step === step) ? WORTH.snag : 0,
        // A step that only fetches a thing is not where using it goes wrong.
        [step.text, ...step.actions.slice(-1)].some((words) => FETCHES.test(words)) &&
        stall &&
        !stall.at.includes('fetch')
          ? WORTH.onlyFetches
          : 0,
        step.isFiller ? WORTH.filler : 0,
        step === usualPlace ? WORTH.position : 0,
      ]),
    ),
  );
  const scores = evidence.map(
    (score, at) =>
      score +
      WORTH.weight * weightOf(steps[at]!) -
      WORTH.earlier * at +
      (steps[at] === ofTheLastSign && (!stall || stall.isGeneral) ? WORTH.sameAsLast : 0),
  );
  const best = scores.indexOf(Math.max(...scores));
  return {
    step: steps[best]!,
    isPlaced: steps.length <= Math.min(NARROWED_TO, all.length - 1) || evidence[best]! >= PLACED,
  };
}
