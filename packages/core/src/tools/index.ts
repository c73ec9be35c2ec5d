import type { ToolDef } from './tool';
import * as all from './list';

const inHubOrder = (a: ToolDef, b: ToolDef) => a.order - b.order;

export const tools: readonly ToolDef[] = Object.values<ToolDef>(all).sort(inHubOrder);

export const findTool = (id: string): ToolDef | undefined => tools.find((tool) => tool.id === id);
