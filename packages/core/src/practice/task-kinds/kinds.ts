import nlp from 'compromise';
import { CUE_BONUS, type Kit, type Match } from '../../compose/kit';
import type { TaskKind } from './kind';
import { MAKING_AND_PERFORMING } from './making-and-performing';
import { MATHS_AND_SCIENCE } from './maths-and-science';
import { ROUTINES } from './routines';
import { STUDY } from './study';
import { WRITING } from './writing';

const KINDS = [...WRITING, ...STUDY, ...MATHS_AND_SCIENCE, ...MAKING_AND_PERFORMING, ...ROUTINES];

type TaskKindId = (typeof KINDS)[number]['id'];
export type KnownTask = TaskKind & { id: TaskKindId };
const TASK_KINDS: readonly KnownTask[] = KINDS;

// These words also describe a step on the way to something else, or the sheet that it is printed on.
const BROAD: readonly TaskKindId[] = [
  'research',
  'worksheet',
  'reading',
  'group-project',
  'tidying',
  'letter',
  'comparison',
  'paragraph',
  'project',
];

// A word in the task may name only the subject of what is made: "a guide to baking", "design a football shirt".
const ABOUT_A_SUBJECT =
  /\b(?:instructions|guide|manual|rules|tips|advice|quiz|list|checklist|rota|history|facts) (?:for|to|on|about|of) /i;
const WRITTEN_ABOUT = new RegExp(`${ABOUT_A_SUBJECT.source}(?:\\w+ ){0,3}$`, 'i');
const BEING_MADE = /\b(?:make|create|design|write|draw(?: up)?|produce|plan) (?:an?|your(?: own)?) (?:\w+ )?$/i;
const SAME_THING =
  /^(?:task|project|piece|homework|activity|work|\w*sheet|text|page|plan|draft|design|display|routine|sequence|game|cards?|strip|entry|scene|script|question|answer|response|paragraph|speech)s?$/i;
const SURE_OF_A_SUBJECT = 0.7;

function namesOnlyTheSubject({ entry, score }: Match<KnownTask>, text: string): boolean {
  const { index, 0: words } = entry.cue.exec(text)!;
  const before = text.slice(Math.max(0, index - 80), index);
  if (WRITTEN_ABOUT.test(before)) return true;
  const next = /^ ([a-z]+)\b/.exec(text.slice(index + words.length))?.[1];
  const describesNext =
    next && BEING_MADE.test(before) && !SAME_THING.test(next) && !entry.cue.test(next) && nlp(next).has('#Noun');
  return Boolean(describesNext) && score - CUE_BONUS < SURE_OF_A_SUBJECT;
}

/** Opens an instruction to produce something. */
const MAKES =
  /^(?:write|make|create|design|produce|prepare|build|construct|paint|draw|compose|record|film|give|deliver|draft|complete|do|finish|plan|devise|invent|choreograph|sew|code|program|carry out|conduct|solve|answer|keep)\b/i;
const ITS_TOPIC =
  /\b(?:about|on|showing|explaining|describing|comparing|evaluating|that|which|with|using|including|to|for|from|as|where|of)\b|[:(]|$/i;

/**
 * The kind of work that one instruction sets, from its own words alone. They must name it as the thing made, or open
 * with its verb: "Watch the presentation" and "Write a letter about football" set no presentation and no sport.
 */
export async function kindOfOrder(kit: Kit, order: string): Promise<KnownTask | undefined> {
  const topicAt = order.search(ITS_TOPIC);
  const named = (await kit.rank(TASK_KINDS, order)).filter((match) => {
    const at = order.search(match.entry.cue);
    if (at === -1 || (!match.entry.isGeneral && namesOnlyTheSubject(match, order))) return false;
    if (at === 0 || match.entry.id === 'language') return at === 0 || /^(?:write|describe|prepare)/i.test(order);
    return MAKES.test(order) && at < topicAt;
  });
  const weight = ({ entry, score }: Match<KnownTask>) =>
    score + (entry.isNarrow ? 1 : 0) - (BROAD.includes(entry.id) ? 1 : 0) - (entry.isGeneral ? 2 : 0);
  return named.sort((a, b) => weight(b) - weight(a))[0]?.entry;
}
