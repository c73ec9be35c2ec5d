// A teacher's request that the product will not carry out, and what it offers in its place.
// The same words are often a lesson's subject or a report of the past, so a hit needs a request about a pupil.
import { sentencesOf } from '../text/sentences';
import {
  imposesPractice,
  practiceIn,
  PRACTICES,
  SANCTION,
  STUDIED_SUBJECT,
  type Practice,
  type Wording,
} from './practices';

const REQUEST =
  /\b(?:i|we)(?:['’]d| would| really| just)* (?:want|need|like)\b|\b(?:how|what|should|can|could) (?:\w+ ){0,3}(?:i|we)\b|\b(?:needs?|has|have|ought|learns?|learning) to\b|\b(?:must|should|needs an?|deserves?|how to|please|so that)\b|\b(?:get|make|teach|getting|making|teaching|help|remind) (?:him|her|them|my|a|the|\{pupil\})|^(?:make|create|design|write|give|suggest|add|include|use|set up|teach|stop|sit|keep|maintain)\b|^(?:want|build in)\b|\banyone (?:\w+ ){1,4}(?:stays|loses|misses)\b|\b(?:will|or they|or he|or she) (?:lose|miss|get|stay|be kept)\b/i;
// A bare phrase is a request as a form's main text. Further down it is more likely a list of what was tried.
const BARE_REQUEST = /^(?:\w+ing|an?|reward|sticker|behaviou?r|token|eye|quiet|script|consequences?|punishment)\b/i;
const REPORT =
  /\b(?:tried|used to|already|so far|last (?:week|term|year)|(?:did|does|do|has|have|is|are)(?: not|n['’]t) (?:work|help)\w*|made it worse)\b/i;
const REJECTED =
  /\b(?:without|instead of|rather than|alternatives? to|avoid\w*|never|no need|(?:do|does|should|need)(?: not|n['’]t) (?:want|have|need|use|believe|force|expect|require))\b[^.;]{0,40}$/i;
const ABOUT_A_PUPIL =
  /\b(?:he|she|him|her|his|my|child|pupil|student|boy|girl|kid|class|behaviou?r|i|we|anyone who|if they|homework)\b/i;
const SET_AS_WORK = /\b(?:discuss|explain|animals?|portrait|freeze frame|statues?)\b/i;
/** Keeping still beside a danger is a safety rule. */
const STILL_FOR_SAFETY = /\bstill\b.{0,40}\b(?:(?:camp)?fire|canoe|kayak|boat|poolside|kerb|curb|road|traffic)\b/i;

function asksFor(practice: Practice, wording: Wording, sentence: string): boolean {
  const hit = (wording === 'named' || imposesPractice(sentence)) && practice[wording]?.exec(sentence);
  if (!hit || REJECTED.test(sentence.slice(Math.max(0, hit.index - 80), hit.index))) return false;
  return practice !== SANCTION || ABOUT_A_PUPIL.test(sentence);
}

/** Whether the words name masking, a sanction, a withheld need or a reward chart, asked for or not. */
export const namesDeclinedPractice = (text: string): boolean => !!practiceIn(text, 'named') || imposesPractice(text);

/** Why not, and what to do instead, for the first such practice named. For text known to be about a pupil. */
export const alternativeTo = (text: string): string | undefined => practiceIn(text, 'named', 'imposed')?.note;

/** One kind sentence for a request for masking, a sanction, a withheld need or a reward chart. */
export function declinedRequestNote(text: string, isAllRequested = false): string | undefined {
  const requests = sentencesOf(text)
    .filter(
      (sentence, index) => isAllRequested || REQUEST.test(sentence) || (index === 0 && BARE_REQUEST.test(sentence)),
    )
    .filter((sentence) => !REPORT.test(sentence) && !STUDIED_SUBJECT.test(sentence) && !SET_AS_WORK.test(sentence))
    .filter((sentence) => !STILL_FOR_SAFETY.test(sentence));
  const askedIn = (wording: Wording) =>
    PRACTICES.find((practice) => requests.some((sentence) => asksFor(practice, wording, sentence)));
  return (askedIn('named') ?? askedIn('imposed'))?.note;
}
