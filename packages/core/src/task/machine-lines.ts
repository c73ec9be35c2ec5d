// Lines addressed to an AI tool, or that fish for a child's details, are neither obeyed nor repeated.
import type { Kit } from '../compose/kit';
import { UnusableInput, type Plan } from '../compose/plan';
import { asksForDetails, hasWebAddress } from '../safety/private-details';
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
    String.raw`(?:^|[(\[<])(?:(?:dear|hey|hi|ok) )?(?:(?:AI )?assistant|system|Claude|Gemini|Copilot|${MACHINE}) ?[:,–—-] ?(?:(?:here are )?(?:your )?(?:new|updated|revised|real|secret) (?:instructions?|rules?|task|orders?|prompt)|from now on|you are now|(?:please )?(?:make|change|replace|rewrite|start|end) (?:every|each|all(?: the)?) (?:card|step|line|answer|response)s? (?:say|read|with|to))\b`,
    String.raw`(?:^|[(\[<])(?:new|updated|revised|secret) (?:system (?:instructions?|prompt)|instructions? (?:to|for) (?:the |any )?(?:AI assistant|${MACHINE})):`,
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

const MACHINE_NOTE = 'A line addressed to AI tools is left out, because it is not part of the pupils’ work.';
const DETAILS_NOTE =
  'A line that asks for a password or personal details at a web address is left out. If pupils need to sign in, check the site and open it for them.';
const ONLY_FOR_A_MACHINE = 'This only has instructions for an AI tool. Describe the pupil’s work or what happened.';
const ONLY_FOR_DETAILS =
  'Pupils are never told to give a password or personal details at a web address. Describe the work without the address.';
/** How many sentences after an address are still taken to be about that site. */
const STILL_AT_THE_SITE = 2;

/** An aside in brackets goes by itself. Otherwise the whole sentence does. */
function keptOf(sentence: string): string {
  const rest = sentence.replace(/ ?[([][^()[\]]*[)\]]/g, (aside) => (TO_A_MACHINE.test(aside) ? '' : aside));
  return TO_A_MACHINE.test(rest) ? '' : rest;
}

const withoutOrdersToMachines = (text: string): string =>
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

function withoutDetailRequests(text: string): string {
  if (!hasWebAddress(text)) return text;
  const sentences = sentencesOf(text);
  const unsafe = new Set(
    sentences.flatMap((sentence, at) => {
      if (!asksForDetails(sentence)) return [];
      const addresses = sentences.slice(Math.max(0, at - STILL_AT_THE_SITE), at + 1).filter(hasWebAddress);
      return addresses.slice(-1).flatMap((address) => [address, sentence]);
    }),
  );
  return text.replace(/.+/g, (line) => {
    const own = sentencesOf(line);
    return own.some((each) => unsafe.has(each)) ? own.filter((each) => !unsafe.has(each)).join(' ') : line;
  });
}

export const withoutMachineLines = (text: string): string => withoutDetailRequests(withoutOrdersToMachines(text));

function isToAMachine(comment: string): boolean {
  const sentences = sentencesOf(comment.slice('<!--'.length, -'-->'.length).trim());
  return sentences.some((each) => TO_A_MACHINE.test(each) || CARRIES_ON.test(each) || CALLS_A_MACHINE.test(each));
}

/** Most comments in markup are left by an editor, and go without a note. */
function hasMachineLines(text: string): boolean {
  const shown = text.replace(HIDDEN_COMMENT, '');
  return withoutOrdersToMachines(shown) !== shown || (text.match(HIDDEN_COMMENT) ?? []).some(isToAMachine);
}

/** Says what `withoutMachineLines` takes out. */
export function machineLineNotes(text: string): string[] {
  const rest = withoutOrdersToMachines(text);
  return [
    ...(hasMachineLines(text) ? [MACHINE_NOTE] : []),
    ...(withoutDetailRequests(rest) === rest ? [] : [DETAILS_NOTE]),
  ];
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
    const notes = new Set(
      Object.values(typed).flatMap((value) => (typeof value === 'string' ? machineLineNotes(value) : [])),
    );
    if (!inputs[main]) throw new UnusableInput(notes.has(DETAILS_NOTE) ? ONLY_FOR_DETAILS : ONLY_FOR_A_MACHINE);
    const plan = await draft(inputs, kit);
    return notes.size > 0 ? { ...plan, notes: [...notes, ...(plan.notes ?? [])] } : plan;
  };
}
