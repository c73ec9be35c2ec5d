import { expect } from 'vitest';
import { buildRequest } from '../../../generation/request';
import { createStandIn } from '../../../generation/stand-in';
import { readDoc } from '../../../shapes/read';
import { initialInputs } from '../../../tools/inputs';
import type { ChoiceField, Inputs, ToolDef } from '../../../tools/tool';

const standIn = createStandIn();

/** A student tool's result through the stand-in, which must have every section. */
export async function resultOf(tool: ToolDef, given: Inputs) {
  const inputs = { ...initialInputs(tool.fields), ...given };
  const doc = readDoc((await standIn.generate(buildRequest(tool, inputs, { schoolwork: true }))).text);
  expect(doc.sections.map((section) => section.heading)).toEqual(tool.outputSections(inputs));
  const items = doc.sections.map((section) => section.items);
  const texts = items.map((section) => section.map((item) => item.text).join('\n'));
  return { doc, items, texts, all: texts.join('\n'), notes: doc.notes.join('\n') };
}

export const optionsOf = (tool: ToolDef, key: string) =>
  (tool.fields.find((field) => field.key === key) as ChoiceField).options
    .filter((option) => !option.opensHelp)
    .map((option) => option.value);
