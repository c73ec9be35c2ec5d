import { NAME_PLACEHOLDER } from '@inclusive/core/safety/names';
import { isTextField, type ToolDef } from '@inclusive/core/tools/tool';

export const lessonFieldOf = (tool: ToolDef) => tool.fields.filter(isTextField).find(({ lesson }) => lesson);

/** A lesson whose child's name was taken out, in words fit for a form. */
export const unnamed = (lesson: string): string => lesson.split(NAME_PLACEHOLDER).join('the pupil');
