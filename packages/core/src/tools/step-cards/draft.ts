import { UnusableInput, type Candidate, type Draft, type Drafter } from '../../compose/plan';
import { activityChoices, WHOLE_LESSON } from '../../lesson/choices';
import { readLesson } from '../../lesson/read';
import { choosePicture } from '../../pictures/choose';
import { CARDS_HEADING } from '../../shapes/doc';
import { machineLineNotes, withoutMachineLines } from '../../task/machine-lines';
import { sentencesOf, withFullStop } from '../../text/sentences';
import { listOf } from '../../text/words';
import { chooseSteps, sparesFor, stepsLeftOut } from './choose';
import { declinedNotes } from './declined';
import { isForPupil } from './faults';
import type { stepCards } from './form';
import { withHeadings } from './headings';
import { withImpliedSteps } from './implied';
import { dangles } from './leaning';
import { homeworkIn, withLecture } from './lecture';
import { withOpening } from './opening';
import { inOrderOfDoing, withoutTheWholeTask, withThePageFirst } from './order';
import { isAboutEyewear, precautionsIn, withAnAdult } from './precautions';
import { isShortPlan } from './proposals';
import { reword } from './reword';
import { spelledOut } from './spell-out';
import { stepsOf, type Step } from './steps';
import { titleFor } from './title';
import { usualStepsBefore } from './usual';

const NO_STEPS =
  'No pupil steps were found in this lesson. Add a line for each thing pupils do, such as “Pupils label the map”.';

/** Each rewording costs seconds, so there are only so many. */
const MOST_REWORDINGS = 2;

/** A moment may be a clause that looks harmless without the rest of its sentence, so its source decides. */
function screenFor(source: string): (moment: { text: string; quote: string }) => boolean {
  const kept = withoutMachineLines(source);
  const removed = kept === source ? [] : sentencesOf(source).filter((sentence) => !kept.includes(sentence));
  const isRemoved = (quote: string) => removed.some((sentence) => sentence.includes(quote) || quote.includes(sentence));
  return ({ text, quote }) => withoutMachineLines(text) !== '' && (kept.includes(text) || !isRemoved(quote));
}

export const draft: Drafter<typeof stepCards> = async ({ lesson: source, stepCount }, kit) => {
  const lesson = readLesson(source);
  const { choices, suggested } = activityChoices(lesson);
  const activity = choices[kit.activity ?? suggested];
  if (!activity) throw new UnusableInput('That activity is not in this lesson. Pick the activity again.');
  const picked = new Set(activity.moments);
  const elsewhere = new Set(lesson.moments.flatMap((moment) => (picked.has(moment) ? [] : moment.quote)));
  const { first, warnings, needsAnAdult } = precautionsIn(source, elsewhere);
  const room = first ? stepCount - 1 : stepCount;
  const moments = inOrderOfDoing(activity.moments.filter(screenFor(source)));
  const stated = (await stepsOf(lesson, moments)).filter(({ text }) => !first || !isAboutEyewear(text));
  const steps = withOpening(lesson, withLecture(lesson, withHeadings(withoutTheWholeTask(stated), moments), moments));
  const chosen = chooseSteps(steps, room, (cards) => usualStepsBefore(lesson, cards).length);
  if (chosen.length === 0) throw new UnusableInput(NO_STEPS);
  const own = await withImpliedSteps(kit, withThePageFirst(chosen), room);
  const usual = usualStepsBefore(lesson, own)
    .slice(0, room - own.length)
    .reverse();
  const homework = own.length + usual.length < room && homeworkIn(source);
  const unclear = chosen.filter(({ text }) => dangles(text) && !text.endsWith('?')).slice(0, MOST_REWORDINGS);

  const madeSafe = (text: string) => (needsAnAdult(text) ? withAnAdult(text) : text);
  const card = async ({ text, moment }: Pick<Step, 'text'> & Partial<Step>): Promise<Draft> => ({
    text: withFullStop(spelledOut(madeSafe(text))),
    ...(moment && { quote: moment.quote }),
    picture: await choosePicture(kit, text),
  });

  const reworded = (step: Step) => async () => {
    const sentenceBefore = activity.moments[activity.moments.indexOf(step.moment) - 1];
    const before = step.first > 2 ? step.moment.text : sentenceBefore?.text;
    const text = before && (await reword(kit, step.text, before));
    return text ? card({ ...step, text }) : undefined;
  };

  async function* cards(): AsyncGenerator<Candidate[]> {
    if (first) yield [{ text: withFullStop(first.text), quote: first.quote, picture: 'goggles', fixed: true }];
    for (const text of usual) yield [await card({ text })];
    for (const step of own) {
      const spares = chosen.includes(step) ? sparesFor(chosen.indexOf(step), chosen, steps) : [];
      yield [...(unclear.includes(step) ? [reworded(step)] : []), ...(await Promise.all([step, ...spares].map(card)))];
    }
    if (homework) yield [{ ...(await card(homework)), quote: homework.quote }];
  }

  const [leftOut] = stepsLeftOut(steps, chosen);
  const unaided = chosen.filter(({ text }) => needsAnAdult(madeSafe(text)));
  return {
    title: titleFor(lesson, source, activity.title === WHOLE_LESSON ? '' : activity.title, chosen),
    notes: [
      ...machineLineNotes(source),
      ...(isShortPlan(lesson.moments) ? declinedNotes(source) : []),
      ...(warnings.length > 0
        ? [`Go over the lesson’s safety points before pupils start, such as “${warnings.slice(0, 2).join('” and “')}”`]
        : []),
      ...unaided.map(({ text }) => `An adult needs to help with “${text}”.`),
      ...(usual.length > 0
        ? [
            `The lesson has fewer clear steps than cards, so check what was added: ${listOf(usual.map((text) => `“${text}”`))}.`,
          ]
        : []),
      ...(leftOut ? [`This lesson has more steps than cards. One that was left out is “${leftOut.text}”.`] : []),
    ],
    sections: [{ heading: CARDS_HEADING, shape: 'cards', slots: cards(), accepts: ({ text }) => isForPupil(text) }],
  };
};
