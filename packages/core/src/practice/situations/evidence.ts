// A pupil is told that something is happening only when the request names it.
import { OWN_WORDS } from './own-words';
import { SAFETY_SITUATIONS } from './safety';

const NEEDED = new Map(
  Object.entries(OWN_WORDS).map(([id, words]) => [
    id,
    [words].flat().map(({ source }) => new RegExp(String.raw`\b(?:${source})`, 'i')),
  ]),
);
const OUT_IN_PUBLIC =
  /\b(?:trip|excursion|outing|public|shop|store|supermarket|mall|town|park|zoo|museum|beach|station|airport|fair|festival|camp|hike|stadium|market)(?:s|ping|ing)?\b(?! (?:\w+ )?(?:school|college|academy|high|secondary|primary))/i;
const NOT_LOST_OUTSIDE =
  /\b(?:school|secondary|college|campus|building|corridor|hallway|class|lesson|room|timetable|math|work|instruction|reading|thought|conversation|game|worr|anxi|nervous|scared|afraid|fear)/i;
const SHORTEST_STEM = 6;

const hasOwnWords = (id: string, text: string) => NEEDED.get(id)?.every((words) => words.test(text)) ?? false;

/** Waiting for a police officer is no answer to being lost in a school or a lesson. */
export const isOutOfPlace = (id: string, text: string): boolean =>
  id === 'lost' && (hasOwnWords('new-school', text) || (NOT_LOST_OUTSIDE.test(text) && !OUT_IN_PUBLIC.test(text)));

export function isNamedIn(id: string, text: string): boolean {
  return (
    (hasOwnWords(id, text) || SAFETY_SITUATIONS.some((each) => each.id === id && each.cue.test(text))) &&
    !isOutOfPlace(id, text)
  );
}

/** "Diwali" and "Ofsted" look like a pupil's name. */
export const namesAnEvent = (word: string): boolean =>
  [...NEEDED.values()]
    .flat()
    .some((words) => (words.exec(word)?.[0].length ?? 0) >= Math.min(word.length, SHORTEST_STEM));

/** These share a place or a crowd with a funeral, and would give it a happy reason. */
const IN_MOURNING: Readonly<Record<string, string>> = { marae: 'tangihanga', wedding: 'funeral', service: 'funeral' };
const A_FUNERAL = /\b(?:funeral|tangi(?:hanga)?|coffin|casket|requiem)\b/i;

export const idForOccasion = (id: string, text: string): string => (A_FUNERAL.test(text) && IN_MOURNING[id]) || id;
