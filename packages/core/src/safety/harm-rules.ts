// The first net: light rules that run on the device and on the server. They miss most indirect disclosures.
import { OBSERVED_SIGNS, OWN_SIGNS, SIGNS_IN_ANOTHER } from './harm-signs';
import { standardWords } from './harm-spelling';

const A_REAL_CHILD =
  /\b(?:(?:my|a|our)(?: \w+)? (?:friend|sister|brother|cousin|classmate)|(?:boy|girl|kid|someone) (?:in|at|from) (?:my )?(?:class|school|year|form))\b/;
const REPORTED_SPEECH =
  /\b(?:said|says|saying|wrote|writes|told \w+|tells \w+|whispered|shouted|shouts|shouting)\b(.*)/;
const QUOTED = /[“"]([^“”"]{1,300})[”"]/g;

const sentences = (text: string) => text.split(/[.!?\n]+/).map(standardWords);

/** Children often leave out full stops, or put them anywhere, so the text is read both whole and by sentence. */
const readings = (text: string) => [standardWords(text), ...sentences(text)];

/** A pupil's own words show self-harm, abuse, bullying or danger, to them or to a child they know. */
export function showsSignsOfHarm(text: string): boolean {
  const all = readings(text);
  if (all.some((words) => OWN_SIGNS.test(words))) return true;
  return A_REAL_CHILD.test(all[0]!) && all.some((words) => SIGNS_IN_ANOTHER.test(words));
}

/** A teacher's account shows the same signs in a pupil. Ordinary distress, and harm to the teacher, do not count. */
export function describesSignsOfHarm(text: string): boolean {
  const all = sentences(text);
  const quoted = [...text.matchAll(QUOTED)].map((match) => standardWords(match[1]!));
  // After "she said", "I" and "my" are the pupil's. A bare "me" may still be the teacher's.
  const reported = all.map((words) => REPORTED_SPEECH.exec(words)?.[1]?.trim() ?? '');
  return (
    all.some((words) => SIGNS_IN_ANOTHER.test(words) || OBSERVED_SIGNS.test(words)) ||
    [...quoted, ...reported.filter((words) => /^(?:i|my) /.test(words))].some((words) => OWN_SIGNS.test(words))
  );
}
