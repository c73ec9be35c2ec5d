// Board labels taken from the teacher's own words.
import { firstPersonVoice } from '../../account/first-person';
import { asInstruction } from '../../account/grammar';
import { NAMED_ACTIVITIES } from '../../practice/visuals/activities';
import { MESSAGES } from '../../practice/visuals/messages';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { capitalise, oneLine, withoutFullStop } from '../../text/words';

export const MOST_WORDS = 4;
const POSSESSIVE = /\b(?:his|her|their|your) (?=\w)/gi;
const FILLER = /\b(?:the|a|an|my|our|some) /gi;
const LEAD =
  /^(?:(?:and|or|then|finally|also|maybe|either|to|the|a|an|my|our|some|just|(?:going|goes) (?=to )|it['’]s|there is|there['’]s) )+/i;
const TAIL =
  / (?:and|or|with|in|on|at|to|for|from|by|into|onto|before|after|when|because|but|so|as|which|that|is|are|until|without|during|instead|if|using|under|over|next to)\b/gi;
const NOT_A_THING =
  /^(?:non[- ]?(?:verbal|speaking)|autistic|adhd|eal|aged? \d+|y(?:ear ?)?\d+|he|she|they|it|we|but|so|because|which|who|is|are|was|gets? (?:very |really )?(?:upset|angry|stuck|lost|anxious|distracted|overwhelmed)|can['’]?t|cannot|won['’]?t|doesn['’]?t|refus\w+|cr(?:y|ies)|scream\w*|hits?|struggl\w+|forgets?|keeps|especially|often|usually|always|sometimes|etc|never|(?:where|why|how|what|when)$)\b/i;
const CUT_TOO_SOON =
  /^(?:go|put(?: \w+){0,2}|sit|come|get|line|listen|wait|look|walk|take|back|turn|hand|log|sign|ask|talk|return)$/i;

export const size = (text: string): number => text.split(' ').length;

/** Four words or fewer, cut only where a phrase ends. Undefined when the words are not a thing to put on a card. */
export function asLabel(words: string): string | undefined {
  const phrase = withoutFullStop(
    oneLine(words.replace(/["“”]|\([^()]{0,80}\)/g, ''))
      .replace(POSSESSIVE, 'my ')
      .replace(LEAD, ''),
  );
  if (!phrase || NOT_A_THING.test(phrase) || !isAffirming(phrase) || isLeftOut(phrase)) return undefined;
  const bare = phrase.replace(FILLER, '').replace(/ (?:it|them)(?= (?:back|away|in|on)\b)/, '');
  const cuts = [...bare.matchAll(TAIL)].map(({ index }) => bare.slice(0, index)).reverse();
  const label = [
    phrase,
    bare,
    bare.replace(
      /^(?:put|place|move|hang|go|get|take|do|have|play with|playing with|going) (?:to |for |on (?=\w+ \w))?(?!(?:up|out|off|on|in|away)\b)/i,
      '',
    ),
    ...cuts.filter((cut) => !CUT_TOO_SOON.test(cut)),
    ...cuts.filter((cut) => size(cut) > 1),
  ].find((each) => size(each) <= MOST_WORDS);
  return label && (/^ipad/i.test(label) ? label.replace(/^ipad/i, 'iPad') : capitalise(label.replace(/\bpe\b/, 'PE')));
}

/** A typed step, which may be told of the pupil: "she gets her coat". */
export function stepLabel(piece: string): string | undefined {
  const message = /^(?:to )?(?:say|tell \w+|show \w+) (?:that |when |if )?(s?he\b.*)/i.exec(piece)?.[1];
  if (message) return asLabel(firstPersonVoice(message)(message));
  return asLabel(size(piece) > 1 && !/^(?:ipad|I\b)/i.test(piece) ? asInstruction(piece) : piece);
}

const A_STATE = /^(?:stuck|finished|done|fine|ok|ready|tired|hot|cold|lost|worried|scared|upset|angry|bored)$/i;
const SAID_OF_THE_PUPIL = /^(?:is|has|needs|wants|feels|would|can['’]?t|cannot|(?:does|did)(?:n['’]?t| not))\b/i;

/** Something that the pupil needs to say, in their own voice: "she's finished" becomes "I am finished". */
export function messageLabel(piece: string): string | undefined {
  const told = A_STATE.test(piece) ? `she is ${piece}` : SAID_OF_THE_PUPIL.test(piece) ? `she ${piece}` : piece;
  if (!/^(?:s?he|they)\b/i.test(told)) return stepLabel(piece);
  const message = firstPersonVoice(told)(told).replace(/ and .*/, '');
  if (!isAffirming(message) || isLeftOut(message)) return undefined;
  if (size(message) <= MOST_WORDS) return message;
  // Cut short, "I can't have any dairy" could lose the word that matters.
  const wanted = /^I (?:need|want|would like) (.*)/.exec(message)?.[1];
  return MESSAGES.find(([named]) => named.test(piece))?.[1] ?? asLabel(wanted ?? message.replace(/^I (?:am )?/, ''));
}

/** The school activities named, in the order written, in the teacher's words. */
export function namedActivities(text: string): { label: string; at: number }[] {
  return NAMED_ACTIVITIES.flatMap(([words]) => {
    const hit = words.exec(text);
    return hit ? [{ label: asLabel(hit[0]) ?? hit[0], at: hit.index }] : [];
  }).sort((a, b) => a.at - b.at);
}

const FIRST_THEN =
  /\bfirst:? (?!then\b|and\b|thing\b|time\b|day\b)([^.,;]{2,60}?)[,;]? (?:and )?then:? ([^.,;]{2,60})/i;
const WHO_DOES_IT = /^(?:s?he|they|we) (?:(?:needs?|has|have|gets?) to |can |may |will |must )?/i;
const MOVING_ON = /\b(?:from|stop(?:ping)?|leav(?:e|ing)|com(?:e|ing) off|finish(?:ing)?|put(?:ting)? away)\b/i;
const ONLY_WANTS =
  /(?<!n['’]t |not )\b(?:wants?|asks? for|asking for) (?:to (?:play (?:on |with )?|be on |go on )?)?(?:the |his |her )?$/i;
const WANTED = /\b(?:wants?|loves?|likes?|prefers?|rather|before)\b/i;

/** Two things in the order that they happen. */
export function firstAndThen(text: string): string[] {
  const stated = FIRST_THEN.exec(text)
    ?.slice(1)
    .map((part) => asLabel(part.replace(WHO_DOES_IT, '')));
  if (stated?.[0] && stated[1]) return [stated[0], stated[1]];
  const [a, b] = namedActivities(text);
  // What happens between two things is a routine of its own.
  if (!a || /\bbetween\b/i.test(text.slice(a.at))) return [];
  if (!b) return ONLY_WANTS.test(text.slice(0, a.at)) ? ['Class activity', a.label] : [];
  const [beforeFirst, between] = [text.slice(0, a.at), text.slice(a.at, b.at)];
  if (/\bafter\b/i.test(between) || (MOVING_ON.test(between) && !MOVING_ON.test(beforeFirst)))
    return [b.label, a.label];
  if (
    MOVING_ON.test(beforeFirst) ||
    WANTED.test(between) ||
    /\b(?:then|until|followed by|(?:go|goes|going|move|moves|back|time) (?:on )?(?:to|for)|to (?:do|start))\b/.test(
      between,
    )
  )
    return [a.label, b.label];
  return WANTED.test(beforeFirst) ? [b.label, a.label] : [];
}
