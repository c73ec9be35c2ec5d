// Which situation in the library a request is about.
import type { Kit } from '../compose/kit';
import { SITUATIONS } from '../practice/situations';
import { idForOccasion, isNamedIn, isOutOfPlace } from '../practice/situations/evidence';
import { SAFETY_SITUATIONS } from '../practice/situations/safety';
import type { SafetySituation, Situation } from '../practice/situations/situation';
import weights from '../sorters/situations.json';
import { chanceOf, sorterFrom, type Sorted } from '../sorters/sorter';
import { sentencesOf } from '../text/sentences';
import { aboutAnyPupil } from './any-pupil';
import { subjectOf } from './clauses';

/** A family's label is this, then the id of the entry that is true of all its members. */
const FAMILY = 'any-';
const LEAST = { sure: 0.6, entry: 0.3, entryThatStandsOut: 0.05, lead: 2, family: 0.35, namedBullying: 0.04 };
const CHARACTERS_READ = 600;
/** A report of harm counts wherever its words are, so that no score can put an everyday script in its place. */
const REPORTS_OF_HARM = ['not-safe', 'body-safety'];

const SOMEONE_DIED =
  /(?:^|\. )(?:(?:the|her|our|a) )?(?:class |pet )?(?:m[uoa]m|dad|gran\w*|nana?|brother|sister|friend|teacher|pet|dog|cat|rabbit|hamster|guinea pig|fish) (?:has )?(?:just )?(?:died|passed away)\b/i;
const SECOND_CLAUSE =
  / (?:and|but|because|as|so) (?=(?:s?he|we|I|it|is|has|gets|keeps|does|won|can|hates|thinks)(?:n['’]t)?\b)/;

const sort = sorterFrom(weights);
const ALL: readonly Situation[] = [...SAFETY_SITUATIONS, ...SITUATIONS];
const entryFor = (sorted?: Sorted) => ALL.find(({ id }) => id === sorted?.label.replace(FAMILY, ''));
const isFamily = ({ label }: Sorted) => label.startsWith(FAMILY);
const namedOnly = (sorted: readonly Sorted[], text: string): Sorted[] =>
  sorted
    .filter(({ label }) => isNamedIn(label.replace(FAMILY, ''), text))
    .map(({ label, chance }) => ({ label: idForOccasion(label, text), chance }));

/** Among hundreds of entries, one that is far ahead of the rest is right long before its own chance is high. */
function leadingEntry(sorted: readonly Sorted[]): Situation | undefined {
  const [best, ...others] = sorted.filter((each) => !isFamily(each));
  if (!best) return undefined;
  const next = others.find(({ label }) => label !== best.label);
  const least = Math.min(LEAST.entry, Math.max(LEAST.entryThatStandsOut, LEAST.lead * (next?.chance ?? 0)));
  return best.chance >= least ? entryFor(best) : undefined;
}

/** People name the subject first, and what worries the pupil about it afterwards, so the opening counts most. */
async function sortSituation(kit: Kit, text: string): Promise<Sorted[]> {
  const read = text.slice(0, CHARACTERS_READ);
  const subject = subjectOf(read).split(SECOND_CLAUSE)[0]!;
  const sentence = sentencesOf(read).find((each) => each.includes(subject)) ?? read;
  const readings = await Promise.all([read, sentence, subject].map((words) => sort(kit, words)));
  const mean = (label: string) => readings.reduce((sum, each) => sum + chanceOf(each, label), 0) / readings.length;
  return readings[0]!.map(({ label }) => ({ label, chance: mean(label) })).sort((a, b) => b.chance - a.chance);
}

/** A danger that is only named in passing does not take over a request that is surely about something else. */
function dangerIn(text: string, details: string, sorted: readonly Sorted[]): SafetySituation | undefined {
  const whole = `${text}\n${details}`;
  const leading = leadingEntry(sorted);
  const sure = leading && isNamedIn(leading.id, whole) ? leading : undefined;
  const isOpen = !sure || SAFETY_SITUATIONS.some((entry) => entry === sure);
  const named = (words: string) =>
    SAFETY_SITUATIONS.find(({ id, cue }) => {
      const isBullying = id === 'bullying' && !sure?.inOrder && chanceOf(sorted, id) >= LEAST.namedBullying;
      return (
        (isOpen || isBullying || (words === text && text.search(cue) === 0) || REPORTS_OF_HARM.includes(id)) &&
        cue.test(words) &&
        !isOutOfPlace(id, whole)
      );
    });
  const inDetails = named(details);
  const isTheSubject = inDetails && (!inDetails.inOrder || /\b(?:drill|emergency|alarm|safety)\b/i.test(text));
  return named(text) ?? (isTheSubject ? inDetails : undefined);
}

/** An entry only if there is little doubt about it. */
export async function findSureSituation(kit: Kit, typed: string): Promise<Situation | undefined> {
  const text = aboutAnyPupil(typed);
  const sorted = namedOnly(await sortSituation(kit, text), text);
  return entryFor(sorted.find((each) => !isFamily(each) && each.chance >= LEAST.sure));
}

/** The entry that fits best, or else the one that is true of its whole family. */
export async function findSituation(kit: Kit, typed: string, facts: string): Promise<Situation | undefined> {
  const [text, details] = [aboutAnyPupil(typed), aboutAnyPupil(facts)];
  const whole = `${text}\n${details}`;
  const all = await sortSituation(kit, text);
  const sorted = namedOnly(all, whole);
  const known = dangerIn(text, details, all) ?? leadingEntry(sorted);
  if (known) return known;
  const detailed = namedOnly(await sortSituation(kit, whole), whole);
  const family = [...sorted, ...detailed].find((each) => isFamily(each) && each.chance >= LEAST.family);
  // The entries about a death share their chance, so that none of them may lead.
  const death = SOMEONE_DIED.test(text) ? sorted.find(({ label }) => label === 'death') : undefined;
  return leadingEntry(detailed) ?? entryFor(family) ?? entryFor(death);
}
