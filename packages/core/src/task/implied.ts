// Work is often set with no verb: "p54 q1-15", "Book review, 3 paragraphs", "20 mins reading".
import { PLATFORM } from '../practice/task-kinds/needs';
import { capitalise, uncapitalise } from '../text/words';
import { isTaskVerb } from './address';

const QUESTIONS = /\b(?:questions? \d+[a-z]?(?: ?(?:-|–|to) ?\d+)?|(?<!page )\d+ (?:\w+ ){0,2}questions)\b/i;
const PAGE = /\bpages? \d+(?: ?[-–] ?\d+)?/i;
const MINUTES = /^(\d+ minutes) (?:of |on )?(.+)|^(.+?),? (?:for )?(\d+ minutes(?: (?:a|each|every|per) \w+.*)?)$/i;
const BEFORE_TOPIC =
  /^(?:(?!\b(?:on|about|of|for|with|to|in|from|by|is|are|using|showing|explaining|comparing)\b)[^,:(])*/i;
const COUNTED =
  /^(?:an?|the|your|one|two|three|four|five|six|ten|\d+(?![- ](?:word|page|slide|minute|paragraph|line|mark(?:er)?|bar|panel|second)\b|\w))\b/i;

/** A length or a size, which names no work. */
export const A_FORMAT =
  /^(?:about |approx\w* )?(?:\d[\d,]*(?: ?[-–] ?\d+)?|one|two|half a) ?(?:words|pages|page(?! (?!max|min|long|or |only|each)[a-z]{3})|sides?|marks|points|minutes|hours?|slides|paragraphs|lines)\b(?! (?:on|about|of(?! A\d)|by|for|explain|describ|in [A-Z]))|^A[2-5]\b(?! \w)/i;
const BELONGINGS =
  /^((?:[a-z]+ ){0,2}(?:coats?|jackets?|blazers?|bags?|backpacks?|bottles?|shoes|socks|wellies|chairs?|aprons?|goggles|gloves|hats?|plates?|cups?|books?|folders?|planners?|homework|lunch ?box(?:es)?|pencil cases?|phones?|laptops?|equipment|rubbish|trash|sleeves|kit)) (on|off|up|away|out|back|(?:on|in|under) (?:\w+ )?(?:pegs?|hooks?|box|side|bench|sink|tray|bin|basket|bag|locker|cubby|desk|table|chair|shelf|trolley|drawer))$/i;
const WRITTEN_DOWN =
  /^(?:the )?((?:date|title|learning objective|results|answers)(?: and [\w ]{3,20}?)?(?: (?:in|on) (?:\w+ )?(?:books?|table|whiteboards?|sheet)))$/i;
const PUT_WITH: Readonly<Record<string, string>> = { off: 'Take', out: 'Get' };

/** A step of a routine as it is listed on a board: "coat on peg", "results in table". */
export function routineOrder(words: string): string | undefined {
  const [, things, where] = BELONGINGS.exec(words) ?? [];
  const written = WRITTEN_DOWN.exec(words)?.[1];
  if (/^back (?:on|to|in) \w+$/i.test(words)) return `Get ${uncapitalise(words)}`;
  if (/^(?!get |have )(?:\w+ )?(?:slip|form|note|diary|journal|planner|log) signed$/i.test(words))
    return `Get your ${uncapitalise(words).replace(/^your /, '')}`;
  if (/^hair (?:tied )?(?:back|up)$/i.test(words)) return 'Tie hair back';
  if (
    things &&
    where &&
    !/^(?:put|take|get|hang|push|stack|pack|leave|place|keep|bring|roll|hand|turn|throw|tidy|tuck|stick|drop|open|do|write|copy|read)\b/i.test(
      things,
    )
  )
    return `${PUT_WITH[where.toLowerCase()] ?? 'Put'} ${uncapitalise(words)}`;
  return written && `Write the ${uncapitalise(written)}`;
}

/** Work that is put together from parts, so that a list after its name says what goes in it. */
export const HAS_PARTS =
  /^(?:Write|Make|Draw) (?!the )|\b(?:write-?up|project|coursework|practical|experiment|investigation|lab)\b/i;

/** The verb that goes with each sort of thing, and the word that goes before it. */
const VERB_FOR: readonly [things: RegExp, verb: string, article: string][] = [
  [
    /\b(?:write-?up|reading (?:log|record|diary|journal)|work ?sheets?|sheets?|packet|booklet|workbook|organi[sz]er|quiz|test|(?:past|practice|mock) paper|exam|exit ticket|bell ?(?:work|ringer)|starter|morning (?:work|journal)|(?:partner|independent|guided) practice|comprehension|project|coursework|practical|experiment|investigation|lab)$/i,
    'Complete',
    'the',
  ],
  [
    /\b(?:essay|(?:research|term) paper|story|stories|poem|haikus?|acrostic|limerick|bullet points|(?:rough|first|final) (?:draft|copy)|letter|report|review|summary|paragraphs?|sentences?|diary entry|recount|biography|article|speech|script|description|conclusion|evaluation|facts|tips|definitions|reflection|response|\d+[- ]marker|\d\d+ words)$/i,
    'Write',
    'a',
  ],
  [
    /\b(?:poster|leaflet|brochure|model|diorama|comic(?: strip)?(?: retelling)?|storyboard|timeline|mind ?map|fact ?file|flash ?cards|collage|presentation|powerpoint|slideshow|slides|video|podcast(?: episode)?|infographic|(?:mood ?|fair |display |tri-fold )board|artist study|(?:artist|research|scrapbook|title) (?:page|spread))$/i,
    'Make',
    'a',
  ],
  [/(?<!partner |group |number )\b(?:talk|pitch)$/i, 'Prepare', 'a'],
  [/\b(?:diagram|graph|chart|map|portrait|sketch(?:es)?|drawings?|picture)$/i, 'Draw', 'a'],
  [/\b(?:spellings|spelling words|vocabulary(?: words| list)?|times tables?|key words|lines)$/i, 'Practise', 'the'],
];

/** The order that a bare name of some work stands for, if it plainly names some. */
export function impliedOrder(words: string): string | undefined {
  const routine = routineOrder(words);
  if (routine) return routine;
  const [questions, page] = [QUESTIONS.exec(words)?.[0], PAGE.exec(words)?.[0]];
  if (questions) {
    const rest = words
      .replace(QUESTIONS, '')
      .replace(PAGE, '')
      .replace(/\b(?:on|from)\b|[ ,]/g, '');
    if (rest === '') return `Answer ${uncapitalise(questions)}${page ? ` on ${uncapitalise(page)}` : ''}`;
    return words.startsWith(questions)
      ? `Answer ${uncapitalise(words)}`
      : `Complete ${/ \p{Lu}\p{Ll}/u.test(words) ? words : uncapitalise(words)}`;
  }
  if (page && !/^\d+ pages/.test(words)) return `Complete ${uncapitalise(words)}`;
  const [, before, after, first, last] = MINUTES.exec(words) ?? [];
  const [minutes, activity] = [before ?? last, after ?? first];
  if (
    minutes &&
    activity &&
    activity.split(' ').length <= 4 &&
    !/\b(?:total|max|limit|long|time|each|allowed|have|only|about|in)\b/i.test(activity)
  ) {
    if (/^(?:(silent|quiet)|independent|daily)? ?reading$/i.test(activity))
      return `Read ${/^silent/i.test(activity) ? 'silently ' : ''}for ${minutes}`;
    if (isTaskVerb(activity)) return `${capitalise(activity)} for ${minutes}`;
    return `Do ${minutes} of ${PLATFORM.test(activity) ? activity : uncapitalise(activity)}`;
  }
  if (PLATFORM.exec(words)?.index === 0) return `Complete ${words}`;
  const head = BEFORE_TOPIC.exec(words)![0].trim();
  const [, verb, usual] = VERB_FOR.find(([things]) => things.test(head)) ?? [];
  if (!verb || head.split(' ').length > 6 || / (?:an?|the|your|their) /i.test(head)) return undefined;
  const isName = /^\p{Lu}\S* \p{Lu}|^(?:\w+(?:ish|an)|French|Tudor|Viking|Greek|Macbeth)\b|^\w+['’]s/u.test(words);
  const name = isName ? words : uncapitalise(words);
  const article =
    usual === 'a' && /s$/.test(head)
      ? ''
      : usual === 'a' && /^(?:[aeio]|A\d|8|1[18]\b)/i.test(name)
        ? 'an '
        : `${usual} `;
  return `${verb} ${(COUNTED.test(words) && !/^\d+ times/.test(words)) || /^\d+ words/.test(words) ? '' : article}${name}`;
}
