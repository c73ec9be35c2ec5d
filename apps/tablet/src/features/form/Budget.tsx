import { totalCost } from '@inclusive/core/tools/inputs';
import type { Inputs, ListField, ListRow } from '@inclusive/core/tools/tool';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../../ui/Meter';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

/** A list's running total. Going over is allowed: the result says what could change. */
export function Budget({ field, inputs }: { field: ListField; inputs: Inputs }) {
  const used = totalCost(inputs[field.key] as ListRow[]);
  const total = Number(inputs[field.budgetKey]);
  const rest = used > total ? `${used - total} over.` : `${total - used} left.`;
  return (
    <View style={styles.budget}>
      <Meter used={used} total={total} label={`${used} of ${total}`} />
      <Text role="status" aria-live="polite" tone={used > total ? 'notice' : 'ink'}>
        {`${used} of ${total} ${field.unit} used. ${rest}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  budget: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: space.xs, marginRight: space.md },
});
