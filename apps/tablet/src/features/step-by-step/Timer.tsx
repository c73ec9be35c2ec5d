import TimerIcon from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { stayAwake } from '../../platform/awake';
import { Button } from '../../ui/Button';
import { useAnnouncement } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { OUTLINE, radius, space } from '../../ui/tokens';

const USUAL_MINUTES = 5;
const BLOCKS = 10;
const OVER = 'That is the time. You can carry on, or stop.';

interface TimerProps {
  minutes?: number;
  /** Called as it runs, since a pupil working beside the timer has not left. */
  onRunning?: () => void;
}

function Running({ minutes, onRunning }: TimerProps & { minutes: number }) {
  const styles = useStyles();
  const [startedAt] = useState(Date.now);
  const [filled, setFilled] = useState(0);
  const isOver = filled >= BLOCKS;
  useAnnouncement(isOver ? OVER : '');
  useEffect(() => {
    if (isOver) return undefined;
    const letSleep = stayAwake();
    const timer = setInterval(() => {
      onRunning?.();
      setFilled(Math.floor(((Date.now() - startedAt) / (minutes * 60_000)) * BLOCKS));
    }, 1000);
    return () => {
      clearInterval(timer);
      letSleep();
    };
  }, [isOver, minutes, onRunning, startedAt]);
  return (
    <>
      <View
        role="img"
        accessible
        aria-label={`${Math.min(filled, BLOCKS)} of ${BLOCKS} blocks filled`}
        style={styles.blocks}
      >
        {Array.from({ length: BLOCKS }, (_, at) => (
          <View key={at} style={[styles.block, at < filled && styles.filled]} />
        ))}
      </View>
      <Text role="status" aria-live="polite" tone="softInk">
        {isOver ? OVER : 'The blocks fill up slowly. There is no sound.'}
      </Text>
    </>
  );
}

/** It fills up, with no digits, sound or change of colour. */
export function Timer({ minutes = USUAL_MINUTES, onRunning }: TimerProps) {
  const [on, setOn] = useState(false);
  return (
    <>
      <Button
        label={on ? 'Stop the timer' : `Quiet timer, ${minutes} min`}
        icon={TimerIcon}
        onPress={() => setOn(!on)}
      />
      {on && <Running minutes={minutes} onRunning={onRunning} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  blocks: { flexDirection: 'row', gap: space.xs },
  block: {
    flex: 1,
    height: space.xxl,
    borderWidth: OUTLINE,
    borderColor: colors.edge,
    borderRadius: radius.control / 2,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
