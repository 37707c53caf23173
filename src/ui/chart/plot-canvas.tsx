import { Group, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { CartesianChart } from 'victory-native';

import { isInRange } from '@/domain/math';

import { useColors } from '../theme';
import type { ChartTarget } from './chart-model';
import type { ChartLabel, ChartProps } from './chart-props';
import { getTargetPosition } from './hit-test';
import { EDGE_INSET, type PlotLayout } from './plot-layout';
import {
  BarSeries,
  Dots,
  Lines,
  LineSeries,
  MarkerLanes,
  toHorizontalLine,
  toVerticalLine,
  type MarkProps,
} from './plot-marks';

const TICK_LENGTH = 4;

interface PlotCanvasProps {
  chart: ChartProps;
  layout: PlotLayout;
  xTicks: ChartLabel[];
  selectedTarget: ChartTarget | undefined;
}

function SelectionCursor({ target, layout, colors }: MarkProps & { target: ChartTarget }): ReactElement {
  const position = getTargetPosition(target, layout);
  return (
    <>
      <Lines points={toVerticalLine(position.x, layout.bounds.top, layout.axisTop)} color={colors.ink} />
      <Dots points={[position]} color={colors.ink} width={15} />
      <Dots points={[position]} color={colors.surface} width={7} />
    </>
  );
}

function PlotContent({
  chart: { accent, referenceLine },
  xTicks,
  selectedTarget,
  ...markProps
}: PlotCanvasProps & MarkProps): ReactElement {
  const { layout, colors } = markProps;
  const { bounds, axisTop } = layout;
  const dangerY = referenceLine?.tone === 'danger' ? referenceLine.y : Infinity;
  const clipLeft = bounds.left - EDGE_INSET / 2;
  const ticks = xTicks.flatMap(({ x }) => toVerticalLine(layout.xScale(x), axisTop, axisTop + TICK_LENGTH));
  return (
    <>
      {referenceLine?.tone === 'danger' && (
        <Rect
          x={bounds.left}
          y={0}
          width={bounds.right - bounds.left}
          height={layout.yScale(dangerY)}
          color={colors.dangerTint}
          blendMode="dstOver"
        />
      )}
      <Lines points={[...toHorizontalLine(bounds.bottom, bounds), ...ticks]} color={colors.outline} />
      <MarkerLanes {...markProps} />
      <Group
        clip={{ x: clipLeft, y: 0, width: bounds.right - bounds.left + EDGE_INSET, height: bounds.bottom }}
      >
        {layout.series.map((series, index) =>
          series.shape === 'line' || series.shape === 'trend' ? (
            <LineSeries key={index} {...markProps} series={series} color={colors[accent]} dangerY={dangerY} />
          ) : (
            <BarSeries key={index} {...markProps} series={series} color={colors[accent]} />
          ),
        )}
      </Group>
      {referenceLine && (
        <Lines
          points={toHorizontalLine(layout.yScale(referenceLine.y), bounds)}
          color={colors[referenceLine.tone]}
          width={1.5}
          dashLength={5}
        />
      )}
      {selectedTarget && isInRange(selectedTarget.x, layout.viewport) && (
        <SelectionCursor {...markProps} target={selectedTarget} />
      )}
    </>
  );
}

export function PlotCanvas(props: PlotCanvasProps): ReactElement {
  const colors = useColors();
  const { referenceLine } = props.chart;
  const { width, height, bounds, viewport, yDomain, yTicks } = props.layout;
  return (
    <CartesianChart
      explicitSize={{ width, height }}
      padding={{ ...bounds, right: width - bounds.right, bottom: height - bounds.bottom }}
      // The series have different x values, so `data` holds only the corners of the value area.
      data={[
        { x: viewport.min, y: yDomain.min },
        { x: viewport.max, y: yDomain.max },
      ]}
      xKey="x"
      yKeys={['y']}
      domain={{ x: [viewport.min, viewport.max], y: [yDomain.min, yDomain.max] }}
      xAxis={{ tickCount: 0, lineWidth: 0, labelOffset: 0 }}
      yAxis={[
        {
          tickValues: yTicks.map(({ y }) => y),
          tickCount: yTicks.length,
          lineColor: colors.rule,
          lineWidth: 0.75,
          labelOffset: 0,
        },
      ]}
      // Children are clipped to the value area, which would cut the lanes and the dots on its edges.
      renderOutside={() => <PlotContent {...props} colors={colors} />}
    >
      {() => null}
    </CartesianChart>
  );
}
