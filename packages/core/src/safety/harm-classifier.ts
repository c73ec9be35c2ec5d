// The second net, for the server: logistic regression over a message's vector and its cues.
import { similarity } from '../compose/kit';
import type { Embedder } from '../compose/models';
import { cuesOf, readingsOf } from './harm-cues';
import weights from './harm-weights.json';

export type TextEmbedder = Pick<Embedder, 'embed'>;

/** In log-odds. Lower catches more disclosures and stops more ordinary messages. */
const THRESHOLD = -0.2;
/** A part has lost its context, and a long message has many parts that could be misread. */
const PART_HANDICAP = 0.5;

const vectorWeights = Float32Array.from(weights.vector);
const cueWeights = new Map<string, number>(Object.entries(weights.cues));

function logOdds(reading: string, vector: Float32Array): number {
  let sum = weights.bias + similarity(vector, vectorWeights);
  for (const [cue, strength] of cuesOf(reading)) sum += strength * (cueWeights.get(cue) ?? 0);
  return sum;
}

/** A pupil's message, or any part of it, reads like a disclosure. */
export async function classifiesAsHarm(text: string, embedder: TextEmbedder): Promise<boolean> {
  for (const [index, reading] of readingsOf(text).entries()) {
    const vector = await embedder.embed(reading);
    // The weights mean nothing for other vectors, such as the stand-in's.
    if (vector.length !== vectorWeights.length) return false;
    if (logOdds(reading, vector) > THRESHOLD + (index === 0 ? 0 : PART_HANDICAP)) return true;
  }
  return false;
}
