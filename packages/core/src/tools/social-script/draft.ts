import { findPatterns, findSettings } from '../../account/patterns';
import { findSafetySituation, findSituation } from '../../account/situations';
import type { Kit } from '../../compose/kit';
import type { Draft, Drafter, SectionPlan } from '../../compose/plan';
import type { PictureId } from '../../pictures/catalogue';
import { choosePicture } from '../../pictures/choose';
import { GENERAL_SITUATION, situationBehind } from '../../practice/situations/general';
import { SAFETY_SITUATIONS } from '../../practice/situations/safety';
import { alternativeTo, declinedRequestNote } from '../../safety/declined';
import { apartFromPenalties, leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { sentencesOf } from '../../text/sentences';
import { contentStems, overlap } from '../../text/words';
import type { socialScript } from './form';
import { readParticulars } from './particulars';

/** Sentences that describe, for each one that coaches. */
const DESCRIBING_RATIO = 4;
const SAME_FACT = 0.33;
const PAUSE = 'To ask for a break without speaking, I can point to this picture.';
const GENERAL_NOTE =
  'This situation is not in the library, so the script is general apart from your own details. Add what will happen, in order, under Known facts.';

const sentenceCount = (lines: Draft[]) => lines.flatMap(({ text }) => sentencesOf(text)).length;

const says = (line: Draft, fact: Draft) =>
  contentStems(fact.text).every((word) => contentStems(line.text).includes(word));

const pictured = (kit: Kit, texts: string[], otherwise: PictureId): Promise<Draft[]> =>
  Promise.all(texts.map(async (text) => ({ text, picture: (await choosePicture(kit, text)) ?? otherwise })));

function leftOutNote(leftOut: string[]): string[] {
  const count = leftOut.length === 1 ? 'One detail was' : `${leftOut.length} details were`;
  return leftOut.length === 0
    ? []
    : [
        `${count} left out. A script keeps to ten short facts, says nothing about behaviour or masking, and never promises how things will feel or turn out. One about safety adds only when, where, who and a comfort.`,
      ];
}

/** A penalty gets its own answer, even when the masking that it enforces has had one. */
function declinedNotes(typed: string): string[] {
  const penalty = alternativeTo(apartFromPenalties(typed).penalties.join('. '));
  const isUnsaid = penalty !== undefined && penalty !== declinedRequestNote(typed);
  return [...new Set([...leftOutNotes(typed), ...(isUnsaid ? [penalty] : [])])];
}

async function situationFor({ situation, facts }: { situation: string; facts: string }, kit: Kit) {
  const { rest } = apartFromPenalties(situation);
  const known = findSafetySituation(`${situation}\n${facts}`) ?? (await findSituation(kit, rest));
  if (known) return known;
  const [pattern] = await findPatterns(kit, rest);
  return pattern && situationBehind(pattern, findSettings(rest)[0]);
}

const plan: Drafter<typeof socialScript> = async (inputs, kit) => {
  const found = await situationFor(inputs, kit);
  const safety = SAFETY_SITUATIONS.find((entry) => entry === found);
  const situation = found ?? GENERAL_SITUATION;
  const { opening, facts, helps, leftOut } = readParticulars(inputs, safety !== undefined);
  const line = (text: string, picture: PictureId): Draft => ({ text, picture, fixed: safety !== undefined });

  // An account of getting on with people is usually about the pupil's behaviour, so it stays out of their script.
  const plans = situation.lenses.includes('social') ? [] : opening;
  const isNews = (text: string) => !says({ text: `This is about ${situation.title}` }, { text });
  const known = await pictured(kit, [...plans.filter(isNews), ...facts], 'pushpin');
  const usual = (found || known.length < 3 ? situation.happens : []).map(([text, , picture]) => line(text, picture));
  // Wording about safety always stays. Elsewhere the teacher's own fact is the surer one.
  const happens = safety
    ? [...usual, ...known.filter((fact) => !usual.some((each) => says(each, fact)))]
    : [...known, ...usual.filter((each) => !known.some((fact) => overlap(each.text, fact.text) >= SAME_FACT))];
  const why = [line(situation.why, 'light-bulb')];
  const feel = [line(`${situation.feel} Whatever I feel is OK.`, 'thought-balloon')];
  const who = [
    line(situation.adult, 'teacher'),
    line('I choose who to go to. It can be any adult I trust.', 'people-holding-hands'),
  ];
  const helping = await pictured(kit, helps, 'red-heart');
  if (safety?.safetyFirst && helping.length > 0) helping.push(line(safety.safetyFirst, 'warning'));

  const describing = sentenceCount([...happens, ...why, ...feel, ...who, ...helping]);
  const room = safety ? situation.can.length : Math.max(1, Math.floor(describing / DESCRIBING_RATIO) - 1);
  const can = situation.can.slice(0, room).map(([text, picture]) => line(text, picture));

  const section = (heading: string, slots: Draft[]): SectionPlan => ({ heading, shape: 'list', slots });
  return {
    title: situation.title,
    notes: [
      ...(found ? [] : [GENERAL_NOTE]),
      ...leftOutNote(leftOut),
      ...declinedNotes(Object.values(inputs).join('\n')),
    ],
    sections: [
      section('What happens', happens),
      section('Why', why),
      section('What I might feel', feel),
      section('What I can do', [...can, ...helping, line(safety?.pause ?? PAUSE, 'pause-button')]),
      section('Who can help', safety ? who.slice(0, 1) : who),
    ],
  };
};

export const draft = ignoringMachineLines('situation', plan);
