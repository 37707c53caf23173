import { useMemo, useState } from 'react';

import { isInRange, type NumberRange } from '@/domain/math';

import { createChartModel, type ChartModel, type ChartTarget } from './chart-model';
import type { ChartProps } from './chart-props';
import { findSelectedTarget, toSelection, type Selection } from './selection';
import {
  getSpan,
  getViewport,
  isSameRange,
  NO_ZOOM,
  panViewport,
  revealValue,
  scaleViewport,
} from './viewport';

export interface ChartState {
  model: ChartModel;
  viewport: NumberRange;
  isZoomed: boolean;
  canZoomIn: boolean;
  selectedTarget: ChartTarget | undefined;
  /** Pans to `target` if it is outside the viewport. */
  selectTarget(target: ChartTarget | undefined): void;
  panChart(spanFraction: number): void;
  /** Without `anchorFraction`, zooms on the selected target or else on the latest visible one. */
  zoomChart(scale: number, anchorFraction?: number): void;
}

export interface ChartPartProps {
  chart: ChartProps;
  state: ChartState;
}

/** Holds the zoom and the selection. Both survive new data and the passing of time, but not a new range. */
export function useChartState({ series, markers, domain, minSpan }: ChartProps): ChartState {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [selection, setSelection] = useState<Selection>();
  const [previousDomain, setPreviousDomain] = useState(domain);
  if (domain.min !== previousDomain.min || domain.max !== previousDomain.max) {
    setPreviousDomain(domain);
    if (!isSameRange(previousDomain, domain)) {
      setZoom(NO_ZOOM);
      setSelection(undefined);
    }
  }

  const model = useMemo(() => createChartModel({ series, markers, domain }), [series, markers, domain]);
  const viewport = getViewport(zoom, domain);
  const selectedTarget = selection && findSelectedTarget(model.targets, selection);

  const getDefaultAnchor = (): number => {
    const anchor = [...model.targets, selectedTarget].findLast(
      (target) => target && isInRange(target.x, viewport),
    );
    return anchor ? (anchor.x - viewport.min) / getSpan(viewport) : 0.5;
  };

  return {
    model,
    viewport,
    isZoomed: zoom.span < getSpan(domain),
    canZoomIn: Math.min(zoom.span, getSpan(domain)) > minSpan,
    selectedTarget,
    selectTarget: (target) => {
      setSelection(target && toSelection(model.targets, target));
      if (target) setZoom((current) => revealValue(current, target.x, domain));
    },
    panChart: (spanFraction) => setZoom((current) => panViewport(current, spanFraction, domain)),
    zoomChart: (scale, anchorFraction = getDefaultAnchor()) =>
      setZoom((current) => scaleViewport(current, scale, anchorFraction, { domain, minSpan })),
  };
}
