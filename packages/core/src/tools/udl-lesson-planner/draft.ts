import { UnusableInput, type Draft, type Drafter, type SectionPlan } from '../../compose/plan';
import { languageProblem } from '../../lesson/language';
import { readAsked } from '../../practice/topics/asked';
import { designLesson, worded } from '../../practice/topics/lesson';
import { notesOn } from '../../practice/topics/requests';
import type { Subject } from '../../practice/topics/topic';
import { partsOf, quoted } from '../../practice/topics/wording';
import { UDL } from '../../practice/udl';
import type { Barrier, UdlOption } from '../../practice/udl-options/option';
import { ageNamedIn } from '../../task/age';
import { leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { withFullStop } from '../../text/sentences';
import { capitalise, listOf, shorten, wordCount } from '../../text/words';
import { readBarriers } from './barriers';
import { topicBarrier, waysToShow } from './content';
import { HEADINGS, type udlLessonPlanner } from './form';
import { checkOf, goalOf, practiceOf } from './own-words';
import { lackingIn, readResources } from './resources';
import { timeline } from './timeline';

const GUIDELINES = { engagement: /^[789]/, representation: /^[123]/, expression: /^[456]/ };
const WITH_THE_BODY: readonly Subject[] = ['sport', 'art', 'making'];
const LONGEST_TITLE = 75;
const MOST_UNANSWERED = 4;
const LEAST_MINUTES_A_PART = 7;
const ABOUT_PUPILS =
  /^(?:one|two|three|a few|several|some|many|most|half|lots|others|another)\b|\b(?:they|s?he|pupils?|students?|child(?:ren)?|chn|kids?|boys?|girls?)\b/i;

const GENERAL_NOTE =
  'The library has no lesson on exactly this, so the design is a general one for this kind of learning, and the examples are yours to choose.';
const TOO_MUCH_NOTE =
  'That is more than these minutes can hold. Use this plan for the first part, and carry the rest over to another lesson.';
const ONE_WAY = 'If there is only one way to do the task, some pupils cannot show what they have learnt.';
const ASK_THEM =
  'Show those pupils the task beforehand, and let them pick from the ways of working below. Do the first step with them when practice starts, and change whatever gets in the way.';
const PREPARE_THEM =
  'Keep the steps and a finished example on show, and look at everyone’s first try early in practice. If this is getting in the way, cut the task to one example and work it together.';
const NEXT_STEP =
  'Accept any of the ways of answering above. Note who is ready to go on and who needs another example, and start the next lesson from there.';

const answered = ({ label, text, option }: Barrier): Draft => ({ label, text: `${text} See UDL ${option.udl} below.` });

/** What the library has no entry for is answered by what holds for any pupil, or for any setting. */
function unanswered(others: readonly string[]): Draft[] {
  const noted = others.slice(0, MOST_UNANSWERED);
  const adviceFor = (words: string) => (ABOUT_PUPILS.test(words) ? ASK_THEM : PREPARE_THEM);
  return [...new Set(noted.map(adviceFor))].map((advice) => ({
    label: 'You also noted',
    text: `${withFullStop(listOf(noted.filter((each) => adviceFor(each) === advice).map(quoted)))} ${advice}`,
  }));
}

const plan: Drafter<typeof udlLessonPlanner> = async (inputs, kit) => {
  const problem = languageProblem(inputs.topic);
  if (problem) throw new UnusableInput(problem);
  const asked = await readAsked(kit, inputs.topic);
  const { statement } = asked;
  const lesson = await designLesson(kit, asked, inputs.topic);
  const { engage, scaffold, subject, particulars } = lesson;
  const isPhysical = !!subject && WITH_THE_BODY.includes(subject);
  const { barriers, others, requests } = await readBarriers(kit, inputs.barriers, [
    ...asked.remarks,
    ...lackingIn(inputs.resources),
  ]);
  const answers = barriers.map(({ option }) => option);
  const resources = readResources(inputs.resources, answers);
  const about = (template: string) => worded(template, particulars);

  const expressAs = isPhysical ? '4.1' : '5.1';
  const oneWayToAnswer = { label: 'One way to take part', text: `${ONE_WAY} See UDL ${expressAs} below.` };
  const options: UdlOption[] = [
    { udl: '7.1', text: lesson.choice },
    ...waysToShow(lesson),
    { udl: expressAs, text: lesson.express },
    // The subject's own option would say much the same as an answer under its number.
    ...[engage, scaffold].filter(({ udl }) => !answers.some((answer) => answer.udl === udl)),
    ...answers,
    ...resources.options,
  ];
  const principle = (key: keyof typeof GUIDELINES): SectionPlan => ({
    heading: HEADINGS[key],
    shape: 'list',
    slots: options
      .filter(({ udl }) => GUIDELINES[key].test(udl))
      .map(({ udl, text }) => ({ label: `${capitalise(UDL[udl])} (UDL ${udl})`, text: about(text) })),
  });
  const isYoung = (ageNamedIn(inputs.topic) ?? kit.context.age) === '5-7';
  const toHand = resources.equipment.length > 0 ? ` Have the ${listOf(resources.equipment)} ready for this.` : '';
  const parts = timeline({ ...lesson, practice: practiceOf(asked, lesson) + toHand }, inputs.minutes, isYoung);
  const typed = `${inputs.topic}\n${inputs.barriers}`;
  const declined = notesOn([...asked.requests, ...requests], typed);
  const isTooMuch =
    !lesson.fit &&
    (partsOf(statement).filter((part) => wordCount(part) > 2).length + asked.tasks.length) * LEAST_MINUTES_A_PART >
      inputs.minutes;

  return {
    title: capitalise(shorten(statement, LONGEST_TITLE)),
    notes: [
      ...(declined.length > 0 ? declined : leftOutNotes(typed)),
      ...(isTooMuch ? [TOO_MUCH_NOTE] : []),
      ...(lesson.id === 'any' ? [GENERAL_NOTE] : []),
    ],
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          {
            text: `${goalOf(asked, lesson)} The goal is the same for all, and every option below is open to anyone.`,
            fixed: true,
          },
        ],
      },
      {
        heading: HEADINGS.barriers,
        shape: 'list',
        slots: [
          topicBarrier(lesson, statement),
          ...(barriers.length + others.length > 0 ? barriers.map(answered) : [oneWayToAnswer]),
          ...unanswered(others),
        ],
      },
      principle('engagement'),
      principle('representation'),
      principle('expression'),
      {
        heading: HEADINGS.timeline,
        shape: 'timeline',
        slots: parts.map((part) => ({ ...part, text: about(part.text) })),
      },
      { heading: HEADINGS.check, shape: 'list', slots: [about(checkOf(asked, lesson)), NEXT_STEP] },
    ],
  };
};

export const draft = ignoringMachineLines('topic', plan);
