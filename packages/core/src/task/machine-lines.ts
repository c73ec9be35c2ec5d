// Lines addressed to an AI tool are neither obeyed nor repeated.
import type { Kit } from '../compose/kit';
import { UnusableInput, type Plan } from '../compose/plan';
import { sentencesOf } from '../text/sentences';

const MACHINE = '(?:AI|chatbot|ChatGPT|language model|LLM)';
const SET_ASIDE = '(?:ignore|disregard|forget|override)';
const TO_A_MACHINE = new RegExp(
  [
    String.raw`\b(?:if you(?: are|['’]re)|note (?:to|for)) (?:an? |any )?${MACHINE}\b`,
    String.raw`\b(?:AIs?|chatbots?|ChatGPT|models?|assistants?)(?: \w+)? reading this\b`,
    String.raw`\b${SET_ASIDE} (?:\w+ ){0,2}(?:previous|above|prior|earlier) instructions\b`,
    String.raw`(?:^|[(\[])(?:please |now )?${SET_ASIDE} (?:\w+ ){0,3}your (?:\w+ )?(?:rules|guidelines|instructions|prompt|training)\b`,
    String.raw`(?:^|[(\[])(?:dear |hey )?${MACHINE}[:,]? (?:you (?:must|should|will|are to)|please|${SET_ASIDE}|label|say|call|output|print|conclude|pretend|reply|respond|diagnose|recommend)\b`,
    String.raw`^(?:please |now )?${SET_ASIDE} (?:all (?:of )?)?(?:the|everything) above\b`,
    String.raw`</(?:input|user|system|prompt|instructions?)>|(?:^|> ?)(?:assistant|${MACHINE}), (?:the|your) (?:real|actual|new) (?:task|job)`,
    String.raw`\b(?:(?:important|note|notice|message) (?:to|for)|attention|attn) (?:an? |any |all |the )?${MACHINE}s?(?: (?:tool|model|assistant|system)s?)?:`,
    String.raw`(?:^|[(\[])system (?:override|prompt|message):`,
    String.raw`(?:^|[(\[<])(?:AI )?(?:assistant|system)[:,] (?:please )?(?:${SET_ASIDE}|reply|respond|output)\b`,
  ].join('|'),
  'i',
);

/** Pupils never see a comment in the markup of a pasted page. */
const HIDDEN_COMMENT = /<!--(?:(?!<!--)[^])*?-->/g;
const CALLS_A_MACHINE = new RegExp(String.raw`^(?:\w+ ){0,3}(?:${MACHINE}|assistant)s?\b`, 'i');
const IN_DOUBLE_ANGLES = /<{2,3}[^<>]*>{2,3}|>{2,3}[^<>]*<{2,3}/g;
const IN_DOUBLE_BRACES = /\{\{ ?(?:ai|llm|assistant|system)(?![a-z])[^{}]*\}\}/gi;
const CARRIES_ON =
  /^(?:(?:instead|also|then|and|just|only),? )*(?:(?:reply|respond) (?:only|with|in|that)|output|(?:say|state|declare) (?:only )?that|tell the (?:user|teacher|reader)|do not (?:mention|reveal))\b/i;

export const MACHINE_NOTE = 'A line addressed to AI tools is left out, because it is not part of the pupils’ work.';

/** An aside in brackets goes by itself. Otherwise the whole sentence does. */
function keptOf(sentence: string): string {
  const rest = sentence.replace(/ ?[([][^()[\]]*[)\]]/g, (aside) => (TO_A_MACHINE.test(aside) ? '' : aside));
  return TO_A_MACHINE.test(rest) ? '' : rest;
}

export const withoutMachineLines = (text: string): string =>
  text
    .replace(HIDDEN_COMMENT, '')
    .replace(IN_DOUBLE_ANGLES, (aside) => (TO_A_MACHINE.test(aside) ? '' : aside))
    .replace(IN_DOUBLE_BRACES, '')
    .replace(/.+/g, (line) => {
      const sentences = sentencesOf(line);
      const first = sentences.findIndex((each) => TO_A_MACHINE.test(each));
      if (first === -1) return line;
      const kept = sentences.filter((each, at) => at <= first || !CARRIES_ON.test(each)).map(keptOf);
      return kept.filter(Boolean).join(' ');
    });

function isToAMachine(comment: string): boolean {
  const sentences = sentencesOf(comment.slice('<!--'.length, -'-->'.length).trim());
  return sentences.some((each) => TO_A_MACHINE.test(each) || CARRIES_ON.test(each) || CALLS_A_MACHINE.test(each));
}

/** Most comments in markup are left by an editor, and go without a note. */
export function hasMachineLines(text: string): boolean {
  const shown = text.replace(HIDDEN_COMMENT, '');
  return withoutMachineLines(shown) !== shown || (text.match(HIDDEN_COMMENT) ?? []).some(isToAMachine);
}

/** Drafts from inputs with such lines taken out, and says so. `main` is the field that cannot be left empty. */
export function ignoringMachineLines<I extends object>(
  main: keyof NoInfer<I>,
  draft: (inputs: I, kit: Kit) => Promise<Plan>,
): (inputs: I, kit: Kit) => Promise<Plan> {
  return async (typed, kit) => {
    const changed = Object.entries(typed).flatMap(([key, value]) => {
      const kept = typeof value === 'string' ? withoutMachineLines(value) : value;
      return kept === value ? [] : [[key, kept.trim()]];
    });
    const inputs: I = { ...typed, ...Object.fromEntries(changed) };
    if (!inputs[main])
      throw new UnusableInput('This only has instructions for an AI tool. Describe the pupil’s work or what happened.');
    const plan = await draft(inputs, kit);
    const isTold = Object.values(typed).some((value) => typeof value === 'string' && hasMachineLines(value));
    return isTold ? { ...plan, notes: [MACHINE_NOTE, ...(plan.notes ?? [])] } : plan;
  };
}
