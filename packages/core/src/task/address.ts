// Turns a clause to face the pupil: "then they have to label their map" becomes "label your map".
import { baseVerb, firstWord, isVerb, opensWithAction } from '../lesson/verbs';
import { uncapitalise, wordSet } from '../text/words';

const MORE_VERBS = wordSet(`
  align animate apply assign attempt attend bind blend borrow buy care carve cast chill chisel cite coil comment compile conclude
  conjugate consider contribute cool count crop crush curl delete dish dress drill drink drizzle dust eat email embed erase
  export file flatten flush focus format garnish glaze grab grind grip grow hem hide imagine import ink interpret invite
  justify laminate learn lock log lower mash mass explode melt memorise memorize message mop mount navigate paraphrase pay peg
  persuade pierce pipette plait polish preheat prick proof-read propose punch queue rationalise re-write recommend redo refer reference
  refill register reset resit resize retake ride rip sand saw scoop scrape scroll scrub sculpt seal send serve sharpen
  shower shred sift sign snip solder spend spray stitch strain swim swirl tape tilt transcribe transfer trim tuck unbutton
  unjumble unlock untie unzip up-level uplevel varnish wedge whip wind zip
`);

const WHO =
  '(?:(?:the |all |each |every |my |our )?(?:students?|pupils?|child(?:ren)?|kids|learners?|class|groups?|pairs?|teams?)|they|you|we|he|she|everyone|everybody)';
const MODAL = String.raw`(?:['’](?:ll|ve got to|re to)| (?:will|must|should|can|may|then|also|all|each|just|now|first|(?:needs?|ha(?:ve|s)(?: got)?|are|is|get|be able|(?:are|is|be) (?:going|expected|asked|meant|supposed|required)) to))`;
const SETS_IT = String.raw`(?:I|we)(?:['’]d| would)? (?:want|like|need|ask|expect|get|have asked|['’]ve asked) (?:them|${WHO}) to|(?:your|the|their|this week['’]s) (?:\w+ )?(?:task|job|homework|challenge|assignment|mission|goal) (?:\w+ ){0,2}is to|(?:ask|tell|get) (?:them|${WHO}) to|have (?:them|${WHO})`;
const SUBJECT = new RegExp(
  `^(?:${SETS_IT}|${WHO}(?: to\\b|${MODAL}*)|(?:needs?|ha(?:ve|s)|got) to|must(?! have)) (?=\\w)`,
  'i',
);
const SUBJECT_AHEAD = new RegExp(` (?=(?:${SETS_IT}|${WHO}${MODAL}*) \\w)`, 'gi');
const FILLER =
  /^(?:(?:and|so|ok|okay|right|well|basically|then|next(?! \w*(?:day|week|lesson|term))|first(?:ly)?(?! (?:person|draft|thing|aid|to|one|player|team))|secondly|also|please|finally|lastly|now|just|afterwards?|after that|at the end(?! of)|when (?:you(?: have|['’]ve| are|['’]re)? |they(?: have|['’]ve| are|['’]re) )?(?:finished|done)|once (?:finished|done)|(?:for )?homework(?: (?:this week|tonight))?(?= \w+ (?:an?|the|your|you|\d)\b)|this week|tonight|today|(?:remember|don['’]t forget|be sure|make sure) to|make sure (?:that )?you(?= ))\b[,:]? )+/i;
const MANNER = /^(?:carefully|neatly|quietly|silently|briefly|independently|slowly|gently|quickly|clearly) /i;
// Spelt like a verb with -ing, but the name of a thing or a subject.
const NAMES_A_THING =
  /^(?:(?:reading|spelling|writing|listening|speaking|drawing|cooking|swimming|coding|running|marking|opening|rounding|sorting|matching) (?:log|record|test|task|homework|comprehension|diary|journal|book|exam|assessment|paper|practice|lesson|frame|prompt|response|stitch|activity|game|worksheet|quiz|list|bee)s?\b|spelling|setting description)/i;

export const isTaskVerb = (word: string): boolean => isVerb(word) || MORE_VERBS.has(word.toLowerCase());

function plainForm(word: string): string | undefined {
  const stem = word.toLowerCase().replace(/(?:ing|s)$/, '');
  return baseVerb(word) ?? [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')].find((each) => MORE_VERBS.has(each));
}

/** "Lining up" or, after its subject, "lines up", as "line up". */
export function withPlainVerb(clause: string, endings: RegExp): string {
  const word = firstWord(clause);
  const plain = endings.test(word) && !isTaskVerb(word) && !NAMES_A_THING.test(clause) && plainForm(word);
  return plain ? plain + clause.slice(word.length) : clause;
}

/** "Agitate 10 seconds" and "grid up your photo" open with a verb, known or not. */
export const SHAPED_LIKE_AN_ORDER =
  /^(?:[a-z]{3,}(?:ate|i[sz]e|ify) \d+ [a-z]|(?:exercise|rest) for |[a-z]{3,}(?<!s|ed|ing) (?:up|out|off) (?:your|the) )/i;

export const opensWithVerb = (clause: string): boolean =>
  isTaskVerb(firstWord(clause)) ||
  /^peer (?:assess|check|mark|review|edit)\b/i.test(clause) ||
  isTaskVerb(firstWord(clause).replace(/^\w+-/, '')) ||
  (!plainForm(firstWord(clause)) && opensWithAction(uncapitalise(clause))) ||
  SHAPED_LIKE_AN_ORDER.test(clause);

export interface Addressed {
  words: string;
  /** It said who acts, so it is surely a clause of its own. */
  hadSubject: boolean;
}

/** Without "and then", and without the pupils as its subject. */
export function withoutSubject(typed: string): Addressed {
  const clause = typed.replace(FILLER, '').replace(MANNER, '');
  // What pupils may do, and what the class will do later, are not things that they must do now.
  const subject =
    /^(?:you (?:can|may)(?! either| choose)|you (?:do not|don['’]t)|we(?: will|['’]ll| are going))\b/i.test(clause)
      ? undefined
      : SUBJECT.exec(clause)?.[0];
  const rest = clause.slice(subject?.length).replace(FILLER, '').replace(MANNER, '');
  const words = withPlainVerb(
    rest,
    /^(?:he|she|everyone|(?:\w+ )?(?:pupil|student|child|group|pair)) /i.test(subject ?? '') ? /s$/ : /^$/,
  );
  if (subject && /^(?:need|have) (?!to )/i.test(words))
    return { words: `you ${/must|should/i.test(subject) ? 'must ' : ''}${words}`, hadSubject: true };
  if (subject && /^either /i.test(words)) return { words, hadSubject: true };
  return subject && opensWithVerb(words) ? { words, hadSubject: true } : { words: clause, hadSubject: false };
}

/** Splits off a run-up that ends where the pupils are first named: "So what we do on Mondays is | the children write". */
export function afterRunUp(clause: string): { runUp: string; rest: string } | undefined {
  for (const { index } of clause.matchAll(SUBJECT_AHEAD)) {
    const [runUp, rest] = [clause.slice(0, index), clause.slice(index + 1)];
    const isInner = /\b(?:that|if|what|how|wh\w+|as|once|until|because|before|after|the|all|each)$/i.test(runUp);
    if (!isInner && withoutSubject(rest).hadSubject) return { runUp, rest };
  }
  return undefined;
}
