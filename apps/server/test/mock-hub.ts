// A stand-in for the model hub, and a Llama model small enough to check by eye.
import { createHash } from 'node:crypto';
import { loopbackServer } from './helpers';

const COLUMNS = 32;
const HEAD_SIZE = 4;

const json = (value: unknown) => Buffer.from(JSON.stringify(value));

/** Every value in row `r` of a matrix is `r + 1`. */
function safetensors(shapes: Record<string, number[]>): Buffer {
  const header: Record<string, unknown> = { __metadata__: { format: 'pt' } };
  const halves: number[] = [];
  for (const [name, shape] of Object.entries(shapes)) {
    const values = Float32Array.from({ length: shape[0] * (shape[1] ?? 1) }, (_, i) => Math.floor(i / COLUMNS) + 1);
    header[name] = { dtype: 'BF16', shape, data_offsets: [halves.length * 2, (halves.length + values.length) * 2] };
    halves.push(...new Uint32Array(values.buffer).map((bits) => bits >>> 16));
  }
  const length = Buffer.from(BigUint64Array.of(BigInt(json(header).length)).buffer);
  return Buffer.concat([length, json(header), Buffer.from(Uint16Array.from(halves).buffer)]);
}

export const tinyLlama = (config = {}): Record<string, Buffer> => ({
  'config.json': json({
    model_type: 'llama',
    hidden_size: COLUMNS,
    intermediate_size: 64,
    max_position_embeddings: 128,
    num_attention_heads: COLUMNS / HEAD_SIZE,
    num_key_value_heads: COLUMNS / HEAD_SIZE,
    num_hidden_layers: 1,
    rms_norm_eps: 1e-5,
    vocab_size: 3,
    bos_token_id: 0,
    eos_token_id: 0,
    ...config,
  }),
  'tokenizer.json': json({
    added_tokens: [{ id: 0, content: '<end>', special: true }],
    pre_tokenizer: { pretokenizers: [{ type: 'Digits' }, { type: 'ByteLevel' }] },
    model: { vocab: { '<end>': 0, a: 1, constructor: 2 }, merges: [['a', 'a']] },
  }),
  'tokenizer_config.json': json({ chat_template: '{{ messages }}' }),
  'model.safetensors': safetensors({
    'model.embed_tokens.weight': [3, COLUMNS],
    'model.norm.weight': [COLUMNS],
    'model.layers.0.self_attn.q_proj.weight': [COLUMNS, COLUMNS],
  }),
});

/** Repositories it lacks are refused with 403. Its `faults` can be changed while it runs. */
export async function mockHub(repos: Record<string, Record<string, Buffer>>) {
  const requests: { path: string; from: number }[] = [];
  const faults = { bytesAConnection: Infinity, stopAt: Infinity, ignoreRange: false, corrupt: false };
  const server = await loopbackServer((request, response) => {
    const path = request.url!;
    const from = faults.ignoreRange ? 0 : Number(/\d+/.exec(request.headers.range ?? '0'));
    requests.push({ path, from });
    const files = repos[Object.keys(repos).find((repo) => path.includes(`/${repo}/`)) ?? ''];
    if (!files) return response.writeHead(403).end();
    if (path.startsWith('/api/')) {
      const siblings = Object.entries(files).map(([rfilename, bytes]) => ({
        rfilename,
        size: bytes.length,
        lfs: { sha256: createHash('sha256').update(bytes).digest('hex') },
      }));
      return response.end(json({ sha: 'abc123', cardData: { license: 'apache-2.0' }, siblings }));
    }
    const file = files[path.split('/abc123/')[1]];
    const end = Math.min(file.length, from + faults.bytesAConnection, faults.stopAt);
    const body = faults.corrupt ? Buffer.alloc(end - from) : file.subarray(from, end);
    response.writeHead(from > 0 ? 206 : 200, { 'Content-Length': file.length - from });
    if (end === file.length) response.end(body);
    else response.write(body, () => setTimeout(() => response.destroy(), 20));
  });
  return { ...server, requests, faults };
}

/** The 32 values of the Q8_0 block at the start of `bytes`. */
export function dequantise(bytes: Uint8Array): number[] {
  const [exponent, fraction] = [bytes[1] >> 2, (((bytes[1] & 3) << 8) | bytes[0]) / 1024];
  const scale = exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15);
  return Array.from(Int8Array.from(bytes.subarray(2, 34)), (value) => value * scale);
}
