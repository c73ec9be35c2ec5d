import type { Moment } from '../../lesson/lesson';

const BEFORE_THE_WORK =
  /starter|warm|hook|intro(?!\w* to )|input|do now|\bdna?\b|bell|engage|opening|launch|i do|we do|activate|model|direct\b|mini.?lesson|anticipatory|retrieval|minds on/i;

const THE_PROCEDURE = /^(?:lesson )?(?:procedures?|process|method)\W*$/i;

/** What a guide says ahead of its procedure sums the lesson up, or is done before it. */
export function aheadOfTheProcedure(moments: readonly Moment[]): ReadonlySet<Moment> {
  const start = moments.findIndex(({ heading = '' }) => THE_PROCEDURE.test(heading));
  return new Set(moments.slice(0, Math.max(start, 0)).filter(({ voice }) => voice === 'teacher'));
}

/** The sentences that lead up to the main work. A "Starter:" that heads most of a lesson meant only its own line. */
export function beforeTheWork(moments: readonly Moment[]): ReadonlySet<Moment> {
  const headed = moments.filter(({ heading = '' }) => BEFORE_THE_WORK.test(heading));
  const lastStage = headed.filter(({ heading }) => heading === headed[headed.length - 1]!.heading);
  const nextLine = lastStage.slice(1).find(({ opensPassage }) => opensPassage);
  return new Set(
    nextLine && lastStage.length > moments.length / 2 ? headed.slice(0, headed.indexOf(nextLine)) : headed,
  );
}
