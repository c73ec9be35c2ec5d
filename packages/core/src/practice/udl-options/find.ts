// Finds the barriers in one sentence, which may list several.
import type { Kit } from '../../compose/kit';
import weights from '../../sorters/lesson-barrier.json';
import { wordCount } from '../../text/words';
import { fineSorterFrom, hasClearLead } from '../topics/fine-sorter';
import { BARRIERS } from './barriers';
import { barriersNamedIn } from './named';
import type { Barrier } from './option';

const sort = fineSorterFrom(weights);

const MOST_CLAUSES = 6;
const LEAST_TO_QUOTE = 4;
const SURE = 0.65;
/** Enough for words that were given as a barrier, so that the only question is which. */
const LIKELIEST = 0.3;
const BETTER_THAN_NOTHING = 0.2;
const OWN_SUBJECT = /^(?:\d+|one|two|three|four|another|several|a|some|many|most|half|lots|others|the|they) \S+ \S+/i;
/** Who it is about says nothing of the barrier, and can drown the one word that does. */
const WHO =
  /^(?:(?:\d+|one|two|three|four|five|another|several|an?|few|couple|lots?|some|many|most|half|of|them|they|my|the|very|little|pupils?|students?|kids?|child(?:ren)?|chn|boys?|girls?|with|who|has|have|is|are) )+/i;
/** Whichever of these is meant, it can be answered as a hard part of the work. */
const IN_THE_WORK = ['hard-part', 'slip', 'misconception', 'mix-ups', 'earlier-step', 'choosing'];
const BETWEEN_HALVES = / (?:and|&|\+|who) /;
const BETWEEN_CLAUSES =
  /, (?:and |but |so )?| [–—-] | (?:and|but|plus) (?=(?:\d+|one|two|three|four|another|several|some|a few|a couple|half|lots|many|most|others|the \w+ \w+|it|I)\b)/i;

export interface Mentions {
  known: { barrier: Barrier; words: string }[];
  /** Clauses that stand by themselves, or else the whole sentence, where no barrier was found. */
  unknown: string[];
}

/** `isExpected` when the sentence was typed as a barrier, and not in passing. */
export async function barriersIn(kit: Kit, sentence: string, isExpected: boolean): Promise<Mentions> {
  const found = new Map<string, string>();
  async function lookIn(words: string, least: number) {
    const asTyped = await sort(kit, words);
    const bare = asTyped[0]!.chance < least && least < SURE ? await sort(kit, words.replace(WHO, '')) : asTyped;
    const sorted = bare[0]!.chance > asTyped[0]!.chance ? bare : asTyped;
    const { label, chance } = sorted[0]!;
    const isMeant = chance >= least || (least < SURE && hasClearLead(sorted));
    if (isMeant && !found.has(label)) found.set(label, words);
    return isMeant;
  }
  const unknown: string[] = [];
  const least = isExpected ? LIKELIEST : SURE;
  for (const clause of sentence.split(BETWEEN_CLAUSES).slice(0, MOST_CLAUSES)) {
    const standsAlone = isExpected && OWN_SUBJECT.test(clause);
    const answers = [await lookIn(clause, standsAlone ? BETTER_THAN_NOTHING : least)];
    // One clause may name two things, but half of it can mislead, so each half must be sure.
    const halves = clause.split(BETWEEN_HALVES);
    if (halves.length === 2) for (const half of halves) answers.push(await lookIn(half, SURE));
    const named = barriersNamedIn(clause);
    for (const id of named) if (!found.has(id)) found.set(id, clause);
    answers.push(named.length > 0);
    if (standsAlone && wordCount(clause) >= LEAST_TO_QUOTE && !answers.includes(true)) unknown.push(clause);
  }
  if (found.size === 0) await lookIn(sentence, isExpected ? BETTER_THAN_NOTHING : SURE);
  if (found.size === 0 && isExpected) {
    const aboutTheWork = (await sort(kit, sentence)).filter(({ label }) => IN_THE_WORK.includes(label));
    if (aboutTheWork.reduce((sum, { chance }) => sum + chance, 0) >= BETTER_THAN_NOTHING)
      found.set('hard-part', sentence);
  }
  const known = [...found].map(([label, words]) => ({ barrier: BARRIERS.find(({ id }) => id === label)!, words }));
  return { known, unknown: known.length > 0 ? unknown : [sentence] };
}
