import type { Completion, LanguageModel } from '@inclusive/core/compose/models';

export interface Engine extends LanguageModel {
  /** The model's name, as the health route gives it. */
  name: string;
  /** How many tokens of this prompt the engine takes in. Undefined if it refuses it, or does not say. */
  countRead(completion: Completion): Promise<number | undefined>;
  /** For an engine that can go away. Rejects with a Problem when it has. */
  ping?: () => Promise<unknown>;
  close?(): Promise<void>;
}

/** Undefined when it is not JSON. The parser's own error would quote the text. */
export function parseAnswer(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
