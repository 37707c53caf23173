import { isLocalDate, MIN_DATE } from '@/domain/local-date';
import { isFutureInstant, type Instant, type LocalDate } from '@/domain/time';
import { listPossibleInstants, toLocalDateTime, type LocalDateTime } from '@/domain/zoned-time';
import { formMessages } from '@/i18n/messages/form';
import type { AppSnapshot } from '@/state/app-store';
import { acceptValue, rejectValue, type FieldResult } from '@/ui/form/field-result';

/** The value of a time field: the moment of saving, a fixed instant, or what the pickers show. */
export type TimeInput =
  | { kind: 'now' }
  | { kind: 'instant'; instant: Instant; minutesAgo?: number }
  | ({ kind: 'local' } & LocalDateTime);

type TimeContext = Pick<AppSnapshot, 'now' | 'timeZone' | 'formatter'>;

/** Dates after `today` are refused, if it is given. */
export function parseDateInput(text: string, today?: LocalDate): FieldResult<LocalDate> {
  if (!isLocalDate(text)) return rejectValue(formMessages.requiredDate);
  if (text < MIN_DATE) return rejectValue(formMessages.dateTooEarly);
  return today !== undefined && text > today ? rejectValue(formMessages.futureDate) : acceptValue(text);
}

export function parseOptionalDateInput(text: string, today?: LocalDate): FieldResult<LocalDate | null> {
  return text === '' ? acceptValue(null) : parseDateInput(text, today);
}

export function toTimeInput(instant: Instant | undefined): TimeInput {
  return instant === undefined ? { kind: 'now' } : { kind: 'instant', instant };
}

export function getPickerValue(input: TimeInput, { now, timeZone }: TimeContext): LocalDateTime {
  return input.kind === 'local'
    ? input
    : toLocalDateTime(input.kind === 'now' ? now : input.instant, timeZone);
}

function resolveLocalDateTime(
  local: LocalDateTime,
  { timeZone, formatter }: TimeContext,
): FieldResult<Instant> {
  if (!local.date || !local.time) return rejectValue(formMessages.requiredTime);
  const { error } = parseDateInput(local.date);
  if (error) return { error };
  const [first, second] = listPossibleInstants(local, timeZone);
  const time = formatter.formatLocalTime(local.time);
  if (first === undefined) return rejectValue(formMessages.skippedTime(time));
  if (second === undefined) return acceptValue(first);
  return rejectValue(formMessages.repeatedTime(time), [
    { label: formMessages.firstOccurrence, value: toTimeInput(first) },
    { label: formMessages.secondOccurrence, value: toTimeInput(second) },
  ]);
}

export function parseTimeInput(input: TimeInput, context: TimeContext): FieldResult<Instant> {
  if (input.kind === 'now') return acceptValue(context.now);
  const result: FieldResult<Instant> =
    input.kind === 'instant' ? acceptValue(input.instant) : resolveLocalDateTime(input, context);
  return !result.error && isFutureInstant(result.value, context.now)
    ? rejectValue(formMessages.futureTime)
    : result;
}
