// Fits the library's stages to one piece: its noun, its length and the parts listed for it.
import type { JobId } from '../../practice/assignments/jobs';
import { ADD_PART, type Stage } from '../../practice/assignments/pieces';
import { A_PIECE_OF_WRITING, countOf, wordsIn } from '../../task/amounts';
import { shareOut, sum } from '../../task/minutes';
import { shortName, workNamedIn } from '../../task/naming';
import { withFullStop } from '../../text/sentences';
import { fill } from '../../text/template';
import { wordCount } from '../../text/words';
import { stepFor, SURE_OF_THE_VERB } from './estimate';
import { isOneOf, isWork, SURE, type Part } from './part';
import type { Piece } from './pieces';
import { about, brief, unsized, type Step } from './step';
import { quoted } from './wording';

const LONGEST_QUOTE = 15;
export const MOST_PARAGRAPHS = 8;
export const WORTH_SHARING = 150;
export const A_PARAGRAPH = 11;
/** "1.5 pages" must not be read as 5. */
const HALVES = /(?<=\d)\.5\b/g;
const DOES_AS_WELL: Partial<Record<JobId, JobId[]>> = { research: ['read', 'survey', 'outing'], rehearse: ['present'] };
const GENERAL_NOUN = { prose: 'piece', collection: 'work', build: 'work' };

function nounOf({ kind, part }: Piece): string {
  const named = kind.nouns.exec(part.words)?.[0].toLowerCase();
  const made = isOneOf(part, 'model', 'design') && part.isOrder ? workNamedIn(part.words) : undefined;
  return named ?? made ?? kind.noun ?? GENERAL_NOUN[kind.form];
}

/** Says once what the stages are for, where the teacher's words say more than the piece's name. */
function opener({ words, isOrder }: Part): Step[] {
  const name = wordCount(words) <= LONGEST_QUOTE ? words : shortName(words);
  const isWorthIt = (isOrder || words.includes('?')) && wordCount(name) > 3 && wordCount(name) <= LONGEST_QUOTE;
  return isWorthIt ? [brief(withFullStop(`Underline the key words in ${quoted(name)}`), 2)] : [];
}

/** The topics in "3 paragraphs (food, homes, games)" or "a paragraph each on food and homes". */
export function topicsOf(words: string): string[] | undefined {
  const list = /\(([^()]+)\)|\beach (?:on|about|for) (.+)/.exec(words);
  const topics = (list?.[1] ?? list?.[2])?.split(/,? and |, /) ?? [];
  const count = countOf(words, 'paragraphs?|sections|(?:sub)?headings');
  return topics.length > 1 && (topics.length === count || (count === 1 && list![2])) ? topics : undefined;
}

export const topicStep = (topic: string) => about(`Write the part on ${quoted(topic)}.`, 'writing', A_PARAGRAPH);

/** A stated length is shared between the stages that write it. */
export function toLength(steps: readonly Step[], words: number | undefined, pace: number, isALimit = false): Step[] {
  const writing = steps.filter(({ effort, text }) => effort === 'writing' && !wordsIn(text));
  if (!words || isALimit || writing.length === 0) return [...steps];
  const weights = writing.map(({ minutes }) => minutes);
  const shares = words >= WORTH_SHARING && words % 50 === 0 ? shareOut(words / 10, weights) : [];
  return steps.map((step) => {
    const at = writing.indexOf(step);
    if (at === -1) return step;
    const minutes = Math.max(3, (words / pace) * (step.minutes / sum(weights)));
    return { ...step, ...about(step.text, step.effort, minutes), words: (shares[at] ?? 0) * 10 };
  });
}

/** What the steps of any piece are made from. `others` is the rest of the work. */
export function materialsFor(piece: Piece, others: readonly Part[], pace: number) {
  const { kind, part, members } = piece;
  const it = nounOf(piece);
  const set = [...others.filter(({ label }) => label !== 'content'), ...(kind.form === 'prose' ? [] : members)];
  const isSet = (label?: JobId) => set.some((each) => label && isOneOf(each, label, ...(DOES_AS_WELL[label] ?? [])));
  const stages = (list: readonly Stage[]) =>
    list.flatMap(([effort, minutes, text, unlessSet]) =>
      isSet(unlessSet) ? [] : [unsized(about(fill(text, { it }), effort, minutes))],
    );
  const partStep = (words: string) => {
    const text = fill(words.includes(': ') ? ADD_PART : kind.part, { it, part: quoted(words) });
    const things = Math.max(countOf(words, '[a-z]+s|people') ?? 0, words.split(', ').length);
    const minutes = Math.max(8, Math.min(MOST_PARAGRAPHS, things) * 3.5);
    return unsized(about(text, text.startsWith('Write') ? 'writing' : 'making', minutes));
  };
  const memberSteps = (member: Part) =>
    topicsOf(member.words)?.map(topicStep) ??
    ((member.label === 'content' || member.sureness < (kind.form === 'build' ? SURE : SURE_OF_THE_VERB)) &&
    !member.isOrder
      ? partStep(member.words)
      : stepFor(member, pace));
  const words = [part, ...members.filter((each) => !isWork(each)), ...others.filter(({ label }) => label === 'draft')]
    .flatMap((each) =>
      /\b(?:per|each|on a) slide/.test(each.words) ? [] : (wordsIn(each.words.replace(HALVES, '')) ?? []),
    )
    .find((count) => count >= A_PIECE_OF_WRITING);
  const choosing = /\bof your (?:own )?choice\b/i.test(part.words)
    ? [brief(`Choose what your ${it} will be about.`, 3)]
    : opener(part);
  const start = [...(isSet('plan') || isSet('choose') || isSet('research') ? [] : choosing), ...stages(kind.prepare)];
  return { it, stages, partStep, memberSteps, words, start, work: members.filter(isWork) };
}
