import { findMaximumBy, isInRange } from '@/domain/math';

import { isMarker, type ChartTarget } from './chart-model';
import type { ChartPoint } from './chart-props';
import { getTargetPosition, type PlotLayout } from './plot-layout';
import { clampValue } from './viewport';

const MAX_HIT_DISTANCE = 32;

/** Within a bar's column, the vertical distance only chooses between the parts of its stack. */
const BAR_VERTICAL_WEIGHT = 0.001;
const VERTICAL_WEIGHT = 0.5;

/** Returns the visible target nearest to the pixel `position`, at most `MAX_HIT_DISTANCE` to either side. */
export function findTargetAt(
  targets: readonly ChartTarget[],
  position: ChartPoint,
  layout: PlotLayout,
): ChartTarget | undefined {
  const candidates = targets.filter(
    ({ x }) => isInRange(x, layout.viewport) && Math.abs(layout.xScale(x) - position.x) <= MAX_HIT_DISTANCE,
  );
  return findMaximumBy(candidates, (target) => {
    const { x, y } = getTargetPosition(target, layout);
    const verticalDistance =
      !isMarker(target) && target.series.kind === 'bar'
        ? (clampValue(position.y, y, layout.yScale(target.baseY)) - position.y) * BAR_VERTICAL_WEIGHT
        : (y - position.y) * VERTICAL_WEIGHT;
    return -Math.hypot(x - position.x, verticalDistance);
  });
}
