// How much a step is worth to a set of cards, given what part it plays in the lesson.
import { trustIn } from './doubts';
import { hasLooseTail, holdsTwoJobs } from './jobs';
import type { Step } from './steps';

const BESIDE_THE_WORK =
  /^(?:(?:Watch|Listen to) (?:the teacher|how|from)|Talk to your partner|Discuss .* in your group$|Call out|Put the \w+s (?:and \w+ )?(?:back )?(?:in|on) (?:the|your) (?:box|tray|bin|bag|tub|beaker|counter)|Clear away|Rinse|Tidy|Wipe|Throw away|Get|Find (?:a|your)(?: \w+)? (?:partner|spot|space)|Move one|Take an? (?:piece|sheet) of paper$|Ask (?:your|the) (?:teacher|educator)|Stand (?:behind|round|up)|Line up for|Trim the sheet|Sweep|Clean up|Switch|Swap (?:jobs|roles))|\b(?:at \d+[.:]\d\d|if time)$/;
// The work stands without these, or a child does them unasked.
const TRIMMING =
  /^(?:(?:Add|Write|Scratch|Copy) (?:an? |the |your )?(?:title|name|initials|date)\b(?! of)|Staple (?:\w+ )?(?:pages|sheets)|Decorate it|Wait (?:\S+ ){1,2}(?:minutes?|seconds)$|Swap (?:seats|at )|Read (?:all |the )*directions|Stand around|Choose (?:a|your own) partner|Wash (?:up|and dry (?:the )?dishes)|(?:Pick up|Collect) (?:an? |your )?(?:\w+ )?(?:paper|sheet|clipboard)$|Log [io]n$|Put (?:it )?on the tray$|Roll (?:the )?paper out|Hang .* back up|Log (?:off|out)|Shut down|(?:Take|Write|Copy) down (?:the )?homework|Put .* (?:on charge|back [io]n (?:the|your) (?:bag|cart|trolley)))/;
const AFTER_THE_WORK = /plenary|clos(?:e|ing|ure)\b|wrap|exit|review/i;
const TAKES_A_READING = /^(?:Measure|Weigh|Time|Count) /;
const LOOKS_OVER_IT = /^(?:Check|Mark your|Give an? |Share)/;
const READY_AND_SAFE = /^(?:Put on your|Take off your shoes|Tie back|Put the (?:iron|glue gun|knife) back)/;
// It may be what keeps the next step safe.
const ADULTS_CHECK = /^(?:Get|Have) .{2,30} checked\b|^(?:Show|Ask|Check .{0,20}with) the teacher\b.* before /i;
const QUESTION = /^Answer(?: the question)?:/;
const ONE_OF_MANY = /^Finish the sentence “| starts “/;
const MAIN_WORK =
  /^(?:Write|Draft|Build|Design|Create|Compose|Graph|Plot|Calculate|Solve|Perform|Make an?|Draw an?)\b(?: \S+){3}/;

// An overview says in advance what later steps say in full.
const OVERVIEW_OR_ASIDE =
  /^\(|(?:^|\. )the (?:goal|aim|purpose) |^today,? we|^(?:in|during|by the end of) (?:this|the|the next) (?:lesson|activity|unit|module|project|session)/i;
const OPTIONAL =
  /^(?:if|bonus|optional|alternative\w*|for (?:example|instance))\b|\bif (?:desired|time|possible|necessary|needed|available)\b|^(?:you|they|students|pupils) (?:may|might|could|can also)\b|\b(?:may|might) (?:want|wish) to\b/i;
const OUTSIDE_THE_LESSON =
  /^Answer.*\b(?:your (?:m[uoa]m|dad|parents|family|house)|at home)\b|\b(?:next (?:week|lesson)|tomorrow|for homework|during the (?:year|term))$|^(?:Bring in|Practi[sc]e at home|Take .* home)\b|\b(?:each night|over the weekend|daily|weekly)\b(?! \w+$)|\bfor (?:several|a few|\d) weeks\b/;

/** A question on a worksheet is the work itself, but one that the teacher asks aloud is not. */
export const isAskedAloud = ({ text, moment }: Step): boolean => QUESTION.test(text) && moment.voice !== 'pupil';

export const isBesideTheWork = (step: Step): boolean => BESIDE_THE_WORK.test(step.text) || isAskedAloud(step);

export const isTheWorkItself = (step: Step): boolean => !isBesideTheWork(step) && !TRIMMING.test(step.text);

export const couldFinishTheWork = (step: Step): boolean =>
  isTheWorkItself(step) && !LOOKS_OVER_IT.test(step.text) && !AFTER_THE_WORK.test(step.moment.heading ?? '');

export const asOneCard = ({ worth, text }: Step): number =>
  worth * (holdsTwoJobs(text) ? 0.4 : hasLooseTail(text) ? 0.6 : 1);

const PLAINLY_A_STEP = 0.5;

/** Among the plain actions of a typed plan, the ranker's order tells how usual the words are, and not what matters. */
const levelled = ({ text, worth, moment, isOneAction, isExpected, isBeforeTheWork }: Step) =>
  (isOneAction ||
    isExpected ||
    (moment.opensNumberedItem && moment.voice !== 'teacher' && TAKES_A_READING.test(text))) &&
  !isBeforeTheWork &&
  !LOOKS_OVER_IT.test(text) &&
  worth >= PLAINLY_A_STEP
    ? 0.45 + worth * 0.5
    : worth;

export const valueOf = (step: Step): number =>
  (ADULTS_CHECK.test(step.text) ? 1.5 : asOneCard({ ...step, worth: levelled(step) })) *
  (TRIMMING.test(step.text) ? 0.65 : step.isOneAction && READY_AND_SAFE.test(step.text) ? 1.3 : 1) *
  (step.moment.voice === 'notes' && step.text.startsWith('Watch the teacher') ? 0.6 : 1) *
  trustIn(step) *
  (step.isBeforeTheWork ? 0.7 : 1) *
  (step.isOverview || OVERVIEW_OR_ASIDE.test(step.moment.text) ? 0.5 : 1) *
  (OPTIONAL.test(step.moment.text) ? 0.7 : 1) *
  (OUTSIDE_THE_LESSON.test(step.text) ? 0.25 : 1) *
  (isBesideTheWork(step) ? 0.7 : ONE_OF_MANY.test(step.text) ? 0.85 : MAIN_WORK.test(step.text) ? 1.15 : 1);
