import type { Doc, ItemContent } from './doc';

export const PHOTO_PREFIX = 'data:image/jpeg;base64,';

/** A teacher's own photo. This is the only kind of address that is ever drawn, so drawing fetches nothing. */
export const isPhoto = (picture: string | undefined): picture is `${typeof PHOTO_PREFIX}${string}` =>
  !!picture?.startsWith(PHOTO_PREFIX) && !/[^A-Za-z0-9+/=]/.test(picture.slice(PHOTO_PREFIX.length));

/** A server may name a bundled picture, and nothing else. */
export function withoutPhoto<T extends ItemContent & { spares?: ItemContent[] }>(item: T): T {
  const { picture, spares, ...words } = item;
  return {
    ...words,
    ...(picture && /^[a-z0-9-]+$/.test(picture) && { picture }),
    ...(spares && { spares: spares.map(withoutPhoto) }),
  } as T;
}

export const withoutPhotos = (doc: Doc): Doc => ({
  ...doc,
  sections: doc.sections.map((section) => ({ ...section, items: section.items.map(withoutPhoto) })),
});
