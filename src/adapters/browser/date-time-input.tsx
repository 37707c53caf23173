import type { CSSProperties, ReactElement } from 'react';

import type { DateTimeInputProps } from '@/ports/date-time-input';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  colorScheme,
  style,
  onChange,
}: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      // Without a maximum, the year segment accepts six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...(style as CSSProperties),
        lineHeight: 'normal',
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        colorScheme,
      }}
    />
  );
}
