import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { Generation } from '../../data/generation';
import { Button } from '../../ui/Button';
import { isCardSet } from './jobs';
import { PrintDialog } from './PrintDialog';

/** Draws nothing for a result that is not a set of cards. */
export function PrintForClassButton({ generation }: { generation: Generation }) {
  const [open, setOpen] = useState(false);
  if (!isCardSet(generation)) return null;
  return (
    <>
      <Button label="Print for the class" icon={Users} onPress={() => setOpen(true)} />
      {open && <PrintDialog ids={[generation.id]} onClose={() => setOpen(false)} />}
    </>
  );
}
