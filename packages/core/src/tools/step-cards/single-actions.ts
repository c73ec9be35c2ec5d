// In a short plan every clause is a step, unless it is surely the teacher's or a note.
import { bareOrder, namedActor } from '../../lesson/actors';
import { baseVerb, isDoingVerb, isImperative, opensWithAction } from '../../lesson/verbs';
import { uncapitalise, withoutFullStop, wordCount, wordSet } from '../../text/words';
import { withItsObject, withItsVerb } from './jottings';
import { passivePhrases, verbOfParticiple } from './passives';
import { stretch, takesEndings, type Phrase } from './phrases';
import { PRODUCTS, ROUTINES } from './stages';
import type { Word } from './tagged';

interface Piece extends Phrase {
  /** What divides it from the piece before. A dash counts as a colon, and `break` is "then" or an arrow. */
  joint: 'start' | 'comma' | 'and' | 'colon' | 'break';
}

interface Context {
  /** Where the lesson's reader is sure that pupils start to act. */
  sureStarts: readonly number[];
  followsAStep: boolean;
  /** "He" or "she" is the pupil. */
  isOnePupil: boolean;
  /** The plan labels the sentence as what pupils do. */
  isPupilsPart?: boolean;
}

/** Who was last seen acting in the sentence. */
type Actor = 'nobody' | 'pupils' | 'other';

const JOINING_WORD = /^(?:and|then|[-–—>→]|->|=>)$/i;
const RUN_UP = /^(?:first|next|finally|lastly|now|also|just|afterwards)$/;
const OFTEN_A_NOUN = wordSet(`
  answer balance bat bowl box brush caption chalk chart circle code color colour cover cross design drop file film filter form glue
  graph group hammer hand heat ink label land layer light line list map mark match mirror model name note number order paint
  pair pencil pin place plan plant plot point position question range report ring rule sample score shape sign slide sound
  square stamp star state step stick switch tape test thread time title water wave wind work smell taste touch
`);
const SHOWS_A_VERB =
  /^(?:the|an?|your|their|each|every|it|them|both|all|one|two|three|four|five|\d+|own|up|out|down|off|wh\w+|how)$/;
const LEADS_TO_A_PLACE = /^(?:in|into|on|onto|with|to|at|over|under|a?round|through|by|for)$/;
const HOLDS_A_CLAUSE = /\b(?:wh(?:at|y|ich|o|ere|en|ether|ile)|how|that|if|because|until|till|so)\b/i;
const NOT_FOR_EVERYONE =
  /\b(?:not|never|avoid\w*|without|instead of)\b(?<!\b(?:wh\w+|that|if|or) .{0,40})|(?:do|must|should)n['’]t\b(?<!\b(?:wh\w+|that|if) .{0,40})|^(?:if|unless|no|last (?:week|lesson|time)|next (?:week|lesson)|tomorrow)\b/i;
const TEACHES =
  /^(?:model|demo\w*|introduce(?! (?:your|their|the partner|themselves))|review|teach(?! it| your| a partner)|revisit|help|correct last|(?:hand|give|pass) out|go (?:over|through)|collect in|(?:show|tell|ask|give|get) (?:them|the class|pupils|students))\b/i;
const BY_AN_ADULT = /\((?:me|I\b.*|TA|teacher|adult)(?: only| does.*| to do.*)?\)$/;
const PUPILS_DO_IT_TOO =
  /^(?:go (?:outside|to|back)|hold(?! up| an? )|hand (?:it )?in|break(?! (?:them|the class))|pair up|start (?:the )?(?:timer|stopwatch)|ask (?:the )?\d|(?:add|write|put|record) their|(?:do|answer|solve|complete) the (?:[3-9]|\d\d)|keep (?:repeat|go)ing|read \w+ to (?:the person|a partner|a buddy))\b/i;
const VERBS_IN_A_RUN = wordSet(
  'butter cast drip firm half-fill float focus format introduce knot meet pay saw sand send',
);
const TAKES_NO_THING = wordSet(`
  agree brainstorm breathe come continue dance decide go hop jog kneel lie reflect run sit skip smell sprint stand stop swim
  talk taste think walk work balance call circle dodge finger keep mingle name play point quiz survey
`);
const LOOKS_LIKE_AN_ORDER =
  /^(?:(?:sample|water|pencil|ink|names?|answers?|brush|bowl|slide(?= on)) (?:back|on|in)\b(?! (?:full|your|their|books|pairs))|(?:warm|cool)[- ]?(?:up|down) (?:jog|run|walk|skip)|water (?:break|bottle)|pencil line|line graph|tally chart|(?:glue|paint) in(?:to)? the (?:cup|bowl|pot|tray)|\w+ \w+ goes |square root|map skills|(?:tape|line) \w+d out\b)/i;
const TAKES_A_LIST =
  /^(?:add|collect|draw|find|get|grab|include|label|list|mix|take|use|write|check)s? (?!it\b|them|into|changed)/i;
const SAYS_HOW =
  /^(?:with|without|each|until|so|to|for|from|at least|such|like|but|which|using|\w{3,}ing (?:the|an?|your|their|it|them|sure|with|wh\w+|how))\b|\?$/i;
const LEAVES_THE_CLAUSE =
  /^(?:\w+ (?:wh\w+|it|your|their|own)|submit|share|(?:turn|hand) in|upload|glue|stick|record|write|copy|draw|show me)\b/i;
const WHERE_OR_WHEN = /^(?:back (?:in|at) (?:the |their )?\w+|after (?:lunch|break|recess|that)|at the end)(?= )/i;
const ONE_PUPIL_MUST = /^(?:.{1,40} )?s?he (?:then |also )?(?:has to|needs to|must|should)(?= )/i;
const VERB_AFTER_ALL = /^(?:answer questions?|focus on (?:low|high)|drop in (?:the|an?|\d+|one|two|three))\b/i;
const IN_A_MANNER = /^(slowly|carefully|gently|quickly|lightly|neatly|firmly) ((\w+) .+)/i;
const AFTERTHOUGHT = /^(?:actually|sorry|oh)\b| or (?:it|they|else)\b/i;
const THE_CLASS = /\b(?:they|them|pupils|students|children|kids)\b/i;
const WORK_AND_TOPIC = /^((?:\w+ )?\w+) (?:about|on|of|from|\w{3,}ing) (?!the (?:board|wall|slide))/i;
/** Above this, the lesson's reader takes it that every pupil acts. */
const LIKELY_ALL = 0.7;

const isAnyVerb = (word: string) => isDoingVerb(word) || VERBS_IN_A_RUN.has(word);

function piecesOf(words: readonly Word[]): Piece[] {
  const pieces: Omit<Piece, 'words'>[] = [];
  let joint: Piece['joint'] | undefined = 'start';
  words.forEach(({ typed, bare, isEnclosed }, place) => {
    const isInAPassive = bare === 'then' && /^(?:is|are)$/.test(words[place - 1]?.typed ?? '');
    if (!isEnclosed && !isInAPassive && JOINING_WORD.test(typed)) {
      joint = bare === 'and' && joint !== 'start' ? 'and' : /^[-–—]$/.test(typed) ? 'colon' : 'break';
      return;
    }
    if (
      joint &&
      RUN_UP.test(bare) &&
      words[place + 1]?.bare !== 'to' &&
      !/week|lesson/.test(words[place + 1]?.bare ?? '')
    )
      return;
    if (joint) pieces.push({ joint, first: place, last: place });
    else pieces[pieces.length - 1]!.last = place;
    const mark = words[place + 1]?.isEnclosed ? '' : typed.slice(-1);
    joint = mark === ',' ? 'comma' : mark === ':' ? 'colon' : mark === ';' ? 'break' : undefined;
  });
  return pieces.map((piece) => ({ ...piece, words: withoutFullStop(stretch(words, piece.first, piece.last)) }));
}

/** It has a subject and a verb of its own, before any word that opens a clause inside it. */
function isStatement(words: readonly Word[]): boolean {
  const finite = words.findIndex(({ tag, isEnclosed }) => /Copula|Modal/.test(tag) && !isEnclosed);
  return (
    finite >= 0 &&
    !/\b(?:they|you)\b/.test(stretch(words, 1, finite)) &&
    !HOLDS_A_CLAUSE.test(stretch(words, 0, finite))
  );
}

/** Whether a piece is a new action, and not one more item in a list: "add water, glue and salt". */
function startsAnAction({ joint, words: text }: Piece, words: readonly Word[], isInAList: boolean): boolean {
  const [opening, second] = [words[0]!.bare, words[1]?.bare ?? ''];
  const verb = baseVerb(opening);
  if (!second || second === 'of' || (verb !== opening && opening.endsWith('ing')) || isStatement(words)) return false;
  if (/^(?:let go|start (?:the |at |with |timer|\w+ work))/i.test(text)) return joint !== 'start' || /timer/.test(text);
  if (VERBS_IN_A_RUN.has(opening))
    return (
      !isInAList &&
      (joint === 'comma' || joint === 'break' || SHOWS_A_VERB.test(second)) &&
      text.search(/^(?:focus on|pay (?!with|for))/i) < 0
    );
  if (!verb)
    return takesEndings(opening) && /^(?:the|an?|your|their|it|them)$/.test(second) && opensWithAction(text, true);
  if (!isDoingVerb(verb) && !/^keep \w+ing/i.test(text)) return false;
  if (VERB_AFTER_ALL.test(text)) return true;
  if (SHOWS_A_VERB.test(second)) return !(joint === 'and' && OFTEN_A_NOUN.has(verb) && /^\w+ each$/.test(text));
  if (verb !== opening) return !OFTEN_A_NOUN.has(verb) && words[0]!.tag === 'Verb' && !isInAList;
  if (!OFTEN_A_NOUN.has(verb)) return isImperative(text);
  const isLikely =
    joint === 'and' ? /^(?:glue|stick|tape|pin|label|place|hand|mark|match|cover|colou?r|paint)$/.test(verb) : true;
  return isLikely && isImperative(text) && (!isInAList || (LEADS_TO_A_PLACE.test(second) && joint !== 'and'));
}

/** A routine or a piece of work that is only named. */
function namedWork(text: string): string | undefined {
  if (ROUTINES.some(({ cue }) => cue.test(text))) return `do ${uncapitalise(text)}`;
  const [, work = ''] = WORK_AND_TOPIC.exec(text) ?? [];
  return PRODUCTS.some(({ cue }) => cue.test(work)) && !/story|letter/i.test(work)
    ? `${/paragraph|haiku/i.test(work) ? 'write' : 'make'} a ${/^Venn/.test(text) ? text : uncapitalise(text)}`
    : undefined;
}

/** Where the pupils' action starts in a piece that names them. */
function afterItsSubject(
  piece: Piece,
  words: readonly Word[],
  { sureStarts, isOnePupil }: Context,
): number | undefined {
  const named = namedActor(isOnePupil ? piece.words.replace(/^s?he /i, 'they ') : piece.words, 'notes');
  if (named?.actor === 'pupils' && named.certainty > LIKELY_ALL && piece.words.endsWith(named.words))
    return piece.last - wordCount(named.words) + 1;
  const [lead] = (isOnePupil && ONE_PUPIL_MUST.exec(piece.words)) || (WHERE_OR_WHEN.exec(piece.words) ?? []);
  const start = lead
    ? piece.first + wordCount(lead)
    : sureStarts.find((place) => place <= piece.last && THE_CLASS.test(stretch(words, piece.first, place - 1)));
  return start && (lead || piece.joint === 'start') && isDoingVerb(words[start]!.bare) ? start : undefined;
}

const isTeachers = (text: string, opensTheSentence: boolean) =>
  namedActor(text, 'notes') !== undefined ||
  TEACHES.test(text) ||
  BY_AN_ADULT.test(text) ||
  (opensTheSentence &&
    !namedWork(text) &&
    bareOrder(text, 'notes')?.actor === 'teacher' &&
    !PUPILS_DO_IT_TOO.test(text));

/** Whether a piece that is no action is more of the action before it, as the rest of a list is. */
function carriesOn(action: Phrase, { joint, words: text }: Piece, next?: Piece): boolean {
  if (joint !== 'comma') return joint !== 'break';
  if (AFTERTHOUGHT.test(text)) return false;
  const [preposition] = / (?:in|on|at|for|with) /.exec(text) ?? [];
  const isItem = (item = '') => wordCount(item) <= 3 && !/ (?:in|on|at) /.test(item) && !opensWithAction(item);
  return (
    SAYS_HOW.test(text) ||
    /: | into \w+s$/.test(action.words) ||
    (preposition ? action.words.includes(preposition) : TAKES_A_LIST.test(action.words)) ||
    / or /.test(text) ||
    next?.joint === 'and' ||
    (isItem(text) && (action.words.includes(', ') || (next?.joint === 'comma' && isItem(next.words))))
  );
}

/** Each thing that pupils do in one sentence of a short plan, worded as an order. */
export function singleActions(words: readonly Word[], context: Context): Phrase[] {
  const pieces = piecesOf(words);
  const typed = (first: number, last: number) => withoutFullStop(stretch(words, first, last));
  const whole = pieces.length === 2 && pieces[1]!.joint === 'and' && withItsVerb(typed(0, words.length), false);
  if (whole && !isImperative(typed(0, 3))) return [{ first: 0, last: words.length - 1, words: whole }];

  const actions: Phrase[] = [];
  const isARun =
    pieces.filter(({ words: text, joint }) => joint !== 'and' && (opensWithAction(text) || withItsVerb(text, false)))
      .length >= 2;
  let actor = 'nobody' as Actor;
  let open: Phrase | undefined;
  let passiveSubject: string | undefined;

  function orderIn(piece: Piece, index: number): string | undefined {
    const { joint } = piece;
    const text = piece.words.replace(/ \([^()]*\)$/, (aside) => (/page|source/i.test(aside) ? aside : ''));
    const own = words.slice(piece.first, piece.first + wordCount(text));
    const [opening, next] = [own[0]!.bare, pieces[index + 1]];
    if (ROUTINES.some(({ cue }) => text.search(cue) === 0)) return namedWork(text);
    const passive = passivePhrases(own, context.followsAStep || actor === 'pupils').pop();
    const alsoDone = !passive && passiveSubject && verbOfParticiple(opening);
    if (alsoDone)
      return `${alsoDone} ${passiveSubject!.replace(/^(?:one|an?) /, 'the ')} ${typed(piece.first + 1, piece.last)}`;
    passiveSubject = passive?.subject;
    if (passive) return passive.words;

    const [, manner, deed = '', doing = ''] = IN_A_MANNER.exec(text) ?? [];
    if (isDoingVerb(doing) && !HOLDS_A_CLAUSE.test(deed) && (next?.joint !== 'and' || opensWithAction(next.words)))
      return `${deed} ${manner!.toLowerCase()}`;

    const isInAList =
      open !== undefined &&
      joint !== 'break' &&
      (open.words.includes(', ') || (TAKES_A_LIST.test(open.words) && own.length === 1));
    const isAction = startsAnAction(piece, own, isInAList);
    if (open && joint === 'and') {
      const isInside =
        HOLDS_A_CLAUSE.test(open.words) && !words[open.last]!.typed.endsWith(',') && !LEAVES_THE_CLAUSE.test(text);
      if (!open.words.includes(' ') || isInside) return undefined;
    }
    if (open && joint === 'colon' && pieces.length - index <= 2) return undefined;
    if (own.length === 1) {
      const isVerb = isAnyVerb(opening);
      if (
        next?.joint === 'colon' ||
        (isInAList && (OFTEN_A_NOUN.has(opening) || !isDoingVerb(opening) || open!.words.includes(', ')))
      )
        return undefined;
      if (next?.joint === 'comma' && /^\w+$/.test(next.words) && !isAnyVerb(next.words)) return undefined;
      // "Draw and label the cell" is one action.
      const isItsOwnJob =
        /^sw(?:ap|itch)/.test(opening) || (isARun && /^\w+ (?:it|them) (?:out|in|on|up)\b/.test(next?.words ?? ''));
      if (isVerb && next?.joint === 'and' && opensWithAction(next.words) && !isItsOwnJob) return text;
      const isOrder =
        isVerb && isARun && !TAKES_NO_THING.has(opening) && (joint !== 'and' || !OFTEN_A_NOUN.has(opening));
      return withItsObject(text) ?? (isOrder ? `${text} it` : withItsVerb(text, isARun));
    }
    const isParallel =
      open && / in [a-z]+$/.test(open.words) && !open.words.startsWith('put') && /^\w+ in [a-z]+$/.test(text);
    const isNewNote = !open || (joint !== 'and' && !isInAList && !isParallel);
    const isAmongSteps =
      joint !== 'and' && (isARun || (actor === 'pupils' && joint === 'break') || /^(?:in|on)to /i.test(text));
    const couldBeANote = isNewNote && (!isAction || LOOKS_LIKE_AN_ORDER.test(text)) && !isStatement(own);
    return (
      withItsObject(text) ??
      (couldBeANote ? (withItsVerb(text, isAmongSteps) ?? namedWork(text)) : isAction ? text : undefined)
    );
  }

  for (const [index, piece] of pieces.entries()) {
    if (NOT_FOR_EVERYONE.test(piece.words)) break;
    const start = afterItsSubject(piece, words, context);
    if (start === undefined && isTeachers(piece.words, actor === 'nobody' && !context.isPupilsPart)) actor = 'other';
    const stated = start === undefined ? undefined : typed(start, piece.last);
    const order = stated ?? (actor === 'other' ? undefined : orderIn(piece, index));
    const next = pieces[index + 1];
    if (order) {
      actor = 'pupils';
      open = { first: start ?? piece.first, last: piece.last, words: withoutFullStop(order) };
      actions.push(open);
      if (order !== (stated ?? piece.words) && next?.joint === 'comma' && !SAYS_HOW.test(next.words)) open = undefined;
    } else if (
      open &&
      actor === 'pupils' &&
      carriesOn(open, piece, next) &&
      (piece.joint !== 'comma' || !isStatement(words.slice(piece.first, piece.last + 1)))
    ) {
      open.words += `${/[,:]$/.exec(words[open.last]!.typed)?.[0] ?? ''} ${typed(open.last + 1, piece.last)}`.replace(
        /^ [-–—] /,
        ': ',
      );
      open.last = piece.last;
    } else {
      open = undefined;
      if (next?.joint === 'and' && piece.last - piece.first > 2 && actor === 'nobody') actor = 'other';
    }
  }
  return actions;
}
