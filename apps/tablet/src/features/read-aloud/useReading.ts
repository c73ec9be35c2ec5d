import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId, useState } from 'react';
import { useObservable } from '../../data/hooks';
import { observable } from '../../data/observable';
import { deviceRegion } from '../../platform/region';
import { findVoice, hush, say } from '../../platform/speech';

/** One reading at a time in the whole app. */
const current = observable<{ owner: string } | undefined>(undefined);

/** Reads lines in turn, only when asked, and stops when its screen is left. */
export function useReading(lines: readonly string[]) {
  const owner = useId();
  const [line, setLine] = useState(0);
  const isReading = useObservable(current)?.owner === owner;
  const { data: voice } = useQuery({
    queryKey: ['voice'],
    queryFn: async () => (await findVoice(deviceRegion())) ?? null,
    staleTime: Infinity,
  });

  const stop = useCallback(() => {
    if (current.get()?.owner !== owner) return;
    current.set(undefined);
    void hush();
  }, [owner]);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function start() {
    const reading = { owner };
    current.set(reading);
    await hush();
    for (const [index, text] of lines.entries()) {
      if (current.get() !== reading) return;
      setLine(index);
      if (!voice || !(await say(text, voice))) break;
    }
    if (current.get() === reading) current.set(undefined);
  }

  return { hasVoice: !!voice, line: isReading ? line : undefined, toggle: isReading ? stop : start };
}

export type Reading = ReturnType<typeof useReading>;
