import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { OUTLINE, radius, space } from './tokens';
import { Touchable } from './Touchable';

const MARKS = { radio: [Circle, CircleCheck], checkbox: [Square, SquareCheck], button: [Plus, Plus] } as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a chip that adds something. */
  role?: keyof typeof MARKS;
  selected?: boolean;
  picture?: string;
  disabled?: boolean;
}

export function Chip({ label, onPress, role = 'radio', selected = false, picture, disabled }: ChipProps) {
  const styles = useStyles();
  const { target } = useTheme();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, !!picture && styles.pictured, selected && styles.selected, disabled && styles.disabled]}
    >
      <Picture id={picture} size={target - space.sm} />
      <Text style={styles.label}>{label}</Text>
      <Icon icon={MARKS[role][selected ? 1 : 0]} tone={selected ? 'accent' : 'softInk'} size={20} />
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  /** `group` unless its chips are radios. */
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'radiogroup', children }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: OUTLINE,
    borderColor: colors.edge,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  label: { flexGrow: 1 },
  pictured: { paddingLeft: space.xs },
  selected: { borderColor: colors.accent, backgroundColor: colors.wash, boxShadow: `0 0 0 1px ${colors.accent}` },
  disabled: { opacity: 0.5 },
}));
