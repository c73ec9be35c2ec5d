import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { renderWithStore } from '../../data/test/render';
import { openTestStore, saveResult, titles } from '../../data/test/test-store';
import { BackupSettings } from './BackupSettings';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
const share = jest.mocked(shareAsync);

function leftInCache() {
  const folder = new Directory(Paths.cache, 'Print');
  return folder.exists ? folder.list().length : 0;
}

async function backUp() {
  const { store } = await openTestStore();
  await saveResult(store, 'Volcanoes');
  await store.pupilNames.set(['Zoë', '王小明']);
  renderWithStore(<BackupSettings />, store);
  fireEvent.press(screen.getByLabelText('Back up'));
}

test('the share sheet gets one JSON file, which restores on another tablet', async () => {
  let shared;
  share.mockImplementation(async (uri) => void (shared = await new File(uri).text()));
  await backUp();
  await screen.findByText('The backup holds 1 item and 2 names.');

  const [uri, options] = share.mock.lastCall;
  expect(decodeURIComponent(uri)).toMatch(/\/Library backup - \d{4}-\d\d-\d\d\.json$/);
  expect(options).toMatchObject({ mimeType: 'application/json', UTI: 'public.json', anchor: { width: 1 } });
  const { store } = await openTestStore();
  await store.backup.restore(Buffer.from(shared));
  expect([await titles(store), await store.pupilNames.get()]).toEqual([['Volcanoes'], ['Zoë', '王小明']]);
  // On Android the chosen app may read the file after the sheet has closed.
  expect(leftInCache()).toBe(Platform.OS === 'ios' ? 0 : 1);
});

test('a share that fails says so, and copies do not pile up', async () => {
  share.mockRejectedValue(new Error('No activity'));
  await backUp();
  await screen.findByText(/^That did not work/);
  expect(leftInCache()).toBe(Platform.OS === 'ios' ? 0 : 1);
});
