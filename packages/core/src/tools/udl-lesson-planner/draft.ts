import type { Draft, Drafter, SectionPlan } from '../../compose/plan';
import { lessonFor } from '../../practice/topics/lesson';
import { listedParts } from '../../practice/topics/own-aim';
import { particularsOf, practiceFor } from '../../practice/topics/particulars';
import { placeLesson } from '../../practice/topics/place-lesson';
import type { Subject } from '../../practice/topics/topic';
import { UDL } from '../../practice/udl';
import type { Barrier, UdlOption } from '../../practice/udl-options/option';
import { ageNamedIn } from '../../task/age';
import { leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { fill } from '../../text/template';
import { capitalise, listOf, shorten } from '../../text/words';
import { readBarriers } from './barriers';
import { HEADINGS, type udlLessonPlanner } from './form';
import { aimOf, notesAfter, statementIn, teachable } from './goal';
import { readResources } from './resources';
import { timeline } from './timeline';

const GUIDELINES = { engagement: /^[789]/, representation: /^[123]/, expression: /^[456]/ };
const WITH_THE_BODY: readonly Subject[] = ['sport', 'art', 'making'];
const LONGEST_TITLE = 75;
const MOST_UNANSWERED = 2;
const LONGEST_UNANSWERED = 80;

const GENERAL_NOTE =
  'The library has no lesson on exactly this, so the design is a general one and the subject facts stay with you.';
const ONE_WAY = 'If there is only one way to do the task, some pupils cannot show what they have learnt.';
const NEXT_STEP =
  'Accept any of the ways of answering above. Note who is ready to go on and who needs another example, and start the next lesson from there.';

const answered = ({ label, text, option }: Barrier): Draft => ({ label, text: `${text} See UDL ${option.udl} below.` });

function unanswered(others: readonly string[]): Draft[] {
  const quoted = others.slice(0, MOST_UNANSWERED).map((each) => `“${shorten(each, LONGEST_UNANSWERED)}”`);
  const text = `You also mention ${listOf(quoted)}. This plan has no set answer for that, so watch for the point in the lesson where it starts, and ask the pupils concerned which option below would help.`;
  return quoted.length > 0 ? [{ label: 'To find out', text }] : [];
}

const plan: Drafter<typeof udlLessonPlanner> = async (inputs, kit) => {
  const text = teachable(inputs.topic);
  const statement = statementIn(text);
  const placed = await placeLesson(kit, statement, text);
  const lesson = lessonFor(placed);
  const { engage, scaffold } = practiceFor(placed);
  const isPhysical = lesson.subjects.some((each) => WITH_THE_BODY.includes(each));
  const { barriers, others } = await readBarriers(kit, inputs.barriers, isPhysical);
  const answers = barriers.map(({ option }) => option);
  const resources = readResources(inputs.resources, answers);
  const particulars = particularsOf(placed, statement);
  const about = (template: string) => fill(template, particulars);

  const expressAs = isPhysical ? '4.1' : '5.1';
  const oneWayToAnswer = { label: 'One way to take part', text: `${ONE_WAY} See UDL ${expressAs} below.` };
  const options: UdlOption[] = [
    { udl: '7.1', text: lesson.choice },
    { udl: '2.5', text: lesson.show },
    { udl: '2.1', text: lesson.teachWords },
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
  const isYoung = (ageNamedIn(text) ?? kit.context.age) === '5-7';
  const listed = listedParts(statement);
  const toCover = listed.length > 0 ? ` Then show one example of each part that you listed: ${listed.join(', ')}.` : '';
  const toTry = listed.length > 0 ? ' Give everyone a turn at each of those parts.' : '';
  const toCheck = listed.length > 0 ? [`Add one quick question on each part: ${listed.join(', ')}.`] : [];
  const added = notesAfter(statement, text).map((note) => `“${note}”`);
  const toInclude = added.length > 0 ? ` Build in what you noted: ${listOf(added)}.` : '';
  const toHand = resources.equipment.length > 0 ? ` Have the ${listOf(resources.equipment)} ready.` : '';
  const practice = lesson.practice + toTry + toInclude + toHand;
  const parts = timeline({ ...lesson, model: lesson.model + toCover, practice }, inputs.minutes, isYoung);

  return {
    title: capitalise(statement.length <= LONGEST_TITLE ? statement : particulars.name.replace(/[“”]/g, '')),
    notes: [
      ...leftOutNotes(`${inputs.topic}\n${inputs.barriers}`),
      ...(lesson.subjects.length === 0 ? [GENERAL_NOTE] : []),
    ],
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          {
            text: `${aimOf(statement, lesson)} The goal is the same for all, and every option below is open to anyone.`,
            fixed: true,
          },
        ],
      },
      {
        heading: HEADINGS.barriers,
        shape: 'list',
        slots: [
          { label: 'In this topic', text: `${lesson.snag} See UDL 2.5 below.` },
          ...(barriers.length > 0 ? barriers.map(answered) : [oneWayToAnswer]),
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
      { heading: HEADINGS.check, shape: 'list', slots: [about(lesson.check), ...toCheck, NEXT_STEP] },
    ],
  };
};

export const draft = ignoringMachineLines('topic', plan);
