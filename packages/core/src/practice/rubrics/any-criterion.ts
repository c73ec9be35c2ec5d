// Levels built round the teacher's own words, for what the library does not know.
import type { Criterion, Field } from './rubric';

const IS_DONE =
  /^(?:is|has|must|(?:includ|writ|mak|giv)es?|(?:show|add|keep|explain|check|follow|draw|label|hold|work|stay)s?) (?!of\b)|^\w+s (?:what|why|how|who|where|when|the|an?|their|own|each|\d)\b/i;
const A_QUALITY = /(?:ity|ness|[ae]nce|cy|ment|ship)$| (?:of|to|with|the|in|is) /i;
const FIELDS_OF_IDEAS: readonly (Field | undefined)[] = [
  'maths',
  'science',
  'humanities',
  'reading',
  'language',
  'personal',
];

/** For one thing that a goal asks for, in its own words: "tie a reef knot". */
export const anyAction = (name: string, action: string): Criterion => ({
  name,
  levels: [
    `Joins in with one part while someone shows how to ${action}`,
    'Does several parts, following a model or picture steps',
    `Can ${action}, using any supports they choose`,
    'Shows someone else how, with a tip for the hardest part',
  ],
});

/** For something that the task says to use: "time words", "the pentatonic scale". */
export const anyFeature = (name: string, feature: string): Criterion => ({
  name,
  levels: [
    `Uses ${feature} once, by following an example`,
    `Uses ${feature} in part of the work, with a reminder card`,
    `Uses ${feature} correctly wherever needed`,
    `Explains, with an example from own work, how using ${feature} helped`,
  ],
});

/** The wording follows the name's grammar: something done, something used, a job, a quality or a part of the work. */
export function anyLevels(name: string, field?: Field): Criterion['levels'] {
  const [, used] = /^(?:us(?:es?|ing)(?: of)?) (.+)/i.exec(name) ?? [];
  const [, action] = /^(?:I )?can (.+)/i.exec(name) ?? [];
  if (used) return anyFeature(name, used.replace(/ (?:correctly|accurately)$/, '')).levels;
  if (action) return anyAction(name, action.replace(/\bmy\b/g, 'their')).levels;
  if (IS_DONE.test(name))
    return [
      `Once, following a model: ${name}`,
      `In some places, with a reminder: ${name}`,
      `Wherever the task calls for it: ${name}`,
      'Also checks own work for this, and explains why it matters',
    ];
  if (field === 'pe' && !A_QUALITY.test(name))
    return [
      `Walks through the ${name}, copying or adapting a demonstration`,
      `Performs the ${name} slowly, with markers or cue cards`,
      `Repeats the ${name} with control in most tries`,
      `Changes one thing about the ${name}, and shows how it improves the result`,
    ];
  if (/^\w{3,}ing\b(?! (?:words|skills|sentences?|paragraph))/.test(name))
    return [
      `Has a go at ${name}, alongside someone`,
      `Manages ${name} for part of the task, following a model`,
      `Manages ${name} for the whole task, with any supports they choose`,
      `Shows someone else a way of ${name}, and says why it works`,
    ];
  if (A_QUALITY.test(name) || FIELDS_OF_IDEAS.includes(field))
    return [
      `Points to where an example shows “${name}”`,
      `Shows “${name}” in one part of own work, with that example alongside`,
      `Shows “${name}” wherever the task calls for it`,
      `Compares two examples of “${name}”, and uses the stronger to improve own work`,
    ];
  return [
    `Chooses the ${name} from examples`,
    `Adapts the ${name} from an example`,
    `Creates own ${name} to suit the task`,
    `Tries two versions of the ${name}, and explains which works better`,
  ];
}
