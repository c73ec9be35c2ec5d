import { withoutGroupLabels } from './group-labels';
import { leftOutNotes, NOTHING_LEFT, withoutDeclined } from './left-out';
import { machineLineNotes, withoutMachineLines } from './machine-lines';
import { PENALTY_NOTE, withoutPenalties } from './penalties';

const IN_ITS_PLACE_NOTE =
  'That leaves no work to plan, so this is about listening and responding. Type what pupils are to learn or make for a closer fit.';

/** A task less the words that must not be repeated, with a note for each sort that was taken out. */
export function screened(typed: string): { text: string; notes: string[] } {
  const forPupils = withoutMachineLines(typed);
  const kept = withoutDeclined(forPupils);
  const fair = withoutPenalties(kept);
  const isEmptied = fair !== kept && !fair.trim();
  return {
    text: isEmptied ? NOTHING_LEFT : withoutGroupLabels(fair),
    notes: [
      ...machineLineNotes(typed),
      ...(kept === forPupils ? [] : leftOutNotes(typed)),
      ...(fair === kept ? [] : [PENALTY_NOTE]),
      ...(isEmptied || kept === NOTHING_LEFT ? [IN_ITS_PLACE_NOTE] : []),
    ],
  };
}
