// The revise step, for every tool: one call that sees the whole task and the checked draft.
import type { Item, Section } from '../../shapes/doc';
import { oneLine } from '../../text/words';
import type { Mode } from '../../tools/tool';
import { passesChecks } from '../check';
import { tidy, type Drafted } from '../compose';
import type { LanguageModel } from '../models';
import type { Wording } from '../regional/regional';
import { withEdits, type Limits } from './apply';
import { contentFrom } from './new-words';
import { openLines } from './open-lines';
import { editsIn, revisionRequest } from './request';

export interface Revision {
  model: LanguageModel;
  mode: Mode;
  /** The tool's task with the whole form filled in. */
  task: string;
  /** All that the user typed, with its line breaks. */
  typed: string;
  /** How many cards were asked for. */
  cardCount?: number;
  wording?: Wording;
  pictureFor?: (text: string) => Promise<string | undefined>;
  signal?: AbortSignal;
  onAsk?: () => void;
}

const COUNTS_ITS_ITEMS = /\b(?:one|two|three|four|five)\b/i;

function counts({ heading, shape, items: { length } }: Section, { mode, cardCount = 0 }: Revision) {
  if (shape === 'cards') return { least: length, most: Math.max(length, cardCount) };
  // A pupil's result is kept as short as its tool made it, and with every choice that it offered.
  if (mode === 'student' || shape === 'questions' || COUNTS_ITS_ITEMS.test(heading))
    return { least: length, most: length };
  return { least: Math.min(length, Math.max(2, length - 1)), most: length + 1 };
}

function limitsOf({ section, accepts }: Drafted, revision: Revision): Limits {
  const { mode, typed } = revision;
  return {
    ...counts(section, revision),
    checked(words, earlier, old) {
      const content = contentFrom(words, section, typed, old);
      if (!content) return undefined;
      const { fixed: _fixed, ...item } = tidy(content, revision.wording);
      return passesChecks(item, { mode, shape: section.shape, source: oneLine(typed), earlier }) && accepts(item)
        ? item
        : undefined;
    },
  };
}

async function withPicture(item: Item, { shape, items }: Section, { pictureFor }: Revision): Promise<Item> {
  if (items.includes(item) || (shape !== 'cards' && !items.some(({ picture }) => picture))) return item;
  // A card's picture shows its action. Elsewhere it shows the kind of line, which has not changed.
  const kept = shape === 'cards' ? undefined : items.find(({ id }) => id === item.id)?.picture;
  const picture = kept ?? (await pictureFor?.(item.text));
  return picture ? { ...item, picture } : item;
}

/** Every section, in order. One that did not change is the same object. Rejects only when the signal aborts. */
export async function revise(drafted: readonly Drafted[], revision: Revision): Promise<Section[]> {
  const { model, task, signal, onAsk } = revision;
  const sections = drafted.map(({ section }) => section);
  const lines = openLines(drafted);
  if (lines.length === 0) return sections;
  onAsk?.();
  const answer = await model.complete({ ...revisionRequest(task, sections, lines), signal }).catch(() => undefined);
  signal?.throwIfAborted();
  const edits = editsIn(answer).flatMap(({ line, ...edit }) =>
    lines
      .filter(({ number }) => number === line)
      .map(({ item, sectionIndex }) => ({ ...edit, id: item.id, sectionIndex })),
  );
  const openIds = new Set(lines.map(({ item }) => item.id));

  return Promise.all(
    drafted.map(async (each, index) => {
      const { section } = each;
      const own = edits.filter(({ sectionIndex }) => sectionIndex === index);
      const items = withEdits(section, own, openIds, limitsOf(each, revision));
      if (items === section.items) return section;
      return { ...section, items: await Promise.all(items.map((item) => withPicture(item, section, revision))) };
    }),
  );
}
