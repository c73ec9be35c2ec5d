// The spec's `prompt` field: written for any backend, and read back when a request carries nothing else.
import { fill } from '../text/template';
import { contentStems } from '../text/words';
import {
  isTextField,
  sendableFields,
  type FieldDef,
  type FieldValue,
  type Inputs,
  type ListRow,
  type ToolDef,
} from '../tools/tool';

const NOT_GIVEN = 'not given';

export function writeValue(field: FieldDef, value: FieldValue): string {
  if (field.kind === 'toggle') return value ? 'yes' : 'no';
  if (field.kind === 'multi') return (value as string[]).join(', ');
  if (field.kind !== 'list') return String(value);
  return (value as ListRow[]).map((row) => `${row.name} (${row.cost}${row.must ? ', must do' : ''})`).join('; ');
}

export function writePrompt(tool: ToolDef, inputs: Inputs): string {
  const values = sendableFields(tool).map((field) => [
    field.key,
    writeValue(field, inputs[field.key] ?? '') || NOT_GIVEN,
  ]);
  return fill(tool.promptTemplate, Object.fromEntries(values));
}

function readRows(text: string): ListRow[] {
  return text.split(/[;\n]|,(?! must)/).flatMap((piece) => {
    const [, name, cost] = /^(.{1,80}?)[\s(:=-]+(\d+)\D*$/.exec(piece.trim()) ?? [];
    return name && cost ? [{ name, cost: Number(cost), must: /must do/.test(piece) }] : [];
  });
}

function readValue(field: FieldDef, text: string): unknown {
  if (text === NOT_GIVEN) return undefined;
  if (field.kind === 'number') return Number(text);
  if (field.kind === 'toggle') return text === 'yes';
  if (field.kind === 'multi') return text.split(', ');
  return field.kind === 'list' ? readRows(text) : text;
}

/** Each slot's text when the prompt is this tool's template filled in. */
function slotTexts(template: string, prompt: string): Map<string, string> | undefined {
  const [opening = '', ...rest] = template.split(/\{(\w+)\}/);
  if (!prompt.startsWith(opening)) return undefined;
  const texts = new Map<string, string>();
  let at = opening.length;
  for (let i = 0; i < rest.length; i += 2) {
    const literal = rest[i + 1]!;
    const end = i + 2 === rest.length ? prompt.lastIndexOf(literal) : prompt.indexOf(literal, at);
    if (end < at) return undefined;
    texts.set(rest[i]!, prompt.slice(at, end));
    at = end + literal.length;
  }
  return texts;
}

function inferValue(field: FieldDef, prompt: string, isMainText: boolean): unknown {
  if (isTextField(field)) return isMainText ? prompt : undefined;
  if (field.kind === 'list') return readRows(prompt);
  if (field.kind !== 'choice' && field.kind !== 'multi') return undefined;
  const words = new Set(contentStems(prompt));
  const values = field.options.filter((option) => !option.opensHelp).map((option) => option.value);
  if (field.kind === 'multi') return field.required ? values : undefined;
  const isNamed = (value: string) => contentStems(value).length > 0 && contentStems(value).every((w) => words.has(w));
  return values.find(isNamed) ?? field.default ?? (field.required ? values[values.length - 1] : undefined);
}

/** Unchecked inputs from a bare prompt: the template undone, or else the prompt as the tool's main text. */
export function inputsFromPrompt(tool: ToolDef, prompt: string): Record<string, unknown> {
  const fields = sendableFields(tool);
  const texts = slotTexts(tool.promptTemplate, prompt);
  if (texts) return Object.fromEntries(fields.map((f) => [f.key, readValue(f, texts.get(f.key) ?? NOT_GIVEN)]));
  const main = fields.find(isTextField);
  return Object.fromEntries(fields.map((f) => [f.key, inferValue(f, prompt, f === main || f.required)]));
}
