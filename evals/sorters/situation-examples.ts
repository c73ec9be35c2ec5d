import { labelOf, SITUATIONS } from '@inclusive/core/practice/pupil-situations/index';
import { withParticulars } from '@inclusive/core/practice/pupil-words/slots';
import type { Example } from './examples';

/** A pupil situation's own phrases and wording are examples of it too. */
export const situationExamples = (): Example[] =>
  SITUATIONS.flatMap((situation) =>
    [...situation.phrases, withParticulars(`${situation.why} ${situation.words}`, {})].map((text) => ({
      labels: [labelOf(situation)],
      text,
    })),
  );
