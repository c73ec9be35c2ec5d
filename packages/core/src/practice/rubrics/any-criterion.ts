// Levels built round the teacher's own words, for what the library does not know.
import { baseVerb, firstWord } from '../../lesson/verbs';
import { capitalise } from '../../text/words';
import type { Criterion } from './rubric';

const HAS_AN_OBJECT =
  /^\w+[^s]s (?:what|why|how|who|where|when|the|an?|their|own|each|all|after|about own|up|it|\d)\b/i;
const SELDOM_A_NOUN =
  /^(?:includes|writes|makes|gives|shows|adds|keeps|explains|follows|draws|holds|stays|takes|listens|speaks|talks|asks|looks|tries|helps|chooses|describes|\w+(?:ifies|i[sz]es))\b/i;

/** "Looks after materials" says what a pupil does, where "chord changes" and "labels on axes" name things. */
export const saysWhatIsDone = (name: string): boolean =>
  HAS_AN_OBJECT.test(name) ||
  SELDOM_A_NOUN.test(name) ||
  (/^\w+[^s]s (?!(?:of|and|or|on|in|for|from|with|is|are|correct|accurate|\w+ed)\b)\w/i.test(name) &&
    baseVerb(firstWord(name)) !== undefined);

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

/** A name is built into a sentence only where its grammar is plain. Any other is quoted whole. */
export function anyLevels(name: string): Criterion['levels'] {
  const [, used] = /^(?:us(?:es?|ing)(?: of)?) (.+)/i.exec(name) ?? [];
  if (used) return anyFeature(name, used.replace(/ (?:correctly|accurately)$/, '')).levels;
  if (saysWhatIsDone(name) || /^(?:I )?can /i.test(name)) {
    const does = capitalise(name.replace(/^I /, '').replace(/\bmy\b/g, 'their'));
    return [
      `${does}, once, after seeing it modelled`,
      `${does}, in part of the task, with a reminder card`,
      `${does}, whenever the task calls for it`,
      'Also picks out an example of this in own work, and explains what difference it made',
    ];
  }
  return [
    `Points to where an example shows “${name}”, and tries it with help`,
    `Shows “${name}” in one part of own work, with that example alongside`,
    `Shows “${name}” wherever the task calls for it`,
    `Checks own work for “${name}”, and explains one improvement made`,
  ];
}
