import { useState, type ReactElement } from 'react';

import { chartMessages } from '@/i18n/messages/chart';

import { Column } from '../layout';
import { Caption, Text } from '../text';
import { ValueStepper, ViewportControls } from './chart-controls';
import { ChartLegend } from './chart-legend';
import type { ChartProps } from './chart-props';
import { PlotFrame } from './plot-frame';
import { useChartState } from './use-chart-state';

/** Renders at its final height at once. The drawing follows when the chart engine has loaded. */
export function Chart(chart: ChartProps): ReactElement {
  const state = useChartState(chart);
  const [hasEngineFailed, setHasEngineFailed] = useState(false);
  const hasLegend = state.model.series.some(({ shape }, index) => index > 0 || shape === 'stackedBar');
  return (
    <Column gap="xs">
      {hasEngineFailed ? (
        <>
          <Text>{chart.summary}</Text>
          <Caption>{chartMessages.unavailable}</Caption>
        </>
      ) : (
        <Column>
          <ViewportControls chart={chart} state={state} />
          <PlotFrame chart={chart} state={state} onError={() => setHasEngineFailed(true)} />
          {hasLegend && <ChartLegend series={state.model.series} accent={chart.accent} />}
        </Column>
      )}
      <ValueStepper chart={chart} state={state} hint={hasEngineFailed ? undefined : chartMessages.hint} />
    </Column>
  );
}
