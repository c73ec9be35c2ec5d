import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

// Kept out of backups, so a tablet restored from another does not take on its identity.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
  read: (key: string): Promise<string | null> => getItemAsync(key, options),
  write: (key: string, value: string): Promise<void> => setItemAsync(key, value, options),
};
