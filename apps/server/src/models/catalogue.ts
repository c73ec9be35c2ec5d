export interface HubModel {
  repo: string;
  /** A GGUF file in the repository. Without one, its safetensors are converted. */
  file?: string;
  revision?: string;
}

export interface ListedModel extends HubModel {
  /** Roughly what the whole server needs while running it, in bytes. */
  memory: number;
}

/** Best first. */
export const LANGUAGE_MODELS: readonly ListedModel[] = [
  {
    repo: 'ggml-org/gemma-4-E2B-it-GGUF',
    file: 'gemma-4-E2B-it-Q4_0.gguf',
    revision: 'b4243c156154b6dca9324415f8c7ccc098b4aed1',
    memory: 6e9,
  },
  { repo: 'HuggingFaceTB/SmolLM2-1.7B-Instruct', memory: 4.5e9 },
];

/** The library's match thresholds and the classifiers were set with this model, so it is not a setting. */
export const EMBEDDING_MODEL = {
  repo: 'Xenova/all-MiniLM-L6-v2',
  files: { weights: 'onnx/model_quantized.onnx', tokenizer: 'tokenizer.json', config: 'tokenizer_config.json' },
  dimensions: 384,
  maxTokens: 256,
} as const;
