// Turns the reader's sentences into the activities that a move can sit on.
import type { Moment } from '../../lesson/lesson';
import { expandShorthand } from '../../lesson/shorthand';
import { isImperative } from '../../lesson/verbs';
import { anyOf, says } from '../../practice/triggers/cues';
import { oneLine } from '../../text/words';

const ABOUT_THE_LESSON = anyOf(
  /^\W?(?:in )?(?:this|these|the) (?:\w+ )?(?:lessons?|units?|modules?|activities|course)\b|^in this (?:\w+ )?task for\b|\b(?:per term|the learner (?:may|will))\b|\bduring the year\b|\bre-?teach/,
  /^\W?this (?:activity|task|game|exercise) (?:can|may|is|takes|works|helps|allows|gives|provides|requires)\b/,
  /^today,? (?:you|we)(?:['’]ll| will) (?:use|learn|be)\b|^once we\b|\b(?:most likely|will have) \w+ed\b/,
  says('will (?:also )?be (?:researched|explored|covered|studied|introduced|assessed|developed|taught|able to)'),
  says(
    'are (?:going )?to learn|if (?:we|you) (?:get|have) time|if there is time|(?:physical|cognitive|social|affective|thinking)(?=:)',
  ),
  says('(?:when|if) you have (?:\\S+ ){1,2}minutes|by the end of|(?:previous|next|later|future) (?:lessons|units?)'),
);
const OVERVIEW = /overview|rationale|background|objectives?|outcomes?|prerequisite|preparation/i;
const PHASE_LABEL =
  /^\W*(?:demonstrate|model|explain|explore|practi[sc]e|apply|discuss|share|review|reflect|create)\W*$/i;
const TIMED_HEADING = /^[^.?!:]{1,30}\(\d+[^()]{0,12}\)$/;
const ADMIN = /^[\w ]{0,20}\b(?:cost|group size|strand|time required|grade level|duration)\b[\w ]{0,15}:/i;
const MARKUP = /\w="|https?:|<\/\w+>|\w\(["']|^[,;]|^\([^()]*\) \p{Ll}/u;
const BESIDE_THE_LESSON = anyOf(
  /^(?:HWK?|homework|ext|LA|MA|HA|SEND?|EAL)\b|^you will need\b|^(?:our |the )?(?:goal|aim) is\b|\(TA\)$/,
  /^(?:ingredients|need|gear|kit|mods|materials?|equipment|resources)\b|\bmaterials? needed\b|^(?:thanks|thank you|sorry|heads[- ]up|FYI)\b|^before the lesson\b|, register,|^\w+ (?:table|group|grp) (?:with|w\/) /,
  says('if time|due|(?:quiz|test) (?:on )?(?:mon|tues?|wed|thurs?|fri)(?:day)?$'),
  /^(?:the )?(?:learners|students|pupils) will (?:apply|practi[sc]e|describe|identify|learn)\b|^(?:they |chn |pupils |students )?(?:can|may) work\b|^line up (?:outside|at the door|for)/,
  /^(?:meet and greet|(?:take )?(?:the )?(?:register|attendance|roll$))[^.]{0,15}$/,
);

/** False for an overview, a planning note, housekeeping, a bare phase label or stray markup. */
export const isActivity = ({ quote, heading = '' }: Moment): boolean =>
  ![ABOUT_THE_LESSON, BESIDE_THE_LESSON, PHASE_LABEL, TIMED_HEADING, ADMIN, MARKUP].some((pattern) =>
    pattern.test(quote),
  ) && !OVERVIEW.test(heading);

const BETWEEN_STEPS = / ?(?:→|-?>(?= \p{L})) ?|, (?:then )?/u;
const RUN_ON_STEPS = { least: 4, most: 30 };
const MOST_MOMENTS_WHEN_RUN_ON = 3;

/** A lesson jotted on one line, as "cut it out, stick it in, label it, tidy up", is several activities. */
function stepsOf(moment: Moment): Moment[] {
  const steps = moment.quote
    .split(BETWEEN_STEPS, RUN_ON_STEPS.most)
    .filter((piece) => piece.includes(' ') && isImperative(piece));
  if (moment.role !== 'pupil' || steps.length < RUN_ON_STEPS.least) return [moment];
  return [moment, ...steps.map((quote) => ({ ...moment, quote, text: expandShorthand(quote) }))];
}

const BY_PUPILS = /^(?:\w+ )?(?:groups|pairs|teams|partners) (?!of |are |were |who |that )/i;
const SET_QUESTION = /^(?!ask|discuss)((?:\S+ ){3}[^:?]{1,120}): [^:]+\?\W{0,3}$/i;

/** Cues are looked for in what pupils do: in "Write a paragraph on: Why did it fall?", that is the writing. */
function asActivity(moment: Moment): Moment {
  const role = BY_PUPILS.test(moment.text) ? 'pupil' : moment.role;
  return { ...moment, role, text: role === 'pupil' ? moment.text.replace(SET_QUESTION, '$1') : moment.text };
}

const LIST_OF_THINGS = /^(?:[^,]{1,25}, ){3,}[^,]{1,25}$/;
const LEAST_LINES_UNDER_A_TITLE = 3;

/** Tells the title row and a list of equipment, which name activities without being one. */
function frontMatterTest(source: string): (moment: Moment) => boolean {
  const [top = '', ...rest] = source.trim().split(/\n+/);
  const title = rest.length >= LEAST_LINES_UNDER_A_TITLE ? oneLine(top) : '';
  return ({ role, heading, quote }) =>
    role !== 'pupil' && !heading && (title.includes(quote) || LIST_OF_THINGS.test(quote));
}

export function activitiesIn(moments: readonly Moment[], source = ''): Moment[] {
  const isFrontMatter = frontMatterTest(source);
  const activities = moments.filter((moment) => isActivity(moment) && !isFrontMatter(moment)).map(asActivity);
  return activities.length <= MOST_MOMENTS_WHEN_RUN_ON ? activities.flatMap(stepsOf) : activities;
}
