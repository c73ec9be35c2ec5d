import { childNameOf } from '@inclusive/core/generation/request';
import { activityChoices } from '@inclusive/core/lesson/choices';
import { readLesson } from '@inclusive/core/lesson/read';
import type { NameGuard } from '@inclusive/core/safety/names';
import { characterCount } from '@inclusive/core/text/words';
import { isTextField, textLimit, type Inputs, type ToolDef } from '@inclusive/core/tools/tool';

export interface Activities {
  titles: string[];
  suggested: number;
}

/** A choice holds for as long as the lesson still offers the same activities. */
export interface ActivityChoice {
  titles: string[];
  index: number;
}

/** Read from the same name-free text that the server gets, so that a position means the same to both. */
export function activitiesOf(tool: ToolDef, inputs: Inputs, names: NameGuard): Activities | undefined {
  const field = tool.fields.filter(isTextField).find(({ lesson }) => lesson === 'activity');
  if (!field) return undefined;
  const lesson = String(inputs[field.key]).trim();
  if (characterCount(lesson) > textLimit(field)) return undefined;
  const swap = names.swapFor(lesson, childNameOf(tool, inputs));
  const { choices, suggested } = activityChoices(readLesson(swap.out(lesson)));
  return choices.length > 1 ? { titles: choices.map(({ title }) => swap.back(title)), suggested } : undefined;
}

export const chosenActivity = ({ titles, suggested }: Activities, choice?: ActivityChoice): number =>
  choice?.titles.length === titles.length && choice.titles[choice.index] === titles[choice.index]
    ? choice.index
    : suggested;
