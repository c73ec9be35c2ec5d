import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/tokens';
import { useReading, type Reading } from './useReading';

/** Absent on a device with no voice of its own. */
export function ReadButton({ reading, about, small }: { reading: Reading; about: string; small?: boolean }) {
  if (!reading.hasVoice) return null;
  const [label, icon] = reading.line === undefined ? ['Read to me', Volume2] : ['Stop reading', Square];
  const shared = { icon, onPress: reading.toggle };
  if (small) return <IconButton label={`${label}: ${about}`} {...shared} />;
  return <Button kind="quiet" label={label} spokenLabel={`${label}: ${about}`} style={styles.start} {...shared} />;
}

/** The first line names what is read. */
export function ReadLines({ lines }: Pick<ReadableProps, 'lines'>) {
  return <ReadButton reading={useReading(lines)} about={lines[0]} />;
}

interface ReadableProps {
  lines: readonly [string, ...string[]];
  /** Lays the speaker over the tile's top corner instead of beside it. */
  inCorner: boolean;
  children: ReactNode;
}

/** Gives a tile a speaker of its own, so that hearing it does not open it. */
export function Readable({ lines, inCorner, children }: ReadableProps) {
  const reading = useReading(lines);
  return (
    <View style={styles.row}>
      <View style={styles.tile}>{children}</View>
      <View style={inCorner ? styles.corner : styles.beside}>
        <ReadButton small reading={reading} about={lines[0]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  start: { alignSelf: 'flex-start' },
  row: { flexGrow: 1, flexDirection: 'row' },
  tile: { flex: 1 },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
  beside: { justifyContent: 'center' },
});
