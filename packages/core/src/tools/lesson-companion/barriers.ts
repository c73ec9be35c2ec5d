import type { Moment } from '../../lesson/lesson';
import { ASSUMPTIONS } from '../../practice/assumptions';
import { findAll, MOST_SENTENCES_IN_NOTES } from '../../practice/assumptions/find';
import { BARRIERS, type Barrier } from '../../practice/moves/barriers';
import { actorIn } from '../../practice/triggers/actor';
import { excerpt } from '../../practice/triggers/excerpt';
import type { Hit } from '../../practice/triggers/trigger';

const SOUGHT = ASSUMPTIONS.filter(({ id }) => BARRIERS.has(id));

/** Where the lesson exposes a pupil or shuts one out. The wording is unmistakable, so even a fragment counts in full. */
export function barrierHits(moments: readonly Moment[]): Hit<Barrier>[] {
  const isHappening = (moment: Moment) => moments.length <= MOST_SENTENCES_IN_NOTES || actorIn(moment, moments.length);
  const quotes = moments.map(({ quote }) => quote);
  return findAll(SOUGHT, quotes)
    .filter(({ index }) => isHappening(moments[index]!))
    .map(({ assumption, sentence, index, from, to }) => ({
      trigger: BARRIERS.get(assumption.id)!,
      moment: { ...moments[index]!, role: 'pupil', voice: 'notes' },
      index,
      quote: excerpt(sentence, from, to),
      agreement: 1,
      isMainAction: true,
      recurrences: 1,
    }));
}
