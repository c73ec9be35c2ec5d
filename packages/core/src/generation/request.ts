import { AFFIRMING_INSTRUCTION, STUDENT_INSTRUCTION } from '../safety/instruction';
import { NO_NAMES, type NameGuard, type NameSwap } from '../safety/names';
import { initialInputs } from '../tools/inputs';
import { isDeviceOnly, type Inputs, type ToolDef } from '../tools/tool';
import { mapTypedText, typedText } from '../tools/typed-text';
import { writePrompt } from './prompt';
import type { GenerateRequest, GenerationService } from './wire';

export type RequestExtras = Pick<GenerateRequest, 'activity' | 'context' | 'schoolwork'>;

/** The child's name on the form, or '' when the tool has no such field. */
export function childNameOf(tool: ToolDef, inputs: Inputs): string {
  const field = tool.fields.find(isDeviceOnly);
  return field ? String(inputs[field.key] ?? '').trim() : '';
}

export interface Outgoing {
  request: GenerateRequest;
  swap: NameSwap;
}

/** The only way from a form to the wire: device-only fields are left out, and names are swapped out of the rest. */
export function prepareRequest(tool: ToolDef, form: Inputs, names: NameGuard, extras: RequestExtras = {}): Outgoing {
  const filled = { ...initialInputs(tool.fields), ...form };
  const swap = names.swapFor(typedText(tool, filled), childNameOf(tool, form));
  const inputs = mapTypedText(tool, filled, swap.out);
  const request = {
    system: tool.mode === 'student' ? `${AFFIRMING_INSTRUCTION} ${STUDENT_INSTRUCTION}` : AFFIRMING_INSTRUCTION,
    prompt: writePrompt(tool, inputs),
    toolId: tool.id,
    options: { temperature: 0.4, maxTokens: 2048 },
    inputs,
    ...extras,
  };
  return { request, swap };
}

/** For a caller that has no list of names. */
export const buildRequest = (tool: ToolDef, form: Inputs, extras?: RequestExtras): GenerateRequest =>
  prepareRequest(tool, form, NO_NAMES, extras).request;

/** The same service, with the names back in each event and reply. A swap is letters only, so no escaping can break. */
export function withNamesBack(service: GenerationService, swap: NameSwap): GenerationService {
  const restored = <T>(message: T): T =>
    JSON.parse(JSON.stringify(message), (_, value) => (typeof value === 'string' ? swap.back(value) : value));
  return {
    generate: async (request, { signal, onEvent } = {}) =>
      restored(await service.generate(request, { signal, onEvent: (event) => onEvent?.(restored(event)) })),
  };
}
