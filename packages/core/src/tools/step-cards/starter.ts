import type { Moment } from '../../lesson/lesson';

const BEFORE_THE_WORK =
  /starter|warm|hook|intro|input|do now|\bdna?\b|bell|engage|opening|launch|i do|model|direct|mini.?lesson|anticipatory|retrieval|minds on/i;

/** The sentences that lead up to the main work. A "Starter:" that heads most of a lesson meant only its own line. */
export function beforeTheWork(moments: readonly Moment[]): ReadonlySet<Moment> {
  const headed = moments.filter(({ heading = '' }) => BEFORE_THE_WORK.test(heading));
  const lastStage = headed.filter(({ heading }) => heading === headed[headed.length - 1]!.heading);
  const nextLine = lastStage.slice(1).find(({ opensPassage }) => opensPassage);
  return new Set(
    nextLine && lastStage.length > moments.length / 2 ? headed.slice(0, headed.indexOf(nextLine)) : headed,
  );
}
