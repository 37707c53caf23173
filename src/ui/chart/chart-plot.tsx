import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { NumberRange } from '@/domain/math';

import { useColors } from '../theme';
import { findTargetAt } from './hit-test';
import { placeXLabels } from './label-placement';
import { PlotCanvas } from './plot-canvas';
import { PlotLabels } from './plot-labels';
import { createPlotLayout } from './plot-layout';
import type { PlotSize } from './plot-metrics';
import { createPlotScene } from './plot-scene';
import type { ChartPartProps } from './use-chart-state';
import { clampValue } from './viewport';

/** The distance in pixels at which a touch becomes a pan of the chart or a scroll of its list. */
const DRAG_THRESHOLD = 10;

/**
 * Runs the callbacks on the JavaScript thread, and lets a browser scroll vertically. `touchAction` has to be
 * in the config, because a handler discards the detector's prop whenever it receives its config.
 */
function applyGestureDefaults<Config>(config: Config): Config {
  return { ...config, disableReanimated: true, touchAction: 'pan-y' };
}

/** The drawing, its labels and its gestures. */
export function ChartPlot({ chart, state, size }: ChartPartProps & { size: PlotSize }): ReactElement {
  const { model, viewport, selectedTarget, panChart, zoomChart, selectTarget } = state;
  const colors = useColors();
  // The y axis does not rescale during a pan.
  const [fixedYDomain, setFixedYDomain] = useState<NumberRange>();
  const layout = createPlotLayout({ ...chart, model, viewport, size }, fixedYDomain);
  const xLabels = placeXLabels(chart.listXTicks, layout);
  const { left, right } = layout.bounds;

  const pan = usePanGesture(
    applyGestureDefaults({
      enabled: state.isZoomed,
      averageTouches: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onActivate: () => setFixedYDomain(layout.yDomain),
      onUpdate: ({ changeX }) => panChart(-changeX / (right - left)),
      onFinalize: () => setFixedYDomain(undefined),
    }),
  );
  const pinch = usePinchGesture(
    applyGestureDefaults({
      onUpdate: ({ scaleChange, focalX }) =>
        zoomChart(scaleChange, clampValue((focalX - left) / (right - left), 0, 1)),
    }),
  );
  const tap = useTapGesture(
    applyGestureDefaults({
      maxDistance: DRAG_THRESHOLD,
      onActivate: (position) => selectTarget(findTargetAt(model.targets, position, layout)),
    }),
  );
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <PlotCanvas scene={createPlotScene({ ...chart, layout, colors, xTicks: xLabels, selectedTarget })} />
      <PlotLabels layout={layout} xLabels={xLabels} referenceLine={chart.referenceLine} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
