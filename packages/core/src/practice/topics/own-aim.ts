// What the teacher's own words say that pupils will do, where they are surely an action.
import { uncapitalise, wordSet } from '../../text/words';

/** Verbs that open a goal, and never a topic's name. */
const VERBS = [
  ...wordSet(`
    add analyse analyze apply calculate classify compare compose construct convert create describe determine develop
    discuss divide draw estimate evaluate expand explain explore factorise find give identify interpret investigate
    justify locate make measure multiply perform predict prove punctuate read recognise recognize retell simplify solve
    subtract summarise summarize tell use write
  `),
];
/** These are nouns too, unless an article follows. */
const BEFORE_AN_ARTICLE = ['build', 'design', 'label', 'plan'];
const verbOf = (word: string, object: string) =>
  [...VERBS, ...(/^(?:an?|the) /.test(object) ? BEFORE_AN_ARTICLE : [])].find((verb) =>
    [verb, `${verb.replace(/e$/, '')}ing`].includes(word),
  );
/** A comma is let in only within a list of single words, as in “pitch, pace and volume”. */
const ONE_ACTION =
  /^(\w+)(?: and (\w+))? (?!(?:and|of|in|by|using|with|vs) )((?:[^,:;?.()]|,(?= (?:[^\s,]+, ){0,4}[^\s,]+ (?:and|or) ))+)$/;
const AN_EXPLANATION =
  /^(?:how|why) (?!(?:\w+ )?(?:to|do|does|did|is|was|can|could|has|have|would|should) |are |were |\w+ful |far |many |much )[^,:;?.()–—-]+$/i;
const A_SECOND_PART = / [–—-] |(?:and|then|&|\+) (?:\w+ing|how|why|what)\b/;

/** Follows “can”. Left out for anything but an explanation, or one or two verbs and their object. */
export function ownAim(statement: string): string | undefined {
  if (AN_EXPLANATION.test(statement)) return `explain ${uncapitalise(statement)}`;
  const [, first, second, object] = ONE_ACTION.exec(uncapitalise(statement)) ?? [];
  if (!first || !object || A_SECOND_PART.test(object)) return undefined;
  const verbs = (second ? [first, second] : [first]).map((word) => verbOf(word, object));
  return verbs.every(Boolean) ? `${verbs.join(' and ')} ${object}` : undefined;
}
