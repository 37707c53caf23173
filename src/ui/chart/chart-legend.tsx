import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '../layout';
import type { AccentColor } from '../palette';
import { Caption } from '../text';
import { createStyles, useFillColor } from '../theme';
import { SPACE } from '../tokens';
import type { SeriesModel } from './chart-model';

const useStyles = createStyles((colors) => ({
  legend: { justifyContent: 'center', paddingVertical: SPACE.xs, rowGap: 0 },
  line: { width: 8, height: 8, borderRadius: 4 },
  trend: { width: 18, height: 3, backgroundColor: colors.ink },
  bar: { width: 12, height: 12 },
  stackedBar: { width: 12, height: 12, borderWidth: 1.5, backgroundColor: colors.surface },
}));

export function ChartLegend({
  series,
  accent,
}: {
  series: SeriesModel[];
  accent: AccentColor;
}): ReactElement {
  const styles = useStyles();
  const fill = useFillColor(accent);
  return (
    <Row isWrapping gap="lg" style={styles.legend}>
      {series.map(({ shape, label }) => (
        <Row key={label}>
          <View style={[fill, styles[shape]]} />
          <Caption>{label}</Caption>
        </Row>
      ))}
    </Row>
  );
}
