// Works out what is really happening in each sentence.
import type { Kit } from '../../compose/kit';
import type { Family, Kind } from '../../practice/moves/kind';
import { CIRCUMSTANCES, FAMILIES, KINDS } from '../../practice/moves';
import { ANY_TASK } from '../../practice/moves/any-task';
import { COMPANY } from '../../practice/moves/company';
import { SAFETY_DRILL } from '../../practice/moves/grounds';
import { A_RULE, HAZARD, RISKY_PLACE, SAFETY_CHECK } from '../../practice/moves/safety';
import { excerpt, QUOTE_LIMIT } from '../../practice/triggers/excerpt';
import weights from '../../sorters/lesson-moments.json';
import { chanceOf, sorterFrom, WORDS_ALONE, type Sorted } from '../../sorters/sorter';
import { wordCount } from '../../text/words';
import { clausesOf, type Clause } from './clauses';
import { doubtAbout } from './doubt';
import { chanceOfKind, HAPPENS, isPlainTask, type Evidence, type Reading } from './evidence';
import type { Sentence } from './sentences';

export interface Sighting {
  sentence: Sentence;
  /** The words that show it. */
  quote: string;
  /** The part of the sentence that it rests on, which may be all of it. */
  clause: string;
  kind: Kind;
  family?: Family;
  chance: number;
  /** That it is this kind or another of its family. */
  familyChance: number;
}

export const SURE = 0.5;
const MOST_EMBEDDED = 70;
const RUN_ON = 3;
const LEAST_QUOTED_WORDS = 3;
const LEAST_SETTING_WORDS = 2;
const LEADS_ON = /^(?::| \/ )/;
const WORKING = /\b(?:work(?:s|ing)?(?! out)|project|task|lab)\b/i;
const DENIED = /^\W?(?:no|never|avoid|don['’]t|do not|nobody|no[- ]one)\b|\b(?:do|does|will|need) not\b|\bwon['’]t\b/i;
const SEEN_TO =
  /(?<!not )\boptional\b|\bif (?:they|you) (?:wish|want|like|prefer|choose)|\b(?:(?:nobody|no[- ]one) (?:has|needs)|(?:not|n['’]t) (?:have|need)|no need) to\b|\b(?:not|n['’]t) (?:required|expected)|\b(?:made[- ]up|imaginary|fictional|invented)\b|\bno (?:leaderboard|cold call|whistle|timer)/i;

const sort = sorterFrom(weights);
const FAMILY_OF = new Map(FAMILIES.flatMap((family) => family.kinds.map((kind) => [kind, family] as const)));

const byLabel = (sorted: readonly Sorted[]) => new Map(sorted.map(({ label, chance }) => [label, chance]));

/** A vector holds a sentence's topic more than its action, so the verdict of the words alone counts equally. */
async function readingOf(kit: Kit, clause: Clause): Promise<Reading> {
  const byWords = byLabel(await sort(WORDS_ALONE, clause.words));
  const sorted = await sort(kit, clause.words);
  const chances = new Map(sorted.map(({ label, chance }) => [label, (chance + byWords.get(label)!) / 2]));
  const anyKind = KINDS.reduce((sum, { id }) => sum + (chances.get(id) ?? 0), 0);
  return { ...clause, chances, anyKind, named: namedIn(clause.words) };
}

const namedIn = (words: string) => KINDS.filter(({ names, unless }) => names?.test(words) && !unless?.test(words));

function settingTest(source: string): (kind: Kind) => boolean {
  const words = source.toLowerCase();
  const met = KINDS.filter(({ setting }) => setting && new Set(words.match(setting)).size >= LEAST_SETTING_WORDS);
  return (kind) => met.includes(kind);
}

/** Embedding is the slow step, so a long lesson is first thinned by its words alone. */
async function likeliest(sentences: readonly Sentence[]): Promise<Sentence[]> {
  const promise = new Map<Sentence, number>();
  for (const each of sentences) {
    const isNamed = namedIn(each.quote).length > 0;
    promise.set(
      each,
      chanceOf(await sort(WORDS_ALONE, each.quote), HAPPENS) + Number(isNamed) - doubtAbout(each, true),
    );
  }
  let left = MOST_EMBEDDED;
  return [...sentences]
    .sort((a, b) => promise.get(b)! - promise.get(a)!)
    .filter((each) => (left -= 1 + clausesOf(each).length) >= 0)
    .sort((a, b) => a.index - b.index);
}

/** A clause stands for its sentence only where that strings several activities together, or is too long to quote. */
function quoteFor({ quote, isJotted }: Sentence, clause: Clause, clauses: readonly Clause[]): string {
  const { words, from, standsAlone } = clause;
  const steps = clauses.filter((each) => !LEADS_ON.test(quote.slice(each.from + each.words.length)));
  const isOneOfMany = isJotted && steps.includes(clause) && (steps.length >= RUN_ON || quote.length > QUOTE_LIMIT);
  if (isOneOfMany && standsAlone && wordCount(words) >= LEAST_QUOTED_WORDS) return excerpt(words);
  return excerpt(quote, from, from + Math.min(words.length, QUOTE_LIMIT / 2));
}

async function sightingsAt(kit: Kit, sentence: Sentence, isInSetting: Evidence['isInSetting']): Promise<Sighting[]> {
  const whole = await readingOf(kit, { words: sentence.quote, from: 0, standsAlone: true });
  const clauses = await Promise.all(clausesOf(sentence).map((clause) => readingOf(kit, clause)));
  const evidence = { sentence, whole, isInSetting };
  const chanceIn = (reading: Reading, kind: Kind) => chanceOfKind(kind, reading, evidence);

  const found = (sentence.isAside ? CIRCUMSTANCES : KINDS).flatMap((kind) => {
    const inClauses = clauses.map((clause) => chanceIn(clause, kind));
    const [inWhole, inClause] = [chanceIn(whole, kind), Math.max(0, ...inClauses)];
    const best = inClause >= SURE || inClause > inWhole ? clauses[inClauses.indexOf(inClause)]! : whole;
    const [family, chance] = [FAMILY_OF.get(kind), Math.max(inWhole, inClause)];
    if (chance < SURE / 2) return [];
    const kin = (family?.kinds ?? [kind]).map((each) => (each === kind ? chance : chanceIn(best, each)));
    const familyChance = 1 - kin.reduce((none, each) => none * (1 - each), 1);
    if (chance < SURE && (familyChance < SURE || chance < Math.max(...kin))) return [];
    if (CIRCUMSTANCES.includes(kind) ? SEEN_TO.test(sentence.quote) : DENIED.test(best.words)) return [];

    const match = (kind.cue ?? kind.names)?.exec(best.words);
    const plain = quoteFor(sentence, best, clauses);
    const at = best.from + (match?.index ?? 0);
    const quote = match && !plain.includes(match[0]) ? excerpt(sentence.quote, at, at + match[0].length) : plain;
    return { sentence, quote, clause: best.words, kind, family, chance, familyChance };
  });
  if (found.length > 0 || !isPlainTask(evidence) || DENIED.test(sentence.quote)) return found;
  return [
    {
      sentence,
      quote: excerpt(sentence.quote),
      clause: sentence.quote,
      kind: ANY_TASK,
      chance: SURE,
      familyChance: SURE,
    },
  ];
}

/** A published lesson says "each group" of every small step, so there company counts only beside real work. */
function isMereMention({ kind, sentence }: Sighting, here: readonly Sighting[]): boolean {
  return (
    COMPANY.includes(kind) &&
    !sentence.isJotted &&
    !WORKING.test(sentence.quote) &&
    !here.some((each) => each.kind.size === 2)
  );
}

export async function sightingsIn(kit: Kit, sentences: readonly Sentence[], source: string): Promise<Sighting[]> {
  const isInSetting = settingTest(source);
  const isRisky = RISKY_PLACE.test(source);
  const sightings: Sighting[] = [];
  for (const sentence of await likeliest(sentences)) {
    const isForSafety = A_RULE.test(sentence.quote) && (isRisky || HAZARD.test(sentence.nearby));
    const isLeftAlone = isForSafety || SAFETY_CHECK.cue!.test(sentence.quote);
    const here = (await sightingsAt(kit, sentence, isInSetting)).filter(
      ({ kind }) => !isLeftAlone || kind === SAFETY_CHECK || kind.cue === SAFETY_DRILL,
    );
    const isOverruled = ({ kind, clause }: Sighting) =>
      here.some(
        (other) =>
          other.chance >= SURE &&
          other.kind.overrules?.includes(kind.id) &&
          (other.clause.includes(clause) || clause.includes(other.clause)),
      );
    sightings.push(
      ...here.filter((each) => !isOverruled(each) && !each.kind.notIn?.test(source) && !isMereMention(each, here)),
    );
  }
  return sightings;
}
