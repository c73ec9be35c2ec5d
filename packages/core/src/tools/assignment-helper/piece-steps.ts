// Breaks a big piece of work into steps: the parts that were listed for it, or else its usual stages.
import { TASK_KINDS } from '../../practice/task-kinds/kinds';
import type { Piece } from '../../practice/task-kinds/pieces';
import { countOf, wordsIn } from '../../task/amounts';
import { shareOut, sum } from '../../task/minutes';
import { A_CLAUSE, inASentence, namedIn, orderFor, standingOf, type Named } from '../../task/named-work';
import { usualStepsOf, withTopic } from '../../task/pieces';
import { uncapitalise, wordCount } from '../../text/words';
import { checksFor } from './checks';
import { stepFor } from './estimate';
import { about, type Step } from './step';
import { PRODUCES, type Work } from './work';

/** What else the assignment says. */
export interface Around {
  text: string;
  others: readonly Work[];
  pace: number;
}

const MOST_OTHERS = 3;
const WORTH_STAGES = 24;
const ALWAYS_IN_STAGES = 40;
const WORTH_SHARING = 150;
const LONGEST_GROUP = 9;
const A_LOOSE_PART = 5;
const A_PARAGRAPH = 10;
const A_SIDE = /^(?:for|against|for and against)$/i;
const A_QUESTION = /^(?:wh\w+ |how )?(?:do|is|are|was|were|does|did|would) (?:it|they|he|she|you|we|the|this)\b/i;
const NUMBERED = /^(paragraph|slide|section|panel|verse|page)s? \d/i;
const IS_WRITING = /^(?:write|summarise|first-line|develop|ending|conclude|reflect)$/;
const OPENS = /\b(?:intro|hook|opening|greeting|thesis|claim|orientation|beginning|paragraph 1)/i;
const CLOSES = /\b(?:conclu|ending|call to action|sign[- ]off|resolution|paragraph \d)/i;
const IS_THE_BODY = /\b(?:paragraphs?|arguments|reasons|points|body|middle|complication|verses|stanzas)\b/i;
const FINDS_FACTS = /^(?:research|read|find|watch|interview|look|survey|do the research)\b/i;
const LEFT_TO_CHOOSE =
  /\b(?:on|about|of|for) (an? (?:\S+ ){1,3}?)(?:of your (?:own )?choice|(you (?:care about|admire)|from home|that (?:\w+ ){1,3}you\b))/i;
const PLANS: Record<Piece['form'], string | undefined> = {
  prose: 'Plan your {noun}: jot down a few words for each part.',
  sections: 'Plan your {noun}: jot down a few words for each part.',
  spoken: 'Plan your {noun}: jot down a few words for each part.',
  page: 'Sketch where each part will go on your {noun}.',
  slides: 'Set up your {noun}, with a heading on each slide.',
  code: 'List what your {noun} must do, in order.',
  object: undefined,
  set: undefined,
};

const isTrimming = (part: string) => standingOf(namedIn(part)) === 'trimming';
const isSource = (part: string) => namedIn(part)?.entry.verb === 'Find' && namedIn(part)!.count !== undefined;
const isKnown = (part: string) =>
  (namedIn(part) && !/^(?:Answer|Find)$/.test(namedIn(part)!.entry.verb)) ||
  isSource(part) ||
  A_CLAUSE.test(part) ||
  A_SIDE.test(part) ||
  A_QUESTION.test(part) ||
  NUMBERED.test(part) ||
  /^\d+ (?:paragraphs?|words|sentences?) /.test(part);

/** Short parts that name nothing known share a step, so that none is left looking cut off. */
function grouped(parts: readonly string[]): string[][] {
  const groups: string[][] = [];
  for (const part of parts) {
    const last = groups.at(-1);
    const isShort = last && last.length < 3 && wordCount([...last, part].join(' ')) <= LONGEST_GROUP;
    const areHeadings = last && / sections$/.test(part) && last.every((each) => wordCount(each) === 1);
    if (last && !last.some(isKnown) && (areHeadings || (isShort && !isKnown(part) && !/^\d/.test(part))))
      last.push(part);
    else groups.push([part]);
  }
  return groups;
}

function partStep(group: readonly string[], { noun, entry: { form } }: Named<Piece>, pace: number): Step {
  const part = group.join(', ');
  const words = wordsIn(part);
  if (/ sections$/.test(part) && group.length > 1) return about(`Write the ${part}.`, 'write', (group.length + 1) * 10);
  if (NUMBERED.test(part))
    return about(
      `${/^(?:slide|panel|page)/i.test(part) ? 'Make' : 'Write'} ${uncapitalise(part).replace(/^(\w+ \d+):? /, '$1: ')}.`,
      'write',
      9,
    );
  if (A_CLAUSE.test(part))
    return about(`${form === 'slides' ? 'Make a slide on' : 'Write about'} ${inASentence(part)}.`, 'write', 6);
  if (/^\d+ (?:paragraphs?|words|sentences?) /.test(part) && namedIn(part)?.entry.verb !== 'Write')
    return about(`Write ${part}.`, 'write', words ? words / pace : (countOf(part, 'paragraphs?') ?? 0.5) * 14);
  if (A_SIDE.test(part)) return about(`Write the points ${part.toLowerCase()}.`, 'write', 8);
  if (A_QUESTION.test(part)) return about(`Write your answer to “${part.replace(/\?$/, '')}?”`, 'write', 6);
  const reasons = form === 'prose' || form === 'spoken' ? countOf(part, 'reasons|points') : undefined;
  if (reasons) return about(`Write ${part}.`, 'write', reasons * A_PARAGRAPH);
  if (group.length === 1 && isKnown(part)) return stepFor({ text: orderFor(part), action: orderFor(part) }, pace);
  const count = Math.min(8, countOf(part, '[a-z]+s') ?? 0);
  const minutes = Math.max(count * 2.5, A_LOOSE_PART * (1 + (group.length - 1) * 0.6)) * (form === 'code' ? 1.6 : 1);
  return about(`Add to your ${noun}: ${part}.`, form === 'code' ? 'code' : undefined, minutes);
}

/** A stated length is shared between the steps that write it. */
function toLength(steps: readonly Step[], words: number | undefined, pace: number, showsShares: boolean): Step[] {
  const writing = steps.filter(({ kind, text }) => IS_WRITING.test(kind ?? '') && !wordsIn(text));
  if (!words || writing.length === 0) return [...steps];
  const weights = writing.map(({ minutes }) => minutes);
  const whole = showsShares ? words / pace : Math.max(words / pace, sum(weights) * 0.7);
  const shares =
    showsShares && words >= WORTH_SHARING && words % 50 === 0 && writing.length > 1
      ? shareOut(words / 10, weights)
      : [];
  return steps.map((step) => {
    const at = writing.indexOf(step);
    return at === -1
      ? step
      : {
          ...step,
          ...about(step.text, step.kind, Math.max(4, (whole * step.minutes) / sum(weights))),
          words: (shares[at] ?? 0) * 10,
        };
  });
}

function stagesOf({ piece, text }: Work, assignment: string) {
  const kind = TASK_KINDS.find(({ id }) => id === piece!.entry.stages);
  if (!kind) return undefined;
  const usual = usualStepsOf(text, assignment, piece!.noun);
  const all = withTopic([kind.start, ...kind.prepare, ...kind.make, kind.finish].map(usual), text).map((step) =>
    about(step.text, step.kind, step.minutes),
  );
  const made = 1 + kind.prepare.length;
  return { start: all[0]!, prepare: all.slice(1, made), make: all.slice(made, -1), finish: all.at(-1)! };
}

/** Slides for a talk, and a practice of anything that will be said aloud. */
function toBeSpoken({ entry, noun }: Named<Piece>, { text, others }: Around): Step[] {
  const says = (words: RegExp) => others.some(({ action }) => words.test(action));
  if (entry.stages === 'recording')
    return says(/^(?:record|film)/i) ? [] : [about(`Record your ${noun}, one section at a time.`, 'record-self', 15)];
  const isSpoken =
    entry.form === 'spoken' ||
    (entry.form === 'slides' &&
      /\b(?:present(?:ing)?|talk|speak|share with (?:the )?class|deliver|pitch)\b/i.test(text));
  return [
    ...(entry.form === 'spoken' && /\d slides/.test(text) && !says(/slide/)
      ? [about('Make your slides, with one point on each.', 'slides', 15)]
      : []),
    ...(isSpoken && !says(/^(?:practi|rehearse|memori|learn)/i)
      ? [about(`Practise your ${noun}, alone or with someone you choose.`, 'rehearse', 7)]
      : []),
  ];
}

export function pieceSteps(work: Work, around: Around, isFirst: boolean): Step[] {
  const piece = work.piece!;
  const { form, needsFacts } = piece.entry;
  const { others, pace } = around;
  const stepsFor = (parts: readonly string[]) =>
    grouped(parts).map((group): Step => ({ ...partStep(group, piece, pace), isPart: true }));
  const sources = stepsFor(work.parts.filter(isSource));
  // Beside a list of what goes in them, a count of paragraphs only gives the length.
  const hasBody = work.parts.filter((part) => !OPENS.test(part) && !CLOSES.test(part) && !isTrimming(part)).length > 2;
  const parts = work.parts.filter(
    (part) => !isSource(part) && !(form === 'prose' && hasBody && /^\S+ paragraphs$/.test(part)),
  );
  const stages = stagesOf(work, around.text);
  const hasFacts = sources.length > 0 || others.some(({ action }) => FINDS_FACTS.test(action));
  const isPlanned = others.some(({ action }) =>
    /^(?:plan|outline|sketch|fill in)\b|\b(?:plan|outline|organi[sz]er)$/i.test(action),
  );
  const choice = LEFT_TO_CHOOSE.exec(work.text);
  const choosing =
    choice && !others.some(({ action }) => /^(?:choose|pick)/i.test(action))
      ? [about(`Choose ${(choice[1]! + (choice[2] ?? '')).trim()}.`, 'choose', 4)]
      : [];
  const content = parts.filter((part) => !isTrimming(part));

  if (
    piece.entry.stages === 'recording' &&
    others.some(({ action }) => /^(?:record|film)\b/i.test(action)) &&
    parts.length > 0
  )
    return stepsFor(parts);
  const areEnough =
    form === 'prose'
      ? content.length >= 2 && content.some((part) => IS_THE_BODY.test(part) || !namedIn(part))
      : content.length >= 2 || (content.length === 1 && parts.length >= 3);
  if (form !== 'object' && areEnough) {
    const isFramed =
      form === 'prose' && piece.noun !== 'answer' && !parts.some((part) => /^\S+ paragraphs$/.test(part));
    const frame = (kind: string, named: RegExp) =>
      isFramed && !parts.some((part) => named.test(part))
        ? (stages?.make.filter((step) => step.kind === kind) ?? [])
        : [];
    const hasWords =
      form !== 'page' ||
      stepsFor(parts).some(
        ({ kind, minutes, text }) =>
          /write|sentence/.test(kind ?? '') || (text.startsWith('Add to') && minutes > A_LOOSE_PART),
      );
    const plan = isPlanned ? undefined : PLANS[form]?.replace('{noun}', piece.noun);
    return [
      ...choosing,
      ...sources,
      ...(needsFacts && !hasFacts
        ? [
            about(
              `Gather facts and ideas for your ${piece.noun}, as short notes.`,
              'research',
              form === 'set' ? 18 : 10,
            ),
          ]
        : []),
      ...(plan ? [about(plan, 'plan', 5)] : []),
      ...(hasWords ? [] : [about(`Write the words for your ${piece.noun}.`, 'write', A_PARAGRAPH * 1.5)]),
      ...toLength(
        [...frame('first-line', OPENS), ...stepsFor(parts), ...frame('ending', CLOSES)],
        form === 'page' ? undefined : work.words,
        pace,
        form === 'prose' && parts.every((part) => standingOf(namedIn(part)) === 'section' && !namedIn(part)!.count),
      ),
      ...checksFor(work.features, piece.noun),
      ...toBeSpoken(piece, around),
    ];
  }

  const toPrepare = (words: string) => words.replace(/^(?:give|deliver|present) (?=an? )/i, 'Prepare ');
  const size = !stages && parts.length === 1 ? /^\S+ (?:paragraphs|sentences)$/.exec(parts[0]!)?.[0] : undefined;
  if (size)
    return [
      stepFor({ text: `${work.text} (${size})`, action: `write ${size}` }, pace),
      ...checksFor(work.features, piece.noun),
    ];
  const whole = stepFor({ ...work, text: toPrepare(work.text), action: toPrepare(work.action) }, pace);
  const isBig =
    whole.minutes >= ALWAYS_IN_STAGES ||
    (whole.minutes >= WORTH_STAGES && others.length <= MOST_OTHERS) ||
    (others.every(({ action }) => !PRODUCES.test(action) && !FINDS_FACTS.test(action)) && others.length <= 1);
  if (!stages || !isBig)
    return [...choosing, ...sources, whole, ...stepsFor(parts), ...checksFor(work.features, piece.noun)];
  const isNew = ({ kind }: Step) =>
    !(hasFacts && (kind === 'research' || kind === 'evidence')) && !(isPlanned && kind === 'plan');
  // A part that the usual stages already make is only checked for.
  const isMade = (part: string) =>
    stages.make.some(({ text }) => text.includes(namedIn(part)!.noun)) ||
    (form === 'prose' && namedIn(part)!.entry.verb === 'Write' && !/counter|rebut/.test(part)) ||
    /^\S+ paragraphs$/.test(part);
  const slides = parts.find((part) => /^[\d–-]+ slides/.test(part));
  const added = parts.filter((part) =>
    namedIn(part) ? part === slides || !isMade(part) : piece.entry.stages === 'model',
  );
  const made = stages.make.filter(({ kind }) => kind !== 'rehearse' && !(slides && kind === 'slides'));
  return [
    ...choosing,
    ...((isFirst && choosing.length === 0) || (stages.start.kind === 'ideas' && form === 'prose' && !isPlanned)
      ? [stages.start]
      : []),
    ...sources,
    ...stages.prepare.filter(isNew),
    ...toLength(made, work.words, pace, true),
    ...stepsFor(added),
    ...checksFor([...parts.filter((part) => !added.includes(part)), ...work.features], piece.noun),
    ...(piece.entry.stages !== 'recording' ? toBeSpoken(piece, around) : []),
    ...(others.length === 0 && work.features.length === 0 && added.length === parts.length ? [stages.finish] : []),
  ];
}
