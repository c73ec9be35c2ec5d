// Finds what, if anything, one sentence asks pupils to do.
import { whileTeacherLeads } from './teacher-led';
import { baseVerb, couldBeEithers, firstWord, isImperative, isTeachingVerb, opensWithAction } from './verbs';

/** Who the text speaks to. `notes` is a teacher's own short plan, where a bare order is usually for the class. */
export type Voice = 'teacher' | 'pupil' | 'notes';

export interface Directive {
  /** `order`: starts with a verb. `role`: an order for one named player. `unclear`: pupils act, but rules cannot say how. */
  form: 'order' | 'question' | 'role' | 'unclear';
  words: string;
  /** How sure we are that every pupil does this, from 0 to 1. */
  certainty: number;
  /** "in pairs", "after 10 minutes": what opened the sentence and still matters. */
  setting?: string;
  /** The words were about pupils, so "their" means the reader and "you" means the teacher. */
  reported?: boolean;
  role?: string;
  /** From shorthand, so small words may be missing. */
  clipped?: boolean;
}

/** The certainty of a bare order that could be the teacher's or the pupils'. */
export const EITHER = 0.31;

const PUPIL_NOUN =
  '(?:students?|pupils?|learners?|children|child|kids?|class|groups?|pairs?|teams?|partners?|players?|members?|participants?|tables?)';
const PUPILS = `(?:(?:(?:all|both|each|every|the|your|a|of|few|some|several|small|whole|two|group|team|other) ){0,3}${PUPIL_NOUN}(?: (?:in|of) (?:the|each|their) (?:pair|group|team|class))?|everyone|everybody|\\{pupil\\})`;
const pattern = (source: string) => new RegExp(source, 'i');

const ADVERBS = '(?:(?:then|now|next|first|also|each|all|both|again|finally|\\w{3,}[^p]ly),? )*';
const FILLER = pattern(
  `^(?:["“‘(]|(?:and|but|so|then|now|next|first|second|third|also|please|finally|lastly|afterwards?|later|after (?:that|this)|to (?:begin|start|finish|end)(?: with)?|at this point|today|ok|(?!apply|supply|multiply|tally)\\w{3,}ly)\\b,? )+`,
);
const OPENING_CLAUSE = pattern(
  `^((?:when|once|after|before|while|as|if|unless|for|in|on|at|with|using|working|during|from|by|where|without|towards?|based|since|because|to)\\b[^,]{1,90}?)(?:, (?:then )?| (?=(?:they|${PUPILS}) (?:will |to |must )?\\w+ )(?<=minutes |pairs |groups |of \\d |books |then ))`,
);
const OPENING_WORD = /^(?:for|then|when|after|once|in|now)\b[^,]*?—/i;
const OPENING_PHRASE = /^((?!.*["“])(?:[\w-]+ ){0,3}[\w-]+)(?:,|:| [-–—]) (?:then )?/;
// An overview says what the steps below will say again, and out of order.
const OVERVIEW =
  /^(?:in|during|by the end of|throughout) (?:this|these|the) (?:lesson|activity|unit|module|notebook|project|session)s?,? /i;
const KEPT_SETTING =
  /^(?:(?:working )?(?:in|with|on) (?!this|that|order|addition|particular|other|general|the (?:end|next|last|first|following))|using|where|without|after \d|for \d|for each)/i;

const DELEGATED = pattern(
  `^(?:(?:have|let) (?:${PUPILS}|them|volunteers) (?:(?:in pairs|in groups),? )?|(?:ask|tell|invite|instruct|get|encourage|challenge|direct|allow|prompt|remind|help|guide|give) (?:${PUPILS}|them) (?:(?:\\S+ ){0,3}(?:time|minutes|chance|opportunity) )?to |(?:guide|support|lead) (?:${PUPILS}|them) (?:in|through) (?=\\w+ing )|(?:provide|allow|give|leave) (?:\\S+ ){1,4}for (?:${PUPILS}|them) to |(?:tell|explain to|explain) (?:${PUPILS} |them )?(?:that )?(?:they|${PUPILS}) (?:will|are going to|should|must|need to|are to) )${ADVERBS}`,
);
const ASKED = pattern(`^ask (?:(?:${PUPILS}|them) )?(?=(?:if|whether|what|which|why|how|where|who)\\b)`);
const MODAL =
  '(?:(?:will|must|should|can|may|to|needs? to|ha(?:ve|s) to|(?:is|are)(?: now)?(?: going| asked| encouraged| expected| invited| required)? to) )';
const PUPILS_ACT = pattern(
  `^(?:${PUPILS}|they)(?:,? (?:working )?in (?:pairs|groups(?: of \\w+)?),?)? ${ADVERBS}(${MODAL}{0,2})${ADVERBS}(?:be (?=\\w+ing))?`,
);
const READER_ACTS = pattern(
  `^(?:let['’]?s |let us |(?:your (?:job|task|challenge|goal) is|be sure|make sure|remember|don['’]t forget|try) to |see if you can |(?:(?:the \\w+ of )?you|we|your (?:group|team))(?:['’]ll|['’]re going to| ${ADVERBS}${MODAL}{1,2}))\\s?${ADVERBS}`,
);
const NAMED_ROLE = pattern(
  `^((?:the|one|another) (?:[“"]?\\w+[”"]? ){1,2}?|(?:player|partner|pupil|student) [12ab] )${ADVERBS}(?=\\w+s\\b)`,
);
const PERSON = /(?:er|or|ist|ain|pupil|student|child|person|scribe|[12ab])[”"]? $|^the [“"]/i;
const GROUPING = pattern(
  `^(?:(?:divid|split|put|break|organi[sz]|arrang|sort|plac|group)\\w* (?:up )?(?:${PUPILS}|them) (?:up )?in(?:to)?|(?:${PUPILS}|you) (?:is|are|will(?: now)? be) (?:divided|split|put) into|divide into) ((?:\\w+ ){0,2}?)(pairs|groups|teams)( of (?:about )?(?!the|equal|similar|mixed)\\w+(?: ?(?:-|–|to|or) ?\\d+)?)?`,
);
const TEACHERS_BUSINESS = pattern(
  `\\b(?:(?:the|your|each|a|to|for|all|some|any) ${PUPIL_NOUN.replace('|tables?', '').replace('|partners?', '')}|students|pupils|learners|children|volunteers?|your classroom|on the (?:white|black|chalk|smart)?board|aloud to|in advance|ahead of time|beforehand|make sure)\\b`,
);
const PUPILS_IN_NOTES =
  /^(?:describe|define|highlight|check|collect|present|take (?!the register)|explain (?:why|your)|set up|observe)/i;
const NEEDS_PUPILS = pattern(`\\b(?:must|should|will|can|is|are) (?:then |now )?(?:be )?\\w+(?:ed|en|wn)\\b`);
const MENTIONS_PUPILS = pattern(`\\b(?:students?|pupils?|learners?|children)\\b`);

function grouping(text: string): Directive | undefined {
  const [, , unit, size = ''] = GROUPING.exec(text) ?? [];
  if (!unit) return undefined;
  const words =
    unit === 'pairs'
      ? 'find a partner'
      : `get into ${size ? 'a' : 'your'} ${unit.slice(0, -1)}${size.replace('about ', '')}`;
  return { form: 'order', words, certainty: 0.75 };
}

/** The rest of a sentence as an order, if it starts with something a pupil can be seen doing. */
function order(rest: string, certainty: number, reported: boolean): Directive | undefined {
  const words = rest.replace(/^(?:tr(?:y|ies)|attempts?|learns? how|be ready|needs?|continues?|gets?) to /i, '');
  return opensWithAction(words) && !/^\w+ (?:is|are|of(?<!think of))\b/.test(words)
    ? { form: 'order', words, certainty, reported }
    : undefined;
}

function aboutPupils(text: string, voice: Voice): Directive | undefined {
  const delegated = DELEGATED.exec(text);
  if (delegated) {
    const isNudge = /^(?:encourage|remind|help|allow)/i.test(text);
    return order(text.slice(delegated[0].length), isNudge ? 0.6 : 1, true);
  }
  const asked = ASKED.exec(text);
  if (asked && voice !== 'pupil') {
    const rest = text.slice(asked[0].length);
    const isDirect = /\?/.test(rest) && /^\w+ (?:\w+ )?(?:is|are|do|does|did|can|could|would|will)\b/i.test(rest);
    return isDirect
      ? { form: 'question', words: rest, certainty: 0.7 }
      : { form: 'order', words: `say ${rest}`, certainty: 0.75, reported: true };
  }
  const subject = PUPILS_ACT.exec(text);
  const isThey = /^they/i.test(text);
  if (!subject || (isThey && voice === 'pupil')) return undefined;
  const isOptional = /\b(?:can|may|encouraged)\b/.test(subject[1] ?? '') || /^a /i.test(text);
  const rest = text.slice(subject[0].length);
  // "Pupils use…" is a plan, but "Children work in mines" would be too; a bare verb after "they" is the weakest sign.
  const certainty = isOptional ? 0.55 : isThey ? 0.85 : 0.95;
  return /^\w+ing\b/.test(rest) && !/be $/.test(subject[0]) && !/^(?:s|br|str|sw)ing/.test(rest)
    ? undefined
    : order(rest, certainty, true);
}

function toReader(text: string, voice: Voice): Directive | undefined {
  const spoken = READER_ACTS.exec(text);
  if (spoken) {
    const certainty = /\b(?:can|may)\b/.test(spoken[0]) ? 0.45 : 0.8;
    return voice === 'pupil' ? order(text.slice(spoken[0].length), certainty, false) : undefined;
  }
  const verb = firstWord(text);
  if (voice === 'pupil') {
    return isImperative(text) && !(MENTIONS_PUPILS.test(text) && isTeachingVerb(verb))
      ? order(text, 0.9, false)
      : undefined;
  }
  if (!isImperative(text)) return whileTeacherLeads(text);
  if (/\b(?:to|with) (?:your|a) partner\b/i.test(text) && !MENTIONS_PUPILS.test(text)) return order(text, 0.9, false);
  const isTeachers =
    TEACHERS_BUSINESS.test(text) || (isTeachingVerb(verb) && !(voice === 'notes' && PUPILS_IN_NOTES.test(text)));
  if (voice === 'notes' && !isTeachers) return order(text, 0.8, /\btheir\b/.test(text));
  const led = whileTeacherLeads(text);
  if (led || isTeachers || /\btheir\b/.test(text)) return led;
  return order(text, couldBeEithers(verb) ? EITHER : 0.6, false);
}

function namedRole(text: string): Directive | undefined {
  const [whole, role = ''] = NAMED_ROLE.exec(text) ?? [];
  if (
    !whole ||
    !PERSON.test(role) ||
    /teacher|educator|instructor|answer|number|water|paper|computer|order|\b(?:who|which|that) |^(?:one|another) person/i.test(
      role,
    )
  )
    return undefined;
  const found = order(text.slice(whole.length), 0.6, true);
  return found && { ...found, form: 'role', role: role.trim() };
}

/** "Begin by asking pupils to…" is "Ask pupils to…". */
const withoutRunUp = (text: string) =>
  text.replace(
    /^(?:begin|start|end|finish|close|conclude|open|continue|wrap up|follow up)(?: [\w-]+){0,3}? by (\w+ing)\b/i,
    (whole, verb: string) => baseVerb(verb) ?? whole,
  );

function mainClause(clause: string, voice: Voice): Directive | undefined {
  const text = withoutRunUp(clause);
  return grouping(text) ?? aboutPupils(text, voice) ?? toReader(text, voice) ?? namedRole(text);
}

const QUESTION =
  /^(?:what|which|why|how|where|when|who|is|are|do|does|did|can|could|would|will|was|were|have(?! a )|has|if|should)(?: \S+){3}.*\?["”’)]?$/i;
// "Give out the cards and have pupils sort them": the pupils' part starts mid-sentence.
const LATER_DELEGATION = pattern(
  `(?:[,;:] |—| and | then )(?:and |then )*(?=(?:have|let|ask|tell|invite|instruct|get|challenge) (?:${PUPILS}|them) |(?:${PUPILS}|they) (?:will|must|should) |pupils )`,
);

export function findDirective(sentence: string, voice: Voice): Directive | undefined {
  const text = sentence
    .replace(/ ?—[^—]*— ?/, (aside) => (OPENING_WORD.test(sentence) ? ', ' : aside))
    .replace(FILLER, '');
  if (OVERVIEW.test(text)) {
    const summary = mainClause(text.replace(OVERVIEW, ''), voice);
    return summary && { ...summary, certainty: Math.min(0.5, summary.certainty) };
  }
  const direct = mainClause(text, voice);
  if (direct && !(direct.certainty < 0.5 && LATER_DELEGATION.test(text))) return direct;

  const [opening, clause = ''] = OPENING_CLAUSE.exec(text) ?? OPENING_PHRASE.exec(text) ?? [];
  const after = opening && mainClause(text.slice(opening.length).replace(FILLER, ''), voice);
  const isConditional =
    /^(?:if|unless|for (?:\w+ ){0,3}(?:students|pupils|children|learners|those|example|instance)|as an? )/i.test(text);
  const discount = isConditional ? 0.35 : 1;
  if (after && !(after.certainty < 0.5 && LATER_DELEGATION.test(text))) {
    const setting = KEPT_SETTING.test(clause) ? clause : undefined;
    const isForPupils = /pairs|groups|partner|\btheir\b/.test(setting ?? '');
    return { ...after, certainty: isForPupils ? Math.max(0.9, after.certainty) : after.certainty * discount, setting };
  }

  const later = LATER_DELEGATION.exec(text);
  const delegated = later && aboutPupils(text.slice(later.index + later[0].length), voice);
  if (delegated) return { ...delegated, certainty: delegated.certainty * discount * 0.9 };

  const question = text.replace(/^(?:ask|discuss|question|q)\b[^:"“]{0,30}[:,]? ?["“]?(?=\p{Lu}|wh|how)/iu, '');
  if (QUESTION.test(question)) return { form: 'question', words: question, certainty: question === text ? 0.3 : 0.7 };

  const isImplied =
    voice === 'pupil'
      ? NEEDS_PUPILS.test(text) && /\b(?:must|should)\b/.test(text)
      : PUPILS_ACT.test(text) && MENTIONS_PUPILS.test(text);
  return isImplied && !isConditional ? { form: 'unclear', words: text, certainty: 0.35 } : undefined;
}
