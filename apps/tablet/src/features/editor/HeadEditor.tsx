import { changeHead } from '@inclusive/core/edit/operations';
import { handoutTitle, isHandout } from '@inclusive/core/print/handout';
import { restoreName } from '@inclusive/core/safety/names';
import { TITLE_LIMIT, type Section } from '@inclusive/core/shapes/doc';
import { ClosedPart, OpenPart } from './Part';
import type { Editor } from './useEditor';
import { WordsBox } from './WordsBox';

interface HeadEditorProps {
  section: Section;
  index: number;
  childName: string;
  editor: Editor;
  isOpen: boolean;
  onOpen: () => void;
}

/** A table's column names, or the title of a child's own page. Other sections have neither. */
export function HeadEditor({ section, index, childName, editor, isOpen, onOpen }: HeadEditorProps) {
  if (!section.columns && !isHandout(section)) return null;
  const shown = restoreName({ title: '', notes: [], sections: [section] }, childName).sections[0]!;
  const boxes = shown.columns?.map((words, at) => ({
    label: `Column ${at + 1}`,
    words,
    head: (name: string) => ({ columns: section.columns?.map((old, i) => (i === at ? name : old)) }),
  })) ?? [{ label: 'Page title', words: handoutTitle(shown), head: (heading: string) => ({ heading }) }];

  if (!isOpen) {
    const label = section.columns ? 'Columns' : 'Page title';
    const text = boxes.map(({ words }) => words).join(' · ');
    return <ClosedPart name={label} item={{ id: label, label, text }} onOpen={onOpen} />;
  }
  return (
    <OpenPart key={editor.revision}>
      {boxes.map(({ label, words, head }) => (
        <WordsBox
          key={label}
          {...{ label, words, childName }}
          maxLength={TITLE_LIMIT}
          onWords={(typed) => editor.change((doc) => changeHead(doc, index, head(typed)), `${index} ${label}`)}
        />
      ))}
    </OpenPart>
  );
}
