import { pupilClauses } from '../../account/actors';
import { clausesOf, MOTIVE, quoted } from '../../account/clauses';
import { cueIn } from '../../account/match';
import { findPatterns, findSettings, isAfterwards, isWish } from '../../account/patterns';
import type { Drafter, SectionPlan, Slot } from '../../compose/plan';
import { AFTERMATHS } from '../../practice/patterns/aftermaths';
import type { Pattern, Setting } from '../../practice/patterns/pattern';
import { followUpsFor } from '../../practice/patterns/pupil-words';
import { SIDE_SIGNS, type SideSign } from '../../practice/patterns/side-signs';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { sentencesOf } from '../../text/sentences';
import { capitalise, listOf, uncapitalise } from '../../text/words';
import type { newDay } from './form';
import { generalPattern } from './general';
import { script } from './script';
import { reviewTried } from './tried';

const GENERAL_NOTE =
  'This is a general plan, because the pattern is not one that the library knows. Add what the student does, when and where, for a closer one.';
const MOST_TRIED = 3;
const BEGAN =
  /\b(?:start(?:ed)|beg[au]n|only been|been (?:like this|happening|worse)) (?:happening |(?!\w+ing )\w+ ){0,2}(?:after|since|when|in|around)\b|^(?:ever )?since\b/i;
const SAYS_WHEN =
  /\b(?:usually|mostly|mainly|worse|worst|more|always|only|especially) (?:\w+ )?(?:when|in|during|after|before|on|at|with|if)\b/i;
const NOT_A_LEAD_UP =
  /^(?:s?he|they|gets|is|comes|goes|says|cries)\b|\b(?:fine|nothing|no (?:\w+ )?(?:pattern|trigger|idea)|not sure|\w+n['’]?t (?:know|see|tell))\b/i;
const MOST_SIGNS = 3;
const GOES_WELL =
  /\b(?:(?:fine|ok|okay|great|brilliant|good|well|better|settled|calm|none|no (?:problems?|issues?))|(?:never|doesn['’]?t|does not) (?:happens?|do(?:es)? (?:it|this))) (?:in|with|when|during|if|for|once in)\b/i;

const list = (heading: string, slots: Slot[]): SectionPlan => ({ heading, shape: 'list', slots });
const isFitToQuote = (words: string) => !isLeftOut(words) && !isWish(words) && isAffirming(words);

interface Reading {
  main: Pattern;
  /** The main pattern says why it happens, and not only how it looks. */
  isExplained: boolean;
  reaction?: Pattern;
  setting?: Setting;
  /** Something earlier in the day that leaves the pupil with less. */
  strain?: Setting;
  /** What the teacher says comes before, as typed. */
  leadUp?: string;
  signs: SideSign[];
}

function leadUpIn(before: string[]): string | undefined {
  const fit = before.filter(
    (each) => isFitToQuote(each) && !GOES_WELL.test(each) && !AFTERMATHS.some(({ cue }) => cue.test(each)),
  );
  return (
    fit.find((each) => SAYS_WHEN.test(each)) ?? fit.find((each) => each === before[0] && !NOT_A_LEAD_UP.test(each))
  );
}

function framing(account: string, { main }: Reading): Slot[] {
  const pieces = [...sentencesOf(account).filter((each) => each.length <= 160), ...clausesOf(account)]
    .map((piece) => piece.split(MOTIVE)[0]!)
    .filter((piece) => piece && isFitToQuote(piece));
  const described = pieces.find((piece) => cueIn(main.cue, piece)) ?? pieces[0];
  const close = main.passOn
    ? 'What follows supports that, and never replaces it.'
    : 'What follows are possibilities to check with the student. Tomorrow starts fresh for both of you.';
  return [`${described ? `You noticed: ${quoted(described)}. ` : ''}${main.framing} ${close}`];
}

function communicating({ main, isExplained, setting }: Reading, pupilWords: string, beforeAfter: string): Slot[] {
  const messages = [...(setting && !isExplained ? [setting.message] : []), ...main.messages];
  const followUp = main.passOn
    ? 'Pass on these exact words.'
    : followUpsFor(pupilWords)
        .map(({ next }, at) => (at === 0 ? next : `As for the rest, ${uncapitalise(next)}`))
        .join(' ');
  const listen =
    followUp ||
    'These words are better evidence than any guess below. At a calm time, say them back and add: “Tell me or show me more.”';
  const [after] = sentencesOf(beforeAfter).flatMap((sentence) => {
    const meaning = AFTERMATHS.find(({ cue }) => cueIn(cue, sentence))?.meaning;
    return meaning ? { label: 'Afterwards', text: `${quoted(sentence)}. ${meaning}` } : [];
  });
  return [
    ...(pupilWords ? [{ label: 'In their words', text: `${quoted(pupilWords)}. ${listen}` }] : []),
    { label: 'It may mean', text: `${listOf(messages.map(quoted), 'or')}.` },
    ...(after && !main.passOn ? [after] : []),
    ...(pupilWords || main.passOn
      ? []
      : [{ label: 'To find out', text: `At a calm time, ask: “${main.ask}” Accept talking, writing or pointing.` }]),
  ];
}

function contributing({ main, setting, strain, leadUp, signs }: Reading, account: string): Slot[] {
  const began = sentencesOf(account).find((sentence) => BEGAN.test(sentence));
  const [around, within] = main.causes;
  return [
    ...(leadUp
      ? [
          {
            label: 'Your clue',
            text: `${quoted(leadUp)}. This may be part of it, so find out what difference it makes for the student.`,
          },
        ]
      : []),
    ...[setting, strain].flatMap((each) => (each ? { label: capitalise(each.when), text: each.cause } : [])),
    { label: 'In the setting', text: around! },
    { label: 'For the student', text: within! },
    ...signs.map(({ label, cause }) => ({ label, text: cause })),
    ...(began && !main.passOn
      ? [
          {
            label: 'When it began',
            text: `${quoted(began)}. That timing is a clue. Ask what has felt different since then.`,
          },
        ]
      : []),
  ];
}

function inTheMoment({ main, reaction }: Reading): Slot[] {
  const both = ({ act, say, urgent }: Pattern, label?: string) => ({
    label,
    text: `${act} Say: “${say}”`,
    fixed: urgent,
  });
  // Safety is read first, and the gentler words are for before it gets that far.
  if (reaction?.urgent) return [both(reaction, reaction.reaction), both(main, 'At the first signs')];
  return [
    { label: 'Do', text: main.act, fixed: main.urgent },
    { label: 'Say', text: `“${main.say}”`, fixed: main.urgent },
    ...(reaction ? [both(reaction, reaction.reaction)] : []),
  ];
}

function staffApproach({ main, reaction, setting, signs }: Reading, account: string, tried: string): Slot[] {
  const exception = main.explainsAll ? undefined : clausesOf(account).find((clause) => cueIn(GOES_WELL, clause));
  return [
    { label: 'Everyone', text: main.staff, fixed: main.urgent },
    ...(setting ? [{ label: capitalise(setting.when), text: setting.change }] : []),
    ...signs.map(({ label, change }) => ({ label, text: change })),
    ...(reaction?.urgent ? [{ label: 'Keeping safe', text: reaction.staff, fixed: true }] : []),
    ...(exception
      ? [
          {
            label: 'What works',
            text: `${quoted(exception)}. Find what is different then, and bring one piece of it to the hard times.`,
          },
        ]
      : []),
    ...reviewTried(tried, main)
      .slice(0, MOST_TRIED)
      .map((text) => ({ label: 'Already tried', text })),
    {
      label: 'Review',
      text: main.passOn
        ? 'Your safeguarding lead decides what happens next. Tell them at once about anything new.'
        : 'For two weeks, note what came just before, on good days too. Then ask the student what helped, and keep that.',
    },
  ];
}

const plan: Drafter<typeof newDay> = async ({ pattern, beforeAfter, tried, pupilWords, includeScript }, kit) => {
  const account = `${pattern}\n${beforeAfter}`;
  const found = await findPatterns(kit, pattern, { around: beforeAfter, pupilWords });
  const known = found.concern ?? found.main;
  const isExplained = known !== undefined && !known.reaction;
  const before = sentencesOf(beforeAfter).filter((sentence) => !isAfterwards(sentence) && !BEGAN.test(sentence));
  const around = findSettings(before.join('\n'), known);
  // Beside a known cause, what is often hard about a lesson or place is only a second guess.
  const setting = [...findSettings(`${pattern}\n${pupilWords}`, known), ...around].find(
    ({ lingers }) => lingers || !isExplained || known.general,
  );
  const strain = around.find((each) => each.lingers && each !== setting);
  const main = known ?? generalPattern(pupilClauses(pattern).find(isFitToQuote));
  const covered = [main, setting, strain].map((each) => each?.id);
  const signs = SIDE_SIGNS.filter(
    ({ cue, within }) => !main.passOn && cueIn(cue, account) && !within.some((id) => covered.includes(id)),
  ).slice(0, MOST_SIGNS);
  const reaction = found.concern ? undefined : found.reaction;
  const unanswered = before.filter((each) => !findSettings(each).some((one) => one === setting || one === strain));
  const leadUp = (main.urgent && isExplained) || main.explainsAll ? undefined : leadUpIn(unanswered);
  const reading = { main, isExplained, reaction, setting, strain, leadUp, signs };
  const ownThought = followUpsFor(pupilWords)[0]?.script;
  return {
    title: setting && !setting.lingers ? `${main.title} (${setting.when})` : main.title,
    notes: [...leftOutNotes(sentencesOf(pattern).filter(isWish).join(' ')), ...(known ? [] : [GENERAL_NOTE])],
    sections: [
      { heading: 'Framing', shape: 'paragraph', slots: framing(pattern, reading) },
      list('Communicating', communicating(reading, pupilWords, beforeAfter)),
      list('Contributing', contributing(reading, account)),
      list('Teach next', [main.teach]),
      list('In the moment', inTheMoment(reading)),
      list('Staff approach', staffApproach(reading, account, tried)),
      ...(includeScript ? [script(main, setting, ownThought)] : []),
    ],
  };
};

export const draft = ignoringMachineLines('pattern', plan);
