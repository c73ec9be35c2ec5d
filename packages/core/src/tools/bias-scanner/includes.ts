import type { Draft } from '../../compose/plan';
import { NO_SIGN } from '../../practice/inclusive-signs/find';
import { OPEN_ACTIVITIES, PLANNED_SIGNS } from '../../practice/inclusive-signs/signs';
import { chanceOf } from '../../sorters/sorter';
import type { Finding } from './findings';
import type { Passage } from './passages';
import { quoteOf } from './wording';

const MOST_SIGNS = 3;
const ENOUGH = 0.5;
const FOR_ITS_WORDING = 0.6;
const NEAR_THE_TOP = 6;

function evidenceFor({ id, cue }: (typeof PLANNED_SIGNS)[number], { text, sorted }: Passage): number {
  const chance = chanceOf(sorted, `sign:${id}`);
  const isBackedUp = sorted.slice(0, NEAR_THE_TOP).some(({ label }) => label === `sign:${id}`) && cue?.test(text);
  return (chance + (isBackedUp ? FOR_ITS_WORDING : 0)) * (1 - chanceOf(sorted, 'assumes') / 2);
}

function signsIn(signs: typeof PLANNED_SIGNS, passages: readonly Passage[], findings: readonly Finding[]): Draft[] {
  const isClear = ({ index, text }: Passage) =>
    !findings.some(
      (finding) => finding.index === index && (finding.text.includes(text) || text.includes(finding.text)),
    );
  const clear = passages.filter((passage) => passage.text.includes(' ') && isClear(passage));
  const sightings = signs
    .flatMap((sign) => clear.map((passage) => ({ sign, passage, evidence: evidenceFor(sign, passage) })))
    .filter(({ evidence }) => evidence >= ENOUGH)
    .sort((a, b) => b.evidence - a.evidence);
  const kept: typeof sightings = [];
  for (const each of sightings)
    if (!kept.some(({ sign, passage }) => sign === each.sign || passage.index === each.passage.index)) kept.push(each);
  return kept
    .sort((a, b) => signs.indexOf(a.sign) - signs.indexOf(b.sign))
    .slice(0, MOST_SIGNS)
    .map(({ sign, passage }) => ({
      text: sign.text,
      quote: findings.some(({ index }) => index === passage.index) ? passage.text : quoteOf(passage),
    }));
}

/** The help that the teacher has planned. Words with a finding in them are never praised. */
export const supportsOf = (passages: readonly Passage[], findings: readonly Finding[]): Draft[] =>
  signsIn(PLANNED_SIGNS, passages, findings);

/** For a lesson that names no support. An activity is praised only where nothing in its sentence needs changing. */
export function openActivityOf(passages: readonly Passage[], findings: readonly Finding[]): Draft {
  const sound = passages.filter(({ index }) => !findings.some((finding) => finding.index === index));
  return signsIn(OPEN_ACTIVITIES, sound, [])[0] ?? NO_SIGN;
}
