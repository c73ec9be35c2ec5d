// What the adult did.
import { isAboutWriter } from '../../account/actors';
import { clausesOf } from '../../account/clauses';
import { cueIn } from '../../account/match';
import { bothEnds, likeliest } from '../../account/sorters';
import { withoutNames } from '../../account/unnamed';
import type { Kit } from '../../compose/kit';
import { namesAHazard, STOPPED_DANGER, WAYS_TO_STOP } from '../../practice/reflection/emergency';
import { OTHER_MOMENTS, type OtherMoment } from '../../practice/reflection/other-adults';
import type { Response } from '../../practice/reflection/response';
import { RESPONSES } from '../../practice/reflection/responses';
import { SPOKE_FIRST } from '../../practice/reflection/words-said';
import weights from '../../sorters/adult-response.json';
import { chanceOf, sorterFrom } from '../../sorters/sorter';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop, wordCount } from '../../text/words';

const sortResponse = sorterFrom(weights);
const MOST_READ = { happened: 36, before: 4 };
/** An apology for the wrong thing is worse than a plain one, so a narrow or second response needs more evidence. */
const LEAST = { common: 0.2, decisive: 0.3, second: 0.35, narrowSecond: 0.43, unnamed: 0.75, other: 0.35, good: 0.12 };
const CUED = 0.5;
const WHOLE_SHARE = 0.3;
const DECISIVE_GAIN = 1.4;
/** How far to trust words that are not the writer's account of their own part in the moment. */
const HEARSAY = 0.6;
const OWN_DOING =
  /\b(?:I|we)\b|^(?:\w+ed|gave|kept|let|made|put|said|sent|told|took|drew|held|read|lost|wrote|had|rang|set|left|forgot|tore|threw|stood|was \w+ing)\b/i;
const THEIR_SPEECH = /^(?:s?he|they)\b(?:(?!\b(?:when|after|until|while)\b).)*$/i;
const THEIR_OPINION = /\b(?:thinks|reckons|feels|believes) (?:that )?I\b/i;
const BETWEEN_ACTIONS =
  /,? and (?:then )?(?=\w+ed\b|took|gave|sent|kept|made|told|said|put|wrote)|, (?=said|told)| for (?=\w+ing\b)| (?=I )/;
const UNLIKE_OTHER_DAYS = /\b(?:usually|normally|for once|first time|went right)\b/i;
const ANOTHER_ADULT =
  /\b(?:colleague|(?:head)?teacher|head|principal|deputy|aide|assistant|para\w*|TA|EA|SNA|LSA|SLT|AP|HOD|SENCO|coach|supervisor|staff|adult|sub(?:stitute)?|supply|reliever|driver|mentor|lead|dean|librarian|instructor|monitor|lady|officer|nurse|therapist|volunteer|M(?:rs?|s|iss|x))s?\b/i;
const FROM_I = /\bI .*/;
const SHORTEST_ACTION = 3;

export interface OwnPart {
  /** Weightiest first, each with the sentence that tells of it. */
  responses: (Response & { words: string })[];
  /** Safety steps for what the words name, whether or not the sorter agrees. */
  duties: string[];
  other?: OtherMoment;
}

const HELD = RESPONSES.find(({ id }) => id === 'held')!;
const WENT_WELL = OTHER_MOMENTS.find(({ id }) => id === 'went-well')!;
const usesForce = (text: string) =>
  clausesOf(text).some((clause) => cueIn(HELD.cue, FROM_I.exec(clause)?.[0] ?? (isAboutWriter(clause) ? clause : '')));
const isOwnDoing = (clause: string) =>
  (OWN_DOING.test(clause) || isAboutWriter(clause)) && !THEIR_SPEECH.test(clause) && !THEIR_OPINION.test(clause);

/** A sentence whole, then each thing that the writer did in it, since one action can drown out another. */
function piecesOf(words: string) {
  const clauses = clausesOf(words).filter(isOwnDoing);
  const actions = clauses.flatMap((clause) => clause.split(BETWEEN_ACTIONS).filter(isOwnDoing));
  const parts = [...clauses, ...actions].filter((each) => wordCount(each) >= SHORTEST_ACTION);
  const own = clauses
    .map((clause) => (isAboutWriter(clause) ? clause : (FROM_I.exec(clause)?.[0] ?? clause)))
    .join('. ');
  const last = clauses[clauses.length - 1] ?? words;
  const leadIn = words.slice(0, words.indexOf(last) + last.length);
  return [...new Set([withoutFullStop(words), ...parts])].map((piece) => ({
    words,
    piece,
    own,
    leadIn,
    trust: own ? 1 : HEARSAY,
  }));
}

/** A cue may span a request and the answer to it, so it is found by the sentence in which it ends. */
function byCue({ cue, id }: Response, told: string[]) {
  const words = told.find((sentence, at) =>
    id === 'held' ? usesForce(sentence) : cue?.test(sentence) || cue?.test(`${told[at - 1] ?? ''} ${sentence}`),
  );
  return words ? [{ words, support: CUED }] : [];
}

function spokeFirst(told: string[]): OwnPart['responses'] {
  const words = told.filter((each) => clausesOf(each).some((clause) => SPOKE_FIRST.needs.test(clause))).pop();
  return words ? [{ ...SPOKE_FIRST, words }] : [];
}

/** The danger has to be named by the time that the adult acts, or as their reason straight afterwards. */
function withEmergency(responses: OwnPart['responses'], told: string[]): OwnPart['responses'] {
  const words = told.find(
    (sentence, at) =>
      STOPPED_DANGER.needs.test(sentence) && namesAHazard(told.slice(Math.max(0, at - 2), at + 2).join(' ')),
  );
  return words
    ? [{ ...STOPPED_DANGER, words }, ...responses.filter(({ id }) => !WAYS_TO_STOP.includes(id))]
    : responses;
}

export async function readOwnPart(kit: Kit, told: string[], happened: string, before: string): Promise<OwnPart> {
  const unnamed = withoutNames(happened);
  const whole = await sortResponse(kit, unnamed(happened));
  const earlier = sentencesOf(before).filter(isAboutWriter).slice(0, MOST_READ.before);
  const pieces = await Promise.all(
    [
      ...bothEnds(told.flatMap(piecesOf), MOST_READ.happened),
      ...earlier.map((words) => ({ words, piece: words, own: words, leadIn: words, trust: HEARSAY ** 2 })),
    ].map(async (each) => ({ ...each, sorted: await sortResponse(kit, unnamed(each.piece)) })),
  );
  const weighed = RESPONSES.flatMap((response) => {
    const { id, needs, shownByOthers, decisive } = response;
    if (id === 'bystander' && !ANOTHER_ADULT.test(`${happened} ${before}`)) return [];
    const bySorter = pieces.flatMap(({ words, own, leadIn, sorted, trust }) => {
      const support =
        (1 - WHOLE_SHARE) * Math.sqrt(trust * chanceOf(sorted, id)) + WHOLE_SHARE * Math.sqrt(chanceOf(whole, id));
      // What was refused or handled is often named before the writer's own clause.
      const isNamed = needs.test(shownByOthers ? words : decisive ? leadIn : own);
      const least = isNamed ? LEAST.common : LEAST.unnamed;
      return (own || shownByOthers) && support >= least ? { words, support } : [];
    });
    const cued = byCue(response, told);
    const [best] = [...bySorter, ...cued].sort((a, b) => b.support - a.support);
    if (!best) return [];
    // Force or a refused need is owned first, whatever was said along with it.
    return { ...response, ...best, weight: decisive ? best.support * DECISIVE_GAIN + cued.length : best.support };
  }).sort((a, b) => b.weight - a.weight);
  const sure = weighed.filter(({ support, decisive }) => !decisive || support >= LEAST.decisive);
  const responses = (sure.length > 0 ? sure : weighed).filter(
    ({ support, cue, decisive }, at) => at === 0 || support >= (decisive && !cue ? LEAST.narrowSecond : LEAST.second),
  );

  // Words with another adult are still a moment with the pupil, if the pupil bore them.
  const isWithPupil = responses.some(({ id }) => id === 'talked-about' || id === 'bystander');
  // Good news is usually announced first, and with nothing to own it needs less evidence.
  const opening = await sortResponse(kit, withoutFullStop(sentencesOf(happened)[0] ?? happened));
  const isGood =
    sure.length === 0 &&
    UNLIKE_OTHER_DAYS.test(happened) &&
    [whole, opening].some((each) => chanceOf(each, WENT_WELL.id) >= LEAST.good);
  const other = likeliest(whole, OTHER_MOMENTS, LEAST.other) ?? (isGood ? WENT_WELL : undefined);
  return {
    responses: withEmergency(responses.length > 0 ? responses : spokeFirst(told), told),
    duties: usesForce(happened) ? [HELD.undo!] : [],
    other: !isWithPupil && other?.needs.test(happened) ? other : undefined,
  };
}
