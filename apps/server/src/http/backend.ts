import type { GenerationService } from '@inclusive/core/generation/wire';

/** What answers requests. It has no service until the models have loaded. */
export interface Backend {
  model: string;
  demo?: true;
  service?: GenerationService;
  pingEngine?: () => Promise<unknown>;
  close?: () => Promise<void>;
}
