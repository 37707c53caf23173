import { findMaximumBy } from '@/domain/math';

import type { ChartLabel, ChartPoint, ChartProps } from './chart-props';
import { EDGE_INSET, estimateTextWidth, getTargetPosition, type PlotLayout } from './plot-layout';
import { PLOT_METRICS } from './plot-metrics';
import { clampValue } from './viewport';

const CLEARANCE = 2;
const MIN_X_TICK_COUNT = 2.5;
/** Covering a value costs as much as covering this many connecting lines. */
const COVERED_POINT_COST = 10;

export interface LabelBox {
  left: number;
  top: number;
  width: number;
}

/** Centres each label on its tick, inside the plot. A label that would overlap its predecessor is omitted. */
export function placeXLabels(
  listXTicks: ChartProps['listXTicks'],
  layout: PlotLayout,
): (ChartLabel & { box: LabelBox })[] {
  const { bounds, textScale } = layout;
  const maxCount = Math.max(
    (bounds.right - bounds.left) / (PLOT_METRICS.tickSpacing * textScale),
    MIN_X_TICK_COUNT,
  );
  let previousRight = 0;
  return listXTicks(layout.viewport, maxCount).flatMap((tick) => {
    const width = estimateTextWidth(tick.label, textScale);
    const left = clampValue(layout.xScale(tick.x) - width / 2, 0, layout.width - width);
    if (left < previousRight) return [];
    previousRight = left + width + CLEARANCE;
    return { ...tick, box: { left, width, top: layout.height - PLOT_METRICS.textHeight * textScale } };
  });
}

/** Returns the box on the reference line, or at the top of the plot, that covers the least data. */
export function placeReferenceLabel(
  { y, label }: NonNullable<ChartProps['referenceLine']>,
  layout: PlotLayout,
): LabelBox {
  const { bounds, textScale } = layout;
  const width = Math.min(estimateTextWidth(` ${label} `, textScale), layout.width);
  if (width > bounds.right - bounds.left) return { left: layout.width - width, top: 0, width };
  const height = PLOT_METRICS.textHeight * textScale;
  const lineY = layout.yScale(y);
  const segments = layout.series
    .flatMap((series) => series.segments)
    .map((segment) => segment.map((point) => getTargetPosition(point, layout)));

  const calculateCost = ({ left, top }: LabelBox): number => {
    const isCovered = (start: ChartPoint, end: ChartPoint): boolean =>
      end.x > left - EDGE_INSET &&
      start.x < left + width + EDGE_INSET &&
      Math.max(start.y, end.y) > top - EDGE_INSET / 2 &&
      Math.min(start.y, end.y) < top + height + EDGE_INSET / 2;
    let cost = 0;
    for (const segment of segments) {
      segment.forEach((point, index) => {
        if (isCovered(point, point)) cost += COVERED_POINT_COST;
        else if (isCovered(point, segment[index + 1] ?? point)) cost += 1;
      });
    }
    return cost;
  };

  const candidates = [lineY - height - CLEARANCE, 0]
    .filter((top) => top >= 0)
    .flatMap((top) =>
      [0, 1, 0.5, 0.25, 0.75].map((fraction) => ({
        left: bounds.left + fraction * (bounds.right - bounds.left - width),
        top,
        width,
      })),
    );
  return findMaximumBy(candidates, (box) => -calculateCost(box)) ?? { left: bounds.left, top: 0, width };
}
