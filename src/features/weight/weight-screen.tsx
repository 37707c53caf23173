import type { ReactElement } from 'react';

import { weightRepository } from '@/db/repositories';
import { getTrailingDateRange, toEpochDay, type DateRange } from '@/domain/local-date';
import {
  calculateWeightChange,
  calculateWeightTrend,
  fromKilograms,
  getWeightDisplayUnit,
  type WeightReading,
} from '@/domain/weight';
import { joinDetails } from '@/i18n/date-formatter';
import { unitMessages } from '@/i18n/messages/units';
import { weightMessages } from '@/i18n/messages/weight';
import type { AppSnapshot } from '@/state/app-store';
import { ChartCard } from '@/tracker/chart-card';
import { getDateChartProps } from '@/tracker/date-chart';
import { describeLatestEntry } from '@/tracker/tracker-card';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import { useRangeQuery, type RangeSelection } from '@/tracker/use-range-query';
import type { ChartPoint } from '@/ui/chart/chart-props';
import { Headline } from '@/ui/headline';
import { Statistics } from '@/ui/statistics';

import { listChartedWeights, type ChartedWeight } from './weight-queries';

const ALL_DAYS = 36_500;

function describeChange(
  from: ChartedWeight | undefined,
  to: ChartedWeight | undefined,
  { formatter, settings }: AppSnapshot,
): string | undefined {
  if (!from || !to || from === to) return undefined;
  const changeKg = calculateWeightChange(
    from.valueKg,
    to.valueKg,
    getWeightDisplayUnit(to.enteredUnit, settings.weightUnit),
  );
  return `${['−', '', '+'][Math.sign(changeKg) + 1]}${formatter.formatWeight({ valueKg: Math.abs(changeKg), enteredUnit: to.enteredUnit })}`;
}

function WeightChart({
  readings,
  dates,
  range,
  ...props
}: TrackerProps & { readings: ChartedWeight[]; dates: DateRange; range: RangeSelection }): ReactElement {
  const { formatter, settings } = props.context;
  const [first, last] = [readings[0], readings.at(-1)];
  const toPoint = ({ measuredOn, valueKg }: WeightReading): ChartPoint => ({
    x: toEpochDay(measuredOn),
    y: fromKilograms(valueKg, settings.weightUnit),
  });
  const points = readings.map(toPoint);
  return (
    <ChartCard
      {...getDateChartProps(props, dates, String)}
      range={range}
      unit={unitMessages.weight[settings.weightUnit]}
      series={[
        { kind: 'line', label: weightMessages.readings, points },
        { kind: 'trend', label: weightMessages.trend, points: calculateWeightTrend(readings).map(toPoint) },
      ]}
      summary={
        first && last
          ? weightMessages.chartSummary(formatter.formatWeight(first), formatter.formatWeight(last))
          : ''
      }
      describePoint={({ x, y }) => {
        const reading = readings[
          points.findIndex((point) => point.x === x && point.y === y)
        ] as ChartedWeight;
        return joinDetails(formatter.formatWeight(reading), formatter.formatDay(reading.measuredOn));
      }}
    />
  );
}

export function WeightScreen(props: TrackerProps): ReactElement {
  const { context } = props;
  const { profileId, today } = context;
  const { query, range } = useRangeQuery(
    async (db, rangeDays) => {
      const dates = getTrailingDateRange(today, rangeDays);
      if (rangeDays === ALL_DAYS) {
        const [first] = await weightRepository.listChronologically(db, profileId, undefined, 1);
        dates.startDate = first?.measuredOn ?? today;
      }
      const [readings, latestEntries] = await Promise.all([
        listChartedWeights(db, profileId, dates),
        weightRepository.listLatest(db, profileId, 2),
      ]);
      return { dates, readings, latestEntries };
    },
    [profileId, today],
    { choices: [30, 90, 365, ALL_DAYS], initialDays: 90 },
  );

  return (
    <TrackerScreen {...props} query={query} emptyMessage={weightMessages.empty}>
      {({ dates, readings, latestEntries: [latest, previous] }) => (
        <>
          {latest && <Headline {...describeLatestEntry(latest, props)} />}
          <WeightChart {...props} readings={readings} dates={dates} range={range} />
          <Statistics
            figures={[
              { label: weightMessages.sinceLast, value: describeChange(previous, latest, context) },
              {
                label: weightMessages.overRange,
                value: describeChange(readings[0], readings.at(-1), context),
              },
            ]}
          />
        </>
      )}
    </TrackerScreen>
  );
}
