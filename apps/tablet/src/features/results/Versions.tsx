import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import type { GenerateSession } from '../generation/useGenerate';

/** Steps through what Regenerate has made. Save and Export PDF take the version on show. */
export function Versions({ session: { versions, result, show } }: { session: GenerateSession }) {
  if (!result || versions.length < 2) return null;
  const at = versions.indexOf(result);
  const towards = (version = result) => ({ disabled: version === result, onPress: () => show(version.id) });
  return (
    <View style={styles.row}>
      <IconButton label="Earlier version" icon={ChevronLeft} {...towards(versions[at - 1])} />
      <Text role="status" aria-live="polite" tone="softInk">{`Version ${at + 1} of ${versions.length}`}</Text>
      <IconButton label="Later version" icon={ChevronRight} {...towards(versions[at + 1])} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
});
