// Full prose holds headings, facts and advice to the teacher that read like steps once they are on a card.
import { mentionsPupils } from '../../lesson/actors';
import { wordCount } from '../../text/words';
import type { Step } from './steps';

const QUESTION = /^Answer(?: the question)?:/;
const AT_THE_BOARD = /^(?:Write|Draw|Put|List|Record|Sketch|Graph)\b.* on the (?:chalk|black)?board\b/;
const LECTURES = /^(?:also |then |now,? )?(?:emphasi[sz]e|stress|review|point out|mention|note) that\b/i;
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
  opensPassage === true && !listed && label !== 'pupils' && wordCount(text) <= 4 && / \p{Lu}\p{L}+$/u.test(text);

/** On a pupil's own sheet, "they" are other people, and what "we can" do is a fact. */
const isAFact = ({ moment }: Step) => moment.voice === 'pupil' && /^They |\b[Ww]e can (?!.*\?)/.test(moment.text);

const asksAboutAList = ({ text, moment }: Step) =>
  /^Answer\b.*[?”]$/.test(text) && /\bthe following\b/.test(moment.text);

const asksMidPassage = ({ text, moment }: Step) =>
  QUESTION.test(text) && !moment.opensPassage && !moment.listed && !/\. /.test(text) && wordCount(moment.text) <= 8;

const NO_STEP = 0;

/** Each doubt, with the share of its worth that a step keeps. */
const DOUBTS: readonly [(step: Step) => boolean, number][] = [
  [isTheTeachers, NO_STEP],
  [isAStrayHeading, 0.25],
  [({ moment }) => /^(?:tonight|for homework|earlier this (?:year|term|unit))\b/i.test(moment.text), NO_STEP],
  [({ text, moment }) => QUESTION.test(text) && moment.voice === 'pupil' && !moment.text.includes('?'), 0.4],
  [isAFact, 0.4],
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
