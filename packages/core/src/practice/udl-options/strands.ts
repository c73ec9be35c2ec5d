import type { Kit } from '../../compose/kit';
import type { Subject } from '../glossary/concept';
import { LITERACY } from './literacy';
import { MATHS } from './maths';
import { PEOPLE_AND_PLACES } from './people-and-places';
import { PRACTICAL } from './practical';
import { SCIENCE } from './science';
import type { Strand } from './strand';

export const STRANDS: readonly Strand[] = [...MATHS, ...LITERACY, ...SCIENCE, ...PEOPLE_AND_PLACES, ...PRACTICAL];

const EARTH = PEOPLE_AND_PLACES.filter(({ id }) => id === 'earth' || id === 'issues');

/** The strands in which each subject's concepts are taught. */
export const STRANDS_OF: Record<Subject, readonly Strand[]> = {
  maths: MATHS,
  English: LITERACY.filter(({ id }) => id !== 'languages'),
  science: [...SCIENCE, ...EARTH],
  geography: [...PEOPLE_AND_PLACES, ...SCIENCE],
  history: PEOPLE_AND_PLACES,
  computing: [...PRACTICAL, ...PEOPLE_AND_PLACES.filter(({ id }) => id === 'online')],
  'the arts': PRACTICAL,
};

// A cue alone is not enough, as many cue words have a second meaning.
const SURE = 0.42;
const SURE_WITHOUT_CUE = 0.5;
const SUBJECT_BONUS = 0.3;
const SUBJECTS: readonly [RegExp, readonly Strand[]][] = [
  [/\bmath(?:s|ematics)?\b/i, MATHS],
  [/\b(?:english|literacy|ELA|writ(?:e|ing)|french|spanish|german)\b(?! (?:revolution|civil|armada))/i, LITERACY],
  [/\b(?:science|biology|chemistry|physics)\b/i, STRANDS_OF.science],
  [/\b(?:history|geography|PSHE|RE|social studies)\b/, PEOPLE_AND_PLACES],
  [/\b(?:art|music|drama|computing|dance|PE|DT)\b/i, PRACTICAL],
];

/** The strand of learning that a topic belongs to, or nothing when unsure. */
export async function findStrand(kit: Kit, text: string): Promise<Strand | undefined> {
  const named = SUBJECTS.flatMap(([subject, strands]) => (subject.test(text) ? strands : []));
  const [best] = (await kit.rank(STRANDS, text))
    .map(({ entry, score, cued }) => ({
      entry,
      cued,
      score: score + (named.includes(entry) ? SUBJECT_BONUS / (cued ? 1 : 3) : 0),
    }))
    .sort((a, b) => b.score - a.score);
  return best && best.score >= (best.cued ? SURE : SURE_WITHOUT_CUE) ? best.entry : undefined;
}
