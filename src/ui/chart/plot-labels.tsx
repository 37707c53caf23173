import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/i18n/date-formatter';

import { Caption } from '../text';
import { createStyles, useFillColor } from '../theme';
import { SPACE } from '../tokens';
import type { ChartProps } from './chart-props';
import { placeReferenceLabel, type placeXLabels } from './label-placement';
import { EDGE_INSET, type PlotLayout } from './plot-layout';
import { PLOT_METRICS } from './plot-metrics';

const useStyles = createStyles((colors) => ({
  yLabel: { position: 'absolute', textAlign: 'right' },
  box: { position: 'absolute' },
  // The width of a box is an estimate, so its text may extend beyond it.
  boxContent: { marginHorizontal: -SPACE.md, alignItems: 'center' },
  referenceLabel: { paddingHorizontal: SPACE.xs, borderRadius: 2, overflow: 'hidden' },
  laneLabel: { position: 'absolute', marginTop: 3, paddingRight: SPACE.xs, backgroundColor: colors.surface },
}));

interface PlotLabelsProps extends Pick<ChartProps, 'referenceLine'> {
  layout: PlotLayout;
  xLabels: ReturnType<typeof placeXLabels>;
}

/** All of the plot's text. Unlike Skia's, native text has every script and follows the user's text size. */
export function PlotLabels({ layout, xLabels, referenceLine }: PlotLabelsProps): ReactElement {
  const styles = useStyles();
  const fill = useFillColor(referenceLine && `${referenceLine.tone}Tint`);
  const { left, right } = layout.bounds;
  const textHeight = PLOT_METRICS.textHeight * layout.textScale;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {layout.yTicks.map(({ y, label }, index) => (
        <Caption
          key={index}
          style={[
            styles.yLabel,
            { top: layout.yScale(y) - textHeight / 2, right: layout.width - left + EDGE_INSET },
          ]}
        >
          {label}
        </Caption>
      ))}
      {xLabels.map(({ label, box }, index) => (
        <View key={index} style={[styles.box, box]}>
          <View style={styles.boxContent}>
            <Caption testID="chart-x-label" numberOfLines={1}>
              {label}
            </Caption>
          </View>
        </View>
      ))}
      {layout.lanes.map(({ labels, top }, index) => (
        <Caption
          key={index}
          color="ink"
          numberOfLines={1}
          style={[styles.laneLabel, { top, left, maxWidth: right - left }]}
        >
          {joinDetails(...labels)}
        </Caption>
      ))}
      {referenceLine && (
        <View style={[styles.box, placeReferenceLabel(referenceLine, layout)]}>
          <View style={styles.boxContent}>
            <Caption color={referenceLine.tone} numberOfLines={1} style={[styles.referenceLabel, fill]}>
              {referenceLine.label}
            </Caption>
          </View>
        </View>
      )}
    </View>
  );
}
