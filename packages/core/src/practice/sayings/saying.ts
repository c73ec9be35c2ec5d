/** Found by its words alone: a saying that only sounds alike means something else. */
export interface Saying {
  saying: string;
  /** Its forms, and other sayings with the same meaning. */
  cue: RegExp;
  meaning: string;
  action: string;
  /** A question that gets the plain version. */
  ask: string;
}
