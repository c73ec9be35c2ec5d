import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from './theme';
import { space } from './tokens';

/** One item of a view whose role is `list`. */
export function Bullet({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.dot} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  item: { flexDirection: 'row', gap: space.md },
  dot: { width: 6, height: 6, borderRadius: 3, marginTop: 12.5 * scale - 3, backgroundColor: colors.accent },
  body: { flex: 1 },
}));
