import type { Kit } from '../compose/kit';
import { stem, wordsOf } from '../text/words';
import type { PictureId } from './catalogue';
import { CLASSWORK } from './meanings/classwork';
import { ROUTINES } from './meanings/routines';
import { SUBJECTS } from './meanings/subjects';

const split = (list = '') => list.split(', ').filter(Boolean);
const openings = (list?: string) => split(list).map((opening) => wordsOf(opening).map(stem));

const ENTRIES = [...CLASSWORK, ...SUBJECTS, ...ROUTINES].map(({ picture, phrases, does, words, sharpens }) => ({
  picture,
  phrases,
  does: openings(does),
  sharpens: openings(sharpens),
  cue: words ? new RegExp(`\\b(?:${split(words).join('|')})(?:e?s)?\\b`, 'i') : undefined,
}));

/** The least score, cue bonus included, for a card that names the thing in the picture. */
const SURE_WITH_CUE = 0.7;
/** The least score for one that only sounds like the picture's phrases, and its lead over the next picture. */
const SURE_WITHOUT_CUE = 0.72;
const CLEAR_LEAD = 0.04;
/** How many words into a card a thing can come and still be what the action is done to. */
const OBJECT_REACH = 7;

const SCENE_SETTING = /^(?:in|with|on|at|as|when|after|before|if|for|once|using|while)\b[^,]{0,60}, /i;
const LEAD_IN =
  /^(?:(?:first|then|next|now|finally|please|carefully|quietly|slowly|gently|neatly|try to|remember to|i can|i will|i|you can|we),? )+/i;
const BY_MEANS_OF = /^use\b.{1,60}? to (?:help you )?/i;
// A picture of running says "run", whatever the words beside it say.
const FORBIDS = /^(?:do not|don['’]t|never|no|not|avoid|stop \w+ing)\b/i;
const FIGURE_OF_SPEECH =
  /^(?:draw (?:on|upon)|walk (?:\w+ )?through|cut (?:down|back)|watch (?:out|your step)|stick to)\b/i;

/** The length of the longest opening that the words start with. */
const openingLength = (words: readonly string[], known: readonly string[][]) =>
  Math.max(0, ...known.filter((opening) => opening.every((word, i) => words[i] === word)).map(({ length }) => length));

/** The picture for the verb that a card opens with. Embeddings follow the topic, so this is settled by its words. */
function pictureOfAction(action: string): PictureId | undefined {
  const words = wordsOf(action);
  const stems = words.map(stem);
  const lengths = ENTRIES.map((entry) => openingLength(stems, entry.does));
  const longest = Math.max(...lengths);
  if (longest === 0) return undefined;
  const object = words
    .slice(0, OBJECT_REACH)
    .join(' ')
    .replace(/ (?:about|of|and|from|for|that|which|how|what|why) .*/, '');
  const sharper = ENTRIES.find((entry) => openingLength(stems, entry.sharpens) >= longest && entry.cue?.test(object));
  return (sharper ?? ENTRIES[lengths.indexOf(longest)]!).picture;
}

async function pictureOfSense(kit: Kit, text: string): Promise<PictureId | undefined> {
  const [best, next] = await kit.rank(ENTRIES, text);
  if (!best || !next) return undefined;
  const isSure = best.cued
    ? best.score >= SURE_WITH_CUE
    : best.score >= SURE_WITHOUT_CUE && best.score - next.score >= CLEAR_LEAD;
  return isSure ? best.entry.picture : undefined;
}

/** What a card asks for, without its lead-in. Undefined when a picture of it would mislead. */
function actionOf(text: string): string | undefined {
  const action = text.trim().replace(LEAD_IN, '').replace(SCENE_SETTING, '').replace(LEAD_IN, '');
  return FORBIDS.test(action) || FIGURE_OF_SPEECH.test(action) ? undefined : action;
}

/** The picture that fits a step or label, or undefined when unsure: a wrong picture is worse than none. */
export async function choosePicture(kit: Kit, text: string): Promise<PictureId | undefined> {
  const action = actionOf(text);
  if (action === undefined) return undefined;
  return (
    pictureOfAction(action) ?? (await pictureOfSense(kit, action)) ?? pictureOfAction(action.replace(BY_MEANS_OF, ''))
  );
}

/** The same choice with no embedder: by the opening verb, or else by the first thing that the words name. */
export function choosePictureByWords(text: string): PictureId | undefined {
  const action = actionOf(text);
  if (action === undefined) return undefined;
  const named = ENTRIES.map(({ picture, cue }) => ({ picture, at: cue ? action.search(cue) : -1 }));
  return pictureOfAction(action) ?? named.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at)[0]?.picture;
}
