import { unzipSync } from 'fflate';
import { LIMITS } from './limits';
import { readOpenDocument } from './open-document';
import { Refusal } from './refusal';
import { readSlides } from './slides';

/** A zipped document's XML files, by path. */
export type Parts = Record<string, Uint8Array>;

/** Pictures are never unpacked. A part cannot outgrow the size it declares, as that is all the room it is given. */
function unzipText(file: Uint8Array): Parts {
  let total = 0;
  return unzipSync(file, {
    filter({ name, size, originalSize }) {
      if (!/(?:\.xml|\.rels|^mimetype)$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total > LIMITS.unzippedMegabytes * 2 ** 20) throw new Refusal('unzipped');
      return true;
    },
  });
}

export async function readOfficeFile(file: Uint8Array): Promise<string[]> {
  const parts = unzipText(file);
  const readPart = (path: string) => new TextDecoder().decode(parts[path]);
  if (/opendocument\.(?:text|presentation)/.test(readPart('mimetype'))) return readOpenDocument(readPart);
  if ('ppt/presentation.xml' in parts) return readSlides(readPart);
  if (Object.keys(parts).some((path) => path.startsWith('word/'))) return (await import('./word')).readWord(parts);
  throw new Refusal('format');
}
