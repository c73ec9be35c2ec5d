import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLock } from '../../data/hooks';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { PinEntry } from './PinEntry';

export function PinScreen({ onBack }: { onBack?: () => void }) {
  return (
    <Screen title="For teachers" onBack={onBack}>
      <Card style={styles.card}>
        <Text>Type the 4-digit PIN to open the teacher’s side.</Text>
        <PinEntry />
      </Card>
    </Screen>
  );
}

/** Wraps a whole screen, and shows the PIN screen in its place while the teacher's side is locked. */
export function TeacherGate({ children }: { children: ReactNode }) {
  const { locked } = useLock();
  const isFocused = useIsFocused();
  // A screen that was open is hidden rather than closed, so that locking when idle loses no typing.
  const [wasOpen, setWasOpen] = useState(!locked);
  if (!locked && !wasOpen) setWasOpen(true);
  return (
    <>
      {wasOpen && <View style={locked ? styles.hidden : styles.shown}>{children}</View>}
      {locked && isFocused && <PinScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
  card: { width: '100%', maxWidth: 440, alignSelf: 'center', marginTop: space.xl },
});
