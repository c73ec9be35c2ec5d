import { findConcern, findPatterns, findSettings } from '../../account/patterns';
import { findSafetySituation, findSituation, topicOf } from '../../account/situations';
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
import { contentStems, listOf } from '../../text/words';
import type { socialScript } from './form';
import { inTellingOrder, isAnOption, isAReason, usualLines, usualOptions } from './lines';
import { isFitForScript } from './screen';
import { readParticulars } from './particulars';

/** Sentences that describe, for each one that coaches. */
const DESCRIBING_RATIO = 4;
const ABOUT_A_HABIT =
  /\b(?:keeps|always|constantly|never|stop|won['’]t(?! be)|learn|teach|needs? to|often|every (?:day|time))\b|^(?:s?he|\w+) (?!is\b|has\b)\w+s\b/i;
const MOST_ADULTS = 2;
const ANY_ADULT = 'I choose who to go to. It can be any adult I trust.';
const PAUSE = 'To ask for a break without speaking, I can point to this picture.';
const GENERAL_NOTE =
  'This situation is not in the library, so the script is general apart from your own details. Add what will happen, in order, under Known facts.';

const sentenceCount = (lines: Draft[]) => lines.flatMap(({ text }) => sentencesOf(text)).length;

const says = (line: string, fact: string) => contentStems(fact).every((word) => contentStems(line).includes(word));

const pictured = (kit: Kit, texts: string[], otherwise: PictureId): Promise<Draft[]> =>
  Promise.all(texts.map(async (text) => ({ text, picture: (await choosePicture(kit, text)) ?? otherwise })));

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

async function situationFor({ situation, facts }: { situation: string; facts: string }, kit: Kit) {
  const { rest } = apartFromPenalties(situation);
  const known = findSafetySituation(situation, facts) ?? (await findSituation(kit, rest));
  if (known) return known;
  // With facts to tell, a worry that follows the name of an event does not make the script about the worry.
  const topic = facts ? topicOf(rest) : rest;
  const isAboutThePupil = !isFitForScript(topic) || ABOUT_A_HABIT.test(topic);
  const pattern = findConcern(rest) ?? (isAboutThePupil ? (await findPatterns(kit, rest)).main : undefined);
  return pattern && situationBehind(pattern, findSettings(rest)[0]);
}

const plan: Drafter<typeof socialScript> = async (inputs, kit) => {
  const found = await situationFor(inputs, kit);
  const safety = SAFETY_SITUATIONS.find((entry) => entry === found);
  const situation = found ?? GENERAL_SITUATION;
  const { opening, facts, helps, adults, leftOut } = readParticulars(inputs, safety !== undefined);
  const line = (text: string, picture: PictureId): Draft => ({ text, picture, fixed: safety !== undefined });

  // An account of getting on with people is usually about the pupil's behaviour, so it stays out of their script.
  const plans = opening.filter(
    (text) =>
      !situation.lenses.includes('social') || !(facts.length > 0 ? /^I\b/ : /^(?:This is about|I)\b/).test(text),
  );
  const isNews = (text: string) => facts.length > 0 || !says(`This is about ${situation.title}`, text);
  const options = safety ? [] : facts.filter(isAnOption);
  const reasons = safety ? [] : facts.filter((fact) => isAReason(fact) && !isAnOption(fact));
  const told = [...plans.filter(isNews), ...facts.filter((fact) => !options.includes(fact) && !reasons.includes(fact))];
  const usual = safety ? situation.happens : found || told.length < 3 ? usualLines(situation, told) : [];
  // "It is on Friday" belongs to what was asked about, which may not be the matter of safety.
  const isAboutAnother = (fact: string) =>
    /^(?:It|This)\b/.test(fact) && !safety?.inOrder && !safety?.cue.test(topicOf(inputs.situation));
  // Wording about safety always stays. Elsewhere the teacher's own fact is the surer one.
  const known = await pictured(
    kit,
    safety ? told.filter((fact) => !usual.some(([text]) => says(text, fact)) && !isAboutAnother(fact)) : told,
    'pushpin',
  );
  const general = usual.map(([text, , picture]) => line(text, picture));
  const happens = inTellingOrder(known, general, { isSafety: safety !== undefined, isEvent: situation.inOrder });
  const why = [...reasons, ...(found || reasons.length === 0 ? [situation.why] : [])].map((text) =>
    line(text, 'light-bulb'),
  );
  const feel = [line(`${situation.feel} Whatever I feel is OK.`, 'thought-balloon')];
  const named =
    adults.length > 0 && `I can go to ${listOf([...adults.slice(0, MOST_ADULTS), 'any adult I trust'], 'or')}.`;
  const who = [
    line(situation.adult, 'teacher'),
    // Where an adult may be the danger, no name is offered.
    ...(safety && !(named && safety.id === 'bullying') ? [] : [line(named || ANY_ADULT, 'people-holding-hands')]),
  ];
  const helping = await pictured(kit, [...options, ...helps], 'red-heart');
  if (safety?.safetyFirst && helping.length > 0) helping.push(line(safety.safetyFirst, 'warning'));

  const describing = sentenceCount([...happens, ...why, ...feel, ...who, ...helping]);
  const room = safety ? situation.can.length : Math.max(1, Math.floor(describing / DESCRIBING_RATIO) - 1);
  const can = (safety?.can ?? usualOptions(situation, [...options, ...helps], told))
    .slice(0, room)
    .map(([text, picture]) => line(text, picture));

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
      section('Who can help', who),
    ],
  };
};

export const draft = ignoringMachineLines('situation', plan);
