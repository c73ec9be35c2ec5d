import type * as Native from './caches';

// Picked files and PDFs stay in memory in a browser, and the offline cache holds only the app itself.
export const clearCaches: typeof Native.clearCaches = async () => {};
