import fc from 'fast-check';

import {
  getSpan,
  getViewport,
  isSameRange,
  NO_ZOOM,
  panViewport,
  revealValue,
  scaleViewport,
} from './viewport';

const domain = { min: 100, max: 200 };
const limits = { domain, minSpan: 5 };
const createDouble = (min, max) => fc.double({ min, max, noNaN: true });

const zoomArbitrary = fc
  .array(fc.tuple(createDouble(0.2, 8), createDouble(0, 1), createDouble(-3, 3)))
  .map((gestures) =>
    gestures.reduce(
      (zoom, [scale, anchor, shift]) =>
        panViewport(scaleViewport(zoom, scale, anchor, limits), shift, domain),
      NO_ZOOM,
    ),
  );

test('no sequence of gestures leaves the domain or goes below minSpan', () => {
  const property = fc.property(zoomArbitrary, (zoom) => {
    const viewport = getViewport(zoom, domain);
    expect(viewport.min).toBeGreaterThanOrEqual(domain.min);
    expect(viewport.max).toBeLessThanOrEqual(domain.max);
    expect(getSpan(viewport)).toBeGreaterThan(limits.minSpan - 1e-9);
  });
  fc.assert(property, { seed: 1 });
});

test('revealValue makes any x of the domain visible at the same span', () => {
  const property = fc.property(zoomArbitrary, fc.integer(domain), (zoom, x) => {
    const viewport = getViewport(revealValue(zoom, x, domain), domain);
    expect(viewport.min).toBeLessThanOrEqual(x);
    expect(viewport.max).toBeGreaterThanOrEqual(x);
    expect(getSpan(viewport)).toBeCloseTo(getSpan(getViewport(zoom, domain)));
  });
  fc.assert(property, { seed: 2 });
});

test('the anchor keeps its position during a zoom', () => {
  expect(getViewport(scaleViewport(NO_ZOOM, 2, 0.2, limits), domain)).toEqual({ min: 110, max: 160 });
});

test('a pan past an end reverses without delay', () => {
  const zoom = panViewport({ span: 20, max: 150 }, -50, domain);
  expect(getViewport(panViewport(zoom, 0.5, domain), domain)).toEqual({ min: 110, max: 130 });
});

test('a domain narrower than minSpan cannot be zoomed', () => {
  expect(scaleViewport(NO_ZOOM, 2, 0.5, { domain, minSpan: 500 })).toBe(NO_ZOOM);
});

test('only a viewport at the end of the domain follows it as it advances', () => {
  const laterDomain = { min: 101, max: 201 };
  expect(getViewport(scaleViewport(NO_ZOOM, 2, 1, limits), laterDomain)).toEqual({ min: 151, max: 201 });
  expect(getViewport(scaleViewport(NO_ZOOM, 2, 0.5, limits), laterDomain)).toEqual({ min: 125, max: 175 });
});

test.each([
  [{ min: 101, max: 201 }, true],
  [{ min: 100, max: 201 }, true],
  [{ min: 99, max: 200 }, false],
  [{ min: 300, max: 400 }, false],
])('isSameRange of 100 to 200 and %j is %s', (next, expected) => {
  expect(isSameRange(domain, next)).toBe(expected);
});
