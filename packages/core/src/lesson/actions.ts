// Rewords what a sentence asks of pupils as orders said to one pupil: verb first, one action each.
import { capitalise, listOf, oneLine, uncapitalise, withoutFullStop } from '../text/words';
import { OBJECT_FOLLOWS } from './clauses';
import { LIKELY, type Directive } from './directive';
import type { Moment } from './lesson';
import { baseVerb, firstWord, isDoingVerb, opensWithAction } from './verbs';

const inBaseForm = (clause: string) => {
  const verb = firstWord(clause);
  return (baseVerb(verb) ?? verb) + clause.slice(verb.length);
};

/** "measures it and records it": the later verbs follow the first into the base form. */
function withBaseVerbs(words: string): string {
  const ending = /(?:ing|s)$/.exec(firstWord(words))?.[0];
  const based = inBaseForm(words);
  if (!ending || based.toLowerCase() === words.toLowerCase()) return based;
  return based.replace(/(?<=(?:\band|\bor|\bthen|,) )\w+/g, (verb, at: number) => {
    const rest = based.slice(at, at + verb.length + 10);
    const isPaired = /^\w+(?:, \w+)*,?(?: and| or)? $|\b(?:along|up|down|out|back|it|them|\w+ly),? and $|, then $/.test(
      based.slice(0, at),
    );
    const isVerbHere =
      verb.endsWith(ending) &&
      isDoingVerb(baseVerb(verb) ?? '') &&
      (isPaired ||
        ending === 'ing' ||
        OBJECT_FOLLOWS.test(rest) ||
        /^\w+ (?:\w+ly|through|across|along|over|off|away)\b/.test(rest));
    return isVerbHere ? inBaseForm(verb) : verb;
  });
}

// In "match the words to their meanings", the meanings are not the pupil's.
const PUPILS_OWN =
  /\bhis(?: or |\/)her\b|(?<!partner on(?:to)? )\btheir\b(?!(?<=\w{3}[^s]s\b.{1,25}) (?:\w+ )?(?:names|meanings|definitions|labels|uses|functions|properties|values|habitats|sizes?|lengths?|features|effects|jobs|roles|translations|pictures|descriptions|symbols|equivalents|causes|needs|lives)\b)/gi;

// Teachers slip into "your" for a pupil's things too, so only what pupils copy or wait for is taken as theirs.
const THE_TEACHERS =
  /(?<=^(?:copy|follow|watch|echo|repeat|imitate|mirror|listen to) )your\b(?! (?:partner|own))|\byour(?= (?:signal|cue|lead|model|demonstration)\b)(?<=(?:on|at|from|against|like|follow) your)/gi;

/** Words about pupils, turned to face one pupil. */
function toSecondPerson(words: string): string {
  return words
    .replace(/\bthey (?:were|are) (?=right|wrong|correct|done|finished|ready|happy|sure)/g, (phrase) =>
      phrase.replace('they', 'you'),
    )
    .replace(/\b(to|with|for|from|after|at|give|tell|show|ask) you\b/gi, '$1 the teacher')
    .replace(THE_TEACHERS, 'the teacher’s')
    .replace(PUPILS_OWN, 'your')
    .replace(/\b(?:themselves|(?:him|her)self)\b/gi, 'yourself')
    .replace(/\btheirs\b/gi, 'yours')
    .replace(
      /(?<=^(?:explain|present|perform|share|show) )its(?! (?:effect|meaning|purpose))\b|(?<=\bof )its(?= own\b)/gi,
      'your',
    )
    .replace(/(?<=\bas many .{1,40} as )it can\b/, 'you can')
    .replace(/ and (?:must|should|will) /, ' and ')
    .replace(
      /\b(next to|beside|opposite|in front of|around|(?:that|which) (?:hits?|stress(?:es)?|worr(?:y|ies)|scares?|helps?|confuses?|inspires?|suits?)|bother\w*|surpris\w+|interest\w*|matter\w* (?:most )?to|(?:important|kind) to|reminds?|makes? (?=them (?:feel|think))) ?them\b/g,
      (_, words: string) => `${words.trim()} you`,
    )
    .replace(/\bhim(?: or |\/)her\b/gi, 'you')
    .replace(
      /\b(?:he(?: or |\/)she|they)\b(?= ?(?:['’](?:ve|d|ll)|have|had|can|could|would|will|might|think|thought|know|feel|felt|want|need|like|see|saw|hear|notice|learn|found|find|got|get|made|chose|did|do|agree|read|wrote|use|work|go|finish|observe|predict|remember|just|already|roll|play|collect|creat|infer|put|pick|wish|plan|chang|enjoy|discover|measur|record|come|meet|walk|listen|watch|believe|live|should|must|drew|built|lost|spent|missed|are \w+ing))/gi,
      'you',
    )
    .replace(/^((?:(?!\w{3}[^s]s\b(?<!happens))[^])*?)\bthey\b(?! (?:are|were)\b|['’]re (?:all|\w+ed))/i, '$1you')
    .replace(/\byou (?:has|is)\b/g, (phrase) => (phrase.endsWith('has') ? 'you have' : 'you are'));
}

function inPlainWords(words: string): string {
  return words
    .replace(/,? and to (.*)/, (whole, rest: string) => (opensWithAction(rest) ? ` and ${rest}` : whole))
    .replace(/\b(your|the) educator\b/g, '$1 teacher')
    .replace(/\bme\b(?![^"“]*["”])/g, 'the teacher')
    .replace(/^([^:"“?]{0,90} (?:what|that|how)) we\b/, '$1 you')
    .replace(/\b(?:working )?in pairs\b/gi, 'with a partner')
    .replace(/\b(?:working )?in (?:your )?(?:small |table )?(group|team)s\b(?! of)/gi, 'in your $1')
    .replace(/\bin (group|team)s of\b/gi, 'in a $1 of')
    .replace(/\bin copies\b/, 'in your copy')
    .replace(/\b(?:independently|individually|working alone)\b/gi, 'on your own')
    .replace(
      /\b(in|into|on) (?:your )?(book|notebook|journal|jotter|whiteboard|mini[- ]whiteboard|desk|sketchbook|worksheet)s\b/gi,
      '$1 your $2',
    )
    .replace(
      /^work (with a partner|in (?:your \w+|a \w+ of \w+)|on your own|together) to (.+)/i,
      (_, company: string, task: string) => withSetting(task, company),
    )
    .replace(
      /^(?:begin|start|finish|alternate) (?:by (?=\w+ing )|(?=\w+ing (?:the|an?|your|up|to|on) ))(.*)/i,
      (_, task: string) => withBaseVerbs(task),
    )
    .replace(/^(?:kick off|begin|start|finish|end) with (?=an? (?:\w+ )?(?:quiz|game|warm|stretch|walk))/i, 'do ')
    .replace(/^spend (?:\S+ ){1,3}minutes (?=\w+ing )(.*)/i, (_, task: string) => withBaseVerbs(task))
    .replace(/^listen (?!to|for|as|in|while|and|again|\w+ly)/i, 'listen to ')
    .replace(/\bworking (?=with (?:a|your) partner$)/, '')
    .replace(/,? \d+ minutes$(?<!(?:for|after|in|every|about|have|within|take|spend|wait|least|than) \d+ minutes)/i, '')
    .replace(
      /^talk to your partner(?: ?[-–—:,] ?| (?=(?:wh|how|is|are|do|does|can|should|would|was)\w*\b))/i,
      'talk to your partner: ',
    )
    .replace(/^talk to your partner: (?:wh|how|(?:is|are|do|does|can|should|would|was) )[^?]*$/i, '$&?')
    .replace(/^(talk to your partner): (?:about )?(?=[^?]+$)/i, '$1 about ')
    .replace(
      /^draw (?=(?:an?|one|two|\d) (?:(?!birthday|greeting|christmas|easter|trading)\w+ )?(?:card|topic|subject|slip)s?\b|an? (?:\w+['’]s )?name\b|.{1,40} (?:from|out of) (?:the|a) (?:bag|hat)\b)/i,
      'pick ',
    )
    .replace(/^(draw|write|make|find) the teacher (?=\d|an? )/i, '$1 ')
    .replace(
      /\b(tell|ask|show|watch|with|to|\w+(?<!our|my|the|own|its|his|her|their|['’]s|you|rather|would|\ba)(?= own)) (partner|own)\b/gi,
      '$1 your $2',
    )
    .replace(
      /\b(your (?:\w+ )?(?:\w*book|journal|jotter|\w*board|ipad|laptop|tablet|partner|back|head|desk|seat))s\b/gi,
      '$1',
    );
}

const withSetting = (words: string, setting?: string) =>
  setting && !/[:?]/.test(words)
    ? `${withoutFullStop(words)} ${uncapitalise(setting).replace(/^in a (group|team) of \w+$/, 'with your $1')}`
    : words;

const SLASHED = /(?<!\p{L})\p{L}+(?:(?: \/ |\/(?=\p{L}{3}))(?:\p{L}+ (?=\p{L}+ ?\/))?\p{L}+)+/gu;

const withoutAsides = (words: string) =>
  oneLine(
    words
      .replace(/ \((source \w{1,2})\)/i, ' in $1')
      .replace(/ \((?:\w+ ){0,2}(pages? \d+(?:[-–]\d+)?)\)/i, ' on $1')
      .replace(/(?<=\s)[([][^()[\]]*\p{L}{3}[^()[\]]*[)\]]/gu, '')
      .replace(/ \(\d+\)$| x\d\b| if nec\b\.?|,? please\.?$|,? etc\b\.?/g, '')
      .replace(SLASHED, (all) =>
        listOf(
          all.split(/ ?\/ ?/),
          /^(?:label|name|define|find|spot|identify|sort|group|classify|split|compare|annotate|highlight|write up)/i.test(
            words,
          )
            ? 'and'
            : 'or',
        ),
      ),
  )
    .replace(/ ([,.:;?])(?!\w)/g, '$1')
    .replace(/^([^(]*)\)\.?$/, '$1')
    .replace(/^([^"“]*)["”]\.?$/, '$1');

const ASKED_ABOUT_PUPILS =
  /(?<=\b(?:do|did|can|have|would|could) )(?:(?:the )?(?:students|pupils|learners)\b|(?:they|the children)(?= (?:think|notice|know|predict|remember|see)\b))/i;

/** A directive as an order with no full stop, or undefined when rules cannot word it. */
export function orderFrom({ form, words, setting, reported, role }: Directive): string | undefined {
  if (form === 'unclear') return undefined;
  const bare = withoutFullStop(
    withoutAsides(words)
      .replace(/(?: ___)+$/, '')
      .replace(/\?+$/, '?'),
  );
  if (form === 'question') return `Answer the question: ${capitalise(bare.replace(ASKED_ABOUT_PUPILS, 'you'))}`;
  const facing = (text: string) => inPlainWords(reported ? toSecondPerson(text) : text);
  const action = capitalise(withoutFullStop(withSetting(facing(withBaseVerbs(bare)), setting && facing(setting))));
  return role ? `${action.replace(/\b(?:his|her)(?= \w)/g, 'your')} if you are ${uncapitalise(role)}` : action;
}

/** What a sentence of the lesson asks pupils to do, as orders. Empty when it asks nothing. */
export const pupilActions = ({ directives }: Moment): string[] =>
  directives.flatMap((directive) => (directive.certainty >= LIKELY && orderFrom(directive)) || []);
