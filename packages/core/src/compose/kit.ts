import nlp from 'compromise';
import type { RequestContext } from '../generation/wire';
import { MADE_UP_NAMES } from '../safety/names-made-up';
import { completionFor, usableLines, type Job } from './job';
import type { Models } from './models';

// Drafters ask the tagger whether a word is a person's name, and the app sends these in place of real ones.
nlp.addWords(Object.fromEntries(MADE_UP_NAMES.map((name) => [name.toLowerCase(), 'FirstName'])));

/** A library entry, found by how close an input is to its example phrases. */
export interface Findable {
  phrases: readonly string[];
  /** Words that make the entry likelier whatever the phrases say. No `g` flag. */
  cue?: RegExp;
}

export interface Match<T> {
  entry: T;
  /** Cosine to the nearest phrase, plus CUE_BONUS when the cue is in the text. */
  score: number;
  cued: boolean;
}

/** The shared operations that every tool drafts with, for one request. */
export interface Kit {
  context: RequestContext;
  activity?: number;
  /** Every entry, best first. */
  rank<T extends Findable>(entries: readonly T[], text: string): Promise<Match<T>[]>;
  embed(text: string): Promise<Float32Array>;
  embedFixed(phrases: readonly string[]): Promise<Float32Array[]>;
  /** The model's usable lines, which may be none. */
  ask(job: Job, input: string): Promise<string[]>;
}

export const CUE_BONUS = 0.25;

export function similarity(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

interface KitOptions {
  context?: RequestContext;
  activity?: number;
  signal?: AbortSignal;
  onAsk?: () => void;
}

export function createKit({ language, embedder }: Models, options: KitOptions = {}): Kit {
  const { context = {}, activity, signal, onAsk } = options;
  const vectors = new Map<string, Promise<Float32Array>>();

  async function embed(text: string) {
    signal?.throwIfAborted();
    const vector = vectors.get(text) ?? embedder.embed(text);
    vectors.set(text, vector);
    return vector;
  }

  return {
    context,
    activity,
    embed,
    embedFixed: (phrases) => embedder.embedFixed(phrases),
    async rank(entries, text) {
      const vector = await embed(text);
      const known = await Promise.all(entries.map((entry) => embedder.embedFixed(entry.phrases)));
      const matches = entries.map((entry, index) => {
        const nearest = Math.max(0, ...known[index]!.map((phrase) => similarity(vector, phrase)));
        const cued = entry.cue?.test(text) ?? false;
        return { entry, cued, score: nearest + (cued ? CUE_BONUS : 0) };
      });
      return matches.sort((a, b) => b.score - a.score);
    },
    async ask(job, input) {
      signal?.throwIfAborted();
      onAsk?.();
      return usableLines(job, await language.complete({ ...completionFor(job, input), signal }), input);
    },
  };
}
