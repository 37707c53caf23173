import type { ReactElement } from 'react';

import type { TemperatureEntry } from '@/domain/temperature';
import { describeLatestReading } from '@/i18n/describe-temperature';
import { InfantFeverNotice } from '@/tracker/illness/infant-fever-notice';
import { TrackerCard } from '@/tracker/tracker-card';
import type { TrackerCardProps } from '@/tracker/tracker-definition';

export function TemperatureCard({
  summary: readings,
  ...props
}: TrackerCardProps<TemperatureEntry[]>): ReactElement {
  return (
    <TrackerCard
      {...props}
      size="medium"
      hasAddButton={false}
      headline={describeLatestReading(readings, props.context)}
    >
      <InfantFeverNotice context={props.context} reading={readings[0]} />
    </TrackerCard>
  );
}
