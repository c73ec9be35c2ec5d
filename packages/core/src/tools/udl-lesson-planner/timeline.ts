import type { Draft } from '../../compose/plan';
import type { Design } from '../../practice/topics/topic';
import { shareOut, sum } from '../../task/minutes';

interface Part {
  label: string;
  text: string;
  /** Its share of the lesson, up to `most` minutes. Practice takes whatever is left. */
  share: number;
  most: number;
}

const NEEDS_A_PAUSE = 30;
const NEEDS_TWO_ROUNDS = 70;
const PAUSE = 'Everyone can stretch, move about or rest. Show what comes next.';
const BREAK = 'Leave everything safe, and stop for a proper break. Say when and how you will start again.';
const SECOND_LOOK = 'Show one thing that you saw working, and go over one sticking point in a different way.';
const SECOND_ROUND = 'Pupils carry on with the task, using what you have just gone over.';
const CHECK = 'Run the check for learning below, then say what happens next.';

/** The lesson's parts, in whole minutes that add up to exactly its length. Listening is kept short however long it is. */
export function timeline(
  design: Pick<Design, 'opener' | 'model' | 'practice' | 'stretch'>,
  minutes: number,
  isYoung: boolean,
): Draft[] {
  const practice = (label: string, text: string): Part => ({ label, text, share: 0, most: Infinity });
  const rest = (label: string, text: string, most: number): Part => ({ label, text, share: 0.06, most });
  const isLong = minutes >= NEEDS_TWO_ROUNDS;
  const parts: Part[] = [
    { label: 'Open', text: `Share the goal and the order of the lesson. ${design.opener}`, share: 0.09, most: 7 },
    { label: 'Model', text: design.model, share: 0.18, most: isYoung ? 7 : 12 },
    practice('Practise', design.practice),
    ...(isLong
      ? [rest('Break', BREAK, 10), rest('Look again', SECOND_LOOK, 5), practice('Practise again', SECOND_ROUND)]
      : []),
    ...(minutes >= NEEDS_A_PAUSE && !isLong ? [rest('Pause', PAUSE, 3)] : []),
    { label: 'Think deeper', text: design.stretch, share: 0.14, most: 12 },
    { label: 'Check', text: CHECK, share: 0.09, most: 8 },
  ];
  const set = parts.map(({ share, most }) => Math.min(most, Math.round(share * minutes)));
  const left = shareOut(
    minutes - sum(set),
    parts.map(({ share }) => (share === 0 ? 1 : 0)),
  );
  // Fixed, because dropping a line would break the sum.
  return parts.map(({ label, text }, index) => ({ label, text, minutes: set[index]! + left[index]!, fixed: true }));
}
