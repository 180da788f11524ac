export interface ChartPoint {
  x: number;
  y: number | null;
}

/** Reduces `points` to about `maxCount`. Each bucket keeps its lowest point, its highest and one gap. */
export function reducePoints(points: ChartPoint[], maxCount: number): ChartPoint[] {
  if (points.length <= maxCount) return points;
  const bucketSize = Math.ceil((points.length * 2) / Math.max(2, maxCount));
  const reduced: ChartPoint[] = [];
  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points.slice(start, start + bucketSize);
    const values = bucket.flatMap(({ y }) => y ?? []);
    const keptValues = new Set([Math.min(...values), Math.max(...values), null]);
    reduced.push(...bucket.filter(({ y }) => keptValues.delete(y)));
  }
  return reduced;
}
