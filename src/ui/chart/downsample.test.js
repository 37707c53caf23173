import fc from 'fast-check';

import { downsamplePoints, sliceVisiblePoints, splitAtGaps } from './downsample';

const pointsArbitrary = fc
  .array(fc.record({ x: fc.integer({ min: -200, max: 200 }), y: fc.nat(50) }), {
    maxLength: 300,
    size: 'max',
  })
  .map((points) => points.sort((left, right) => left.x - right.x));

const toPoints = (...xValues) => xValues.map((x) => ({ x, y: 1 }));
const getExtremes = (points) => [Math.min, Math.max].map((select) => select(...points.map(({ y }) => y)));

test('downsampling keeps the order, both ends and the extremes of each bucket, and nothing else', () => {
  const property = fc.property(pointsArbitrary, fc.integer({ min: 1, max: 100 }), (points, bucketSpan) => {
    const listBuckets = (items) => [...Map.groupBy(items, ({ x }) => Math.floor(x / bucketSpan)).values()];
    const result = downsamplePoints(points, bucketSpan);
    expect(listBuckets(result).map(getExtremes)).toEqual(listBuckets(points).map(getExtremes));
    expect(result).toEqual(points.filter((point) => result.includes(point)));
    expect([result[0], result.at(-1)]).toEqual([points[0], points.at(-1)]);
    expect(result.length).toBeLessThanOrEqual(2 * listBuckets(points).length + 2);
  });
  fc.assert(property, { seed: 1 });
});

test('a line breaks only across a gap longer than maxGap', () => {
  expect(splitAtGaps(toPoints(0, 10, 21, 40, 41), 10)).toEqual([
    toPoints(0, 10),
    toPoints(21),
    toPoints(40, 41),
  ]);
  expect(splitAtGaps(toPoints(0, 1e12))).toHaveLength(1);
});

test.each([
  [{ min: 20, max: 30 }, [10, 20, 30, 40]],
  [{ min: 22, max: 28 }, [20, 30]],
  [{ min: -9, max: 5 }, [0, 10]],
  [{ min: 60, max: 70 }, [50]],
])('the viewport %j includes one neighbour on each side', (viewport, expected) => {
  expect(sliceVisiblePoints(toPoints(0, 10, 20, 30, 40, 50), viewport)).toEqual(toPoints(...expected));
});
