import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';

// expo-print's own folder.
const exportsFolder = () => new Directory(Paths.cache, 'Print');

export function sweepExports(): void {
  if (exportsFolder().exists) exportsFolder().delete();
}

/** An iPad's share sheet points at something: here the main action, at the bottom right. */
export function mainActionAnchor() {
  const { width, height } = Dimensions.get('window');
  return { x: width - 110, y: height - 90, width: 1, height: 1 };
}

/** Hands a file to the share sheet, from where it can go to Files, a drive or another tablet. */
export async function saveJson(name: string, json: string): Promise<void> {
  sweepExports();
  exportsFolder().create();
  try {
    const file = new File(exportsFolder(), name);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', anchor: mainActionAnchor() });
  } finally {
    if (Platform.OS === 'ios') sweepExports();
  }
}
