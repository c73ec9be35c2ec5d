import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const RATE = 0.9;

function isOnDevice(voice: Speech.Voice): boolean {
  if (Platform.OS === 'web') return (voice as Speech.WebVoice).localService;
  // expo-speech does not say which Android voices need a network, so only those named as local are used.
  return Platform.OS === 'ios' || /local|embedded|SMT/.test(voice.identifier);
}

export interface Voice {
  language: string;
  voice?: string;
}

/** An English voice that sends words nowhere, if the device has one. */
export async function findVoice(region = ''): Promise<Voice | undefined> {
  const all = await Speech.getAvailableVoicesAsync();
  const local = all.filter((voice) => /^en/i.test(voice.language) && isOnDevice(voice));
  const best = local.find(({ language }) => language.endsWith(`-${region}`)) ?? local[0];
  // iOS lists novelty voices too, so there the system chooses for the language.
  return best && { language: best.language, voice: Platform.OS === 'ios' ? undefined : best.identifier };
}

/** Resolves with whether it reached the end. With its own audio session, an iPad on silent still speaks. */
export const say = (text: string, voice: Voice) =>
  new Promise<boolean>((resolve) => {
    const cut = () => resolve(false);
    const ends = { onDone: () => resolve(true), onStopped: cut, onError: cut };
    Speech.speak(text, { ...voice, ...ends, rate: RATE, useApplicationAudioSession: false });
  });

export const hush = (): Promise<void> => Speech.stop();
