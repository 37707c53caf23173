import { Component, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLazyModule } from '../lazy-module';
import { scaleWithText } from '../tokens';
import { useHasPainted } from '../use-has-painted';
import { chartEngine } from './chart-engine';
import { getPlotHeight, type PlotSize } from './plot-metrics';
import type { ChartPartProps } from './use-chart-state';

const PROBE_HEIGHT = 100;

class EngineErrorBoundary extends Component<{ onError(): void; children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}

function LazyPlot(props: ChartPartProps & { size: PlotSize }): ReactElement | undefined {
  const engine = useLazyModule(chartEngine);
  return engine && <engine.ChartPlot {...props} />;
}

/** Reserves the plot's height, and mounts the chart engine after the surrounding screen has been painted. */
export function PlotFrame({ chart, state, onError }: ChartPartProps & { onError(): void }): ReactElement {
  const [size, setSize] = useState<PlotSize>();
  const hasPainted = useHasPainted();
  const height = scaleWithText(getPlotHeight(state.model.lanes.length));
  return (
    <View accessible role="img" aria-label={chart.summary} testID="chart-plot" style={{ height }}>
      <View
        // In a browser `scaleWithText` returns a CSS length, so the text scale has to be measured.
        style={{ height: scaleWithText(PROBE_HEIGHT) }}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered by another has a width of 0.
          if (layout.width > 0) setSize({ width: layout.width, textScale: layout.height / PROBE_HEIGHT });
        }}
      />
      <EngineErrorBoundary onError={onError}>
        {hasPainted && size && <LazyPlot chart={chart} state={state} size={size} />}
      </EngineErrorBoundary>
    </View>
  );
}
