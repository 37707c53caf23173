import { isInRange } from '@/domain/math';

import type { Colors } from '../palette';
import type { ChartTarget } from './chart-model';
import type { ChartLabel, ChartPoint, ChartProps } from './chart-props';
import { getTargetPosition, type PlotLayout, type SeriesLayout } from './plot-layout';
import { clampValue } from './viewport';

const DOT_SIZE = { min: 3, max: 8 };
const MARKER_WIDTH = { min: 3, max: 7 };
const MARKER_HEIGHT = 14;
const MAX_OUTLINE_WIDTH = 1.5;
const TICK_LENGTH = 4;
const GUIDE_ALPHA = '4D';
/** With less than this mean distance between markers, their guide lines would obscure the values. */
const MIN_GUIDE_SPACING = 8;

/** One draw call: a dot on each of `points`, or a line between each pair of them. */
export interface Mark {
  mode: 'points' | 'lines';
  points: ChartPoint[];
  color: string;
  strokeWidth: number;
  strokeCap?: 'round';
  dashLength?: number;
}

/** Everything on the canvas as plain data, so that two scenes can be compared. */
export interface PlotScene extends Pick<PlotLayout, 'width' | 'height' | 'bounds' | 'viewport' | 'yDomain'> {
  gridValues: number[];
  gridColor: string;
  /** The tinted area from the top of the canvas down to a `danger` line. */
  band?: { height: number; color: string };
  backgroundMarks: Mark[];
  /** Clipped to the value area. */
  seriesMarks: Mark[];
  foregroundMarks: Mark[];
}

interface SceneInput extends Pick<ChartProps, 'accent' | 'referenceLine'> {
  layout: PlotLayout;
  colors: Colors;
  xTicks: ChartLabel[];
  selectedTarget: ChartTarget | undefined;
}

function createLines(points: ChartPoint[], color: string, strokeWidth = 1): Mark {
  return { mode: 'lines', points, color, strokeWidth };
}

function createDots(points: ChartPoint[], color: string, diameter: number): Mark {
  return { mode: 'points', points, color, strokeWidth: diameter, strokeCap: 'round' };
}

function toVerticalLine(x: number, top: number, bottom: number): ChartPoint[] {
  return [top, bottom].map((y) => ({ x, y }));
}

function toHorizontalLine(y: number, { left, right }: PlotLayout['bounds']): ChartPoint[] {
  return [left, right].map((x) => ({ x, y }));
}

/** A stacked bar is hollow, so that it differs from the bar below it by more than colour. */
function listBarMarks({ shape, segments }: SeriesLayout, { layout, colors, accent }: SceneInput): Mark[] {
  const { xScale, yScale, barWidth } = layout;
  const createBars = (color: string, inset: number): Mark => {
    const points = segments.flat().flatMap(({ x, y, baseY }) => {
      const bottom = yScale(baseY) - inset;
      // A logged zero is one pixel high, unlike a day without entries.
      const top = Math.min(yScale(y), yScale(baseY) - 1) + inset;
      return top < bottom ? toVerticalLine(xScale(x), top, bottom) : [];
    });
    return createLines(points, color, barWidth - 2 * inset);
  };
  const bars = createBars(colors[accent], 0);
  return shape === 'bar'
    ? [bars]
    : [bars, createBars(colors.surface, Math.min(barWidth / 6, MAX_OUTLINE_WIDTH))];
}

/** Dots shrink as they get denser. */
function listLineMarks({ shape, segments }: SeriesLayout, input: SceneInput): Mark[] {
  const { layout, colors, accent, referenceLine } = input;
  const toPosition = (target: ChartTarget): ChartPoint => getTargetPosition(target, layout);
  const lines = segments.flatMap((segment) =>
    segment
      .map(toPosition)
      .flatMap((position) => [position, position])
      .slice(1, -1),
  );
  if (shape === 'trend') return [{ ...createLines(lines, colors.ink, 2.5), strokeCap: 'round' }];

  const points = segments.flat();
  const spacing = (layout.bounds.right - layout.bounds.left) / points.length;
  const dotSize = clampValue(1.5 * spacing, DOT_SIZE.min, DOT_SIZE.max);
  const dangerY = referenceLine?.tone === 'danger' ? referenceLine.y : Infinity;
  return [
    createLines(lines, colors[accent], dotSize / 4),
    createDots(points.filter(({ y }) => y < dangerY).map(toPosition), colors[accent], dotSize),
    createDots(points.filter(({ y }) => y >= dangerY).map(toPosition), colors.danger, dotSize),
  ];
}

/** A track per lane, a capsule per marker, and a guide line from each marker up through the values. */
function listLaneMarks({ layout, colors }: SceneInput): Mark[] {
  const { bounds, lanes } = layout;
  const positions = layout.markers.map((marker) => getTargetPosition(marker, layout));
  const spacing = (bounds.right - bounds.left) / positions.length;
  const width = clampValue(spacing / 2, MARKER_WIDTH.min, MARKER_WIDTH.max);
  const halfLength = (MARKER_HEIGHT - width) / 2;
  const tracks = lanes.flatMap(({ markerY }) => toHorizontalLine(markerY, bounds));
  const guides =
    spacing < MIN_GUIDE_SPACING ? [] : positions.flatMap(({ x, y }) => toVerticalLine(x, bounds.top, y));
  const capsules = positions.flatMap(({ x, y }) => toVerticalLine(x, y - halfLength, y + halfLength));
  return [
    createLines(tracks, colors.rule),
    createLines(guides, `${colors.violet}${GUIDE_ALPHA}`),
    { ...createLines(capsules, colors.violet, width), strokeCap: 'round' },
  ];
}

function listReferenceMarks({ layout, colors, referenceLine }: SceneInput): Mark[] {
  if (!referenceLine) return [];
  const points = toHorizontalLine(layout.yScale(referenceLine.y), layout.bounds);
  return [{ ...createLines(points, colors[referenceLine.tone], 1.5), dashLength: 5 }];
}

function listCursorMarks({ layout, colors, selectedTarget }: SceneInput): Mark[] {
  if (!selectedTarget || !isInRange(selectedTarget.x, layout.viewport)) return [];
  const position = getTargetPosition(selectedTarget, layout);
  return [
    createLines(toVerticalLine(position.x, layout.bounds.top, layout.axisTop), colors.ink),
    createDots([position], colors.ink, 15),
    createDots([position], colors.surface, 7),
  ];
}

export function createPlotScene(input: SceneInput): PlotScene {
  const { layout, colors, referenceLine } = input;
  const { width, height, bounds, viewport, yDomain, axisTop } = layout;
  const ticks = input.xTicks.flatMap(({ x }) =>
    toVerticalLine(layout.xScale(x), axisTop, axisTop + TICK_LENGTH),
  );
  const axis = createLines([...toHorizontalLine(bounds.bottom, bounds), ...ticks], colors.outline);
  return {
    width,
    height,
    bounds,
    viewport,
    yDomain,
    gridValues: layout.yTicks.map(({ y }) => y),
    gridColor: colors.rule,
    band:
      referenceLine?.tone === 'danger'
        ? { height: layout.yScale(referenceLine.y), color: colors.dangerTint }
        : undefined,
    backgroundMarks: [axis, ...listLaneMarks(input)],
    seriesMarks: layout.series.flatMap((series) =>
      series.shape === 'line' || series.shape === 'trend'
        ? listLineMarks(series, input)
        : listBarMarks(series, input),
    ),
    foregroundMarks: [...listReferenceMarks(input), ...listCursorMarks(input)],
  };
}
