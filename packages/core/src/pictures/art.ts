import { ART } from './art.generated';

/** Every picture is drawn on a square of this many units. */
export const PICTURE_UNITS = 72;

/** A picture's SVG elements, for drawing inside a larger SVG. */
export const pictureBody = (id: string): string | undefined => (Object.hasOwn(ART, id) ? ART[id] : undefined);

/** A picture as a whole SVG document, or undefined for an id that this release does not know. */
export function pictureSvg(id: string): string | undefined {
  const body = pictureBody(id);
  return (
    body && `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PICTURE_UNITS} ${PICTURE_UNITS}">${body}</svg>`
  );
}
