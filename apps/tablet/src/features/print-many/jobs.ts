import type { CardLayout, PrintJob } from '@inclusive/core/print/job';
import { removeName, restoreName } from '@inclusive/core/safety/names';
import { readDoc } from '@inclusive/core/shapes/read';
import { findTool } from '@inclusive/core/tools';
import type { Generation } from '../../data/generation';
import { printable } from '../results/printable';

export const isCardSet = ({ toolId }: Generation): boolean => !!findTool(toolId)?.cardCountKey;

/** Cards print once for each name and once with none. With no names, and for any other result, one copy prints as it is. */
export function jobsFor(generation: Generation, names: readonly string[], layout: CardLayout): PrintJob[] {
  const job = { ...printable(generation), layout };
  if (!isCardSet(generation) || names.length === 0) return [job];
  const doc = readDoc(generation.outputMarkdown);
  // A title typed for one child would put their name on the others' sheets.
  const namesAChild = [job.childName, ...names].some((name) => removeName(generation.title, name) !== generation.title);
  const title = namesAChild ? restoreName(doc).title : generation.title;
  return [...names, ''].map((childName) => ({ ...job, childName, doc: { ...restoreName(doc, childName), title } }));
}
