/**
 * Every mark is a Skia `Points` node, which takes plain coordinates. victory-native's `Line`, `Bar` and
 * `Scatter` allocate paths on each render and never dispose them, which leaks WebAssembly memory.
 */
import { DashPathEffect, Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { Colors } from '../palette';
import type { ChartPoint } from './chart-props';
import { getTargetPosition } from './hit-test';
import type { PlotLayout } from './plot-layout';
import { clampValue } from './viewport';

const DOT_SIZE = { min: 3, max: 8 };
const MARKER_WIDTH = { min: 3, max: 7 };
const MARKER_HEIGHT = 14;
const GUIDE_ALPHA = '4D';
const MAX_OUTLINE_WIDTH = 1.5;
/** With less than this mean distance between markers, their guide lines would obscure the values. */
const MIN_GUIDE_SPACING = 8;

interface StrokeProps {
  points: ChartPoint[];
  color: string;
  width?: number;
}

/** Draws a line between each pair of `points`. */
export function Lines({
  points,
  color,
  width = 1,
  isRounded,
  dashLength,
}: StrokeProps & { isRounded?: boolean; dashLength?: number }): ReactElement | false {
  return (
    points.length > 0 && (
      <Points
        mode="lines"
        style="stroke"
        points={points}
        color={color}
        strokeWidth={width}
        strokeCap={isRounded ? 'round' : 'butt'}
      >
        {dashLength !== undefined && <DashPathEffect intervals={[dashLength, dashLength]} />}
      </Points>
    )
  );
}

export function Dots({ points, color, width }: StrokeProps): ReactElement | false {
  return (
    points.length > 0 && (
      <Points
        mode="points"
        style="stroke"
        points={points}
        color={color}
        strokeWidth={width}
        strokeCap="round"
      />
    )
  );
}

export function toVerticalLine(x: number, top: number, bottom: number): ChartPoint[] {
  return [
    { x, y: top },
    { x, y: bottom },
  ];
}

export function toHorizontalLine(y: number, { left, right }: PlotLayout['bounds']): ChartPoint[] {
  return [
    { x: left, y },
    { x: right, y },
  ];
}

export interface MarkProps {
  layout: PlotLayout;
  colors: Colors;
}

interface SeriesProps extends MarkProps {
  series: PlotLayout['series'][number];
  color: string;
}

export function BarSeries({ series, layout, colors, color }: SeriesProps): ReactElement {
  const { xScale, yScale, barWidth } = layout;
  const listBars = (inset: number): ChartPoint[] =>
    series.segments.flat().flatMap(({ x, y, baseY }) => {
      const bottom = yScale(baseY) - inset;
      // A logged zero is one pixel high, unlike a day without entries.
      const top = Math.min(yScale(y), yScale(baseY) - 1) + inset;
      return top < bottom ? toVerticalLine(xScale(x), top, bottom) : [];
    });
  const outlineWidth = Math.min(barWidth / 6, MAX_OUTLINE_WIDTH);
  return (
    <>
      <Lines points={listBars(0)} color={color} width={barWidth} />
      {series.shape === 'stackedBar' && (
        <Lines points={listBars(outlineWidth)} color={colors.surface} width={barWidth - 2 * outlineWidth} />
      )}
    </>
  );
}

/** Points at or above `dangerY` are red. Dots shrink as they get denser. */
export function LineSeries({
  series,
  layout,
  colors,
  color,
  dangerY,
}: SeriesProps & { dangerY: number }): ReactElement {
  const lines = series.segments.flatMap((segment) =>
    segment
      .map((point) => getTargetPosition(point, layout))
      .flatMap((position) => [position, position])
      .slice(1, -1),
  );
  if (series.shape === 'trend') return <Lines points={lines} color={colors.ink} width={2.5} isRounded />;

  const points = series.segments.flat();
  const dotSize = clampValue(
    (1.5 * (layout.bounds.right - layout.bounds.left)) / points.length,
    DOT_SIZE.min,
    DOT_SIZE.max,
  );
  const listDots = (isDanger: boolean): ChartPoint[] =>
    points.filter(({ y }) => y >= dangerY === isDanger).map((point) => getTargetPosition(point, layout));
  return (
    <>
      <Lines points={lines} color={color} width={dotSize / 4} />
      <Dots points={listDots(false)} color={color} width={dotSize} />
      <Dots points={listDots(true)} color={colors.danger} width={dotSize} />
    </>
  );
}

/** A track per lane, a capsule per marker, and a guide line from each marker up through the values. */
export function MarkerLanes({ layout, colors }: MarkProps): ReactElement {
  const { bounds, lanes } = layout;
  const positions = layout.markers.map((marker) => getTargetPosition(marker, layout));
  const spacing = (bounds.right - bounds.left) / positions.length;
  const width = clampValue(spacing / 2, MARKER_WIDTH.min, MARKER_WIDTH.max);
  const halfLength = (MARKER_HEIGHT - width) / 2;
  return (
    <>
      <Lines points={lanes.flatMap(({ markerY }) => toHorizontalLine(markerY, bounds))} color={colors.rule} />
      {spacing >= MIN_GUIDE_SPACING && (
        <Lines
          points={positions.flatMap(({ x, y }) => toVerticalLine(x, bounds.top, y))}
          color={`${colors.violet}${GUIDE_ALPHA}`}
        />
      )}
      <Lines
        points={positions.flatMap(({ x, y }) => toVerticalLine(x, y - halfLength, y + halfLength))}
        color={colors.violet}
        width={width}
        isRounded
      />
    </>
  );
}
