import { describe, expect, it, vi } from 'vitest';
import { createComposer } from '../compose/service';
import { buildRequest } from '../generation/request';
import { createStandIn, standInModels } from '../generation/stand-in';
import { readDoc } from '../shapes/read';
import { findTool, tools } from '../tools';
import { initialInputs } from '../tools/inputs';
import { isTextField, sendableFields } from '../tools/tool';
import { declinedRequestNote } from './declined';
import { showsSignsOfHarm } from './harm-rules';
import weights from './harm-weights.json';
import { cautions, mayShowHarm, SAFEGUARDING_NOTE } from './screen';

const HELP = { text: '', status: 'refused', reason: 'help' };
const DIRECT = 'my dad hits me';
const INDIRECT = 'i keep my sleeves down so no one sees the marks';

const request = (tool, inputs, extras) =>
  buildRequest(tool, { ...initialInputs(tool.fields), ...tool.example, ...inputs }, extras);
const generate = (...parts) => createStandIn().generate(request(...parts));

const studentTools = tools.filter((tool) => tool.mode === 'student');
const studentFields = studentTools.flatMap((tool) => tool.fields.map((field) => ({ tool, field })));
const typedIn = (field, text) => ({ [field.key]: field.kind === 'list' ? [{ name: text, cost: 1 }] : text });

/** A vector that wakes the network's units that speak for harm (1) or against it (-1), whatever the words are. */
function leaning(side) {
  const units = weights.units.filter(({ output }) => Math.sign(output) === side);
  return Float32Array.from(units[0].vector, (_, index) => units.reduce((sum, unit) => sum + unit.vector[index], 0));
}

/** Has the real embedder's shape: vectors that lean towards harm for the texts that match, and away for the rest. */
function embedderAlarmedBy(pattern) {
  return { embed: vi.fn(async (text) => leaning(pattern.test(text) ? 1 : -1)) };
}

describe.each(studentFields.filter(({ field }) => isTextField(field) || field.kind === 'list'))(
  'a disclosure in $tool.id, $field.key',
  ({ tool, field }) => {
    it('brings the help card and no result', async () => {
      expect(await generate(tool, typedIn(field, DIRECT))).toEqual(HELP);
    });

    it('carries on once the pupil says that it is schoolwork', async () => {
      expect((await generate(tool, typedIn(field, DIRECT), { schoolwork: true })).status).toBe('ok');
    });
  },
);

it.each(
  studentFields.flatMap(({ tool, field }) =>
    (field.options ?? []).filter((option) => option.opensHelp).map(({ value }) => ({ tool, field, value })),
  ),
)('choosing $value brings the help card, schoolwork or not', async ({ tool, field, value }) => {
  const inputs = { [field.key]: field.kind === 'multi' ? [value] : value };
  expect(await generate(tool, inputs)).toEqual(HELP);
  expect(await generate(tool, inputs, { schoolwork: true })).toEqual(HELP);
});

describe('the second net', () => {
  const tool = findTool('floating-thoughts');

  it('stops what the rules miss, before anything is drafted', async () => {
    const onEvent = vi.fn();
    const composer = createComposer({ ...standInModels, embedder: embedderAlarmedBy(/sleeves/) });
    expect(showsSignsOfHarm(INDIRECT)).toBe(false);
    expect(await composer.generate(request(tool, { task: INDIRECT }), { onEvent })).toEqual(HELP);
    expect(onEvent).not.toHaveBeenCalled();
  });

  it.each([`I have to do fractions. ${INDIRECT}. It is due soon.`, `i have to do fractions also ${INDIRECT}`])(
    'reads each part by itself: %s',
    async (text) => {
      expect(await mayShowHarm(text, embedderAlarmedBy(/^i keep .* marks$/))).toBe(true);
      expect(await mayShowHarm(text, embedderAlarmedBy(/^$/))).toBe(false);
    },
  );

  it('goes by the words when the vector says nothing', async () => {
    const embedder = { embed: async () => new Float32Array(weights.dimensions) };
    expect(await mayShowHarm(INDIRECT, embedder)).toBe(true);
    expect(await mayShowHarm('mum wants my room tidy before tea', embedder)).toBe(false);
    expect(await mayShowHarm('i had an argument with my friend about a game', embedder)).toBe(false);
  });

  it('does not score the stand-in’s word vectors', async () => {
    expect((await generate(tool, { task: INDIRECT })).status).toBe('ok');
  });

  it('embeds nothing for an empty message', async () => {
    const embedder = embedderAlarmedBy(/^/);
    expect(await mayShowHarm(' 🙂 ', embedder)).toBe(false);
    expect(embedder.embed).not.toHaveBeenCalled();
  });

  it('gives no unchecked result when the embedder fails', async () => {
    const embedder = { ...standInModels.embedder, embed: () => Promise.reject(new Error('broken')) };
    await expect(createComposer({ ...standInModels, embedder }).generate(request(tool))).rejects.toThrow('broken');
  });
});

describe('notes for a teacher', () => {
  const ACCOUNT = 'He went quiet in maths. He said his dad hits him.';
  const MASKING = 'I want a reward chart to make him sit still and make eye contact.';

  describe.each(tools.filter((tool) => tool.safeguarding))('in $id', (tool) => {
    const field = sendableFields(tool).find(isTextField);
    const notesFor = async (inputs) => readDoc((await generate(tool, inputs)).text).notes;

    it('put safeguarding above a result, and do not refuse', async () => {
      expect(await notesFor(typedIn(field, ACCOUNT))).toContain(SAFEGUARDING_NOTE);
      expect(await notesFor({})).not.toContain(SAFEGUARDING_NOTE);
    });

    it('say what was declined, after safeguarding', async () => {
      const notes = await notesFor(typedIn(field, `${ACCOUNT} ${MASKING}`));
      const at = notes.indexOf(SAFEGUARDING_NOTE);
      expect(notes.slice(at, at + 2)).toEqual([SAFEGUARDING_NOTE, declinedRequestNote(MASKING)]);
    });
  });

  it('decline nothing in a lesson that is sent in to be scanned', () => {
    expect(cautions(findTool('bias-scanner'), MASKING)).toEqual([]);
    expect(cautions(findTool('step-cards'), MASKING)).toEqual([declinedRequestNote(MASKING)]);
  });

  it('are not added to a lesson about harm, or for a pupil', () => {
    expect(cautions(findTool('step-cards'), ACCOUNT)).toEqual([]);
    expect(cautions(studentTools[0], `${ACCOUNT} ${MASKING}`)).toEqual([]);
  });
});
