import { quoted } from '../../account/clauses';
import { cueIn } from '../../account/match';
import { inLibraryTerms } from '../../account/school-terms';
import type { Slot } from '../../compose/plan';
import { FEELINGS } from '../../practice/reflection/feelings';
import { LEAD_UPS } from '../../practice/reflection/lead-ups';
import { sentencesOf } from '../../text/sentences';
import { wordsOf } from '../../text/words';
import type { Moment } from './moment';

const SETTING = 'The setting';
const MOST_LEAD_UPS = 2;
const THEY_SPOKE =
  /^(?:(?:later|afterwards|then|finally),? )?(?:s?he|they|the (?:student|pupil)) (?:\w+ ){0,3}(?:said|says|shouted|muttered|whispered|told (?:me|the \w+)) (?:that )?["“'‘]?(?:I|s?he|they|it|my|his|her|everyone|nobody|no one)\b/i;

const OPENS_WITH_THEM = /^(?:\S+ ){0,4}(?:s?he|student|pupil|boy|girl|child|kid|lad|\w+ grader)\b(?: \S+){3}/i;

/** A question about the teacher's own words, or the bare question if there are none or they fail a check. */
const about = (label: string, words: string | undefined, question: string): Slot => [
  ...(words ? [{ label, text: `You wrote ${quoted(words)}. ${question}` }] : []),
  { label, text: question },
];

/** Each question quotes only the words that it is about. */
function leadUps(before: string): Slot[] {
  const pieces = sentencesOf(before).flatMap((sentence) => sentence.split(', '));
  const quotedAlready = new Set<string>();
  return LEAD_UPS.flatMap(({ cue, question }) => {
    const words = [...pieces.filter((piece) => piece.includes(' ')), ...sentencesOf(before)].find((piece) =>
      cue.test(inLibraryTerms(piece)),
    );
    if (!words || quotedAlready.has(words)) return [];
    quotedAlready.add(words);
    return [about(SETTING, words, question)];
  });
}

function aboutTheSetting({ setting, other }: Moment, before: string): Slot[] {
  if (before) {
    const known = other ? [] : leadUps(before).slice(0, MOST_LEAD_UPS);
    return known.length > 0
      ? known
      : [
          about(
            SETTING,
            before,
            'How might that have changed what each of you could manage, and which part could be different next time?',
          ),
        ];
  }
  const question = other?.setting ?? setting?.question;
  return [
    {
      label: SETTING,
      text: question ?? 'What about the room, the task or who was watching might have made this harder?',
    },
  ];
}

/** The words that show the pattern, or else the first thing that the pupil did. */
export function whatTheyDid({ main, concern, other, theirs, own, account }: Moment): string | undefined {
  if (other) return theirs.find((clause) => wordsOf(clause).length > 4);
  const cue = (concern ?? main)?.cue;
  const fullest =
    theirs.find((clause) => OPENS_WITH_THEM.test(clause)) ?? theirs.find((clause) => wordsOf(clause).length > 3);
  return (
    [...theirs, ...account.seen.filter((words) => !own.some((each) => words.includes(each)))].find((words) =>
      cueIn(cue, words),
    ) ??
    // A question about the cause sits badly on how it ended.
    (main && !main.reaction ? (account.seen.find((words) => cueIn(cue, words)) ?? account.seen[0]) : fullest)
  );
}

export function questions(moment: Moment, felt: string, before: string): Slot[] {
  const { other, main, concern, isClass, responses, act, theirs, own, account } = moment;
  const did = whatTheyDid(moment);
  const said =
    other || concern ? undefined : theirs.find((clause) => THEY_SPOKE.test(clause) && !did?.includes(clause));
  const feeling = felt || account.felt[0];
  const acted = own.filter((clause) => account.seen.some((words) => words.includes(clause)));
  const asked = [
    about(
      other?.who ?? (isClass ? 'The class' : 'The student'),
      did,
      (other ?? concern ?? main)?.question ??
        'What might the student have needed just then, and how would they tell that part?',
    ),
    ...aboutTheSetting(moment, before),
    about(
      'You',
      act?.words ?? acted[acted.length - 1],
      other?.own ??
        responses[0]?.question ??
        'What were you hoping for at that point, and how might it have seemed to the student?',
    ),
    ...(said ? [about('Their words', said, 'If you take that as the plain truth, what does it tell you?')] : []),
    ...(feeling
      ? [
          about(
            'Your feelings',
            feeling,
            FEELINGS.find(({ cue }) => cue.test(feeling))?.question ??
              'What does that feeling tell you that you needed?',
          ),
        ]
      : []),
  ];
  const better = { label: 'Another day', text: 'When has a moment like this gone better, and what was different?' };
  return asked.length < 4 ? [...asked, better] : asked;
}
