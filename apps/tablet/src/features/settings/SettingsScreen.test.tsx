import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StoreContext } from '../../data/hooks';
import { openTestStore } from '../../data/test/test-store';
import { SettingsScreen } from './SettingsScreen';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

async function showSettings() {
  const { store } = await openTestStore();
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <StoreContext value={store}>
      <QueryClientProvider client={client}>
        <SettingsScreen />
      </QueryClientProvider>
    </StoreContext>,
  );
  return store;
}

test('the server address is checked, then stored', async () => {
  const store = await showSettings();
  fireEvent.press(screen.getByLabelText('Add server address'));
  const field = screen.getByPlaceholderText('https://');
  fireEvent.changeText(field, 'classroom');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText(/Type an address like/);
  expect(store.settings.state.get().serverUrl).toBe('');

  fireEvent.changeText(field, 'https://classroom.school.example/');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByLabelText('Change server address');
  expect(store.settings.state.get().serverUrl).toBe('https://classroom.school.example');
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
