// Turns what a teacher wrote about a pupil into the pupil's own voice, leaving other people as they are.
import nlp from 'compromise';
import { NAMED_ACTIVITIES } from '../practice/visuals/activities';
import { capitalise } from '../text/words';
import { isVerb, plainVerb } from './grammar';

type Gender = 'he' | 'she';

const THE_PUPIL =
  /\b(?:the|my|a|our|this|one) (?:(?:autistic|year \d+|\d+[- ]year[- ]old) )*(?:pupil|student|learner|child|boy|girl)\b(['’]s)?/gi;
const OTHER_PERSON =
  /^(?:(?:his|her|their|my|the|a|our) )?(?:(?:new|supply|class|usual|best|little|big) )?(?:(mrs|ms|miss|mum|mom|mother|nan|gran\w*ma|gran|aunt\w*|sister)|(mr|dad|father|grand?(?:pa|dad)|uncle|brother)|dr|teacher|nurse|doctor|dentist|driver|visitor|friend|baby|dog|cat|photographer|TA)\b/i;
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
/** What follows "her" when it means "me" and not "my". */
export const AFTER_OBJECT =
  /^(?:$|[,.;!?]| (?:up|to|a|an|the|in|at|on|off|out|and|from|for|with|if|when|after|before|back|home|there|what|where|how|about|some|calm|feel|go|choose|know|every|all|first$|by|s?he|that|it|I|again|twice|not|no|why|as|because|down|away|sit|stay|stand|read|finish|redo|say|apologi[sz]e|empty|wait|do|across|outside|inside|round|around|through|along|over|into|until|while|during|next to|safe|company|which|that|today|yesterday|tomorrow|later|anyway|afterwards|whether|who|\w{3,}(?<!fami|assemb|bel|jel)ly)\b)/i;
const NOT_A_NAME =
  /^(?:He|She|It|This|That|There|Nobody|Every\w+|Some\w+|School|Class|Pupil|Student|Child|April|May|June|\w+day|\w{3,}ing)$/;
const ONLY_PEOPLE_DO =
  /^ (?:is (?:going(?! to be)|starting|having|getting|visiting|scared|worried|anxious)|will (?:go|be going|visit|have)|has (?:a|an|to)|needs|gets|finds|hates|loves|struggles|worries)\b/;
const NAMED_LATER =
  /[.,] (\p{Lu}\p{Ll}+) (?:has(?: never| not|n['’]?t)|is (?:very |really )?(?:scared|worried|anxious|nervous|terrified|autistic)|hates|struggles|worries|finds|does(?: not|n['’]?t) (?:like|know|want))\b/u;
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
  const name = /^(\p{Lu}\p{Ll}+)(?:['’]s)? /u.exec(account)?.[1];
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

/** Converts sentences in the order written, since a pronoun depends on the sentence before. `surely` is about the pupil alone. */
export function firstPersonVoice(account: string, surely = ''): (sentence: string) => string {
  const name = openingName(account) ?? laterName(surely);
  const possessive =
    /\b(he|his|him)\b|\b(?:she|her)\b/i.exec(surely) ??
    /\b(his|him)\b(?! name)|(?<!touch |stroke |pet )\bher\b(?! name)/i.exec(account);
  const pupil: Gender | undefined = possessive ? (possessive[1] ? 'he' : 'she') : undefined;
  // "They" is usually other people. It is the pupil only when no other pronoun is, and the pupil opens the account.
  const isThey =
    !/\b(?:he|she|him|his|her)\b/i.test(account) &&
    (name !== undefined || /^(?:they|their)\b/i.test(account) || account.search(THE_PUPIL) === 0);
  let other: ReturnType<typeof otherIn>;
  let introduced: Gender | undefined;
  const hasProfessional = A_PROFESSIONAL.test(account);
  let hasSeveral = false;

  return (sentence) => {
    const earlier = other;
    const opensWithOther = otherIn(sentence, name);
    // With only one other person about, "they" is that person and the pupil.
    const isWe =
      !isThey &&
      !hasSeveral &&
      /^they (?:can|will|may) (?:still )?(?:do|talk|play|meet|go|work|write|read|see|call|video|keep)\b/i.test(
        sentence,
      );
    hasSeveral ||= SEVERAL.test(sentence);
    if (/^(?:his|her) name is\b/i.test(sentence)) {
      introduced = /^his/i.test(sentence) ? 'he' : 'she';
      other = introduced;
      return sentence;
    }
    const meansOther = (gender: Gender, rest: string) => {
      const candidate = opensWithOther ?? earlier;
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
    other = opensWithOther ?? kept;
    if (isWe) text = text.replace(/^they/i, 'We');
    if (!/["“]|thank you|\bsay(?:s|ing)?\b/i.test(text))
      text = text
        .replace(/^you\b/i, 'I')
        .replace(/\byour\b/gi, 'my')
        .replace(/\byou (?=(?:can|will|may|are|have|need|get|go|do|want|leave|arrive|finish|don['’]t)\b)/gi, 'I ');
    // Nobody is told that they need not touch the pupil.
    if (earlier && earlier !== pupil && /\b(?:touch|stroke|pet|feed) (?:him|her)\b/.test(text)) return capitalise(text);

    const asPupil = (whole: string, owns: string | undefined, at: number, all: string) =>
      owns ? 'my' : at === 0 || /^ (?:is|has|will|can)\b/.test(all.slice(at + whole.length)) ? 'I' : 'me';
    text = text.replace(THE_PUPIL, asPupil);
    if (name) text = text.replace(new RegExp(String.raw`\b${name}\b(['’]s)?`, 'gu'), asPupil);
    const owner = kept ?? (opensWithOther !== pupil && pupil ? opensWithOther : undefined);
    const opening = (at: number) => at === 0;
    if (owner !== 'he') text = text.replace(/\bhimself\b/g, 'myself').replace(/\bhim\b/g, 'me');
    text = text
      .replace(/\bhis\b/gi, (word, at: number) => (owner === 'he' && !opening(at) ? word : 'my'))
      .replace(/\bher(self)?\b/gi, (word, self: string | undefined, at: number, all: string) => {
        if (owner === 'she' && !opening(at)) return word;
        return self ? 'myself' : AFTER_OBJECT.test(all.slice(at + word.length)) ? 'me' : 'my';
      });
    if (isThey && !earlier) text = text.replace(/^they\b/i, 'I').replace(/\btheir\b/gi, 'my');
    return capitalise(
      agree(text)
        .replace(/\bI am (?=got\b|been\b|never\b|had\b)/, 'I have ')
        .replace(/^(?:the class|children|pupils|students) will\b/i, 'We will'),
    );
  };
}
