// Reads the interests that a teacher lists, and finds each one's world.
import { INTERESTS } from '../../practice/interests';
import type { World } from '../../practice/interests/interest';
import { isRealWord } from '../../practice/pupil-words/dictionary';
import { beforeRemark, isRequest } from '../../practice/topics/remarks';
import { fill } from '../../text/template';
import { withoutFullStop } from '../../text/words';

const MOST_INTERESTS = 3;
const MOST_INTEREST_WORDS = 8;
export const NOT_KNOWN =
  /^\W*(?:\w+ ){0,2}(?:no idea|not sure|unsure|don['’]?t know|dunno|unknown|nothing|none)\b(?! else| but|.*\b(?:maybe|perhaps|possibly|likes|loves)\b)/i;
const NOT_FOR_LESSONS =
  /\b(?:(?<!nerf |water |top )guns?|firearms|rifles?|pistols?|shotguns?|snipers?|(?<!bath )bombs|explosives|weapons|knives|weed|porn\w*|onlyfans|hitler|nazis?|school shoot\w+|call of duty|warzone|mortal kombat|red dead|counter[- ]strike|hazbin hotel|south park|vap(?:es|ing)|gambling|betting|serial killers|gore|drugs|alcohol|andrew tate|manosphere|squid game|gta|grand theft auto)\b/i;
const A_FAITH = /\b(?:bible|church|qur['’]?an|mosque|torah|temple|jesus|noah['’]s ark|pray\w+)\b(?! run)/i;
const DISLIKE =
  /\b(?:hates?|dislikes?|not|never|scared|afraid|upsets?|nothing|none|unsure|no idea|dunno)\b|n['’]t\b|\bdoesnt\b/i;
/** “Talks of nothing else” is the opposite of a dislike. */
const ALL_THE_TIME =
  /(?: and)?(?: \w+ (?:of|about))? (?:nothing|not much) else\b|\b(?:never|won['’]?t) stops? talking about\b/gi;
const LEAD_IN =
  /^.{0,40}?\b(?:loves|(?<=they |I )love|likes?|enjoys?|into|obsessed with|interested in|fascinated by|fan of|mad (?:about|on)|knows (?:everything|all) about|anything (?:about|to do with)) /i;
const FILLER =
  /^(?:(?:(?:this week|right now|currently|lately|at the moment)(?: it['’]?s)?|also|honestly|literally|basically|only|probably|pretty much|absolutely|obviously|definitely|maybe|mainly|mostly|especially|esp|particularly|really|just|and|watching|playing|collecting|all things|anything(?: with)?(?! that)) )+/iu;
const COMPANY =
  / (?:(?:on|in|at) (?:his|her|their|the (?:shed|garage|weekend)|home|lunch|break)\b.*|in general|with (?:his|her|their|my|grand\w+|mum|mom|mam|dad|nana?|koro|uncle|aunt\w*)\b.*|stuff|etc|a lot|at the (?:moment|minute))$/i;
/** In “helping at her aunt’s stables”, the place is the interest. */
const HELPING_AT = /^(?:help(?:s|ing)|work(?:s|ing))(?: out)? (?:on|in|at) (?:his|her|their|the) (?:\S+s (?=\w+$))?/i;
const A_SERIES = /^ (?:books?|films?|movies|series)$/i;
// “Buses - knows every route” says more about one interest, and names no second.
const ABOUT_THE_STUDENT =
  /^(?:knows|can|will|has|is|talks|tells|reads|watches|plays|spends|wants|goes|brings|could|would|those|these|they|it|that|which|all|every\w*)\b/i;
const ADDS_NO_SUBJECT =
  /^(?:$|\W*\d| (?:in|on|at|of|from|for|like|their own|tutorials|podcasts|videos?|games?|books?|films?|movies|shows?|facts|cards|toys|sets|club|team|lessons|music|maps?|routes|timetables|spotting)\b)/i;
const ADDS_NOTHING_BEFORE =
  /^(?:(?:their|the|doing|drawing|old|vintage|model|toy|steam|diesel|electric|pet|baby|wild|ancient|\S+['’]s) )*$/i;
/** Any kind of fishing is fishing. */
const A_PASTIME = /^(?:fishing|dancing|rugby|hockey)$/i;
const A_MAKE = /^(?:\p{Lu}\S* )+$/u;
const ITS_DETAILS =
  /^ (?:stats|statistics|scores|results|breeds|species|names|types|models|sounds|stickers|kits|players|training|history)$/i;
/** “Dirt bikes and fixing them” is one interest. */
const POINTS_BACK = /\b(?:them|it|only|ones)$/i;
/** What follows the first sentence or dash, or is in brackets, usually says more about what came before. */
const FURTHER_DETAIL = /\([^()]*\)|(?:[.!] | [–—-] |: )(?!also|and |(?:s?he |they )?(?:also )?(?:loves|likes))[^]*/gi;
const BETWEEN = /[,;/\n()+!]|: |\.(?: |$)| but | [–—-] | (?=esp(?:ecially)?\b)/;

export interface NamedInterest {
  /** As the teacher wrote it. */
  name: string;
  /** The library's entry and its particulars, if it has one. */
  id?: string;
  world?: World;
}

export function interestNames(text: string): string[] {
  const names = text
    .replace(/\bw(?:\/ ?| (?=his|her))/gi, 'with ')
    .replace(/\besp\./gi, 'esp')
    .replace(ALL_THE_TIME, '')
    .split(BETWEEN)
    .filter((piece) => !DISLIKE.test(piece) && !isRequest(piece))
    .map((piece) => piece.replace(LEAD_IN, '').trim().replace(FILLER, ''))
    .filter((piece) => !ABOUT_THE_STUDENT.test(piece))
    .flatMap((piece) => piece.split(/(?<!dungeons|kings|rick|lilo|arts|\bd) (?:and|&) /i))
    .map((piece) =>
      beforeRemark(
        withoutFullStop(piece.trim())
          .replace(FILLER, '')
          .replace(HELPING_AT, 'the ')
          .replace(COMPANY, '')
          .replace(/^(?:his|her|their) (?:(?:two|three|four|five|\d+) )?(?=.*s$)/i, '')
          .replace(/\b(?:his|her)\b/i, 'their'),
      ),
    )
    .filter(
      (name) =>
        /\p{L}/u.test(name) &&
        !ABOUT_THE_STUDENT.test(name) &&
        !POINTS_BACK.test(name) &&
        name.split(' ').length <= MOST_INTEREST_WORDS,
    );
  return [...new Set(names)];
}

/** “Ore boat horn signals” are not boats, and the Leicester Tigers are not animals. A brand is itself wherever it comes. */
function isTheInterest(name: string, cue: RegExp, { 0: words, index }: RegExpExecArray): boolean {
  if (words.includes(' ') || !isRealWord(words.toLowerCase())) return true;
  const [before, after] = [name.slice(0, index), name.slice(index + words.length)];
  if (A_MAKE.test(before) && A_SERIES.test(after)) return false;
  const isATitle =
    /^\p{Lu}/u.test(words) && (words.endsWith('s') ? /\p{L}/u.test(before + after) : !/^(?:the )?$/i.test(before));
  const isPlainBefore =
    A_PASTIME.test(words) || ADDS_NOTHING_BEFORE.test(before) || cue.test(before) || A_MAKE.test(before);
  return !isATitle && isPlainBefore && (cue.test(after) || ITS_DETAILS.test(after) || ADDS_NO_SUBJECT.test(after));
}

function recognise(name: string): NamedInterest {
  // The longest cue is the most telling: "true crime" over "podcasts", "American football" over "football".
  const [match] = INTERESTS.map((entry) => {
    const found = entry.cue.exec(name);
    return { entry, words: found && isTheInterest(name, entry.cue, found) ? found[0] : '' };
  })
    .filter(({ words }) => words)
    .sort((a, b) => b.words.length - a.words.length);
  if (!match) return { name };
  const slots = Object.entries(match.entry.world);
  const world = Object.fromEntries(slots.map(([slot, text]) => [slot, fill(text, { name: match.words })])) as World;
  return { name, world, id: match.entry.id };
}

/** What was listed that does not suit a lesson. */
export const unsuitedIn = (text: string): string[] => [...new Set(text.match(new RegExp(NOT_FOR_LESSONS, 'gi')))];

/** The interests to build on, in the teacher's order. A further detail counts only if the library knows it by itself. */
export function readInterests(text: string): NamedInterest[] {
  if (NOT_KNOWN.test(text)) return [];
  const listed = interestNames(text.replace(/\besp\./gi, 'esp').replace(FURTHER_DETAIL, ','));
  const all = interestNames(text)
    .filter((name) => !NOT_FOR_LESSONS.test(name))
    .map(recognise);
  const isAside = (name: string) => text.includes(`(${name}`) || text.includes(`${name})`);
  // A faith is not material for examples, so it is used only when there is no other interest.
  const isFaith = ({ name }: NamedInterest) => A_FAITH.test(name);
  return all
    .filter(({ id, name }, at) => at === 0 || listed.length === 0 || listed.includes(name) || (id && !isAside(name)))
    .filter(({ id }, at, kept) => !id || kept.findIndex((other) => other.id === id) === at)
    .filter((each, _, kept) => !isFaith(each) || kept.every(isFaith))
    .slice(0, MOST_INTERESTS);
}
