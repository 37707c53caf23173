import fc from 'fast-check';

import { PALETTES } from '../palette';
import { createChartModel } from './chart-model';
import { findTargetAt } from './hit-test';
import { placeReferenceLabel, placeXLabels } from './label-placement';
import { createPlotLayout, getTargetPosition } from './plot-layout';
import { createPlotScene } from './plot-scene';
import { findAdjacentTargets, findSelectedTarget, toSelection } from './selection';

const FEVER_LINE = { y: 38, label: 'Fever from 38.0 °C', tone: 'danger' };

const valuesArbitrary = fc.array(
  fc.nat(5000).map((tenths) => tenths / 10),
  { minLength: 2, maxLength: 40 },
);
const createSeries = (kind, values, label = kind) => ({
  kind,
  label,
  points: values.map((y, x) => ({ x, y })),
});
const createMarker = (x, label) => ({ x, label, description: label });

function createPlot(series, overrides) {
  const domain = { min: -0.5, max: series[0].points.length - 0.5 };
  const chart = { series, domain, viewport: domain, accent: 'slate', formatY: String, ...overrides };
  const model = createChartModel(chart);
  const layout = createPlotLayout({ ...chart, model, size: { width: 330, textScale: 1 } });
  return { model, layout, scene: createPlotScene({ ...chart, layout, colors: PALETTES.light, xTicks: [] }) };
}

describe('layout', () => {
  test('the y axis holds every value and the reference line, and starts at zero for bars', () => {
    const property = fc.property(fc.constantFrom('line', 'bar'), valuesArbitrary, (kind, values) => {
      const { yDomain, yScale, yTicks } = createPlot([createSeries(kind, values)], {
        referenceLine: FEVER_LINE,
      }).layout;
      expect(yDomain.max).toBeGreaterThan(Math.max(...values, 38));
      expect(yDomain.min).toBeLessThanOrEqual(kind === 'bar' ? 0 : Math.min(...values, 38));
      expect(yDomain.min).toBeGreaterThanOrEqual(0);
      expect(yScale.copy().nice().domain()).toEqual(yScale.domain());
      expect(yTicks.length).toBeGreaterThan(1);
    });
    fc.assert(property, { seed: 1 });
  });

  test('3,650 points are drawn as at most 224 dots, including a single peak', () => {
    const values = Array.from({ length: 3650 }, (_value, index) =>
      index === 1234 ? 41 : 36 + (index % 7) / 7,
    );
    const { layout, scene } = createPlot([createSeries('line', values)], { referenceLine: FEVER_LINE });
    const dots = scene.seriesMarks.flatMap(({ mode, points }) => (mode === 'points' ? points : []));
    expect(dots.length).toBeLessThanOrEqual(224);
    expect(dots).toContainEqual({ x: layout.xScale(1234), y: layout.yScale(41) });
  });

  test('a value exactly on the danger line is red', () => {
    const { layout, scene } = createPlot([createSeries('line', [37.9, 38])], { referenceLine: FEVER_LINE });
    const redMark = scene.seriesMarks.find(({ color }) => color === PALETTES.light.danger);
    expect(redMark.points).toEqual([{ x: layout.xScale(1), y: layout.yScale(38) }]);
  });

  test('lanes are ordered by their latest marker, and the fourth takes all remaining labels', () => {
    const markers = [...'abcdea'].map((label, x) => createMarker(x, label));
    const { model } = createPlot([createSeries('line', [1, 2, 3, 4, 5, 6])], { markers });
    expect(model.lanes).toEqual([['a'], ['e'], ['d'], ['c', 'b']]);
    expect(model.markers.map(({ laneIndex }) => laneIndex)).toEqual([0, 1, 2, 3, 3, 0]);
  });

  test('the reference label leaves its line only if it would cover data there', () => {
    const placeLabel = (values) =>
      placeReferenceLabel(
        FEVER_LINE,
        createPlot([createSeries('line', values)], { referenceLine: FEVER_LINE }).layout,
      );
    expect(placeLabel([39.5, 40, 39.5]).top).toBeGreaterThan(100);
    expect(placeLabel([37, 40, 37, 40, 37, 40]).top).toBe(0);
  });

  test('x labels stay inside the plot and never overlap', () => {
    const property = fc.property(fc.array(fc.string({ maxLength: 14 }), { minLength: 2 }), (labels) => {
      const { layout } = createPlot([
        createSeries(
          'line',
          labels.map(() => 1),
        ),
      ]);
      const edges = placeXLabels(() => labels.map((label, x) => ({ x, label })), layout).flatMap(
        ({ box }) => [box.left, box.left + box.width],
      );
      expect([0, ...edges, 330].sort((left, right) => left - right)).toEqual([0, ...edges, 330]);
    });
    fc.assert(property, { seed: 2 });
  });
});

describe('selection', () => {
  const markers = [createMarker(0, 'Syrup A'), createMarker(0, 'Syrup B'), createMarker(1, 'Syrup A')];

  test('a tap on a point or marker selects it', () => {
    const property = fc.property(valuesArbitrary, (values) => {
      const { model, layout } = createPlot([createSeries('line', values)], { markers });
      for (const target of model.targets)
        expect(findTargetAt(model.targets, getTargetPosition(target, layout), layout)).toBe(target);
    });
    fc.assert(property, { seed: 3 });
  });

  test.each([
    [4, { x: 0, y: 8 }],
    [9, { x: 0, y: 2 }],
    [12, { x: 0, y: 2 }],
  ])('a tap at height %d of a stack selects the unstacked value %j', (y, expected) => {
    const { model, layout } = createPlot([
      createSeries('bar', [8, 12], 'Night'),
      createSeries('bar', [2], 'Nap'),
    ]);
    const position = { x: layout.xScale(0), y: layout.yScale(y) };
    expect(findTargetAt(model.targets, position, layout).point).toEqual(expected);
  });

  test('a tap far from every value selects nothing', () => {
    const { model, layout } = createPlot([createSeries('line', [1, 2])]);
    expect(findTargetAt(model.targets, { x: layout.xScale(0.5), y: 50 }, layout)).toBeUndefined();
  });

  test('stepping visits each value once, including duplicates, while the model is recreated', () => {
    const series = [createSeries('line', [37, 39]), createSeries('trend', [1, 2])];
    const visited = [];
    let selection;
    while (visited.length < 10) {
      const { model, layout } = createPlot(series, { markers: [...markers, createMarker(1, 'Syrup A')] });
      const selectedTarget = selection && findSelectedTarget(model.targets, selection);
      const { next } = findAdjacentTargets(model.targets, selectedTarget, layout.viewport);
      if (!next) break;
      visited.push(next.description ?? next.y);
      selection = toSelection(model.targets, next);
    }
    expect(visited).toEqual([37, 'Syrup A', 'Syrup B', 39, 'Syrup A', 'Syrup A']);
  });
});
