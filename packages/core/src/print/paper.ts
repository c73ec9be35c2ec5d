import { wordSet } from '../text/words';

export interface Paper {
  width: number;
  height: number;
}

const A4: Paper = { width: 595, height: 842 };
const LETTER: Paper = { width: 612, height: 792 };
const LETTER_REGIONS = wordSet('US CA MX PR PH CL CO CR GT NI PA SV VE BZ');

export function paperFor(region = '', landscape = false): Paper {
  const { width, height } = LETTER_REGIONS.has(region.toUpperCase()) ? LETTER : A4;
  return landscape ? { width: height, height: width } : { width, height };
}

export const MARGIN = { top: 36, side: 42, bottom: 50 };
