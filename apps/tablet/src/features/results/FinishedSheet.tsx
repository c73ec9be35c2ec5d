import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import type { Generation } from '../../data/generation';
import { Button } from '../../ui/Button';
import { printable } from './printable';
import { Sheet } from './Sheet';
import { TitleDialog } from './TitleDialog';

const DATE = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'long', year: 'numeric' });

interface FinishedSheetProps {
  generation: Generation;
  onRenamed?: (renamed: Generation) => void;
}

export function FinishedSheet({ generation, onRenamed }: FinishedSheetProps) {
  const { doc, childName, toolName, date } = useMemo(() => printable(generation), [generation]);
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Sheet
        key={generation.id}
        doc={doc}
        childName={childName}
        caption={`${toolName} · ${DATE.format(new Date(date))}`}
        controls={<Button kind="quiet" label="Edit title" icon={Pencil} onPress={() => setRenaming(true)} />}
      />
      {renaming && <TitleDialog item={generation} onRenamed={onRenamed} onClose={() => setRenaming(false)} />}
    </>
  );
}
