// Every card that a lesson's sentences could give, in several wordings.
import { orderFrom } from '../../lesson/actions';
import type { Moment } from '../../lesson/lesson';
import { firstWord } from '../../lesson/verbs';
import { wordCount, wordsOf } from '../../text/words';
import { withArticles } from './articles';
import { isAnAside } from './asides';
import { isForPupil } from './faults';
import { withItsList } from './lists';
import { isMisread } from './misreadings';
import { isNarration } from './narration';
import { wordsAboutOthers, wordsOfTheTopic } from './others';
import { penaltyStart } from './penalties';
import { opensAClause } from './phrases';
import { wholeProblem } from './problems';
import { readingsOf, type Reading } from './readings';
import { fitToCard, type Fitted } from './shorten';
import { taggedWords, type Word } from './tagged';
import { objectOf, withOwnWork, withThing } from './things';

export interface Proposal extends Reading {
  text: string;
  moment: Moment;
  words: readonly Word[];
  cutAt?: 'clause' | 'phrase';
  /** Where a thing that the sentence left unnamed was taken from. */
  thingFrom?: string;
  /** The same reading also has a wording that names its thing. */
  isUnnamed?: boolean;
}

type Wording = Pick<Proposal, 'text' | 'thingFrom' | 'isUnnamed'>;

const ARTICLE = /\b(?:the|an?|your|their)\b/gi;
const OUR = /(?<=^[^"“'‘:?]{1,90}) our (?!own)/;
const RUNS_INTO_A_LIST =
  /\w{3}(?<!fill|hand|colour) (?:in|on|of|for|with|as|from|about|to|an?|that (?:name|show|mean|contain|describe)s?):$/i;
/** How many proposals back the action before is looked for. */
const REACH = 25;
const WHILE_AN_ADULT_LEADS = /^(?:watch the teacher|listen to|finish the sentence)/;

/** Full sentences have an article every few words. */
function dropsArticles({ text, voice }: Moment, order: string): boolean {
  const articles = text.match(ARTICLE)?.length ?? 0;
  return voice === 'notes'
    ? articles * 45 < text.length || (/^\p{Ll}/u.test(text) && order.search(ARTICLE) < 0)
    : articles === 0 && text.length < 45 && (voice === 'pupil' || !text.endsWith('.'));
}

/** The action straight before a reading: the one that ends where it starts, or else the last of the sentence before. */
function actionBefore({ first }: Reading, words: readonly Word[], earlier: readonly Proposal[], previous?: Moment) {
  const actions = earlier.filter((each) => each.directive.form === 'order' && opensAClause(each.words, each.first));
  const isEarlierInSentence = (each: Proposal) => each.words === words && each.last < first;
  return earlier.some(isEarlierInSentence)
    ? actions.filter((each) => isEarlierInSentence(each) && first - each.last <= 3).pop()
    : actions.filter(({ moment }) => moment === previous && moment.role === 'pupil').pop();
}

/** A card that was shortened leaves the rest of its sentence free for other cards. */
function lastKept({ first, last }: Reading, words: readonly Word[], { text, cutAt }: Fitted): number {
  const kept = text.split(' ');
  const [ending] = wordsOf(kept[kept.length - 1]!);
  const at = words.findIndex(({ bare }, place) => place >= first + kept.length - 3 && wordsOf(bare)[0] === ending);
  return cutAt && at > first ? Math.min(at, last) : last;
}

/** A table or an unpunctuated line among full sentences is material to work on, and only the first of several options goes on the cards. */
const isNoStep = (
  { text, quote, voice, listed, opensPassage, isCell, label, heading = '' }: Moment,
  hasProse: boolean,
) =>
  (hasProse && isCell && label !== 'pupils' && wordCount(text) <= 3) ||
  (hasProse && voice === 'pupil' && opensPassage && !listed && !label && /^\p{Ll}/u.test(quote)) ||
  /^option [b-f2-6]\b/i.test(heading);

const SHORT_PLAN = 800;

/** A plan this short holds little but what is done in the lesson. */
export const isShortPlan = (moments: readonly Moment[]): boolean =>
  moments.reduce((sum, { text }) => sum + text.length, 0) < SHORT_PLAN;

export function proposalsOf(moments: readonly Moment[], isShort = isShortPlan(moments)): Proposal[] {
  const all: Proposal[] = [];
  const hasProse =
    moments.filter(({ isCell, role, quote }) => !isCell && role === 'pupil' && /^\p{Lu}/u.test(quote)).length >= 3;
  let isTold = false;
  moments.forEach((moment, index) => {
    if (isNoStep(moment, hasProse) || isAnAside(moments, index, isShort)) return;
    const words = taggedWords(moment.text);
    const start = all.length;
    isTold = isNarration(moment, words, isTold);
    const others = Math.max(
      wordsAboutOthers(moments, index, words),
      isShort && index === 0 ? wordsOfTheTopic(moments) : 0,
    );
    const penalty = penaltyStart(moments, index);
    for (const reading of readingsOf(moment, words, isShort, moments[index - 1])) {
      if (isTold && reading.directive.form === 'order' && reading.origin !== 'frame') continue;
      const isTheirs = reading.first < others && !WHILE_AN_ADULT_LEADS.test(reading.directive.words);
      if (isTheirs || (words[reading.last]?.from ?? 0) >= penalty) continue;
      const worded = orderFrom(reading.directive);
      const order = moment.voice === 'pupil' && reading.origin === 'rule' ? worded?.replace(OUR, ' the ') : worded;
      if (!order || !firstWord(order)) continue;
      const opensWithItsVerb = reading.directive.form === 'order' && !['passive', 'frame'].includes(reading.origin);
      const isReworded = reading.isOneAction && !moment.text.includes(reading.directive.words);
      if (opensWithItsVerb && !isReworded && isMisread(words, reading.first, reading.last, reading.isOneAction))
        continue;
      const plain = withOwnWork(dropsArticles(moment, order) ? withArticles(order) : order);
      const action = actionBefore(reading, words, all.slice(-REACH), moments[index - 1]);
      // An "it" that was supplied here stands for the work so far, and not for the last thing named.
      const thing = action && !isReworded && objectOf(action.text);
      const text = thing && withThing(plain, thing);
      const endsItsSentence = !words[reading.last + 1]?.bare;
      const named = [
        { text, thingFrom: action?.words === words ? 'action' : 'last action' },
        { text: endsItsSentence && withItsList(plain, moments, index), thingFrom: 'list' },
        {
          text:
            (reading.directive.form === 'question' || reading.first === 0) &&
            endsItsSentence &&
            wholeProblem(moments, index),
          thingFrom: 'problem',
        },
      ].flatMap(({ text, thingFrom }): Wording[] => (text ? [{ text, thingFrom }] : []));
      const runsIntoAList = endsItsSentence && RUNS_INTO_A_LIST.test(moment.text);
      const bare: Wording[] = runsIntoAList ? [] : [{ text: plain, isUnnamed: named.length > 0 }];
      for (const wording of [...bare, ...named]) {
        const fitted = fitToCard(wording.text);
        const canBeCut = reading.origin === 'rule' && wording.thingFrom !== 'list';
        if (!fitted || (fitted.cutAt && !canBeCut) || !isForPupil(fitted.text)) continue;
        const same = all.slice(start).find(({ text }) => text === fitted.text);
        if (same && reading.isOneAction)
          Object.assign(same, { isOneAction: true, first: reading.first, last: reading.last });
        if (!same)
          all.push({ ...reading, ...wording, ...fitted, last: lastKept(reading, words, fitted), moment, words });
      }
    }
  });
  return all;
}
