import type { Kit } from '../../compose/kit';
import { choosePicture } from '../../pictures/choose';
import type { Skill } from '../../practice/skills/skill';
import { namedPicture } from '../../practice/visuals/activities';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { withoutFullStop } from '../../text/words';

export interface Step {
  text: string;
  picture?: string;
}

export interface Chain {
  name: string;
  steps: Step[];
  adapt?: string;
  notes: string[];
}

export const RISK_ADVICE =
  'This skill carries some risk. Follow the care plan or risk assessment, and keep a trained adult within reach at every stage.';

const HANDLES_A_THING = /^(?:put|take|pack|get|do up|hang)\b(?!.*\badult\b)/i;
const A_PUT_ON_FACE = /^(?:(?:give a |big )*smil(?:e|ing)|look (?:happy|interested|friendly))\b/i;

export const isTeachable = (step: string): boolean =>
  isAffirming(step) && !isLeftOut(step) && !A_PUT_ON_FACE.test(step);

export const stepsOf = ({ steps }: Skill): Step[] => steps.map(([text, , picture]) => ({ text, picture }));

export const withPictures = (kit: Kit, steps: readonly string[]): Promise<Step[]> =>
  Promise.all(
    steps.map(async (step) => ({
      text: `${withoutFullStop(step)}.`,
      picture: (await choosePicture(kit, step)) ?? (HANDLES_A_THING.test(step) ? namedPicture(step) : undefined),
    })),
  );
