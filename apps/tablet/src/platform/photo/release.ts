import { File } from 'expo-file-system';

/** Deletes a working copy of a photo from the app's cache. */
export const release = (uri: string): void => new File(uri).delete();
