export const BLOCK_VALUES = 32;
export const BLOCK_BYTES = 2 + BLOCK_VALUES;

/** The bits of the nearest 16-bit float to a number that is not negative. */
function halfFloat(value: number): number {
  const exponent = Math.max(-14, Math.floor(Math.log2(value)));
  return Math.min(0x7bff, (exponent + 14) * 1024 + Math.round(value * 2 ** (10 - exponent)));
}

/** Q8_0: each 32 values become a 16-bit scale and 32 signed bytes. */
export function quantise(values: Float32Array): Uint8Array {
  const bytes = new Uint8Array((values.length / BLOCK_VALUES) * BLOCK_BYTES);
  for (let from = 0, to = 0; from < values.length; from += BLOCK_VALUES, to += BLOCK_BYTES) {
    let largest = 0;
    for (let i = 0; i < BLOCK_VALUES; i++) largest = Math.max(largest, Math.abs(values[from + i]!));
    const scale = halfFloat(largest / 127);
    bytes[to] = scale;
    bytes[to + 1] = scale >> 8;
    const factor = largest === 0 ? 0 : 127 / largest;
    for (let i = 0; i < BLOCK_VALUES; i++) bytes[to + 2 + i] = Math.floor(values[from + i]! * factor + 0.5);
  }
  return bytes;
}
