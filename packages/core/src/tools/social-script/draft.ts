import { findSituation } from '../../account/situations';
import type { Drafter, SectionPlan } from '../../compose/plan';
import type { PictureId } from '../../pictures/catalogue';
import { GENERAL_SITUATION } from '../../practice/situations/general';
import { SAFETY_SITUATIONS } from '../../practice/situations/safety';
import type { PicturedLine, SafetySituation, Situation } from '../../practice/situations/situation';
import type { Worry } from '../../practice/situations/worry';
import { apartFromPenalties } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { sentencesOf } from '../../text/sentences';
import { contentStems, listOf, wordCount } from '../../text/words';
import { declinedNotes } from './declined';
import type { socialScript } from './form';
import {
  covers,
  freshOptions,
  inDrillOrder,
  inTellingOrder,
  isAnOption,
  isAReason,
  namesAHelper,
  usualLines,
} from './lines';
import { readParticulars, type Particulars } from './particulars';
import { pictureFor } from './pictures';
import { suitedToThePupil } from './seated';
import { worriesIn } from './worries';

/** Sentences that describe, for each one that coaches. */
const DESCRIBING_RATIO = 4;
const MOST_OPTIONS = 2;
const BARE_TOPIC = 8;
const MOST_ADULTS = 2;
const OWN_SIGNAL = /(?:breaks?|exit|time[- ]?out)[^.,]{0,6}(card|pass)|\b(card|pass)\b[^.,]{0,30}\bbreak/i;
const ANY_ADULT = 'I choose who to go to. It can be any adult I trust.';
const GENERAL_NOTE =
  'This situation is not in the library, so the script is general apart from your own details. Add what will happen, in order, under Known facts.';

interface Script extends Particulars {
  situation: Situation;
  safety?: SafetySituation;
  worries: Worry[];
}

const pictured = (lines: readonly string[], otherwise: PictureId) =>
  lines.map((text): PicturedLine => [text, pictureFor(text) ?? otherwise]);

const isAnEvent = (fact: string) => !isAnOption(fact) && !isAReason(fact) && !namesAHelper(fact);

function whatHappens({ situation, safety, opening, facts }: Script): PicturedLine[] {
  const known = contentStems(`This is about getting ready, having, going ${situation.title}`);
  const isNews = (line: string) => !contentStems(line).every((word) => known.includes(word));
  const isNeeded = (line: string) =>
    // An account of getting on with people is usually about the pupil's behaviour, so it stays out of their script.
    situation.lenses.includes('social')
      ? !/^(?:This is about(?! the )|I|It will be my|(?:Sometimes )?they)\b/i.test(line)
      : /^It\b/.test(facts[0] ?? '') ||
        (isNews(line) && (facts.length > 0 || !line.startsWith('This is about') || wordCount(line) > BARE_TOPIC));
  const start = opening.filter(isNeeded);
  const own = pictured(
    [...start, ...facts.filter((fact) => isAnEvent(fact) || (safety && isAnOption(fact)))],
    'pushpin',
  );
  if (safety?.inOrder) return inDrillOrder(own, safety);
  const isOnlyATopic = (line: string) => line.startsWith('This is about');
  // With no plan to open on, the library's whole explanation comes before the details.
  const opensOnAPlan = situation.inOrder || /^It\b/.test(facts[0] ?? '') || !start.every(isOnlyATopic);
  const said = safety || !opensOnAPlan ? [] : own.map(([text]) => text).filter((line) => !isOnlyATopic(line));
  const usual = situation === GENERAL_SITUATION && own.length > 1 ? [] : usualLines(situation, said);
  return opensOnAPlan
    ? inTellingOrder(own, usual)
    : [...own.slice(0, start.length), ...usual, ...own.slice(start.length)];
}

function why({ situation, facts }: Script): PicturedLine[] {
  const reasons = facts.filter((fact) => isAReason(fact) && !isAnOption(fact) && !namesAHelper(fact));
  const usual = sentencesOf(situation.why).filter(
    (sentence) => !reasons.some((reason) => sentence.startsWith(reason.slice(0, -1))),
  );
  const isNeeded = situation !== GENERAL_SITUATION || reasons.length === 0;
  return [...reasons, ...(isNeeded ? [usual.join(' ')] : [])].map((text) => [text, 'light-bulb']);
}

function feelings({ situation, safety, worries }: Script): PicturedLine[] {
  const named = worries.map(({ feel }) => feel);
  const usual = sentencesOf(situation.feel).filter(
    (sentence, at) => at === 0 || worries.length === 0 || (worries.length === 1 && !covers(named, sentence)),
  );
  const answered = worries.map(({ feel, answer = '', inADrill }): PicturedLine => [
    `${feel} ${safety ? inADrill : answer}`,
    'worried-face',
  ]);
  return [[`${usual.join(' ')} Whatever I feel is OK.`, 'thought-balloon'], ...answered];
}

function choices({ situation, safety, worries, facts, helps }: Script, described: number): PicturedLine[] {
  if (safety) {
    const caution: PicturedLine[] = safety.safetyFirst && helps.length > 0 ? [[safety.safetyFirst, 'warning']] : [];
    return [...safety.can, ...pictured(helps, 'red-heart'), ...caution, [safety.pause, 'pause-button']];
  }
  const own = [...facts.filter((fact) => isAnOption(fact) && !namesAHelper(fact)), ...helps];
  const forWorries = freshOptions(
    worries.flatMap(({ can }) => (can ? [can] : [])),
    own,
  );
  const usual = freshOptions(situation.can, [...own, ...forWorries.map(([text]) => text)], facts);
  // The line about a break coaches too.
  const room = Math.min(MOST_OPTIONS, Math.max(1, Math.floor(described / DESCRIBING_RATIO) - 1));
  const offered = [...forWorries, ...usual].slice(0, Math.max(room, forWorries.length));
  const signal = OWN_SIGNAL.exec([...facts, ...helps].join(' '));
  const asking = signal ? `show my ${(signal[1] ?? signal[2]!).toLowerCase()}` : 'point to this picture';
  return [
    ...(offered.length + own.length > 0 ? offered : situation.can),
    ...pictured(own, 'red-heart'),
    [`To ask for a break without speaking, I can ${asking}.`, 'pause-button'],
  ];
}

function helpers({ situation, safety, facts, adults }: Script): PicturedLine[] {
  const usual: PicturedLine = [situation.adult, 'teacher'];
  // Where an adult may be the danger, no name is offered. In a drill, the nearest adult is the one to go to.
  if (safety && safety.id !== 'bullying' && safety.id !== 'online') return [usual];
  const stated = facts.filter(namesAHelper);
  const others = adults.filter((name) => !stated.some((fact) => fact.includes(name))).slice(0, MOST_ADULTS);
  const anyone = others.length > 0 ? `I can go to ${listOf([...others, 'any adult I trust'], 'or')}.` : ANY_ADULT;
  return [...pictured(stated, 'teacher'), usual, [anyone, 'people-holding-hands']];
}

const plan: Drafter<typeof socialScript> = async (inputs, kit) => {
  const found = await findSituation(kit, apartFromPenalties(inputs.situation).rest, inputs.facts);
  const typed = Object.values(inputs).join('\n');
  const danger = SAFETY_SITUATIONS.find((entry) => entry === found);
  const safety = danger && suitedToThePupil(danger, typed);
  const situation = safety ?? found ?? GENERAL_SITUATION;
  const particulars = await readParticulars(kit, inputs, situation, safety !== undefined);
  const worries = safety && !safety.inOrder ? [] : await worriesIn(kit, particulars, situation, safety !== undefined);
  const script = { ...particulars, situation, safety, worries };
  const [happens, reasons, felt, who] = [whatHappens(script), why(script), feelings(script), helpers(script)];
  const described = [...happens, ...reasons, ...felt, ...who].flatMap(([text]) => sentencesOf(text)).length;
  const section = (heading: string, lines: PicturedLine[]): SectionPlan => ({
    heading,
    shape: 'list',
    slots: lines.map(([text, picture]) => ({ text, picture, fixed: safety !== undefined })),
  });
  return {
    title: situation.title,
    notes: [
      ...(found || particulars.facts.length > 2 ? [] : [GENERAL_NOTE]),
      ...declinedNotes(typed, particulars, safety !== undefined),
    ],
    sections: [
      section('What happens', happens),
      section('Why', reasons),
      section('What I might feel', felt),
      section('What I can do', choices(script, described)),
      section('Who can help', who),
    ],
  };
};

export const draft = ignoringMachineLines('situation', plan);
