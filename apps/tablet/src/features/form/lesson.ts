import { NAME_PLACEHOLDER, removeName } from '@inclusive/core/safety/names';
import { findTool } from '@inclusive/core/tools';
import { isTextField, type ToolDef } from '@inclusive/core/tools/tool';
import { childName, type Generation } from '../../data/generation';

export const lessonFieldOf = (tool: ToolDef) => tool.fields.filter(isTextField).find(({ lesson }) => lesson);

/** A lesson whose child's name was taken out, in words fit for a form. */
export const unnamed = (lesson: string): string => lesson.split(NAME_PLACEHOLDER).join('the pupil');

/** A result's lesson for another tool, which may have no name field to know the child's name by. */
export function lessonOf(generation: Generation): string {
  const tool = findTool(generation.toolId);
  const field = tool && lessonFieldOf(tool);
  return field ? unnamed(removeName(String(generation.inputs[field.key] ?? ''), childName(generation))) : '';
}
