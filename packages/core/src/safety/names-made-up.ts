// A pupil on the teacher's list is sent under a made-up name. A code such as {pupil2} would hide them as well, but
// every rule that reads a sentence would have to know it, and a capitalised word is a name to them all already.

// The two lengths share no factor, so counting along both gives every pair once.
const STARTS =
  'Zav Kel Tev Jor Vek Dov Ryn Qev Xan Yev Bex Fen Gav Huv Jex Kov Luv Mav Nev Pav Rov Suv Tyv Vym Wex Zev'.split(' ');
const ENDS =
  'rin vok mek vik zon nuk lix dun zim nok zik vun rox lek zun nix vim dox ruk zek bim vox lom nuv dak'.split(' ');

export const MADE_UP_NAMES: readonly string[] = Array.from(
  { length: STARTS.length * ENDS.length },
  (_, index) => STARTS[index % STARTS.length]! + ENDS[index % ENDS.length]!,
);

/** A regular expression's source, for any of them. */
export const MADE_UP_NAME = `(?:${STARTS.join('|')})(?:${ENDS.join('|')})`;
