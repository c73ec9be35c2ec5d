import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { fonts, LINE_HEIGHT, textSizes } from './tokens';

export type Tone = 'ink' | 'softInk' | 'accent' | 'notice' | 'paper';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textSizes;
  tone?: Tone;
  strong?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = variant === 'hint' ? 'softInk' : 'ink',
  strong = variant === 'heading' || variant === 'title',
  level,
  style,
  ...props
}: TextProps) {
  const { colors, scale } = useTheme();
  const fontSize = Math.round(textSizes[variant] * scale);
  const face = {
    color: colors[tone],
    fontFamily: strong ? fonts.strong : fonts.regular,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT),
    flexShrink: 1,
  };
  return <NativeText {...(level && { role: 'heading', 'aria-level': level })} style={[face, style]} {...props} />;
}
