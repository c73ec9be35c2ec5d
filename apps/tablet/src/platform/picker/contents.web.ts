import type * as native from './contents';

export const contentsOf: typeof native.contentsOf = ({ file, uri }) => ({
  size: file!.size,
  bytes: async () => new Uint8Array(await file!.arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});
