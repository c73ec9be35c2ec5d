import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gguf } from '@huggingface/gguf';
import { describe, expect, it } from 'vitest';
import { loopbackServer, recordingReporter, scratchFolder } from '../../test/helpers';
import { dequantise, mockHub, tinyLlama } from '../../test/mock-hub';
import { ModelUnavailable } from './hub';
import { ModelStore } from './store';

const WEIGHTS = Buffer.from(Array.from({ length: 5000 }, (_, i) => i % 251));
const READY_MADE = { repo: 'school/ready', file: 'q/ready.gguf' };
const TO_CONVERT = { repo: 'school/tiny' };

async function setUp(llama = tinyLlama()) {
  const hub = await mockHub({ 'school/ready': { 'q/ready.gguf': WEIGHTS }, 'school/tiny': llama });
  const options = { hub: hub.url, modelsDir: scratchFolder(), reporter: recordingReporter() };
  return { ...options, options, hub, store: new ModelStore(options) };
}

describe('downloading', () => {
  it('gives the size and licence, and asks the hub nothing the second time', async () => {
    const { store, hub, reporter } = await setUp();
    expect(readFileSync(await store.languageModel(READY_MADE))).toEqual(WEIGHTS);
    expect(reporter.text()).toContain('(1 MB, licence: apache-2.0)');
    hub.requests.length = 0;
    await store.languageModel(READY_MADE);
    expect(hub.requests).toEqual([]);
  });

  it('resumes after each dropped connection', async () => {
    const { store, hub } = await setUp();
    hub.faults.bytesAConnection = 1000;
    expect(readFileSync(await store.languageModel(READY_MADE))).toEqual(WEIGHTS);
    expect(hub.requests.at(-1).from).toBeGreaterThanOrEqual(4000);
  });

  it.each([false, true])(
    'leaves no model when cut off, and finishes at the next start (range ignored: %s)',
    async (ignoreRange) => {
      const { store, hub, options } = await setUp();
      hub.faults.stopAt = 3000;
      await expect(store.languageModel(READY_MADE)).rejects.toThrow(/carries on where it stopped/);
      expect(existsSync(store.pathOf(READY_MADE))).toBe(false);

      Object.assign(hub.faults, { stopAt: Infinity, ignoreRange });
      expect(readFileSync(await new ModelStore(options).languageModel(READY_MADE))).toEqual(WEIGHTS);
      expect(hub.requests.at(-1).from).toBe(ignoreRange ? 0 : 3000);
    },
  );

  it('throws away a file that fails its checksum', async () => {
    const { store, hub } = await setUp();
    hub.faults.corrupt = true;
    await expect(store.languageModel(READY_MADE)).rejects.toThrow(/arrived damaged/);
    hub.faults.corrupt = false;
    expect(readFileSync(await store.languageModel(READY_MADE))).toEqual(WEIGHTS);
  });

  it('downloads once when two starts overlap', async () => {
    const { store, hub, options } = await setUp();
    await Promise.all([store, new ModelStore(options)].map((each) => each.languageModel(READY_MADE)));
    expect(hub.requests.filter(({ path }) => path.endsWith('.gguf'))).toHaveLength(1);
  });

  it('tells a refusal from a web filter', async () => {
    const { store, options } = await setUp();
    await expect(store.languageModel({ repo: 'school/gated' })).rejects.toThrow(ModelUnavailable);
    const filter = await loopbackServer((_, response) => response.end('<h1>Blocked</h1>'));
    await expect(new ModelStore({ ...options, hub: filter.url }).languageModel(READY_MADE)).rejects.toThrow(
      /web filter/,
    );
  });

  it('names a folder that it cannot write to', async () => {
    const { options, modelsDir } = await setUp();
    writeFileSync(join(modelsDir, 'file'), '');
    const store = new ModelStore({ ...options, modelsDir: join(modelsDir, 'file') });
    await expect(store.languageModel(READY_MADE)).rejects.toThrow(/Could not write to .*MODELS_DIR/);
  });
});

describe('converting', () => {
  it('writes GGUF with the tokens, plain norms and interleaved attention rows, and keeps nothing else', async () => {
    const path = await (await setUp()).store.languageModel(TO_CONVERT);
    const { metadata, tensorInfos, tensorDataOffset } = await gguf(path, { allowLocalFile: true });
    expect(metadata['tokenizer.ggml.tokens']).toEqual(['<end>', 'a', 'constructor']);
    expect(metadata['tokenizer.ggml.token_type']).toEqual([3, 1, 1]);
    expect(tensorInfos.map(({ name, shape, dtype }) => [name, shape, dtype])).toEqual([
      ['token_embd.weight', [32n, 3n], 8],
      ['output_norm.weight', [32n], 0],
      ['blk.0.attn_q.weight', [32n, 32n], 8],
    ]);
    const data = readFileSync(path).subarray(Number(tensorDataOffset));
    expect(data.readFloatLE(Number(tensorInfos[1].offset))).toBe(1);
    const rowValue = (row) => Math.round(dequantise(data.subarray(Number(tensorInfos[2].offset) + row * 34))[0]);
    expect([0, 1, 2, 3, 4, 5, 6, 7].map(rowValue)).toEqual([1, 3, 2, 4, 5, 7, 6, 8]);
    expect(readdirSync(dirname(path))).toEqual(['model-Q8_0.gguf']);
  });

  it('converts SmolLM3 under its own names, with a template that has reasoning off', async () => {
    const llama = tinyLlama({ model_type: 'smollm3' });
    const tokenizer = Buffer.from(llama['tokenizer.json'].toString().replace('Digits', 'Split'));
    const { store } = await setUp({
      ...llama,
      'tokenizer.json': tokenizer,
      'tokenizer_config.json': Buffer.from('{}'),
    });
    expect((await gguf(await store.languageModel(TO_CONVERT), { allowLocalFile: true })).metadata).toMatchObject({
      'general.architecture': 'smollm3',
      'smollm3.block_count': 1,
      'tokenizer.ggml.pre': 'llama-bpe',
      'tokenizer.chat_template': expect.stringContaining('/no_think'),
    });
  });

  it('leaves no model when interrupted, and does not download again', async () => {
    const { store, hub, options, reporter } = await setUp();
    const progress = () => expect.fail('power cut');
    await expect(
      new ModelStore({ ...options, reporter: { ...reporter, progress } }).languageModel(TO_CONVERT),
    ).rejects.toThrow('power cut');
    expect(existsSync(store.pathOf(TO_CONVERT))).toBe(false);

    const uninterrupted = await (await setUp()).store.languageModel(TO_CONVERT);
    expect(readFileSync(await store.languageModel(TO_CONVERT))).toEqual(readFileSync(uninterrupted));
    expect(hub.requests.filter(({ path }) => path.endsWith('.safetensors'))).toHaveLength(1);
  });

  it.each([
    [{ model_type: 'qwen3' }, /architecture is "qwen3"/],
    [{ model_type: 'smollm3' }, /"pre_tokenizer/],
    [{ rope_scaling: { factor: 8 } }, /"rope_scaling"/],
  ])('refuses %o by name before fetching the weights', async (config, message) => {
    const { store, hub } = await setUp(tinyLlama(config));
    await expect(store.languageModel(TO_CONVERT)).rejects.toThrow(message);
    expect(hub.requests.some(({ path }) => path.endsWith('.safetensors'))).toBe(false);
  });

  it('refuses weights that end early', async () => {
    const llama = tinyLlama();
    const { store } = await setUp({ ...llama, 'model.safetensors': llama['model.safetensors'].subarray(0, -2) });
    await expect(store.languageModel(TO_CONVERT)).rejects.toThrow(/not a whole safetensors file/);
  });
});
