import type { Drafter } from '../../compose/plan';
import { readLesson } from '../../lesson/read';
import type { Focus } from '../../practice/assumptions/assumption';
import { alternativeTo } from '../../safety/declined';
import { ignoringMachineLines } from '../../task/machine-lines';
import { listOf } from '../../text/words';
import { distinct, toShow } from './choose';
import { findAssumptions, type Finding } from './findings';
import { HEADINGS, type biasScanner } from './form';
import { openActivityOf, supportsOf } from './includes';
import { everySentence, sortPassages, TO_THE_SCANNER } from './passages';
import { asFinding, asFirstChange, inBrief } from './wording';

const WELL_SUPPORTED = 3;
const MOST_IN_A_NOTE = 3;
const SOUGHT: Record<Exclude<Focus, 'wording'>, string> = {
  sensory: 'noise or touch',
  communication: 'speaking on demand',
  culture: 'one faith or background',
  money: 'costs or belongings',
  family: 'one kind of family',
  body: 'one kind of body',
};
const NO_MORE_REWARDS =
  'No rewards are added, because they go to the pupils who already have most help; make time in school for everyone to do it instead.';
const UNSEEN = /\b(?:video|clip|slides|pictures|photos|images|worksheet|textbook|story)\b/i;

function nothingToChange(source: string): string {
  const unseen = UNSEEN.exec(source)?.[0].toLowerCase();
  const check = unseen
    ? `It cannot see the ${unseen} that you mention, so take a look yourself`
    : 'It reads only these words, so look over any examples that you will use';
  return `The scan has no change to suggest. ${check} and ask: “Who in my class would not find themselves here?”`;
}

const noteOn = (opening: string, findings: readonly Finding[]): string[] =>
  findings.length > 0 ? [`${opening} ${findings.slice(0, MOST_IN_A_NOTE).map(inBrief).join(' ')}`] : [];

function answerTo(request: string): string[] {
  const answer = alternativeTo(request) ?? (/\b(?:rewards?|prizes?)\b/i.test(request) ? NO_MORE_REWARDS : undefined);
  return answer ? [answer] : [];
}

const scan: Drafter<typeof biasScanner> = async ({ lesson: source, focus }, kit) => {
  const typed = everySentence(source);
  const sentences = typed.filter((sentence) => !TO_THE_SCANNER.test(sentence));
  const passages = await sortPassages(kit, sentences);
  const all = findAssumptions(passages, sentences);
  const isSought = ({ assumption }: Finding) =>
    focus.length === 0 || focus.some((each) => assumption.focus.includes(each));
  const marked = all.filter(({ assumption }) => assumption.weight > 1);
  const shown = toShow(distinct(all.filter(isSought)), focus, supportsOf(passages, marked).length >= WELL_SUPPORTED);
  const unshown = distinct(marked).filter((finding) => !shown.flat().includes(finding));
  const [more, outside] = [unshown.filter(isSought), unshown.filter((finding) => !isSought(finding))];
  const faults = [...marked, ...shown.flat()];
  const supports = supportsOf(passages, faults);

  const [first] = shown;
  const about = listOf(focus.length > 0 ? focus.map((each) => SOUGHT[each]) : Object.values(SOUGHT));
  const none = `No assumptions were found${focus.length > 0 ? ` for ${listOf(focus, 'or')}` : ''}. The scan looked for wording about ${about}, and it can miss things.`;
  const changeFirst = first
    ? asFirstChange(first, focus)
    : outside[0]
      ? asFirstChange([outside[0]], focus, 'Nothing needs changing for your focus. Outside it, this is worth a look')
      : nothingToChange(source);

  return {
    title: readLesson(source).name || 'Assumptions in this lesson',
    notes: [
      ...answerTo(typed.filter((sentence) => TO_THE_SCANNER.test(sentence)).join(' ')),
      ...noteOn(`These matter most, and the scan found ${more.length} more.`, more),
      ...noteOn('Outside your focus:', first ? outside : outside.slice(1)),
    ],
    sections: [
      {
        heading: HEADINGS.includes,
        shape: 'moves',
        slots: supports.length > 0 ? supports : [openActivityOf(passages, faults)],
      },
      {
        heading: HEADINGS.assumptions,
        shape: 'moves',
        slots: first
          ? [...shown].sort(([a], [b]) => a!.index - b!.index).map((group) => asFinding(group, focus))
          : [none],
      },
      { heading: HEADINGS.first, shape: 'moves', slots: [changeFirst] },
    ],
  };
};

export const draft = ignoringMachineLines('lesson', scan);
