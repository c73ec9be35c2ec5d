// Whether some words are an order. Many verbs are nouns too, so those need an object to count.
import nlp from 'compromise';
import { firstWord, opensWithAction } from '../../lesson/verbs';
import { uncapitalise, wordSet } from '../../text/words';
import { isTaskVerb, SHAPED_LIKE_AN_ORDER } from '../address';

const MORE_VERBS = wordSet(`
  access activate arrive bait bolt bookmark buckle calibrate charge chunk circulate coat compost core crochet cross-check
  cycle deduce defrost dice dilute discard dismantle dispose double dump elaborate engrave exit extract fasten flick
  frame greet harvest head hear hook id ignite infer iron keep lace ladle lead loosen mend multiply oil orient overlap
  pace paddle park phone pipe pitch pivot pluck pop prep prioritise prioritize prune pump quarter quote rake re-do rearrange
  recap recheck recycle reduce refresh reheat release relight report restart restock retest retrieve reverse rig rinse
  scale scribe season secure segment shortlist slot sow spoon squirt steam store strap strip tare toast transpose unclip
  underscore undo undress unload unroll unwrap weed wheel wire wring zoom
`);

const MOSTLY_NOUNS = wordSet(`
  address aim average balance bat beat block bowl box brush caption chalk chart circle coat code comment contrast cover
  cross dance date debate demo dish double dress drill exit experiment factor feedback figure file filter flag focus form
  format frame freeze graph grip group guide head hook ink iron key land layer light line map mass mirror
  model name note number oil outline pace pair park pencil phone photograph pitch point position program project prompt
  quarter question quiz quote race rate reference register report review round sample scale score scratch season
  sequence shape sound square star state step store storyboard support table tape test time title toast type view wheel
  word work
`);

const OBJECT_FOLLOWS =
  /^\S+ (?:the|an?|your\w*|their\w*|his|her|each|every\w*|it|them|me|both|up|down|out|off|back|away|all|any|some|this|these|own|at least|#?\d\S*|one|two|three|four|five|six|ten|what|how|why|which|where|whether|who)(?: |$)/i;
const USED_AS_A_VERB =
  /^(?:work (?:in|with|on|through|together|as)|focus (?:on|using|with)|round to|test (?:with|for|and|if|whether)|comment on|balance \w+|score and|layer (?:in|on)|(?:circle|type|name|rate|review|code|sequence|filter|light) (?!of |and |time|paper)[a-z]|test (?!of |on |in |at |is |next|tomorrow|\w*day|time|paper|tubes?|results?|conditions|scores?|prep|plan|practice|questions?|revision|corrections|date)[a-z]|head to|step (?:on|in|over)|report to|phone or|photograph with)/i;
// Words that start like an order and name a thing.
const A_COMPOUND =
  /^(?:\S+ of\b(?<!(?:think|read) of)|\w+ \d[\d,–-]*\+? (?:words|marks|points)$(?<!^(?:write|learn|practi[sc]e|define|read|spell|copy|find|choose|pick|plot|make|give|list|add).*)|\w+ \d+[a-z]?:|(?:water|paint|glue|colou?r|plant|swim|answer|mark|record|place|play|study|design|research|practice|tally|drink|score|clamp|start|end|finish|warm|bake|plot|slide|practise) (?:bottles?|sticks?|guns?|pots?|kit|bag|scheme|value|guide|brief|ideas|questions? (?=with|and h)|question$|paper|project|task|page|sheet|booklet|book|log|test|chart|wheel|script|twist|summary|diagram|show|deck|date|time|\d+$)(?! (?:the|an?|your)\b)|show and tell|call to action|pull quote|interview with|hand[- ](?:drawn|written|made)|state (?:report|project|fair)|take-home|write-up|design (?:and|&) tech|cause and effect|compare(?: and |\/)contrast \w+$|do now\b|read[- ]aloud$)/i;
const A_STATEMENT =
  /^\S+(?: (?!wh|how|that|if|it\b|the\b|an?\b|you|they|sure|until|till)\S+){0,2} (?:is|are|was|were|has|must|should|will) /i;

const isKnownVerb = (word: string) => isTaskVerb(word) || MORE_VERBS.has(word);

export function isAnOrder(words: string): boolean {
  const verb = firstWord(words).toLowerCase();
  if (A_COMPOUND.test(words) || A_STATEMENT.test(words) || /^\w+['’]s\b/.test(words)) return false;
  if (MOSTLY_NOUNS.has(verb))
    return (OBJECT_FOLLOWS.test(words) && !/^\w+ (?:\d\S*|back|off)$/.test(words)) || USED_AS_A_VERB.test(words);
  if (
    isKnownVerb(verb) ||
    /^(?:top up|(?:peer|self) (?:assess|mark|check|edit|review)|green pen|tea stain|RAG rate) /i.test(`${words} `) ||
    isKnownVerb(
      verb.replace(/^(?:(?:p?re|self|peer|proof|double|cross|colou?r|hand|fact|spell|dry|air)-|re(?=\w{4}))/, ''),
    )
  )
    return true;
  if (
    /^(?!back |chair )[a-z]{3,} (?:and \w+$|to |at |into |up\b|out\b|off\b|down\b|it\b|them\b|an? )/i.test(words) &&
    nlp(verb).has('#Infinitive')
  )
    return true;
  if (/^[A-Z]{3,} (?:it|them)$/.test(words) || SHAPED_LIKE_AN_ORDER.test(words)) return true;
  // "Caulk the seam" shows what its first word is.
  return !/(?:ing|s)$/.test(verb) && /^\S+ (?:an?|the|your|their) /.test(words) && opensWithAction(uncapitalise(words));
}

export const hasAnObject = (words: string): boolean => OBJECT_FOLLOWS.test(words);
