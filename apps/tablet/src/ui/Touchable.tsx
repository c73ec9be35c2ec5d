import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  children: ReactNode;
}

/** The base of every control: named, large enough for a thumb, and washed while pressed. */
export function Touchable({ label, role = 'button', onPress, style, pressedStyle, ...props }: TouchableProps) {
  const { colors, target } = useTheme();
  // react-native-web gives the space bar to buttons only, but tick boxes and switches need it too.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key: string; repeat: boolean; preventDefault(): void }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat && !props.disabled) onPress();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: target, minWidth: target },
        style,
        pressed && (pressedStyle ?? { backgroundColor: colors.wash }),
      ]}
      {...spaceBar}
      {...props}
    />
  );
}
