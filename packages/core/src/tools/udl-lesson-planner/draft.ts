import type { Kit } from '../../compose/kit';
import type { Draft, Drafter, SectionPlan } from '../../compose/plan';
import { UDL } from '../../practice/udl';
import { BARRIERS } from '../../practice/udl-options/barriers';
import { RESOURCE_USES } from '../../practice/udl-options/resources';
import type { Barrier, Design, UdlOption } from '../../practice/udl-options/strand';
import { ageNamedIn } from '../../task/age';
import { readBrief } from '../../task/brief';
import { readGoal, type Goal } from '../../task/goal';
import { leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { fill } from '../../text/template';
import { capitalise, uncapitalise } from '../../text/words';
import { designFor } from './content';
import { HEADINGS, type udlLessonPlanner } from './form';
import { timeline } from './timeline';

const MOST_BARRIERS = 5;
const MOST_RESOURCES = 3;
const SURE_BARRIER = 0.5;
const UNMARKED_QUESTION = /^(?:how|why|what) (?:do|does|did|is|are|was|were|can)\b/i;
const GUIDELINES = { engagement: /^[789]/, representation: /^[123]/, expression: /^[456]/ };

const GENERAL_NOTE =
  'The library has no design for this subject, so this is a general one. Naming the subject may give a closer fit.';
const UNMATCHED_NOTE =
  'The library has nothing for the barriers you named, so ask the pupils concerned what would help.';
const NEXT_STEP =
  'Sort the answers into “ready to go on”, “needs another example” and “needs a different way in”, and start the next lesson from those. Ask pupils which option helped.';

/** One barrier for each thing that the teacher mentions, in their order. */
async function barriersIn(kit: Kit, typed: string): Promise<Barrier[]> {
  const found = new Set<Barrier>();
  for (const mention of typed.split(/[.;,\n]| and /).filter((each) => each.trim())) {
    const ranked = await kit.rank(BARRIERS, mention);
    const match = ranked.find(({ cued }) => cued) ?? ranked.find(({ score }) => score >= SURE_BARRIER);
    if (match) found.add(match.entry);
    if (found.size === MOST_BARRIERS) break;
  }
  return [...found];
}

function resourceOptions(typed: string): UdlOption[] {
  const available = typed.replace(/\b(?:no|without)\b[^,.;]*/gi, '');
  return RESOURCE_USES.flatMap(({ cue, option }) => {
    const resource = cue.exec(available)?.[0];
    return resource ? [{ ...option, text: fill(option.text, { resource: uncapitalise(resource) }) }] : [];
  }).slice(0, MOST_RESOURCES);
}

const answered = ({ label, text, option }: Barrier): Draft => ({ label, text: `${text} See UDL ${option.udl} below.` });

function aimOf({ words, isAction, topic }: Goal, design: Design): string {
  if (isAction)
    return `By the end, everyone can ${words.replace(/^(?=understand|know|appreciate)/, 'show that they ').replace(/^learn(?= about)/, 'explain something new')}.`;
  if (words.endsWith('?')) return `By the end, everyone can give a reasoned answer to “${words}”`;
  if (UNMARKED_QUESTION.test(words)) return `By the end, everyone can give a reasoned answer to “${words}?”`;
  if (topic && design.goal.includes('{topic}') && topic.includes(words))
    return `By the end, everyone can ${fill(design.goal, { topic })}.`;
  return `The topic is “${words}”. By the end, everyone can ${fill(design.goal, { topic: 'this topic' })}.`;
}

const plan: Drafter<typeof udlLessonPlanner> = async (inputs, kit) => {
  const { text, notes } = readBrief(inputs.topic);
  const goal = readGoal(text);
  const { design, isGeneral } = await designFor(kit, text, goal.title);
  const barriers = await barriersIn(kit, inputs.barriers);
  const about = (template: string) => fill(template, { topic: goal.topic ?? 'today’s topic' });
  const options = [...barriers.map(({ option }) => option), ...design.options, ...resourceOptions(inputs.resources)];
  const principle = (key: keyof typeof GUIDELINES): SectionPlan => ({
    heading: HEADINGS[key],
    shape: 'list',
    slots: options
      .filter(({ udl }) => GUIDELINES[key].test(udl))
      .map(({ udl, text }) => ({ label: `${capitalise(UDL[udl])} (UDL ${udl})`, text: about(text) })),
  });
  const isYoung = (ageNamedIn(text) ?? kit.context.age) === '5-7';

  return {
    title: goal.title,
    notes: [
      ...(notes.length > 0 ? notes : leftOutNotes(inputs.barriers)),
      ...(isGeneral ? [GENERAL_NOTE] : []),
      ...(inputs.barriers.length > 8 && barriers.length === 0 ? [UNMATCHED_NOTE] : []),
    ],
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          {
            text: `${aimOf(goal, design)} The goal is the same for all, and every option below is open to anyone.`,
            fixed: true,
          },
        ],
      },
      {
        heading: HEADINGS.barriers,
        shape: 'list',
        slots: [{ label: 'In this topic', text: design.barrier }, ...barriers.map(answered)],
      },
      principle('engagement'),
      principle('representation'),
      principle('expression'),
      {
        heading: HEADINGS.timeline,
        shape: 'timeline',
        slots: timeline(design, inputs.minutes, isYoung).map((part) => ({ ...part, text: about(part.text) })),
      },
      { heading: HEADINGS.check, shape: 'list', slots: [about(design.check), NEXT_STEP] },
    ],
  };
};

export const draft = ignoringMachineLines('topic', plan);
