// Recognises the start of a clause, and says who acts in it.
import { MADE_UP_NAME } from '../safety/names-made-up';
import { EITHER, type Directive, type Voice } from './directive';
import { baseVerb, couldBeEithers, firstWord, isImperative, isTeachingVerb, opensWithAction } from './verbs';

/** A clause's actor. `words` start at its verb, and `certainty` is how sure we are that every pupil does it. */
export type Opening =
  | ({ actor: 'pupils' } & Omit<Directive, 'form'>)
  | { actor: 'teacher'; words: string }
  | { actor: 'other'; words: string };

const pattern = (source: string) => new RegExp(source.replace(/\s*\n\s*/g, ''), 'i');

const PEOPLE =
  'students?|pupils?|learners?|children|child|kids?|scholars|class|(?:boys|lads) and girls|tamariki|ākonga';
const COMPANY =
  'groups?|pairs?|teams?|partners?|players?|members?|participants?|volunteers?|tables|(?<=each )table|crews?|trios?|triads?|buddies|audience';
export const PUPILS = `(?:(?:(?:all|both|each|every|the|your|a|of|few|some|several|small|whole|one|two|\\d|group|team|other|rest) ){0,4}
  (?:${PEOPLE}|${COMPANY})(?: (?:in|of|per|from) (?:the |each |their )?(?:pair|group|team|class|\\d+))?|everyone|everybody|\\{pupil\\})`;
const ADVERBS = '(?:(?:then|now|next|first|also|each|all|both|again|just|finally|\\w{3,}[^p]ly),? )*';
const MODAL = `(?:(?:will|must|should|can|could|may|to|needs? to|knows? to|ha(?:ve|s) to|gets? (?:\\S+ ){1,3}(?:minutes|time) to
  |(?:is|are|be)(?: now| then| first| also| next)?(?: going| supposed| meant| asked| encouraged| expected| invited| required| challenged)? to) )`;

const DELEGATED = pattern(`^(?:(?:i|we|you|(?:the )?teacher)(?:['’](?:d|ll))? ${ADVERBS}${MODAL}?)?(?:
  (?:ha(?:ve|s)|lets?) (?:${PUPILS}|them) (?:(?:in pairs|in groups),? )?
  |(ask|tell|invite|instruct|get|encourage|challenge|direct|allow|prompt|remind|help|guide|give|want|like)s? (?:${PUPILS}|them)
    (?: (?:\\S+ ){0,4}(?:time|minutes|chance|opportunity))? to (?=\\w)
  |see (?:if|whether) (?:${PUPILS}|they) can (?=\\w)
  |(?:guide|support|lead) (?:${PUPILS}|them) (?:in|through) (?=\\w+ing )
  |(?:provide|allow|give|leave) (?:\\S+ ){1,4}for (?:${PUPILS}|them) to (?=\\w)
  |(?:tell|explain to|explain) (?:${PUPILS} |them )?(?:that )?(?:they|${PUPILS}) (?:will|are going to|should|must|need to|are to) (?=\\w)
  )${ADVERBS}`);
const ASKED = pattern(`^ask (?:(?:${PUPILS}|them) )?(?=(?:if|whether|what|which|why|how|where|who)\\b)`);
const PUPILS_ACT = pattern(
  `^(${PUPILS}|they|each|(?:the )?rest|we)(?:,? (?:working )?in (?:pairs|groups(?: of \\w+)?),?)?(?:['’]ll)? ${ADVERBS}(${MODAL}{0,2})${ADVERBS}(be (?=\\w+ing))?`,
);
const READER_ACTS =
  pattern(`^(?:let['’]?s (?!say\\b)|let us |(?:your (?:job|task|challenge|goal) is|be sure|make sure|remember|don['’]t forget|try) to (?=\\w)
  |see (?:if|whether) you (?:can|are able to) |(?:(?:the \\w+ of )?you|we|your (?:group|team))(?:['’]ll |['’]re going to | ${ADVERBS}${MODAL}{1,2}))${ADVERBS}`);
const TEACHER_ACTS = /^(?:(?:the |your )?(?:teachers?|educators?|instructors?|TA)|i|you)(?:['’]\w+)? \w/i;
const NAMED_ROLE = pattern(
  `^(the (?:[“"][\\w ]+[”"]|\\w+(?:er|or|ist)|captain|scribe)|(?:player|partner|pupil|student) [12ab]|${MADE_UP_NAME}) ${ADVERBS}(?=\\w+s\\b)`,
);
const SIDE_IN_A_GAME = pattern(
  `^(?:the )?(runner|tagger|catcher|thrower|batter|fielder|bowler|defender|attacker|dribbler|chaser|listener|recorder)s ${ADVERBS}${MODAL}?`,
);
const NOT_A_PLAYER =
  /answer|number|water|paper|computer|order|colou?r|flower|river|timer|mirror|motor|counter|letter|ruler|centre|center|layer|powder|weather|author|writer|list/i;
const GROUPING =
  pattern(`^(?:(?:divide|split|put|break|organi[sz]e|arrange|sort|place|group) (?:up )?(?:${PUPILS}|them) (?:up )?in(?:to)?
  |(?:${PUPILS}|you) (?:is|are|will(?: now)? be) (?:divided|split|put) into|(?:divide|split) into)
  (?: \\w+){0,2}? (pair|group|team)s( of (?:about |around |approximately |at least )?(?!the|equal|similar|mixed)\\w+(?: ?(?:-|–|to|or) ?\\d+)?)?`);
const TEACHERS_BUSINESS =
  pattern(`\\b(?:(?:the|your|each|a|to|for|all|some|any|per) (?:${PEOPLE}|groups?|pairs?|teams?)|students|pupils|learners|children
  |volunteers?|your classroom|the room|(?:on )?the (?:white|black|chalk|smart)?board|visuali[sz]er|aloud to|in advance|ahead of time|beforehand
  |the (?:day|night|week) before|make sure|^take (?:a |the )?photos?$|^(?:figure|allow|budget) \\w+ minutes|for homework|collect (?:in )?books|rotation|(?:small|focus|guided) group|a warning|anchor chart|\\w+ group to|(?:a couple of|a few|\\w+) minutes (?:to|for)|suggestions|responses|register|attendance|flipchart|working wall|deliberate mistakes?|under (?:the )?(?:vis|doc cam)|^read aloud (?!to|with|your|their|in)\\w+|^take data|(?:pull|draw) (?:\\w+ )?names|cold call|slide \\d)\\b|^(?:ask|tell|give|show|help|teach|get|have|let|\\w+) them (?:an?|the|how|that|what|to|away|on their)\\b`);
const PUPILS_IN_NOTES =
  /^(?:describe|define|highlight|check|collect|present|take|explain (?:why|your|to)|set up|observe|give (?:one|\d|a reason)|tell (?:a |your )?partner|show (?:a |your |the )?(?:partner|teacher)|show (?:all |your )?work|hold up|note)/i;

const SUBJECT_ALONE = pattern(
  `(?:^|, )(?:${PUPILS}|they|we|you|the \\w+)(?: (?:will|should|must|can))?$| (?:will|should|must|can)$`,
);

/** In "Pupils then write", "then" joins nothing. */
export const isSubjectAlone = (text: string): boolean => SUBJECT_ALONE.test(text);

export const mentionsPupils = (text: string): boolean => /\b(?:students?|pupils?|learners?|children)\b/i.test(text);

/** Pupils act only if what follows is something they can be seen doing. */
function pupils(rest: string, certainty: number, reported: boolean, isVerbNext = false): Opening | undefined {
  const words = rest
    .replace(
      /^learns? (?=(?:\w+ ){0,2}(?:song|verse|chorus|lines|dance|chant|rhyme|actions|spellings)\b)/i,
      'practise ',
    )
    .replace(/^demonstrates? (?=(?:the|their|your) (?!knowledge|understanding|abilit|learning))/i, 'show ')
    .replace(/^(?:gets?|ha(?:ve|s)) (?:\S+ ){1,6}(?:minutes|time) to /i, '')
    .replace(
      /^(?:tr(?:y|ies)|attempts?|learns? how|be ready|(?:is|are) given .{1,30}(?:opportunity|chance|time|in which)|ha(?:ve|s) (?:the|an?) (?:opportunity|chance)|needs?|continues?|gets?) to /i,
      '',
    );
  const isAction =
    opensWithAction(words, isVerbNext) && !/^\w+ not\b/.test(words) && !/^\w+ (?:is|are|of(?<!think of))\b/.test(words);
  return isAction ? { actor: 'pupils', words, certainty, reported } : undefined;
}

function grouping(text: string): Opening | undefined {
  const [whole = '', unit, size = ''] = GROUPING.exec(text) ?? [];
  if (!unit) return undefined;
  const [, task] = /^ to (.+)/.exec(text.slice(whole.length)) ?? [];
  if (task) return pupils(task, 0.9, true);
  const words =
    unit === 'pair'
      ? 'find a partner'
      : `get into ${size ? 'a' : 'your'} ${unit}${size.replace(/about |around |approximately /, '')}`;
  return { actor: 'pupils', words: words + (/^\W*$/.test(text.slice(whole.length)) ? '' : '.'), certainty: 0.72 };
}

function aboutPupils(text: string, voice: Voice): Opening | undefined {
  const delegated = DELEGATED.exec(text);
  const [, helper] = /^(?:have|ask|tell|get) ((?:your|a) partner) /i.exec(delegated?.[0] ?? '') ?? [];
  if (helper && voice === 'pupil') return pupils(`ask ${helper} to ${text.slice(delegated![0].length)}`, 0.9, false);
  if (delegated) {
    const isNudge = /encourage|remind|help|allow/i.test(delegated[1] ?? '') || /volunteer|few|some/i.test(delegated[0]);
    return pupils(
      text.slice(delegated[0].length),
      isNudge ? 0.6 : 1,
      true,
      / to $|(?:students|pupils|learners|participants) $/.test(delegated[0]),
    );
  }
  const asked = voice !== 'pupil' && !text.includes('?') && ASKED.exec(text);
  if (asked) return pupils(`say ${text.slice(asked[0].length)}`, 0.72, true);
  const [whole, who = '', modal = '', progressive] = PUPILS_ACT.exec(text) ?? [];
  if (!whole || (voice === 'pupil' && /^(?:they|we|each|rest)$/i.test(who))) return undefined;
  const rest = text.slice(whole.length);
  if (/^\w{3,}ing\b/.test(rest) && !progressive && !/^(?:str|spr)ing/.test(rest)) return undefined;
  const isSome =
    /\b(?:can|could|may|encouraged)\b/.test(modal) || /^(?:a|one|some|several|other|\d) |volunteer|rest/i.test(who);
  return pupils(
    rest,
    isSome ? 0.55 : /^(?:they|we)$/i.test(who) ? 0.85 : 0.95,
    !/^(?:we$|your (?:partner|group|team))/i.test(who),
    /^(?:students|pupils|learners|tamariki|ākonga)$/i.test(who),
  );
}

/** A clause that names who acts, or undefined. */
export function namedActor(text: string, voice: Voice): Opening | undefined {
  const found = grouping(text) ?? aboutPupils(text, voice);
  if (found) return found;
  const spoken = voice === 'pupil' && READER_ACTS.exec(text);
  if (spoken) return pupils(text.slice(spoken[0].length), /\b(?:can|may)\b/.test(spoken[0]) ? 0.45 : 0.8, false);
  if (TEACHER_ACTS.test(text) && !(voice === 'pupil' && /^(?:i|you)\b/i.test(text)))
    return { actor: 'teacher', words: text };
  const [side, player] = SIDE_IN_A_GAME.exec(text) ?? [];
  const [whole = side, role = `a ${player?.toLowerCase()}`] = NAMED_ROLE.exec(text) ?? [];
  const played = whole && !NOT_A_PLAYER.test(role) && pupils(text.slice(whole.length), 0.6, true);
  return played ? ({ ...played, role } as Opening) : undefined;
}

export const isTeachersOrder = (text: string): boolean =>
  isTeachingVerb(firstWord(text)) && TEACHERS_BUSINESS.test(text);

/** A clause that opens with a bare verb: whose order it is depends on who the text speaks to. */
export function bareOrder(text: string, voice: Voice): Opening | undefined {
  if (!isImperative(text)) return undefined;
  const verb = firstWord(text);
  const teacher = { actor: 'teacher', words: text } as const;
  if (voice === 'pupil') return mentionsPupils(text) && isTeachingVerb(verb) ? teacher : pupils(text, 0.9, false);
  if (voice === 'notes' && /^(?:perform|present|share|report|feed back)\b/i.test(text) && !mentionsPupils(text))
    return pupils(text, 0.8, true);
  if (/\b(?:your|a) (?:partner|buddy)\b/i.test(text) && !mentionsPupils(text)) return pupils(text, 0.9, false);
  const isTeachers =
    TEACHERS_BUSINESS.test(text) || (isTeachingVerb(verb) && !(voice === 'notes' && PUPILS_IN_NOTES.test(text)));
  const isPutOnForThem =
    /^read\b.*\b(?:story|picture book|big book)$|^play (?!along)(?:\w+ ){0,2}(?:video|clip)\b/i.test(text);
  if (isTeachers || isPutOnForThem || (voice === 'teacher' && /\btheir\b|^(?:read|play|discuss)\b/i.test(text)))
    return teacher;
  const certainty = voice === 'notes' ? 0.8 : couldBeEithers(verb) ? EITHER : 0.6;
  return pupils(text, certainty, /\btheir\b/.test(text)) ?? teacher;
}

/** "Begin by asking pupils to…" is "Ask pupils to…". */
export const withoutRunUp = (text: string): string =>
  text.replace(
    /^\w+(?: up| off| the \w+)? by (?=(?:ask|hav|tell|show|invit|break|divid|read|model|review|go|discuss|explain|giv|play|lett|gett|demonstrat|introduc|putt|writ)ing)(\w+ing)\b/i,
    (whole, verb: string) => baseVerb(verb) ?? whole,
  );
