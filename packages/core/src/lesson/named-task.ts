import { uncapitalise } from '../text/words';
import type { Directive } from './directive';
import { baseVerb, firstWord, isDoingVerb, isVerb } from './verbs';

// In shorthand a task is often just its name: "Starter: times tables quiz".
const VERB_FOR_TASK: readonly [RegExp, string][] = [
  [/\bquestions?$/i, 'answer'],
  [/\b(?:video|clip|film|animation)$/i, 'watch'],
  [/\b(?:demo|demonstration)$/i, 'watch'],
  [/\w (?:photos?|pictures|images?|painting|cartoon|artefacts?)$/i, 'look at'],
  [/\bsong$/i, 'sing'],
  [/(?<!own |their |short )\bstory$/i, 'listen to'],
  [/\b(?:lecture|podcast)$/i, 'listen to'],
  [/\b(?:presentations?|speech|pitch)$/i, 'give'],
  [/^(?:photos?|pictures?|images?)$/i, 'look at'],
  [
    /\b(?:graph|(?<!venn )diagram|sketch|(?<!mind )map|(?<!(?:flow|T|KWL|tally|retrieval|Y|anchor)[- ])chart)$/i,
    'draw',
  ],
  [
    /\b(?:exit (?:ticket|slip|card)|organi[sz]er|(?:T|KWL|tally|retrieval|Y)[- ]chart|template|planning sheet|checklist|guided notes|venn diagram|flow ?chart|log|(?<!times |\dx )table|booklet)$/i,
    'fill in',
  ],
  [
    /\b(?:kahoot|blooket|quizizz|gimkit|ttrs|hangman|pictionary|battleships|simon says|stuck in the mud|piggy in (?:the )?middle|game|bingo|dominoes|(?<!key |name |gift |bag )tag|charades|match(?:es)?|relays?|cricket|rounders|dodgeball|golf|benchball|lotto|snap|splat|\dv\d)$/i,
    'play',
  ],
  [/\b(?:discussion|debate|vote|role-play|circle time|number talk|hot[- ]?seating)$/i, 'join in'],
  [/\blaps?$/i, 'run'],
  [
    /\b(?:sentences?|paragraphs?|letter|diary|entry|poem|story|summary|essay|definition|conclusion|prediction|notes|statements?|report|reflection|evaluation|description|explanation|caption|postcard|script|opening|speech|plan|list|recount|review|hypothesis|method|instructions|account|journal|article|newspaper report|response|claim|thesis|introduction|ending|haiku|limerick|acrostic|blurb|biography|dialogue|monologue|email|headline|slogan|outline|draft|quickwrite|self-evaluation|target|(?<=^\d )facts)$/i,
    'write',
  ],
  [
    /\b(?:poster|leaflet|model|mind ?map|timeline|storyboard|freeze frames?|collage|comic(?: strip)?|fact ?file|foldable|brochure|infographic|diorama|booklet|mask|puppet|advert|slideshow|card|tableaux?)$/i,
    'make',
  ],
  [
    /\b(?:quiz|survey|(?:times|\dx) tables?|worksheet|sheet|sort|test|puzzle|crossword|problems?|problem set|drills?|stretches|practical|experiment|hunt|walk|grid|sums|task|exercises?|circuit|fill|activity|practice|challenge|warm[- ]?up|cool[- ]?down|dictation|cloze|word ?search|match[- ]up|investigation|lab|analysis|jigsaw|calculations|race|write|reading|spellings|carousel|stations|rotations?|gallery walk|scavenger hunt|comprehension|handwriting|conscience alley|write[- ]up|run[- ]throughs?|sequence|routine|translation|(?<=^\d+ (?:\w+ )?)(?:passes|throws|catches|jumps|shots|reps))$/i,
    'do',
  ],
];
const NOT_A_NAME =
  /\b(?:is|are|was|were|will|has|have|teacher|i|we|you|they|it|no|not|if|pen vs)\b|=|(?<!\w{3})\/|\b(?:list|instructions|notes) on (?:the )?(?:tables|desks|board|slide)|^(?:red|blue|green|yellow|orange|purple|top|back|front) table|^photos? for\b|^full sentences|^same\b|^sentences$/i;
const AFTER_THE_HEAD =
  / (?:on|about|of|in(?! (?:the )?(?:middle|mud)\b)|from|with|to|for|using|that|at|as|back|home|silently|(?:describ|explain|compar|show)ing) | ?[,:(]| ["“]| [-–] | \d[\d–-]*(?: minutes)?$| \d+[-–]\d| \d+ minutes\b/;
const COUNTED = /^(?:\d+(?:[-–]\d+)? |(?:an?|the|one|two|three|four|five|six|ten) |questions? \d)/i;
const PUT_AWAY =
  /^(?:\w+s and )?\w+[^s]s (?:go )?(?:back )?(?:in|into|on) (?:the )?(?:\w+ )?(?:box|tray|rack|bin|bag|tub|beaker|counter|shelf|sink|pile|windowsill|cupboard|trolley|folder|basket)(?:e?s)?$/i;
const PUT_BACK = /^(?!pupils|students|kids|groups|pairs)(?:kit|equipment|\w+s) back (?:in|on) (?:the )?(?:\w+ )?\w+$/i;
const GOES_IN_A_BOOK = /^(?!\w+ing )(?:\p{L}+ ){1,2}in (?:(?:note)?books|jotters|copies)$/iu;
const STILL_TO_DO =
  /^(?:there['’]s )?((?:an?|\d+) (?!.*(?:minutes|seconds|time|chance))[\w -]{3,30}) to (\w+)(?: and .*)?$/i;
const IN_A_WORKBOOK = /^(?:\p{Lu}[\p{L} ]{2,25}|\w*book) page \d+(?: in \w+)?$/u;
const SUM = /^[\d(][\d\s/.,+×x÷*()%=?-]*(?:of \d[\d., ]*)?$/;
const order = (words: string): Directive => ({ form: 'order', words, certainty: 0.75, reported: true });

function articleFor(verb: string, name: string, head: string): string {
  if (/^\d+[- ](?:word|mark|line|sentence|minute|question) \w/.test(name))
    return verb === 'write' && !/^(?:8|1[18]\b)/.test(name) ? 'a ' : 'the ';
  if (COUNTED.test(name) || /^(?:own|their|your) /i.test(name) || (verb === 'play' && !/game|match|relay/i.test(head)))
    return '';
  return /write|make|draw|give|take/.test(verb) && !/s$/.test(head) ? (/^[aeiou]/i.test(name) ? 'an ' : 'a ') : 'the ';
}

/** The order implied by a task that is only named. A name that no rule knows is left for the model to word. */
export function namedTask(text: string): Directive | undefined {
  const name = text
    .replace(/(?<![.!])[.!]+$/, '')
    .replace(/ \(?\d+ minutes\)?(?: timed| silent)?$| (?:first|to (?:start|finish))$/, '')
    .replace(/^\d+ minutes? |(?<=^\d )x (?=\D)|^quick (?!write)|^written /i, '')
    .replace(/^(.*\w{3}s) x ?(\d+)$/, '$2 $1');
  if (SUM.test(name)) return /\d\D+\d/.test(name) && !/^\d+[-/]\d+$/.test(name) ? order(`work out ${name}`) : undefined;
  if (
    name.split(' ').length > 14 ||
    NOT_A_NAME.test(name.replace(/\(.*\)|(?<=\w (?:things?|ways?|what|how|why) )(?:you|they|we)\b.*/, '')) ||
    name.endsWith(':')
  )
    return undefined;
  const [, page, questions] = /^(?:(?:\w+ )?\w*book )?(page \d+),? (questions? \d[\d ,–-]*)$/i.exec(name) ?? [];
  if (page) return order(`answer ${questions} on ${page}`);
  if (/^(?:textbook )?(?:pages \d+[-–]\d+|chapter \d+)(?: silently| in pairs)?(?: and .*)?$/i.test(name))
    return order(`read ${name.replace(/ and .*/, '')}`);
  if (IN_A_WORKBOOK.test(name) && !isVerb(firstWord(name))) return order(`do ${name}`);
  if (/^questions page \d+$/i.test(name)) return order(`answer the questions on ${name.slice(10)}`);
  const [, company, pages = ''] =
    /^(partner|paired|buddy|independent|silent) reading( pages [\d–-]+)?$/i.exec(name) ?? [];
  if (company) return order(`read${pages} ${/^[pb]/i.test(company) ? 'with a partner' : 'on their own'}`);
  if (/^(?:page|activity|exercise) \d/i.test(name)) return order(`do ${name}`);
  if (/^questions? \d[\d ,–-]*(?:$|(?:in|on|from) )/i.test(name)) return order(`answer ${name}`);
  if (/^(?:results|findings|observations|answers|ideas) (?:go )?(?:in|into|on) (?!slide)/i.test(name))
    return order(`write their ${uncapitalise(name).replace(' go ', ' ')}`);
  if (PUT_AWAY.test(name) || (PUT_BACK.test(name) && !isVerb(firstWord(name))))
    return order(`put the ${uncapitalise(name).replace(' go ', ' ')}`);
  const [, work, toDo = ''] = STILL_TO_DO.exec(name) ?? [];
  if (isDoingVerb(toDo)) return order(`${toDo} ${work}`);
  if (
    /^(?:\d|one|two|three) (?:\w+ )?(?:things?|ways?|reasons?|examples?|words?|adjectives|ideas?|targets?|differences?)\b/i.test(
      name,
    )
  )
    return order(`write ${name}`);
  if (/^(?:goggles|aprons?|coats|gloves|bibs|headphones|shoes) on$|^\w+s away$/i.test(name))
    return order(`put ${uncapitalise(name)}`);
  if (/^(?:number bonds|times tables|spellings|handwriting|mental maths)\b/i.test(name))
    return order(`practise ${uncapitalise(name)}`);
  if (/^\d ?v ?\d /.test(name)) return order(`play ${name}`);
  const first = firstWord(name);
  const isGerund = /.{3}ing$/i.test(first) && isDoingVerb(baseVerb(first) ?? '');
  if (isGerund && /^\S+ (?:the|an?|in|to|with|their|\w+s)\b/.test(name)) return order(name);
  const head = /^[\w ]+ (?:quiz|test|worksheet|sheet|game|bingo|video|clip)$/i.test(name)
    ? name
    : name.split(AFTER_THE_HEAD)[0]!;
  const verb = head.split(' ').length <= 4 && VERB_FOR_TASK.find(([task]) => task.test(head))?.[1];
  if (
    verb &&
    !/ (?:and|each|an?|the) (?!middle$|mud$)|^(?:start|go|put|add|make|draw|cut|get|take|use|do|live|upload|submit|tidy|finish|share|read|check|write|fill|show|play|watch|model|don['’]t|everyone)\b(?!$)|^(?:write|fill|model)$/i.test(
      head,
    )
  )
    return order(
      `${verb} ${articleFor(verb, name, head)}${verb !== 'watch' || !head.includes(' ') ? name.replace(/^(?!Venn)\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase()) : name}`,
    );
  if (GOES_IN_A_BOOK.test(name) && !isVerb(first)) return order(`write the ${uncapitalise(name)}`);
  return /\w \w+ in (?:pairs|groups|teams)\b/.test(name) ? { form: 'unclear', words: name, certainty: 0.6 } : undefined;
}
