import type { Drafter } from '../../compose/plan';
import { findNeed, findSnag, findUpset, findWorry } from '../../practice/nudges';
import { CHORES, findTask, taskById } from '../../practice/pupil-tasks';
import { particularsOf } from '../../practice/pupil-tasks/particulars';
import { asksToHaveItDone, taskWords, withoutSelfDescription } from '../../practice/pupil-words/asides';
import { asYours } from '../../practice/pupil-words/pronouns';
import { asSpeech, withParticulars } from '../../practice/pupil-words/slots';
import { tidy } from '../../practice/pupil-words/tidy';
import { capitalise, wordsOf } from '../../text/words';
import { HEADINGS, type firstStrings } from './form';
import { fearIn, nameFor, trueName } from './name';
import { smallStart } from './small-start';

const NO_HOMEWORK = 'This tool does not do the work for you. It helps you start.';
const NO_BLAME = 'Being stuck is not your fault. You do not need a punishment.';
const BLAMES_SELF = /\b(?:I’m|I am|being|me) (?:\w+ )?lazy\b|\bpunish me\b|\bme a punishment\b/i;
/** Of the 60 words that a stuck pupil is asked to read, the headings and the label take the rest. */
const MOST_WORDS = 45;

export const draft: Drafter<typeof firstStrings> = async ({ reason, task: written }, kit) => {
  const told = tidy(withoutSelfDescription(written.trim()));
  const words = taskWords(told);
  const task = (await findTask(kit, words)) ?? taskById('task-any');
  const need = findNeed(told) ?? findUpset(told);
  const ownName = nameFor(words, reason);
  const worry = reason === 'worried' ? findWorry(told) : undefined;
  const snag = reason === 'tired' || CHORES.includes(task.family) ? undefined : findSnag(told);
  const { tiny, smaller, ask } = need ?? worry ?? snag ?? smallStart(reason, task, ownName);

  const fear = reason === 'worried' ? fearIn(words) : undefined;
  const name = ownName ?? (worry ? undefined : trueName(task, words));
  const test = /\b(?:(?!my|the|an?\b)\w+ )?(?:test|exams?|quiz|SATs|mocks)\b/i.exec(words)?.[0];
  const idea = ownName && asYours(ownName.replace(/^what (.+) (?:is|are|means?)$/, '$1'));
  const particulars = particularsOf(words);
  // The pupil's own words give way, a few at a time, until the whole is short enough.
  const texts = [
    { ...particulars, name, yourName: ownName && asYours(ownName), idea, test },
    { ...particularsOf(''), name, idea },
    { ...particularsOf(''), name },
    { ...particularsOf(''), name: trueName(task, words) },
    { ...particularsOf(''), name: 'this' },
  ]
    .map((each) =>
      [tiny.text, smaller.text, fear && !need && !ownName ? `I am worried that ${fear}. Can I talk to you?` : ask].map(
        (wording) => withParticulars(wording, each),
      ),
    )
    .find((each, at, all) => wordsOf(each.join(' ')).length <= MOST_WORDS || at === all.length - 1)!;

  return {
    title: need ? 'First, what I need' : capitalise(ownName ?? 'one small start'),
    notes: asksToHaveItDone(told) ? [NO_HOMEWORK] : BLAMES_SELF.test(told) ? [NO_BLAME] : [],
    sections: [
      { heading: HEADINGS.tiny, shape: 'steps', slots: [{ ...tiny, text: texts[0]!, fixed: true }] },
      { heading: HEADINGS.smaller, shape: 'list', slots: [{ ...smaller, text: texts[1]!, fixed: true }] },
      {
        heading: HEADINGS.ask,
        shape: 'list',
        slots: [{ label: 'Say or show', text: asSpeech(texts[2]!), picture: 'speech-balloon', fixed: true }],
      },
    ],
  };
};
