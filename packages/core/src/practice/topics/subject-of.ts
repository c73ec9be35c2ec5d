// A subject decides what pupils do, so it is taken only from good evidence, and is otherwise left unknown.
import type { Kit } from '../../compose/kit';
import { fold } from '../../text/words';
import { GLOSSARY } from '../glossary';
import { lookUp } from '../glossary/look-up';
import { TOPICS } from '.';
import { BACKDROPS } from './backdrops';
import { LESSONS } from './lessons';
import { FINDABLE, TAUGHT_IN } from './place';
import { FORMS_OF_WORK, SUBJECT_SIGNS } from './subject-signs';
import { SUBJECTS } from './subjects';
import type { Subject } from './topic';

const ALL = Object.keys(SUBJECTS) as Subject[];
/** Their lessons explain an idea, so they may be told from several weak signs. The others need a plain one. */
const OF_IDEAS: readonly Subject[] = ['maths', 'science', 'geography', 'society'];
/** “French” and “English” are as often history or geography, and “RE” is also a prefix. */
const UNCLEAR_NAMES: readonly Subject[] = ['languages', 'writing', 'reading', 'belief'];
const FOR_A_SIGN = 2.5;
const LEAST_EVIDENCE = 2;
const TELLING_LENGTH = 12;
const ALIKE = 0.3;
const MOST_LABEL = 200;
const MOST_AFTER = 24;
const BEFORE_THE_MEANS = / (?:using|with|through|about) /i;

/** The subjects that the teacher named round the statement, as in “Y8 history: …”. */
export function subjectsLabelled(statement: string, typed: string): Subject[] {
  const [before = '', after = ''] = fold(typed).split(fold(statement));
  const opening = before.length < typed.length ? before : before.split(/[:\n]| [–—-] /)[0]!;
  const label = `${opening.slice(0, MOST_LABEL)} ${after.split(/[.\n]/)[0]!.slice(0, MOST_AFTER)}`;
  return ALL.filter((subject) => SUBJECTS[subject].cue.test(label.replace(/\b(?:poetry|literature)\b/, 'english')));
}

export const formOfWork = (statement: string): Subject | undefined =>
  FORMS_OF_WORK.find(([, cue]) => cue.test(statement))?.[0];

function signsOf(subject: Subject, text: string): number {
  const itsName = UNCLEAR_NAMES.includes(subject) ? [] : [SUBJECTS[subject].cue];
  const cues = [
    SUBJECT_SIGNS[subject],
    ...itsName,
    ...BACKDROPS.filter((each) => each.subject === subject).map(({ cue }) => cue),
  ];
  const signs = new Set(cues.flatMap((cue) => fold(text).match(new RegExp(cue, 'gi')) ?? [])).size;
  return signs * FOR_A_SIGN;
}

/** `labelled` are the subjects that the teacher named, which rule out the rest. */
export async function subjectOf(
  kit: Kit,
  statement: string,
  labelled: readonly Subject[],
): Promise<Subject | undefined> {
  if (labelled.length === 1) return labelled[0];
  const { concepts, mentioned, wasRespelt } = lookUp(statement);
  const terms = wasRespelt ? [] : [...concepts, ...mentioned];
  const cued = [...LESSONS, ...TOPICS].filter(({ cue, unless }) => cue.test(statement) && !unless?.test(statement));
  const [nearest] = await kit.rank(FINDABLE, statement);
  const [opening = ''] = statement.split(BEFORE_THE_MEANS);
  const [firstTerm] = terms;
  const meanings = GLOSSARY.filter(({ term }) => term === firstTerm?.term);

  function evidenceFor(subject: Subject): number {
    const own = cued.filter(({ subjects }) => subjects[0] === subject);
    const weakSigns = [
      terms.some((term) => term.subject === subject),
      OF_IDEAS.includes(subject) && own.length > 0,
      own.some(({ cue }) => cue.exec(statement)![0].length >= TELLING_LENGTH),
      nearest!.score >= ALIKE && nearest!.entry.topic.subjects[0] === subject,
    ].filter(Boolean).length;
    // “Syllable division” opens with another subject's term, so its second word proves little.
    const isInDoubt = firstTerm && !meanings.some((each) => TAUGHT_IN[each.subject].includes(subject));
    return (signsOf(subject, statement) + signsOf(subject, opening)) / 2 + (isInDoubt ? weakSigns / 2 : weakSigns);
  }
  const [best] = (labelled.length > 0 ? labelled : ALL)
    .map((subject) => ({ subject, evidence: evidenceFor(subject) }))
    .sort((a, b) => b.evidence - a.evidence);
  return best!.evidence >= (labelled.length > 0 ? 1 : LEAST_EVIDENCE) ? best!.subject : undefined;
}
