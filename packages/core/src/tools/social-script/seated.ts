import type { SafetySituation } from '../../practice/situations/situation';

const USES_A_WHEELCHAIR = /\b(?:wheel|power) ?chair/i;

/** A pupil who cannot walk out or get on the floor is never told to. */
export function suitedToThePupil(safety: SafetySituation, typed: string): SafetySituation {
  const { seated, happens, can } = safety;
  if (!seated || !USES_A_WHEELCHAIR.test(typed)) return safety;
  return {
    ...safety,
    happens: happens.map((step, at) => (at === 1 ? [seated, step[1], 'shield'] : step)),
    adult: 'The adults who know my plan will help me. If I am on my own, I call out for help straight away.',
    can: [['I can practise my own plan with an adult first.', 'teacher'], ...can.slice(1)],
  };
}
