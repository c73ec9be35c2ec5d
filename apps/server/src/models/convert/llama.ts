// How a Llama or SmolLM3 model's settings, tokenizer and tensors are named in GGUF.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GGMLFileQuantizationType, GGUFValueType as Type } from '@huggingface/gguf';
import * as v from 'valibot';
import { ModelUnavailable } from '../hub';

export const SETTINGS_FILES = ['config.json', 'tokenizer.json', 'tokenizer_config.json'];

const NORMAL_TOKEN = 1;
const CONTROL_TOKEN = 3;
const ADDED_TOKEN = 4;

const splitsBy = (first: string) =>
  v.object({
    pretokenizers: v.strictTuple([v.object({ type: v.literal(first) }), v.object({ type: v.literal('ByteLevel') })]),
  });

// SmolLM3's own template reasons unless told not to, and writes the date. This is what it gives with reasoning off.
const NO_THOUGHT = '<think>\n\n</think>\n';
const SMOLLM3_TEMPLATE =
  "{% for message in messages %}{{ '<|im_start|>' + message.role + '\n' }}" +
  "{% if message.role == 'system' %}{{ '## Metadata\n\nReasoning Mode: /no_think\n\n## Custom Instructions\n\n' }}" +
  `{% elif message.role == 'assistant' %}{{ '${NO_THOUGHT}' }}{% endif %}` +
  "{{ message.content + '<|im_end|>\n' }}{% endfor %}" +
  `{% if add_generation_prompt %}{{ '<|im_start|>assistant\n${NO_THOUGHT}' }}{% endif %}`;

/** `splitRule` is llama.cpp's name for how text is split, and `splitting` is how tokenizer.json must say the same. */
const ARCHITECTURES = {
  llama: { splitRule: 'smollm', splitting: splitsBy('Digits'), template: undefined },
  smollm3: { splitRule: 'llama-bpe', splitting: splitsBy('Split'), template: SMOLLM3_TEMPLATE },
};

const isConvertible = (kind: string): kind is keyof typeof ARCHITECTURES => Object.hasOwn(ARCHITECTURES, kind);

const configSchema = v.object({
  hidden_size: v.number(),
  intermediate_size: v.number(),
  max_position_embeddings: v.number(),
  num_attention_heads: v.number(),
  num_key_value_heads: v.number(),
  num_hidden_layers: v.number(),
  rms_norm_eps: v.number(),
  rope_theta: v.optional(v.number(), 10_000),
  rope_scaling: v.optional(v.null()),
  vocab_size: v.number(),
  bos_token_id: v.number(),
  eos_token_id: v.number(),
});

const tokenizerSchema = v.object({
  added_tokens: v.array(v.object({ id: v.number(), content: v.string(), special: v.boolean() })),
  model: v.object({
    // Not v.record, which drops the tokens "constructor" and "prototype".
    vocab: v.custom<Record<string, number>>((vocab) => typeof vocab === 'object' && vocab !== null),
    merges: v.array(v.union([v.string(), v.array(v.string())])),
  }),
});

async function readSettings<T extends v.GenericSchema>(folder: string, name: string, schema: T) {
  const parsed = v.safeParse(schema, JSON.parse(await readFile(join(folder, name), 'utf8')), { abortEarly: true });
  if (parsed.success) return parsed.output;
  const key = v.getDotPath(parsed.issues[0]);
  throw new ModelUnavailable(`the converter does not handle the "${key}" in its ${name}. Use a GGUF file.`);
}

export type Llama = Awaited<ReturnType<typeof readLlama>>;

/** Refuses what cannot be converted, from the small files alone. */
export async function readLlama(folder: string) {
  const { model_type: kind } = await readSettings(folder, 'config.json', v.object({ model_type: v.string() }));
  if (!isConvertible(kind)) {
    throw new ModelUnavailable(
      `its architecture is "${kind}", and only "llama" and "smollm3" can be converted. Use a GGUF file.`,
    );
  }
  const { splitRule, splitting, template } = ARCHITECTURES[kind];
  const chatSchema = v.object({ chat_template: v.string() });
  return {
    kind,
    splitRule,
    config: await readSettings(folder, 'config.json', configSchema),
    tokenizer: await readSettings(
      folder,
      'tokenizer.json',
      v.object({ ...tokenizerSchema.entries, pre_tokenizer: splitting }),
    ),
    template: template ?? (await readSettings(folder, 'tokenizer_config.json', chatSchema)).chat_template,
  };
}

export const headSize = ({ config }: Llama): number => config.hidden_size / config.num_attention_heads;

export function llamaMetadata(llama: Llama) {
  const { kind, splitRule, config, tokenizer, template } = llama;
  const tokens = Array.from({ length: config.vocab_size }, (_, id) => `[PAD${id}]`);
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
  for (const { id, content } of tokenizer.added_tokens) tokens[id] = content;
  const types = new Map(tokenizer.added_tokens.map(({ id, special }) => [id, special ? CONTROL_TOKEN : ADDED_TOKEN]));

  const text = (value: string) => ({ type: Type.STRING, value });
  const whole = (value: number) => ({ type: Type.UINT32, value });
  const real = (value: number) => ({ type: Type.FLOAT32, value });
  const list = (subType: Type, value: string[] | number[]) => ({ type: Type.ARRAY, subType, value });
  return {
    'general.architecture': text(kind),
    'general.file_type': whole(GGMLFileQuantizationType.Q8_0),
    'general.quantization_version': whole(2),
    [`${kind}.block_count`]: whole(config.num_hidden_layers),
    [`${kind}.context_length`]: whole(config.max_position_embeddings),
    [`${kind}.embedding_length`]: whole(config.hidden_size),
    [`${kind}.feed_forward_length`]: whole(config.intermediate_size),
    [`${kind}.vocab_size`]: whole(config.vocab_size),
    [`${kind}.attention.head_count`]: whole(config.num_attention_heads),
    [`${kind}.attention.head_count_kv`]: whole(config.num_key_value_heads),
    [`${kind}.attention.layer_norm_rms_epsilon`]: real(config.rms_norm_eps),
    [`${kind}.rope.dimension_count`]: whole(headSize(llama)),
    [`${kind}.rope.freq_base`]: real(config.rope_theta),
    'tokenizer.chat_template': text(template),
    'tokenizer.ggml.model': text('gpt2'),
    'tokenizer.ggml.pre': text(splitRule),
    'tokenizer.ggml.tokens': list(Type.STRING, tokens),
    'tokenizer.ggml.token_type': list(
      Type.INT32,
      tokens.map((_, id) => types.get(id) ?? NORMAL_TOKEN),
    ),
    'tokenizer.ggml.merges': list(
      Type.STRING,
      tokenizer.model.merges.map((merge) => [merge].flat().join(' ')),
    ),
    'tokenizer.ggml.bos_token_id': whole(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': whole(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': { type: Type.BOOL, value: false },
  };
}

const TENSOR_NAMES: Record<string, string> = {
  'model.embed_tokens': 'token_embd',
  'model.norm': 'output_norm',
  lm_head: 'output',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  'self_attn.q_proj': 'attn_q',
  'self_attn.k_proj': 'attn_k',
  'self_attn.v_proj': 'attn_v',
  'self_attn.o_proj': 'attn_output',
  'mlp.gate_proj': 'ffn_gate',
  'mlp.up_proj': 'ffn_up',
  'mlp.down_proj': 'ffn_down',
};

export function ggufName(name: string): string {
  const [, layer, part = ''] = /^(?:model\.layers\.(\d+)\.)?(.+)\.weight$/.exec(name) ?? [];
  const renamed = TENSOR_NAMES[part];
  if (!renamed) throw new ModelUnavailable(`the converter does not know its tensor "${name}". Use a GGUF file.`);
  return `${layer ? `blk.${layer}.` : ''}${renamed}.weight`;
}

export const isRotary = (name: string): boolean => /\.[qk]_proj\./.test(name);

/** llama.cpp rotates neighbouring pairs, where the source rotates a head's two halves. */
export function interleaveHead(head: Float32Array, columns: number): Float32Array {
  const rows = head.length / columns;
  const interleaved = new Float32Array(head.length);
  for (let row = 0; row < rows; row++) {
    const source = ((row % 2) * rows) / 2 + (row >> 1);
    interleaved.set(head.subarray(source * columns, (source + 1) * columns), row * columns);
  }
  return interleaved;
}
