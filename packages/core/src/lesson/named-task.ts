import type { Directive } from './directive';
import { baseVerb, firstWord, isDoingVerb } from './verbs';

// In shorthand a task is often just its name: "Starter: times tables quiz".
const VERB_FOR_TASK: readonly [RegExp, string][] = [
  [/\b(?:questions?)\b/i, 'answer'],
  [/\b(?:video|clip|film|animation)\b/i, 'watch'],
  [/\b(?:game|bingo|dominoes|tag|charades|match(?:es)?|relay|snap)\b/i, 'play'],
  [/\b(?:discussion|debate|vote)\b/i, 'join in'],
  [/\b(?:sentences?|paragraphs?|letter|diary|poem|story|summary|essay|definition)\b/i, 'write'],
  [/\b(?:poster|leaflet|model|mind ?map|timeline|storyboard)\b/i, 'make'],
  [
    /\b(?:quiz|worksheet|sheet|sort|test|puzzle|crossword|problems?|drills?|stretches|practical|experiment|hunt|walk|grid|sums|task|exercises?|circuit)\b/i,
    'do',
  ],
];

/** The order implied by a task that is named under a stage of the lesson, with no verb of its own. */
export function namedTask(text: string): Directive | undefined {
  const name = text.replace(/[.!]$/, '');
  if (name.split(' ').length > 16 || /\b(?:is|are|was|were|will|has|have|teacher|i do)\b/i.test(name)) return undefined;
  if (/^[\d(][\d\s/.,+×x÷*()%=?-]*(?:of [\d.,]+)?$/.test(name) && /\d\D+\d/.test(name))
    return { form: 'order', words: `work out ${name}`, certainty: 0.75 };
  const first = firstWord(name);
  if (
    /.{3}ing$/i.test(first) &&
    isDoingVerb(baseVerb(first) ?? '') &&
    /^\S+ (?:the|an?|in|to|with|their|\w+s)\b/.test(name)
  ) {
    return { form: 'order', words: name, certainty: 0.7, reported: true };
  }
  const head = name.split(
    / (?:on|about|of|in|from|with|to|for|using|that|(?:describ|explain|compar|show)ing) |[,:(]| [-–] /,
  )[0]!;
  const verb = VERB_FOR_TASK.find(([task]) => task.test(head))?.[1];
  if (!verb)
    return /\b(?:in (?:pairs|groups|teams)|pupils)\b/.test(name)
      ? { form: 'unclear', words: name, certainty: 0.6 }
      : undefined;
  const isCounted = /^(?:\d|(?:an?|the|one|two|three|four|five|six|ten) |questions? \d)/i.test(name);
  const article =
    isCounted || (verb === 'play' && !/game|match|relay/i.test(head))
      ? ''
      : /write|make/.test(verb) && !/s$/.test(head)
        ? 'your '
        : 'the ';
  return {
    form: 'order',
    words: `${verb} ${article}${name.replace(/^\p{Lu}(?=\p{Ll}+(?: \p{Ll}|$))/u, (c) => c.toLowerCase())}`,
    certainty: 0.75,
    reported: true,
  };
}
