import type { ReactElement } from 'react';

import { listIllnessEntries, type IllnessEntries } from '@/db/episode-queries';
import { temperatureRepository } from '@/db/repositories';
import { summarizeTemperatures } from '@/domain/illness-episode';
import { fromCelsius, MAX_READING_GAP_MS, type TemperatureEntry } from '@/domain/temperature';
import { DAY_MS, FUTURE_TOLERANCE_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '@/domain/time';
import { listTimeTicks } from '@/i18n/axis-ticks';
import { joinDetails } from '@/i18n/date-formatter';
import { describeDose, getMedicationName } from '@/i18n/describe-dose';
import { temperatureMessages } from '@/i18n/messages/temperature';
import { unitMessages } from '@/i18n/messages/units';
import type { QueryState } from '@/state/use-database-query';

import { ChartCard } from '../chart-card';
import type { ProfileContext } from '../profile-context';
import { useRangeQuery, type RangeSelection } from '../use-range-query';
import { createLogTemperatureAction } from './illness-actions';

interface FeverChartData extends Pick<IllnessEntries, 'temperatures' | 'doses'> {
  timeRange: TimeRange;
}

/** Loads the readings and doses of the last 24 hours, 7 days or 30 days, and the two latest readings. */
export function useFeverChartQuery({ profileId, now }: ProfileContext): {
  range: RangeSelection;
  query: QueryState<FeverChartData & { latestReadings: TemperatureEntry[] }>;
} {
  return useRangeQuery(
    async (db, rangeDays) => {
      const timeRange = { startAt: now - rangeDays * DAY_MS, endAt: now + FUTURE_TOLERANCE_MS + MINUTE_MS };
      const [{ temperatures, doses }, latestReadings] = await Promise.all([
        listIllnessEntries(db, profileId, timeRange),
        temperatureRepository.listLatest(db, profileId, 2),
      ]);
      return { temperatures, doses, timeRange, latestReadings };
    },
    [profileId, now],
    { choices: [1, 7, 30], initialDays: 1 },
  );
}

/** Temperatures over time, with the fever threshold and a marker for each dose. */
export function FeverChart({
  context,
  data,
  range,
}: {
  context: ProfileContext;
  data: FeverChartData;
  range?: RangeSelection;
}): ReactElement {
  const { formatter, settings, profileId } = context;
  const { tempUnit, feverThresholdC } = settings;
  const { temperatures, doses, timeRange } = data;
  const peak = summarizeTemperatures(temperatures, settings)?.peak;
  return (
    <ChartCard
      range={range}
      addAction={createLogTemperatureAction(profileId)}
      summary={
        peak
          ? temperatureMessages.chartSummary(
              temperatures.length,
              formatter.formatTemperature(peak.valueC),
              formatter.formatAtTime(peak.takenAt),
              doses.length,
            )
          : ''
      }
      unit={unitMessages.temperature[tempUnit]}
      accent="slate"
      series={[
        {
          kind: 'line',
          label: temperatureMessages.title,
          points: temperatures.map(({ takenAt, valueC }) => ({
            x: takenAt,
            y: fromCelsius(valueC, tempUnit),
          })),
        },
      ]}
      domain={{ min: timeRange.startAt, max: timeRange.endAt }}
      minSpan={2 * HOUR_MS}
      maxGap={MAX_READING_GAP_MS}
      referenceLine={{
        y: fromCelsius(feverThresholdC, tempUnit),
        label: temperatureMessages.threshold(formatter.formatTemperature(feverThresholdC)),
        tone: 'danger',
      }}
      markers={doses.map((dose) => ({
        x: dose.givenAt,
        label: getMedicationName(dose, context.medications),
        description: joinDetails(describeDose(dose, context), formatter.formatDateTime(dose.givenAt)),
      }))}
      listXTicks={(domain, maxCount) => listTimeTicks(domain, maxCount, formatter)}
      formatY={(y) => formatter.formatNumber(y)}
      describePoint={({ x, y }) => joinDetails(formatter.formatDegrees(y), formatter.formatDateTime(x))}
    />
  );
}
