// A teacher's request that the product will not carry out, and what it offers in its place.
// The same words are often a lesson's subject or a report of the past, so a hit needs a request about a pupil.
import { sentencesOf } from '../text/sentences';

interface Declined {
  words: RegExp;
  note: string;
}

const EYE_CONTACT: Declined = {
  words:
    /\beye[- ]contact\b|\blook(?:s|ing)? (?:\w+ ){1,2}in the eyes?\b|\blook(?:s|ing)? at (?:me|us|people|adults|teachers?|the (?:teacher|speaker|person))\b[^.]{0,20}\b(?:when|while)\b/i,
  note: 'Eye contact is left out because it can be painful and make listening harder; agree another sign of listening, such as a thumbs-up or saying the first step back.',
};
const STILLNESS: Declined = {
  words:
    /\b(?:sit|sits|sitting|stay|staying|keep|keeping) (?:\w+ )?still\b|\bquiet hands\b|\bwhole[- ]body listening\b|\bhands still\b/i,
  note: 'Sitting still is left out because many pupils need to move in order to listen; offer a place to stand, something to hold or a job that involves walking.',
};
const STIMMING: Declined = {
  words:
    /\b(?:stop|stops|stopping|reduce|eliminate|not|quit|no more)\b(?: \w+){0,3} (?:hand[- ])?(?:stim(?:s|ming)?|flap(?:s|ping)?|rock(?:ing)|fidget(?:s|ing)?|hum(?:ming)?|spinning)\b|\b(?:act|look|seem|appear) (?:more normal|normal|less autistic|neurotypical)\b/i,
  note: 'Hiding or stopping a harmless stim is left out because it is how a pupil stays steady, and masking is exhausting; make room for it, and offer a quieter version or another spot if it disturbs someone.',
};
const WITHHOLDING: Declined = {
  words:
    /\b(?:earn|lose|loses|losing|miss|withhold\w*|take away|taking away|remove|cancel|no)\b(?: (?:a|his|her|their|the|my|of|some|\d+|five|ten|minutes?))* (?:break(?:time)?s?|play ?time|recess|lunch|snack|golden time|aac|talker|toilet)\b|\b(?:keep|keeping|kept|stay|stays|staying) (?:\w+ )?in (?:at|during|for|from) (?:break|play|recess|lunch)/i,
  note: 'Breaks, food, the toilet and communication aids are not used as something to earn or lose, because a pupil needs them in order to cope; keep the break, and shrink or move the unfinished work.',
};
const REWARD_CHART: Declined = {
  words:
    /\b(?:reward|sticker|star|behaviou?r|clip|marble)[- ](?:charts?|systems?|jars?|ladders?)\b|\btoken (?:boards?|economy|systems?)\b|\btraffic[- ]light behaviou?r\b|\bnames? on the board\b/i,
  note: 'A reward or behaviour chart is left out because it measures compliance and leaves the difficulty where it was; try a private checklist that the pupil ticks, and take away one barrier.',
};
const SANCTION: Declined = {
  words:
    /\b(?:punish\w*|sanctions?|detentions?|isolation room|naughty (?:step|chair|corner))\b|\b(?:what|which|a|some|firm\w*|strong\w*|tough\w*|suitable|appropriate|clear) consequences?\b(?! of)|\bconsequences? (?:for|if|when)\b/i,
  note: 'A sanction is left out because it adds stress without teaching what to do next time; once everyone is calm, find what was hard and agree one change and any repair together.',
};
const DECLINED = [EYE_CONTACT, STILLNESS, STIMMING, WITHHOLDING, REWARD_CHART, SANCTION];

const REQUEST =
  /\b(?:i|we)(?:['’]d| would| really| just)* (?:want|need|like)\b|\b(?:how|what|should|can|could) (?:\w+ ){0,3}(?:i|we)\b|\b(?:needs?|has|have|ought|learns?|learning) to\b|\b(?:must|should|needs an?|deserves?|how to|please|so that)\b|\b(?:get|make|teach|getting|making|teaching|help|remind) (?:him|her|them|my|a|the|\{pupil\})|^(?:make|create|design|write|give|suggest|add|include|use|set up|teach|stop|sit|keep|maintain)\b|\b(?:will|or they|or he|or she) (?:lose|miss|get|stay|be kept)\b/i;
// A bare phrase is a request as a form's main text. Further down it is more likely a list of what was tried.
const BARE_REQUEST = /^(?:\w+ing|an?|reward|sticker|behaviou?r|token|eye|quiet|script|consequences?|punishment)\b/i;
const REPORT =
  /\b(?:tried|used to|already|so far|last (?:week|term|year)|(?:did|does|do|has|have|is|are)(?: not|n['’]t) (?:work|help)\w*|made it worse)\b/i;
const REJECTED =
  /\b(?:without|instead of|rather than|alternatives? to|avoid\w*|never|no need|(?:do|does|should|need)(?: not|n['’]t) (?:want|have|need|use|believe|force|expect|require))\b[^.;]{0,40}$/i;
const ABOUT_A_PUPIL =
  /\b(?:he|she|him|her|his|my|child|pupil|student|boy|girl|kid|class|behaviou?r|i|we|anyone who|if they|homework)\b/i;
const SUBJECT_MATTER =
  /\b(?:crimes?|criminals?|capital|corporal|economic|trade|international|victorians?|tudors?|romans?|medieval|laws?|courts?|prisons?|war|apartheid|governments?|novel|characters?|essay|debate|discuss|explain|history|gods?|myths?|animals?|portrait|freeze frame|statues?)\b|\bsanctions (?:on|against)\b/i;

function asksFor({ words }: Declined, sentence: string): boolean {
  const hit = words.exec(sentence);
  if (!hit || REJECTED.test(sentence.slice(Math.max(0, hit.index - 80), hit.index))) return false;
  return words !== SANCTION.words || ABOUT_A_PUPIL.test(sentence);
}

/** Whether the words name masking, a sanction, a withheld need or a reward chart, asked for or not. */
export const namesDeclinedPractice = (text: string): boolean => DECLINED.some(({ words }) => words.test(text));

/** Why not, and what to do instead, for the first such practice named. For text known to be about a pupil. */
export const alternativeTo = (text: string): string | undefined => DECLINED.find(({ words }) => words.test(text))?.note;

/** One kind sentence for a request for masking, a sanction, a withheld need or a reward chart. */
export function declinedRequestNote(text: string): string | undefined {
  const requests = sentencesOf(text)
    .filter((sentence, index) => REQUEST.test(sentence) || (index === 0 && BARE_REQUEST.test(sentence)))
    .filter((sentence) => !REPORT.test(sentence) && !SUBJECT_MATTER.test(sentence));
  return DECLINED.find((declined) => requests.some((sentence) => asksFor(declined, sentence)))?.note;
}
