import { UnusableInput, type Draft, type Drafter } from '../../compose/plan';
import { STRENGTHS } from '../../practice/interests/strengths';
import { ANY_LEARNING } from '../../practice/ways-in/learning';
import { fill } from '../../text/template';
import { capitalise, listOf } from '../../text/words';
import { HEADINGS, type strengthsInterests } from './form';
import { interestNames, recogniseInterest, recogniseTopic, type NamedInterest } from './recognise';
import { beforeRemark } from './remarks';

export const NO_PREPARATION = 'no preparation';

function strengthUses(strengths: string, topic: string, serious = false): string[] {
  const fitting = STRENGTHS.filter(({ playful }) => !(playful && serious));
  const named = strengths
    .split(/[,;.]| but /)
    .filter((part) => !/\b(?:not|struggles?|hard|poor|weak)\b|n['’]t\b/i.test(part));
  const uses = named.flatMap((part) =>
    fitting.filter(({ cue }) => cue.test(part)).map(({ use }) => fill(use, { topic })),
  );
  const isKnown = STRENGTHS.some(({ cue }) => named.some((part) => cue.test(part)));
  const other = beforeRemark(named[0] ?? '');
  if (isKnown || !other) return [...new Set(uses)].slice(0, 2);
  return [
    `You also named “${other}”. Tell the student that you have noticed it, and ask how it could help with ${topic}.`,
  ];
}

export const draft: Drafter<typeof strengthsInterests> = async (inputs, kit) => {
  const names = interestNames(inputs.interests);
  if (names.length === 0)
    throw new UnusableInput('No interest was found. Name something the student enjoys, such as “trains”.');
  const interests = await Promise.all(names.map((name) => recogniseInterest(kit, name)));
  const { name, learning } = await recogniseTopic(kit, inputs.topic);
  const topic = `“${name}”`;
  const { atOnce, prepared } = learning ?? ANY_LEARNING;
  const lead = interests.find(({ known }) => known) ?? interests[0]!;

  const way = (template: string, interest: NamedInterest, mark?: string): Draft => ({
    label: [capitalise(interest.name), mark].filter(Boolean).join(', '),
    text: fill(template, { ...interest.world, topic, interest: interest.mention }),
  });
  // Each way in starts from a different interest. The same way through another interest is its spare.
  const ways = [atOnce, ...prepared].map((template, at) => {
    const turn = interests.map((_, offset) => interests[(at + offset) % interests.length]!);
    const mark = at === 0 ? NO_PREPARATION : undefined;
    const general = at === 0 ? ANY_LEARNING.atOnce : ANY_LEARNING.prepared[at - 1]!;
    return [
      ...turn.map((each) => way(template, each, mark)),
      ...(learning && !learning.serious ? [way(general, turn[0]!, mark)] : []),
    ];
  });

  const unknown = interests.filter(({ known }) => !known).map((interest) => `“${interest.name}”`);
  return {
    title: `${capitalise(name)}, through ${listOf(names)}`,
    notes: [
      ...(unknown.length > 0
        ? [`The library has no details on ${listOf(unknown, 'or')}, so those ideas ask the student to supply them.`]
        : []),
      ...(learning
        ? []
        : [
            'This kind of learning was not recognised, so the ways in are general ones. Naming the subject or skill gives closer ones.',
          ]),
    ],
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          `The goal is the same as for the whole class: ${topic}. The interest is a way into it from the first minute, and never has to be earned.`,
        ],
      },
      { heading: HEADINGS.ways, shape: 'list', slots: ways },
      {
        heading: HEADINGS.role,
        shape: 'list',
        slots: [
          [lead, ...interests.filter((each) => each !== lead)].map(
            ({ world }) => `${world.role}. Offer it privately for this lesson, and take “no” for an answer.`,
          ),
          ...strengthUses(inputs.strengths, topic, learning?.serious),
        ],
      },
      {
        heading: HEADINGS.ask,
        shape: 'questions',
        slots: [
          // These are said to the student, so they hold the library's words and none of the teacher's.
          lead.known ? lead.world.question : 'What do you wish more people knew about the things you love?',
          'Can you see a link between what you love and what we are learning that I have missed?',
          'Would you like this interest in lessons, or would you rather keep it for yourself?',
        ],
      },
    ],
  };
};
