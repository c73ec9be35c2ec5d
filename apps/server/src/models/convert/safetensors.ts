import { open, type FileHandle } from 'node:fs/promises';
import * as v from 'valibot';
import { ModelUnavailable } from '../hub';

export interface Tensor {
  name: string;
  path: string;
  dtype: 'BF16' | 'F32';
  shape: number[];
  start: number;
}

const LONGEST_HEADER = 100_000_000;

const entrySchema = v.object({
  dtype: v.string(),
  shape: v.array(v.number()),
  data_offsets: v.tuple([v.number(), v.number()]),
});

const damaged = () => new ModelUnavailable('its weights are not a whole safetensors file.');

async function withFile<T>(path: string, use: (file: FileHandle) => Promise<T>): Promise<T> {
  const file = await open(path);
  return use(file).finally(() => file.close());
}

async function readExactly(file: FileHandle, start: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, start);
  if (bytesRead !== length) throw damaged();
  return buffer;
}

export const listTensors = (path: string): Promise<Tensor[]> =>
  withFile(path, async (file) => {
    const length = Number((await readExactly(file, 0, 8)).readBigUInt64LE());
    if (length > LONGEST_HEADER) throw damaged();
    const { __metadata__, ...entries } = JSON.parse((await readExactly(file, 8, length)).toString());
    return Object.entries(v.parse(v.record(v.string(), entrySchema), entries)).map(([name, entry]) => {
      const { dtype, shape, data_offsets: offsets } = entry;
      if (dtype !== 'BF16' && dtype !== 'F32') {
        throw new ModelUnavailable(
          `its weights are ${dtype}, and only BF16 and F32 can be converted. Use a GGUF file.`,
        );
      }
      return { name, path, dtype, shape, start: 8 + length + offsets[0] };
    });
  });

export const valueCount = (tensor: Tensor): number => tensor.shape.reduce((count, size) => count * size, 1);

export async function readValues(tensor: Tensor, from: number, count: number): Promise<Float32Array> {
  const width = tensor.dtype === 'F32' ? 4 : 2;
  const { buffer } = await withFile(tensor.path, (file) =>
    readExactly(file, tensor.start + from * width, count * width),
  );
  if (tensor.dtype === 'F32') return new Float32Array(buffer);
  // A bf16 is the top half of a float.
  const halves = new Uint16Array(buffer);
  const bits = new Uint32Array(count);
  for (let i = 0; i < count; i++) bits[i] = halves[i]! << 16;
  return new Float32Array(bits.buffer);
}
