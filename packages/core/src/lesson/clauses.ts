// Splits a sentence wherever the actor or the action changes, and keeps the clauses in which pupils act.
import { wordCount } from '../text/words';
import { bareOrder, isSubjectAlone, isTeachersOrder, namedActor, withoutRunUp, type Opening } from './actors';
import type { Directive, Voice } from './directive';
import { namedTask } from './named-task';
import { whileTeacherLeads } from './teacher-led';
import { baseVerb, firstWord, isImperative, opensWithAction } from './verbs';

const JOINT =
  /(["“][^"”]*["”]|\([^()]*\))|,? (?:and )?then,? |[;,]? (?:and|but) (?:also |finally )?|[;:] |, (?:so |who )?| ?[—–] ?(?!\d)| - (?!\d)| (?:->|→|=>|>|\/) |(?<=\)) (?=(?:have|ask|let) them)| (?=(?:while|as|before|so) (?:they|the class|students|pupils|you|I)\b)\w+ /g;
const SUBORDINATE = /while|as|before|so|who/;
const FILLER =
  /^(?:["“‘(]|(?:and|but|so|then|now|next|first|second|third|also|please|finally|lastly|afterwards?|later|after (?:that|this)|to (?:begin|start|finish|end)(?: with)?|at this point|today|ok|(?!apply|supply|multiply|tally)\w{3,}ly)\b(?:,? |$))+/i;
/** Opens a phrase that comes before the main clause. */
const LEADS =
  /^(?:when|once|after|before|while|whilst|as|if|unless|for|in|on|at|with|using|working|during|from|by|where|without|towards?|based|since|because|to|back|whether|although|seated|individually|independently)\b/i;
const SETTING =
  /^(?:(?:working )?(?:in|with) (?:a |your |their |small )?(?:pairs|partner|groups?|teams?)|(?:on|in) (?:your |their |a )?\w*(?:board|book|paper|own|sheet)|using|without|after \d|for \d|for each \w|working alone|on the back)/i;
const CONDITION =
  /^(?:if|unless|for (?:\w+ ){0,3}(?:students|pupils|children|learners|those|example|instance)|as an? |with (?!an? |your |the )\w+ \w+ing|since|because|although|time permitting|optional)/i;
// An overview says what the steps below will say again, and out of order.
const OVERVIEW =
  /^(?:in|during|by the end of|throughout) (?:this|these|the) (?:lesson|activity|unit|module|notebook|project|session)/i;
const SPEAKS_OF_PUPILS =
  /^(?!.*\byour?\b).*\b(?:(?<!of )their|themselves|(?:him|her)self|they (?:can|could\w*|find|found|see|saw|think|know|heard?|notice|need|want|like|used))\b/;
const SUBJECT_AHEAD =
  / (?=(?:I|we|they|students|pupils|learners|children|everyone|each \w+|have (?:them|students)|ask) )/g;
// After these, "and" continues a clause inside the order rather than starting a new one.
const INNER_CLAUSE =
  /\b(?:how|what|why|whether|if|when|where|which|who|that|so|because|until|to \w+ (?:the|an?|your|their))\b/i;
export const OBJECT_FOLLOWS =
  /^\S+ (?:the|an?|your|their|his|her|each|one|two|three|\d+|it|them|both|up|down|out|back|to|in|into|on|at|with|what|how|which|why|who|where|whether|if|this|these|some|all|any|around|about)\b/i;
const POINTS_BACK =
  /\b(?:it|them|they|its)\b|\b(?:this|these|those|that|both|(?<!best |\best )one)(?:$| (?:in|on|to|down|up|with|into|for|as|out|again)\b)/i;

/** Past this many characters, two linked actions are better apart. */
const ONE_BREATH = 80;

interface Piece {
  joint: string;
  text: string;
  /** Its sentence is a run of orders: "peel banana, chop apple, add juice". */
  inChain?: boolean;
}

/** "Draw and label", "Pupils then write" and "float / sink" each hold together. */
const joinsNothing = (before: string, joint: string, after: string) =>
  (joint === ' and ' && /^\w+$/.test(before)) ||
  (joint === ' then ' && before.length < 60 && isSubjectAlone(before)) ||
  (joint === ' / ' && /^\w+(?:$| \W| \w+ \/)/.test(after) && !isImperative(after));

function piecesOf(sentence: string): Piece[] {
  const pieces: Piece[] = [];
  let start = 0;
  let joint = '';
  for (const match of sentence.matchAll(JOINT)) {
    if (
      match[1] ||
      joinsNothing(
        sentence.slice(start, match.index),
        match[0],
        sentence.slice(match.index + match[0].length, match.index + 40),
      )
    )
      continue;
    pieces.push({ joint, text: sentence.slice(start, match.index) });
    joint = match[0];
    start = match.index + joint.length;
  }
  return [...pieces, { joint, text: sentence.slice(start) }];
}

const isBreak = (joint: string) => /then|[;>→/]/.test(joint);

/** The same actor goes on to a new action, which makes sense on a card of its own. */
function isNextAction(current: Opening, { joint, text, inChain }: Piece, rest: string, voice: Voice): boolean {
  const isInChain = inChain && joint === ', ';
  const agrees = /[^s]s$/.test(firstWord(current.words)) ? /s$/.test(firstWord(text)) : isInChain || isImperative(text);
  if (!agrees || !opensWithAction(text, isInChain && !/^\w+ \w+s$/.test(text)) || /:/.test(joint)) return false;
  if (isInChain || (voice === 'notes' && !/and/.test(joint)))
    return wordCount(current.words) >= 2 && wordCount(text) >= 2 && !POINTS_BACK.test(text);
  const isListItem = joint === ', ' && /\b(?:and|or)\b/.test(rest);
  const isLong = current.words.length + text.length > ONE_BREATH;
  const standsAlone = wordCount(current.words) >= 3 && wordCount(text) >= 3 && (isLong || !POINTS_BACK.test(text));
  return (
    standsAlone && (isBreak(joint) || (!INNER_CLAUSE.test(current.words) && (OBJECT_FOLLOWS.test(text) || !isListItem)))
  );
}

/** "With a partner they write…": a lead with no comma after it. */
function afterLead(text: string, voice: Voice): { lead: string; opening?: Opening } {
  for (const { index } of text.matchAll(SUBJECT_AHEAD)) {
    const opening = index > 8 ? namedActor(text.slice(index + 1), voice) : undefined;
    if (
      opening &&
      !/\b(?:that|if|what|how|where|when|while|as|once|after|before)(?: the| all| your)?$/i.test(text.slice(0, index))
    )
      return { lead: text.slice(0, index), opening };
  }
  return { lead: text };
}

/** A piece that names a new actor. "…while they walk" and "…what they see" only carry on the current clause. */
function newActor(current: Opening | undefined, { joint, text }: Piece, voice: Voice): Opening | undefined {
  const isSubordinate = current?.actor !== 'teacher' && SUBORDINATE.test(joint);
  if (voice === 'pupil' && current?.actor === 'other') return undefined;
  const named =
    namedActor(text, voice) ?? (LEADS.test(text) && !isSubordinate ? afterLead(text, voice).opening : undefined);
  const isInside =
    current?.actor === 'pupils' &&
    !isBreak(joint) &&
    !joint.startsWith(',') &&
    INNER_CLAUSE.test(current.words.replace(/\([^()]*\)/g, ''));
  return named?.actor === 'pupils' && (isSubordinate || isInside) ? undefined : named;
}

/** A piece that opens with a verb, when it starts a clause rather than carrying one on. */
function newAction(current: Opening | undefined, piece: Piece, rest: string, voice: Voice): Opening | undefined {
  const { joint, text } = piece;
  switch (current?.actor) {
    case undefined:
      return bareOrder(text, voice);
    case 'teacher':
      return isBreak(joint) ? bareOrder(text, voice) : undefined;
    case 'other': {
      const followsLabel = wordCount(current.words) <= 4 && !/and/.test(joint);
      return !SUBORDINATE.test(joint) && (voice === 'notes' || followsLabel || isBreak(joint))
        ? bareOrder(text, voice)
        : undefined;
    }
    case 'pupils':
      if (voice !== 'pupil' && isTeachersOrder(text) && /\b(?:them|students|pupils)\b/.test(text))
        return { actor: 'teacher', words: text };
      return isNextAction(current, piece, rest, voice)
        ? { ...current, words: text, certainty: current.certainty * 0.97 }
        : undefined;
  }
}

const withoutFiller = (text: string) =>
  withoutRunUp(text.replace(FILLER, '').replace(/^[A-Z]{4,}(?= [a-z])/, (shouted) => shouted.toLowerCase()));

function clausesOf(sentence: string, voice: Voice): { leads: string[]; clauses: Opening[] } {
  const leads: string[] = [];
  const clauses: Opening[] = [];
  const pieces = piecesOf(sentence);
  const inChain = pieces.filter(({ joint, text }) => joint === ', ' && isImperative(text)).length >= 2;
  pieces.forEach((typed, index) => {
    const piece = { ...typed, text: withoutFiller(typed.text), inChain };
    const current = clauses[clauses.length - 1];
    if (!current && (!piece.text || LEADS.test(piece.text))) {
      const { lead, opening } = afterLead(piece.text, voice);
      if (lead) leads.push(lead);
      if (opening) clauses.push(opening);
      return;
    }
    const rest = pieces
      .slice(index, index + 4)
      .map((each) => each.joint + each.text)
      .join('');
    const opening = newActor(current, piece, voice) ?? newAction(current, piece, rest, voice);
    if (opening) clauses.push(opening);
    else if (!current || (voice === 'notes' && startsNewNote(typed, pieces[index - 1], pieces[index + 1]))) {
      clauses.push({ actor: 'other', words: piece.text });
    } else current.words += typed.joint + typed.text;
  });
  return { leads, clauses };
}

/** In shorthand, what follows a comma or a dash is a separate note, unless it plainly carries on the last one. */
function startsNewNote({ joint, text }: Piece, previous?: Piece, next?: Piece): boolean {
  const isShort = (piece?: Piece) => piece?.joint === ', ' && wordCount(piece.text) <= 2 && !isImperative(piece.text);
  const isListed =
    joint === ', ' &&
    (isShort(previous) ||
      /^\w+ or \w+$/.test(text) ||
      (wordCount(text) <= 3 && next !== undefined && /^,|and/.test(next.joint) && !isImperative(next.text)));
  const isAsked = /[-–:]/.test(joint) && /^(?:wh|how)|\?$/i.test(text);
  const leansBack = isImperative(text) && POINTS_BACK.test(text);
  return !(/^,? and (?!then)/.test(joint) || SUBORDINATE.test(joint) || isListed || isAsked || leansBack);
}

function directiveOf(clause: Opening, voice: Voice): Directive | undefined {
  if (clause.actor === 'teacher') return whileTeacherLeads(clause.words);
  if (clause.actor === 'other')
    return voice === 'notes' ? (whileTeacherLeads(clause.words) ?? namedTask(clause.words)) : undefined;
  const { actor: _actor, ...directive } = clause;
  return { form: 'order', ...directive };
}

export function readSentence(sentence: string, voice: Voice): { directives: Directive[]; isTeachers: boolean } {
  const { leads, clauses } = clausesOf(sentence, voice);
  const setting = leads.find((lead) => SETTING.test(lead) && wordCount(lead) <= 8);
  const isShared = /pairs|groups|partner|\btheir\b/.test(setting ?? '');
  const discount = leads.some((lead) => CONDITION.test(lead))
    ? 0.35
    : leads.some((lead) => OVERVIEW.test(lead))
      ? 0.52
      : 1;
  const directives = clauses
    .flatMap((clause) => directiveOf(clause, voice) ?? [])
    .map((each, index) => ({
      ...each,
      certainty: (isShared && !each.role ? Math.max(0.9, each.certainty) : each.certainty) * discount,
      ...(index === 0 && { setting }),
      ...(voice !== 'pupil' && SPEAKS_OF_PUPILS.test(each.words) && { reported: true }),
    }));
  const opensWithVerb = voice !== 'pupil' && baseVerb(firstWord(sentence)) === firstWord(sentence).toLowerCase();
  return { directives, isTeachers: opensWithVerb || clauses[0]?.actor === 'teacher' };
}
