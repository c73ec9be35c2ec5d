import type { LanguageModel } from '@inclusive/core/compose/models';

export interface Engine extends LanguageModel {
  /** The model's name, as the health route gives it. */
  name: string;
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
