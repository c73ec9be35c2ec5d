// A teacher's account as they would say it to the student: "took his pencil" becomes "took your pencil".
import { isDoingVerb } from '../lesson/verbs';
import { wordsOf } from '../text/words';
import { AFTER_OBJECT } from './first-person';
import { isVerb, plainVerb } from './grammar';

const MOST_WORDS = 16;
const THE_PUPIL =
  /\b(?:an?|the|one|my) (?:(?:\d+[- ]year[- ]old|year \d+|quiet|shy|new|little|young|autistic) )?(?:pupil|student|boy|girl|child|kid|lad)\b(['’]s)?/gi;
const WHO = /^(?:s?he|(?:the |my |a )?(?:student|pupil)) /i;
const SAID_OF_PEOPLE =
  /^(?:is|has|does|goes|wants|needs|says|cries|refuses|hides|glares|screams|shouts|complains|stays|seems)$/;
const NOT_TO_SAY_BACK = /^(?:needs|gets|thinks|pretends|tries|acts|lies)\b|["“]/i;
const HOW_OFTEN = /^(?:always|constantly|often|sometimes|usually) /i;

const agree = (verb: string) =>
  ({ was: 'were', is: 'are', "wasn't": "weren't", "isn't": "aren't" })[verb.replace(/(?<=was|is)n’?t$/, "n't")] ??
  plainVerb(verb.replace(/^(does|has)nt$/, "$1n't"));

/** Undefined when the words are too long, or could be about someone else. */
export function toThePupil(action: string): string | undefined {
  const [, spoken = '', rest = ''] =
    /^([^"“]*)(.*)$/.exec(action.replace(/ (?:because|as (?=I\b|s?he\b)|since|which|who)\b.*/, '')) ?? [];
  const words = spoken
    .replace(THE_PUPIL, (_, owns?: string) => (owns ? 'your' : 'you'))
    .replace(/\bher\b/gi, (word, at: number, all: string) =>
      AFTER_OBJECT.test(all.slice(at + word.length)) ? 'you' : 'your',
    )
    .replace(/\bs?he(['’](?:d|ll)\b)/gi, 'you$1')
    .replace(/\bs?he['’]s\b/gi, 'you’re')
    .replace(/\bs?he ([\w'’]+)/gi, (_, verb: string) => `you ${agree(verb)}`)
    .replace(/\b(?:him|her)self\b/gi, 'yourself')
    .replace(/\bhim\b/gi, 'you')
    .replace(/\bhis\b/gi, 'your')
    .replace(
      /^(?!said )(\w+ (?:at )?)\p{Lu}\p{Ll}+\b(['’]s)?/u,
      (_, verb: string, owns?: string) => `${verb}${owns ? 'your' : 'you'}`,
    )
    .replace(/ w\/? /g, ' with ')
    .replace(/\bi\b/g, 'I');
  const isUnclear =
    /^said [^"“]*,|\b(?:they|them|their|another|other|something like)\b/i.test(words) ||
    /\b(?:s?he|him|his|her)\b/i.test(rest) ||
    (rest.match(/["“”]/g) ?? []).length % 2 === 1;
  const said = `${words}${rest.replace(/["“]([^"”]*?)[.,]?["”]/g, '‘$1’')}`.trim();
  return isUnclear || wordsOf(said).length > MOST_WORDS
    ? undefined
    : said.replace(/^\p{Lu}/u, (letter) => letter.toLowerCase());
}

/** "Hides her book and leaves" as "you hide your book and leave". Undefined unless it opens with what the pupil does. */
export function whatYouDo(habit: string): string | undefined {
  const doing = habit.replace(WHO, '').replace(HOW_OFTEN, '');
  const verb = doing.split(' ')[0]!.toLowerCase();
  const isHabit =
    /^(?:won['’]t|can['’]t|cannot|will)$/.test(verb) ||
    (/[^s]s$/.test(verb) && verb !== 'is' && isVerb(verb) && isVerb(plainVerb(verb)));
  if (!isHabit || NOT_TO_SAY_BACK.test(doing) || doing.search(THE_PUPIL) >= 0) return undefined;
  const plain = doing
    .replace(/^\S+/, agree(verb))
    .replace(/(?<=(?:,|\band|\bthen|\bbut) )(?:never )?(\p{Ll}+s)\b(?= \w)/gu, (whole, word: string) =>
      isDoingVerb(plainVerb(word)) || SAID_OF_PEOPLE.test(word) ? whole.replace(word, agree(word)) : whole,
    );
  return toThePupil(`you ${plain.replace(/^(?:refuse to|won['’]t|will not) /, 'find it hard to ')}`);
}
