import { childNameOf } from '@inclusive/core/generation/request';
import { restoreName } from '@inclusive/core/safety/names';
import { readDoc } from '@inclusive/core/shapes/read';
import { findTool } from '@inclusive/core/tools';
import type { Generation } from '../../data/generation';

/** What both the screen and the page show of a result. One whose tool has gone still draws. */
export function printable({ toolId, inputs, outputMarkdown, title, createdAt, mode }: Generation) {
  const tool = findTool(toolId);
  const childName = tool ? childNameOf(tool, inputs) : '';
  const doc = { ...restoreName(readDoc(outputMarkdown), childName), title };
  return { doc, childName, toolName: tool?.name ?? 'Result', date: createdAt, mode };
}
