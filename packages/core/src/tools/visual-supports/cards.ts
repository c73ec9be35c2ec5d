import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { PICTURE_IDS } from '../../pictures/catalogue';
import { choosePicture } from '../../pictures/choose';
import type { PicturedLine } from '../../practice/situations/situation';
import { namedPicture } from '../../practice/visuals/activities';
import type { Format, FormatId } from '../../practice/visuals/formats';

export interface Board {
  format: FormatId;
  cards: Draft[];
  /** Shown after the cards, and no part of their order. */
  beside?: Draft[];
  name?: string;
  why?: string;
  tip?: string;
  /** Why this is not what was asked for. */
  declines?: string;
  /** The card that the advice is about, when that is not the first. */
  focus?: string;
  alternatives?: Format['alternatives'];
  /** The labels are not the teacher's own. */
  origin?: 'library' | 'starter';
}

export const fromLines = (lines: readonly PicturedLine[] = []): Draft[] =>
  lines.map(([text, picture]) => ({ text, picture }));

export async function card(kit: Kit, text: string, label?: string): Promise<Draft> {
  // A picture of PE says “PE”, whatever the words beside it say.
  if (/^(?:no|not|never|don['’]t|do not) /i.test(text)) return { text, label, picture: 'cross-mark' };
  const itself = PICTURE_IDS.find((id) => [id, `${id}s`].includes(text.toLowerCase()));
  const picture = namedPicture(text) ?? itself ?? (await choosePicture(kit, text));
  return { text, label, picture };
}
