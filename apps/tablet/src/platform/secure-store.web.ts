import type * as Native from './secure-store';

// A browser has no keychain. Local storage is at least private to this site.
export const secureStore: typeof Native.secureStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
};
