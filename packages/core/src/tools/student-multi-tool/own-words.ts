// Turns what a pupil told us into things that they can say. Each is their own clause, so it is true as far as they are.
import type { Clause } from '../../practice/pupil-words/clauses';
import { isSpelt } from '../../practice/pupil-words/tidy';
import { startsWithVerb } from '../../practice/pupil-words/verbs';
import { capitalise, wordsOf } from '../../text/words';

const LONGEST_STATEMENT = 19;
const LONGEST_DEED = 10;
const NOT_FOR_SAYING =
  /\b(?:hates?|stupid|dumb|idiot|sucks?|crap|shit\w*|f+u+c*k\w*|damn|annoying|smells?|stinks?|ignore|you|your|lol|tbh)\b/i;
const ABOUT_THE_TEACHER = /\b(?:he|she|they|him|her|his|miss|sir|mrs?|ms|teacher|sub|coach)\b/i;
/** Worry about the asking is for us, and not part of the message. */
const ABOUT_THE_ASKING =
  /\b(?:ask\w*|tell|what to say|how to say|email|hand up|in trouble|detention|told off|get (?:mad|cross|angry)|shout\w*|embarrass\w*)\b|^I(?: don’t know| need help|’m (?:too |really )?(?:scared|nervous|shy|worried))(?: what to do| how| why)?$/i;
const STARTS_A_STATEMENT = /^(?:I|my|mine|the|it’s|it|there’s|there|we|our|someone|people|this)\b/i;
/** It needs what came before, unlike "it's too loud". */
const POINTS_BACK =
  /^(?:it|this)\b(?!(?:’s| is) (?:\w+ )?(?:loud|noisy|hot|cold|boiling|freezing|bright))|\b(?:it|them|that)$/i;
const HAS_A_VERB =
  /^I\b|’(?:s|t)\b|\b(?:is|are|was|were|has|have|had|hurts?|keeps?|makes?|gives?|gets?|goes|won|\w+ed|\w+[^s]s (?:his|her|me|my|all|so|too|and)|broke|ran|went|died)\b/i;

const WISH =
  /(?:\bask(?:ing)? (?:\w+ ){0,3}?(?:if I (?:can|could)|to(?= (?:go|use|move|sit|have|do|work|stay|take|wear|leave|change|swap|type|bring|borrow|re\w+)))|^(?:please )?(?:can|could|may) I|^I(?: really| just)? (?:want|need|would like)(?: to)|^I’d like to) (?!ask )(.+)/i;
const WISH_FOR_A_THING =
  /(?:\bask(?:ing)? (?:\w+ ){0,3}?for|^I(?: really)? (?:want|need|would like)) ((?!to\b|help$).+)/i;
const HOW_DO_I_TELL = /^(?:how (?:do|can) I|I (?:need|want|have) to) tell (?:\w+ ){1,3}?(?:that )?(?=I\b)/i;
const AFTER_THE_WISH = / (?:please|how do I|without)\b.*/i;
const NOT_A_REQUEST =
  /^(?:ask|tell|say|know|be(?! an? )|stop|hit|hurt|punch|kick|run away|cheat|lie|email|talk|speak|explain|cry|make)\b/i;
const LONGEST_WISH = 14;

const isSayable = (text: string, longest: number) =>
  wordsOf(text).length <= longest && isSpelt(text) && !NOT_FOR_SAYING.test(text);

function wishIn({ words }: Clause): string | undefined {
  const action = WISH.exec(words)?.[1];
  const thing = action === undefined ? WISH_FOR_A_THING.exec(words)?.[1] : undefined;
  const wish = (action ?? (thing && `have ${thing}`))?.replace(AFTER_THE_WISH, '');
  return wish && !NOT_A_REQUEST.test(wish) && !ABOUT_THE_TEACHER.test(wish) && isSayable(wish, LONGEST_WISH)
    ? wish
    : undefined;
}

/** "Sit at the front", from "I want to ask if I can sit at the front". */
export const ownWish = (clauses: Clause[]): string | undefined => clauses.map(wishIn).find(Boolean);

function isFact({ words, link }: Clause): boolean {
  // In "the boy next to me clicks his pen", "his" is not the teacher.
  const rest = /^(?:the|this|my|some) ?(?!teacher|sub|coach)/i.test(words)
    ? words.replace(/\b(?:his|her)\b/gi, '')
    : words;
  return (
    STARTS_A_STATEMENT.test(words) &&
    (link === 'because' || HAS_A_VERB.test(words)) &&
    wordsOf(words).length >= 3 &&
    !ABOUT_THE_TEACHER.test(rest) &&
    !ABOUT_THE_ASKING.test(words) &&
    !/^I(?: really| just)? (?:want|need|would like)\b|\b(?:do|did|does|to|if|can|is|am|are|t)$/i.test(words) &&
    isSayable(words, LONGEST_STATEMENT)
  );
}

/** What is wrong, as one or two of the pupil's own clauses that can be said to a teacher. */
export function ownStatement(told: Clause[]): string | undefined {
  // In "I want to ask, but…", what follows is why asking is hard, and is not for the teacher.
  const doubt = told.findIndex(
    ({ link }, at) => link === 'but' && told.slice(0, at).some(({ words }) => WISH.test(words)),
  );
  const clauses = told
    .slice(0, doubt < 0 ? undefined : doubt)
    .map((each) => ({ ...each, words: each.words.replace(HOW_DO_I_TELL, '') }));
  const at = clauses.findIndex(isFact);
  const [first, next] = [clauses[at], clauses[at + 1]];
  if (!first || (at > 0 && POINTS_BACK.test(first.words))) return undefined;
  if (!next || !isFact(next)) return `${capitalise(first.words)}.`;
  const joined = `${first.words} ${next.link} ${next.words}`;
  const isOneSentence = ['because', 'but', 'and', 'so'].includes(next.link) && isSayable(joined, LONGEST_STATEMENT);
  return isOneSentence ? `${capitalise(joined)}.` : `${capitalise(first.words)}. ${capitalise(next.words)}.`;
}

const A_GAP =
  /^I (?:don’t|didn’t|can’t) (?:know|remember|hear|tell) (?:what|which|where|when|who|how|if|whether) (?!to do$|to start$)\S+/;
const A_BARRIER = /^I(?: (?:don’t have|can’t|only know|haven’t|have never)|’ve never) \S+ \S+/;

const sayableClause = (clauses: Clause[], pattern: RegExp) =>
  clauses
    .map(({ words }) => words)
    .find(
      (words) =>
        pattern.test(words) &&
        !ABOUT_THE_TEACHER.test(words) &&
        !/\bthem\b/.test(words) &&
        isSayable(words, LONGEST_WISH),
    );

/** What the pupil says they are missing: "I don't know which room it is in". */
export const ownGap = (clauses: Clause[]): string | undefined => sayableClause(clauses, A_GAP);

/** What makes joining in hard, if the others could be told: "I have never played before". */
export const ownBarrier = (clauses: Clause[]): string | undefined =>
  sayableClause(
    clauses.filter(({ words }) => !ABOUT_THE_ASKING.test(words) && !/\bfriends?\b/.test(words)),
    A_BARRIER,
  );

const DEEDS =
  'broke|lost|ripped|tore|ruined|dropped|spilled|spilt|knocked|took|stole|hid|threw|ate|read|used|copied|shouted|yelled|snapped|swore|laughed|called|said|told|lied|blamed|ignored|left|forgot|pushed|hit|kicked|bumped|tripped|grabbed|deleted|destroyed|blew|killed|cheated|shared|posted|sat|went|picked|chose|promised|cancelled|ditched|scribbled|drew|rubbed|stepped|stood|beat|changed|invited|borrowed|showed|made|moved|quit|won|walked|played|didn’t|wouldn’t';
const ADVERBS = String.raw`(?:(?:accidentally|just|kind of|even|only|got \w+ and) )?`;
const MY_DEED = new RegExp(String.raw`^(?:now |then |yesterday |today )?I ${ADVERBS}((?:${DEEDS}) .+)`, 'i');
const THEIR_DEED = new RegExp(
  String.raw`^(?:now |then |yesterday |today )?(?:[Hh]e|[Ss]he|[Tt]hey|[Mm]y (?:best |little |big )?(?!teacher)\w+|(?!I\b)\p{Lu}\p{Ll}+) ${ADVERBS}((?:${DEEDS}) .+)`,
  'u',
);
const THE_OTHER =
  /\b(?:my (?:best |little |big )?(?:friend|mate|sister|brother|cousin|partner)|him|them|her(?= (?:an?|to|out|that|the|my|by|in|at|on|off|over|about|she|I)\b|$))(?![\w’])/gi;
const THEIRS =
  /\b(?:my (?:best |little |big )?(?:friend|mate|sister|brother|cousin|partner)’?s|his|her|their|\p{Lu}\p{Ll}+’s)(?= )/gu;
const TOLD_OFF_THE_POINT =
  /^(?:told (?:him|her|them|like|my \w+)|didn’t (?:mean|do|know|even|want)|said \w+$|said sorry|went (?:\w+ )?crying|told (?:the teacher|miss|sir|on)|lost (?:the game|at))\b/i;

/** A clause about the other person, turned to face them: "broke his model" becomes "broke your model". */
function toTheirFace(deed: string): string {
  return deed
    .replace(/ (?:by accident|on accident|on purpose)\b/, '')
    .replace(THE_OTHER, 'you')
    .replace(THEIRS, 'your')
    .replace(/\b(?:his|hers|theirs)$/, 'yours')
    .replace(/\b(?:he|she|they) (?:was|were)\b/g, 'you were')
    .replace(/\b(?:he’s|she’s|they’re|he is|she is)\b/g, 'you are')
    .replace(/\b(?:he|she|they)(?= (?:could|would|did|had|can|will|\w+ed)\b)/g, 'you');
}

function deedIn(clauses: Clause[], pattern: RegExp): string | undefined {
  const deed = clauses
    .map(({ words }) => pattern.exec(words)?.[1])
    .find((words) => words && !TOLD_OFF_THE_POINT.test(words));
  const facing = deed && toTheirFace(deed).replace(/ and (?!\w+$).*/, '');
  const isWhole = facing && !/\b(?:he|she|they)\b/.test(facing) && !startsWithVerb(facing.replace(/^read\b/, ''));
  return isWhole && wordsOf(facing).length <= LONGEST_DEED && isSpelt(facing) ? facing : undefined;
}

/** What the pupil did, to go after "I am sorry I". An apology that repeats hurtful words would hurt again. */
export const myDeed = (clauses: Clause[]): string | undefined =>
  deedIn(clauses, MY_DEED)?.replace(/^(said|called you) .*/, '$1 that');

const THEIR_HABIT =
  /^(?:he|she|they|my (?:best |little |big )?(?!teacher)\w+) (?:keeps?|is always|won’t stop) (\w+ing .+)/i;

/** What the other person keeps doing, to go after "when you keep". */
export const theirHabit = (clauses: Clause[]): string | undefined => deedIn(clauses, THEIR_HABIT);

/** What the other person did, to go after "when you". */
export const theirDeed = (clauses: Clause[]): string | undefined => deedIn(clauses, THEIR_DEED);
