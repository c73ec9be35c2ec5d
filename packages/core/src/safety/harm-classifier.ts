// The second net, for the server. Over a message's vector and cues, one logistic regression for each kind of ordinary
// message tells that kind from a disclosure. No single line parts disclosures from all the kinds at once.
import { similarity } from '../compose/kit';
import type { Embedder } from '../compose/models';
import { cuesOf } from './harm-cues';
import { readingsOf } from './harm-readings';
import weights from './harm-weights.json';

export type TextEmbedder = Pick<Embedder, 'embed'>;

/** In log-odds. Lower catches more disclosures and stops more ordinary messages. */
const THRESHOLD = { schoolwork: 0, life: -1.8 };
/** A part has lost its context, and a long message has many parts that could be misread. */
const PART_HANDICAP = 0.5;

const kinds = weights.kinds.map(({ name, bias, vector }) => ({
  bias,
  vector: Float32Array.from(vector),
  threshold: name.startsWith('schoolwork/') ? THRESHOLD.schoolwork : THRESHOLD.life,
}));
const cueWeights = new Map<string, number[]>(Object.entries(weights.cues));

/** How far a reading is past the threshold of the ordinary kind that it is most like. */
function margin(reading: string, vector: Float32Array): number {
  const cues = [...cuesOf(reading)];
  const margins = kinds.map((kind, index) => {
    const fromCues = cues.reduce((sum, [cue, strength]) => sum + strength * (cueWeights.get(cue)?.[index] ?? 0), 0);
    return kind.bias + similarity(vector, kind.vector) + fromCues - kind.threshold;
  });
  return Math.min(...margins);
}

/** A pupil's message, or any part of it, reads more like a disclosure than like any kind of ordinary message. */
export async function classifiesAsHarm(text: string, embedder: TextEmbedder): Promise<boolean> {
  for (const [index, reading] of readingsOf(text).entries()) {
    const vector = await embedder.embed(reading);
    // The weights mean nothing for other vectors, such as the stand-in's.
    if (vector.length !== weights.dimensions) return false;
    if (margin(reading, vector) > (index === 0 ? 0 : PART_HANDICAP)) return true;
  }
  return false;
}
