import { findTool } from '../tools';
import { checkInputs } from '../tools/inputs';
import { sendableFields, type Inputs, type ToolDef } from '../tools/tool';
import { inputsFromPrompt } from './prompt';
import type { GenerateRequest } from './wire';

type ReadRequest = { ok: true; tool: ToolDef; inputs: Inputs } | { ok: false; code: string; message: string };

/** The tool that a request names and its checked form, or why it cannot be used. */
export function readRequest({ toolId, inputs, prompt }: GenerateRequest): ReadRequest {
  const tool = findTool(toolId);
  if (!tool) {
    return {
      ok: false,
      code: 'unknown-tool',
      message: 'This server does not have that tool. Ask for it to be updated.',
    };
  }
  const checked = checkInputs(sendableFields(tool), inputs ?? inputsFromPrompt(tool, prompt));
  if (checked.ok) return { ok: true, tool, inputs: checked.inputs };
  const message = checked.problems.map((p) => `${p.label} (${p.key}): ${p.message}`).join(' ');
  return { ok: false, code: 'invalid-input', message };
}
