// Breaks a big piece into steps: its usual stages, with the teacher's own parts in place of those they cover.
import { countOf, runOf } from '../../task/amounts';
import { sum } from '../../task/minutes';
import { checksFor } from './checks';
import { stepFor } from './estimate';
import { isOneOf, jobOf, pieceOf, type Part } from './part';
import type { Piece } from './pieces';
import { A_PARAGRAPH, materialsFor, MOST_PARAGRAPHS, toLength, topicsOf, topicStep, WORTH_SHARING } from './stages';
import { about, brief, type Step } from './step';

/** Listed parts that take this long are the whole of a collection. */
const ENOUGH_MINUTES = 18;
const MOST_POINTS = 4;
const IS_STARTED = /^(?:finish|continue|carry on)\b/i;
const IS_BRIEF = /^write an? (?:short(?! story)|quick|brief) /i;
const LOOKS_BACK = /evaluation|reflection|self-assessment/i;
const IS_A_LIMIT = /\b(?:max(?:imum)?|no more than|up to) [\d,]+ words/i;
const TRIMMINGS = ['trim', 'pictures', 'references', 'cover', 'label', 'map', 'diagram'] as const;
const POINTS = 'points|reasons|arguments|causes|factors|effects|ways';

/** A step for each paragraph or topic that the teacher counted or listed. */
function ownBody({ kind, part, members }: Piece, partStep: (words: string) => Step) {
  const counter = members.find(({ words }) => countOf(words, 'paragraphs') && !/\bintro/i.test(words.slice(0, 9)));
  const whole = countOf(part.words, 'paragraph');
  const count = counter ? countOf(counter.words, 'paragraphs')! : whole && whole > 3 ? whole - 2 : 0;
  const named = counter && topicsOf(counter.words);
  if (named) return { steps: named.map(topicStep), used: [counter] };
  if (count > 1 && count <= MOST_PARAGRAPHS) {
    const holds = kind.paragraph ? `: ${kind.paragraph}` : '';
    const steps = Array.from({ length: count }, (_, at) =>
      about(`Write main paragraph ${at + 1} of ${count}${holds}.`, 'writing', A_PARAGRAPH),
    );
    return { steps, used: counter ? [counter] : [] };
  }
  const pointed = [...members, part].find(({ words }) => !words.includes('(') && runOf(words, POINTS));
  const points = pointed && runOf(pointed.words, POINTS)!;
  if (points && points.to > 1 && points.to <= MOST_POINTS) {
    const steps = Array.from({ length: points.to }, (_, at) =>
      about(
        `Write about ${points.things.slice(0, -1)} ${at + 1} of ${points.to}, with a fact or an example.`,
        'writing',
        A_PARAGRAPH,
      ),
    );
    return { steps, used: / and |, /.test(pointed.words) ? [] : [pointed] };
  }
  const topics = members.filter((member) => isOneOf(member, 'content', 'paragraph'));
  const areSections =
    topics.length > 1 && part.label !== 'story' && !topics.some(({ words }) => /^at least/i.test(words));
  return areSections ? { steps: topics.map(({ words }) => partStep(words)), used: topics } : undefined;
}

function proseSteps(piece: Piece, others: readonly Part[], pace: number): Step[] {
  const { kind, part, members } = piece;
  const { stages, partStep, memberSteps, words, start, work } = materialsFor(piece, others, pace);
  const own = ownBody(piece, partStep);
  const isWritten = (member: Part) =>
    (jobOf(member)?.effort === 'writing' && !/questions/.test(member.words)) ||
    isOneOf(member, 'content', 'trim', 'list', 'label');
  const told = members.filter(
    (member) => member.isOrder && isOneOf(member, 'content', 'paragraph') && !own?.used.includes(member),
  );
  const checks = checksFor(
    members.filter(
      (member) =>
        ![...(own?.used ?? []), ...told].includes(member) &&
        (member.label === 'feature' || (isWritten(member) && !isOneOf(member, 'opening', 'ending'))),
    ),
  );
  const [endings, afterwards] = [true, false].map((isWriting) =>
    stages(kind.finish).filter(({ effort }) => (effort === 'writing') === isWriting),
  ) as [Step[], Step[]];
  // A few lines need no opening or ending of their own.
  const isShort = words === undefined ? IS_BRIEF.test(part.words) : words < WORTH_SHARING && part.label === 'writing';
  const body = [
    ...(own?.steps ?? (isShort ? [stepFor(part, pace)] : stages(kind.body))),
    ...told.map((member) => about(stepFor(member, pace).text, 'writing', A_PARAGRAPH / 2)),
  ];
  const draft = isShort ? body : [...stages([kind.opening!]), ...body, ...endings];
  return [
    ...(isShort && !own ? stages(kind.prepare) : start),
    ...toLength(draft, words, pace, IS_A_LIMIT.test([part, ...members].map((each) => each.words).join(' '))),
    ...work.filter((member) => !isWritten(member)).flatMap(memberSteps),
    ...checks,
    ...afterwards.filter(({ effort }) => checks.length === 0 || effort !== 'improving'),
  ];
}

function assemblySteps(piece: Piece, others: readonly Part[], pace: number): Step[] {
  const { kind, part, members } = piece;
  const { stages, memberSteps, words, start, work } = materialsFor(piece, others, pace);
  const listed = work.flatMap(memberSteps);
  const making = others.filter(
    (other) => jobOf(other)?.isAPart || isOneOf(other, 'publish', 'unknown') || pieceOf(other),
  );
  // Under a heading such as "Castle project", the orders that follow are the piece.
  const onlySumsUp = isOneOf(part, 'design', 'project') && making.length > 2;
  const ordered =
    (kind.form === 'collection' && !part.isOrder) || onlySumsUp ? making.map((each) => stepFor(each, pace)) : [];
  const isWhole = (steps: Step[]) =>
    sum(steps.map((step) => (step.part && isOneOf(step.part, ...TRIMMINGS) ? 0 : step.minutes))) >= ENOUGH_MINUTES;
  if (listed.length === 0 && (isWhole(ordered) || others.some(({ label }) => label === 'choice'))) return [];
  const isDrawnUp = part.label === 'design' && work.some((member) => isOneOf(member, 'artwork', 'drawing'));
  const hasBody = (kind.form === 'collection' || isDrawnUp) && isWhole([...listed, ...ordered]);
  const lookingBack = kind.form === 'build' ? listed.filter(({ text }) => LOOKS_BACK.test(text)) : [];
  const needsNoFacts =
    part.label === 'lab' || work.some((member) => member.label === 'poem' || /hypothesis/i.test(member.words));
  return [
    ...(needsNoFacts ? [] : start),
    ...(hasBody
      ? listed
      : toLength(
          [...stages(kind.body), ...listed.filter((step) => !lookingBack.includes(step))],
          isOneOf(part, 'report', 'lab') ? words : 0,
          pace,
        )),
    ...checksFor(members.filter(({ label }) => label === 'feature')),
    ...stages(kind.finish),
    ...lookingBack,
  ];
}

function finishingSteps(piece: Piece, others: readonly Part[], pace: number): Step[] {
  const { it, memberSteps, work } = materialsFor(piece, others, pace);
  return [
    brief(`Look over your ${it} so far, and mark where you stopped.`, 3),
    ...(work.length > 0 ? work.flatMap(memberSteps) : [stepFor(piece.part, pace)]),
    ...checksFor(piece.members.filter(({ label }) => label === 'feature')),
  ];
}

export function pieceSteps(piece: Piece, others: readonly Part[], pace: number): Step[] {
  const { kind, part } = piece;
  const stepsOf = IS_STARTED.test(part.words) ? finishingSteps : kind.form === 'prose' ? proseSteps : assemblySteps;
  return stepsOf(piece, others, pace).map((step) => ({ part, ...step }));
}
