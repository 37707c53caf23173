import type { ReactElement } from 'react';

import type { TemperatureEntry } from '@/domain/temperature';
import { describeLatestReading } from '@/i18n/describe-temperature';
import { illnessMessages } from '@/i18n/messages/illness';
import { Headline } from '@/ui/headline';
import { Caption } from '@/ui/text';

import type { ProfileContext } from '../profile-context';
import { InfantFeverNotice } from './infant-fever-notice';

/** The latest of `readings`, which are newest first, as a headline. */
export function LatestReading({
  context,
  readings,
}: {
  context: ProfileContext;
  readings: readonly TemperatureEntry[];
}): ReactElement {
  const description = describeLatestReading(readings, context);
  if (!description) return <Caption>{illnessMessages.noTemperature}</Caption>;
  return (
    <>
      <Headline {...description} />
      <InfantFeverNotice context={context} reading={readings[0]} />
    </>
  );
}
