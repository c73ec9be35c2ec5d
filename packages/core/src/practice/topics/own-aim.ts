// What the teacher's own words say that pupils will do, where they are surely an action.
import { isDoingVerb } from '../../lesson/verbs';
import { uncapitalise, wordSet } from '../../text/words';

/** Verbs that open a goal, and never a topic's name. */
const VERBS = wordSet(`
  add analyse analyze annotate apply argue ask assess bake calculate choose cite classify collect compare compose conduct
  conjugate construct convert create decide defend define demonstrate describe determine develop discuss distinguish divide
  draw edit estimate evaluate examine expand explain explore factorise find follow give identify improve infer interpret
  introduce investigate justify know locate make measure multiply observe pay perform persuade predict prepare prove punctuate
  read recognise recognize reflect relate rotate represent retell rewrite say sew simplify sing solve subtract summarise summarize tell
  translate understand use write
`);
/** These are nouns too, unless an article follows or the teacher's lead-in calls for a verb. */
const ALSO_NOUNS = wordSet(`
  balance build carry change code complete cook count debate design do draft graph group keep label learn list map match mix model name
  order paint plan play plot practice practise present program rank record research round sequence show sketch sort spot
  test trace track try work
`);
const AN_OBJECT = /^(?:an?|the|their|our|out|how|whether|two|three|\d+) /;
const OPENING = /^(\w+)(?:(?: and| &| \+|,) (\w+))?,? (.+)$/;
const NO_OBJECT = /^(?:and|of|vs|or|is|are|[–—-]) /;
/** “Reading comprehension” and “cooking skills” are names, and not things to do. */
const A_HEADING =
  /^(?:skills|techniques|comprehension|fluency|workshop|unit|practi[cs]\w+|lesson|strateg\w+|assessment|stamina|project|materials|conditions|scientifically|styles|revision|intervention|club|task|test|activit\w+|games|challenge|methods|basics)\b|^\(/;
const NAMES_A_TOPIC = /^(?:place value|(?:line|bar|pie) (?:graph|chart)|number |time |light |sound |water |plant )/;
const AN_EXPLANATION =
  /^(?:how|why) (?!(?:\w+ )?(?:to|do|does|did|is|was|can|could|has|have|would|should) |are |were |\w+ful |far |many |much )[^,:;?.()–—]+$/i;
/** Any of these would break the sentence that the aim is put into. */
const BREAKS_OFF = /[:;?]| [–—-] |\b(?:you|your|I|me)\b/;
const ANOTHER_DOING = /(?:,| and| then| &| \+) \w+ing\b|,(?![^,]*\b(?:and|or) )/;
const THEIRS: Record<string, string> = {
  we: 'they',
  my: 'their',
  our: 'their',
  myself: 'themselves',
  ourselves: 'themselves',
};

const formOf = (verbs: ReadonlySet<string>, word: string) =>
  [
    word,
    ...(word.endsWith('ing') ? ['', 'e'].map((end) => word.slice(0, -3) + end) : []),
    word.replace(/(.)\1ing$/, '$1'),
  ].find((each) => verbs.has(each));
const verbOf = (word: string) => formOf(VERBS, word) ?? formOf(ALSO_NOUNS, word);

/** Follows “can”. `isVerbExpected` after a lead-in such as “Pupils will”. */
export function ownAim(statement: string, isVerbExpected = false): string | undefined {
  if (BREAKS_OFF.test(statement)) return undefined;
  if (AN_EXPLANATION.test(statement)) return `explain ${uncapitalise(statement)}`;
  const words = uncapitalise(statement).replace(
    /\b(?:(?:my|our)(?:self|selves)?|we)\b/g,
    (word) => THEIRS[word] ?? word,
  );
  const [, first = '', second, object = ''] = OPENING.exec(words) ?? [];
  const [verb, other] = [
    verbOf(first) ??
      (isVerbExpected && isDoingVerb(first) && object.includes(' ') && !NAMES_A_TOPIC.test(words) ? first : undefined),
    second && verbOf(second),
  ];
  const isSure =
    isVerbExpected || verb !== first || AN_OBJECT.test(object) || [verb, other].some((each) => each && VERBS.has(each));
  if (!verb || !isSure || (NO_OBJECT.test(object) && !second) || A_HEADING.test(object)) return undefined;
  if (verb === first) return words;
  const rest = object.replace(/(?<=(?:,| and| then) )\w+ing(?= )/g, (word) => verbOf(word) ?? word);
  if (ANOTHER_DOING.test(rest) || (second && !other)) return undefined;
  return `${other ? `${verb} and ${other}` : verb} ${rest}`;
}

/** An aim that runs on into a list of what it covers, as in “how glaciers move, plucking and abrasion”. */
export function aimWithList(statement: string): string | undefined {
  const [, opening, list] = /^((?:[^\s,]+ ){3,}[^\s,]+), ([^()]+)$/.exec(statement) ?? [];
  const aim = opening && !BREAKS_OFF.test(statement) && !/^introduc/i.test(opening) && ownAim(opening);
  return aim ? `${aim} (${list})` : undefined;
}

export const isAnOrder = (words: string): boolean => !/^(?:\w+ing|how|why)\b/i.test(words) && !!ownAim(words);
