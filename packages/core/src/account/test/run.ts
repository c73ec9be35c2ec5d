import { expect } from 'vitest';
import { buildRequest } from '../../generation/request';
import { createStandIn } from '../../generation/stand-in';
import { docText } from '../../shapes/doc';
import { readDoc } from '../../shapes/read';
import { initialInputs } from '../../tools/inputs';
import type { Inputs, ToolDef } from '../../tools/tool';

/** One result through the stand-in, checked for having exactly the tool's headings. */
export async function run(tool: ToolDef, given: Inputs, service = createStandIn()) {
  const inputs = { ...initialInputs(tool.fields), ...given };
  const doc = readDoc((await service.generate(buildRequest(tool, inputs))).text);
  expect(doc.sections.map(({ heading }) => heading)).toEqual(tool.outputSections(inputs));
  const section = (heading: string) => doc.sections.find((each) => each.heading === heading)!;
  const texts = (heading: string) => section(heading).items.map(({ text }) => text);
  return { doc, section, texts, all: docText(doc) };
}
