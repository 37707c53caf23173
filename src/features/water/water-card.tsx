import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DailyTotal } from '@/domain/daily-total';
import { TrackerCard } from '@/tracker/tracker-card';
import type { TrackerCardProps } from '@/tracker/tracker-definition';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress';
import { SPACE } from '@/ui/tokens';

import { QuickWaterButtons } from './quick-water-buttons';
import { describeWaterProgress } from './water-progress';

const styles = StyleSheet.create({ controls: { padding: SPACE.md, paddingTop: 0 } });

export function WaterCard({ summary: totals, ...props }: TrackerCardProps<DailyTotal[]>): ReactElement {
  const { headline, progress } = describeWaterProgress(totals, props);
  return (
    <TrackerCard {...props} size="medium" headline={{ ...headline, variant: 'value', detail: undefined }}>
      <Column gap="md" style={styles.controls}>
        <ProgressBar {...progress} />
        <QuickWaterButtons {...props} />
      </Column>
    </TrackerCard>
  );
}
