import { AFFIRMING_INSTRUCTION, STUDENT_INSTRUCTION } from '../safety/instruction';
import { removeName } from '../safety/names';
import { initialInputs } from '../tools/inputs';
import { isDeviceOnly, type Inputs, type ToolDef } from '../tools/tool';
import { mapTypedText } from '../tools/typed-text';
import { writePrompt } from './prompt';
import type { GenerateRequest } from './wire';

export type RequestExtras = Pick<GenerateRequest, 'activity' | 'context' | 'schoolwork'>;

/** The child's name on the form, or '' when the tool has no such field. */
export function childNameOf(tool: ToolDef, inputs: Inputs): string {
  const field = tool.fields.find(isDeviceOnly);
  return field ? String(inputs[field.key] ?? '').trim() : '';
}

/** The only way from a form to the wire: device-only fields are left out, and the name is taken out of the rest. */
export function buildRequest(tool: ToolDef, form: Inputs, extras: RequestExtras = {}): GenerateRequest {
  const name = childNameOf(tool, form);
  const inputs = mapTypedText(tool, { ...initialInputs(tool.fields), ...form }, (text) => removeName(text, name));
  return {
    system: tool.mode === 'student' ? `${AFFIRMING_INSTRUCTION} ${STUDENT_INSTRUCTION}` : AFFIRMING_INSTRUCTION,
    prompt: writePrompt(tool, inputs),
    toolId: tool.id,
    options: { temperature: 0.4, maxTokens: 2048 },
    inputs,
    ...extras,
  };
}
