// What the account is about: who it was with, what the pupil did and what the adult did.
import { isAboutWriter, pupilClauses } from '../../account/actors';
import { clausesOf } from '../../account/clauses';
import { cueIn } from '../../account/match';
import { findConcern, findPatterns, findSettings, isWish, type Patterns } from '../../account/patterns';
import { inLibraryTerms } from '../../account/school-terms';
import { toThePupil } from '../../account/second-person';
import type { Kit } from '../../compose/kit';
import { PATTERNS } from '../../practice/patterns';
import type { Setting } from '../../practice/patterns/pattern';
import { LOOSE_ENDS, type LooseEnd } from '../../practice/reflection/loose-ends';
import { OTHER_MOMENTS, type OtherMoment } from '../../practice/reflection/other-adults';
import type { Response } from '../../practice/reflection/response';
import { RESPONSES } from '../../practice/reflection/responses';
import { sentencesOf } from '../../text/sentences';
import { actionsIn, isAimedAtPupil, isFitToSayBack } from './actions';
import { isAssumption, sortAccount, type SortedAccount } from './sort';

const BEFORE_I = /^(?!(?:I|told|asked)\b)(?:\S+ ){1,6}?(?=I\b)/i;
// With nobody else named yet, a note that opens this way is the writer speaking.
const OPENS_WITH_SAID = /^(?:said|asked|told|shouted|snapped)\b/i;
const LEARNED_LATER = /\b(?:said|says|told|asked|found out|turn(?:s|ed) out|later|afterwards)\b/i;
const WHEN_I = /\b(?:when|after|while|until) (I .+)/;
const VERDICT =
  /(?<=\bI (?:\w+ ){0,8})(?:told \w+|said) (?:that )?(?:if )?(?:s?he|they|you|nobody|no one) (?:was|were|are|is|would|will|can|needs?)\b.*/i;
const AT_THE_CLASS = /\b(?:with|at|kept) (?:the|my) (?:whole |entire )?class\b/i;
const WHOLE_CLASS = PATTERNS.find(({ id }) => id === 'whole-class');

export type OwnResponse = Response & { words: string };

export interface Moment extends Patterns {
  account: SortedAccount;
  other?: OtherMoment;
  isClass: boolean;
  /** What the adult did, weightiest first. */
  responses: OwnResponse[];
  /** The clause in which the adult answered the pupil, and that one action as it could be said to them. */
  act?: { words: string; did?: string; isAimed?: boolean };
  setting?: Setting;
  looseEnds: LooseEnd[];
  /** Exact pieces of the account: what the pupil did, and what the writer did. */
  theirs: string[];
  own: string[];
}

function findResponses(own: string[], happened: string): OwnResponse[] {
  const found = RESPONSES.flatMap((response) => {
    const direct = own.find((clause) => cueIn(response.cue, clause.replace(BEFORE_I, '')));
    // Some cues span a request and the answer to it, or a remark and its effect.
    const span = response.cue.exec(happened)?.[0];
    const answer = span?.slice(Math.max(0, span.lastIndexOf(' I ')) + 1);
    const opening = span && clausesOf(span)[0];
    const part = answer?.startsWith('I ') ? answer : span?.startsWith('said') && opening !== span && opening;
    const words = direct ?? (part ? own.find((clause) => clause.includes(part)) : undefined);
    return words ? [{ ...response, words }] : [];
  });
  // Taking a fidget is taking a support, and need not be answered again as taking a thing.
  return found.filter(({ words }, at) => !found.slice(0, at).some((other) => other.decisive && other.words === words));
}

function findAct(own: string[], [response]: OwnResponse[]): Moment['act'] {
  const latest = [...own].reverse();
  const aimed = latest.find((clause) => actionsIn(clause).some(isAimedAtPupil));
  const words = response?.words ?? aimed ?? latest.find((clause) => actionsIn(clause).length > 0);
  if (!words) return undefined;
  const action = actionsIn(words).find((each) => (response ? response.cue.test(each) : !aimed || isAimedAtPupil(each)));
  return {
    words,
    did: action && isFitToSayBack(action) ? toThePupil(action) : undefined,
    isAimed: aimed !== undefined,
  };
}

/** One moment is thin evidence, so a pattern that it only resembles is left out. */
async function surePatterns(kit: Kit, account: string, around?: string): Promise<Patterns> {
  const { main, reaction, isSure } = await findPatterns(kit, account, { around });
  return isSure ? { main, reaction } : { main: reaction };
}

/** What follows the adult's response is mostly a reaction to it, so the cause is looked for in what came first. */
async function patternsOf(seen: string, before: string, [response]: OwnResponse[], kit: Kit): Promise<Patterns> {
  const whole = await surePatterns(kit, seen, before);
  const at = response ? seen.indexOf(response.words) : -1;
  if (!response || at < 0) return whole;
  const lead = seen.slice(0, response.id === 'held' ? at : at + response.words.length);
  const first = lead.trim() ? (await surePatterns(kit, lead, before)).main : undefined;
  const learnedLater = LEARNED_LATER.test(seen.slice(at + response.words.length)) ? whole.main : undefined;
  const implied = PATTERNS.find(({ id }) => id === response.implies);
  const reaction = whole.main?.reaction ? whole.main : whole.reaction;
  const cause = [
    whole.main?.urgent ? whole.main : undefined,
    learnedLater?.explainsAll || first?.general ? learnedLater : undefined,
    response.decisive && !implied?.harmless ? implied : undefined,
    first,
    learnedLater,
    implied,
  ].find((each) => each && !each.reaction);
  return cause ? { main: cause, reaction } : { main: reaction ?? first };
}

export async function readMoment(happened: string, before: string, kit: Kit): Promise<Moment> {
  const account = sortAccount(happened);
  const own = clausesOf(happened)
    .flatMap((clause, at) =>
      isAboutWriter(clause) || (at === 0 && OPENS_WITH_SAID.test(clause)) ? clause : (WHEN_I.exec(clause)?.[1] ?? []),
    )
    .filter((clause) => !isWish(clause));
  // Only what was seen counts as evidence, or the plan would follow the assumption.
  const evidence = account.seen.map((words) => words.replace(VERDICT, ''));
  const theirs = evidence.flatMap(pupilClauses).filter((clause) => !own.includes(clause) && !isAssumption(clause));
  const concern = findConcern(`${happened}\n${before}`);
  const other = concern ? undefined : OTHER_MOMENTS.find(({ cue }) => cue.test(inLibraryTerms(happened)));
  const told = { account, theirs, own };
  if (other)
    return {
      ...told,
      other,
      isClass: false,
      responses: [],
      looseEnds: [],
      act: own[0] ? { words: own[0] } : undefined,
    };
  const responses = findResponses(own, happened);
  // The teacher's own bad night or missed lunch is no evidence about the pupil.
  const leadUp = sentencesOf(before).filter((sentence) => !isAboutWriter(sentence));
  const found = await patternsOf(evidence.join('\n') || happened, leadUp.join('\n'), responses, kit);
  const main = found.main ?? (AT_THE_CLASS.test(happened) ? WHOLE_CLASS : undefined);
  const isClass = main === WHOLE_CLASS;
  const [setting] = isClass ? [] : findSettings(account.seen[0] ?? happened, main);
  // With a concern, the safeguarding lead decides who is told.
  const looseEnds = concern ? [] : LOOSE_ENDS.filter(({ cue }) => cue.test(happened));
  return { ...found, ...told, main, concern, isClass, responses, act: findAct(own, responses), setting, looseEnds };
}
