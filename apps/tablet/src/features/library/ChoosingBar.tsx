import { useState } from 'react';
import { Button } from '../../ui/Button';
import { PrintDialog } from '../print-many/PrintDialog';

interface ChoosingBarProps {
  chosen: string[];
  listed: string[];
  /** Undefined ends the choosing. */
  onChange: (chosen: string[] | undefined) => void;
}

export function ChoosingBar({ chosen, listed, onChange }: ChoosingBarProps) {
  const [printing, setPrinting] = useState(false);
  const all = listed.every((id) => chosen.includes(id));
  return (
    <>
      <Button kind="quiet" label="Done" onPress={() => onChange(undefined)} />
      <Button label={all ? 'Choose none' : 'Choose all'} onPress={() => onChange(all ? [] : [...listed].reverse())} />
      <Button
        kind="primary"
        label={chosen.length > 0 ? `Print ${chosen.length}` : 'Print'}
        disabled={chosen.length === 0}
        onPress={() => setPrinting(true)}
      />
      {printing && <PrintDialog ids={chosen} onClose={() => setPrinting(false)} />}
    </>
  );
}
