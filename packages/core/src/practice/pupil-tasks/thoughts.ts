// Splits what a pupil typed into separate thoughts. Each keeps their exact words.
import { respellTask } from '.';
import { oneLine, withoutFullStop, wordSet } from '../../text/words';

const VERBS = wordSet(`
  add answer ask bring build calculate call check choose circle clean collect colour color compare complete copy count
  cut describe design do draw email empty explain feed fill find finish fold get give glue hand highlight label learn
  list look make match measure name pack paint pick plan plot practice practise print put read record research return
  revise send solve sort stick study take tidy underline use walk wash watch water work write
`);
const BREAK = /[\n;•]|[.!?,](?!\d)|\b(?:and then|and also|after that|then|also|plus)\b|(?:^|\s)(?:\d[.)]|-)\s/i;
const LEAD_IN =
  /^(?:(?:there['’]?s|and|but|so|first|next|finally|oh|i|we|still|really|have|ive|i['’]ve|need|got|gotta|must|should|want|to) )+/i;
const FILLER = /^(?:(?:um+|erm|ok|okay|well) |(?:idk|dunno) (?=there|i |my ))+/i;
const NEW_SUBJECT = /^(?:i|im|ive|my)\b/;
const SOON = /\b(?:today|tonight|tomorrow|now|next lesson|overdue|late|urgent|this (?:morning|afternoon))\b/;
const DUE = /^(?:it['’]?s |it is |that['’]?s )?due\b/i;
const LATER = /\b(?:next (?:week|month|term)|weekend|weeks|holidays?|no rush)\b/;
const FEELING =
  /\b(?:worried|worry|scared|nervous|anxious|stressed|panic\w*|upset|sad|crying|angry|(?:mad|cross) (?:at|with)|fell out|ignoring me|cry|overwhelmed|lonely|(?:feel|im|i am) (?:so )?(?:stupid|dumb|useless)|hates? me)\b/;
const REMARK =
  /^(?:(?:it|its|this|that|they|there)\b|due\b|help\b|please\b)|\b(?:dont know|cant|dont (?:get|want|understand)|hate|boring|stuck|havent started)\b/;

export interface Thought {
  words: string;
  /** Starts with a verb, so it reads as a step as it stands. */
  isInstruction: boolean;
  isFeeling: boolean;
  /** Says something about a task without being one: "it is so boring". */
  isRemark: boolean;
  /** 0 is needed soon, 1 has no date, and 2 is for later. */
  urgency: number;
}

const startsWithVerb = (words: string) => VERBS.has(respellTask(words).split(' ')[0]!);

/** "And" parts two thoughts only before a new verb or subject, so "cats and dogs" and "draw and label" stay whole. */
function splitAtAnd(piece: string, everyAnd: boolean): string[] {
  const parts: string[] = [];
  for (const part of piece.split(/ and /)) {
    const previous = parts[parts.length - 1];
    const isNew = startsWithVerb(part) || NEW_SUBJECT.test(respellTask(part));
    const followsTopic = /\b(?:about|on|between)\b/i.test(previous ?? '');
    if (previous === undefined || (isNew && previous.includes(' ')) || (everyAnd && !followsTopic)) parts.push(part);
    else parts[parts.length - 1] = `${previous} and ${part}`;
  }
  return parts;
}

function readThought(piece: string): Thought {
  const plain = respellTask(piece);
  const isFeeling = FEELING.test(plain.split(/\babout\b/)[0]!) && !startsWithVerb(piece);
  const isRemark = REMARK.test(plain);
  const words = isFeeling || isRemark ? piece : piece.replace(LEAD_IN, '');
  const urgency = SOON.test(plain) ? 0 : LATER.test(plain) ? 2 : 1;
  return { words, isInstruction: startsWithVerb(words), isFeeling, isRemark, urgency };
}

/** "Due tomorrow" is not a thought of its own: it dates the one before. */
function withDueDates(thoughts: Thought[]): Thought[] {
  const isDate = (thought?: Thought) => thought !== undefined && DUE.test(thought.words);
  return thoughts.flatMap((thought, at) => {
    const next = thoughts[at + 1];
    if (at > 0 && isDate(thought)) return [];
    return [next && isDate(next) ? { ...thought, urgency: next.urgency } : thought];
  });
}

export function readThoughts(text: string, isList: boolean): Thought[] {
  const thoughts = text
    .split(BREAK)
    .flatMap((piece) => splitAtAnd(oneLine(piece), isList))
    .map((piece) => withoutFullStop(piece.trim().replace(FILLER, '')))
    .filter((piece) => /\p{L}{2}/u.test(piece))
    .map(readThought);
  return withDueDates(thoughts);
}
