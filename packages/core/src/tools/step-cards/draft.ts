import type { Kit } from '../../compose/kit';
import { UnusableInput, type Draft, type Drafter } from '../../compose/plan';
import { activityChoices, WHOLE_LESSON } from '../../lesson/choices';
import { readLesson } from '../../lesson/read';
import { choosePicture } from '../../pictures/choose';
import { CARDS_HEADING } from '../../shapes/doc';
import { chooseSteps, SURE } from './choose';
import type { stepCards } from './form';
import { withImpliedSteps } from './implied';
import { reword } from './reword';
import { withFullStop } from './shorten';
import { stepsOf, type Step } from './steps';

const NO_STEPS =
  'No pupil steps were found in this lesson. Add a line for each thing pupils do, such as “Pupils label the map”.';

/** Each failed rewording costs seconds, so there are only so many. */
const MOST_REWORDINGS = 6;

/** Steps in order with their spares, each given out as soon as no later rewording can change the choice up to it. */
async function* settle(kit: Kit, all: readonly Step[], count: number): AsyncGenerator<Step[]> {
  let open = [...all];
  const settled: Step[] = [];
  let rewordings = 0;
  while (settled.length < count) {
    const wanted = count - settled.length;
    const chosen = chooseSteps(open, wanted, settled);
    const [first] = chosen;
    if (!first) return;
    const later = open.slice(open.indexOf(first) + 1);
    const doubtful = chosen.find((step) => !step.text);
    const hasCover =
      later.filter((step) => step.text && step.worth >= (doubtful?.worth ?? 0) - 0.2).length >= wanted - 1;
    if (!doubtful || (doubtful !== first && hasCover)) {
      // A step that was passed over could take this card's place and keep the order.
      const passedOver = open.slice(0, open.indexOf(first)).filter((step) => step.text && step.worth >= SURE);
      settled.push(first);
      open = later;
      yield [first, ...passedOver.slice(-2)];
    } else {
      const text = rewordings++ < MOST_REWORDINGS ? await reword(kit, doubtful) : undefined;
      const reworded = text ? [{ ...doubtful, text }] : [];
      open = open.flatMap((step) => (step === doubtful ? reworded : [step]));
    }
  }
}

export const draft: Drafter<typeof stepCards> = async ({ lesson: source, stepCount }, kit) => {
  const lesson = readLesson(source);
  const { choices, suggested } = activityChoices(lesson);
  const activity = choices[kit.activity ?? suggested];
  if (!activity) throw new UnusableInput('That activity is not in this lesson. Pick the activity again.');
  const steps = withImpliedSteps(stepsOf(lesson, activity.moments));

  const card = async ({ text = '', moment }: Step): Promise<Draft> => ({
    text: withFullStop(text),
    quote: moment.quote,
    picture: await choosePicture(kit, text),
  });

  async function* cards(): AsyncGenerator<Draft[]> {
    let isEmpty = true;
    for await (const candidates of settle(kit, steps, stepCount)) {
      isEmpty = false;
      yield await Promise.all(candidates.map(card));
    }
    if (isEmpty) throw new UnusableInput(NO_STEPS);
  }

  const names = [lesson.title || lesson.goal, activity.title === WHOLE_LESSON ? '' : activity.title];
  return {
    title: names.filter(Boolean).join(': ') || 'My steps',
    sections: [{ heading: CARDS_HEADING, shape: 'cards', slots: cards() }],
  };
};
