import type { Mode } from '@inclusive/core/tools/tool';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Hand from 'lucide-react-native/icons/hand';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { startReadingAt } from '../platform/focus';
import { Button } from './Button';
import { LETTER_WIDTH, longestWord } from './Headline';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles, Side, useLayout, useTheme } from './theme';
import { OUTLINE, space, textSizes, widths } from './tokens';

/** A screen opened from a link has nothing behind it, so Back leads Home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function HelpButton() {
  return (
    <Side side="student">
      <Button label="Help" icon={Hand} onPress={() => router.push('/help')} />
    </Side>
  );
}

/** The way for a pupil to end their turn, which their screens show beside Help or, when narrow, at the end. */
export const FinishSlot = createContext<ReactNode>(null);

interface ScreenProps {
  title: string;
  side?: Mode;
  /** `null` for a screen with no way back. */
  onBack?: (() => void) | null;
  /** Top right. On a pupil's screen this is Help unless something else is given. */
  actions?: ReactNode;
  /** Stays in view just above the bottom bar: the outcome of its actions. */
  notice?: ReactNode;
  /** The bar along the bottom, with the main action last. */
  footer?: ReactNode;
  /** Turn off for a screen that holds its own scrolling list. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ side = 'teacher', ...props }: ScreenProps) {
  return (
    <Side side={side}>
      <Frame actions={side === 'student' && <HelpButton />} {...props} />
    </Side>
  );
}

export const DOUBLE_TAP_MS = 400;
/** With less than this, the header's buttons drop below the title instead of breaking its words. */
const TITLE_ROOM = 140;

/** Main actions share one place, so the second half of a double tap would land on the next screen's. */
function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

function Frame({ title, onBack = goBack, actions, notice, footer, scroll = true, children }: ScreenProps) {
  const slot = use(FinishSlot);
  const finish = useTheme().side === 'student' && slot;
  const styles = useStyles();
  const { isCramped, isPhone, textScale } = useLayout();
  const { fontScale } = useWindowDimensions();
  const [scrolled, setScrolled] = useState(false);
  const settled = useSettled();
  const heading = useRef<View>(null);
  useEffect(() => {
    if (heading.current) startReadingAt(heading.current);
  }, []);
  const column = [styles.column, { paddingHorizontal: isCramped ? space.sm : isPhone ? space.lg : space.xxl }];
  // A fixed header and bar would leave a line or two between them, so they scroll with the page.
  const isLoose = isCramped && scroll;
  const edge = !isLoose && column;
  const variant = isPhone ? 'heading' : 'title';
  const letter = LETTER_WIDTH * textSizes[variant] * textScale;
  const titleRoom = Math.max(
    longestWord(title) * letter,
    // A short title needs less, and stays beside Back on the narrowest screen.
    Math.min(TITLE_ROOM * fontScale, title.length * letter),
  );
  const header = (
    <View role={isLoose ? undefined : 'banner'} style={[edge, styles.header, !isPhone && styles.roomyHeader]}>
      {onBack && (
        <View style={styles.back}>
          <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
        </View>
      )}
      <View ref={heading} style={[styles.title, { flexBasis: titleRoom }]}>
        <Text variant={variant} level={1}>
          {title}
        </Text>
      </View>
      {!isPhone && finish}
      {actions}
    </View>
  );
  const bar = !!footer && (
    <View style={[styles.bar, !settled && styles.untouchable]}>
      {!!notice && <View style={[edge, styles.notice]}>{notice}</View>}
      <View style={[edge, styles.barContent]}>{footer}</View>
    </View>
  );
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!isLoose && header}
        <View role="main" style={[styles.main, scrolled && styles.underHeader]}>
          {scroll ? (
            // Focusable, so that a keyboard can scroll a page that holds no control.
            <ScrollView
              onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
              scrollEventThrottle={100}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.content]}
            >
              {isLoose && header}
              {children}
              {isLoose && bar}
              {isPhone && finish}
            </ScrollView>
          ) : (
            <View style={[column, styles.fill, styles.fixedContent]}>
              {isPhone && finish}
              {children}
            </View>
          )}
          {!isLoose && bar}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  main: { flex: 1, borderTopWidth: OUTLINE, borderColor: 'transparent' },
  underHeader: { borderColor: colors.line },
  column: { width: '100%', maxWidth: widths.page, alignSelf: 'center', marginHorizontal: 'auto' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 64,
    paddingVertical: space.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  roomyHeader: { minHeight: 88 },
  back: { marginLeft: -space.md },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  fixedContent: { gap: space.lg, paddingTop: space.sm },
  bar: { borderTopWidth: OUTLINE, borderColor: colors.line },
  untouchable: { pointerEvents: 'none' },
  notice: { paddingTop: space.md },
  barContent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    rowGap: space.sm,
    paddingVertical: space.md,
  },
}));
