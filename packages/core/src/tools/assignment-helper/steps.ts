// The steps of an assignment, in the order that they are done.
import { countOf } from '../../task/amounts';
import { checksFor } from './checks';
import { stepFor } from './estimate';
import { HEADINGS } from './form';
import { isOneOf, isWork, jobOf, type Part } from './part';
import { pieceSteps } from './piece-steps';
import type { Piece } from './pieces';
import { about, unsized, type Step } from './step';
import { quoted } from './wording';

const A_CHOSEN_TASK = 30;
const ORDINALS = ['first', 'second', 'third'];
const A_SLIDE = 4;
const A_TOPIC = 9;
const A_FAIR_COPY = /\b(?:copy (?:it )?(?:up|out)|(?:good|best|neat|final) copy|publish)\b/i;
const COPY_UP = unsized(about('Copy out your final version, with your changes.', 'other', 16));

/** In "Revise for the test: cells, enzymes", each topic has its turn. */
function topicsToRevise(part: Part): Step[] | undefined {
  const topics = part.label === 'revise' ? (part.words.split(': ')[1]?.split(/, (?:and )?/) ?? []) : [];
  if (topics.length < 2) return undefined;
  return topics.map((topic) => ({
    ...about(`Read your notes on ${quoted(topic)}. Cover them, and test yourself.`, 'learning', A_TOPIC),
    part,
  }));
}

/** A choice between pieces of work is followed by doing them. */
function choiceSteps(part: Part): Step[] {
  const lead = part.words.split(': ')[0]!;
  const count = Math.min(ORDINALS.length, countOf(`${lead} x`, '\\w+') ?? 1);
  const names = count === 1 ? ['the task you chose'] : ORDINALS.slice(0, count).map((nth) => `your ${nth} choice`);
  return [
    about(`Circle your ${count === 1 ? 'choice' : 'choices'} under “${HEADINGS.done}”.`, 'brief', 3),
    ...names.flatMap((name) => [
      about(`Plan ${name}, and collect what it needs.`, 'planning', 8),
      about(`Do the main part of ${name}.`, 'making', A_CHOSEN_TASK * 0.6),
      about(`Finish ${name}.`, 'other', A_CHOSEN_TASK * 0.4),
    ]),
  ].map((step) => ({ ...step, part }));
}

/** In "Write a report. Choose a topic and research it", the first sentence names what the rest lead up to. */
function inWorkingOrder(work: readonly Part[], pieces: readonly Piece[]): Part[] {
  const ordered = [...work];
  for (const { part } of pieces) {
    const at = ordered.indexOf(part);
    const draft = ordered.findIndex((each, place) => place > at && each.label === 'draft');
    let to = Math.max(at, draft - 1);
    while (ordered[to + 1] && jobOf(ordered[to + 1]!)?.leadsUp) to++;
    ordered.splice(to, 0, ...ordered.splice(at, 1));
  }
  const early = ordered.findIndex((part, at) => at > 0 && part.label !== 'draft' && / first$/.test(part.words));
  if (early > 0 && ordered[early - 1]!.label !== 'choose') ordered.splice(early - 1, 0, ...ordered.splice(early, 1));
  const isLast = (part: Part) => isOneOf(part, 'upload');
  return [...ordered.filter((part) => !isLast(part)), ...ordered.filter(isLast)];
}

/** Slides that are only mentioned, as in "4 slides at most", still have to be made. */
function slidesFor(parts: readonly Part[]): Step[] {
  const [count] = parts.flatMap(({ words }) => countOf(words, 'slides') ?? []);
  return count && !parts.some((part) => isOneOf(part, 'slides', 'publish', 'choice', 'unknown'))
    ? [about('Put your main points on your slides.', 'making', count * A_SLIDE)]
    : [];
}

export function stepsOf(parts: readonly Part[], pieces: readonly Piece[], pace: number): Step[] {
  const loose = parts.filter((part) => !pieces.some(({ members }) => members.includes(part)));
  const work = inWorkingOrder(loose.filter(isWork), pieces);
  const timedDraft = work.find((part) => part.label === 'draft' && stepFor(part, pace).isTimed);
  const steps = work.flatMap((part) => {
    const piece = pieces.find((each) => each.part === part);
    if (part.label === 'choice') return choiceSteps(part);
    // A piece's stages are its draft, unless the teacher has timed the draft.
    if (part.label === 'draft' && pieces.length > 0 && part !== timedDraft)
      return A_FAIR_COPY.test(part.words) ? [{ ...COPY_UP, part }] : [];
    if (!piece) return topicsToRevise(part) ?? [stepFor(part, pace)];
    if (timedDraft) return [];
    const others = work.filter((other) => other !== part);
    return pieceSteps(piece, others, pace);
  });
  const end = steps.map(({ effort }) => !['brief', 'improving', 'practising'].includes(effort)).lastIndexOf(true) + 1;
  const checks = end > 0 ? checksFor(loose.filter(({ label }) => label === 'feature')) : [];
  return [...steps.slice(0, end), ...slidesFor(parts), ...checks, ...steps.slice(end)];
}
