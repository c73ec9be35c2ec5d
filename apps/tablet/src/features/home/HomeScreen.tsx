import type { Mode } from '@inclusive/core/tools/tool';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useLock, useStore } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Icon } from '../../ui/Icon';
import { Picture } from '../../ui/Picture';
import { HelpButton, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { makeStyles, Side, useLayout } from '../../ui/theme';
import { OUTLINE, radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ServerNotices } from '../generation/ServerNotices';

const SIDES = {
  teacher: { name: 'Teacher', picture: 'teacher', line: 'Plan lessons, make supports and think things through' },
  student: { name: 'Student', picture: 'backpack', line: 'Get started, get unstuck and plan my day' },
};

function SideCard({ mode, needsPin }: { mode: Mode; needsPin?: boolean }) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const { endTurn } = useStore().lock;
  const { name, picture, line } = SIDES[mode];
  function open() {
    // Whoever chooses Student may be the next pupil.
    if (mode === 'student') endTurn();
    router.navigate(`/${mode}`);
  }
  return (
    <Touchable
      label={name}
      accessibilityHint={needsPin ? 'Asks for the PIN' : line}
      onPress={open}
      style={[styles.card, isPhone && styles.phoneCard]}
    >
      <Picture id={picture} size={isPhone ? 96 : 176} />
      {/* Both cards take one text size, so that they sit level. */}
      <Side side="student">
        <View style={styles.words}>
          <View style={styles.name}>
            <Text variant="title">{name}</Text>
            {needsPin && <Icon icon={Lock} tone="softInk" />}
          </View>
          <Text tone="softInk" style={styles.centred}>
            {line}
          </Text>
        </View>
      </Side>
    </Touchable>
  );
}

export function HomeScreen() {
  const styles = useStyles();
  const { locked } = useLock();
  return (
    <Screen
      title="Inclusive Classroom"
      onBack={null}
      actions={<HelpButton />}
      footer={
        <View style={styles.shared}>
          <Button label="Library" icon={BookOpen} onPress={() => router.navigate('/library')} />
          <Button label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
        </View>
      }
    >
      <ServerNotices mode="student" />
      <View style={styles.middle}>
        <Grid minCellWidth={260} maxColumns={2} gap={space.xl}>
          <SideCard mode="teacher" needsPin={locked} />
          <Side side="student">
            <SideCard mode="student" />
          </Side>
        </Grid>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  middle: { flexGrow: 1, justifyContent: 'center' },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xl,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxxl,
    borderWidth: OUTLINE,
    borderColor: colors.accent,
    borderRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
  phoneCard: { gap: space.sm, paddingVertical: space.lg },
  words: { alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  centred: { textAlign: 'center', maxWidth: 300 },
  shared: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
}));
