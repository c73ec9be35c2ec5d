import { UnusableInput, type Drafter } from '../../compose/plan';
import { designLesson } from '../../practice/topics/lesson';
import { quoted, shortNameOf } from '../../practice/topics/wording';
import { declinedRequestNote } from '../../safety/declined';
import { ignoringMachineLines } from '../../task/machine-lines';
import { withFullStop } from '../../text/sentences';
import { fill } from '../../text/template';
import { capitalise, listOf, shorten } from '../../text/words';
import { HEADINGS, type strengthsInterests } from './form';
import { readInterests } from './interests';
import { strengthUses } from './strengths';
import { readTopic } from './topic';
import { waysIn } from './ways';

const LONGEST_TITLE_TOPIC = 60;
const NO_INTEREST =
  'No interest was found. Name something the student enjoys, such as “trains”, or ask them what they would do with a free hour.';
const GENERAL_NOTE =
  'The subject was not recognised, so the ways in are general ones. Naming the subject or skill gives closer ones.';
const ASKS_TO_EARN = /\bas an? (?:reward|prize)\b|\b(?:s?he|they) (?:can |only )?earns?\b/i;
const NOT_A_PRIZE_NOTE =
  'Earning the interest is left out. It is often how a student settles and thinks, so taking it away makes learning harder. Let them keep it, and use it for the work.';
const GRAVE_NOTE =
  'This subject involves real suffering, so the ways in use how the student thinks about their interest, and do not turn the events into a game.';

const plan: Drafter<typeof strengthsInterests> = async (inputs, kit) => {
  const interests = readInterests(inputs.interests);
  const [lead] = interests;
  if (!lead) throw new UnusableInput(NO_INTEREST);
  const statement = readTopic(inputs.topic);
  const lesson = await designLesson(kit, statement, inputs.topic);
  const { isGrave, subject, particulars } = lesson;
  const isSolemn = isGrave || subject === 'belief';

  const titles = isSolemn
    ? [`“Researcher”, for someone who knows ${lead.name} in depth,`]
    : interests.map(({ name, world }) => `“${world.title}”, borrowed from their interest in ${name},`);
  const choice = interests[1]
    ? `Would you rather bring in ${lead.name} or ${interests[1].name}?`
    : `Would you like to try it first with an example about ${lead.name}?`;
  const sign = fill(lesson.goal, { topic: 'this topic' });
  const unknown = interests.filter(({ id }) => !id).map(({ name }) => `“${name}”`);

  return {
    title: `${capitalise(shorten((shortNameOf(statement) ?? statement).replace(/\?$/, ''), LONGEST_TITLE_TOPIC))}, through ${lead.name}`,
    notes: [
      ...(ASKS_TO_EARN.test(inputs.topic) && !declinedRequestNote(inputs.topic) ? [NOT_A_PRIZE_NOTE] : []),
      ...(unknown.length > 0
        ? [`The library has no details on ${listOf(unknown, 'or')}, so let the student correct and add to those ideas.`]
        : []),
      ...(subject ? [] : [GENERAL_NOTE]),
      ...(isGrave ? [GRAVE_NOTE] : []),
    ],
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          `The goal is the same as for the whole class: ${withFullStop(quoted(statement))} Look for whether the student can ${sign}. The interest is a way into it from the first minute, and never has to be earned.`,
        ],
      },
      { heading: HEADINGS.ways, shape: 'list', slots: waysIn(lesson, interests) },
      {
        heading: HEADINGS.role,
        shape: 'list',
        slots: [
          titles.map(
            (title) =>
              `The title ${title} comes with a real job in a pair or small group: the student ${lesson.job}. Offer it privately, and take “no” for an answer.`,
          ),
          ...strengthUses(inputs.strengths, isSolemn),
        ],
      },
      {
        heading: HEADINGS.ask,
        shape: 'questions',
        slots: [
          lead.world.question,
          isSolemn
            ? `${withFullStop(`We are working on ${particulars.name}`)} What would you most like to understand about it?`
            : `${withFullStop(`We are working on ${particulars.name}`)} ${choice}`,
          'Would you like this interest in lessons, or would you rather keep it for yourself?',
        ],
      },
    ],
  };
};

export const draft = ignoringMachineLines('topic', plan);
