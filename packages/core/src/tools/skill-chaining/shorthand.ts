// A teacher's list of steps often has only a word or two for each.
import { isEverydayVerb, isNounPhrase, plainVerb } from '../../account/grammar';
import { firstWord } from '../../lesson/verbs';
import type { Skill } from '../../practice/skills/skill';
import { capitalise, stem, uncapitalise, wordsOf } from '../../text/words';

const SHORTHAND_WORDS = 2;
const THING_THEN_PLACE = /^\w+(?: \w+)? (in|on|away|off|out|up|down)(?:$|(?<=in|on) \w)/;
const OPENS_WITH_A_THING =
  /^(?:\w+ (?:case|bottle|bag|kit|box|book|folder)|name|water|paste|plate|brush|glue|tie) (?:in|on|away|off|out)\b/i;
const NAMES_A_THING = /^(?:water|pencil|reading|lunch|book|PE) (?:case|bottle|bag|kit|box|book|folder)$/i;
const A_NAMED_THING = /^(?:\p{Lu}{2,}|\p{Lu}\w+ \p{Lu}\w+ (?:card|pass|app))$/u;
const VERBS_OF_PLACE: Record<string, string> = { off: 'Take', out: 'Take', up: 'Pull', down: 'Pull' };

function opensWithVerb(step: string): boolean {
  const word = firstWord(step);
  return /^(?:put|take|get|hang|place|pack)$/i.test(word) || (isEverydayVerb(word) && !OPENS_WITH_A_THING.test(step));
}

/** "Coat on peg" and "shoes off" are steps whose verb goes without saying. */
export function withVerb(step: string): string {
  if (isEverydayVerb(plainVerb(step))) return capitalise(plainVerb(step));
  const place = THING_THEN_PLACE.exec(step)?.[1];
  if (!place || opensWithVerb(step)) return step;
  const isPulled = /^(?:trousers|pants|shorts|tights|socks?|sleeves?|zip|hood)\b/i.test(step);
  const verb = /up|down/.test(place) && !isPulled ? undefined : VERBS_OF_PLACE[place];
  return `${verb ?? 'Put'} ${uncapitalise(step)}`;
}

/** Touch is never a required step. */
export const withAnyGreeting = (step: string): string =>
  /\b(?:handshake|shake (?:\w+ )?hands?|hug)\b(?! dry| off)/i.test(step)
    ? 'Greet them your own way, such as a word, a nod or a wave'
    : step;

const isThing = (step: string) =>
  wordsOf(step).length <= SHORTHAND_WORDS &&
  (NAMES_A_THING.test(step) || (!opensWithVerb(step) && isNounPhrase(step.toLowerCase())));

/** "Tray" means little alone. It gives way to the library's step with the same words at the same point, or gains a verb. */
export function inFull(steps: string[], name: string, skill?: Skill): string[] {
  const fetched = (step: string) =>
    isThing(step)
      ? `${/\bpack/i.test(name) ? 'Pack' : 'Get'} the ${uncapitalise(step)}`
      : A_NAMED_THING.test(step) && !opensWithVerb(step)
        ? `Use the ${step}`
        : step;
  if (!skill || steps.filter(isThing).length * 2 >= steps.length) return steps.map(fetched);
  let reached = -1;
  return steps.map((step) => {
    const words = wordsOf(step).map(stem);
    if (words.length > SHORTHAND_WORDS || (words.length > 1 && opensWithVerb(step))) return step;
    const match = skill.steps.findIndex(([text, label], at) => {
      const known = wordsOf(`${text} ${label}`).map(stem);
      return at > reached && words.every((word) => known.includes(word));
    });
    if (match < 0) return fetched(step);
    reached = match;
    return skill.steps[match]![0];
  });
}
