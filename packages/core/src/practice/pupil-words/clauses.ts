// Children's typing has few full stops, so a clause also ends where a new subject starts.
import { oneLine, withoutFullStop } from '../../text/words';

export interface Clause {
  words: string;
  /** The word or comma that joined it to the clause before, such as "because". Empty when there was none. */
  link: string;
}

const MARK = /[\n;•]|(?<!\b(?:Mrs?|Ms|Dr|p|e\.g))[.!?](?![\d”"])|(?:^|\s)(?:\d[.)]|-|[Ss]tep \d:?)\s/;
const COMMA = /,(?!\d)/;
/** "My code keeps", unless a word before it makes it an object: "the top of the page is". */
const NAMED_SUBJECT = String.raw`(?<!\b(?:of|on|in|at|to|for|from|with|about|by|under|behind|near|over|check|see|half|both) )(?:my|the|Mrs?|Ms) \w+ (?:is|are|was|isn’t|keeps|hurts|goes|go|feels?|won’t|shouts|says|said)`;
const SUBJECT = String.raw`(?:I|I’(?:m|ve|ll|d)|he|he’s|she|she’s|they|they’re|we|we’re|it’s|it(?= (?:needs|has|is|was|says|must|should|keeps|looks|\w+n’t))|(?<!\b(?:I|we|you|they|just|still|really|who|others|people) )(?:haven’t started|don’t know)|(?:did|do) you (?:no|know)|(?<!\b(?:how|what|where|when|why|which|much|many|long) )(?:do|should|did) I|${NAMED_SUBJECT}|(?<!\b(?:it|you|I|we|they) )(?:must|should) (?:include|use)|(?:nobody|no one) (?:has|is|will)|there’s|(?:the|this|that|a) (?:boy|girl|kid) (?:next|behind|who))(?![\w’])`;
const AFTER_AND = String.raw`(?:${SUBJECT}|(?:now|then|it|there|everyone|nobody|no one|people|miss|sir|my \w+(?: \w+)? (?:is|was|has|are|said|says|keeps|won’t))\b)`;
const JOIN = new RegExp(
  String.raw` (?:(but|because|and then|and also|after that|also|plus(?! \d)|(?:and|so)(?= ${AFTER_AND})|then) |(?=${SUBJECT}))`,
  'gi',
);
/** After one of these, a subject belongs to the clause that it is in: "she said I cheated". */
const HOLDS_ON =
  /\b(?:if|that|when\w*|what\w*|know what \w*[^\Wds]|how(?: much| many \w+| long)?|where|why|who|which(?: \w+)?|while|until|unless|after|before|since|as|like|than|or|and|so|though|time|day|place|person|way|one|any\w+|every\w+|some\w+|all|things?|sa(?:y|ys|id|ying)|t(?:ell|ells|old|elling) \w+|told|shows?|suggests?|proves?|whether|thinks?|thought|knows?|means?|wish|hope|scared|worried|afraid|sure|can|could|may|do|did|does|should|shall|will|would|am|is|was|are|have|now|then|case|maybe|sometimes|today|yesterday|promised|pretend\w*)$/i;

function splitPiece(piece: string, firstLink: string): Clause[] {
  const clauses: Clause[] = [];
  let [from, link] = [0, firstLink];
  for (const { 0: joint, 1: joiner, index } of piece.matchAll(JOIN)) {
    const words = piece.slice(from, index);
    if (!joiner && HOLDS_ON.test(words.slice(-30))) continue;
    clauses.push({ words, link });
    [from, link] = [index + joint.length, joiner?.toLowerCase() ?? ''];
  }
  return [...clauses, { words: piece.slice(from), link }];
}

/** The clauses of a pupil's tidied text, in order. */
export const clausesOf = (text: string): Clause[] =>
  text
    .split(MARK)
    .flatMap((sentence) =>
      sentence.split(COMMA).flatMap((piece, place) => splitPiece(` ${oneLine(piece)}`, place > 0 ? ',' : '')),
    )
    .map(({ words, link }) => ({ words: withoutFullStop(words.trim()), link }))
    .filter(({ words }) => /\p{L}{2}|\d/u.test(words));
