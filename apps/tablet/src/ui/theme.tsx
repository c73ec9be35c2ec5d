import type { Mode } from '@inclusive/core/tools/tool';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes, widths } from './tokens';

const LARGE_TEXT = 1.25;
const PUPIL_TEXT = 1.15;

interface Preferences {
  dark: boolean;
  largeText: boolean;
  reduceMotion: boolean;
  side: Mode;
}

function createTheme(preferences: Preferences) {
  const { teacher, student, ...shared } = palettes[preferences.dark ? 'dark' : 'light'];
  const isPupil = preferences.side === 'student';
  return {
    ...preferences,
    colors: { ...shared, ...(isPupil ? student : teacher) },
    /** The one multiplier for text, and for whatever has to grow with it. */
    scale: (preferences.largeText ? LARGE_TEXT : 1) * (isPupil ? PUPIL_TEXT : 1),
    /** The least height and width of anything that can be tapped. */
    target: isPupil ? 56 : 48,
  };
}
export type Theme = ReturnType<typeof createTheme>;

const ThemeContext = createContext(
  createTheme({ dark: false, largeText: false, reduceMotion: false, side: 'teacher' }),
);

export const useTheme = (): Theme => use(ThemeContext);

function useSystemReduceMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription?.remove();
  }, []);
  return reduced;
}

interface ThemeProviderProps {
  largeText?: boolean;
  reduceMotion?: boolean;
  children: ReactNode;
}

export function ThemeProvider({ largeText = false, reduceMotion = false, children }: ThemeProviderProps) {
  const dark = useColorScheme() === 'dark';
  const still = useSystemReduceMotion() || reduceMotion;
  const theme = useMemo(
    () => createTheme({ dark, largeText, reduceMotion: still, side: 'teacher' }),
    [dark, largeText, still],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives everything inside it one side's colour, text size and targets. */
export function Side({ side, children }: { side: Mode; children: ReactNode }) {
  const { dark, largeText, reduceMotion } = useTheme();
  const theme = useMemo(
    () => createTheme({ dark, largeText, reduceMotion, side }),
    [dark, largeText, reduceMotion, side],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** A hook for styles that depend on the theme, built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const built = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    if (!built.has(theme)) built.set(theme, StyleSheet.create(build(theme)));
    return built.get(theme)!;
  };
}

/** Larger text counts as a narrower screen, so that it gets fewer columns. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const { scale, largeText } = useTheme();
  const room = width / (fontScale * (largeText ? 1.1 : 1));
  return {
    /** A phone at twice the text size: nothing fits beside the words. */
    isCramped: room < widths.cramped,
    isPhone: room < widths.phone,
    isWide: room >= widths.twoColumns,
    textScale: scale * fontScale,
  };
}
