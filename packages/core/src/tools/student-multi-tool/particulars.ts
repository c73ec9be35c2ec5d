// The people, things and words in what a pupil told us, for the slots in a situation's wording.
import { clausesOf, type Clause } from '../../practice/pupil-words/clauses';
import { asYours } from '../../practice/pupil-words/pronouns';
import type { Particulars } from '../../practice/pupil-words/slots';
import { nameOfWork, workIn } from '../../practice/pupil-words/work-name';
import { wordsOf } from '../../text/words';
import { myDeed, ownBarrier, ownGap, ownStatement, ownWish, theirDeed, theirHabit } from './own-words';

const PEER =
  /\b(?:my|our) ((?:best |little |big |lab |older |younger )?(?:friends?|mates?|sister|brother|cousin|partner))(?![\w’])/i;
const TEACHER =
  /\b(?:(?:Mrs?|Ms|Dr|Miss)\.? \p{Lu}\p{Ll}+|(?:[Mm]y|[Tt]he|[Oo]ur) (?:(?:maths|math|science|English|history|geography|art|music|drama|French|Spanish|PE|supply|form) )?(?:teacher|coach|tutor|librarian))\b/u;
const SCHOOL_ADULT = /\b(?:teacher|miss|sir|sub|report|marked|feedback|my (?:work|book|test|essay|homework))\b/i;
const FAMILY =
  /^(?:my )?(mum|mom|dad|nan|nana|gran|grandma|grandad|granddad|grandpa|aunt|auntie|uncle|stepdad|stepmum)\b/i;
const GAME =
  /\b(?:football|footy|hurling|soccer|basketball|netball|cricket|rugby|tennis|table tennis|dodgeball|kickball|handball|volleyball|hockey|rounders|tag|tig|four ?square|gaga ball|hide and seek|skipping|jump rope|hopscotch|manhunt|bulldog|chess|Uno|Minecraft|Roblox|Fortnite|(?:Pokemon )?cards|Pokemon|Lego)\b/i;
const ACTIVITY =
  /\b(?:kids|girls|boys|people|everyone|they|class|friends|group|others)(?: in my \w+)?(?: all| always)? (?:do|play|plays|does|are doing|are playing|trade|swap|make|build|are making|are building) (?!not\b|it\b|with|together|without|me\b|fun\b|up\b)(.+)/i;
const AFTER_AN_ACTIVITY = / (?:at|on|in|every|and|all|during|together)\b.*/i;
const SHARED = /\bI (?:like|love) (?!it\b|that\b|them\b)(\w+(?: \w+)??) (?:too|as well)\b/i;
const TO_DO_FOR = /\bto do (?:for|in|with|on) (?!it\b|them\b|this\b)(.+)/i;
const JOINING = /^(?:play|join|sit|help|have a go|go on|hang out)\b.+/;
const LESSON =
  /\b(?:we’re|we are|we were) (?:doing|learning about|making|starting) (?:a thing (?:with|on|about) |something (?:with|on|about) )?(?!it\b|this\b|something|a thing)(.+)/i;
const CLUB =
  /\b(?:(?!a |the |my |this |that |to |join |school |new |any )\w+ (?:club|team|group(?= at| in| after))|choir|orchestra)\b/i;
const EVENT = /\b(?:party|disco|sleepover|dance|prom|trip|camp|residential)\b/i;
const THING =
  /\b(?:lost|forgot|forgotten|left|find|took|taken|takes|taking|broke|broken|ripped|stole|borrowed|ruined|using|used|bring|read|have) my ((?:\w+ ){0,2}?\w+)(?=$|[.,!?]| (?:and|but|so|at|in|on|for|to|from|with|without|because|again|today|back|off|when|I|it|he|she)\b)/i;
const QUESTION = /\b(?:questions?|number|q) ?(\d{1,3}[a-d]?)\b/i;
const STUCK_ON =
  /\b(?:don’t (?:get|understand)|stuck (?:on|with)|help (?:with|on)|confused (?:about|by|with)|(?:explained|explain|doing|learning)(?= \w)) (.+)/i;
const AFTER_A_NAME =
  / (?:without|and|at all|in class|again|twice|today|even|yet|\d+ times|so|really|too|like|for (?:me|tomorrow))\b.*/i;
const IN_QUOTES = /["“‘]([^"”]{1,80}?)["”]|(?:^| )'([^']{1,80})'/;
const REPORTED =
  /\b(?:said|says|saying|wrote|writes|texted|replied|sent|commented|shouted|(?:told|tells|called|calls) (?:me|us))(?: me| back| that(?= (?:I|my|it|we|you)\b)| to me| just)* (?:to )?(.+)/i;
const ASKED_ABOUT =
  /\bwhat (?:does|do|is) (?:it mean (?:when|if) \w+ says? )?(.+?)(?: even)? (?:mean|means)\b|\bwhat (.+?) (?:means|mean|meant|is|are)\b|\bwhat(?:’s| is| are) (an? .+|\w+$)/i;
const AFTER_THE_WORDS =
  / (?:what (?:does|did|do|is) |is that|was that|when (?:I|we|he|she)|after (?:I|we)|(?:on|in|next to) my (?:\w+ )?(?:work|book|test|essay|story|homework|report)|and (?=then|just|every|her |his |the |all |now |it |\w+ed\b|went|left|ran|took|gave)|in a \w+ (?:voice|way)|to me).*/i;
const THEIR_TOPIC = /\b(?:talks?|talking|on) about ([\w’]+(?: (?!and|all|at|in|I|every)[\w’]+)?)/i;
const MY_INTEREST =
  /\bI (?:only |just |really )?(?:know about|like|love|(?:talk|talking) about|am into)(?: talking about)? ((?!to|it|them|that|being)[\w’]+(?: (?!and|all|at|in|too|a|so)[\w’]+)?)/i;
const ROW_ABOUT = /\b(?:argu\w+|fight|fighting|row|fell out|disagree\w*) (?:with [\w ]{1,20}? )?(?:about|over) (.+)/i;
const SUM =
  /(\d[\d,]{0,8}(?:\.\d+)?) ?(x|×|\*|times|÷|divided by|\+|plus|-|−|minus|take away) ?(\d[\d,]{0,8}(?:\.\d+)?)(?![\d/])/i;
const SIGNS: readonly (readonly [RegExp, string])[] = [
  [/^[x×*]|times/i, '×'],
  [/÷|divided/i, '÷'],
  [/\+|plus/i, '+'],
  [/./, '−'],
];
const RESULT =
  /(?:\bgot|\bget|\bput|=|\bequals|\banswer (?:is|was)|\bis [\d/%]{1,9} of \d{1,9}(?= \d)) ?(-?\d[\d,./]*\d|-?\d)\b(?!.*=)/i;
const LONGEST_QUOTE = 9;

const short = (words: string | undefined, longest: number) =>
  words && wordsOf(words).length <= longest ? words.trim() : undefined;

const firstIn = (clauses: Clause[], pattern: RegExp) =>
  clauses.map(({ words }) => pattern.exec(words)?.slice(1).find(Boolean)).find(Boolean);

/** The word in "what does X mean" or "I don't know what X is". */
export function askedAbout(told: string): string | undefined {
  const asked = firstIn(clausesOf(told), ASKED_ABOUT)?.replace(/["“”']/g, '');
  return asked && !/^(?:it|that|this|he|she|they|we|I|did|does|do|to|the|my|happening|next|going)\b/i.test(asked)
    ? asked
    : undefined;
}

function saidIn(told: string, clauses: Clause[]): string | undefined {
  const quoted = IN_QUOTES.exec(told)
    ?.slice(1)
    .find(Boolean)
    ?.replace(/[.,!?]+$/, '');
  return short(quoted ?? askedAbout(told) ?? firstIn(clauses, REPORTED)?.replace(AFTER_THE_WORDS, ''), LONGEST_QUOTE);
}

/** "You told me to hang on", for reminding someone of their words. */
function reminderOf(said: string | undefined, told: string): string | undefined {
  if (!said || !REPORTED.test(told)) return undefined;
  if (/\b(?:told|tells) (?:me|us) to\b/i.test(told)) return `You told me to ${said}.`;
  if (/\b(?:called|calls) me\b/i.test(told)) return `You called me “${said}”.`;
  const verb = /\b(?:wrote|writes|texted|sent|commented|replied|report)\b/i.test(told) ? 'wrote' : 'said';
  // With no quotation marks, "I" and "my" could be either person.
  return /\b(?:I|my)\b/.test(said) && !IN_QUOTES.test(told) ? undefined : `You ${verb} “${said}”.`;
}

function sumIn(told: string): Particulars {
  const [, left, sign, right] = /\d\/\d|\d[a-wyz]\b/i.test(told) ? [] : (SUM.exec(told) ?? []);
  if (!left || !sign || !right) return { result: RESULT.exec(told)?.[1] };
  const shown = SIGNS.find(([pattern]) => pattern.test(sign))![1];
  const rounded = (number: string) => Number(Number(number.replace(/,/g, '')).toPrecision(1));
  const [sum, rough] = [`${left} ${shown} ${right}`, `${rounded(left)} ${shown} ${rounded(right)}`];
  return { sum, left, right, rough: rough === sum ? undefined : rough, result: RESULT.exec(told)?.[1] };
}

export function particularsIn(told: string): Particulars {
  const clauses = clausesOf(told);
  // Beside "she", "my friends birthday" has lost its apostrophe.
  const peer = PEER.exec(told)?.[1]?.replace(/s$/, /\b(?:s?he|her|him)\b/i.test(told) ? '' : 's');
  const [named, relative] = [TEACHER.exec(told)?.[0], FAMILY.exec(told)?.[1]];
  const teacher = named?.replace(/^(?:my|our)\b/i, 'your').replace(/^The/, 'the');
  const said = saidIn(told, clauses);
  const work = workIn(told);
  const question = QUESTION.exec(told)?.[1];
  const lesson = short((firstIn(clauses, LESSON) ?? firstIn(clauses, TO_DO_FOR))?.replace(AFTER_A_NAME, ''), 5);
  const wish = ownWish(clauses);
  const hardPart = nameOfWork(firstIn(clauses, STUCK_ON)?.replace(AFTER_A_NAME, '') ?? '');
  const stuckOn = short(hardPart, 6) ?? (question && `question ${question}`);
  const [thing, event, deed] = [THING.exec(told)?.[1], EVENT.exec(told)?.[0].toLowerCase(), myDeed(clauses)];
  return {
    them: peer && `your ${peer}`,
    teacher,
    speaker:
      teacher ??
      (relative && `your ${relative.toLowerCase()}`) ??
      (/^(?:miss|sir|teacher)\b/i.test(told) ? 'your teacher' : /^coach\b/i.test(told) ? 'your coach' : undefined) ??
      (peer ? `your ${peer}` : SCHOOL_ADULT.test(told) ? 'your teacher' : undefined),
    said: said && `“${said}”`,
    youSaid: reminderOf(said, told),
    game: GAME.exec(told)?.[0],
    activity: GAME.exec(told)?.[0] ?? short(firstIn(clauses, ACTIVITY)?.replace(AFTER_AN_ACTIVITY, ''), 4),
    joinWish:
      wish && JOINING.test(wish) && !/\b(?:them|their)\b/.test(wish)
        ? `Can I ${wish.replace(/ with (?:the )?(?:other )?(?:kids|girls|boys|people|others|children)\b/, ' with you')}?`
        : undefined,
    club: CLUB.exec(told)?.[0].replace(/^.* (?:team|group)$/, 'the $&'),
    event,
    anEvent: event && `a ${event}`,
    goTo: event && `go to the ${event}`,
    myThing: thing && `my ${thing}`,
    yourThing: thing && `your ${thing}`,
    question: question && `question ${question}`,
    stuckOn,
    yourStuckOn: stuckOn && asYours(stuckOn),
    theirTopic: THEIR_TOPIC.exec(told.replace(MY_INTEREST, ''))?.[1],
    interest: MY_INTEREST.exec(told)?.[1],
    row: short(firstIn(clauses, ROW_ABOUT)?.replace(AFTER_A_NAME, ''), 7),
    work,
    myWork: work && `my ${work}`,
    yourWork: work && asYours(work),
    own: ownStatement(clauses),
    gap: ownGap(clauses),
    barrier: ownBarrier(clauses),
    wish: wish && `Please can I ${wish}?`,
    yourWish: wish && !/\bI\b/.test(wish) ? asYours(wish) : undefined,
    myDeed: deed,
    iDid: deed && `I ${deed}`,
    theirDeed: theirDeed(clauses),
    theirHabit: theirDeed(clauses) ? undefined : theirHabit(clauses),
    keepDoing: theirHabit(clauses)?.replace(/^/, 'keep '),
    shared: SHARED.exec(told)?.[1],
    mySide: theirDeed(clauses) ? undefined : deed,
    lesson,
    yourLesson: lesson && asYours(lesson),
    ...sumIn(told),
  };
}

/** A question copied from the work, as against one that the pupil is asking us. */
export function pastedQuestion(told: string): string | undefined {
  const question = /(?:^|[.:] |["“])((?:How|What|Why|Which|Who|Where|When)\b[^.?!]{8,100}\?)/i.exec(told)?.[1];
  return question && !/\b(?:I|we|my|mean|do you do)\b/i.test(question) ? question : undefined;
}
