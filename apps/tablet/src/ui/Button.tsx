import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { OUTLINE, radius, space } from './tokens';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is the screen's one main action. */
  kind?: 'primary' | 'secondary' | 'quiet';
  icon?: LucideIcon;
  disabled?: boolean;
  /** For a button that shows or hides something. */
  expanded?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. It must contain the label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  disabled,
  expanded,
  spokenLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const tone = disabled ? 'softInk' : kind === 'primary' ? 'paper' : 'accent';
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      aria-expanded={expanded}
      style={[styles.button, styles[kind], disabled && kind !== 'quiet' && styles.disabled, style]}
      pressedStyle={kind === 'primary' ? styles.primaryPressed : undefined}
    >
      {icon && <Icon icon={icon} tone={tone} size={20} />}
      <Text strong tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: OUTLINE,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent, paddingHorizontal: space.xl },
  primaryPressed: { backgroundColor: colors.ink, borderColor: colors.ink },
  secondary: { backgroundColor: colors.paper, borderColor: colors.edge },
  quiet: { borderColor: 'transparent', paddingHorizontal: space.md },
  disabled: { backgroundColor: colors.line, borderColor: colors.line },
}));
