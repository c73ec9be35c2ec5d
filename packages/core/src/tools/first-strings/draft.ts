import type { Drafter } from '../../compose/plan';
import { findNeed, findUpset, nudgeFor } from '../../practice/nudges';
import type { StuckReason } from '../../practice/nudges/nudge';
import { findTask, respellTask, taskById } from '../../practice/pupil-tasks';
import { particularsOf } from '../../practice/pupil-tasks/particulars';
import type { PupilTask } from '../../practice/pupil-tasks/task';
import { taskWords } from '../../practice/pupil-words/asides';
import { nameOfWork } from '../../practice/pupil-words/work-name';
import { fill } from '../../text/template';
import { capitalise, contentStems, shorten, wordsOf } from '../../text/words';
import { HEADINGS, type firstStrings } from './form';

const LONGEST_TITLE = 40;

const ASKS: Record<StuckReason, string> = {
  "can't start": 'I am stuck on {name}. Can you start it with me?',
  "don't get it": 'I need help with {name}. Can you show me an example?',
  'too big': 'I need help with {name}. Which one part comes first?',
  worried: 'I am worried about {name}. Can you stay while I start?',
  tired: 'I am tired. Can I rest first, then get help with {name}?',
  "don't know": 'I am stuck on {name}. I don’t know why. Can you help?',
};

/** A script must be true, so a narrow name such as "my algebra" is used only if the pupil used it. */
function trueName({ name, general }: PupilTask, typed: string): string {
  const theirs = contentStems(respellTask(typed));
  return general || contentStems(name).some((stem) => theirs.includes(stem)) ? name : 'this task';
}

export const draft: Drafter<typeof firstStrings> = async ({ reason, task: written }, kit) => {
  const typed = taskWords(written);
  const task = (await findTask(kit, typed)) ?? taskById('task-any');
  const need = findNeed(written) ?? findUpset(written);
  const nudge = need ?? nudgeFor(reason, task.family);
  const isAsSpelt = respellTask(typed) === wordsOf(typed).join(' ');
  const tiny = nudge.tiny ?? task.start;
  const ask =
    need?.ask ?? fill(ASKS[reason], { name: (isAsSpelt ? nameOfWork(typed) : undefined) ?? trueName(task, typed) });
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
