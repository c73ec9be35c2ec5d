import type { Directive } from './directive';

const INTRODUCED =
  /^(?:(?:then |now )?(?:ask|discuss|pose|question|q)\b[^:"“?]{0,30}[:,]|(?:[\w ,]+ )?(?:answer|ask(?: \w+)?)[:,]?) ?["“]?(?=\p{Lu}|wh|how)/iu;
const QUESTION =
  /^["“]?(?:(?:(?:in|for|at|on|to|from) )?wh\w+(?:['’]s)?|how|is|are|do|does|did|can|could|would|will|was|were|has|should)(?: \S+){2}.*\?["”’)]?$/i;
const FOLLOW_UP = /^(?:how (?:do|can) (?:you|we) (?:know|tell)|why (?:or why )?not|(?:what|how) about)\b/i;

/** A question that pupils answer. `isSet` says that its place in the lesson shows it is not rhetorical. */
export function questionIn(sentence: string, isSet: boolean): Directive | undefined {
  const text = sentence.replace(/ ___.*$/, '');
  const words = text.replace(INTRODUCED, '');
  if (!QUESTION.test(words) || FOLLOW_UP.test(words)) return undefined;
  const isOpen = /^["“]?(?:wh|how)/i.test(words);
  const certainty = words !== text || isSet ? (isOpen ? 0.68 : 0.52) : 0.3;
  return { form: 'question', words: words.replace(/^["“]|["”]$/g, ''), certainty };
}
