import { readFileSync } from 'node:fs';
import type { ChatMessage } from '@inclusive/core/compose/models';
import { writePrompt } from '@inclusive/core/generation/prompt';
import type { GenerateRequest } from '@inclusive/core/generation/wire';
import { findTool } from '@inclusive/core/tools';
import type { Inputs } from '@inclusive/core/tools/tool';

interface PlainPrompt {
  system: string;
  template: string;
  example: { prompt: string; answer: string };
}

/** Written by write-prompts.ts. They are kept fixed so that a change to the library does not cost hours of cached outputs. */
export const PROMPTS = new URL('prompts.json', import.meta.url);

export const readPrompts = (): Record<string, PlainPrompt> => JSON.parse(readFileSync(PROMPTS, 'utf8'));

/** Without `inputs`, the last message is empty, which has the model read only the instruction and the example. */
export function plainMessages({ toolId, inputs }: GenerateRequest): ChatMessage[] {
  const [tool, prompt] = [findTool(toolId), readPrompts()[toolId]];
  if (!tool || !prompt) throw new Error(`The plain design has no prompt for ${toolId}. Run "npm run eval:prompts".`);
  return [
    { role: 'system', content: prompt.system },
    { role: 'user', content: prompt.example.prompt },
    { role: 'assistant', content: prompt.example.answer },
    {
      role: 'user',
      content: inputs ? writePrompt({ ...tool, promptTemplate: prompt.template }, inputs as Inputs) : '',
    },
  ];
}
