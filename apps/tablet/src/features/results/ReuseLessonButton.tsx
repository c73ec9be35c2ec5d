import { tools } from '@inclusive/core/tools';
import { router } from 'expo-router';
import Forward from 'lucide-react-native/icons/forward';
import { useState } from 'react';
import { lessonOf } from '../../data/desk';
import type { Generation } from '../../data/generation';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { lessonFieldOf } from '../form/lesson';

const LABEL = 'Use this lesson in…';

/** The other tool opens above this result, which is still there on the way back. */
export function ReuseLessonButton({ generation }: { generation: Generation }) {
  const [open, setOpen] = useState(false);
  if (!lessonOf(generation)) return null;
  const others = tools.filter((tool) => tool.id !== generation.toolId && lessonFieldOf(tool));
  function choose(toolId: string) {
    setOpen(false);
    router.push(`/tool/${toolId}?from=${generation.id}`);
  }
  return (
    <>
      <Button label={LABEL} icon={Forward} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={LABEL} onCancel={() => setOpen(false)}>
          {others.map(({ id, name, picture }) => (
            <Chip key={id} role="button" label={name} picture={picture} onPress={() => choose(id)} />
          ))}
        </Dialog>
      )}
    </>
  );
}
