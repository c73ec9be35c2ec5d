// Finds an assignment's big pieces, and which of its other parts go into each.
import { PIECE_KINDS, type PieceKind } from '../../practice/assignments/pieces';
import { A_PIECE_OF_WRITING, countOf } from '../../task/amounts';
import { isOneOf, isWork, jobOf, pieceOf, standsAlone, type Part } from './part';

export interface Piece {
  kind: PieceKind;
  /** The words that set it. */
  part: Part;
  /** Everything typed that goes into it, or says what it must be like. */
  members: Part[];
}

const A_SIZE = /\d|\b(?:an?|one|two|three|four|five|half a) (?:\w+ )?(?:paragraph|sentence|page|question|fact)/i;
const NAMED_IN_HEADINGS = ['essay', 'story', 'letter', 'talk', 'report', 'poster', 'project'] as const;
const SEVERAL = 'entries|letters|stories|reviews|articles|posters|models';
const ASKS_FOR_AN_ESSAY = /\b(?:how far|to what extent|do you agree|discuss|evaluate)\b/i;
const SETS_A_QUESTION = /^(?:compare|explain|explore|analy[sz]e|assess|examine|evaluate|discuss)\b/i;

const isProse = (part: Part) => pieceOf(part)?.form === 'prose';
const isWriting = (part: Part) => jobOf(part)?.effort === 'writing' || isProse(part);

const isALength = ({ label, words }: Part) => label === 'rule' && (countOf(words, 'words') ?? 0) >= A_PIECE_OF_WRITING;

const isAFrame = (part: Part) =>
  isALength(part) ||
  (!part.isOrder &&
    (isOneOf(part, 'opening', 'ending') || /^(?:[3-8]|three|four|five) (?:\w+ )?paragraphs$/i.test(part.words)));

/** Parts with no piece to go into belong to the one that the heading names. */
function withHeadingAsPiece(parts: readonly Part[]): readonly Part[] {
  const [first, ...rest] = parts;
  const areLoose = !parts.some(pieceOf) && rest.filter((part) => !part.isOrder && jobOf(part)?.isAPart).length > 1;
  const label =
    areLoose && first?.label === 'heading' && NAMED_IN_HEADINGS.find((id) => PIECE_KINDS[id].nouns.test(first.words));
  return label ? [{ ...first!, label }, ...rest] : parts;
}

/** A question or a length, with nothing set to meet it, is the work itself. */
function withQuestionsAsWork(parts: readonly Part[]): Part[] {
  if (parts.some(pieceOf)) return [...parts];
  const asks = ({ label, words }: Part) => label === 'prompt' && (words.includes('?') || ASKS_FOR_AN_ESSAY.test(words));
  const hasAFrame = parts.some(isAFrame);
  const first = parts.find((part) => asks(part) || (hasAFrame && part.isOrder && SETS_A_QUESTION.test(part.words)));
  const length = parts.find(isALength);
  if (!first && length && !parts.some((part) => isWriting(part) && part.label !== 'draft'))
    return parts.map((part) => (part === length ? { ...part, label: 'writing' } : part));
  if (first && (hasAFrame || (!parts.some(standsAlone) && ASKS_FOR_AN_ESSAY.test(first.words))))
    return parts.map((part) => (part === first ? { ...part, label: 'essay', sureness: 1, isOrder: false } : part));
  const isAnswered = (part: Part) => !part.isListed && parts.some((other) => other !== part && isWriting(other));
  return parts.map((part) =>
    asks(part) && !isAnswered(part)
      ? { ...part, label: 'sentences', isOrder: true, words: `Answer this: ${part.words}` }
      : part,
  );
}

/** A heading that names a piece, and the order that sets it later, are the same piece. */
function isSetAgain(earlier: Part, later: Part): boolean {
  if (later.isListed && !later.isOrder && earlier.label !== later.label)
    return later.label === 'writing' && isProse(earlier);
  if (!earlier.isOrder && (earlier.label === 'project' || pieceOf(earlier)!.form === pieceOf(later)!.form)) return true;
  const isAnother = /^\w+ (?:an?|another) /i.test(later.words) && earlier.isOrder;
  return !isAnother && (earlier.label === later.label || (later.label === 'writing' && isProse(earlier)));
}

function goesInto({ kind, members }: Piece, part: Part, between: readonly Part[]): boolean {
  if (!isWork(part)) return isOneOf(part, 'feature', 'rule', 'prompt');
  const jobs = between.filter((other) => other.isOrder && standsAlone(other) && !members.includes(other));
  if (kind.form !== 'prose' && jobs.some((job) => !jobOf(job)?.leadsUp) && standsAlone(part)) return false;
  const followsAJob = jobs.some(({ sentence, label }) => sentence === part.sentence && label !== 'plan');
  if (!part.isOrder) return (!followsAJob || part.isListed) && (!!jobOf(part)?.isAPart || !!pieceOf(part));
  if (isOneOf(part, 'content')) return /^(?:show|say|tell|cover)\b/i.test(part.words);
  return kind.form === 'prose' && isOneOf(part, 'paragraph', 'opening', 'ending') && !A_SIZE.test(part.words);
}

/** The parts as they are to be planned, and the pieces among them. */
export function piecesIn(typed: readonly Part[]): { parts: Part[]; pieces: Piece[] } {
  const parts = withQuestionsAsWork(withHeadingAsPiece(typed));
  const pieces: Piece[] = [];
  const repeated = new Set<Part>();
  for (const [at, part] of parts.entries()) {
    const [open, kind] = [pieces.at(-1), pieceOf(part)];
    const before = parts.slice(0, at).filter(({ sentence }) => sentence === part.sentence);
    const isOneOfAList = !part.isOrder && ((open && part.isListed) || before.some(standsAlone));
    if (kind && open && isSetAgain(open.part, part)) {
      const isVaguer = part.label === 'writing' && open.part.label !== 'project';
      if (isVaguer || (!part.isOrder && open.part.label === part.label)) {
        repeated.add(part);
        open.members.push({ ...part, label: 'rule' });
      } else {
        repeated.add(open.part);
        Object.assign(open, { kind, part });
      }
    } else if (kind && (countOf(part.words, SEVERAL) ?? 1) === 1 && !isOneOfAList)
      pieces.push({ kind, part, members: [] });
    else if (open && goesInto(open, part, parts.slice(parts.indexOf(open.part) + 1, at))) open.members.push(part);
  }
  // "Evaluate the claim. Write an essay." sets one piece of writing.
  const essay = pieces.find(({ part }) => isOneOf(part, 'essay', 'argument'));
  const isItsQuestion = (part: Part, at: number) =>
    essay && at < parts.indexOf(essay.part) && part.label === 'paragraph' && !/paragraph|words|marks/.test(part.words);
  return { parts: parts.filter((part, at) => !repeated.has(part) && !isItsQuestion(part, at)), pieces };
}
