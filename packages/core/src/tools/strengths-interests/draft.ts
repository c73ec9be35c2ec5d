import type { Kit } from '../../compose/kit';
import { UnusableInput, type Drafter } from '../../compose/plan';
import { readAsked, type Asked } from '../../practice/topics/asked';
import { designLesson, worded, type Lesson } from '../../practice/topics/lesson';
import { AS_A_PRIZE } from '../../practice/topics/remarks';
import { notesOn } from '../../practice/topics/requests';
import { quoted } from '../../practice/topics/wording';
import { BARRIERS } from '../../practice/udl-options/barriers';
import { barriersIn } from '../../practice/udl-options/find';
import { barriersNamedIn } from '../../practice/udl-options/named';
import { ignoringMachineLines } from '../../task/machine-lines';
import { withFullStop } from '../../text/sentences';
import { capitalise, listOf, shorten } from '../../text/words';
import { HEADINGS, type strengthsInterests } from './form';
import { NOT_KNOWN, readInterests, unsuitedIn, type NamedInterest } from './interests';
import { strengthUses } from './strengths';
import { waysIn, waysToFindOut } from './ways';

const LONGEST_TITLE_TOPIC = 60;
const MOST_REMARKS = 4;
const MOST_ADJUSTMENTS = 2;
/** Teachers list what a student uses among the strengths, and the whole lesson must allow for it. */
const SHOWN_BY_AN_AID = ['aac', 'noise'];
const NO_INTEREST =
  'No interest was found. Name something the student enjoys, such as “trains”, or ask them what they would do with a free hour.';
const GENERAL_NOTE =
  'The subject was not recognised, so the ways in are general ones. Naming the subject or skill gives closer ones.';
const GRAVE_NOTE =
  'This subject involves real suffering, so the ways in use how the student thinks about their interest, and do not turn the events into a game.';

const unsuitedNote = (unsuited: readonly string[]) =>
  `Weapons and adult material do not suit lessons, so nothing here is built on ${listOf(unsuited.map(quoted), 'or')}. Check any picture before you use it, and talk to your safeguarding lead if anything worries you.`;

function goalOf({ heading, aim, tasks, details }: Asked, { goal }: Lesson): string {
  const topic = heading ? `The lesson is on ${withFullStop(quoted(heading))} ` : '';
  const usual = heading?.endsWith('?') ? `answer that question, and in doing so ${goal}` : goal;
  const work = tasks.length > 0 ? ` Like everyone else, they will ${withFullStop(tasks.join(', then '))}` : '';
  const noted = details.length > 0 ? ` Keep to what you noted: ${withFullStop(listOf(details.map(quoted)))}` : '';
  return `${topic}The student has the same goal as the class: to ${withFullStop(aim ?? usual)}${work}${noted} The interest is a way into that from the first minute, and never has to be earned.`;
}

/** Answers what the teacher said about the student beside the topic and the strengths. */
async function adjustments(
  kit: Kit,
  { remarks }: Asked,
  { particulars }: Lesson,
  strengths: string,
): Promise<string[]> {
  const found = await Promise.all(remarks.slice(0, MOST_REMARKS).map((remark) => barriersIn(kit, remark, false)));
  const aided = barriersNamedIn(strengths).filter((id) => SHOWN_BY_AN_AID.includes(id));
  const barriers = [
    ...BARRIERS.filter(({ id }) => aided.includes(id)),
    ...found.flatMap(({ known }) => known).map(({ barrier }) => barrier),
  ];
  const options = [...new Set(barriers.map(({ option }) => worded(option.text, particulars)))];
  return options.length > 0
    ? [`Allow for what you noted about the student. ${options.slice(0, MOST_ADJUSTMENTS).join(' ')}`]
    : [];
}

function roleFor({ job }: Lesson, interest?: NamedInterest): string {
  const title = interest?.world
    ? `Suggest the title “${interest.world.title}”, from their interest in ${interest.name}, or let them choose one.`
    : 'Let them choose a title for it.';
  return `Offer a real job in a pair or small group: the student ${withFullStop(job)} ${title} Ask privately, and take “no” for an answer.`;
}

const toThem = ({ name }: NamedInterest) => name.replace(/\btheir\b/i, 'your');

function questionsFor({ particulars }: Lesson, [lead, second]: readonly NamedInterest[], isSolemn: boolean): string[] {
  const opening = particulars.topic ? `${withFullStop(`We are working on ${particulars.topic}`)} ` : '';
  if (!lead)
    return [
      'What would you do with a free hour? You can write it down, or tell me another day.',
      `${opening}Would you rather start alone, with a partner or with me?`,
      'Is there anything that you would rather I did not bring into lessons?',
    ];
  const choice = second
    ? `In this lesson, would you rather have examples about ${toThem(lead)} or ${toThem(second)}?`
    : `Would you like to start this lesson with an example about ${toThem(lead)}?`;
  return [
    [lead, second].find((each) => each?.world)?.world?.question ??
      `What do you wish more people knew about ${toThem(lead)}?`,
    opening + (isSolemn ? 'What would you most like to understand about this topic?' : choice),
    'Would you like this interest in lessons, or would you rather keep it for yourself?',
  ];
}

const plan: Drafter<typeof strengthsInterests> = async (inputs, kit) => {
  const interests = readInterests(inputs.interests);
  const [lead] = interests;
  const unsuited = unsuitedIn(inputs.interests);
  if (!lead && unsuited.length === 0 && !NOT_KNOWN.test(inputs.interests)) throw new UnusableInput(NO_INTEREST);
  const asked = await readAsked(kit, inputs.topic);
  const lesson = await designLesson(kit, asked, inputs.topic);
  const isSolemn = lesson.isGrave || lesson.subject === 'belief';
  const unknown = interests.filter(({ id }) => !id).map(({ name }) => `“${name}”`);
  const titled = isSolemn ? [] : interests.filter(({ world }) => world);
  const topic = capitalise(shorten((asked.heading ?? asked.statement).replace(/\?$/, ''), LONGEST_TITLE_TOPIC));

  return {
    title: lead ? `${topic}, through ${lead.name}` : topic,
    notes: [
      ...notesOn([...asked.requests, ...(AS_A_PRIZE.test(inputs.interests) ? ['asks-reward'] : [])], inputs.topic),
      ...(unsuited.length > 0 ? [unsuitedNote(unsuited)] : []),
      ...(unknown.length > 0
        ? [`The library has no details on ${listOf(unknown, 'or')}, so let the student supply them.`]
        : []),
      ...(lesson.id === 'any' ? [GENERAL_NOTE] : []),
      ...(lesson.isGrave ? [GRAVE_NOTE] : []),
    ],
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          { text: goalOf(asked, lesson), fixed: true },
          ...(await adjustments(kit, asked, lesson, inputs.strengths)),
        ],
      },
      { heading: HEADINGS.ways, shape: 'list', slots: lead ? waysIn(lesson, interests) : waysToFindOut(lesson) },
      {
        heading: HEADINGS.role,
        shape: 'list',
        slots: [
          [...titled.map((interest) => roleFor(lesson, interest)), roleFor(lesson)],
          ...(await strengthUses(kit, inputs.strengths, lesson.isGrave)),
        ],
      },
      { heading: HEADINGS.ask, shape: 'questions', slots: questionsFor(lesson, interests, isSolemn) },
    ],
  };
};

export const draft = ignoringMachineLines('topic', plan);
