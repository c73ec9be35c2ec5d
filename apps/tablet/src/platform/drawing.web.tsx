import { PICTURE_UNITS, pictureBody } from '@inclusive/core/pictures/art';
import type * as native from './drawing';

/** The browser parses the bundled markup far faster than React can build it shape by shape. */
export const Drawing: typeof native.Drawing = ({ id, size }) => (
  <svg
    viewBox={`0 0 ${PICTURE_UNITS} ${PICTURE_UNITS}`}
    width={size}
    height={size}
    dangerouslySetInnerHTML={{ __html: pictureBody(id) ?? '' }}
  />
);
