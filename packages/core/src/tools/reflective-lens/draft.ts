import { isAboutWriter, quoted } from '../../account/clauses';
import { cueIn } from '../../account/match';
import { findPatterns, findSettings } from '../../account/patterns';
import type { Drafter, Slot } from '../../compose/plan';
import { PATTERNS } from '../../practice/patterns';
import { GENERAL_PATTERN } from '../../practice/patterns/general';
import type { Pattern } from '../../practice/patterns/pattern';
import { FEELINGS } from '../../practice/reflection/feelings';
import { ADULT_MOMENTS } from '../../practice/reflection/other-adults';
import type { Response } from '../../practice/reflection/response';
import { RESPONSES } from '../../practice/reflection/responses';
import { ignoringMachineLines } from '../../task/machine-lines';
import { sentencesOf } from '../../text/sentences';
import { uncapitalise, wordsOf } from '../../text/words';
import type { reflectiveLens } from './form';
import { sortAccount, type SortedAccount } from './sort';

const BEFORE_I = /^(?:\S+ ){1,4}?(?=I\b)/i;
const WHEN_I = /\b(?:when|after|while) (I .+)/;
const FOR_DOING = /\bfor (\w+ing\b.*)/;
const WHOLE_CLASS = PATTERNS.find(({ id }) => id === 'whole-class');
const AT_THE_CLASS = /\b(?:with|at|kept) (?:the|my) (?:whole |entire )?class\b/i;
const MOST_SEEN = 7;
const MOST_ASSUMED = 4;
const GENERAL_NOTE =
  'Some of this is general, because the moment is not one that the library knows. Add what each person did and said for closer questions.';
const SAFETY =
  'If anyone was hurt or at risk, including you, check on them, write down what happened and tell your safeguarding lead today.';
const AFTER_THE_CLASS =
  'Do that at the start of your next lesson together. Then check in privately with anyone who went quiet, flinched or thought it was their fault.';
const RECONNECT =
  'Find a quiet moment, side by side, and say: “That was a hard moment, and we’re OK. What was it like for you?” Let them answer by talking, writing or drawing, now or later.';

type OwnResponse = Response & { words: string };

/** A question about the teacher's own words, or the bare question if there are none or they fail a check. */
const about = (label: string, words: string | undefined, question: string): Slot => [
  ...(words ? [{ label, text: `You wrote ${quoted(words)}. ${question}` }] : []),
  { label, text: question },
];

function whatISaw({ seen }: SortedAccount): Slot[] {
  if (seen.length === 0)
    return [
      'Your account is mostly how it seemed and felt. Write one line on what a camera would have recorded: who did or said what.',
    ];
  // A long account keeps its opening and its ending, where the adult's response usually is.
  const kept = seen.length > MOST_SEEN ? [...seen.slice(0, MOST_SEEN - 3), ...seen.slice(-3)] : seen;
  return [...new Set(kept)].map((words) => ({ text: quoted(words), fixed: true }));
}

function whatIAssumed({ assumed }: SortedAccount, pattern?: Pattern, response?: OwnResponse): Slot[] {
  if (assumed.length === 0 && response) {
    return [
      `${quoted(response.words)}. You name no motive, but this may have rested on the idea ${response.assumes}. Does that fit?`,
    ];
  }
  if (assumed.length === 0) {
    const other = pattern ? ` Hold it beside this one: ${uncapitalise(sentencesOf(pattern.framing)[0]!)}` : '';
    return [
      `No guess at a motive stands out in your words. Notice what explanation you reached for at the time.${other}`,
    ];
  }
  const readings = [...new Set(assumed.map(({ otherwise }) => otherwise))].slice(0, MOST_ASSUMED);
  return readings.map((reading) => {
    const words = assumed.filter(({ otherwise }) => otherwise === reading).slice(0, 2);
    return { text: `${words.map((each) => quoted(each.words)).join(' and ')}. ${reading}`, fixed: true };
  });
}

function settingQuestion(before: string, pattern?: Pattern): string {
  if (before) return 'How might that have shaped what each of you had left to cope with?';
  return pattern
    ? `${pattern.causes[0]} How far was that true here?`
    : 'What about the place, the timing or who else was there made this harder?';
}

/** What the adult did, weightiest first, with their words for it. */
function findResponses(clauses: string[], account: string): OwnResponse[] {
  const own = clauses.flatMap((clause) => (isAboutWriter(clause) ? clause : (WHEN_I.exec(clause)?.[1] ?? [])));
  return RESPONSES.flatMap((response) => {
    // Some cues span a request and the answer to it.
    const exchange = response.cue.exec(account)?.[0].match(/\bI .*/)?.[0];
    const words = own.find((clause) => cueIn(response.cue, clause.replace(BEFORE_I, ''))) ?? exchange;
    return words ? [{ ...response, words }] : [];
  });
}

const plan: Drafter<typeof reflectiveLens> = async ({ happened, felt, before }, kit) => {
  const account = sortAccount(happened);
  const clauses = [...new Set([...account.seen, ...account.assumed.map(({ words }) => words)])];
  const reasons = clauses.filter(isAboutWriter).flatMap((clause) => FOR_DOING.exec(clause)?.[1] ?? []);
  const theirs = [...clauses.filter((clause) => !isAboutWriter(clause)), ...reasons];
  const concern = (await findPatterns(kit, `${happened}\n${before}`)).find(({ passOn }) => passOn);
  const adult = concern ? undefined : ADULT_MOMENTS.find(({ cue }) => cue.test(happened));
  const [named] = adult || theirs.length === 0 ? [] : await findPatterns(kit, theirs.join('\n'));
  const pattern = concern ?? named ?? (!adult && AT_THE_CLASS.test(happened) ? WHOLE_CLASS : undefined);
  const isClass = pattern === WHOLE_CLASS;
  const [response, ...others] = adult ? [] : findResponses(clauses, happened);
  const another = others.find(({ words }) => words !== response?.words);
  const [setting] = adult ? [] : findSettings(isClass ? before : `${before}\n${happened}`);
  const feeling = felt || account.felt[0];
  const theirWords =
    theirs.find((clause) => cueIn(pattern?.cue, clause)) ??
    (pattern ? undefined : theirs.find((clause) => wordsOf(clause).length > 1 && !/^nothing/i.test(clause)));
  const theirQuestion = (adult ?? pattern)?.question ?? 'How might the student tell the story of that moment?';

  const questions: Slot[] = [
    about(adult ? 'The other person' : isClass ? 'The class' : 'The student', theirWords, theirQuestion),
    about(
      'The setting',
      !setting || setting.cue.test(before) ? before : undefined,
      setting?.question ?? settingQuestion(before, pattern),
    ),
    about(
      'You',
      response?.words ?? account.seen.filter(isAboutWriter).pop(),
      response?.question ?? 'What did you most need at that point, and what options could you see?',
    ),
    ...(feeling
      ? [
          about(
            'Your feelings',
            feeling,
            FEELINGS.find(({ cue }) => cue.test(feeling))?.question ?? 'How did that shape what you did next?',
          ),
        ]
      : []),
    {
      label: 'Another day',
      text: setting
        ? `When have things gone well ${setting.when}, and what was different?`
        : 'When has a moment like this gone better between you, and what was different?',
    },
  ];
  const repairs = [
    (adult ?? response)?.repair ?? (concern ? undefined : RECONNECT),
    isClass ? AFTER_THE_CLASS : another?.repair,
  ].filter((each) => each !== undefined);
  const safety = concern ? `${concern.framing} ${concern.staff}` : pattern?.urgent ? SAFETY : undefined;
  const tries = [
    concern ? undefined : (adult ?? response)?.next,
    pattern && `Next time: ${uncapitalise(pattern.act)} You could say: “${pattern.say}”`,
    setting?.change,
    GENERAL_PATTERN.staff,
  ];
  return {
    title: adult?.title ?? (pattern ? `Looking back: ${uncapitalise(pattern.title)}` : 'Looking back at a hard moment'),
    notes: adult || pattern || response ? [] : [GENERAL_NOTE],
    sections: [
      { heading: 'What I saw', shape: 'list', slots: whatISaw(account) },
      { heading: 'What I assumed', shape: 'list', slots: whatIAssumed(account, pattern, response) },
      { heading: 'Questions', shape: 'questions', slots: questions },
      {
        heading: 'Repair',
        shape: 'list',
        slots: [...(safety ? [{ text: safety, fixed: true }] : []), ...repairs],
      },
      { heading: 'One thing to try', shape: 'paragraph', slots: [tries.filter((each) => each !== undefined)] },
    ],
  };
};

export const draft = ignoringMachineLines('happened', plan);
