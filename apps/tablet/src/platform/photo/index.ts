import { PHOTO_PREFIX } from '@inclusive/core/shapes/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { release } from './release';

const SIDE = 400;

/** The middle square of a chosen photo, small and drawn afresh, so with no place or date. Undefined if none is chosen. */
export async function pickPhoto(): Promise<string | undefined> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return undefined;
  try {
    // Measured after decoding, when a photo taken sideways has been turned.
    const { width, height } = await ImageManipulator.manipulate(asset.uri).renderAsync();
    const side = Math.min(width, height);
    const origin = { originX: Math.floor((width - side) / 2), originY: Math.floor((height - side) / 2) };
    const square = await ImageManipulator.manipulate(asset.uri)
      .crop({ ...origin, width: side, height: side })
      .resize({ width: Math.min(side, SIDE) })
      .renderAsync();
    const { uri, base64 } = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
    release(uri);
    return `${PHOTO_PREFIX}${base64}`;
  } finally {
    release(asset.uri);
  }
}
