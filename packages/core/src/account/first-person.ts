// Turns what a teacher wrote about a pupil into the pupil's own voice, leaving other people as they are.
import nlp from 'compromise';
import { NAMED_ACTIVITIES } from '../practice/visuals/activities';
import { capitalise } from '../text/words';
import { isVerb, plainVerb } from './grammar';

type Gender = 'he' | 'she';

const THE_PUPIL =
  /(?:^(?:pupil|student)(?= \w+s | will | can )|\b(?<!(?:['’]s|is|having) )(?:the|my|a|our|this|one) (?:(?:autistic|year \d+|\d+[- ]year[- ]old) )*(?:pupil|student|learner|child|boy|girl))\b(?! (?:teacher|council|ID|driver)\b)(['’]s)?/gi;
const OTHER_PERSON =
  /^(?:(?:his|her|their|my|the|a|our) )?(?:(?:new|supply|class|usual|best|little|big|police|\w+(?= m(?:rs?|s|iss)\b)(?<=er|or|coach)) )?(?:(mrs|ms|miss|mme|m[uoa]m|mother|nana?|gran\w*ma|gran(?:ny)?|aunt\w*|sister)|(mr|dad|father|grand?(?:pa|dad)|uncle|brother|santa)|dr|officer|teacher|nurse|doctor|dentist|driver|visitor|friend|baby|dog|cat|photographer|TA)\b/i;
const NAMES_SOMEONE = /\b(?:is|be|called) (?:(mrs|ms|miss)|(mr)|dr)\b/i;
const OPENS_WITH_A_NAME =
  /^(\p{Lu}\p{Ll}+)(?:['’]s last| (?:died|is (?:a|an|the|her|his|moving|leaving|coming)|was|will (?:be|come|meet|visit)))\b/u;
const INTRODUCES =
  /\b(?:name is|is called|is named) \p{Lu}|^(?:an?|the|our) (?:\w+ ){0,2}(?:dog|cat|hamster|rabbit|pony|horse|guinea pig|author|instructor|supervisor|therapist|psychologist|pupil|student|classmate) (?:is|will|has)\b/iu;
const A_PROFESSIONAL =
  /\b(?:nurse|doctor|dentist|optician|hairdresser|barber|photographer|therapist|psychologist|instructor|vet)\b/i;
const DOES_THEIR_JOB =
  /^ (?:will |may |might )?(?:uses?|checks?|looks? (?:at|in)|counts?|measures?|shines?|asks? (?:some )?questions|explains?|wears? (?:gloves|a mask)|cuts?)\b/;
const SEVERAL =
  /\b(?:\p{L}{2,}(?:ers|ors|ists|ians|ents)|people|children|staff|kids|boys|girls|friends|adults|pupils|nurses|dogs|animals)\b/iu;
const PUPIL_ONLY =
  /^ (?:can|may|might|needs|will have to|(?:will|is going to) (?:sit|go|need|get|stay|meet|see|be (?:with|in|picked|collected))|(?:does|is|has)(?:n['’]t| not))\b/;
/** Said of a mourner, though the one who died was named last. */
const GOES_TO_MOURN =
  /^(?: will| is)?(?: be)? (?:(?:go(?:es|ing)?|com(?:es?|ing)) to|attend(?:s|ing)?) (?:the|an?|his|her) (?:wake|funeral|tangi\w*|memorial|service|burial|cremation|shiva)\b/;
/** What follows "her" when it means "me" and not "my". */
export const AFTER_OBJECT =
  /^(?:$|[,.;!?]| (?:up|to|a|an|the|in|at|on|off|out|and|from|for|with|if|when|after|before|back|home|there|what|where|how|about|some|calm|feel|go|choose|know|every|all|first$|by|s?he|that|it|I|again|twice|not|no|why|as|because|down|away|sit|stay|stand|read|finish|redo|say|apologi[sz]e|empty|wait|do|across|outside|inside|round|around|through|along|over|into|until|while|during|next to|safe(?! (?:foods?|space|place|person|adult))|company|which|that|today|yesterday|tomorrow|later|anyway|afterwards|whether|who|\w{3,}(?<!fami|assemb|bel|jel)ly)\b)/i;
const NOT_A_NAME =
  /^(?:He|She|It|This|That|There|Nobody|Every\w+|Some\w+|School|Class|Pupil|Student|Child|Valentine|Santa|April|May|June|\w+day|\w{3,}ing)$/;
const ONLY_PEOPLE_DO =
  /^ (?:is (?:going(?! to be)|starting|having|getting|visiting|scared|worried|anxious)|will (?:go|be going|visit|have)|has (?:a|an|to)|needs|gets|finds|hates|loves|struggles|worries)\b/;
const NAMED_LATER =
  /[.,] (\p{Lu}\p{Ll}+) (?:has(?: never| not|n['’]?t)|is (?:very |really )?(?:scared|worried|anxious|nervous|terrified|autistic)|hates|struggles|worries|finds|does(?: not|n['’]?t) (?:like|know|want))\b/u;
const THEIR_OWN = /^ (?:own|job|office|baby|car|wedding|husband|wife|phone number)\b/;
const LOOKED_BACK = 120;
const ADVERB = String.raw`(?:(?:also|usually|often|sometimes|still|really|always|never|only|then) )?`;
const VERB_AFTER_I = new RegExp(String.raw`\bI (${ADVERB})([\p{L}'’]+)`, 'gu');

const isActivity = (word: string) => NAMED_ACTIVITIES.some(([words]) => words.test(word));

/** The other person that a sentence is about, whom a following "he" or "she" may mean. */
function otherIn(sentence: string, pupilName?: string): Gender | 'either' | undefined {
  const hit = OTHER_PERSON.exec(sentence) ?? NAMES_SOMEONE.exec(sentence);
  if (hit) return hit[1] ? 'she' : hit[2] ? 'he' : 'either';
  const name = OPENS_WITH_A_NAME.exec(sentence)?.[1];
  const isNamed = name !== undefined && name !== pupilName && !NOT_A_NAME.test(name) && !isActivity(name);
  return isNamed || INTRODUCES.test(sentence) ? 'either' : undefined;
}

/** A first name that opens the account, which is how teachers name the pupil. */
function openingName(account: string): string | undefined {
  const name = /^(\p{Lu}\p{Ll}+)(?:['’]s| (?!\p{Lu}\p{Ll}))/u.exec(account)?.[1];
  if (!name || OTHER_PERSON.test(name) || NOT_A_NAME.test(name) || isActivity(name)) return undefined;
  return nlp(name).has('#FirstName') || ONLY_PEOPLE_DO.test(account.slice(name.length)) ? name : undefined;
}

/** A name brought in after the event, as in "Trip to the zoo. Sam has never been", when nobody else has come first. */
function laterName(account: string): string | undefined {
  const hit = NAMED_LATER.exec(account);
  const name = hit?.[1];
  if (!hit || !name || OTHER_PERSON.test(name) || NOT_A_NAME.test(name)) return undefined;
  return /\b(?:s?he|him|his|her|friend|classmate|pupil)\b/i.test(account.slice(0, hit.index)) ? undefined : name;
}

function agree(text: string): string {
  const agreed = text.replace(
    VERB_AFTER_I,
    (_, adverb: string, verb: string) => `I ${adverb}${verb === 'are' ? 'am' : plainVerb(verb)}`,
  );
  if (!agreed.startsWith('I ')) return agreed;
  return agreed.replace(
    /\b(and|then|but) (\p{Ll}+s)(?= (?:my|the|a|an|to|in|on|at|up|down|with|not|for)\b)/gu,
    (whole, joint: string, verb: string) => (isVerb(verb) ? `${joint} ${plainVerb(verb)}` : whole),
  );
}

const A_PRONOUN = /\b(?:(he|his|him(?:self)?)|she|(?<!touch |stroke |pet |pat |fed |feeds? )her(?:self)?)\b(?! name)/gi;
const SOMEONE: Record<Gender, RegExp> = {
  he: /\b(?:mr|dad|father|grand?(?:pa|dad)|uncle|brother|santa|a boy|man|boyfriend|stepdad)\b/i,
  she: /\b(?:mrs|ms|miss|mme|m[uoa]m|mother|nana?|gran(?:ny|d?ma)?|aunt\w*|sister|a girl|lady|girlfriend|stepm[uo]m)\b/i,
};

/** The first pronoun that nobody named before it could account for. */
function unclaimedGender(text: string): Gender | undefined {
  const named = { he: text.search(SOMEONE.he), she: text.search(SOMEONE.she) };
  return [...text.matchAll(A_PRONOUN)]
    .map(({ 1: he, index }) => ({ gender: he ? ('he' as const) : ('she' as const), index }))
    .find(({ gender, index }) => named[gender] < 0 || index < named[gender])?.gender;
}

/** In "I can ask her", the one asked cannot be the one who asks. */
const IS_OWN_ACTION = /\bI (?:(?!(?:if|when|and|so|who|that|will|adult|teacher|friend|someone)\b)[a-z'’]+ ){1,6}$/;

/**
 * Converts sentences in the order written, since a pronoun depends on the sentence before. `surely` is mainly about
 * the pupil. In an account `aboutAnother`, a pronoun that could be either person's is left as it is.
 * `isOfAnother` is given where the sense of a sentence shows whose its "he" or "she" is.
 */
export function firstPersonVoice(
  account: string,
  surely = '',
  aboutAnother = false,
): (sentence: string, isOfAnother?: boolean) => string {
  const name = (aboutAnother ? undefined : openingName(account)) ?? laterName(surely);
  const sure = unclaimedGender(surely);
  const possessive =
    /\b(his|him)\b(?! name| own)|(?<!touch |stroke |pet |pat |fed |feeds? )\bher\b(?! name| own)/i.exec(account);
  const pupil = sure ?? (possessive && !aboutAnother ? (possessive[1] ? 'he' : 'she') : undefined);
  // "They" is usually other people. It is the pupil only when no other pronoun is, and the pupil opens the account.
  const isThey =
    !/\b(?:he|she|him|his|her)\b/i.test(account) &&
    (name !== undefined || /^(?:they|their)\b/i.test(account) || account.search(THE_PUPIL) === 0);
  let other: ReturnType<typeof otherIn>;
  let introduced: Gender | undefined;
  const hasProfessional = A_PROFESSIONAL.test(account);
  let hasSeveral = false;
  let hasDied = false;

  let hasOther = aboutAnother;

  return (sentence, isOfAnother) => {
    const earlier = other;
    const opensWithOther = otherIn(sentence, name);
    hasOther ||= opensWithOther !== undefined;
    if (opensWithOther) hasDied = /\b(?:died|passed away)\b/.test(sentence);
    // With only one other person about, "they" is that person and the pupil.
    const isWe =
      !isThey &&
      !hasSeveral &&
      /^they (?:can|will|may) (?:still )?(?:do|talk|play|meet|go|work|write|read|see|call|video|keep)\b/i.test(
        sentence,
      );
    hasSeveral ||= SEVERAL.test(sentence);
    if (/^(?:his|her) name (?:is|was)\b/i.test(sentence)) {
      introduced = /^his/i.test(sentence) ? 'he' : 'she';
      other = introduced;
      return sentence;
    }
    const meansOther = (gender: Gender, rest: string) => {
      const candidate = opensWithOther ?? earlier;
      if (sure && gender !== sure) return true;
      if (hasDied && GOES_TO_MOURN.test(rest)) return false;
      if (isOfAnother && hasOther) return true;
      if (isOfAnother === false && gender === sure && !aboutAnother) return false;
      if (gender !== pupil && (gender === introduced || (hasProfessional && DOES_THEIR_JOB.test(rest)))) return true;
      if (candidate !== gender && candidate !== 'either') return false;
      return (pupil !== undefined && pupil !== gender) || !PUPIL_ONLY.test(rest);
    };
    let kept: Gender | undefined;
    let text = sentence.replace(
      /\b(he|she)\b(['’]s\b|['’]ll\b)?/gi,
      (whole, word: string, short: string | undefined, at: number) => {
        const gender = word.toLowerCase() as Gender;
        if (!meansOther(gender, sentence.slice(at + whole.length)))
          return short ? (short.endsWith('s') ? 'I am' : 'I will') : 'I';
        kept = gender;
        return whole;
      },
    );
    other = opensWithOther ?? kept ?? (aboutAnother ? earlier : undefined);
    if (isWe) text = text.replace(/^they/i, 'We');
    if (!/["“]|thank you|\bsay(?:s|ing)?\b/i.test(text))
      text = text
        .replace(/^you\b/i, 'I')
        .replace(/\byour\b/gi, 'my')
        .replace(/\byou (?=(?:can|will|may|are|have|need|get|go|do|want|leave|arrive|finish|don['’]t)\b)/gi, 'I ');
    // Nobody is told that they need not touch the pupil.
    if ((aboutAnother || (earlier && earlier !== pupil)) && /\b(?:touch|stroke|pet|pat|feed) (?:him|her)\b/.test(text))
      return capitalise(text);

    const asPupil = (whole: string, owns: string | undefined, at: number, all: string) =>
      owns ? 'my' : at === 0 || /^ (?:is|has|will|can)\b/.test(all.slice(at + whole.length)) ? 'I' : 'me';
    text = text.replace(THE_PUPIL, asPupil);
    if (name) text = text.replace(new RegExp(String.raw`\b${name}\b(['’]s)?`, 'gu'), asPupil);
    const isAnothers = (gender: Gender, isObject: boolean, before: string, after: string) => {
      if (sure && gender !== sure) return true;
      if (isObject && aboutAnother && /\b(?:give|send|for|see|visit|phone) $/.test(before) && !opensWithOther && !kept)
        return true;
      if (isObject)
        return IS_OWN_ACTION.test(before) && !/\bwith $/.test(before.replace(/\b(?:sit|go|stay|play|talk) with $/, ''));
      if (before === '' || /\bI\b/.test(before)) return false;
      const couldBeTheirs = kept === gender || opensWithOther === gender;
      return couldBeTheirs && (aboutAnother || gender !== pupil || THEIR_OWN.test(after));
    };
    text = text.replace(
      /\b(him|his|her)(self)?\b/gi,
      (word, base: string, self: string | undefined, at: number, all: string) => {
        const [before, after] = [all.slice(0, at), all.slice(at + word.length)];
        const gender = base.toLowerCase() === 'her' ? 'she' : 'he';
        const isObject = !self && (gender === 'she' ? AFTER_OBJECT.test(after) : base.toLowerCase() === 'him');
        if (isAnothers(gender, isObject, before.slice(-LOOKED_BACK), after)) return word;
        return self
          ? 'myself'
          : isObject
            ? 'me'
            : gender === 'he' && /^(?:$|[,.]| (?:so|and|in|on)\b)/.test(after)
              ? 'mine'
              : 'my';
      },
    );
    if (sure === 'she') text = text.replace(/\bhers\b/g, 'mine');
    if (isThey && !earlier) text = text.replace(/^they\b/i, 'I').replace(/\btheir\b/gi, 'my');
    return capitalise(
      agree(text)
        .replace(/\bI am (?=got\b|been\b|never\b|had\b)/, 'I have ')
        .replace(/^(?:the class|children|pupils|students) will\b/i, 'We will'),
    );
  };
}
