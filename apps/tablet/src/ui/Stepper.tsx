import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Input } from './TextField';
import { makeStyles, useLayout } from './theme';
import { fonts, space } from './tokens';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  onChange: (value: number) => void;
}

/** A whole number, stepped or typed. It only ever reports a value within its range. */
export function Stepper({ label, value, min, max, step = 1, unit, onChange }: StepperProps) {
  const styles = useStyles();
  const { isCramped } = useLayout();
  const [typed, setTyped] = useState<string>();
  const change = (next: number) => onChange(Math.min(max, Math.max(min, next)));
  const type = (text: string) => {
    const digits = text.replace(/\D/g, '');
    setTyped(digits);
    if (digits) change(Number(digits));
  };
  const stepBy = (amount: number) => {
    setTyped(undefined);
    change(value + amount);
  };
  return (
    <View style={[styles.row, isCramped && styles.tight]}>
      <IconButton
        outlined
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => stepBy(-step)}
      />
      <Input
        label={label}
        role="spinbutton"
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        inputMode="numeric"
        selectTextOnFocus
        value={typed ?? String(value)}
        onChangeText={type}
        onKeyPress={({ nativeEvent: { key } }) => {
          if (key === 'ArrowUp' || key === 'ArrowDown') stepBy(key === 'ArrowUp' ? step : -step);
        }}
        onBlur={() => setTyped(undefined)}
        style={styles.number}
      />
      <IconButton
        outlined
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => stepBy(step)}
      />
      {!!unit && <Text tone="softInk">{unit}</Text>}
    </View>
  );
}

const useStyles = makeStyles(({ scale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  tight: { columnGap: space.xs },
  number: {
    width: 60 * scale,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: fonts.strong,
  },
}));
