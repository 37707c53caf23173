import type { ReactElement } from 'react';

import { isInfantFever, type TemperatureEntry } from '@/domain/temperature';
import { toLocalDate } from '@/domain/zoned-time';
import { temperatureMessages } from '@/i18n/messages/temperature';
import { Notice } from '@/ui/notice';

import type { ProfileContext } from '../profile-context';

interface InfantFeverNoticeProps {
  context: ProfileContext;
  reading: Pick<TemperatureEntry, 'valueC' | 'takenAt'> | undefined;
}

/** The app's only medical advice. It does not depend on the user's fever threshold. */
export function InfantFeverNotice({ context, reading }: InfantFeverNoticeProps): ReactElement | null {
  const { profile, settings, timeZone } = context;
  if (!reading) return null;
  const isShown = isInfantFever(
    { valueC: reading.valueC, date: toLocalDate(reading.takenAt, timeZone) },
    profile.birthDate,
    settings.tempUnit,
  );
  return isShown ? <Notice isAlert tone="danger" message={temperatureMessages.infantFever} /> : null;
}
