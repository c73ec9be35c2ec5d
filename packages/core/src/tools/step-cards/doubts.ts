// Full prose holds headings, facts and advice to the teacher that read like steps once they are on a card.
import { mentionsPupils } from '../../lesson/actors';
import { contentStems, wordCount } from '../../text/words';
import type { Step } from './steps';

const QUESTION = /^Answer(?: the question)?:/;
const AT_THE_BOARD = /^(?:Write|Draw|Put|List|Record|Sketch|Graph)\b.* on the (?:chalk|black)?board\b/;
const LECTURES = /^(?:also |then |now,? )?(?:emphasi[sz]e|stress|review|point out|mention|note) that\b/i;
const ANNOUNCES = /^Let(?:['’]s| us) .*!$/;
const UNSEEN = /^(?:Think of the|Distinguish between|Take .* into (?:account|consideration))\b/;

const isGivenToPupils = ({ moment, first }: Step) => {
  const lead = moment.text.split(' ').slice(0, first).join(' ');
  return moment.label === 'pupils' || mentionsPupils(lead) || /\bthe[my]\b/i.test(lead);
};

const isTheTeachers = (step: Step) =>
  step.moment.voice === 'teacher' &&
  (LECTURES.test(step.moment.text) ||
    (!step.isStated && /(?:^|, )you (?:should|must|want)\b/i.test(step.moment.text)) ||
    (AT_THE_BOARD.test(step.text) && !isGivenToPupils(step)));

const isTeachersTalk = (step: Step) =>
  step.moment.voice === 'teacher' && step.text.startsWith('Talk about') && !isGivenToPupils(step);

const isAStrayHeading = ({ moment: { text, listed, label, opensPassage } }: Step) =>
  opensPassage === true &&
  !listed &&
  label !== 'pupils' &&
  (wordCount(text) <= 4 || !/ (?!and |of )\p{Ll}/u.test(text)) &&
  / \p{Lu}\p{L}+$/u.test(text);

/** On a pupil's own sheet, "they" are other people, and what "we can" do is a fact. */
const isAFact = ({ moment }: Step) => moment.voice === 'pupil' && /^They |\b[Ww]e can (?!.*\?)/.test(moment.text);

const isAboutOtherPeople = ({ moment }: Step) =>
  /^When (?:\w+(?:ists|icians)|programmers|engineers|historians|authors|people) [^,]{3,80}, they /.test(moment.text);

const asksAboutAList = ({ text, moment }: Step) =>
  /^Answer\b.*[?”]$/.test(text) && /\bthe following\b/.test(moment.text);

const asksMidPassage = ({ text, moment }: Step) =>
  QUESTION.test(text) && !moment.opensPassage && !moment.listed && !/\. /.test(text) && wordCount(moment.text) <= 8;

const COULD_BE_ASKED_OF_ANYTHING = new Set(
  contentStems(`
    answer question consequence conclusion deduction need mean happen ever make get call idea well
    reason think true correct result difference example possible general exactly anyway say`),
);

/** "Which one is needed?" had its subject in the lines above it. */
const hasLostItsSubject = ({ text }: Step) =>
  QUESTION.test(text) &&
  !/\d|\w \p{Lu}\p{Ll}/u.test(text) &&
  contentStems(text).filter((stem) => !COULD_BE_ASKED_OF_ANYTHING.has(stem)).length <= 1;

const isInAChecklist = ({ moment: { voice, heading = '' } }: Step) =>
  voice === 'pupil' && /\bself[- ]assessment\b|^assessment of /i.test(heading);

/** A lecturer's sentence that trails off is not there to be finished, and what they check for is not an order. */
const isLecturersAside = ({ text, moment, isStated }: Step) =>
  moment.voice === 'teacher' &&
  !/^(?:Watch|Listen|Look at) /.test(text) &&
  (/^Finish the sentence “(?:And|But|So) /.test(text) ||
    (!isStated &&
      /\bmake sure they (?:get|see|know|understand)\b|(?:^|, )you (?:start|begin) \w+ing /i.test(moment.text)) ||
    /\byou must\b.* in order to get /.test(moment.text));

const NO_STEP = 0;

/** Each doubt, with the share of its worth that a step keeps. */
const DOUBTS: readonly [(step: Step) => boolean, number][] = [
  [isTheTeachers, NO_STEP],
  [isLecturersAside, NO_STEP],
  [(step) => isInAChecklist(step) && !/[.?]$/.test(step.moment.text), NO_STEP],
  [isInAChecklist, 0.3],
  [(step) => isAStrayHeading(step) && wordCount(step.moment.text) > 4, NO_STEP],
  [({ moment }) => ANNOUNCES.test(moment.text), 0.4],
  [isAboutOtherPeople, NO_STEP],
  [hasLostItsSubject, 0.4],
  [isAStrayHeading, 0.25],
  [({ moment }) => /^(?:tonight|for homework|earlier this (?:year|term|unit))\b/i.test(moment.text), NO_STEP],
  [({ text, moment }) => QUESTION.test(text) && moment.voice === 'pupil' && !moment.text.includes('?'), 0.4],
  [isAFact, 0.25],
  [asksAboutAList, 0.5],
  [({ text }) => UNSEEN.test(text), 0.5],
  [({ moment }) => /^(?:Were|Are) you able to /.test(moment.text), 0.5],
  [({ text }) => text.startsWith('Answer the question that starts'), 0.6],
  [isTeachersTalk, 0.7],
  [asksMidPassage, 0.7],
];

/** The share of its worth that a step from prose keeps. A short or jotted plan holds little but steps. */
export const trustIn = (step: Step): number =>
  step.isExpected || step.isOneAction || step.moment.voice === 'notes'
    ? 1
    : DOUBTS.reduce((share, [applies, kept]) => (applies(step) ? share * kept : share), 1);
