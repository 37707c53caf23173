import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { isInRange, type NumberRange } from '@/domain/math';

import {
  isMarker,
  type ChartModel,
  type ChartTarget,
  type MarkerTarget,
  type PointTarget,
  type SeriesModel,
} from './chart-model';
import type { ChartPoint, ChartProps } from './chart-props';
import { downsamplePoints, sliceVisiblePoints, splitAtGaps } from './downsample';
import { getPlotHeight, PLOT_METRICS, type PlotSize } from './plot-metrics';
import { clampValue, getSpan } from './viewport';

/** The margin around the value area that keeps a point on its edge from being clipped. */
export const EDGE_INSET = 8;

const BUCKET_WIDTH = 3;
const Y_TICK_COUNT = 4;
const Y_PADDING_FRACTION = 0.08;
/** The least y span as a fraction of the highest value, so that a negligible change looks flat. */
const MIN_Y_SPAN_FRACTION = 0.04;
const BAR_FILL_FRACTION = 0.66;
const MAX_BAR_WIDTH = 40;

interface LayoutInput extends Pick<ChartProps, 'barInterval' | 'maxGap' | 'referenceLine' | 'formatY'> {
  model: ChartModel;
  viewport: NumberRange;
  size: PlotSize;
}

export interface SeriesLayout extends Pick<SeriesModel, 'shape'> {
  /** The visible points, downsampled and split at gaps. */
  segments: PointTarget[][];
}

export interface PlotLayout extends PlotSize {
  height: number;
  /** The pixel bounds of the value area. Marker lanes and the x axis are below it. */
  bounds: { left: number; right: number; top: number; bottom: number };
  viewport: NumberRange;
  yDomain: NumberRange;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  yTicks: { y: number; label: string }[];
  series: SeriesLayout[];
  barWidth: number;
  markers: MarkerTarget[];
  lanes: { labels: string[]; top: number; markerY: number }[];
  axisTop: number;
}

function calculateYDomain(series: SeriesLayout[], referenceY: number | undefined): NumberRange {
  let min = referenceY ?? Infinity;
  let max = referenceY ?? -Infinity;
  for (const { baseY, y } of series.flatMap(({ segments }) => segments.flat())) {
    min = Math.min(min, baseY);
    max = Math.max(max, y);
  }
  if (min > max) return { min: 0, max: 1 };
  const span = Math.max(max - min, max * MIN_Y_SPAN_FRACTION, 1);
  const padding = (span - (max - min)) / 2 + span * Y_PADDING_FRACTION;
  // victory-native applies `nice()` to its y domain. A domain that is already nice gives both the same scale.
  const [niceMin = 0, niceMax = 1] = scaleLinear()
    .domain([min < 0 ? min - padding : Math.max(min - padding, 0), max + padding])
    .nice()
    .domain();
  return { min: niceMin, max: niceMax };
}

export function estimateTextWidth(text: string, textScale: number): number {
  const narrowCount = text.match(/[\s.,:1fijlrt]/g)?.length ?? 0;
  const wideCount = text.match(/[MWmw\u2E80-\uD7AF]/g)?.length ?? 0;
  return (text.length + (wideCount - narrowCount) / 2) * PLOT_METRICS.characterWidth * textScale;
}

/** Returns the pixel position of a point, of the top of a bar, or of a marker in its lane. */
export function getTargetPosition(target: ChartTarget, { xScale, yScale, lanes }: PlotLayout): ChartPoint {
  return {
    x: xScale(target.x),
    y: isMarker(target) ? (lanes[target.laneIndex]?.markerY ?? 0) : yScale(target.y),
  };
}

/** The y axis fits the visible points, unless `fixedYDomain` is given. */
export function createPlotLayout(input: LayoutInput, fixedYDomain?: NumberRange): PlotLayout {
  const { model, viewport, size, barInterval = 1 } = input;
  const { width, textScale } = size;
  const { valueAreaHeight, laneHeight, axisHeight, textHeight } = PLOT_METRICS;

  const bucketSpan = (getSpan(viewport) * BUCKET_WIDTH) / width;
  const series = model.series.map(({ shape, points }) => ({
    shape,
    segments: splitAtGaps(sliceVisiblePoints(points, viewport), input.maxGap).map((segment) =>
      downsamplePoints(segment, bucketSpan),
    ),
  }));

  // A free row at the top takes the reference line's label if it would cover a value elsewhere.
  const top = (input.referenceLine ? 1.4 : 0.5) * textHeight * textScale;
  const bottom = valueAreaHeight * textScale;
  const yDomain = fixedYDomain ?? calculateYDomain(series, input.referenceLine?.y);
  const yScale = scaleLinear([yDomain.min, yDomain.max], [bottom, top]);
  const yTicks = yScale.ticks(Y_TICK_COUNT).map((y) => ({ y, label: input.formatY(y) }));

  const left = Math.max(...yTicks.map(({ label }) => estimateTextWidth(`${label} `, textScale))) + EDGE_INSET;
  const right = width - EDGE_INSET;
  const intervalWidth = (barInterval / getSpan(viewport)) * (right - left);
  const height = getPlotHeight(model.lanes.length) * textScale;
  return {
    ...size,
    height,
    bounds: { left, right, top, bottom },
    viewport,
    yDomain,
    xScale: scaleLinear([viewport.min, viewport.max], [left, right]),
    yScale,
    yTicks,
    series,
    barWidth: clampValue(intervalWidth * BAR_FILL_FRACTION, 1, MAX_BAR_WIDTH),
    markers: model.markers.filter(({ x }) => isInRange(x, viewport)),
    lanes: model.lanes.map((labels, index) => {
      const laneTop = bottom + index * laneHeight * textScale;
      return { labels, top: laneTop, markerY: laneTop + laneHeight * textScale - EDGE_INSET };
    }),
    axisTop: height - axisHeight * textScale,
  };
}
