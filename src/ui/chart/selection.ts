import type { NumberRange } from '@/domain/math';

import { isMarker, type ChartTarget } from './chart-model';

/** Identifies a target by value, so that it survives new `series` arrays and inserted points. */
export interface Selection {
  x: number;
  label: string;
  /** The index among the targets that have the same `x` and `label`. */
  duplicateIndex: number;
}

function getTargetLabel(target: ChartTarget): string {
  return isMarker(target) ? target.label : target.series.label;
}

function listDuplicates(targets: readonly ChartTarget[], x: number, label: string): ChartTarget[] {
  return targets.filter((target) => target.x === x && getTargetLabel(target) === label);
}

export function toSelection(targets: readonly ChartTarget[], target: ChartTarget): Selection {
  const label = getTargetLabel(target);
  return { x: target.x, label, duplicateIndex: listDuplicates(targets, target.x, label).indexOf(target) };
}

export function findSelectedTarget(
  targets: readonly ChartTarget[],
  { x, label, duplicateIndex }: Selection,
): ChartTarget | undefined {
  return listDuplicates(targets, x, label)[duplicateIndex];
}

/** Returns the neighbours of `selectedTarget`. Without one, stepping starts at the ends of `viewport`. */
export function findAdjacentTargets(
  targets: readonly ChartTarget[],
  selectedTarget: ChartTarget | undefined,
  viewport: NumberRange,
): { previous?: ChartTarget; next?: ChartTarget } {
  if (!selectedTarget) {
    return {
      previous: targets.findLast(({ x }) => x <= viewport.max),
      next: targets.find(({ x }) => x >= viewport.min),
    };
  }
  const index = targets.indexOf(selectedTarget);
  return { previous: targets[index - 1], next: targets[index + 1] };
}
