import { runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { trackerMessages } from '@/i18n/messages/tracker';
import { Button, type Action } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { Chart } from '@/ui/chart/chart';
import type { ChartProps } from '@/ui/chart/chart-props';
import { ChoiceGroup, toChoices } from '@/ui/chip';
import { Caption, Text } from '@/ui/text';

import type { RangeSelection } from './use-range-query';

const RangeChips = observer(function RangeChips({ choices, selectedDays }: RangeSelection): ReactElement {
  return (
    <ChoiceGroup
      label={trackerMessages.chartRange}
      choices={toChoices(choices, trackerMessages.ranges)}
      value={selectedDays.get()}
      isStretched
      onChange={(days) => runInAction(() => selectedDays.set(days))}
    />
  );
});

interface ChartCardProps extends ChartProps {
  range?: RangeSelection;
  /** Offered while the range has no values. */
  addAction: Action;
}

/** A chart with its range chips. A chart needs two points: with one, the card shows only that value. */
export function ChartCard({ range, addAction, ...chart }: ChartCardProps): ReactElement {
  const values = chart.series.flatMap((series) =>
    series.kind === 'trend' ? [] : series.points.slice(0, 2).map((point) => ({ point, series })),
  );
  const [onlyValue] = values.length === 1 ? values : [];
  return (
    <Card>
      <CardSection>
        {range && <RangeChips {...range} />}
        {values.length > 1 && <Chart {...chart} />}
        {onlyValue && (
          <>
            <Text variant="strong" isCentered>
              {chart.describePoint(onlyValue.point, onlyValue.series)}
            </Text>
            <Caption isCentered>{trackerMessages.chartSinglePoint}</Caption>
          </>
        )}
        {values.length === 0 && (
          <>
            <Caption isCentered>{trackerMessages.chartEmpty}</Caption>
            <Button {...addAction} label={trackerMessages.addEntry} />
          </>
        )}
      </CardSection>
    </Card>
  );
}
