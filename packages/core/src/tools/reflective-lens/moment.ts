// What the account is about: who it was with, what the pupil did and what the adult did.
import { isAboutWriter, pupilClauses } from '../../account/actors';
import { clausesOf } from '../../account/clauses';
import { isCause, namedPatterns, weighPatterns } from '../../account/patterns';
import { readRemarks } from '../../account/remarks';
import { bothEnds } from '../../account/sorters';
import { withoutNames } from '../../account/unnamed';
import type { Kit } from '../../compose/kit';
import type { Pattern } from '../../practice/patterns/pattern';
import type { Request } from '../../practice/patterns/requests';
import { LOOSE_ENDS, type LooseEnd } from '../../practice/reflection/loose-ends';
import { readOwnPart, type OwnPart } from './own-part';
import { sortAccount, type SortedAccount } from './sort';

const MOST_READ = 24;
const OPENS_WITH_THE_PUPIL =
  /^(?:(?:(?:at|in|on|during) (?:\S+ ){1,4})?s?he\b(?!['’]d)|(?:(?:an?|one|the|my|last) (?:\S+ ){0,4})?(?:student|pupil|boy|girl|child|kid|lad|grader|freshman|sophomore|y(?:ear |r )?\d+)s?\b)\S*(?: \S+){3}/i;
const OPENS_WITH_A_NAME =
  /^(?!We|It|Th|Nothing|Every|Nobody|Properly|M[uoa]m|Dad)\p{Lu}\p{L}+ (?:\p{Ll}+ed|was|hid|kept|came|lost|got|had|would\S*)(?: \S+){3}/u;
const ONE_PUPIL = /\b(?:s?he|him|her|his|boy|girl|student|pupil|kid|child)\b/i;
const THE_CLASS =
  /\b(?:class|everyone|them all|they all)\b(?<!\b(?:(?:front|out) of (?:\w+ ){0,2}\w+|(?:in|during|after) class))/i;
/** One moment is thin evidence, so a pattern that it only resembles is left out. */
const LEAST = { expected: 0.35, cause: 0.55, reaction: 0.75, concern: 0.9 };

export interface Moment extends OwnPart {
  account: SortedAccount;
  requests: Request[];
  /** What may lie behind what the pupil did. */
  cause?: Pattern;
  /** How it showed, dangers first. */
  reactions: Pattern[];
  /** A matter for the safeguarding lead. */
  concern?: Pattern;
  /** A matter for a health professional. */
  danger?: Pattern;
  isClass: boolean;
  looseEnds: LooseEnd[];
  /** Something that the pupil did, as typed. */
  theirs?: string;
}

const ofTheClass = (text: string) => text.replace(/\b([Tt]he) student\b/g, '$1 class');

export async function readMoment(kit: Kit, happened: string, before: string): Promise<Moment> {
  const remarks = await readRemarks(kit, happened);
  const account = sortAccount(remarks);
  const ownPart = await readOwnPart(kit, remarks.told, happened, before);
  // Only what was seen counts as evidence, or the reading would follow the assumption.
  const seen = account.seen.map(withoutNames(happened));
  const weighed = await weighPatterns(
    kit,
    [[seen.join('. ')], 0.5],
    [bothEnds([...seen, ...seen.flatMap(pupilClauses)], MOST_READ), 0.5],
  );
  const above = (least: number) => weighed.filter(({ support }) => support >= least).map(({ pattern }) => pattern);
  const named = namedPatterns(happened, before);
  const concern = [...named, ...above(LEAST.concern)].find(({ passOn }) => passOn);
  const danger = named.find(({ urgent, reaction, passOn }) => urgent && !reaction && !passOn);
  const other = concern ? undefined : ownPart.other;
  const isExpected = (each: Pattern) =>
    named.includes(each) || ownPart.responses.some(({ goesWith }) => goesWith?.includes(each.id));
  // The pupil often gave this reason beforehand, where the sorter does not look.
  const worry = named.filter(({ id }) => id === 'family-worry');
  const cause = other
    ? undefined
    : [
        ...worry,
        ...above(LEAST.expected).filter(isExpected),
        ...above(LEAST.cause).filter(({ general }) => !general),
      ].find((each) => isCause(each) && (named.includes(each) || each.needs?.test(happened)));
  const isTheirs = (words: string) => OPENS_WITH_THE_PUPIL.test(words) || OPENS_WITH_A_NAME.test(words);
  const whole = account.seen.flatMap((words) => (clausesOf(words).some(isAboutWriter) ? clausesOf(words) : words));
  // Where the adult's part explains the moment, it is the pupil's answer to it that is worth a question.
  const [response] = ownPart.responses;
  const from = response?.decisive ? happened.indexOf(response.words) : -1;
  const isClass = THE_CLASS.test(happened) && !ONE_PUPIL.test(happened);
  return {
    ...ownPart,
    responses: ownPart.responses.map((each) =>
      isClass
        ? {
            ...each,
            assumes: ofTheClass(each.assumes),
            reading: ofTheClass(each.reading),
            theirSide: ofTheClass(each.theirSide),
          }
        : each,
    ),
    other,
    account,
    requests: remarks.requests,
    cause,
    reactions: [...new Set([...named, ...above(LEAST.reaction)])].filter(({ reaction }) => reaction),
    concern,
    danger,
    isClass,
    // With a concern, the safeguarding lead decides who is told.
    looseEnds: concern ? [] : LOOSE_ENDS.filter(({ cue }) => cue.test(happened)),
    theirs: whole.find(
      (words) =>
        isTheirs(words) && !isAboutWriter(words) && !/\bI said$/.test(words) && happened.indexOf(words) >= from,
    ),
  };
}
