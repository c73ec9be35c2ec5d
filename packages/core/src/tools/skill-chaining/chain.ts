// Where a chain's steps come from: the teacher, then the library, and last an outline.
import type { Kit } from '../../compose/kit';
import { inPlaceOf } from '../../practice/skills';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { knownChain } from './known';
import { openingOf, skillNamed } from './named-parts';
import { outlineOf } from './outline';
import { stepsOf, type Chain } from './steps';
import { typedChain } from './typed';

async function untypedChain(text: string, kit: Kit): Promise<Chain> {
  const named = skillNamed(text);
  const known = isLeftOut(named) ? undefined : await knownChain(named, kit);
  if (known) return known;
  // A threat in a later sentence is dropped, and does not change which skill is taught.
  if (!isLeftOut(openingOf(text))) return outlineOf(named, text, kit);
  const instead = inPlaceOf(text);
  return { name: instead.name, adapt: instead.adapt, steps: stepsOf(instead), notes: [] };
}

export async function findChain(text: string, kit: Kit): Promise<Chain> {
  const typed = await typedChain(text, kit);
  if (typed) return typed;
  const chain = await untypedChain(text, kit);
  return { ...chain, notes: [...leftOutNotes(text), ...chain.notes] };
}
