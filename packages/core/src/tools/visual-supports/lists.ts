// A list of steps, choices or things that the teacher typed, set out or inside one of their sentences.
import { isEverydayVerb, plainVerb } from '../../account/grammar';
import { typedLists, type TypedList } from '../../account/listed';
import { UnusableInput } from '../../compose/plan';
import { wordCount } from '../../text/words';
import { MOST_WORDS, stepLabel, withoutDoer } from './labels';
import { A_CLOCK_TIME, AN_ACCOUNT, isOrder, isPlain, isTold, runIn, type Kind } from './runs';

interface Listed {
  /** Each with the clock time that was given for it, if any. */
  items: { label: string; time?: string }[];
  /** What the words round the list make it. */
  kind?: Kind;
}

const MOST_CARDS = 24;
const LISTS_READ = 8;
const LONGEST_ITEM = 14;
const LEAST_KEPT = 0.6;
const AN_OCCASION =
  / (?:at|during|for|in) (?:the )?(?:\w+ )?(?:time|register|break|recess|snack|lunch|play|morning)$| (?:when|while) .*/i;
const WHILE = /,? (?:while|until|till|til) /i;
const TWO_THINGS = /^(?!(?:fish|arts?|hide|snakes|mac|show|sand) )\w+ and \w+$/;
const OR = /(?:^| )or /;

function kindBefore(lead: string): Kind | undefined {
  const words = lead.slice(-70);
  if (/\b(?:routine|steps|order|sequence)\b/i.test(words)) return 'sequence';
  if (/\b(?:options?|choices?|choos\w+|pick|on offer|available)\b(?! up)/i.test(words)) return 'choice';
  return /\b(?:forget\w*|bring|remember|equipment|rules|pack\w* (?:\w+ )?bag)\b/i.test(words) ? 'reminder' : undefined;
}

/** A step too long for one card may be two things that happen. */
function asSteps(piece: string): string[] {
  if (wordCount(withoutDoer(piece).replace(/\b(?:the|an?|his|her) /g, '')) <= MOST_WORDS) return [piece];
  const [now = '', meanwhile] = piece.split(WHILE);
  if (meanwhile && wordCount(meanwhile) > 2 && !/^\d/.test(meanwhile))
    return [now, meanwhile.replace(/^they /, 'adults ')];
  const [either, or] = piece.split(' or ');
  if (either && or && isOrder(or)) return [either, `Or: ${or}`];
  const halves = piece.split(' and ');
  return halves.length === 2 && halves.every((half) => isOrder(half) && wordCount(half) > 1) ? halves : [piece];
}

const asOptions = (run: string[]) =>
  run
    .flatMap((piece, at) => (at > 1 && at === run.length - 1 && TWO_THINGS.test(piece) ? piece.split(' and ') : piece))
    .flatMap((piece) => piece.replace(AN_OCCASION, '').split(run.length > 1 || OR.test(piece) ? OR : / and |\//))
    // “Pick from sand or cars and stay with it” ends with what to do next, which is no option.
    .filter((piece, at, all) => piece && !(at === all.length - 1 && / \w+ it$/.test(piece) && !isOrder(all[0]!)));

/** In a list of things to remember, a last "and" always joins two of them. */
const asThings = (run: string[]) =>
  run.flatMap((piece, at) => (at < run.length - 1 ? piece : piece.replace(/ (?:every|each) \w+$/, '').split(' and ')));

function looksLikeAList(pieces: string[], { items, isMarked }: TypedList): boolean {
  // What a pupil does now is a routine only if nothing in it goes wrong.
  const isAnAccount = AN_ACCOUNT.test(pieces.filter(isTold).length * 3 >= pieces.length ? items.join(' ') : pieces[0]!);
  return (
    !isAnAccount &&
    pieces.every((piece) => wordCount(piece) <= LONGEST_ITEM) &&
    pieces.filter(isPlain).length * 2 > pieces.length - Number(isMarked)
  );
}

function itemsOf(pieces: string[]): Listed['items'] {
  const areTold = pieces.filter(isTold).length * 2 >= pieces.length;
  const asOrder = (word: string) => (areTold && isEverydayVerb(plainVerb(word)) ? plainVerb(word) : word);
  return pieces.flatMap((piece) => {
    const label = stepLabel(piece.replace(A_CLOCK_TIME, '').trim().replace(/^\w+/, asOrder));
    return label ? { label, time: A_CLOCK_TIME.exec(piece)?.[1] } : [];
  });
}

function listFrom(list: TypedList, wanted?: Kind): Listed | undefined {
  const { pieces: run, kind: led, isLed } = runIn(list);
  const stated = led ?? kindBefore(list.lead);
  const kind = stated !== 'sequence' && wanted !== 'sequence' && OR.test(run[run.length - 1] ?? '') ? 'choice' : stated;
  const isChoice = (wanted ?? kind) === 'choice';
  const pieces = isChoice ? asOptions(run) : kind === 'reminder' ? asThings(run) : run;
  const isIntroduced = list.isMarked || isLed || list.lead !== '';
  const fewest = kind === 'choice' && (led || wanted) ? 2 : isIntroduced || pieces.every(isPlain) ? 3 : 4;
  if (pieces.length < fewest || !looksLikeAList(pieces, list)) return undefined;
  const cards = isChoice ? pieces : pieces.flatMap(asSteps);
  if (cards.length > MOST_CARDS)
    throw new UnusableInput(`This would need ${cards.length} cards. Split it into boards of ${MOST_CARDS} or fewer.`);
  const items = itemsOf(cards);
  // What is left of a list built round masking is no board.
  if (items.length < Math.max(fewest, pieces.length * LEAST_KEPT)) return undefined;
  const hasSteps = pieces.some((piece) => isOrder(piece) && wordCount(piece) > 2);
  return { items, kind: kind === 'reminder' && hasSteps ? 'sequence' : kind };
}

/** The longest list in the text. What it is wanted for settles whether "or" separates its items. */
export const listIn = (text: string, wanted?: Kind): Listed | undefined =>
  typedLists(text)
    .slice(0, LISTS_READ)
    .flatMap((list) => listFrom(list, wanted) ?? [])
    .sort((a, b) => b.items.length - a.items.length)[0];
