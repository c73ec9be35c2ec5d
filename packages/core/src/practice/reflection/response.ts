/** Something an adult did in a hard moment. Worded to hold whatever the pupil had done. */
export interface Response {
  id: string;
  /** Some word of this kind has to be there for the sorter to be believed. It proves nothing by itself. */
  needs: RegExp;
  /** A sentence about someone else can show it, as "It wasn’t him" does. */
  shownByOthers?: boolean;
  /** Only for force, a threat or a basic need: words that count whatever the sorter says. */
  cue?: RegExp;
  /** Follows "I’m sorry that I". */
  did: string;
  /** The rest of the apology. */
  adding: string;
  /** A belief that the response may have rested on. Follows "taking it for granted". */
  assumes: string;
  /** Another way to see the moment. */
  reading: string;
  /** A question about the pupil, then one about the adult. */
  theirSide: string;
  question: string;
  /** What to put right besides. */
  undo?: string;
  next: string;
  /** Patterns that it often answers, which then need less evidence. */
  goesWith?: readonly string[];
  /** It explains the moment, so it comes before a response that could follow anything. */
  decisive?: boolean;
}
