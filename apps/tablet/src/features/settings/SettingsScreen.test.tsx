import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithStore } from '../../data/test/render';
import { openTestStore } from '../../data/test/test-store';
import { SettingsScreen } from './SettingsScreen';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

async function showSettings() {
  const { store } = await openTestStore();
  renderWithStore(<SettingsScreen />, store);
  return store;
}

test('a join link is checked, then its address is stored', async () => {
  const store = await showSettings();
  fireEvent.press(screen.getByLabelText('Enter join link'));
  const field = screen.getByPlaceholderText('https://');
  for (const [typed, refusal] of [
    ['classroom', /Paste the whole link/],
    ['http://192.168.1.20:8080', /must start with https/],
  ]) {
    fireEvent.changeText(field, typed);
    fireEvent.press(screen.getByLabelText('Join'));
    await screen.findByText(refusal);
  }
  expect(store.settings.state.get().serverUrl).toBe('');

  globalThis.fetch = jest.fn(async () => ({ status: 200, text: async () => '{"status":"ready","model":"m"}' }));
  fireEvent.changeText(field, 'https://classroom.school.example/join#abcd-efgh-jkmn-pqrs');
  fireEvent.press(screen.getByLabelText('Join'));
  await screen.findByText('https://classroom.school.example');
  expect(fetch.mock.calls[0][1].headers).toEqual({ 'X-Join-Code': 'abcd-efgh-jkmn-pqrs' });
});

test('the server address is behind the PIN, which is masked as it is typed', async () => {
  const { lock } = await showSettings();
  await act(() => lock.setPin('2468').then(lock.lock));
  expect(screen.queryByText('Server address')).toBeNull();

  fireEvent.press(screen.getByLabelText('Enter PIN'));
  expect(screen.getByLabelText('Teacher PIN')).toHaveProp('secureTextEntry', true);
  fireEvent.changeText(screen.getByLabelText('Teacher PIN'), '2468');
  expect(await screen.findByText('Server address')).toBeOnTheScreen();
});
