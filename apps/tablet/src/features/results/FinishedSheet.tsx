import { paddingNotice } from '@inclusive/core/generation/whole-result';
import { checkedLine } from '@inclusive/core/shapes/checked';
import { plainText } from '@inclusive/core/shapes/plain-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import type { Generation } from '../../data/generation';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { EditableSections } from '../editor/EditableSections';
import type { Editor } from '../editor/useEditor';
import { PrintForClassButton } from '../print-many/PrintForClassButton';
import { DoItButton } from '../step-by-step/DoItButton';
import { MoreMenu } from './MoreMenu';
import { printable } from './printable';
import { ReuseLessonButton } from './ReuseLessonButton';
import { SourcesShown, Ticks } from './shapes/parts';
import { Sheet } from './Sheet';
import { TitleDialog } from './TitleDialog';
import { useTicks } from './useTicks';

const TICK_NOT_KEPT = 'That tick was not saved. Try again.';
const DATE = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'long', year: 'numeric' });

interface FinishedSheetProps {
  generation: Generation;
  editor: Editor;
  /** Another version is on its way, so this one cannot be changed just now. */
  busy?: boolean;
  onRenamed?: (renamed: Generation) => void;
}

export function FinishedSheet({ generation, editor, busy, onRenamed }: FinishedSheetProps) {
  const { doc, childName, toolName, date } = useMemo(() => printable(generation), [generation]);
  const [renaming, setRenaming] = useState(false);
  const [shown, setShown] = useState(false);
  const ticks = useTicks(generation);
  const head = { childName, caption: `${toolName} · ${DATE.format(new Date(date))}` };
  if (editor.doc) {
    return (
      <Sheet doc={doc} {...head}>
        <EditableSections doc={editor.doc} childName={childName} editor={editor} />
      </Sheet>
    );
  }

  const padding = paddingNotice(doc);
  const hasSources = doc.sections.some(({ shape, items }) => shape !== 'moves' && items.some(({ quote }) => quote));
  const controls = (
    <>
      <Button kind="quiet" label="Edit" icon={Pencil} disabled={busy} onPress={editor.start} />
      <Button kind="quiet" label="Edit title" onPress={() => setRenaming(true)} />
      <MoreMenu
        text={() => [childName, plainText(doc)].filter(Boolean).join('\n')}
        sources={hasSources ? { shown, toggle: () => setShown(!shown) } : undefined}
      />
    </>
  );
  const onward = (
    <>
      <PrintForClassButton generation={generation} />
      <DoItButton generationId={generation.id} doc={doc} />
      <ReuseLessonButton generation={generation} />
    </>
  );
  return (
    <SourcesShown value={shown}>
      <Ticks value={ticks}>
        <Sheet
          key={generation.id}
          doc={padding ? { ...doc, notes: [...doc.notes, padding] } : doc}
          foot={doc.checked && checkedLine(doc.checked, generation.mode)}
          {...{ ...head, controls, onward }}
        />
      </Ticks>
      {ticks.failed && <Notice message={TICK_NOT_KEPT} />}
      {renaming && <TitleDialog item={generation} onRenamed={onRenamed} onClose={() => setRenaming(false)} />}
    </SourcesShown>
  );
}
