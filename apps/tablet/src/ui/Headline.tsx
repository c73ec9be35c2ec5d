import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { useWidth } from './Grid';
import { Text } from './Text';
import { useTheme } from './theme';
import { LINE_HEIGHT, textSizes } from './tokens';

/** Lexend's semibold letters are on average a little narrower than this share of their size. */
export const LETTER_WIDTH = 0.6;

/** In letters. Scripts with no spaces may break anywhere, so they do not count. */
export const longestWord = (text: string): number =>
  Math.max(1, ...(text.match(/[\p{Lu}\p{Ll}’]+/gu) ?? []).map(({ length }) => length));

type HeadlineProps = ComponentProps<typeof Text> & { variant: 'heading' | 'title'; children: string };

/** Large words that the user chose. It takes its parent's width, and gets smaller sooner than break a word. */
export function Headline({ style, ...props }: HeadlineProps) {
  const { width, onLayout } = useWidth();
  const { fontScale } = useWindowDimensions();
  const fitting = Math.floor(width / (longestWord(props.children) * LETTER_WIDTH * fontScale));
  const fontSize = Math.max(fitting, textSizes.hint);
  const isTooLarge = fontSize < textSizes[props.variant] * useTheme().scale;
  const smaller = isTooLarge && { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) };
  return <Text {...props} onLayout={onLayout} style={[{ width: '100%' }, style, smaller]} />;
}
