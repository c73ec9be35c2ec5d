import type { Draft, Drafter, SectionPlan } from '../../compose/plan';
import { designLesson } from '../../practice/topics/lesson';
import type { Subject } from '../../practice/topics/topic';
import { quoted, shortNameOf } from '../../practice/topics/wording';
import { UDL } from '../../practice/udl';
import type { Barrier, UdlOption } from '../../practice/udl-options/option';
import { ageNamedIn } from '../../task/age';
import { leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { withFullStop } from '../../text/sentences';
import { fill } from '../../text/template';
import { capitalise, listOf, shorten } from '../../text/words';
import { readBarriers } from './barriers';
import { topicBarrier, waysToShow } from './content';
import { HEADINGS, type udlLessonPlanner } from './form';
import { aimOf, readAsked, teachable } from './goal';
import { inOwnWords } from './own-words';
import { readResources } from './resources';
import { timeline } from './timeline';

const GUIDELINES = { engagement: /^[789]/, representation: /^[123]/, expression: /^[456]/ };
const WITH_THE_BODY: readonly Subject[] = ['sport', 'art', 'making'];
const LONGEST_TITLE = 75;
const MOST_UNANSWERED = 4;
const LONGEST_UNANSWERED = 120;
const ABOUT_PUPILS =
  /^(?:one|two|three|a few|several|some|many|most|half|lots|others|another)\b|\b(?:they|s?he|pupils?|students?|child(?:ren)?|chn|kids?|boys?|girls?)\b/i;

const GENERAL_NOTE =
  'The library has no lesson on exactly this, so the design is a general one for this kind of learning, and the examples are yours to choose.';
const ASKS_FOR_STYLES = /\b(?:learning styles?|VAKT?|kina?esthetic (?:learners|groups))\b/i;
const STYLES_NOTE =
  'Pupils are not grouped by learning style, because matching teaching to a style has not been shown to help. Everyone is offered each way of taking part.';
const ONE_WAY = 'If there is only one way to do the task, some pupils cannot show what they have learnt.';
const ASK_THEM =
  'Before the lesson, ask those concerned privately what would help, and offer it to everyone. Check in with them first when practice starts.';
const PREPARE_THEM =
  'Say at the start how this may affect the lesson, and agree what anyone can do if it gets in the way: pause, move or signal for help.';
const NEXT_STEP =
  'Accept any of the ways of answering above. Note who is ready to go on and who needs another example, and start the next lesson from there.';

const answered = ({ label, text, option }: Barrier): Draft => ({ label, text: `${text} See UDL ${option.udl} below.` });

/** What the library has no entry for is answered by what holds for any pupil, or for any setting. */
function unanswered(others: readonly string[]): Draft[] {
  const noted = others.slice(0, MOST_UNANSWERED).map((each) => shorten(each, LONGEST_UNANSWERED));
  const adviceFor = (words: string) => (ABOUT_PUPILS.test(words) ? ASK_THEM : PREPARE_THEM);
  return [...new Set(noted.map(adviceFor))].map((advice) => ({
    label: 'You also noted',
    text: `${withFullStop(listOf(noted.filter((each) => adviceFor(each) === advice).map(quoted)))} ${advice}`,
  }));
}

const plan: Drafter<typeof udlLessonPlanner> = async (inputs, kit) => {
  const text = teachable(inputs.topic);
  const asked = readAsked(text);
  const { statement } = asked;
  const lesson = await designLesson(kit, statement, text);
  const { engage, scaffold, subject, particulars } = lesson;
  const isPhysical = !!subject && WITH_THE_BODY.includes(subject);
  const { barriers, others } = await readBarriers(kit, inputs.barriers, isPhysical);
  const answers = barriers.map(({ option }) => option);
  const resources = readResources(inputs.resources, answers);
  const about = (template: string) => fill(template, particulars);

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
  const isYoung = (ageNamedIn(text) ?? kit.context.age) === '5-7';
  const { model, practice, checks } = inOwnWords(lesson, asked);
  const toHand = resources.equipment.length > 0 ? ` To hand: ${listOf(resources.equipment)}.` : '';
  const parts = timeline({ ...lesson, model, practice: practice + toHand }, inputs.minutes, isYoung);

  return {
    title: capitalise(shorten(shortNameOf(statement) ?? statement, LONGEST_TITLE)),
    notes: [
      ...leftOutNotes(`${inputs.topic}\n${inputs.barriers}`),
      ...(ASKS_FOR_STYLES.test(inputs.topic) ? [STYLES_NOTE] : []),
      ...(subject ? [] : [GENERAL_NOTE]),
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
      { heading: HEADINGS.check, shape: 'list', slots: [...checks.map(about), NEXT_STEP] },
    ],
  };
};

export const draft = ignoringMachineLines('topic', plan);
