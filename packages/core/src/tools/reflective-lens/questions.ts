import { quoted } from '../../account/clauses';
import { cueIn } from '../../account/match';
import { inLibraryTerms } from '../../account/school-terms';
import type { Slot } from '../../compose/plan';
import type { Pattern } from '../../practice/patterns/pattern';
import { FEELINGS } from '../../practice/reflection/feelings';
import { LEAD_UPS } from '../../practice/reflection/lead-ups';
import { sentencesOf } from '../../text/sentences';
import { wordsOf } from '../../text/words';
import type { Moment } from './moment';

const SETTING = 'The setting';
const MOST_LEAD_UPS = 2;
const ANY_LEAD_UP = 'How might that have changed what each of you could manage, and what would help next time?';
const THEY_SPOKE =
  /^(?:(?:later|afterwards|then|finally),? )?(?:s?he|they|the (?:student|pupil)) (?:\w+ ){0,3}(?:said|says|shouted|muttered|whispered|told (?:me|the \w+)) (?:that )?["“'‘]?(?:I|s?he|they|it|my|his|her|everyone|nobody|no one)\b/i;

const OPENS_WITH_THEM = /^(?:\S+ ){0,8}(?:s?he|student|pupil|boy|girl|child|kid|lad|\w+ grader)\b(?: \S+){3}/i;
const OPENS_WITH_A_NAME =
  /^(?!We|It|They|There|Nothing|Everyone)\p{Lu}\p{L}+ (?:\p{Ll}+ed|was|hid|kept|would\S*)(?: \S+){3}/u;

/** A question about the teacher's own words, or the bare question if there are none or they fail a check. */
const about = (label: string, words: string | undefined, question: string): Slot => [
  ...(words ? [{ label, text: `You wrote ${quoted(words)}. ${question}` }] : []),
  { label, text: question },
];

/** Each question quotes only the words that it is about, and whatever is left gets an open one. */
function leadUps(before: string): Slot[] {
  const sentences = sentencesOf(before);
  const pieces = sentences.flatMap((sentence) => sentence.split(', ')).filter((piece) => piece.includes(' '));
  const asked = new Map<string, string>();
  for (const { cue, question } of LEAD_UPS) {
    const words = [...pieces, ...sentences].find((piece) => cue.test(inLibraryTerms(piece)));
    if (words && !asked.has(words)) asked.set(words, question);
  }
  const rest =
    asked.size > 0 ? sentences.find((each) => ![...asked.keys()].some((words) => each.includes(words))) : before;
  if (rest) asked.set(rest, ANY_LEAD_UP);
  return [...asked].slice(0, MOST_LEAD_UPS).map(([words, question]) => about(SETTING, words, question));
}

function aboutTheSetting({ setting, other }: Moment, before: string): Slot[] {
  if (before) return other ? [about(SETTING, before, ANY_LEAD_UP)] : leadUps(before);
  const question = other?.setting ?? setting?.question;
  return [
    {
      label: SETTING,
      text: question ?? 'What about the room, the task or who was watching might have made this harder?',
    },
  ];
}

/** A pattern with the words that show it, or else the first thing that the pupil did, with no reading of it. */
export function whatTheyDid({ main, concern, other, theirs, own, account }: Moment): {
  did?: string;
  pattern?: Pattern;
} {
  if (other) return { did: theirs.find((clause) => wordsOf(clause).length > 4) };
  const pattern = concern ?? main;
  const first =
    theirs.find((clause) => OPENS_WITH_THEM.test(clause) || OPENS_WITH_A_NAME.test(clause)) ??
    theirs.find((clause) => wordsOf(clause).length > 3);
  // How it ended says nothing of why it began.
  if (!pattern || (pattern.reaction && !concern && !cueIn(pattern.cue, first ?? ''))) return { did: first };
  const notOwn = account.seen.filter((words) => !own.some((each) => words.includes(each)));
  const did = [...theirs, ...notOwn, ...account.seen].find((words) => cueIn(pattern.cue, inLibraryTerms(words)));
  return { did, pattern };
}

export function questions(moment: Moment, felt: string, before: string): Slot[] {
  const { other, concern, isClass, responses, act, theirs, own, account } = moment;
  const { did, pattern } = whatTheyDid(moment);
  const said =
    other || concern ? undefined : theirs.find((clause) => THEY_SPOKE.test(clause) && !did?.includes(clause));
  const feeling = felt || account.felt[0];
  const acted = own.filter((clause) => account.seen.some((words) => words.includes(clause)));
  const asked = [
    about(
      other?.who ?? (isClass ? 'The class' : 'The student'),
      did,
      (other ?? pattern)?.question ??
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
