import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';

import { toInstant, toLocalDateTime } from '@/domain/zoned-time';
import type { DateTimeInputProps } from '@/ports/date-time-input';

const PRESSED_STYLE = { opacity: 0.6 };

/** iOS shows its compact picker once there is a value. Android opens its dialog from a button. */
export function PhoneDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, initialValue, displayText, uses24HourClock, colorScheme, style, onChange } =
    props;
  // The picker runs in UTC, so the device's time zone cannot shift or skip a wall-clock value.
  const pickerProps = {
    mode,
    value: new Date(toInstant({ date: '2000-01-01', time: '12:00', [mode]: value || initialValue }, 'UTC')),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(toLocalDateTime(date.getTime(), 'UTC')[mode]),
  };

  if (Platform.OS === 'ios' && value)
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={colorScheme}
        accessibilityLabel={label}
        style={{ alignSelf: 'flex-start', minHeight: style.minHeight }}
      />
    );

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') onChange(initialValue);
    // As a component, the dialog would reset the user's selection on each render, such as the minute tick.
    else DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${displayText}`}
      style={({ pressed }) => pressed && PRESSED_STYLE}
      onPress={openPicker}
    >
      <Text style={style}>{displayText}</Text>
    </Pressable>
  );
}
