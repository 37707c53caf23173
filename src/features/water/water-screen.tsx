import { useCallback, type ReactElement } from 'react';

import { listWaterTotals, type DailyTotalsQuery } from '@/db/daily-totals';
import { getWaterGoal } from '@/domain/water';
import { trackerMessages } from '@/i18n/messages/tracker';
import { unitMessages } from '@/i18n/messages/units';
import { waterMessages } from '@/i18n/messages/water';
import { DailyTotalsChart, useDailyTotals } from '@/tracker/daily-totals-chart';
import { createAddAction } from '@/tracker/tracker-actions';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import { Button } from '@/ui/button';
import { Headline } from '@/ui/headline';
import { Column, Row } from '@/ui/layout';
import { ProgressRing } from '@/ui/progress';

import { QuickWaterButtons } from './quick-water-buttons';
import { describeWaterProgress } from './water-progress';

export function WaterScreen(props: TrackerProps): ReactElement {
  const { profile, settings, formatter } = props.context;
  const { waterUnit } = settings;
  const listTotals = useCallback<DailyTotalsQuery>(
    (db, profileId, dates) => listWaterTotals(db, profileId, dates, waterUnit),
    [waterUnit],
  );
  const { query, range } = useDailyTotals(props.context, listTotals);
  const formatTotal = (total: number): string => formatter.formatWater(total);
  const goal = getWaterGoal(profile, settings);
  const footer = (
    <QuickWaterButtons {...props} variant="primary">
      <Button isStretched {...createAddAction(props.tracker, profile.id)} label={waterMessages.custom} />
    </QuickWaterButtons>
  );

  return (
    <TrackerScreen
      {...props}
      query={query}
      emptyMessage={waterMessages.empty}
      footer={footer}
      listTotals={listTotals}
      formatTotal={formatTotal}
      isSwipeable
      isHeaderAlwaysShown
    >
      {(data) => {
        const { headline, progress } = describeWaterProgress(data.totals, props);
        return (
          <>
            <Row isWrapping gap="lg">
              <ProgressRing {...progress} />
              <Column basis={180}>
                <Headline variant="value" {...headline} />
              </Column>
            </Row>
            <DailyTotalsChart
              {...props}
              {...data}
              range={range}
              unit={unitMessages.water[waterUnit]}
              formatTotal={formatTotal}
              referenceLine={{ y: goal, label: trackerMessages.goal(formatTotal(goal)), tone: 'success' }}
            />
          </>
        );
      }}
    </TrackerScreen>
  );
}
