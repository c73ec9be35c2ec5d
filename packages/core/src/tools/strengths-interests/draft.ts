import { UnusableInput, type Draft, type Drafter } from '../../compose/plan';
import { GRAVE_WAYS, OPEN_WAYS } from '../../practice/topics/any-topic';
import { lessonFor } from '../../practice/topics/lesson';
import { ownAim } from '../../practice/topics/own-aim';
import { particularsOf, practiceFor } from '../../practice/topics/particulars';
import { thinkingIn } from '../../practice/topics/thinking';
import { declinedRequestNote } from '../../safety/declined';
import { readGoal } from '../../task/goal';
import { ignoringMachineLines } from '../../task/machine-lines';
import { fill } from '../../text/template';
import { capitalise, listOf } from '../../text/words';
import { HEADINGS, type strengthsInterests } from './form';
import { readInterests, type NamedInterest } from './interests';
import { strengthUses } from './strengths';
import { readTopic } from './topic';

export const NO_PREPARATION = 'no preparation';
const WAYS = 3;
const LONGEST_TITLE_TOPIC = 45;
const NO_INTEREST =
  'No interest was found. Name something the student enjoys, such as “trains”, or ask them what they would do with a free hour.';
const GENERAL_NOTE =
  'This kind of learning was not recognised, so the ways in are general ones. Naming the subject or skill gives closer ones.';
const ASKS_TO_EARN = /\bas an? (?:reward|prize)\b|\b(?:s?he|they) (?:can |only )?earns?\b/i;
const NOT_A_PRIZE_NOTE =
  'Earning the interest is left out. It is often how a student settles and thinks, so taking it away makes learning harder. Let them keep it, and use it for the work.';
const GRAVE_NOTE =
  'This subject involves real suffering, so the ways in use how the student thinks about their interest, and do not turn the events into a game.';

/** A slot that starts a sentence has a capital, and so does what fills it. */
const withCapitals = (values: Record<string, string>) => ({
  ...values,
  ...Object.fromEntries(Object.entries(values).map(([slot, text]) => [capitalise(slot), capitalise(text)])),
});

const plan: Drafter<typeof strengthsInterests> = async (inputs, kit) => {
  const interests = readInterests(inputs.interests);
  const [lead] = interests;
  if (!lead) throw new UnusableInput(NO_INTEREST);
  const { statement, placed } = await readTopic(kit, inputs.topic);
  const { backdrop } = placed;
  const topic = lessonFor(placed);
  const particulars = particularsOf(placed, statement);
  const thinking = thinkingIn(statement);
  const isGrave = backdrop?.grave === true;
  const isSolemn = isGrave || topic.subjects.includes('belief');

  // The thinking that the teacher asked for carries over from any interest, known to the library or not.
  const [atOnce, prepared] = thinking && thinking.id !== topic.id ? thinking.ways : [];
  const openWays = [atOnce ?? OPEN_WAYS[0], OPEN_WAYS[1], OPEN_WAYS[topic.subjects.length === 0 ? 1 : 2]];
  const way = (template: string, { name, world }: NamedInterest, at: number): Draft => {
    const values = withCapitals({ ...world, ...particulars, interest: name });
    const hasEverySlot = [...template.matchAll(/\{(\w+)\}/g)].every(([, slot]) => slot! in values);
    return {
      label: at === 0 ? `${capitalise(name)}, ${NO_PREPARATION}` : capitalise(name),
      text: fill(hasEverySlot ? template : openWays[at]!, values),
    };
  };
  // Each way in starts from a different interest, and the same way through another is its spare. Only the last way
  // needs no details, so an interest that the library does not know waits for that one.
  const known = interests.filter(({ id }) => id);
  const inTurn = (at: number) => {
    const pool = at < WAYS - 1 && known.length > 0 ? known : interests;
    const first = at === WAYS - 1 && known.length < pool.length ? pool.length - 1 : at;
    return pool.map((_, offset) => pool[(first + offset) % pool.length]!);
  };
  const ways = (isGrave ? GRAVE_WAYS : [...topic.ways, prepared ?? practiceFor(placed).way].slice(0, WAYS)).map(
    (template, at) => inTurn(at).map((interest) => way(template, interest, at)),
  );
  const titles = isSolemn
    ? [`“Researcher”, for someone who knows ${lead.name} in depth,`]
    : interests.map(({ name, world }) => `“${world.title}”, borrowed from their interest in ${name},`);
  const job = isGrave ? 'asks “How do we know?” and finds the source for each of the group’s points' : topic.job;
  const aim = ownAim(statement)?.aim.replace(/“.*”$/, 'it.') ?? `${fill(topic.goal, { topic: 'this topic' })}.`;
  const choice = interests[1]
    ? `Would you rather bring in ${lead.name} or ${interests[1].name}?`
    : `Would you like to try it first with an example about ${lead.name}?`;
  const sign = readGoal(statement).isAction ? '' : ` Look for whether the student can ${aim}`;
  const unknown = interests.filter(({ id }) => !id).map(({ name }) => `“${name}”`);

  return {
    title: `${capitalise(statement.length <= LONGEST_TITLE_TOPIC ? statement.replace(/\?$/, '') : particulars.name.replace(/[“”]/g, ''))}, through ${lead.name}`,
    notes: [
      ...(ASKS_TO_EARN.test(inputs.topic) && !declinedRequestNote(inputs.topic) ? [NOT_A_PRIZE_NOTE] : []),
      ...(unknown.length > 0
        ? [`The library has no details on ${listOf(unknown, 'or')}, so let the student correct and add to those ideas.`]
        : []),
      ...(topic.subjects.length === 0 && !thinking ? [GENERAL_NOTE] : []),
      ...(isGrave ? [GRAVE_NOTE] : []),
    ],
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          `The goal is the same as for the whole class: “${statement}”${statement.endsWith('?') ? '' : '.'}${sign} The interest is a way into it from the first minute, and never has to be earned.`,
        ],
      },
      { heading: HEADINGS.ways, shape: 'list', slots: ways },
      {
        heading: HEADINGS.role,
        shape: 'list',
        slots: [
          titles.map(
            (title) =>
              `The title ${title} comes with a real job in a pair or small group: the student ${job}. Offer it privately, and take “no” for an answer.`,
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
            ? `What would you most like to understand about ${particulars.topic}?`
            : `We are working on ${particulars.name}. ${choice}`,
          'Would you like this interest in lessons, or would you rather keep it for yourself?',
        ],
      },
    ],
  };
};

export const draft = ignoringMachineLines('topic', plan);
