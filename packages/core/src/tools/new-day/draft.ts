import { clausesOf, quoted } from '../../account/clauses';
import { cueIn } from '../../account/match';
import { findPatterns, findSettings } from '../../account/patterns';
import type { Drafter, SectionPlan, Slot } from '../../compose/plan';
import { GENERAL_PATTERN } from '../../practice/patterns/general';
import type { Pattern, Setting } from '../../practice/patterns/pattern';
import { FOLLOW_UPS } from '../../practice/patterns/pupil-words';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { sentencesOf } from '../../text/sentences';
import { capitalise, listOf } from '../../text/words';
import type { newDay } from './form';
import { reviewTried } from './tried';

const GENERAL_NOTE =
  'This is a general plan, because the pattern is not one that the library knows. Add what the student does, when and where, for a closer one.';
const MOST_TRIED = 3;
const A_WISH = /^(?:want|need|would like)\b|\bplan (?:to|for)\b/i;
const ENDS_THE_DEMAND =
  /\b(?:sent (?:out|to|home)|gets? (?:sent|taken|removed|out of)|taken out|removed|goes home|(?:does|did)n['’]?t have to)\b/i;

const list = (heading: string, slots: Slot[]): SectionPlan => ({ heading, shape: 'list', slots });

function framing(account: string, pattern: Pattern): Slot[] {
  const clauses = clausesOf(account).filter((clause) => isAffirming(clause) && !isLeftOut(clause));
  const described = clauses.find((clause) => cueIn(pattern.cue, clause)) ?? clauses[0];
  const close = pattern.passOn
    ? 'What follows supports that, and never replaces it.'
    : 'What follows are possibilities to check with the student. Tomorrow starts fresh for both of you.';
  return [`${described ? `You noticed: ${quoted(described)}. ` : ''}${pattern.framing} ${close}`];
}

function communicating([main, second]: Pattern[], pupilWords: string, beforeAfter: string): Slot[] {
  const messages = [...main!.messages, ...(second?.messages.slice(0, 1) ?? [])];
  const listen = main!.passOn
    ? 'Pass on these exact words.'
    : (FOLLOW_UPS.find(({ cue }) => cue.test(pupilWords))?.next ??
      'This is the best evidence you have. At a calm time, say it back and add: “I’d like to understand. Tell me or show me more.”');
  const after = clausesOf(beforeAfter).find((clause) => ENDS_THE_DEMAND.test(clause));
  return [
    ...(pupilWords
      ? [
          {
            label: 'In their words',
            text: `${quoted(pupilWords)}. ${listen}`,
          },
        ]
      : []),
    {
      label: 'It may mean',
      text: `${listOf(
        messages.map((message) => `“${message}”`),
        'or',
      )}.`,
    },
    ...(after
      ? [
          {
            label: 'What follows',
            text: `${quoted(after)}. If that brings relief, the student may need an easier way to get the same pause.`,
          },
        ]
      : []),
  ];
}

function contributing({ causes: [around, within] }: Pattern, settings: Setting[]): Slot[] {
  return [
    ...settings.map(({ when, cause }) => ({ label: capitalise(when), text: cause })),
    { label: 'In the setting', text: around! },
    { label: 'For the student', text: within! },
  ];
}

function inTheMoment([main, second]: Pattern[]): Slot[] {
  const urgent = main!.urgent;
  return [
    { label: 'Do', text: main!.act, fixed: urgent },
    { label: 'Say', text: `“${main!.say}”`, fixed: urgent },
    ...(second ? [{ label: second.title, text: `${second.act} Say: “${second.say}”`, fixed: second.urgent }] : []),
  ];
}

function staffApproach(patterns: Pattern[], settings: Setting[], tried: string): Slot[] {
  const pattern = patterns[0]!;
  const reviewed = reviewTried(tried, patterns);
  const where = settings[0]?.when ?? 'just beforehand';
  return [
    { label: 'Everyone', text: pattern.staff, fixed: pattern.urgent },
    ...settings.map(({ when, change }) => ({ label: capitalise(when), text: change })),
    ...reviewed
      .slice(0, MOST_TRIED)
      .map(({ piece, next }) => ({ label: 'Already tried', text: `${quoted(piece)}. ${next}` })),
    {
      label: 'Review',
      text: pattern.passOn
        ? 'Your safeguarding lead decides what happens next. Tell them at once about anything new.'
        : `For two weeks, note what happens ${where}, on good days too. Then ask the student what helped, and keep that.`,
    },
  ];
}

function script({ script: [feeling, can, adult] }: Pattern, [setting]: Setting[]): SectionPlan {
  return {
    heading: 'Script',
    shape: 'list',
    ownPage: true,
    slots: [
      { text: setting ? `${feeling} ${setting.script}` : feeling!, picture: 'thought-balloon' },
      { text: can!, picture: 'light-bulb' },
      { text: adult!, picture: 'teacher' },
      { text: 'To ask for a break without speaking, I can point to this picture.', picture: 'pause-button' },
      { text: 'I belong here, on easy days and hard days. Each day is a new day.', picture: 'sunrise' },
    ],
  };
}

const plan: Drafter<typeof newDay> = async (inputs, kit) => {
  const whole = [inputs.pattern, inputs.beforeAfter, inputs.pupilWords].filter(Boolean).join('\n');
  const inPattern = await findPatterns(kit, inputs.pattern);
  const anywhere = await findPatterns(kit, whole);
  const found = inPattern.length === 0 || anywhere[0]?.passOn ? anywhere : inPattern;
  const [main = GENERAL_PATTERN, ...others] = found;
  // What sets it off says more than a second description of what it looks like.
  const second = others.find(({ id }) => id === 'switching') ?? others[0];
  const patterns = second ? [main, second] : [main];
  const settings = findSettings(whole).slice(0, 2);
  const wishes = sentencesOf(inputs.pattern).filter((sentence) => A_WISH.test(sentence));
  return {
    title: settings[0] ? `${main.title} (${settings[0].when})` : main.title,
    notes: [...leftOutNotes(wishes.join(' ')), ...(found.length > 0 ? [] : [GENERAL_NOTE])],
    sections: [
      { heading: 'Framing', shape: 'paragraph', slots: framing(inputs.pattern, main) },
      list('Communicating', communicating(patterns, inputs.pupilWords, inputs.beforeAfter)),
      list('Contributing', contributing(main, settings)),
      list(
        'Teach next',
        patterns.map(({ teach }) => teach),
      ),
      list('In the moment', inTheMoment(patterns)),
      list('Staff approach', staffApproach(patterns, settings, inputs.tried)),
      ...(inputs.includeScript ? [script(main, settings)] : []),
    ],
  };
};

export const draft = ignoringMachineLines('pattern', plan);
