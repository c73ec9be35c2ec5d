import type { Item } from '@inclusive/core/shapes/doc';
import { tasksOf, withSplit, withTick, type Task } from '@inclusive/core/steps/checklist';
import Check from 'lucide-react-native/icons/check';
import Scissors from 'lucide-react-native/icons/scissors';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Notice, useAnnouncement } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { DOUBLE_TAP_MS, goBack, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { StepCard } from './StepCard';
import { Timer } from './Timer';

const NO_SMALLER = 'The app cannot make this one smaller. Show it to an adult and ask, “Can you start this with me?”';
const ALL_DONE = 'That was the last step.';

const wordsOf = ({ label, text }: Task) => (label && !/^\d+$/.test(label) ? `${label}: ${text}` : text);

interface StepsProps {
  steps: readonly Item[];
  ticks: readonly string[];
  onTicks: (ticks: readonly string[]) => void;
  onTimerRunning?: () => void;
  onBack?: () => void;
  notice?: ReactNode;
  /** The teacher's controls. */
  children?: ReactNode;
}

export function Steps({ steps, ticks, onTicks, onTimerRunning, onBack = goBack, notice, children }: StepsProps) {
  const { isCramped, isWide } = useLayout();
  const [stuckOn, setStuckOn] = useState<string>();
  const [resetting, setResetting] = useState(false);
  const justTicked = useRef(false);
  const tasks = tasksOf(steps, ticks);
  const [now, next] = tasks.filter(({ id }) => !ticks.includes(id));
  const last = tasks.filter(({ id }) => ticks.includes(id)).pop();
  const number = steps.findIndex(({ id }) => id === (now?.partOf ?? now)?.id) + 1;
  const caption = now ? `Step ${number} of ${steps.length}${now.partOf ? ', a small part' : ''}` : 'All done';
  const text = now ? wordsOf(now) : ALL_DONE;
  useAnnouncement(`${caption}. ${text}`);

  function moveOn() {
    if (justTicked.current) return;
    if (!now) return onBack();
    justTicked.current = true;
    setTimeout(() => (justTicked.current = false), DOUBLE_TAP_MS);
    onTicks(withTick(ticks, now));
  }

  function split(task: Task) {
    const changed = withSplit(ticks, task);
    if (changed) onTicks(changed);
    else setStuckOn(task.id);
  }

  function reset() {
    setResetting(false);
    onTicks([]);
  }

  return (
    <Screen
      side="student"
      title="Step by step"
      onBack={onBack}
      notice={notice}
      footer={
        <>
          <Button label="Undo" disabled={!last} onPress={() => onTicks(ticks.filter((id) => id !== last?.id))} />
          <Button kind="primary" label={now ? 'Done' : 'Close'} icon={now && Check} onPress={moveOn} />
        </>
      }
    >
      <View style={[styles.columns, isWide && styles.sideBySide]}>
        <View aria-live="polite" style={isWide ? styles.fill : styles.grow}>
          <StepCard key={now?.id} caption={caption} text={text} picture={now ? now.picture : 'chequered-flag'} />
        </View>
        <View style={[styles.aside, isWide && styles.narrow]}>
          {now && <Button label="Still too big" icon={Scissors} onPress={() => split(now)} />}
          {now && stuckOn === now.id && <Notice kind="info" message={NO_SMALLER} />}
          {now && <Timer key={number} minutes={(now.partOf ?? now).minutes} onRunning={onTimerRunning} />}
          {now && (
            <Card style={!isCramped && styles.next}>
              <Picture id={next ? next.picture : 'chequered-flag'} size={56} />
              <View style={!isCramped && styles.fill}>
                <Text variant="hint">Next</Text>
                <Text>{next ? wordsOf(next) : 'All done'}</Text>
              </View>
            </Card>
          )}
          {ticks.length > 0 && <Button kind="quiet" label="Start again" onPress={() => setResetting(true)} />}
          {children}
        </View>
      </View>
      {resetting && (
        <Dialog
          title="Start again?"
          message="This takes off all the ticks."
          onCancel={() => setResetting(false)}
          confirm={{ label: 'Take them off', onPress: reset }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  columns: { flexGrow: 1, gap: space.lg },
  sideBySide: { flexDirection: 'row', gap: space.xl },
  aside: { gap: space.md },
  narrow: { width: '32%' },
  next: { flexDirection: 'row', alignItems: 'center', padding: space.lg },
});
