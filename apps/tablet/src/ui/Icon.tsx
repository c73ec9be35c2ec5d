import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from './Text';
import { useTheme } from './theme';

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Drawing, tone = 'ink', size = 22 }: { icon: LucideIcon; tone?: Tone; size?: number }) {
  const { colors, scale } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[tone]} size={Math.round(size * scale)} />
    </View>
  );
}
