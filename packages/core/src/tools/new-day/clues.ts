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

const MOST = { sentences: 10, listed: 3, strains: 4 };
const LEAST = { doubt: 0.2, strain: 0.35, sure: 0.55, aftermath: 0.7 };
const BETWEEN_LISTED = /, (?:and |or )?| (?:and|or) /;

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
  strains: Strain[];
}

export const isFitToQuote = (words: string): boolean => !isLeftOut(words) && isAffirming(words);

/** One sentence may list several, so each piece that names one is sorted too. */
async function strainsIn(kit: Kit, words: string): Promise<Strain[]> {
  const named = (piece: string) => CIRCUMSTANCES.filter(({ strain }) => strain?.needs.test(piece));
  const listed = words.split(BETWEEN_LISTED).filter((piece) => named(piece).length > 0);
  const strains: Strain[] = [];
  for (const piece of [words, ...listed.slice(0, MOST.listed)]) {
    const sorted = await sortCircumstance(kit, piece);
    strains.push(...named(piece).flatMap(({ id, strain }) => (chanceOf(sorted, id) >= LEAST.strain ? strain! : [])));
  }
  return strains;
}

export async function readClues(kit: Kit, account: string, beforeAfter: string): Promise<Clues> {
  const found: Strain[] = SIDE_SIGNS.filter(({ cue }) => cueIn(cue, `${account}\n${beforeAfter}`));
  const clues: Omit<Clues, 'strains'> = { leadUps: [] };
  for (const words of bothEnds(sentencesOf(beforeAfter), MOST.sentences).filter(isFitToQuote)) {
    const sorted = await sortCircumstance(kit, words);
    const is = (id: string) => likeliest(sorted, [{ id }], LEAST.sure);
    const meaning = likeliest(sorted, AFTERMATHS, LEAST.aftermath)?.meaning;
    const strains = is('afterwards') ? [] : await strainsIn(kit, words);
    if (meaning) clues.aftermath ??= { words, meaning };
    else if (is('goes-well')) clues.goesWell ??= words;
    else if (is('began') || SAYS_SINCE.test(words)) clues.began ??= words;
    else if (
      strains.length > 0 ||
      (NOT_A_LEAD_UP.every(({ id }) => chanceOf(sorted, id) < LEAST.doubt) && !SAYS_NOTHING.test(words))
    ) {
      clues.leadUps.push(words);
      found.push(...strains);
    }
  }
  const distinct = found.filter((each, at) => found.findIndex(({ label }) => label === each.label) === at);
  return { ...clues, strains: distinct.slice(0, MOST.strains) };
}
