import Hourglass from 'lucide-react-native/icons/hourglass';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { useAnnouncement } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import type { Progress } from './progress';

interface WaitingProps {
  progress: Progress;
  onCancel: () => void;
  onKeepDraft: () => void;
}

/** Says only what the server has reported: no bar that fills by itself, and no countdown. */
export function Waiting({ progress, onCancel, onKeepDraft }: WaitingProps) {
  const { colors, reduceMotion } = useTheme();
  const ready = progress.sections.reduce((count, { items }) => count + items.length, 0);
  useAnnouncement(progress.message);
  return (
    <View style={styles.row}>
      <View aria-hidden>
        {reduceMotion ? <Icon icon={Hourglass} tone="accent" /> : <ActivityIndicator color={colors.accent} />}
      </View>
      <Text role="status" aria-live="polite" tone="softInk" style={styles.message}>
        {progress.message}…{ready > 0 && ` ${ready} ready`}
      </Text>
      {progress.hasDraft ? (
        <Button label="Keep the draft" onPress={onKeepDraft} />
      ) : (
        <Button label="Cancel" onPress={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  message: { flex: 1 },
});
