import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedContents {
  size: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
  /** Removes the picker's copy, so that no lesson stays in the cache. */
  release(): void;
}

export function contentsOf({ uri }: DocumentPickerAsset): PickedContents {
  const copy = new File(uri);
  return { size: copy.size, bytes: () => copy.bytes(), release: () => copy.delete() };
}
