import { firstParts, joinParts, lessonParts } from '@inclusive/core/edit/lesson-parts';
import { characterCount, thousands } from '@inclusive/core/text/words';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import type { ToolForm } from './useToolForm';

interface PartsDialogProps {
  whole: string;
  limit: number;
  earlier?: number[];
  onKeep: (text: string, chosen: number[]) => void;
  onClose: () => void;
}

function PartsDialog({ whole, limit, earlier, onKeep, onClose }: PartsDialogProps) {
  const parts = useMemo(() => lessonParts(whole), [whole]);
  const [chosen, setChosen] = useState(() => earlier ?? firstParts(parts, limit));
  const text = joinParts(parts, chosen);
  const size = characterCount(text);
  const toggle = (at: number) =>
    setChosen(chosen.includes(at) ? chosen.filter((each) => each !== at) : [...chosen, at]);
  return (
    <Dialog
      title="Which parts?"
      onCancel={onClose}
      confirm={{ label: 'Keep these', disabled: size === 0 || size > limit, onPress: () => onKeep(text, chosen) }}
    >
      <ScrollView style={styles.scroller} contentContainerStyle={styles.parts} nestedScrollEnabled>
        {parts.map(({ title, opening }, at) => (
          <View key={at} style={styles.part}>
            <Chip role="checkbox" label={title} selected={chosen.includes(at)} onPress={() => toggle(at)} />
            <Text variant="hint" numberOfLines={2}>
              {opening}
            </Text>
          </View>
        ))}
      </ScrollView>
      <View style={styles.total}>
        <Text role="status" aria-live="polite" tone={size > limit ? 'notice' : 'softInk'}>
          {size > limit
            ? `${thousands(size - limit)} too many. Untick a part.`
            : `${thousands(size)} of ${thousands(limit)} characters`}
        </Text>
        <Button kind="quiet" label="Untick all" onPress={() => setChosen([])} />
      </View>
    </Dialog>
  );
}

/** Says that the form holds part of a long lesson, and lets the teacher choose which. */
export function LessonParts({ form, text, limit }: { form: ToolForm; text: string; limit: number }) {
  const { whole, fileName } = form;
  const [open, setOpen] = useState(false);
  const [kept, setKept] = useState<{ whole: string; chosen: number[] }>();
  const earlier = kept?.whole === whole ? kept?.chosen : undefined;
  const held = !earlier && whole?.startsWith(text) ? `its first ${thousands(limit)} characters are` : 'part of it is';
  const cure = whole ? '' : ' To choose other parts, upload or paste the whole lesson again.';
  return (
    <Notice kind="caution" message={`This lesson is long, so only ${held} here.${cure}`}>
      {whole && <Button label="Choose parts" onPress={() => setOpen(true)} />}
      {whole && open && (
        <PartsDialog
          {...{ whole, limit, earlier }}
          onClose={() => setOpen(false)}
          onKeep={(part, chosen) => {
            form.setLesson(part, { fileName, whole, isPart: true });
            setKept({ whole, chosen });
            setOpen(false);
          }}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  scroller: { maxHeight: 380 },
  parts: { gap: space.md, padding: 2 },
  part: { gap: space.xs },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
