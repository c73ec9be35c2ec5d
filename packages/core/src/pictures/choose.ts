import type { Kit } from '../compose/kit';
import type { PictureId } from './catalogue';

/** The picture that fits a step or label, or undefined when unsure. */
export async function choosePicture(_kit: Kit, _text: string): Promise<PictureId | undefined> {
  return undefined;
}
