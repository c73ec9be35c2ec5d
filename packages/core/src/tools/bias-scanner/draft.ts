import type { Draft, Drafter } from '../../compose/plan';
import type { Moment } from '../../lesson/lesson';
import { readLesson } from '../../lesson/read';
import { expandShorthand } from '../../lesson/shorthand';
import { ASSUMPTIONS } from '../../practice/assumptions';
import type { Assumption } from '../../practice/assumptions/assumption';
import { alreadyIncluding } from '../../practice/inclusive-signs/find';
import { findHits, type Hit } from '../../practice/triggers/trigger';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { capitalise, listOf, oneLine } from '../../text/words';
import { HEADINGS, type biasScanner } from './form';

const MOST_FINDINGS = 5;
const IN_THE_PAST = /\b(?:was|were|had|said|did|went|told|asked|shouted|used to|he|she|\d{4})\b/i;
const IN_CLASS =
  /\b(?:you|your|pupils?|students?|learners?|chn|class|homework|starter|plenary)\b|^(?:ask|have|let|tell|explain|teach|write|share|describe|discuss|survey)\b/i;
const EXAMINED = /\b(?:stereotyp\w+|prejudice\w*|offensive|myths?|outdated|discriminat\w+)\b/i;

/** A story, a piece of history or a lesson about prejudice may use the very words that we look for. */
const isSubjectMatter = (text: string) => EXAMINED.test(text) || (IN_THE_PAST.test(text) && !IN_CLASS.test(text));

/** Assumptions sit in notes, materials and homework too, so every sentence and table cell is read. */
const everySentence = (source: string): Moment[] =>
  sentencesOf(source.replace(/[|\t]|\*\*/g, '\n')).map((sentence) => {
    const quote = oneLine(sentence).replace(/^(?:[-•*#>]+|\d+[.)]) /, '');
    return { quote, text: expandShorthand(quote), role: 'pupil', directives: [] };
  });

/** The weightiest hits, one for each kind of assumption, with a second on one sentence only if there is room. */
function findings(hits: readonly Hit<Assumption>[]): Hit<Assumption>[] {
  const ranked = [...hits].sort((a, b) => b.trigger.weight - a.trigger.weight || b.agreement - a.agreement);
  const kinds = ranked.filter((hit, at) => ranked.findIndex(({ trigger }) => trigger === hit.trigger) === at);
  const isFirstOnSentence = (hit: Hit<Assumption>) => kinds.find(({ index }) => index === hit.index) === hit;
  return [...kinds.filter(isFirstOnSentence), ...kinds.filter((hit) => !isFirstOnSentence(hit))].slice(
    0,
    MOST_FINDINGS,
  );
}

/** The teacher's own sentence with the words swapped, where that is safe, and then the library's wording. */
function rewrites({ trigger, quote, thing }: Hit<Assumption>): string[] {
  const general = trigger.rewrite.startsWith('“') ? `Try: ${trigger.rewrite}` : trigger.rewrite;
  if (!trigger.swap || !trigger.thing || !thing) return [general];
  const swap = fill(trigger.swap, { them: /\byour?\b/i.test(quote) ? 'you' : 'them' });
  return [`Try: “${capitalise(quote.replace(trigger.thing, swap))}”`, general];
}

const asDrafts = (hit: Hit<Assumption>, word: (rewrite: string) => string): Draft[] =>
  rewrites(hit).map((rewrite) => ({ label: hit.trigger.focus, quote: hit.quote, text: word(rewrite) }));

export const draft: Drafter<typeof biasScanner> = async ({ lesson: source, focus }, kit) => {
  const lesson = readLesson(source);
  const sought = ASSUMPTIONS.filter((each) => focus.length === 0 || focus.some((ticked) => ticked === each.focus));
  const sentences = everySentence(source).filter(({ text }) => !isSubjectMatter(text));
  const hits = await findHits(kit, sought, sentences, () => true);
  const found = findings(hits);
  const [first] = found;
  const unshown = new Set(hits.map(({ trigger }) => trigger)).size - found.length;
  const unflagged = lesson.moments.filter(
    (moment) => !hits.some(({ moment: { quote } }) => quote.includes(moment.quote)),
  );
  const about = focus.length > 0 ? ` for ${listOf(focus, 'or')}` : '';

  const assumptions = [...found]
    .sort((a, b) => a.index - b.index)
    .map((hit) => asDrafts(hit, (rewrite) => `This may leave out ${hit.trigger.leavesOut}. ${rewrite}`));
  const changeFirst =
    first && asDrafts(first, (rewrite) => `Start with this line, as it could matter most to a pupil. ${rewrite}`);

  return {
    title: lesson.title || 'Assumptions in this lesson',
    notes:
      unshown > 0 ? [`These are the five that matter most. Change them and scan again to see ${unshown} more.`] : [],
    sections: [
      { heading: HEADINGS.includes, shape: 'moves', slots: await alreadyIncluding(kit, unflagged, 2) },
      {
        heading: HEADINGS.assumptions,
        shape: 'moves',
        slots: first
          ? assumptions
          : [`No assumptions were found${about}. The scan knows common patterns of wording, so it can miss others.`],
      },
      {
        heading: HEADINGS.first,
        shape: 'moves',
        slots: [
          changeFirst ??
            'Nothing in the wording needs changing on this evidence. Look over any pictures, names and examples, and ask: “Who in my class would not find themselves here?”',
        ],
      },
    ],
  };
};
