// Which entry of the library a request is about.
import { cueIn } from '../../account/match';
import { findConcern, findPatterns, findSettings } from '../../account/patterns';
import { findSafetySituation, findSituation, topicOf } from '../../account/situations';
import type { Kit } from '../../compose/kit';
import { SITUATIONS } from '../../practice/situations';
import { situationBehind } from '../../practice/situations/general';
import type { Situation } from '../../practice/situations/situation';
import { WORRIES, type Worry } from '../../practice/situations/worries';
import { apartFromPenalties, isLeftOut } from '../../task/left-out';
import { isFitForScript } from './screen';

const ABOUT_A_HABIT =
  /\b(?:keeps|always|constantly|never|stop|won['’]t(?! be)|learn|teach|needs? to|often|every (?:day|time))\b|^(?:s?he|\w+) (?!is\b|has\b)\w+s\b/i;
const IN_PLACE_OF_MASKING = SITUATIONS.filter(({ id }) => ['listening', 'moving', 'own-sounds'].includes(id));

const named = (id: string, text: string) => SITUATIONS.find((entry) => entry.id === id && entry.cue?.test(text));

const inPlaceOfMasking = (text: string) => IN_PLACE_OF_MASKING.find(({ cue }) => cue?.test(text) && isLeftOut(text));

export async function situationFor(kit: Kit, situation: string, facts: string): Promise<Situation | undefined> {
  const { rest } = apartFromPenalties(situation);
  const known =
    findSafetySituation(situation, facts) ??
    inPlaceOfMasking(topicOf(rest)) ??
    // The usual run of something is the last thing to tell when it is ending.
    named('ending', topicOf(rest)) ??
    (await findSituation(kit, rest)) ??
    named('school-change', topicOf(rest)) ??
    inPlaceOfMasking(rest);
  if (known) return known;
  // With facts to tell, a worry that follows the name of an event does not make the script about the worry.
  const topic = facts ? topicOf(rest) : rest;
  const isAboutThePupil = !isFitForScript(topic) || ABOUT_A_HABIT.test(topic);
  const habit = isAboutThePupil ? (await findPatterns(kit, rest)).main : undefined;
  const pattern = findConcern(rest) ?? (cueIn(habit?.cue, rest) && habit);
  return pattern && situationBehind(pattern, findSettings(rest)[0]);
}

/** In the order that they are named. */
export const worriesIn = (text: string): Worry[] =>
  WORRIES.flatMap((worry) => {
    const at = cueIn(worry.cue, text)?.index;
    return at === undefined ? [] : { worry, at };
  })
    .sort((a, b) => a.at - b.at)
    .map(({ worry }) => worry);
