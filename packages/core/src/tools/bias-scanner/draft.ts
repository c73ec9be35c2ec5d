import type { Drafter } from '../../compose/plan';
import { readLesson } from '../../lesson/read';
import type { Focus } from '../../practice/assumptions/assumption';
import { everySentence, findAssumptions, type Finding } from '../../practice/assumptions/find';
import { ignoringMachineLines } from '../../task/machine-lines';
import { listOf } from '../../text/words';
import { distinct, inActivitiesFirst, toShow } from './choose';
import { HEADINGS, type biasScanner } from './form';
import { supportsOf, whatIncludes } from './includes';
import { quoteOf, wordingFor } from './wording';

const WELL_SUPPORTED = 3;
const MOST_OUTSIDE_FOCUS = 3;
const SOUGHT: Record<Exclude<Focus, 'wording'>, string> = {
  sensory: 'noise or touch',
  communication: 'speaking on demand',
  culture: 'one faith or background',
  money: 'costs or belongings',
  family: 'one kind of family',
  body: 'one kind of body',
};
const UNSEEN = /\b(?:video|clip|slides|pictures|photos|images|worksheet|textbook|story)\b/i;

function nothingToChange(source: string): string {
  const unseen = UNSEEN.exec(source)?.[0].toLowerCase();
  const check = unseen
    ? `It cannot see the ${unseen} that you mention, so take a look yourself`
    : 'It reads only these words, so look over any examples that you will use';
  return `The scan has no change to suggest. ${check} and ask: “Who in my class would not find themselves here?”`;
}

function notesOn(unshown: readonly Finding[], outside: readonly Finding[]): string[] {
  const quotes = [...new Set(outside.map((finding) => `“${quoteOf(finding)}”`))].slice(0, MOST_OUTSIDE_FOCUS);
  return [
    ...(unshown.length > 0
      ? [`These are the five that matter most. Change them and scan again to see ${unshown.length} more.`]
      : []),
    ...(quotes.length > 0
      ? [`Outside your focus, look again at ${listOf(quotes)} (untick the focus to see why).`]
      : []),
  ];
}

const scan: Drafter<typeof biasScanner> = async ({ lesson: source, focus }, kit) => {
  const lesson = readLesson(source);
  const sentences = everySentence(source);
  const all = inActivitiesFirst(findAssumptions(sentences), lesson);
  const isSought = ({ assumption }: Finding) =>
    focus.length === 0 || focus.some((each) => assumption.focus.includes(each));
  const sought = distinct(all.filter(isSought));
  const supports = supportsOf(lesson, sentences);
  const shown = toShow(sought, focus, supports.length >= WELL_SUPPORTED);
  const marked = all.filter(({ assumption }) => assumption.weight > 1);
  const outside = distinct(marked).filter(
    (finding) => !isSought(finding) && !shown.some(({ index }) => index === finding.index),
  );
  const { asFinding, asFirstChange } = wordingFor(shown, focus);

  const [first] = shown;
  const about = listOf(focus.length > 0 ? focus.map((each) => SOUGHT[each]) : Object.values(SOUGHT));
  const none = `No assumptions were found${focus.length > 0 ? ` for ${listOf(focus, 'or')}` : ''}. The scan looked for wording about ${about}, and it can miss things.`;
  const changeFirst = first
    ? asFirstChange(first)
    : outside[0]
      ? asFirstChange(outside[0], 'Nothing needs changing for your focus. Outside it, this is worth a look')
      : nothingToChange(source);

  return {
    title: lesson.name || 'Assumptions in this lesson',
    notes: notesOn(
      sought.filter((finding) => finding.assumption.weight > 1 && !shown.includes(finding)),
      first ? outside : outside.slice(1),
    ),
    sections: [
      {
        heading: HEADINGS.includes,
        shape: 'moves',
        slots: await whatIncludes(kit, lesson, sentences, supports, [...marked, ...shown]),
      },
      {
        heading: HEADINGS.assumptions,
        shape: 'moves',
        slots: first ? [...shown].sort((a, b) => a.index - b.index || a.from - b.from).map(asFinding) : [none],
      },
      { heading: HEADINGS.first, shape: 'moves', slots: [changeFirst] },
    ],
  };
};

export const draft = ignoringMachineLines('lesson', scan);
