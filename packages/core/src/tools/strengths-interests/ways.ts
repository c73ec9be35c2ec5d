import type { Draft } from '../../compose/plan';
import { GRAVE_WAYS, GRAVE_WRITING_WAYS, OPEN_WAYS, QUIZ_WAY } from '../../practice/topics/any-topic';
import { hasNoNumbers, type Lesson } from '../../practice/topics/lesson';
import { fill } from '../../text/template';
import { capitalise, wordsOf } from '../../text/words';
import type { NamedInterest } from './interests';

export const NO_PREPARATION = 'no preparation';
const WAYS = 3;
const MOST_REPEATED_WORDS = 7;
const NAMES_THE_GOAL = /\{(?:topic|name)\}/;
/** “A moment in chess” reads well, but “a moment in snails” does not. */
const WITHIN_IT = /\b(in|from) \{interest\}/;
const A_PLURAL = /^(?!\w+ing )(?:\S+ )*\p{Ll}+[^s]s$|^\p{Lu}\p{Ll}+s$/u;

/** A slot that starts a sentence has a capital, and so does what fills it. */
const withCapitals = (values: Record<string, string>) => ({
  ...values,
  ...Object.fromEntries(Object.entries(values).map(([slot, text]) => [capitalise(slot), capitalise(text)])),
});

function templatesFor({ isGrave, isExact, subject, near, ways, way }: Lesson): readonly string[] {
  if (isGrave && !isExact) return subject === 'writing' ? GRAVE_WRITING_WAYS : GRAVE_WAYS;
  if (isGrave && subject === 'history') return [...ways, ...GRAVE_WAYS.slice(ways.length)];
  const closest = ways.map((own, at) => [near?.ways[at]].find((each) => each && hasNoNumbers(each)) ?? own);
  const isRepeat = way.includes('{format}') && closest.some((each) => each.includes('{format}'));
  return [...closest, isRepeat ? QUIZ_WAY : way].slice(0, WAYS);
}

const slotsIn = (template: string) => [...template.matchAll(/\{(\w+)\}/g)].map(([, slot]) => slot!);

/**
 * Each way in starts from a different interest, and the same way through another is its spare. An interest that the
 * library does not know waits for a way that needs none of its particulars.
 */
export function waysIn(lesson: Lesson, interests: readonly NamedInterest[]): Draft[][] {
  const templates = templatesFor(lesson);
  const isLong = wordsOf(lesson.particulars.name).length > MOST_REPEATED_WORDS;
  const turns = [...interests, ...interests.filter(({ id }) => id)];
  const waiting = templates.map((_, at) => turns[at % turns.length]!);
  return templates.map((template, at) => {
    const needsParticulars = slotsIn(template).some((slot) => slot !== 'interest' && !(slot in lesson.particulars));
    const suited = waiting.findIndex(({ id }) => !!id === needsParticulars);
    const [first] = waiting.splice(Math.max(0, suited), 1);
    // A long goal is quoted once, since it would clog every line.
    const isSaid = isLong && templates.slice(0, at).some((each) => NAMES_THE_GOAL.test(each));
    const particulars = { ...lesson.particulars, ...(isSaid && { topic: 'this topic', name: 'this topic' }) };
    return [...new Set([first!, ...interests])].map(({ name, world }) => {
      const values = withCapitals({ ...world, ...particulars, interest: name });
      const way = slotsIn(template).every((slot) => slot in values) ? template : OPEN_WAYS[at]!;
      return {
        label: at === 0 ? `${capitalise(name)}, ${NO_PREPARATION}` : capitalise(name),
        text: fill(A_PLURAL.test(name) ? way.replace(WITHIN_IT, '$1 the world of {interest}') : way, values),
      };
    });
  });
}
