import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLock } from '../../data/hooks';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { PinEntry } from './PinEntry';

export function PinScreen() {
  // Every teacher screen in the stack shows this, and only the top one should take the keyboard.
  if (!useIsFocused()) return null;
  return (
    <Screen title="For teachers">
      <Card style={styles.card}>
        <Text>Type the 4-digit PIN to open the teacher’s side.</Text>
        <PinEntry />
      </Card>
    </Screen>
  );
}

/** Wraps a whole screen, and shows the PIN screen in its place while the teacher's side is locked. */
export function TeacherGate({ children }: { children: ReactNode }) {
  return useLock().locked ? <PinScreen /> : children;
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 440, alignSelf: 'center', marginTop: space.xl },
});
