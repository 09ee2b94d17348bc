// Reads a value off the straight lines between points.

export type Point = readonly [x: number, y: number];

/** The points are in order of x. Beyond the first and the last, the line is level. */
export function interpolate(points: readonly Point[], x: number): number {
  const left = points.findLast(([pointX]) => pointX <= x);
  const right = points.find(([pointX]) => pointX > x);
  if (!left || !right) {
    return (left ?? right)?.[1] ?? NaN;
  }
  return left[1] + ((right[1] - left[1]) * (x - left[0])) / (right[0] - left[0]);
}
