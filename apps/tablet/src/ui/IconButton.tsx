import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { makeStyles } from './theme';
import { OUTLINE, radius } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  outlined?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, outlined, disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, outlined && styles.outlined, disabled && styles.disabled]}
    >
      <Icon icon={icon} tone="accent" size={24} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  outlined: { borderWidth: OUTLINE, borderColor: colors.edge, backgroundColor: colors.paper },
  disabled: { opacity: 0.4 },
}));
