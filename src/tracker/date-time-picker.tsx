import type { ReactElement } from 'react';

import { isLocalDate } from '@/domain/local-date';
import { toLocalDateTime } from '@/domain/zoned-time';
import { formMessages } from '@/i18n/messages/form';
import type { DateTimeInputProps } from '@/ports/date-time-input';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { useColors, useThemeScheme } from '@/ui/theme';
import { getFontStyle, RADIUS, SPACE, TARGET_SIZE } from '@/ui/tokens';

/** The platform's own date or time picker, styled like a text input. */
export function DateTimePicker(
  props: Pick<DateTimeInputProps, 'mode' | 'label' | 'value' | 'onChange'>,
): ReactElement {
  const { mode, value } = props;
  const { DateTimeInput } = useAppStore().dependencies;
  const { formatter, now, timeZone } = useAppSnapshot();
  const colors = useColors();
  let displayText: string = formMessages.notSet;
  if (mode === 'time' && value) displayText = formatter.formatLocalTime(value);
  else if (isLocalDate(value)) displayText = formatter.formatFullDate(value);
  return (
    <DateTimeInput
      {...props}
      initialValue={toLocalDateTime(now, timeZone)[mode]}
      displayText={displayText}
      uses24HourClock={formatter.locale.uses24HourClock}
      colorScheme={useThemeScheme()}
      style={{
        ...getFontStyle('body'),
        minHeight: TARGET_SIZE,
        padding: SPACE.md,
        borderWidth: 1,
        borderRadius: RADIUS,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
        color: colors.ink,
      }}
    />
  );
}
