import type { Kit } from '../compose/kit';
import type { StepKind } from '../practice/demands/demand';
import { STEP_KINDS } from '../practice/demands/steps';
import { imposesPractice, PERFORMED } from '../safety/practices';
import { chanceOf, sorterFrom, type Sorted } from '../sorters/sorter';
import weights from '../sorters/task-step.json';
import { sum } from './minutes';

const sort = sorterFrom(weights);

const LONGEST_READ = 200;
const MOST_KEPT = 6;
/** The weight left for "none of these". Words alone, as in demo mode, give every label a smaller chance. */
const DOUBT = { withVector: 0.1, fromWords: 0.02 };

const SURE_TO_LEAVE_OUT = 0.8;
/** A warning or a precaution may name eyes and hands, as masking does. */
const KEEPS_SAFE = /^(?:call|shout|yell|warn)\b|\b(?:protect\w*|goggles|visor|blades?|flames?|sparks?|traffic)\b/i;

export const SURE_OF_KIND = 0.5;

/** What some words are: a kind of step, or a fragment, note, rule, masking or threat. The chances are shared out between the labels. */
export async function sortStep(kit: Kit, words: string): Promise<Sorted[]> {
  const text = words.slice(0, LONGEST_READ).toLowerCase();
  const doubt = (await kit.embed(text)).length === weights.dimensions ? DOUBT.withVector : DOUBT.fromWords;
  const sorted = (await sort(kit, text)).slice(0, MOST_KEPT);
  const total = sum(sorted.map(({ chance }) => chance)) + doubt;
  return sorted.map(({ label, chance }) => ({ label, chance: chance / total }));
}

export const surely = (label: string): Sorted[] => [{ label, chance: 1 }];

export function kindIn(sorted: readonly Sorted[], least = SURE_OF_KIND): StepKind | undefined {
  const likeliest = sorted.find(({ label }) => STEP_KINDS.has(label));
  return likeliest && likeliest.chance >= least ? STEP_KINDS.get(likeliest.label) : undefined;
}

export const chanceOfAStep = (sorted: readonly Sorted[]): number =>
  sum(sorted.map(({ label, chance }) => (STEP_KINDS.has(label) ? chance : 0)));

/** Whether a step asks the pupil to mask, or is a threat. */
export function whyLeftOut(step: string, sorted: readonly Sorted[]): 'masking' | 'threat' | undefined {
  if (chanceOf(sorted, 'threat') >= SURE_TO_LEAVE_OUT) return 'threat';
  const isMasking = chanceOf(sorted, 'masking') >= SURE_TO_LEAVE_OUT && !PERFORMED.test(step) && !KEEPS_SAFE.test(step);
  return isMasking || imposesPractice(step) ? 'masking' : undefined;
}
