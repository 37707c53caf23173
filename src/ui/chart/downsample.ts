import type { NumberRange } from '@/domain/math';

import type { ChartPoint } from './chart-props';

/** Returns the points inside `viewport` and one neighbour on each side, so that a line reaches the edges. */
export function sliceVisiblePoints<T extends ChartPoint>(points: readonly T[], viewport: NumberRange): T[] {
  const previousIndex = points.findLastIndex(({ x }) => x < viewport.min);
  const nextIndex = points.findIndex(({ x }) => x > viewport.max);
  return points.slice(Math.max(previousIndex, 0), nextIndex === -1 ? undefined : nextIndex + 1);
}

/** Splits `points` wherever two adjacent points are more than `maxGap` apart. */
export function splitAtGaps<T extends ChartPoint>(points: readonly T[], maxGap = Infinity): T[][] {
  const segments: T[][] = [];
  let segment: T[] | undefined;
  let previousX = 0;
  for (const point of points) {
    if (!segment || point.x - previousX > maxGap) segments.push((segment = []));
    segment.push(point);
    previousX = point.x;
  }
  return segments;
}

/**
 * Keeps the first and last point, and the lowest and highest point of each bucket, in their order.
 * Buckets start at multiples of `bucketSpan`, so the result does not flicker during a pan.
 */
export function downsamplePoints<T extends ChartPoint>(points: readonly T[], bucketSpan: number): T[] {
  const isKept = new Uint8Array(points.length);
  let bucket = NaN;
  let [minIndex, maxIndex, minY, maxY] = [0, 0, 0, 0];
  points.forEach(({ x, y }, index) => {
    const pointBucket = Math.floor(x / bucketSpan);
    if (pointBucket !== bucket) {
      isKept[minIndex] = isKept[maxIndex] = 1;
      bucket = pointBucket;
      minIndex = maxIndex = index;
      minY = maxY = y;
    } else if (y < minY) {
      minIndex = index;
      minY = y;
    } else if (y > maxY) {
      maxIndex = index;
      maxY = y;
    }
  });
  isKept[minIndex] = isKept[maxIndex] = isKept[points.length - 1] = 1;
  return points.filter((_point, index) => isKept[index]);
}
