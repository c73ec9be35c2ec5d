import { MOTIVE, quoted, quotedAtLength, saysOnlyWho } from '../../account/clauses';
import { readRemarks, type Remarks } from '../../account/remarks';
import type { Drafter, SectionPlan, Slot } from '../../compose/plan';
import type { Strain } from '../../practice/patterns/circumstances';
import { GENERAL_PATTERN } from '../../practice/patterns/general';
import type { Pattern } from '../../practice/patterns/pattern';
import { FOLLOW_UPS } from '../../practice/patterns/pupil-words';
import { ignoringMachineLines } from '../../task/machine-lines';
import { listOf, wordsOf } from '../../text/words';
import { isFitToQuote, readClues, type Clues } from './clues';
import type { newDay } from './form';
import { readPattern, type Reading } from './reading';
import { script } from './script';
import { reviewTried } from './tried';

const GENERAL_NOTE =
  'This is a general plan, because the pattern is not one that the library knows. Add what the student does, when and where, for a closer one.';
/** A shorter opening, such as "Year 9 English", may only set the scene. */
const FULL_SENTENCE = 12;
const MOST_LEAD_UPS = 3;

const list = (heading: string, slots: Slot[]): SectionPlan => ({ heading, shape: 'list', slots });
const onWords = (label: string, words: string | undefined, comment: string): Slot[] =>
  words ? [{ label, text: `${quotedAtLength(words)}. ${comment}` }] : [];
const isNewTo =
  ({ main, also, reactions }: Reading) =>
  ({ within }: Strain) =>
    !main.passOn && ![main, also, ...reactions].some((each) => each && within.includes(each.id));

function framing(typed: string, { told, judgements }: Remarks, { main }: Reading): Slot[] {
  const [first, second] = told
    .filter((each) => !judgements.includes(each) && !each.endsWith(':') && !saysOnlyWho(each))
    .map((each) => each.split(MOTIVE)[0]!)
    .filter(Boolean);
  const both = `${first} ${second}`;
  const opening = second && wordsOf(first!).length < FULL_SENTENCE && typed.includes(both) ? both : first;
  // A later sentence is seldom the pattern, so none stands in for an opening that cannot be repeated.
  const described = opening && isFitToQuote(opening) ? opening : undefined;
  const close = main.passOn
    ? 'What follows supports that, and never replaces it.'
    : 'What follows are possibilities to check with the student. Tomorrow starts fresh for both of you.';
  const frame = `${main.framing} ${close}`;
  return [[...(described ? [`You noticed: ${quotedAtLength(described)}. ${frame}`] : []), frame]];
}

function communicating({ main, also }: Reading, { aftermath }: Clues, pupilWords: string): Slot[] {
  const messages = [...main.messages, ...(also ? also.messages.slice(0, 1) : [])];
  const meanings = { label: 'It may mean', text: `${listOf(messages.map(quoted), 'or')}.` };
  if (main.passOn) return [...onWords('In their words', pupilWords, 'Pass on these exact words.'), meanings];
  const followUp = FOLLOW_UPS.find(({ cue }) => cue.test(pupilWords))?.next;
  return [
    ...onWords(
      'In their words',
      pupilWords,
      followUp ?? 'Start from this, and let the student know that you heard it.',
    ),
    meanings,
    ...(aftermath ? onWords('Afterwards', aftermath.words, aftermath.meaning) : []),
    { label: 'To find out', text: `At a calm time, ask: “${main.ask}” Accept talking, writing or pointing.` },
  ];
}

function contributing(reading: Reading, { leadUps, began, strains }: Clues): Slot[] {
  const { main, also } = reading;
  const causes = [
    { label: 'In the setting', text: main.causes[0]! },
    { label: 'For the student', text: main.causes[1]! },
    ...(also ? [{ label: 'Also possible', text: also.framing }] : []),
  ];
  if (main.passOn) return causes;
  const clue = listOf(leadUps.slice(0, MOST_LEAD_UPS).map(quotedAtLength));
  return [
    ...(clue
      ? [
          {
            label: 'Your clue',
            text: `${clue}. Weigh the possibilities below against this, and check them with the student.`,
          },
        ]
      : []),
    ...causes,
    ...strains.filter(isNewTo(reading)).map(({ label, cause }) => ({ label, text: cause })),
    ...onWords('What changed', began, 'That timing may be a clue. Ask what has felt different since then.'),
  ];
}

function inTheMoment({ main, reactions }: Reading): Slot[] {
  const both = ({ act, say, urgent }: Pattern, label?: string) => ({
    label,
    text: `${act} Say: “${say}”`,
    fixed: urgent,
  });
  const dangers = reactions.filter(({ urgent }) => urgent);
  const others = reactions.filter(({ urgent }) => !urgent).map(({ reaction, act }) => ({ label: reaction, text: act }));
  // Safety is read first, and the gentler words are for before it gets that far.
  if (dangers.length > 0)
    return [...dangers.map((each) => both(each, each.reaction)), both(main, 'Otherwise'), ...others];
  return [
    { label: 'Do', text: main.act, fixed: main.urgent },
    { label: 'Say', text: `“${main.say}”`, fixed: main.urgent },
    ...others.slice(0, 1),
  ];
}

function staffApproach(reading: Reading, clues: Clues, { requests }: Remarks, tried: string[]): Slot[] {
  const { main, also, reactions } = reading;
  const danger = reactions.find(({ urgent }) => urgent);
  return [
    { label: 'Everyone', text: main.staff, fixed: main.urgent },
    ...(also && !main.passOn ? [{ label: 'Also', text: also.staff }] : []),
    ...clues.strains.filter(isNewTo(reading)).map(({ label, change }) => ({ label, text: change })),
    ...(danger ? [{ label: 'Keeping safe', text: danger.staff, fixed: true }] : []),
    ...requests.map(({ answer }) => ({ label: 'What you asked for', text: answer })),
    ...onWords(
      'What works',
      clues.goesWell,
      'Find what is different then, and bring one piece of it to the hard times.',
    ),
    ...tried.map((text) => ({ label: 'Already tried', text })),
    {
      label: 'Review',
      text: main.passOn
        ? 'Your safeguarding lead decides what happens next. Tell them at once about anything new.'
        : 'After two weeks, ask the student which changes have helped, and keep those.',
    },
  ];
}

const plan: Drafter<typeof newDay> = async (inputs, kit) => {
  const { pattern, beforeAfter, tried, pupilWords, includeScript } = inputs;
  const remarks = await readRemarks(kit, pattern);
  const reading = await readPattern(kit, inputs);
  const clues = await readClues(kit, pattern, beforeAfter);
  const { main } = reading;
  return {
    title: main.title,
    notes: main === GENERAL_PATTERN ? [GENERAL_NOTE] : [],
    sections: [
      { heading: 'Framing', shape: 'paragraph', slots: framing(pattern, remarks, reading) },
      list('Communicating', communicating(reading, clues, pupilWords)),
      list('Contributing', contributing(reading, clues)),
      list('Teach next', [main.teach]),
      list('In the moment', inTheMoment(reading)),
      list('Staff approach', staffApproach(reading, clues, remarks, await reviewTried(kit, tried, main))),
      ...(includeScript ? [script(main, reading.also)] : []),
    ],
  };
};

export const draft = ignoringMachineLines('pattern', plan);
