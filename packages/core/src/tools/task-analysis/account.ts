// Reads a teacher's account of a stall into separate signs, and finds what each may point to.
import type { Kit } from '../../compose/kit';
import type { Stall } from '../../practice/demands/demand';
import { REACTIONS } from '../../practice/demands/in-the-moment';
import { STALLS } from '../../practice/demands/stalls';
import { isAffirming } from '../../safety/affirming';
import { chanceOf, type Sorted } from '../../sorters/sorter';
import { isLeftOut } from '../../task/left-out';
import { sum } from '../../task/minutes';
import { sortStall } from '../../task/stall-sorter';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop, wordCount } from '../../text/words';
import type { High, RatedStep } from './loads';
import { stepNamedIn } from './placing';

export interface Sign {
  /** Exactly as the teacher typed them. */
  words: string;
  /** The part of the words that shows the cause. */
  focus: string;
  stall?: Stall;
  /** How sure the stall is, from 0 to 1. */
  strength: number;
  /** The snags in the steps that the words tell of, likeliest first. */
  snags: High[];
}

export interface Account {
  signs: Sign[];
  /** The steps that are said to go well. */
  mastered: RatedStep[];
  /** What to do about the way that the stall ends. */
  inTheMoment?: string;
  wantsSanction: boolean;
  wantsMasking: boolean;
}

const MOST_SENTENCES = 5;
const MOST_JOINTS = 4;
const ASIDES = ['goes-well', 'background', 'knock-on', 'blame', 'wants-sanction', 'wants-masking'];
const SURE = 0.5;
const BEYOND_DOUBT = 0.85;
const LIKELY = 0.3;
/** The weight left for "none of these". */
const DOUBT = 0.06;
const IN_A_HALF = 0.6;
/** How much of its chance a stall keeps in a task that has none of its usual steps. */
const AWAY = { general: 0.6, particular: 0.2 };
const A_NEW_SUBJECT = /^(?:the|his|her|their) \S+ \S+ \S/i;
const A_CLASSMATE_ACTS =
  /^(?:(?:his|her|their|the|an?) )?(?:lab |other )?(?:partners?|buddy|others|group|friends?|peers|classmates?|kids|students|children) (?!never|can|complain|say|get|do(?:es)?n)/i;
const GOES_WELL =
  /\b(?:fine|ok(?:ay)?|no problem|gets? (?:done|copied|written)|excellent|great|good|brilliant|lovely)\b/i;
const GOES_BADLY = /n['’]t\b|\b(?:not|never|nothing|half|only|unless|until|till|if|when|says?|then)\b/i;
const OUTSIDE_QUOTES = '(?=[^"”]*(?:["“][^"”]*["”][^"”]*)*$)';
const BETWEEN_CLAUSES = new RegExp(`([;,] (?:but )?| but | [-–] )${OUTSIDE_QUOTES}`, 'i');
const BETWEEN_SIGNS = new RegExp(`(?:[;,]? (?:and then|and|then|or|also) |[;,] )${OUTSIDE_QUOTES}`, 'gi');

const goesWell = (clause: string) => GOES_WELL.test(clause) && !GOES_BADLY.test(clause);

/** A label or a sanction is never repeated. */
export const isQuotable = (words: string): boolean => isAffirming(words) && !isLeftOut(words);

/** "Reads it fine, but the writing stalls" is about the writing. Only the ends are trimmed, so that what is left can be quoted. */
async function troubleIn(kit: Kit, sentence: string): Promise<string> {
  const pieces = withoutFullStop(sentence)
    .split(BETWEEN_CLAUSES)
    .flatMap((piece) => (isAffirming(piece) ? piece : piece.split(/( and )/)));
  const likeliest = await Promise.all(
    pieces.map(async (piece, at) => (at % 2 === 0 && piece ? (await sortStall(kit, piece))[0] : undefined)),
  );
  const request = likeliest.findIndex((best) => best?.label === 'wants-sanction' && best.chance >= LIKELY);
  const tells = likeliest.map((best, at) => {
    if (
      !best ||
      (goesWell(pieces[at]!) && pieces.length > 1 && best.chance < BEYOND_DOUBT) ||
      (request >= 0 && at >= request)
    )
      return false;
    const isAnAside = ASIDES.includes(best.label) && !(best.label === 'goes-well' && pieces[at - 1]?.includes('but'));
    return isQuotable(pieces[at]!) ? !(isAnAside && best.chance >= LIKELY) : !isAnAside && best.chance >= SURE;
  });
  return pieces
    .slice(Math.max(0, tells.indexOf(true)), tells.lastIndexOf(true) + 1)
    .join('')
    .replace(/^(?:or|and|but|also|plus|then),? /i, '');
}

/** Losing is likelier in a game than in an essay. */
function fitOf({ at, onlyThere, isGeneral, falls }: Stall, kinds: readonly Sorted[]): number {
  const present = Math.min(1, 2 * sum(kinds.map(({ label, chance }) => (at.includes(label) ? chance : 0))));
  const least = onlyThere ? 0 : isGeneral || falls === 'throughout' ? AWAY.general : AWAY.particular;
  return least + (1 - least) * present;
}

function snagsIn(words: string, steps: readonly RatedStep[]): High[] {
  const plain = words.replace(/’/g, "'").replace(/\b(can|won|don|doesn)t\b/gi, "$1't");
  const seen = steps.flatMap((step) =>
    step.snags.flatMap((load) => {
      const sign = load.sign?.exec(plain)?.[0];
      return sign ? [{ load, step, worth: sign.length * (load.onlyIfSeen ? 3 : 1) }] : [];
    }),
  );
  return seen.sort((a, b) => b.worth - a.worth);
}

interface Task {
  steps: readonly RatedStep[];
  /** Of every step, and of the task as a whole. */
  kinds: readonly Sorted[];
}

/** The sorter hears what is done far better than who does it. */
async function stallsIn(kit: Kit, words: string): Promise<Sorted[]> {
  const sorted = await sortStall(kit, words);
  if (!A_CLASSMATE_ACTS.test(words)) return sorted;
  return sorted.map(({ label, chance }) => ({
    label: STALLS.find(({ id }) => id === label)?.ifAClassmate ?? label,
    chance,
  }));
}

/** A long sentence blurs its cause, so its `parts` are heard too. */
async function signIn(kit: Kit, words: string, parts: readonly string[], task: Task): Promise<Sign> {
  const [whole, ...ofParts] = (await Promise.all([words, ...parts].map((each) => stallsIn(kit, each)))) as [Sorted[]];
  const scored = STALLS.filter(({ shownBy }) => shownBy?.test(words) ?? true)
    .map((stall) => {
      const inParts = ofParts.map((sorted) => chanceOf(sorted, stall.id));
      const most = Math.max(0, ...inParts);
      const inWhole = chanceOf(whole, stall.id);
      const focus = most > inWhole ? parts[inParts.indexOf(most)]! : words;
      return { stall, focus, score: (inWhole + IN_A_HALF * most) * fitOf(stall, task.kinds) };
    })
    .sort((a, b) => b.score - a.score);
  const [best, next] = scored as [(typeof scored)[number], (typeof scored)[number]];
  const rival = Math.max(next.score, chanceOf(whole, 'background'));
  const strength = best.score / (best.score + rival + DOUBT);
  const cause = strength >= SURE - DOUBT ? { stall: best.stall, focus: best.focus } : { focus: words };
  return { words, ...cause, strength: Math.min(strength, best.score), snags: snagsIn(words, task.steps) };
}

/** A sentence is two signs only when each half surely shows a cause of its own. */
async function signsIn(kit: Kit, trouble: string, task: Task): Promise<Sign[]> {
  const cuts = [...trouble.matchAll(BETWEEN_SIGNS)]
    .slice(0, MOST_JOINTS)
    .map(({ 0: joint, index }) => [trouble.slice(0, index), trouble.slice(index + joint.length)])
    .filter((halves) => halves.every((half) => wordCount(half) > 1));
  const sureness = ({ words, snags, strength }: Sign) =>
    Math.max(strength, snags[0] || (A_NEW_SUBJECT.test(words) && stepNamedIn(words, task.steps)) ? LIKELY : 0);
  const pairs = await Promise.all(cuts.map((halves) => Promise.all(halves.map((half) => signIn(kit, half, [], task)))));
  const [best] = pairs
    .filter(
      ([a, b]) => (!a!.stall || a!.stall !== b!.stall) && (!a!.snags[0] || a!.snags[0].load !== b!.snags[0]?.load),
    )
    .map((pair) => ({
      pair,
      least: Math.min(...pair.map(sureness)),
      isAtComma: /[,;]/.test(trouble[pair[0]!.words.length]!),
    }))
    .filter(({ least }) => least >= LIKELY)
    .sort((a, b) => +b.isAtComma - +a.isAtComma || b.least - a.least);
  const whole = await signIn(kit, trouble, cuts.flat(), task);
  const isOneEvent =
    /^(?:if|when|as soon as|once)\b/i.test(trouble) ||
    (whole.strength >= SURE && !best?.pair.some(({ stall, strength }) => stall === whole.stall && strength >= SURE));
  if (!best || isOneEvent) return [whole];
  return (await Promise.all(best.pair.map(({ words }) => signsIn(kit, words, task)))).flat();
}

export async function readAccount(kit: Kit, typed: string, task: Task): Promise<Account> {
  const sentences = sentencesOf(typed).slice(0, MOST_SENTENCES);
  const troubles = (await Promise.all(sentences.map((sentence) => troubleIn(kit, sentence)))).filter(Boolean);
  const pieces = sentences.map(withoutFullStop).flatMap((each) => [each, ...each.split(BETWEEN_SIGNS, MOST_JOINTS)]);
  const clauses = sentences.flatMap((sentence) => sentence.split(BETWEEN_CLAUSES));
  const heard = await Promise.all(pieces.map((piece) => sortStall(kit, piece)));
  const isHeard = (label: string) => heard.some((sorted) => chanceOf(sorted, label) >= SURE);
  return {
    signs: (await Promise.all(troubles.map((trouble) => signsIn(kit, trouble, task)))).flat(),
    mastered: clauses.flatMap((clause) => (goesWell(clause) && stepNamedIn(clause, task.steps)) || []),
    inTheMoment: REACTIONS.find(({ id }) => isHeard(id))?.support,
    wantsSanction: isHeard('wants-sanction'),
    wantsMasking: isHeard('wants-masking'),
  };
}
