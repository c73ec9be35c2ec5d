import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useAnnouncement } from './Notice';
import { Text } from './Text';
import { space } from './tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

/** The label, hint and error around any control. */
export function Field({ label, hint, error, optional, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error ?? '');
  return (
    <View style={styles.field}>
      <View>
        <View style={styles.label}>
          <Text strong>{label}</Text>
          {optional && <Text variant="hint">Optional</Text>}
        </View>
        {!!hint && <Text variant="hint">{hint}</Text>}
      </View>
      {children}
      {!!error && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon icon={CircleAlert} tone="notice" size={20} />
          <Text tone="notice">{error}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
