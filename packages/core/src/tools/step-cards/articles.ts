import nlp from 'compromise';
import { isVerb } from '../../lesson/verbs';
import { isRealWord } from '../../practice/pupil-words/dictionary';

const PARTICLE = 'up|out|down|back|off|over|away|together';
const PREPOSITION = 'at|of|using|with|on|in|from|into|onto|to|for|under|a?round|after|through|against';
// The verb or a preposition, then the words up to the next one.
const NOUN_SLOT = new RegExp(
  `(?<=(?:^[\\w-]+|teacher (?:model|read|explain|introduce)|how to \\w+) (?:(?:${PARTICLE}) )?|(?<![\\w-])(?:${PREPOSITION}) )(?!(?:${PARTICLE}|${PREPOSITION})\\b)\\p{L}[\\p{L}-]*(?: \\p{L}[\\p{L}-]*){0,2}?(?=$|[,.:]| (?:[-–]|\\d+ (?:times|minutes)|(?:${PARTICLE}|${PREPOSITION}|and|while|until|about|as|by|aloud|again|either|\\w+ly|explaining|describing|showing)\\b))`,
  'gu',
);
const NEEDS_NO_ARTICLE =
  /\b(?:the|an?|your|their|each|every|own|some|any|all|both|no|this|that|these|another|other|one|two|three|four|five|six|ten|its?|them|you|yourself|me|my|our|us|him|his|her|more|less|as|by|then|vs|apart|between|among|along|across|underneath|upside|outside|inside|till|until|most|least|flat|some(?:one|body)|wh\w+|how|if|and|or|is|are|\w+thing|\w+ly)\b|(?:^| )(?:here|there|today|tomorrow|yesterday|forward|straight|week|lesson|hello|goodbye|hot|cold|recess|break|night|risk|soap|charge|top|theory|quiet|life|first|next|last|again|alone|part|turn|order|silence|front|place|time|half|memory|purpose|role|size|colou?r|red|blue|green|yellow|purple|black|left|right|high|low|pen|pencil|paper|water|scale|detail|full|homework|end|sleep|bedtime|breakfast|dinner|supper|earth|lunch|home|school|aloud|well|best|common|close|hard|dry|safe|parallel|series|tight|hair|form|face|round)$/i;
const PUPILS_OWN =
  /^(?:best (?:sentence|line|work|idea|design|try)|favou?rite )|^(?:(?:resting )?pulse|name|coat|bag|shoes|apron|goggles|lunchbox|work|answers?|ideas|results|findings|prediction|(?:(?:shoulder|elbow|talk|reading|writing|learning) )?partner|opinion|group|whiteboard|(?:reading |exercise |topic )?book|notebook|journal|laptop)$/i;
// A resistor has legs and a clock has hands, so these are the pupil's only after a verb that is done to the body.
const BODY_PART = /^(?:hands?|arms|legs|feet|knees|fingers?|thumbs?)$/i;
const MOVES_THE_BODY =
  /^(?:wash|dry|clean|wipe|rub|raise|clap|stretch|shake|swing|stamp|wave|wiggle|use|saniti[sz]e|wet) (?:\w+ )?$| (?:with|using|a?round) $/i;
const MATERIAL =
  /^(?:clay|soil|sand|card|tape|glue|string|paint|chalk|foil|wool|wood|milk|oil|salt|sugar|flour|butter|compost|ink|dye|pastel|charcoal|crayon|biro|pink|orange|evidence|expression|mass|distance)$/;
const TO_A_PLACE =
  /^(?:add|attach|bring|carry|compare|deliver|give|glue|go|hand|join|listen|match|move|perform|pin|point|present|read|return|save|show|stick|take|tape|tie|walk)\b/i;
const MAKES_IT = /^(?:write|draw|make|create|design|build|plan|choose|(?:roll|shape|fold|turn|make) .* into) $/i;

const canBeCounted = (noun: string) =>
  [`${noun}s`, `${noun}es`, noun.replace(/y$/, 'ies')].some((plural) => plural !== noun && isRealWord(plural));

function articleFor(words: string, before: string): string | undefined {
  const [first = '', ...others] = words.split(' ');
  const head = others.pop() ?? first;
  const isInfinitive = / to $/.test(before) && (isVerb(first) || first === 'cool' || !TO_A_PLACE.test(before));
  if (
    isInfinitive ||
    /[:?"“]/.test(before) ||
    /^(?:play|jump|sit|lie|kneel|go|come|work|look|listen|talk|wait|stay) $|\b(?:\w+s|cup|spoon(?:ful)?|scoop|drop|piece|sheet|strip|coat|layer|lump|ball|kind|type|ml|g) of $/i.test(
      before,
    )
  )
    return undefined;
  if (BODY_PART.test(words)) return MOVES_THE_BODY.test(before) || /^knees/.test(words) ? 'your' : 'the';
  if (PUPILS_OWN.test(words) && !/teacher|line of/i.test(before) && !(MAKES_IT.test(before) && /s$/.test(head)))
    return 'your';
  if (
    NEEDS_NO_ARTICLE.test(words) ||
    (words === head && / (?:from|with|in|using|against) $/.test(before) && MATERIAL.test(head)) ||
    head.length < 3 ||
    /^\p{Lu}\p{Ll}|(?:^| )(?:\p{Lu}+|\p{L})$/u.test(words) ||
    /(?:[^s]s|\w{3}ing)$/.test(head) ||
    !canBeCounted(head.toLowerCase())
  )
    return undefined;
  return (MAKES_IT.test(before) || (/ with $/.test(before) && nlp(first).has('#Adjective'))) && first !== 'same'
    ? /^[aeiou]/i.test(words)
      ? 'an'
      : 'a'
    : 'the';
}

/** As in "corner to corner" and "drop by drop". */
const isPaired = (noun: string, order: string) =>
  ['to', 'by', 'over'].some((link) => order.includes(`${noun} ${link} ${noun}`));

/** Shorthand drops "the" and "a", which a child reading a card needs: "Look at picture" to "Look at the picture". */
export const withArticles = (order: string): string =>
  order.replace(NOUN_SLOT, (words, at: number) =>
    [!isPaired(words, order) && articleFor(words, order.slice(0, at)), words].filter(Boolean).join(' '),
  );
