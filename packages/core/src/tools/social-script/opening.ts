// What the situation itself says will happen, apart from what it says about the pupil.
import { lacksArticle } from '../../account/articles';
import type { Kit } from '../../compose/kit';
import type { Situation } from '../../practice/situations/situation';
import { isLeftOut } from '../../task/left-out';
import { wordCount } from '../../text/words';
import { inSentence, isClause, isOrder, lacksItsSubject } from './clause';
import { typedSentences } from './notes';
import { factLead, isAboutOthers, withRole, type Said } from './roles';
import { isFitForScript } from './screen';
import { asSentence, isThing } from './sentences';
import { DAY, MONTH, pattern, spelledOut } from './shorthand';
import { withArticles } from './small-words';

const SENTENCES_READ = 8;
const CLAUSES_READ = 4;
const SURE_FACT = 0.3;
const SURE_REQUEST = 0.5;
const LONGEST_TOPIC = 15;
const ONLY_A_YEAR_GROUP = /^\S+ is in (?:(?:year|grade) \d+|\w+ (?:grade|class|year))\.?$/i;
const WHO_THE_PUPIL_IS =
  /^(?:y(?:ea)?r? ?|grade )\d+(?: (?:student|pupil|boy|girl))?,? (?=first |getting |starting |moving |going )| (?:for|with) (?:an? |my )?(?:autistic|y(?:ear ?)?\d+|\d+[- ]?(?:year|yo|th))\b.*|\s?\([^)]{0,40}\)| aged \d+| for an? (?:\w+ ){1,4}who\b.*|, (?:y(?:r|ear)? ?|aged? )\d+(?=,|$)|(?<=[a-z]), 1?\d$/i;
const NEW_CLAUSE =
  /(,? (?:and|but|so|because|which|(?<!know |yet |sure |decided )who(?! s?he)) (?=(?:s?he|they|we|I|it|there|one of|last (?:time|year)|what|is|has|gets|keeps|makes|does|won|can|will|finds|hates|wants|needs|thinks|worr\w+|scared|(?:\w+ )?\w+ (?:has|have|is|needs|gets|finds|wants|keeps|asked))\b)|, (?=\S+ \S|\w+(?:ed|ic|ous)\b)| [-–] |: )/;
const TO_THE_WRITER =
  /\b(?:script|story|(?:has|have|m[aou]m|dad|parents?) asked (?:if|for one|me|us|could)|(?:needs?|want) it to)\b/i;
const WHAT_IS_PLANNED =
  /^s?he(?:['’]ll| will| may| might| starts| leaves| moves| goes| has (?:an?|to|been|his|her)|(?:['’]s| is) (?:\w+ing|an?|on|in|with|due|back|off))\b/i;
const WANTS_TO_KNOW = /\bneeds? to (?:know|understand)\b/i;
export const STILL_TO_COME = pattern(
  String.raw`\b(?:next|tomorrow|soon|first time|${DAY}|in ${MONTH}|after (?:the )?(?:half|easter|christmas|summer|holidays|break)|in (?:a few|\w+) (?:days|weeks))\b`,
);
const SOMETHING_I_DO =
  /^(?:going|moving|starting|visiting|returning|having(?! to)|giving|taking|staying|joining|coming|making|sitting|meeting|getting|buying|doing|attending|riding|walking|flying|performing|singing|changing|leaving|catching|seeing) /i;

export interface Account {
  /** What is going to happen, in the order typed. */
  plans: Said[];
  /** Everything else. */
  asides: Said[];
}

interface Clause extends Said {
  /** The words that joined it to the clause before. */
  joint: string;
}

function clausesIn(kit: Kit, sentence: string): Promise<Clause[]> {
  const parts = sentence.replace(WHO_THE_PUPIL_IS, '').split(NEW_CLAUSE);
  const read = [...parts.slice(0, 2 * CLAUSES_READ), parts.slice(2 * CLAUSES_READ).join('')];
  const clauses = read.flatMap((words, at) => (at % 2 === 0 && words ? { words, joint: read[at - 1] ?? '' } : []));
  return Promise.all(clauses.map(async ({ words, joint }) => ({ ...(await withRole(kit, words)), joint })));
}

/** The opening words are nearly always the subject, so less is asked of them. */
function isAPlan(clause: Clause, isOpening: boolean): boolean {
  const least = isOpening ? (isClause(clause.words) ? 0 : -SURE_FACT) : SURE_FACT;
  const isFact = factLead(clause) >= least || (isAboutOthers(clause) && /\bwill\b/.test(clause.words));
  // What a pupil does or gets as a rule is background. Only what is going to happen to them is a plan.
  const isBackground =
    /^s?he\b/i.test(clause.words) && !WHAT_IS_PLANNED.test(clause.words) && clause.chance('theirs') < SURE_REQUEST;
  return isFact && !isBackground && isFitForScript(clause.words) && !TO_THE_WRITER.test(clause.words);
}

/** In a list of the pupil's worries, "getting a detention" is one more worry. */
function asksForWording({ words, chance }: Said, at: number, asides: readonly Said[]): boolean {
  if (at > 0 && asides[0]!.chance('pupil') >= SURE_REQUEST)
    return (['masking', 'promise'] as const).some((role) => chance(role) >= SURE_REQUEST);
  return isLeftOut(words) || (chance('request') >= SURE_REQUEST && !WANTS_TO_KNOW.test(words));
}

/** A sentence is a plan as far as its first clause that is not one, since what follows may lean on that clause. */
export async function readAccount(kit: Kit, situation: string): Promise<Account> {
  const account: Account = { plans: [], asides: [] };
  for (const [index, sentence] of typedSentences(situation).slice(0, SENTENCES_READ).entries()) {
    const clauses = await clausesIn(kit, sentence);
    const end = [...clauses, undefined].findIndex((clause, at) => !clause || !isAPlan(clause, index + at === 0));
    for (const clause of clauses.slice(0, end)) {
      const leansBack =
        /because|which|who/.test(clause.joint) || (/and|but/.test(clause.joint) && lacksItsSubject(clause.words));
      const before = leansBack ? account.plans.pop() : undefined;
      account.plans.push(before ? { ...before, words: before.words + clause.joint + clause.words } : clause);
    }
    // In "the lights go off, which scares her", the plan is the worry too.
    const asides = clauses.slice(end > 0 && clauses[end]?.joint.includes('which') ? end - 1 : end);
    account.asides.push(
      ...asides.map((aside, at) => ({ ...aside, isAskedFor: asides.slice(0, at + 1).some(asksForWording) })),
    );
  }
  return account;
}

/** The words that name the subject, such as "trip to the zoo", as the script's first line. */
function asTopic(topic: string, { inOrder, aboutAnother }: Situation): string | undefined {
  const phrase = inSentence(topic);
  const isAhead = inOrder || STILL_TO_COME.test(topic);
  if (
    wordCount(topic) > LONGEST_TOPIC ||
    /^(?:when|what|how|why|if)\b|\be\.g\b|^\w+s (?:every\w+|others|people|other)\b/i.test(topic)
  )
    return undefined;
  if (SOMETHING_I_DO.test(topic)) return `${isAhead && !aboutAnother ? 'I will be' : 'This is about'} ${phrase}`;
  if (/^first (?:time|day|ever)\b/i.test(topic)) return `It will be my ${phrase}`;
  if (/^\w{2,}ing (?:the|an?|his|her|to|for|with)\b/i.test(topic) && !/^(?:meeting|training|outing)/i.test(topic))
    return `This is about ${phrase}`;
  if (isOrder(topic) || lacksItsSubject(topic)) return undefined;
  const dated =
    STILL_TO_COME.test(topic) || /\w (?:coming|visiting|starting|leaving|moving|due)\b/.test(topic)
      ? asSentence(topic)
      : undefined;
  if (dated && !/^I will be/.test(dated)) return dated;
  if (!isThing(topic)) return undefined;
  const article = /^first /i.test(phrase) ? 'my ' : lacksArticle(phrase.replace(/ \w+ing$/, '')) ? 'the ' : '';
  return `${inOrder ? 'I am getting ready for' : 'This is about'} ${article}${phrase}`;
}

/** After the first plan, less than a sentence is told only if it says where, when or how. */
export function asOpening({ words }: Said, isFirst: boolean, situation: Situation): string | undefined {
  const note = withArticles(spelledOut(words.replace(/^(?:and|but|so) /i, '')));
  if (ONLY_A_YEAR_GROUP.test(words)) return undefined;
  if (isClause(note) && !/^(?:when|what|how|why|if|which)\b/i.test(note) && !SOMETHING_I_DO.test(note))
    return asSentence(note);
  if (isFirst)
    return asTopic(
      wordCount(note) > LONGEST_TOPIC ? note.replace(/ (?:instead of|and what|following) .*/, '') : note,
      situation,
    );
  const saysHow = situation.inOrder && /^(?:on|in|at|by|with|going|travelling|next|\w+ (?:nights?|days))\b/i.test(note);
  return saysHow || /^(?:don['’]t know|not sure)/i.test(note) ? asSentence(note) : undefined;
}
