import type { Span } from './marks';
import { WIDTHS } from './widths.generated';

/** A stretch of a line that is wholly in Lexend, or wholly left to the device's own fonts. */
export interface Run extends Span {
  foreign: boolean;
  rightToLeft: boolean;
}

// A letter with its accents, a flag, or a joined emoji.
const CLUSTER = /\p{RI}{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u200c]|\u200d[^ ]?)*/gu;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LATIN = /[a-z]/i;
const EMOJI = /\p{Extended_Pictographic}|\p{RI}|\u20e3/u;

// The device's fonts cannot be measured here, so their widths, in ems, are set a little wide.
const ESTIMATES: readonly [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/\p{Mc}/u, 0.45],
  [RIGHT_TO_LEFT, 0.62],
  [/[\u0370-\u058f\u0900-\u0aff\u0e00-\u0eff]/, 0.74],
];

export const clustersOf = (text: string): string[] => text.match(CLUSTER) ?? [];

const advanceOf = (character: string, bold?: boolean) => WIDTHS[bold ? 'bold' : 'regular'][character.codePointAt(0)!];
const inLexend = (cluster: string) => Array.from(cluster).every((character) => advanceOf(character) !== undefined);
const estimate = (character: string) => ESTIMATES.find(([script]) => script.test(character))?.[1] ?? 1.02;

function clusterWidth(cluster: string, bold?: boolean): number {
  if (!inLexend(cluster) && EMOJI.test(cluster)) return 1.3;
  return Array.from(cluster).reduce((sum, character) => sum + (advanceOf(character, bold) ?? estimate(character)), 0);
}

export const widthOf = ({ text, bold }: Span, size: number): number =>
  size * clustersOf(text).reduce((sum, cluster) => sum + clusterWidth(cluster, bold), 0);

/** Splits a span where Lexend ends. Right-to-left words stay in one run, so that they are joined and ordered as one. */
export function runsOf({ text, bold }: Span): Run[] {
  const allRightToLeft = RIGHT_TO_LEFT.test(text) && !LATIN.test(text);
  if (allRightToLeft) return [{ text, bold, foreign: true, rightToLeft: true }];
  const runs: Run[] = [];
  for (const cluster of clustersOf(text)) {
    const run = { text: cluster, bold, foreign: !inLexend(cluster), rightToLeft: RIGHT_TO_LEFT.test(cluster) };
    const last = runs[runs.length - 1];
    const earlier = runs[runs.length - 2];
    if (last?.foreign === run.foreign && last.rightToLeft === run.rightToLeft) last.text += cluster;
    else if (run.rightToLeft && earlier?.rightToLeft && !LATIN.test(last!.text))
      earlier.text += runs.pop()!.text + cluster;
    else runs.push(run);
  }
  return runs;
}
