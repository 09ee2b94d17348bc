// The middle of a list of measures, which a few misreadings do not move.

/** NaN if there are none. */
export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}
