import type { Draft } from '../../compose/plan';
import { openWorld } from '../../practice/interests/interest';
import { GRAVE_WRITING_WAYS } from '../../practice/topics/grave';
import { kindNamed } from '../../practice/topics/kinds';
import { worded, type Lesson } from '../../practice/topics/lesson';
import { THIRD_WAYS } from '../../practice/topics/third-ways';
import { capitalise } from '../../text/words';
import type { NamedInterest } from './interests';

export const NO_PREPARATION = 'no preparation';
/** “A moment in chess” reads well, but “a moment in snails” does not. */
const WITHIN_IT = /\b(in|from) \{interest\}/g;
const TODAYS_LEARNING = /today’s (?:idea|topic|skill|rule|technique|method|issue)\b/;
const READS_AS_A_FIELD = /^\p{Ll}*(?:ing|ball)\b|ing$|^\S+[^s]$|^chess$/u;

/** A slot that starts a sentence has a capital, and so does what fills it. */
const withCapitals = (values: Record<string, string | undefined>) => ({
  ...values,
  ...Object.fromEntries(Object.entries(values).map(([slot, text]) => [capitalise(slot), text && capitalise(text)])),
});

/** The ways of the library's lesson on the goal, if it has one, and those that hold for any interest. */
function templatesFor({ isGrave, fit, subject, kind }: Lesson): Record<'closest' | 'open', readonly string[]> {
  if (isGrave) return { closest: [], open: subject === 'writing' ? GRAVE_WRITING_WAYS : kindNamed('injustice').ways };
  const third = subject && THIRD_WAYS[subject];
  return { closest: fit ? [...fit.entry.ways, ...(third ? [third] : [])] : [], open: kind.ways };
}

/** A library lesson's first ways draw on an interest's particulars, so an interest without any waits for the last. */
function turnsOf(interests: readonly NamedInterest[], needsParticulars: boolean): readonly NamedInterest[] {
  const [first, second = first] = interests.filter(({ world }) => world);
  const unknown = interests.find(({ world }) => !world);
  return needsParticulars && first && unknown ? [first, second!, unknown] : interests;
}

/** Each way in starts from a different interest, and the same way through another is its spare. */
export function waysIn(lesson: Lesson, interests: readonly NamedInterest[]): Draft[][] {
  const { closest, open } = templatesFor(lesson);
  const turns = turnsOf(interests, closest.length > 0);
  const namedAt = open.findIndex((template) => TODAYS_LEARNING.test(template));
  return open.map((general, at) =>
    [...new Set([turns[at % turns.length]!, ...interests])].map(({ name, world }) => {
      const through = (way: string, particulars = {}) =>
        worded(
          READS_AS_A_FIELD.test(name) ? way : way.replace(WITHIN_IT, '$1 the world of {interest}'),
          withCapitals({ ...particulars, ...lesson.particulars, interest: name }),
        );
      const close = through(closest[at] ?? '', world ?? openWorld(name));
      const template = at === namedAt ? general.replace(TODAYS_LEARNING, '$&[ ({topic})]') : general;
      return {
        label: at === 0 ? `${capitalise(name)}, ${NO_PREPARATION}` : capitalise(name),
        text: close && !/\{\w+\}/.test(close) ? close : through(template, world),
      };
    }),
  );
}

/** For a teacher who does not yet know what the student cares about. */
export function waysToFindOut(lesson: Lesson): Draft[] {
  const [, , last = ''] = templatesFor(lesson).open;
  return [
    {
      label: `Offer a choice, ${NO_PREPARATION}`,
      text: 'Put two of today’s examples in front of the student, and let them point to the one to start with, with no need to say why. Note what they pick.',
    },
    {
      label: 'Ask on paper',
      text: 'Give everyone a slip with a few things to tick, such as music, games, sport and animals, and a blank line. Draw the next lesson’s first example from the student’s answer.',
    },
    { label: 'Let them bring it', text: worded(last, { interest: 'a subject of their own choice' }) },
  ];
}
