// Runs on its own thread, so that embedding never delays a reply.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import { Tokenizer } from '@huggingface/tokenizers';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { EMBEDDING_MODEL } from '../../models/catalogue';

const { files, dimensions, maxTokens } = EMBEDDING_MODEL;
const read = (name: string) => readFile(join(workerData.folder, name.split('/').at(-1)!));
const readJson = async (name: string) => JSON.parse((await read(name)).toString());

env.wasm.numThreads = 1;
env.logLevel = 'fatal';
const tokenizer = new Tokenizer(await readJson(files.tokenizer), await readJson(files.config));
const session = await InferenceSession.create(await read(files.weights), { logSeverityLevel: 4 });

/** One text a call, since padding in a batch shifts a quantised model's vectors. */
async function embed(text: string): Promise<Float32Array> {
  const all: number[] = tokenizer.encode(text).ids;
  const ids = all.length > maxTokens ? [...all.slice(0, maxTokens - 1), all.at(-1)!] : all;
  const row = (values: number[]) => new Tensor('int64', BigInt64Array.from(values, BigInt), [1, ids.length]);
  const output = await session.run({
    input_ids: row(ids),
    attention_mask: row(ids.map(() => 1)),
    token_type_ids: row(ids.map(() => 0)),
  });
  const states = output.last_hidden_state!.data as Float32Array;
  const sum = new Float32Array(dimensions);
  for (let i = 0; i < states.length; i++) sum[i % dimensions]! += states[i]!;
  const length = Math.hypot(...sum);
  return sum.map((value) => value / length);
}

parentPort!.on('message', async (text: string) => parentPort!.postMessage(await embed(text)));
