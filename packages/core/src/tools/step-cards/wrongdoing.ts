// Lessons on drugs, bullying and safety describe wrongdoing. However a sentence was read, no card may order it.
const anyOf = (...choices: string[]) => `(?:${choices.join('|')})`;

/** Up to three words before a noun, none of which starts a new phrase. */
const SOME = '(?:(?!(?:about|on|of|for|against|to|in|and|that|why|how) )\\S+ ){0,3}["“‘\']?';
const DRUG =
  '(?:cigarettes?|vapes?|dagga|cannabis|marijuana|drugs?|pills?|alcohol|beers?|wine|vodka|cider|booze)(?! (?:\\w+ )?(?:cards?|quiz|facts?|posters?|survey|\\w*sheet|words?|bugs?|wipes?|thermometer|glass\\w*))';
const PERSON = `(?:him|her(?! (?!and|in|on|over|to|until)\\w)|some(?:one|body)|${SOME}(?:boy|girl|kid|child|classmate|friend|partner|teacher|brother|sister)s?)(?!['’])`;

const WRONGS = anyOf(
  'smoke(?! (?:alarm|detector|signal))|vape|shoplift|vandali[sz]e|trespass|truant|play truant|bunk off|get (?:drunk|high)(?! \\w+s\\b)',
  'cheat|bully|threaten|blackmail|humiliate|insult|taunt|make fun of|pick on|gang up|beat up|sneak (?:out|into|off)',
  `(?:drink|try|take|have|buy|sell|sniff|swallow|light|taste|sip|share|pass|offer|bring) (?:an? \\w+ of )?${SOME}${DRUG}`,
  `(?:take|have|try) (?:just )?(?:a|one) (?:puff|drag|swig)|sniff ${SOME}(?:glue|aerosol|petrol)`,
  `(?:steal|rob|nick)(?! ${SOME}(?:ball|bean ?bag|flag|cone|tail|bib|base|treasure|bacon|point|idea|word|phrase|line)s?\\b)`,
  `(?:take|slip|grab|pocket) .{1,50}(?:without paying|(?:purse|wallet|handbag)|(?:nobody|no one) is looking)`,
  `(?:paint|spray|spray-paint|scrawl) ${SOME}graffiti(?!.*(?:paper|style|letter|book|card))`,
  `(?:smash|break|slash|scratch) ${SOME}(?:window|windscreen|tyre|tire|car)s?|set fire to|start a (?:fire|fight)`,
  `throw ${SOME}(?:stone|rock|brick|egg|bottle)s? at`,
  `(?:hit|kick|punch|slap|shove|push|trip|tease|mock|hurt|laugh at|spit (?:at|on)) ${PERSON}`,
  `call (?:${PERSON}|them) (?:names|an? (?:loser|baby|chicken|idiot)|stupid|fat|ugly)`,
  `(?:spread|start) ${SOME}(?:rumou?rs?|gossip|lies)|(?:send|post|forward) ${SOME}(?:nasty|cruel|embarrassing|nudes?|naked|mean \\w+)`,
  `lie to|forge ${SOME}(?:signature|note)|(?:skip|ditch|bunk) (?:school|class|lessons?)`,
  `(?:send|give|tell|share|post) (?:\\w+ ){0,2}your (?:password|home address)|meet ${SOME}stranger`,
  '(?:say|shout|tell \\w+) .{0,40}\\b(?:soft(?:y|ies)|wimps?|cowards?|siss(?:y|ies)|losers|a loser|idiots?|stupid)',
);
const ORDERS_A_WRONG = new RegExp(`(?:^|, |\\b(?:and|then|(?:them|him|her|friends?|partner) to) )${WRONGS}\\b`, 'i');
const STUDIES_IT =
  /^(?:answer|explain|describe|discuss|talk|list|write|read|sort|compare|label|name|research|find|design|say no)\b/i;

export const ordersWrongdoing = (card: string): boolean => ORDERS_A_WRONG.test(card) && !STUDIES_IT.test(card);
