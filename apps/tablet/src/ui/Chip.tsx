import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Grid } from './Grid';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';
import { makeStyles, useLayout, useTheme } from './theme';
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
  /** The picture goes above the word, as on a symbol card. */
  upright?: boolean;
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
  /** Ringed while its word is read aloud. */
  spoken?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  selected = false,
  picture,
  upright,
  style,
  disabled,
  spoken,
}: ChipProps) {
  const styles = useStyles();
  const { target } = useTheme();
  const { isCramped } = useLayout();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        !!picture && styles.pictured,
        upright ? styles.upright : isCramped && styles.wrapped,
        selected && styles.selected,
        spoken && styles.spoken,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Picture id={picture} size={upright ? target : target - space.sm} />
      <Text
        variant={upright ? 'hint' : 'body'}
        tone="ink"
        strong={upright}
        style={[styles.label, upright && styles.centred]}
      >
        {label}
      </Text>
      <View style={upright && styles.corner}>
        <Icon icon={MARKS[role][selected ? 1 : 0]} tone={selected ? 'accent' : 'softInk'} size={upright ? 18 : 20} />
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  /** `group` unless its chips are radios. */
  role?: 'radiogroup' | 'group';
  /** Lines the chips up in columns at least this wide, instead of letting them flow. */
  columnWidth?: number;
  children: ReactNode;
}

export function ChipGroup({ label, role = 'radiogroup', columnWidth, children }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={!columnWidth && styles.group}>
      {columnWidth ? (
        <Grid minCellWidth={columnWidth} gap={space.sm}>
          {children}
        </Grid>
      ) : (
        children
      )}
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
  wrapped: { flexWrap: 'wrap', alignContent: 'center' },
  label: { flexGrow: 1 },
  pictured: { paddingLeft: space.xs },
  upright: { flexDirection: 'column', gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.sm },
  centred: { textAlign: 'center', maxWidth: '100%' },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.wash, boxShadow: `0 0 0 1px ${colors.accent}` },
  spoken: { boxShadow: `0 0 0 4px ${colors.ink}` },
  disabled: { opacity: 0.5 },
}));
