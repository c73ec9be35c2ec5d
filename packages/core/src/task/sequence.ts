// A task is not always typed in the order that it is done, or with every stage spelt out.
import { MAKES } from '../practice/task-kinds/kinds';
import { stepKindByVerb, usualMinutes } from '../practice/task-kinds/step-kinds';
import { capitalise } from '../text/words';
import { workNamedIn } from './naming';
import type { Step } from './steps';

const A_WHOLE_PIECE =
  /^(?:write|make|create|design|produce|build|prepare|plan(?: and \w+)?) (?:an?|your(?: own)?) (?!plan|list|copy|table|prediction|hypothesis|sentence)/i;
const SHARED_OBJECT =
  /^((?:plan|design|draft|write|prepare|create|compose|rehearse)(?:, \w+)*),? and (carry out|\w+) ((?:an?|the|your) .+)/i;
const TWO_AMOUNTS = /^(Read|Watch) (\d+ \w+(?: \w+)?) and (\d+ \w+(?: \w+)?)\.$/;
const COMES_FIRST = /^(?!do |start |put )[^,]*(?<! the) first\.$/i;
const LEADS_UP =
  /^(?:first,? )?(?:plan|brainstorm|choose|pick|select|decide|research|find out|gather|collect|think|start|begin|outline|write (?:a|the|your) (?:script|plan|outline)|storyboard|draft|.* first(?=\.))\b/i;
const PRODUCES =
  /^(?:film|record|cut|build|bake|cook|glue|assemble|paint|draw|type|write(?! (?:a|the|your) (?:script|plan|outline))|draft|make|create)\b/i;

/** Moved ahead of the work, "plan it" has nothing to point back to. */
function namingItsWork(step: Step, { text }: Step): Step {
  const work = workNamedIn(text);
  return work ? { ...step, text: step.text.replace(/(?<=^\w+ )it\b/, () => `your ${work}`) } : step;
}

/** In "Write a report. Choose a topic and research it", the first sentence names what the rest lead up to. */
export function inWorkingOrder(typed: readonly Step[]): Step[] {
  const steps =
    typed[1] && COMES_FIRST.test(typed[1].text)
      ? [namingItsWork(typed[1], typed[0]!), typed[0]!, ...typed.slice(2)]
      : typed;
  const [first, second, ...rest] = steps;
  // "Prepare for the debate" only names what the others do.
  if (first && second && /^(?:prepare|get ready) for\b/i.test(first.text)) return [second, ...rest];
  if (!first || !second || second.order?.alongside || !A_WHOLE_PIECE.test(first.text) || !LEADS_UP.test(second.text))
    return [...steps];
  if (rest.some(({ text }) => PRODUCES.test(text)) && rest.length >= 2) return [second, ...rest];
  const end = rest.findIndex(({ text }) => !LEADS_UP.test(text));
  const before = end === -1 ? rest : rest.slice(0, end);
  return [second, ...before, first, ...rest.slice(before.length)];
}

/** "Plan and carry out a fair test" is two steps, with different demands. So is "Read 1 book and 2 articles". */
export function verbsApart(step: Step): Step[] {
  const [, verb, ...things] = TWO_AMOUNTS.exec(step.text) ?? [];
  if (verb) return things.map((thing) => ({ ...step, text: `${verb} ${thing}.` }));
  const [, opening, last, object] = SHARED_OBJECT.exec(step.text) ?? [];
  const work = object && workNamedIn(`Make ${object}`);
  if (!work) return [step];
  return [...opening!.split(', '), last!].map((verb, index) => {
    const text = `${capitalise(verb)} ${index === 0 ? object : `your ${work}.`}`;
    const kind = stepKindByVerb(text) ?? (MAKES.test(text) ? 'build' : undefined);
    return { ...step, text, kind, minutes: usualMinutes(kind) };
  });
}

/** A choice between pieces of work is followed by doing one. */
export const afterChoosing = ({ text, order }: Step): Step[] =>
  /^(?:choose|pick|select|do|complete) (?:any )?(?:one|two|three|\d|from)\b[^:]*: (?:make|write|build|create|design|draw|cook|an?)\b/i.test(
    text,
  )
    ? [
        { text: 'List what you need to do for your choice.', kind: 'plan', minutes: 5, order },
        { text: 'Collect the things that you will need for it.', kind: 'gather', minutes: 4, order },
        { text: 'Make the piece of work that you chose.', kind: 'build', minutes: 36, piece: true, order },
      ]
    : [];
