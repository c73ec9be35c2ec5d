import { changeItem, itemProblem } from '@inclusive/core/edit/operations';
import { restoreName } from '@inclusive/core/safety/names';
import type { Item, ItemContent, Section } from '@inclusive/core/shapes/doc';
import { useLayout } from '../../ui/theme';
import type { Editor } from './useEditor';
import { WordsBox } from './WordsBox';

/** An item as it reads, with the child's name in place. */
export const asShown = (item: Item, childName: string): Item =>
  restoreName({ title: '', notes: [], sections: [{ heading: '', shape: 'list', items: [item] }] }, childName)
    .sections[0]!.items[0]!;

export interface ItemProps {
  item: Item;
  section: Section;
  childName: string;
  editor: Editor;
}

export function ItemFields({ item, section, childName, editor }: ItemProps) {
  const { isPhone } = useLayout();
  const { shape, columns = [], items } = section;
  const shown = asShown(item, childName);
  const box = (name: string, value: string | undefined, change: (words: string) => Partial<ItemContent>) => ({
    words: value,
    childName,
    onWords: (words: string) => editor.change((doc) => changeItem(doc, item.id, change(words)), `${item.id} ${name}`),
  });
  const linesFor = (text = '') => Math.max(2, Math.ceil(text.length / (isPhone ? 28 : 60)));
  return (
    <>
      {shape === 'moves' && (
        <WordsBox label="Moment in the lesson" lines={2} {...box('quote', shown.quote, (quote) => ({ quote }))} />
      )}
      {shape !== 'table' && items.some(({ label }) => label) && (
        <WordsBox label="Label" optional {...box('label', shown.label, (label) => ({ label }))} />
      )}
      <WordsBox
        label={columns[0] || 'Words'}
        lines={linesFor(shown.text)}
        autoFocus={item.text === ''}
        error={itemProblem(item, section)}
        {...box('text', shown.text, (text) => ({ text }))}
      />
      {shown.cells?.map((cell, at) => (
        <WordsBox
          key={at}
          label={columns[at + 1] || `Column ${at + 2}`}
          lines={linesFor(cell)}
          {...box(`cell ${at}`, cell, (words) => ({ cells: item.cells?.map((old, i) => (i === at ? words : old)) }))}
        />
      ))}
      {items.some(({ minutes }) => minutes !== undefined) && (
        <WordsBox
          label="Minutes"
          inputMode="numeric"
          maxLength={3}
          {...box('minutes', shown.minutes?.toString(), (words) => ({ minutes: parseInt(words, 10) || undefined }))}
        />
      )}
    </>
  );
}
