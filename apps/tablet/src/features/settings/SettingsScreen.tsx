import { StyleSheet, View } from 'react-native';
import { useLock } from '../../data/hooks';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { BackupSettings } from '../backup/BackupSettings';
import { UnlockButton } from '../lock/UnlockButton';
import { Credits, Privacy } from './About';
import { DeleteAllData } from './DeleteAllData';
import { Display } from './Display';
import { Group } from './Group';
import { PupilNames } from './PupilNames';
import { Pupils } from './Pupils';
import { School } from './School';
import { TeacherPin } from './TeacherPin';

export function SettingsScreen() {
  const { locked } = useLock();
  const { isWide } = useLayout();
  const column = [styles.column, isWide && styles.half];
  return (
    <Screen title="Settings">
      <View style={[styles.column, isWide && styles.columns]}>
        <View style={column}>
          <Display />
          {locked ? (
            <Group title="For teachers">
              <Text>The other settings need the teacher PIN.</Text>
              <UnlockButton label="Enter PIN" />
            </Group>
          ) : (
            <>
              <TeacherPin />
              <PupilNames />
              <School />
              <Pupils />
              <BackupSettings />
              <DeleteAllData />
            </>
          )}
        </View>
        <View style={column}>
          <Privacy />
          <Credits />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  columns: { flexDirection: 'row' },
  half: { flex: 1 },
});
