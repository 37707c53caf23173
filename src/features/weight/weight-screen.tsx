import { and, gte, sql } from 'drizzle-orm';
import type { ReactElement } from 'react';

import type { QueryRunner } from '@/db/database';
import { weightRepository } from '@/db/repositories';
import { weightEntries } from '@/db/schema';
import { getTrailingDateRange, toEpochDay, type DateRange } from '@/domain/local-date';
import {
  calculateWeightChange,
  calculateWeightTrend,
  fromKilograms,
  getWeightDisplayUnit,
  type WeightEntry,
  type WeightReading,
} from '@/domain/weight';
import { joinDetails } from '@/i18n/date-formatter';
import { unitMessages } from '@/i18n/messages/units';
import { weightMessages } from '@/i18n/messages/weight';
import type { AppSnapshot } from '@/state/app-store';
import { useDatabaseQuery } from '@/state/use-database-query';
import { ChartCard, useRangeSelection, type RangeSelection } from '@/tracker/chart-card';
import { getDateChartProps } from '@/tracker/date-chart';
import { describeLatestEntry } from '@/tracker/tracker-card';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';
import type { ChartPoint } from '@/ui/chart/chart-props';
import { Headline } from '@/ui/headline';
import { Statistics } from '@/ui/statistics';

type Reading = Pick<WeightEntry, 'measuredOn' | 'valueKg' | 'enteredUnit'>;

const ALL_DAYS = 36_500;

/** Reads only the charted columns, since the range can hold every reading of a decade. */
function listReadings(db: QueryRunner, profileId: string, { startDate }: DateRange): Promise<Reading[]> {
  const { measuredOn, valueKg, enteredUnit } = weightEntries;
  return db
    .select({ measuredOn, valueKg, enteredUnit })
    .from(weightEntries)
    .where(and(weightRepository.matchProfile(profileId), gte(measuredOn, startDate)))
    .orderBy(measuredOn, sql`rowid`);
}

function describeChange(
  from: Reading | undefined,
  to: Reading | undefined,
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
}: TrackerProps & { readings: Reading[]; dates: DateRange; range: RangeSelection }): ReactElement {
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
          ? weightMessages.chartSummary(
              readings.length,
              formatter.formatWeight(first),
              formatter.formatWeight(last),
            )
          : ''
      }
      describePoint={({ x, y }) => {
        const reading = readings[points.findIndex((point) => point.x === x && point.y === y)] as Reading;
        return joinDetails(formatter.formatWeight(reading), formatter.formatDay(reading.measuredOn));
      }}
    />
  );
}

export function WeightScreen(props: TrackerProps): ReactElement {
  const { context } = props;
  const { profileId, today } = context;
  const range = useRangeSelection([30, 90, 365, ALL_DAYS], 90);
  const query = useDatabaseQuery(
    async (db) => {
      const dates = getTrailingDateRange(today, range.value);
      const [readings, latestEntries] = await Promise.all([
        listReadings(db, profileId, dates),
        weightRepository.listLatest(db, profileId, 2),
      ]);
      if (range.value === ALL_DAYS) dates.startDate = readings[0]?.measuredOn ?? today;
      return { dates, readings, latestEntries };
    },
    [profileId, today, range.value],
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
