// Every account of a classroom sounds much like every other, so what all the entries share is taken out first.
import { similarity, type Kit } from '../compose/kit';
import { sentencesOf } from '../text/sentences';

const SENTENCES_READ = 10;

function meanOf(vectors: readonly Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]!.length);
  for (const vector of vectors) for (let i = 0; i < mean.length; i++) mean[i]! += vector[i]! / vectors.length;
  return mean;
}

function direction(vector: Float32Array, from?: Float32Array): Float32Array {
  const offset = vector.slice();
  if (from) for (let i = 0; i < offset.length; i++) offset[i]! -= from[i]!;
  const length = Math.sqrt(similarity(offset, offset)) || 1;
  for (let i = 0; i < offset.length; i++) offset[i]! /= length;
  return offset;
}

interface Centred {
  all: Float32Array[];
  shared: Float32Array;
  known: { phrases: Float32Array[]; centre: Float32Array }[];
}

// The embedder gives the same vectors for the library every time, so the work on them is kept with the first.
const kept = new WeakMap<Float32Array, Centred>();

function centred(raw: readonly Float32Array[][]): Centred {
  const all = raw.flat();
  const earlier = kept.get(all[0]!);
  if (earlier?.all.length === all.length && all.every((vector, at) => vector === earlier.all[at])) return earlier;
  const shared = meanOf(all);
  const known = raw.map((vectors) => {
    const phrases = vectors.map((vector) => direction(vector, shared));
    return { phrases, centre: direction(meanOf(phrases)) };
  });
  kept.set(all[0]!, { all, shared, known });
  return { all, shared, known };
}

/** Prepares the entries once, then scores them for any text by its whole and by its nearest sentence. */
export async function likenessTo<T>(kit: Kit, entries: readonly T[], wording: (entry: T) => readonly string[]) {
  const raw = await Promise.all(entries.map((entry) => kit.embedFixed(wording(entry))));
  const { shared, known } = centred(raw);
  async function scores(text: string) {
    const vector = direction(await kit.embed(text), shared);
    return known.map(
      ({ phrases, centre }) =>
        (similarity(vector, centre) + Math.max(...phrases.map((phrase) => similarity(vector, phrase)))) / 2,
    );
  }
  return async (text: string): Promise<(entry: T) => number> => {
    if (!text.trim()) return () => 0;
    const whole = await scores(text);
    const sentences = await Promise.all(sentencesOf(text).slice(0, SENTENCES_READ).map(scores));
    return (entry) => {
      const at = entries.indexOf(entry);
      return (whole[at]! + Math.max(whole[at]!, ...sentences.map((each) => each[at]!))) / 2;
    };
  };
}
