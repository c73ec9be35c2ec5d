import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import type { Editor } from './useEditor';

const NOT_STORED = 'This device could not store the change. Free some space, then press Done.';

/** Takes the place of a result's actions while it is being edited. */
export function EditorBar({ editor }: { editor: Editor }) {
  const trouble = editor.problem ?? (editor.failed ? NOT_STORED : undefined);
  return (
    <>
      <Text role="status" aria-live="polite" variant="hint" tone={trouble ? 'notice' : 'softInk'} style={styles.status}>
        {trouble ?? 'Tap a part to change it.'}
      </Text>
      <Button label="Undo" icon={Undo} disabled={!editor.canUndo} onPress={editor.undo} />
      <Button kind="primary" label="Done" disabled={!!editor.problem || editor.needsHelp} onPress={editor.finish} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexBasis: 100, textAlign: 'right' },
});
