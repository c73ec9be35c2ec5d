import { PART_OF_LESSON_NOTE } from '@inclusive/core/edit/lesson-parts';
import { childNameOf } from '@inclusive/core/generation/request';
import { restoreName } from '@inclusive/core/safety/names';
import { docText, TITLE_LIMIT, type Doc } from '@inclusive/core/shapes/doc';
import { readDoc } from '@inclusive/core/shapes/read';
import { cut, fold, oneLine } from '@inclusive/core/text/words';
import { findTool } from '@inclusive/core/tools';
import type { Inputs, Mode } from '@inclusive/core/tools/tool';

export interface Generation {
  id: string;
  toolId: string;
  mode: Mode;
  title: string;
  /** The form as it was filled in, with any child's name. */
  inputs: Inputs;
  /** The request's `activity`, so that Regenerate asks about the same one. */
  activity?: number;
  lessonSource: 'typed' | 'file' | null;
  fileName?: string;
  /** A child's name is a placeholder here: `restoreName` fills it for each screen and sheet. */
  outputMarkdown: string;
  /** The ids of the items that are ticked off. */
  ticks: readonly string[];
  status: 'pending' | 'done' | 'failed' | 'saved';
  errorCode?: string;
  createdAt: string;
  updatedAt: string;
}

export interface StepCardSet {
  generationId: string;
  childName?: string;
  stepCount: number;
  steps: { order: number; text: string; icon: string }[];
}

export const tidyTitle = (title: string): string => cut(oneLine(title), TITLE_LIMIT).trim();

export function childName({ toolId, inputs }: Generation): string {
  const tool = findTool(toolId);
  return tool ? childNameOf(tool, inputs) : '';
}

export function stepCardSetOf(generation: Generation, doc: Doc): StepCardSet | undefined {
  if (!findTool(generation.toolId)?.cardCountKey) return undefined;
  const steps = doc.sections
    .filter((section) => section.shape === 'cards')
    .flatMap((section) => section.items)
    .map(({ text, picture = '' }, index) => ({
      order: index + 1,
      text,
      icon: picture.startsWith('data:') ? 'photo' : picture,
    }));
  return { generationId: generation.id, childName: childName(generation) || undefined, stepCount: steps.length, steps };
}

/** Both sides of a search pass through this. Keyboards differ in their quote marks, and a Greek sigma differs at the end of a word. */
export const searchable = (text: string): string =>
  fold(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/ς/g, 'σ');

/** The title and the words a reader sees. Annotations and spare items are not among them. */
export function searchTextOf(generation: Generation): string {
  const name = childName(generation);
  const doc = restoreName(readDoc(generation.outputMarkdown), name);
  return searchable(`${name}\n${docText({ ...doc, title: generation.title, notes: [] })}`);
}

export const restsOnPart = ({ outputMarkdown }: Generation): boolean => outputMarkdown.includes(PART_OF_LESSON_NOTE);
