// How much a step is worth to a set of cards, given what part it plays in the lesson.
import { hasLooseTail, holdsTwoJobs } from './jobs';
import type { Step } from './steps';

const BEFORE_THE_WORK =
  /starter|warm|hook|intro|input|do now|\bdna?\b|bell|engage|opening|launch|i do|model|direct|mini.?lesson|anticipatory|retrieval|minds on/i;
const BESIDE_THE_WORK =
  /^(?:(?:Watch|Listen to) (?:the teacher|how)|Answer(?: the question)?:|Talk to your partner|Call out|Clear away|Rinse|Tidy|Wipe|Throw away|Get|Find (?:a|your)(?: \w+)? (?:partner|spot|space)|Move one|Take an? (?:piece|sheet) of paper$|Ask (?:your|the) (?:teacher|educator)|Stand (?:behind|round|up)|Switch|Swap (?:jobs|roles))|\b(?:at \d+[.:]\d\d|if time)$/;
const MAIN_WORK =
  /^(?:Write|Draft|Build|Design|Create|Compose|Graph|Plot|Calculate|Solve|Perform|Make an?|Draw an?)\b(?: \S+){3}/;

// An overview says in advance what later steps say in full.
const OVERVIEW_OR_ASIDE =
  /^\(|(?:^|\. )the (?:goal|aim|purpose) |^today,? we|^(?:in|during|by the end of) (?:this|the) (?:lesson|activity|unit|module|project|session)/i;
const OUTSIDE_THE_LESSON =
  /^Answer.*\b(?:your (?:m[uoa]m|dad|parents|family|house)|at home)\b|\b(?:next (?:week|lesson)|tomorrow|for homework|during the (?:year|term))$/;

export const isBeforeTheWork = ({ moment }: Step): boolean => BEFORE_THE_WORK.test(moment.heading ?? '');

export const asOneCard = ({ worth, text }: Step): number =>
  worth * (holdsTwoJobs(text) ? 0.4 : hasLooseTail(text) ? 0.6 : 1);

export const valueOf = (step: Step): number =>
  asOneCard(step) *
  (isBeforeTheWork(step) ? 0.7 : 1) *
  (OVERVIEW_OR_ASIDE.test(step.moment.text) ? 0.5 : 1) *
  (OUTSIDE_THE_LESSON.test(step.text) ? 0.25 : 1) *
  (BESIDE_THE_WORK.test(step.text) ? 0.7 : MAIN_WORK.test(step.text) ? 1.15 : 1);
