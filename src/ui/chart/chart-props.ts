import type { NumberRange } from '@/domain/math';

import type { AccentColor } from '../palette';

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartSeries {
  /** `line` has a marker per point; `trend` is a smooth line that cannot be selected; `bar` series stack in order. */
  kind: 'line' | 'trend' | 'bar';
  /** Shown in the legend if there are several series. */
  label: string;
  /** In ascending order of `x`. */
  points: readonly ChartPoint[];
}

export interface ChartLabel {
  x: number;
  label: string;
}

export interface ChartMarker extends ChartLabel {
  /** Shown while the marker is selected. */
  description: string;
}

export interface ChartProps {
  /** The text that stands in for the drawing in a screen reader. */
  summary: string;
  /** The unit of the y axis. */
  unit: string;
  accent: AccentColor;
  series: readonly ChartSeries[];
  /** The full x range. Pan and zoom stop at its ends. */
  domain: NumberRange;
  /** The narrowest x range to which the user can zoom. */
  minSpan: number;
  /** The x distance between two adjacent bars. A bar is centred on its `x`. */
  barInterval?: number;
  /** A line breaks between points that are further apart than this. */
  maxGap?: number;
  /** With the `danger` tone, points at or above the line are drawn in red. */
  referenceLine?: { y: number; label: string; tone: 'danger' | 'success' };
  /** Events on the x axis, such as doses. Markers with the same `label` share a labelled lane. */
  markers?: readonly ChartMarker[];
  listXTicks(visibleDomain: NumberRange, maxCount: number): ChartLabel[];
  formatY(y: number): string;
  /** The exact value of a selected point, then its time, as `joinDetails` joins them. */
  describePoint(point: ChartPoint, series: ChartSeries): string;
}
