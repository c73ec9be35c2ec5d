import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { PrintDialog } from '../print-many/PrintDialog';

interface ChoosingBarProps {
  chosen: string[];
  listed: string[];
  /** There are older items, further down than has been scrolled. */
  hasMore: boolean;
  onChange: (chosen: string[]) => void;
}

export function ChoosingBar({ chosen, listed, hasMore, onChange }: ChoosingBarProps) {
  const { isPhone } = useLayout();
  const [printing, setPrinting] = useState(false);
  const all = listed.every((id) => chosen.includes(id));
  const share = isPhone && styles.grow;
  return (
    <>
      {!isPhone && (
        <Text role="status" aria-live="polite" tone="softInk" style={styles.grow}>
          {chosen.length > 0 ? `${chosen.length} chosen` : 'Tap the items to print.'}
        </Text>
      )}
      <Button
        label={all ? 'Choose none' : hasMore ? `Choose newest ${listed.length}` : 'Choose all'}
        onPress={() => onChange(all ? [] : [...listed].reverse())}
        style={share}
      />
      <Button
        kind="primary"
        label={chosen.length > 0 ? `Print ${chosen.length}` : 'Print'}
        disabled={chosen.length === 0}
        onPress={() => setPrinting(true)}
        style={share}
      />
      {printing && <PrintDialog ids={chosen} onClose={() => setPrinting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
