import { isTextField, sendableFields, type Inputs, type ListRow, type ToolDef } from './tool';

/** The same inputs with every piece of sendable free text changed. */
export function mapTypedText(tool: ToolDef, inputs: Inputs, change: (text: string) => string): Inputs {
  const entries = sendableFields(tool).flatMap((field) => {
    const value = inputs[field.key];
    if (value === undefined) return [];
    if (isTextField(field)) return [[field.key, change(String(value))]];
    if (field.kind !== 'list') return [[field.key, value]];
    return [[field.key, (value as ListRow[]).map((row) => ({ ...row, name: change(row.name) }))]];
  });
  return Object.fromEntries(entries);
}

/** All the sendable free text, one field or row a line. */
export function typedText(tool: ToolDef, inputs: Inputs): string {
  const pieces: string[] = [];
  mapTypedText(tool, inputs, (text) => (pieces.push(text), text));
  return pieces.filter(Boolean).join('\n');
}
