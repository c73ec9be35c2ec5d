/** What one upload may cost, beyond the 5 MB cap on the file itself. */
export const LIMITS = {
  seconds: 20,
  pages: 100,
  unzippedMegabytes: 30,
  characters: 200_000,
  heapMegabytes: 512,
  growthMegabytes: 1024,
  filesAtOnce: 2,
  filesWaiting: 16,
} as const;
