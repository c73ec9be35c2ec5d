import type { Drafter } from '../../compose/plan';
import { findNeed, nudgeFor } from '../../practice/nudges';
import type { StuckReason } from '../../practice/nudges/nudge';
import { findTask, taskById } from '../../practice/pupil-tasks';
import { particularsOf } from '../../practice/pupil-tasks/particulars';
import { fill } from '../../text/template';
import { capitalise, shorten } from '../../text/words';
import { HEADINGS, type firstStrings } from './form';

// The whole result, with its title and headings, stays within 60 words.
const LONGEST_TITLE = 24;

const ASKS: Record<StuckReason, string> = {
  "can't start": 'I am stuck on {name}. Can you start it with me?',
  "don't get it": 'I need help with {name}. Can you show me an example?',
  'too big': 'I need help with {name}. Which one part comes first?',
  worried: 'I am worried about {name}. Can you stay while I start?',
  tired: 'I am tired. Can I rest, then have less to do for {name}?',
  "don't know": 'I am stuck on {name}. I don’t know why. Can you help?',
};

const NAMED_WORK =
  /^(?:my |the )?((?:[a-z]+ ){1,2}(?:homework|essay|worksheet|project|questions|story|poster|revision|coursework|test))$/i;
const NOT_A_NAME = /\b(?:a|an|the|my|do|write|make|finish|for|on|some|this)\b/i;

/** "History essay" goes into the pupil's own sentence as "my history essay". */
function nameOf(typed: string): string | undefined {
  const name = NAMED_WORK.exec(typed)?.[1];
  return name && !NOT_A_NAME.test(name) ? `my ${name}` : undefined;
}

export const draft: Drafter<typeof firstStrings> = async ({ reason, task: typed }, kit) => {
  const task = (await findTask(kit, typed)) ?? taskById('task-any');
  const need = findNeed(typed);
  const nudge = need ?? nudgeFor(reason, task.family);
  const tiny = nudge.tiny ?? task.start;
  const ask = need?.ask ?? fill(ASKS[reason], { name: nameOf(typed) ?? task.name });
  const particulars = particularsOf(typed);
  return {
    title: need ? 'First, what I need' : capitalise(shorten(typed, LONGEST_TITLE) || 'one small start'),
    sections: [
      {
        heading: HEADINGS.tiny,
        shape: 'steps',
        slots: [{ ...tiny, text: fill(tiny.text, particulars), fixed: need !== undefined }],
      },
      { heading: HEADINGS.smaller, shape: 'list', slots: [nudge.smaller] },
      {
        heading: HEADINGS.ask,
        shape: 'list',
        slots: [{ label: 'Say or show', text: `“${ask}”`, picture: 'speech-balloon' }],
      },
    ],
  };
};
