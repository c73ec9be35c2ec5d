import nlp from 'compromise';
import { CARD_LIMIT } from '../../shapes/doc';
import { capitalise, characterCount, withoutFullStop } from '../../text/words';

/** Leaves room for the full stop. */
const fits = (text: string) => characterCount(text) < CARD_LIMIT;

// Where a sentence can end with its action whole: before a reason, an example, a manner or a second action.
const CLAUSE_BREAK =
  /[;:] | ?[–—] ?|(?<!\d) - | - (?!\d)|,? (?:so that|so (?=you|it|they|the)|because|in order to|for example|for instance|e\.g\.|i\.e\.|such as|making sure|being careful|remembering|as long as|as shown|as follows|even if|but|while|whilst|until|before|after|when|if (?=possible|necessary|needed|you (?:can|need|have|wish))|or (?=\w+ (?:the|an?|your) ))|, (?=(?:which|who|where|as|with|and|or|then|like|including|\w+ing)\b)| and (?=\w+ (?:the|an?|your|it|them|different|up|down|what|how|that|if|whether)\b)| to (?=(?:indicate|see|find|show|make|help|get|check|determine|create|form|explore|ensure|keep|produce|understand|represent|prevent|assist|avoid|extend)\b)| (?:by|using) (?=\w+ing\b|the |an? |your )/g;
// "Make a poster that…" can lose its clause, but "Tick the words that…" cannot.
const PHRASE_BREAK =
  / (?=(?:with|for|in|on|from|at|about|during|by) (?!which|whom))| (?=that |which )(?<=^\w+ an? .{1,90})/g;
// A thing to find or write is nothing without its topic.
const CARRIES_THE_POINT = /^ (?:about |on (?!the |an? |your |each |\w* ?paper))/;
const LEFT_HANGING =
  /\b(?:the|an?|of|to|and|or|in|on|for|with|your|is|are|be|that|what|how|which|whether|if|but|not|sure|such|as|who|to determine|in order to \w+|each|both|either|between (?!(?:\w+ )?\w+s$)\w+(?: \w+)?|as (?:many|much)(?: \w+){0,2}|you|think|happens?|indicate|show|see|(?:is|are) \w+ing|(?:that|which|and) (?:is|are) \w+ed)$/i;
const CAN_END_A_SENTENCE =
  /\b(?:A|between them|(?:or|and) (?:how|what)|think|happens?|is|are|you|each|both|in|on|show|see|\w+ing|(?<=\b(?:wh\w+|you (?:could|can|would)) .{5,60})(?:for|of|with|to|be))$/;
/** Fewer words that say the same, tried in turn before anything is cut. */
const BRIEFER: readonly [RegExp, string][] = [
  [/ (?:attentively|briefly|successfully|actually|respectively|in the spaces? provided)\b/g, ''],
  [/^Make a list of\b/, 'List'],
  [/^Make a (?:drawing|sketch) of\b/, 'Draw'],
  [/^(?:Take|Have) a (?:\w+ )?look\b/, 'Look'],
  [/\b(?:with the (?:help|aid) of|by (?:making use|means) of|by using)\b/g, 'using'],
  [/\b(?:in order|so as) to\b/g, 'to'],
  [/(?<= )as well as(?! you can| possible)/g, 'and'],
  [/\b(?:with regard to|regarding|concerning|approximately)\b/g, 'about'],
  [/ a (?:wide )?variety of\b/g, ''],
  [/(?<=\w{3}) (?:that|which)(?= you (?:have|want|can|see|will)\b)/g, ''],
  [/(?<=^\w+) (?:as a|in your) (?:group|class)\b/, ''],
  [/^Write down\b/, 'Write'],
  [/\b(all|inside|outside) of the\b/g, '$1 the'],
];
const ONLY_LEADS_IN =
  /,? (?:as follows|(?:(?:that|which) \w+|with|using|in|like|exploring|including|according to) the following(?: (?:ways?|manner|order|format|steps|guidelines|headings|questions|features|information|points))?(?::.*)?)$/i;
const ENDS_IN_A_LEAD_IN = /,? (?:(?:which|that) (?:\w+ )?(?:includes?|ha(?:s|ve)|shows?)|showing|including)$/;
const THE_TEACHERS_REASON =
  / to (?:reinforce|consolidate|assess|demonstrate (?:\w+ )?understanding)\b.*| using your [\w-]+ (?:procedures?|routines?)$| with (?:minimal|little) (?:instructor|teacher) \w+$|,? and make sure you understand$/;
const BEFORE_THE_VERB = /^(?:(?:Get|Have) (?:an?|the) (?:opportunity|chance)|Begin) to (.*)/;
const POINTS_AHEAD = /\b(?:the following|as follows|these steps)\b/i;
const PLACE_ON_THE_PAGE =
  /(?<=\bthe (?:\w+ ){0,2}\w{3,20})(?<!\b(?:line|row|one|number|box|space|square))(?: (?:listed|shown|given|provided|printed))? (?:above|below|that follows?|on (?:this|the next) page)(?=$|[,:?]| (?:and|in|into|on|to|with|for|by|from|using|that|which)\b)/g;

const isBalanced = (text: string) =>
  (text.match(/["“”]/g)?.length ?? 0) % 2 === 0 &&
  !/ ['‘]\p{Lu}[^'’]*$/u.test(text) &&
  text.split('(').length === text.split(')').length;

function longestHead(text: string, breaks: RegExp, fewestWords: number): string | undefined {
  const heads = [...text.matchAll(breaks)].map((match) => withoutFullStop(text.slice(0, match.index)));
  return heads
    .reverse()
    .find(
      (head) =>
        fits(head) &&
        head.split(' ').length >= fewestWords &&
        !LEFT_HANGING.test(head) &&
        !/(?:,| by) \w+ing$/.test(head) &&
        !CARRIES_THE_POINT.test(text.slice(head.length)) &&
        !/^(?:Look|Search) in (?!.* for )| as an? \w+$|\bthere (?:is|are) any \w+$/.test(head) &&
        isBalanced(head),
    );
}

/** A card has no list under it, so "the following" and "below" have to go. */
function selfContained(typed: string): string | undefined {
  const order = typed
    .replace(PLACE_ON_THE_PAGE, '')
    .replace(THE_TEACHERS_REASON, '')
    .replace(/ student(?= (?:solutions|responses)\b)/, '')
    .replace(BEFORE_THE_VERB, (_, action: string) => capitalise(action.replace(/(?<=^\w+ )its\b/, 'your')))
    .replace(/\bthey (?=(?:were|have been) (?:given|assigned)$)|(?<=^(?:Act|Move|Walk) as (?:if|though) )they /, 'you ')
    .replace(/(?<=\bthe (?:\w+ )?)(?:above-?|afore)mentioned /, '')
    .replace(/(?<=^Read (?:through )?)the (?:above|following)(?= \w+ly\b| and\b|$)/, 'the text');
  if (!POINTS_AHEAD.test(order)) return order.replace(ENDS_IN_A_LEAD_IN, '');
  const trimmed = order
    .replace(ONLY_LEADS_IN, '')
    .replace(/\bthe following (?=code\b|program\b)/, 'the example ')
    .replace(/\bthe following (?=(?!(?:and|in|on|as|with|to)\b)[\w‘“])/i, 'the ');
  return POINTS_AHEAD.test(trimmed) ? undefined : trimmed;
}

export interface Fitted {
  text: string;
  /** `phrase` may have lost something that the action needs. */
  cutAt?: 'clause' | 'phrase';
}

/** An order that fits on a card, or undefined when no cut leaves it whole. */
export function fitToCard(order: string): Fitted | undefined {
  const whole = selfContained(order);
  const text = whole && BRIEFER.reduce((each, [long, short]) => (fits(each) ? each : each.replace(long, short)), whole);
  if (!text || text.split(' ').length < 2 || LEFT_HANGING.test(text.replace(CAN_END_A_SENTENCE, 'x'))) return undefined;
  if (fits(text)) return isBalanced(text) ? { text } : undefined;
  const [, question] = /^Answer the question: (.*)/.exec(text) ?? [];
  if (question) return fits(`Answer: ${question}`) ? { text: `Answer: ${question}` } : undefined;
  const clause = longestHead(text, CLAUSE_BREAK, 3);
  if (clause) return { text: clause, cutAt: 'clause' };
  const phrase = longestHead(text, PHRASE_BREAK, 5);
  return phrase && nlp(phrase).has('#Noun$') ? { text: phrase, cutAt: 'phrase' } : undefined;
}
