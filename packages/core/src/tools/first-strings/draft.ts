import type { Drafter } from '../../compose/plan';
import { findNeed, findUpset, findWorry } from '../../practice/nudges';
import { insteadOfMasking, SNAGS } from '../../practice/nudges/snags';
import { CHORES, taskById } from '../../practice/pupil-tasks';
import { declinedNotes, isDeclined } from '../../practice/pupil-tasks/declined';
import { findTask } from '../../practice/pupil-tasks/find';
import { particularsOf } from '../../practice/pupil-tasks/particulars';
import { sortThoughts, workWordsIn, type Sense } from '../../practice/pupil-tasks/remarks';
import { readThoughts } from '../../practice/pupil-tasks/thoughts';
import { asksToHaveItDone, taskWords, withoutSelfDescription } from '../../practice/pupil-words/asides';
import { asSpeech, withParticulars } from '../../practice/pupil-words/slots';
import { tidy } from '../../practice/pupil-words/tidy';
import { workIn } from '../../practice/pupil-words/work-name';
import { capitalise, wordsOf } from '../../text/words';
import { HEADINGS, type firstStrings } from './form';
import { fearIn, inASentence, nameFor, trueName, workAskedFor } from './name';
import { smallStart } from './small-start';

/** These get in the way of any job, and of a tired pupil too. */
const IN_THE_ROOM: readonly Sense[] = ['sore-hand', 'texture', 'too-hot', 'noise', 'cant-keep-up', 'lost', 'screen'];
/** Of the 60 words that a stuck pupil is asked to read, the headings and the label take the rest. */
const MOST_WORDS = 45;

export const draft: Drafter<typeof firstStrings> = async ({ reason, task: written }, kit) => {
  const told = tidy(withoutSelfDescription(written.trim()));
  const thoughts = await sortThoughts(kit, readThoughts(told, false));
  const words = thoughts.every(isDeclined) ? (workAskedFor(told) ?? workIn(told) ?? '') : taskWords(told);
  const named = thoughts.find(
    (each, at) => each.kind !== 'remark' && (at === 0 ? !isDeclined(each) : each.sense === 'job'),
  );
  const task =
    (await findTask(kit, taskWords(workWordsIn(told, thoughts)) || words, 'any', named?.words)) ?? taskById('task-any');
  const need = findNeed(told) ?? findUpset(told);
  const ownName = nameFor(words, named, reason);
  const worry = reason === 'worried' ? await findWorry(kit, told) : undefined;
  const isPhysical = reason === 'tired' || CHORES.includes(task.family);
  // A backlog is more than one missed lesson.
  const hindrances = thoughts.filter(({ sense }) => sense !== 'was-away' || task.id !== 'task-catch-up');
  const [snag] = hindrances.flatMap(
    ({ sense }) => (sense && (!isPhysical || IN_THE_ROOM.includes(sense)) && SNAGS[sense]) || [],
  );
  const { tiny, smaller, ask } =
    need ??
    (thoughts.some(({ sense }) => sense === 'masking') ? insteadOfMasking(told) : worry) ??
    snag ??
    smallStart(reason, task, ownName);

  const fear = reason === 'worried' ? fearIn(words) : undefined;
  const name = ownName ? inASentence(ownName) : worry ? undefined : trueName(task, words);
  const particulars = particularsOf(words);
  // The pupil's own words give way, a few at a time, until the whole is short enough.
  const texts = [
    { ...particulars, name },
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
    notes: declinedNotes([...thoughts, { sense: asksToHaveItDone(told) ? 'to-tool' : undefined }]),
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
