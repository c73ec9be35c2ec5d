import { subjectOf } from '../../account/clauses';
import type { Kit } from '../../compose/kit';
import type { Draft, Drafter, SectionPlan, Slot } from '../../compose/plan';
import type { PictureId } from '../../pictures/catalogue';
import { choosePicture } from '../../pictures/choose';
import { GENERAL_SITUATION } from '../../practice/situations/general';
import { SAFETY_SITUATIONS } from '../../practice/situations/safety';
import { alternativeTo, declinedRequestNote } from '../../safety/declined';
import { apartFromPenalties, leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { sentencesOf } from '../../text/sentences';
import { contentStems, listOf } from '../../text/words';
import type { socialScript } from './form';
import { inTellingOrder, isAnOption, isAReason, usualLines, usualOptions } from './lines';
import { readParticulars, type Fact } from './particulars';
import { situationFor, worriesIn } from './situation';
import { withSmallWordsBack } from './small-words';

type Line = Draft & Fact;

/** Sentences that describe, for each one that coaches. */
const DESCRIBING_RATIO = 4;
const MOST_OPTIONS = 3;
const MOST_WORRIES = 2;
const MOST_FOR_THE_MODEL = 6;
const OWN_SIGNAL = /(?:breaks?|exit|time[- ]?out)[^.,]{0,6}(card|pass)/i;
const MOST_ADULTS = 2;
const ANY_ADULT = 'I choose who to go to. It can be any adult I trust.';
const GENERAL_NOTE =
  'This situation is not in the library, so the script is general apart from your own details. Add what will happen, in order, under Known facts.';

const sentenceCount = (lines: Draft[]) => lines.flatMap(({ text }) => sentencesOf(text)).length;

const says = (line: string, fact: string) => contentStems(fact).every((word) => contentStems(line).includes(word));

const pictured = (kit: Kit, facts: Fact[], otherwise: PictureId): Promise<Line[]> =>
  Promise.all(facts.map(async (fact) => ({ ...fact, picture: (await choosePicture(kit, fact.text)) ?? otherwise })));

const textsOf = (facts: Fact[]) => facts.map(({ text }) => text);

function breakLine(typed: string): string {
  const own = OWN_SIGNAL.exec(typed)?.[1]?.toLowerCase();
  return `To ask for a break without speaking, I can ${own ? `show my ${own}` : 'point to this picture'}.`;
}

function leftOutNote(leftOut: string[]): string[] {
  const count = leftOut.length === 1 ? 'One detail was' : `${leftOut.length} details were`;
  return leftOut.length === 0
    ? []
    : [
        `${count} left out. A script keeps to a few short facts, says nothing about behaviour or masking, and never promises how things will feel or turn out. One about safety adds only when, where, who and a comfort.`,
      ];
}

/** A penalty gets its own answer, even when the masking that it enforces has had one. */
function declinedNotes(typed: string): string[] {
  const penalty = alternativeTo(apartFromPenalties(typed).penalties.join('. '));
  const isUnsaid = penalty !== undefined && penalty !== declinedRequestNote(typed);
  return [...new Set([...leftOutNotes(typed), ...(isUnsaid ? [penalty] : [])])];
}

const plan: Drafter<typeof socialScript> = async (inputs, kit) => {
  const found = await situationFor(kit, inputs.situation, inputs.facts);
  const safety = SAFETY_SITUATIONS.find((entry) => entry === found);
  const situation = found ?? GENERAL_SITUATION;
  const { opening, facts, helps, adults, leftOut } = readParticulars(inputs, situation, safety);
  const line = (text: string, picture: PictureId): Line => ({ text, picture, fixed: safety !== undefined });
  // An entry answers its own subject, so only what is said after that can be a further worry.
  const further = found ? inputs.situation.replace(subjectOf(inputs.situation), '') : inputs.situation;
  const worries = worriesIn(safety ? '' : further)
    .filter(
      ({ cue, feel }) =>
        !cue.test(situation.feel) && !situation.feel.includes(feel) && (!found || !found.lenses.includes('social')),
    )
    .slice(0, MOST_WORRIES);

  // An account of getting on with people is usually about the pupil's behaviour, so it stays out of their script.
  const plans = opening.filter(
    ({ text }) => !situation.lenses.includes('social') || !/^(?:This is about|I)\b/.test(text),
  );
  const isNews = ({ text }: Fact) => facts.length > 0 || !says(`This is about ${situation.title}`, text);
  const options = safety ? [] : facts.filter(({ text }) => isAnOption(text));
  const reasons = safety ? [] : facts.filter(({ text }) => isAReason(text) && !isAnOption(text));
  const told = [...plans.filter(isNews), ...facts.filter((fact) => ![...options, ...reasons].includes(fact))];
  const usual = safety ? situation.happens : found || told.length < 2 ? usualLines(situation, textsOf(told)) : [];
  // "It is on Friday" belongs to what was asked about, which may not be the matter of safety.
  const isOffTopic = (fact: string) =>
    /^(?:It|This)\b/.test(fact) && !safety?.inOrder && !safety?.cue.test(subjectOf(inputs.situation));
  // Wording about safety always stays. Elsewhere the teacher's own fact is the surer one.
  const isShown = (fact: Fact) => !safety || (!usual.some(([text]) => says(text, fact.text)) && !isOffTopic(fact.text));
  const happens = inTellingOrder(
    await pictured(kit, told.filter(isShown), 'pushpin'),
    usual.map(([text, , picture]) => line(text, picture)),
    { isSafety: safety !== undefined, isEvent: situation.inOrder },
  );
  const usualWhy = found ? [found.why] : reasons.length > 0 ? [] : [worries[0]?.why ?? situation.why];
  const why = [...textsOf(reasons), ...usualWhy].map((text) => line(text, 'light-bulb'));
  const feelings = [...(found || worries.length === 0 ? [situation] : []), ...worries].map(({ feel }) => feel);
  const feel = [line(`${feelings.join(' ')} Whatever I feel is OK.`, 'thought-balloon')];
  const named =
    adults.length > 0 && `I can go to ${listOf([...adults.slice(0, MOST_ADULTS), 'any adult I trust'], 'or')}.`;
  const who = [
    line((found ?? worries[0] ?? situation).adult, 'teacher'),
    // Where an adult may be the danger, no name is offered.
    ...(safety && !(named && safety.id === 'bullying') ? [] : [line(named || ANY_ADULT, 'people-holding-hands')]),
  ];
  const helping = await pictured(kit, [...options, ...helps.map((text) => ({ text }))], 'red-heart');
  if (safety?.safetyFirst && helping.length > 0) helping.push(line(safety.safetyFirst, 'warning'));

  const describing = sentenceCount([...happens, ...why, ...feel, ...who, ...helping]);
  const room = Math.min(MOST_OPTIONS, Math.max(1, Math.floor(describing / DESCRIBING_RATIO) - 1));
  const offered = [...worries.map(({ can }) => can), ...situation.can];
  const can = (safety?.can ?? usualOptions(offered, textsOf(helping), textsOf(told)).slice(0, room)).map(
    ([text, picture]) => line(text, picture),
  );
  const pause = line(safety?.pause ?? breakLine(`${inputs.facts}\n${inputs.helps}`), 'pause-button');

  const forTheModel = [...happens, ...helping].filter(({ note }) => note).slice(0, MOST_FOR_THE_MODEL);
  const slotFor = (each: Line): Slot => {
    const { note, ...asNoted } = each;
    const asSentences = async () => {
      const text = await withSmallWordsBack(kit, note!, !situation.aboutAnother);
      return text === undefined ? undefined : { ...asNoted, text };
    };
    return forTheModel.includes(each) ? [asSentences, asNoted] : asNoted;
  };
  const section = (heading: string, lines: Line[]): SectionPlan => ({
    heading,
    shape: 'list',
    slots: lines.map(slotFor),
  });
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
      section('What I can do', [...can, ...helping, pause]),
      section('Who can help', who),
    ],
  };
};

export const draft = ignoringMachineLines('situation', plan);
