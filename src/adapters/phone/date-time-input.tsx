import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';

import { toInstant, toLocalDateTime } from '@/domain/zoned-time';
import type { DateTimeInputProps } from '@/ports/date-time-input';

/** iOS shows its compact picker once there is a value. Android opens its dialog from a button. */
export function PhoneDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, initialValue, displayText, uses24HourClock, colorScheme, style, onChange } =
    props;
  const [isDialogOpen, setDialogOpen] = useState(false);
  // The picker runs in UTC, so the device's time zone cannot shift or skip a wall-clock value.
  const instant = toInstant({ date: '2000-01-01', time: '12:00', [mode]: value || initialValue }, 'UTC');
  const picker = (
    <DateTimePicker
      mode={mode}
      value={new Date(instant)}
      timeZoneName="UTC"
      is24Hour={uses24HourClock}
      themeVariant={colorScheme}
      accessibilityLabel={label}
      style={{ alignSelf: 'flex-start', minHeight: style.minHeight }}
      onDismiss={() => setDialogOpen(false)}
      onValueChange={(_event, date) => {
        setDialogOpen(false);
        onChange(toLocalDateTime(date.getTime(), 'UTC')[mode]);
      }}
    />
  );
  if (Platform.OS === 'ios' && value) return picker;

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') onChange(initialValue);
    else setDialogOpen(true);
  }

  return (
    <>
      <Pressable role="button" aria-label={`${label}, ${displayText}`} onPress={openPicker}>
        <Text style={style}>{displayText}</Text>
      </Pressable>
      {isDialogOpen && picker}
    </>
  );
}
