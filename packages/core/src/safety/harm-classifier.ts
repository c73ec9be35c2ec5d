// The second net, for the server: a small network over a message's vector and cues. Its hidden layer lets signs count
// together, as a grown-up and a bedroom mean little until secrecy joins them.
import type { Embedder } from '../compose/models';
import { cuesOf } from './harm-cues';
import { readingsOf } from './harm-readings';
import weights from './harm-weights.json';

export type TextEmbedder = Pick<Embedder, 'embed'>;

/** In log-odds. Lower catches more disclosures and stops more ordinary messages. */
const THRESHOLD = -0.25;
/** A part has lost its context, and a long message has many parts that could be misread. */
const PART_HANDICAP = 0.5;

const cueWeights = new Map<string, number[]>(Object.entries(weights.cues));

function logOddsOfHarm(reading: string, vector: Float32Array): number {
  const cues = [...cuesOf(reading)];
  return weights.units.reduce((logOdds, unit, index) => {
    const fromVector = vector.reduce((sum, value, at) => sum + value * unit.vector[at]!, 0);
    const fromCues = cues.reduce((sum, [cue, strength]) => sum + strength * (cueWeights.get(cue)?.[index] ?? 0), 0);
    return logOdds + unit.output * Math.max(0, unit.bias + weights.step * (fromVector + fromCues));
  }, weights.bias);
}

/** A pupil's message, or any part of it, reads like a disclosure. */
export async function classifiesAsHarm(text: string, embedder: TextEmbedder): Promise<boolean> {
  for (const [index, reading] of readingsOf(text).entries()) {
    const vector = await embedder.embed(reading);
    // The weights mean nothing for other vectors, such as the stand-in's.
    if (vector.length !== weights.dimensions) return false;
    if (logOddsOfHarm(reading, vector) > THRESHOLD + (index === 0 ? 0 : PART_HANDICAP)) return true;
  }
  return false;
}
