import type { SectionPlan } from '../../compose/plan';
import type { Pattern } from '../../practice/patterns/pattern';
import { uncapitalise } from '../../text/words';

/** Nobody can promise what every adult will do, but it is true that there is a plan. */
const asPlan = (line: string) => (line.startsWith('An adult will') ? `Our plan is that ${uncapitalise(line)}` : line);

export function script({ script: [feeling, can, adult] }: Pattern, also?: Pattern): SectionPlan {
  return {
    heading: 'Script',
    shape: 'list',
    ownPage: true,
    slots: [
      { text: feeling!, picture: 'thought-balloon' },
      { text: can!, picture: 'light-bulb' },
      ...(also ? [{ text: also.script.slice(0, 2).join(' '), picture: 'speech-balloon' }] : []),
      { text: asPlan(adult!), picture: 'teacher' },
      { text: 'To ask for a break without speaking, I can point to this picture.', picture: 'pause-button' },
      { text: 'I belong here, on easy days and hard days. Each day is a new day.', picture: 'sunrise' },
    ],
  };
}
