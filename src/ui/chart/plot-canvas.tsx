import { Canvas, DashPathEffect, Group, Points, Rect } from '@shopify/react-native-skia';
import { memo, type ReactElement, type ReactNode } from 'react';
import { CartesianChart } from 'victory-native';

import { EDGE_INSET } from './plot-layout';
import type { Mark, PlotScene } from './plot-scene';

/**
 * `Points` takes plain coordinates. victory-native's `Line`, `Bar` and `Scatter` would allocate Skia paths
 * on each render, which are never disposed and which a browser does not garbage-collect.
 */
function renderMarks(marks: Mark[]): ReactNode {
  return marks.map(
    ({ dashLength, ...mark }, index) =>
      mark.points.length > 0 && (
        <Points key={index} style="stroke" {...mark}>
          {dashLength !== undefined && <DashPathEffect intervals={[dashLength, dashLength]} />}
        </Points>
      ),
  );
}

function SceneCanvas({ scene }: { scene: PlotScene }): ReactElement {
  const { width, height, bounds, viewport, yDomain, gridValues } = scene;
  const valueWidth = bounds.right - bounds.left;
  const clip = {
    x: bounds.left - EDGE_INSET / 2,
    y: 0,
    width: valueWidth + EDGE_INSET,
    height: bounds.bottom,
  };
  return (
    <Canvas style={{ width, height }}>
      <CartesianChart
        // Omits victory-native's gesture overlay, and its context bridge, which walks the tree on each render.
        headless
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
            tickValues: gridValues,
            tickCount: gridValues.length,
            lineColor: scene.gridColor,
            lineWidth: 0.75,
            labelOffset: 0,
          },
        ]}
        // Children are clipped to the value area, which would cut off the lanes and the dots on its edges.
        renderOutside={() => (
          <>
            {scene.band && (
              <Rect x={bounds.left} y={0} width={valueWidth} blendMode="dstOver" {...scene.band} />
            )}
            {renderMarks(scene.backgroundMarks)}
            <Group clip={clip}>{renderMarks(scene.seriesMarks)}</Group>
            {renderMarks(scene.foregroundMarks)}
          </>
        )}
      >
        {() => null}
      </CartesianChart>
    </Canvas>
  );
}

/** Callers pass new arrays on every render, so scenes are compared by value to skip needless drawing. */
export const PlotCanvas = memo(
  SceneCanvas,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);
