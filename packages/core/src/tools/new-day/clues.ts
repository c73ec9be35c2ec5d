// What each sentence about before and after adds to the plan.
import { cueIn } from '../../account/match';
import { bothEnds, likeliest, sortCircumstance } from '../../account/sorters';
import type { Kit } from '../../compose/kit';
import { AFTERMATHS } from '../../practice/patterns/aftermaths';
import { CIRCUMSTANCES, type Strain } from '../../practice/patterns/circumstances';
import { SIDE_SIGNS } from '../../practice/patterns/side-signs';
import { isAffirming } from '../../safety/affirming';
import { chanceOf } from '../../sorters/sorter';
import { isLeftOut } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';

const MOST_READ = 10;
const MOST_STRAINS = 2;
const MOST_SIGNS = 3;
const LEAST = { doubt: 0.2, sure: 0.55, aftermath: 0.7 };

const NOT_A_LEAD_UP = [...AFTERMATHS, { id: 'afterwards' }, { id: 'goes-well' }];
const SAYS_SINCE = /^(?:(?:ever )?since|(?:it )?(?:started|began) (?:after|in|when))\b/i;
const SAYS_NOTHING =
  /^(?:afterwards|after[,:]|then\b|later\b|nothing|none\b|no (?:\w+ )?(?:idea|pattern|trigger)|not sure|n\/a)/i;

export interface Clues {
  /** Whole sentences, as typed. */
  leadUps: string[];
  began?: string;
  goesWell?: string;
  aftermath?: { words: string; meaning: string };
  strains: (Strain & { words: string })[];
  signs: Strain[];
}

export const isFitToQuote = (words: string): boolean => !isLeftOut(words) && isAffirming(words);

export async function readClues(kit: Kit, account: string, beforeAfter: string): Promise<Clues> {
  const signs = SIDE_SIGNS.filter(({ cue }) => cueIn(cue, `${account}\n${beforeAfter}`)).slice(0, MOST_SIGNS);
  const clues: Clues = { leadUps: [], strains: [], signs };
  for (const words of bothEnds(sentencesOf(beforeAfter), MOST_READ).filter(isFitToQuote)) {
    const sorted = await sortCircumstance(kit, words);
    const is = (id: string) => likeliest(sorted, [{ id }], LEAST.sure);
    const strain = likeliest(sorted, CIRCUMSTANCES, LEAST.sure)?.strain;
    const meaning = likeliest(sorted, AFTERMATHS, LEAST.aftermath)?.meaning;
    const hasRoom = clues.strains.length < MOST_STRAINS && !clues.strains.some(({ label }) => label === strain?.label);
    if (strain && hasRoom) clues.strains.push({ ...strain, words });
    else if (meaning) clues.aftermath ??= { words, meaning };
    else if (is('goes-well')) clues.goesWell ??= words;
    else if (is('began') || SAYS_SINCE.test(words)) clues.began ??= words;
    else if (NOT_A_LEAD_UP.every(({ id }) => chanceOf(sorted, id) < LEAST.doubt) && !SAYS_NOTHING.test(words))
      clues.leadUps.push(words);
  }
  return clues;
}
