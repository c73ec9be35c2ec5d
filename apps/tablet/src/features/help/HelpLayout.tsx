import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { WhoCanHelp } from './WhoCanHelp';

/** The people who can help are in the same place on both help screens. */
export function HelpLayout({ children }: { children: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <View style={[styles.columns, isWide && styles.sideBySide]}>
      <View style={[styles.main, isWide && styles.fill]}>{children}</View>
      <View style={isWide && styles.people}>
        <WhoCanHelp />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: space.xl },
  sideBySide: { flexDirection: 'row' },
  main: { gap: space.lg },
  fill: { flex: 1 },
  people: { width: '38%' },
});
