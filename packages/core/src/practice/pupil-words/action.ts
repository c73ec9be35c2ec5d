import type { PictureId } from '../../pictures/catalogue';

/** One thing for a pupil to do, with its picture. */
export interface Action {
  text: string;
  picture: PictureId;
}
