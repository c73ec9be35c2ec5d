// A narrow column of a PDF breaks each long item in the middle of its sentence.
const BROKEN_ITEM =
  /^([^\p{L}\n#]{0,8}\p{Lu}.{25,55}[\p{Ll},]) ?\r?\n(?=(?:\p{Ll}{2,20}|a) .{0,55}\. ?$|\p{Ll}{3,20}\. ?$)/gmu;
const FEWEST_BROKEN = 2;

export const withItemsUnwrapped = (text: string): string =>
  (text.match(BROKEN_ITEM)?.length ?? 0) >= FEWEST_BROKEN ? text.replace(BROKEN_ITEM, '$1 ') : text;
