// A guide to a lecture speaks only of the teacher. Pupils watch its examples, hear its points and do its assignment.
import type { Lesson, Moment } from '../../lesson/lesson';
import { namesDeclinedPractice } from '../../safety/declined';
import { withoutMachineLines } from '../../task/machine-lines';
import { capitalise, withoutFullStop } from '../../text/words';
import { isForPupil } from './faults';
import { topicOf } from './opening';
import { isShortPlan } from './proposals';
import { fitToCard } from './shorten';
import type { Step } from './steps';

const RUN_UP = /^\(?(?:(?:ok|now|then|next|also|finally|first|at this point),? )*(?:you )?/i;
const PUPILS_PART: readonly [RegExp, string][] = [
  [/^((?:draw|sketch|graph|plot|solve) .{5,50} on the \w*board)\b.*/, 'Watch the teacher $1'],
  [
    /^(?:do|work|go) (?:through )?((?:an?|\w+) (?:\w+ ){0,2}(?:problem|example)s?\b[^,:]*).*/,
    'Watch the teacher do $1',
  ],
  [
    /^(?:explain(?: to them)?|point out|remind them|emphasi[sz]e|stress|(?:discuss|talk about) the fact) (that [^:;(]{15,}?)(?:, (?:and|but|so) .*| \(.*)?$/,
    'Listen to the teacher explain $1',
  ],
  [/^talk about (an? [^:;(,]{3,50})$/, 'Listen to the teacher talk about $1'],
  [
    /^(?:to [^,]{3,30}, )?(?:get|have) (?:all )?(?:the )?(?:students|pupils|learners|participants) (sit|stand)t?ing (in an? \w+).*/,
    '$1 $2',
  ],
  [/^if they [^,]{3,40}, (?:have|ask) (?:the )?(?:students|pupils|them) (?:to )?(.+)/, '$1'],
];
// These lean on the guide's own page, or set terms and not a point of the subject.
const NOT_FOR_A_CARD =
  /\b(?:this|these|those|that (?:it|its|they)|their|you|your|following|above|below|here|will|must|should|any(?:one|body)|who(?:ever)?)\b|\(/i;
const SETS_THE_ASSIGNMENT =
  /\b(?:ready for|start(?: on)?|work on|have done|give out|hand out) the (?:in-class )?(assignment|worksheet)(?=[.,:]|$)/i;
const DOES_THE_ASSIGNMENT = /^(?:Work|Start|Complete|Do)\b.*\b(?:assignment|worksheet)\b/;

/** Below any plain order to pupils, and above a guess. */
const WORTH_OF_ATTENDING = 0.38;
const WORTH_OF_THE_ASSIGNMENT = 0.8;

function attending({ text }: Moment): string | undefined {
  const order = withoutFullStop(text.replace(RUN_UP, '').replace(/\)$/, '')).replace(/^\w/, (letter) =>
    letter.toLowerCase(),
  );
  const [pattern, part = ''] = PUPILS_PART.find(([each]) => each.test(order)) ?? [];
  const card = pattern && capitalise(order.replace(pattern, part).replace(/ quickly\b/, ''));
  return card && !NOT_FOR_A_CARD.test(card) && fitToCard(card)?.text === card ? card : undefined;
}

const NAMED_HOMEWORK = /^Homework:?\s{1,4}([“"](?:Homework: )?([^“”"\n]{3,55})[”"])\s*$/m;

/** A guide's named homework, for a card that nothing in class could fill. */
export function homeworkIn(source: string): { text: string; quote: string } | undefined {
  const [, quote, name] = NAMED_HOMEWORK.exec(source) ?? [];
  const text = `Do the homework “${name}”`;
  return quote && isForPupil(text) && withoutMachineLines(name!) === name ? { text, quote } : undefined;
}

/** The steps, with what pupils do while a guide's teacher lectures. */
export function withLecture(lesson: Lesson, steps: readonly Step[], moments: readonly Moment[]): readonly Step[] {
  if (isShortPlan(lesson.moments)) return steps;
  const guide = moments.filter(
    ({ voice, label, text }) => voice === 'teacher' && label !== 'preparation' && !namesDeclinedPractice(text),
  );
  const stepFrom = (moment: Moment, text: string | undefined, worth: number): Step[] => {
    const place = { sentence: moments.indexOf(moment), first: -1, last: -1 };
    return text && isForPupil(text) ? [{ ...place, text, moment, worth, isStated: false, isLeadIn: false }] : [];
  };
  const isNamed = steps.some(({ text }) => DOES_THE_ASSIGNMENT.test(text) && /["“]/.test(text));
  const setting = isNamed ? [] : guide.filter(({ text }) => SETS_THE_ASSIGNMENT.test(text)).slice(-1);
  const added = [
    ...guide.flatMap((moment) =>
      moment.role === 'pupil' ? [] : stepFrom(moment, attending(moment), WORTH_OF_ATTENDING),
    ),
    ...setting.flatMap((moment) => {
      const sheet = SETS_THE_ASSIGNMENT.exec(moment.text)![1]!;
      const { heading = '' } = moment;
      const topic = topicOf(lesson) ?? (heading.includes(' ') ? topicOf({ title: heading, name: heading }) : undefined);
      return stepFrom(moment, topic && `Work through the ${sheet} on ${topic}`, WORTH_OF_THE_ASSIGNMENT);
    }),
  ];
  const isReplaced = ({ moment, text }: Step) =>
    added.some((each) => each.moment === moment) && (moment.role !== 'pupil' || DOES_THE_ASSIGNMENT.test(text));
  return [...steps.filter((step) => !isReplaced(step)), ...added].sort((a, b) => a.sentence - b.sentence);
}
