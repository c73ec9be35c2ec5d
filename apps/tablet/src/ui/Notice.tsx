import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

/** VoiceOver has no live regions, so a message is spoken when it appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

interface NoticeProps {
  message: string;
  /** `problem` is ochre and interrupts a screen reader. `caution` is ochre and waits its turn, as `info` does. */
  kind?: 'problem' | 'caution' | 'info';
  icon?: LucideIcon;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function Notice({ message, kind = 'problem', icon, children }: NoticeProps) {
  const styles = useStyles();
  const isOchre = kind !== 'info';
  useAnnouncement(message);
  return (
    <View style={[styles.notice, isOchre ? styles.problem : styles.info]}>
      <View role={kind === 'problem' ? 'alert' : 'status'} aria-live="polite" style={styles.message}>
        <View style={styles.icon}>
          <Icon icon={icon ?? (isOchre ? CircleAlert : Info)} tone={isOchre ? 'notice' : 'accent'} size={20} />
        </View>
        <Text tone={isOchre ? 'notice' : 'ink'}>{message}</Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  problem: { backgroundColor: colors.noticeWash },
  info: { backgroundColor: colors.wash },
  message: { flexDirection: 'row', gap: space.md, flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  icon: { paddingTop: 2 },
}));
