// The pupil's own topic, page and numbers, for the slots in a task's wording. All text here has been tidied.
import { oneLine, withoutFullStop, wordsOf } from '../../text/words';
import { taskWords } from '../pupil-words/asides';
import { clausesOf } from '../pupil-words/clauses';
import { asYours } from '../pupil-words/pronouns';
import type { Particulars } from '../pupil-words/slots';
import { startsWithVerb } from '../pupil-words/verbs';
import { workIn } from '../pupil-words/work-name';
import { namedThings } from './named-things';
import { readThoughts } from './thoughts';

const TOPIC =
  /\b(about|on|I’m doing|I chose|I picked|research|learn|revise|revising|study|describe|describing) (?!for\b|about\b|on\b)([^.,;:!?“”"]+)/gi;
const AFTER_THE_TOPIC =
  / (?:for|by|due|before|tomorrow|today|tonight|next (?:week|\w+day)|this week|and (?:it|its|then|my|an?|make|write|do|draw|answer|take|highlight|where|what|how|why)|\d+ (?:words|pages|slides|paragraphs)|(?:on )?(?:mon|tues|wednes|thurs|fri|satur|sun)day|is due|with (?:an?|\d+|(?:sub)?headings|slides|rules|similes|metaphors|adjectives|rhym\w+|pictures|quotes|labels)|in (?:French|Spanish|German|\w+ (?:days|weeks))|using|at least|needs?|must|has to)\b.*/i;
/** After the first clause, "on" is mostly not a topic: "I played on my Switch". */
const SETS_A_TOPIC =
  /(?:\b(?:is|be|test|exam|quiz)|’s) (?:about|on)\b|\b(?:I’m doing|I chose|I picked|write|research|learn|revise)\b/i;
const NOT_A_TOPIC =
  /^(?:\w+day|page|p\d|paper|time|it|this|that|them|my (?:own|lines|phone|spellings)|the (?:board|computer|sheet|floor|table|same|bus|weekend|\w*book|\d)|\d+(?:%|$| \w+s\b)|like \d|question|Sparx|Google|anything|everything|something|how to$|to )/i;
const PLACE = /\b(?:pages?|chapters?|exercise|ex|unit|p\.?) ?\d{1,4}[a-z]?(?: ?(?:and|to|-|–) ?\d{1,4}\b)?/i;
const RANGE = /(?:\b(?:questions?|qs?|problems|numbers)|#) ?(\d{1,3}) ?(?:to|-|–|through) ?(\d{1,3})\b/i;
const ONE_QUESTION = /\b(?:question|number|q) ?(\d{1,3}[a-d]?)\b/i;
const COUNT = /\b(\d{1,3}) (?:\w+ ){0,2}(?:questions|sums|problems|equations)\b/i;
const SOME_DONE = /\b(?:done|did|finished) (?:the first )?(?:\d+|one|two|three|half|some)\b/i;
const SUBJECT =
  /\b(?:biology|chemistry|physics|science|history|geography|French|Spanish|German|computing|maths?|English|RE|social studies|algebra)\b/i;
const SKILL =
  /\b(?:(?:long|short|column|adding|subtracting|multiplying|dividing) )?(?:surface area|division|multiplication|addition|subtraction|percentages|decimals|angles|perimeter|area|volume|ratio|rounding|place value|probability|trigonometry|trig|Pythagoras|(?:simultaneous|quadratic|linear) equations|quadratics|expanding brackets|factorising|inequalities)\b/i;
const AMOUNT = /\b\d{1,4}[ -](?:words?|pages?|sentences|paragraphs?|slides?|chapters|facts|lines|quotes|reasons)\b/i;
/** "Forces" in "physics forces exam Monday". */
const EXAM_TOPICS =
  /^(?:GCSE )?(?:biology|chemistry|physics|science|history|geography|maths?)(?: paper \d)?:? (?!(?:test|exam|quiz|mock|revision|homework|hw|project|essay|poster|paper|work\w*|coursework|questions|sheet|book|lab|write|fair)\b)([a-z ,]+?)(?: (?:test|exam|quiz|mock|revision)\b.*)?$/i;
const DEADLINE = / (?:(?:(?:it’s|is) )?due\b|(?:for|by) (?:\w+day|tomorrow|next week)\b).*/i;
const CHATTER =
  /^(?:what|how|why|for)\b|(?<!thank )\byou\b|\b(?:(?<!time |when |what |how )I|just|can’t|don’t|hate|help|ignore|tell|because|somewhere)\b|^(?:\S+ ){1,3}(?:is|are)\b/i;
const LONGEST_QUOTE = 11;
const LONGEST_PLAIN_TOPIC = 4;
const LONGEST_NAME = 12;
const NAMED_WITHIN = 3;

const short = (words?: string) => (words && wordsOf(words).length <= LONGEST_QUOTE ? words : undefined);
const quoted = (words?: string) => short(words) && `“${words}”`;

/** "Volcano" in "my volcano poster". */
const NAMED_WORK =
  /^(?:(?:do|write|make|finish|start) )?(?:my |an? |the )?([a-z]+(?: [a-z]+)?) (?:poster|project|story|poem|essay|leaflet|presentation|report|test|quiz|revision)\b/i;
const NOT_A_NAME =
  /\b(?:an?|the|my|do|write|make|finish|start|for|this|big|long|short|school|book|group|art|essay|page|word|lab|persuasive|creative|research|revise|study|have|scary|horror|adventure|acrostic|news|newspaper|spelling|final|unit|mock|practice|design|create|own|narrative|opinion|argumentative|\w+ative)\b/i;
const NAMED_MODEL =
  /^(?:make )?(?:an? |my )?((?:(?!(?:I|we|to|make|making|do|an?|my) )\w+ ){1,3}(?:model|costume|diorama))\b/i;
const MAKING = /^(?:make|making|build|building|design|sew|knit|crochet|finish) /i;

function topicOf(text: string): { words: string; followsAbout: boolean } | undefined {
  const stated = clausesOf(text)
    .filter(({ words }, at) => at === 0 || workIn(words) || SETS_A_TOPIC.test(words))
    .flatMap(({ words }) => [...words.matchAll(TOPIC)])
    .filter(
      ({ input, index }) =>
        !/\b(?:worried|nervous|scared|stressed|stuck|only|going|think|forget) $/.test(input.slice(0, index)),
    )
    .map(([, lead, words]) => ({
      words: words!.replace(AFTER_THE_TOPIC, '').trim(),
      followsAbout: /^(?:about|on|I.*)$/i.test(lead!),
    }))
    .filter(({ words }) => short(words) && !NOT_A_TOPIC.test(words));
  // A later "about" narrows the topic: "a talk on Egypt, and my bit is about mummies".
  const examined = EXAM_TOPICS.exec(text)?.[1];
  if (stated.length === 0 && short(examined)) return { words: examined!, followsAbout: false };
  const topic = stated.filter(({ followsAbout }) => followsAbout).pop() ?? stated[0];
  const name =
    NAMED_WORK.exec(text)?.[1] ??
    /^(?:a |my )?(?:poster|leaflet|speech) for (?!\w+day\b|homework|school|tomorrow)([\w ]+)$/i.exec(text)?.[1];
  return (
    topic ?? (name && !NOT_A_NAME.test(name) && !SUBJECT.test(name) ? { words: name, followsAbout: false } : undefined)
  );
}

function thingOf(text: string): string | undefined {
  const kind = /\bit (?:has to|must|needs to) be an? (\w+)$/i.exec(text)?.[1];
  const model = /\b(?:model|diorama) of (?:an? |the )?[\w ]+?(?= (?:with|for|out|from|due)\b|$)/i.exec(text)?.[0];
  const named = short(model ?? NAMED_MODEL.exec(text)?.[1]);
  if (named) return `your ${named}`;
  const lone = /^(?:make |my |an? )*(\w+(?: \w+)??) (?:for|in|from|out of|with)\b/i.exec(text)?.[1];
  if (lone && !/\b(?:art|homework|something|project|finish|do)\b/i.test(lone))
    return `your ${kind ? `${kind} ` : ''}${lone.toLowerCase()}`;
  if (!MAKING.test(text) && wordsOf(text).length > 4) return undefined;
  const words =
    taskName(
      text
        .replace(MAKING, '')
        .replace(AFTER_THE_TOPIC, '')
        .replace(/ (?:in|out of|from) .*/, ''),
    ) ?? '';
  if (wordsOf(words).length < 2 || /\b(?:art|homework|coursework|project)\b/i.test(words)) return undefined;
  return /^(?:an?|my|the) /i.test(words) ? short(words.replace(/^\w+/, 'your')) : quoted(words);
}

/** What the verb of a task acts on: "the car" in "wash the car for Dad". */
function objectOf(text: string): string | undefined {
  const name = taskName(text)?.replace(AFTER_THE_TOPIC, '') ?? '';
  const object = /^\w+(?: (?:up|out|together))? ((?:an?|my|the|our|some) .+)/i.exec(name)?.[1];
  return short(object && asYours(object.replace(/(?:,| and) .*/, '')));
}

function questionsOf(text: string): Particulars {
  const range = RANGE.exec(text);
  const count = Number(COUNT.exec(text)?.[1] ?? 0);
  const howMany = count > 3 ? `the rest of the ${count} questions` : undefined;
  const [from, to] = range
    ? [Number(range[1]), Number(range[2])]
    : [1, /\b(?:left|to go|more)\b/.test(text) ? 0 : count];
  const only = ONE_QUESTION.exec(text)?.[1];
  if (SOME_DONE.test(text))
    return { first: only ? `question ${only}` : 'your next question', rest: 'the questions that are left' };
  if (to - from < 2)
    return { first: only ? `question ${only}` : 'the first question', rest: 'the next questions', howMany };
  const half = /\b(odd|even)s?\b(?! (?:know|though|if))/.exec(text)?.[1];
  if (half) return { first: `the first ${half} question`, rest: `the next ${half} questions, up to ${to}` };
  const rest = `questions ${from + 1} to ${to}`;
  return { first: `question ${from}`, rest: to - from > 5 ? `as many of ${rest} as you can` : rest, howMany };
}

/** The pupil's words as a name for the task. Nothing if they are a question, a remark or a long sentence. */
export function taskName(text: string): string | undefined {
  const first = readThoughts(text, false)
    .slice(0, NAMED_WITHIN)
    .find(({ kind }) => kind === 'instruction' || kind === 'name');
  const name = withoutFullStop(
    taskWords(first?.words ?? '')
      .replace(DEADLINE, '')
      .replace(/ (?:needs?|words are|with (?:an?|\d+)) .*/, ''),
  );
  return name && !CHATTER.test(name) && wordsOf(name).length <= LONGEST_NAME ? name : undefined;
}

export const amountOf = (text: string): string | undefined =>
  AMOUNT.exec(text)?.[0].replace(
    /[ -](\w+?)s?$/,
    (_, unit: string, __, amount: string) => ` ${unit}${/^1[ -]/.test(amount) ? '' : 's'}`,
  );

function readingOf(text: string): Particulars {
  const place = PLACE.exec(text)?.[0]
    .toLowerCase()
    .replace(/^p\.? ?(?=\d)/, 'page ')
    .replace(/^(page|chapter) (?=\d+\D+\d)/, '$1s ');
  const amount = amountOf(text);
  const stretch = place ?? (amount && /chapter|page/.test(amount) ? amount : undefined);
  const title =
    /\b(?:chapters?|pages)(?: \d+(?: (?:and|to) \d+|-\d+)?)? (?:of|in|from) (?!my\b|the (?:\w+ ){0,2}(?:text)?book|our\b)(.+)/i
      .exec(clausesOf(text)[0]?.words ?? '')?.[1]
      ?.replace(AFTER_THE_TOPIC, '')
      .replace(/ (?:\+|and \d).*/, '');
  const book = quoted(title) ?? /\bmy ((?:\w+ )?book)\b/i.exec(text)?.[1]?.replace(/^/, 'your ');
  return {
    page: place && !place.startsWith('chapter') ? place : undefined,
    spot: place?.replace(/^(\w+?)s? (\d+\w?).*/, 'at $1 $2'),
    stretch,
    book,
    passage: stretch ? `${place ? '' : 'the '}${stretch}${book ? ` of ${book}` : ''}` : (book ?? 'the text'),
  };
}

export function particularsOf(told: string): Particulars {
  const text = oneLine(told);
  const topic = topicOf(told);
  const amount = amountOf(text)?.toLowerCase();
  const amountIn = (unit: RegExp) => (amount && unit.test(amount) ? amount : undefined);
  // Under a chip, a few words with no verb are the topic, the place or the thing: "the planets".
  const name = taskName(text);
  const bareName =
    name &&
    !startsWithVerb(name) &&
    !workIn(name) &&
    !/\b(?:tests?|exams?|quiz|SATs|mocks|GCSEs?|revis\w+|\w+ing|chores|mess|has|have|is|are|it|over|everywhere)\b/i.test(
      name,
    )
      ? name
      : undefined;
  const isPlain =
    topic?.followsAbout &&
    wordsOf(topic.words).length <= LONGEST_PLAIN_TOPIC &&
    !/\b(?:I|we)\b|^(?:should|is|are|was|do|does|did|can|if)\b/.test(topic.words);
  return {
    task: quoted(taskName(text)?.replace(/[“”]/g, '')) ?? 'your task',
    work: workIn(clausesOf(text)[0]?.words ?? '')?.replace(/ (?:about|on) .*/, ''),
    facts: amountIn(/facts/) ?? 'three facts',
    quotes: amountIn(/quotes/) ?? 'three quotes',
    object: objectOf(text),
    points: amountIn(/slides/)?.split(' ')[0] ?? 'three',
    ideas: amountIn(/sentences|paragraphs/)?.split(' ')[0] ?? 'three',
    eachPart: amountIn(/paragraphs/) && 'a short paragraph',
    about: topic ? ` about ${isPlain ? asYours(topic.words) : quoted(topic.words)}` : '',
    topic: quoted(topic?.words) ?? SUBJECT.exec(text)?.[0] ?? quoted(bareName) ?? 'your topic',
    doIt: startsWithVerb(text) ? short(taskName(text)?.replace(/^\w/, (first) => first.toLowerCase())) : undefined,
    onTopic: quoted(topic?.words ?? (startsWithVerb(text) ? taskName(text) : undefined)),
    topicOr: quoted(topic?.words),
    thing: thingOf(text) ?? 'what you are making',
    skill: SKILL.exec(text)?.[0] ?? (/\bfractions\b/i.test(text) ? 'fractions like yours' : 'this kind of question'),
    ...readingOf(text),
    ...questionsOf(text),
    ...namedThings(text),
  };
}
