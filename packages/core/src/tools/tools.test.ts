import { describe, expect, it } from 'vitest';
import { tools } from '.';
import { buildRequest } from '../generation/request';
import { createStandIn, DEMO_NOTE } from '../generation/stand-in';
import { readDoc } from '../shapes/read';
import { checkInputs } from './inputs';

it('has 13 teacher tools and 6 student tools', () => {
  expect(['teacher', 'student'].map((mode) => tools.filter((tool) => tool.mode === mode).length)).toEqual([13, 6]);
});

describe.each(tools)('$name', (tool) => {
  const { inputs } = checkInputs(tool.fields, tool.example);
  const standIn = createStandIn();

  it('turns its example into every section it promises, labelled as a demo', async () => {
    const doc = readDoc((await standIn.generate(buildRequest(tool, inputs))).text);
    expect(doc.sections.map((section) => section.heading)).toEqual(tool.outputSections(inputs));
    expect(doc.notes).toContain(DEMO_NOTE);
  });

  it('gives the same result from the four fields alone', async () => {
    const { inputs: _inputs, ...bare } = buildRequest(tool, inputs);
    expect(await standIn.generate(bare)).toEqual(await standIn.generate(buildRequest(tool, inputs)));
  });

  it('takes a prompt that is not its template as its main text', async () => {
    const prompt = 'Pupils cut out a fraction wall, then they compare the strips in pairs. Maths 3, lunch 1';
    const reply = await standIn.generate({ system: '', prompt, toolId: tool.id, options: {} });
    expect(reply).toMatchObject({ status: 'ok' });
  });
});
