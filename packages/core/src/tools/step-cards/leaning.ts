// Wording that means nothing by itself, because it leans on something that the lesson said earlier.
import { isDoingVerb } from '../../lesson/verbs';
import { contentStems, wordSet } from '../../text/words';

const PARTICLE = 'up|out|down|off|back|away|over|together|apart|through|a?round|again|upside|upwards?|along|across';
const PREPOSITION =
  'in|into|on|onto|to|with|without|by|for|from|at|as|of|about|under|underneath|against|using|until|till|between|inside|beside|next|along|across|through|a?round';
const NOTHING_MORE = `(?=$|[,.:;?]| (?:${PARTICLE}|${PREPOSITION}|and|or|then|so|that|which|while|when|if|before|after|is|are|you|they|twice|first|well|\\w+ly)\\b)`;
const NUMBER = '\\d{1,2}|one|two|three|four|five|six';

/** A card without what it quotes or asks, where "it" and "they" are no concern of the cards before. */
const ownWords = (card: string) =>
  card
    .replace(/^Answer(?: the question)?: /, '')
    .replace(/["“][^"“”]*["”]|(?<= )['‘][^'’]*['’]/g, 'the words')
    .replace(/\beach other\b|\b(?:one|a little) at a time\b|\bthis (?:sheet|lesson|week|term|page)\b/g, '');

const PRONOUN = new RegExp(
  `\\b(?:it|its|them|they|theirs?)\\b|\\b(?:this|these|those)${NOTHING_MORE}|(?<=^\\w+ (?:down )?)their\\b|(?<=^\\w+ )that${NOTHING_MORE}`,
  'i',
);
const UNCOUNTED = new RegExp(
  `\\b(?:each(?: one)?|both|any|another|yours|the (?:rest|same|others|\\w+ ones?|(?:\\w+ )?(?:two|three|four)|(?:first|next|last|final|best|other) (?:${NUMBER}))|all (?:${NUMBER})|(?<=^\\w+ (?:(?:${PARTICLE}|only|at) )?)(?:${NUMBER}|half)(?: \\w+ one)?)(?! (?:of|or|to \\d)\\b)${NOTHING_MORE}`,
  'i',
);
const NAMES_A_THING =
  /\b(?:the|an?|your|each|every|some|one|two|three|\d+) (?!partner|group|teacher|buddy|and\b)\w|^\w+ .*\w{3}s\b|^\w+ (?!and |it |them )\w+(?: \w+)? and | \p{Lu}/u;
const SECOND_CLAUSE =
  /[,:]| (?:and|then|so|until|to|when|if|before|after|by|\w{3,}ing|into|for|from|with(?= (?:its|their) ))(?= )/g;

/** "Name them" means nothing on its own. "Fold the paper and cut it" does. */
export function dangles(card: string): boolean {
  const words = ownWords(card);
  return [PRONOUN, UNCOUNTED].some((standIn) => {
    const at = words.search(standIn);
    const joint = [...words.matchAll(SECOND_CLAUSE)].filter(({ index }) => index < at).pop();
    const before = words.slice(0, standIn === UNCOUNTED ? at : joint ? joint.index + joint[0].length + 1 : 0);
    return at >= 0 && (!NAMES_A_THING.test(before) || (/(?:for|under|to|of) $/.test(before) && !/ and /.test(before)));
  });
}

const NEEDS_NO_OBJECT = wordSet(`
  agree argue begin brainstorm breathe chant clap climb come crawl crouch dance debate decide discuss experiment gather get
  go hop hunt jog jump kneel lie line listen log look march mingle move pair participate point quiz reflect report respond
  run search sing sit skip speak sprint stand start step stretch talk think tidy travel vote wait walk warm work zoom
`);
const STANDS_WITH_ITS_PARTICLE =
  /^(?:(?:fill|type|hand|turn|colou?r|shade|put|switch|stick|pour|glue) (?:in|on) (?!to\b|order|(?:your|the) (?:\w*book|copy|jotter|drying|rack))\S|(?:wash|clean|clear|pack) (?:up|away)|(?:write|read) (?:about|through|.*\b(?:wh\w+|how)\b)|\w+ in (?:red|blue|green|pen|pencil) (?:each|every|all|the) |change into|draw a?round|(?:note|predict|explain|say|describe) .*\b(?:wh\w+|how)\b)/i;
const BARE_VERB = new RegExp(
  `^((?:[\\w-]+(?:,| and| or) )*[\\w-]+)(?: (?:${PARTICLE}|\\w+ly))*(?=$|[,.]| (?:${PREPOSITION}|and|then|so|while|when|twice|first|well|\\d+ (?:more )?(?:minutes?|seconds|times))\\b)`,
  'i',
);

/** "Glue along the bottom" does not say what is glued. */
export function lacksItsObject(card: string): boolean {
  const [whole = '', verbs = ''] = BARE_VERB.exec(card) ?? [];
  const [, next = ''] = /^(?:,| and| or) (\w+)/.exec(card.slice(whole.length)) ?? [];
  const verb = verbs.toLowerCase().split(' ').pop()!;
  const isPaired =
    whole === verbs && (isDoingVerb(next) || /^ and \w+ (?:the|an?|your) /.test(card.slice(whole.length)));
  return whole !== '' && !isPaired && !NEEDS_NO_OBJECT.has(verb) && !STANDS_WITH_ITS_PARTICLE.test(card);
}

const CARRIES_ON =
  /^(?:keep \w+ing|repeat|continue|carry on|redo|retest|reweigh|alternate|do the same|(?:swap|switch|change|rotate)(?: over| roles| jobs| places|$| at| after| when))\b|\b(?:again|(?:\d|one|two|three|some) (?:more|other)|the (?:other|remaining|second|third|next)|each time|that (?:way|many)|steps? \d|back to \d)\b|^\w+(?: down)? (?:the|your) (?:number|result|answer|total|score|time)$|^write \S+ (?:full )?sentences?$/i;

/** It makes sense only straight after the step before it. */
export const leansBack = (card: string): boolean =>
  dangles(card) || lacksItsObject(card) || CARRIES_ON.test(ownWords(card));

/** It speaks of a person or a place on the page that no card can show. */
export function pointsAway(card: string): boolean {
  const words = ownWords(card);
  const isNamed = / \p{Lu}|\b(?:partner|character|hero|author|poet|person|friend)\b/u.test(words);
  return (
    (/\b(?:he|she|him|his|her)\b/i.test(words) && !isNamed) ||
    /^(?:Has|Did|Does|Was|Is) that\b|\b(?:is|was) that\?$/.test(words) ||
    /\b(?:here|as (?:shown|indicated|above|before|with)|like (?:this|so)|previous (?:activity|exercise))\b|\b(?:then|(?<!(?:is|are|were|be) )there|above|below|shown|the(?:se)? (?:questions|information)|(?:saying|^Explain|^Say|^Write) why)\??$/.test(
      words,
    )
  );
}

const EMPTY_WORDS = new Set(
  contentStems(`
    according activity answer assignment class compare complete consult develop discuss discussion evaluate example exercise
    explore follow form full group guideline idea information instruction interest interpretation introductory item join lesson
    look material note open own participate partner point practical practise problem question sentence share source step
    talk task teacher team thing think together topic understanding use work
  `),
);
// These say how another step is done.
const ONLY_A_MANNER =
  /^(?:use (?!.* to (?!help)\p{Ll})|include\b|show (?:all )?(?:your )?(?:working|calculations)|give (?:a )?reasons?$)/iu;

const VAGUE_OBJECT =
  /^(?:Come up with|Write(?: down)?|Give|Think of|Do research on) (?:the (?:word|topics)|your information|(?:a few|a couple of|some|two|three|four|five) (?:examples|ideas))$/;

/** "Give a few examples" does not say of what. */
export const isVague = (card: string): boolean => VAGUE_OBJECT.test(card);

/** "Complete the task" could be said in any lesson. */
export const saysNothing = (card: string): boolean =>
  ONLY_A_MANNER.test(card) || contentStems(card).every((word) => EMPTY_WORDS.has(word));
