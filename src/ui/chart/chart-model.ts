import { isInRange } from '@/domain/math';

import type { ChartMarker, ChartPoint, ChartProps, ChartSeries } from './chart-props';

const MAX_LANE_COUNT = 4;

/** A point at its drawn position. A bar extends from `baseY` to `y`; on a line both are equal. */
export interface PointTarget extends ChartPoint {
  baseY: number;
  point: ChartPoint;
  series: ChartSeries;
}

export interface MarkerTarget extends ChartMarker {
  laneIndex: number;
}

export type ChartTarget = PointTarget | MarkerTarget;

export interface SeriesModel {
  /** A `stackedBar` is a bar series above the first one. */
  shape: ChartSeries['kind'] | 'stackedBar';
  label: string;
  points: PointTarget[];
}

/** The part of a chart that does not depend on its size or viewport. */
export interface ChartModel {
  series: SeriesModel[];
  /** The marker labels of each lane, most recent first. The last lane takes all remaining labels. */
  lanes: string[][];
  markers: MarkerTarget[];
  /** Everything that can be selected, in ascending order of `x`. */
  targets: ChartTarget[];
}

export function isMarker(target: ChartTarget): target is MarkerTarget {
  return 'laneIndex' in target;
}

function stackSeries(allSeries: readonly ChartSeries[]): SeriesModel[] {
  const stackHeights = new Map<number, number>();
  const firstBarSeries = allSeries.find(({ kind }) => kind === 'bar');
  return allSeries.map((series) => ({
    shape: series.kind === 'bar' && series !== firstBarSeries ? 'stackedBar' : series.kind,
    label: series.label,
    points: series.points.map((point) => {
      const { x, y } = point;
      if (series.kind !== 'bar') return { x, y, baseY: y, point, series };
      const baseY = stackHeights.get(x) ?? 0;
      stackHeights.set(x, baseY + y);
      return { x, y: baseY + y, baseY, point, series };
    }),
  }));
}

export function createChartModel(props: Pick<ChartProps, 'series' | 'markers' | 'domain'>): ChartModel {
  const series = stackSeries(props.series).filter(({ points }) => points.length > 0);
  const recentMarkers = [...(props.markers ?? [])].sort((left, right) => right.x - left.x);
  const labels = [...new Set(recentMarkers.map(({ label }) => label))];
  const lastLaneIndex = MAX_LANE_COUNT - 1;
  const lanes = labels
    .slice(0, MAX_LANE_COUNT)
    .map((label, index) => (index < lastLaneIndex ? [label] : labels.slice(index)));
  const markers = recentMarkers.map((marker) => ({
    ...marker,
    laneIndex: Math.min(labels.indexOf(marker.label), lastLaneIndex),
  }));
  const targets = ([] as ChartTarget[])
    .concat(...series.map(({ shape, points }) => (shape === 'trend' ? [] : points)), markers)
    .filter(({ x }) => isInRange(x, props.domain))
    .sort((left, right) => left.x - right.x);
  return { series, lanes, markers, targets };
}
