import { Directory, File, Paths } from 'expo-file-system';
import { clearCaches } from './caches';

test('exports and picked files go, and the app’s own fonts stay', async () => {
  for (const folder of ['Print', 'DocumentPicker']) {
    new Directory(Paths.cache, folder).create();
    new File(Paths.cache, folder, 'lesson.pdf').create();
  }
  for (const name of ['Step cards.pdf', 'ExponentAsset-0a1b.ttf']) new File(Paths.cache, name).create();

  await clearCaches();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['ExponentAsset-0a1b.ttf']);
});
