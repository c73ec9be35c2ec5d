import { Paths } from 'expo-file-system';

// expo-asset keeps the app's own fonts here, and they are in use.
const BUNDLED_ASSET = /^ExponentAsset-/;

/** Removes exported PDFs and copies of picked files, whichever folder of the cache they were left in. */
export async function clearCaches(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (!BUNDLED_ASSET.test(entry.name)) entry.delete();
  }
}
