// Board labels taken from the teacher's own words.
import { asInstruction } from '../../account/grammar';
import { typedList } from '../../account/listed';
import { UnusableInput } from '../../compose/plan';
import { NAMED_ACTIVITIES } from '../../practice/visuals/activities';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { capitalise, oneLine, withoutFullStop } from '../../text/words';

const MOST_WORDS = 4;
const MOST_CARDS = 16;
const FILLER = /\b(?:the|a|an|his|her|their|my|your|our|some) /gi;
const TAIL =
  / (?:and|or|with|in|on|at|to|for|from|by|into|before|after|when|because|but|so|as|which|is|are|until|without|instead)\b/gi;
const NOT_A_THING =
  /^(?:non[- ]?\w+|autistic|adhd|eal|uses|aged? \d+|y(?:ear ?)?\d+|he|she|they|it|we|I|but|so|because|which|when|is|are|was|gets? (?:upset|angry|stuck|lost)|can['’]?t|cannot|won['’]t|doesn['’]t|refus\w+|cr(?:y|ies)|scream\w*|hits?|throws?|struggl\w+|especially|often|usually|always)\b/i;

const size = (text: string) => text.split(' ').length;

/** Four words or fewer, cut only where a phrase ends. Undefined when the words are not a thing to put on a card. */
export function asLabel(words: string): string | undefined {
  const phrase = withoutFullStop(oneLine(words.replace(/["“”]/g, '').replace(FILLER, '')));
  if (!phrase || NOT_A_THING.test(phrase) || !isAffirming(phrase) || isLeftOut(phrase)) return undefined;
  const cuts = [...phrase.matchAll(TAIL)].map(({ index }) => phrase.slice(0, index)).reverse();
  const label = [phrase, phrase.replace(/^(?:put|place|hang) /i, ''), ...cuts].find(
    (each) => size(each) <= MOST_WORDS && (each === phrase || !/^(?:go|put(?: .*)?|sit|come|get|line)$/i.test(each)),
  );
  return label && (/^ipad/i.test(label) ? label : capitalise(label));
}

function asLabels(pieces: string[]): string[] {
  const labels = pieces
    .slice(0, MOST_CARDS)
    .map((piece) => asLabel(size(piece) > 1 && !/^ipad/i.test(piece) ? asInstruction(piece) : piece));
  const kept = labels.filter((label) => label !== undefined);
  if (kept.length < labels.length * 0.7) return [];
  if (pieces.length > MOST_CARDS) {
    throw new UnusableInput(`This would need ${pieces.length} cards. Split it into boards of ${MOST_CARDS} or fewer.`);
  }
  return kept;
}

const OPTIONS =
  /\b(?:between|choose from|choice of|(?:options|choices) (?:are|include)|(?:choose|pick)s?(?! (?:an?|what|which|between|from|anything|up)\b)|(?:ask|asks|asking) for|request|(?:likes|loves|enjoys)) ([^.]{3,200})/i;
const ORDER =
  /\b(?:(?:needs?|has|have) to|(?:routine|order|steps|morning|afternoon|day|timetable) (?:is|are|goes)|we (?:have|do)) ([^.]{3,400})/i;
const UNMARKED_LEAD =
  /^((?:\w+ ){1,2}(?:routine|timetable|schedule|options|choices)) (?!is\b|are\b|for\b|of\b|goes\b|[-–(])(?=[^,:]{1,25},)/i;
const SPOKEN_LEAD =
  /^((?:\w+ ){0,2}(?:routine|order|steps|morning|afternoon|\w*day|timetable|options|choices)) (?:is|are|goes) (?=[^,:]{1,25},)/i;
const AND_OR = /,? (?:and|or) |, ?|\//;

/** A list that the teacher typed, or the list inside one of their sentences. */
export function listedLabels(text: string, ordered: boolean): string[] {
  const { lead, items } = typedList(text.replace(UNMARKED_LEAD, '$1: ').replace(SPOKEN_LEAD, '$1: '));
  const pieces = ordered ? items : [...items.slice(0, -1), ...(items[items.length - 1]?.split(AND_OR) ?? [])];
  const isList = lead !== '' || text.includes('\n') || pieces.every((piece) => size(piece) <= MOST_WORDS);
  const opensAsProse = !lead && /^(?:he|she|they|we|I)\b/i.test(text);
  const typed = isList && !opensAsProse && pieces.length >= (lead ? 2 : 3) ? asLabels(pieces) : [];
  if (typed.length > 0) return typed;
  const inner = (ordered ? ORDER : OPTIONS)
    .exec(text)?.[1]
    ?.replace(/ (?:but|at|during|when|because) (?![^,]*,).*/, '');
  const parts = inner?.split(ordered ? /,? (?:and then|then|and) |, / : AND_OR) ?? [];
  return parts.length >= (ordered ? 3 : 2) ? asLabels(parts) : [];
}

/** The school activities named, in the order written, in the teacher's words. */
export function namedActivities(text: string): { label: string; at: number }[] {
  return NAMED_ACTIVITIES.flatMap(([words]) => {
    const hit = words.exec(text);
    return hit ? [{ label: asLabel(hit[0]) ?? hit[0], at: hit.index }] : [];
  }).sort((a, b) => a.at - b.at);
}

const FIRST_THEN = /\bfirst:? (?!then\b|and\b|thing\b)([^.,;]{2,50}?)[,;]? (?:and )?then:? ([^.,;]{2,50})/i;
const MOVING_ON = /\b(?:from|stop(?:ping)?|leav(?:e|ing)|com(?:e|ing) off|finish(?:ing)?|put(?:ting)? away)\b/i;
const ONLY_WANTS =
  /(?<!n['’]t |not )\b(?:wants?|asks? for|asking for) (?:to (?:play (?:on |with )?|be on |go on )?)?(?:the |his |her )?$/i;
const WANTED = /\b(?:wants?|loves?|likes?|prefers?|rather|before)\b/i;

/** Two things in the order that they happen. */
export function firstAndThen(text: string): string[] {
  const stated = FIRST_THEN.exec(text)?.slice(1).map(asLabel);
  if (stated?.[0] && stated[1]) return [stated[0], stated[1]];
  const [a, b] = namedActivities(text);
  if (!a) return [];
  if (!b) return ONLY_WANTS.test(text.slice(0, a.at)) ? ['Class activity', a.label] : [];
  const [beforeFirst, between] = [text.slice(0, a.at), text.slice(a.at, b.at)];
  if (/\bafter\b/i.test(between) || (MOVING_ON.test(between) && !MOVING_ON.test(beforeFirst)))
    return [b.label, a.label];
  if (MOVING_ON.test(beforeFirst) || WANTED.test(between) || /\bthen\b/.test(between)) return [a.label, b.label];
  return WANTED.test(beforeFirst) ? [b.label, a.label] : [];
}

const CALLED_OFF =
  /([\p{L}\d' ]{2,40}?) (?:(?:is|are|has been|have been|was|will be|gets?) (?:cancell?ed|off|postponed|not on|closed|replaced)|cancell?ed|postponed|called off)|\bno ([\p{L} ]{2,30}?) (?:today|tomorrow|this|on|next)\b|\binstead of ([^.,;]{2,40})/iu;
const IN_ITS_PLACE =
  /\b(?:replaced (?:by|with)|(?:have|having|do|doing|be|going to|go to|watch(?:ing)?|it['’]s) (?=[^.,;]{2,40} instead))([^.,;]{2,40}?)(?: instead|[.,;]|$)|(?:^|, )([^.,;]{2,30}) instead/i;

/** What is not happening and, when the teacher says, what takes its place. */
export function swapped(text: string): { off: string; instead?: string } | undefined {
  const named = (hit: RegExpExecArray | null | undefined) => {
    const words = hit
      ?.slice(1)
      .find(Boolean)
      ?.replace(/^.*\b(?:when|if|because|but|and|that|be|do|doing|have|having|going to) /i, '');
    return (
      words &&
      asLabel(
        words.replace(/\b(?:today|tomorrow|\w+day)(?:['’]s)?\b|\b(?:this|next) week\b/gi, '').replace(/ on *$/, ''),
      )
    );
  };
  const find = (pattern: RegExp) =>
    sentencesOf(text)
      .map((sentence) => named(pattern.exec(sentence)))
      .find(Boolean);
  const off = find(CALLED_OFF);
  return off ? { off, instead: find(IN_ITS_PLACE) } : undefined;
}
