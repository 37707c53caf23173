import type { ReactElement } from 'react';

import { temperatureMessages } from '@/i18n/messages/temperature';
import { FeverChart, useFeverChartQuery } from '@/tracker/illness/fever-chart';
import { LatestReading } from '@/tracker/illness/latest-reading';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { TrackerScreen } from '@/tracker/tracker-screen';

export function TemperatureScreen({ tracker, context }: TrackerProps): ReactElement {
  const { query, range } = useFeverChartQuery(context);
  return (
    <TrackerScreen tracker={tracker} context={context} query={query} emptyMessage={temperatureMessages.empty}>
      {(data) => (
        <>
          <LatestReading context={context} readings={data.latestReadings} />
          <FeverChart context={context} data={data} range={range} />
        </>
      )}
    </TrackerScreen>
  );
}
