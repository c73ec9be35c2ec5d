// Board labels taken from the teacher's own words.
import { plainVerb } from '../../account/grammar';
import { NAMED_ACTIVITIES } from '../../practice/visuals/activities';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { capitalise, oneLine, withoutFullStop, wordCount } from '../../text/words';

export const MOST_WORDS = 4;
const POSSESSIVE = /\b(?:his|her|their|your) (?!(?:up|to|an?|the|in|at|on|out|back|and|if|when)\b)(?=\w)/gi;
const FILLER = /\b(?:the|a(?= [a-z]{2})|an|my|our|some|own|all|just|really|very) (?<!plan a |section a |week a )/gi;
const LEAD =
  /^(?:(?:and|or|then|finally|also|maybe|either|even|to(?! (?:the|class))|the|a|an|my(?! (?:turn|name|teacher))|our|some|just(?! right)|(?:going|goes) (?=to )|it['’]s|there (?:is|are|will be)|there['’]s) )+/i;
const LIGHT_VERB =
  /^(?:put(?:ting)?|place|hang|go(?:ing)?|get(?:ting)?|take|do(?:ing)?|hav(?:e|ing)|play(?:ing)? with|listen(?:ing)? to) (?:to |for )?(?!(?:up|out|off|on|in|away|not|back)\b)/i;
const TAIL =
  / (?:and|or|with|in|on|at|to|for|from|by|of|into|onto|about|before|after|when|while|because|but|so|as|which|that|until|till|without|during|instead|if|using|under|over|outside|inside|beside|behind|along|around|through|near|next to)\b/gi;
const NO_THING =
  /^(?:(?:go|put|sit|come|get|line|listen|wait|look|walk|take|back|turn|hand|log|fill|pick|ask|talk|return|be|have|do|don['’]?t|no|not|want|need|able|lots?|bit|piece|one|end|start|front|rest)(?:ing)?\b ?|\b(?:in|out|up|down|on|off|over|away|it|them|to)\b ?)+$/i;
const HOLDS_THE_BODY =
  /\b(?:(?:still|quiet|calm) (?:feet|body|legs|mouth)|(?:feet|body|legs) (?:still|quiet)|(?:mouth|lips) (?:closed|shut|zipped|quiet)|eyes (?:looking|watching|front|forward)|no (?:crying|noises?))\b/i;
const DANGLES = /\b(?:and|or|with|to|for|from|of|is|are|at|in|by)$/i;
const WHO_DOES_IT =
  /^(?:(?:s?he|they|we|you|everyone|(?:the )?(?:class|kids|children|students|pupils))(?: all)?(?:['’](?:ll|re)| will| would| can| could| may| should| must)? |(?:will|should|must|can|could) )?(?:(?:needs?|has|have|is meant|is supposed|(?:are |is )?going) to (?=[a-z]+ |[a-z]+$)(?!the |an? ))?/i;

/** Ways to say the same in fewer words, most faithful first. */
function shorter(phrase: string): string[] {
  const bare = phrase
    .replace(/ in my head$/, ' silently')
    .replace(FILLER, '')
    .replace(/ (?:it|them)(?= (?:back|away|in|on)\b)/, '');
  const joints = [...bare.matchAll(TAIL)];
  const heads = joints.map(({ index }) => bare.slice(0, index)).reverse();
  const tails = joints
    .map(({ 0: joint, index }) => bare.slice(index + joint.length))
    .filter((tail) => tail.search(TAIL) !== 0)
    .map((tail) => tail.trim());
  const isPlainOrder = !/^(?:no|not|never|don['’]?t|do not)\b/i.test(bare);
  return [
    phrase,
    bare,
    bare.replace(LIGHT_VERB, ''),
    bare.replace(/^(fill|write|tidy|clean|wipe|wash|pack|check) (?:in|out|up|down) /i, '$1 '),
    bare.replace(/^((?:\S+ ){1,2}(?:in|on|into|from)) [a-z]+ ([a-z]+)$/, '$1 $2'),
    bare.replace(' and ', ', '),
    bare.replace(/^(?:check|make sure) (?:that )?(?:it['’]s |it is )?/i, 'check: ').replace(/ (?:is|are) /, ' '),
    bare.replace(/^(?:have |do )?(\d+ min\w*) of (\w+(?: (?!before|after|with|in|on|at)\w+)?).*/i, '$2: $1'),
    ...[...heads, ...(isPlainOrder ? tails : [])].filter((part) => part && !NO_THING.test(part) && !DANGLES.test(part)),
  ];
}

/** Four words or fewer where they can be cut at the end of a phrase, and otherwise whole. Undefined for what no card may say. */
export function asLabel(words: string): string | undefined {
  const phrase = withoutFullStop(
    oneLine(words.replace(/["“”]|^['‘]|['’]$(?<!s.)|\([^()]{0,80}\)| etc\b/g, ''))
      .replace(POSSESSIVE, 'my ')
      .replace(/\b(?:him|her)self\b/g, 'myself')
      .replace(/\b(?:him|her)\b/g, 'me')
      .replace(LEAD, ''),
  );
  if (!/\p{L}|\d/u.test(phrase) || !isAffirming(phrase) || isLeftOut(phrase) || HOLDS_THE_BODY.test(phrase))
    return undefined;
  const forms = shorter(phrase);
  const label = forms.find((form) => wordCount(form) <= MOST_WORDS) ?? forms[1]!;
  return /^ipad/i.test(label) ? label.replace(/^ipad/i, 'iPad') : capitalise(label.replace(/\bpe\b/, 'PE'));
}

/** A step without whoever does it: "she'll walk over" is "walk over". */
export function withoutDoer(piece: string): string {
  // In the middle of a list, “she lights it” may be about someone else.
  if (/^s?he (?!has to|needs to|is )\w+s\b/i.test(piece)) return piece;
  return piece.replace(WHO_DOES_IT, '');
}

/** On the student's card, the teacher's "me" is the teacher, and touch is never a required step. */
export function stepLabel(piece: string): string | undefined {
  if (/\b(?:handshake|shake (?:\w+ )?hands?)\b(?! dry)/i.test(piece)) return 'Greet my own way';
  return asLabel(
    withoutDoer(piece)
      .replace(/^(?:goes|stays|waits|comes|walks)(?= (?:to|at|in|with|home|back)\b)/i, plainVerb)
      .replace(/^(show|give|tell) (M\w+\.? \w+) (?:the|his|her) \w+$/i, '$1 $2')
      .replace(/\bme\b/, 'the teacher')
      .replace(/\bmy (?=desk|table)/, 'teacher’s ')
      .replace(/^I(?: will|['’]ll)? (\w+[^shoy '’])\b(?!['’])(?<!have|am|can|be)/, 'teacher $1s')
      .replace(/^I(?: will|['’]ll)? (?!am|can)/, 'teacher will '),
  );
}

/** The school activities named, in the order written, in the teacher's words. */
export function namedActivities(text: string): { label: string; at: number; end: number }[] {
  return NAMED_ACTIVITIES.flatMap(([words]) => {
    const hit = words.exec(text);
    return hit ? [{ label: asLabel(hit[0]) ?? hit[0], at: hit.index, end: hit.index + hit[0].length }] : [];
  }).sort((a, b) => a.at - b.at);
}

const NOT_IN_A_NAME =
  /\b(?:s?he|they|we|I|it|him|them|us|you|there|is|are|was|were|be|been|being|has|have|had|will|would|might|may|can|could|gets?|keeps?|goes|if|when|what|who|which|that|this|but|so|because|not|no|now|anyway|again|something|anything|things?|everything|asks?|asking)\b|n['’]t\b|^(?:and|or|of|for|to|with|from|by|as|all)\b/i;

/** A label, only if the words surely name one thing, person or place. */
export function nameLabel(words = ''): string | undefined {
  const label = asLabel(words.trim());
  return label &&
    wordCount(label) <= MOST_WORDS &&
    !NOT_IN_A_NAME.test(label) &&
    !NO_THING.test(label) &&
    !DANGLES.test(label)
    ? label
    : undefined;
}
