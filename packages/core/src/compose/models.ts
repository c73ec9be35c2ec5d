// The two things core needs from outside. The server supplies real ones; the stand-in supplies its own.

/** The JSON Schema subset that every engine enforces. Objects are closed and all their keys are required. */
export type AnswerSchema =
  | { type: 'string'; maxLength: number }
  | { enum: readonly string[] }
  | { type: 'array'; items: AnswerSchema; minItems: number; maxItems: number }
  | { type: 'object'; properties: Record<string, AnswerSchema>; required: string[]; additionalProperties: false };

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Completion {
  messages: ChatMessage[];
  schema: AnswerSchema;
  maxTokens: number;
  temperature: number;
  /** Improves a draft that is already shown, so it waits behind all other work and is not cut short for time. */
  unhurried?: boolean;
  signal?: AbortSignal;
}

export interface LanguageModel {
  /**
   * The parsed JSON answer, or undefined when the answer was cut short or the prompt did not fit.
   * Rejects when the engine fails or the signal aborts.
   */
  complete(completion: Completion): Promise<unknown>;
}

export interface Embedder {
  /** A unit vector for someone's words. Never cached beyond the request. */
  embed(text: string): Promise<Float32Array>;
  /** The same for the product's own fixed phrases, which may be cached on disk. */
  embedFixed(phrases: readonly string[]): Promise<Float32Array[]>;
}

export interface Models {
  language: LanguageModel;
  embedder: Embedder;
  /** Whether the language model has earned the revise step, and has time for it now. */
  mayRevise?: boolean;
}
