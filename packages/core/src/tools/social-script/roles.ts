// What each thing that the teacher typed is: a fact to tell, something about the pupil, or a word to the writer.
import type { Kit } from '../../compose/kit';
import weights from '../../sorters/script-notes.json';
import { chanceOf, sorterFrom } from '../../sorters/sorter';

export type Role =
  | 'fact'
  /** A fact whose "he" or "she" is not the pupil. */
  | 'theirs'
  | 'pupil'
  | 'behaviour'
  | 'hope'
  | 'request'
  | 'promise'
  | 'threat'
  | 'masking'
  | 'staff'
  | 'unsafe';

export interface Said {
  words: string;
  chance: (role: Role) => number;
  /** Part of what the script is asked to say, so nothing in it is the pupil's own worry. */
  isAskedFor?: boolean;
}

const NOT_FOR_THE_PUPIL: readonly Role[] = ['pupil', 'request', 'staff'];
const CHARACTERS_READ = 300;

const sort = sorterFrom(weights);

export async function withRole(kit: Kit, words: string): Promise<Said> {
  const sorted = await sort(kit, words.slice(0, CHARACTERS_READ));
  return { words, chance: (role) => chanceOf(sorted, role) };
}

/** How much likelier the words are to be a fact than anything else, from -1 to 1. */
export const factLead = ({ chance }: Said): number => chance('fact') - Math.max(...NOT_FOR_THE_PUPIL.map(chance));

const OTHER_PEOPLE =
  /^(?:we|there|someone|(?:(?:lots of|some|the|other|all) )?(?:people|everyone|house|hall|room|audience|crowd|adults|visitors|guests)|they (?:don['’]t|do not|won['’]t) tell us)\b/i;

/** "People will shake hands" is what happens, however much it sounds like a demand or a worry. */
export const isAboutOthers = ({ words, chance }: Said): boolean =>
  OTHER_PEOPLE.test(words) &&
  !/\b(?:think|laugh|stare|tried|need|want|like)\b/.test(words) &&
  (['promise', 'threat', 'staff'] as const).every((role) => chance(role) < 0.5);
