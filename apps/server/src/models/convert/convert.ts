import { open, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { GGMLQuantizationType, GGUFValueType, serializeGgufMetadata, type GGUFTypedMetadata } from '@huggingface/gguf';
import { ggufName, headSize, interleaveHead, isRotary, llamaMetadata, readLlama, type Llama } from './llama';
import { BLOCK_BYTES, BLOCK_VALUES, quantise } from './quantise';
import { listTensors, readValues, valueCount, type Tensor } from './safetensors';

const ALIGNMENT = 32;
const VALUES_AT_ONCE = 1 << 20;

const padding = (length: number) => Buffer.alloc((ALIGNMENT - (length % ALIGNMENT)) % ALIGNMENT);
const uint64 = (value: number) => new Uint8Array(BigUint64Array.of(BigInt(value)).buffer);
const uint32 = (value: number) => new Uint8Array(Uint32Array.of(value).buffer);

const isQuantised = ({ shape }: Tensor) => shape.length === 2 && shape[1]! % BLOCK_VALUES === 0;
const storedSize = (tensor: Tensor) => valueCount(tensor) * (isQuantised(tensor) ? BLOCK_BYTES / BLOCK_VALUES : 4);

function header(llama: Llama, tensors: Tensor[]): { bytes: Buffer; dataSize: number } {
  const metadata = {
    version: { type: GGUFValueType.UINT32, value: 3 },
    tensor_count: { type: GGUFValueType.UINT64, value: BigInt(tensors.length) },
    ...llamaMetadata(llama),
  };
  const parts = [serializeGgufMetadata(metadata as unknown as GGUFTypedMetadata, { alignment: 1 })];
  let dataSize = 0;
  for (const tensor of tensors) {
    const name = Buffer.from(ggufName(tensor.name));
    const type = isQuantised(tensor) ? GGMLQuantizationType.Q8_0 : GGMLQuantizationType.F32;
    const dimensions = [...tensor.shape].reverse().map(uint64);
    parts.push(uint64(name.length), name, uint32(dimensions.length), ...dimensions, uint32(type), uint64(dataSize));
    dataSize += storedSize(tensor) + padding(storedSize(tensor)).length;
  }
  const bytes = Buffer.concat(parts);
  return { bytes: Buffer.concat([bytes, padding(bytes.length)]), dataSize };
}

/** In small pieces, so that memory stays low and the server keeps answering. */
async function* tensorData(llama: Llama, tensor: Tensor): AsyncGenerator<Uint8Array> {
  const count = valueCount(tensor);
  const columns = tensor.shape.at(-1)!;
  const step = isRotary(tensor.name) ? headSize(llama) * columns : VALUES_AT_ONCE;
  for (let from = 0; from < count; from += step) {
    const read = await readValues(tensor, from, Math.min(step, count - from));
    const values = isRotary(tensor.name) ? interleaveHead(read, columns) : read;
    yield isQuantised(tensor) ? quantise(values) : new Uint8Array(values.buffer);
  }
  yield padding(storedSize(tensor));
}

/** Converts a folder of Llama safetensors to one Q8_0 GGUF file. `target` appears only once it is whole. */
export async function convertToGguf(
  folder: string,
  target: string,
  onProgress: (done: number, total: number) => void,
): Promise<void> {
  const llama = await readLlama(folder);
  const shards = (await readdir(folder)).filter((name) => name.endsWith('.safetensors'));
  const tensors = (await Promise.all(shards.map((name) => listTensors(join(folder, name))))).flat();
  const { bytes, dataSize } = header(llama, tensors);
  const part = `${target}.part`;
  const output = await open(part, 'w');
  try {
    await output.appendFile(bytes);
    let done = 0;
    for (const tensor of tensors) {
      for await (const piece of tensorData(llama, tensor)) {
        await output.appendFile(piece);
        onProgress((done += piece.length), dataSize);
      }
    }
    await output.sync();
  } finally {
    await output.close();
  }
  await rename(part, target);
}
