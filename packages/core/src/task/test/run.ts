import { expect } from 'vitest';
import { buildRequest } from '../../generation/request';
import { createStandIn } from '../../generation/stand-in';
import { docText } from '../../shapes/doc';
import { readDoc } from '../../shapes/read';
import { initialInputs } from '../../tools/inputs';
import type { Inputs, ToolDef } from '../../tools/tool';

const standIn = createStandIn();

/** A tool's result, which must have every section that the tool promises. */
export async function run(tool: ToolDef, given: Inputs, service = standIn) {
  const inputs = { ...initialInputs(tool.fields), ...given };
  const doc = readDoc((await service.generate(buildRequest(tool, inputs))).text);
  expect(doc.sections.map(({ heading }) => heading)).toEqual(tool.outputSections(inputs));
  const section = (heading: string) => doc.sections.find((each) => each.heading === heading)!;
  return {
    doc,
    section,
    all: docText(doc),
    body: docText({ ...doc, notes: [] }),
    notes: doc.notes.join(' '),
    texts: (heading: string) => section(heading).items.map(({ text }) => text),
  };
}
