import { UPLOAD_LIMIT_BYTES } from '@inclusive/core/generation/wire';
import { File, Paths } from 'expo-file-system';
import { pickFile } from '.';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
const { getDocumentAsync } = jest.requireMock('expo-document-picker/build/ExpoDocumentPicker');

/** As the system's picker can: a copy in the cache, with no size given. */
function choose(name, bytes) {
  const copy = new File(Paths.cache, 'picked');
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

test('a picked file is read, and its copy is removed', async () => {
  const copy = choose('lesson.txt', Uint8Array.of(72, 105));
  const picked = await pickFile();
  expect([picked.name, ...picked.bytes]).toEqual(['lesson.txt', 72, 105]);
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: true }));
  expect(copy.exists).toBe(false);
});

test('a file of exactly 5 MB is taken, and one byte more is refused and removed', async () => {
  choose('full.pdf', new Uint8Array(UPLOAD_LIMIT_BYTES));
  expect((await pickFile()).bytes.length).toBe(UPLOAD_LIMIT_BYTES);
  const copy = choose('over.pdf', new Uint8Array(UPLOAD_LIMIT_BYTES + 1));
  await expect(pickFile()).rejects.toMatchObject({ failure: { kind: 'too-large' } });
  expect(copy.exists).toBe(false);
});

test('closing the picker is not a failure', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeUndefined();
});
