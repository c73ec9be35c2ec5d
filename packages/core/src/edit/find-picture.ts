// Finding pictures on the device, by keywords alone.
import { PICTURE_IDS, type PictureId } from '../pictures/catalogue';
import { choosePictureByWords } from '../pictures/choose';
import { CLASSWORK } from '../pictures/meanings/classwork';
import { ROUTINES } from '../pictures/meanings/routines';
import { SUBJECTS } from '../pictures/meanings/subjects';
import { capitalise, contentStems, cut } from '../text/words';

const QUERY_LIMIT = 200;
const MEANINGS = [...CLASSWORK, ...ROUTINES, ...SUBJECTS];

export const pictureName = (id: string): string => capitalise(id.replace(/-/g, ' '));

/** Pictures with a classroom meaning come first, so that browsing starts with the useful ones. */
export const ALL_PICTURES: readonly PictureId[] = [
  ...new Set([...MEANINGS.map(({ picture }) => picture), ...PICTURE_IDS]),
];

const INDEX = ALL_PICTURES.map((id) => {
  const meanings = MEANINGS.filter(({ picture }) => picture === id);
  const sources = [
    { weight: 4, text: id },
    { weight: 3, text: meanings.map(({ does = '', words = '' }) => `${does} ${words}`).join(' ') },
    { weight: 1, text: meanings.flatMap(({ phrases }) => phrases).join(' ') },
  ];
  return { id, sources: sources.map(({ weight, text }) => ({ weight, stems: contentStems(text) })) };
});

/** A word that is still being typed counts for half. */
const likeness = (stems: string[], typed: string) =>
  stems.includes(typed) ? 1 : stems.some((each) => each.startsWith(typed)) ? 0.5 : 0;

/** The picture for a typed step, or undefined when its words do not say. */
export const findPicture = (text: string): PictureId | undefined => choosePictureByWords(cut(text, QUERY_LIMIT));

/** Every picture that any word of the query points to, best first. */
export function searchPictures(query: string): PictureId[] {
  const typed = contentStems(cut(query, QUERY_LIMIT));
  const found = INDEX.map(({ id, sources }) => ({
    id,
    score: typed.reduce(
      (sum, word) => sum + Math.max(...sources.map(({ weight, stems }) => weight * likeness(stems, word))),
      0,
    ),
  }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const chosen = findPicture(query);
  return [...new Set([...(chosen ? [chosen] : []), ...found.map(({ id }) => id)])];
}
