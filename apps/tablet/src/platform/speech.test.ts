import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { findVoice, say } from './speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));

const offer = (...ids: string[]) =>
  jest
    .mocked(Speech.getAvailableVoicesAsync)
    .mockResolvedValue(ids.map((identifier) => ({ identifier, language: identifier.slice(0, 5) }) as Speech.Voice));

test('the voice is English, of the region, and on the device', async () => {
  offer('fr-FR-x-a-local', 'en-US-x-a-local', 'en-GB-x-a-network', 'en-GB-x-a-local');
  const voice = Platform.OS === 'ios' ? undefined : 'en-GB-x-a-local';
  expect(await findVoice('GB')).toEqual({ language: 'en-GB', voice });
});

test('no voice is better than a remote or a foreign one', async () => {
  offer('fr-FR-x-a-local', ...(Platform.OS === 'android' ? ['en-GB-x-a-network', 'en-GB-language'] : []));
  expect(await findVoice('GB')).toBeUndefined();
});

test('speech has its own audio session, and reports being cut short', async () => {
  const said = say('Fold the card', { language: 'en-GB' });
  const [text, options] = jest.mocked(Speech.speak).mock.calls[0];
  expect([text, options.useApplicationAudioSession]).toEqual(['Fold the card', false]);
  options.onStopped();
  expect(await said).toBe(false);
});
