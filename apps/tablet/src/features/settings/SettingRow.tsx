import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

interface SettingRowProps {
  label: string;
  /** Empty until set. */
  value: string;
  purpose: string;
  onEdit: () => void;
}

export function SettingRow({ label, value, purpose, onEdit }: SettingRowProps) {
  const verb = value ? 'Change' : 'Add';
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text strong>{label}</Text>
        {!!value && <Text>{value}</Text>}
        <Text variant="hint">{purpose}</Text>
      </View>
      <Button label={verb} spokenLabel={`${verb} ${label.toLowerCase()}`} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg, rowGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
