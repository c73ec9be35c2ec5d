import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { PICTURE_IDS } from '../../pictures/catalogue';
import { choosePicture, choosePictureByWords } from '../../pictures/choose';
import type { PicturedLine } from '../../practice/situations/situation';
import { NAMED_ACTIVITIES, NAMED_THINGS } from '../../practice/visuals/activities';
import type { Format, FormatId } from '../../practice/visuals/formats';
import { wordsOf } from '../../text/words';

export interface Board {
  format: FormatId;
  cards: Draft[];
  name?: string;
  why?: string;
  tip?: string;
  /** The card that the advice is about, when that is not the first. */
  focus?: string;
  alternatives?: Format['alternatives'];
  /** The labels are not the teacher's own. */
  origin?: 'library' | 'starter';
}

export const fromLines = (lines: readonly PicturedLine[] = []): Draft[] =>
  lines.map(([text, picture]) => ({ text, picture }));

const NAMED = [...NAMED_THINGS, ...NAMED_ACTIVITIES];

export async function card(kit: Kit, text: string, label?: string): Promise<Draft> {
  // A picture of PE says “PE”, whatever the words beside it say.
  if (/^(?:no|not|never|don['’]t|do not) /i.test(text)) return { text, label, picture: 'cross-mark' };
  const named = NAMED.find(([words]) => words.test(text))?.[1];
  const itself = PICTURE_IDS.find((id) => wordsOf(text).includes(id));
  const picture = named ?? itself ?? (await choosePicture(kit, text)) ?? choosePictureByWords(text);
  return { text, label, picture };
}
