import { FailureError } from '@inclusive/core/generation/failure';
import { UPLOAD_LIMIT_BYTES } from '@inclusive/core/generation/wire';
import { getDocumentAsync } from 'expo-document-picker';
import { contentsOf } from './contents';

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Undefined when the picker is closed without a choice. A file over the limit is refused unread. */
export async function pickFile(limit = UPLOAD_LIMIT_BYTES): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets?.[0];
  if (!asset) return undefined;
  const contents = contentsOf(asset);
  try {
    if (contents.size > limit) throw new FailureError({ kind: 'too-large' });
    return { name: asset.name, bytes: await contents.bytes() };
  } finally {
    contents.release();
  }
}
